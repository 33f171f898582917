/**
 * Fills in bars that are only outlined. In a silhouette their sides are narrow peaks, and a line
 * joins two neighbouring peaks at the bar's height. A grid line does that too, so a chart counts as
 * outlined only if many such lines form a corner with the top of a peak. A bar between two taller
 * ones has no corner of its own, and is recognized by a line as strong as those that have.
 */
import {
  getHeights,
  getMaxAxisThickness,
  getMinBarWidth,
  type Silhouette,
} from "@/detection/bars/silhouette";
import { EDGE_REACH, findHorizontalEdges, getRangeAround } from "@/detection/bars/silhouetteEdges";
import { spaceEvenly } from "@/detection/image/profile";
import type { ProfileEdge } from "@/detection/image/profileEdges";
import { getMedian, getQuantile } from "@/detection/image/statistics";
import type { Task } from "@/tasks/task";

const MIN_OUTLINE_CONTRAST = 25;
/** The share of the valleys that must have a corner. */
const MIN_CORNER_SHARE = 0.25;
/** Without a corner, a line needs this share of the contrast of the fainter lines with one. */
const MIN_CONTRAST_RATIO = 0.7;
const FAINT_QUANTILE = 0.2;
/** A line is sought in this many parts of the plot's width. */
const PLOT_PART_COUNT = 12;
/** A line in this share of the parts that filled bars leave visible is a grid line. */
const MIN_GRID_SHARE = 0.7;
/** Dashes and shadows weaken parts of a grid line to this share of its contrast. */
const MIN_GRID_CONTRAST_RATIO = 0.5;

/** A stretch of low columns between an abrupt fall at `left` and an abrupt rise at `right`. */
interface Valley {
  readonly left: number;
  readonly right: number;
}

function findValleys(silhouette: Silhouette): Valley[] {
  const { heights, plot } = silhouette;
  const minChange = getMaxAxisThickness(plot);
  const valleys: Valley[] = [];
  let left: number | null = null;
  for (let column = 1; column < heights.length; column++) {
    const change = heights[column] - heights[column - 1];
    if (change <= -minChange) left = column;
    if (change < minChange || left === null) continue;
    if (column - left >= getMinBarWidth(silhouette)) valleys.push({ left, right: column });
    left = null;
  }
  return valleys;
}

/** Returns the height of the side next to `column`, and whether it is a line or a filled bar. */
function measureSide(silhouette: Silhouette, column: number, outwardStep: number) {
  const outer = column + outwardStep * (EDGE_REACH + 1);
  const heights = getHeights(silhouette, Math.min(column, outer), Math.max(column, outer));
  const height = getQuantile(heights, 1);
  return { height, isLine: getQuantile(heights, 0) < height / 2 };
}

/** Returns the lines that span `valley`, from the highest down, and the one that forms a corner. */
function findSpanningLines(silhouette: Silhouette, { left, right }: Valley) {
  const sides = [measureSide(silhouette, left, -1), measureSide(silhouette, right, 1)];
  const floor = getMedian(getHeights(silhouette, left, right));
  const { baselineRow, rowStep, plot } = silhouette;
  const frameHeight = rowStep < 0 ? baselineRow : plot.height - baselineRow;
  const ceiling =
    Math.min(sides[0].height, sides[1].height, frameHeight - EDGE_REACH) + EDGE_REACH / 2;
  const lines = findHorizontalEdges(silhouette, [left, right], [floor, ceiling])
    .filter(({ strokeContrast }) => strokeContrast >= MIN_OUTLINE_CONTRAST)
    .reverse();
  const cornerLine = lines.find(({ position }) =>
    sides.some(({ height, isLine }) => isLine && Math.abs(height - position) < EDGE_REACH),
  );
  return { lines, cornerLine };
}

function isGridLine(silhouette: Silhouette, line: ProfileEdge): boolean {
  const { width } = silhouette.plot;
  const reach = width / PLOT_PART_COUNT / 2;
  const visibleCentres = spaceEvenly(0, width, PLOT_PART_COUNT).filter(
    (centre) => getMedian(getHeights(silhouette, centre - reach, centre + reach)) < line.position,
  );
  const lineCentres = visibleCentres.filter((centre) =>
    findHorizontalEdges(
      silhouette,
      [centre - reach, centre + reach],
      getRangeAround(line.position),
    ).some(({ strokeContrast }) => strokeContrast >= MIN_GRID_CONTRAST_RATIO * line.strokeContrast),
  );
  return lineCentres.length >= MIN_GRID_SHARE * visibleCentres.length;
}

/** Returns `silhouette` with its outlined bars raised to their full height. */
export function* fillHollowBars(silhouette: Silhouette): Task<Silhouette> {
  const valleys = [];
  for (const valley of findValleys(silhouette)) {
    valleys.push({ ...valley, ...findSpanningLines(silhouette, valley) });
    yield;
  }
  const cornerContrasts = valleys.flatMap(({ cornerLine }) => cornerLine?.strokeContrast ?? []);
  if (cornerContrasts.length < Math.max(2, MIN_CORNER_SHARE * valleys.length)) return silhouette;
  const minContrast = MIN_CONTRAST_RATIO * getQuantile(cornerContrasts, FAINT_QUANTILE);
  const heights = [...silhouette.heights];
  for (const { left, right, lines, cornerLine } of valleys) {
    const end = lines.find(
      (line) =>
        (line === cornerLine || line.strokeContrast >= minContrast) &&
        !isGridLine(silhouette, line),
    );
    if (end) heights.fill(Math.ceil(end.position + 1), left, right);
    yield;
  }
  return { ...silhouette, heights };
}
