import { prepareFitData } from "@/fitting/fitData";
import { fitModel, fitModels, refitModel, screenSingleModel } from "@/fitting/fitModels";
import { rankFits } from "@/fitting/ranking";
import type { FitProgress, FitResult } from "@/fitting/types";
import { runTask, TaskCancelledError } from "@/tasks/runTask";
import { runTaskSync } from "@/tasks/task";

import {
  createData,
  createGrid,
  createNoise,
  getParameters,
  MODEL_IDS,
  runFit,
} from "./fitHelpers";

function createDecayData(rate: number, pointCount = 30) {
  const noise = createNoise(0.02);
  return createData(createGrid(1, 10, pointCount), (x) => 2 * Math.exp(-rate * x) + noise());
}

function collectProgress(task: Iterable<FitProgress | undefined>): FitProgress[] {
  return [...task].filter((progress) => progress !== undefined);
}

afterEach(() => jest.restoreAllMocks());

describe("fitModels", () => {
  const data = createDecayData(0.4);
  const modelIds = MODEL_IDS.slice(20, 50);
  const progress = collectProgress(fitModels(modelIds, data));

  it("yields one screened result per model, in order", () => {
    const screened = progress.filter(({ stage }) => stage === "screening");

    expect(screened.map(({ result, completedCount }) => [result.modelId, completedCount])).toEqual(
      modelIds.map((modelId, index) => [modelId, index + 1]),
    );
  });

  it("refines the top ten", () => {
    const topFits = rankFits(runTaskSync(fitModels(modelIds, data)), "aicc").slice(0, 10);

    expect(topFits.filter(({ fit }) => !fit.isRefined)).toEqual([]);
  });

  it("reaches the same results when resumed from finished fits", () => {
    const finished = progress.slice(0, 12).map(({ result }) => result);

    expect(runTaskSync(fitModels(modelIds, data, finished))).toEqual(
      runTaskSync(fitModels(modelIds, data)),
    );
  });

  it("does not screen a finished fit again", () => {
    const finished = progress.slice(0, 12).map(({ result }) => result);

    expect(collectProgress(fitModels(modelIds, data, finished))[0].completedCount).toBe(13);
  });

  it("ignores finished fits to other data", () => {
    const stale = runFit("linear", createDecayData(0.9));

    expect(runTaskSync(fitModels(["linear"], data, [stale]))[0].dataHash).toBe(data.dataHash);
  });

  it("yields no further result once cancelled", async () => {
    const controller = new AbortController();
    const results: FitResult[] = [];
    const onProgress = ({ result }: FitProgress) => {
      if (results.push(result) === 3) controller.abort();
    };

    const run = runTask(fitModels(modelIds, data), { signal: controller.signal, onProgress });

    await expect(run).rejects.toThrow(TaskCancelledError);
    expect(results).toHaveLength(3);
  });
});

describe("refitModel", () => {
  it("refines a screened fit to the result of a single fit", () => {
    const data = createDecayData(0.4, 600);
    const screened = runTaskSync(screenSingleModel("exponential", data));

    expect(runTaskSync(refitModel(screened, data))).toEqual(runFit("exponential", data));
  });

  it("leaves the local minimum of a stale fit", () => {
    const x = createGrid(0, 10, 80);
    const stale = runFit("sine", createData(x, Math.sin));

    const fit = runTaskSync(
      refitModel(
        stale,
        createData(x, (value) => Math.sin(5 * value)),
      ),
    );

    expect(getParameters(fit).k).toBeCloseTo(5, 8);
  });

  it("retries a failed fit", () => {
    const failed = runFit(
      "power",
      createData([0, 1, 2, 3], (x) => x),
    );

    expect(runTaskSync(refitModel(failed, createDecayData(0.4))).status).toBe("converged");
  });
});

describe("timeout", () => {
  it("fails a fit after 10 seconds of compute time", () => {
    let now = 0;
    jest.spyOn(performance, "now").mockImplementation(() => (now += 1000));

    expect(runFit("exponential", createDecayData(0.4)).message).toBe("Took longer than 10 seconds");
  });

  it("does not count the time for which the task is paused", () => {
    let now = 0;
    jest.spyOn(performance, "now").mockImplementation(() => now);
    const task = fitModel("exponential", createDecayData(0.4));

    let step = task.next();
    for (; !step.done; step = task.next()) now += 60_000;

    expect(step.value.status).toBe("converged");
  });
});

describe("reasons", () => {
  it.each([
    ["power", [0, 1, 2, 3, 4], "x must be positive"],
    ["square-root", [-1, 1, 2, 3], "x must not be negative"],
    ["reciprocal", [-1, 0, 2, 3], "x must not be 0"],
    ["beta", [0.1, 0.2, 0.5, 0.7, 1], "x must be between 0 and 1"],
    ["quadratic", [1, 2, 3, 4], "Needs at least 5 points"],
    ["quadratic", [1, 1, 1, 2, 2], "Needs at least 3 different x values"],
    ["sine", [], "Needs at least 5 points"],
  ])("rejects %s on x = %j", (modelId, x, message) => {
    expect(
      runFit(
        modelId,
        createData(x, (value) => value + 5),
      ),
    ).toMatchObject({ status: "failed", message });
  });

  it("rejects relative residuals for y = 0", () => {
    const data = prepareFitData([1, 2, 3, 4], [0, 1, 2, 3], "relative");

    expect(runFit("linear", data).message).toBe("y must not be 0 when residuals are relative");
  });
});
