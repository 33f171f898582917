/**
 * The kinds of parameter that model records are written with. Each has a search strategy that
 * draws guesses from the data's own scales, so no fit depends on the units of x.
 */
import type {
  DataSummary,
  ParameterDefinition,
  ParameterValues,
  SearchStrategy,
} from "@/fitting/models/types";
import { getQuantile, interpolateGeometric, interpolateLinear } from "@/fitting/statistics";

type Guess = NonNullable<SearchStrategy["guess"]>;

function defineKind(search?: SearchStrategy) {
  return (meaning: string, example: number): ParameterDefinition => ({ meaning, example, search });
}

/** Draws `share` of the guesses from `first` and the rest from `second`. */
function mixGuesses(share: number, first: Guess, second: Guess): Guess {
  return (fraction, summary, trial) =>
    fraction < share
      ? first(fraction / share, summary, trial)
      : second((fraction - share) / (1 - share), summary, trial);
}

function negateGuess(guess: Guess): Guess {
  return (fraction, summary, trial) => -guess(1 - fraction, summary, trial);
}

function addSign(positiveShare: number, guess: Guess): Guess {
  return mixGuesses(1 - positiveShare, negateGuess(guess), guess);
}

function guessBetween(low: number, high: number): Guess {
  return (fraction) => interpolateGeometric(low, high, fraction);
}

const keepSign = () => 0;

/** The extent of the first tenth of the points, which is far below the span on a log axis. */
function getLeadingSpan({ distinctX, xMin }: DataSummary): number {
  return getQuantile(distinctX, 0.1) - xMin;
}

function getLogSpan({ minMagnitude, maxMagnitude }: DataSummary): number {
  return Math.log(maxMagnitude / minMagnitude);
}

const guessInsideData: Guess = (fraction, { distinctX }) =>
  getQuantile(distinctX, interpolateLinear(0.02, 0.98, fraction));

const guessAroundData: Guess = (fraction, { xMin, xMax }) =>
  interpolateLinear(xMin, xMax, interpolateLinear(-0.5, 1.5, fraction));

const guessAtExtremum: Guess = (fraction, { xAtMinY, xAtMaxY }) =>
  fraction < 0.35 ? xAtMinY : xAtMaxY;

const guessLocation = mixGuesses(0.8, guessInsideData, guessAroundData);

const guessWidth: Guess = (fraction, summary) => {
  const spacing = summary.span / summary.distinctX.length;
  const narrowest = Math.min(getLeadingSpan(summary) / 5, 2 * spacing);
  return interpolateGeometric(narrowest, summary.span, fraction);
};

const guessRate: Guess = (fraction, summary) => {
  const fastest = Math.max(30 / summary.span, 3 / getLeadingSpan(summary));
  return interpolateGeometric(0.2 / summary.maxMagnitude, fastest, fraction);
};

const guessScale = mixGuesses(
  0.4,
  (fraction, summary, trial) =>
    Math.max(Math.abs(guessInsideData(fraction, summary, trial)), summary.minMagnitude),
  (fraction, { minMagnitude, maxMagnitude }) =>
    interpolateGeometric(minMagnitude / 5, 10 * maxMagnitude, fraction),
);

const guessSteepness: Guess = (fraction, summary) =>
  interpolateGeometric(0.4, Math.max(8, 30 / getLogSpan(summary)), fraction);

const guessDistance: Guess = (fraction, summary) =>
  interpolateGeometric(getLeadingSpan(summary) / 30, 20 * summary.maxMagnitude, fraction);

const guessBelowData: Guess = (fraction, summary, trial) =>
  summary.xMin - guessDistance(fraction, summary, trial);

const guessAboveData: Guess = (fraction, summary, trial) =>
  summary.xMax + guessDistance(fraction, summary, trial);

/** Data that contains a pole has its two extremes on either side of it. */
const guessBetweenExtremes: Guess = (fraction, { xAtMinY, xAtMaxY }) =>
  interpolateLinear(xAtMinY, xAtMaxY, interpolateLinear(0.1, 0.9, fraction));

const guessPole = mixGuesses(
  0.55,
  guessBelowData,
  mixGuesses(0.7, guessAboveData, guessBetweenExtremes),
);

function getNearestEdge({ xMin, xMax }: DataSummary, value: number): number | undefined {
  if (value < xMin) return xMin;
  return value > xMax ? xMax : undefined;
}

export const linear = defineKind();

/** A nonlinear parameter whose initial values all come from the model's own `guess`. */
export const coefficient = defineKind({});

export const peak = defineKind({
  guess: mixGuesses(0.25, guessAtExtremum, guessLocation),
  isLocation: true,
});

export const midpoint = defineKind({ guess: guessLocation, isLocation: true });

export const breakpoint = defineKind({ guess: guessInsideData, isLocation: true });

/** The x at which a curve starts or ends: a breakpoint that may lie outside the data. */
export const threshold = defineKind({
  guess: mixGuesses(0.6, guessInsideData, guessAroundData),
  isLocation: true,
});

export const width = defineKind({ guess: guessWidth, getBound: keepSign });

/** A width whose sign mirrors the curve. */
export const signedWidth = defineKind({ guess: addSign(0.5, guessWidth), getBound: keepSign });

/** The k of exp(k x) or exp(-k x). */
export const rate = defineKind({ guess: addSign(0.5, guessRate) });

/** A rate that is usually positive. */
export const decayRate = defineKind({ guess: addSign(0.7, guessRate) });

