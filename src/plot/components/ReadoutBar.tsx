import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Readout } from "@/plot/readout";
import { Text } from "@/ui/Text";
import { MIN_TARGET_SIZE, useTheme } from "@/ui/theme";
import { useAnnouncement } from "@/ui/useAnnouncement";

interface ReadoutBarProps {
  readout: Readout | null;
  /** Shown while nothing is selected. */
  hint: string;
  trailing?: ReactNode;
}

/** The foot of a chart's card, with the values of the tapped point. */
export function ReadoutBar({ readout, hint, trailing }: ReadoutBarProps) {
  const theme = useTheme();
  const spokenText =
    readout &&
    [readout.title, ...readout.values.map(({ name, text }) => `${name} ${text}`)].join(" ").trim();
  useAnnouncement(spokenText);
  return (
    <View style={[styles.bar, { borderTopColor: theme.divider }]}>
      <View accessible aria-label={spokenText ?? hint} style={styles.texts}>
        {!readout && (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        )}
        {readout?.title ? (
          <Text variant="callout" weight="medium" numberOfLines={2}>
            {readout.title}
          </Text>
        ) : null}
        {readout?.values.map(({ name, text }) => (
          <Text
            key={name}
            variant="callout"
            weight="semibold"
            isTabular
            maxFontSizeMultiplier={1.4}
          >
            <Text
              variant="caption"
              weight="semibold"
              color="secondaryText"
              maxFontSizeMultiplier={1.4}
            >
              {`${name}\u00A0`}
            </Text>
            {text}
          </Text>
        ))}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TARGET_SIZE + 1,
    borderTopWidth: 1,
    paddingLeft: 16,
    paddingRight: 4,
    flexDirection: "row",
    alignItems: "center",
  },
  texts: {
    flex: 1,
    paddingVertical: 8,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 14,
  },
});
