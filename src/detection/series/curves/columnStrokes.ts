/**
 * Traces noisy signals and spectra, whose zigzags are so close that their sides merge and a skeleton
 * falls apart. Such a line still has one run of ink in each column. The trace follows the middle of
 * the runs, and goes out to the end of a run at each peak and trough.
 */
import { type Component, findComponents } from "@/detection/image/components";
import { createGrayImage } from "@/detection/image/grayImage";
import { getMedian, getQuantile } from "@/detection/image/statistics";
import { createStraightBridge } from "@/detection/series/curves/bridges";
import type { ColorLayer } from "@/detection/series/curves/colorLayers";
import type { Stroke } from "@/detection/series/curves/strokes";
import type { InkMap } from "@/detection/series/ink/inkMap";
import { listComponentPixels } from "@/detection/series/ink/inkMask";
import { processItems } from "@/detection/series/processItems";
import { sampleEvenly } from "@/detection/series/vectors";
import type { Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

const MIN_COLUMN_COUNT = 12;
/** A column with more blank pixels between its top and bottom holds a second line. */
const MAX_COLUMN_GAP = 2;
const MAX_SPLIT_COLUMN_SHARE = 0.04;
/** Most runs of a jagged line are longer than it is wide. */
const WIDTH_QUANTILE = 0.3;
/** A layer is jagged if it has this many peaks and troughs, at most so many stroke widths apart. */
const MIN_EXTREME_COUNT = 16;
const MAX_EXTREME_SPACING = 14;
/** A lower run, in stroke widths, is a ripple of the outline and no peak. */
const MIN_EXTREME_HEIGHT = 2;
/** A layer is also jagged if the sides of a peak merge over this many stroke widths. */
const MIN_SPIKE_HEIGHT = 14;
const STRENGTH_SAMPLE_COUNT = 200;

interface ColumnTrace {
  readonly stroke: Stroke;
  readonly pixels: number[];
  readonly columnCount: number;
  /** The height of the run at each peak and trough, in stroke widths. */
  readonly extremeHeights: number[];
  readonly hasSpike: boolean;
}

/** Tells whether `values[index]` is the middle of a level stretch that is below both neighbours. */
function isMinimum(values: number[], index: number): boolean {
  let [first, last] = [index, index];
  while (values[first - 1] === values[index]) first--;
  while (values[last + 1] === values[index]) last++;
  return (
    index === (first + last) >> 1 &&
    values[first - 1] > values[index] &&
    values[last + 1] > values[index]
  );
}

/** Tells whether `values` has a deep minimum that is hardly wider than the stroke. */
function hasSpike(values: number[], strokeWidth: number): boolean {
  const maxDistance = Math.ceil(strokeWidth) + 1;
  return values.some(
    (value, index) =>
      Math.min(values[index - maxDistance], values[index + maxDistance]) - value >=
      strokeWidth * MIN_SPIKE_HEIGHT,
  );
}

function measureColumns({ left, right, runs }: Component) {
  const tops = new Array<number>(right - left).fill(Infinity);
  const bottoms = new Array<number>(right - left).fill(0);
  const counts = new Array<number>(right - left).fill(0);
  const runLengths: number[] = [];
  for (let run = 0; run < runs.length; run += 3) {
    runLengths.push(runs[run + 2] - runs[run + 1]);
    for (let column = runs[run + 1] - left; column < runs[run + 2] - left; column++) {
      if (counts[column]++ === 0) tops[column] = runs[run];
      bottoms[column] = runs[run] + 1;
    }
  }
  const splitCount = counts.filter(
    (count, column) => bottoms[column] - tops[column] - count > MAX_COLUMN_GAP,
  ).length;
  const strokeWidth = Math.min(
    getQuantile(runLengths, WIDTH_QUANTILE),
    getQuantile(counts, WIDTH_QUANTILE),
  );
  return { tops, bottoms, splitCount, strokeWidth };
}

/** Returns null unless `component` has one run in nearly every column. */
function* traceComponent(ink: InkMap, component: Component): Task<ColumnTrace | null> {
  const { tops, bottoms, splitCount, strokeWidth } = measureColumns(component);
  if (splitCount > tops.length * MAX_SPLIT_COLUMN_SHARE) return null;
  const negatedBottoms = bottoms.map((bottom) => -bottom);
  const points: Pixel[] = [];
  const extremeHeights: number[] = [];
  yield* processItems(tops, 64, (top, column) => {
    const bottom = bottoms[column];
    const inset = Math.min(strokeWidth, bottom - top) / 2;
    const extremes = [
      ...(isMinimum(tops, column) ? [top + inset] : []),
      ...(isMinimum(negatedBottoms, column) ? [bottom - inset] : []),
    ];
    if (extremes.length > 0) extremeHeights.push((bottom - top) / strokeWidth);
    for (const py of extremes.length > 0 ? extremes : [(top + bottom) / 2]) {
      const point = { px: component.left + column + 0.5, py };
      if (points.length > 0) points.push(...createStraightBridge(points[points.length - 1], point));
      points.push(point);
    }
  });
  const pixels = listComponentPixels(component, ink.width);
  const strength = getMedian(
    sampleEvenly(pixels, STRENGTH_SAMPLE_COUNT).map((index) => ink.data[index]),
  );
  const stroke = { points, strokeWidth, strength, measuredCount: points.length, blankCount: 0 };
  return {
    stroke,
    pixels,
    columnCount: tops.length,
    extremeHeights,
    hasSpike: hasSpike(tops, strokeWidth) || hasSpike(negatedBottoms, strokeWidth),
  };
}

function isJagged(traces: readonly ColumnTrace[]): boolean {
  const heights = traces.flatMap(({ extremeHeights }) => extremeHeights);
  const length = traces.reduce(
    (sum, { columnCount, stroke }) => sum + columnCount / stroke.strokeWidth,
    0,
  );
  const tallCount = heights.filter((height) => height >= MIN_EXTREME_HEIGHT).length;
  return (
    traces.some((trace) => trace.hasSpike) ||
    tallCount >= Math.max(MIN_EXTREME_COUNT, length / MAX_EXTREME_SPACING)
  );
}

/** Returns the strokes of a jagged `layer`, and the pixels that are left for the skeleton. */
export function* findColumnStrokes(
  ink: InkMap,
  layer: ColorLayer,
): Task<{ strokes: Stroke[]; remainingPixels: number[] }> {
  const image = createGrayImage(ink.width, ink.height);
  for (const index of layer.pixels) image.data[index] = 1;
  const traces: ColumnTrace[] = [];
  for (const component of yield* findComponents(image)) {
    if (component.right - component.left < MIN_COLUMN_COUNT) continue;
    const trace = yield* traceComponent(ink, component);
    if (trace) traces.push(trace);
    yield;
  }
  if (!isJagged(traces)) return { strokes: [], remainingPixels: layer.pixels };

  for (const { pixels } of traces) for (const index of pixels) image.data[index] = 0;
  return {
    strokes: traces.map(({ stroke }) => stroke),
    remainingPixels: layer.pixels.filter((index) => image.data[index] === 1),
  };
}
