/**
 * Does in Node what expo-image-manipulator does on a phone: reduces an image to the working size
 * and encodes its strips as PNG. The strips are RGBA with the Paeth filter on every row, which is
 * the slowest to decode of what a platform's encoder may choose, and which fast-png cannot write.
 */
import { crc32, deflateSync } from "node:zlib";

import { createRgbImage, decodeStrip } from "@/detection/image/decodeStrip";
import {
  getWorkingSize,
  type ImageSize,
  planStrips,
  type Strip,
} from "@/detection/image/workingSize";
import type { RgbImage } from "@/detection/types";
import type { Task } from "@/tasks/task";

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
/** Bit depth, colour type (RGBA), compression, filter method and interlacing. */
const PNG_FORMAT = [8, 6, 0, 0, 0];
const PAETH_FILTER = 4;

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

function predictPaeth(left: number, above: number, aboveLeft: number): number {
  const leftError = Math.abs(above - aboveLeft);
  const aboveError = Math.abs(left - aboveLeft);
  const diagonalError = Math.abs(left + above - 2 * aboveLeft);
  if (leftError <= aboveError && leftError <= diagonalError) return left;
  return aboveError <= diagonalError ? above : aboveLeft;
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function createChunk(type: string, content: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), content]);
  return Buffer.concat([encodeUint32(content.length), body, encodeUint32(crc32(body))]);
}

function encodeStrip(image: RgbImage, { originY, width, height }: Strip): Uint8Array {
  const getSample = (column: number, row: number, channel: number) => {
    if (column < 0 || row < 0) return 0;
    return channel === 3 ? 255 : image.data[((originY + row) * width + column) * 3 + channel];
  };
  const rows = Buffer.alloc(height * (1 + width * 4));
  for (let row = 0, offset = 0; row < height; row++) {
    rows[offset++] = PAETH_FILTER;
    for (let column = 0; column < width; column++) {
      for (let channel = 0; channel < 4; channel++) {
        const prediction = predictPaeth(
          getSample(column - 1, row, channel),
          getSample(column, row - 1, channel),
          getSample(column - 1, row - 1, channel),
        );
        rows[offset++] = getSample(column, row, channel) - prediction;
      }
    }
  }
  return Buffer.concat([
    PNG_SIGNATURE,
    createChunk(
      "IHDR",
      Buffer.concat([encodeUint32(width), encodeUint32(height), Buffer.from(PNG_FORMAT)]),
    ),
    createChunk("IDAT", deflateSync(rows)),
    createChunk("IEND", Buffer.alloc(0)),
  ]);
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
