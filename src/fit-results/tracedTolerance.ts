import type { Weighting } from "@/fitting/types";
import { convertPixelToData, createPlotTransform } from "@/geometry/plotTransform";
import { isPointFitted } from "@/projects/fits/fitSelection";
import type { ProjectContent, Series } from "@/projects/types";

/**
 * Returns the width of a traced line in the units of the fit's residuals, or null for a series that
 * was not traced. Where perspective or a log axis makes that width vary, it is the smallest.
 */
export function getTracedTolerance(
  { calibration }: ProjectContent,
  { tracedLineWidth, points, fitOptions }: Series,
  weighting: Weighting,
): number | null {
  if (tracedLineWidth === null || calibration?.kind !== "cartesian") return null;
  const transform = createPlotTransform(calibration);
  let tolerance = Infinity;
  for (const point of points) {
    if (!point.pixel || !isPointFitted(point, fitOptions)) continue;
    const { px, py } = point.pixel;
    const { y } = convertPixelToData(transform, point.pixel);
    // The change of y per pixel in its steepest direction, however the image is rotated.
    const gradient = Math.hypot(
      convertPixelToData(transform, { px: px + 1, py }).y - y,
      convertPixelToData(transform, { px, py: py + 1 }).y - y,
    );
    const width = (gradient * tracedLineWidth) / (weighting === "relative" ? Math.abs(y) : 1);
    tolerance = Math.min(tolerance, width);
  }
  return Number.isFinite(tolerance) ? tolerance : null;
}
