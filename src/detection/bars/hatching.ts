/** Measures hatched bars, which a column crosses as a regular series of closely spaced lines. */
import type { Span } from "@/detection/bars/columnSpans";
import { getMedian } from "@/detection/image/statistics";
import type { Task } from "@/tasks/task";

/** The widest gap between hatch lines, as a fraction of the plot's height. */
const MAX_HATCH_GAP = 0.05;
const MIN_HATCH_GAP_COUNT = 3;
const HATCH_GAP_TOLERANCE = 3;
/** A median over this many columns to either side removes dashed lines and fills dropouts. */
const MEDIAN_REACH = 4;
const COLUMNS_PER_CHUNK = 128;

/** Returns the height at which a regular series of close `spans` ends, or 0 if they form none. */
function measureSeries(plotHeight: number, spans: readonly Span[]): number {
  const maxGap = MAX_HATCH_GAP * plotHeight;
  let [height, widestGap, gapCount] = [0, 0, 0];
  for (const { start, end } of spans) {
    const gap = start - height;
    const isIrregular = gapCount >= MIN_HATCH_GAP_COUNT && gap > widestGap + HATCH_GAP_TOLERANCE;
    if (gap > maxGap || isIrregular) break;
    if (gap > 0) gapCount++;
    [height, widestGap] = [end, Math.max(widestGap, gap)];
  }
  // A series that runs to the edge of the plot is a dashed grid line or a fine grid.
  return gapCount >= MIN_HATCH_GAP_COUNT && height < plotHeight - maxGap ? height : 0;
}

/** Returns the height of the hatching in each column. Spans are measured from the baseline. */
export function* measureHatching(plotHeight: number, columns: readonly Span[][]): Task<number[]> {
  const heights = columns.map((spans) => measureSeries(plotHeight, spans));
  const medians: number[] = [];
  for (let column = 0; column < heights.length; column++) {
    medians.push(
      getMedian(heights.slice(Math.max(0, column - MEDIAN_REACH), column + MEDIAN_REACH + 1)),
    );
    if (column % COLUMNS_PER_CHUNK === 0) yield;
  }
  return medians;
}
