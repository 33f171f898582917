/** Least-squares fit of `output = intercept + slope * input`, from running sums. */

export interface LinearFunction {
  readonly intercept: number;
  readonly slope: number;
}

export interface FitSums {
  count: number;
  input: number;
  output: number;
  squaredInput: number;
  product: number;
}

export function createFitSums(): FitSums {
  return { count: 0, input: 0, output: 0, squaredInput: 0, product: 0 };
}

export function addFitSample(sums: FitSums, input: number, output: number): void {
  sums.count++;
  sums.input += input;
  sums.output += output;
  sums.squaredInput += input * input;
  sums.product += input * output;
}

/** A single sample gives a constant function. */
export function solveFit({ count, input, output, squaredInput, product }: FitSums): LinearFunction {
  const variance = count * squaredInput - input * input;
  const slope = variance > 0 ? (count * product - input * output) / variance : 0;
  return { intercept: (output - slope * input) / count, slope };
}

export function fitLinearFunction(samples: readonly (readonly [number, number])[]): LinearFunction {
  const sums = createFitSums();
  for (const [input, output] of samples) addFitSample(sums, input, output);
  return solveFit(sums);
}

export function evaluateLinear({ intercept, slope }: LinearFunction, input: number): number {
  return intercept + slope * input;
}
