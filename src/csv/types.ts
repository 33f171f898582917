import type { DecimalSeparator } from "@/numbers/parseDecimal";

/** A space stands for any run of spaces. */
export type Delimiter = "," | ";" | "\t" | " ";
export type DateOrder = "dayFirst" | "monthFirst" | "yearFirst";
export type DatasetKind = "points" | "bins" | "categories" | "slices";

export type ColumnRole =
  "X" | "Y" | "Label" | "Value" | "Series" | "Bin low" | "Bin high" | "Ignore";

/** Cells without surrounding whitespace. A row can be shorter or longer than its table. */
export type Row = readonly string[];

export interface CsvColumn {
  /** Empty when the header has no name for the column. */
  readonly name: string;
  readonly kind: "number" | "time" | "text" | "empty";
}

export interface CsvTable {
  readonly delimiter: Delimiter;
  readonly hasHeader: boolean;
  readonly columns: readonly CsvColumn[];
  /** The data rows, without blank ones. */
  readonly rows: readonly Row[];
  /** The number of title, metadata and unit rows above the data. */
  readonly preambleRowCount: number;
}

/** The user's overrides of how text becomes a table. An absent field is detected. */
export interface TableOptions {
  readonly delimiter?: Delimiter;
  readonly hasHeader?: boolean;
}

/** How a table becomes a dataset. An absent field is detected. */
export interface CsvMapping {
  readonly kind: DatasetKind;
  /** One per column. */
  readonly roles: readonly ColumnRole[];
  readonly skipsSummaryRows: boolean;
  readonly decimalSeparator?: DecimalSeparator;
  readonly dateOrder?: DateOrder;
}

/** For `bins`, `y` is the height; for `categories`, the value; for `slices`, the share of 1. */
export interface DatasetPoint {
  readonly x: number;
  readonly y: number;
  readonly label: string;
  readonly value: number | null;
  readonly bin: { readonly low: number; readonly high: number } | null;
}

export interface DatasetSeries {
  /** Empty when the file does not name the series. */
  readonly name: string;
  readonly points: readonly DatasetPoint[];
}

/** What an import produces and an export consumes. */
export interface Dataset {
  readonly kind: DatasetKind;
  readonly xTitle: string;
  readonly yTitle: string;
  readonly series: readonly DatasetSeries[];
}
