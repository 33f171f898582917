/**
 * The background of the plot area. A cluster of filled markers can cover several cells of the
 * general estimate, so a morphological closing replaces those cells by their surroundings. A closing
 * keeps monotonic gradients, and so keeps shadows.
 */
import { type Background, estimateBackground } from "@/detection/image/background";
import type { Color } from "@/detection/image/color";
import { cropImage } from "@/detection/image/rectify";
import { getPixelColor } from "@/detection/image/sampling";
import { getMedian, getQuantile } from "@/detection/image/statistics";
import type { PlotView } from "@/detection/series/ink/plotView";
import type { RgbImage } from "@/detection/types";
import type { Task } from "@/tasks/task";

const CLOSING_RADIUS = 2;
/** A background whose mean channel is below this carries light ink. */
const MAX_DARK_LEVEL = 85;
const LIT_QUANTILE = 0.7;

export interface PlotBackground extends Background {
  readonly isDark: boolean;
  /** The mean channel where the background is well lit. */
  readonly litLevel: number;
}

/**
 * Replaces each cell by its brightest (`sign` 1) or darkest (`sign` -1) neighbour. The result has
 * `padding` more cells on each side.
 */
function* filterCells(cells: RgbImage, sign: number, padding: number): Task<RgbImage> {
  const width = cells.width + 2 * padding;
  const height = cells.height + 2 * padding;
  const data = new Uint8Array(width * height * 3);
  const selectColor = (column: number, row: number) => {
    let bestColor: Color = [0, 0, 0];
    let bestLevel = -Infinity;
    for (let py = row - CLOSING_RADIUS; py <= row + CLOSING_RADIUS; py++) {
      for (let px = column - CLOSING_RADIUS; px <= column + CLOSING_RADIUS; px++) {
        const color = getPixelColor(cells, px, py);
        const level = sign * (color[0] + color[1] + color[2]);
        if (level <= bestLevel) continue;
        bestColor = color;
        bestLevel = level;
      }
    }
    return bestColor;
  };
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      data.set(selectColor(column - padding, row - padding), (row * width + column) * 3);
    }
    yield;
  }
  return { width, height, data };
}

/** The result's coordinates start at the top-left corner of `view.area`. */
export function* estimatePlotBackground({ image, area }: PlotView): Task<PlotBackground> {
  const interior = cropImage(
    image,
    { px: area.left, py: area.top },
    { px: area.right, py: area.bottom },
  );
  const { cells, cellSize } = yield* estimateBackground(interior.image);
  const levels = Array.from(
    { length: cells.width * cells.height },
    (_, cell) => (cells.data[cell * 3] + cells.data[cell * 3 + 1] + cells.data[cell * 3 + 2]) / 3,
  );
  const isDark = getMedian(levels) < MAX_DARK_LEVEL;
  const sign = isDark ? -1 : 1;
  const dilated = yield* filterCells(cells, sign, CLOSING_RADIUS);
  return {
    cells: yield* filterCells(dilated, -sign, -CLOSING_RADIUS),
    cellSize,
    isDark,
    litLevel: getQuantile(levels, LIT_QUANTILE),
  };
}
