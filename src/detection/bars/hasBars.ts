import { findBars } from "@/detection/bars/findBars";
import { orientCorners } from "@/detection/bars/orientation";
import { warpImage } from "@/detection/image/rectify";
import type { RgbImage } from "@/detection/types";
import { createRectangleHomography } from "@/geometry/homography";
import type { Corners } from "@/geometry/types";
import { scaleProgress, type Task } from "@/tasks/task";

const PREVIEW_WIDTH = 320;
const PREVIEW_HEIGHT = 200;
const MIN_BAR_COUNT = 2;

function* hasOrientedBars(
  image: RgbImage,
  plotCorners: Corners,
  isHorizontal: boolean,
): Task<boolean> {
  const corners = yield* orientCorners(image, plotCorners, isHorizontal);
  const toSource = createRectangleHomography(corners, PREVIEW_WIDTH, PREVIEW_HEIGHT);
  const bars = yield* findBars(yield* warpImage(image, toSource, PREVIEW_WIDTH, PREVIEW_HEIGHT), 1);
  return bars.length >= MIN_BAR_COUNT;
}

/** Returns whether the plot within `plotCorners` is a bar chart, judging by a small copy of it. */
export function* hasBars(image: RgbImage, plotCorners: Corners): Task<boolean> {
  return (
    (yield* scaleProgress(hasOrientedBars(image, plotCorners, false), 0, 0.5)) ||
    (yield* scaleProgress(hasOrientedBars(image, plotCorners, true), 0.5, 1))
  );
}
