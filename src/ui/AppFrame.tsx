import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router/react-navigation";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useTheme } from "@/ui/theme";
import { useAppFonts } from "@/ui/useAppFonts";

/** Loads the fonts behind the splash screen, and gives the system's surfaces the app's colours. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { isDark, background, accent } = useTheme();
  const hasFonts = useAppFonts();
  useEffect(() => {
    if (hasFonts) hideSplashScreen();
  }, [hasFonts]);
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  if (!hasFonts) return null;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, background, card: background, primary: accent };
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ThemeProvider value={{ ...baseTheme, colors }}>
        <StatusBar style="auto" />
        {children}
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
