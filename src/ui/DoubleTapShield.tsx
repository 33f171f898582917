import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

/** The longest interval between the two taps of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Covers its parent briefly after it mounts. It takes the second tap of a double tap, which would
 * otherwise press a control that the user has not seen yet. Render it as the last child.
 */
export function DoubleTapShield() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
