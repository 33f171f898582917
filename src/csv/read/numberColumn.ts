import { parseNumberCell } from "@/csv/read/cells";
import { mapRowsToValues, voteOnNotation } from "@/csv/read/columnValues";
import { SAMPLE_ROW_COUNT } from "@/csv/read/sample";
import type { CsvMapping, CsvTable, Row } from "@/csv/types";
import type { DecimalSeparator } from "@/numbers/parseDecimal";
import type { Task } from "@/tasks/task";

export interface NumberColumn {
  /** One per row; NaN where the cell is not a number. */
  readonly values: Float64Array;
  /** Set when nothing in the column tells whether a cell such as "1,500" is 1.5 or 1500. */
  readonly guess: { readonly cell: string; readonly value: number } | null;
}

function voteOnSeparator(rows: readonly Row[], columnIndex: number) {
  return voteOnNotation<DecimalSeparator>(rows, columnIndex, [".", ","], parseNumberCell, /[.,]/);
}

/** Decides for a column whose own cells do not: by the other columns, then by the delimiter. */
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
  const hasCommas = cell.includes(",") || sample.some((row) => row[columnIndex]?.includes(","));
  if (!hasCommas || table.delimiter === ",") return ".";
  if (table.delimiter === ";") return ",";
  // Three fixed decimals put a comma in every cell; digit groups leave small numbers without one.
  return sample.some((row) => /^-?\d+$/.test(row[columnIndex] ?? "")) ? "." : ",";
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
