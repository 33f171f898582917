/** Warnings about a table that its file does not prove, in the user's words. */
import { hasOnlyYears } from "@/csv/read/headerNames";
import { SAMPLE_ROW_COUNT } from "@/csv/read/sample";
import type { CsvTable, Row } from "@/csv/types";

/** "1,5" in every row can be one decimal number or two integers. */
function describeCommaReading({ columns, hasHeader }: CsvTable, sample: readonly Row[]) {
  const lines = sample.map((row) => row.join(","));
  if (!lines.every((line) => /^-?\d+,(?:0|[1-9]\d*)$/.test(line))) return null;
  if (columns.length === 1) {
    return `${lines[0]} is read as one number. If it’s two, choose Comma as the delimiter.`;
  }
  return hasHeader
    ? null
    : `${lines[0]} is read as two numbers. If it’s one, choose Semicolon as the delimiter.`;
}

function describeYearRow({ hasHeader }: CsvTable, [firstRow, ...otherRows]: readonly Row[]) {
  return !hasHeader && hasOnlyYears(firstRow, otherRows)
    ? `“${firstRow.join(", ")}” is read as data. If it names the columns, turn on the header.`
    : null;
}

export function createLayoutWarnings(table: CsvTable): string[] {
  const sample = table.rows.slice(0, SAMPLE_ROW_COUNT);
  if (sample.length === 0) return [];
  const isCommaInDoubt = table.delimiter === (table.columns.length === 1 ? ";" : ",");
  return [
    isCommaInDoubt ? describeCommaReading(table, sample) : null,
    describeYearRow(table, sample),
  ].filter((text) => text !== null);
}
