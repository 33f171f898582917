import { measureSlices } from "@/detection/pie/measureSlices";
import { searchOutline } from "@/detection/pie/outlineSearch";
import { measurePieGeometry } from "@/detection/pie/pieGeometry";
import { refineOutline } from "@/detection/pie/refineOutline";
import type { DetectedPieOutline, RgbImage } from "@/detection/types";
import { scaleProgress, type Task } from "@/tasks/task";

/** The share of the rim that must be seen on the fitted ellipse for a confident result. */
const MIN_CONFIDENT_COVERAGE = 0.75;

/**
 * Returns the outline and the true centre of the largest pie or donut in `image`, or null if there
 * is none. An ellipse without slices, such as a plate or a logo, is not a pie.
 */
export function* detectPieOutline(image: RgbImage): Task<DetectedPieOutline | null> {
  const approximation = yield* searchOutline(image);
  const refined = approximation && (yield* refineOutline(image, approximation));
  if (!refined) return null;
  yield 0.5;
  const { outline, coverage } = refined;
  const geometry = yield* measurePieGeometry(image, outline, outline.centre);
  const slices = yield* scaleProgress(measureSlices(image, geometry, 1), 0.7, 1);
  if (slices.length === 0) return null;
  return { centre: geometry.centre, outline, isConfident: coverage >= MIN_CONFIDENT_COVERAGE };
}
