/**
 * Reduces the spans of a plot to silhouettes: for each column, how far ink reaches from the
 * baseline. The baseline is the row at which the most long spans start or end, so legends and text
 * drop out, and bars may stand on it or hang from it.
 */
import type { Span } from "@/detection/bars/columnSpans";
import { measureHatching } from "@/detection/bars/hatching";
import { getMedian, getQuantile } from "@/detection/image/statistics";
import type { RgbImage } from "@/detection/types";
import type { Task } from "@/tasks/task";

/** An axis line, blur included, is at most this thick: pixels, plus a fraction of the height. */
const MAX_AXIS_THICKNESS = { pixels: 4, fraction: 0.008 };
/** The narrowest bar: pixels, plus a fraction of the plot's width. */
const MIN_BAR_WIDTH = { pixels: 3, fraction: 0.004 };
/** Ends count a little more than starts: a lone bar stands rather than hangs. */
const START_VOTE_WEIGHT = 0.9;
const FLOOR_QUANTILE = 0.3;

export interface Silhouette {
  readonly plot: RgbImage;
  readonly baselineRow: number;
  /** The change of row per unit of height: -1 for standing bars, 1 for hanging ones. */
  readonly rowStep: -1 | 1;
  /** For each column, in pixels. */
  readonly heights: readonly number[];
  /** The height of a column without a bar, which the axis line causes. */
  readonly floorHeight: number;
  /** The lowest colour distance that counts as an edge. */
  readonly minContrast: number;
}

/** A bar in a silhouette. `left` and `right` are continuous column coordinates. */
export interface Bar {
  readonly left: number;
  readonly right: number;
  readonly height: number;
}

export function getRow({ baselineRow, rowStep }: Silhouette, height: number): number {
  return baselineRow + rowStep * height;
}

export function getMaxAxisThickness(plot: RgbImage): number {
  return Math.round(MAX_AXIS_THICKNESS.pixels + MAX_AXIS_THICKNESS.fraction * plot.height);
}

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

function findBaselineRow(plot: RgbImage, columns: readonly Span[][]): number {
  const reach = getMaxAxisThickness(plot);
  const votes = new Float64Array(plot.height + 1);
  for (const { start, end } of columns.flat()) {
    if (end - start < 2 * reach) continue;
    // Length weighs in so that a few bars outvote the many columns of a legend or a caption.
    const weight = Math.sqrt(end - start);
    votes[start] += START_VOTE_WEIGHT * weight;
    votes[end] += weight;
  }
  let best = { row: plot.height, score: 0 };
  for (let row = 0; row <= plot.height; row++) {
    if (votes[row] === 0) continue;
    const nearbyVotes = votes.subarray(Math.max(0, row - reach), row + reach + 1);
    const score = nearbyVotes.reduce((sum, vote) => sum + vote, votes[row]);
    if (score > best.score) best = { row, score };
  }
  return best.row;
}

/** Returns the `spans` on one side of the baseline, as heights, from the baseline outwards. */
function convertToHeights(spans: readonly Span[], baselineRow: number, rowStep: -1 | 1): Span[] {
  const converted =
    rowStep < 0
      ? spans
          .map(({ start, end }) => ({ start: baselineRow - end, end: baselineRow - start }))
          .reverse()
      : spans.map(({ start, end }) => ({ start: start - baselineRow, end: end - baselineRow }));
  return converted.filter(({ end }) => end > 0);
}

/** Returns the usual height of the low columns, leaving out any margin beyond the axis line. */
function measureFloorHeight(heights: readonly number[], maxAxisThickness: number): number {
  const isInked = heights.map((height) => height > 0);
  const lowHeights = heights
    .slice(isInked.indexOf(true), isInked.lastIndexOf(true) + 1)
    .filter((height) => height <= maxAxisThickness);
  const isAxisVisible = lowHeights.length > 0;
  return isAxisVisible ? getQuantile(lowHeights, FLOOR_QUANTILE) : 0;
}

/** Returns the silhouettes above and below the baseline. */
export function* createSilhouettes(
  plot: RgbImage,
  columns: readonly Span[][],
  minContrast: number,
): Task<Silhouette[]> {
  const baselineRow = findBaselineRow(plot, columns);
  const maxAxisThickness = getMaxAxisThickness(plot);
  const silhouettes: Silhouette[] = [];
  for (const rowStep of [-1, 1] as const) {
    yield;
    const outwardColumns = columns.map((spans) => convertToHeights(spans, baselineRow, rowStep));
    const hatchHeights = yield* measureHatching(plot.height, outwardColumns);
    const heights = outwardColumns.map((spans, column) => {
      const solid = spans.filter(({ start }) => start <= maxAxisThickness / 2).pop();
      return Math.max(solid?.end ?? 0, hatchHeights[column]);
    });
    const floorHeight = measureFloorHeight(heights, maxAxisThickness);
    silhouettes.push({ plot, baselineRow, rowStep, heights, floorHeight, minContrast });
  }
  return silhouettes;
}
