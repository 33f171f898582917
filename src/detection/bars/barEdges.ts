/**
 * Measures the edges of bars on the plot itself, from median colour profiles. A silhouette
 * includes blur and the whole outline; these edges lie on the outline's centre line.
 */
import { getHeights, getMinBarWidth } from "@/detection/bars/plateaus";
import { type Bar, getRow, type Silhouette } from "@/detection/bars/silhouette";
import { RIGHT, sampleMedianProfile, spaceEvenly } from "@/detection/image/profile";
import { findEdges, getEdgeContrast, type ProfileEdge } from "@/detection/image/profileEdges";
import { findMinimum, getMedian } from "@/detection/image/statistics";

const PROFILE_COUNT = 7;
/** How far an edge may be from the silhouette, and how far its blur may reach, in pixels. */
export const EDGE_REACH = 7;
/** A separator and a line above the bar are one line if their columns differ by less than this. */
const ALIGNMENT_TOLERANCE = 2;

type Range = readonly [start: number, end: number];

/** Returns the vertical edges that cross most of `heights`. Their positions are columns. */
export function findVerticalEdges(
  silhouette: Silhouette,
  columns: Range,
  heights: Range,
): ProfileEdge[] {
  const px = Math.floor(columns[0]) + 0.5;
  const starts = spaceEvenly(...heights, PROFILE_COUNT).map((height) => ({
    px,
    py: getRow(silhouette, height),
  }));
  const profile = sampleMedianProfile(
    silhouette.plot,
    starts,
    RIGHT,
    Math.ceil(columns[1] - px) + 1,
  );
  return findEdges(profile, silhouette.minContrast).map((edge) => ({
    ...edge,
    position: px + edge.position,
  }));
}

/** Returns the horizontal edges that cross most of `columns`. Their positions are heights. */
export function findHorizontalEdges(
  silhouette: Silhouette,
  columns: Range,
  heights: Range,
): ProfileEdge[] {
  const startHeight = Math.floor(heights[0]) + 0.5;
  const py = getRow(silhouette, startHeight);
  const starts = spaceEvenly(...columns, PROFILE_COUNT).map((px) => ({ px, py }));
  const direction = { px: 0, py: silhouette.rowStep };
  const profile = sampleMedianProfile(
    silhouette.plot,
    starts,
    direction,
    Math.ceil(heights[1] - startHeight) + 1,
  );
  return findEdges(profile, silhouette.minContrast).map((edge) => ({
    ...edge,
    position: startHeight + edge.position,
  }));
}

/** Locates the side of a bar at `column`, in the rows where it differs from its neighbour. */
function locateSide(silhouette: Silhouette, column: number, height: number, outwardStep: number) {
  const outside = column + (outwardStep * EDGE_REACH) / 2;
  const neighbourHeight = getMedian(getHeights(silhouette, outside - 2, outside + 2));
  if (Number.isNaN(neighbourHeight)) return column;
  const columns: Range = [column - EDGE_REACH, column + EDGE_REACH];
  const edges = findVerticalEdges(silhouette, columns, [height, neighbourHeight]);
  return findMinimum(edges, ({ position }) => Math.abs(position - column))?.position ?? column;
}

export function refineSides(silhouette: Silhouette, bar: Bar): Bar {
  const left = locateSide(silhouette, bar.left, bar.height, -1);
  const right = locateSide(silhouette, bar.right, bar.height, 1);
  return right - left > (bar.right - bar.left) / 2 ? { ...bar, left, right } : bar;
}

/** Returns `bar` with the height of its end edge, or null if it has no such edge. */
export function refineEnd(silhouette: Silhouette, bar: Bar): Bar | null {
  const heights: Range = [Math.max(0, bar.height - 2 * EDGE_REACH), bar.height + EDGE_REACH / 2];
  const edges = findHorizontalEdges(silhouette, [bar.left, bar.right], heights);
  const end = findMinimum(edges, (edge) => -getEdgeContrast(edge) - edge.stepContrast);
  return end && { ...bar, height: end.position };
}

/** Returns whether a line or a change of colour runs along `column`, up to `height`. */
export function hasSeparator(silhouette: Silhouette, column: number, height: number): boolean {
  const columns: Range = [column - EDGE_REACH, column + EDGE_REACH];
  return findVerticalEdges(silhouette, columns, [silhouette.floorHeight, height]).length > 0;
}

/** Splits a plateau where a line or a change of colour divides it and ends with it. */
export function splitAtSeparators(silhouette: Silhouette, bar: Bar): Bar[] {
  const { left, right, height } = bar;
  const margin = getMinBarWidth(silhouette);
  const separators = findVerticalEdges(silhouette, [left, right], [silhouette.floorHeight, height])
    .map(({ position }) => position)
    .filter((column) => column > left + margin && column < right - margin)
    .filter((column) => {
      const columns: Range = [column - EDGE_REACH, column + EDGE_REACH];
      const linesAbove = findVerticalEdges(silhouette, columns, [
        height + 2,
        height + 2 * EDGE_REACH,
      ]);
      return linesAbove.every(({ position }) => Math.abs(position - column) > ALIGNMENT_TOLERANCE);
    });
  const sides = [left, ...separators, right];
  return sides.slice(1).map((side, index) => ({ left: sides[index], right: side, height }));
}
