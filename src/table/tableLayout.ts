/** Sizes the columns to their longest text, so that no number is ever cut short. */
import { formatNumber } from "@/numbers/formatNumber";
import { isFittableKind } from "@/projects/fits/fitSelection";
import type { DataPoint, ProjectContent } from "@/projects/types";
import { getNumberColumns, type NumberColumn } from "@/table/numberColumns";

/** The advance of Inter's tabular digits, in the table's numbers and in its row numbers. */
const DIGIT_WIDTH = 10.8;
const INDEX_DIGIT_WIDTH = 9.6;
const MIN_INDEX_WIDTH = 22;
const MIN_NUMBER_LENGTH = 7;
const MIN_LABEL_WIDTH = 44;
const MAX_LABEL_WIDTH = 180;
const LABEL_CHARACTER_WIDTH = 8;
const MIN_ROW_HEIGHT = 46;
const LINE_HEIGHT = 22;
const MAX_FONT_SCALE = 2;

export const ROW_PADDING = 16;
export const COLUMN_GAP = 10;
export const LABEL_INDENT = 8;

export interface LabelColumn {
  readonly field: "label";
  readonly title: "Label";
  /** Bars and slices are known by their labels; for other points a label is an optional note. */
  readonly isNote: boolean;
}

export type TableColumn = (NumberColumn | LabelColumn) & { readonly width: number };

export interface TableLayout {
  readonly indexWidth: number;
  readonly columns: readonly TableColumn[];
  readonly width: number;
  readonly rowHeight: number;
}

interface TextSettings {
  readonly decimals: number;
  readonly fontScale: number;
}

/** Returns the length of the column's longest number, or 0 if it has none. */
function measureNumbers(
  points: readonly DataPoint[],
  { getValue }: NumberColumn,
  decimals: number,
): number {
  let min = Infinity;
  let max = -Infinity;
  let smallestMagnitude = Infinity;
  for (let index = 0; index < points.length; index++) {
    const value = getValue(points[index]);
    if (value === null) continue;
    if (value < min) min = value;
    if (value > max) max = value;
    const magnitude = value < 0 ? -value : value;
    if (magnitude < smallestMagnitude && magnitude > 0) smallestMagnitude = magnitude;
  }
  if (min > max) return 0;
  // The longest text in fixed notation can belong to a value just below the scientific range.
  const fixedExtremes = [Math.max(min, -1e14), Math.min(max, 1e14)];
  return [min, max, ...fixedExtremes, min < 0 ? -smallestMagnitude : smallestMagnitude]
    .filter(Number.isFinite)
    .reduce((length, value) => Math.max(length, formatNumber(value, decimals).length), 0);
}

function measureLabels(points: readonly DataPoint[]): number {
  let length = 0;
  for (let index = 0; index < points.length; index++) {
    const { label } = points[index];
    if (label.length > length) length = label.length;
  }
  return length;
}

export function computeTableLayout(
  content: ProjectContent,
  points: readonly DataPoint[],
  { decimals, fontScale }: TextSettings,
): TableLayout {
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const numberColumns = getNumberColumns(content).flatMap((column): TableColumn[] => {
    const length = measureNumbers(points, column, decimals);
    if (length === 0 && column.input === "optional") return [];
    return [{ ...column, width: Math.max(length, MIN_NUMBER_LENGTH) * DIGIT_WIDTH * scale }];
  });

  const labelLength = measureLabels(points);
  const labelWidth = Math.min(
    Math.max(labelLength * LABEL_CHARACTER_WIDTH, MIN_LABEL_WIDTH),
    MAX_LABEL_WIDTH,
  );
  const isNote = isFittableKind(content.dataKind);
  const labelColumn = {
    field: "label",
    title: "Label",
    isNote,
    width: labelWidth * scale + LABEL_INDENT,
  } as const;
  const columns = [...numberColumns];
  if (!isNote) columns.unshift(labelColumn);
  else if (labelLength > 0) columns.push(labelColumn);

  const indexWidth = Math.max(
    String(points.length).length * INDEX_DIGIT_WIDTH * scale,
    MIN_INDEX_WIDTH,
  );
  const width = columns.reduce(
    (sum, column) => sum + column.width + COLUMN_GAP,
    indexWidth + 2 * ROW_PADDING,
  );
  return {
    indexWidth,
    columns,
    width,
    rowHeight: Math.max(MIN_ROW_HEIGHT, Math.ceil(LINE_HEIGHT * scale) + ROW_PADDING),
  };
}
