import {
  createNumber,
  createOperation,
  type Expression,
  isNumber,
  substituteSymbols,
} from "@/fitting/formula/expression";
import { getOperator } from "@/fitting/formula/operators";
import { parseFormula } from "@/fitting/formula/parseFormula";

const ZERO = createNumber(0);
const ONE = createNumber(1);

function add(left: Expression, right: Expression): Expression {
  if (isNumber(left, 0)) return right;
  return isNumber(right, 0) ? left : createOperation("+", left, right);
}

function subtract(left: Expression, right: Expression): Expression {
  if (isNumber(right, 0)) return left;
  return isNumber(left, 0) ? createOperation("negate", right) : createOperation("-", left, right);
}

function multiply(left: Expression, right: Expression): Expression {
  if (isNumber(left, 0) || isNumber(right, 0)) return ZERO;
  if (isNumber(left, 1)) return right;
  return isNumber(right, 1) ? left : createOperation("*", left, right);
}

function divide(left: Expression, right: Expression): Expression {
  return isNumber(left, 0) ? ZERO : createOperation("/", left, right);
}

/** Returns the derivative of `base`^`exponent` with respect to `base`. */
function differentiatePower(base: Expression, exponent: Expression): Expression {
  if (isNumber(exponent, 2)) return multiply(exponent, base);
  const loweredExponent =
    exponent.kind === "number" ? createNumber(exponent.value - 1) : subtract(exponent, ONE);
  return multiply(exponent, createOperation("^", base, loweredExponent));
}

/** Returns the partial derivative of `expression` with respect to `symbol`. */
export function differentiate(expression: Expression, symbol: string): Expression {
  if (expression.kind === "number") return ZERO;
  if (expression.kind === "symbol") return expression.name === symbol ? ONE : ZERO;

  const [left, right] = expression.operands;
  const leftSlope = differentiate(left, symbol);
  const rightSlope = right ? differentiate(right, symbol) : ZERO;
  if (isNumber(leftSlope, 0) && isNumber(rightSlope, 0)) return ZERO;

  switch (expression.operator) {
    case "+":
      return add(leftSlope, rightSlope);
    case "-":
      return subtract(leftSlope, rightSlope);
    case "negate":
      return subtract(ZERO, leftSlope);
    case "*":
      return add(multiply(leftSlope, right), multiply(left, rightSlope));
    case "/":
      return divide(subtract(leftSlope, multiply(expression, rightSlope)), right);
    case "^":
      return add(
        multiply(differentiatePower(left, right), leftSlope),
        multiply(multiply(expression, createOperation("ln", left)), rightSlope),
      );
    case "min":
    case "max": {
      const lead = expression.operator === "max" ? subtract(left, right) : subtract(right, left);
      const isLeftSelected = createOperation("step", lead);
      return add(rightSlope, multiply(isLeftSelected, subtract(leftSlope, rightSlope)));
    }
    case "atan2":
      return divide(
        subtract(multiply(right, leftSlope), multiply(left, rightSlope)),
        add(multiply(left, left), multiply(right, right)),
      );
    default: {
      const { derivative } = getOperator(expression.operator);
      if (!derivative) throw new RangeError(`Operator "${expression.operator}" has no derivative`);
      return multiply(substituteSymbols(parseFormula(derivative), { z: left }), leftSlope);
    }
  }
}

/** Returns `expression` with each of `symbols` set to 0 and the vanishing terms removed. */
export function removeTerms(expression: Expression, symbols: string[]): Expression {
  if (expression.kind === "symbol" && symbols.includes(expression.name)) return ZERO;
  if (expression.kind !== "operation") return expression;
  const operands = expression.operands.map((operand) => removeTerms(operand, symbols));
  const [left, right] = operands;
  switch (expression.operator) {
    case "+":
      return add(left, right);
    case "-":
      return subtract(left, right);
    case "negate":
      return subtract(ZERO, left);
    case "*":
      return multiply(left, right);
    case "/":
      return divide(left, right);
    default:
      return createOperation(expression.operator, ...operands);
  }
}
