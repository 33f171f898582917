/** The grammar of tick labels and of the multiplier at the end of an axis. */
import { SUPERSCRIPT_DIGITS } from "@/detection/glyphs/alphabet";

/**
 * How a single point or comma before exactly three digits is understood. Any other use of a
 * separator has one meaning, so the two characters, which blur makes alike, are treated as one.
 */
export type SeparatorRole = "decimal" | "grouping";

/** Each tick's value is its label times `factor`, plus `offset`. */
export interface AxisModifier {
  readonly factor: number;
  readonly offset: number;
}

const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,]\d{3})+$/;
const GROUPED_DECIMAL = /^([1-9]\d{0,2}([.,]\d{3})+)[.,](\d{1,2})$/;
const PLAIN_DECIMAL = /^(0|[1-9]\d*|(0|[1-9]\d*)?[.,]\d+)$/;
const EXPONENTIAL = /^(.+)e([+-]?\d{1,3})$/;
const POWER = new RegExp(`^(?:(.+)×)?(10|2)(⁻?)([${SUPERSCRIPT_DIGITS}]{1,3})$`);
const SIGNIFICANT_DIGIT_COUNT = 14;

/** Removes the rounding residue of arithmetic on decimal labels. */
export function roundValue(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

function removeSeparators(text: string): string {
  return text.replace(/[.,]/g, "");
}

function parseDecimal(text: string, role: SeparatorRole): number | null {
  const isPlain = PLAIN_DECIMAL.test(text);
  if (GROUPED_INTEGER.test(text) && (role === "grouping" || !isPlain)) {
    return Number(removeSeparators(text));
  }
  if (isPlain) return Number(text.replace(",", "."));
  const grouped = GROUPED_DECIMAL.exec(text);
  return grouped ? Number(`${removeSeparators(grouped[1])}.${grouped[3]}`) : null;
}

function parseMagnitude(text: string, role: SeparatorRole): number | null {
  const exponential = EXPONENTIAL.exec(text);
  if (exponential)
    return PLAIN_DECIMAL.test(exponential[1]) ? Number(text.replace(",", ".")) : null;
  const power = POWER.exec(text);
  if (!power) return parseDecimal(text.replace(/%$/, ""), role);
  const [, mantissaText = "1", base, sign, superscripts] = power;
  const digits = [...superscripts].map((digit) => SUPERSCRIPT_DIGITS.indexOf(digit)).join("");
  const mantissa = parseDecimal(mantissaText, "decimal");
  const exponent = Number(sign ? `-${digits}` : digits);
  return mantissa === null ? null : roundValue(mantissa * Number(base) ** exponent);
}

/** Returns the value of a tick label, or null if it is not a number. "40%" is 40. */
export function parseLabel(text: string, role: SeparatorRole = "decimal"): number | null {
  const magnitude = parseMagnitude(text.replace(/^[+-]/, ""), role);
  if (magnitude === null || !Number.isFinite(magnitude)) return null;
  return text.startsWith("-") && magnitude !== 0 ? -magnitude : magnitude;
}

/** Returns whether `text` starts with a digit, perhaps after a sign or a currency symbol. */
export function isNumericText(text: string): boolean {
  return /^\D?\d/.test(text);
}

/** A tick mark or a multiplication dot before a power of ten looks the same as a minus sign. */
const AMBIGUOUS_OFFSET = new RegExp(`^-10⁻?[${SUPERSCRIPT_DIGITS}]+$`);
const MODIFIER = new RegExp(`^(1e-?\\d{1,2}|×?10⁻?[${SUPERSCRIPT_DIGITS}]{1,2})?([+-].+)?$`);

/** Parses a multiplier (`1e6`, `×10⁻³`), an offset (`+2.5e3`) or both (`1e-5+2`). */
export function parseModifier(text: string): AxisModifier | null {
  if (text === "" || AMBIGUOUS_OFFSET.test(text)) return null;
  const match = MODIFIER.exec(text.replace(/^×1e/, "1e"));
  if (!match) return null;
  const factor = match[1] ? parseLabel(match[1].replace("×", "")) : 1;
  const offset = match[2] ? parseLabel(match[2]) : 0;
  return factor === null || offset === null ? null : { factor, offset };
}
