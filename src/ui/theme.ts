import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";

const lightColors = {
  background: "#F2F3F7",
  card: "#FFFFFF",
  canvasBackground: "#E4E6EC",
  inputBackground: "#E9EBF1",
  /** The thumb of a segmented control. */
  raisedBackground: "#FFFFFF",
  /** Floating controls where the system has no glass material. */
  floatingBackground: "rgba(255, 255, 255, 0.96)",
  scrim: "rgba(12, 13, 17, 0.4)",
  divider: "#DFE1E8",
  text: "#12141A",
  secondaryText: "#5C6270",
  disabledText: "#9CA1AE",
  accent: "#2450E0",
  accentTint: "#E5EBFF",
  /** Text and icons on `accent`, `error` or an axis colour. */
  onAccent: "#FFFFFF",
  xAxis: "#B04404",
  yAxis: "#08756B",
  success: "#16743A",
  warning: "#8F5400",
  warningTint: "#FFF1D6",
  error: "#C0241B",
  errorTint: "#FDE7E5",
};

export type ColorToken = keyof typeof lightColors;

const darkColors: Record<ColorToken, string> = {
  background: "#0C0D11",
  card: "#1A1C23",
  canvasBackground: "#000000",
  inputBackground: "#272A34",
  raisedBackground: "#434857",
  floatingBackground: "rgba(36, 39, 48, 0.97)",
  scrim: "rgba(0, 0, 0, 0.6)",
  divider: "#2D303A",
  text: "#F3F4F8",
  secondaryText: "#A2A8B8",
  disabledText: "#666C7C",
  accent: "#86A5FF",
  accentTint: "#1D2748",
  onAccent: "#0C0D11",
  xAxis: "#FF9B5C",
  yAxis: "#4FD1C2",
  success: "#5FD68A",
  warning: "#FFC15C",
  warningTint: "#33270F",
  error: "#FF8177",
  errorTint: "#3A1A18",
};

export const SERIES_COLOR_NAMES = [
  "Pink",
  "Blue",
  "Green",
  "Orange",
  "Purple",
  "Teal",
  "Brown",
  "Grey",
];

export interface Theme extends Record<ColorToken, string> {
  readonly isDark: boolean;
  /** In the order of `SERIES_COLOR_NAMES`. */
  readonly seriesColors: readonly string[];
  readonly floatingShadow: string;
}

const lightTheme: Theme = {
  ...lightColors,
  isDark: false,
  seriesColors: [
    "#D6166F",
    "#2450E0",
    "#16803C",
    "#C94F06",
    "#7B3FE4",
    "#08788C",
    "#8A5A2B",
    "#4A5060",
  ],
  floatingShadow: "0 4px 16px rgba(18, 20, 26, 0.12)",
};

const darkTheme: Theme = {
  ...darkColors,
  isDark: true,
  seriesColors: [
    "#FF6FAE",
    "#86A5FF",
    "#5FD68A",
    "#FF9B5C",
    "#BE9BFF",
    "#55CFE4",
    "#D9AE7E",
    "#C3C8D6",
  ],
  floatingShadow: "0 4px 16px rgba(0, 0, 0, 0.5)",
};

/** For marks drawn on a chart image, which keeps a white backing (`card`) in dark mode too. */
export const imageTheme = lightTheme;

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function getTheme(): Theme {
  return Appearance.getColorScheme() === "dark" ? darkTheme : lightTheme;
}

export function useTheme(): Theme {
  return useSyncExternalStore(subscribeToAppearance, getTheme);
}

export function getSeriesColor(theme: Theme, colorIndex: number): string {
  return theme.seriesColors[colorIndex % theme.seriesColors.length];
}

export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 20;
export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 52;
/** Lists and forms stay this narrow on a tablet and in landscape. */
export const MAX_CONTENT_WIDTH = 680;
/** The largest text scale in toolbars, which cannot scroll. */
export const TOOLBAR_FONT_SCALE = 1.2;

export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};
