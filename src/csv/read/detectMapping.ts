import { parseExportedName, type ExportedName } from "@/csv/exportedNames";
import { parseAnyNumberCell } from "@/csv/read/cells";
import { SAMPLE_COLUMN_COUNT, SAMPLE_ROW_COUNT } from "@/csv/read/sample";
import type { ColumnRole, CsvColumn, CsvMapping, CsvTable, DatasetKind } from "@/csv/types";

/** Beyond this count, labels and values start as bars, because the slices could not be read. */
const MAX_DEFAULT_SLICE_COUNT = 50;
const MIN_FILLED_FRACTION = 0.2;
/** Filtering can remove the first rows, and their indexes with them. */
const MAX_FIRST_ROW_INDEX = 10;

function findNamedIndex({ columns }: CsvTable, name: ExportedName): number {
  return columns.findIndex((column) => parseExportedName(column.name)?.name === name);
}

function findIndexes({ columns }: CsvTable, kind: CsvColumn["kind"]): number[] {
  return columns.flatMap((column, index) => (column.kind === kind ? [index] : []));
}

/** True if the first column is the unnamed row index of pandas or R, which sorting shuffles. */
function hasRowIndex({ hasHeader, columns, rows }: CsvTable): boolean {
  if (columns[0].name === "Unnamed: 0") return true;
  const cells = rows.slice(0, SAMPLE_ROW_COUNT).map((row) => row[0]);
  if (!hasHeader || columns[0].name !== "" || !cells.every((cell) => /^\d+$/.test(cell)))
    return false;
  const steps = cells.slice(1).map((cell, index) => Number(cell) - Number(cells[index]));
  const isCounting =
    Number(cells[0]) <= MAX_FIRST_ROW_INDEX &&
    steps.filter((step) => step === 1).length >= steps.length / 2;
  const isShuffled = steps.some((step) => step > 0) && steps.some((step) => step < 0);
  return isCounting || (isShuffled && new Set(cells).size === cells.length);
}

/** Leaves out the nearly empty columns in which oscilloscopes list settings beside the data. */
function dropSparseColumns({ rows }: CsvTable, indexes: number[]): number[] {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  const isDense = (index: number) =>
    sample.filter((row) => row[index]).length >= MIN_FILLED_FRACTION * sample.length;
  const denseIndexes = indexes.slice(0, SAMPLE_COLUMN_COUNT).filter(isDense);
  return denseIndexes.length >= 2 ? denseIndexes : indexes;
}

/** The columns that can hold coordinates and values, from left to right. */
function findNumberIndexes(table: CsvTable): number[] {
  const names: ExportedName[] = ["series", "label", "barLabel", "sharePercent"];
  const namedIndexes = names.map((name) => findNamedIndex(table, name));
  const allIndexes = findIndexes(table, "number");
  const indexes = allIndexes.filter((index) => !namedIndexes.includes(index));
  if (indexes.length === 0) return allIndexes;
  const hasTextBesideOneNumber = indexes.length === 2 && findIndexes(table, "text").length > 0;
  const isRowIndexRedundant = indexes.length > 2 || hasTextBesideOneNumber;
  return isRowIndexRedundant && hasRowIndex(table) ? indexes.slice(1) : indexes;
}

function findLabelIndex(table: CsvTable): number | undefined {
  const namedIndex = Math.max(findNamedIndex(table, "label"), findNamedIndex(table, "barLabel"));
  if (namedIndex !== -1) return namedIndex;
  const seriesIndex = findNamedIndex(table, "series");
  return findIndexes(table, "text").find((index) => index !== seriesIndex);
}

function findCoordinateIndexes(table: CsvTable): [x: number | undefined, y: number | undefined] {
  const numberIndexes = findNumberIndexes(table);
  const findByName = (name: string) =>
    numberIndexes.find((index) => table.columns[index].name.toLowerCase() === name);
  const [xIndex, yIndex] = [findByName("x"), findByName("y")];
  if (xIndex !== undefined && yIndex !== undefined) return [xIndex, yIndex];
  const indexes = dropSparseColumns(table, numberIndexes);
  const [timeIndex] = findIndexes(table, "time");
  // With one column of numbers and no time, X is the row number.
  if (indexes.length < 2 || timeIndex < indexes[0]) return [timeIndex, indexes[0]];
  return [indexes[0], indexes[1]];
}

function isNegative(cell: string): boolean {
  return (parseAnyNumberCell(cell) ?? 0) < 0;
}

function detectKind(table: CsvTable): DatasetKind {
  const hasName = (name: ExportedName) => findNamedIndex(table, name) !== -1;
  if (hasName("binLow") && hasName("binHigh")) return "bins";
  if (hasName("barLabel")) return "categories";
  if (hasName("sharePercent")) return "slices";
  const [xIndex, valueIndex] = findCoordinateIndexes(table);
  if (xIndex !== undefined || valueIndex === undefined) return "points";
  if (findLabelIndex(table) === undefined) return "points";
  const isPie =
    table.rows.length <= MAX_DEFAULT_SLICE_COUNT &&
    !table.rows.some((row) => isNegative(row[valueIndex] ?? ""));
  return isPie ? "slices" : "categories";
}

/** Returns the automatic role of each column for a dataset of `kind`. */
export function assignRoles(table: CsvTable, kind: DatasetKind): ColumnRole[] {
  const roles = table.columns.map((): ColumnRole => "Ignore");
  const assign = (role: ColumnRole, ...candidates: (number | undefined)[]) => {
    const index = candidates.find((candidate) => roles[candidate ?? -1] === "Ignore");
    if (index !== undefined) roles[index] = role;
  };
  const numberIndexes = findNumberIndexes(table);
  const labelIndex = findLabelIndex(table);
  const valueIndex = findNamedIndex(table, "value");

  if (kind === "points") {
    const [xIndex, yIndex] = findCoordinateIndexes(table);
    assign("X", xIndex);
    assign("Y", yIndex);
    const isExportedValue = table.columns[3]?.name === "value" && table.columns[2].name === "label";
    if (isExportedValue) assign("Value", 3);
  } else if (kind === "bins") {
    assign("Bin low", findNamedIndex(table, "binLow"), ...numberIndexes);
    assign("Bin high", findNamedIndex(table, "binHigh"), ...numberIndexes);
    assign("Y", findNamedIndex(table, "height"), ...numberIndexes);
  } else {
    // Without a column of text, the first column names the bars or slices.
    assign("Label", labelIndex, table.columns.length > 1 ? 0 : undefined);
    assign("Value", valueIndex, ...numberIndexes);
  }
  if (!roles.includes("Label")) assign("Label", labelIndex);
  if (kind !== "slices") assign("Series", findNamedIndex(table, "series"));
  return roles;
}

/** Returns the automatic choices for `table`. */
export function detectMapping(table: CsvTable): CsvMapping {
  const kind = detectKind(table);
  // In a file that this app exported, a row labelled "Total" is data.
  const isExported =
    findNamedIndex(table, "label") >= 2 ||
    findNamedIndex(table, "barLabel") !== -1 ||
    findNamedIndex(table, "sharePercent") !== -1;
  return { kind, roles: assignRoles(table, kind), skipsSummaryRows: !isExported };
}
