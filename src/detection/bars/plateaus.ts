/**
 * Finds the level stretches of a silhouette. Each is one bar, or several of equal height. Whatever
 * stands on a bar, such as an error bar, a value label or a grid line, does not interrupt it.
 */
import { findEndEdge } from "@/detection/bars/barEdges";
import {
  type Bar,
  createBar,
  getHeights,
  getMaxAxisThickness,
  getMinBarWidth,
  getRow,
  type Silhouette,
} from "@/detection/bars/silhouette";
import { getColorDistance } from "@/detection/image/color";
import { getEdgeContrast } from "@/detection/image/profileEdges";
import { getPixelColor } from "@/detection/image/sampling";
import type { Task } from "@/tasks/task";

/** Heights that differ by at most this many pixels are level. */
export const LEVEL_TOLERANCE = 1.5;
/** The widest thing that can stand on a bar, as a fraction of the plot's width. */
const MAX_OBSTACLE_WIDTH = 0.1;
/** A blurred line up to this many pixels wide may hide the end of a bar entirely. */
const MAX_LINE_WIDTH = 14;
/** Under an obstacle, the end of a bar keeps at least this share of its contrast. */
const MIN_CONTINUED_CONTRAST = 0.4;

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

/** Returns whether what rises between `first` and `second` has their colour, as a bar would. */
function isFilledAlike(silhouette: Silhouette, first: Bar, second: Bar): boolean {
  const { plot, minContrast } = silhouette;
  const fill = getPixelColor(
    plot,
    (first.left + first.right) / 2,
    getRow(silhouette, first.height / 2),
  );
  const between = getPixelColor(
    plot,
    (first.right + second.left) / 2,
    getRow(silhouette, first.height - 1),
  );
  return getColorDistance(fill, between) < 2 * minContrast;
}

/** Returns whether the end edge of `first` runs on to `second`. */
function isContinuation(silhouette: Silhouette, first: Bar, second: Bar): boolean {
  const gapWidth = second.left - first.right;
  const dipHeight = Math.max(first.height / 2, silhouette.floorHeight);
  const isCandidate =
    Math.abs(first.height - second.height) < LEVEL_TOLERANCE &&
    gapWidth <= MAX_OBSTACLE_WIDTH * silhouette.plot.width &&
    getHeights(silhouette, first.right, second.left).every((height) => height > dipHeight);
  if (!isCandidate) return false;
  if (gapWidth <= getMinBarWidth(silhouette)) return true;
  if (gapWidth <= MAX_LINE_WIDTH && !isFilledAlike(silhouette, first, second)) return true;
  if (first.height <= getMaxAxisThickness(silhouette.plot)) return false;
  const end = findEndEdge(silhouette, first);
  const continued = findEndEdge(silhouette, { ...first, left: first.right, right: second.left });
  return (
    end !== null &&
    continued !== null &&
    Math.abs(continued.position - end.position) <= 2 * LEVEL_TOLERANCE &&
    continued.stepContrast >= MIN_CONTINUED_CONTRAST * end.stepContrast &&
    getEdgeContrast(continued) >= MIN_CONTINUED_CONTRAST * getEdgeContrast(end)
  );
}

export function* findPlateaus(silhouette: Silhouette): Task<Bar[]> {
  const minWidth = getMinBarWidth(silhouette);
  const plateaus: Bar[] = [];
  for (const stretch of findLevelStretches(silhouette)) {
    const isRaised = stretch.height > silhouette.floorHeight + LEVEL_TOLERANCE;
    if (!isRaised || stretch.right - stretch.left < minWidth / 2) continue;
    const index = plateaus.findIndex((plateau) => isContinuation(silhouette, plateau, stretch));
    const [continued] = index < 0 ? [] : plateaus.splice(index);
    plateaus.push(continued ? { ...continued, right: stretch.right } : stretch);
    yield;
  }
  return plateaus.filter(({ left, right }) => right - left >= minWidth);
}

/** Returns whether `plateau` is one of the steps into which a gentle slope is cut. */
export function isSloped(silhouette: Silhouette, { left, right }: Bar): boolean {
  const third = (right - left) / 3;
  const rise =
    createBar(silhouette, right - third, right).height -
    createBar(silhouette, left, left + third).height;
  return Math.abs(rise) > LEVEL_TOLERANCE;
}
