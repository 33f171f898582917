/**
 * Measures the edges of bars on the plot itself, from median colour profiles. A silhouette
 * includes blur and the whole outline; these edges lie on the outline's centre line.
 */
import { type Bar, getHeights, getMinBarWidth, type Silhouette } from "@/detection/bars/silhouette";
import {
  EDGE_REACH,
  findHorizontalEdges,
  findVerticalEdges,
  getRangeAround,
  type Range,
} from "@/detection/bars/silhouetteEdges";
import { getEdgeContrast, type ProfileEdge } from "@/detection/image/profileEdges";
import { findMinimum, getMedian } from "@/detection/image/statistics";

/** Edges whose columns differ by at most this many pixels are parts of one line. */
const ALIGNMENT_TOLERANCE = 2;
/** A separator has at least this share of the contrast of its bar's end. Less is ringing. */
const MIN_SEPARATOR_CONTRAST_RATIO = 0.15;
/** A separator must show in this share of a bar's height at either end, and in between. */
const SEPARATOR_PROBE_SHARE = 0.35;

/** Locates the side of a bar at `column`, in the rows where it differs from its neighbour. */
function locateSide(silhouette: Silhouette, column: number, height: number, outwardStep: number) {
  const outside = column + (outwardStep * EDGE_REACH) / 2;
  const neighbourHeight = getMedian(getHeights(silhouette, outside - 2, outside + 2));
  if (Number.isNaN(neighbourHeight)) return column;
  // Only a taller neighbour hides part of a bar. Otherwise, an edge further out is the gap's.
  const facesGap = getHeights(silhouette, column - 2, column + 2).some(
    (other) => other < height / 2,
  );
  const maxOutwardShift = facesGap ? 1 : EDGE_REACH;
  const edges = findVerticalEdges(silhouette, getRangeAround(column), [
    height,
    neighbourHeight,
  ]).filter(({ position }) => (position - column) * outwardStep <= maxOutwardShift);
  return findMinimum(edges, ({ position }) => Math.abs(position - column))?.position ?? column;
}

export function refineSides(silhouette: Silhouette, bar: Bar): Bar {
  const left = locateSide(silhouette, bar.left, bar.height, -1);
  const right = locateSide(silhouette, bar.right, bar.height, 1);
  return right - left > (bar.right - bar.left) / 2 ? { ...bar, left, right } : bar;
}

/** Returns the edge at the end of `bar`, whose position is the exact height, or null. */
export function findEndEdge(
  silhouette: Silhouette,
  { left, right, height }: Bar,
): ProfileEdge | null {
  const heights: Range = [
    Math.max(silhouette.floorHeight + 1, height - 2 * EDGE_REACH),
    height + EDGE_REACH / 2,
  ];
  const edges = findHorizontalEdges(silhouette, [left, right], heights);
  // A grid line just beyond the end is part of the silhouette, but has no step.
  const getCost = ({ position, stepContrast }: ProfileEdge) =>
    Math.abs(position - height) + (stepContrast < silhouette.minContrast ? 2 * EDGE_REACH : 0);
  return findMinimum(edges, getCost);
}

/** Returns the exact height of `bar`, or null if it has no end edge. */
export function measureHeight(silhouette: Silhouette, bar: Bar): number | null {
  const position = findEndEdge(silhouette, bar)?.position ?? null;
  // The end of a very low bar merges with the axis line, so its silhouette is the better measure.
  const isLow = bar.height < 2 * EDGE_REACH;
  const isMerged = position === null || bar.height - position > EDGE_REACH / 2;
  return isLow && isMerged ? bar.height - 1 : position;
}

function hasEdgeAt(silhouette: Silhouette, column: number, heights: Range): boolean {
  return findVerticalEdges(silhouette, getRangeAround(column), heights).some(
    ({ position }) => Math.abs(position - column) <= ALIGNMENT_TOLERANCE,
  );
}

/** Returns whether a line or a change of colour runs near `column`, up to `height`. */
export function hasSeparator(silhouette: Silhouette, column: number, height: number): boolean {
  return (
    findVerticalEdges(silhouette, getRangeAround(column), [silhouette.floorHeight, height]).length >
    0
  );
}

/**
 * Splits a plateau where a line or a change of colour runs from the baseline to its end and no
 * further. That rules out ticks, error bars and grid lines.
 */
export function splitAtSeparators(silhouette: Silhouette, bar: Bar): Bar[] {
  const { left, right, height } = bar;
  const margin = Math.max(EDGE_REACH, getMinBarWidth(silhouette));
  const end = findEndEdge(silhouette, bar);
  const minContrast = end ? MIN_SEPARATOR_CONTRAST_RATIO * getEdgeContrast(end) : 0;
  const probeLength = SEPARATOR_PROBE_SHARE * height;
  const separators = findVerticalEdges(
    silhouette,
    [left, right],
    [silhouette.floorHeight, probeLength],
  )
    .filter((edge) => getEdgeContrast(edge) >= minContrast)
    .map(({ position }) => position)
    .filter(
      (column) =>
        column > left + margin &&
        column < right - margin &&
        hasEdgeAt(silhouette, column, [probeLength, height - probeLength]) &&
        hasEdgeAt(silhouette, column, [height - probeLength, height]) &&
        !hasEdgeAt(silhouette, column, [height + 1, height + EDGE_REACH]) &&
        !hasEdgeAt(silhouette, column, [height + EDGE_REACH, height + 4 * EDGE_REACH]),
    );
  const sides = [left, ...separators, right];
  return sides.slice(1).map((side, index) => ({ left: sides[index], right: side, height }));
}
