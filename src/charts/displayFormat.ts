/** Numbers as the plot and the fit screens show them. An undefined number is an empty text. */
import type { Estimate, FitResult, RankingMetric, Weighting } from "@/fitting/types";
import { formatSignificant } from "@/numbers/formatNumber";
import { describePointCount } from "@/projects/descriptions";
import type { DataKind } from "@/projects/types";

export const MIN_VALUE_DIGITS = 6;
export const MAX_VALUE_DIGITS = 12;
const ERROR_DIGITS = 4;
const METRIC_DIGITS = 3;
const MIN_R_SQUARED_DECIMALS = 4;
const MAX_R_SQUARED_DECIMALS = 7;

export const METRIC_LABELS: Record<RankingMetric, string> = {
  aicc: "AICc",
  rSquared: "R²",
  rmse: "RMSE",
};

/** Replaces the hyphen of a negative number with a minus sign. */
export function typesetSign(text: string): string {
  return text.replace(/^-/, "−");
}

export function formatValue(value: number | null, digitCount = MIN_VALUE_DIGITS): string {
  if (value === null || !Number.isFinite(value)) return "";
  return typesetSign(formatSignificant(value, digitCount));
}

/** Shows more digits than usual where the standard error is small enough to need them. */
export function formatEstimate(
  { value, standardError }: Estimate,
  minDigitCount = MIN_VALUE_DIGITS,
): string {
  const resolvedDigits = standardError
    ? Math.ceil(Math.log10(Math.abs(value) / standardError)) + 1
    : 0;
  return formatValue(value, Math.max(Math.min(resolvedDigits, MAX_VALUE_DIGITS), minDigitCount));
}

export function formatStandardError(standardError: number | null): string {
  const text = standardError ? formatValue(standardError, ERROR_DIGITS) : "";
  return text && `± ${text}`;
}

/** A relative residual is shown as a percentage of y. */
export function formatResidual(residual: number | null, weighting: Weighting): string {
  if (residual === null || !Number.isFinite(residual)) return "";
  return weighting === "relative"
    ? `${formatValue(100 * residual, METRIC_DIGITS)}%`
    : formatValue(residual, METRIC_DIGITS);
}

/** Shows the first digit that differs from 1, so that only an exact fit reads "1". */
function formatRSquared(rSquared: number): string {
  if (rSquared === 1 || rSquared <= -1) return formatValue(rSquared, METRIC_DIGITS);
  const decimals = Math.max(Math.ceil(-Math.log10(1 - rSquared)), MIN_R_SQUARED_DECIMALS);
  if (decimals > MAX_R_SQUARED_DECIMALS) return `>0.${"9".repeat(MAX_R_SQUARED_DECIMALS)}`;
  // Rounding first drops the sign of a value that rounds to 0.
  return typesetSign(Number(rSquared.toFixed(decimals)).toFixed(decimals));
}

export function formatMetric(fit: FitResult, metric: RankingMetric): string {
  const value = fit[metric];
  if (value === null) return "";
  if (metric === "rmse") return formatResidual(value, fit.weighting);
  return metric === "aicc" ? typesetSign(value.toFixed(1)) : formatRSquared(value);
}

/** Returns text such as "R² 0.9978 · RMSE 0.0304", without the metrics that are undefined. */
export function describeMetrics(fit: FitResult, metrics: readonly RankingMetric[]): string {
  return metrics
    .filter((metric) => fit[metric] !== null)
    .map((metric) => `${METRIC_LABELS[metric]}\u00A0${formatMetric(fit, metric)}`)
    .join(" · ");
}

/** Shows a fraction of a pie as a percentage. A slice that would round to 0 reads "<0.1%". */
export function formatShare(share: number, decimals = 1): string {
  const text = (100 * share).toFixed(decimals);
  return share > 0 && Number(text) === 0 ? `<${(10 ** -decimals).toFixed(decimals)}%` : `${text}%`;
}

export function describeHiddenMarks(hiddenCount: number, dataKind: DataKind): string {
  const marks = describePointCount(hiddenCount, dataKind);
  return `${marks} not shown: a log axis has no zero or negative values.`;
}
