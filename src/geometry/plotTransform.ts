import { type AxisMapping, getAxisPosition, getAxisValue } from "@/geometry/axisMapping";
import { applyHomography, type Homography, invertHomography } from "@/geometry/homography";
import { createStraightening, transformReferences } from "@/geometry/straightening";
import type { AxesCalibration, AxisCalibration, DataValues, Pixel } from "@/geometry/types";

/**
 * Converts between image pixels and data. For a category calibration, `y` is the value, whichever
 * way its axis runs, and `x` is the position across that axis in straightened pixels.
 */
export interface PlotTransform {
  readonly toPlot: Homography;
  readonly toImage: Homography;
  readonly xAxis: AxisMapping;
  readonly yAxis: AxisMapping;
}

const IDENTITY_MAPPING: AxisMapping = {
  scale: "linear",
  startPosition: 0,
  endPosition: 1,
  startValue: 0,
  endValue: 1,
};

function createAxisMapping(
  toPlot: Homography,
  axis: AxisCalibration,
  coordinate: keyof Pixel,
): AxisMapping {
  const [start, end] = transformReferences(toPlot, axis);
  return {
    scale: axis.scale,
    startPosition: start[coordinate],
    endPosition: end[coordinate],
    startValue: axis.references[0].value,
    endValue: axis.references[1].value,
  };
}

/** `calibration` must have no problem in `validateCalibration`. */
export function createPlotTransform(calibration: AxesCalibration): PlotTransform {
  const toPlot = createStraightening(calibration);
  const isCartesian = calibration.kind === "cartesian";
  return {
    toPlot,
    toImage: invertHomography(toPlot),
    xAxis: isCartesian ? createAxisMapping(toPlot, calibration.xAxis, "px") : IDENTITY_MAPPING,
    yAxis: createAxisMapping(toPlot, isCartesian ? calibration.yAxis : calibration.valueAxis, "py"),
  };
}

export function convertPixelToData(transform: PlotTransform, pixel: Pixel): DataValues {
  const position = applyHomography(transform.toPlot, pixel);
  return {
    x: getAxisValue(transform.xAxis, position.px),
    y: getAxisValue(transform.yAxis, position.py),
  };
}

/** Returns null for values that have no position, such as 0 on a log axis. */
export function convertDataToPixel(transform: PlotTransform, { x, y }: DataValues): Pixel | null {
  const pixel = applyHomography(transform.toImage, {
    px: getAxisPosition(transform.xAxis, x),
    py: getAxisPosition(transform.yAxis, y),
  });
  return Number.isFinite(pixel.px) && Number.isFinite(pixel.py) ? pixel : null;
}
