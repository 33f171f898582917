import { typesetSign } from "@/charts/displayFormat";

const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";
/** Enough to tell any two ticks apart, and few enough to drop the rounding residue of a tick. */
const TICK_DIGIT_COUNT = 15;
/** An axis uses powers of ten when its largest tick is outside this range. */
const MIN_PLAIN_MAGNITUDE = 1e-3;
const MAX_PLAIN_MAGNITUDE = 1e5;
/** Plain notation is no longer than a mantissa of this many characters with its power of ten. */
const MAX_MANTISSA_LENGTH = 5;

function splitExponent(value: number): { mantissa: number; exponent: number } {
  const [mantissa, exponent] = value
    .toExponential(TICK_DIGIT_COUNT - 1)
    .split("e")
    .map(Number);
  return { mantissa, exponent };
}

/** Writes `value` as a multiple of 10 to the `sharedExponent`, or to its own exponent if that is null. */
function formatPowerOfTen(value: number, sharedExponent: number | null): string {
  if (value === 0) return "0";
  const parts = splitExponent(value);
  const exponent = sharedExponent ?? parts.exponent;
  const mantissa = Number(`${parts.mantissa}e${parts.exponent - exponent}`);
  const superscript = String(exponent)
    .replace("-", "⁻")
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
  return mantissa === 1 && sharedExponent === null
    ? `10${superscript}`
    : `${mantissa}×10${superscript}`;
}

/** Labels all ticks of an axis in one notation: "0.5", or "2×10⁻²⁵". */
export function formatTickLabels(values: readonly number[], isLogAxis: boolean): string[] {
  const largest = values.reduce((max, value) => Math.max(max, Math.abs(value)), 0);
  const smallest = isLogAxis ? values[0] : largest;
  const isSmall = smallest > 0 && smallest < MIN_PLAIN_MAGNITUDE;
  const isLarge =
    largest > MAX_PLAIN_MAGNITUDE &&
    (largest >= 10 ** TICK_DIGIT_COUNT ||
      values.every((value) => `${splitExponent(value).mantissa}`.length <= MAX_MANTISSA_LENGTH));
  const sharedExponent = isLogAxis ? null : splitExponent(largest).exponent;
  return values.map((value) =>
    typesetSign(
      isSmall || isLarge
        ? formatPowerOfTen(value, sharedExponent)
        : String(Number(value.toPrecision(TICK_DIGIT_COUNT))),
    ),
  );
}
