import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { MIN_TARGET_SIZE, TOOLBAR_FONT_SCALE, useTheme, type ColorToken } from "@/ui/theme";
import { Touchable, type TouchableProps } from "@/ui/Touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  title: string;
  leading?: ReactNode;
  /** Makes the chip a toggle. */
  isSelected?: boolean;
  /** Shows that the chip opens a menu. */
  hasMenu?: boolean;
  color?: ColorToken;
  backgroundColor?: ColorToken;
}

export function Chip({
  title,
  leading,
  isSelected,
  hasMenu,
  color = "text",
  backgroundColor = "inputBackground",
  style,
  ...props
}: ChipProps) {
  const theme = useTheme();
  const enabledColor = isSelected ? "accent" : color;
  const textColor = props.disabled ? "disabledText" : enabledColor;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "switch"}
      aria-checked={isSelected}
      {...props}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: theme[isSelected ? "accentTint" : backgroundColor] },
        ]}
      >
        {isSelected ? <Icon name="check" size={16} color={textColor} /> : leading}
        <Text
          variant="callout"
          weight="semibold"
          color={textColor}
          numberOfLines={1}
          maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {hasMenu && <Icon name="chevronDown" size={16} color={textColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: "center" },
  chip: {
    height: 34,
    borderRadius: 17,
    paddingHorizontal: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  title: { flexShrink: 1 },
});
