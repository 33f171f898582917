/**
 * Connected components with 8-connectivity. Each row is reduced to runs of pixels at or above a
 * threshold, and union-find joins runs that touch in consecutive rows, so the cost beyond one scan
 * is proportional to the number of runs.
 */
import type { GrayImage } from "@/detection/image/grayImage";
import { processRows } from "@/detection/image/processRows";
import type { Task } from "@/tasks/task";

const RUNS_PER_CHUNK = 4096;

/** `right`, `bottom` and each run's end are exclusive. */
export interface Component {
  left: number;
  top: number;
  right: number;
  bottom: number;
  area: number;
  /** Triples of row, start column and end column, in scan order. */
  runs: number[];
}

function appendRuns({ width, data }: GrayImage, threshold: number, row: number, runs: number[]) {
  const rowStart = row * width;
  const rowEnd = rowStart + width;
  for (let index = rowStart; index < rowEnd; index++) {
    if (data[index] < threshold) continue;
    const start = index;
    while (index < rowEnd && data[index] >= threshold) index++;
    runs.push(row, start - rowStart, index - rowStart);
  }
}

function findRoot(parents: number[], runIndex: number): number {
  let root = runIndex;
  while (parents[root] !== root) {
    parents[root] = parents[parents[root]];
    root = parents[root];
  }
  return root;
}

/** Joins the runs from `firstRun` on with those of the previous row, from `firstUpperRun` on. */
function joinRuns(runs: number[], parents: number[], firstUpperRun: number, firstRun: number) {
  let firstCandidate = firstUpperRun;
  for (let run = firstRun; run * 3 < runs.length; run++) {
    parents.push(run);
    const start = runs[run * 3 + 1];
    const end = runs[run * 3 + 2];
    while (firstCandidate < firstRun && runs[firstCandidate * 3 + 2] < start) firstCandidate++;
    for (let upper = firstCandidate; upper < firstRun && runs[upper * 3 + 1] <= end; upper++) {
      const upperRoot = findRoot(parents, upper);
      const root = findRoot(parents, run);
      if (upperRoot < root) parents[root] = upperRoot;
      else parents[upperRoot] = root;
    }
  }
}

/** Returns the components of the pixels that are at least `threshold`, in scan order. */
export function* findComponents(image: GrayImage, threshold = 1): Task<Component[]> {
  const runs: number[] = [];
  const parents: number[] = [];
  let firstUpperRun = 0;
  yield* processRows(image, (startRow, endRow) => {
    for (let row = startRow; row < endRow; row++) {
      const firstRun = parents.length;
      appendRuns(image, threshold, row, runs);
      joinRuns(runs, parents, firstUpperRun, firstRun);
      firstUpperRun = firstRun;
    }
  });

  const componentsByRoot = new Map<number, Component>();
  for (let run = 0; run < parents.length; run++) {
    const row = runs[run * 3];
    const start = runs[run * 3 + 1];
    const end = runs[run * 3 + 2];
    const root = findRoot(parents, run);
    let component = componentsByRoot.get(root);
    if (!component) {
      component = { left: start, top: row, right: end, bottom: row, area: 0, runs: [] };
      componentsByRoot.set(root, component);
    }
    if (start < component.left) component.left = start;
    if (end > component.right) component.right = end;
    component.bottom = row + 1;
    component.area += end - start;
    component.runs.push(row, start, end);
    if (run % RUNS_PER_CHUNK === 0) yield;
  }
  return [...componentsByRoot.values()];
}
