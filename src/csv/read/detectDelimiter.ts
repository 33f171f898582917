/**
 * Chooses the delimiter under which the most digits lie in cells that are wholly a number or a
 * time. Counting cells, as Papa Parse does, splits "1,5;2,5" at its decimal commas.
 */
import { classifyCell, isValueKind } from "@/csv/read/cells";
import { classifyRow, SAMPLE_ROW_COUNT } from "@/csv/read/sample";
import { splitRows } from "@/csv/read/splitRows";
import type { Delimiter, Row } from "@/csv/types";
import { runTaskSync, type Task } from "@/tasks/task";

/** In order of preference. */
export const DELIMITERS: readonly Delimiter[] = [",", ";", "\t", " "];

/** A quote beside a delimiter usually stays in a cell because the row was split elsewhere. */
const UNSPLIT_QUOTE_PATTERN = /[,;\t]"|"[,;\t]/;
const UNSPLIT_QUOTE_FACTOR = 0.25;
/** Applies when the first row is a header with as many cells as the second. */
const MATCHING_HEADER_FACTOR = 2;

interface Candidate {
  readonly delimiter: Delimiter;
  readonly rows: readonly Row[];
  readonly score: number;
}

function scoreRow(row: Row, delimiter: Delimiter): number {
  const kinds = classifyRow(row);
  // Text and timestamps contain spaces, so only rows of numbers count for that delimiter.
  if (delimiter === " " && kinds.some((kind) => kind === "text" || kind === "time")) return 0;
  let digitCount = 0;
  let factor = 1;
  for (let index = 0; index < kinds.length; index++) {
    if (isValueKind(kinds[index])) digitCount += row[index].replace(/\D/g, "").length;
    else if (UNSPLIT_QUOTE_PATTERN.test(row[index])) factor = UNSPLIT_QUOTE_FACTOR;
  }
  // Half a digit makes "1,2" two cells and not one number.
  return factor * (digitCount > 0 && row.length > 1 ? digitCount + 0.5 : digitCount);
}

function hasMatchingHeader(rows: readonly Row[]): boolean {
  if (rows.length < 2 || rows[0].length < 2 || rows[0].length !== rows[1].length) return false;
  if (rows[0].some((cell) => cell.includes("\t"))) return false;
  return classifyRow(rows[0]).every((kind) => kind === "text");
}

/** True if the rows are one column of numbers, split at their decimal commas or digit groups. */
function isSplitSingleColumn({ delimiter, rows }: Candidate): boolean {
  const lines = rows.map((row) => row.join(delimiter));
  const firstNumberIndex = lines.findIndex((line) => classifyCell(line) === "number");
  const dataRows = rows.slice(firstNumberIndex);
  const hasOtherRows = lines
    .slice(firstNumberIndex)
    .some((line) => line.includes(delimiter) && classifyCell(line) !== "number");
  if (firstNumberIndex === -1 || hasOtherRows) return false;
  if (dataRows.every((row) => row.length === 1)) return false;
  if (firstNumberIndex > 0) return rows[firstNumberIndex - 1].length === 1;
  return dataRows.some((row) => row.length === 1 || /^0\d/.test(row[1]));
}

export function* detectDelimiter(text: string): Task<Delimiter> {
  let best: Candidate = { delimiter: ",", rows: [], score: 0 };
  for (const delimiter of DELIMITERS) {
    const { rows } = runTaskSync(splitRows(text, delimiter, SAMPLE_ROW_COUNT));
    let score = 0;
    for (const row of rows) {
      score += scoreRow(row, delimiter);
      yield;
    }
    if (delimiter !== " " && hasMatchingHeader(rows)) score *= MATCHING_HEADER_FACTOR;
    if (score > best.score) best = { delimiter, rows, score };
  }
  const isPartOfNumbers = best.delimiter === "," || best.delimiter === " ";
  return isPartOfNumbers && isSplitSingleColumn(best) ? ";" : best.delimiter;
}
