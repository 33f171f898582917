/**
 * Tries the layouts of an axis until one can be read: upright labels beside the plot's side, the
 * same labels turned by 90 degrees, and labels beside an axis line that crosses the plot.
 */
import { createPixel, getLineLength } from "@/detection/axes/frame/line";
import { findLabels } from "@/detection/axes/labels/findLabels";
import { evaluateLinear } from "@/detection/axes/linearFit";
import type { LocatedPlot } from "@/detection/axes/locatePlot";
import {
  type AxisLine,
  type AxisName,
  getAxisLength,
  getSideAxis,
} from "@/detection/axes/plotView";
import { type AxisReading, readAxis } from "@/detection/axes/readAxis";
import type { GlyphReader } from "@/detection/glyphs/readText";
import { applyHomography, invertHomography } from "@/geometry/homography";
import type { Task } from "@/tasks/task";

const MAX_INNER_LINE_COUNT = 3;
/** Fractions of the plot's size. */
const MIN_INNER_LINE_LENGTH = 0.7;
const MIN_SIDE_DISTANCE = 0.02;

/** Returns the strokes that are parallel to the axis `name`, strongest first. */
export function findParallelLines({ view, lines }: LocatedPlot, name: AxisName): AxisLine[] {
  const orientation = name === "x" ? "horizontal" : "vertical";
  const toPlot = invertHomography(view.toImage);
  return lines[orientation]
    .filter(
      (line) =>
        line.isStroke && getLineLength(line) > MIN_INNER_LINE_LENGTH * getAxisLength(view, name),
    )
    .sort((first, second) => second.strength - first.strength)
    .map((line) => {
      const along = (line.start + line.end) / 2;
      const middle = createPixel(orientation, along, evaluateLinear(line, along));
      const { px, py } = applyHomography(toPlot, middle);
      return { name, offset: name === "x" ? py : px };
    });
}

/** Returns the strongest of the parallel lines that cross the plot. */
export function findInnerLines(plot: LocatedPlot, name: AxisName): AxisLine[] {
  const depth = name === "x" ? plot.view.height : plot.view.width;
  return findParallelLines(plot, name)
    .filter(({ offset }) => {
      const distance = name === "x" ? 1 - offset / depth : offset / depth;
      return distance > MIN_SIDE_DISTANCE && distance < 1 + MIN_SIDE_DISTANCE;
    })
    .slice(0, MAX_INNER_LINE_COUNT);
}

/** Returns the first certain reading, or else the ticks beside the plot's side, if any. */
export function* searchAxis(
  reader: GlyphReader,
  plot: LocatedPlot,
  name: AxisName,
): Task<AxisReading | null> {
  const { view, labelRows, perspective } = plot;
  const isPerspectiveKnown = perspective[name] === "measured";
  const sideRow = labelRows[name];
  const sideReading = sideRow && (yield* readAxis(reader, view, sideRow, isPerspectiveKnown));
  if (sideReading?.chosen) return sideReading;
  const layouts = [
    { axis: getSideAxis(view, name), isRotated: true },
    ...findInnerLines(plot, name).map((axis) => ({ axis, isRotated: false })),
  ];
  for (const { axis, isRotated } of layouts) {
    const row = yield* findLabels(view, axis, isRotated);
    const reading = row && (yield* readAxis(reader, view, row, isPerspectiveKnown));
    if (reading?.chosen) return reading;
  }
  return sideReading;
}
