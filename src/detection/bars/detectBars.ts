/**
 * Detects the bars of a histogram or a bar chart. The plot area is rectified so that the bars are
 * vertical and its top margin is background; `findBars` does the rest.
 */
import { findBars } from "@/detection/bars/findBars";
import { orientCorners } from "@/detection/bars/orientation";
import { getThresholdFactor, isInRectangle } from "@/detection/image/detectionOptions";
import { rectifyImage } from "@/detection/image/rectify";
import type { DetectedBar, DetectionOptions, RgbImage } from "@/detection/types";
import { applyHomography } from "@/geometry/homography";
import type { Corners } from "@/geometry/types";
import { scaleProgress, type Task } from "@/tasks/task";

export type BarOrientation = "vertical" | "horizontal";

export interface BarDetectionOptions extends DetectionOptions {
  /** The default is `vertical`. */
  readonly orientation?: BarOrientation;
}

/** Returns the bars within `plotCorners`, from left to right, or top to bottom if horizontal. */
export function* detectBars(
  image: RgbImage,
  plotCorners: Corners,
  options: BarDetectionOptions = {},
): Task<DetectedBar[]> {
  const corners = yield* orientCorners(image, plotCorners, options.orientation === "horizontal");
  const { image: plot, toSource } = yield* rectifyImage(image, corners);
  const bars = yield* scaleProgress(findBars(plot, getThresholdFactor(options)), 0.4, 1);
  const getSourcePixel = (px: number, py: number) => applyHomography(toSource, { px, py });
  return bars
    .filter(
      ({ left, right, endRow }) =>
        !isInRectangle(getSourcePixel((left + right) / 2, endRow), options.ignoredArea),
    )
    .map(({ left, right, endRow }) => ({
      firstCorner: getSourcePixel(left, endRow),
      secondCorner: getSourcePixel(right, endRow),
    }));
}
