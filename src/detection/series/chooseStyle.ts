/**
 * Decides between markers and a curve where both were found. Markers that are no wider than the
 * curve through them are its dots or dashes. Otherwise the markers are the data, and a curve that
 * runs through or among them is a connecting line or a fit.
 */
import { getMedian } from "@/detection/image/statistics";
import { isSmooth } from "@/detection/series/curves/curveFilters";
import type { Curve } from "@/detection/series/curves/traceCurves";
import { getTintDistance, isNeutral } from "@/detection/series/ink/inkColor";
import type { MarkerSeries } from "@/detection/series/markers/detectMarkers";
import {
  areContiguous,
  areEvenlyDotted,
  MAX_DOT_SPACING,
} from "@/detection/series/markers/markerSpacing";
import { processItems } from "@/detection/series/processItems";
import { getNearestDistance, sampleEvenly } from "@/detection/series/vectors";
import type { Task } from "@/tasks/task";

/** A dot of a curve is at most this many stroke widths wide. */
const MAX_DOT_SIZE = 1.8;
/** The largest dot, as a share of the plot's diagonal. */
const MAX_DOT_SIZE_RATIO = { any: 0.007, round: 0.009, angular: 0.013 };
const MIN_SHARE_ON_CURVE = 0.6;
const MAX_SAME_TINT_DISTANCE = 0.35;
/** The median distance from markers to their fit, as a share of the plot's diagonal. */
const MAX_FIT_DISTANCE = { sameTint: 0.15, otherTint: 0.04 };
/** The median distance from markers to a line that connects them, in marker sizes. */
const MAX_CONNECTED_DISTANCE = 0.1;
/** At most this many markers of a series are compared with a curve. */
const MAX_SAMPLE_COUNT = 24;

/**
 * Tells whether the markers of `series` may be the dots or dashes of a curve, and so must be traced.
 * Dots are small. Those of a thick line are larger, but many and close.
 */
export function mayBeDots({ template, markers }: MarkerSeries, diagonal: number): boolean {
  const { size, model } = template;
  if (size <= diagonal * MAX_DOT_SIZE_RATIO.any) return true;
  const maxSize =
    diagonal * MAX_DOT_SIZE_RATIO[model.shape.name === "circle" ? "round" : "angular"];
  return size <= maxSize && (areContiguous(markers) || areEvenlyDotted(markers));
}

function* isPartOfCurves(series: MarkerSeries, curves: readonly Curve[]): Task<boolean> {
  const { size, peak } = series.template;
  const wideCurves = curves.filter(
    (curve) =>
      size <= curve.strokeWidth * MAX_DOT_SIZE + 1 &&
      curve.strokeWidth <= size * MAX_DOT_SIZE &&
      curve.strength >= peak / 2 &&
      curve.blankCount <= curve.points.length * (1 - 1 / MAX_DOT_SPACING) &&
      isSmooth(curve),
  );
  const samples = sampleEvenly(series.markers, MAX_SAMPLE_COUNT);
  let onCurveCount = 0;
  for (const marker of samples) {
    if (wideCurves.some(({ points }) => getNearestDistance(points, marker) <= size / 2))
      onCurveCount++;
    yield;
  }
  return onCurveCount >= samples.length * MIN_SHARE_ON_CURVE;
}

/** Returns the median distance to `curve` of the markers in its x range, or NaN without any. */
function measureDistance({ points }: Curve, { markers }: MarkerSeries): number {
  const [left, right] = [points[0].px, points[points.length - 1].px];
  const inRange = markers.filter(({ px }) => px >= left && px <= right);
  return getMedian(
    sampleEvenly(inRange, MAX_SAMPLE_COUNT).map((marker) => getNearestDistance(points, marker)),
  );
}

/** Returns the `curves` that connect or fit the markers of `series`. */
function* findCompanions(
  series: MarkerSeries,
  curves: readonly Curve[],
  diagonal: number,
): Task<Curve[]> {
  const { tint, size } = series.template;
  const distances: number[] = [];
  yield* processItems(curves, 1, (curve) => distances.push(measureDistance(curve, series)));
  // Connected markers have their line, so one that only passes near them is another series.
  const isConnected = distances.some((distance) => distance <= size * MAX_CONNECTED_DISTANCE);
  return curves.filter((curve, index) => {
    const isSameTint = getTintDistance(curve.tint, tint) <= MAX_SAME_TINT_DISTANCE;
    if (isSameTint && !isNeutral(curve.tint)) return true;
    const maxFitDistance = diagonal * MAX_FIT_DISTANCE[isSameTint ? "sameTint" : "otherTint"];
    return distances[index] <= (isConnected ? size : maxFitDistance);
  });
}

export function* chooseStyles(
  markerSeries: readonly MarkerSeries[],
  curves: readonly Curve[],
  diagonal: number,
): Task<{ markerSeries: MarkerSeries[]; curves: Curve[] }> {
  const dataSeries: MarkerSeries[] = [];
  for (const series of markerSeries) {
    if (!(yield* isPartOfCurves(series, curves))) dataSeries.push(series);
  }
  const companions: Curve[] = [];
  for (const series of dataSeries)
    companions.push(...(yield* findCompanions(series, curves, diagonal)));
  const dataCurves = curves.filter((curve) => curve.isSeeded || !companions.includes(curve));
  return { markerSeries: dataSeries, curves: dataCurves };
}
