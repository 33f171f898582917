import { getModel, MODELS } from "@/fitting/catalog";
import { computeResiduals } from "@/fitting/curve";
import { prepareFitData } from "@/fitting/fitData";
import { screenSingleModel } from "@/fitting/fitModels";
import { createFitContext } from "@/fitting/solver/fitContext";
import { refineModel } from "@/fitting/solver/solveModel";
import { runTaskSync } from "@/tasks/task";

import {
  createFitCase,
  createRandom,
  getSsr,
  isReferenceReached,
} from "../../../benchmarks/fittingCases";
import { createData, createGrid, createNoise, getParameters, runFit } from "../fitHelpers";

it("reaches the reference SSR for 98% of noisy curves at varied scales", () => {
  const random = createRandom(7);

  const missed = MODELS.filter((model) => {
    const { data, referenceSsr } = createFitCase(model, random, 60);
    return !isReferenceReached(runTaskSync(screenSingleModel(model.id, data)), referenceSsr);
  });

  expect(missed.length / MODELS.length).toBeLessThanOrEqual(0.02);
});

it("fails a fit that has not converged at iteration 500", () => {
  const model = getModel("exponential");
  const data = createData(createGrid(0, 10, 30), (x) => Math.exp(-0.4 * x));
  const context = runTaskSync(createFitContext(data, [model]));
  const start = { parameters: [1, 2], iterationCount: 499 };

  const fit = runTaskSync(refineModel(model, context, start));

  expect(fit).toMatchObject({ status: "failed", message: "Didn't settle within 500 iterations" });
});

it("scales the parameters with the units of x and y", () => {
  const noise = createNoise(0.03);
  const { x, y } = createData(
    createGrid(0, 10, 30),
    (value) => Math.exp(-((value - 4) ** 2)) + noise(),
  );
  const { a, m, w } = getParameters(runFit("gaussian", prepareFitData(x, y, "absolute")));

  const scaledData = prepareFitData(
    x.map((value) => value * 1e-9),
    y.map((value) => value * 1e12),
    "absolute",
  );
  const scaled = getParameters(runFit("gaussian", scaledData));

  expect([scaled.a / 1e12, scaled.m / 1e-9, scaled.w / 1e-9]).toEqual(
    [a, m, w].map((value) => expect.closeTo(value, 7)),
  );
});

describe("metrics", () => {
  const x = [1, 2, 3, 4];
  const y = [1, 2, 4, 4];

  it("follow their definitions", () => {
    const ssr = 0.7;

    expect(runFit("linear", prepareFitData(x, y, "absolute"))).toMatchObject({
      rSquared: expect.closeTo(1 - ssr / 6.75, 12),
      rmse: expect.closeTo(Math.sqrt(ssr / 4), 12),
      aicc: expect.closeTo(4 * Math.log(ssr / 4) + 4 + 12, 12),
      pointCount: 4,
      parameterCount: 2,
    });
  });

  it("use weights of 1/y² for relative residuals", () => {
    const weightedMean = 2 / 1.375;
    const ssr = y.reduce((sum, value) => sum + (1 - weightedMean / value) ** 2, 0);

    expect(runFit("constant", prepareFitData(x, y, "relative"))).toMatchObject({
      parameters: [expect.closeTo(weightedMean, 12)],
      rSquared: expect.closeTo(0, 12),
      rmse: expect.closeTo(Math.sqrt(ssr / 4), 12),
    });
  });
});

describe("large data", () => {
  const noise = createNoise(0.05);
  const x = createGrid(0, 1000, 5000);
  const peakData = createData(x, (value) => Math.exp(-(((value - 613) / 1.5) ** 2) / 2) + noise());
  const screened = runTaskSync(screenSingleModel("gaussian-offset", peakData));

  it("finds a peak that covers under 1% of the points", () => {
    expect(getParameters(screened).m).toBeCloseTo(613, 0);
  });

  it("computes the metrics of a screened fit on all points", () => {
    const ssr = computeResiduals(screened, peakData).reduce((sum, value) => sum + value ** 2, 0);

    expect(getSsr(screened)).toBeCloseTo(ssr, 9);
  });

  it("finds an oscillation of 300 cycles", () => {
    const fit = runFit(
      "sine-offset",
      createData(x, (value) => Math.sin(1.9 * value) + noise()),
    );

    expect(getParameters(fit).k).toBeCloseTo(1.9, 4);
  });
});

describe("poles", () => {
  it("does not fit an outlier with a pole", () => {
    const noise = createNoise(0.05);
    const data = createData(createGrid(0, 19, 20), (x) => x + (x === 9 ? 3 : noise()));

    const fit = runFit("rational-2-1", data);

    const pole = -1 / getParameters(fit).d;
    expect(pole > 0 && pole < 19).toBe(false);
  });

  it("rejects 1/x across 0 when the data does not diverge there", () => {
    const fit = runFit(
      "reciprocal-offset",
      createData(createGrid(-4.5, 4.5, 10), (x) => x),
    );

    expect(fit.message).toBe("The curve shoots off between data points");
  });

  it("accepts a pole at which the data diverges", () => {
    const fit = runFit(
      "reciprocal-linear",
      createData(createGrid(0, 10, 21), (x) => 2 / (x - 4.2)),
    );

    expect(getParameters(fit).m).toBeCloseTo(4.2, 9);
  });
});
