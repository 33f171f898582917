/**
 * Drives ml-levenberg-marquardt, which has no parameter scaling, relative convergence test or
 * cancellation. Each call runs one iteration on scaled offsets from the best solution so far, so
 * the task can pause between iterations and a rejected step is never built upon.
 */
import { levenbergMarquardt } from "ml-levenberg-marquardt";

import type { DataSummary } from "@/fitting/models/types";
import type { SeparableProblem, Solution } from "@/fitting/solver/separableProblem";
import { StepControl, type Tolerances } from "@/fitting/solver/stepControl";
import { computeDotProduct } from "@/numbers/dotProduct";
import type { Task } from "@/tasks/task";

/** The largest change per iteration in the logarithm of a bounded parameter. */
const MAX_LOG_STEP = 2;
/** The least scale of such a logarithm over the residuals' norm, so that damping restrains it. */
const MIN_LOG_SCALE = 0.1;

export interface IterationOptions {
  summary: DataSummary;
  tolerances: Tolerances;
  maxIterations: number;
  /** The iteration has also converged below this SSR. */
  targetSsr: number;
  /** The iteration is abandoned once it is too slow to get below this SSR. */
  rivalSsr?: number;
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
  /** Half the rate at which SSR falls along the scaled coordinate. */
  descent: number;
}

function linearizeCoordinates(
  coordinates: Coordinate[],
  jacobian: Float64Array[],
  residuals: Float64Array,
  best: Solution,
) {
  coordinates.forEach((coordinate, index) => {
    const { bound, parameterIndex } = coordinate;
    const distance = bound === undefined ? 1 : best.parameters[parameterIndex] - bound;
    const norm =
      Math.abs(distance) * Math.sqrt(computeDotProduct(jacobian[index], jacobian[index]));
    const minScale = bound === undefined ? 0 : MIN_LOG_SCALE * Math.sqrt(best.ssr);
    coordinate.scale = Math.max(coordinate.scale, norm, minScale);
    coordinate.slope = coordinate.scale > 0 ? distance / coordinate.scale : 0;
    coordinate.descent = coordinate.slope * computeDotProduct(jacobian[index], residuals);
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
export function* iterateSolution(
  problem: SeparableProblem,
  start: { parameters: number[]; iterationCount?: number },
  { summary, tolerances, maxIterations, targetSsr, rivalSsr = Infinity }: IterationOptions,
): Task<IteratedSolution, never> {
  const { model, nonlinearIndices } = problem.compiled;
  let best = problem.solveLinear(start.parameters);
  let iterationCount = start.iterationCount ?? 0;
  if (best.ssr === Infinity) return { ...best, iterationCount, isConverged: false };
  yield;

  const coordinates = nonlinearIndices.map((parameterIndex) => ({
    parameterIndex,
    bound: model.parameters[parameterIndex].search?.getBound?.(
      summary,
      best.parameters[parameterIndex],
    ),
    scale: 0,
    slope: 0,
    descent: 0,
  }));
  // The library fits the negated residuals, as a function of the point index, to zeros.
  const pointIndices: number[] = [];
  for (let index = 0; index < problem.residuals.length; index++) pointIndices.push(index);
  const data = { x: pointIndices, y: new Float64Array(pointIndices.length) };
  const bestResiduals = problem.residuals.slice();
  const gradient = coordinates.map(() => 0);
  let jacobian: Float64Array[] | null = null;
  let trial = best;
  let step: number[] = [];

  function getResidualFunction(offsets: number[]) {
    step = offsets;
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

  const control = new StepControl(tolerances, best.ssr);
  let isConverged = coordinates.length === 0 || best.ssr <= targetSsr;
  while (!isConverged && iterationCount < maxIterations) {
    yield;
    if (!jacobian) {
      jacobian = problem.computeJacobian(best);
      linearizeCoordinates(coordinates, jacobian, bestResiduals, best);
      if (!coordinates.every(({ scale, slope }) => Number.isFinite(scale * slope))) break;
      yield;
    }
    const next = runIteration(jacobian, control.damping);
    iterationCount++;
    control.recordStep(
      step,
      coordinates.map(({ descent }) => descent),
      next.ssr,
    );
    if (next.ssr < best.ssr) {
      best = next;
      bestResiduals.set(problem.residuals);
      jacobian = null;
    }
    isConverged = control.isConverged || best.ssr <= targetSsr;
    if (control.predictSsr() > rivalSsr) break;
  }
  return { ...best, iterationCount, isConverged };
}
