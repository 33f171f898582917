/** The global search: trials, short iterations from the best of them, then the finalists. */
import type { DataSummary } from "@/fitting/models/types";
import { type IteratedSolution, iterate } from "@/fitting/solver/iterate";
import type { SeparableProblem } from "@/fitting/solver/separableProblem";
import { areTrialsDistinct, improveTrial, runTrials, type Trial } from "@/fitting/solver/trials";
import type { Task } from "@/tasks/task";

export const MAX_ITERATIONS = 500;
/** By number of nonlinear parameters. */
const START_COUNTS = [0, 2, 3, 4, 4, 4, 4];
const REDRAW_COUNTS = [0, 0, 0, 18, 40, 60, 72];
const COARSE_TOLERANCE = 1e-3;
const COARSE_ITERATION_COUNT = 12;
const SCREENING_TOLERANCE = 1e-6;
const MAX_FINALIST_COUNT = 2;
/** A candidate whose coarse SSR exceeds the best one by more than this factor is dropped. */
const MAX_FINALIST_SSR_RATIO = 1.5;
/** Candidates whose SSR differs by less than this fraction have reached the same minimum. */
const SAME_MINIMUM_TOLERANCE = 1e-3;

export interface SearchSpace {
  coarse: SeparableProblem;
  medium: SeparableProblem;
  summary: DataSummary;
  targetSsr: number;
  hasSpike: (parameters: number[]) => boolean;
}

function* selectStarts({ coarse, summary }: SearchSpace): Task<Trial[], never> {
  const dimensionCount = coarse.compiled.nonlinearIndices.length;
  const starts: Trial[] = [];
  const seeds: Trial[] = [];
  for (const trial of yield* runTrials(coarse, summary)) {
    if (starts.length === START_COUNTS[dimensionCount]) break;
    if (!seeds.every((seed) => areTrialsDistinct(seed, trial))) continue;
    const redrawCount = REDRAW_COUNTS[dimensionCount];
    seeds.push(trial);
    starts.push(
      yield* improveTrial(coarse, summary, trial, starts.length * redrawCount, redrawCount),
    );
  }
  return starts;
}

/** Returns the best solution found, preferring one without a spike, or null if none is finite. */
export function* searchSolution(space: SearchSpace): Task<IteratedSolution | null, never> {
  const { coarse, medium, summary, targetSsr, hasSpike } = space;
  const candidates: IteratedSolution[] = [];
  for (const start of yield* selectStarts(space)) {
    candidates.push(
      yield* iterate(coarse, start, {
        summary,
        targetSsr,
        tolerance: COARSE_TOLERANCE,
        maxIterations: COARSE_ITERATION_COUNT,
      }),
    );
  }
  candidates.sort((first, second) => first.ssr - second.ssr);

  let best: IteratedSolution | null = null;
  let fallback: IteratedSolution | null = null;
  let finalistCount = 0;
  let previousSsr = -1;
  for (const candidate of candidates) {
    const isOutranked = candidate.ssr > MAX_FINALIST_SSR_RATIO * candidates[0].ssr;
    if (best && (isOutranked || finalistCount >= MAX_FINALIST_COUNT)) break;
    if (candidate.ssr <= previousSsr * (1 + SAME_MINIMUM_TOLERANCE)) continue;
    previousSsr = candidate.ssr;
    finalistCount++;
    const solution = yield* iterate(medium, candidate, {
      summary,
      targetSsr,
      tolerance: SCREENING_TOLERANCE,
      maxIterations: MAX_ITERATIONS,
    });
    if (solution.ssr === Infinity || (best && solution.ssr >= best.ssr)) continue;
    if (solution.isConverged && !hasSpike(solution.parameters)) best = solution;
    else fallback ??= solution;
  }
  return best ?? fallback;
}
