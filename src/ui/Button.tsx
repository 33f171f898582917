import { ActivityIndicator, StyleSheet } from "react-native";

import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, useTheme, type ColorToken } from "@/ui/theme";
import { Touchable, type TouchableProps } from "@/ui/Touchable";

const VARIANTS = {
  primary: { background: "accent", foreground: "onAccent" },
  secondary: { background: "accentTint", foreground: "accent" },
  floating: { background: "floatingBackground", foreground: "accent" },
  destructive: { background: "error", foreground: "onAccent" },
  plain: { background: null, foreground: "accent" },
} satisfies Record<string, { background: ColorToken | null; foreground: ColorToken }>;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  title: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  title,
  icon,
  variant = "primary",
  isCompact,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const theme = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const color = disabled ? "disabledText" : foreground;
  return (
    <Touchable
      {...props}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: theme[disabled ? "divider" : background] },
        variant === "floating" && { boxShadow: theme.floatingShadow },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={theme[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={isCompact ? "callout" : "headline"}
        weight="semibold"
        color={color}
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: BUTTON_HEIGHT / 2,
    paddingHorizontal: 20,
    paddingVertical: 6,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 14 },
  title: { flexShrink: 1 },
});
