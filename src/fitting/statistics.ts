export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function interpolateGeometric(start: number, end: number, fraction: number): number {
  return start * (end / start) ** fraction;
}

/** Returns the linearly interpolated quantile at `fraction`, from 0 to 1. */
export function getQuantile(sortedValues: ArrayLike<number>, fraction: number): number {
  const position = fraction * (sortedValues.length - 1);
  const lowerValue = sortedValues[Math.floor(position)];
  return interpolateLinear(lowerValue, sortedValues[Math.ceil(position)], position % 1);
}

/** Returns the indices of the first smallest and the first largest value. NaN is skipped. */
export function findExtremes(values: ArrayLike<number>): { minIndex: number; maxIndex: number } {
  let minIndex = 0;
  let maxIndex = 0;
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (value < min) {
      min = value;
      minIndex = index;
    }
    if (value > max) {
      max = value;
      maxIndex = index;
    }
  }
  return { minIndex, maxIndex };
}

/** Returns the number of `sortedValues` that are below `limit`. */
export function countBelow(sortedValues: ArrayLike<number>, limit: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedValues[middle] < limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

const NORMAL_QUANTILE_975 = 1.959963984540054;
const STUDENT_QUANTILES_975 = [
  12.7062, 4.30265, 3.18245, 2.77645, 2.57058, 2.44691, 2.36462, 2.306,
];

/** Returns the multiple of a standard error that spans a two-sided 95% confidence interval. */
export function getStudentQuantile(degreesOfFreedom: number): number {
  if (degreesOfFreedom <= STUDENT_QUANTILES_975.length) {
    return STUDENT_QUANTILES_975[degreesOfFreedom - 1];
  }
  // The Cornish-Fisher expansion.
  const z = NORMAL_QUANTILE_975;
  const terms = [
    z,
    (z ** 3 + z) / 4,
    (5 * z ** 5 + 16 * z ** 3 + 3 * z) / 96,
    (3 * z ** 7 + 19 * z ** 5 + 17 * z ** 3 - 15 * z) / 384,
    (79 * z ** 9 + 776 * z ** 7 + 1482 * z ** 5 - 1920 * z ** 3 - 945 * z) / 92160,
  ];
  return terms.reduce((sum, term, power) => sum + term / degreesOfFreedom ** power, 0);
}
