import type { AxisScale } from "@/geometry/types";

/** A linear value this small, relative to the span of the references, is rounding residue. */
const RESIDUE_FRACTION = 1e-11;

/** Relates positions along one straightened axis to its values. */
export interface AxisMapping {
  readonly scale: AxisScale;
  readonly startPosition: number;
  readonly endPosition: number;
  readonly startValue: number;
  readonly endValue: number;
}

/** Returns the value at `position`. It is always finite, and positive on a log axis. */
export function getAxisValue(axis: AxisMapping, position: number): number {
  const { startValue, endValue } = axis;
  const fraction = (position - axis.startPosition) / (axis.endPosition - axis.startPosition);
  if (axis.scale === "log") {
    const startExponent = Math.log10(startValue);
    const value = 10 ** (startExponent + fraction * (Math.log10(endValue) - startExponent));
    return Math.min(Math.max(value, Number.MIN_VALUE), Number.MAX_VALUE);
  }
  const span = endValue - startValue;
  const value = startValue + fraction * span;
  if (Math.abs(value) < RESIDUE_FRACTION * Math.abs(span)) return 0;
  return Math.min(Math.max(value, -Number.MAX_VALUE), Number.MAX_VALUE);
}

/** Returns the position of `value`. It is not finite for a nonpositive value on a log axis. */
export function getAxisPosition(axis: AxisMapping, value: number): number {
  const { startValue, endValue } = axis;
  const fraction =
    axis.scale === "log"
      ? (Math.log10(value) - Math.log10(startValue)) /
        (Math.log10(endValue) - Math.log10(startValue))
      : (value - startValue) / (endValue - startValue);
  return axis.startPosition + fraction * (axis.endPosition - axis.startPosition);
}

/** Returns the value drawn halfway between two values: on a log axis, their geometric mean. */
export function getMiddleValue(first: number, second: number, scale: AxisScale): number {
  if (first === second) return first;
  return scale === "log" ? Math.sqrt(first) * Math.sqrt(second) : first / 2 + second / 2;
}
