/** Smaller stand-ins for the data, on which the search for a solution is cheap. */
import type { WeightedPoints } from "@/fitting/models/types";
import type { Task } from "@/tasks/task";

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

interface Bin {
  start: number;
  end: number;
  meanX: number;
  meanY: number;
  squaredWeight: number;
  /** The weighted sum of squares of y about `meanY`. */
  scatter: number;
}

export function summarizeBin({ x, y, weights }: WeightedPoints, start: number, end: number): Bin {
  let squaredWeight = 0;
  let meanX = 0;
  let meanY = 0;
  let scatter = 0;
  for (let index = start; index < end; index++) {
    const weight = weights ? weights[index] * weights[index] : 1;
    const previousWeight = squaredWeight;
    squaredWeight += weight;
    const share = weight / squaredWeight;
    const deviation = y[index] - meanY;
    meanX += share * (x[index] - meanX);
    meanY += share * deviation;
    scatter += share * previousWeight * deviation * deviation;
  }
  return { start, end, meanX, meanY, squaredWeight, scatter };
}

/**
 * Averages neighbouring points into at most `binCount` weighted points. Half of the bins hold equal
 * counts; the rest come from halving the bin in which y varies most, which resolves narrow peaks.
 */
export function* averagePoints(
  points: WeightedPoints,
  binCount: number,
): Task<WeightedPoints, never> {
  const pointCount = points.x.length;
  if (pointCount <= binCount) return points;
  const bins: Bin[] = [];
  const evenCount = binCount / 2;
  for (let index = 0; index < evenCount; index++) {
    const start = Math.floor((index * pointCount) / evenCount);
    bins.push(summarizeBin(points, start, Math.floor(((index + 1) * pointCount) / evenCount)));
    yield;
  }
  while (bins.length < binCount) {
    let widestIndex = 0;
    for (let index = 1; index < bins.length; index++) {
      if (bins[index].scatter > bins[widestIndex].scatter) widestIndex = index;
    }
    const { start, end, scatter } = bins[widestIndex];
    if (!(scatter > 0)) break;
    const middle = (start + end) >> 1;
    const halves = [summarizeBin(points, start, middle), summarizeBin(points, middle, end)];
    bins.splice(widestIndex, 1, ...halves);
    yield;
  }
  return {
    x: Float64Array.from(bins, (bin) => bin.meanX),
    y: Float64Array.from(bins, (bin) => bin.meanY),
    weights: Float64Array.from(bins, (bin) => Math.sqrt(bin.squaredWeight)),
  };
}

/** Picks at most `sampleCount` points at irregular steps, which keeps a fast oscillation intact. */
export function samplePoints(points: WeightedPoints, sampleCount: number): WeightedPoints {
  const pointCount = points.x.length;
  if (pointCount <= sampleCount) return points;
  const indices = Array.from({ length: sampleCount }, (_, index) => {
    const start = Math.floor((index * pointCount) / sampleCount);
    const end = Math.floor(((index + 1) * pointCount) / sampleCount);
    return start + Math.floor(((index * index * GOLDEN_RATIO) % 1) * (end - start));
  });
  const pickValues = (values: Float64Array) => Float64Array.from(indices, (index) => values[index]);
  return {
    x: pickValues(points.x),
    y: pickValues(points.y),
    weights: points.weights && pickValues(points.weights),
  };
}
