/** The loops that a compiled formula is made of. Each fills `output` in one pass. */
import type { ScalarFunction } from "@/fitting/formula/operators";

export type Kernel = (
  output: Float64Array,
  left: Float64Array,
  leftScale: number,
  right: Float64Array,
  rightScale: number,
  apply: ScalarFunction,
) => void;

export const addScalar: Kernel = (output, left, leftScale, _right, scalar) => {
  for (let index = output.length - 1; index >= 0; index--) {
    output[index] = left[index] * leftScale + scalar;
  }
};

export const addVectors: Kernel = (output, left, leftScale, right, rightScale) => {
  for (let index = output.length - 1; index >= 0; index--) {
    output[index] = left[index] * leftScale + right[index] * rightScale;
  }
};

export const multiplyVectors: Kernel = (output, left, _leftScale, right) => {
  for (let index = output.length - 1; index >= 0; index--) {
    output[index] = left[index] * right[index];
  }
};

export const divideVectors: Kernel = (output, left, _leftScale, right) => {
  for (let index = output.length - 1; index >= 0; index--) {
    output[index] = left[index] / right[index];
  }
};

/** Also applies a function of one argument, which ignores `scalar`. */
export const applyWithScalar: Kernel = (output, left, leftScale, _right, scalar, apply) => {
  for (let index = output.length - 1; index >= 0; index--) {
    output[index] = apply(left[index] * leftScale, scalar);
  }
};

export const applyToVectors: Kernel = (output, left, leftScale, right, rightScale, apply) => {
  for (let index = output.length - 1; index >= 0; index--) {
    output[index] = apply(left[index] * leftScale, right[index] * rightScale);
  }
};
