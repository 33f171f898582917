import type { FitRunStore } from "@/fit-results/fitRunStore";
import { fitModel, refitModel } from "@/fitting/fitModels";
import { loadFitData } from "@/projects/fits/fitDataCache";
import { findFit, storeFitResults } from "@/projects/fits/savedFits";
import { releaseSession, retainSession, type ProjectSession } from "@/projects/session";
import type { Series } from "@/projects/types";
import { runTask, TaskCancelledError } from "@/tasks/runTask";

export type SingleFitOutcome = "finished" | "cancelled" | "failed";

export function getSingleFitKey(projectId: string, seriesId: string, modelId: string): string {
  return `${projectId}/${seriesId}/${modelId}`;
}

/**
 * Fits one model on all points, from its saved parameters if it has any, and saves the result. It
 * can run beside a run of many models. Never rejects; a duplicate request counts as cancelled.
 */
export async function startSingleFit(
  store: FitRunStore,
  session: ProjectSession,
  series: Series,
  modelId: string,
): Promise<SingleFitOutcome> {
  const { id: projectId, content, fits } = session.state.project;
  const key = getSingleFitKey(projectId, series.id, modelId);
  if (store.controllers.has(key)) return "cancelled";
  const controller = new AbortController();
  store.controllers.set(key, controller);
  store.state.singleFits[key] = true;
  retainSession(session);
  try {
    const { signal } = controller;
    const data = await runTask(loadFitData(session.fitDataCache, content, series), { signal });
    const savedResult = findFit(fits, series.id, modelId)?.result;
    const task = savedResult?.curve ? refitModel(savedResult, data) : fitModel(modelId, data);
    storeFitResults(session, series.id, [await runTask(task, { signal })]);
    return "finished";
  } catch (error) {
    return error instanceof TaskCancelledError ? "cancelled" : "failed";
  } finally {
    store.controllers.delete(key);
    store.state.singleFits[key] = false;
    await releaseSession(session);
  }
}

export function cancelSingleFit(store: FitRunStore, key: string): void {
  store.controllers.get(key)?.abort();
}
