/**
 * Background and illumination. The image is divided into cells, and each takes the median colour
 * of a sparse sample. A median over neighbouring cells then removes those that ink dominates.
 * Between cell centres the background is bilinear, so it follows uneven light and soft shadows.
 * A filled area wider than about two cells counts as background.
 */
import { type Color, getMedianColor } from "@/detection/image/color";
import { createGrayImage, type GrayImage } from "@/detection/image/grayImage";
import { processRows } from "@/detection/image/processRows";
import { getPixelColor, sampleColor } from "@/detection/image/sampling";
import type { RgbImage } from "@/detection/types";
import type { Task } from "@/tasks/task";

const CELLS_ALONG_LONGER_SIDE = 32;
const MIN_CELL_SIZE = 16;
const SAMPLES_PER_CELL_SIDE = 5;
/** The background is treated as constant over this many pixels of a row. */
const SPAN_LENGTH = 8;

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

/** Calls `processSpan` on short ranges of pixel indices, each with its background colour. */
export function* processBackgroundSpans(
  image: RgbImage,
  background: Background,
  processSpan: (startIndex: number, endIndex: number, color: Color) => void,
): Task<void> {
  const { width } = image;
  const colors: Color[] = [];
  yield* processRows(image, (startRow, endRow) => {
    for (let row = startRow; row < endRow; row++) {
      for (let column = 0, span = 0; column < width; column += SPAN_LENGTH, span++) {
        if (row % SPAN_LENGTH === 0) {
          const color = getBackgroundColor(
            background,
            column + SPAN_LENGTH / 2,
            row + SPAN_LENGTH / 2,
          );
          colors[span] = [Math.round(color[0]), Math.round(color[1]), Math.round(color[2])];
        }
        const endColumn = column + SPAN_LENGTH < width ? column + SPAN_LENGTH : width;
        processSpan(row * width + column, row * width + endColumn, colors[span]);
      }
    }
  });
}

/** Returns each pixel's largest channel difference from the background, for dark or light ink. */
export function* computeInkContrast(image: RgbImage, background: Background): Task<GrayImage> {
  const contrast = createGrayImage(image.width, image.height);
  yield* processBackgroundSpans(image, background, (startIndex, endIndex, color) => {
    const source = image.data;
    const target = contrast.data;
    const backgroundRed = color[0];
    const backgroundGreen = color[1];
    const backgroundBlue = color[2];
    for (let index = startIndex, offset = startIndex * 3; index < endIndex; index++) {
      let red = source[offset++] - backgroundRed;
      let green = source[offset++] - backgroundGreen;
      let blue = source[offset++] - backgroundBlue;
      if (red < 0) red = -red;
      if (green < 0) green = -green;
      if (blue < 0) blue = -blue;
      if (green > red) red = green;
      target[index] = red > blue ? red : blue;
    }
  });
  return contrast;
}
