import { StyleSheet, View } from "react-native";

import { useTheme } from "@/ui/theme";
import { useAnnouncement } from "@/ui/useAnnouncement";

const ANNOUNCEMENT_STEP_PERCENT = 25;

/** `fraction` is from 0 to 1. A screen reader announces each quarter. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const theme = useTheme();
  const percent = Math.round(fraction * 100);
  useAnnouncement(`${label}, ${percent - (percent % ANNOUNCEMENT_STEP_PERCENT)}%`);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: theme.divider }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: theme.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: "hidden", alignSelf: "stretch" },
  fill: { height: 6, borderRadius: 3 },
});
