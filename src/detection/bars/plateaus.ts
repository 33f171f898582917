/**
 * Finds the level stretches of a silhouette. Each is one bar, or several of equal height. Narrow
 * peaks, such as ticks, error bars and grid lines, are dropped and do not interrupt a plateau.
 */
import type { Bar, Silhouette } from "@/detection/bars/silhouette";
import { getMedian } from "@/detection/image/statistics";

/** Heights that differ by at most this many pixels are level. */
export const LEVEL_TOLERANCE = 1.5;
/** The narrowest bar: pixels, plus a fraction of the plot's width. */
const MIN_BAR_WIDTH = { pixels: 3, fraction: 0.004 };

export function getMinBarWidth({ plot }: Silhouette): number {
  return MIN_BAR_WIDTH.pixels + MIN_BAR_WIDTH.fraction * plot.width;
}

export function getHeights({ heights }: Silhouette, left: number, right: number): number[] {
  return heights.slice(Math.max(0, Math.round(left)), Math.max(0, Math.round(right)));
}

/** Returns the bar from `left` to `right`, at the median height of its columns. */
export function createBar(silhouette: Silhouette, left: number, right: number): Bar {
  return { left, right, height: getMedian(getHeights(silhouette, left, right)) };
}

function findLevelStretches(silhouette: Silhouette): Bar[] {
  const { heights } = silhouette;
  const stretches: Bar[] = [];
  for (let left = 0; left < heights.length;) {
    let heightSum = heights[left];
    let right = left + 1;
    const isLevel = (column: number) =>
      Math.abs(heights[column] - heightSum / (right - left)) <= LEVEL_TOLERANCE;
    while (right < heights.length && isLevel(right)) heightSum += heights[right++];
    stretches.push(createBar(silhouette, left, right));
    left = right;
  }
  return stretches;
}

function isContinuation(silhouette: Silhouette, previous: Bar, next: Bar): boolean {
  const dipHeight = Math.max(previous.height / 2, silhouette.floorHeight);
  return (
    Math.abs(previous.height - next.height) < LEVEL_TOLERANCE &&
    next.left - previous.right <= getMinBarWidth(silhouette) &&
    getHeights(silhouette, previous.right, next.left).every((height) => height > dipHeight)
  );
}

export function findPlateaus(silhouette: Silhouette): Bar[] {
  const minWidth = getMinBarWidth(silhouette);
  const plateaus: Bar[] = [];
  for (const stretch of findLevelStretches(silhouette)) {
    const isRaised = stretch.height > silhouette.floorHeight + LEVEL_TOLERANCE;
    if (!isRaised || stretch.right - stretch.left < minWidth / 2) continue;
    const previous = plateaus[plateaus.length - 1];
    if (previous && isContinuation(silhouette, previous, stretch)) {
      plateaus[plateaus.length - 1] = createBar(silhouette, previous.left, stretch.right);
    } else {
      plateaus.push(stretch);
    }
  }
  return plateaus.filter(({ left, right }) => right - left >= minWidth);
}
