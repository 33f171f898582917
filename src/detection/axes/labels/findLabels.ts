/**
 * The tick labels of an axis, before they are read: the row of words nearest to the axis line that
 * have a similar height, stand apart from each other and spread along the axis.
 */
import { sampleInkBand } from "@/detection/axes/labels/inkBand";
import {
  createWord,
  findGlyphs,
  getHeight,
  getPlotBounds,
  getWidth,
  groupWords,
  type Word,
} from "@/detection/axes/labels/words";
import { type AxisLine, getAxisLength, type PlotView } from "@/detection/axes/plotView";
import type { Component } from "@/detection/image/components";
import { getMedian } from "@/detection/image/statistics";
import type { PixelRectangle } from "@/detection/types";
import type { Task } from "@/tasks/task";

/** Sizes of the band, relative to the mean of the plot's width and height. */
const DEPTH_FOR_TEXT_HEIGHT = 0.13;
const DEPTH_FOR_TEXT_WIDTH = 0.24;
const END_MARGIN = 0.1;
const MAX_TEXT_HEIGHT = 0.1;
/** The ink level is measured between these depths, clear of the axis line. */
const TEXT_START_DEPTH = 0.008;
const TEXT_END_DEPTH = 0.06;
/** In pixels. Ink that starts nearer to the axis line is a tick mark. */
const MAX_TICK_GAP = 2.5;
/** In pixels. Smaller text cannot be read. */
export const MIN_TEXT_HEIGHT = 6;
/** In text heights. */
const MAX_AXIS_DISTANCE = 3.5;
const MIN_LABEL_GAP = 0.3;
const MAX_END_OVERHANG = 1;
const MAX_HEIGHT_RATIO = 1.5;
const MAX_WORD_LENGTH = 12;
/** The labels cover at least this fraction of the axis. */
const MIN_SPREAD = 0.25;

export interface Label {
  readonly word: Word;
  /** Plot coordinates along the axis: the label's centre, and half its extent. */
  readonly position: number;
  readonly radius: number;
  /** Distances of its two edges from the axis line. */
  readonly nearDistance: number;
  readonly farDistance: number;
}

export interface LabelRow {
  readonly axis: AxisLine;
  /** In order of position. */
  readonly labels: readonly Label[];
  readonly textHeight: number;
}

function createLabel(word: Word, { name, offset }: AxisLine): Label {
  const { left, top, right, bottom } = getPlotBounds(word);
  const [start, end] = name === "x" ? [left, right] : [top, bottom];
  return {
    word,
    position: (start + end) / 2,
    radius: (end - start) / 2,
    nearDistance: name === "x" ? top - offset : offset - right,
    farDistance: name === "x" ? bottom - offset : offset - left,
  };
}

function selectAlignedLabels(anchor: Label, candidates: readonly Label[]): Label[] {
  const height = getHeight(anchor.word);
  const aligned = candidates.filter(({ word, nearDistance, farDistance }) => {
    const ratio = getHeight(word) / height;
    const isOverlapping = nearDistance < anchor.farDistance && farDistance > anchor.nearDistance;
    return isOverlapping && Math.max(ratio, 1 / ratio) < MAX_HEIGHT_RATIO;
  });
  const isApart = (label: Label, neighbour: Label | undefined) =>
    !neighbour ||
    Math.abs(label.position - neighbour.position) - label.radius - neighbour.radius >
      MIN_LABEL_GAP * height;
  return aligned.filter(
    (label, index) => isApart(label, aligned[index - 1]) && isApart(label, aligned[index + 1]),
  );
}

