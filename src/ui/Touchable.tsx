import { NavigationContext } from "expo-router/react-navigation";
import { use, useRef } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control. It dims while pressed, and makes a double tap harmless: a press is
 * ignored while the promise of the previous one is pending, or after its screen lost focus.
 */
export function Touchable({ onPress, style, role = "button", ...props }: TouchableProps) {
  const navigation = use(NavigationContext);
  const isPendingRef = useRef(false);

  function handlePress() {
    if (isPendingRef.current || navigation?.isFocused() === false) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    void result.finally(() => {
      isPendingRef.current = false;
    });
  }

  return (
    <Pressable
      {...props}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
    />
  );
}
