import { runTask, TaskCancelledError } from "@/tasks/runTask";
import { runTaskSync, scaleProgress } from "@/tasks/task";

function* countSteps(stepCount) {
  for (let index = 1; index <= stepCount; index++) yield index / stepCount;
  return stepCount;
}

function* loopForever() {
  while (true) yield;
}

it("resolves with the result of the task", async () => {
  expect(await runTask(countSteps(3))).toBe(3);
});

it("reports every progress value in order", async () => {
  const progressValues = [];

  await runTask(countSteps(4), { onProgress: (progress) => progressValues.push(progress) });

  expect(progressValues).toEqual([0.25, 0.5, 0.75, 1]);
});

it("lets a timer cancel a task that never ends", async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 20);

  await expect(runTask(loopForever(), { signal: controller.signal })).rejects.toThrow(
    TaskCancelledError,
  );
});

it("returns the result synchronously from runTaskSync", () => {
  expect(runTaskSync(countSteps(5))).toBe(5);
});

it("maps the progress of a stage into its range", () => {
  expect([...scaleProgress(countSteps(2), 0.5, 1)]).toEqual([0.75, 1]);
});
