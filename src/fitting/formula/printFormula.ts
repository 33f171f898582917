import type { Expression } from "@/fitting/formula/expression";

/** The syntax of one target language. */
export interface Dialect {
  powerOperator: string;
  symbols: Record<string, string>;
  printCall: (name: string, operands: string[]) => string;
}

const NEGATION = 0;
const SUM = 1;
const PRODUCT = 2;
const POWER = 3;
const ATOM = 4;
const PRECEDENCES: Partial<Record<string, number>> = {
  negate: NEGATION,
  "+": SUM,
  "-": SUM,
  "*": PRODUCT,
  "/": PRODUCT,
  "^": POWER,
};

function getPrecedence(expression: Expression): number {
  if (expression.kind === "operation") return PRECEDENCES[expression.operator] ?? ATOM;
  return expression.kind === "number" && expression.value < 0 ? NEGATION : ATOM;
}

/**
 * Prints `expression` with numbers at full precision. Every negation and every operand of a power
 * is parenthesized, since spreadsheets read `-z^2` as `(-z)^2` and `a^b^c` as `(a^b)^c`.
 */
export function printFormula(expression: Expression, dialect: Dialect): string {
  if (expression.kind === "number") return String(expression.value);
  if (expression.kind === "symbol") return dialect.symbols[expression.name] ?? expression.name;

  const printOperand = (operand: Expression, minPrecedence: number) => {
    const text = printFormula(operand, dialect);
    return getPrecedence(operand) < minPrecedence ? `(${text})` : text;
  };
  const { operator, operands } = expression;
  const [left, right] = operands;
  switch (getPrecedence(expression)) {
    case NEGATION:
      return `-${printOperand(left, ATOM)}`;
    case SUM:
      return `${printOperand(left, NEGATION)} ${operator} ${printOperand(right, PRODUCT)}`;
    case PRODUCT:
      return `${printOperand(left, PRODUCT)}${operator}${printOperand(right, POWER)}`;
    case POWER:
      return `${printOperand(left, ATOM)}${dialect.powerOperator}${printOperand(right, ATOM)}`;
    default:
      return dialect.printCall(
        operator,
        operands.map((operand) => printFormula(operand, dialect)),
      );
  }
}
