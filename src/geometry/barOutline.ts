import {
  convertDataToPixel,
  convertPixelToData,
  type PlotTransform,
} from "@/geometry/plotTransform";
import type { CartesianCalibration, Pixel } from "@/geometry/types";

/** Returns the value from which a bar of `height` is drawn: 0, or the X axis where that cuts it off. */
export function getBarBaseline(
  calibration: CartesianCalibration,
  transform: PlotTransform,
  height: number,
): number {
  const axisValue = convertPixelToData(transform, calibration.xAxis.references[0]).y;
  if (calibration.yAxis.scale === "log") return axisValue;
  const fraction = axisValue / height;
  return fraction > 0 && fraction < 1 ? axisValue : 0;
}

/** Returns the closed outline of a bar in the image. */
export function getBarOutline(
  transform: PlotTransform,
  { low, high }: { readonly low: number; readonly high: number },
  height: number,
  baseline: number,
): Pixel[] {
  return [
    { x: low, y: baseline },
    { x: low, y: height },
    { x: high, y: height },
    { x: high, y: baseline },
    { x: low, y: baseline },
  ].flatMap((values) => convertDataToPixel(transform, values) ?? []);
}
