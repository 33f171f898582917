/**
 * The words at the end of an axis, where a multiplier is drawn: above the top of the Y axis, or
 * beyond and below the last label of the X axis. The plot and the tick labels are erased first, so
 * that a word that touches them is still found.
 */
import { type LabelRow, MIN_TEXT_HEIGHT } from "@/detection/axes/labels/findLabels";
import {
  type InkBand,
  measureNoise,
  sampleContrastBand,
  selectInk,
} from "@/detection/axes/labels/inkBand";
import {
  findGlyphs,
  getHeight,
  getPlotBounds,
  getWidth,
  groupWords,
  type Word,
} from "@/detection/axes/labels/words";
import type { PlotView } from "@/detection/axes/plotView";
import type { PixelRectangle } from "@/detection/types";
import type { Task } from "@/tasks/task";

/** In text heights. */
const MARGIN_WIDTH = 8;
const MARGIN_HEIGHT = 2;
const MAX_END_DISTANCE = 4;
const MAX_AXIS_DISTANCE = 2.5;
const MAX_USUAL_OFFSET = 0.8;
const MIN_RELATIVE_HEIGHT = 0.5;
const MAX_RELATIVE_HEIGHT = 3;
/** Half the width of an axis line with its blur. */
const LINE_MARGIN = 0.15;
/** A fraction of the area where a multiplier usually is. */
const MAX_UNEXPLAINED_INK = 0.1;
/** Faint ink exceeds this many gray levels, and this multiple of the median deviation. */
const MIN_FAINT_LEVEL = 4;
const MIN_FAINT_SIGNAL_TO_NOISE = 3;

export interface EndWord {
  readonly word: Word;
  /** True if the word covers the spot where plotting programs put a multiplier. */
  readonly isAtUsualPosition: boolean;
  /** True if it is dark where the labels are light, or the reverse. Themes often miss it. */
  readonly isInverted: boolean;
}

function getSearchArea(view: PlotView, row: LabelRow): PixelRectangle {
  const overrun = getMaxOverrun(view, row);
  const { axis, labels, textHeight } = row;
  const maxDistance = MAX_END_DISTANCE * textHeight;
  const distance = MAX_AXIS_DISTANCE * textHeight;
  if (axis.name === "y") {
    return {
      left: -maxDistance,
      top: -distance - overrun,
      right: axis.offset + maxDistance,
      bottom: 0,
    };
  }
  return {
    left: view.width - maxDistance,
    top: axis.offset - textHeight,
    right: view.width + maxDistance + overrun,
    bottom: view.height + labels[labels.length - 1].farDistance + distance,
  };
}

function getUsualPosition(view: PlotView, { axis, labels, textHeight }: LabelRow): PixelRectangle {
  const size = MAX_USUAL_OFFSET * textHeight;
  if (axis.name === "y")
    return { left: axis.offset, top: -size, right: axis.offset + size, bottom: 0 };
  const top = axis.offset + labels[labels.length - 1].farDistance;
  return { left: view.width - 3 * size, top, right: view.width, bottom: top + 2 * size };
}

/** Where only grid lines are drawn, the axis may go on for up to one tick interval. */
function getMaxOverrun(view: PlotView, { axis, labels }: LabelRow): number {
  const [first, last] = [labels[0].position, labels[labels.length - 1].position];
  const interval = (last - first) / (labels.length - 1);
  return Math.max(0, axis.name === "y" ? interval - first : last + interval - view.width);
}

function isOverlapping(first: PixelRectangle, second: PixelRectangle): boolean {
  return (
    Math.max(first.left, second.left) < Math.min(first.right, second.right) &&
    Math.max(first.top, second.top) < Math.min(first.bottom, second.bottom)
  );
}

function expandRectangle(area: PixelRectangle, marginX: number, marginY = marginX): PixelRectangle {
  const { left, top, right, bottom } = area;
  return {
    left: left - marginX,
    top: top - marginY,
    right: right + marginX,
    bottom: bottom + marginY,
  };
}

