/** Converts markers and curves from the coordinates of the plot view to results in the image. */
import { formatColor, getMedianColor } from "@/detection/image/color";
import { getPixelColor, sampleGray } from "@/detection/image/sampling";
import type { Curve } from "@/detection/series/curves/traceCurves";
import { getPixelCentre, type InkMap } from "@/detection/series/ink/inkMap";
import type { PlotView } from "@/detection/series/ink/plotView";
import type { MarkerSeries } from "@/detection/series/markers/detectMarkers";
import { getCentreIndex } from "@/detection/series/markers/scoreMatch";
import { sampleEvenly } from "@/detection/series/vectors";
import type { DetectedSeries } from "@/detection/types";
import { applyHomography } from "@/geometry/homography";
import type { Pixel } from "@/geometry/types";

const COLOR_SAMPLE_COUNT = 200;

/** Returns the median colour of the stronger half of the ink at `positions`. */
function measureColor(view: PlotView, ink: InkMap, positions: readonly Pixel[]): string {
  const samples = sampleEvenly(positions, COLOR_SAMPLE_COUNT)
    .map(({ px, py }) => ({
      strength: sampleGray(ink, px, py),
      color: getPixelColor(view.image, px, py),
    }))
    .sort((first, second) => second.strength - first.strength);
  return formatColor(
    getMedianColor(samples.slice(0, Math.ceil(samples.length / 2)).map(({ color }) => color)),
  );
}

export function describeMarkers(
  view: PlotView,
  ink: InkMap,
  { template, markers }: MarkerSeries,
): DetectedSeries {
  const inked = markers.map((marker) =>
    getPixelCentre(ink, getCentreIndex(ink, marker) + marker.template.anchorOffset),
  );
  return {
    style: "markers",
    color: measureColor(view, ink, inked),
    points: [...markers]
      .sort((first, second) => first.px - second.px)
      .map((marker) => applyHomography(view.toSource, marker)),
    size: template.size / view.scale,
  };
}

export function describeCurve(
  view: PlotView,
  ink: InkMap,
  { points, strokeWidth }: Curve,
): DetectedSeries {
  return {
    style: "curve",
    color: measureColor(view, ink, points),
    points: points.map((point) => applyHomography(view.toSource, point)),
    size: strokeWidth / view.scale,
  };
}
