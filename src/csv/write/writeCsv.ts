import { formatTextCell } from "@/csv/textCells";
import type { Dataset, DatasetPoint } from "@/csv/types";
import { getDatasetColumns, type OutputColumn } from "@/csv/write/datasetColumns";
import { formatNumber } from "@/numbers/formatNumber";
import type { DecimalSeparator } from "@/numbers/parseDecimal";
import type { Task } from "@/tasks/task";

export type ExportDelimiter = "," | ";" | "\t";

export interface CsvFormat {
  readonly delimiter: ExportDelimiter;
  readonly decimalSeparator: DecimalSeparator;
  readonly decimals: number;
}

const ROWS_PER_STEP = 512;

function formatRow(
  columns: readonly OutputColumn[],
  point: DatasetPoint,
  seriesName: string,
  { delimiter, decimalSeparator, decimals }: CsvFormat,
): string {
  let line = "";
  for (let index = 0; index < columns.length; index++) {
    if (index > 0) line += delimiter;
    const cell = columns[index].getCell(point, seriesName);
    if (typeof cell === "number") {
      const text = formatNumber(cell, decimals);
      line += decimalSeparator === "." ? text : text.replace(".", decimalSeparator);
    } else if (cell) {
      line += formatTextCell(cell);
    }
  }
  return line;
}

export function countRows(dataset: Dataset): number {
  return dataset.series.reduce((count, { points }) => count + points.length, 0);
}

/** Returns a header and one line per point, up to `maxRowCount` of them, each ending in "\n". */
export function* writeCsv(
  dataset: Dataset,
  format: CsvFormat,
  maxRowCount = Infinity,
): Task<string> {
  if (format.delimiter === format.decimalSeparator) {
    throw new RangeError(
      `delimiter and decimalSeparator must differ, received "${format.delimiter}"`,
    );
  }
  const columns = getDatasetColumns(dataset);
  const rowCount = countRows(dataset);
  const lines = [columns.map(({ name }) => formatTextCell(name)).join(format.delimiter)];
  for (const { name, points } of dataset.series) {
    for (let index = 0; index < points.length && lines.length <= maxRowCount; index++) {
      lines.push(formatRow(columns, points[index], name, format));
      if (lines.length % ROWS_PER_STEP === 0) yield lines.length / (rowCount + 1);
    }
  }
  return `${lines.join("\n")}\n`;
}
