/**
 * Linear least squares by modified Gram-Schmidt on preallocated columns. It runs once per trial of
 * the nonlinear parameters, where a general matrix library is many times slower.
 */
import { computeDotProduct } from "@/numbers/dotProduct";

/** A squared norm outside this range risks overflow or underflow, so its column is rescaled. */
const MIN_SQUARED_NORM = 1e-200;
const MAX_SQUARED_NORM = 1e200;
/** A column is dependent when less than this fraction of it is orthogonal to the earlier ones. */
const DEFAULT_RANK_TOLERANCE = 1e-12;

export function subtractMultiple(target: Float64Array, source: Float64Array, factor: number): void {
  for (let index = target.length - 1; index >= 0; index--) target[index] -= factor * source[index];
}

/** `subtractMultiple`, then the dot product of `target` and `next`, in one pass. */
function subtractAndMultiply(
  target: Float64Array,
  source: Float64Array,
  factor: number,
  next: Float64Array,
): number {
  let sum = 0;
  for (let index = target.length - 1; index >= 0; index--) {
    sum += (target[index] -= factor * source[index]) * next[index];
  }
  return sum;
}

export function copyWeighted(
  target: Float64Array,
  source: Float64Array,
  weights: Float64Array | null,
): void {
  if (!weights) return target.set(source);
  for (let index = target.length - 1; index >= 0; index--) {
    target[index] = source[index] * weights[index];
  }
}

/** Factors a weighted matrix into orthogonal columns times a unit upper triangular matrix. */
export class OrthogonalBasis {
  private readonly columns: Float64Array[] = [];
  /** 0 for a dependent column, which is left out of every solution. */
  private readonly squaredNorms: number[] = [];
  private readonly scales: number[] = [];
  /** For each column, its components along the earlier ones. */
  private readonly components: number[][] = [];

  constructor(
    private readonly weights: Float64Array | null,
    private readonly rankTolerance = DEFAULT_RANK_TOLERANCE,
  ) {}

  /** Columns are set in ascending order. Returns false if `values` is not finite. */
  setColumn(columnIndex: number, values: Float64Array): boolean {
    const column = (this.columns[columnIndex] ??= new Float64Array(values.length));
    this.scales[columnIndex] = 1;
    copyWeighted(column, values, this.weights);
    const squaredNorm = this.orthogonalize(columnIndex);
    if (squaredNorm > MIN_SQUARED_NORM && squaredNorm < MAX_SQUARED_NORM) return true;

    copyWeighted(column, values, this.weights);
    let magnitude = 0;
    for (let index = 0; index < column.length; index++) {
      magnitude = Math.max(magnitude, Math.abs(column[index]));
    }
    if (!Number.isFinite(magnitude)) return false;
    const scale = Number.isFinite(1 / magnitude) ? 1 / magnitude : 0;
    for (let index = 0; index < column.length; index++) column[index] *= scale;
    this.scales[columnIndex] = scale;
    this.orthogonalize(columnIndex);
    return true;
  }

  /**
   * Subtracts from the weighted `vector` its components along the first `columnCount` columns.
   * Returns them, and the squared norm of what remains.
   */
  removeComponents(vector: Float64Array, columnCount = this.columns.length) {
    const { columns, squaredNorms } = this;
    const components: number[] = [];
    let product = computeDotProduct(vector, columnCount > 0 ? columns[0] : vector);
    for (let index = 0; index < columnCount; index++) {
      const component = squaredNorms[index] > 0 ? product / squaredNorms[index] : 0;
      const next = index + 1 < columnCount ? columns[index + 1] : vector;
      product = subtractAndMultiply(vector, columns[index], component, next);
      components.push(component);
    }
    return { components, remainder: product };
  }

  /** Converts `components` along the orthogonal columns to coefficients of the original ones. */
  computeCoefficients(components: number[]): number[] {
    const coefficients = components.slice();
    for (let columnIndex = coefficients.length - 1; columnIndex >= 0; columnIndex--) {
      for (let index = 0; index < columnIndex; index++) {
        coefficients[index] -= this.components[columnIndex][index] * coefficients[columnIndex];
      }
      coefficients[columnIndex] *= this.scales[columnIndex];
    }
    return coefficients;
  }

  /** Returns the columns of the upper triangular L with L Lᵀ = (AᵀA)⁻¹, or null if A is singular. */
  computeInverseFactor(): number[][] | null {
    if (this.squaredNorms.includes(0)) return null;
    return this.squaredNorms.map((squaredNorm, columnIndex) =>
      this.computeCoefficients([...Array<number>(columnIndex).fill(0), 1 / Math.sqrt(squaredNorm)]),
    );
  }

  /** Returns the squared norm that the column had before. */
  private orthogonalize(columnIndex: number): number {
    const column = this.columns[columnIndex];
    const { components, remainder } = this.removeComponents(column, columnIndex);
    let squaredNorm = remainder;
    for (let index = 0; index < columnIndex; index++) {
      squaredNorm += components[index] * components[index] * this.squaredNorms[index];
    }
    const isIndependent = remainder > squaredNorm * this.rankTolerance * this.rankTolerance;
    this.components[columnIndex] = components;
    this.squaredNorms[columnIndex] = isIndependent ? remainder : 0;
    return squaredNorm;
  }
}

/** Returns the coefficients of `columns` that best match `target`, or NaN if one is not finite. */
export function solveLeastSquares(
  columns: Float64Array[],
  target: Float64Array,
  weights: Float64Array | null,
): number[] {
  const basis = new OrthogonalBasis(weights);
  if (!columns.every((column, index) => basis.setColumn(index, column))) {
    return columns.map(() => NaN);
  }
  const residuals = new Float64Array(target.length);
  copyWeighted(residuals, target, weights);
  return basis.computeCoefficients(basis.removeComponents(residuals).components);
}
