import type { DataPoint } from "@/projects/types";

const SHARE_SUM_TOLERANCE = 0.005;
/** Edges that differ by this fraction of the bar's width, or less, only differ by rounding. */
const OVERLAP_TOLERANCE = 1e-9;

/** Returns the ids of the histogram bars that overlap another one of `bars`. */
export function findOverlappingBarIds(bars: readonly DataPoint[]): Set<number> {
  const bins = bars
    .flatMap(({ id, bin }) => (bin ? { id, low: bin.low, high: bin.high } : []))
    .sort((first, second) => first.low - second.low);
  const overlappingIds = new Set<number>();
  let furthestBin = bins[0];
  for (const bin of bins.slice(1)) {
    if (furthestBin.high - bin.low > OVERLAP_TOLERANCE * (bin.high - bin.low)) {
      overlappingIds.add(furthestBin.id).add(bin.id);
    }
    if (bin.high > furthestBin.high) furthestBin = bin;
  }
  return overlappingIds;
}

/** Returns the warning for the user if the shares of `slices` are not 100% ± 0.5% in all. */
export function getShareWarning(slices: readonly DataPoint[]): string | null {
  const shareSum = slices.reduce((sum, { y }) => sum + y, 0);
  if (slices.length === 0 || Math.abs(shareSum - 1) <= SHARE_SUM_TOLERANCE) return null;
  return `The slices add up to ${(shareSum * 100).toFixed(1)}%, not 100%. Check their shares.`;
}
