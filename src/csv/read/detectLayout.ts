/**
 * Finds the header and the first data row below any title, metadata and unit rows. The body is the
 * most common pattern of value columns; the header is the row of names nearest above it.
 */
import { isValueKind, type CellKind } from "@/csv/read/cells";
import { isNumericHeader, isUnitRow } from "@/csv/read/headerNames";
import { classifyRow, findMode } from "@/csv/read/sample";
import type { Row } from "@/csv/types";
import type { Task } from "@/tasks/task";

export interface Layout {
  readonly headerIndex: number | null;
  readonly firstDataIndex: number;
  /** The most common number of cells in a data row. */
  readonly bodyWidth: number;
}

interface SampleRow {
  readonly cells: Row;
  readonly kinds: readonly CellKind[];
}

const QUALIFIED_NUMBER_PATTERN = /^(?:[<>≤≥~≈]|approx\.?|about|ca\.) ?-?[\d.,]+$/i;
/** Up to this many rows of numbers above the header are settings, such as the size of the table. */
const MAX_NUMERIC_PREAMBLE_ROW_COUNT = 2;

function getValueIndexes({ kinds }: SampleRow): number[] {
  return kinds.flatMap((kind, index) => (isValueKind(kind) ? [index] : []));
}

/** The squared weight keeps a long list of "name,number" settings from outvoting a short table. */
function findValueIndexes(sample: readonly SampleRow[]): number[] {
  const patterns = sample.map((row) => getValueIndexes(row).join()).filter(Boolean);
  const pattern = findMode(patterns, (key) => key.split(",").length ** 2);
  return pattern?.split(",").map(Number) ?? [];
}

/** True for a row of column names, and false for a title or a comment, which fills fewer cells. */
function isNameRow({ cells, kinds }: SampleRow, bodyWidth: number): boolean {
  if (kinds.some(isValueKind) || !kinds.includes("text")) return false;
  if (cells[0].startsWith("#") && cells.length < bodyWidth) return false;
  return bodyWidth === 1 || cells.slice(1).some(Boolean);
}

/** Returns the indexes of the rows of column names, and of the first row of the body. */
function locateRows(sample: readonly SampleRow[], valueIndexes: readonly number[]) {
  const isBodyRow = ({ kinds }: SampleRow) =>
    valueIndexes.some((index) => isValueKind(kinds[index])) &&
    valueIndexes.every((index) => kinds[index] !== "text");
  // "Coal,n/a" and "Coal,<0.5" are data rows without a value.
  const hasInvalidValue = ({ cells, kinds }: SampleRow) =>
    valueIndexes.every((index) => cells[index] && kinds[index] === "missing") ||
    valueIndexes.some((index) => QUALIFIED_NUMBER_PATTERN.test(cells[index] ?? ""));
  const bodyWidth = findMode(sample.filter(isBodyRow).map((row) => row.cells.length)) ?? 1;
  const nameIndexes = sample.flatMap((row, index) =>
    isNameRow(row, bodyWidth) && !hasInvalidValue(row) ? [index] : [],
  );

  let bodyIndex = sample.findIndex(isBodyRow);
  // Above the header of a table of labels and values, "Gain,2" has the pattern of a data row.
  const canBeSettings =
    valueIndexes.length === 1 ||
    (nameIndexes[0] - bodyIndex <= MAX_NUMERIC_PREAMBLE_ROW_COUNT &&
      new Set(sample[nameIndexes[0]].cells).size >= bodyWidth);
  if (canBeSettings && bodyWidth > 1 && nameIndexes[0] > bodyIndex) {
    const laterIndex = sample.findIndex((row, index) => index > nameIndexes[0] && isBodyRow(row));
    const isLongerBelow = sample.length - laterIndex >= nameIndexes[0] - bodyIndex;
    if (laterIndex !== -1 && isLongerBelow) bodyIndex = laterIndex;
  }
  // A row that starts with a number is data, even if it has text in a later value column.
  const isDirtyRow = ({ cells, kinds }: SampleRow) =>
    cells.length === bodyWidth && isValueKind(kinds[0]);
  while (bodyIndex > 0 && isDirtyRow(sample[bodyIndex - 1])) bodyIndex--;
  return { bodyWidth, bodyIndex, nameIndexes: nameIndexes.filter((index) => index < bodyIndex) };
}

/** Origin and data loggers write names, then units, and sometimes comments on a few columns. */
function findHeaderIndex(sample: readonly SampleRow[], nameIndexes: readonly number[]): number {
  const lastIndex = nameIndexes[nameIndexes.length - 1];
  const isUnitRowBelowNames = (index: number) =>
    nameIndexes.includes(index) &&
    nameIndexes.includes(index - 1) &&
    isUnitRow(sample[index].cells);
  if (isUnitRowBelowNames(lastIndex)) return lastIndex - 1;
  const isCommentRow = sample[lastIndex].cells.includes("") && isUnitRowBelowNames(lastIndex - 1);
  return isCommentRow ? lastIndex - 2 : lastIndex;
}

function findHeader(sample: readonly SampleRow[], valueIndexes: readonly number[]): Layout {
  const { bodyWidth, bodyIndex, nameIndexes } = locateRows(sample, valueIndexes);
  const rowAbove = bodyIndex > 0 ? sample[bodyIndex - 1] : null;
  const lastNameIndex = nameIndexes.at(-1);
  // Instruments end a list of settings with a marker line, such as "XYDATA", and write no names.
  const isBelowMarker = bodyWidth > 1 && rowAbove?.cells.length === 1 && lastNameIndex !== 0;

  if (lastNameIndex !== undefined && !isBelowMarker) {
    const headerIndex = findHeaderIndex(sample, nameIndexes);
    return { headerIndex, firstDataIndex: lastNameIndex + 1, bodyWidth };
  }
  // Names mixed with numbers, such as "time,10,20".
  if (rowAbove?.cells.length === bodyWidth && rowAbove.kinds.some(isValueKind)) {
    return { headerIndex: bodyIndex - 1, firstDataIndex: bodyIndex, bodyWidth };
  }
  const [firstRow, ...otherRows] = sample.slice(bodyIndex).map(({ cells }) => cells);
  return isNumericHeader(firstRow, otherRows)
    ? { headerIndex: bodyIndex, firstDataIndex: bodyIndex + 1, bodyWidth }
    : { headerIndex: null, firstDataIndex: bodyIndex, bodyWidth };
}

/** `hasHeader` overrides the detection. Returns null when `rows` hold no number. */
export function* detectLayout(rows: readonly Row[], hasHeader?: boolean): Task<Layout | null> {
  const sample: SampleRow[] = [];
  for (const cells of rows) {
    sample.push({ cells, kinds: classifyRow(cells) });
    yield;
  }
  const valueIndexes = findValueIndexes(sample);
  if (valueIndexes.length === 0) return null;
  const layout = findHeader(sample, valueIndexes);
  const { headerIndex, firstDataIndex } = layout;
  if (hasHeader === true && headerIndex === null) {
    return { ...layout, headerIndex: firstDataIndex, firstDataIndex: firstDataIndex + 1 };
  }
  if (hasHeader === false && headerIndex !== null) {
    return { ...layout, headerIndex: null, firstDataIndex: headerIndex };
  }
  return layout;
}
