import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import { View, type ViewProps } from "react-native";

import { useTheme } from "@/ui/theme";

const CAPSULE_RADIUS = 100;

/** A capsule that floats over content: glass where the system has it, and a raised fill elsewhere. */
export function FloatingSurface({ style, ...props }: ViewProps) {
  const theme = useTheme();
  if (isLiquidGlassAvailable()) {
    return <GlassView {...props} style={[{ borderRadius: CAPSULE_RADIUS }, style]} />;
  }
  const fill = { backgroundColor: theme.floatingBackground, boxShadow: theme.floatingShadow };
  return <View {...props} style={[{ borderRadius: CAPSULE_RADIUS }, fill, style]} />;
}
