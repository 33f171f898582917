/** Converts a stored curve to the quantities that the user reads, with their standard errors. */
import { differentiate } from "@/fitting/formula/differentiate";
import { createNumber, type Expression, substituteSymbols } from "@/fitting/formula/expression";
import { evaluateExpression } from "@/fitting/formula/operators";
import { parseFormula } from "@/fitting/formula/parseFormula";
import type { Model } from "@/fitting/models/types";
import { nameParameters } from "@/fitting/solver/compileModel";
import type { Estimate, StoredCurve } from "@/fitting/types";

/** A sum that cancels to this fraction of its terms is rounding residue. */
const CANCELLATION_LEVEL = 1e-12;
/** Smaller magnitudes are close to underflow, where they lose digits. */
const MIN_MAGNITUDE = 1e-290;

export function toFiniteOrNull(value: number): number | null {
  return Number.isFinite(value) ? value : null;
}

/** Returns the standard error of a quantity that has `gradient` by the curve's parameters. */
export function propagateError(
  covarianceFactor: number[][] | null,
  gradient: number[],
): number | null {
  if (!covarianceFactor) return null;
  const components = covarianceFactor.map((column) =>
    column.reduce((sum, entry, index) => sum + entry * gradient[index], 0),
  );
  return toFiniteOrNull(Math.hypot(...components)) || null;
}

/** Returns the sum of each parameter's contribution to a quantity, regardless of sign. */
function sumContributions(curve: StoredCurve, gradient: number[]): number {
  return gradient.reduce((sum, slope, index) => sum + Math.abs(slope * curve.parameters[index]), 0);
}

export function createEstimate(curve: StoredCurve, value: number, gradient: number[]): Estimate {
  const residue = CANCELLATION_LEVEL * sumContributions(curve, gradient);
  return {
    value: Math.abs(value) <= residue && residue < Infinity ? 0 : value,
    standardError: propagateError(curve.covarianceFactor, gradient),
  };
}

/** Evaluates `expression`, which is written in the parameters of the centred curve. */
export function estimateExpression(
  model: Model,
  curve: StoredCurve,
  expression: Expression,
): Estimate {
  const values = nameParameters(model, curve.parameters);
  const gradient = model.parameters.map(({ symbol }) =>
    evaluateExpression(differentiate(expression, symbol), values),
  );
  return createEstimate(curve, evaluateExpression(expression, values), gradient);
}

/** Returns, by symbol, each parameter for x as an expression in those for x - `origin`. */
export function getUncentredParameters(model: Model, origin: number): Record<string, Expression> {
  return Object.fromEntries(
    model.parameters.map(({ symbol, search }) => {
      const formula = search?.isLocation ? `${symbol} + x0` : model.uncentering?.[symbol];
      const expression = parseFormula(origin !== 0 && formula ? formula : symbol);
      return [symbol, substituteSymbols(expression, { x0: createNumber(origin) })];
    }),
  );
}

/** Returns the parameters of the formula in x, or in x - `formulaOrigin` if those overflow. */
export function estimateParameters(model: Model, curve: StoredCurve) {
  const estimateAll = (origin: number) =>
    Object.values(getUncentredParameters(model, origin)).map((expression) =>
      estimateExpression(model, curve, expression),
    );
  const estimates = estimateAll(curve.origin);
  const isRepresentable = estimates.every(({ value }, index) => {
    const hasUnderflowed = Math.abs(value) < MIN_MAGNITUDE && curve.parameters[index] !== 0;
    const isExponential = model.uncentering?.[model.parameters[index].symbol]?.includes("exp");
    return Number.isFinite(value) && !(isExponential && hasUnderflowed);
  });
  return isRepresentable
    ? { estimates, formulaOrigin: 0 }
    : { estimates: estimateAll(0), formulaOrigin: curve.origin };
}
