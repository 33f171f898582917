import type { FitResult } from "@/fitting/types";
import { isFitStale } from "@/projects/fits/fitDataCache";
import type { ProjectSession } from "@/projects/session";
import { updateProject } from "@/projects/sessionActions";
import type { SavedFit } from "@/projects/types";

export function getFitKey({ seriesId, result }: SavedFit): string {
  return `${seriesId}/${result.modelId}`;
}

export function findFit(fits: readonly SavedFit[], seriesId: string, modelId: string) {
  return fits.find((fit) => fit.seriesId === seriesId && fit.result.modelId === modelId);
}

/**
 * Stores `results` in the project, one fit per series and model. A result of data that the series
 * no longer holds is dropped, and so is a screened result where the same data has a refined one.
 */
export function storeFitResults(
  session: ProjectSession,
  seriesId: string,
  results: readonly FitResult[],
): void {
  const { content, fits } = session.state.project;
  const currentResults = results.filter(
    ({ dataHash }) => !isFitStale(session.fitDataCache, content, { seriesId, dataHash }),
  );
  if (currentResults.length === 0) return;
  const fittedAt = session.store.services.getTime();
  const updatedFits = [...fits];
  for (const result of currentResults) {
    const previousFit = findFit(updatedFits, seriesId, result.modelId);
    const isRefinedAlready =
      previousFit?.dataHash === result.dataHash &&
      previousFit.result.status === "converged" &&
      previousFit.result.isRefined;
    if (isRefinedAlready && !result.isRefined) continue;
    const isShownOnGraph = previousFit?.isShownOnGraph ?? false;
    const fit = { seriesId, dataHash: result.dataHash, fittedAt, isShownOnGraph, result };
    if (previousFit) updatedFits[updatedFits.indexOf(previousFit)] = fit;
    else updatedFits.push(fit);
  }
  updateProject(session, { fits: updatedFits });
}

export function setFitShown(session: ProjectSession, fit: SavedFit, isShownOnGraph: boolean): void {
  const { fits } = session.state.project;
  const storedFit = findFit(fits, fit.seriesId, fit.result.modelId);
  if (!storedFit || storedFit.isShownOnGraph === isShownOnGraph) return;
  updateProject(session, {
    fits: fits.map((other) => (other === storedFit ? { ...other, isShownOnGraph } : other)),
  });
}
