import { ROWS_PER_STEP } from "@/csv/read/columnValues";
import { findFurtherTables } from "@/csv/read/furtherTables";
import { getColumnName, type MappedColumn } from "@/csv/read/mappedColumns";
import { findMode, SAMPLE_ROW_COUNT } from "@/csv/read/sample";
import { unescapeFormula } from "@/csv/textCells";
import type { ColumnRole, CsvMapping, CsvTable, DatasetPoint, Row } from "@/csv/types";
import type { Task } from "@/tasks/task";

/** A role stands for "the cell with this role is not a number". */
export type SkipReason = ColumnRole | "extraCells" | "missingCells" | "summary" | "binOrder";

export interface SkippedRows {
  count: number;
  readonly firstRowIndex: number;
}

export interface CollectedPoints {
  /** By series name, in order of appearance. */
  readonly pointsByName: Map<string, DatasetPoint[]>;
  readonly skippedRows: Map<SkipReason, SkippedRows>;
  /** Invalid cells of imported rows: one of several Y cells, or an optional Value. */
  readonly skippedCellCount: number;
  readonly hasSummaryRows: boolean;
  /** The series of the tables that follow the first one in the file. */
  readonly furtherTableNames: readonly string[];
}

const SUMMARY_PATTERN =
  /^(?:(?:grand |sub-?)?total(?:s|e|es)?|sum|summe|somme|gesamt|totaal|average|mean|median|合计|合計|итого):?$/i;

function hasExtraCells(row: Row, columnCount: number): boolean {
  for (let index = columnCount; index < row.length; index++) if (row[index] !== "") return true;
  return false;
}

/** Between spaces an empty cell leaves no trace, so the values of a short row may have shifted. */
function getMinCellCount({ delimiter, rows }: CsvTable): number {
  if (delimiter !== " ") return 0;
  return findMode(rows.slice(0, SAMPLE_ROW_COUNT).map((row) => row.length)) ?? 0;
}

/** Two Y columns can share a name, and must still give two series. */
function getSeriesNames(table: CsvTable, yColumns: readonly MappedColumn[]): string[] {
  if (yColumns.length === 1) return [""];
  const names = yColumns.map(({ index }) => getColumnName(table, index));
  return names.map((name, position) =>
    names.indexOf(name) === position ? name : `${name} (column ${yColumns[position].index + 1})`,
  );
}

/** Turns each valid row into one point per Y column. A slice's `y` is still its value. */
export function* collectPoints(
  table: CsvTable,
  { kind, roles, skipsSummaryRows }: CsvMapping,
  columns: readonly MappedColumn[],
): Task<CollectedPoints> {
  const findValues = (role: ColumnRole) => columns.find((column) => column.role === role)?.values;
  const yRole = kind === "points" || kind === "bins" ? "Y" : "Value";
  const yColumns = columns.filter((column) => column.role === yRole);
  const yNames = getSeriesNames(table, yColumns);
  const [xValues, lows, highs] = [findValues("X"), findValues("Bin low"), findValues("Bin high")];
  const extraValues = kind === "points" ? findValues("Value") : undefined;
  const labelIndex = roles.indexOf("Label");
  const valueIndex = roles.indexOf("Value");
  const seriesIndex = kind === "slices" ? -1 : roles.indexOf("Series");
  const summaryIndex = Math.max(labelIndex, 0);
  const minCellCount = getMinCellCount(table);
  const tableNames = findFurtherTables(table, seriesIndex === -1 ? columns : []);

  const pointsByName = new Map<string, DatasetPoint[]>();
  if (seriesIndex === -1) yNames.forEach((name) => pointsByName.set(name, []));
  const skippedRows = new Map<SkipReason, SkippedRows>();
  let skippedCellCount = 0;
  let hasSummaryRows = false;
  let tableName = "";

  function findSkipReason(row: Row, rowIndex: number): SkipReason | null {
    if (hasExtraCells(row, table.columns.length)) return "extraCells";
    if (row.length < minCellCount) return "missingCells";
    if (xValues && Number.isNaN(xValues[rowIndex])) return "X";
    if (lows && highs) {
      if (Number.isNaN(lows[rowIndex])) return "Bin low";
      if (Number.isNaN(highs[rowIndex])) return "Bin high";
      if (lows[rowIndex] >= highs[rowIndex]) return "binOrder";
    }
    if (yColumns.every(({ values }) => Number.isNaN(values[rowIndex]))) return yRole;
    if (!SUMMARY_PATTERN.test(row[summaryIndex] ?? "")) return null;
    hasSummaryRows = true;
    return skipsSummaryRows ? "summary" : null;
  }

  function addPoints(row: Row, rowIndex: number): void {
    const label = labelIndex === -1 ? "" : unescapeFormula(row[labelIndex] ?? "");
    const groupName = seriesIndex === -1 ? tableName : unescapeFormula(row[seriesIndex] ?? "");
    const bin = lows && highs ? { low: lows[rowIndex], high: highs[rowIndex] } : null;
    let x = 0;
    if (bin) x = bin.low / 2 + bin.high / 2;
    else if (kind === "points") x = xValues ? xValues[rowIndex] : rowIndex + 1;
    const value =
      extraValues && !Number.isNaN(extraValues[rowIndex]) ? extraValues[rowIndex] : null;
    if (extraValues && value === null && row[valueIndex]) skippedCellCount++;

    for (let position = 0; position < yColumns.length; position++) {
      const y = yColumns[position].values[rowIndex];
      if (Number.isNaN(y)) {
        skippedCellCount++;
        continue;
      }
      const yName = yNames[position];
      const name = groupName && yName ? `${groupName}: ${yName}` : groupName || yName;
      const points = pointsByName.get(name);
      if (points) points.push({ x, y, label, value, bin });
      else pointsByName.set(name, [{ x, y, label, value, bin }]);
    }
  }

  for (let rowIndex = 0; rowIndex < table.rows.length; rowIndex++) {
    const reason = findSkipReason(table.rows[rowIndex], rowIndex);
    if (reason) tableName = tableNames.get(rowIndex) ?? tableName;
    const skipped = reason && skippedRows.get(reason);
    if (skipped) skipped.count++;
    else if (reason) skippedRows.set(reason, { count: 1, firstRowIndex: rowIndex });
    else addPoints(table.rows[rowIndex], rowIndex);
    if (rowIndex % ROWS_PER_STEP === ROWS_PER_STEP - 1) yield rowIndex / table.rows.length;
  }
  const furtherTableNames = [...new Set(tableNames.values())].filter(Boolean);
  return { pointsByName, skippedRows, skippedCellCount, hasSummaryRows, furtherTableNames };
}
