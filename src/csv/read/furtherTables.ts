import { classifyCell } from "@/csv/read/cells";
import { isUnitRow } from "@/csv/read/headerNames";
import type { MappedColumn } from "@/csv/read/mappedColumns";
import type { CsvTable, Row } from "@/csv/types";

/** More rows of text than this between the numbers are messages, not headers. */
const MAX_TABLE_COUNT = 20;

/**
 * Finds the headers of further tables below the first, whose numbers are other quantities. Returns
 * each one's Y name by row index, or "" where the first header is repeated.
 */
export function findFurtherTables(
  table: CsvTable,
  columns: readonly MappedColumn[],
): Map<number, string> {
  const namesByRowIndex = new Map<number, string>();
  const xColumn = columns.find(({ role }) => role === "X");
  const yColumn = columns.find(({ role }) => role === "Y");
  if (!xColumn || !yColumn || !table.hasHeader) return namesByRowIndex;
  const { values } = xColumn;
  const getNames = (row: Row) => [row[xColumn.index] ?? "", row[yColumn.index] ?? ""];
  const isHeader = (names: Row) =>
    names[0] !== names[1] && names.every((name) => classifyCell(name) === "text");
  const firstNames = getNames(table.columns.map(({ name }) => name));

  const firstDataIndex = values.findIndex((value) => !Number.isNaN(value));
  if (firstDataIndex === -1) return namesByRowIndex;
  for (let index = firstDataIndex + 1; index < values.length - 1; index++) {
    if (!Number.isNaN(values[index]) || Number.isNaN(values[index + 1])) continue;
    const [namesAbove, lastNames] = [table.rows[index - 1], table.rows[index]].map(getNames);
    const names = isUnitRow(lastNames) && isHeader(namesAbove) ? namesAbove : lastNames;
    if (!isHeader(names)) continue;
    namesByRowIndex.set(index, names.join() === firstNames.join() ? "" : names[1]);
    if (namesByRowIndex.size > MAX_TABLE_COUNT) return new Map();
  }
  return namesByRowIndex;
}
