/** The damping between iterations and the convergence test, both relative to SSR. */

const INITIAL_DAMPING = 1e-3;
const MIN_DAMPING = 1e-14;
/** From this damping a step is a short one down the gradient, so no gain means a minimum. */
const MAX_DAMPING = 1e4;
const MAX_STALLED_COUNT = 3;
const WINDOW_LENGTH = 10;
const TREND_LENGTH = 3;
const PREDICTION_LENGTH = 6;

/** Fractions of SSR. The iteration has converged when its gain falls below either. */
export interface Tolerances {
  /** For one nearly undamped step, or for each of `MAX_STALLED_COUNT` damped ones. */
  step: number;
  /** For `WINDOW_LENGTH` steps together, which ends a drift towards an infinite parameter. */
  window: number;
}

export class StepControl {
  damping = INITIAL_DAMPING;
  isConverged = false;
  private hasOvershot = false;
  private stalledCount = 0;
  /** The lowest SSR so far, before the first step and after each. */
  private readonly history: number[];

  constructor(
    private readonly tolerances: Tolerances,
    initialSsr: number,
  ) {
    this.history = [initialSsr];
  }

  /** Extrapolates the lowest SSR that a few more steps reach at the recent rate. */
  predictSsr(): number {
    const { history } = this;
    const ssr = history[history.length - 1];
    const earlierSsr = history[history.length - 1 - TREND_LENGTH];
    return earlierSsr > ssr ? ssr * (ssr / earlierSsr) ** (PREDICTION_LENGTH / TREND_LENGTH) : 0;
  }

  /** `descent` is half the rate at which SSR falls along each coordinate of `step`. */
  recordStep(step: number[], descent: number[], nextSsr: number): void {
    const { history, tolerances, damping } = this;
    const ssr = history[history.length - 1];
    const gain = ssr - nextSsr;
    let linearGain = 0;
    let squaredLength = 0;
    for (let index = 0; index < step.length; index++) {
      linearGain += step[index] * descent[index];
      squaredLength += step[index] * step[index];
    }
    const dampedCurvature = linearGain / squaredLength;
    const gainRatio = gain / (linearGain + damping * squaredLength);

    if (gain > 0 && gainRatio > 0.5) {
      this.damping = Math.max(
        damping / (gainRatio > 0.85 && !this.hasOvershot ? 10 : 2.5),
        MIN_DAMPING,
      );
    } else {
      // Shortens the next step to the minimum of the parabola through both SSR values.
      const shortening = Math.min(Math.max(2 - gain / linearGain || 0, 1.3), 5);
      const increase = Math.max(
        (shortening - 1) * dampedCurvature || 0,
        gain > 0 ? 0 : 3 * damping,
      );
      this.damping = Math.min(damping + increase, MAX_DAMPING);
    }

    this.hasOvershot = !(gainRatio > 0.5);

    const bestSsr = gain > 0 ? nextSsr : ssr;
    history.push(bestSsr);
    const isStalled = Math.abs(gain) <= tolerances.step * ssr;
    this.stalledCount = isStalled ? this.stalledCount + 1 : 0;
    const isUndamped = damping <= Math.sqrt(tolerances.step) && damping < 0.1 * dampedCurvature;
    const windowGain = history[history.length - 1 - WINDOW_LENGTH] - bestSsr;
    this.isConverged =
      (isStalled && (isUndamped || this.stalledCount >= MAX_STALLED_COUNT)) ||
      (!(gain > 0) && damping === MAX_DAMPING) ||
      (gain > 0 && windowGain <= tolerances.window * bestSsr);
  }
}
