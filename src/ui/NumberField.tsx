import { Platform, StyleSheet } from "react-native";

import { INVALID_NUMBER_MESSAGE, parseTypedNumber } from "@/numbers/parseTypedNumber";
import { useServices } from "@/services/useServices";
import { TextField, type TextFieldProps } from "@/ui/TextField";
import { FONT_FAMILIES } from "@/ui/theme";
import { useDebouncedValue } from "@/ui/useDebouncedValue";

/** Text such as "-" or "1e" is invalid only on the way to a number, so the error waits. */
const ERROR_DELAY_MS = 700;

/** Returns a parser for typed text, in the device's region. It gives null for invalid text. */
export function useNumberParser(): (text: string) => number | null {
  const services = useServices();
  return (text) => parseTypedNumber(text, services.getDecimalSeparator())?.value ?? null;
}

/** A text field that says when its text is not a number, and how it read an ambiguous one. */
export function NumberField({ value, error, hint, ...props }: TextFieldProps & { value: string }) {
  const parsedNumber = parseTypedNumber(value, useServices().getDecimalSeparator());
  const isSettled = useDebouncedValue(value, ERROR_DELAY_MS) === value;
  const isInvalid = isSettled && value.trim() !== "" && parsedNumber === null;
  return (
    <TextField
      // The numeric keypads lack the minus sign (iOS) or "e" (both).
      keyboardType={Platform.OS === "ios" ? "numbers-and-punctuation" : "default"}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      spellCheck={false}
      returnKeyType="done"
      selectTextOnFocus
      inputStyle={[styles.input, value !== "" && styles.filled]}
      {...props}
      value={value}
      error={error ?? (isInvalid ? INVALID_NUMBER_MESSAGE : null)}
      hint={parsedNumber?.isAmbiguous ? `Read as ${parsedNumber.value}` : hint}
    />
  );
}

const styles = StyleSheet.create({
  input: { textAlign: "right", fontVariant: ["tabular-nums"] },
  filled: { fontFamily: FONT_FAMILIES.semibold },
});
