/**
 * Checks of the pixels for a minus sign, a decimal point or a digit that the reader missed. Labels
 * that all lose the same glyph still agree with one scale, so the vote cannot reveal it.
 */
import { getHeight, type Word } from "@/detection/axes/labels/words";

/** Distances are in text heights, and rows are fractions of the text height from its top. */
const MAX_SIGN_DISTANCE = 1.3;
const SIGN_LENGTH = 0.3;
const SIGN_ROWS = [0.4, 0.5, 0.6, 0.7];
const ROW_ABOVE_SIGN = 0.15;
const ROW_BELOW_SIGN = 0.92;
/** A sign stands out by at least this fraction of the ink threshold. */
const MIN_SIGN_CONTRAST = 0.45;
const ROW_ABOVE_POINT = 0.7;
const MIN_POINT_GAP = 0.55;
const MAX_NEIGHBOUR_DISTANCE = 0.3;
/** Rows that most digits reach and a tick mark does not, and rows that only a line reaches. */
const DIGIT_ROWS = [0.1, 0.2, 0.3, 0.75, 0.9];
const LINE_ROWS = [-0.35, 1.35];

function getLevel(word: Word, column: number, rowFraction: number): number {
  const { width, data } = word.band.ink;
  return data[Math.floor(word.top + rowFraction * getHeight(word)) * width + column];
}

function measureLongestRun(start: number, end: number, isMember: (column: number) => boolean) {
  let longest = 0;
  for (let column = start, length = 0; column < end; column++) {
    length = isMember(column) ? length + 1 : 0;
    longest = Math.max(longest, length);
  }
  return longest;
}

/** Returns whether a short horizontal stroke lies before `word`, at the height of a minus sign. */
export function hasStrokeBefore(word: Word): boolean {
  const height = getHeight(word);
  const start = Math.max(0, Math.round(word.left - MAX_SIGN_DISTANCE * height));
  return SIGN_ROWS.some((row) => {
    const isStroke = (column: number) =>
      getLevel(word, column, row) -
        Math.max(getLevel(word, column, ROW_ABOVE_SIGN), getLevel(word, column, ROW_BELOW_SIGN)) >
      MIN_SIGN_CONTRAST * word.band.threshold;
    const length = measureLongestRun(start, word.left, isStroke);
    // A stroke that fills the whole reach is a grid line.
    return length >= SIGN_LENGTH * height && length < word.left - start - 2;
  });
}

/** Returns whether `word` is part of a longer text: a dropped glyph or the border adjoins it. */
export function isClipped(word: Word): boolean {
  const { ink, threshold } = word.band;
  const hasInk = (column: number, rows: readonly number[]) =>
    rows.some((row) => getLevel(word, column, row) >= threshold);
  const isGlyphColumn = (column: number) =>
    column < 0 || column >= ink.width || (hasInk(column, DIGIT_ROWS) && !hasInk(column, LINE_ROWS));
  const maxDistance = Math.ceil(MAX_NEIGHBOUR_DISTANCE * getHeight(word));
  return [word.left - maxDistance, word.right].some(
    (start) => measureLongestRun(start, start + maxDistance, isGlyphColumn) > 0,
  );
}

/** Returns whether two glyphs of `word` are far enough apart for a decimal point between them. */
export function hasRoomForPoint(word: Word): boolean {
  const { ink, threshold } = word.band;
  const endRow = word.top + ROW_ABOVE_POINT * getHeight(word);
  const isBlank = (column: number) => {
    for (let row = word.top; row < endRow; row++) {
      if (ink.data[row * ink.width + column] >= threshold) return false;
    }
    return true;
  };
  return measureLongestRun(word.left, word.right, isBlank) >= MIN_POINT_GAP * getHeight(word);
}
