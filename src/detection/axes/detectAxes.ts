/**
 * Automatic calibration: locates the plot, reads both axes and their multipliers, and decides
 * whether the result is certain enough to need no correction. See docs/automatic-calibration.md.
 */
import { isGeometryCertain } from "@/detection/axes/confidence";
import { type AxisModifier, isNumericText, roundValue } from "@/detection/axes/labels/parseLabel";
import { readModifier } from "@/detection/axes/labels/readModifier";
import type { Word } from "@/detection/axes/labels/words";
import { locatePlot } from "@/detection/axes/locatePlot";
import {
  hasDetachedYAxis,
  hasInnerYAxis,
  hasOppositeAxis,
  hasSeveralPanels,
} from "@/detection/axes/otherAxes";
import { convertToPosition, getAxisPoint, type PlotView } from "@/detection/axes/plotView";
import type { AxisReading } from "@/detection/axes/readAxis";
import { predictFraction } from "@/detection/axes/scale/fitScale";
import { searchAxis } from "@/detection/axes/searchAxis";
import { createGlyphReader, type GlyphReader } from "@/detection/glyphs/readText";
import type { DetectedAxes, DetectedAxis, RgbImage } from "@/detection/types";
import { applyHomography } from "@/geometry/homography";
import type { Corners, Pixel } from "@/geometry/types";
import { scaleProgress, type Task } from "@/tasks/task";

function getTickPixel(view: PlotView, { row }: AxisReading, fraction: number): Pixel {
  const position = convertToPosition(view, row.axis.name, fraction);
  return applyHomography(view.toImage, getAxisPoint(row.axis, position));
}

/** Any row of words passes for labels, but every chart has an axis whose labels have digits. */
function isValueAxis(axis: AxisReading | null): boolean {
  const ticks = axis?.ticks ?? [];
  return ticks.filter(({ text }) => isNumericText(text)).length > Math.max(1, ticks.length / 2);
}

/** Returns the words that are tick labels, as opposed to a multiplier in line with them. */
function getTickLabels(axis: AxisReading | null): Word[] {
  if (!axis) return [];
  const { row, ticks, chosen } = axis;
  const isTickLabel = (index: number) =>
    !chosen || chosen.fit.inlierIndices.includes(index) || ticks[index].isMarked;
  return row.labels.filter((_, index) => isTickLabel(index)).map(({ word }) => word);
}

/** Returns the ticks that agree with the scale, at the positions that the scale gives them. */
function createReading(view: PlotView, axis: AxisReading, { factor, offset }: AxisModifier) {
  if (!axis.chosen) return null;
  const { fit, values } = axis.chosen;
  // A power of ten at the end of a log axis is one more label, beyond the side that was found.
  if (fit.scale === "log" && (factor !== 1 || offset !== 0)) return null;
  const ticks = fit.inlierIndices
    .flatMap((index) => values[index] ?? [])
    .map((value) => ({
      ...getTickPixel(view, axis, predictFraction(fit, value)),
      value: roundValue(value * factor + offset),
    }));
  return { scale: fit.scale, ticks: axis.row.axis.name === "x" ? ticks : ticks.reverse() };
}

function* completeAxis(
  reader: GlyphReader,
  view: PlotView,
  axis: AxisReading | null,
  tickLabels: readonly Word[],
  isEndLabelled: boolean,
): Task<DetectedAxis> {
  if (!axis) return { tickPositions: [], reading: null };
  const tickPositions = axis.ticks
    .filter(({ isAtTick }) => isAtTick)
    .map(({ fraction }) => getTickPixel(view, axis, fraction));
  if (axis.row.axis.name === "y") tickPositions.reverse();
  const modifier =
    axis.chosen && (yield* readModifier(reader, view, axis, tickLabels, isEndLabelled));
  return { tickPositions, reading: modifier && createReading(view, axis, modifier) };
}

/** Moves the top-right corner to where the spacing of the ticks puts it. */
function correctCorners(
  view: PlotView,
  corners: Corners,
  axes: readonly (AxisReading | null)[],
): Corners {
  const [alongX, alongY] = axes.map((axis) => axis?.chosen?.fit.foreshortening ?? 0);
  const weight = 1 + alongX + alongY;
  const topRight = applyHomography(view.toImage, {
    px: (view.width * (1 + alongX)) / weight,
    py: view.height * (1 - (1 + alongY) / weight),
  });
  return [corners[0], corners[1], topRight, corners[3]];
}

/**
 * Returns null if the image has no plot area with labels. Ticks run from left to right and from
 * bottom to top.
 */
export function* detectAxes(image: RgbImage): Task<DetectedAxes | null> {
  const plot = yield* scaleProgress(locatePlot(image), 0, 0.7);
  if (!plot) return null;
  const reader = createGlyphReader();
  yield 0.7;
  const x = yield* searchAxis(reader, plot, "x");
  yield 0.82;
  const y = yield* searchAxis(reader, plot, "y");
  if (!isValueAxis(x) && !isValueAxis(y)) return null;
  yield 0.94;
  const tickLabels = [x, y].flatMap(getTickLabels);
  const hasTopAxis = yield* hasOppositeAxis(reader, plot, "x");
  const hasRightAxis = yield* hasOppositeAxis(reader, plot, "y");
  const xAxis = yield* completeAxis(reader, plot.view, x, tickLabels, hasRightAxis);
  const yAxis = yield* completeAxis(reader, plot.view, y, tickLabels, hasTopAxis);
  // The labels beside one panel say nothing about the scale of the next.
  const isXAmbiguous = hasSeveralPanels(y);
  const isYAmbiguous =
    hasSeveralPanels(x) || (y !== null && (yield* hasInnerYAxis(reader, plot, y)));
  const xReading = isXAmbiguous ? null : xAxis.reading;
  // Without X labels, the area may be a part of a plot whose Y multiplier lies further left.
  const yReading = isYAmbiguous || x === null ? null : yAxis.reading;
  return {
    plotCorners: correctCorners(plot.view, plot.corners, [x, y]),
    xAxis: { ...xAxis, reading: xReading },
    yAxis: { ...yAxis, reading: yReading },
    isConfident:
      Boolean(xReading && yReading) &&
      [x, y].every((axis) => axis && isGeometryCertain(plot, axis)) &&
      !hasTopAxis &&
      !hasRightAxis &&
      !(yield* hasDetachedYAxis(reader, plot)),
  };
}
