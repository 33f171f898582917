import { getModel, MODELS } from "@/fitting/catalog";
import { formatPythonFormula, formatSpreadsheetFormula } from "@/fitting/copyFormula";
import { evaluateCurve } from "@/fitting/curve";
import { computeKnots } from "@/fitting/solver/compileModel";

import {
  createData,
  createExampleData,
  createExampleFit,
  createGrid,
  getRelativeError,
  REFERENCE_FUNCTIONS,
  referenceMath,
  runFit,
} from "./fitHelpers";

const SPREADSHEET_FUNCTIONS = {
  ...Object.fromEntries(
    [
      "exp",
      "sqrt",
      "abs",
      "min",
      "max",
      "sin",
      "cos",
      "asin",
      "atan",
      "sinh",
      "cosh",
      "tanh",
      "asinh",
      "erf",
    ].map((name) => [name.toUpperCase(), referenceMath.evaluate(name)]),
  ),
  LN: Math.log,
  ATANH: Math.atanh,
  ERFC: REFERENCE_FUNCTIONS.erfc,
  GAMMALN: referenceMath.lgamma,
  PI: () => Math.PI,
  IF: (condition: boolean, whenTrue: number, whenFalse: number) =>
    condition ? whenTrue : whenFalse,
};

const PYTHON_MODULES = {
  np: {
    ...Object.fromEntries(
      Object.getOwnPropertyNames(Math).map((name) => [name, Reflect.get(Math, name)]),
    ),
    pi: Math.PI,
    full_like: (_x: number, value: number) => value,
    logaddexp: (first: number, second: number) =>
      Math.max(first, second) + Math.log1p(Math.exp(-Math.abs(first - second))),
    minimum: Math.min,
    maximum: Math.max,
    arcsin: Math.asin,
    arctan: Math.atan,
    arcsinh: Math.asinh,
    sinc: (z: number) => REFERENCE_FUNCTIONS.sinc(Math.PI * z),
  },
  special: {
    erf: referenceMath.erf,
    erfc: REFERENCE_FUNCTIONS.erfc,
    gammaln: referenceMath.lgamma,
  },
};

/** JavaScript refuses `-z**2`, the one form that a spreadsheet reads differently from Python. */
function evaluateSource(body: string, scope: object, xName: string, x: Float64Array): number[] {
  const evaluate = new Function(...Object.keys(scope), xName, body);
  return Array.from(x, (value) => evaluate(...Object.values(scope), value));
}

function evaluateSpreadsheet(formula: string, x: Float64Array): number[] {
  const expression = formula.slice(1).replaceAll("^", "**").replaceAll("=", "===");
  return evaluateSource(`return ${expression}`, SPREADSHEET_FUNCTIONS, "A2", x);
}

function evaluatePython(source: string, x: Float64Array): number[] {
  const body = source.split("dtype=float)\n")[1].replace(/^ +(\w+ =)/gm, "const $1");
  return evaluateSource(body, PYTHON_MODULES, "x", x);
}

describe.each(MODELS.map((model) => [model.id, model] as const))("%s", (_id, model) => {
  const { x, y } = createExampleData(model, 9);
  const fit = createExampleFit(model, computeKnots(model, x));

  it("gives the same curve in a spreadsheet", () => {
    expect(getRelativeError(evaluateSpreadsheet(formatSpreadsheetFormula(fit), x), y)).toBeLessThan(
      1e-9,
    );
  });

  it("gives the same curve in Python", () => {
    expect(getRelativeError(evaluatePython(formatPythonFormula(fit), x), y)).toBeLessThan(1e-9);
  });
});

it("negates the square of a Gaussian, not its base", () => {
  const fit = createExampleFit(getModel("gaussian"));

  expect(formatSpreadsheetFormula(fit)).toBe("=1*EXP((-(((A2 - 5)/1.2)^2))/2)");
});

it.each([
  ["cubic", (x: number) => (x - 2000) ** 3],
  ["polynomial-10", (x: number) => (x - 2000.3) ** 10],
  ["spline-linear-3", (x: number) => Math.abs(x - 2000)],
  ["exponential", (x: number) => 3 ** (x - 2000)],
])("reproduces %s over calendar years", (modelId, getY) => {
  const data = createData(createGrid(1990, 2010, 21), getY);

  const formula = formatSpreadsheetFormula(runFit(modelId, data));

  expect(getRelativeError(evaluateSpreadsheet(formula, data.x), data.y)).toBeLessThan(1e-10);
});

describe.each([
  ["richards", [1, 9, 0.005, 0.001]],
  ["expolinear", [1e20, 50, 1]],
  ["exponential-rise", [1e14, 1e-14]],
])(
  "%s with parameters %j, at which the displayed formula overflows or cancels",
  (modelId, parameters) => {
    const example = createExampleFit(getModel(modelId));
    const fit = { ...example, parameters, curve: { ...example.curve!, parameters } };
    const x = Float64Array.from(createGrid(0, 10, 9));

    it.each([
      ["a spreadsheet", evaluateSpreadsheet(formatSpreadsheetFormula(fit), x)],
      ["Python", evaluatePython(formatPythonFormula(fit), x)],
    ])("gives the same curve in %s", (_language, actual) => {
      expect(getRelativeError(actual, evaluateCurve(fit, x))).toBeLessThan(1e-9);
    });
  },
);

it("writes a complete Python function", () => {
  expect(
    formatPythonFormula(
      runFit(
        "linear",
        createData([1, 2, 3, 4], (x) => 2 * x - 1),
      ),
    ),
  ).toBe(
    "import numpy as np\n\n\ndef model(x):\n    x = np.asarray(x, dtype=float)\n    a = -1\n    b = 2\n    return a + b*x\n",
  );
});

it("imports SciPy for the error function", () => {
  const fit = createExampleFit(getModel("normal-cdf"));

  expect(formatPythonFormula(fit)).toContain("from scipy import special");
});
