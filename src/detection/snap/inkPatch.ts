/** Finds the ink nearest to a tap, and cuts out a small patch that shows how much of it is where. */
import { type Color, getColorDistance, getMedianColor } from "@/detection/image/color";
import { createGrayImage, type GrayImage } from "@/detection/image/grayImage";
import { spaceEvenly } from "@/detection/image/profile";
import { getPixelColor } from "@/detection/image/sampling";
import { findMinimum } from "@/detection/image/statistics";
import type { RgbImage } from "@/detection/types";
import type { Pixel } from "@/geometry/types";

export const PATCH_SIZE = 56;
/** The value of a patch pixel that has the ink's full contrast. */
export const FULL_COVERAGE = 200;
export const HALF_COVERAGE = FULL_COVERAGE / 2;
/** Fainter strokes are grid lines. */
const MIN_INK_CONTRAST = 60;
const BACKGROUND_SAMPLES_PER_SIDE = 6;
const MIN_BACKGROUND_REACH = 36;
/** The number of rows, and of columns, along which ink is sought. */
const SCAN_LINE_COUNT = 11;
/** The ink's full contrast is the highest within this many pixels of where it was found. */
const PEAK_REACH = 3;

export interface InkPatch {
  /** From 0 for background to `FULL_COVERAGE`. */
  readonly coverage: GrayImage;
  /** The image position of the patch's top-left corner. */
  readonly origin: Pixel;
}

export function estimateLocalBackground(image: RgbImage, { px, py }: Pixel, radius: number): Color {
  const reach = Math.max(MIN_BACKGROUND_REACH, radius);
  const offsets = spaceEvenly(-reach, reach, BACKGROUND_SAMPLES_PER_SIDE);
  return getMedianColor(
    offsets.flatMap((offsetY) =>
      offsets.map((offsetX) => getPixelColor(image, px + offsetX, py + offsetY)),
    ),
  );
}

/** Returns a function from the index of a pixel of `image` to its contrast with `background`. */
function createContrastReader({ data }: RgbImage, [baseRed, baseGreen, baseBlue]: Color) {
  return (index: number): number => {
    const offset = index * 3;
    let red = data[offset] - baseRed;
    let green = data[offset + 1] - baseGreen;
    let blue = data[offset + 2] - baseBlue;
    if (red < 0) red = -red;
    if (green < 0) green = -green;
    if (blue < 0) blue = -blue;
    if (green > red) red = green;
    return red > blue ? red : blue;
  };
}

/** Returns the nearest ink on a grid of scan lines, or null if there is none within `radius`. */
export function findNearestInk(
  image: RgbImage,
  tap: Pixel,
  radius: number,
  background: Color,
): Pixel | null {
  const getContrast = createContrastReader(image, background);
  const tapColumn = Math.floor(tap.px);
  const tapRow = Math.floor(tap.py);
  let nearest: Pixel | null = null;
  let lowestSquaredDistance = (radius + 1) ** 2;
  const visitPixel = (offsetX: number, offsetY: number) => {
    const squaredDistance = offsetX * offsetX + offsetY * offsetY;
    if (squaredDistance >= lowestSquaredDistance) return;
    const column = tapColumn + offsetX;
    const row = tapRow + offsetY;
    if (column < 0 || row < 0 || column >= image.width || row >= image.height) return;
    if (getContrast(row * image.width + column) < MIN_INK_CONTRAST) return;
    lowestSquaredDistance = squaredDistance;
    nearest = { px: column + 0.5, py: row + 0.5 };
  };
  const lines = spaceEvenly(-radius, radius, SCAN_LINE_COUNT).map(Math.round);
  for (const line of lines.sort((first, second) => Math.abs(first) - Math.abs(second))) {
    if (line * line >= lowestSquaredDistance) break;
    for (let offset = -Math.ceil(radius); offset <= radius; offset++) {
      visitPixel(offset, line);
      visitPixel(line, offset);
    }
  }
  return nearest;
}

/** Returns the patch about `ink`. */
export function cutInkPatch(image: RgbImage, ink: Pixel, background: Color): InkPatch {
  const offsets = spaceEvenly(-PEAK_REACH - 0.5, PEAK_REACH + 0.5, 2 * PEAK_REACH + 1);
  const colors = offsets.flatMap((offsetY) =>
    offsets.map((offsetX) => getPixelColor(image, ink.px + offsetX, ink.py + offsetY)),
  );
  const inkColor =
    findMinimum(colors, (color) => -getColorDistance(color, background)) ?? background;
  const gain = FULL_COVERAGE / getColorDistance(inkColor, background);
  const origin = {
    px: Math.floor(ink.px) - PATCH_SIZE / 2,
    py: Math.floor(ink.py) - PATCH_SIZE / 2,
  };
  const coverage = createGrayImage(PATCH_SIZE, PATCH_SIZE);
  const { data } = coverage;
  const getContrast = createContrastReader(image, background);
  const firstColumn = Math.max(0, origin.px);
  const columnCount = Math.min(image.width, origin.px + PATCH_SIZE) - firstColumn;
  const endRow = Math.min(image.height, origin.py + PATCH_SIZE);
  for (let row = Math.max(0, origin.py); row < endRow; row++) {
    const source = row * image.width + firstColumn;
    const target = (row - origin.py) * PATCH_SIZE + firstColumn - origin.px;
    for (let column = 0; column < columnCount; column++) {
      const value = gain * getContrast(source + column);
      data[target + column] = value < FULL_COVERAGE ? value : FULL_COVERAGE;
    }
  }
  return { coverage, origin };
}
