/** The user's sync actions. None of them rejects, and none deletes a local or a remote project. */
import { ref } from "valtio/vanilla";

import { updatePreferences } from "@/preferences/preferencesStore";
import {
  convertToFailure,
  resumeSync,
  suspendSync,
  type SyncController,
} from "@/sync/syncController";

function clearFailures({ state }: SyncController): void {
  state.signInFailure = null;
  state.failure = null;
  state.problems = ref([]);
}

/** Turns sync on if the user completes the sign-in. */
export async function signIn(controller: SyncController): Promise<void> {
  const { services, preferences, state } = controller;
  if (!services.cloud || state.isSigningIn) return;
  state.isSigningIn = true;
  state.signInFailure = null;
  // The account may change, and no sync may span two accounts.
  suspendSync(controller);
  try {
    const account = await services.cloud.signIn();
    if (account) {
      clearFailures(controller);
      const isSameAccount = account.displayName === preferences.state.accountEmail;
      updatePreferences(preferences, {
        isSyncEnabled: true,
        accountEmail: account.displayName,
        lastSyncAt: isSameAccount ? preferences.state.lastSyncAt : null,
      });
    }
  } catch (error) {
    state.signInFailure = convertToFailure(error);
  }
  state.isSigningIn = false;
  await resumeSync(controller);
}

export function enableSync(controller: SyncController): Promise<void> {
  if (controller.preferences.state.accountEmail === null) return signIn(controller);
  updatePreferences(controller.preferences, { isSyncEnabled: true });
  return resumeSync(controller);
}

export function disableSync(controller: SyncController): void {
  suspendSync(controller);
  clearFailures(controller);
  updatePreferences(controller.preferences, { isSyncEnabled: false });
}

export async function signOut(controller: SyncController): Promise<void> {
  disableSync(controller);
  updatePreferences(controller.preferences, { accountEmail: null, lastSyncAt: null });
  // If this fails, the next launch deletes the tokens.
  await controller.services.cloud?.signOut().catch(() => undefined);
}
