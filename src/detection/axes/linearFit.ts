/** Least-squares fit of `output = intercept + slope * input`, from running sums. */

export interface LinearFunction {
  readonly intercept: number;
  readonly slope: number;
}

export type FitSample = readonly [input: number, output: number, weight?: number];

export interface FitSums {
  weight: number;
  input: number;
  output: number;
  squaredInput: number;
  product: number;
}

export function createFitSums(): FitSums {
  return { weight: 0, input: 0, output: 0, squaredInput: 0, product: 0 };
}

export function addFitSample(sums: FitSums, input: number, output: number, weight = 1): void {
  sums.weight += weight;
  sums.input += weight * input;
  sums.output += weight * output;
  sums.squaredInput += weight * input * input;
  sums.product += weight * input * output;
}

/** A single sample gives a constant function. */
export function solveFit({
  weight,
  input,
  output,
  squaredInput,
  product,
}: FitSums): LinearFunction {
  const variance = weight * squaredInput - input * input;
  const slope = variance > 0 ? (weight * product - input * output) / variance : 0;
  return { intercept: (output - slope * input) / weight, slope };
}

export function fitLinearFunction(samples: readonly FitSample[]): LinearFunction {
  const sums = createFitSums();
  for (const [input, output, weight] of samples) addFitSample(sums, input, output, weight);
  return solveFit(sums);
}

export function evaluateLinear({ intercept, slope }: LinearFunction, input: number): number {
  return intercept + slope * input;
}
