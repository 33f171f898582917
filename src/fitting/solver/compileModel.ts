import { compileProgram, type Program } from "@/fitting/formula/compileProgram";
import { differentiate, removeTerms } from "@/fitting/formula/differentiate";
import { type Expression, isNumber } from "@/fitting/formula/expression";
import { parseFormula } from "@/fitting/formula/parseFormula";
import { expandSplines, getKnotFractions } from "@/fitting/formula/splines";
import type { Model, ParameterValues } from "@/fitting/models/types";
import { getQuantile } from "@/fitting/statistics";

/** Outputs the term of each linear parameter, then the offset if there is one. */
export const TERM_STAGE = 0;
/** Outputs the derivative by each nonlinear parameter, then the value of the model. */
export const DERIVATIVE_STAGE = 1;

/** A model split into y = offset + the sum of each linear parameter times its term. */
export interface CompiledModel {
  model: Model;
  expression: Expression;
  knots: number[];
  linearIndices: number[];
  nonlinearIndices: number[];
  hasOffset: boolean;
  /** The number of leading terms that do not depend on the nonlinear parameters. */
  fixedTermCount: number;
  program: Program;
}

export function getSymbols(model: Model): string[] {
  return model.parameters.map(({ symbol }) => symbol);
}

export function nameParameters(model: Model, parameters: readonly number[]): ParameterValues {
  return Object.fromEntries(
    model.parameters.map(({ symbol }, index) => [symbol, parameters[index]]),
  );
}

/** Returns the expression that is evaluated for `model`. */
export function parseModel(model: Model, knots: readonly number[]): Expression {
  return expandSplines(parseFormula(model.stableFormula ?? model.formula), knots);
}

export function computeKnots(model: Model, distinctX: ArrayLike<number>): number[] {
  const fractions = getKnotFractions(parseFormula(model.formula));
  return fractions.map((fraction) => getQuantile(distinctX, fraction));
}

export function compileModel(model: Model, knots: number[]): CompiledModel {
  const expression = parseModel(model, knots);
  const symbols = getSymbols(model);
  const indices = symbols.map((_, index) => index);
  const linearIndices = indices.filter((index) => !model.parameters[index].search);
  const nonlinearIndices = indices.filter((index) => model.parameters[index].search);
  const getDerivative = (index: number) => differentiate(expression, symbols[index]);
  const offset = removeTerms(
    expression,
    linearIndices.map((index) => symbols[index]),
  );
  const hasOffset = !isNumber(offset, 0);
  const program = compileProgram(
    [
      [...linearIndices.map(getDerivative), ...(hasOffset ? [offset] : [])],
      [...nonlinearIndices.map(getDerivative), expression],
    ],
    symbols,
  );
  const { outputs } = program.stages[TERM_STAGE];
  const firstVaryingIndex = outputs.findIndex((register) => !program.isFixedVector[register]);
  const fixedTermCount = firstVaryingIndex < 0 ? linearIndices.length : firstVaryingIndex;
  return {
    model,
    expression,
    knots,
    linearIndices,
    nonlinearIndices,
    hasOffset,
    fixedTermCount,
    program,
  };
}
