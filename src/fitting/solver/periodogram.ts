import type { WeightedPoints } from "@/fitting/models/types";
import { OrthogonalBasis } from "@/fitting/solver/leastSquares";
import { samplePoints } from "@/fitting/solver/reducePoints";
import type { Task } from "@/tasks/task";

const MAX_SAMPLE_COUNT = 400;
const MAX_CYCLE_COUNT = 500;
/** The frequency step, in cycles over the span of x. */
const CYCLE_STEP = 0.25;
const PREWHITENING_COUNT = 3;
const PEAK_COUNT = 6;

/** Adds `amplitude` exp(i step `angle`) to each step of the spectrum, by repeated rotation. */
function addToSpectrum(
  real: Float64Array,
  imaginary: Float64Array,
  amplitude: number,
  angle: number,
) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  let realPart = amplitude;
  let imaginaryPart = 0;
  for (let step = 0; step < real.length; step++) {
    real[step] += realPart;
    imaginary[step] += imaginaryPart;
    const rotated = realPart * cosine - imaginaryPart * sine;
    imaginaryPart = realPart * sine + imaginaryPart * cosine;
    realPart = rotated;
  }
}

/** Returns the cycle counts at which the spectrum of `y` peaks, strongest first. */
function* findSpectralPeaks(
  fractions: Float64Array,
  y: Float64Array,
  stepCount: number,
): Task<number[], never> {
  const real = new Float64Array(stepCount);
  const imaginary = new Float64Array(stepCount);
  for (let index = 0; index < y.length; index++) {
    addToSpectrum(real, imaginary, y[index], 2 * Math.PI * CYCLE_STEP * fractions[index]);
    yield;
  }
  const magnitudes = real.map((value, step) => Math.hypot(value, imaginary[step]));
  const peakSteps: number[] = [];
  for (let step = 1; step < stepCount; step++) {
    const isRising = magnitudes[step] > magnitudes[step - 1];
    if (isRising && !(magnitudes[step + 1] > magnitudes[step])) peakSteps.push(step);
  }
  peakSteps.sort((first, second) => magnitudes[second] - magnitudes[first]);
  return peakSteps.map((step) => step * CYCLE_STEP);
}

/**
 * Returns the angular frequencies of the strongest oscillations about the linear trend, up to the
 * Nyquist frequency of `distinctCount` evenly spaced points. Each of the first few is subtracted
 * before the next is looked for, so that its sidelobes do not hide a weaker one.
 */
export function* findFrequencies(
  points: WeightedPoints,
  distinctCount: number,
): Task<number[], never> {
  const { x, y } = samplePoints(points, MAX_SAMPLE_COUNT);
  const span = points.x[points.x.length - 1] - points.x[0];
  const fractions = x.map((value) => (value - x[0]) / span);
  const stepCount = Math.ceil(Math.min(distinctCount / 2, MAX_CYCLE_COUNT) / CYCLE_STEP);
  const basis = new OrthogonalBasis(null);
  const remainder = y.slice();
  let columnCount = 0;
  /** Subtracts the best multiple of `wave` whose amplitude changes linearly. */
  const subtractWave = (wave: (fraction: number) => number) => {
    basis.setColumn(columnCount++, fractions.map(wave));
    basis.setColumn(
      columnCount++,
      fractions.map((fraction) => fraction * wave(fraction)),
    );
    basis.removeComponents(remainder);
  };

  subtractWave(() => 1);
  const firstPeaks = yield* findSpectralPeaks(fractions, remainder, stepCount);
  const strongest = [firstPeaks[0] ?? 1];
  while (strongest.length < PREWHITENING_COUNT) {
    const angle = 2 * Math.PI * strongest[strongest.length - 1];
    subtractWave((fraction) => Math.sin(angle * fraction));
    subtractWave((fraction) => Math.cos(angle * fraction));
    strongest.push((yield* findSpectralPeaks(fractions, remainder, stepCount))[0] ?? 1);
  }
  const cycleCounts = [...new Set([...strongest, ...firstPeaks])].slice(0, PEAK_COUNT);
  return cycleCounts.map((count) => (2 * Math.PI * count) / span);
}
