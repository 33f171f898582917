/**
 * Drives ml-levenberg-marquardt, which has no parameter scaling, relative convergence test or
 * cancellation. Each call runs one iteration on scaled offsets from the best solution so far, so
 * the task can pause between iterations and a rejected step is never built upon.
 */
import { levenbergMarquardt } from "ml-levenberg-marquardt";

import type { DataSummary } from "@/fitting/models/types";
import { computeDotProduct } from "@/fitting/solver/leastSquares";
import type { SeparableProblem, Solution } from "@/fitting/solver/separableProblem";
import type { Task } from "@/tasks/task";

const INITIAL_DAMPING = 1e-3;
const MIN_DAMPING = 1e-13;
/** Up to this damping a step is nearly a Gauss-Newton step, so a small gain means a minimum. */
const NEGLIGIBLE_DAMPING = 1e-4;
/** From this damping a step is a short one down the gradient, so no gain means a minimum. */
const MAX_DAMPING = 1e3;
const MAX_STALLED_COUNT = 3;
/** The largest change per iteration in the logarithm of a bounded parameter. */
const MAX_LOG_STEP = 2;

export interface IterationOptions {
  summary: DataSummary;
  /** The iteration has converged when SSR falls by less than this fraction. */
  tolerance: number;
  maxIterations: number;
  /** The iteration has also converged below this SSR. */
  targetSsr: number;
}

export interface IteratedSolution extends Solution {
  iterationCount: number;
  isConverged: boolean;
}

/** One nonlinear parameter, as the library sees it. */
interface Coordinate {
  parameterIndex: number;
  /** If defined, the coordinate is the logarithm of the distance to it. */
  bound: number | undefined;
  /** The largest norm so far of the coordinate's Jacobian column (Moré's scaling). */
  scale: number;
  /** The derivative of the parameter by the scaled coordinate. */
  slope: number;
}

function rescaleCoordinates(coordinates: Coordinate[], jacobian: Float64Array[], best: Solution) {
  coordinates.forEach((coordinate, index) => {
    const { bound, parameterIndex } = coordinate;
    const distance = bound === undefined ? 1 : best.parameters[parameterIndex] - bound;
    const norm =
      Math.abs(distance) * Math.sqrt(computeDotProduct(jacobian[index], jacobian[index]));
    if (norm > coordinate.scale) coordinate.scale = norm;
    coordinate.slope = coordinate.scale > 0 ? distance / coordinate.scale : 0;
  });
}

function applyOffsets(
  parameters: number[],
  coordinates: Coordinate[],
  offsets: number[],
): number[] {
  const moved = parameters.slice();
  coordinates.forEach(({ parameterIndex, bound, scale, slope }, index) => {
    if (slope === 0) return;
    const value = parameters[parameterIndex];
    const change = offsets[index] / scale;
    moved[parameterIndex] += bound === undefined ? change : (value - bound) * Math.expm1(change);
  });
  return moved;
}

/** Minimizes SSR from the nonlinear values of `start`. `iterationCount` continues from it. */
export function* iterate(
  problem: SeparableProblem,
  start: { parameters: number[]; iterationCount?: number },
  { summary, tolerance, maxIterations, targetSsr }: IterationOptions,
): Task<IteratedSolution, never> {
  const { model, nonlinearIndices } = problem.compiled;
  let best = problem.solveLinear(start.parameters);
  let iterationCount = start.iterationCount ?? 0;
  if (best.ssr === Infinity) return { ...best, iterationCount, isConverged: false };

  const coordinates = nonlinearIndices.map((parameterIndex) => ({
    parameterIndex,
    bound: model.parameters[parameterIndex].search?.getBound?.(
      summary,
      best.parameters[parameterIndex],
    ),
    scale: 0,
    slope: 0,
  }));
  // The library fits the negated residuals, as a function of the point index, to zeros.
  const pointIndices: number[] = [];
  for (let index = 0; index < problem.residuals.length; index++) pointIndices.push(index);
  const data = { x: pointIndices, y: new Float64Array(pointIndices.length) };
  const bestResiduals = problem.residuals.slice();
  const gradient = coordinates.map(() => 0);
  let jacobian: Float64Array[] | null = null;
  let trial = best;

  function getResidualFunction(offsets: number[]) {
    if (offsets.every((offset) => offset === 0)) return (index: number) => -bestResiduals[index];
    trial = problem.solveLinear(applyOffsets(best.parameters, coordinates, offsets));
    const { residuals } = problem;
    return trial.ssr === Infinity ? () => NaN : (index: number) => -residuals[index];
  }

  function runIteration(columns: Float64Array[], damping: number): Solution {
    const slopes = coordinates.map(({ slope }) => slope);
    const getGradient = (pointIndex: number) => {
      for (let index = 0; index < slopes.length; index++) {
        gradient[index] = columns[index][pointIndex] * slopes[index];
      }
      return gradient;
    };
    const maxValues = coordinates.map(({ bound, scale }) =>
      bound === undefined ? Infinity : MAX_LOG_STEP * scale,
    );
    trial = best;
    levenbergMarquardt(data, getResidualFunction, {
      initialValues: coordinates.map(() => 0),
      minValues: maxValues.map((value) => -value),
      maxValues,
      jacobianFunction: () => getGradient,
      damping,
      maxIterations: 1,
      errorTolerance: 0,
    });
    return trial;
  }

  let damping = INITIAL_DAMPING;
  let dampingGrowth = 10;
  let stalledCount = 0;
  let isConverged = coordinates.length === 0 || best.ssr <= targetSsr;
  while (!isConverged && iterationCount < maxIterations) {
    yield;
    if (!jacobian) {
      jacobian = problem.computeJacobian(best);
      rescaleCoordinates(coordinates, jacobian, best);
      if (!coordinates.every(({ scale, slope }) => Number.isFinite(scale * slope))) break;
      yield;
    }
    const next = runIteration(jacobian, damping);
    iterationCount++;
    const isStalled = Math.abs(best.ssr - next.ssr) <= tolerance * best.ssr;
    stalledCount = isStalled ? stalledCount + 1 : 0;
    isConverged = isStalled && (damping <= NEGLIGIBLE_DAMPING || stalledCount >= MAX_STALLED_COUNT);
    if (next.ssr < best.ssr) {
      best = next;
      bestResiduals.set(problem.residuals);
      jacobian = null;
      damping = Math.max(damping / 10, MIN_DAMPING);
      dampingGrowth = 10;
      isConverged ||= best.ssr <= targetSsr;
    } else {
      isConverged ||= damping >= MAX_DAMPING;
      damping *= dampingGrowth;
      dampingGrowth *= 2;
    }
  }
  return { ...best, iterationCount, isConverged };
}
