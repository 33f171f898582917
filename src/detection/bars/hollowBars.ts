/**
 * Fills in bars that are only outlined or hatched. In a silhouette their sides are narrow peaks.
 * Two neighbouring peaks belong to a bar if a strong line joins them, no higher than the lower one,
 * and that line is not a grid line, which would run across the whole plot.
 */
import { EDGE_REACH, findHorizontalEdges } from "@/detection/bars/barEdges";
import { getHeights, getMinBarWidth } from "@/detection/bars/plateaus";
import { getMaxAxisThickness, type Silhouette } from "@/detection/bars/silhouette";
import { spaceEvenly } from "@/detection/image/profile";
import { getMedian } from "@/detection/image/statistics";
import type { Task } from "@/tasks/task";

const MIN_OUTLINE_CONTRAST = 70;
/** A line is sought in this many parts of the plot's width, and of a bar's width. */
const PLOT_PART_COUNT = 12;
const BAR_PART_COUNT = 3;
/** A line in this share of the parts of the plot that filled bars leave visible is a grid line. */
const MIN_GRID_SHARE = 0.85;

/** Where the silhouette rises or falls abruptly: the side of a filled bar or of an outline. */
interface Side {
  readonly column: number;
  readonly height: number;
}

/** Returns pairs of sides, a fall followed by a rise, between which the silhouette is low. */
function findValleys(silhouette: Silhouette): [Side, Side][] {
  const { heights, plot } = silhouette;
  const minRise = 2 * getMaxAxisThickness(plot);
  const valleys: [Side, Side][] = [];
  let fall: Side | null = null;
  for (let column = 1; column < heights.length; column++) {
    const change = heights[column] - heights[column - 1];
    if (change <= -minRise) {
      const isSameSide: boolean = fall !== null && column - fall.column < EDGE_REACH / 2;
      if (!isSameSide) fall = { column, height: heights[column - 1] };
    } else if (change >= minRise && fall) {
      const height = Math.max(heights[column], heights[column + 1] ?? 0);
      if (column - fall.column >= getMinBarWidth(silhouette))
        valleys.push([fall, { column, height }]);
      fall = null;
    }
  }
  return valleys;
}

/** Returns the share of the parts of `left`..`right` in which a strong line is seen at `height`. */
function measureLineShare(
  silhouette: Silhouette,
  left: number,
  right: number,
  partCount: number,
  height: number,
) {
  const reach = (right - left) / partCount / 2;
  const visibleCentres = spaceEvenly(left, right, partCount).filter(
    (centre) => getMedian(getHeights(silhouette, centre - reach, centre + reach)) < height,
  );
  const lineCentres = visibleCentres.filter((centre) =>
    findHorizontalEdges(
      silhouette,
      [centre - reach, centre + reach],
      [height - EDGE_REACH, height + EDGE_REACH],
    ).some(({ strokeContrast }) => strokeContrast >= MIN_OUTLINE_CONTRAST),
  );
  return lineCentres.length / visibleCentres.length;
}

function findOutlineHeight(silhouette: Silhouette, fall: Side, rise: Side): number | undefined {
  const floor = getMedian(getHeights(silhouette, fall.column, rise.column));
  const ceiling = Math.min(fall.height, rise.height) + EDGE_REACH / 2;
  return findHorizontalEdges(silhouette, [fall.column, rise.column], [floor, ceiling])
    .filter(({ strokeContrast }) => strokeContrast >= MIN_OUTLINE_CONTRAST)
    .map(({ position }) => position)
    .reverse()
    .find(
      (height) =>
        measureLineShare(silhouette, fall.column, rise.column, BAR_PART_COUNT, height) === 1 &&
        measureLineShare(silhouette, 0, silhouette.plot.width, PLOT_PART_COUNT, height) <
          MIN_GRID_SHARE,
    );
}

/** Returns `silhouette` with its outlined bars raised to their full height. */
export function* fillHollowBars(silhouette: Silhouette): Task<Silhouette> {
  const heights = [...silhouette.heights];
  for (const [fall, rise] of findValleys(silhouette)) {
    const height = findOutlineHeight(silhouette, fall, rise);
    if (height !== undefined) heights.fill(Math.ceil(height + 1), fall.column, rise.column);
    yield;
  }
  return { ...silhouette, heights };
}
