import { useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";

import type { Size } from "@/charts/types";
import { TOOLBAR_FONT_SCALE } from "@/ui/theme";

const TICK_FONT_SIZE = 13;

/** Measures the view that receives `onLayout`. `size` is null until then. */
export function useChartSize() {
  const [size, setSize] = useState<Size | null>(null);
  const { fontScale } = useWindowDimensions();

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen under another one can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  // SVG text ignores the system text size.
  const fontSize = TICK_FONT_SIZE * Math.min(fontScale, TOOLBAR_FONT_SCALE);
  return { size, fontSize, onLayout };
}
