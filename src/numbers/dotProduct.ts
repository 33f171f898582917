export function computeDotProduct(first: Float64Array, second: Float64Array): number {
  let sum = 0;
  for (let index = first.length - 1; index >= 0; index--) sum += first[index] * second[index];
  return sum;
}
