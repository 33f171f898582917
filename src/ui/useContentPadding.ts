import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from "@/ui/theme";

/** Set where a view has only a part of the window's width. */
export const PaneWidthContext = createContext<number | null>(null);

export function usePaneWidth(): number {
  const { width } = useWindowDimensions();
  return use(PaneWidthContext) ?? width;
}

/** Returns the side padding that centres a column of at most `maxWidth` inside the safe area. */
export function useContentPadding(maxWidth = MAX_CONTENT_WIDTH): { paddingHorizontal: number } {
  const width = usePaneWidth();
  const { left, right } = useSafeAreaInsets();
  return { paddingHorizontal: Math.max(SCREEN_MARGIN, left, right, (width - maxWidth) / 2) };
}
