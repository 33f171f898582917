import { getModel } from "@/fitting/catalog";
import { compileCurve, createSampleGrid } from "@/fitting/curve";
import type { Model } from "@/fitting/models/types";
import { computeKnots } from "@/fitting/solver/compileModel";
import { findExtremes } from "@/fitting/statistics";

const PREVIEW_SAMPLE_COUNT = 40;

export function getExampleRange({ exampleRange, domain }: Model): [number, number] {
  return exampleRange ?? [domain === "positive" || domain === "nonzero" ? 0.4 : 0, 10];
}

/** Evaluates `model` with its example parameters at the ascending values `x`. */
export function evaluateExample(model: Model, x: Float64Array): Float64Array {
  const parameters = model.parameters.map(({ example }) => example);
  return compileCurve(model, { origin: 0, parameters, knots: computeKnots(model, x) })(x);
}

/** Returns a typical curve of the model at evenly spaced x, scaled so that 1 is the top and 0 the bottom. */
export function getShapePreview(modelId: string): number[] {
  const model = getModel(modelId);
  const [xMin, xMax] = getExampleRange(model);
  const x = createSampleGrid({ xMin, xMax, sampleCount: PREVIEW_SAMPLE_COUNT, spacing: "linear" });
  const y = evaluateExample(model, x);
  const { minIndex, maxIndex } = findExtremes(y);
  const range = y[maxIndex] - y[minIndex];
  return Array.from(y, (value) => (range > 0 ? (value - y[minIndex]) / range : 0.5));
}
