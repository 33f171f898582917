/**
 * The tick labels of an axis, before they are read: the row of words nearest to the axis line that
 * have a similar height, stand apart from each other and spread along the axis.
 */
import { measureInk, sampleContrastBand, selectInk } from "@/detection/axes/labels/inkBand";
import { selectSideLabelGlyphs } from "@/detection/axes/labels/sideLabelGlyphs";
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
import { getMedian } from "@/detection/image/statistics";
import type { PixelRectangle } from "@/detection/types";
import type { Task } from "@/tasks/task";

/** Sizes of the band, relative to the mean of the plot's width and height. */
const DEPTH_FOR_TEXT_HEIGHT = 0.13;
const DEPTH_FOR_TEXT_WIDTH = 0.28;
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
/** A word of narrower glyphs may be a run of ticks, so it cannot start a row. */
const MIN_ANCHOR_WIDTH = 0.35;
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
  /** True for upright X labels and rotated Y labels. */
  readonly isTextAlongAxis: boolean;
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
    const maxDistance = Math.min(
      anchor.farDistance,
      anchor.nearDistance + MAX_AXIS_DISTANCE * height,
    );
    const isOverlapping = nearDistance < maxDistance && farDistance > anchor.nearDistance;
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
    .filter(({ word }) =>
      word.glyphs.some((glyph) => getWidth(glyph) > MIN_ANCHOR_WIDTH * getHeight(word)),
    )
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
  const textHeight = getMedian(labels.map(({ word }) => getHeight(word)));
  const isTextAlongAxis = (axis.name === "x") !== labels[0].word.band.isRotated;
  return { axis, labels, textHeight, isTextAlongAxis };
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
  const contrast = yield* sampleContrastBand(view, area, isRotated);
  const { sign, threshold } = measureInk(contrast, getArea(TEXT_START_DEPTH, TEXT_END_DEPTH, 0));
  const band = yield* selectInk(contrast, sign, threshold);
  const glyphs = (yield* findGlyphs(band)).filter((glyph) => {
    const { nearDistance } = createLabel(createWord(band, glyph), axis);
    return nearDistance > MAX_TICK_GAP && getHeight(glyph) <= MAX_TEXT_HEIGHT * plotSize;
  });
  const row = selectLabelRow(view, axis, yield* groupWords(band, glyphs));
  if (!row || isTextAlongAxis || isRotated) return row;
  const words = row.labels.map(({ word }) => word);
  const labelGlyphs = selectSideLabelGlyphs(glyphs, words, row.textHeight);
  return selectLabelRow(view, axis, yield* groupWords(band, labelGlyphs));
}
