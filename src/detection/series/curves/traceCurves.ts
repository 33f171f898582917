/**
 * Curves: the ink that is neither text nor a marker is split by colour, thinned into strokes and
 * linked. A result is kept if it has the shape of a curve, or if a seed is on it.
 */
import { splitColorLayers } from "@/detection/series/curves/colorLayers";
import { findColumnStrokes } from "@/detection/series/curves/columnStrokes";
import { hasCurveShape, removeFringes } from "@/detection/series/curves/curveFilters";
import { linkStrokes } from "@/detection/series/curves/linkStrokes";
import { findStrokes, type Stroke } from "@/detection/series/curves/strokes";
import { containsPixel, type PlotInk } from "@/detection/series/ink/extractInk";
import { isNeutral, type Tint } from "@/detection/series/ink/inkColor";
import { processItems } from "@/detection/series/processItems";
import { getNearestDistance } from "@/detection/series/vectors";
import type { Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

const MIN_POINT_COUNT = 12;
/** A seed selects the nearest curve whose edge is within this many pixels. */
const MAX_SEED_DISTANCE = 5;
/** How far outside the plot area a curve is followed, in pixels. */
const AREA_TOLERANCE = 3;

export interface Curve extends Stroke {
  readonly tint: Tint;
  readonly isSeeded: boolean;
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
    const { strokes, remainingPixels } = yield* findColumnStrokes(ink, layer);
    const initial = strokes.concat(yield* findStrokes(ink, { ...layer, pixels: remainingPixels }));
    const linked = yield* linkStrokes(mask, initial);
    for (const stroke of linked) {
      const { points } = stroke;
      if (points.length < MIN_POINT_COUNT) continue;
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
      MAX_SEED_DISTANCE,
    );
    return candidates[distances.indexOf(nearest)];
  });
  const curves: Curve[] = [];
  yield* processItems(candidates, 2, (curve) => {
    if (seeded.includes(curve)) curves.push({ ...curve, isSeeded: true });
    else if (hasCurveShape(ink, curve, isNeutral(curve.tint), sensitivity)) curves.push(curve);
  });
  const distinct = yield* removeFringes(curves);
  return curves.filter((curve) => curve.isSeeded || distinct.includes(curve));
}
