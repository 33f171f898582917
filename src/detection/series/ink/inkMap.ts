/**
 * Ink, separated from background and illumination. In each channel, ink is the share of the range
 * from the background to black (to white on a dark background) that a pixel covers, from 0 to 255.
 * Uneven light and a colour cast scale pixel and background alike, so they cancel. Marks on the
 * other side of the background, such as a white grid on a grey panel, are not ink.
 */
import { getBackgroundColor } from "@/detection/image/background";
import type { Color } from "@/detection/image/color";
import { createGrayImage, type GrayImage } from "@/detection/image/grayImage";
import { processRows } from "@/detection/image/processRows";
import { estimatePlotBackground, type PlotBackground } from "@/detection/series/ink/plotBackground";
import type { PlotView } from "@/detection/series/ink/plotView";
import type { PixelRectangle, RgbImage } from "@/detection/types";
import type { Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/** Weaker ink is noise, and is stored as 0. */
const NOISE_STRENGTH = 10;
/** The background is treated as constant over a square of this side. */
const TILE_SIZE = 8;
/** Bounds the gain of a channel in which the background leaves almost no range for ink. */
const MIN_CHANNEL_RANGE = 40;
const MAX_SHADOW_GAIN = 1.6;
/** Added to channel sums, so that noise on a black background is not taken for a shadow. */
const DARK_NOISE = 12;

/** `data` is the ink strength: the mean over the three channels. */
export interface InkMap extends GrayImage {
  /** The opponent components of the ink: red - green, and (red + green) / 2 - blue. */
  readonly redGreen: Int16Array;
  readonly yellowBlue: Int16Array;
  /** The strength before anything was erased. A grid line may hide a part of a marker. */
  readonly unerased: Uint8Array;
  readonly area: PixelRectangle;
}

/** In each channel, ink = (value - background) × gain. */
interface Tile {
  readonly background: Color;
  readonly gain: Color;
  /** A pixel whose channel sum is outside these limits may be ink. */
  readonly minBlankSum: number;
  readonly maxBlankSum: number;
}

function createTile(background: Color, { isDark, litLevel }: PlotBackground): Tile {
  const sum = background[0] + background[1] + background[2];
  // A shadow dims light ink as much as it dims the dark background.
  const shadowGain = Math.max(
    1,
    Math.min(MAX_SHADOW_GAIN, (3 * litLevel + DARK_NOISE) / (sum + DARK_NOISE)),
  );
  const getGain = (level: number) =>
    isDark
      ? (255 * shadowGain) / Math.max(MIN_CHANNEL_RANGE, 255 - level)
      : -255 / Math.max(MIN_CHANNEL_RANGE, level);
  const gain: Color = [getGain(background[0]), getGain(background[1]), getGain(background[2])];
  const limit = Math.round(sum + (9 * NOISE_STRENGTH) / (gain[0] + gain[1] + gain[2]));
  return { background, gain, minBlankSum: isDark ? 0 : limit, maxBlankSum: isDark ? limit : 765 };
}

function storeInk(source: Uint8Array, ink: InkMap, index: number, { background, gain }: Tile) {
  const red = (source[index * 3] - background[0]) * gain[0];
  const green = (source[index * 3 + 1] - background[1]) * gain[1];
  const blue = (source[index * 3 + 2] - background[2]) * gain[2];
  const mean = (red + green + blue) / 3;
  const strength = mean < 255 ? mean : 255;
  if (strength <= 0) return;
  ink.data[index] = strength;
  ink.unerased[index] = strength;
  ink.redGreen[index] = red - green;
  ink.yellowBlue[index] = (red + green) / 2 - blue;
}

function convertRow({ data, width }: RgbImage, ink: InkMap, row: number, tiles: Tile[]): void {
  const rowEnd = (row + 1) * width * 3;
  let offset = row * width * 3;
  for (let tileIndex = 0; offset < rowEnd; tileIndex++) {
    const tile = tiles[tileIndex];
    const { minBlankSum, maxBlankSum } = tile;
    const tileEnd = offset + TILE_SIZE * 3 < rowEnd ? offset + TILE_SIZE * 3 : rowEnd;
    for (; offset < tileEnd; offset += 3) {
      const sum = data[offset] + data[offset + 1] + data[offset + 2];
      if (sum < minBlankSum || sum > maxBlankSum) storeInk(data, ink, offset / 3, tile);
    }
  }
}

export function* computeInkMap(view: PlotView): Task<InkMap> {
  const { image, area } = view;
  const background = yield* estimatePlotBackground(view);
  const ink: InkMap = {
    ...createGrayImage(image.width, image.height),
    redGreen: new Int16Array(image.width * image.height),
    yellowBlue: new Int16Array(image.width * image.height),
    unerased: new Uint8Array(image.width * image.height),
    area,
  };
  const createTileRow = (row: number) =>
    Array.from({ length: Math.ceil(image.width / TILE_SIZE) }, (_, tileIndex) => {
      const px = (tileIndex + 0.5) * TILE_SIZE - area.left;
      const py = row + TILE_SIZE / 2 - area.top;
      return createTile(getBackgroundColor(background, px, py), background);
    });
  let tiles: Tile[] = [];
  yield* processRows(image, (startRow, endRow) => {
    for (let row = startRow; row < endRow; row++) {
      if (row % TILE_SIZE === 0) tiles = createTileRow(row);
      convertRow(image, ink, row, tiles);
    }
  });
  return ink;
}

/** Returns the indices of the pixels of `image` that are at least `threshold`, in scan order. */
export function* listPixels(image: GrayImage, threshold: number): Task<number[]> {
  const indices: number[] = [];
  yield* processRows(image, (startRow, endRow) => {
    const { data, width } = image;
    const minimum = threshold;
    for (let index = startRow * width, end = endRow * width; index < end; index++) {
      if (data[index] >= minimum) indices.push(index);
    }
  });
  return indices;
}

export function getPlotSize({ area }: InkMap) {
  const width = area.right - area.left;
  const height = area.bottom - area.top;
  return { width, height, diagonal: Math.hypot(width, height) };
}

export function getPixelCentre({ width }: GrayImage, index: number): Pixel {
  return { px: (index % width) + 0.5, py: Math.floor(index / width) + 0.5 };
}
