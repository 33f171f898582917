import type { SessionReplacement } from "@/projects/sync/syncJournal";
import type { ProblemKind, ProjectProblem } from "@/sync/engine/syncAllProjects";
import type { SyncFailure } from "@/sync/syncController";

export const PROJECT_STATE_LABELS = {
  pending: "Waiting to sync",
  synced: "Synced",
  conflict: "Conflict copy",
  failed: "Not synced",
};

const RETRY_MESSAGE = "Your work is safe on this device, and Unplot will try again.";

const FAILURE_MESSAGES: Record<SyncFailure["kind"], string> = {
  unreachable: `Can’t reach Google Drive. ${RETRY_MESSAGE}`,
  rateLimited: `Google Drive is busy. ${RETRY_MESSAGE}`,
  fileUnavailable: `Google Drive didn’t return your files. ${RETRY_MESSAGE}`,
  signInRequired: "Sign in again to keep syncing. Your work is safe on this device.",
  storageFull: "Your Google Drive is full. Free up some space there, then sync again.",
  refused: "Google Drive refused to sync. Your work is safe on this device, so try again later.",
  device: "Sync couldn’t save on this device. Free up some space, then tap Sync now.",
};

const PROBLEM_MESSAGES: Record<ProblemKind, (name: string) => string> = {
  corrupt: (name) =>
    `“${name}” in Google Drive is damaged. Delete it there, and a device that has the project will upload it again.`,
  newerFormat: (name) => `“${name}” was saved by a newer Unplot. Update the app to sync it.`,
  imageMissing: (name) =>
    `The image of “${name}” is missing. Open Unplot on a device that has it, then tap Sync now.`,
  failed: (name) => `“${name}” couldn’t be synced. Unplot will try again.`,
};

function appendProviderMessage(message: string, { kind, providerMessage }: SyncFailure): string {
  return kind === "refused" && providerMessage
    ? `${message} Google says: ${providerMessage}`
    : message;
}

export function describeFailure(failure: SyncFailure): string {
  return appendProviderMessage(FAILURE_MESSAGES[failure.kind], failure);
}

export function describeSignInFailure(failure: SyncFailure): string {
  return failure.kind === "unreachable"
    ? "Can’t reach Google to sign in. Check your connection and try again."
    : appendProviderMessage(
        "Sign-in didn’t finish. Try again, and allow access to Drive.",
        failure,
      );
}

/** Describes the first problem, and counts the rest. */
export function describeProblems([first, ...others]: readonly ProjectProblem[]): string {
  const message = PROBLEM_MESSAGES[first.kind](first.name);
  if (others.length === 0) return message;
  return `${message} ${others.length} more ${others.length === 1 ? "project is" : "projects are"} not synced.`;
}

export function describeReplacement({ isConflict }: SessionReplacement): string {
  return isConflict
    ? "Updated from another device. Yours is in Projects, as a conflict copy."
    : "Updated from another device.";
}

/** Returns text such as "Today, 14:05" or "6 Jan, 14:05", in the device's locale. */
export function describeSyncTime(syncTime: number, currentTime: number): string {
  const date = new Date(syncTime);
  const isToday = date.toDateString() === new Date(currentTime).toDateString();
  const day = isToday ? "Today" : date.toLocaleDateString([], { day: "numeric", month: "short" });
  return `${day}, ${date.toLocaleTimeString([], { hour: "numeric", minute: "2-digit" })}`;
}
