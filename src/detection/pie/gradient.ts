/** Colour gradients at a reduced size, where noise is averaged out and edges are one pixel wide. */
import { createRgbImage } from "@/detection/image/decodeStrip";
import { createGrayImage, type GrayImage } from "@/detection/image/grayImage";
import { processRows } from "@/detection/image/processRows";
import type { RgbImage } from "@/detection/types";
import type { Task } from "@/tasks/task";

export interface Gradient {
  /** The change over two pixels in the channel that changes most, up to 255. */
  readonly magnitude: GrayImage;
  /** The components of that change, in the same layout. */
  readonly changesX: Float32Array;
  readonly changesY: Float32Array;
  /** The number of source pixels along the side of one pixel. */
  readonly scale: number;
}

function reduceRow(source: RgbImage, target: RgbImage, scale: number, row: number): void {
  const { data } = source;
  const stride = source.width * 3;
  const area = scale * scale;
  for (let column = 0, output = row * target.width * 3; column < target.width; column++) {
    let red = 0;
    let green = 0;
    let blue = 0;
    const first = row * scale * stride + column * scale * 3;
    for (let start = first, last = first + scale * stride; start < last; start += stride) {
      for (let offset = start, end = start + scale * 3; offset < end; offset += 3) {
        red += data[offset];
        green += data[offset + 1];
        blue += data[offset + 2];
      }
    }
    target.data[output++] = red / area;
    target.data[output++] = green / area;
    target.data[output++] = blue / area;
  }
}

/** Applies the Scharr operator, whose direction is accurate at any angle. */
function differentiateRow({ width, data }: RgbImage, gradient: Gradient, row: number): void {
  const stride = width * 3;
  for (let index = row * width + 1, end = index + width - 2; index < end; index++) {
    let largest = 0;
    for (let offset = index * 3, last = offset + 3; offset < last; offset++) {
      const falling = data[offset + stride + 3] - data[offset - stride - 3];
      const rising = data[offset - stride + 3] - data[offset + stride - 3];
      const changeX = 10 * (data[offset + 3] - data[offset - 3]) + 3 * (falling + rising);
      const changeY = 10 * (data[offset + stride] - data[offset - stride]) + 3 * (falling - rising);
      const squaredLength = changeX * changeX + changeY * changeY;
      if (squaredLength <= largest) continue;
      largest = squaredLength;
      gradient.changesX[index] = changeX / 16;
      gradient.changesY[index] = changeY / 16;
    }
    if (largest > 0) gradient.magnitude.data[index] = Math.min(255, Math.sqrt(largest) / 16);
  }
}

/** Returns the gradient of `image`, reduced by a whole factor to about `maxPixelCount` or fewer. */
export function* computeGradient(image: RgbImage, maxPixelCount: number): Task<Gradient> {
  const scale = Math.ceil(Math.sqrt((image.width * image.height) / maxPixelCount));
  const width = Math.floor(image.width / scale);
  const height = Math.floor(image.height / scale);
  const reduced = createRgbImage({ width, height });
  yield* processRows({ width: image.width * scale, height }, (startRow, endRow) => {
    for (let row = startRow; row < endRow; row++) reduceRow(image, reduced, scale, row);
  });
  const gradient = {
    magnitude: createGrayImage(width, height),
    changesX: new Float32Array(width * height),
    changesY: new Float32Array(width * height),
    scale,
  };
  for (let row = 1; row < height - 1; row++) {
    differentiateRow(reduced, gradient, row);
    yield;
  }
  return gradient;
}
