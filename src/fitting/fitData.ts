import type { FitData, Weighting } from "@/fitting/types";
import { sortItems } from "@/tasks/sortItems";
import { runTaskSync, type Task } from "@/tasks/task";

const POINTS_PER_STEP = 4096;

/** The finalizer of MurmurHash3: every input bit affects every output bit. */
function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return second ^ (second >>> 16);
}

/** Identifies the points. It sums a hash per point, so row order is irrelevant. */
export function* hashPoints(x: ArrayLike<number>, y: ArrayLike<number>): Task<string, never> {
  const point = new Float64Array(2);
  const words = new Int32Array(point.buffer);
  let firstSum = 0;
  let secondSum = 0;
  for (let index = 0; index < x.length; index++) {
    // Adding 0 turns -0 into 0.
    point[0] = x[index] + 0;
    point[1] = y[index] + 0;
    const xHash = mixBits(mixBits(words[1] + 1) ^ words[0]);
    const pointHash = mixBits(mixBits(xHash + words[3]) ^ words[2]);
    firstSum = (firstSum + pointHash) | 0;
    secondSum = (secondSum + Math.imul(pointHash, xHash | 1)) | 0;
    if (index % POINTS_PER_STEP === POINTS_PER_STEP - 1) yield;
  }
  const digest = [firstSum, secondSum].map((sum) => (sum >>> 0).toString(16).padStart(8, "0"));
  return `${x.length}-${digest.join("")}`;
}

/** `pointsHash` is the result of `hashPoints`. */
export function formatDataHash(pointsHash: string, weighting: Weighting): string {
  return `${weighting}-${pointsHash}`;
}

/** Identifies the points, in any order, and the weighting. */
export function computeDataHash(
  x: ArrayLike<number>,
  y: ArrayLike<number>,
  weighting: Weighting,
): string {
  return formatDataHash(runTaskSync(hashPoints(x, y)), weighting);
}

/** Returns the points in order of x, and then of y. */
export function* sortCoordinates(
  x: ArrayLike<number>,
  y: ArrayLike<number>,
): Task<Pick<FitData, "x" | "y">, never> {
  if (x.length !== y.length) {
    throw new RangeError(`x has ${x.length} values, but y has ${y.length}`);
  }
  const indices: number[] = [];
  for (let index = 0; index < x.length; index++) {
    if (!Number.isFinite(x[index]) || !Number.isFinite(y[index])) {
      throw new RangeError(`Point ${index} must be finite, received (${x[index]}, ${y[index]})`);
    }
    indices.push(index);
  }
  const order = yield* sortItems(
    indices,
    (first, second) => x[first] - x[second] || y[first] - y[second],
  );
  yield;

  const sortedX = new Float64Array(x.length);
  const sortedY = new Float64Array(x.length);
  for (let index = 0; index < x.length; index++) {
    sortedX[index] = x[order[index]] + 0;
    sortedY[index] = y[order[index]] + 0;
  }
  return { x: sortedX, y: sortedY };
}

/** Sorts and hashes the points without pausing. */
export function prepareFitData(
  x: ArrayLike<number>,
  y: ArrayLike<number>,
  weighting: Weighting,
): FitData {
  const sorted = runTaskSync(sortCoordinates(x, y));
  return { ...sorted, weighting, dataHash: computeDataHash(x, y, weighting) };
}

/** Returns the factor of each residual, or null if all are 1. */
export function computeWeights({ y, weighting }: FitData): Float64Array | null {
  return weighting === "relative" ? y.map((value) => 1 / Math.abs(value)) : null;
}
