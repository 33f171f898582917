import { parseExportedName } from "@/csv/exportedNames";
import { readNumberColumn, type NumberColumn } from "@/csv/read/numberColumn";
import { readTimeColumn, type TimeColumn } from "@/csv/read/timeColumn";
import type { ColumnRole, CsvMapping, CsvTable, DatasetKind } from "@/csv/types";
import { scaleProgress, type Task } from "@/tasks/task";

export interface MappedColumn {
  readonly index: number;
  readonly role: ColumnRole;
  /** One per row; NaN where the cell is invalid. */
  readonly values: Float64Array;
  readonly numberGuess: NumberColumn["guess"];
  readonly time: Omit<TimeColumn, "values"> | null;
}

/** The numeric roles that each kind of dataset reads. */
const NUMERIC_ROLES: Record<DatasetKind, readonly ColumnRole[]> = {
  points: ["X", "Y", "Value"],
  bins: ["Bin low", "Bin high", "Y"],
  categories: ["Value"],
  slices: ["Value"],
};

function* readColumn(table: CsvTable, mapping: CsvMapping, index: number): Task<MappedColumn> {
  const role = mapping.roles[index];
  if (role === "X" && table.columns[index].kind === "time") {
    const { values, ...time } = yield* readTimeColumn(table, index, mapping.dateOrder);
    return { index, role, values, numberGuess: null, time };
  }
  const { values, guess } = yield* readNumberColumn(table, mapping, index);
  return { index, role, values, numberGuess: guess, time: null };
}

/** Parses the columns that hold the dataset's numbers. */
export function* readMappedColumns(table: CsvTable, mapping: CsvMapping): Task<MappedColumn[]> {
  const indexes = mapping.roles.flatMap((role, index) =>
    NUMERIC_ROLES[mapping.kind].includes(role) ? [index] : [],
  );
  const columns: MappedColumn[] = [];
  for (const index of indexes) {
    const [start, end] = [columns.length / indexes.length, (columns.length + 1) / indexes.length];
    columns.push(yield* scaleProgress(readColumn(table, mapping, index), start, end));
  }
  return columns;
}

export function getColumnName({ columns }: CsvTable, index: number): string {
  return columns[index].name || `Column ${index + 1}`;
}

/** Column names become titles. The fixed names of an export give back the titles that they carry. */
export function getAxisTitles(table: CsvTable, mapping: CsvMapping, columns: MappedColumn[]) {
  const getName = (role: ColumnRole) => {
    const isUnique = mapping.roles.indexOf(role) === mapping.roles.lastIndexOf(role);
    return (isUnique && table.columns[mapping.roles.indexOf(role)]?.name) || "";
  };
  if (mapping.kind === "points") {
    const time = columns.find((column) => column.time)?.time;
    const xName = mapping.roles.includes("X") ? getName("X") : "Row number";
    const xTitle = time ? `${xName || "Time"} (${time.unit} since ${time.origin})` : xName;
    return { xTitle, yTitle: getName("Y") };
  }
  const [xName, yName] =
    mapping.kind === "bins"
      ? [getName("Bin low"), getName("Y")]
      : [getName("Label"), getName("Value")];
  // "Height (cm)" is the user's own name unless the first column has a fixed name too.
  const exportedX = parseExportedName(xName);
  if (!exportedX) return { xTitle: xName, yTitle: yName };
  return { xTitle: exportedX.title, yTitle: parseExportedName(yName)?.title ?? yName };
}
