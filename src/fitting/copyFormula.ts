import { getModel } from "@/fitting/catalog";
import { createSampleGrid, evaluateCurve, getStoredCurve } from "@/fitting/curve";
import {
  createNumber,
  createOperation,
  type Expression,
  findOperations,
  substituteSymbols,
} from "@/fitting/formula/expression";
import { evaluateExpression } from "@/fitting/formula/operators";
import { parseFormula } from "@/fitting/formula/parseFormula";
import { type Dialect, printFormula } from "@/fitting/formula/printFormula";
import { expandSplines } from "@/fitting/formula/splines";
import { nameParameters } from "@/fitting/solver/compileModel";
import type { FitResult } from "@/fitting/types";

const CHECK_SAMPLE_COUNT = 9;
/** The plain formula is copied if it matches the curve to this fraction of the largest |y|. */
const MAX_RELATIVE_ERROR = 1e-11;

const SPREADSHEET_DIALECT: Dialect = {
  powerOperator: "^",
  symbols: { x: "A2", pi: "PI()" },
  printCall: (name, operands) => {
    if (name === "sinc") return `IF(${operands[0]}=0,1,SIN(${operands[0]})/(${operands[0]}))`;
    return `${name === "lgamma" ? "GAMMALN" : name.toUpperCase()}(${operands.join(",")})`;
  },
};

const SCIPY_FUNCTIONS: Partial<Record<string, string>> = {
  erf: "special.erf",
  erfc: "special.erfc",
  lgamma: "special.gammaln",
};

const NUMPY_RENAMED_FUNCTIONS: Partial<Record<string, string>> = {
  ln: "log",
  min: "minimum",
  max: "maximum",
  asin: "arcsin",
  atan: "arctan",
  asinh: "arcsinh",
};

const PYTHON_DIALECT: Dialect = {
  powerOperator: "**",
  symbols: { pi: "np.pi" },
  printCall: (name, operands) => {
    if (name === "sinc") return `np.sinc((${operands[0]})/np.pi)`;
    const qualifiedName = SCIPY_FUNCTIONS[name] ?? `np.${NUMPY_RENAMED_FUNCTIONS[name] ?? name}`;
    return `${qualifiedName}(${operands.join(", ")})`;
  },
};

function insertValues(expression: Expression, values: Record<string, number>): Expression {
  const numbers = Object.entries(values).map(([symbol, value]) => [symbol, createNumber(value)]);
  return substituteSymbols(expression, Object.fromEntries(numbers));
}

/**
 * Returns the formula with the parameters that the user sees, or the one in x - origin if those
 * cancel too many digits, as the coefficients of a polynomial over calendar years do.
 */
function chooseFormula(fit: FitResult): { expression: Expression; values: Record<string, number> } {
  const model = getModel(fit.modelId);
  const curve = getStoredCurve(fit);
  const formula = parseFormula(model.formula);
  const plain = {
    expression: expandSplines(
      formula,
      curve.knots.map((knot) => knot + curve.origin),
    ),
    values: nameParameters(model, fit.parameters),
  };
  if (curve.origin === 0) return plain;

  const x = createSampleGrid({ ...curve, sampleCount: CHECK_SAMPLE_COUNT, spacing: "linear" });
  const y = evaluateCurve(fit, x);
  const tolerance =
    MAX_RELATIVE_ERROR * y.reduce((max, value) => Math.max(max, Math.abs(value)), 0);
  const isPlainAccurate = y.every((value, index) => {
    const plainValue = evaluateExpression(plain.expression, { ...plain.values, x: x[index] });
    return Math.abs(plainValue - value) <= tolerance;
  });
  if (isPlainAccurate) return plain;

  const centredX = createOperation("-", { kind: "symbol", name: "x" }, createNumber(curve.origin));
  return {
    expression: substituteSymbols(expandSplines(formula, curve.knots), { x: centredX }),
    values: nameParameters(model, curve.parameters),
  };
}

/** Returns the fitted curve as a spreadsheet formula that reads x from cell A2. */
export function formatSpreadsheetFormula(fit: FitResult): string {
  const { expression, values } = chooseFormula(fit);
  return `=${printFormula(insertValues(expression, values), SPREADSHEET_DIALECT)}`;
}

/** Returns the fitted curve as a Python function of a number or an array. */
export function formatPythonFormula(fit: FitResult): string {
  const { expression, values } = chooseFormula(fit);
  const usesScipy = Object.keys(SCIPY_FUNCTIONS).some(
    (name) => findOperations(expression, name).length > 0,
  );
  return [
    "import numpy as np",
    ...(usesScipy ? ["from scipy import special"] : []),
    "",
    "",
    "def model(x):",
    "    x = np.asarray(x, dtype=float)",
    ...Object.entries(values).map(([symbol, value]) => `    ${symbol} = ${value}`),
    `    return ${printFormula(expression, PYTHON_DIALECT)}`,
    "",
  ].join("\n");
}
