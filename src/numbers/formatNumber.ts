import type { DecimalSeparator } from "@/numbers/parseDecimal";

const MIN_FIXED_MAGNITUDE = 0.001;
const MAX_FIXED_MAGNITUDE = 1e15;
const MAX_COMPACT_MAGNITUDE = 1e6;
/** A double holds 15 decimal digits exactly. */
const EXACT_DIGITS_LIMIT = 1e15;

/** `toFixed` shows the binary error of 123456.789 as 123456.789000000004, so this pads instead. */
function formatFixed(value: number, decimals: number): string {
  if (Math.abs(value) * 10 ** decimals < EXACT_DIGITS_LIMIT) return value.toFixed(decimals);
  const [wholeDigits, fractionDigits = ""] = String(value).split(".");
  return fractionDigits.length > decimals
    ? value.toFixed(decimals)
    : `${wholeDigits}.${fractionDigits.padEnd(decimals, "0")}`;
}

/**
 * The formatter for data values, on screens and in exports. It uses fixed notation, except for a
 * nonzero magnitude that is below 0.001, from 1e15, or would round to zero.
 */
export function formatNumber(value: number, decimals: number): string {
  const magnitude = Math.abs(value);
  const isScientific =
    magnitude !== 0 && (magnitude < MIN_FIXED_MAGNITUDE || magnitude >= MAX_FIXED_MAGNITUDE);
  if (isScientific) return value.toExponential(decimals);
  const text = formatFixed(value, decimals);
  const roundsToZero = magnitude !== 0 && magnitude < 0.1 && Number(text) === 0;
  return roundsToZero ? value.toExponential(decimals) : text;
}

/**
 * The compact form for ticks, parameters and metrics: at most `digitCount` significant digits,
 * without trailing zeros, and scientific below 0.001 and from 1e6 ("2.5", "1200", "1.35e-8").
 */
export function formatSignificant(value: number, digitCount = 6): string {
  const roundedValue = Number(value.toPrecision(digitCount));
  const magnitude = Math.abs(roundedValue);
  const isScientific =
    magnitude !== 0 && (magnitude < MIN_FIXED_MAGNITUDE || magnitude >= MAX_COMPACT_MAGNITUDE);
  return isScientific ? roundedValue.toExponential().replace("e+", "e") : String(roundedValue);
}

/**
 * The shortest text that `parseTypedNumber` reads back as exactly `value`. `decimalSeparator` must
 * be the device's: where that is a comma, "1.234" is read as 1234.
 */
export function formatEditableNumber(value: number, decimalSeparator: DecimalSeparator): string {
  return String(value).replace("e+", "e").replace(".", decimalSeparator);
}
