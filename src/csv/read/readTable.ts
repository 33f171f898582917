import { classifyCell } from "@/csv/read/cells";
import { DELIMITERS, detectDelimiter } from "@/csv/read/detectDelimiter";
import { detectLayout } from "@/csv/read/detectLayout";
import { CsvRefusalError, MAX_ROW_COUNT } from "@/csv/read/refusal";
import { SAMPLE_ROW_COUNT } from "@/csv/read/sample";
import { splitRows } from "@/csv/read/splitRows";
import { isCompactDate } from "@/csv/read/timeCells";
import { unescapeFormula } from "@/csv/textCells";
import type { CsvColumn, CsvTable, Delimiter, Row, TableOptions } from "@/csv/types";
import type { Task } from "@/tasks/task";

/** A first line that tells Excel the delimiter. */
const DELIMITER_HINT_PATTERN = /^"?sep=(.)"?[,;\t ]*\n/i;
/** The kind of a column is that of most of its first cells that hold something. */
const KIND_SAMPLE_SIZE = 50;
/** The preamble is shorter than the sample, so this many rows prove that the limit is exceeded. */
const MAX_SPLIT_ROW_COUNT = MAX_ROW_COUNT + SAMPLE_ROW_COUNT + 1;

function detectColumnKind(rows: readonly Row[], columnIndex: number): CsvColumn["kind"] {
  const cells = { number: [] as string[], time: [] as string[], text: [] as string[] };
  let sampleSize = 0;
  for (let index = 0; index < rows.length && sampleSize < KIND_SAMPLE_SIZE; index++) {
    const cell = rows[index][columnIndex];
    const kind = cell ? classifyCell(cell) : "missing";
    if (kind === "missing") continue;
    cells[kind].push(cell);
    sampleSize++;
  }
  if (sampleSize === 0) return "empty";
  if (cells.number.length >= sampleSize / 2) {
    return columnIndex === 0 && cells.number.every(isCompactDate) ? "time" : "number";
  }
  if (cells.time.length >= sampleSize / 2) return "time";
  // A column of measurements can be mostly one marker, such as "ND" or "<LOD".
  return new Set(cells.number).size > new Set(cells.text).size ? "number" : "text";
}

/** Leaves out the last columns that have no name and no cell, which trailing delimiters add. */
function countUsedColumns(names: Row, rows: readonly Row[]): number {
  let usedCount = 1;
  for (const row of [names, ...rows]) {
    for (let index = usedCount; index < Math.min(row.length, names.length); index++) {
      if (row[index] !== "") usedCount = index + 1;
    }
    if (usedCount === names.length) break;
  }
  return usedCount;
}

/** Joins "Wavelength" and "(nm)", and drops the comment sign that NumPy or MATLAB puts first. */
function joinSpacedNames(words: Row): string[] {
  return words
    .join(" ")
    .replace(/^[#%] /, "")
    .split(/ (?![([])/);
}

function getColumnNames(header: Row, firstRow: Row | undefined, delimiter: Delimiter): string[] {
  const names = (delimiter === " " ? joinSpacedNames(header) : header).map(unescapeFormula);
  // NumPy writes its header as a comment.
  names[0] = names[0].replace(/^# (?!of\b)/, "");
  // R writes no name above its row names. With commas, the extra cell may be a split decimal.
  const hasRowNames =
    firstRow?.length === names.length + 1 &&
    (delimiter !== "," || firstRow.some((cell) => /\d\.\d+$/.test(cell))) &&
    firstRow.every(Boolean) &&
    classifyCell(firstRow[names.length]) === "number";
  return hasRowNames ? ["", ...names] : names;
}

/** Reads the text that `decodeText` returned. Throws `CsvRefusalError`. */
export function* readTable(text: string, options: TableOptions = {}): Task<CsvTable> {
  const hint = DELIMITER_HINT_PATTERN.exec(text.slice(0, 80));
  // The hint's line end stays, so that line numbers match the file.
  const body = hint ? text.slice(hint[0].length - 1) : text;
  const delimiter =
    options.delimiter ??
    DELIMITERS.find((candidate) => candidate === hint?.[1]) ??
    (yield* detectDelimiter(body));

  const { rows: allRows, refusal } = yield* splitRows(body, delimiter, MAX_SPLIT_ROW_COUNT);
  if (refusal) throw refusal;
  if (allRows.length === 0) throw new CsvRefusalError("empty");
  const layout = yield* detectLayout(allRows.slice(0, SAMPLE_ROW_COUNT), options.hasHeader);
  if (!layout) throw new CsvRefusalError("noNumbers");
  const { headerIndex, firstDataIndex, bodyWidth } = layout;
  const rows = allRows.slice(firstDataIndex);
  if (rows.length > MAX_ROW_COUNT) throw new CsvRefusalError("tooManyRows");

  const hasHeader = headerIndex !== null;
  const names = hasHeader
    ? getColumnNames(allRows[headerIndex], rows[0], delimiter)
    : new Array<string>(bodyWidth).fill("");
  const columns: CsvColumn[] = [];
  for (const name of names.slice(0, countUsedColumns(names, rows))) {
    columns.push({ name, kind: detectColumnKind(rows, columns.length) });
    yield;
  }
  const preambleRowCount = firstDataIndex - (hasHeader ? 1 : 0);
  return { delimiter, hasHeader, columns, rows, preambleRowCount };
}
