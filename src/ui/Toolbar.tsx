import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { FloatingSurface } from "@/ui/FloatingSurface";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { BUTTON_HEIGHT, useTheme } from "@/ui/theme";
import { Touchable, type TouchableProps } from "@/ui/Touchable";

const PADDING = 3;

/** A floating capsule of `ToolbarButton`s. */
export function Toolbar({ children }: { children: ReactNode }) {
  return <FloatingSurface style={styles.toolbar}>{children}</FloatingSurface>;
}

interface ToolbarButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  title: string;
  isSelected?: boolean;
}

export function ToolbarButton({ icon, title, isSelected, style, ...props }: ToolbarButtonProps) {
  const theme = useTheme();
  const color = isSelected ? "accent" : "secondaryText";
  return (
    <Touchable
      aria-selected={isSelected}
      {...props}
      style={[styles.button, isSelected && { backgroundColor: theme.accentTint }, style]}
    >
      <Icon name={icon} color={color} />
      <Text variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={1}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", padding: PADDING },
  button: {
    minWidth: 54,
    height: BUTTON_HEIGHT - 2 * PADDING,
    borderRadius: BUTTON_HEIGHT / 2,
    paddingHorizontal: 8,
    alignItems: "center",
    justifyContent: "center",
  },
});
