import { all, create } from "mathjs";

import { getModel, MODELS } from "@/fitting/catalog";
import { createSampleGrid } from "@/fitting/curve";
import { prepareFitData } from "@/fitting/fitData";
import { fitModel, fitModels } from "@/fitting/fitModels";
import type { Model } from "@/fitting/models/types";
import { evaluateExample, getExampleRange } from "@/fitting/shapePreview";
import { nameParameters } from "@/fitting/solver/compileModel";
import { getQuantile } from "@/fitting/statistics";
import type { FitData, FitResult, Weighting } from "@/fitting/types";
import { runTaskSync } from "@/tasks/task";

import { createRandom, drawNormal } from "../../benchmarks/fittingCases";

export const MODEL_IDS = MODELS.map(({ id }) => id);

export function createGrid(
  xMin: number,
  xMax: number,
  sampleCount: number,
  spacing: "linear" | "log" = "linear",
): number[] {
  return Array.from(createSampleGrid({ xMin, xMax, sampleCount, spacing }));
}

export function createData(
  x: number[],
  getY: (x: number) => number,
  weighting: Weighting = "absolute",
): FitData {
  return prepareFitData(x, x.map(getY), weighting);
}

/** Returns a seeded source of normal noise. */
export function createNoise(standardDeviation: number, seed = 1): () => number {
  const random = createRandom(seed);
  return () => standardDeviation * drawNormal(random);
}

export function createExampleData(model: Model, pointCount = 60): FitData {
  const x = Float64Array.from(createGrid(...getExampleRange(model), pointCount));
  return prepareFitData(x, evaluateExample(model, x), "absolute");
}

/** Returns a result that holds the model's example curve, without running the solver. */
export function createExampleFit(model: Model, knots: number[] = []): FitResult {
  const parameters = model.parameters.map(({ example }) => example);
  const [xMin, xMax] = getExampleRange(model);
  return {
    ...runFit(
      "constant",
      createData([1, 2, 3], (x) => x),
    ),
    modelId: model.id,
    parameters,
    curve: { origin: 0, parameters, knots, covarianceFactor: null, xMin, xMax },
  };
}

export function runFit(modelId: string, data: FitData): FitResult {
  return runTaskSync(fitModel(modelId, data));
}

export function runFitAll(data: FitData): FitResult[] {
  return runTaskSync(fitModels(MODEL_IDS, data));
}

export function getParameters(fit: FitResult): Record<string, number> {
  return nameParameters(getModel(fit.modelId), fit.parameters);
}

/** Returns the largest difference between the values, over the largest magnitude of `expected`. */
export function getRelativeError(actual: ArrayLike<number>, expected: ArrayLike<number>): number {
  const differences = Array.from(expected, (value, index) => Math.abs(actual[index] - value));
  return Math.max(...differences) / Math.max(...Array.from(expected, Math.abs));
}

/** An evaluator that shares no code with the engine's. */
export const referenceMath = create(all, { predictable: true });

export const REFERENCE_FUNCTIONS = {
  ln: Math.log,
  erfc: (z: number) => 1 - referenceMath.erf(z),
  sinc: (z: number) => (z === 0 ? 1 : Math.sin(z) / z),
  rcs: (x: number, t: number, u: number, v: number) => {
    const cube = (knot: number) => Math.max(x - knot, 0) ** 3;
    return cube(t) - (cube(u) * (v - t)) / (v - u) + (cube(v) * (u - t)) / (v - u);
  },
};

/** Evaluates the displayed formula with mathjs. */
export function evaluateDisplayedFormula(
  model: Model,
  values: Record<string, number>,
  x: Float64Array,
): number[] {
  const formula = referenceMath.compile(model.formula);
  const knot = (fraction: number) => getQuantile(x, fraction);
  return Array.from(x, (value) =>
    formula.evaluate({ ...REFERENCE_FUNCTIONS, ...values, knot, x: value }),
  );
}