/** The decay rate of an oscillation's envelope. */
export const damping = defineKind({
  guess: addSign(0.8, (fraction, { span }) => interpolateGeometric(0.5, 12, fraction) / span),
});

export const positiveRate = defineKind({ guess: guessRate, getBound: keepSign });

/** The positive w of x/w. */
export const scale = defineKind({ guess: guessScale, getBound: keepSign });

/** A scale that lies within the data or near it. */
export const nearScale = defineKind({
  guess: (fraction, { xMin, xMax }) => interpolateGeometric(0.7 * xMin, 2.5 * xMax, fraction),
  getBound: keepSign,
});

export const signedScale = defineKind({ guess: addSign(0.65, guessScale), getBound: keepSign });

/** The p of x^p. */
export const exponent = defineKind({ guess: addSign(0.6, guessBetween(0.1, 8)) });

/** The positive p of (x/w)^p, which is large for a step within a narrow range of x. */
export const steepness = defineKind({ guess: guessSteepness, getBound: keepSign });

export const signedSteepness = defineKind({ guess: addSign(0.6, guessSteepness) });

/** A positive number of order 1. */
export const shape = defineKind({ guess: guessBetween(0.25, 8), getBound: keepSign });

/** A positive number that may be orders of magnitude from 1. */
export const ratio = defineKind({ guess: guessBetween(0.05, 200), getBound: keepSign });

export const smallRatio = defineKind({ guess: guessBetween(1e-4, 3), getBound: keepSign });

/** The natural logarithm of a growth factor. */
export const logIncrease = defineKind({ guess: guessBetween(0.5, 25) });

/** A number of order 1 that passes through 0 where a peak is symmetric. */
export const skew = defineKind({ guess: addSign(0.5, guessBetween(0.3, 8)) });

export const signedRatio = defineKind({ guess: addSign(0.65, guessBetween(0.1, 100)) });

const guessLogWidth: Guess = (fraction, summary) =>
  getLogSpan(summary) * interpolateGeometric(0.02, 1, fraction);

/** A width in ln x. */
export const logWidth = defineKind({ guess: guessLogWidth, getBound: keepSign });

export const signedLogWidth = defineKind({
  guess: addSign(0.6, guessLogWidth),
  getBound: keepSign,
});

/** The w of 1/ln(x/w). */
export const logPole = defineKind({
  guess: (fraction, { xMin, xMax }) =>
    fraction < 0.5
      ? xMin / Math.exp(interpolateGeometric(0.01, 20, 2 * fraction))
      : xMax * Math.exp(interpolateGeometric(0.01, 20, 2 * fraction - 1)),
  getBound: keepSign,
});

/** A breakpoint on a positive x axis. */
export const breakScale = defineKind({ guess: guessInsideData, getBound: keepSign });

export const belowData = defineKind({ guess: guessBelowData, getBound: ({ xMin }) => xMin });

export const aboveData = defineKind({ guess: guessAboveData, getBound: ({ xMax }) => xMax });

/** The m of 1/(x - m). */
export const pole = defineKind({ guess: guessPole, getBound: getNearestEdge });

/** The w of 1/(x + w). */
export const negatedPole = defineKind({
  guess: negateGuess(guessPole),
  getBound: (summary, value) => {
    const edge = getNearestEdge(summary, -value);
    return edge === undefined ? undefined : -edge;
  },
});

/** The k of exp(k g(x)), for a monotonic `transform` g. */
export function defineRate(transform: (x: number, trial: ParameterValues) => number) {
  return defineKind({
    guess: addSign(0.5, (fraction, { xMin, xMax }, trial) => {
      const extent = Math.abs(transform(xMax, trial) - transform(xMin, trial));
      return interpolateGeometric(0.1, 100, fraction) / extent;
    }),
    isDependent: true,
  });
}

/** The b of exp(b/(x - m)). */
export const activationScale = defineRate((x, { m }) => 1 / (x - m));

/** Draws from the periodogram's peaks, the strongest most often, within its resolution. */
const guessSpectralPeak: Guess = (fraction, { frequencies, span }) => {
  const position = frequencies.length * fraction ** 2.5;
  const cycleOffset = 0.5 * ((position % 1) - 0.5);
  return frequencies[Math.floor(position)] + (2 * Math.PI * cycleOffset) / span;
};

const guessFrequency = mixGuesses(
  0.8,
  guessSpectralPeak,
  (fraction, { span }) => (2 * Math.PI * interpolateLinear(0.1, 3, fraction)) / span,
);

/** An angular frequency of a curve whose strongest component is one of `harmonics`. */
export function defineFrequency(...harmonics: number[]) {
  return defineKind({
    guess: (fraction, summary, trial) => {
      const position = fraction * harmonics.length;
      return guessFrequency(position % 1, summary, trial) / harmonics[Math.floor(position)];
    },
    getBound: keepSign,
    isFrequency: true,
  });
}

export const frequency = defineFrequency(1);

/** A frequency whose initial values all come from the model's own `guess`. */
export const sweptFrequency = defineKind({ isFrequency: true });

/** The m of sin(k (x - m)), drawn from one period at the centre of the data. */
export const phase = defineKind({
  guess: (fraction, { xMin, xMax }, { k }) =>
    (xMin + xMax) / 2 + (2 * Math.PI * (fraction - 0.5)) / k,
  isDependent: true,
  isLocation: true,
});

export function getPowerMeaning(power: number): string {
  const names = ["Intercept", "Linear coefficient", "Quadratic coefficient", "Cubic coefficient"];
  return names[power] ?? `Coefficient of degree ${power}`;
}
