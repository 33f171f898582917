import { parseNumberCell } from "@/csv/read/cells";
import { mapRowsToValues, voteOnNotation } from "@/csv/read/columnValues";
import { SAMPLE_ROW_COUNT } from "@/csv/read/sample";
import type { CsvMapping, CsvTable, Row } from "@/csv/types";
import type { DecimalSeparator } from "@/numbers/parseDecimal";
import type { Task } from "@/tasks/task";

/** The ratio between the two readings of a cell such as "1,500". */
const GROUP_FACTOR = 1000;

export interface NumberColumn {
  /** One per row; NaN where the cell is not a number. */
  readonly values: Float64Array;
  /** Set when nothing in the column tells whether a cell such as "1,500" is 1.5 or 1500. */
  readonly guess: { readonly cell: string; readonly value: number } | null;
}

function voteOnSeparator(rows: readonly Row[], columnIndex: number) {
  return voteOnNotation<DecimalSeparator>(rows, columnIndex, [".", ","], parseNumberCell, /[.,]/);
}

/**
 * Compares `ambiguousCell` with the column's plain integers: "1.200" is 1200 beside "980", and 1.2
 * beside "2". Returns null when there is no integer but 0.
 */
function hasDigitGroups(ambiguousCell: string, cells: readonly string[]): boolean | null {
  const largestInteger = cells
    .filter((cell) => /^-?\d+$/.test(cell))
    .reduce((largest, cell) => Math.max(largest, Math.abs(Number(cell))), 0);
  if (largestInteger === 0) return null;
  // A column with digit groups would have grouped this integer too.
  if (largestInteger >= GROUP_FACTOR) return false;
  const decimalValue = Number(ambiguousCell.replace(/\D/g, "")) / GROUP_FACTOR;
  return largestInteger > decimalValue * Math.sqrt(GROUP_FACTOR);
}

/** Decides for a column whose cells all fit both: by the other columns, its integers, the delimiter. */
function* guessSeparator(
  table: CsvTable,
  { roles }: CsvMapping,
  columnIndex: number,
  cell: string,
): Task<DecimalSeparator> {
  const sample = table.rows.slice(0, SAMPLE_ROW_COUNT);
  for (let index = 0; index < table.columns.length; index++) {
    const isText = roles[index] === "Label" || roles[index] === "Series";
    if (isText || table.columns[index].kind !== "number") continue;
    const { winner } = yield* voteOnSeparator(sample, index);
    if (winner) return winner;
    yield;
  }
  const cells = sample.map((row) => row[columnIndex] ?? "");
  const isGrouped = hasDigitGroups(cell, cells);
  const hasCommas = cell.includes(",") || cells.some((text) => text.includes(","));
  if (hasCommas) return (isGrouped ?? table.delimiter === ",") ? "." : ",";
  // Only a semicolon or a final zero, which the integers lack, makes a point doubtful.
  const isPointDoubtful =
    table.delimiter === ";" ||
    (table.delimiter === "\t" && cells.some((text) => /\.\d\d0$/.test(text)));
  return isPointDoubtful && isGrouped ? "," : ".";
}

/** Reads a column with the mapping's separator, or else with the separator that its cells prove. */
export function* readNumberColumn(
  table: CsvTable,
  mapping: CsvMapping,
  columnIndex: number,
): Task<NumberColumn> {
  const chosenSeparator = mapping.decimalSeparator;
  const { winner, ambiguousCell } = chosenSeparator
    ? { winner: chosenSeparator, ambiguousCell: null }
    : yield* voteOnSeparator(table.rows, columnIndex);
  const cell = winner === null ? ambiguousCell : null;
  const separator = cell
    ? yield* guessSeparator(table, mapping, columnIndex, cell)
    : (winner ?? ".");
  const values = yield* mapRowsToValues(table.rows, (row) =>
    parseNumberCell(row[columnIndex] ?? "", separator),
  );
  // Outside semicolon files, "1.500" read as 1.5 is what its author meant.
  const isPlainDecimal = separator === "." && cell?.includes(".") && table.delimiter !== ";";
  const value = cell && !isPlainDecimal ? parseNumberCell(cell, separator) : null;
  return { values, guess: cell && value !== null ? { cell, value } : null };
}
