import { subscribeKey } from "valtio/vanilla/utils";

import { hasUnsavedChanges } from "@/projects/autosave";
import { findLocalChanges, loadRecords } from "@/projects/sync/syncJournal";
import {
  requestSync,
  resumeSync,
  scheduleSync,
  SETTLE_DELAY_MS,
  suspendSync,
  type SyncController,
} from "@/sync/syncController";

function hasUnsyncedEdits({ preferences, journal }: SyncController): boolean {
  if (!preferences.state.isSyncEnabled) return false;
  const sessions = [...journal.projects.sessions.values()];
  return sessions.some(hasUnsavedChanges) || findLocalChanges(journal).length > 0;
}

/**
 * Syncs at launch, on returning to the foreground, on reconnecting and after edits settle.
 * Call it after the preferences have loaded. Returns the function that stops it.
 */
export function startSync(controller: SyncController): () => void {
  const { services, preferences, journal, state } = controller;
  const projectList = journal.projects.state;

  // An iOS keychain entry can survive an uninstall. If this fails, the next launch repeats it.
  if (preferences.state.accountEmail === null) services.cloud?.signOut().catch(() => undefined);
  // The list shows sync states before the first sync, which reports a failure of this read.
  if (preferences.state.isSyncEnabled) loadRecords(journal).catch(() => undefined);
  void resumeSync(controller);

  const unsubscribers = [
    subscribeKey(projectList, "status", () => void requestSync(controller)),
    subscribeKey(projectList, "summaries", () => {
      // A sync in progress schedules the next one, and after a failure the backoff applies.
      if (state.isSyncing || state.failure || !hasUnsyncedEdits(controller)) return;
      scheduleSync(controller, SETTLE_DELAY_MS);
    }),
    services.subscribeToForeground((isForeground) => {
      // Timers stop in the background, so waiting edits use the few seconds that remain.
      if (isForeground || hasUnsyncedEdits(controller)) void requestSync(controller);
    }),
    services.subscribeToReconnect(() => void requestSync(controller)),
  ];
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    suspendSync(controller);
  };
}
