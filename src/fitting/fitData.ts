import type { FitData, Weighting } from "@/fitting/types";

/** The finalizer of MurmurHash3: every input bit affects every output bit. */
function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return second ^ (second >>> 16);
}

/** Identifies the points and the weighting. It sums a hash per point, so row order is irrelevant. */
export function computeDataHash(
  x: ArrayLike<number>,
  y: ArrayLike<number>,
  weighting: Weighting,
): string {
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
  }
  const digest = [firstSum, secondSum].map((sum) => (sum >>> 0).toString(16).padStart(8, "0"));
  return `${weighting}-${x.length}-${digest.join("")}`;
}

export function prepareFitData(
  x: ArrayLike<number>,
  y: ArrayLike<number>,
  weighting: Weighting,
): FitData {
  if (x.length !== y.length) {
    throw new RangeError(`x has ${x.length} values, but y has ${y.length}`);
  }
  const order: number[] = [];
  let isSorted = true;
  const compareRows = (first: number, second: number) =>
    x[first] - x[second] || y[first] - y[second];
  for (let index = 0; index < x.length; index++) {
    if (!Number.isFinite(x[index]) || !Number.isFinite(y[index])) {
      throw new RangeError(`Point ${index} must be finite, received (${x[index]}, ${y[index]})`);
    }
    if (isSorted && index > 0) isSorted = compareRows(index - 1, index) <= 0;
    order.push(index);
  }
  if (!isSorted) order.sort(compareRows);

  const sortedX = new Float64Array(x.length);
  const sortedY = new Float64Array(x.length);
  for (let index = 0; index < x.length; index++) {
    sortedX[index] = x[order[index]] + 0;
    sortedY[index] = y[order[index]] + 0;
  }
  return { x: sortedX, y: sortedY, weighting, dataHash: computeDataHash(x, y, weighting) };
}

/** Returns the factor of each residual, or null if all are 1. */
export function computeWeights({ y, weighting }: FitData): Float64Array | null {
  return weighting === "relative" ? y.map((value) => 1 / Math.abs(value)) : null;
}
