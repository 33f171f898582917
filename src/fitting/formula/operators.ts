import type { Expression } from "@/fitting/formula/expression";
import { erf, erfc, lgamma, lnerfc, sinc, softplus } from "@/fitting/formula/specialFunctions";

export type ScalarFunction = (first: number, second: number) => number;

interface Operator {
  apply: ScalarFunction;
  /** The derivative of a function of one argument, as a formula in z. */
  derivative?: string;
}

const OPERATORS: Partial<Record<string, Operator>> = {
  "+": { apply: (first, second) => first + second },
  "-": { apply: (first, second) => first - second },
  "*": { apply: (first, second) => first * second },
  "/": { apply: (first, second) => first / second },
  "^": { apply: Math.pow },
  min: { apply: Math.min },
  max: { apply: Math.max },
  atan2: { apply: Math.atan2 },
  negate: { apply: (z) => -z, derivative: "-1" },
  exp: { apply: Math.exp, derivative: "exp(z)" },
  expm1: { apply: Math.expm1, derivative: "exp(z)" },
  ln: { apply: Math.log, derivative: "1/z" },
  sqrt: { apply: Math.sqrt, derivative: "0.5/sqrt(z)" },
  abs: { apply: Math.abs, derivative: "sign(z)" },
  sin: { apply: Math.sin, derivative: "cos(z)" },
  cos: { apply: Math.cos, derivative: "-sin(z)" },
  asin: { apply: Math.asin, derivative: "1/sqrt(1 - z^2)" },
  atan: { apply: Math.atan, derivative: "1/(1 + z^2)" },
  sinh: { apply: Math.sinh, derivative: "cosh(z)" },
  cosh: { apply: Math.cosh, derivative: "sinh(z)" },
  tanh: { apply: Math.tanh, derivative: "1 - tanh(z)^2" },
  asinh: { apply: Math.asinh, derivative: "1/sqrt(1 + z^2)" },
  acosh: { apply: Math.acosh, derivative: "1/sqrt(z^2 - 1)" },
  erf: { apply: erf, derivative: "2/sqrt(pi)*exp(-z^2)" },
  erfc: { apply: erfc, derivative: "-2/sqrt(pi)*exp(-z^2)" },
  lnerfc: { apply: lnerfc, derivative: "-2/sqrt(pi)*exp(-z^2 - lnerfc(z))" },
  softplus: { apply: softplus, derivative: "1/(1 + exp(-z))" },
  sinc: { apply: sinc, derivative: "(cos(z) - sinc(z))/z" },
  lgamma: { apply: lgamma },
  sign: { apply: Math.sign },
  step: { apply: (z) => (z > 0 ? 1 : 0) },
  /** Leaves a derived quantity undefined unless it is positive. */
  positive: { apply: (z) => (z > 0 ? z : NaN), derivative: "1" },
};

export function getOperator(name: string): Operator {
  const operator = OPERATORS[name];
  if (!operator) throw new RangeError(`Unknown operator "${name}"`);
  return operator;
}

/** Evaluates `expression` at one point. `compileProgram` is the fast way to evaluate many. */
export function evaluateExpression(expression: Expression, values: Record<string, number>): number {
  if (expression.kind === "number") return expression.value;
  if (expression.kind === "symbol") {
    return expression.name === "pi" ? Math.PI : values[expression.name];
  }
  const [first, second] = expression.operands;
  return getOperator(expression.operator).apply(
    evaluateExpression(first, values),
    second ? evaluateExpression(second, values) : 0,
  );
}
