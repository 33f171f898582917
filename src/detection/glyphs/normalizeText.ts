/**
 * Prepares one line of text for the network. The ink's bounding box is scaled to a fixed height,
 * keeping its aspect ratio, and the ink is divided by its peak. Training uses the same function.
 */
import type { GrayImage } from "@/detection/image/grayImage";
import { sampleGray } from "@/detection/image/sampling";

export const INPUT_ROW_COUNT = 18;
const TEXT_ROW_COUNT = 16;
/** Half the receptive field, so that the first output frame is centred on the first ink. */
const PADDING_COLUMN_COUNT = 9;
/** Fractions of the peak. The column level is low, to keep a thin minus sign. */
const ROW_INK_LEVEL = 0.45;
const COLUMN_INK_LEVEL = 0.2;
const NOISE_LEVEL = 0.08;

function measureMaxima({ width, height, data }: GrayImage) {
  const rowMaxima = new Uint8Array(height);
  const columnMaxima = new Uint8Array(width);
  for (let row = 0, index = 0; row < height; row++) {
    for (let column = 0; column < width; column++, index++) {
      const value = data[index];
      if (value > rowMaxima[row]) rowMaxima[row] = value;
      if (value > columnMaxima[column]) columnMaxima[column] = value;
    }
  }
  return { rowMaxima, columnMaxima };
}

/** Returns the sub-pixel positions at which `profile` first and last crosses `level`. */
function findExtent(profile: Uint8Array, level: number): [number, number] {
  const first = profile.findIndex((value) => value >= level);
  let last = profile.length - 1;
  while (profile[last] < level) last--;
  const getOverhang = (inner: number, outer = 0) => (inner - level) / (inner - outer);
  return [
    first + 0.5 - getOverhang(profile[first], profile[first - 1]),
    last + 0.5 + getOverhang(profile[last], profile[last + 1]),
  ];
}

function sampleBox(ink: GrayImage, left: number, top: number, width: number, height: number) {
  const count = Math.max(1, Math.round(height));
  let sum = 0;
  for (let row = 0.5; row < count; row++) {
    for (let column = 0.5; column < count; column++) {
      sum += sampleGray(ink, left + (column * width) / count, top + (row * height) / count);
    }
  }
  return sum / (count * count);
}

/**
 * Returns columns of `INPUT_ROW_COUNT` values from 0 to 1, left to right. `ink` is 0 on the
 * background, and `stretch` multiplies the width of the text.
 */
export function normalizeText(ink: GrayImage, stretch = 1): Float32Array {
  const { rowMaxima, columnMaxima } = measureMaxima(ink);
  const peak = rowMaxima.reduce((maximum, value) => Math.max(maximum, value), 0);
  if (peak === 0) return new Float32Array(2 * PADDING_COLUMN_COUNT * INPUT_ROW_COUNT);
  const [top, bottom] = findExtent(rowMaxima, peak * ROW_INK_LEVEL);
  const [left, right] = findExtent(columnMaxima, peak * COLUMN_INK_LEVEL);
  const rowStep = (bottom - top) / TEXT_ROW_COUNT;
  const columnStep = rowStep / stretch;
  const firstRowTop = top - (rowStep * (INPUT_ROW_COUNT - TEXT_ROW_COUNT)) / 2;
  const columnCount = Math.ceil((right - left) / columnStep);
  const input = new Float32Array((columnCount + 2 * PADDING_COLUMN_COUNT) * INPUT_ROW_COUNT);
  let index = PADDING_COLUMN_COUNT * INPUT_ROW_COUNT;
  for (let column = 0; column < columnCount; column++) {
    const boxLeft = left + column * columnStep;
    for (let row = 0; row < INPUT_ROW_COUNT; row++, index++) {
      const value = sampleBox(ink, boxLeft, firstRowTop + row * rowStep, columnStep, rowStep);
      input[index] = Math.max(0, value / peak - NOISE_LEVEL);
    }
  }
  return input;
}
