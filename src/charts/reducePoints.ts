/**
 * Thins a large series for drawing. The plot area is divided into square cells, and one point is
 * kept in each occupied cell. An outlier has a cell to itself, so it is always kept.
 */
import type { ChartLayout, PointLayer } from "@/charts/types";
import { isPointFitted } from "@/projects/fits/fitSelection";

export const MAX_DRAWN_POINT_COUNT = 5000;
/** Points closer than this cannot be told apart on a screen. */
const MIN_CELL_SIZE = 1;
const MIN_CELL_GROWTH = 1.2;
/** A point this far outside the plot area is still drawn, since rounding can put it there. */
const EDGE_TOLERANCE = 0.5;

export interface DrawnPoints {
  /** x, y pairs of the points that fits use. */
  readonly fitted: number[];
  /** x, y pairs of the excluded points, and of those outside the fit's X range. */
  readonly omitted: number[];
  readonly cellSize: number;
}

function keepOnePerCell(positions: number[], cellSize: number, { size }: ChartLayout): number[] {
  const columnCount = Math.ceil(size.width / cellSize) + 1;
  const isOccupied = new Uint8Array(columnCount * (Math.ceil(size.height / cellSize) + 1));
  const keptPositions: number[] = [];
  for (let index = 0; index < positions.length; index += 2) {
    const x = positions[index];
    const y = positions[index + 1];
    const cellIndex = ((y / cellSize) | 0) * columnCount + ((x / cellSize) | 0);
    if (isOccupied[cellIndex]) continue;
    isOccupied[cellIndex] = 1;
    keptPositions.push(x, y);
  }
  return keptPositions;
}

function findVisiblePositions(layer: PointLayer, { xAxis, yAxis, plotArea }: ChartLayout) {
  const { points, fitOptions } = layer.series;
  const left = plotArea.x - EDGE_TOLERANCE;
  const right = plotArea.x + plotArea.width + EDGE_TOLERANCE;
  const top = plotArea.y - EDGE_TOLERANCE;
  const bottom = plotArea.y + plotArea.height + EDGE_TOLERANCE;
  const { origin: xOrigin, start: xStart, slope: xSlope } = xAxis;
  const { origin: yOrigin, start: yStart, slope: ySlope } = yAxis;
  const fitted: number[] = [];
  const omitted: number[] = [];
  for (let index = 0; index < points.length; index++) {
    const x = xOrigin + (layer.x[index] - xStart) * xSlope;
    const y = yOrigin + (layer.y[index] - yStart) * ySlope;
    if (!(x >= left && x <= right && y >= top && y <= bottom)) continue;
    (isPointFitted(points[index], fitOptions) ? fitted : omitted).push(x, y);
  }
  return { fitted, omitted };
}

/** Returns the positions of at most `MAX_DRAWN_POINT_COUNT` visible points of `layer`. */
export function reducePoints(layer: PointLayer, layout: ChartLayout): DrawnPoints {
  let { fitted, omitted } = findVisiblePositions(layer, layout);
  let cellSize = 0;
  while (fitted.length + omitted.length > 2 * MAX_DRAWN_POINT_COUNT) {
    // The number of occupied cells falls at most with the square of their size.
    const growth = Math.sqrt((fitted.length + omitted.length) / (2 * MAX_DRAWN_POINT_COUNT));
    cellSize = Math.max(cellSize * Math.max(growth, MIN_CELL_GROWTH), MIN_CELL_SIZE);
    fitted = keepOnePerCell(fitted, cellSize, layout);
    omitted = keepOnePerCell(omitted, cellSize, layout);
  }
  return { fitted, omitted, cellSize };
}
