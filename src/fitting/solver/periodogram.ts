import type { WeightedPoints } from "@/fitting/models/types";
import { OrthogonalBasis } from "@/fitting/solver/leastSquares";
import { samplePoints } from "@/fitting/solver/reducePoints";
import type { Task } from "@/tasks/task";

const MAX_SAMPLE_COUNT = 400;
const MAX_CYCLE_COUNT = 1000;
/** The frequency step, in cycles over the span of x. */
const CYCLE_STEP = 0.25;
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

/**
 * Returns the angular frequencies of the strongest oscillations about the linear trend, strongest
 * first, up to the Nyquist frequency of `distinctCount` evenly spaced points.
 */
export function* findFrequencies(
  points: WeightedPoints,
  distinctCount: number,
): Task<number[], never> {
  const { x, y } = samplePoints(points, MAX_SAMPLE_COUNT);
  const span = points.x[points.x.length - 1] - points.x[0];
  const fractions = x.map((value) => (value - x[0]) / span);
  const trend = new OrthogonalBasis(null);
  trend.setColumn(0, new Float64Array(x.length).fill(1));
  trend.setColumn(1, fractions);
  const oscillation = y.slice();
  trend.removeComponents(oscillation);

  const stepCount = Math.ceil(Math.min((distinctCount - 1) / 2, MAX_CYCLE_COUNT) / CYCLE_STEP);
  const real = new Float64Array(stepCount);
  const imaginary = new Float64Array(stepCount);
  for (let index = 0; index < x.length; index++) {
    addToSpectrum(real, imaginary, oscillation[index], 2 * Math.PI * CYCLE_STEP * fractions[index]);
    yield;
  }

  const magnitudes = real.map((value, step) => Math.hypot(value, imaginary[step]));
  const peakSteps: number[] = [];
  for (let step = 1; step < stepCount; step++) {
    const isPeak =
      magnitudes[step] > magnitudes[step - 1] && !(magnitudes[step + 1] > magnitudes[step]);
    if (isPeak) peakSteps.push(step);
  }
  peakSteps.sort((first, second) => magnitudes[second] - magnitudes[first]);
  const cycleCounts = peakSteps.slice(0, PEAK_COUNT).map((step) => step * CYCLE_STEP);
  return (cycleCounts.length > 0 ? cycleCounts : [1]).map((count) => (2 * Math.PI * count) / span);
}
