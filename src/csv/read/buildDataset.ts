import { collectPoints } from "@/csv/read/collectPoints";
import { getAxisTitles, readMappedColumns, type MappedColumn } from "@/csv/read/mappedColumns";
import { createNotices, PREVIEW_ROW_COUNT, type ImportNotice } from "@/csv/read/notices";
import type { CsvMapping, CsvTable, Dataset, DatasetSeries, DateOrder } from "@/csv/types";
import { scaleProgress, type Task } from "@/tasks/task";

const MAX_SERIES_COUNT = 50;
const MAX_POINT_COUNT = 500_000;
const MAX_SLICE_COUNT = 1000;
const COLUMN_PROGRESS_SHARE = 0.7;

export interface ImportResult {
  /** Null when `problem` says why the mapping cannot be imported. */
  readonly dataset: Dataset | null;
  readonly problem: string | null;
  readonly importedRowCount: number;
  /** Includes the rows above the data. */
  readonly skippedRowCount: number;
  readonly notices: readonly ImportNotice[];
  /** By column index: the rows of the preview in which the column's cell is invalid. */
  readonly invalidRowIndexes: ReadonlyMap<number, readonly number[]>;
  readonly hasSummaryRows: boolean;
  /** Set when the dates can be read in either order: the order that was used. */
  readonly guessedDateOrder: DateOrder | null;
}

function findMappingProblem({ rows }: CsvTable, { kind, roles }: CsvMapping): string | null {
  if (kind === "categories" || kind === "slices") {
    if (kind === "slices" && rows.length > MAX_SLICE_COUNT) {
      return "A pie can have at most 1,000 slices. Choose another chart type.";
    }
    return roles.includes("Value") ? null : "Choose Value for a column of numbers.";
  }
  if (kind === "bins" && !(roles.includes("Bin low") && roles.includes("Bin high"))) {
    return "A histogram needs a Bin low column and a Bin high column.";
  }
  const yColumnCount = roles.filter((role) => role === "Y").length;
  if (yColumnCount === 0) return "Choose Y for a column of numbers.";
  return yColumnCount * rows.length > MAX_POINT_COUNT
    ? "A project can have at most 500,000 points. Choose fewer Y columns."
    : null;
}

function sumValues({ points }: DatasetSeries): number {
  return points.reduce((sum, point) => sum + point.y, 0);
}

function findDataProblem({ kind }: CsvMapping, series: readonly DatasetSeries[]): string | null {
  if (series.length === 0)
    return "No row can be imported. Check the delimiter, the header and the roles.";
  if (series.length > MAX_SERIES_COUNT) {
    return `A project can have at most ${MAX_SERIES_COUNT} series. Check the Series and Y columns.`;
  }
  if (kind !== "slices") return null;
  if (series[0].points.some((point) => point.y < 0)) {
    return "A pie can’t show negative values. Choose Bar chart.";
  }
  const total = sumValues(series[0]);
  return total > 0 && Number.isFinite(total)
    ? null
    : "These values don’t make a pie. Choose Bar chart.";
}

function convertToSlices(series: DatasetSeries): DatasetSeries {
  const total = sumValues(series);
  const points = series.points.map((point) => ({ ...point, y: point.y / total, value: point.y }));
  return { ...series, points };
}

function findInvalidPreviewRows(table: CsvTable, mapping: CsvMapping, column: MappedColumn) {
  const isOptional = mapping.kind === "points" && column.role === "Value";
  return table.rows.slice(0, PREVIEW_ROW_COUNT).flatMap((row, rowIndex) => {
    const isInvalid = Number.isNaN(column.values[rowIndex]) && !(isOptional && !row[column.index]);
    return isInvalid ? [rowIndex] : [];
  });
}

/** Applies `mapping` to every row of `table`. */
export function* buildDataset(table: CsvTable, mapping: CsvMapping): Task<ImportResult> {
  const mappingProblem = findMappingProblem(table, mapping);
  if (mappingProblem) {
    return {
      dataset: null,
      problem: mappingProblem,
      importedRowCount: 0,
      skippedRowCount: 0,
      notices: [],
      invalidRowIndexes: new Map(),
      hasSummaryRows: false,
      guessedDateOrder: null,
    };
  }
  const columns = yield* scaleProgress(readMappedColumns(table, mapping), 0, COLUMN_PROGRESS_SHARE);
  const collected = yield* scaleProgress(
    collectPoints(table, mapping, columns),
    COLUMN_PROGRESS_SHARE,
    1,
  );
  const series = [...collected.pointsByName]
    .map(([name, points]) => ({ name, points }))
    .filter(({ points }) => points.length > 0);
  const problem = findDataProblem(mapping, series);
  const skippedDataRowCount = [...collected.skippedRows.values()].reduce(
    (sum, { count }) => sum + count,
    0,
  );
  const dataset = problem
    ? null
    : {
        kind: mapping.kind,
        ...getAxisTitles(table, mapping, columns),
        series: mapping.kind === "slices" ? series.map(convertToSlices) : series,
      };
  return {
    dataset,
    problem,
    importedRowCount: table.rows.length - skippedDataRowCount,
    skippedRowCount: skippedDataRowCount + table.preambleRowCount,
    notices: createNotices(table, mapping, columns, collected),
    invalidRowIndexes: new Map(
      columns.map((column) => [column.index, findInvalidPreviewRows(table, mapping, column)]),
    ),
    hasSummaryRows: collected.hasSummaryRows,
    guessedDateOrder: columns.find((column) => column.time)?.time?.guess?.dateOrder ?? null,
  };
}
