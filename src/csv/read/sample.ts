import { classifyCell, type CellKind } from "@/csv/read/cells";
import type { Row } from "@/csv/types";

/** The delimiter and the header are detected in this many leading rows and columns. */
export const SAMPLE_ROW_COUNT = 300;
export const SAMPLE_COLUMN_COUNT = 24;

export function classifyRow(row: Row): CellKind[] {
  return row.slice(0, SAMPLE_COLUMN_COUNT).map(classifyCell);
}

/** Returns the key with the largest total weight; of equal ones, the key that reached it last. */
export function findMode<Key>(keys: readonly Key[], getWeight: (key: Key) => number = () => 1) {
  const totals = new Map<Key, number>();
  let mode: Key | undefined;
  let maxTotal = 0;
  for (const key of keys) {
    const total = (totals.get(key) ?? 0) + getWeight(key);
    totals.set(key, total);
    if (total >= maxTotal) [mode, maxTotal] = [key, total];
  }
  return mode;
}
