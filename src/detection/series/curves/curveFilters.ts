/**
 * Tells curves from other linked strokes. A curve spans a fair part of the plot, is not a box or a
 * rule, and is not the fringe of other curves, as the blend of two adjacent colours is.
 */
import { getMedian } from "@/detection/image/statistics";
import type { Stroke } from "@/detection/series/curves/strokes";
import { getPlotSize, type InkMap } from "@/detection/series/ink/inkMap";
import { processItems } from "@/detection/series/processItems";
import { getHeading, getNearestDistance, getTurn, sampleEvenly } from "@/detection/series/vectors";
import type { Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/** The least share of the plot's width that a curve spans, at sensitivity 0 and 1. */
const MIN_SPAN = { insensitive: 0.28, sensitive: 0.06 };
/** A steep curve may span this many times less, if it rises by twice the least span. */
const STEEP_SPAN_FACTOR = 3;
const MIN_MEASURED_SHARE = 0.1;
const MAX_STROKE_WIDTH_RATIO = 0.02;
/** A line that spans less is rejected if it mostly follows the axes or if it turns back. */
const WIDE_SPAN = 0.6;
const MAX_AXIAL_SHARE = 0.75;
const MAX_BACKTRACK_SHARE = 0.25;
/** A wide neutral line that rises by less than this share of the height is a rule. */
const MIN_RISE = 0.02;
/** Directions are measured over this many points, and are axial within the tolerance in pixels. */
const DIRECTION_STEP = 12;
const AXIAL_TOLERANCE = 0.8;
/** A line with more gaps must be smooth, or it is a chain of scattered marks. */
const MAX_RAGGED_BLANK_SHARE = 0.08;
/** The largest median turn in radians between steps of `SMOOTHNESS_STEP` stroke widths. */
const MAX_MEDIAN_TURN = 0.22;
const SMOOTHNESS_STEP = 2;
const MAX_SHARED_SHARE = 0.8;
const SHARED_SAMPLE_COUNT = 30;

function measureExtent(points: readonly Pixel[], axis: keyof Pixel): number {
  let [minimum, maximum] = [Infinity, -Infinity];
  for (const point of points) {
    if (point[axis] < minimum) minimum = point[axis];
    if (point[axis] > maximum) maximum = point[axis];
  }
  return maximum - minimum;
}

function measureDirections(points: readonly Pixel[]) {
  let [stepCount, axialCount, backtrack] = [0, 0, 0];
  for (let index = DIRECTION_STEP; index < points.length; index += DIRECTION_STEP) {
    const stepX = points[index].px - points[index - DIRECTION_STEP].px;
    const stepY = points[index].py - points[index - DIRECTION_STEP].py;
    stepCount++;
    if (Math.min(Math.abs(stepX), Math.abs(stepY)) <= AXIAL_TOLERANCE) axialCount++;
    if (stepX < 0) backtrack -= stepX;
  }
  return { axialShare: axialCount / stepCount, backtrack };
}

/** Tells whether the direction of `stroke` changes little from one dash or dot to the next. */
export function isSmooth({ points, strokeWidth }: Stroke): boolean {
  const step = Math.round(Math.max(DIRECTION_STEP, strokeWidth * SMOOTHNESS_STEP));
  const turns: number[] = [];
  for (let index = step; index + step < points.length; index += step) {
    const point = points[index];
    turns.push(
      Math.abs(
        getTurn(getHeading(points[index - step], point), getHeading(point, points[index + step])),
      ),
    );
  }
  return getMedian(turns) <= MAX_MEDIAN_TURN;
}

/** The points of `stroke` must run from left to right. */
export function hasCurveShape(
  ink: InkMap,
  stroke: Stroke,
  isNeutral: boolean,
  sensitivity: number,
): boolean {
  const { points, measuredCount, strokeWidth } = stroke;
  const { width, height, diagonal } = getPlotSize(ink);
  const span = measureExtent(points, "px") / width;
  const rise = measureExtent(points, "py") / height;
  const minSpan = MIN_SPAN.insensitive + (MIN_SPAN.sensitive - MIN_SPAN.insensitive) * sensitivity;
  if (Math.max(span, Math.min(span * STEEP_SPAN_FACTOR, rise / 2)) < minSpan) return false;
  if (measuredCount < points.length * MIN_MEASURED_SHARE) return false;
  if (strokeWidth > diagonal * MAX_STROKE_WIDTH_RATIO) return false;

  if (stroke.blankCount > points.length * MAX_RAGGED_BLANK_SHARE && !isSmooth(stroke)) return false;

  const { axialShare, backtrack } = measureDirections(points);
  const isAxial = axialShare > MAX_AXIAL_SHARE;
  const turnsBack = backtrack > span * width * MAX_BACKTRACK_SHARE;
  if (span < WIDE_SPAN) return !isAxial && !turnsBack;
  return !isAxial || (!turnsBack && (!isNeutral || rise > MIN_RISE));
}

/** Returns the `curves` that do not merely run along ones with more ink. */
export function* removeFringes<Item extends Stroke>(curves: readonly Item[]): Task<Item[]> {
  const getInk = (curve: Stroke) => curve.measuredCount * curve.strokeWidth;
  const kept: Item[] = [];
  for (const curve of [...curves].sort((first, second) => getInk(second) - getInk(first))) {
    const samples = sampleEvenly(curve.points, SHARED_SAMPLE_COUNT);
    let sharedCount = 0;
    yield* processItems(samples, 4, (sample) => {
      const isShared = kept.some(
        ({ points, strokeWidth }) => getNearestDistance(points, sample) <= strokeWidth / 2 + 1.5,
      );
      if (isShared) sharedCount++;
    });
    if (sharedCount <= samples.length * MAX_SHARED_SHARE) kept.push(curve);
  }
  return kept;
}
