/** Finds start values by trying guesses of the nonlinear parameters, with no iteration. */
import type { DataSummary, ParameterValues } from "@/fitting/models/types";
import type { CompiledModel } from "@/fitting/solver/compileModel";
import type { SeparableProblem, Solution } from "@/fitting/solver/separableProblem";
import { findExtremes } from "@/fitting/statistics";
import type { Task } from "@/tasks/task";

const TRIAL_COUNTS = [0, 24, 48, 84];
const REDRAW_COUNT = 16;
const TRIALS_PER_STEP = 8;
/** Irrational steps, one per dimension, whose multiples fill the unit cube evenly. */
const SEQUENCE_STEPS = [5, 2, 3, 7, 11, 13, 17, 19].map((prime) => (1 + Math.sqrt(prime)) / 2);
/** Two trials are distinct starts if one of their fractions differs by this much. */
const MIN_FRACTION_DISTANCE = 0.12;

interface Trial extends Solution {
  /** The argument of each nonlinear parameter's `guess`. Absent for a guess of the model's own. */
  fractions?: number[];
}

/** Looks up `counts` by number of nonlinear parameters. The last entry serves any more. */
export function getSearchCount(
  counts: number[],
  { model, nonlinearIndices }: CompiledModel,
): number {
  return counts[Math.min(nonlinearIndices.length, counts.length - 1)] * (model.searchEffort ?? 1);
}

function getFractions(trialIndex: number, dimensionCount: number): number[] {
  return SEQUENCE_STEPS.slice(0, dimensionCount).map((step) => (0.5 + (trialIndex + 1) * step) % 1);
}

/** Returns `base` with the parameters at `indices` guessed from `fractions`. */
function guessParameters(
  { compiled }: SeparableProblem,
  summary: DataSummary,
  base: number[],
  indices: number[],
  fractions: number[],
): number[] {
  const parameters = base.slice();
  const values: ParameterValues = {};
  for (const isDependent of [false, true]) {
    for (let dimension = 0; dimension < indices.length; dimension++) {
      const { symbol, search } = compiled.model.parameters[indices[dimension]];
      if (!search?.guess || Boolean(search.isDependent) !== isDependent) continue;
      values[symbol] = search.guess(fractions[dimension], summary, values);
      parameters[indices[dimension]] = values[symbol];
    }
  }
  return parameters;
}

function areDistinct({ fractions: first }: Trial, { fractions: second }: Trial): boolean {
  if (!first || !second) return true;
  return first.some(
    (fraction, index) => Math.abs(fraction - second[index]) > MIN_FRACTION_DISTANCE,
  );
}

/** Returns the best `startCount` distinct trials at which the model is defined. */
export function* findStarts(
  problem: SeparableProblem,
  summary: DataSummary,
  startCount: number,
): Task<Solution[], never> {
  const { model, nonlinearIndices } = problem.compiled;
  const trials: Trial[] = [];
  for (const values of model.guess?.(problem.points, summary) ?? []) {
    const base = model.parameters.map(({ symbol }) => values[symbol] ?? 0);
    const missing = nonlinearIndices.filter((index) => !(model.parameters[index].symbol in values));
    yield;
    trials.push(
      missing.length > 0
        ? yield* redrawParameters(problem, summary, base, missing, 0)
        : problem.solveLinear(base),
    );
  }
  const canGuessAll = model.parameters.every(({ search }) => !search || search.guess);
  const trialCount = getSearchCount(TRIAL_COUNTS, problem.compiled);
  const zeros = model.parameters.map(() => 0);
  for (let trialIndex = 0; canGuessAll && trialIndex < trialCount; trialIndex++) {
    if (trialIndex % TRIALS_PER_STEP === 0) yield;
    const fractions = getFractions(trialIndex, nonlinearIndices.length);
    const guess = guessParameters(problem, summary, zeros, nonlinearIndices, fractions);
    const { parameters, ssr } = problem.solveLinear(guess);
    trials.push({ parameters, ssr, fractions });
  }

  const starts: Trial[] = [];
  const finiteTrials = trials.filter(({ ssr }) => ssr < Infinity);
  for (const trial of finiteTrials.sort((first, second) => first.ssr - second.ssr)) {
    if (starts.length === startCount) break;
    if (starts.every((start) => areDistinct(start, trial))) starts.push(trial);
  }
  return starts;
}

/**
 * Returns the best of several trials that keep `base` but for the parameters at `indices`.
 * If those are a peak or a step, half of the trials move it to where `base` misses the data most.
 */
export function* redrawParameters(
  problem: SeparableProblem,
  summary: DataSummary,
  base: number[],
  indices: number[],
  round: number,
): Task<Solution, never> {
  problem.solveLinear(base);
  const { minIndex, maxIndex } = findExtremes(problem.residuals);
  const isLocated = problem.compiled.model.parameters[indices[0]].search?.isLocation;
  let best: Solution = { parameters: base, ssr: Infinity };
  for (let trialIndex = 0; trialIndex < REDRAW_COUNT; trialIndex++) {
    if (trialIndex % TRIALS_PER_STEP === 0) yield;
    const fractions = getFractions(round * REDRAW_COUNT + trialIndex, indices.length);
    const guess = guessParameters(problem, summary, base, indices, fractions);
    if (isLocated && indices.length > 1 && trialIndex % 2 === 0) {
      guess[indices[0]] = problem.points.x[trialIndex % 4 === 0 ? maxIndex : minIndex];
    }
    const trial = problem.solveLinear(guess);
    if (trial.ssr < best.ssr) best = trial;
  }
  return best;
}
