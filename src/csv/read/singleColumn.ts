/** Tells a single column of numbers such as "1,5" or "1 200" from two columns of integers. */
import { classifyCell } from "@/csv/read/cells";
import type { Delimiter, Row } from "@/csv/types";

/** Fewer rows are often evenly spaced by chance. */
const MIN_SEQUENCE_LENGTH = 4;

/** True if the first cells advance in equal steps, as a column of X values does. */
function startsWithSequence(rows: readonly Row[]): boolean {
  if (rows.length < MIN_SEQUENCE_LENGTH) return false;
  const steps = rows.slice(1).map((row, index) => Number(row[0]) - Number(rows[index][0]));
  return steps[0] !== 0 && steps.every((step) => step === steps[0]);
}

/** True if `rows` are one column of numbers, split at their decimal commas or digit groups. */
export function isSplitSingleColumn(rows: readonly Row[], delimiter: Delimiter): boolean {
  const isNumber = (row: Row) => classifyCell(row.join(delimiter)) === "number";
  const firstNumberIndex = rows.findIndex(isNumber);
  if (firstNumberIndex === -1) return false;
  const splitRows = rows.slice(firstNumberIndex).filter((row) => row.length > 1);
  if (splitRows.length === 0 || !splitRows.every(isNumber)) return false;
  const rowAbove = firstNumberIndex > 0 ? rows[firstNumberIndex - 1] : null;
  if (rowAbove && rowAbove.length > 1) return false;

  const hasWholeNumber = rows
    .slice(firstNumberIndex)
    .some((row) => row.length === 1 && isNumber(row));
  const hasLeadingZero = splitRows.some((row) => /^0\d/.test(row[1]));
  const hasOnlyHalves = splitRows.length > 1 && splitRows.every((row) => row[1] === "5");
  if (hasWholeNumber || hasLeadingZero || hasOnlyHalves) return true;
  // A lone cell above the numbers is either their name, or the title of two unnamed columns.
  return rowAbove !== null && !startsWithSequence(splitRows);
}
