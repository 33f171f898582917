/**
 * Solves the augmented matrix of a symmetric positive definite system by Gauss-Jordan elimination,
 * in place. A singular system gives values that are not finite.
 */
export function solveLinearSystem(rows: number[][]): number[] {
  const size = rows.length;
  for (let pivot = 0; pivot < size; pivot++) {
    for (let row = 0; row < size; row++) {
      if (row === pivot) continue;
      const factor = rows[row][pivot] / rows[pivot][pivot];
      for (let column = pivot; column <= size; column++)
        rows[row][column] -= factor * rows[pivot][column];
    }
  }
  return rows.map((row, index) => row[size] / row[index]);
}
