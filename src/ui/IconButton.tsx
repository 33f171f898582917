import { StyleSheet } from "react-native";

import { FloatingSurface } from "@/ui/FloatingSurface";
import { Icon, type IconName } from "@/ui/Icon";
import { MIN_TARGET_SIZE, type ColorToken } from "@/ui/theme";
import { Touchable, type TouchableProps } from "@/ui/Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: ColorToken;
}

export function IconButton({ icon, label, color = "text", style, ...props }: IconButtonProps) {
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} color={props.disabled ? "disabledText" : color} />
    </Touchable>
  );
}

export function FloatingIconButton(props: IconButtonProps) {
  return (
    <FloatingSurface>
      <IconButton {...props} />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
