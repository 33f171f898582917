/**
 * Does in Node what expo-image-manipulator does on a phone: reduces an image to the working size
 * and encodes its strips as PNG.
 */
import { createRgbImage, decodeStrip } from "@/detection/image/decodeStrip";
import {
  getWorkingSize,
  type ImageSize,
  planStrips,
  type Strip,
} from "@/detection/image/workingSize";
import type { RgbImage } from "@/detection/types";
import type { Task } from "@/tasks/task";

import { encodePng } from "./encodePng";

export interface EncodedImage {
  readonly originalSize: ImageSize;
  readonly workingSize: ImageSize;
  /** One PNG per strip of `planStrips(workingSize)`. */
  readonly strips: readonly Uint8Array[];
}

/** Resizes the rows of `image` to `length` by area averaging, and returns them as columns. */
function resizeAndTranspose({ width, height, data }: RgbImage, length: number): RgbImage {
  const result = createRgbImage({ width: height, height: length });
  const scale = width / length;
  for (let row = 0; row < height; row++) {
    for (let index = 0; index < length; index++) {
      const start = index * scale;
      const end = Math.min(width, start + scale);
      for (let channel = 0; channel < 3; channel++) {
        let sum = 0;
        for (let column = Math.floor(start); column < end; column++) {
          const overlap = Math.min(end, column + 1) - Math.max(start, column);
          sum += overlap * data[(row * width + column) * 3 + channel];
        }
        result.data[(index * height + row) * 3 + channel] = Math.round(sum / scale);
      }
    }
  }
  return result;
}

function encodeStrip({ data }: RgbImage, { originY, width, height }: Strip): Uint8Array {
  return encodePng({ width, height, data: data.subarray(originY * width * 3) });
}

export function encodeImage(original: RgbImage): EncodedImage {
  const workingSize = getWorkingSize(original);
  const isReduced = workingSize.width < original.width || workingSize.height < original.height;
  const image = isReduced
    ? resizeAndTranspose(resizeAndTranspose(original, workingSize.width), workingSize.height)
    : original;
  return {
    originalSize: { width: original.width, height: original.height },
    workingSize,
    strips: planStrips(workingSize).map((strip) => encodeStrip(image, strip)),
  };
}

/** Decodes the strips as the app does. */
export function* decodeImage({ workingSize, strips }: EncodedImage): Task<RgbImage> {
  const image = createRgbImage(workingSize);
  for (const [index, strip] of planStrips(workingSize).entries()) {
    yield* decodeStrip(strips[index], strip, image);
  }
  return image;
}
