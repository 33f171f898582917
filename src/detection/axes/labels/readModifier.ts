/**
 * The multiplier or offset at the end of an axis: above the top of the Y axis, or beyond and below
 * the last label of the X axis. No other label can outvote it, so it is read at several widths and
 * accepted only if every reading agrees. Anything there that may be a number and is not understood
 * leaves the axis without a reading.
 */
import { type LabelRow, MIN_TEXT_HEIGHT } from "@/detection/axes/labels/findLabels";
import { sampleInkBand } from "@/detection/axes/labels/inkBand";
import { type AxisModifier, parseModifier } from "@/detection/axes/labels/parseLabel";
import {
  createWord,
  cropWord,
  findGlyphs,
  getHeight,
  getPlotBounds,
  getWidth,
  groupWords,
  type Word,
} from "@/detection/axes/labels/words";
import type { PlotView } from "@/detection/axes/plotView";
import { OTHER_SYMBOL } from "@/detection/glyphs/alphabet";
import { type GlyphReader, readText } from "@/detection/glyphs/readText";
import type { PixelRectangle } from "@/detection/types";
import type { Task } from "@/tasks/task";

/** In text heights. */
const MARGIN_WIDTH = 9;
const MARGIN_HEIGHT = 2;
const MAX_END_DISTANCE = 4;
const MAX_AXIS_DISTANCE = 2.2;
const MIN_RELATIVE_HEIGHT = 0.55;
const MAX_RELATIVE_HEIGHT = 2;
const STRETCHES = [1, 0.88, 1.14];
const MIN_MEAN_CONFIDENCE = 0.8;
/** A word with at least this share of letters is a title. */
const MIN_LETTER_SHARE = 0.4;

/** Away from the side of the plot, this is a label of another panel. */
const PLAIN_NUMBER = /^-?[\d.,]+$/;

const NO_MODIFIER: AxisModifier = { factor: 1, offset: 0 };

/** Returns where a modifier lies if the axis ends `overrun` pixels beyond the side of the plot. */
function getEndArea(view: PlotView, row: LabelRow, overrun: number): PixelRectangle {
  const { axis, labels, textHeight } = row;
  const reach = MAX_END_DISTANCE * textHeight;
  const distance = MAX_AXIS_DISTANCE * textHeight;
  if (axis.name === "y") {
    return { left: -reach, top: -distance - overrun, right: axis.offset + reach, bottom: 0 };
  }
  return {
    left: view.width - reach,
    top: axis.offset - textHeight,
    right: view.width + reach + overrun,
    bottom: view.height + labels[labels.length - 1].farDistance + distance,
  };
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

function* findEndWords(view: PlotView, row: LabelRow, tickLabels: readonly Word[]): Task<Word[]> {
  const target = getEndArea(view, row, getMaxOverrun(view, row));
  const [marginX, marginY] = [MARGIN_WIDTH * row.textHeight, MARGIN_HEIGHT * row.textHeight];
  const area = {
    left: target.left - marginX,
    top: target.top - marginY,
    right: target.right + marginX,
    bottom: target.bottom + marginY,
  };
  const sampled = yield* sampleInkBand(view, area, area, false);
  // The end of an axis may be empty or hold other ink, so the labels set the threshold.
  const band = { ...sampled, threshold: row.labels[0].word.band.threshold };
  const bottom = row.axis.name === "x" ? row.axis.offset : view.height;
  const plotArea = { left: 0, top: 0, right: view.width, bottom };
  const excludedAreas = tickLabels.map(getPlotBounds);
  const glyphs = (yield* findGlyphs(band)).filter((glyph) => {
    const bounds = getPlotBounds(createWord(band, glyph));
    const [px, py] = [(bounds.left + bounds.right) / 2, (bounds.top + bounds.bottom) / 2];
    return (
      getHeight(glyph) <= MAX_RELATIVE_HEIGHT * row.textHeight &&
      ![plotArea, ...excludedAreas].some(
        (excluded) =>
          px > excluded.left && px < excluded.right && py > excluded.top && py < excluded.bottom,
      )
    );
  });
  return (yield* groupWords(band, glyphs)).filter((word) => {
    const height = getHeight(word);
    return (
      height >= Math.max(MIN_TEXT_HEIGHT - 1, MIN_RELATIVE_HEIGHT * row.textHeight) &&
      getWidth(word) > height &&
      isOverlapping(getPlotBounds(word), target)
    );
  });
}

function isTitle(text: string): boolean {
  const letterCount = [...text].filter((symbol) => symbol === OTHER_SYMBOL).length;
  return letterCount >= Math.max(1, MIN_LETTER_SHARE * text.replace(/e/g, "").length);
}

/** `tickLabels` are the words that the axes account for. Returns null if a modifier is doubtful. */
export function* readModifier(
  reader: GlyphReader,
  view: PlotView,
  row: LabelRow,
  tickLabels: readonly Word[],
): Task<AxisModifier | null> {
  let modifier = NO_MODIFIER;
  for (const word of yield* findEndWords(view, row, tickLabels)) {
    const ink = cropWord(word);
    const first = yield* readText(reader, ink, STRETCHES[0]);
    const isAtSide = isOverlapping(getPlotBounds(word), getEndArea(view, row, 0));
    if (isTitle(first.text) || (!isAtSide && PLAIN_NUMBER.test(first.text))) continue;
    const parsed = parseModifier(first.text);
    if (!parsed || modifier !== NO_MODIFIER) return null;
    let confidenceSum = first.confidence;
    for (const stretch of STRETCHES.slice(1)) {
      const other = yield* readText(reader, ink, stretch);
      if (other.text !== first.text) return null;
      confidenceSum += other.confidence;
    }
    if (confidenceSum < MIN_MEAN_CONFIDENCE * STRETCHES.length) return null;
    modifier = parsed;
  }
  return modifier;
}
