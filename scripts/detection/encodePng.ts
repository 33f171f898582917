/**
 * Encodes PNG as a phone does: RGBA, with the filter of each row chosen by libpng's heuristic.
 * fast-png writes only unfiltered rows, which would decode faster than the app's real input.
 */
import { crc32, deflateSync } from "node:zlib";

import type { RgbImage } from "@/detection/types";

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
/** Bit depth, colour type (RGBA), compression, filter method and interlacing. */
const PNG_FORMAT = [8, 6, 0, 0, 0];
const CHANNEL_COUNT = 4;
/** Filters are compared on one byte in this many, which visits every channel. */
const COST_SAMPLE_STRIDE = 13;

type Predictor = (left: number, above: number, aboveLeft: number) => number;

function predictPaeth(left: number, above: number, aboveLeft: number): number {
  const leftError = Math.abs(above - aboveLeft);
  const aboveError = Math.abs(left - aboveLeft);
  const diagonalError = Math.abs(left + above - 2 * aboveLeft);
  if (leftError <= aboveError && leftError <= diagonalError) return left;
  return aboveError <= diagonalError ? above : aboveLeft;
}

/** Indexed by filter type: None, Sub, Up, Average and Paeth. */
const PREDICTORS: readonly Predictor[] = [
  () => 0,
  (left) => left,
  (_, above) => above,
  (left, above) => (left + above) >> 1,
  predictPaeth,
];

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function createChunk(type: string, content: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), content]);
  return Buffer.concat([encodeUint32(content.length), body, encodeUint32(crc32(body))]);
}

/** Returns the samples of `row`, after one pixel of zeros that the first pixel is predicted from. */
function readRow({ width, data }: RgbImage, row: number): Uint8Array {
  const samples = new Uint8Array((width + 1) * CHANNEL_COUNT).fill(255, CHANNEL_COUNT);
  for (let offset = 0; offset < width * 3; offset++) {
    samples[CHANNEL_COUNT + offset + Math.floor(offset / 3)] = data[row * width * 3 + offset];
  }
  return samples;
}

function filterRow(samples: Uint8Array, above: Uint8Array): Uint8Array {
  const getResidual = (predict: Predictor, index: number) =>
    samples[index] -
    predict(samples[index - CHANNEL_COUNT], above[index], above[index - CHANNEL_COUNT]);
  const costs = PREDICTORS.map((predict) => {
    let cost = 0;
    for (let index = CHANNEL_COUNT; index < samples.length; index += COST_SAMPLE_STRIDE) {
      cost += Math.abs((getResidual(predict, index) << 24) >> 24);
    }
    return cost;
  });
  const filterType = costs.indexOf(Math.min(...costs));
  const filtered = new Uint8Array(1 + samples.length - CHANNEL_COUNT);
  filtered[0] = filterType;
  for (let index = CHANNEL_COUNT; index < samples.length; index++) {
    filtered[1 + index - CHANNEL_COUNT] = getResidual(PREDICTORS[filterType], index);
  }
  return filtered;
}

export function encodePng(image: RgbImage): Uint8Array {
  const rows = Array.from({ length: image.height }, (_, row) => readRow(image, row));
  const filteredRows = rows.map((samples, row) =>
    filterRow(samples, rows[row - 1] ?? new Uint8Array(samples.length)),
  );
  const header = [encodeUint32(image.width), encodeUint32(image.height), Buffer.from(PNG_FORMAT)];
  return Buffer.concat([
    PNG_SIGNATURE,
    createChunk("IHDR", Buffer.concat(header)),
    createChunk("IDAT", deflateSync(Buffer.concat(filteredRows))),
    createChunk("IEND", Buffer.alloc(0)),
  ]);
}
