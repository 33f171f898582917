/**
 * A chart works in three spaces. A value is a number of the data. A coordinate is the value on a
 * linear axis and its log10 on a log axis, or NaN where a log axis cannot show it. A position is
 * in points from the top left of the chart.
 */
import type { FitResult } from "@/fitting/types";
import type { AxisScale } from "@/geometry/types";
import type { Series } from "@/projects/types";

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Position {
  readonly x: number;
  readonly y: number;
}

export interface Rectangle extends Position, Size {}

/** `start` and `end` are the coordinates at the left and right, or at the bottom and top. */
export interface ChartAxis {
  readonly title: string;
  readonly scale: AxisScale;
  readonly start: number;
  readonly end: number;
  /** On a category axis, the label of each integer coordinate from 0. */
  readonly categories?: readonly string[];
}

/** The coordinates of a series' points, by point index. */
export interface PointLayer {
  readonly kind: "points";
  readonly series: Series;
  readonly x: Float64Array;
  readonly y: Float64Array;
}

/** The coordinates of a series' bars, by point index. A bar runs from `base` to its `value`. */
export interface BarLayer {
  readonly kind: "bars";
  readonly series: Series;
  readonly isHorizontal: boolean;
  readonly low: Float64Array;
  readonly high: Float64Array;
  readonly value: Float64Array;
}

export type ChartLayer = PointLayer | BarLayer;

export interface ChartData {
  readonly xAxis: ChartAxis;
  readonly yAxis: ChartAxis;
  readonly layers: readonly ChartLayer[];
  readonly drawableCount: number;
  /** The number of points or bars that a log axis cannot show. */
  readonly hiddenCount: number;
}

export interface ChartCurve {
  readonly key: string;
  readonly name: string;
  /** A converged fit. */
  readonly fit: FitResult;
  /** Index into the theme's series colours. */
  readonly colorIndex: number;
  /** Tells the curves of one series apart without colour. 0 is solid. */
  readonly dashIndex: number;
  readonly isStale: boolean;
  readonly hasBand: boolean;
}

export interface Tick {
  readonly position: number;
  /** Empty for a minor tick. */
  readonly label: string;
}

/** An axis as it is drawn: position = `origin` + (coordinate - `start`) * `slope`. */
export interface AxisLayout extends ChartAxis {
  readonly origin: number;
  readonly slope: number;
  readonly ticks: readonly Tick[];
}

export interface ChartLayout {
  readonly size: Size;
  readonly plotArea: Rectangle;
  readonly fontSize: number;
  readonly xAxis: AxisLayout;
  readonly yAxis: AxisLayout;
}

/** The visible part of a chart. `left` and `top` are fractions of the whole plot area. */
export interface ChartZoom {
  readonly scale: number;
  readonly left: number;
  readonly top: number;
}

export type ChartSelection =
  | { readonly kind: "point"; readonly series: Series; readonly pointIndex: number }
  | { readonly kind: "curve"; readonly curve: ChartCurve; readonly x: number; readonly y: number };
