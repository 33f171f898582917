/** The global search: trials, short iterations from the best of them, then the finalists. */
import type { DataSummary } from "@/fitting/models/types";
import { getSymbols } from "@/fitting/solver/compileModel";
import { type IteratedSolution, iterateSolution } from "@/fitting/solver/iterate";
import type { SeparableProblem, Solution } from "@/fitting/solver/separableProblem";
import { findStarts, getSearchCount, redrawParameters } from "@/fitting/solver/trials";
import type { Task } from "@/tasks/task";

export const MAX_ITERATIONS = 500;

const START_COUNTS = [0, 2, 3, 4, 3];
const MAX_REDRAW_ROUND_COUNT = 3;
/** Another round of redraws follows one that lowered SSR by this factor. */
const MIN_REDRAW_GAIN = 1.3;
const COARSE_LIMITS = { tolerances: { step: 5e-3, window: 0 }, maxIterations: 12 };
export const SCREENING_LIMITS = {
  tolerances: { step: 1e-5, window: 3e-3 },
  maxIterations: MAX_ITERATIONS,
};
const FINALIST_COUNTS = [0, 2];
/** A candidate whose SSR exceeds the best solution's by more than this factor is dropped. */
const MAX_FINALIST_SSR_RATIO = 1.3;
/** Candidates whose SSR differs by less than this fraction have reached the same minimum. */
const SAME_MINIMUM_TOLERANCE = 2e-3;

export interface SearchSpace {
  coarse: SeparableProblem;
  medium: SeparableProblem;
  /** The coarse points without their relative weights, if they have any. */
  unweighted?: SeparableProblem;
  summary: DataSummary;
  targetSsr: number;
  hasSpike: (parameters: number[]) => boolean;
}

function isSameMinimum(better: Solution, worse: Solution): boolean {
  return worse.ssr <= better.ssr * (1 + SAME_MINIMUM_TOLERANCE);
}

/** Returns local minima on the coarse points, best first. */
function* findCandidates({
  coarse,
  unweighted,
  summary,
  targetSsr,
}: SearchSpace): Task<IteratedSolution[], never> {
  const { model } = coarse.compiled;
  const candidates: IteratedSolution[] = [];
  function* addCandidate(start: Solution): Task<void, never> {
    const candidate = yield* iterateSolution(
      coarse,
      { parameters: start.parameters },
      { summary, targetSsr, rivalSsr: candidates[0]?.ssr, ...COARSE_LIMITS },
    );
    if (candidate.ssr < Infinity) candidates.push(candidate);
    candidates.sort((first, second) => first.ssr - second.ssr);
  }

  const startCount = getSearchCount(START_COUNTS, coarse.compiled);
  for (const start of yield* findStarts(coarse, summary, startCount)) {
    yield* addCandidate(start);
    const isConfirmed = candidates.length > 1 && isSameMinimum(candidates[0], candidates[1]);
    if (isConfirmed && !model.searchEffort) break;
  }

  // A relative residual stops at 100% however far below y a trial is, which hides the good trials.
  if (unweighted) {
    for (const start of yield* findStarts(unweighted, summary, 1)) {
      yield* addCandidate(
        yield* iterateSolution(unweighted, start, { summary, targetSsr: 0, ...COARSE_LIMITS }),
      );
    }
  }

  // One draw rarely places every term of a sum, so each is redrawn while the others stay.
  const symbols = getSymbols(model);
  const terms = (model.terms ?? []).map((term) => term.map((symbol) => symbols.indexOf(symbol)));
  for (let round = 0; round < MAX_REDRAW_ROUND_COUNT && candidates.length > 0; round++) {
    const previousSsr = candidates[0].ssr;
    for (const term of terms) {
      yield* addCandidate(
        yield* redrawParameters(coarse, summary, candidates[0].parameters, term, round),
      );
    }
    if (previousSsr <= MIN_REDRAW_GAIN * candidates[0].ssr) break;
  }
  return candidates;
}

/** Returns the distinct `candidates` with their SSR on the medium points, best first. */
function* rescoreCandidates(
  candidates: IteratedSolution[],
  medium: SeparableProblem,
): Task<IteratedSolution[], never> {
  const rescored: IteratedSolution[] = [];
  for (const [index, candidate] of candidates.entries()) {
    if (index > 0 && isSameMinimum(candidates[index - 1], candidate)) continue;
    yield;
    rescored.push({ ...candidate, ...medium.solveLinear(candidate.parameters) });
  }
  return rescored
    .filter(({ ssr }) => ssr < Infinity)
    .sort((first, second) => first.ssr - second.ssr);
}

/** Iterates to convergence on the medium points. `candidate.ssr` is measured on them. */
function* iterateFinalist(
  { coarse, medium, summary, targetSsr }: SearchSpace,
  candidate: IteratedSolution,
  rivalSsr?: number,
): Task<IteratedSolution, never> {
  const options = { summary, targetSsr, ...SCREENING_LIMITS };
  let start = candidate;
  if (!candidate.isConverged && coarse !== medium && rivalSsr === undefined) {
    // A long descent is cheaper on the coarse points.
    const descended = yield* iterateSolution(coarse, candidate, options);
    if (medium.solveLinear(descended.parameters).ssr < candidate.ssr) start = descended;
  }
  return yield* iterateSolution(medium, start, { ...options, rivalSsr });
}

/** Returns the best solution found, preferring one without a spike, or null if none is finite. */
export function* searchSolution(space: SearchSpace): Task<IteratedSolution | null, never> {
  const { medium, hasSpike } = space;
  const candidates = yield* rescoreCandidates(yield* findCandidates(space), medium);
  const maxFinalistCount = getSearchCount(FINALIST_COUNTS, medium.compiled);

  let best: IteratedSolution | null = null;
  let fallback: IteratedSolution | null = null;
  for (const [index, candidate] of candidates.entries()) {
    if (best && (index >= maxFinalistCount || candidate.ssr > MAX_FINALIST_SSR_RATIO * best.ssr))
      break;
    const solution: IteratedSolution = yield* iterateFinalist(space, candidate, best?.ssr);
    if (best && solution.ssr >= best.ssr) continue;
    if (solution.isConverged && !hasSpike(solution.parameters)) best = solution;
    else fallback ??= solution;
  }
  return best ?? fallback;
}
