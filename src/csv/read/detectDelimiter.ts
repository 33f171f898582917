/**
 * Chooses the delimiter under which the most digits lie in cells that are wholly a number or a
 * time. Counting cells, as Papa Parse does, splits "1,5;2,5" at its decimal commas.
 */
import { isValueKind, type CellKind } from "@/csv/read/cells";
import { classifyRow, SAMPLE_ROW_COUNT } from "@/csv/read/sample";
import { isSplitSingleColumn } from "@/csv/read/singleColumn";
import { splitRows } from "@/csv/read/splitRows";
import type { Delimiter, Row } from "@/csv/types";
import { scaleProgress, type Task } from "@/tasks/task";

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

/** Text and timestamps contain spaces, so only numbers, after an optional row name, count. */
function isSpacedRow(kinds: readonly CellKind[]): boolean {
  const valueKinds = kinds[0] === "text" ? kinds.slice(1) : kinds;
  return (
    valueKinds.length > 1 && valueKinds.every((kind) => kind === "number" || kind === "missing")
  );
}

function scoreRow(row: Row, delimiter: Delimiter): number {
  const kinds = classifyRow(row);
  if (delimiter === " " && !isSpacedRow(kinds)) return 0;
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

export function* detectDelimiter(text: string): Task<Delimiter> {
  let best: Candidate = { delimiter: ",", rows: [], score: 0 };
  for (const delimiter of DELIMITERS) {
    const { rows } = yield* scaleProgress(splitRows(text, delimiter, SAMPLE_ROW_COUNT), 0, 0);
    let score = 0;
    for (const row of rows) {
      score += scoreRow(row, delimiter);
      yield;
    }
    if (delimiter !== " " && hasMatchingHeader(rows)) score *= MATCHING_HEADER_FACTOR;
    if (score > best.score) best = { delimiter, rows, score };
  }
  const isPartOfNumbers = best.delimiter === "," || best.delimiter === " ";
  return isPartOfNumbers && isSplitSingleColumn(best.rows, best.delimiter) ? ";" : best.delimiter;
}
