import { useSnapshot } from "valtio";

import { describeCount } from "@/numbers/describeCount";
import { usePreferences } from "@/preferences/usePreferences";
import { disableSync, enableSync, signIn, signOut } from "@/sync/accountActions";
import { useSync, useSyncRecords } from "@/sync/hooks/useSync";
import { countPendingChanges } from "@/sync/projectSyncState";
import { requestSync } from "@/sync/syncController";
import { describeSyncTime } from "@/sync/syncMessages";
import type { FormSection } from "@/ui/NativeForm";
import { FormButton, FormSwitch, FormValue } from "@/ui/NativeFormRows";
import { useAnnouncement } from "@/ui/useAnnouncement";

const FOOTERS = {
  unavailable: "Sync isn’t available in this version of Unplot. Your projects stay on this device.",
  signedOut:
    "Sign in to copy the projects on this device to your Google Drive, and find them on your other devices. Unplot sees only the files that it creates there.",
  off: "Sync is off. Your projects stay on this device, and their copies stay in Google Drive. Edits and deletions catch up when you turn it back on.",
  on: "Turning sync off or signing out keeps your projects, both here and in Google Drive.",
};

function useSyncStatus(): string {
  const { state, journal } = useSync();
  const { isSyncing, failure, problems } = useSnapshot(state);
  const { summaries } = useSnapshot(journal.projects.state);
  const pendingCount = countPendingChanges(summaries, useSyncRecords());
  if (isSyncing) return pendingCount > 0 ? `Syncing, ${pendingCount} left` : "Syncing…";
  if (pendingCount > 0) return `${describeCount(pendingCount, "change")} waiting`;
  return failure || problems.length > 0 ? "Not up to date" : "Up to date";
}

export function useSyncSection(): FormSection {
  const controller = useSync();
  const { isSyncEnabled, accountEmail, lastSyncAt } = usePreferences();
  const { isSyncing, isSigningIn, failure } = useSnapshot(controller.state);
  const status = useSyncStatus();
  const isAvailable = controller.services.cloud !== null;
  const isSignedIn = isAvailable && accountEmail !== null;
  const isOn = isAvailable && isSyncEnabled;
  const mustSignIn = failure?.kind === "signInRequired";
  // The count changes with every project during a sync, which is too often to announce.
  useAnnouncement(isOn && !isSyncing ? status : null);

  function getFooter(): string {
    if (!isAvailable) return FOOTERS.unavailable;
    if (!isSignedIn) return FOOTERS.signedOut;
    return isOn ? FOOTERS.on : FOOTERS.off;
  }

  const lastSync =
    lastSyncAt === null ? "Never" : describeSyncTime(lastSyncAt, controller.services.getTime());
  return {
    title: "Cloud Sync",
    footer: getFooter(),
    rows: [
      <FormSwitch
        key="switch"
        title="Sync with Google Drive"
        value={isOn || isSigningIn}
        isDisabled={!isAvailable || isSigningIn}
        onChange={(isEnabled) => (isEnabled ? enableSync(controller) : disableSync(controller))}
      />,
      isSignedIn && <FormValue key="account" title="Account" value={accountEmail} />,
      isOn && <FormValue key="status" title="Status" value={status} />,
      isOn && <FormValue key="lastSync" title="Last sync" value={lastSync} />,
      isOn && !mustSignIn && (
        <FormButton
          key="sync"
          title="Sync now"
          isDisabled={isSyncing}
          onPress={() => requestSync(controller)}
        />
      ),
      isAvailable && (!isSignedIn || mustSignIn) && (
        <FormButton
          key="signIn"
          title={isSigningIn ? "Signing in…" : "Sign in with Google"}
          isDisabled={isSigningIn}
          onPress={() => signIn(controller)}
        />
      ),
      isSignedIn && (
        <FormButton
          key="signOut"
          title="Sign out"
          color="error"
          isDisabled={isSigningIn}
          onPress={() => signOut(controller)}
        />
      ),
    ],
  };
}
