import type { Row } from "@/csv/types";
import type { Task } from "@/tasks/task";

export const ROWS_PER_STEP = 1024;
/** A lead of this many cells decides between two notations without reading further. */
const DECISIVE_LEAD = 25;

export interface NotationVote<Notation> {
  /** The notation that alone reads more cells. Null when no cell tells them apart. */
  readonly winner: Notation | null;
  /** The first cell that both notations read, with different results. */
  readonly ambiguousCell: string | null;
}

/** Decides which of two notations a column uses. `parseCell` returns null for an invalid cell. */
export function* voteOnNotation<Notation>(
  rows: readonly Row[],
  columnIndex: number,
  [first, second]: readonly [Notation, Notation],
  parseCell: (cell: string, notation: Notation) => number | null,
  affectedCellPattern: RegExp,
): Task<NotationVote<Notation>> {
  let lead = 0;
  let ambiguousCell: string | null = null;
  for (let index = 0; index < rows.length && Math.abs(lead) < DECISIVE_LEAD; index++) {
    if (index % ROWS_PER_STEP === ROWS_PER_STEP - 1) yield;
    const cell = rows[index][columnIndex];
    if (!cell || !affectedCellPattern.test(cell)) continue;
    const firstValue = parseCell(cell, first);
    const secondValue = parseCell(cell, second);
    if (firstValue === secondValue) continue;
    if (secondValue === null) lead++;
    else if (firstValue === null) lead--;
    else ambiguousCell ??= cell;
  }
  if (lead === 0) return { winner: null, ambiguousCell };
  return { winner: lead > 0 ? first : second, ambiguousCell };
}

/** Returns one value per row, with NaN where `parseRow` returns null. */
export function* mapRowsToValues(
  rows: readonly Row[],
  parseRow: (row: Row) => number | null,
): Task<Float64Array> {
  const values = new Float64Array(rows.length);
  for (let index = 0; index < rows.length; index++) {
    values[index] = parseRow(rows[index]) ?? NaN;
    if (index % ROWS_PER_STEP === ROWS_PER_STEP - 1) yield index / rows.length;
  }
  return values;
}
