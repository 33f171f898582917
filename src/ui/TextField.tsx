import { useState, type Ref } from "react";
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";

import { Text } from "@/ui/Text";
import { FONT_FAMILIES, useTheme, type ColorToken } from "@/ui/theme";
import { useAnnouncement } from "@/ui/useAnnouncement";
import { useInputFocus } from "@/ui/useInputFocus";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  /** Shown inside the field, before the text. */
  label: string;
  labelColor?: ColorToken;
  error?: string | null;
  /** Shown under the field while there is no `error`. */
  hint?: string | null;
  /** Outlines the field as if it had focus. */
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps["style"];
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelColor,
  error,
  hint,
  isHighlighted,
  style,
  inputStyle,
  onFocus,
  onBlur,
  autoFocus,
  selectTextOnFocus,
  ref,
  ...props
}: TextFieldProps) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { inputRef, nativeProps, handleFocus } = useInputFocus(
    { autoFocus, selectTextOnFocus, value: props.value },
    ref,
  );
  useAnnouncement(error);
  const isActive = isFocused || isHighlighted;
  const activeBorderColor = isActive ? theme[labelColor ?? "accent"] : "transparent";
  const message = error ?? hint;
  return (
    <View style={[styles.container, style]}>
      <View
        style={[
          styles.field,
          {
            backgroundColor: isActive ? theme.card : theme.inputBackground,
            borderColor: error ? theme.error : activeBorderColor,
          },
        ]}
      >
        <Text
          aria-hidden
          variant="caption"
          weight="semibold"
          color={labelColor ?? "secondaryText"}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
        <TextInput
          aria-label={label}
          placeholderTextColor={theme.secondaryText}
          selectionColor={theme.accent}
          maxFontSizeMultiplier={1.5}
          disableFullscreenUI
          {...props}
          {...nativeProps}
          ref={inputRef}
          onFocus={(event) => {
            setIsFocused(true);
            handleFocus();
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[textInputStyles.input, { color: theme.text }, inputStyle]}
        />
      </View>
      {message ? (
        <Text variant="caption" color={error ? "error" : "secondaryText"} style={styles.message}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

export const textInputStyles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 17,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});

const styles = StyleSheet.create({
  container: { gap: 4 },
  field: {
    borderRadius: 12,
    borderWidth: 2,
    paddingHorizontal: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  label: { maxWidth: "45%" },
  message: { paddingHorizontal: 4 },
});
