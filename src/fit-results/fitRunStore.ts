/** Runs that fit many models. A project has at most one, which outlives its screens. */
import { proxy, ref } from "valtio/vanilla";

import { findModel } from "@/fitting/catalog";
import { fitModels } from "@/fitting/fitModels";
import type { FitProgress, FitResult } from "@/fitting/types";
import { saveSession } from "@/projects/autosave";
import { isFitStale, loadFitData } from "@/projects/fits/fitDataCache";
import { storeFitResults } from "@/projects/fits/savedFits";
import { releaseSession, retainSession, type ProjectSession } from "@/projects/session";
import { updateProject } from "@/projects/sessionActions";
import type { Series } from "@/projects/types";
import { runTask, TaskCancelledError } from "@/tasks/runTask";

/** Results are stored and shown in batches, since each batch renders the screens again. */
const BATCH_INTERVAL_MS = 400;

export interface FitRun extends Omit<FitProgress, "result"> {
  readonly seriesId: string;
}

export function describeRun({ stage, completedCount, totalCount }: FitRun): string {
  if (stage === "refining") return "Refining the leaders";
  return completedCount === 0 ? "Preparing the data" : `Fitting ${completedCount} of ${totalCount}`;
}

export interface FitRunStore {
  readonly state: {
    /** By project id. */
    runs: Record<string, FitRun | undefined>;
    /** By project id: true when the last run ended with an unexpected error. */
    failures: Record<string, boolean | undefined>;
    /** By `getSingleFitKey`: true while one model is being fitted outside a run. */
    singleFits: Record<string, boolean | undefined>;
  };
  /** By project id for a run, and by `getSingleFitKey` for a single fit. */
  readonly controllers: Map<string, AbortController>;
}

export function createFitRunStore(): FitRunStore {
  return { state: proxy({ runs: {}, failures: {}, singleFits: {} }), controllers: new Map() };
}

async function executeRun(
  store: FitRunStore,
  session: ProjectSession,
  series: Series,
  modelIds: string[],
  controller: AbortController,
): Promise<void> {
  const { id: projectId, content, fits } = session.state.project;
  const seriesId = series.id;
  const { signal } = controller;
  const data = await runTask(loadFitData(session.fitDataCache, content, series), { signal });
  const finishedResults = fits
    .filter((fit) => fit.seriesId === seriesId && modelIds.includes(fit.result.modelId))
    .map((fit) => fit.result);
  const batch: FitResult[] = [];
  let latestRun = store.state.runs[projectId];

  function flushBatch() {
    const { project, isDeleted } = session.state;
    const { dataHash } = data;
    if (isDeleted || isFitStale(session.fitDataCache, project.content, { seriesId, dataHash })) {
      controller.abort();
    } else if (batch.length > 0) {
      storeFitResults(session, seriesId, batch.splice(0));
      store.state.runs[projectId] = latestRun;
      void saveSession(session);
    }
  }

  const batchTimer = setInterval(flushBatch, BATCH_INTERVAL_MS);
  try {
    await runTask(fitModels(modelIds, data, finishedResults), {
      signal,
      onProgress({ result, ...progress }) {
        batch.push(result);
        latestRun = ref({ seriesId, ...progress });
      },
    });
  } finally {
    clearInterval(batchTimer);
    flushBatch();
  }
}

/**
 * Fits the models of `modelIds` that have no current fit to `series`, and never rejects. A change
 * to the data stops the run and, like a restart, leaves `pendingFitRun` set for resuming it. Does
 * nothing while the project has another run. Returns whether the run finished.
 */
export async function startFitRun(
  store: FitRunStore,
  session: ProjectSession,
  series: Series,
  modelIds: readonly string[],
): Promise<boolean> {
  const projectId = session.state.project.id;
  if (store.controllers.has(projectId)) return false;
  // A project synced from a newer version of the app can name models that this one lacks.
  const knownModelIds = modelIds.filter((modelId) => findModel(modelId));
  const controller = new AbortController();
  store.controllers.set(projectId, controller);
  store.state.failures[projectId] = false;
  store.state.runs[projectId] = ref<FitRun>({
    seriesId: series.id,
    stage: "screening",
    completedCount: 0,
    totalCount: knownModelIds.length,
  });
  retainSession(session);
  updateProject(session, { pendingFitRun: { seriesId: series.id, modelIds: knownModelIds } });
  try {
    await saveSession(session);
    await executeRun(store, session, series, knownModelIds, controller);
    if (!controller.signal.aborted) discardPendingRun(session);
  } catch (error) {
    store.state.failures[projectId] = !(error instanceof TaskCancelledError);
  }
  store.controllers.delete(projectId);
  store.state.runs[projectId] = undefined;
  const isFinished = !controller.signal.aborted && !store.state.failures[projectId];
  await releaseSession(session);
  return isFinished;
}

function discardPendingRun(session: ProjectSession): void {
  if (session.state.project.pendingFitRun) updateProject(session, { pendingFitRun: null });
}

/** Keeps the finished fits, and leaves nothing to resume. */
export function cancelFitRun(store: FitRunStore, session: ProjectSession): void {
  store.controllers.get(session.state.project.id)?.abort();
  discardPendingRun(session);
}
