import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme, type ColorToken } from "@/ui/theme";
import { Toast } from "@/ui/Toast";

interface ScreenProps {
  backgroundColor?: ColorToken;
  children: ReactNode;
}

/** The root of a full screen. Its children apply the safe-area insets. */
export function Screen({ backgroundColor = "background", children }: ScreenProps) {
  const theme = useTheme();
  // iOS stretches a scroll view that is a direct native child of a form sheet over its header.
  return (
    <View collapsable={false} style={{ flex: 1, backgroundColor: theme[backgroundColor] }}>
      {children}
      <Toast />
    </View>
  );
}
