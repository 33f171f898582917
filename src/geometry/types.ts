/**
 * A position in continuous image coordinates. The origin is the top-left corner of the top-left
 * pixel, whose centre is (0.5, 0.5).
 */
export interface Pixel {
  readonly px: number;
  readonly py: number;
}

/** The image of a rectangle: bottom-left, bottom-right, top-right and top-left. */
export type Corners = readonly [Pixel, Pixel, Pixel, Pixel];

export interface Ellipse {
  readonly centre: Pixel;
  readonly radiusX: number;
  readonly radiusY: number;
  /** Angle of the `radiusX` axis in radians, clockwise on the screen. */
  readonly rotation: number;
}

export type AxisScale = "linear" | "log";

export interface AxisReference extends Pixel {
  readonly value: number;
}

export interface AxisCalibration {
  readonly scale: AxisScale;
  readonly references: readonly [AxisReference, AxisReference];
}

/** A scatter plot or a histogram. `corners` is set when perspective is corrected. */
export interface CartesianCalibration {
  readonly kind: "cartesian";
  readonly xAxis: AxisCalibration;
  readonly yAxis: AxisCalibration;
  readonly corners: Corners | null;
}

/** A bar chart with categories. The references tell whether the value axis is vertical. */
export interface CategoryCalibration {
  readonly kind: "category";
  readonly valueAxis: AxisCalibration;
  readonly corners: Corners | null;
}

/**
 * A pie. Without `outline`, it is the circle about `centre` through `rim`. Under perspective,
 * `centre` (where the slices meet) differs from `outline.centre`.
 */
export interface PieCalibration {
  readonly kind: "pie";
  readonly centre: Pixel;
  readonly rim: Pixel;
  readonly outline: Ellipse | null;
}

export type Calibration = CartesianCalibration | CategoryCalibration | PieCalibration;

/** A calibration that has at least one numeric axis. */
export type AxesCalibration = CartesianCalibration | CategoryCalibration;

export interface DataValues {
  readonly x: number;
  readonly y: number;
}
