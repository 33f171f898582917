/** Returns the element of `values` at rank `fraction` (0 to 1), or NaN if there is none. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  if (values.length === 0) return NaN;
  const sorted = new Float64Array(values).sort();
  return sorted[Math.min(sorted.length - 1, Math.floor(sorted.length * fraction))];
}

/** Returns the upper median of `values`, or NaN if there is none. */
export function getMedian(values: ArrayLike<number>): number {
  return getQuantile(values, 0.5);
}
