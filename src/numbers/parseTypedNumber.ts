import { parseDecimal, type DecimalSeparator } from "@/numbers/parseDecimal";

export const INVALID_NUMBER_MESSAGE = "Enter a number, such as 2.5, −3 or 1e-6.";

export interface TypedNumber {
  readonly value: number;
  /** True when the device's region decided between two readings, so the field must show `value`. */
  readonly isAmbiguous: boolean;
}

/**
 * Reads a number that the user typed with either decimal separator. Text that is valid with both,
 * such as "1,500", follows `decimalSeparator`. Returns null unless the whole text is a number.
 */
export function parseTypedNumber(
  text: string,
  decimalSeparator: DecimalSeparator,
): TypedNumber | null {
  const trimmedText = text.trim();
  const pointValue = parseDecimal(trimmedText, ".");
  const commaValue = parseDecimal(trimmedText, ",");
  const value = decimalSeparator === "." ? (pointValue ?? commaValue) : (commaValue ?? pointValue);
  if (value === null) return null;
  const hasTwoReadings = pointValue !== null && commaValue !== null && pointValue !== commaValue;
  // The app shows decimal points, so "1.234" read as 1.234 needs no explanation.
  const isPlainDecimal = decimalSeparator === "." && trimmedText.includes(".");
  return { value, isAmbiguous: hasTwoReadings && !isPlainDecimal };
}
