import type { FieldGroupProps } from "@expo/ui";

/** Only iOS needs any: see `formModifiers.ios.ts`. */
export const FORM_MODIFIERS: FieldGroupProps["modifiers"] = [];
export const DISABLED_ROW_MODIFIERS: FieldGroupProps["modifiers"] = [];
