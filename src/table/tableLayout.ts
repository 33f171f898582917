/** Sizes the columns to their longest text, so that no number is truncated. */
import { isFittableKind } from "@/projects/fits/fitSelection";
import type { CellLengths } from "@/table/cellLengths";
import { getNumberColumns, type NumberColumn } from "@/table/numberColumns";

/** The advance of a tabular digit and of an average letter in each text variant of Inter. */
const CHARACTER_WIDTHS = { body: { digit: 10.8, letter: 9 }, callout: { digit: 9.6, letter: 7.8 } };
/** A decimal point is narrower than a digit by this fraction. */
const POINT_SAVING = 0.4;
const MIN_INDEX_WIDTH = 22;
/** Leaves room for the column's title. */
const MIN_NUMBER_LENGTH = 8;
const MIN_LABEL_LENGTH = 6;
const MAX_LABEL_LENGTH = 24;
/** Labels are shortened to this length if that spares the table from scrolling sideways. */
const MIN_SHORTENED_LABEL_LENGTH = 8;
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
  readonly textVariant: keyof typeof CHARACTER_WIDTHS;
  readonly indexWidth: number;
  readonly columns: readonly TableColumn[];
  readonly width: number;
  readonly rowHeight: number;
}

/** Uses the largest text with which the table fits in `availableWidth`, or else the smallest. */
export function computeTableLayout(
  { content, points, byField }: CellLengths,
  availableWidth: number,
  fontScale: number,
): TableLayout {
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const isNote = isFittableKind(content.dataKind);
  const numberColumns = getNumberColumns(content)
    .map((column) => ({ column, length: byField[column.field] ?? 0 }))
    .filter(({ column, length }) => length > 0 || column.input !== "optional");
  const indexWidth = Math.max(
    String(points.length).length * CHARACTER_WIDTHS.callout.digit * scale,
    MIN_INDEX_WIDTH,
  );
  const rowHeight = Math.max(MIN_ROW_HEIGHT, Math.ceil(LINE_HEIGHT * scale) + ROW_PADDING);

  function createLayout(textVariant: TableLayout["textVariant"], labelLength: number): TableLayout {
    const { digit, letter } = CHARACTER_WIDTHS[textVariant];
    const columns = numberColumns.map(({ column, length }): TableColumn => ({
      ...column,
      width: (Math.max(length, MIN_NUMBER_LENGTH) - POINT_SAVING) * digit * scale,
    }));
    const labelWidth = Math.max(labelLength, MIN_LABEL_LENGTH) * letter * scale + LABEL_INDENT;
    const labelColumn = { field: "label", title: "Label", isNote, width: labelWidth } as const;
    if (!isNote) columns.unshift(labelColumn);
    else if (labelLength > 0) columns.push(labelColumn);
    const width = columns.reduce(
      (sum, column) => sum + column.width + COLUMN_GAP,
      indexWidth + 2 * ROW_PADDING,
    );
    return { textVariant, indexWidth, columns, width, rowHeight };
  }

  const labelLength = Math.min(byField.label ?? 0, MAX_LABEL_LENGTH);
  const compactLayout = createLayout("callout", labelLength);
  const layouts = [
    createLayout("body", labelLength),
    compactLayout,
    createLayout("callout", Math.min(labelLength, MIN_SHORTENED_LABEL_LENGTH)),
  ];
  return layouts.find(({ width }) => width <= availableWidth) ?? compactLayout;
}
