import { scaleLinear } from "d3-scale";

import type { AxisLayout, ChartAxis } from "@/charts/types";
import type { AxisScale } from "@/geometry/types";

/** Keeps the difference of two coordinates finite. */
const MAX_COORDINATE = 1e307;
/** Values closer than this, relative to their magnitude, differ only by rounding. */
const MIN_RELATIVE_SPAN = 1e-12;
/** A smaller magnitude is drawn as 0, since dividing the plot area by it would overflow. */
const MIN_MAGNITUDE = 1e-280;
/** An axis of equal values extends this fraction of the value to each side. */
const EQUAL_VALUE_MARGIN = 0.1;
/** An axis ends on a round number unless that adds more than this fraction of the data's span. */
const MAX_ROUNDING_FRACTION = 0.2;
const PADDING_FRACTION = 0.04;
const ROUNDING_TICK_COUNT = 6;

export interface Extent {
  min: number;
  max: number;
}

export function convertToCoordinate(value: number, scale: AxisScale): number {
  if (scale === "log") return value > 0 ? Math.log10(value) : NaN;
  if (value > MAX_COORDINATE) return MAX_COORDINATE;
  return value < -MAX_COORDINATE ? -MAX_COORDINATE : value;
}

export function convertToValue(coordinate: number, scale: AxisScale): number {
  if (scale === "linear") return coordinate;
  return Math.max(Number.MIN_VALUE, Math.min(Number.MAX_VALUE, 10 ** coordinate));
}

export function getPosition(axis: AxisLayout, coordinate: number): number {
  return axis.origin + (coordinate - axis.start) * axis.slope;
}

export function getValuePosition(axis: AxisLayout, value: number): number {
  return getPosition(axis, convertToCoordinate(value, axis.scale));
}

export function getCoordinate(axis: AxisLayout, position: number): number {
  return axis.start + (position - axis.origin) / axis.slope;
}

/** Ignores NaN. Without a number, `min` is above `max`. */
export function measureExtent(arrays: readonly ArrayLike<number>[]): Extent {
  let min = Infinity;
  let max = -Infinity;
  for (const values of arrays) {
    for (let index = 0; index < values.length; index++) {
      const value = values[index];
      if (value < min) min = value;
      if (value > max) max = value;
    }
  }
  return { min, max };
}

function widenExtent({ min, max }: Extent, scale: AxisScale): Extent {
  if (min > max) return { min: 0, max: 1 };
  const magnitude = Math.max(Math.abs(min), Math.abs(max));
  if (magnitude < MIN_MAGNITUDE) return { min: -1, max: 1 };
  if (max - min > MIN_RELATIVE_SPAN * magnitude) return { min, max };
  const margin = scale === "log" ? 1 : magnitude * EQUAL_VALUE_MARGIN;
  return { min: min - margin, max: max + margin };
}

/** Returns an axis that covers `extent`, and ends on round numbers where they are near. */
export function createAxis(title: string, scale: AxisScale, extent: Extent): ChartAxis {
  const { min, max } = widenExtent(extent, scale);
  const span = max - min;
  const [roundMin, roundMax] =
    scale === "log"
      ? [Math.floor(min), Math.ceil(max)]
      : scaleLinear([min, max], [0, 1]).nice(ROUNDING_TICK_COUNT).domain();
  const isNear = (distance: number) => distance >= 0 && distance <= MAX_ROUNDING_FRACTION * span;
  return {
    title,
    scale,
    start: isNear(min - roundMin) ? roundMin : min - PADDING_FRACTION * span,
    end: isNear(roundMax - max) ? roundMax : max + PADDING_FRACTION * span,
  };
}
