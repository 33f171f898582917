import { getModel } from "@/fitting/catalog";
import { createSampleGrid, evaluateCurve, getStoredCurve } from "@/fitting/curve";
import {
  containsSymbol,
  createNumber,
  createOperation,
  type Expression,
  substituteSymbols,
} from "@/fitting/formula/expression";
import { evaluateExpression } from "@/fitting/formula/operators";
import { parseFormula } from "@/fitting/formula/parseFormula";
import { type Dialect, printFormula } from "@/fitting/formula/printFormula";
import { expandSplines } from "@/fitting/formula/splines";
import { nameParameters, parseModel } from "@/fitting/solver/compileModel";
import type { FitResult } from "@/fitting/types";

const CHECK_SAMPLE_COUNT = 33;
/** A form reproduces the curve if it matches to this fraction of y. */
const MAX_RELATIVE_ERROR = 1e-11;

/** Spreadsheet forms of the functions that it lacks, in the argument z. */
const SPREADSHEET_TEMPLATES: Partial<Record<string, string>> = {
  sinc: "IF(z=0,1,SIN(z)/z)",
  lgamma: "GAMMALN(z)",
  expm1: "(TANH(z/2)*(EXP(z) + 1))",
  softplus: "(MAX(z,0) + 2*ATANH(EXP(-ABS(z))/(2 + EXP(-ABS(z)))))",
  lnerfc: "IF(z<25,LN(ERFC(z)),LN((1 - 0.5/z^2 + 0.75/z^4 - 1.875/z^6)/(z*SQRT(PI()))) - z^2)",
};

const SPREADSHEET_DIALECT: Dialect = {
  powerOperator: "^",
  symbols: { x: "A2", pi: "PI()" },
  printCall: (name, operands) =>
    SPREADSHEET_TEMPLATES[name]?.replace(/z/g, `(${operands[0]})`) ??
    `${name.toUpperCase()}(${operands.join(",")})`,
};

/** Python forms of the functions that NumPy lacks or names differently, in the arguments z. */
const PYTHON_TEMPLATES: Partial<Record<string, string>> = {
  ln: "np.log(z)",
  min: "np.minimum(z)",
  max: "np.maximum(z)",
  asin: "np.arcsin(z)",
  atan: "np.arctan(z)",
  asinh: "np.arcsinh(z)",
  sinc: "np.sinc((z)/np.pi)",
  softplus: "np.logaddexp(0, z)",
  erf: "special.erf(z)",
  erfc: "special.erfc(z)",
  lnerfc: "(np.log(2) + special.log_ndtr(-np.sqrt(2)*(z)))",
  lgamma: "special.gammaln(z)",
};

const PYTHON_DIALECT: Dialect = {
  powerOperator: "**",
  symbols: { pi: "np.pi" },
  printCall: (name, operands) =>
    (PYTHON_TEMPLATES[name] ?? `np.${name}(z)`).replace("z", operands.join(", ")),
};

function insertValues(expression: Expression, values: Record<string, number>): Expression {
  const numbers = Object.entries(values).map(([symbol, value]) => [symbol, createNumber(value)]);
  return substituteSymbols(expression, Object.fromEntries(numbers));
}

/**
 * Returns the first form that reproduces the curve in floating point: the displayed one; the one in
 * x - origin, for a polynomial over calendar years; or the overflow-safe one that the engine runs.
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
  const centredX = createOperation("-", { kind: "symbol", name: "x" }, createNumber(curve.origin));
  const centreExpression = (expression: Expression) => ({
    expression: curve.origin === 0 ? expression : substituteSymbols(expression, { x: centredX }),
    values: nameParameters(model, curve.parameters),
  });

  const x = createSampleGrid({ ...curve, sampleCount: CHECK_SAMPLE_COUNT, spacing: "linear" });
  const y = evaluateCurve(fit, x);
  const magnitude = y.reduce((max, value) => Math.max(max, Math.abs(value) || 0), 0);
  const accurateForm = [plain, centreExpression(expandSplines(formula, curve.knots))].find(
    ({ expression, values }) =>
      y.every((value, index) => {
        const error = Math.abs(evaluateExpression(expression, { ...values, x: x[index] }) - value);
        const scale = fit.weighting === "relative" ? Math.abs(value) : magnitude;
        return Number.isNaN(value) || error <= MAX_RELATIVE_ERROR * scale;
      }),
  );
  return accurateForm ?? centreExpression(parseModel(model, curve.knots));
}

/** Returns the fitted curve as a spreadsheet formula that reads x from cell A2. */
export function formatSpreadsheetFormula(fit: FitResult): string {
  const { expression, values } = chooseFormula(fit);
  return `=${printFormula(insertValues(expression, values), SPREADSHEET_DIALECT)}`;
}

/** Returns the fitted curve as a Python function of a number or an array. */
export function formatPythonFormula(fit: FitResult): string {
  const { expression, values } = chooseFormula(fit);
  const text = printFormula(expression, PYTHON_DIALECT);
  return [
    "import numpy as np",
    ...(text.includes("special.") ? ["from scipy import special"] : []),
    "",
    "",
    "def model(x):",
    "    x = np.asarray(x, dtype=float)",
    ...Object.entries(values).map(([symbol, value]) => `    ${symbol} = ${value}`),
    `    return ${containsSymbol(expression, "x") ? text : `np.full_like(x, ${text})`}`,
    "",
  ].join("\n");
}
