import Papa from "papaparse";

import { CsvRefusalError, MAX_COLUMN_COUNT } from "@/csv/read/refusal";
import type { Delimiter, Row } from "@/csv/types";
import type { Task } from "@/tasks/task";

const CHUNK_LENGTH = 16_384;
/** The longest record, which bounds the search for a line end or a closing quote. */
const MAX_CHUNK_LENGTH = 1_048_576;
/** Above the 1,048,576 rows of a spreadsheet, which can save all of them below its data. */
const MAX_BLANK_ROW_COUNT = 1_100_000;

export interface SplitResult {
  readonly rows: Row[];
  /** Why the split stopped early. It is returned, because another delimiter may succeed. */
  readonly refusal: CsvRefusalError | null;
}

/**
 * Parses whole records from `start`. A chunk that ends inside a quoted cell is cut before that
 * record, or extended if that record is its first.
 */
function parseChunk(text: string, start: number, delimiter: Delimiter) {
  const options = { delimiter, newline: "\n" } as const;
  for (let length = CHUNK_LENGTH; ; length *= 2) {
    const end = text.indexOf("\n", start + length) + 1 || text.length;
    if (end - start > 2 * MAX_CHUNK_LENGTH) return null;
    const chunkText = text.slice(start, end);
    const { data, errors } = Papa.parse<string[]>(chunkText, options);
    const error = errors.at(0);
    if (error?.code !== "MissingQuotes" || end === text.length || length >= MAX_CHUNK_LENGTH) {
      return { records: data, error, end };
    }
    if (error.row) {
      const complete = Papa.parse<string[]>(chunkText, { ...options, preview: error.row });
      return { records: complete.data, error: undefined, end: start + complete.meta.cursor };
    }
  }
}

function cleanCell(cell: string): string {
  const text = cell.trim();
  // Papa Parse leaves the quotes of a cell that follows a delimiter and a space.
  const hasUnparsedQuotes = text.length < cell.length && /^ +"[^"]*"\s*$/.test(cell);
  return hasUnparsedQuotes ? text.slice(1, -1).trim() : text;
}

/** Cleans `cells` in place, and returns false for a blank row. */
function cleanRecord(cells: string[]): boolean {
  let hasContent = false;
  for (let index = 0; index < cells.length; index++) {
    const cell = cleanCell(cells[index]);
    cells[index] = cell;
    if (cell !== "") hasContent = true;
  }
  return hasContent;
}

function getLineNumber(text: string, offset: number): number {
  let lineNumber = 1;
  for (let index = text.indexOf("\n"); index !== -1 && index < offset; lineNumber++) {
    index = text.indexOf("\n", index + 1);
  }
  return lineNumber;
}

/** Splits `text`, whose lines end in "\n", into at most `maxRowCount` rows that are not blank. */
export function* splitRows(
  text: string,
  delimiter: Delimiter,
  maxRowCount: number,
): Task<SplitResult> {
  const rows: Row[] = [];
  let blankRowCount = 0;
  let start = 0;
  while (start < text.length) {
    const chunk = parseChunk(text, start, delimiter);
    if (!chunk) return { rows, refusal: new CsvRefusalError("tooManyColumns") };
    const { records, error, end } = chunk;
    const validRecordCount = error?.row ?? records.length;
    for (let index = 0; index < validRecordCount; index++) {
      const cells = delimiter === " " ? records[index].filter(Boolean) : records[index];
      if (cells.length > MAX_COLUMN_COUNT) {
        return { rows, refusal: new CsvRefusalError("tooManyColumns") };
      }
      if (cleanRecord(cells)) rows.push(cells);
      else blankRowCount++;
      if (rows.length === maxRowCount) return { rows, refusal: null };
    }
    if (blankRowCount > MAX_BLANK_ROW_COUNT) {
      return { rows, refusal: new CsvRefusalError("tooManyRows") };
    }
    if (error) {
      const lineNumber = getLineNumber(text, start + (error.index ?? 1) - 1);
      return { rows, refusal: new CsvRefusalError("brokenQuote", lineNumber) };
    }
    start = end;
    yield start / text.length;
  }
  return { rows, refusal: null };
}
