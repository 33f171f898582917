import fc from "fast-check";

import { MODELS } from "@/fitting/catalog";
import { compileProgram } from "@/fitting/formula/compileProgram";
import { differentiate } from "@/fitting/formula/differentiate";
import { Evaluator } from "@/fitting/formula/evaluator";
import { createNumber, createOperation, type Expression } from "@/fitting/formula/expression";
import { evaluateExpression } from "@/fitting/formula/operators";
import { parseFormula } from "@/fitting/formula/parseFormula";
import { printFormula } from "@/fitting/formula/printFormula";
import { getExampleRange } from "@/fitting/shapePreview";
import { nameParameters, parseModel } from "@/fitting/solver/compileModel";

function createExpressionArbitrary(unaryOperators: string[], binaryOperators: string[]) {
  return fc.letrec<{ expression: Expression }>((tie) => ({
    expression: fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom("x", "a", "b").map((name): Expression => ({ kind: "symbol", name })),
      fc.nat(3).map(createNumber),
      fc
        .tuple(fc.constantFrom(...unaryOperators), tie("expression"))
        .map((parts) => createOperation(...parts)),
      fc
        .tuple(fc.constantFrom(...binaryOperators), tie("expression"), tie("expression"))
        .map((parts) => createOperation(...parts)),
    ),
  })).expression;
}

describe("parseFormula", () => {
  it.each([
    ["-3^2", -9],
    ["2^3^2", 512],
    ["2^-1", 0.5],
    ["8/4/2", 1],
    ["1 - 2 - 3", -4],
    ["1 + 2*max(3, 1.5)", 7],
  ])("evaluates %s to %d", (formula, expected) => {
    expect(evaluateExpression(parseFormula(formula), {})).toBe(expected);
  });

  it.each(["", "1 +", "(1", "1 2", "max(1,)", "a $ b"])("rejects %j", (formula) => {
    expect(() => parseFormula(formula)).toThrow(SyntaxError);
  });

  it("reads back what printFormula writes", () => {
    const dialect = {
      powerOperator: "^",
      symbols: {},
      printCall: (name: string, operands: string[]) => `${name}(${operands})`,
    };

    fc.assert(
      fc.property(
        createExpressionArbitrary(["negate", "exp"], ["+", "-", "*", "/", "^", "max"]),
        (expression) => {
          expect(parseFormula(printFormula(expression, dialect))).toEqual(expression);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

it("computes the same values compiled as interpreted", () => {
  const x = [-1.3, 0.4];
  const values = { a: 0.7, b: -1.9 };

  fc.assert(
    fc.property(
      createExpressionArbitrary(["negate", "sin"], ["+", "-", "*", "min"]),
      (expression) => {
        const evaluator = new Evaluator(compileProgram([[expression]], ["a", "b"]), x);

        expect([...evaluator.runStage(0, [values.a, values.b])[0]]).toEqual(
          x.map((value) =>
            expect.closeTo(evaluateExpression(expression, { ...values, x: value }), 9),
          ),
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

it.each(
  MODELS.filter(({ parameters }) => parameters.some(({ search }) => search)).map(
    (model) => [model.id, model] as const,
  ),
)("differentiates %s as central differences do", (_id, model) => {
  const expression = parseModel(model, []);
  const [xMin, xMax] = getExampleRange(model);
  const examples = nameParameters(
    model,
    model.parameters.map(({ example }) => example),
  );
  const values = { ...examples, x: xMin + 0.413 * (xMax - xMin) };
  const step = 1e-6;

  for (const { symbol, example } of model.parameters) {
    const [lower, upper] = [-step, step].map((offset) =>
      evaluateExpression(expression, { ...values, [symbol]: example + offset }),
    );
    const derivative = evaluateExpression(differentiate(expression, symbol), values);
    // The solver reads 0 times infinity, as below a threshold, as 0.
    expect(derivative || 0).toBeCloseTo((upper - lower) / (2 * step), 4);
  }
});