function selectLabelRow(view: PlotView, axis: AxisLine, words: readonly Word[]): LabelRow | null {
  const axisLength = getAxisLength(view, axis.name);
  const candidates = words
    .map((word) => createLabel(word, axis))
    .filter(({ word, position }) => {
      const height = getHeight(word);
      const overhang = Math.max(-position, position - axisLength);
      const isShort = getWidth(word) < MAX_WORD_LENGTH * height;
      return height >= MIN_TEXT_HEIGHT && isShort && overhang < MAX_END_OVERHANG * height;
    })
    .sort((first, second) => first.position - second.position);
  const anchors = candidates
    .filter(({ word, nearDistance }) => nearDistance < MAX_AXIS_DISTANCE * getHeight(word))
    .sort((first, second) => first.nearDistance - second.nearDistance);
  let labels: Label[] = [];
  for (const anchor of anchors) {
    if (labels.length > 0 && anchor.nearDistance >= labels[0].farDistance) break;
    const aligned = selectAlignedLabels(anchor, candidates);
    if (aligned.length <= Math.max(1, labels.length)) continue;
    const spread = aligned[aligned.length - 1].position - aligned[0].position;
    if (spread > MIN_SPREAD * axisLength) labels = aligned;
  }
  if (labels.length === 0) return null;
  return { axis, labels, textHeight: getMedian(labels.map(({ word }) => getHeight(word))) };
}

/**
 * Drops the letters of a rotated axis title, which may be as close to a label as its own glyphs
 * are. They share their columns with other letters that lie between the labels.
 */
function removeTitleGlyphs(glyphs: readonly Component[], { labels, textHeight }: LabelRow) {
  const lastGlyphColumn = getMedian(labels.map(({ word }) => word.right)) - textHeight;
  const lastGlyphs = glyphs.filter(
    (glyph) => glyph.right > lastGlyphColumn + textHeight / 2 && getHeight(glyph) > textHeight / 3,
  );
  const strays = glyphs.filter(
    (glyph) =>
      getWidth(glyph) > textHeight / 3 &&
      glyph.top > labels[0].word.bottom &&
      glyph.bottom < labels[labels.length - 1].word.top &&
      (getHeight(glyph) > MAX_HEIGHT_RATIO * textHeight ||
        lastGlyphs.every((last) => glyph.top >= last.bottom || glyph.bottom <= last.top)),
  );
  return glyphs.filter(({ left, right }) => {
    const column = (left + right) / 2;
    const strayLength = strays
      .filter((stray) => stray.left < column && column < stray.right)
      .reduce((sum, stray) => sum + getHeight(stray), 0);
    return column > lastGlyphColumn || strayLength < textHeight;
  });
}

/** `isRotated` looks for text that reads upwards. */
export function* findLabels(
  view: PlotView,
  axis: AxisLine,
  isRotated = false,
): Task<LabelRow | null> {
  const plotSize = (view.width + view.height) / 2;
  const getArea = (nearDepth: number, farDepth: number, margin: number): PixelRectangle => {
    const [near, far] = [nearDepth * plotSize, farDepth * plotSize];
    const [start, end] = [-margin * plotSize, getAxisLength(view, axis.name) + margin * plotSize];
    return axis.name === "x"
      ? { left: start, top: axis.offset + near, right: end, bottom: axis.offset + far }
      : { left: axis.offset - far, top: start, right: axis.offset - near, bottom: end };
  };
  const isTextAlongAxis = (axis.name === "x") !== isRotated;
  const area = isTextAlongAxis
    ? getArea(0, DEPTH_FOR_TEXT_HEIGHT, END_MARGIN)
    : getArea(0, DEPTH_FOR_TEXT_WIDTH, END_MARGIN / 2);
  const textArea = getArea(TEXT_START_DEPTH, TEXT_END_DEPTH, 0);
  const band = yield* sampleInkBand(view, area, textArea, isRotated);
  const glyphs = (yield* findGlyphs(band)).filter((glyph) => {
    const { nearDistance } = createLabel(createWord(band, glyph), axis);
    return nearDistance > MAX_TICK_GAP && getHeight(glyph) <= MAX_TEXT_HEIGHT * plotSize;
  });
  const row = selectLabelRow(view, axis, yield* groupWords(band, glyphs));
  if (!row || isTextAlongAxis || isRotated) return row;
  return selectLabelRow(view, axis, yield* groupWords(band, removeTitleGlyphs(glyphs, row)));
}
