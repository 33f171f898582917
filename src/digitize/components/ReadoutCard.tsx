import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Reading } from "@/digitize/readings";
import { FloatingSurface } from "@/ui/FloatingSurface";
import { Text } from "@/ui/Text";
import { CARD_RADIUS } from "@/ui/theme";

export const READOUT_HEIGHT = 64;
const READING_GAP = 14;
/** The width of a tabular digit at the headline size, in points. */
const DIGIT_WIDTH = 10.6;

interface ReadoutCardProps {
  readings: readonly Reading[];
  /** Shown while there are no readings. */
  instruction: string;
  children: ReactNode;
}

/** Readings stand side by side, or one above the other when they are too long for that. */
export function ReadoutCard({ readings, instruction, children }: ReadoutCardProps) {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const rowWidth = readings.reduce(
    (width, { text }) => width + text.length * DIGIT_WIDTH + READING_GAP,
    -READING_GAP,
  );
  const isStacked = rowWidth > availableWidth;
  return (
    <FloatingSurface style={styles.card}>
      <View
        onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
        style={[styles.readings, !isStacked && styles.row]}
      >
        {readings.length === 0 && (
          <Text variant="callout" weight="medium" numberOfLines={2} maxFontSizeMultiplier={1.2}>
            {instruction}
          </Text>
        )}
        {readings.map(({ label, text, color }) => (
          <View
            key={label}
            accessible
            aria-label={`${label} ${text}`}
            style={isStacked && readings.length > 1 ? styles.stackedReading : styles.reading}
          >
            <Text variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
            <Text
              variant={isStacked ? "callout" : "headline"}
              weight="semibold"
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1}
              style={styles.value}
            >
              {text}
            </Text>
          </View>
        ))}
      </View>
      {children}
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    height: READOUT_HEIGHT,
    borderRadius: CARD_RADIUS,
    paddingLeft: 16,
    paddingRight: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  readings: { flex: 1 },
  row: { flexDirection: "row", gap: READING_GAP },
  reading: { flexGrow: 1, flexShrink: 1 },
  stackedReading: { flexDirection: "row", alignItems: "baseline", gap: 6 },
  value: { flexShrink: 1 },
});
