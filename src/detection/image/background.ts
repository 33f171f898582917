/**
 * Background and illumination. The image is divided into cells, and each takes the median colour
 * of a sparse sample. A median over neighbouring cells then removes those that ink dominates.
 * Between cell centres the background is bilinear, so it follows uneven light and soft shadows.
 * A filled area wider than about two cells counts as background.
 */
import { type Color, getMedianColor } from "@/detection/image/color";
import { getPixelColor, sampleColor } from "@/detection/image/sampling";
import type { RgbImage } from "@/detection/types";
import type { Task } from "@/tasks/task";

const CELLS_ALONG_LONGER_SIDE = 32;
const MIN_CELL_SIZE = 16;
const SAMPLES_PER_CELL_SIDE = 5;

export interface Background {
  /** One pixel per cell. */
  readonly cells: RgbImage;
  readonly cellSize: number;
}

function* createCells(
  width: number,
  height: number,
  getColor: (column: number, row: number) => Color,
): Task<RgbImage> {
  const data = new Uint8Array(width * height * 3);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      data.set(getColor(column, row), (row * width + column) * 3);
    }
    yield;
  }
  return { width, height, data };
}

/** Returns the median of a `count` × `count` grid of pixels, `step` apart, about (`px`, `py`). */
function getGridMedian(image: RgbImage, px: number, py: number, count: number, step: number) {
  const colors: Color[] = [];
  const reach = (count - 1) / 2;
  for (let row = -reach; row <= reach; row++) {
    for (let column = -reach; column <= reach; column++) {
      colors.push(getPixelColor(image, px + column * step, py + row * step));
    }
  }
  return getMedianColor(colors);
}

export function* estimateBackground(
  image: RgbImage,
  cellSize = Math.max(MIN_CELL_SIZE, Math.max(image.width, image.height) / CELLS_ALONG_LONGER_SIDE),
): Task<Background> {
  const columnCount = Math.max(1, Math.round(image.width / cellSize));
  const rowCount = Math.max(1, Math.round(image.height / cellSize));
  const step = cellSize / SAMPLES_PER_CELL_SIDE;
  const medians = yield* createCells(columnCount, rowCount, (column, row) =>
    getGridMedian(
      image,
      (column + 0.5) * cellSize,
      (row + 0.5) * cellSize,
      SAMPLES_PER_CELL_SIDE,
      step,
    ),
  );
  const cells = yield* createCells(columnCount, rowCount, (column, row) =>
    getGridMedian(medians, column, row, 3, 1),
  );
  return { cells, cellSize };
}

export function getBackgroundColor({ cells, cellSize }: Background, px: number, py: number): Color {
  return sampleColor(cells, px / cellSize, py / cellSize);
}
