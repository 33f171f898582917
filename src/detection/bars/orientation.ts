import { sampleTopMargin } from "@/detection/bars/columnSpans";
import { getColorDistance } from "@/detection/image/color";
import { warpImage } from "@/detection/image/rectify";
import type { RgbImage } from "@/detection/types";
import { createRectangleHomography } from "@/geometry/homography";
import type { Corners } from "@/geometry/types";
import type { Task } from "@/tasks/task";

const PREVIEW_SIZE = 96;
/** The colour distance between neighbouring margin samples that marks the side of a bar. */
const MIN_SIDE_CONTRAST = 30;

function* countSidesInTopMargin(image: RgbImage, corners: Corners): Task<number> {
  const toSource = createRectangleHomography(corners, PREVIEW_SIZE, PREVIEW_SIZE);
  const colors = sampleTopMargin(yield* warpImage(image, toSource, PREVIEW_SIZE, PREVIEW_SIZE));
  return colors
    .slice(1)
    .filter((color, index) => getColorDistance(color, colors[index]) >= MIN_SIDE_CONTRAST).length;
}

/** Reorders `corners` so that the bars are vertical and do not hang from the top edge. */
export function* orientCorners(
  image: RgbImage,
  corners: Corners,
  isHorizontal: boolean,
): Task<Corners> {
  const [bottomLeft, bottomRight, topRight, topLeft] = corners;
  const upright: Corners = isHorizontal ? [topLeft, bottomLeft, bottomRight, topRight] : corners;
  const flipped: Corners = [upright[3], upright[2], upright[1], upright[0]];
  const topSideCount = yield* countSidesInTopMargin(image, upright);
  const isHanging = topSideCount > 0 && (yield* countSidesInTopMargin(image, flipped)) === 0;
  return isHanging ? flipped : upright;
}
