/**
 * Labels that point at the axis, as upright Y labels do, share their lines with two other things:
 * the tick marks after them and the letters of a rotated axis title before them. Either may be as
 * close to a label as its own glyphs are, so they are removed before words are formed.
 */
import { getHeight, getWidth, type Word } from "@/detection/axes/labels/words";
import type { Component } from "@/detection/image/components";
import { getMedian } from "@/detection/image/statistics";

/** In text heights. A flatter glyph is a tick, a sign or a separator. */
const MIN_DIGIT_HEIGHT = 0.35;
const MAX_DIGIT_HEIGHT = 1.5;

/** `words` are the labels of a first grouping, in which most are already complete. */
export function selectSideLabelGlyphs(
  glyphs: readonly Component[],
  words: readonly Word[],
  textHeight: number,
): Component[] {
  const isTall = (glyph: Component) => getHeight(glyph) > MIN_DIGIT_HEIGHT * textHeight;
  const textEnd = getMedian(
    words.map((word) =>
      word.glyphs.filter(isTall).reduce((end, { right }) => Math.max(end, right), 0),
    ),
  );
  const lastGlyphs = glyphs.filter((glyph) => isTall(glyph) && glyph.right > textEnd - textHeight);
  const titleGlyphs = glyphs.filter(
    (glyph) =>
      isTall(glyph) &&
      glyph.top > words[0].bottom &&
      glyph.bottom < words[words.length - 1].top &&
      (getHeight(glyph) > MAX_DIGIT_HEIGHT * textHeight ||
        lastGlyphs.every((last) => glyph.top >= last.bottom || glyph.bottom <= last.top)),
  );
  return glyphs.filter((glyph) => {
    const column = (glyph.left + glyph.right) / 2;
    if (column > textEnd) return isTall(glyph) && getWidth(glyph) > 2;
    const titleLength = titleGlyphs
      .filter(({ left, right }) => left < column && column < right)
      .reduce((sum, letter) => sum + getHeight(letter), 0);
    return column > textEnd - textHeight || titleLength < textHeight / 2;
  });
}
