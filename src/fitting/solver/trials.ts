/** Finds start values by trying guesses of the nonlinear parameters, with no iteration. */
import type { DataSummary, ParameterValues } from "@/fitting/models/types";
import type { SeparableProblem, Solution } from "@/fitting/solver/separableProblem";
import type { Task } from "@/tasks/task";

/** By number of nonlinear parameters. */
const TRIAL_COUNTS = [0, 24, 56, 100, 130, 160, 160];
/** Irrational steps, one per dimension, whose multiples fill the unit cube evenly. */
const SEQUENCE_STEPS = [5, 2, 3, 7, 11, 13, 17, 19].map((prime) => (1 + Math.sqrt(prime)) / 2);
/** Two trials are distinct starts if one of their fractions differs by this much. */
const MIN_FRACTION_DISTANCE = 0.12;

export interface Trial extends Solution {
  /** The argument of each nonlinear parameter's `guess`. Empty for a guess of the model's own. */
  fractions: number[];
}

function getFraction(trialIndex: number, dimension: number): number {
  return (0.5 + (trialIndex + 1) * SEQUENCE_STEPS[dimension]) % 1;
}

export function hasSearchStrategies({ compiled }: SeparableProblem): boolean {
  return compiled.model.parameters.every(({ search }) => !search || search.guess);
}

function tryFractions(problem: SeparableProblem, summary: DataSummary, fractions: number[]): Trial {
  const { model, nonlinearIndices } = problem.compiled;
  const values: ParameterValues = {};
  const trial = model.parameters.map(() => 0);
  for (const isDependent of [false, true]) {
    for (let dimension = 0; dimension < fractions.length; dimension++) {
      const { symbol, search } = model.parameters[nonlinearIndices[dimension]];
      if (!search?.guess || Boolean(search.isDependent) !== isDependent) continue;
      values[symbol] = search.guess(fractions[dimension], summary, values);
      trial[nonlinearIndices[dimension]] = values[symbol];
    }
  }
  const { parameters, ssr } = problem.solveLinear(trial);
  return { parameters, ssr, fractions };
}

/** Returns the trials at which the model is defined, best first. */
export function* runTrials(problem: SeparableProblem, summary: DataSummary): Task<Trial[], never> {
  const { model, nonlinearIndices } = problem.compiled;
  const trials: Trial[] = [];
  for (const values of model.guess?.(problem.points, summary) ?? []) {
    yield;
    const trial = model.parameters.map(({ symbol }) => values[symbol] ?? 0);
    trials.push({ ...problem.solveLinear(trial), fractions: [] });
  }
  const trialCount = hasSearchStrategies(problem) ? TRIAL_COUNTS[nonlinearIndices.length] : 0;
  for (let trialIndex = 0; trialIndex < trialCount; trialIndex++) {
    yield;
    const fractions = nonlinearIndices.map((_, dimension) => getFraction(trialIndex, dimension));
    trials.push(tryFractions(problem, summary, fractions));
  }
  return trials.filter(({ ssr }) => ssr < Infinity).sort((first, second) => first.ssr - second.ssr);
}

/**
 * Redraws two neighbouring parameters at a time and keeps each improvement. This places the terms
 * of a sum one by one, where a single draw would have to place them all at once.
 */
export function* improveTrial(
  problem: SeparableProblem,
  summary: DataSummary,
  start: Trial,
  firstTrialIndex: number,
  trialCount: number,
): Task<Trial, never> {
  const dimensionCount = start.fractions.length;
  let best = start;
  for (let step = 0; step < trialCount && dimensionCount > 0; step++) {
    yield;
    const fractions = best.fractions.slice();
    const first = step % dimensionCount;
    const round = Math.floor(step / dimensionCount);
    fractions[first] = getFraction(firstTrialIndex + step, 0);
    if (round % 2 === 0) {
      fractions[(first + 1) % dimensionCount] = getFraction(firstTrialIndex + step, 1);
    }
    const trial = tryFractions(problem, summary, fractions);
    if (trial.ssr < best.ssr) best = trial;
  }
  return best;
}

export function areTrialsDistinct(first: Trial, second: Trial): boolean {
  if (first.fractions.length === 0 || second.fractions.length === 0) return true;
  return first.fractions.some(
    (fraction, dimension) =>
      Math.abs(fraction - second.fractions[dimension]) > MIN_FRACTION_DISTANCE,
  );
}
