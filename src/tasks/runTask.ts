import type { Task } from "@/tasks/task";

const SLICE_DURATION_MS = 8;
/** Upper bound on a pause, so that a task advances while the thread is never idle. */
const IDLE_TIMEOUT_MS = 32;

export class TaskCancelledError extends Error {
  constructor() {
    super("The task was cancelled through its abort signal");
    this.name = "TaskCancelledError";
  }
}

export interface RunTaskOptions<Progress> {
  signal?: AbortSignal;
  /** Receives every progress value that the task yields, in order. */
  onProgress?: (progress: Progress) => void;
}

/** Resolves after queued touches, timers and renders. A resolved promise would not yield to them. */
function yieldToInput(): Promise<void> {
  return new Promise((resolve) => {
    if (typeof requestIdleCallback === "function") {
      requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS });
    } else {
      setTimeout(resolve, 0);
    }
  });
}

/**
 * Runs `task` off the render path, in slices of about `SLICE_DURATION_MS`.
 * Rejects with `TaskCancelledError` at the first `yield` after `signal` aborts.
 */
export async function runTask<Result, Progress = number>(
  task: Task<Result, Progress>,
  { signal, onProgress }: RunTaskOptions<Progress> = {},
): Promise<Result> {
  while (true) {
    await yieldToInput();
    const sliceEndTime = performance.now() + SLICE_DURATION_MS;
    do {
      if (signal?.aborted) throw new TaskCancelledError();
      const step = task.next();
      if (step.done) return step.value;
      if (step.value !== undefined) onProgress?.(step.value);
    } while (performance.now() < sliceEndTime);
  }
}
