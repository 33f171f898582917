/** Runs one sync at a time, and schedules the next. */
import { proxy, ref } from "valtio/vanilla";

import { updatePreferences, type PreferencesStore } from "@/preferences/preferencesStore";
import type { ProjectStore } from "@/projects/projectStore";
import {
  createSyncJournal,
  findLocalChanges,
  selectAccount,
  type SyncJournal,
} from "@/projects/sync/syncJournal";
import { CloudError, type CloudErrorKind } from "@/services/cloud/cloudError";
import type { Cloud } from "@/services/cloud/types";
import type { Services } from "@/services/services";
import { syncAllProjects, type ProjectProblem } from "@/sync/engine/syncAllProjects";
import { runTask } from "@/tasks/runTask";

/** How long saved edits must pause before they are synced. */
export const SETTLE_DELAY_MS = 3000;
const FIRST_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 5 * 60_000;
/** After an upload, one more sync finds out whether another device overwrote it. */
export const VERIFICATION_DELAY_MS = 60_000;

export interface SyncFailure {
  /** "device" is a failure of local storage. */
  readonly kind: CloudErrorKind | "device";
  readonly providerMessage: string | null;
}

export interface SyncState {
  isSyncing: boolean;
  isSigningIn: boolean;
  /** Why the last sign-in failed. */
  signInFailure: SyncFailure | null;
  /** Why the last sync stopped. */
  failure: SyncFailure | null;
  problems: readonly ProjectProblem[];
}

export type SyncServices = Pick<
  Services,
  "cloud" | "getTime" | "subscribeToForeground" | "subscribeToReconnect"
>;

export interface SyncController {
  readonly services: SyncServices;
  readonly preferences: PreferencesStore;
  readonly journal: SyncJournal;
  readonly state: SyncState;
  abortController: AbortController;
  /** Settles after the last requested sync. */
  queueTail: Promise<void>;
  isSyncQueued: boolean;
  timer: ReturnType<typeof setTimeout> | undefined;
  retryCount: number;
}

const RETRIED_FAILURE_KINDS: readonly SyncFailure["kind"][] = [
  "unreachable",
  "rateLimited",
  "fileUnavailable",
  "device",
];

export function createSyncController(
  services: SyncServices,
  projects: ProjectStore,
  preferences: PreferencesStore,
): SyncController {
  return {
    services,
    preferences,
    journal: createSyncJournal(projects),
    state: proxy<SyncState>({
      isSyncing: false,
      isSigningIn: false,
      signInFailure: null,
      failure: null,
      problems: ref([]),
    }),
    abortController: new AbortController(),
    queueTail: Promise.resolve(),
    isSyncQueued: false,
    timer: undefined,
    retryCount: 0,
  };
}

export function convertToFailure(error: unknown): SyncFailure {
  return error instanceof CloudError
    ? { kind: error.kind, providerMessage: error.providerMessage }
    : { kind: "device", providerMessage: null };
}

export function isRetried({ kind }: SyncFailure): boolean {
  return RETRIED_FAILURE_KINDS.includes(kind);
}

/** Syncs `delayMs` from now, in place of any sync that is already scheduled. */
export function scheduleSync(controller: SyncController, delayMs: number): void {
  clearTimeout(controller.timer);
  controller.timer = setTimeout(() => void requestSync(controller), delayMs);
}

/** Exponential backoff. The jitter of up to a quarter keeps devices from retrying together. */
function scheduleRetry(controller: SyncController): void {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** controller.retryCount, MAX_RETRY_DELAY_MS);
  controller.retryCount++;
  scheduleSync(controller, delayMs * (1 - Math.random() / 4));
}

async function syncAccount({ journal }: SyncController, cloud: Cloud, signal: AbortSignal) {
  const account = await cloud.getAccount();
  if (!account) throw new CloudError("signInRequired", "No account is signed in");
  await selectAccount(journal, account.id);
  return syncAllProjects({ journal, remote: cloud.openStore(signal), runTask });
}

async function runSync(controller: SyncController, cloud: Cloud, signal: AbortSignal) {
  const { state, preferences, services } = controller;
  clearTimeout(controller.timer);
  state.isSyncing = true;
  try {
    const { problems, hasUploaded } = await syncAccount(controller, cloud, signal);
    if (signal.aborted) return;
    state.failure = null;
    state.problems = ref(problems);
    updatePreferences(preferences, { lastSyncAt: services.getTime() });
    if (problems.some(({ kind }) => kind === "failed")) return scheduleRetry(controller);
    controller.retryCount = 0;
    if (findLocalChanges(controller.journal).length > 0) scheduleSync(controller, SETTLE_DELAY_MS);
    else if (hasUploaded) scheduleSync(controller, VERIFICATION_DELAY_MS);
  } catch (error) {
    if (signal.aborted) return;
    state.failure = convertToFailure(error);
    if (isRetried(state.failure)) scheduleRetry(controller);
  } finally {
    state.isSyncing = false;
  }
}

/**
 * Syncs now or, during a sync, once after it. Never rejects. Does nothing while sync is off, or
 * while the user must sign in again.
 */
export function requestSync(controller: SyncController): Promise<void> {
  if (controller.isSyncQueued) return controller.queueTail;
  controller.isSyncQueued = true;
  controller.queueTail = controller.queueTail.then(() => {
    controller.isSyncQueued = false;
    const { services, preferences, journal, state, abortController } = controller;
    const canSync =
      preferences.state.isSyncEnabled &&
      journal.projects.state.status === "ready" &&
      state.failure?.kind !== "signInRequired" &&
      !abortController.signal.aborted;
    if (canSync && services.cloud)
      return runSync(controller, services.cloud, abortController.signal);
  });
  return controller.queueTail;
}

/** Aborts the request in progress, and blocks every sync until `resumeSync`. */
export function suspendSync(controller: SyncController): void {
  controller.abortController.abort();
  clearTimeout(controller.timer);
}

export function resumeSync(controller: SyncController): Promise<void> {
  if (controller.abortController.signal.aborted) controller.abortController = new AbortController();
  controller.retryCount = 0;
  return requestSync(controller);
}
