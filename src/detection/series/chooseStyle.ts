/**
 * Decides between markers and a curve where both were found. Markers that are no wider than the
 * curve through them are its dots or dashes. Otherwise the markers are the data, and a curve that
 * runs through or among them is a connecting line or a fit.
 */
import { getMedian } from "@/detection/image/statistics";
import type { Curve } from "@/detection/series/curves/traceCurves";
import { getTintDistance, isNeutral } from "@/detection/series/ink/inkColor";
import type { MarkerSeries } from "@/detection/series/markers/detectMarkers";
import { getNearestDistance } from "@/detection/series/vectors";
import type { Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/** A dot of a curve is at most this many stroke widths wide. */
const MAX_DOT_SIZE = 1.8;
const MIN_SHARE_ON_CURVE = 0.6;
const MAX_SAME_TINT_DISTANCE = 0.35;
/** The median distance from markers to their fit, as a share of the plot's diagonal. */
const MAX_FIT_DISTANCE = { sameTint: 0.15, otherTint: 0.04 };
/** At most this many markers of a series are compared with a curve. */
const MAX_SAMPLE_COUNT = 24;

function sampleMarkers({ markers }: MarkerSeries): Pixel[] {
  const stride = Math.ceil(markers.length / MAX_SAMPLE_COUNT);
  return markers.filter((_, index) => index % stride === 0);
}

function* isPartOfCurves(series: MarkerSeries, curves: readonly Curve[]): Task<boolean> {
  const { size } = series.template;
  const wideCurves = curves.filter(({ strokeWidth }) => size <= strokeWidth * MAX_DOT_SIZE + 1);
  const samples = sampleMarkers(series);
  let onCurveCount = 0;
  for (const marker of samples) {
    if (wideCurves.some(({ points }) => getNearestDistance(points, marker) <= size / 2))
      onCurveCount++;
    yield;
  }
  return onCurveCount >= samples.length * MIN_SHARE_ON_CURVE;
}

function followsMarkers(curve: Curve, series: MarkerSeries, diagonal: number): boolean {
  const { points, tint } = curve;
  const [left, right] = [points[0].px, points[points.length - 1].px];
  const distances = sampleMarkers(series)
    .filter(({ px }) => px >= left && px <= right)
    .map((marker) => getNearestDistance(points, marker));
  const isSameTint = getTintDistance(tint, series.template.tint) <= MAX_SAME_TINT_DISTANCE;
  if (isSameTint && !isNeutral(tint)) return true;
  return getMedian(distances) <= diagonal * MAX_FIT_DISTANCE[isSameTint ? "sameTint" : "otherTint"];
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
  const dataCurves: Curve[] = [];
  for (const curve of curves) {
    if (curve.isSeeded || !dataSeries.some((series) => followsMarkers(curve, series, diagonal)))
      dataCurves.push(curve);
    yield;
  }
  return { markerSeries: dataSeries, curves: dataCurves };
}
