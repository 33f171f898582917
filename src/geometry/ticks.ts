import { scaleLinear } from "d3-scale";

import type { AxisScale } from "@/geometry/types";

const DEFAULT_TICK_COUNT = 6;
/** A double holds this many decimal digits exactly; the rest of a tick is rounding residue. */
const SIGNIFICANT_DIGITS = 15;
/** Keeps a tick that rounding has put just outside the range, as a fraction of the range. */
const RANGE_TOLERANCE = 1e-9;
const MIN_LOG_TICK_COUNT = 3;

function getLinearTicks(min: number, max: number, targetCount: number): number[] {
  const margin = (max - min) * RANGE_TOLERANCE;
  const ticks = scaleLinear()
    .domain([min - margin, max + margin])
    .ticks(targetCount)
    .map((tick) => Number(tick.toPrecision(SIGNIFICANT_DIGITS)));
  return [...new Set(ticks)];
}

/** Returns each of `mantissas` times every `exponentStep`-th power of ten, within the range. */
function getDecadeTicks(min: number, max: number, mantissas: number[], exponentStep: number) {
  const ticks: number[] = [];
  const firstExponent = Math.floor(Math.log10(min) / exponentStep) * exponentStep;
  for (let exponent = firstExponent; exponent <= Math.log10(max) + 1; exponent += exponentStep) {
    // Parsing gives the nearest double, which `10 ** exponent` does not always.
    ticks.push(...mantissas.map((mantissa) => Number(`${mantissa}e${exponent}`)));
  }
  return ticks.filter(
    (tick) => tick / min >= 1 - RANGE_TOLERANCE && tick / max <= 1 + RANGE_TOLERANCE,
  );
}

function getLogTicks(min: number, max: number, targetCount: number): number[] {
  const decadeCount = Math.log10(max) - Math.log10(min);
  const exponentStep = Math.max(1, Math.ceil(decadeCount / (targetCount + 1)));
  const powers = getDecadeTicks(min, max, [1], exponentStep);
  if (powers.length >= MIN_LOG_TICK_COUNT || exponentStep > 1) return powers;
  const subdivisions = getDecadeTicks(min, max, [1, 2, 5], 1);
  if (subdivisions.length >= MIN_LOG_TICK_COUNT) return subdivisions;
  return getLinearTicks(min, max, targetCount);
}

/**
 * Returns about `targetCount` round values between `start` and `end`, in ascending order. Returns
 * none if the range is not finite, or not positive on a log axis.
 */
export function getTicks(
  scale: AxisScale,
  start: number,
  end: number,
  targetCount = DEFAULT_TICK_COUNT,
): number[] {
  const min = Math.min(start, end);
  const max = Math.max(start, end);
  if (!Number.isFinite(max - min)) return [];
  if (scale === "linear") return getLinearTicks(min, max, targetCount);
  return min > 0 ? getLogTicks(min, max, targetCount) : [];
}
