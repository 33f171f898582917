/**
 * A rectified band beside the plot, turned so that its text is upright, as a map of ink. The
 * background is the median of coarse cells, interpolated between them. Ink is the difference from
 * it, in whichever direction (dark or light) dominates near the axis.
 */
import { type PlotView, samplePlotLine } from "@/detection/axes/plotView";
import { createGrayImage, type GrayImage } from "@/detection/image/grayImage";
import { processRows } from "@/detection/image/processRows";
import { sampleGray } from "@/detection/image/sampling";
import { getMedian, getQuantile } from "@/detection/image/statistics";
import type { ImageSize } from "@/detection/image/workingSize";
import type { PixelRectangle } from "@/detection/types";
import { applyHomography } from "@/geometry/homography";
import type { Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/** The side of a background cell: in pixels, and relative to the plot's width plus height. */
const MIN_CELL_SIZE = 24;
const CELL_SIZE = 0.025;
const SAMPLES_PER_CELL_SIDE = 6;
const BACKGROUND_SPAN = 8;
const LEVEL_SAMPLE_STEP = 3;
const NOISE_SAMPLE_COUNT = 1000;
/** Ink exceeds this many gray levels, and this multiple of the median deviation. */
const MIN_INK_LEVEL = 10;
const MIN_SIGNAL_TO_NOISE = 5;
/** The quantile of the ink that stands for a full stroke, and the threshold relative to it. */
const STROKE_QUANTILE = 0.85;
const THRESHOLD_FRACTION = 0.33;

interface BandPosition {
  /** The plot coordinates of the band's top-left corner. */
  readonly origin: Pixel;
  /** True if the text reads upwards in the plot. */
  readonly isRotated: boolean;
}

/** Each pixel's signed difference from the background. */
export interface ContrastBand extends BandPosition, ImageSize {
  readonly differences: Int16Array;
}

export interface InkBand extends BandPosition {
  readonly ink: GrayImage;
  /** 1 for ink that is lighter than the background, -1 for darker ink. */
  readonly sign: number;
  /** Pixels of at least this value belong to a glyph. */
  readonly threshold: number;
}

export function convertBandToPlot(
  { origin, isRotated }: BandPosition,
  column: number,
  row: number,
): Pixel {
  return isRotated
    ? { px: origin.px + row, py: origin.py - column }
    : { px: origin.px + column, py: origin.py + row };
}

/** Moves `point` onto a pixel corner, so that an upright image is copied without blur. */
function alignWithPixels(view: PlotView, point: Pixel): Pixel {
  const { px, py } = applyHomography(view.toImage, point);
  return { px: point.px + Math.round(px) - px, py: point.py + Math.round(py) - py };
}

function* estimateCells({ width, height, data }: GrayImage, cellSize: number): Task<GrayImage> {
  const cells = createGrayImage(Math.ceil(width / cellSize), Math.ceil(height / cellSize));
  const samples = new Uint8Array(SAMPLES_PER_CELL_SIDE ** 2);
  const stepX = width / cells.width / SAMPLES_PER_CELL_SIDE;
  const stepY = height / cells.height / SAMPLES_PER_CELL_SIDE;
  for (let cell = 0; cell < cells.data.length; cell++) {
    const firstColumn = (cell % cells.width) * SAMPLES_PER_CELL_SIDE + 0.5;
    const firstRow = Math.floor(cell / cells.width) * SAMPLES_PER_CELL_SIDE + 0.5;
    for (let row = 0, index = 0; row < SAMPLES_PER_CELL_SIDE; row++) {
      const rowStart = Math.floor((firstRow + row) * stepY) * width;
      for (let column = 0; column < SAMPLES_PER_CELL_SIDE; column++) {
        samples[index++] = data[rowStart + (((firstColumn + column) * stepX) | 0)];
      }
    }
    cells.data[cell] = samples.sort()[samples.length >> 1];
    if (cell % cells.width === 0) yield;
  }
  return cells;
}

function subtractRow(band: GrayImage, cells: GrayImage, differences: Int16Array, row: number) {
  const { width, height, data } = band;
  const cellY = ((row + 0.5) * cells.height) / height;
  for (let column = 0; column < width; column += BACKGROUND_SPAN) {
    const cellX = ((column + BACKGROUND_SPAN / 2) * cells.width) / width;
    const background = Math.round(sampleGray(cells, cellX, cellY));
    const end = row * width + Math.min(width, column + BACKGROUND_SPAN);
    for (let index = row * width + column; index < end; index++) {
      differences[index] = data[index] - background;
    }
  }
}

/** `area` is in plot coordinates. */
export function* sampleContrastBand(
  view: PlotView,
  area: PixelRectangle,
  isRotated: boolean,
): Task<ContrastBand> {
  const origin = alignWithPixels(view, { px: area.left, py: isRotated ? area.bottom : area.top });
  const sides = [Math.ceil(area.right - area.left), Math.ceil(area.bottom - area.top)];
  const [width, height] = isRotated ? sides.reverse() : sides;
  const band = createGrayImage(width, height);
  const direction = isRotated ? { px: 0, py: -1 } : { px: 1, py: 0 };
  yield* processRows(band, (startRow, endRow) => {
    for (let row = startRow; row < endRow; row++) {
      const start = convertBandToPlot({ origin, isRotated }, 0.5, row + 0.5);
      samplePlotLine(view, start, direction, band.data.subarray(row * width, (row + 1) * width));
    }
  });
  const cellSize = Math.max(MIN_CELL_SIZE, CELL_SIZE * (view.width + view.height));
  const cells = yield* estimateCells(band, cellSize);
  const differences = new Int16Array(band.data.length);
  yield* processRows(band, (startRow, endRow) => {
    for (let row = startRow; row < endRow; row++) subtractRow(band, cells, differences, row);
  });
  return { width, height, differences, origin, isRotated };
}

/** Returns the median deviation from the background, in gray levels. */
export function measureNoise({ differences }: ContrastBand): number {
  const step = differences.length / NOISE_SAMPLE_COUNT;
  return getMedian(
    Array.from({ length: NOISE_SAMPLE_COUNT }, (_, index) =>
      Math.abs(differences[Math.floor(index * step)]),
    ),
  );
}

/** Returns the sign and the threshold of the ink in `area`, which is in plot coordinates. */
export function measureInk(band: ContrastBand, area: PixelRectangle) {
  const { width, differences, origin, isRotated } = band;
  const xRange = [area.left - origin.px, area.right - origin.px];
  const [[left, right], [top, bottom]] = isRotated
    ? [[origin.py - area.bottom, origin.py - area.top], xRange]
    : [xRange, [area.top - origin.py, area.bottom - origin.py]];
  const floor = Math.max(MIN_INK_LEVEL, MIN_SIGNAL_TO_NOISE * measureNoise(band));
  const samples: number[] = [];
  for (let row = Math.ceil(top); row < bottom; row++) {
    const first = row * width + Math.ceil(left) + (row % LEVEL_SAMPLE_STEP);
    for (let index = first, end = row * width + right; index < end; index += LEVEL_SAMPLE_STEP) {
      const difference = differences[index];
      if (difference > floor || difference < -floor) samples.push(difference);
    }
  }
  const sign = samples.reduce((sum, sample) => sum + sample ** 3, 0) > 0 ? 1 : -1;
  const levels = samples.map((sample) => sample * sign).filter((level) => level > 0);
  const strokeLevel = levels.length > 0 ? getQuantile(levels, STROKE_QUANTILE) : 0;
  return { sign, threshold: Math.max(floor, THRESHOLD_FRACTION * strokeLevel) };
}

export function* selectInk(band: ContrastBand, sign: number, threshold: number): Task<InkBand> {
  const { width, height, origin, isRotated } = band;
  const ink = createGrayImage(width, height);
  yield* processRows(band, (startRow, endRow) => {
    const { differences } = band;
    const { data } = ink;
    for (let index = startRow * width, end = endRow * width; index < end; index++) {
      const level = differences[index] * sign;
      if (level > 0) data[index] = level;
    }
  });
  return { ink, sign, threshold, origin, isRotated };
}
