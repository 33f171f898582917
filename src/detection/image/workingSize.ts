/**
 * Detection works on a copy of the image whose size is bounded, which bounds its time and memory.
 * The copy is decoded in horizontal strips, because a PNG decodes in one blocking call.
 */
import type { Pixel } from "@/geometry/types";

const MAX_PIXEL_COUNT = 2_000_000;
const MAX_SIDE_LENGTH = 2400;
/** A strip of this many noisy RGBA pixels decodes in about 50 ms without a JIT. */
const MAX_STRIP_PIXEL_COUNT = 32_000;

export interface ImageSize {
  readonly width: number;
  readonly height: number;
}

/** Rows of the image at the working size, as the rectangle that expo-image-manipulator crops. */
export interface Strip extends ImageSize {
  readonly originX: 0;
  readonly originY: number;
}

/** Returns the size to which an image of `size` is reduced. A small image keeps its size. */
export function getWorkingSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(
    1,
    MAX_SIDE_LENGTH / Math.max(width, height),
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
  );
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
}

/** Returns the strips that cover an image of the working size, from the top down. */
export function planStrips({ width, height }: ImageSize): Strip[] {
  const rowCount = Math.max(1, Math.floor(MAX_STRIP_PIXEL_COUNT / width));
  return Array.from({ length: Math.ceil(height / rowCount) }, (_, index) => ({
    originX: 0,
    originY: index * rowCount,
    width,
    height: Math.min(rowCount, height - index * rowCount),
  }));
}

/** Converts `pixel` between two sizes of one image, keeping its other properties. */
export function scalePixel<Point extends Pixel>(
  pixel: Point,
  from: ImageSize,
  to: ImageSize,
): Point {
  return {
    ...pixel,
    px: (pixel.px * to.width) / from.width,
    py: (pixel.py * to.height) / from.height,
  };
}
