import { useWindowDimensions } from "react-native";

import { useHeaderHeight } from "@/ui/ScreenHeader";

/** The title and the readout, which are in view together with the chart even in landscape. */
const REQUIRED_MARGIN = 120;
/** Also leaves room for the options and the first rows of the legend. */
const PREFERRED_MARGIN = 330;
const MIN_PREFERRED_HEIGHT = 250;
const MAX_HEIGHT = 640;

export function usePlotHeight(): number {
  const availableHeight = useWindowDimensions().height - useHeaderHeight();
  const preferredHeight = Math.max(availableHeight - PREFERRED_MARGIN, MIN_PREFERRED_HEIGHT);
  return Math.min(preferredHeight, availableHeight - REQUIRED_MARGIN, MAX_HEIGHT);
}
