/**
 * Signs that the plot area has more than one scale in a direction: labels on the opposite side, a
 * labelled axis inside or beside it, or labels that start again, as those of panels in line do.
 */
import { findLabels, type Label } from "@/detection/axes/labels/findLabels";
import { isNumericText, parseLabel } from "@/detection/axes/labels/parseLabel";
import { cropWord, type Word } from "@/detection/axes/labels/words";
import type { LocatedPlot } from "@/detection/axes/locatePlot";
import {
  type AxisLine,
  type AxisName,
  createPlotView,
  getSideAxis,
} from "@/detection/axes/plotView";
import { type AxisReading, MAX_LABEL_COUNT, readAxis } from "@/detection/axes/readAxis";
import { findInnerLines, findParallelLines } from "@/detection/axes/searchAxis";
import { type GlyphReader, readText } from "@/detection/glyphs/readText";
import type { GrayImage } from "@/detection/image/grayImage";
import type { Corners } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/** A second Y axis of any text has this many labels, over this fraction of the height. */
const MIN_UNREAD_LABEL_COUNT = 3;
const MIN_UNREAD_SPREAD = 0.5;
/** In text heights. */
const MAX_LABEL_DISTANCE = 2;
const MIN_AXIS_SEPARATION = 2;
/** The distance of a detached axis from the plot area, as a fraction of its width. */
const DETACHED_DISTANCE = { min: 0.03, max: 0.25 };
/** A panel has at least this many increasing labels. */
const MIN_PANEL_LABEL_COUNT = 3;

/** Returns the corners whose bottom or left side is the top or right side of `corners`. */
function mirrorCorners(corners: Corners, name: AxisName): Corners {
  const [bottomLeft, bottomRight, topRight, topLeft] = corners;
  return name === "x"
    ? [topLeft, topRight, bottomRight, bottomLeft]
    : [bottomRight, bottomLeft, topLeft, topRight];
}

/** Undoes the reflection that `mirrorCorners` gives to text. */
function mirrorImage({ width, height, data }: GrayImage, name: AxisName): GrayImage {
  const mirrored = data.slice();
  for (let row = 0; row < height; row++) {
    const pixels = data.slice(row * width, (row + 1) * width);
    if (name === "x") mirrored.set(pixels, (height - 1 - row) * width);
    else mirrored.set(pixels.reverse(), row * width);
  }
  return { width, height, data: mirrored };
}

function* countNumbers(
  reader: GlyphReader,
  labels: readonly Label[],
  getImage: (word: Word) => GrayImage,
): Task<number> {
  let numberCount = 0;
  for (const { word } of labels.slice(0, MAX_LABEL_COUNT)) {
    if (isNumericText((yield* readText(reader, getImage(word))).text)) numberCount++;
  }
  return numberCount;
}

/** Returns whether the top (`name` is "x") or the right side has tick labels too. */
export function* hasOppositeAxis(
  reader: GlyphReader,
  { view, corners }: LocatedPlot,
  name: AxisName,
): Task<boolean> {
  const mirrored = createPlotView(view.luminance, mirrorCorners(corners, name));
  const row = yield* findLabels(mirrored, getSideAxis(mirrored, name));
  if (!row || row.labels[0].nearDistance >= MAX_LABEL_DISTANCE * row.textHeight) return false;
  const { labels } = row;
  const spread = labels[labels.length - 1].position - labels[0].position;
  const isSpread =
    labels.length >= MIN_UNREAD_LABEL_COUNT && spread > MIN_UNREAD_SPREAD * view.height;
  if (name === "y" && isSpread) return true;
  // The words of a title or a legend form a row too, so only numbers count.
  const getImage = (word: Word) => mirrorImage(cropWord(word), name);
  return (yield* countNumbers(reader, labels, getImage)) > labels.length / 2;
}

/** Returns whether a line to the left or right of the plot area has numbers on its outer side. */
export function* hasDetachedYAxis(reader: GlyphReader, plot: LocatedPlot): Task<boolean> {
  const { view, corners } = plot;
  const mirrored = createPlotView(view.luminance, mirrorCorners(corners, "y"));
  for (const { offset } of findParallelLines(plot, "y")) {
    const isRight = offset > view.width;
    const line: AxisLine = { name: "y", offset: isRight ? view.width - offset : offset };
    const distance = -line.offset / view.width;
    if (distance < DETACHED_DISTANCE.min || distance > DETACHED_DISTANCE.max) continue;
    const labels = (yield* findLabels(isRight ? mirrored : view, line))?.labels ?? [];
    const getImage = (word: Word) => (isRight ? mirrorImage(cropWord(word), "y") : cropWord(word));
    if ((yield* countNumbers(reader, labels, getImage)) > Math.max(1, labels.length / 2))
      return true;
  }
  return false;
}

/** Returns whether a line inside the plot area, other than that of `yAxis`, has a Y scale. */
export function* hasInnerYAxis(
  reader: GlyphReader,
  plot: LocatedPlot,
  { row: { axis, textHeight } }: AxisReading,
): Task<boolean> {
  for (const line of findInnerLines(plot, "y")) {
    if (line.offset - axis.offset < MIN_AXIS_SEPARATION * textHeight) continue;
    const row = yield* findLabels(plot.view, line);
    // The band beside a line near `yAxis` holds the labels of `yAxis` itself.
    if (!row || line.offset - row.labels[0].farDistance < axis.offset) continue;
    const { chosen } = yield* readAxis(reader, plot.view, row, plot.perspective.y === "measured");
    if (chosen) return true;
  }
  return false;
}

/** Returns whether the labels of `axis` fit no one scale, and form several increasing runs. */
export function hasSeveralPanels(axis: AxisReading | null): boolean {
  if (!axis || axis.chosen) return false;
  const values = axis.ticks.flatMap(({ text }) => parseLabel(text) ?? []);
  if (axis.row.axis.name === "y") values.reverse();
  let panelCount = 0;
  let runLength = 0;
  for (const [index, value] of values.entries()) {
    runLength = index > 0 && value > values[index - 1] ? runLength + 1 : 1;
    if (runLength === MIN_PANEL_LABEL_COUNT) panelCount++;
  }
  return panelCount > 1;
}
