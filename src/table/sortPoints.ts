import type { DataPoint } from "@/projects/types";
import { sortItems } from "@/tasks/sortItems";
import type { Task } from "@/tasks/task";

export type SortOrder = "ascending" | "descending";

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

/** Sorts by x, keeping the order of equal x. Returns `points` itself if no point moves. */
export function* sortPoints(
  points: readonly DataPoint[],
  order: SortOrder,
): Task<readonly DataPoint[], never> {
  const direction = order === "ascending" ? 1 : -1;
  const sortedPoints = yield* sortItems(
    points,
    (first, second) => direction * (first.x - second.x),
  );
  yield;
  return sortedPoints.every((point, index) => point === points[index]) ? points : sortedPoints;
}
