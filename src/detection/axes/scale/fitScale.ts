/**
 * The vote of an axis's labels. Every pair of values proposes a linear scale, or a logarithmic one,
 * and the proposal that most ticks agree with is refitted to them by least squares. Where no drawn
 * line fixes the perspective along the axis, its strength is a third parameter.
 */
import { evaluateLinear, fitLinearFunction, type LinearFunction } from "@/detection/axes/linearFit";
import type { AxisScale } from "@/geometry/types";
import type { Task } from "@/tasks/task";

const MAX_FORESHORTENING = 0.3;
const COARSE_STEP = 0.02;
const FINE_STEP = 0.001;
const MIN_FREE_SAMPLE_COUNT = 3;
/** The standard error of a tick's position, relative to its tolerance. */
const RELATIVE_TICK_ERROR = 0.17;
/** A foreshortening of fewer standard errors is noise, and the frame is left as it is. */
const MIN_SIGNIFICANCE = 3;

export interface TickSample {
  /** The position as a fraction of the axis, from the corner where the axes meet. */
  readonly fraction: number;
  /** How far `fraction` may lie from the scale. */
  readonly tolerance: number;
  /** Null if the label is not a number. */
  readonly value: number | null;
}

export interface ScaleFit {
  readonly scale: AxisScale;
  /** Maps a value, or its logarithm, to the fraction of the axis on the page. */
  readonly mapping: LinearFunction;
  /** How much smaller the far end of the axis appears than the near end; 0 without perspective. */
  readonly foreshortening: number;
  readonly inlierIndices: readonly number[];
  /** The sum of the inliers' squared residuals, each relative to its tolerance. */
  readonly cost: number;
}

interface Observation {
  readonly index: number;
  readonly coordinate: number;
  readonly fraction: number;
  readonly tolerance: number;
}

function getCoordinate(scale: AxisScale, value: number): number {
  return scale === "log" ? Math.log10(value) : value;
}

/** Returns the fraction of the axis at which `value` appears. */
export function predictFraction({ scale, mapping, foreshortening }: ScaleFit, value: number) {
  const fraction = evaluateLinear(mapping, getCoordinate(scale, value));
  return (fraction * (1 + foreshortening)) / (1 + foreshortening * fraction);
}

function removeForeshortening(observations: readonly Observation[], foreshortening: number) {
  return observations.map((observation) => ({
    ...observation,
    fraction: observation.fraction / (1 + foreshortening * (1 - observation.fraction)),
  }));
}

function getResidual(mapping: LinearFunction, observation: Observation): number {
  const { coordinate, fraction, tolerance } = observation;
  return Math.abs(evaluateLinear(mapping, coordinate) - fraction) / tolerance;
}

function fitObservations(
  scale: AxisScale,
  inliers: readonly Observation[],
  foreshortening: number,
) {
  // Centred, because labels such as 1000001 and 1000002 would lose their digits in the sums.
  const origin = inliers[0].coordinate;
  const { intercept, slope } = fitLinearFunction(
    inliers.map(({ coordinate, fraction, tolerance }) => [
      coordinate - origin,
      fraction,
      tolerance ** -2,
    ]),
  );
  const mapping = { intercept: intercept - slope * origin, slope };
  const cost = inliers.reduce((sum, inlier) => sum + getResidual(mapping, inlier) ** 2, 0);
  return { scale, mapping, foreshortening, inlierIndices: inliers.map(({ index }) => index), cost };
}

function findConsensus(observations: readonly Observation[]): Observation[] {
  let best: Observation[] = [];
  for (let first = 0; first < observations.length - best.length; first++) {
    for (let second = observations.length - 1; second > first; second--) {
      const [start, end] = [observations[first], observations[second]];
      if (start.coordinate === end.coordinate) continue;
      const slope = (end.fraction - start.fraction) / (end.coordinate - start.coordinate);
      const mapping = { intercept: start.fraction - slope * start.coordinate, slope };
      const inliers = observations.filter((observation) => getResidual(mapping, observation) <= 1);
      if (inliers.length > best.length) best = inliers;
      if (best.length === observations.length) return best;
    }
  }
  return best;
}

export function isBetterFit(fit: ScaleFit, other: ScaleFit | null): boolean {
  const surplus = fit.inlierIndices.length - (other?.inlierIndices.length ?? 0);
  return !other || surplus > 0 || (surplus === 0 && fit.cost < other.cost);
}

/**
 * Returns the standard error of a foreshortening that is fitted to `ticks`. It bends the scale by
 * `fraction * (1 - fraction)`, of which only the part that no straight line explains is evidence.
 */
export function estimateForeshorteningError(ticks: readonly Omit<TickSample, "value">[]): number {
  const bends = ticks.map(
    ({ fraction, tolerance }) =>
      [fraction, fraction * (1 - fraction), (RELATIVE_TICK_ERROR * tolerance) ** -2] as const,
  );
  const line = fitLinearFunction(bends);
  const information = bends.reduce(
    (sum, [fraction, bend, weight]) => sum + weight * (bend - evaluateLinear(line, fraction)) ** 2,
    0,
  );
  return 1 / Math.sqrt(information);
}

function* searchForeshortening(
  scale: AxisScale,
  observations: readonly Observation[],
  centre: number,
  radius: number,
  step: number,
): Task<ScaleFit | null> {
  let best: ScaleFit | null = null;
  const stepCount = Math.round(radius / step);
  for (let index = -stepCount; index <= stepCount; index++) {
    const foreshortening = centre + index * step;
    const inliers = findConsensus(removeForeshortening(observations, foreshortening));
    const fit = inliers.length >= 2 ? fitObservations(scale, inliers, foreshortening) : null;
    if (fit && isBetterFit(fit, best)) best = fit;
    yield;
  }
  return best;
}

/** Returns the best fit of `scale` to `samples`, or null if fewer than two values differ. */
export function* fitScale(
  samples: readonly TickSample[],
  scale: AxisScale,
  isPerspectiveKnown: boolean,
): Task<ScaleFit | null> {
  const observations = samples.flatMap(({ fraction, tolerance, value }, index) =>
    value === null || (scale === "log" && value <= 0)
      ? []
      : [{ index, coordinate: getCoordinate(scale, value), fraction, tolerance }],
  );
  const search = (centre: number, radius: number, step: number) =>
    searchForeshortening(scale, observations, centre, radius, step);
  const straight = yield* search(0, 0, FINE_STEP);
  if (isPerspectiveKnown || observations.length < MIN_FREE_SAMPLE_COUNT) return straight;
  const coarse = yield* search(0, MAX_FORESHORTENING, COARSE_STEP);
  const fine = coarse && (yield* search(coarse.foreshortening, COARSE_STEP, FINE_STEP));
  if (!fine || !straight) return straight;
  const error = estimateForeshorteningError(fine.inlierIndices.map((index) => samples[index]));
  const isSignificant = Math.abs(fine.foreshortening) > MIN_SIGNIFICANCE * error;
  return isSignificant || fine.inlierIndices.length > straight.inlierIndices.length
    ? fine
    : straight;
}
