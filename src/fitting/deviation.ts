/** For traced curves, whose points have no independent noise: fits judged by their worst point. */
import { computeResiduals } from "@/fitting/curve";
import { compareSimplicity } from "@/fitting/ranking";
import type { FitData, FitResult } from "@/fitting/types";
import type { Task } from "@/tasks/task";

/** Returns the largest magnitude of `computeResiduals` and its x. Infinity if one is undefined. */
export function computeLargestDeviation(fit: FitResult, data: FitData) {
  const residuals = computeResiduals(fit, data);
  let largest = { x: data.x[0], deviation: 0 };
  for (let index = 0; index < residuals.length; index++) {
    const deviation = Number.isNaN(residuals[index]) ? Infinity : Math.abs(residuals[index]);
    if (deviation > largest.deviation) largest = { x: data.x[index], deviation };
  }
  return largest;
}

/** Returns the fit with the fewest parameters that is within `tolerance` of every point. */
export function* findSimplestWithinTolerance<Fit extends FitResult>(
  fits: readonly Fit[],
  data: FitData,
  tolerance: number,
): Task<Fit | null> {
  // The largest deviation is never below the RMSE.
  const candidates = fits.filter(({ rmse }) => rmse !== null && rmse <= tolerance);
  for (const [index, fit] of candidates.sort(compareSimplicity).entries()) {
    if (computeLargestDeviation(fit, data).deviation <= tolerance) return fit;
    yield (index + 1) / candidates.length;
  }
  return null;
}
