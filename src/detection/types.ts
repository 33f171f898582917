import type { AxisReference, AxisScale, Corners, Ellipse, Pixel } from "@/geometry/types";

/**
 * An opaque image at the working size: three bytes a pixel (red, green, blue), row by row.
 * Every position that detection takes or returns is in the coordinates of this image.
 */
export interface RgbImage {
  readonly width: number;
  readonly height: number;
  readonly data: Uint8Array;
}

export interface PixelRectangle {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export interface DetectionOptions {
  /** From 0 (only clear features) to 1 (faint ones too). The default is 0.5. */
  readonly sensitivity?: number;
  readonly ignoredArea?: PixelRectangle | null;
  /** Positions that the user tapped, each an example of one series. */
  readonly seeds?: readonly Pixel[];
}

export type SeriesStyle = "markers" | "curve";

export interface DetectedSeries {
  readonly style: SeriesStyle;
  /** The ink colour as `#RRGGBB`. */
  readonly color: string;
  /** Marker centres, or the centre line of a curve at about one point a pixel, left to right. */
  readonly points: readonly Pixel[];
  /** The marker diameter or the stroke width, in pixels. */
  readonly size: number;
}

/** The two corners of a bar at the end away from its baseline. */
export interface DetectedBar {
  readonly firstCorner: Pixel;
  readonly secondCorner: Pixel;
}

export interface DetectedPieOutline {
  /** Where the slices meet. */
  readonly centre: Pixel;
  readonly outline: Ellipse;
  readonly isConfident: boolean;
}

export interface DetectedSlice {
  /** Where the slice starts on the rim. Slices are in clockwise order. */
  readonly startRim: Pixel;
  readonly share: number;
  readonly color: string;
}

export interface DetectedAxis {
  /** Major tick positions on the axis line, whether or not their labels were read. */
  readonly tickPositions: readonly Pixel[];
  /** Null unless the values are certain: a guess is never reported. */
  readonly reading: {
    readonly scale: AxisScale;
    /** At least two ticks, in order along the axis, with any multiplier applied. */
    readonly ticks: readonly AxisReference[];
  } | null;
}

export interface DetectedAxes {
  readonly plotCorners: Corners;
  readonly xAxis: DetectedAxis;
  readonly yAxis: DetectedAxis;
  /** True when the corners and both readings are certain enough to enable "Done". */
  readonly isConfident: boolean;
}
