/**
 * Compiles expressions to a list of loops over all x values, since Hermes has no `eval` and
 * interprets a tree walk per point slowly.
 *
 * Every subexpression becomes a vector register times a scalar register, so a multiplication by a
 * parameter costs no loop. Equal subexpressions share their registers, and loops that depend on x
 * alone are listed apart, to be run once per data set.
 */
import { type Expression, isNumber } from "@/fitting/formula/expression";
import {
  addScalar,
  addVectors,
  applyToVectors,
  applyWithScalar,
  divideVectors,
  type Kernel,
  multiplyVectors,
} from "@/fitting/formula/kernels";
import { getOperator, type ScalarFunction } from "@/fitting/formula/operators";

export const ONES_REGISTER = 0;
export const X_REGISTER = 1;

interface Operand {
  vector: number;
  scale: number;
}

interface ScalarInstruction {
  output: number;
  left: number;
  right: number;
  apply: ScalarFunction;
}

export interface VectorInstruction {
  output: number;
  left: Operand;
  right: Operand;
  kernel: Kernel;
  apply: ScalarFunction;
}

/** Computes one group of expressions. It may read the registers of earlier stages. */
interface Stage {
  scalarInstructions: ScalarInstruction[];
  vectorInstructions: VectorInstruction[];
  outputs: number[];
}

export interface Program {
  /** The initial scalar registers: one per parameter, then constants and intermediate values. */
  scalars: number[];
  /** For each vector register, whether it is independent of the parameters. */
  isFixedVector: boolean[];
  fixedInstructions: VectorInstruction[];
  stages: Stage[];
}

/** Compiles each list in `expressionGroups` to one stage, over x and the parameters `symbols`. */
export function compileProgram(expressionGroups: Expression[][], symbols: string[]): Program {
  /** NaN marks a register that depends on the parameters. */
  const scalars = symbols.map(() => NaN);
  const isFixedVector = [true, true];
  const fixedInstructions: VectorInstruction[] = [];
  const stages: Stage[] = [];
  const registerByKey = new Map<string | number, number>();
  const operandByExpression = new Map<Expression, Operand>();
  const isConstant = (register: number) => !Number.isNaN(scalars[register]);

  function emitConstant(value: number): number {
    const register = registerByKey.get(value) ?? scalars.push(value) - 1;
    registerByKey.set(value, register);
    return register;
  }

  const one = emitConstant(1);
  const zero: Operand = { vector: ONES_REGISTER, scale: emitConstant(0) };

  function emitScalar(operator: string, left: number, right: number): number {
    if (right === one && (operator === "*" || operator === "/")) return left;
    if (left === one && operator === "*") return right;
    const { apply } = getOperator(operator);
    if (isConstant(left) && isConstant(right)) {
      return emitConstant(apply(scalars[left], scalars[right]));
    }
    const key = `${operator} ${left} ${right}`;
    let output = registerByKey.get(key);
    if (output === undefined) {
      output = scalars.push(NaN) - 1;
      registerByKey.set(key, output);
      stages[stages.length - 1].scalarInstructions.push({ output, left, right, apply });
    }
    return output;
  }

  function emitVector(kernel: Kernel, operator: string, left: Operand, right: Operand): number {
    const key = `${operator} ${left.vector} ${left.scale} ${right.vector} ${right.scale}`;
    let output = registerByKey.get(key);
    if (output === undefined) {
      const isFixed = isFixedOperand(left) && isFixedOperand(right);
      output = isFixedVector.push(isFixed) - 1;
      registerByKey.set(key, output);
      const instructions = isFixed
        ? fixedInstructions
        : stages[stages.length - 1].vectorInstructions;
      instructions.push({ output, left, right, kernel, apply: getOperator(operator).apply });
    }
    return output;
  }

  function isFixedOperand({ vector, scale }: Operand): boolean {
    return isFixedVector[vector] && isConstant(scale);
  }

  function emitProduct(operator: "*" | "/", left: Operand, right: Operand): Operand {
    const scale = emitScalar(operator, left.scale, right.scale);
    if (right.vector === ONES_REGISTER) return { vector: left.vector, scale };
    if (left.vector === ONES_REGISTER && operator === "*") return { vector: right.vector, scale };
    const vector = emitVector(
      operator === "*" ? multiplyVectors : divideVectors,
      operator,
      { vector: left.vector, scale: one },
      { vector: right.vector, scale: one },
    );
    return { vector, scale };
  }

  function emitOperation(operator: string, left: Operand, right: Operand): Operand {
    const isRightScalar = right.vector === ONES_REGISTER;
    if (left.vector === ONES_REGISTER && isRightScalar) {
      return { vector: ONES_REGISTER, scale: emitScalar(operator, left.scale, right.scale) };
    }
    switch (operator) {
      case "*":
      case "/":
        return emitProduct(operator, left, right);
      case "negate":
        return { vector: left.vector, scale: emitScalar("negate", left.scale, zero.scale) };
      case "-":
        return emitOperation("+", left, emitOperation("negate", right, zero));
      case "+": {
        if (left.vector === ONES_REGISTER) return emitOperation("+", right, left);
        const kernel = isRightScalar ? addScalar : addVectors;
        return { vector: emitVector(kernel, "+", left, right), scale: one };
      }
      default: {
        const kernel = isRightScalar ? applyWithScalar : applyToVectors;
        return { vector: emitVector(kernel, operator, left, right), scale: one };
      }
    }
  }

  function emitSymbol(name: string): Operand {
    if (name === "x") return { vector: X_REGISTER, scale: one };
    const scale = name === "pi" ? emitConstant(Math.PI) : symbols.indexOf(name);
    if (scale < 0) throw new RangeError(`Symbol "${name}" is not among ${symbols.join(", ")}`);
    return { vector: ONES_REGISTER, scale };
  }

  function emitExpression(expression: Expression): Operand {
    if (expression.kind === "symbol") return emitSymbol(expression.name);
    if (expression.kind === "number") {
      return { vector: ONES_REGISTER, scale: emitConstant(expression.value) };
    }
    let operand = operandByExpression.get(expression);
    if (!operand) {
      const [first, second] = expression.operands;
      const left = emitExpression(first);
      operand =
        expression.operator === "^" && isNumber(second, 2)
          ? emitOperation("*", left, left)
          : emitOperation(expression.operator, left, second ? emitExpression(second) : zero);
      operandByExpression.set(expression, operand);
    }
    return operand;
  }

  for (const expressions of expressionGroups) {
    const stage: Stage = { scalarInstructions: [], vectorInstructions: [], outputs: [] };
    stages.push(stage);
    stage.outputs = expressions
      .map(emitExpression)
      .map((operand) =>
        operand.scale === one ? operand.vector : emitVector(addScalar, "+", operand, zero),
      );
  }
  return { scalars, isFixedVector, fixedInstructions, stages };
}
