import { getModel } from "@/fitting/catalog";
import { getStoredCurve } from "@/fitting/curve";
import { estimateExpression, getUncentredParameters } from "@/fitting/estimates";
import { substituteSymbols } from "@/fitting/formula/expression";
import { parseFormula } from "@/fitting/formula/parseFormula";
import type { DerivedQuantity, FitResult } from "@/fitting/types";

/** Returns the model's derived quantities that exist for this fit: no half-life for a growth. */
export function computeDerivedQuantities(fit: FitResult): DerivedQuantity[] {
  const model = getModel(fit.modelId);
  const curve = getStoredCurve(fit);
  const formulas = Object.entries(model.derived ?? {});
  const parameters = getUncentredParameters(model, curve.origin - fit.formulaOrigin);
  return formulas
    .map(([label, formula]) => {
      const expression = substituteSymbols(parseFormula(formula), parameters);
      return { label, ...estimateExpression(model, curve, expression) };
    })
    .filter(({ value }) => Number.isFinite(value));
}
