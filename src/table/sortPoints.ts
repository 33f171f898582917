import type { DataPoint } from "@/projects/types";
import type { Task } from "@/tasks/task";

export type SortOrder = "ascending" | "descending";

/** One call of `Array.sort` on 100,000 points would block input, so runs are sorted and merged. */
const RUN_LENGTH = 1024;

/** Returns null when `points` are not in order of x, or have fewer than two different x. */
export function getSortOrder(points: readonly DataPoint[]): SortOrder | null {
  if (points.length < 2 || points[0].x === points[points.length - 1].x) return null;
  const isAscending = points[0].x < points[points.length - 1].x;
  let previousX = points[0].x;
  for (let index = 1; index < points.length; index++) {
    const { x } = points[index];
    if (isAscending ? x < previousX : x > previousX) return null;
    previousX = x;
  }
  return isAscending ? "ascending" : "descending";
}

function mergeRuns(first: DataPoint[], second: DataPoint[], direction: number): DataPoint[] {
  const mergedPoints: DataPoint[] = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length && secondIndex < second.length) {
    const isSecondNext = direction * second[secondIndex].x < direction * first[firstIndex].x;
    mergedPoints.push(isSecondNext ? second[secondIndex++] : first[firstIndex++]);
  }
  return mergedPoints.concat(first.slice(firstIndex), second.slice(secondIndex));
}

function* sortRun(points: readonly DataPoint[], direction: number): Task<DataPoint[], never> {
  yield;
  if (points.length <= RUN_LENGTH) {
    return [...points].sort((first, second) => direction * (first.x - second.x));
  }
  const middleIndex = Math.floor(points.length / 2);
  const first = yield* sortRun(points.slice(0, middleIndex), direction);
  const second = yield* sortRun(points.slice(middleIndex), direction);
  yield;
  return mergeRuns(first, second, direction);
}

/** Sorts by x, keeping the order of equal x. Returns `points` itself if no point moves. */
export function* sortPoints(
  points: readonly DataPoint[],
  order: SortOrder,
): Task<readonly DataPoint[], never> {
  const sortedPoints = yield* sortRun(points, order === "ascending" ? 1 : -1);
  yield;
  return sortedPoints.every((point, index) => point === points[index]) ? points : sortedPoints;
}