/** `area` is in plot coordinates, and `band` is upright. */
function eraseArea({ ink, origin }: InkBand, area: PixelRectangle): void {
  const left = Math.max(0, Math.round(area.left - origin.px));
  const right = Math.min(ink.width, Math.round(area.right - origin.px));
  const bottom = Math.min(ink.height, Math.round(area.bottom - origin.py));
  if (right <= left) return;
  for (let row = Math.max(0, Math.round(area.top - origin.py)); row < bottom; row++) {
    ink.data.fill(0, row * ink.width + left, row * ink.width + right);
  }
}

function* findWords(
  band: InkBand,
  textHeight: number,
  erasedAreas: readonly PixelRectangle[],
): Task<Word[]> {
  for (const area of erasedAreas) eraseArea(band, area);
  const glyphs = (yield* findGlyphs(band)).filter(
    (glyph) => getHeight(glyph) <= MAX_RELATIVE_HEIGHT * textHeight,
  );
  const minHeight = Math.max(MIN_TEXT_HEIGHT - 1, MIN_RELATIVE_HEIGHT * textHeight);
  return (yield* groupWords(band, glyphs)).filter((word) => getHeight(word) >= minHeight);
}

/** Returns whether `area` holds ink that is in none of `words`, such as text joined to a border. */
function hasUnexplainedInk(band: InkBand, area: PixelRectangle, words: readonly Word[]): boolean {
  const { ink, origin, threshold } = band;
  let inkCount = 0;
  for (let row = Math.round(area.top - origin.py); row < area.bottom - origin.py; row++) {
    for (
      let column = Math.round(area.left - origin.px);
      column < area.right - origin.px;
      column++
    ) {
      const pixel = { left: column, top: row, right: column + 1, bottom: row + 1 };
      const isInk = ink.data[row * ink.width + column] >= threshold;
      if (isInk && !words.some((word) => isOverlapping(word, pixel))) inkCount++;
    }
  }
  return inkCount > MAX_UNEXPLAINED_INK * getWidth(area) * getHeight(area);
}

/** `tickLabels` are the words that the two axes account for. */
export function* findEndWords(
  view: PlotView,
  row: LabelRow,
  tickLabels: readonly Word[],
): Task<{ endWords: EndWord[]; isObstructed: boolean }> {
  const { axis, labels, textHeight } = row;
  const searchArea = getSearchArea(view, row);
  const bandArea = expandRectangle(
    searchArea,
    MARGIN_WIDTH * textHeight,
    MARGIN_HEIGHT * textHeight,
  );
  const contrast = yield* sampleContrastBand(view, bandArea, false);
  const plotArea = {
    left: 0,
    top: 0,
    right: view.width,
    bottom: axis.name === "x" ? axis.offset : view.height,
  };
  const erasedAreas = [
    expandRectangle(plotArea, LINE_MARGIN * textHeight),
    ...tickLabels.map((word) => expandRectangle(getPlotBounds(word), 1)),
  ];
  // The end of an axis may be empty or hold other ink, so the labels set the sign and threshold.
  const { sign, threshold } = labels[0].word.band;
  const band = yield* selectInk(contrast, sign, threshold);
  const words = yield* findWords(band, textHeight, erasedAreas);
  const faintThreshold = Math.max(
    MIN_FAINT_LEVEL,
    MIN_FAINT_SIGNAL_TO_NOISE * measureNoise(contrast),
  );
  const invertedBand = yield* selectInk(contrast, -sign, faintThreshold);
  // Compression and sharpening leave an inverted halo around all ink.
  const haloAreas = [...erasedAreas, ...words.map(getPlotBounds)].map((area) =>
    expandRectangle(area, LINE_MARGIN * textHeight),
  );
  const invertedWords = yield* findWords(invertedBand, textHeight, haloAreas);
  const usualPosition = getUsualPosition(view, row);
  const endWords = [...words, ...invertedWords]
    .filter((word) => isOverlapping(getPlotBounds(word), searchArea))
    .map((word) => ({
      word,
      isAtUsualPosition: isOverlapping(getPlotBounds(word), usualPosition),
      isInverted: word.band === invertedBand,
    }));
  return { endWords, isObstructed: hasUnexplainedInk(band, usualPosition, words) };
}
