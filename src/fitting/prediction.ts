import { getModel } from "@/fitting/catalog";
import {
  compileCurve,
  createSampleGrid,
  evaluateWithGradient,
  getStoredCurve,
} from "@/fitting/curve";
import { createEstimate } from "@/fitting/estimates";
import { countBelow, findExtremes } from "@/fitting/statistics";
import type { Estimate, FitResult, StoredCurve } from "@/fitting/types";

const SCAN_SAMPLE_COUNT = 2000;
const OUTSIDE_SAMPLE_COUNT = 400;
/** How far outside the data a solution is looked for, in multiples of the data's span. */
const OUTSIDE_DISTANCES = { xMin: 1e-6, xMax: 1e4 };
const MAX_EXTREMUM_COUNT = 50;
const ZOOM_COUNT = 8;
const ZOOM_SAMPLE_COUNT = 17;
/** An extremum within this fraction of a step from a grid point is that point. */
const ON_GRID_FRACTION = 1e-3;
const MAX_BISECTION_COUNT = 80;
/** A root's miss is below this fraction of the miss at its bracket; at a pole or a jump it is not. */
const MAX_RELATIVE_MISS = 1e-3;
const ROUNDING_LEVEL = 1e-13;

export interface Prediction {
  value: number;
  /** True if the x of the prediction is outside the fitted data. */
  isExtrapolated: boolean;
}

type Evaluate = (x: ArrayLike<number>) => Float64Array;

function isOutsideData({ xMin, xMax }: StoredCurve, x: number): boolean {
  return x < xMin || x > xMax;
}

/** Returns the fitted y at `x`, or null where the curve is undefined. */
export function predictY(fit: FitResult, x: number): (Estimate & Prediction) | null {
  const curve = getStoredCurve(fit);
  const { y, getGradient } = evaluateWithGradient(fit, [x]);
  if (!Number.isFinite(y[0])) return null;
  return {
    ...createEstimate(curve, y[0], getGradient(0)),
    isExtrapolated: isOutsideData(curve, x),
  };
}

/** Returns the x between `start` and `end` at which the curve crosses `y`, or null if it jumps. */
function bisectCrossing(evaluate: Evaluate, y: number, start: number, end: number): number | null {
  const [startMiss, endMiss] = evaluate([start, end]).map((value) => value - y);
  let low = start;
  let high = end;
  let miss = startMiss;
  for (let count = 0; count < MAX_BISECTION_COUNT && miss !== 0; count++) {
    const middle = (low + high) / 2;
    if (middle === low || middle === high) break;
    miss = evaluate([middle])[0] - y;
    if (miss === 0) return middle;
    if (Math.sign(miss) === Math.sign(startMiss)) low = middle;
    else high = middle;
  }
  if (!(Math.abs(miss) <= MAX_RELATIVE_MISS * Math.abs(endMiss - startMiss))) return null;
  return Math.abs(low) < ROUNDING_LEVEL * Math.abs(end - start) ? 0 : low;
}

/** Returns the solutions along `grid`, in its order. Where the curve is flat at `y` there is none. */
function findRoots(evaluate: Evaluate, y: number, grid: Float64Array): number[] {
  const signs = evaluate(grid).map((value) =>
    Math.abs(value - y) <= ROUNDING_LEVEL * Math.abs(y) ? 0 : Math.sign(value - y),
  );
  const roots: number[] = [];
  signs.forEach((sign, index) => {
    if (sign === 0 && signs[index - 1] !== 0 && signs[index + 1] !== 0) roots.push(grid[index]);
    if (sign * signs[index + 1] === -1) {
      const root = bisectCrossing(evaluate, y, grid[index], grid[index + 1]);
      if (root !== null) roots.push(root);
    }
  });
  return roots;
}

/** Adds the curve's extrema to `grid`, so that a solution near one is not stepped over. */
function addExtrema(evaluate: Evaluate, grid: Float64Array): Float64Array {
  const values = evaluate(grid);
  const extrema: number[] = [];
  for (let index = 1; index < grid.length - 1 && extrema.length < MAX_EXTREMUM_COUNT; index++) {
    const rise = values[index] - values[index - 1];
    if (!(rise * (values[index + 1] - values[index]) < 0)) continue;
    let [xMin, xMax] = [grid[index - 1], grid[index + 1]];
    for (let zoom = 0; zoom < ZOOM_COUNT; zoom++) {
      const x = createSampleGrid({ xMin, xMax, sampleCount: ZOOM_SAMPLE_COUNT, spacing: "linear" });
      const { minIndex, maxIndex } = findExtremes(evaluate(x));
      const bestIndex = rise > 0 ? maxIndex : minIndex;
      [xMin, xMax] = [x[bestIndex - 1] ?? xMin, x[bestIndex + 1] ?? xMax];
    }
    const extremum = (xMin + xMax) / 2;
    const isOnGrid =
      Math.abs(extremum - grid[index]) < ON_GRID_FRACTION * (grid[index + 1] - grid[index]);
    if (!isOnGrid) extrema.push(extremum);
  }
  return Float64Array.from([...grid, ...extrema]).sort();
}

/** Evenly spaced, and also log-spaced where the data spans decades. */
function createScanGrid({ xMin, xMax }: StoredCurve): Float64Array {
  const range = { xMin, xMax, sampleCount: SCAN_SAMPLE_COUNT + 1 };
  const evenGrid = createSampleGrid({ ...range, spacing: "linear" });
  if (xMin <= 0 || xMax < 100 * xMin) return evenGrid;
  const logGrid = createSampleGrid({ ...range, spacing: "log" });
  const switchX = xMax / 100;
  return Float64Array.from([
    ...logGrid.subarray(0, countBelow(logGrid, switchX)),
    ...evenGrid.subarray(countBelow(evenGrid, switchX)),
  ]);
}

/** Returns the x values that lead from `edge` away from the data, closing in on 0 on the way. */
function createOutwardGrid(edge: number, signedSpan: number): Float64Array {
  const range = {
    ...OUTSIDE_DISTANCES,
    sampleCount: OUTSIDE_SAMPLE_COUNT,
    spacing: "log",
  } as const;
  const grid = [edge, ...createSampleGrid(range).map((distance) => edge + distance * signedSpan)];
  const isTowardsZero = edge * signedSpan < 0;
  for (let halving = 1; isTowardsZero && halving <= 60; halving++) grid.push(edge / 2 ** halving);
  return Float64Array.from(new Set(grid)).sort(
    (first, second) => (first - second) * Math.sign(signedSpan),
  );
}

/** Returns every x within the data at which the curve equals `y`, or else the nearest outside it. */
export function solveForX(fit: FitResult, y: number): Prediction[] {
  const curve = getStoredCurve(fit);
  const evaluate = compileCurve(getModel(fit.modelId), curve);
  const toPrediction = (x: number) => ({ value: x, isExtrapolated: isOutsideData(curve, x) });
  const roots = findRoots(evaluate, y, addExtrema(evaluate, createScanGrid(curve)));
  if (roots.length > 0) return roots.map(toPrediction);

  const { xMin, xMax } = curve;
  const span = xMax - xMin || Math.abs(xMax);
  const [below] = findRoots(evaluate, y, createOutwardGrid(xMin, -span));
  const [above] = findRoots(evaluate, y, createOutwardGrid(xMax, span));
  const nearest = below === undefined || above - xMax < xMin - below ? above : below;
  return nearest === undefined ? [] : [toPrediction(nearest)];
}
