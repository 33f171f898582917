/** A parsed formula. `operator` is one of + - * / ^, `negate`, or the name of a function. */
export type Expression =
  | { kind: "number"; value: number }
  | { kind: "symbol"; name: string }
  | { kind: "operation"; operator: string; operands: Expression[] };

export function createNumber(value: number): Expression {
  return { kind: "number", value };
}

export function createOperation(operator: string, ...operands: Expression[]): Expression {
  return { kind: "operation", operator, operands };
}

export function isNumber(expression: Expression, value: number): boolean {
  return expression.kind === "number" && expression.value === value;
}

/** Rebuilds `expression` from its leaves up, passing each node through `replace`. */
export function mapExpression(
  expression: Expression,
  replace: (node: Expression) => Expression,
): Expression {
  if (expression.kind !== "operation") return replace(expression);
  const operands = expression.operands.map((operand) => mapExpression(operand, replace));
  return replace({ kind: "operation", operator: expression.operator, operands });
}

export function substituteSymbols(
  expression: Expression,
  replacements: Partial<Record<string, Expression>>,
): Expression {
  return mapExpression(expression, (node) =>
    node.kind === "symbol" ? (replacements[node.name] ?? node) : node,
  );
}

/** Returns the operands of each use of `operator` in `expression`, from left to right. */
export function findOperations(expression: Expression, operator: string): Expression[][] {
  if (expression.kind !== "operation") return [];
  const nested = expression.operands.flatMap((operand) => findOperations(operand, operator));
  return expression.operator === operator ? [expression.operands, ...nested] : nested;
}

export function containsSymbol(expression: Expression, name: string): boolean {
  if (expression.kind === "operation") {
    return expression.operands.some((operand) => containsSymbol(operand, name));
  }
  return expression.kind === "symbol" && expression.name === name;
}
