/** Everything that the fits of different models to the same data share. */
import { computeWeights } from "@/fitting/fitData";
import type { DataSummary, Model, WeightedPoints } from "@/fitting/models/types";
import { copyWeighted } from "@/fitting/solver/leastSquares";
import { findFrequencies } from "@/fitting/solver/periodogram";
import { averagePoints, samplePoints, summarizeBin } from "@/fitting/solver/reducePoints";
import { countBelow, findExtremes, getQuantile } from "@/fitting/statistics";
import type { FitData } from "@/fitting/types";
import { computeDotProduct } from "@/numbers/dotProduct";
import type { Task } from "@/tasks/task";

const COARSE_BIN_COUNT = 40;
const MEDIUM_BIN_COUNT = 256;
const COARSE_SAMPLE_COUNT = 64;
const MEDIUM_SAMPLE_COUNT = 400;
/** x is centred when the gap between 0 and the data exceeds this fraction of the span. */
const MAX_UNCENTRED_GAP = 0.1;
/** Residuals below this fraction of y are rounding error. */
const ROUNDING_LEVEL = 256 * Number.EPSILON;

/** The data at three resolutions. Levels of equal size are the same object. */
export interface PointLevels {
  coarse: WeightedPoints;
  medium: WeightedPoints;
  full: WeightedPoints;
}

/** The data with `origin` subtracted from x. */
export interface DataView {
  origin: number;
  summary: DataSummary;
  averaged: PointLevels;
  sampled: PointLevels;
}

export interface FitContext {
  data: FitData;
  plain: DataView;
  centred: DataView;
  yDistribution: { minY: number; medianY: number; maxY: number };
  /** The weighted sum of squares of y about its mean. */
  totalSumOfSquares: number;
  /** The SSR of a fit that is exact up to rounding. */
  ssrFloor: number;
}

export function isPeriodic(model: Model): boolean {
  return model.parameters.some(({ search }) => search?.isFrequency);
}

function getDistinctValues(sortedValues: Float64Array): Float64Array {
  return sortedValues.filter((value, index) => index === 0 || value !== sortedValues[index - 1]);
}

/** Returns 0, or a round number near the centre of data that lies far from 0. */
function chooseOrigin(xMin: number, xMax: number): number {
  const span = xMax - xMin;
  if (span === 0 || Math.max(xMin, -xMax) <= MAX_UNCENTRED_GAP * span) return 0;
  const centre = xMin + span / 2;
  const digitCount = Math.ceil(Math.log10(Math.abs(centre) / span)) + 2;
  return Number(centre.toPrecision(digitCount));
}

function summarizeData({ x, y }: WeightedPoints, frequencies: number[]): DataSummary {
  const distinctX = getDistinctValues(x);
  const xMin = x[0];
  const xMax = x[x.length - 1];
  const negativeCount = countBelow(distinctX, 0);
  const nearZero = distinctX.slice(Math.max(negativeCount - 1, 0), negativeCount + 2);
  const { minIndex, maxIndex } = findExtremes(y);
  return {
    distinctX,
    xMin,
    xMax,
    span: xMax - xMin,
    minMagnitude: nearZero.reduce((min, value) => Math.min(min, Math.abs(value) || min), Infinity),
    maxMagnitude: Math.max(-xMin, xMax),
    xAtMinY: x[minIndex],
    xAtMaxY: x[maxIndex],
    frequencies,
  };
}

function* createView(
  full: WeightedPoints,
  origin: number,
  frequencies: number[],
): Task<DataView, never> {
  return {
    origin,
    summary: summarizeData(full, frequencies),
    averaged: {
      coarse: yield* averagePoints(full, COARSE_BIN_COUNT),
      medium: yield* averagePoints(full, MEDIUM_BIN_COUNT),
      full,
    },
    sampled: {
      coarse: samplePoints(full, COARSE_SAMPLE_COUNT),
      medium: samplePoints(full, MEDIUM_SAMPLE_COUNT),
      full,
    },
  };
}

export function* createFitContext(data: FitData, models: Model[]): Task<FitContext, never> {
  const { x, y } = data;
  const points = { x, y, weights: computeWeights(data) };
  const frequencies = models.some(isPeriodic)
    ? yield* findFrequencies(points, getDistinctValues(x).length)
    : [];
  const plain = yield* createView(points, 0, frequencies);
  const origin = x.length > 0 ? chooseOrigin(x[0], x[x.length - 1]) : 0;
  const centred =
    origin === 0
      ? plain
      : yield* createView({ ...points, x: x.map((value) => value - origin) }, origin, frequencies);
  const sortedY = y.slice().sort();
  const weightedY = new Float64Array(y.length);
  copyWeighted(weightedY, y, points.weights);
  return {
    data,
    plain,
    centred,
    yDistribution: {
      minY: sortedY[0],
      medianY: getQuantile(sortedY, 0.5),
      maxY: sortedY[y.length - 1],
    },
    totalSumOfSquares: summarizeBin(points, 0, y.length).scatter,
    ssrFloor: Math.max(ROUNDING_LEVEL ** 2 * computeDotProduct(weightedY, weightedY), 1e-300),
  };
}
