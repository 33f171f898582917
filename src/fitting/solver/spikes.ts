/**
 * Detects a curve that shoots far beyond the data between two points, as a rational function does
 * when it spends a pole on one outlier. Such a curve has a small SSR and is useless.
 */
import { compileProgram } from "@/fitting/formula/compileProgram";
import { Evaluator } from "@/fitting/formula/evaluator";
import { containsSymbol, findOperations } from "@/fitting/formula/expression";
import type { WeightedPoints } from "@/fitting/models/types";
import { type CompiledModel, getSymbols } from "@/fitting/solver/compileModel";
import { countBelow, findExtremes, getQuantile, interpolateLinear } from "@/fitting/statistics";

const MAX_GAP_COUNT = 48;
const SAMPLES_PER_GAP = 3;
const ZOOM_SAMPLE_COUNT = 12;
const ZOOM_COUNT = 10;
/** A spike leaves the range of y by more than this multiple of that range. */
const MAX_OVERSHOOT = 2;
/** The least range of y that is assumed, as a fraction of its magnitude. */
const MIN_RELATIVE_RANGE = 1e-6;

export interface SpikeContext {
  points: WeightedPoints;
  distinctX: Float64Array;
  minY: number;
  medianY: number;
  maxY: number;
}

/** True if the data itself diverges at `x`: on each side, the two nearest y are the most extreme. */
function isPoleInData({ points, medianY }: SpikeContext, x: number): boolean {
  const splitIndex = countBelow(points.x, x);
  const sides = [points.y.slice(0, splitIndex).reverse(), points.y.slice(splitIndex)];
  return sides.every((side) => {
    const getDistance = (y: number) => Math.abs(y - medianY);
    const secondDistance = getDistance(side[1]);
    return (
      getDistance(side[0]) > secondDistance &&
      side.every((y, index) => index < 2 || getDistance(y) < secondDistance)
    );
  });
}

/** Returns the grid intervals in which `denominator` changes sign or has a dip in magnitude. */
function findDips(grid: Float64Array, denominator: Float64Array): [number, number][] {
  const intervals: [number, number][] = [];
  for (let index = 1; index < grid.length; index++) {
    const magnitude = Math.abs(denominator[index]);
    if (denominator[index - 1] * denominator[index] < 0) {
      intervals.push([grid[index - 1], grid[index]]);
    } else if (
      magnitude < Math.abs(denominator[index - 1]) &&
      magnitude <= Math.abs(denominator[index + 1])
    ) {
      intervals.push([grid[index - 1], grid[index + 1]]);
    }
  }
  return intervals;
}

/** Returns a test of whether the curve with the given parameters has a spurious spike. */
export function createSpikeTest(
  { model, expression }: CompiledModel,
  context: SpikeContext,
): (parameters: number[]) => boolean {
  const denominators = findOperations(expression, "/")
    .map(([, denominator]) => denominator)
    .filter((denominator) => containsSymbol(denominator, "x"));
  const program = compileProgram([[expression, ...denominators]], getSymbols(model));
  const stepCount = Math.min(context.distinctX.length - 1, MAX_GAP_COUNT) * SAMPLES_PER_GAP;
  const grid = new Float64Array(stepCount + 1).map((_, index) =>
    getQuantile(context.distinctX, index / Math.max(stepCount, 1)),
  );
  const gridEvaluator = new Evaluator(program, grid);

  /** Narrows `interval` onto the smallest magnitude of one denominator. Returns the curve there. */
  function zoomIn(parameters: number[], outputIndex: number, interval: [number, number]) {
    const x = new Float64Array(ZOOM_SAMPLE_COUNT);
    const evaluator = new Evaluator(program, x);
    let [start, end] = interval;
    let y = 0;
    for (let zoom = 0; zoom < ZOOM_COUNT; zoom++) {
      for (let index = 0; index < x.length; index++) {
        x[index] = interpolateLinear(start, end, index / (x.length - 1));
      }
      evaluator.setX(x);
      const outputs = evaluator.runStage(0, parameters);
      const magnitudes = outputs[outputIndex].map(Math.abs);
      const { minIndex, maxIndex } = findExtremes(magnitudes);
      start = x[Math.max(minIndex - 1, 0)];
      end = x[Math.min(minIndex + 1, x.length - 1)];
      y = outputs[0][minIndex];
      if (magnitudes[maxIndex] < 1.5 * magnitudes[minIndex]) break;
    }
    return { x: (start + end) / 2, y };
  }

  return (parameters) => {
    const [curve, ...denominatorValues] = gridEvaluator.runStage(0, parameters);
    const min = Math.min(context.minY, curve[0], curve[stepCount]);
    const max = Math.max(context.maxY, curve[0], curve[stepCount]);
    const margin = MAX_OVERSHOOT * Math.max(max - min, MIN_RELATIVE_RANGE * Math.abs(max));
    const { minIndex, maxIndex } = findExtremes(curve);
    const suspects = [
      ...[minIndex, maxIndex].map((index) => ({ x: grid[index], y: curve[index] })),
      ...denominatorValues.flatMap((values, index) =>
        findDips(grid, values).map((interval) => zoomIn(parameters, index + 1, interval)),
      ),
    ];
    return suspects.some(
      ({ x, y }) => (y < min - margin || y > max + margin) && !isPoleInData(context, x),
    );
  };
}
