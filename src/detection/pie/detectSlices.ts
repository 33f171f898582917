import { getThresholdFactor } from "@/detection/image/detectionOptions";
import { getMeanRadius } from "@/detection/pie/ellipseFit";
import { measureSlices } from "@/detection/pie/measureSlices";
import { measurePieGeometry } from "@/detection/pie/pieGeometry";
import { refineOutline } from "@/detection/pie/refineOutline";
import type { DetectedSlice, DetectionOptions, RgbImage } from "@/detection/types";
import { getDistance } from "@/geometry/pixels";
import type { Ellipse, Pixel } from "@/geometry/types";
import { scaleProgress, type Task } from "@/tasks/task";

const MIN_RADIUS = 8;
/** A given centre is corrected by at most this fraction of the radius: the error of a tap. */
const MAX_CENTRE_CORRECTION = 0.08;

/**
 * Returns the slices of the pie or donut, clockwise from the top, with shares that are corrected
 * for perspective and sum to 1. `centre` and `outline` may be a few pixels off, since both are
 * first refined on the image. Of `options`, only the sensitivity applies.
 */
export function* detectSlices(
  image: RgbImage,
  centre: Pixel,
  outline: Ellipse,
  options: DetectionOptions = {},
): Task<DetectedSlice[]> {
  if (!(Math.min(outline.radiusX, outline.radiusY) >= MIN_RADIUS)) return [];
  const exactOutline = (yield* refineOutline(image, outline))?.outline ?? outline;
  const measured = yield* measurePieGeometry(image, exactOutline, centre);
  const isNearby =
    getDistance(measured.centre, centre) <= MAX_CENTRE_CORRECTION * getMeanRadius(outline);
  const geometry = isNearby ? measured : { ...measured, centre };
  return yield* scaleProgress(measureSlices(image, geometry, getThresholdFactor(options)), 0.5, 1);
}
