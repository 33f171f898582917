import { createNumber, createOperation, type Expression } from "@/fitting/formula/expression";

const TOKEN_PATTERN = /\d+(?:\.\d+)?|[a-z][a-z0-9]*|\S/gi;

/**
 * Parses the notation of the model catalog. `^` is right-associative and binds tighter than unary
 * minus, so `-z^2` is `-(z^2)`.
 */
export function parseFormula(formula: string): Expression {
  const tokens: string[] = formula.match(TOKEN_PATTERN) ?? [];
  let tokenIndex = 0;

  function createSyntaxError(): SyntaxError {
    const token = tokens[tokenIndex] ?? "end";
    return new SyntaxError(`Unexpected ${token} at token ${tokenIndex} of formula "${formula}"`);
  }

  function acceptToken(token: string): boolean {
    if (tokens[tokenIndex] !== token) return false;
    tokenIndex++;
    return true;
  }

  function parseChain(operators: string[], parseOperand: () => Expression): Expression {
    let left = parseOperand();
    while (operators.includes(tokens[tokenIndex])) {
      const operator = tokens[tokenIndex++];
      left = createOperation(operator, left, parseOperand());
    }
    return left;
  }

  function parseSum(): Expression {
    return parseChain(["+", "-"], () => parseChain(["*", "/"], parseFactor));
  }

  function parseFactor(): Expression {
    if (acceptToken("-")) return createOperation("negate", parseFactor());
    const base = parseAtom();
    return acceptToken("^") ? createOperation("^", base, parseFactor()) : base;
  }

  function parseAtom(): Expression {
    if (acceptToken("(")) {
      const inner = parseSum();
      if (!acceptToken(")")) throw createSyntaxError();
      return inner;
    }
    const token = tokens[tokenIndex] ?? "";
    if (!/^[a-z0-9]/i.test(token)) throw createSyntaxError();
    tokenIndex++;
    if (/^\d/.test(token)) return createNumber(Number(token));
    if (!acceptToken("(")) return { kind: "symbol", name: token };
    const operands = [parseSum()];
    while (acceptToken(",")) operands.push(parseSum());
    if (!acceptToken(")")) throw createSyntaxError();
    return createOperation(token, ...operands);
  }

  const expression = parseSum();
  if (tokenIndex < tokens.length) throw createSyntaxError();
  return expression;
}
