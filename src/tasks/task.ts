/**
 * Long work, written as a generator. Each `yield` is a point where the runner may pause for input
 * or cancel, so the work between two of them should take a few milliseconds at most. A task yields
 * a progress value or nothing; the default progress is the completed fraction, from 0 to 1.
 */
export type Task<Result, Progress = number> = Generator<Progress | undefined, Result, void>;

/** Runs `task` to its end without pausing. For scripts, tests and inputs known to be small. */
export function runTaskSync<Result, Progress>(task: Task<Result, Progress>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `task` as one stage of a larger task, mapping its progress to `start`..`end`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield step.value === undefined ? undefined : start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}
