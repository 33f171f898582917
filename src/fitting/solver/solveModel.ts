/** Fits one model: the two stages, and the checks that turn a solution into a result. */
import { normalizeValues } from "@/fitting/models/symmetries";
import type { DataSummary, Model, WeightedPoints } from "@/fitting/models/types";
import { buildResult, createFailedResult } from "@/fitting/solver/buildResult";
import { compileModel, computeKnots, nameParameters } from "@/fitting/solver/compileModel";
import { type FitContext, isPeriodic } from "@/fitting/solver/fitContext";
import { type IteratedSolution, iterateSolution } from "@/fitting/solver/iterate";
import { findRejectionReason } from "@/fitting/solver/rejection";
import { MAX_ITERATIONS, SCREENING_LIMITS, searchSolution } from "@/fitting/solver/search";
import { SeparableProblem } from "@/fitting/solver/separableProblem";
import { createSpikeTest } from "@/fitting/solver/spikes";
import type { FitResult } from "@/fitting/types";
import type { Task } from "@/tasks/task";

const REFINING_TOLERANCES = { step: 1e-11, window: 1e-4 };
/** An exact fit is iterated to this fraction of the SSR floor, which leaves only rounding error. */
const TARGET_SSR_FRACTION = 1e-4;

/** Averaging neighbouring points blurs an oscillation with more cycles than this. */
const MAX_AVERAGED_CYCLE_COUNT = 12;

const UNDEFINED_REASON = "The formula can't be computed for these values";
const NOT_CONVERGED_REASON = `Didn't settle within ${MAX_ITERATIONS} iterations`;
const SPIKE_REASON = "The curve shoots off between data points";

function prepareModel(model: Model, context: FitContext) {
  const view = model.uncentering ? context.centred : context.plain;
  const { origin, summary } = view;
  const levels = isPeriodic(model) ? view.sampled : view.averaged;
  const compiled = compileModel(model, computeKnots(model, summary.distinctX));
  const problems = new Map<WeightedPoints, SeparableProblem>();
  const getProblem = (points: WeightedPoints) => {
    const problem = problems.get(points) ?? new SeparableProblem(compiled, points);
    problems.set(points, problem);
    return problem;
  };
  const spikeContext = {
    points: levels.full,
    distinctX: summary.distinctX,
    ...context.yDistribution,
  };
  const hasSpike = createSpikeTest(compiled, spikeContext);
  const targetSsr = TARGET_SSR_FRACTION * context.ssrFloor;

  function* finishFit(
    solution: IteratedSolution | null,
    isRefined: boolean,
  ): Task<FitResult, never> {
    const createFailure = (reason: string) => createFailedResult(model, context.data, reason);
    if (!solution || solution.ssr === Infinity) return createFailure(UNDEFINED_REASON);
    if (!solution.isConverged) return createFailure(NOT_CONVERGED_REASON);
    if (hasSpike(solution.parameters)) return createFailure(SPIKE_REASON);
    const changes = normalizeValues(model, nameParameters(model, solution.parameters), summary);
    const trial = model.parameters.map(
      ({ symbol }, index) => changes[symbol] ?? solution.parameters[index],
    );
    const details = { origin, isRefined, iterationCount: solution.iterationCount };
    yield;
    return (
      (yield* buildResult(getProblem(levels.full), trial, context, details)) ??
      createFailure(UNDEFINED_REASON)
    );
  }

  return { compiled, view, levels, summary, targetSsr, getProblem, hasSpike, finishFit };
}

function isSlowOscillation(model: Model, parameters: number[], { span }: DataSummary): boolean {
  return model.parameters.every(
    ({ search }, index) =>
      !search?.isFrequency ||
      Math.abs(parameters[index]) * span <= 2 * Math.PI * MAX_AVERAGED_CYCLE_COUNT,
  );
}

/** Searches for the best solution on a reduced set of points, and measures it on all of them. */
export function* screenModel(model: Model, context: FitContext): Task<FitResult, never> {
  const reason = findRejectionReason(model, context);
  if (reason) return createFailedResult(model, context.data, reason);
  const { compiled, view, levels, getProblem, finishFit, ...space } = prepareModel(model, context);
  yield;
  if (compiled.nonlinearIndices.length === 0) {
    const problem = getProblem(levels.full);
    yield* problem.prepareFixedTerms();
    const solution = problem.solveLinear(model.parameters.map(() => 0));
    return yield* finishFit({ ...solution, iterationCount: 0, isConverged: true }, true);
  }
  const solution = yield* searchSolution({
    ...space,
    coarse: getProblem(levels.coarse),
    medium: getProblem(levels.medium),
    unweighted:
      context.data.weighting === "relative"
        ? getProblem({ ...levels.coarse, weights: null })
        : undefined,
  });
  // Averages use every point, so a slow oscillation is estimated better on them than on a sample.
  const isSampled = isPeriodic(model) && levels.medium !== levels.full;
  if (
    isSampled &&
    solution?.isConverged &&
    isSlowOscillation(model, solution.parameters, space.summary)
  ) {
    const averaged = yield* iterateSolution(getProblem(view.averaged.medium), solution, {
      ...space,
      ...SCREENING_LIMITS,
    });
    return yield* finishFit(averaged, false);
  }
  return yield* finishFit(solution, false);
}

/** Iterates on all points to the final tolerance, from the parameters of a stored curve. */
export function* refineModel(
  model: Model,
  context: FitContext,
  start: { parameters: number[]; iterationCount: number },
): Task<FitResult, never> {
  const reason = findRejectionReason(model, context);
  if (reason) return createFailedResult(model, context.data, reason);
  const { levels, summary, targetSsr, getProblem, finishFit } = prepareModel(model, context);
  yield;
  const options = {
    summary,
    targetSsr,
    tolerances: REFINING_TOLERANCES,
    maxIterations: MAX_ITERATIONS,
  };
  return yield* finishFit(yield* iterateSolution(getProblem(levels.full), start, options), true);
}
