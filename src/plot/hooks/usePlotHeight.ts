import { useWindowDimensions } from "react-native";

import { useHeaderHeight } from "@/ui/ScreenHeader";

/** Leaves room for the title, the options and the first rows of the legend. */
const RESERVED_HEIGHT = 330;
const MIN_HEIGHT = 250;
const MAX_HEIGHT = 640;

export function usePlotHeight(): number {
  const availableHeight = useWindowDimensions().height - useHeaderHeight() - RESERVED_HEIGHT;
  return Math.min(Math.max(availableHeight, MIN_HEIGHT), MAX_HEIGHT);
}
