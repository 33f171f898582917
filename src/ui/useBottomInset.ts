import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN } from "@/ui/theme";

/** Returns how much of the window the keyboard covers; neither platform resizes the window. */
export function useKeyboardHeight(): number {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.height : 0,
  );
  useEffect(() => {
    const isIos = Platform.OS === "ios";
    const subscriptions = [
      Keyboard.addListener(isIos ? "keyboardWillShow" : "keyboardDidShow", (event) =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(isIos ? "keyboardWillHide" : "keyboardDidHide", () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  if (!height) return 0;
  // Android reports the height without the navigation bar under the keyboard.
  return Platform.OS === "android" ? height + bottom : height;
}

/** Returns the padding that keeps bottom controls above the home indicator or the keyboard. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return keyboardHeight > 0 ? keyboardHeight + 8 : Math.max(bottom + 4, SCREEN_MARGIN);
}
