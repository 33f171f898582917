import {
  createNumber,
  type Expression,
  findOperations,
  mapExpression,
  substituteSymbols,
} from "@/fitting/formula/expression";
import { evaluateExpression } from "@/fitting/formula/operators";
import { parseFormula } from "@/fitting/formula/parseFormula";

/** The definition of `rcs(x, t, u, v)`, the natural cubic spline term. */
const NATURAL_SPLINE_TERM = parseFormula(
  "max(x - t, 0)^3 - max(x - u, 0)^3*(v - t)/(v - u) + max(x - v, 0)^3*(u - t)/(v - u)",
);

/** Returns the distinct p of every `knot(p)` in `expression`, in ascending order. */
export function getKnotFractions(expression: Expression): number[] {
  const fractions = findOperations(expression, "knot").map(([fraction]) =>
    evaluateExpression(fraction, {}),
  );
  return [...new Set(fractions)].sort((first, second) => first - second);
}

/** Replaces each `rcs` by its definition and each `knot(p)` by its value in `knots`. */
export function expandSplines(expression: Expression, knots: readonly number[]): Expression {
  if (knots.length === 0) return expression;
  const fractions = getKnotFractions(expression);
  return mapExpression(expression, (node) => {
    if (node.kind !== "operation") return node;
    if (node.operator === "knot") {
      return createNumber(knots[fractions.indexOf(evaluateExpression(node.operands[0], {}))]);
    }
    if (node.operator !== "rcs") return node;
    const [x, t, u, v] = node.operands;
    return substituteSymbols(NATURAL_SPLINE_TERM, { x, t, u, v });
  });
}
