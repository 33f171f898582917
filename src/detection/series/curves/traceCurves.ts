/**
 * Curves: the ink that is neither text nor a marker is split by colour, thinned into strokes and
 * linked. A result is a curve if it spans enough of the plot and is not a box or a rule.
 */
import { splitColorLayers } from "@/detection/series/curves/colorLayers";
import { linkStrokes } from "@/detection/series/curves/linkStrokes";
import { findStrokes, type Stroke } from "@/detection/series/curves/strokes";
import { containsPixel, type PlotInk } from "@/detection/series/ink/extractInk";
import { isNeutral, type Tint } from "@/detection/series/ink/inkColor";
import { getPlotSize, type InkMap } from "@/detection/series/ink/inkMap";
import { processItems } from "@/detection/series/processItems";
import { getNearestDistance } from "@/detection/series/vectors";
import type { Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/** The least share of the plot's width that a curve spans, at sensitivity 0 and 1. */
const MIN_SPAN = { insensitive: 0.28, sensitive: 0.06 };
const MIN_SEEDED_POINT_COUNT = 12;
const SEED_REACH = 5;
const MIN_MEASURED_SHARE = 0.12;
const MAX_STROKE_WIDTH_RATIO = 0.02;
/** A line with a larger share of its length along the axes is a box or a rule, unless it is wide. */
const MAX_AXIAL_SHARE = 0.75;
const MIN_AXIAL_SPAN = 0.6;
const AXIAL_STEP = 12;
const AXIAL_TOLERANCE = 0.8;
/** How far outside the plot area a curve is followed, in pixels. */
const AREA_TOLERANCE = 3;

export interface Curve extends Stroke {
  readonly tint: Tint;
  readonly isSeeded: boolean;
}

function measureExtent(points: readonly Pixel[], axis: keyof Pixel): number {
  let [minimum, maximum] = [Infinity, -Infinity];
  for (const point of points) {
    if (point[axis] < minimum) minimum = point[axis];
    if (point[axis] > maximum) maximum = point[axis];
  }
  return maximum - minimum;
}

function getAxialShare(points: readonly Pixel[]): number {
  const axial = points.slice(AXIAL_STEP).filter(({ px, py }, index) => {
    const drift = Math.min(Math.abs(px - points[index].px), Math.abs(py - points[index].py));
    return drift <= AXIAL_TOLERANCE;
  });
  return axial.length / (points.length - AXIAL_STEP);
}

function isCurve(
  ink: InkMap,
  { points, measuredCount, strokeWidth, tint }: Curve,
  sensitivity: number,
) {
  const { width, height, diagonal } = getPlotSize(ink);
  const span = measureExtent(points, "px") / width;
  const rise = measureExtent(points, "py") / height;
  const minSpan = MIN_SPAN.insensitive + (MIN_SPAN.sensitive - MIN_SPAN.insensitive) * sensitivity;
  if (Math.max(span, Math.min(span * 3, rise / 2)) < minSpan) return false;
  if (measuredCount < points.length * MIN_MEASURED_SHARE) return false;
  if (strokeWidth > diagonal * MAX_STROKE_WIDTH_RATIO) return false;
  if (getAxialShare(points) <= MAX_AXIAL_SHARE) return true;
  return span >= MIN_AXIAL_SPAN && (!isNeutral(tint) || rise > 0.02);
}

/** `excluded` is nonzero at the pixels that are not to be traced. */
export function* traceCurves(
  { ink, mask }: PlotInk,
  excluded: Uint8Array,
  seeds: readonly Pixel[],
  sensitivity: number,
): Task<Curve[]> {
  const pixels: number[] = [];
  yield* processItems(mask.pixels, 8192, (index) => {
    const pixel = { px: index % ink.width, py: index / ink.width };
    if (excluded[index] === 0 && containsPixel(ink.area, pixel, AREA_TOLERANCE)) pixels.push(index);
  });

  const candidates: Curve[] = [];
  for (const layer of yield* splitColorLayers(ink, pixels)) {
    const initial = yield* findStrokes(ink, layer);
    const linked = yield* linkStrokes(mask, initial);
    for (const stroke of linked) {
      const { points } = stroke;
      if (points.length < MIN_SEEDED_POINT_COUNT) continue;
      const isReversed = points[0].px > points[points.length - 1].px;
      const ordered = isReversed ? [...points].reverse() : points;
      candidates.push({ ...stroke, points: ordered, tint: layer.tint, isSeeded: false });
    }
  }

  const seeded = seeds.map((seed) => {
    const distances = candidates.map(
      ({ points, strokeWidth }) => getNearestDistance(points, seed) - strokeWidth / 2,
    );
    const nearest = distances.reduce(
      (minimum, distance) => Math.min(minimum, distance),
      SEED_REACH,
    );
    return candidates[distances.indexOf(nearest)];
  });
  const curves: Curve[] = [];
  yield* processItems(candidates, 2, (curve) => {
    if (seeded.includes(curve)) curves.push({ ...curve, isSeeded: true });
    else if (isCurve(ink, curve, sensitivity)) curves.push(curve);
  });
  return curves;
}
