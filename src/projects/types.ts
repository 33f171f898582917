import type { FitResult } from "@/fitting/types";
import type { AxisScale, Calibration, Pixel } from "@/geometry/types";

export const MAX_NAME_LENGTH = 80;

export type ChartType = "scatter" | "histogram" | "pie";
export type ProjectSource = "gallery" | "camera" | "csv";

/**
 * What the points of a project stand for:
 *
 * | Kind         | `x`                    | `y`                       | `pixel`                   |
 * | ------------ | ---------------------- | ------------------------- | ------------------------- |
 * | `points`     | x                      | y                         | The point                 |
 * | `bins`       | Bin centre             | Bar height                | The corner at `bin.low`   |
 * | `categories` | 0                      | Bar value                 | The end of the bar        |
 * | `slices`     | Start angle in degrees | Share, from 0 to 1        | The slice's first boundary |
 *
 * Slices imported from a CSV file have x = 0, and their values add up to `pieTotal`.
 */
export type DataKind = "points" | "bins" | "categories" | "slices";

export interface Bin {
  readonly low: number;
  readonly high: number;
  /** The corner at `high`. Null in a project without an image. */
  readonly highPixel: Pixel | null;
}

/** Immutable, and every number is finite. The order of a series' points is their array order. */
export interface DataPoint {
  /** Unique within its series. */
  readonly id: number;
  readonly x: number;
  readonly y: number;
  readonly label: string;
  /** The Value column of the table: an extra number for `points`, the given value of a CSV slice. */
  readonly value: number | null;
  /** Null in a project without an image. */
  readonly pixel: Pixel | null;
  readonly bin: Bin | null;
  /** Left out of fits, but still shown and exported. */
  readonly isExcluded: boolean;
}

export type MarkerShape = "circle" | "triangle" | "square" | "diamond" | "cross";

export interface FitOptions {
  readonly minX: number | null;
  readonly maxX: number | null;
  /** Null follows the Y axis: relative on a log axis, absolute on a linear one. */
  readonly residuals: "absolute" | "relative" | null;
}

export interface Series {
  readonly id: string;
  readonly name: string;
  /** Index into the theme's series colours, which differ between light and dark. */
  readonly colorIndex: number;
  readonly markerShape: MarkerShape;
  /** Set when the points were sampled from a drawn curve: its stroke width in image pixels. */
  readonly tracedLineWidth: number | null;
  readonly fitOptions: FitOptions;
  readonly points: readonly DataPoint[];
}

export interface AxisSettings {
  /** Empty when the user gave none. */
  readonly title: string;
  /** Equals the calibration's scale in a project with an image. */
  readonly scale: AxisScale;
}

/** The part of a project that Undo and Redo cover. */
export interface ProjectContent {
  readonly dataKind: DataKind;
  /** Null in a CSV project, and until the first calibration is confirmed. */
  readonly calibration: Calibration | null;
  /** For `categories` and `slices`, `xAxis` titles the labels and `yAxis` the values. */
  readonly xAxis: AxisSettings;
  readonly yAxis: AxisSettings;
  readonly pieTotal: number | null;
  /** Never empty. */
  readonly series: readonly Series[];
}

/** An image file never changes, so projects can share one. */
export interface ProjectImage {
  readonly id: string;
  readonly format: "png" | "jpeg";
  readonly width: number;
  readonly height: number;
}

/** How a CSV file was read, kept as a record of where the numbers came from. */
export interface CsvImportRecord {
  readonly delimiter: string;
  readonly hasHeader: boolean;
  readonly columns: readonly { index: number; name: string; role: string }[];
}

/** The latest fit of one model (`result.modelId`) to one series. */
export interface SavedFit {
  readonly seriesId: string;
  /** The fit is stale when this differs from the hash of the series' current fit data. */
  readonly dataHash: string;
  readonly fittedAt: number;
  readonly isShownOnGraph: boolean;
  readonly result: FitResult;
}

/** The models of an unfinished run. Resuming it skips those that have a current fit. */
export interface PendingFitRun {
  readonly seriesId: string;
  readonly modelIds: readonly string[];
}

/** Immutable: a change replaces the objects on its path. Times are in ms since the epoch. */
export interface Project {
  readonly id: string;
  readonly name: string;
  readonly source: ProjectSource;
  readonly image: ProjectImage | null;
  readonly csvImport: CsvImportRecord | null;
  readonly createdAt: number;
  readonly updatedAt: number;
  readonly content: ProjectContent;
  readonly fits: readonly SavedFit[];
  readonly pendingFitRun: PendingFitRun | null;
}

/** A row of the project list, read without the project's points. */
export interface ProjectSummary {
  readonly id: string;
  readonly name: string;
  readonly dataKind: DataKind;
  readonly pointCount: number;
  readonly updatedAt: number;
  /** Increases with every save on this device. */
  readonly revision: number;
  readonly imageId: string | null;
  readonly imageFormat: ProjectImage["format"] | null;
  /** For a project without an image: a few points as x, y pairs, each scaled to 0..1. */
  readonly preview: readonly number[];
}
