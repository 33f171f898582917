/** Builders of `guess` functions, for models that a transformation makes linear. */
import type { DataSummary, ModelDefinition, WeightedPoints } from "@/fitting/models/types";
import { solveLeastSquares } from "@/fitting/solver/leastSquares";
import { getQuantile } from "@/fitting/statistics";

type Guess = NonNullable<ModelDefinition["guess"]>;
type Basis = Record<string, (x: number) => number>;

const REWEIGHTING_COUNT = 3;

/** Regresses `transform`(y) on `basis`. `getSlope` is dy/d`transform`, which weights each point. */
export function guessByRegression(
  transform: (y: number) => number,
  getSlope: (y: number) => number,
  basis: Basis,
): Guess {
  return ({ x, y, weights }) => {
    const target = y.map(transform);
    const rowWeights = y.map((value, index) =>
      Number.isFinite(target[index]) ? getSlope(value) * (weights?.[index] ?? 1) : 0,
    );
    const solution = solveLeastSquares(
      Object.values(basis).map((term) => x.map(term)),
      target.map((value) => (Number.isFinite(value) ? value : 0)),
      rowWeights,
    );
    return [Object.fromEntries(Object.keys(basis).map((key, index) => [key, solution[index]]))];
  };
}

/** For y = a exp(sum of parameter times `basis` term). */
export function guessFromLogarithm(basis: Basis): Guess {
  return guessByRegression((y) => Math.log(Math.abs(y)), Math.abs, {
    intercept: () => 1,
    ...basis,
  });
}

function evaluatePolynomial(coefficients: number[], x: number): number {
  return coefficients.reduceRight((sum, coefficient) => sum * x + coefficient, 0);
}

/** Solves y Q(x) = P(x) for Q, reweighted by the previous 1/Q (Sanathanan and Koerner). */
function regressDenominators(points: WeightedPoints, powers: number[], degree: number) {
  const { x, y, weights } = points;
  const columns = powers.map((power) => x.map((value) => value ** power));
  for (let power = 1; power <= degree; power++) {
    columns.push(x.map((value, index) => -y[index] * value ** power));
  }
  const denominators = [[1]];
  for (let round = 0; round < REWEIGHTING_COUNT; round++) {
    const rowWeights = x.map(
      (value, index) => (weights?.[index] ?? 1) / evaluatePolynomial(denominators[round], value),
    );
    denominators.push([1, ...solveLeastSquares(columns, y, rowWeights).slice(powers.length)]);
  }
  return denominators.slice(1);
}

function multiplyPolynomials(first: number[], second: number[]): number[] {
  return Array.from({ length: first.length + second.length - 1 }, (_, power) =>
    first.reduce((sum, value, index) => sum + value * (second[power - index] ?? 0), 0),
  );
}

/** Returns polynomials of `degree` 1 to 3 that have no root within the data. */
function listPoleFreeDenominators(summary: DataSummary, degree: number): number[][] {
  const { distinctX, xMin, xMax, span } = summary;
  const lines = [0.02, 0.15, 0.7, 4].flatMap((distance) => [
    [distance * span - xMin, 1],
    [-distance * span - xMax, 1],
  ]);
  if (degree === 1) return lines;
  const parabolas = [0, 0.15, 0.3, 0.5, 0.7, 0.85, 1].flatMap((fraction) => {
    const centre = getQuantile(distinctX, fraction);
    return [0.05, 0.2, 0.7].map((width) => [centre ** 2 + (width * span) ** 2, -2 * centre, 1]);
  });
  if (degree === 2) {
    const pairs = lines.flatMap((line) => [lines[2], lines[5]].map((other) => [line, other]));
    return [...parabolas, ...pairs.map(([line, other]) => multiplyPolynomials(line, other))];
  }
  return parabolas.flatMap((parabola) =>
    [lines[2], lines[5]].map((line) => multiplyPolynomials(parabola, line)),
  );
}

/**
 * For a ratio of polynomials whose numerator has the given `powers` of x. `convert` receives the
 * coefficients of each candidate denominator, by ascending power and up to a common factor.
 */
export function guessDenominator(
  powers: number[],
  degree: number,
  convert: (coefficients: number[]) => Record<string, number>,
): Guess {
  return (points, summary) =>
    [
      ...regressDenominators(points, powers, degree),
      ...listPoleFreeDenominators(summary, degree),
    ].map(convert);
}

/** For a full numerator over 1 + `denominator`[0] x + `denominator`[1] x² + ... */
export function guessRational(numeratorDegree: number, denominator: string[]): Guess {
  const powers = Array.from({ length: numeratorDegree + 1 }, (_, power) => power);
  return guessDenominator(powers, denominator.length, ([constantTerm, ...terms]) =>
    Object.fromEntries(denominator.map((symbol, index) => [symbol, terms[index] / constantTerm])),
  );
}

/** For sin(k x + r x²): sweeps that pass through a spectral peak at the centre of the data. */
export const guessChirp: Guess = (_points, { frequencies, xMin, xMax, span }) =>
  frequencies.slice(0, 3).flatMap((peakFrequency) =>
    [0.6, 0.7, 0.8, 0.9, 1, 1.1, 1.25, 1.4, 1.6].flatMap((factor) =>
      [-0.9, -0.7, -0.5, -0.3, -0.1, 0.1, 0.3, 0.5, 0.7, 0.9].map((sweep) => {
        const centreFrequency = factor * peakFrequency;
        const r = (sweep * centreFrequency) / span;
        return { k: centreFrequency - r * (xMin + xMax), r };
      }),
    ),
  );

export const guessExponentialCubic: Guess = (points, summary) => [
  ...guessFromLogarithm({ b: (x) => x, c: (x) => x ** 2, d: (x) => x ** 3 })(points, summary),
  ...guessFromLogarithm({ b: (x) => x, c: (x) => x ** 2 })(points, summary).map((values) => ({
    ...values,
    d: 0,
  })),
  { b: 0, c: 0, d: 0 },
];

export const guessSurvival: Guess = (points, summary) => [
  ...guessByRegression(Math.log, Math.abs, { k: (x) => -x, r: (x) => -x * x })(points, summary),
  { k: 0, r: 0 },
];

/** For each of several resonances below the data, y² is linear in a and b. */
export const guessSellmeier: Guess = (points, summary) =>
  [0.1, 0.3, 0.5, 0.7, 0.85, 0.95, 0.99].flatMap((fraction) => {
    const w = fraction * summary.xMin;
    const basis: Basis = { a: () => 1, b: (x) => (x * x) / (x * x - w * w) };
    const guessAmplitudes = guessByRegression(
      (y) => y * y,
      (y) => 1 / y,
      basis,
    );
    return guessAmplitudes(points, summary).map((values) => ({ ...values, w }));
  });
