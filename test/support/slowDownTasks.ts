const STEP_DURATION_MS = 8;
const IDLE_DELAY_MS = 5;

/**
 * Makes each step of a task fill a slice, so that tasks advance only with Jest's fake timers.
 * Returns the function that restores the normal speed.
 */
export function slowDownTasks(): () => void {
  const { requestIdleCallback } = globalThis;
  let time = 0;
  const clock = jest.spyOn(performance, "now").mockImplementation(() => (time += STEP_DURATION_MS));
  globalThis.requestIdleCallback = (callback) => Number(setTimeout(callback, IDLE_DELAY_MS));
  return () => {
    clock.mockRestore();
    globalThis.requestIdleCallback = requestIdleCallback;
  };
}
