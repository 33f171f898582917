import { createGrayImage, type GrayImage } from "@/detection/image/grayImage";
import { processRows } from "@/detection/image/processRows";
import type { RgbImage } from "@/detection/types";
import type { Task } from "@/tasks/task";

function convertPixels(source: Uint8Array, target: Uint8Array, start: number, end: number): void {
  for (let index = start, offset = start * 3; index < end; index++, offset += 3) {
    target[index] = (77 * source[offset] + 150 * source[offset + 1] + 29 * source[offset + 2]) >> 8;
  }
}

/** Returns the Rec. 601 luma of `image`, which is the channel that JPEG keeps sharpest. */
export function* computeLuminance(image: RgbImage): Task<GrayImage> {
  const luminance = createGrayImage(image.width, image.height);
  yield* processRows(image, (startRow, endRow) =>
    convertPixels(image.data, luminance.data, startRow * image.width, endRow * image.width),
  );
  return luminance;
}
