/**
 * The multiplier or offset at the end of an axis. No other label can outvote it, so it is read at
 * several widths and accepted only if every reading agrees. Anything there that may be a number and
 * is not understood leaves the axis without a reading.
 */
import { findEndWords } from "@/detection/axes/labels/endWords";
import { hasRoomForPoint } from "@/detection/axes/labels/faintMarks";
import { type AxisModifier, parseLabel, parseModifier } from "@/detection/axes/labels/parseLabel";
import {
  cropWord,
  getHeight,
  getPlotBounds,
  getWidth,
  type Word,
} from "@/detection/axes/labels/words";
import { convertToPosition, type PlotView } from "@/detection/axes/plotView";
import type { AxisReading } from "@/detection/axes/readAxis";
import { predictFraction } from "@/detection/axes/scale/fitScale";
import { OTHER_SYMBOL, SUPERSCRIPT_DIGITS } from "@/detection/glyphs/alphabet";
import { type GlyphReader, readText, type TextReading } from "@/detection/glyphs/readText";
import type { GrayImage } from "@/detection/image/grayImage";
import type { Task } from "@/tasks/task";

const OTHER_STRETCHES = [0.88, 1.14];
const MIN_MEAN_CONFIDENCE = 0.8;
/** A title has this many letters, or no digit. */
const MIN_TITLE_LETTER_COUNT = 3;
/** In text heights. An inverted word of another length is noise. */
const MIN_MODIFIER_LENGTH = 1.5;
const MAX_MODIFIER_LENGTH = 12;

/** Programs choose a multiplier that leaves the labels at most this large. */
const MAX_MANTISSA = 10;
/** A number that lies this near its position on the scale, in text heights, is a tick label. */
const LABEL_TOLERANCE = 1;

/** An inverted word without any of this is noise. */
const MULTIPLIER_FRAGMENT = /1e|e-?\d|×1|10/;
/** A tick label of another axis, perhaps with its tick mark read as a sign. */
const PLAIN_NUMBER = /^[-×.]*[\d.,]+%?$/;
/** A multiplier at either end of a title: the two are adjacent, and the title may not own it. */
const ADJACENT_MULTIPLIER = new RegExp(`^(1e-?\\d|×10)|(1e-?\\d+|×10⁻?[${SUPERSCRIPT_DIGITS}]+)$`);

function isTitle(text: string): boolean {
  const letterCount = [...text].filter((symbol) => symbol === OTHER_SYMBOL).length;
  const hasLetters = letterCount >= MIN_TITLE_LETTER_COUNT || !/\d/.test(text);
  return hasLetters && !ADJACENT_MULTIPLIER.test(text);
}

function* isReadingStable(reader: GlyphReader, ink: GrayImage, first: TextReading): Task<boolean> {
  let confidenceSum = first.confidence;
  for (const stretch of OTHER_STRETCHES) {
    const other = yield* readText(reader, ink, stretch);
    if (other.text !== first.text) return false;
    confidenceSum += other.confidence;
  }
  return confidenceSum >= MIN_MEAN_CONFIDENCE * (1 + OTHER_STRETCHES.length);
}

/** Returns whether `word` is a tick label of `axis` beyond the side that was found. */
function isContinuation(view: PlotView, axis: AxisReading, word: Word, text: string): boolean {
  const value = parseLabel(text);
  if (value === null || !axis.chosen) return false;
  const { name } = axis.row.axis;
  const { left, top, right, bottom } = getPlotBounds(word);
  const position = name === "x" ? (left + right) / 2 : (top + bottom) / 2;
  const expected = convertToPosition(view, name, predictFraction(axis.chosen.fit, value));
  return Math.abs(position - expected) < LABEL_TOLERANCE * axis.row.textHeight;
}

function* verifyModifier(
  reader: GlyphReader,
  word: Word,
  reading: TextReading,
): Task<AxisModifier | null> {
  const modifier = parseModifier(reading.text);
  const mayLackMinusSign = /^1e\d+$/.test(reading.text) && hasRoomForPoint(word);
  if (!modifier || mayLackMinusSign) return null;
  return (yield* isReadingStable(reader, cropWord(word), reading)) ? modifier : null;
}

/**
 * Returns a factor of 1 and an offset of 0 if `axis` has no modifier, and null if that is in doubt.
 * `tickLabels` are the words that the two axes account for. `isEndLabelled` is true if the side at
 * which `axis` ends has tick labels of its own.
 */
export function* readModifier(
  reader: GlyphReader,
  view: PlotView,
  axis: AxisReading,
  tickLabels: readonly Word[],
  isEndLabelled: boolean,
): Task<AxisModifier | null> {
  let modifier: AxisModifier | null = null;
  const { endWords, isObstructed } = yield* findEndWords(view, axis.row, tickLabels);
  let isPositionCovered = isObstructed;
  for (const { word, isAtUsualPosition, isInverted } of endWords) {
    const length = getWidth(word) / getHeight(word);
    const isModifierSized = length >= MIN_MODIFIER_LENGTH && length <= MAX_MODIFIER_LENGTH;
    if (isInverted && !(isAtUsualPosition && isModifierSized)) continue;
    const reading = yield* readText(reader, cropWord(word));
    const { text } = reading;
    const isWide = getWidth(word) > axis.row.textHeight;
    if (isInverted && !MULTIPLIER_FRAGMENT.test(text)) continue;
    if (isTitle(text)) {
      isPositionCovered ||= isAtUsualPosition && isWide;
    } else if (!isWide || (PLAIN_NUMBER.test(text) && !isAtUsualPosition)) {
      if (isContinuation(view, axis, word, text)) return null;
      // It may also be the exponent of a multiplier whose other glyphs were not found.
      isPositionCovered ||= isWide;
    } else {
      if (modifier) return null;
      modifier = yield* verifyModifier(reader, word, reading);
      // Its minus sign may be a tick mark, and the number a label of another axis.
      const mayBeTickLabel = !isAtUsualPosition && text.startsWith("-");
      // The labels of a top axis lie at the usual position of the Y multiplier.
      const mayBeOppositeLabel =
        isEndLabelled && (!isAtUsualPosition || axis.row.axis.name === "y");
      if (!modifier || mayBeTickLabel || mayBeOppositeLabel) return null;
    }
  }
  // A title or a shadow may lie over a multiplier.
  const hasSmallLabels = axis.chosen?.values.every((value) => Math.abs(value ?? 0) <= MAX_MANTISSA);
  const mayBeHidden = isPositionCovered && hasSmallLabels && axis.chosen?.fit.scale === "linear";
  return modifier ?? (mayBeHidden ? null : { factor: 1, offset: 0 });
}
