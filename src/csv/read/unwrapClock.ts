/**
 * Makes the times of a clock without a date continuous where it passes the end of its `period`, such
 * as midnight. `seconds` has NaN for invalid rows, and is changed in place.
 */
export function unwrapClock(seconds: Float64Array, period: number): void {
  let direction = 0;
  let previous = NaN;
  for (let index = 0; index < seconds.length; index++) {
    const current = seconds[index];
    if (Number.isNaN(current)) continue;
    // "48:00:00" is a duration, which never starts again.
    if (current > period) return;
    if (Math.abs(current - previous) <= period / 2) direction += Math.sign(current - previous);
    previous = current;
  }

  // A step of over half a period against the direction of most steps has passed the end.
  const signedPeriod = direction < 0 ? -period : period;
  let offset = 0;
  previous = NaN;
  for (let index = 0; index < seconds.length; index++) {
    const current = seconds[index];
    if (Number.isNaN(current)) continue;
    if ((previous - current) / signedPeriod > 0.5) offset += signedPeriod;
    previous = current;
    seconds[index] += offset;
  }
}
