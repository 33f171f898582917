/** Finds what a tap on a chart reads. It searches all points, not only those that are drawn. */
import { convertToValue, getCoordinate, getPosition, getValuePosition } from "@/charts/axis";
import { getBarAxes } from "@/charts/barPaths";
import { getVisibleRange } from "@/charts/curvePaths";
import type { ChartCurve, ChartLayer, ChartLayout, ChartSelection, Position } from "@/charts/types";
import { evaluateCurve } from "@/fitting/curve";

export const HIT_RADIUS = 24;
/** A curve wins over a point only when it is this much nearer to the tap. */
const POINT_PREFERENCE = 12;

/** Returns the centre of a marker, or the middle of the end of a bar. */
export function getMarkPosition(layer: ChartLayer, index: number, layout: ChartLayout): Position {
  if (layer.kind === "points") {
    return {
      x: getPosition(layout.xAxis, layer.x[index]),
      y: getPosition(layout.yAxis, layer.y[index]),
    };
  }
  const { binAxis, valueAxis } = getBarAxes(layer, layout);
  const middle = getPosition(binAxis, (layer.low[index] + layer.high[index]) / 2);
  const end = getPosition(valueAxis, layer.value[index]);
  return layer.isHorizontal ? { x: end, y: middle } : { x: middle, y: end };
}

/** Returns a function that measures a mark's distance from `tap`. A bar is hit along its length. */
function createDistanceMeasure(layer: ChartLayer, layout: ChartLayout, tap: Position) {
  if (layer.kind === "points") {
    const { xAxis, yAxis } = layout;
    const [tapX, tapY] = [getCoordinate(xAxis, tap.x), getCoordinate(yAxis, tap.y)];
    return (index: number) => {
      const deltaX = (layer.x[index] - tapX) * xAxis.slope;
      if (deltaX > HIT_RADIUS || deltaX < -HIT_RADIUS) return Infinity;
      const deltaY = (layer.y[index] - tapY) * yAxis.slope;
      return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    };
  }
  const { binAxis } = getBarAxes(layer, layout);
  const coordinate = getCoordinate(binAxis, layer.isHorizontal ? tap.y : tap.x);
  return (index: number) =>
    Math.max(layer.low[index] - coordinate, coordinate - layer.high[index], 0) * binAxis.slope;
}

export function findSelection(
  layers: readonly ChartLayer[],
  curves: readonly ChartCurve[],
  layout: ChartLayout,
  tap: Position,
): ChartSelection | null {
  let selection: ChartSelection | null = null;
  let minDistance = HIT_RADIUS;
  for (const layer of layers) {
    const measureDistance = createDistanceMeasure(layer, layout, tap);
    for (let pointIndex = 0; pointIndex < layer.series.points.length; pointIndex++) {
      const distance = measureDistance(pointIndex);
      if (!(distance < minDistance)) continue;
      minDistance = distance;
      selection = { kind: "point", series: layer.series, pointIndex };
    }
  }
  if (selection) minDistance -= POINT_PREFERENCE;

  const x = convertToValue(getCoordinate(layout.xAxis, tap.x), layout.xAxis.scale);
  for (const curve of curves) {
    const range = getVisibleRange(curve.fit, layout.xAxis);
    if (!range || x < range.xMin || x > range.xMax) continue;
    const [y] = evaluateCurve(curve.fit, [x]);
    const distance = Math.abs(getValuePosition(layout.yAxis, y) - tap.y);
    if (!(distance < minDistance)) continue;
    minDistance = distance;
    selection = { kind: "curve", curve, x, y };
  }
  return selection;
}

/** Returns where `selection` is, or null if it is outside the plot area or no longer in the data. */
export function getSelectionPosition(
  selection: ChartSelection,
  layers: readonly ChartLayer[],
  layout: ChartLayout,
): Position | null {
  const { plotArea, xAxis, yAxis } = layout;
  let position: Position;
  if (selection.kind === "curve") {
    position = { x: getValuePosition(xAxis, selection.x), y: getValuePosition(yAxis, selection.y) };
  } else {
    const layer = layers.find(({ series }) => series === selection.series);
    if (!layer) return null;
    position = getMarkPosition(layer, selection.pointIndex, layout);
  }
  const isInside = (offset: number, length: number) => offset >= -1 && offset <= length + 1;
  return isInside(position.x - plotArea.x, plotArea.width) &&
    isInside(position.y - plotArea.y, plotArea.height)
    ? position
    : null;
}
