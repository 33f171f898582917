import { createHash } from "node:crypto";

import { MODELS } from "@/fitting/catalog";
import { createOperation, type Expression, isNumber } from "@/fitting/formula/expression";
import { parseFormula } from "@/fitting/formula/parseFormula";

const TEX_FUNCTIONS: Partial<Record<string, string>> = {
  asin: "\\arcsin",
  atan: "\\arctan",
  asinh: "\\operatorname{arsinh}",
  lgamma: "\\ln\\Gamma",
};

/** Functions whose power is written before the argument, as in sin²(x). */
const POWER_PREFIX_FUNCTIONS = ["ln", "sin", "sinh", "cosh", "sinc"];

function getOperator(expression: Expression): string {
  return expression.kind === "operation" ? expression.operator : "";
}

/** Returns the operands of `expression` if it applies `operator`, and none otherwise. */
function getOperands(expression: Expression | undefined, operator: string): Expression[] {
  return expression?.kind === "operation" && expression.operator === operator
    ? expression.operands
    : [];
}

function isSigned(expression: Expression): boolean {
  return ["+", "-", "negate"].includes(getOperator(expression));
}

function countLeaves(expression: Expression): number {
  if (expression.kind !== "operation") return 1;
  return expression.operands.reduce((count, operand) => count + countLeaves(operand), 0);
}

/** Returns the negated operand if `expression` is a product that starts with a minus sign. */
function removeLeadingMinus(expression: Expression): Expression | null {
  if (expression.kind !== "operation") return null;
  const [left, right] = expression.operands;
  if (expression.operator === "negate") return left;
  const positiveLeft = ["*", "/"].includes(expression.operator) && removeLeadingMinus(left);
  return positiveLeft ? { ...expression, operands: [positiveLeft, right] } : null;
}

/** Rewrites (u/w)^2/2 as u^2/(2 w^2), the way that a Gaussian is usually printed. */
function rewriteHalvedSquare(node: Expression): Expression {
  const [square, divisor] = getOperands(node, "/");
  const [ratio, exponent] = getOperands(square, "^");
  const [numerator, denominator] = getOperands(ratio, "/");
  if (!numerator || !isNumber(divisor, 2) || !isNumber(exponent, 2)) return node;
  const [top, bottom] = [numerator, denominator].map((base) =>
    createOperation("^", base, exponent),
  );
  return createOperation("/", top, createOperation("*", divisor, bottom));
}

function formatSymbol(name: string): string {
  return name === "pi" ? "\\pi " : name.replace(/(\d+)$/, "_{$1}");
}

function formatInline(expression: Expression): string {
  return formatExpression(expression, true);
}

/** `isInline` writes fractions with a slash, as in an exponent or within another fraction. */
function formatExpression(expression: Expression, isInline: boolean): string {
  if (expression.kind === "number") return String(expression.value);
  if (expression.kind === "symbol") return formatSymbol(expression.name);

  const formatOperand = (operand: Expression) => formatExpression(operand, isInline);
  const addParentheses = (text: string) => `\\mathopen{}\\left(${text}\\right)\\mathclose{}`;
  const group = (operand: Expression, needsParentheses = isSigned(operand)) =>
    needsParentheses ? addParentheses(formatOperand(operand)) : formatOperand(operand);
  const positive = removeLeadingMinus(expression);
  if (positive) return `-${group(positive)}`;

  const rewritten = rewriteHalvedSquare(expression);
  if (rewritten !== expression) return formatOperand(rewritten);

  const { operator, operands } = expression;
  const [left, right] = operands;
  switch (operator) {
    case "+":
    case "-":
      return `${formatOperand(left)} ${operator} ${group(right)}`;
    case "*": {
      const isSlashed = (operand: Expression) => isInline && getOperator(operand) === "/";
      const [first, second] = operands.map((operand) =>
        group(operand, isSigned(operand) || isSlashed(operand)),
      );
      return `${first}${/^\d/.test(second) ? "\\cdot " : "\\,"}${second}`;
    }
    case "/":
      if (!isInline) return `\\frac{${formatInline(left)}}{${formatInline(right)}}`;
      return `${group(left)}/${group(right, isSigned(right) || ["*", "/"].includes(getOperator(right)))}`;
    case "^": {
      const exponent = `^{${formatInline(right)}}`;
      const baseOperator = getOperator(left);
      if (POWER_PREFIX_FUNCTIONS.includes(baseOperator)) {
        return `\\operatorname{${baseOperator}}${exponent}${addParentheses(formatOperand(getOperands(left, baseOperator)[0]))}`;
      }
      return `{${group(left, !["", "abs", "min", "max"].includes(baseOperator))}}${exponent}`;
    }
    case "exp":
      if (countLeaves(left) <= 3) return `e^{${formatInline(left)}}`;
      return `\\exp${addParentheses(formatOperand(left))}`;
    case "sqrt":
      return `\\sqrt{${formatInline(left)}}`;
    case "abs":
      return `\\lvert ${formatInline(left)}\\rvert `;
    case "knot":
      return `\\operatorname{knot}(${formatInline(left)})`;
    default: {
      const name = TEX_FUNCTIONS[operator] ?? `\\operatorname{${operator}}`;
      return name + addParentheses(operands.map(formatOperand).join(", "));
    }
  }
}

export function formatTex(formula: string): string {
  return formatExpression(parseFormula(formula), false);
}

/** Returns the TeX of every formula, by model id, and of every parameter, by symbol. */
export function listTexSources() {
  const symbols = MODELS.flatMap(({ parameters }) => parameters.map(({ symbol }) => symbol));
  return {
    formulas: Object.fromEntries(
      MODELS.map(({ id, formula }) => [id, `y = ${formatTex(formula)}`]),
    ),
    symbols: Object.fromEntries(symbols.sort().map((symbol) => [symbol, formatSymbol(symbol)])),
  };
}

/** Identifies the sources from which the typeset formulas were generated. */
export function hashTexSources(): string {
  return createHash("sha256").update(JSON.stringify(listTexSources())).digest("hex");
}
