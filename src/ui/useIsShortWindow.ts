import { useWindowDimensions } from "react-native";

const MIN_TALL_HEIGHT = 500;

/** True on a phone in landscape, where a layout must save height. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_HEIGHT;
}
