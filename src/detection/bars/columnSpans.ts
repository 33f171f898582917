/**
 * Separates bars from the background, one column at a time. A column is cut into runs of slowly
 * changing colour. Only the jumps between runs count as ink, and the drift within a run counts as
 * light, so a shadow is never mistaken for a bar. Whatever lies between two background runs is a
 * span: a bar, a line or text.
 */
import { type Color, getColorDistance, getMedianColor } from "@/detection/image/color";
import { spaceEvenly } from "@/detection/image/profile";
import { getPixelColor } from "@/detection/image/sampling";
import type { RgbImage } from "@/detection/types";
import type { Task } from "@/tasks/task";

const MIN_RUN_LENGTH = 4;
/** The weight of a new pixel in the moving average of its run. */
const SMOOTHING_WEIGHT = 0.25;
/** The length after which the moving average no longer depends on the run's blurred first pixel. */
const SETTLING_LENGTH = 8;
/** How much the light may change unseen, in levels a pixel, behind a line or text. */
const MAX_LIGHT_SLOPE = 0.4;
const MAX_UNSEEN_LENGTH = 30;
/** How much the light may change along a filled run, as a fraction a pixel. A line is too short to tell. */
const MAX_GAIN = { slope: 0.004, minLength: 50 };
/** Added to channel sums, so that noise in a dark run does not read as a change of light. */
const DARK_LEVEL = 60;
/**
 * Blur and JPEG surround a bar with a halo. It is the part of a span that is fainter than a ratio
 * of the fill's contrast, and at most a ratio of the tolerance.
 */
const HALO = { fillRatio: 0.45, maxToleranceRatio: 4 };
/** The strip of the plot's height in which the background is first sampled. */
const MARGIN_STRIP = { start: 0.008, end: 0.04 };
const MARGIN_SAMPLE_COUNT = 48;
/** The background at a column is the median of this many margin samples on either side. */
const MARGIN_MEDIAN_REACH = 8;
const COLUMNS_PER_CHUNK = 16;

/** Rows of one column that are not background. `end` is exclusive. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

interface Run extends Span {
  readonly startColor: Color;
  readonly endColor: Color;
}

function findRuns({ width, height, data }: RgbImage, column: number, tolerance: number): Run[] {
  const runs: Run[] = [];
  const stride = width * 3;
  for (let row = 0, offset = column * 3; row < height;) {
    const start = row;
    let red = data[offset];
    let green = data[offset + 1];
    let blue = data[offset + 2];
    let startColor: Color | null = null;
    for (; row < height; row++, offset += stride) {
      const redChange = data[offset] - red;
      const greenChange = data[offset + 1] - green;
      const blueChange = data[offset + 2] - blue;
      if (redChange > tolerance || greenChange > tolerance || blueChange > tolerance) break;
      if (-redChange > tolerance || -greenChange > tolerance || -blueChange > tolerance) break;
      red += redChange * SMOOTHING_WEIGHT;
      green += greenChange * SMOOTHING_WEIGHT;
      blue += blueChange * SMOOTHING_WEIGHT;
      if (row - start === SETTLING_LENGTH) startColor = [red, green, blue];
    }
    if (row - start < MIN_RUN_LENGTH) continue;
    const endColor: Color = [red, green, blue];
    runs.push({ start, end: row, startColor: startColor ?? endColor, endColor });
  }
  return runs;
}

function getBrightness([red, green, blue]: Color): number {
  return red + green + blue + DARK_LEVEL;
}

/** Returns the first row from `row` towards `limit` that differs enough from `background`. */
function skipFaintRows(
  plot: RgbImage,
  column: number,
  [row, limit]: readonly [number, number],
  background: Color,
  minContrast: number,
): number {
  const step = Math.sign(limit - row);
  let current = row;
  while (
    current !== limit &&
    getColorDistance(getPixelColor(plot, column, current), background) < minContrast
  ) {
    current += step;
  }
  return current;
}

function findSpans(plot: RgbImage, column: number, marginColor: Color, tolerance: number): Span[] {
  const spans: Span[] = [];
  let background = marginColor;
  let colorAbove = marginColor;
  let spanStart = 0;
  let fillContrast = 0;
  const closeSpan = (spanEnd: number, colorBelow: Color) => {
    const minContrast = Math.max(
      tolerance,
      Math.min(HALO.fillRatio * fillContrast, HALO.maxToleranceRatio * tolerance),
    );
    const start = skipFaintRows(plot, column, [spanStart, spanEnd], colorAbove, minContrast);
    const end = skipFaintRows(plot, column, [spanEnd - 1, start - 1], colorBelow, minContrast) + 1;
    if (end > start) spans.push({ start, end });
  };
  let previousEnd = 0;
  for (const { start, end, startColor, endColor } of findRuns(plot, column, tolerance)) {
    const unseenLength = Math.min(MAX_UNSEEN_LENGTH, start - previousEnd);
    const contrast = getColorDistance(startColor, background);
    if (contrast <= tolerance + MAX_LIGHT_SLOPE * unseenLength) {
      closeSpan(start, startColor);
      if (end - start > SETTLING_LENGTH) background = endColor;
      [spanStart, colorAbove, fillContrast] = [end, background, 0];
    } else {
      const maxGain = 1 + MAX_GAIN.slope * Math.max(0, end - start - MAX_GAIN.minLength);
      const gain = Math.max(
        1 / maxGain,
        Math.min(maxGain, getBrightness(endColor) / getBrightness(startColor)),
      );
      background = [background[0] * gain, background[1] * gain, background[2] * gain];
      fillContrast = Math.max(fillContrast, contrast);
    }
    previousEnd = end;
  }
  closeSpan(plot.height, background);
  return spans;
}

/** Returns colours from left to right along the top margin of `plot`. */
export function sampleTopMargin(plot: RgbImage): Color[] {
  const rows = spaceEvenly(MARGIN_STRIP.start * plot.height, MARGIN_STRIP.end * plot.height, 7);
  return spaceEvenly(0, plot.width, MARGIN_SAMPLE_COUNT).map((px) =>
    getMedianColor(rows.map((py) => getPixelColor(plot, px, py))),
  );
}

/** Returns the spans of each column. Colours within `tolerance` of each other count as equal. */
export function* findColumnSpans(plot: RgbImage, tolerance: number): Task<Span[][]> {
  const marginColors = sampleTopMargin(plot).map((_, index, colors) =>
    getMedianColor(
      colors.slice(Math.max(0, index - MARGIN_MEDIAN_REACH), index + MARGIN_MEDIAN_REACH + 1),
    ),
  );
  const columns: Span[][] = [];
  for (let column = 0; column < plot.width; column++) {
    const marginColor = marginColors[Math.floor((column / plot.width) * MARGIN_SAMPLE_COUNT)];
    columns.push(findSpans(plot, column, marginColor, tolerance));
    if (column % COLUMNS_PER_CHUNK === 0) yield column / plot.width;
  }
  return columns;
}
