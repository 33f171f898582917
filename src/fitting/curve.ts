import { getModel } from "@/fitting/catalog";
import { propagateError } from "@/fitting/estimates";
import { computeWeights } from "@/fitting/fitData";
import { compileProgram } from "@/fitting/formula/compileProgram";
import { differentiate } from "@/fitting/formula/differentiate";
import { Evaluator } from "@/fitting/formula/evaluator";
import type { Model } from "@/fitting/models/types";
import { getSymbols, parseModel } from "@/fitting/solver/compileModel";
import { copyWeighted, subtractMultiple } from "@/fitting/solver/leastSquares";
import { getStudentQuantile, interpolateLinear } from "@/fitting/statistics";
import type { CurveSamples, FitData, FitResult, SampleRange, StoredCurve } from "@/fitting/types";

type CurveShape = Pick<StoredCurve, "origin" | "parameters" | "knots">;

export function getStoredCurve(fit: FitResult): StoredCurve {
  if (!fit.curve) throw new RangeError(`The fit of "${fit.modelId}" failed and has no curve`);
  return fit.curve;
}

function subtractOrigin(x: ArrayLike<number>, origin: number): Float64Array {
  const centredX = new Float64Array(x);
  for (let index = 0; index < centredX.length; index++) centredX[index] -= origin;
  return centredX;
}

/** Compiles the curve once, for repeated evaluation. Its values are NaN where it is undefined. */
export function compileCurve(model: Model, curve: CurveShape) {
  const program = compileProgram([[parseModel(model, curve.knots)]], getSymbols(model));
  return (x: ArrayLike<number>): Float64Array => {
    const [y] = new Evaluator(program, subtractOrigin(x, curve.origin)).runStage(
      0,
      curve.parameters,
    );
    for (let index = 0; index < y.length; index++) {
      if (y[index] * 0 !== 0) y[index] = NaN;
    }
    return y;
  };
}

/** Returns the fitted y at each x, or NaN where the curve is undefined. */
export function evaluateCurve(fit: FitResult, x: ArrayLike<number>): Float64Array {
  return compileCurve(getModel(fit.modelId), getStoredCurve(fit))(x);
}

/** Returns the fitted y at each x, and a function for its gradient by the curve's parameters. */
export function evaluateWithGradient(fit: FitResult, x: ArrayLike<number>) {
  const model = getModel(fit.modelId);
  const curve = getStoredCurve(fit);
  const symbols = getSymbols(model);
  const expression = parseModel(model, curve.knots);
  const expressions = [expression, ...symbols.map((symbol) => differentiate(expression, symbol))];
  const program = compileProgram([expressions], symbols);
  const evaluator = new Evaluator(program, subtractOrigin(x, curve.origin));
  const [y, ...derivatives] = evaluator.runStage(0, curve.parameters);
  const getGradient = (index: number) =>
    derivatives.map((values) => (Number.isFinite(values[index]) ? values[index] : 0));
  return { y, getGradient };
}

/** Returns `sampleCount` x values from exactly `xMin` to exactly `xMax`. */
export function createSampleGrid({ xMin, xMax, sampleCount, spacing }: SampleRange): Float64Array {
  if (!Number.isInteger(sampleCount) || sampleCount < 2) {
    throw new RangeError(`sampleCount must be an integer of at least 2, received ${sampleCount}`);
  }
  if (spacing === "log" && !(xMin > 0 && xMax > 0)) {
    throw new RangeError(
      `Log spacing needs a positive xMin and xMax, received ${xMin} and ${xMax}`,
    );
  }
  const x = new Float64Array(sampleCount).map((_, index) => {
    const fraction = index / (sampleCount - 1);
    if (spacing === "log")
      return 10 ** interpolateLinear(Math.log10(xMin), Math.log10(xMax), fraction);
    const value = interpolateLinear(xMin, xMax, fraction);
    return Math.abs(value) < 4 * Number.EPSILON * Math.abs(xMin) ? 0 : value;
  });
  x[0] = xMin;
  x[sampleCount - 1] = xMax;
  return x;
}

export function sampleCurve(fit: FitResult, range: SampleRange): CurveSamples {
  const x = createSampleGrid(range);
  return { x, y: evaluateCurve(fit, x) };
}

/** Returns the pointwise 95% confidence band of the curve, or null if it cannot be estimated. */
export function sampleConfidenceBand(fit: FitResult, range: SampleRange) {
  const { covarianceFactor } = getStoredCurve(fit);
  if (!covarianceFactor) return null;
  const x = createSampleGrid(range);
  const { y, getGradient } = evaluateWithGradient(fit, x);
  const quantile = getStudentQuantile(fit.pointCount - fit.parameterCount);
  const halfWidths = y.map((value, index) =>
    Number.isFinite(value)
      ? quantile * (propagateError(covarianceFactor, getGradient(index)) ?? 0)
      : NaN,
  );
  return {
    x,
    lower: y.map((value, index) => value - halfWidths[index]),
    upper: y.map((value, index) => value + halfWidths[index]),
  };
}

/** Returns y minus the curve for each point of `data`, as a fraction of |y| if it is relative. */
export function computeResiduals(fit: FitResult, data: FitData): Float64Array {
  const residuals = data.y.slice();
  const isExact = fit.rmse === 0 && fit.dataHash === data.dataHash;
  if (isExact) return residuals.fill(0);
  subtractMultiple(residuals, evaluateCurve(fit, data.x), 1);
  copyWeighted(residuals, residuals, computeWeights(data));
  return residuals;
}
