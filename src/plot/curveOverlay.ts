import { sampleCurve } from "@/fitting/curve";
import type { FitResult } from "@/fitting/types";
import { convertDataToPixel, createPlotTransform } from "@/geometry/plotTransform";
import type { CartesianCalibration, Pixel } from "@/geometry/types";

const SAMPLE_COUNT = 400;
const GAP: Pixel = { px: NaN, py: NaN };

/** Returns the curve of `fit` in image pixels, with a gap wherever the image's axes cannot show it. */
export function projectCurve(fit: FitResult, calibration: CartesianCalibration): Pixel[] {
  if (!fit.curve) return [];
  const { xMin, xMax } = fit.curve;
  const spacing = xMin > 0 ? calibration.xAxis.scale : "linear";
  const samples = sampleCurve(fit, { xMin, xMax, sampleCount: SAMPLE_COUNT, spacing });
  const transform = createPlotTransform(calibration);
  return Array.from(
    samples.x,
    (x, index) => convertDataToPixel(transform, { x, y: samples.y[index] }) ?? GAP,
  );
}
