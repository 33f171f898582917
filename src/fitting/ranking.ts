import { MODELS } from "@/fitting/catalog";
import type { FitResult, RankedFit, RankingMetric } from "@/fitting/types";

/**
 * Fits within this AICc of the best are tied. The customary 2 is too strict for the best of 216,
 * which owes part of its lead to chance.
 */
const TIE_DELTA_AICC = 7;

const CATALOG_INDEX_BY_ID: ReadonlyMap<string, number> = new Map(
  MODELS.map((model, index) => [model.id, index]),
);

/** Lower is better. */
function getScore(fit: FitResult, metric: RankingMetric): number {
  // R² is undefined when all y are equal, and otherwise orders fits exactly as RMSE does.
  const score = metric === "aicc" ? fit.aicc : fit.rmse;
  return score ?? Infinity;
}

function compareFits(first: FitResult, second: FitResult, metric: RankingMetric): number {
  const getCatalogIndex = (fit: FitResult) => CATALOG_INDEX_BY_ID.get(fit.modelId) ?? MODELS.length;
  const isFailed = (fit: FitResult) => Number(fit.status === "failed");
  return (
    isFailed(first) - isFailed(second) ||
    getScore(first, metric) - getScore(second, metric) ||
    (isFailed(first) ? 0 : first.parameterCount - second.parameterCount) ||
    getCatalogIndex(first) - getCatalogIndex(second)
  );
}

/** Orders fits by number of parameters, then by AICc. */
export function compareSimplicity(first: FitResult, second: FitResult): number {
  return first.parameterCount - second.parameterCount || compareFits(first, second, "aicc");
}

/** Ranks fits to the same data, best first and failed fits last. */
export function rankFits<Fit extends FitResult>(
  fits: readonly Fit[],
  metric: RankingMetric,
): RankedFit<Fit>[] {
  const bestAicc = fits.reduce((best, { aicc }) => Math.min(best, aicc ?? Infinity), Infinity);
  const bestFits = fits.filter(({ aicc }) => aicc !== null && aicc - bestAicc <= TIE_DELTA_AICC);
  const tiedFits = bestFits.length > 1 ? bestFits.sort(compareSimplicity) : [];
  return [...fits]
    .sort((first, second) => compareFits(first, second, metric))
    .map((fit, index) => ({
      fit,
      rank: fit.status === "converged" ? index + 1 : null,
      deltaAicc: fit.aicc === null ? null : fit.aicc - bestAicc,
      isTiedLeader: tiedFits.includes(fit),
      isSimplestLeader: fit === tiedFits[0],
    }));
}
