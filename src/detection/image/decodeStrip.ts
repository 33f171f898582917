/** Decodes PNG bytes into an `RgbImage`. Transparent pixels are composited on white. */
import { decode, type DecodedPng } from "fast-png";

import { processRows } from "@/detection/image/processRows";
import type { ImageSize, Strip } from "@/detection/image/workingSize";
import type { RgbImage } from "@/detection/types";
import type { Task } from "@/tasks/task";

export function createRgbImage({ width, height }: ImageSize): RgbImage {
  return { width, height, data: new Uint8Array(width * height * 3) };
}

/** Returns the samples of a range of pixels with 8 bits each, and the number for each pixel. */
function getSamples({ data, channels, depth, palette }: DecodedPng, start: number, end: number) {
  const samples = data.subarray(start * channels, end * channels);
  if (palette) {
    const entries = Array.from(samples).flatMap((entryIndex) => palette[entryIndex]);
    return { samples: entries, channelCount: palette[0].length };
  }
  return {
    samples: depth === 16 ? samples.map((sample) => sample >> 8) : samples,
    channelCount: channels,
  };
}

/** The usual case, in a loop of its own. Returns false on meeting a pixel that is not opaque. */
function copyOpaqueRgba(samples: ArrayLike<number>, target: Uint8Array): boolean {
  for (let source = 0, offset = 0, sampleCount = samples.length; source < sampleCount;) {
    target[offset++] = samples[source++];
    target[offset++] = samples[source++];
    target[offset++] = samples[source++];
    if (samples[source++] !== 255) return false;
  }
  return true;
}

function copyPixels(samples: ArrayLike<number>, channelCount: number, target: Uint8Array): void {
  if (channelCount === 3) return target.set(samples);
  const isColor = channelCount === 4;
  if (isColor && copyOpaqueRgba(samples, target)) return;
  const alphaOffset = channelCount - 1;
  const sampleCount = samples.length;
  for (let source = 0, offset = 0; source < sampleCount; source += channelCount) {
    let red = samples[source];
    let green = isColor ? samples[source + 1] : red;
    let blue = isColor ? samples[source + 2] : red;
    if (alphaOffset > 0 && samples[source + alphaOffset] !== 255) {
      const opacity = samples[source + alphaOffset] / 255;
      red = 255.5 - (255 - red) * opacity;
      green = 255.5 - (255 - green) * opacity;
      blue = 255.5 - (255 - blue) * opacity;
    }
    target[offset++] = red;
    target[offset++] = green;
    target[offset++] = blue;
  }
}

function* copyRows(png: DecodedPng, image: RgbImage, originY: number): Task<void> {
  // fast-png 6.2.0 miscounts the bytes of a row when a sample is smaller than a byte.
  if (png.depth < 8) throw new RangeError(`PNG depth must be 8 or 16, received ${png.depth}`);
  const { width } = image;
  yield* processRows(png, (startRow, endRow) => {
    const { samples, channelCount } = getSamples(png, startRow * width, endRow * width);
    copyPixels(samples, channelCount, image.data.subarray((originY + startRow) * width * 3));
  });
}

/** Decodes `pngBytes`, which hold `strip`, into its rows of `image`. */
export function* decodeStrip(pngBytes: Uint8Array, strip: Strip, image: RgbImage): Task<void> {
  const png = decode(pngBytes);
  if (png.width !== strip.width || png.height !== strip.height) {
    throw new RangeError(
      `The strip at row ${strip.originY} must be ${strip.width} × ${strip.height} px, ` +
        `received ${png.width} × ${png.height} px`,
    );
  }
  yield;
  yield* copyRows(png, image, strip.originY);
}

/** Decodes a whole PNG. It blocks in proportion to the pixel count, so the app uses strips. */
export function* decodePngImage(pngBytes: Uint8Array): Task<RgbImage> {
  const png = decode(pngBytes);
  const image = createRgbImage(png);
  yield* copyRows(png, image, 0);
  return image;
}
