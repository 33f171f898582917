import type { CollectedPoints, SkipReason } from "@/csv/read/collectPoints";
import { createLayoutWarnings } from "@/csv/read/layoutWarnings";
import { getColumnName, type MappedColumn } from "@/csv/read/mappedColumns";
import type { CsvMapping, CsvTable } from "@/csv/types";
import { describeCount } from "@/numbers/describeCount";

export const PREVIEW_ROW_COUNT = 20;

const MAX_QUOTE_LENGTH = 40;
const FIRST_DATE_PARTS = { dayFirst: "day", monthFirst: "month", yearFirst: "year" };

/** Something that the user should know before importing, in their words. */
export interface ImportNotice {
  readonly tone: "info" | "warning";
  readonly text: string;
}

function describeReason(reason: SkipReason, table: CsvTable, isXTime: boolean): string {
  if (reason === "summary") return "totals and averages aren’t data points";
  if (reason === "binOrder") return "Bin low isn’t below Bin high";
  if (reason === "missingCells") return "a value is missing, and spaces don’t show which one";
  if (reason === "extraCells") {
    const reference = table.hasHeader ? "the header" : "the other rows";
    return `there are more cells than in ${reference}. Look for a delimiter inside a number or a label`;
  }
  return reason === "X" && isXTime ? "X isn’t a date or a time" : `${reason} isn’t a number`;
}

/** Shows a row that is below the preview. */
function quoteRow({ rows, delimiter }: CsvTable, rowIndex: number): string {
  const line = rows[rowIndex].join(delimiter).replace(/\s+/g, " ");
  const text = line.length > MAX_QUOTE_LENGTH ? `${line.slice(0, MAX_QUOTE_LENGTH)}…` : line;
  return ` See data row ${(rowIndex + 1).toLocaleString("en-US")}: “${text}”.`;
}

function describeColumn(table: CsvTable, { index, numberGuess, time }: MappedColumn) {
  const notices: ImportNotice[] = [];
  if (numberGuess) {
    const reading = `In “${getColumnName(table, index)}”, ${numberGuess.cell} is read as ${numberGuess.value}.`;
    notices.push({
      tone: "warning",
      text: `${reading} If that’s wrong, set the decimal separator.`,
    });
  }
  if (time?.guess) {
    const firstPart = FIRST_DATE_PARTS[time.guess.dateOrder];
    const reading = `${time.guess.cell} is read with the ${firstPart} first.`;
    notices.push({ tone: "warning", text: `${reading} If that’s wrong, change the date order.` });
  }
  if (time)
    notices.push({ tone: "info", text: `X is the time in ${time.unit} since ${time.origin}.` });
  return notices;
}

/** Lists everything that the import leaves out, guesses or derives. */
export function createNotices(
  table: CsvTable,
  mapping: CsvMapping,
  columns: readonly MappedColumn[],
  { skippedRows, skippedCellCount, furtherTableNames }: CollectedPoints,
): ImportNotice[] {
  const notices = createLayoutWarnings(table).map((text): ImportNotice => ({
    tone: "warning",
    text,
  }));
  const isXTime = columns.some((column) => column.time);
  for (const [reason, { count, firstRowIndex }] of skippedRows) {
    const summary = `${describeCount(count, "row")} will be skipped: ${describeReason(reason, table, isXTime)}.`;
    const location = firstRowIndex < PREVIEW_ROW_COUNT ? "" : quoteRow(table, firstRowIndex);
    notices.push({ tone: "warning", text: summary + location });
  }
  if (skippedCellCount > 0) {
    const text = `${describeCount(skippedCellCount, "cell")} without a number will be left out.`;
    notices.push({ tone: "warning", text });
  }
  if (furtherTableNames.length > 0) {
    const names = furtherTableNames.map((name) => `“${name}”`).join(", ");
    const text = `Rows below another header become a series of their own: ${names}.`;
    notices.push({ tone: "warning", text });
  }
  notices.push(...columns.flatMap((column) => describeColumn(table, column)));
  if (table.preambleRowCount > 0) {
    const text = `${describeCount(table.preambleRowCount, "row")} above the data will be skipped.`;
    notices.push({ tone: "info", text });
  }
  if (mapping.kind === "points" && !mapping.roles.includes("X")) {
    notices.push({ tone: "info", text: "No column is X, so X is the row number: 1, 2, 3…" });
  }
  return notices;
}
