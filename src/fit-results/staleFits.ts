import { getFitBlocker } from "@/fit-results/fitBlocker";
import { startFitRun, type FitRunStore } from "@/fit-results/fitRunStore";
import { isFitStale } from "@/projects/fits/fitDataCache";
import { releaseSession, retainSession, type ProjectSession } from "@/projects/session";
import type { PendingFitRun, Series } from "@/projects/types";

export const STALE_DESCRIPTION = "stale: the data or the fit options changed.";

/** The curves on the graph come first, so that the plot is current soonest. */
function listOutdatedModelIds(
  { state, fitDataCache }: ProjectSession,
  series: Series,
  pendingRun: PendingFitRun | null,
): string[] {
  const { content, fits } = state.project;
  if (getFitBlocker(fitDataCache, content, series)) return [];
  const staleModelIds = fits
    .filter((fit) => fit.seriesId === series.id && isFitStale(fitDataCache, content, fit))
    .sort((first, second) => Number(second.isShownOnGraph) - Number(first.isShownOnGraph))
    .map(({ result }) => result.modelId);
  const pendingModelIds = pendingRun?.seriesId === series.id ? pendingRun.modelIds : [];
  return [...new Set([...staleModelIds, ...pendingModelIds])];
}

/**
 * Refits the stale fits and resumes the interrupted run of the project, one series after another,
 * from `firstSeriesId`. Stops at the first run that does not finish, and never rejects.
 */
export async function refitStaleFits(
  store: FitRunStore,
  session: ProjectSession,
  firstSeriesId: string,
): Promise<void> {
  const { content, pendingFitRun } = session.state.project;
  retainSession(session);
  for (const seriesId of new Set([firstSeriesId, ...content.series.map(({ id }) => id)])) {
    const series = session.state.project.content.series.find(({ id }) => id === seriesId);
    if (!series) continue;
    const modelIds = listOutdatedModelIds(session, series, pendingFitRun);
    if (modelIds.length > 0 && !(await startFitRun(store, session, series, modelIds))) break;
  }
  await releaseSession(session);
}
