/**
 * Perspective rectification: resamples a quadrilateral of an image into an upright rectangle, with
 * bilinear interpolation in fixed point. An upright quadrilateral is cropped instead, which is
 * faster and does not blur.
 */
import { processRows } from "@/detection/image/processRows";
import type { RgbImage } from "@/detection/types";
import { createRectangleHomography, type Homography } from "@/geometry/homography";
import { measureMisalignment } from "@/geometry/pixels";
import type { Corners, Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/** Opposite corners that differ by less than this many pixels count as aligned with the image. */
const UPRIGHT_TOLERANCE = 0.5;

export interface RectifiedImage {
  readonly image: RgbImage;
  /** Maps positions in `image` to positions in the source image. */
  readonly toSource: Homography;
}

function warpRow(source: RgbImage, target: RgbImage, matrix: Homography, row: number): void {
  const { data, width, height } = source;
  const { data: output, width: columnCount } = target;
  const stride = width * 3;
  // Source coordinates are in 1/256 px, relative to pixel centres.
  const maxX = (width - 1) * 256 - 1;
  const maxY = (height - 1) * 256 - 1;
  const stepX = matrix[0] * 256;
  const stepY = matrix[3] * 256;
  const stepWeight = matrix[6];
  let numeratorX = (matrix[0] * 0.5 + matrix[1] * (row + 0.5) + matrix[2]) * 256;
  let numeratorY = (matrix[3] * 0.5 + matrix[4] * (row + 0.5) + matrix[5]) * 256;
  let weight = matrix[6] * 0.5 + matrix[7] * (row + 0.5) + matrix[8];
  const endOffset = (row + 1) * columnCount * 3;
  for (let offset = row * columnCount * 3; offset < endOffset;) {
    let x = (numeratorX / weight - 127.5) | 0;
    let y = (numeratorY / weight - 127.5) | 0;
    x = x < 0 ? 0 : x > maxX ? maxX : x;
    y = y < 0 ? 0 : y > maxY ? maxY : y;
    const lowerRight = (x & 255) * (y & 255);
    const upperRight = ((x & 255) << 8) - lowerRight;
    const lowerLeft = ((y & 255) << 8) - lowerRight;
    const upperLeft = 65536 - upperRight - lowerLeft - lowerRight;
    const first = (y >> 8) * stride + (x >> 8) * 3;
    for (let upper = first, end = first + 3; upper < end; upper++) {
      output[offset++] =
        (data[upper] * upperLeft +
          data[upper + 3] * upperRight +
          data[upper + stride] * lowerLeft +
          data[upper + stride + 3] * lowerRight +
          32768) >>
        16;
    }
    numeratorX += stepX;
    numeratorY += stepY;
    weight += stepWeight;
  }
}

/** Returns the `width` × `height` image whose positions `toSource` maps into `source`. */
export function* warpImage(
  source: RgbImage,
  toSource: Homography,
  width: number,
  height: number,
): Task<RgbImage> {
  const target = { width, height, data: new Uint8Array(width * height * 3) };
  yield* processRows(target, (startRow, endRow) => {
    for (let row = startRow; row < endRow; row++) warpRow(source, target, toSource, row);
  });
  return target;
}

function isUpright(corners: Corners): boolean {
  const [bottomLeft, , topRight, topLeft] = corners;
  return (
    measureMisalignment(corners) < UPRIGHT_TOLERANCE &&
    topLeft.px < topRight.px &&
    topLeft.py < bottomLeft.py
  );
}

/** Copies the whole pixels between two opposite corners, limited to `source`. */
export function cropImage(source: RgbImage, topLeft: Pixel, bottomRight: Pixel): RectifiedImage {
  const clampIndex = (value: number, minimum: number, maximum: number) =>
    Math.max(minimum, Math.min(maximum, Math.round(value)));
  const left = clampIndex(topLeft.px, 0, source.width - 1);
  const top = clampIndex(topLeft.py, 0, source.height - 1);
  const width = clampIndex(bottomRight.px, left + 1, source.width) - left;
  const height = clampIndex(bottomRight.py, top + 1, source.height) - top;
  const data = new Uint8Array(width * height * 3);
  for (let row = 0; row < height; row++) {
    const start = ((top + row) * source.width + left) * 3;
    data.set(source.data.subarray(start, start + width * 3), row * width * 3);
  }
  return { image: { width, height, data }, toSource: [1, 0, left, 0, 1, top, 0, 0, 1] };
}

/** Returns the mean lengths of the opposite sides of `corners`, in pixels. */
export function measureCorners([bottomLeft, bottomRight, topRight, topLeft]: Corners) {
  const getLength = (start: Pixel, end: Pixel) => Math.hypot(end.px - start.px, end.py - start.py);
  return {
    width: (getLength(bottomLeft, bottomRight) + getLength(topLeft, topRight)) / 2,
    height: (getLength(bottomLeft, topLeft) + getLength(bottomRight, topRight)) / 2,
  };
}

/** Returns the content of `corners` as an upright image, at about the resolution of `source`. */
export function* rectifyImage(source: RgbImage, corners: Corners): Task<RectifiedImage> {
  if (isUpright(corners)) return cropImage(source, corners[3], corners[1]);
  const size = measureCorners(corners);
  const maxLength = Math.hypot(source.width, source.height);
  const width = Math.max(1, Math.round(Math.min(size.width, maxLength)));
  const height = Math.max(1, Math.round(Math.min(size.height, maxLength)));
  const toSource = createRectangleHomography(corners, width, height);
  return { image: yield* warpImage(source, toSource, width, height), toSource };
}
