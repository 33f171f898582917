import type { FeatureFinder } from "@/canvas/hooks/useImageSnap";
import type { Size } from "@/canvas/types";
import type { BarOrientation } from "@/detection/bars/detectBars";
import { scalePixel } from "@/detection/image/workingSize";
import { snapToBarCorner } from "@/detection/snap/snapToBarCorner";
import { snapToBarEnd } from "@/detection/snap/snapToBarEnd";
import { snapToDataPoint } from "@/detection/snap/snapToDataPoint";
import { snapToSliceBoundary } from "@/detection/snap/snapToSliceBoundary";
import type { AxesCalibration } from "@/geometry/types";
import type { ProjectContent } from "@/projects/types";

export function getBarOrientation(calibration: AxesCalibration): BarOrientation {
  const valueAxis = calibration.kind === "category" ? calibration.valueAxis : calibration.yAxis;
  const [start, end] = valueAxis.references;
  return Math.abs(end.py - start.py) >= Math.abs(end.px - start.px) ? "vertical" : "horizontal";
}

export function createBarEndFinder({ calibration }: ProjectContent): FeatureFinder {
  if (!calibration || calibration.kind === "pie") return () => null;
  const orientation = getBarOrientation(calibration);
  return (pixels, pixel, radius) => snapToBarEnd(pixels, pixel, radius, orientation);
}

/** Returns the snap for what the user marks in this kind of chart. */
export function createFeatureFinder(content: ProjectContent, imageSize: Size): FeatureFinder {
  const { calibration, dataKind } = content;
  if (calibration?.kind === "pie") {
    return (pixels, pixel, radius) =>
      snapToSliceBoundary(pixels, pixel, radius, scalePixel(calibration.centre, imageSize, pixels));
  }
  if (dataKind === "categories") return createBarEndFinder(content);
  return dataKind === "bins" ? snapToBarCorner : snapToDataPoint;
}
