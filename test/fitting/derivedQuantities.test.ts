import { getModel, MODELS } from "@/fitting/catalog";
import { evaluateCurve, sampleCurve } from "@/fitting/curve";
import { computeDerivedQuantities } from "@/fitting/derivedQuantities";
import type { Model } from "@/fitting/models/types";
import { solveForX } from "@/fitting/prediction";
import type { FitResult } from "@/fitting/types";

import {
  createData,
  createExampleFit,
  createGrid,
  createNoise,
  getParameters,
  getRelativeError,
  runFit,
} from "./fitHelpers";

function getQuantity(fit: FitResult, label: string) {
  const quantity = computeDerivedQuantities(fit).find((candidate) => candidate.label === label);
  if (!quantity) throw new Error(`${fit.modelId} has no quantity "${label}"`);
  return quantity;
}

function listModelsWith(label: string): [string, Model][] {
  return MODELS.filter(({ derived }) => derived?.[label]).map((model) => [model.id, model]);
}

/** Returns the example curve with the parameters of its baseline, c and d, set to 0. */
function createPeakFit(model: Model): FitResult {
  const fit = createExampleFit(model);
  const parameters = model.parameters.map(({ symbol, example }) =>
    ["c", "d"].includes(symbol) ? 0 : example,
  );
  return { ...fit, curve: { ...fit.curve!, parameters } };
}

it.each(listModelsWith("FWHM"))("gives the width of %s at half its height", (_id, model) => {
  const fit = createPeakFit(model);
  const { y } = sampleCurve(fit, { xMin: 0.01, xMax: 10, sampleCount: 20_000, spacing: "linear" });
  const height = y.reduce((extreme, value) =>
    Math.abs(value) > Math.abs(extreme) ? value : extreme,
  );

  const [left, right] = solveForX(fit, height / 2);

  expect(getQuantity(fit, "FWHM").value).toBeCloseTo(right.value - left.value, 2);
});

it.each(listModelsWith("Area"))("gives the area under %s", (_id, model) => {
  const fit = createPeakFit(model);
  const { y } = sampleCurve(fit, { xMin: -500, xMax: 500, sampleCount: 10_001, spacing: "linear" });

  const area = y.reduce((sum, value) => sum + 0.1 * value, 0);

  expect(getQuantity(fit, "Area").value / area).toBeCloseTo(1, 2);
});

it.each(listModelsWith("EC50"))("gives the dose at which %s is halfway", (_id, model) => {
  const fit = createExampleFit(model);

  const [start, middle, end] = evaluateCurve(fit, [0, getQuantity(fit, "EC50").value, 1e30]);

  expect(middle).toBeCloseTo((start + end) / 2, 10);
});

it.each(listModelsWith("Period").filter(([id]) => !/linear|quadratic|damped|packet/.test(id)))(
  "gives the distance after which %s repeats",
  (_id, model) => {
    const fit = createExampleFit(model);
    const x = createGrid(0, 3, 7);

    const period = getQuantity(fit, "Period").value;

    expect(
      getRelativeError(
        evaluateCurve(
          fit,
          x.map((value) => value + period),
        ),
        evaluateCurve(fit, x),
      ),
    ).toBeLessThan(1e-9);
  },
);

it.each([
  ...listModelsWith("Mode").map(([id]) => [id, "Mode"]),
  ...listModelsWith("Peak position").map(([id]) => [id, "Peak position"]),
  ["planck-wavelength", "Peak wavelength"],
  ["planck-frequency", "Peak frequency"],
  ["schottky-anomaly", "Peak temperature"],
  ["maxwell-boltzmann", "Most probable speed"],
  ["substrate-inhibition", "Optimal concentration"],
  ["van-deemter", "Optimal velocity"],
  ["lennard-jones", "Equilibrium distance"],
  ["quadratic", "Vertex x"],
])("has the extremum of %s at its %s", (modelId, label) => {
  const fit = createExampleFit(getModel(modelId));
  const { value } = getQuantity(fit, label);

  const [before, at, after] = evaluateCurve(fit, [value * 0.9999, value, value * 1.0001]);

  expect((at - before) * (at - after)).toBeGreaterThan(0);
});

describe("an exponential decay", () => {
  const noise = createNoise(0.02);
  const fit = runFit(
    "exponential",
    createData(createGrid(0, 10, 30), (x) => Math.exp(-0.5 * x) + noise()),
  );

  it("has a half-life whose error follows from the rate's", () => {
    const { k } = getParameters(fit);

    expect(getQuantity(fit, "Half-life")).toMatchObject({
      value: expect.closeTo(-Math.LN2 / k, 12),
      standardError: expect.closeTo((Math.LN2 / k ** 2) * fit.standardErrors[1]!, 12),
    });
  });

  it("has no doubling time", () => {
    expect(computeDerivedQuantities(fit).map(({ label }) => label)).not.toContain("Doubling time");
  });
});

describe("a sine wave over calendar years", () => {
  const x = createGrid(1990, 2020, 200);
  const getY = (value: number) => 2 * Math.sin(1.3 * value + 0.8);

  it("has its phase at x = 0", () => {
    const fit = runFit("sine", createData(x, getY));

    expect(getQuantity(fit, "Phase φ of sin(kx + φ), in radians").value).toBeCloseTo(0.8, 7);
  });

  it("has an amplitude error of σ √(2/n), although a and b are poorly determined", () => {
    const noise = createNoise(0.1);
    const fit = runFit(
      "sine",
      createData(x, (value) => getY(value) + noise()),
    );

    expect(getQuantity(fit, "Amplitude").standardError).toBeCloseTo(
      fit.rmse! * Math.sqrt(2 / 200),
      3,
    );
  });
});
