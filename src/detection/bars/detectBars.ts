/**
 * Detects the bars of a histogram or a bar chart. The plot area is rectified so that the bars are
 * vertical and its top margin is background; `findBars` does the rest.
 */
import { sampleTopMargin } from "@/detection/bars/columnSpans";
import { findBars } from "@/detection/bars/findBars";
import { getColorDistance } from "@/detection/image/color";
import { getThresholdFactor, isInRectangle } from "@/detection/image/detectionOptions";
import { rectifyImage, warpImage } from "@/detection/image/rectify";
import type { DetectedBar, DetectionOptions, RgbImage } from "@/detection/types";
import { applyHomography, createRectangleHomography } from "@/geometry/homography";
import type { Corners } from "@/geometry/types";
import { scaleProgress, type Task } from "@/tasks/task";

const PREVIEW_SIZE = 128;
/** The colour distance between neighbouring margin samples that marks the side of a bar. */
const MIN_SIDE_CONTRAST = 30;

export type BarOrientation = "vertical" | "horizontal";

export interface BarDetectionOptions extends DetectionOptions {
  /** The default is `vertical`. */
  readonly orientation?: BarOrientation;
}

function* countSidesInTopMargin(image: RgbImage, corners: Corners): Task<number> {
  const toSource = createRectangleHomography(corners, PREVIEW_SIZE, PREVIEW_SIZE);
  const colors = sampleTopMargin(yield* warpImage(image, toSource, PREVIEW_SIZE, PREVIEW_SIZE));
  return colors
    .slice(1)
    .filter((color, index) => getColorDistance(color, colors[index]) >= MIN_SIDE_CONTRAST).length;
}

/** Reorders `corners` so that the bars are vertical and do not hang from the top edge. */
function* orientCorners(
  image: RgbImage,
  corners: Corners,
  orientation: BarOrientation,
): Task<Corners> {
  const [bottomLeft, bottomRight, topRight, topLeft] = corners;
  const upright: Corners =
    orientation === "vertical" ? corners : [topLeft, bottomLeft, bottomRight, topRight];
  const flipped: Corners = [upright[3], upright[2], upright[1], upright[0]];
  const topSideCount = yield* countSidesInTopMargin(image, upright);
  const isHanging = topSideCount > 0 && (yield* countSidesInTopMargin(image, flipped)) === 0;
  return isHanging ? flipped : upright;
}

/** Returns the bars within `plotCorners`, from left to right, or top to bottom if horizontal. */
export function* detectBars(
  image: RgbImage,
  plotCorners: Corners,
  options: BarDetectionOptions = {},
): Task<DetectedBar[]> {
  const corners = yield* orientCorners(image, plotCorners, options.orientation ?? "vertical");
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
