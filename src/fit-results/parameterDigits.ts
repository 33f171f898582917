import { measureExtent } from "@/charts/axis";
import { MIN_VALUE_DIGITS } from "@/charts/displayFormat";
import { evaluateCurve, getStoredCurve, sampleCurve } from "@/fitting/curve";
import type { FitResult } from "@/fitting/types";

export const MAX_PARAMETER_DIGITS = 15;
const SAMPLE_COUNT = 25;
/** Rounding may move the curve by the larger of these fractions of the RMSE and of the range of y. */
const RMSE_FRACTION = 0.1;
const RANGE_FRACTION = 1e-4;

/** Returns the fit that a reader gets from the formula and the parameters at `digitCount` digits. */
function roundFit(fit: FitResult, digitCount: number): FitResult {
  const curve = getStoredCurve(fit);
  const roundParameter = (value: number) => Number(value.toPrecision(digitCount));
  return {
    ...fit,
    curve: {
      ...curve,
      origin: fit.formulaOrigin,
      parameters: fit.parameters.map(roundParameter),
      knots: curve.knots.map((knot) => roundParameter(knot + curve.origin) - fit.formulaOrigin),
    },
  };
}

/**
 * Returns the fewest significant digits at which the parameters of a converged fit reproduce its
 * curve, or null if `MAX_PARAMETER_DIGITS` are too few. The terms of a polynomial over calendar
 * years cancel, so its coefficients need many more digits than their standard errors suggest.
 */
export function findParameterDigitCount(fit: FitResult): number | null {
  const { xMin, xMax } = getStoredCurve(fit);
  const { x, y } = sampleCurve(fit, { xMin, xMax, sampleCount: SAMPLE_COUNT, spacing: "linear" });
  const { min, max } = measureExtent([y]);
  const rmseTolerance = RMSE_FRACTION * (fit.rmse ?? 0);
  const getTolerance = (value: number) =>
    fit.weighting === "relative"
      ? Math.max(rmseTolerance, RANGE_FRACTION) * Math.abs(value)
      : Math.max(rmseTolerance, RANGE_FRACTION * (max - min || Math.abs(max)));

  for (let digitCount = MIN_VALUE_DIGITS; digitCount <= MAX_PARAMETER_DIGITS; digitCount++) {
    const roundedY = evaluateCurve(roundFit(fit, digitCount), x);
    const isReproduced = y.every(
      (value, index) =>
        Number.isNaN(value) || Math.abs(roundedY[index] - value) <= getTolerance(value),
    );
    if (isReproduced) return digitCount;
  }
  return null;
}
