/**
 * Words in a band of upright text. Connected components that touch the band's border (the axis,
 * its tick marks, the edge of the page) are dropped, and the rest are joined along each line.
 */
import { convertBandToPlot, type InkBand } from "@/detection/axes/labels/inkBand";
import { type Component, findComponents } from "@/detection/image/components";
import { createGrayImage, type GrayImage } from "@/detection/image/grayImage";
import type { PixelRectangle } from "@/detection/types";
import type { Task } from "@/tasks/task";

/** The widest gap inside a word, in text heights. It includes a space between digit groups. */
const MAX_GLYPH_GAP = 0.72;
/** A band with more components holds a texture. */
const MAX_COMPONENT_COUNT = 800;
const MIN_COMPONENT_AREA = 2;
/** Margins of a cropped word: in text heights for a faint sign, and in pixels for blur. */
const SIGN_MARGIN = 0.6;
const BLUR_MARGIN = 2;

/** The rectangle is in band pixels. */
export interface Word extends PixelRectangle {
  readonly band: InkBand;
  readonly glyphs: readonly Component[];
}

export function getHeight({ top, bottom }: PixelRectangle): number {
  return bottom - top;
}

export function getWidth({ left, right }: PixelRectangle): number {
  return right - left;
}

export function* findGlyphs({ ink, threshold }: InkBand): Task<Component[]> {
  const glyphs = (yield* findComponents(ink, threshold)).filter(
    ({ left, top, right, bottom, area }) =>
      area >= MIN_COMPONENT_AREA && left > 0 && top > 0 && right < ink.width && bottom < ink.height,
  );
  return glyphs.length > MAX_COMPONENT_COUNT ? [] : glyphs;
}

export function createWord(band: InkBand, glyph: Component): Word {
  const { left, top, right, bottom } = glyph;
  return { band, glyphs: [glyph], left, top, right, bottom };
}

function getGlyphHeight({ glyphs }: Word): number {
  return glyphs.reduce((tallest, glyph) => Math.max(tallest, getHeight(glyph)), 0);
}

function isSameWord(first: Word, second: Word): boolean {
  if (first.top >= second.bottom || second.top >= first.bottom) return false;
  const gap = Math.max(first.left - second.right, second.left - first.right);
  return gap <= MAX_GLYPH_GAP * Math.max(getGlyphHeight(first), getGlyphHeight(second));
}

function joinWords(first: Word, second: Word): Word {
  return {
    band: first.band,
    glyphs: [...first.glyphs, ...second.glyphs],
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

export function* groupWords(band: InkBand, glyphs: readonly Component[]): Task<Word[]> {
  const words: Word[] = [];
  for (const glyph of glyphs) {
    let word = createWord(band, glyph);
    for (let index = words.length - 1; index >= 0; index--) {
      if (!isSameWord(word, words[index])) continue;
      word = joinWords(word, words.splice(index, 1)[0]);
      // The larger word may now reach one that was already examined.
      index = words.length;
    }
    words.push(word);
    yield;
  }
  return words;
}

export function getPlotBounds({ band, left, top, right, bottom }: Word): PixelRectangle {
  const first = convertBandToPlot(band, left, top);
  const second = convertBandToPlot(band, right, bottom);
  return {
    left: first.px,
    top: Math.min(first.py, second.py),
    right: second.px,
    bottom: Math.max(first.py, second.py),
  };
}

/**
 * Returns the ink of `word`. Its left margin is included up to any other glyph, so that a minus
 * sign too faint to be a component is still read.
 */
export function cropWord(word: Word): GrayImage {
  const { ink, threshold } = word.band;
  const top = Math.max(0, word.top - BLUR_MARGIN);
  const bottom = Math.min(ink.height, word.bottom + BLUR_MARGIN);
  const hasGlyphInk = (column: number) => {
    for (let row = top; row < bottom; row++) {
      if (ink.data[row * ink.width + column] >= threshold) return true;
    }
    return false;
  };
  const marginStart = Math.max(0, word.left - Math.round(SIGN_MARGIN * getHeight(word)));
  let left = marginStart;
  for (let column = marginStart; column < word.left; column++) {
    if (hasGlyphInk(column)) left = word.left - 1;
  }
  const crop = createGrayImage(word.right + 1 - left, bottom - top);
  for (let row = top; row < bottom; row++) {
    const isMargin = row < word.top || row >= word.bottom;
    for (let column = 0; column < crop.width; column++) {
      const level = ink.data[row * ink.width + left + column];
      crop.data[(row - top) * crop.width + column] = isMargin && level >= threshold ? 0 : level;
    }
  }
  return crop;
}
