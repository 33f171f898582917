import { convertToValue, getValuePosition, measureExtent } from "@/charts/axis";
import { createLinePath, roundPosition } from "@/charts/paths";
import type { ChartAxis, ChartLayout } from "@/charts/types";
import { sampleConfidenceBand, sampleCurve } from "@/fitting/curve";
import type { FitResult, SampleRange } from "@/fitting/types";

const MIN_SAMPLE_COUNT = 500;
const MAX_SAMPLE_COUNT = 4000;
/** A curve can have detail as fine as its data, such as one line of a long spectrum. */
const SAMPLES_PER_POINT = 4;
/** A sample of the band also needs the gradient, so it has fewer. */
const BAND_SAMPLE_FRACTION = 0.25;

function getSampleCount({ pointCount }: FitResult): number {
  return Math.min(Math.max(SAMPLES_PER_POINT * pointCount, MIN_SAMPLE_COUNT), MAX_SAMPLE_COUNT);
}

/** Returns the part of the fitted X range that `xAxis` shows, or null if it shows none. */
export function getVisibleRange(
  fit: FitResult,
  { scale, start, end }: Pick<ChartAxis, "scale" | "start" | "end">,
  sampleCount = getSampleCount(fit),
): SampleRange | null {
  const { curve } = fit;
  if (!curve) return null;
  const xMin = Math.max(curve.xMin, convertToValue(start, scale));
  const xMax = Math.min(curve.xMax, convertToValue(end, scale));
  return xMin < xMax ? { xMin, xMax, sampleCount, spacing: scale } : null;
}

export function createCurvePath(fit: FitResult, { xAxis, yAxis }: ChartLayout): string {
  const range = getVisibleRange(fit, xAxis);
  if (!range) return "";
  const { x, y } = sampleCurve(fit, range);
  const positions: number[] = [];
  x.forEach((value, index) =>
    positions.push(getValuePosition(xAxis, value), getValuePosition(yAxis, y[index])),
  );
  return createLinePath(positions);
}

/** Returns the outline of the 95% confidence band, or "" if it cannot be estimated. */
export function createBandPath(fit: FitResult, { xAxis, yAxis, size }: ChartLayout): string {
  const range = getVisibleRange(fit, xAxis, Math.ceil(BAND_SAMPLE_FRACTION * getSampleCount(fit)));
  const band = range && sampleConfidenceBand(fit, range);
  if (!band) return "";
  const upperEdge: string[] = [];
  const lowerEdge: string[] = [];
  band.x.forEach((value, index) => {
    const x = roundPosition(getValuePosition(xAxis, value));
    const upper = getValuePosition(yAxis, band.upper[index]);
    const lower = getValuePosition(yAxis, band.lower[index]);
    if (Number.isNaN(upper)) return;
    upperEdge.push(`${x} ${roundPosition(upper)}`);
    // A lower limit that is not positive lies below the whole of a log axis.
    lowerEdge.push(`${x} ${roundPosition(Number.isNaN(lower) ? size.height : lower)}`);
  });
  return upperEdge.length === 0 ? "" : `M${[...upperEdge, ...lowerEdge.reverse()].join("L")}z`;
}

/**
 * Returns one stem for each column of the chart, spanning the residuals in it. The largest
 * residual is `halfHeight` from `centreY`.
 */
export function createResidualPath(
  { x, y: residuals }: { x: Float64Array; y: Float64Array },
  { xAxis, size }: ChartLayout,
  centreY: number,
  halfHeight: number,
): string {
  const { min, max } = measureExtent([residuals]);
  const scale = halfHeight / (Math.max(-min, max) || 1);
  const columnCount = Math.ceil(size.width);
  const highest = new Float64Array(columnCount);
  const lowest = new Float64Array(columnCount);
  const isOccupied = new Uint8Array(columnCount);
  for (let index = 0; index < x.length; index++) {
    const column = Math.round(getValuePosition(xAxis, x[index]));
    const height = residuals[index] * scale;
    if (!(column >= 0 && column < columnCount) || Number.isNaN(height)) continue;
    isOccupied[column] = 1;
    if (height > highest[column]) highest[column] = height;
    if (height < lowest[column]) lowest[column] = height;
  }
  const stems: string[] = [];
  isOccupied.forEach((hasResidual, column) => {
    if (!hasResidual) return;
    const top = roundPosition(centreY - highest[column]);
    // A stem of zero length would not be drawn.
    stems.push(`M${column} ${top}V${roundPosition(centreY - lowest[column] + 0.1)}`);
  });
  return stems.join("");
}
