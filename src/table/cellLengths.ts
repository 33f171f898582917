import { formatNumber } from "@/numbers/formatNumber";
import { createSplice } from "@/projects/history";
import type { DataPoint, ProjectContent } from "@/projects/types";
import { getNumberColumns, type FieldName, type NumberColumn } from "@/table/numberColumns";

/** Up to this many rows are all measured after every edit, so that columns can also shrink. */
const MAX_REMEASURED_ROW_COUNT = 5000;
/** Has the longest integer part of any value that `formatNumber` writes in fixed notation. */
const LONGEST_FIXED_VALUE = 1e14;

/** The length of the longest text in each column; 0 for a column without any. */
export interface CellLengths {
  readonly content: ProjectContent;
  readonly points: readonly DataPoint[];
  readonly decimals: number;
  readonly byField: Partial<Record<FieldName | "label", number>>;
}

/** Formats only the extremes: the largest magnitudes, and the smallest with its long exponent. */
function measureNumbers(
  points: readonly DataPoint[],
  { getValue }: NumberColumn,
  decimals: number,
): number {
  let min = Infinity;
  let max = -Infinity;
  let smallestMagnitude = Infinity;
  for (let index = 0; index < points.length; index++) {
    const value = getValue(points[index]);
    if (value === null) continue;
    if (value < min) min = value;
    if (value > max) max = value;
    const magnitude = value < 0 ? -value : value;
    if (magnitude < smallestMagnitude && magnitude > 0) smallestMagnitude = magnitude;
  }
  if (min > max) return 0;
  const fixedExtremes = [Math.max(min, -LONGEST_FIXED_VALUE), Math.min(max, LONGEST_FIXED_VALUE)];
  return [min, max, ...fixedExtremes, min < 0 ? -smallestMagnitude : smallestMagnitude]
    .filter(Number.isFinite)
    .reduce((length, value) => Math.max(length, formatNumber(value, decimals).length), 0);
}

function measureLabels(points: readonly DataPoint[]): number {
  let length = 0;
  for (let index = 0; index < points.length; index++) {
    const { label } = points[index];
    if (label.length > length) length = label.length;
  }
  return length;
}

/** In a large table, only the rows that changed since `previous` are measured. */
export function measureCells(
  content: ProjectContent,
  points: readonly DataPoint[],
  decimals: number,
  previous?: CellLengths,
): CellLengths {
  const isIncremental = points.length > MAX_REMEASURED_ROW_COUNT && previous?.decimals === decimals;
  const newPoints = isIncremental ? createSplice(previous.points, points).insertedPoints : points;
  const byField = isIncremental ? { ...previous.byField } : {};
  byField.label = Math.max(byField.label ?? 0, measureLabels(newPoints));
  for (const column of getNumberColumns(content)) {
    const length = measureNumbers(newPoints, column, decimals);
    byField[column.field] = Math.max(byField[column.field] ?? 0, length);
  }
  return { content, points, decimals, byField };
}
