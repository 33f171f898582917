import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SWATCH_WIDTH } from "@/charts/components/CurveSwatch";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface LegendRowProps {
  swatch: ReactNode;
  name: string;
  caption?: string;
  detail: string;
  isStale?: boolean;
  isVisible: boolean;
  onToggle: () => void;
}

/** A series or a curve of the legend. Pressing it shows or hides that part of the chart. */
export function LegendRow(props: LegendRowProps) {
  const { swatch, name, caption, detail, isStale, isVisible, onToggle } = props;
  const detailText = isStale ? "Stale" : detail;
  return (
    <Touchable
      role="switch"
      aria-checked={isVisible}
      aria-label={[name, caption, detailText].filter(Boolean).join(", ")}
      onPress={onToggle}
      style={styles.row}
    >
      <View style={[styles.swatch, !isVisible && styles.hidden]}>{swatch}</View>
      <View style={styles.texts}>
        <View style={styles.name}>
          <Text variant="headline" color={isVisible ? "text" : "secondaryText"}>
            {name}
          </Text>
          {caption ? (
            <Text variant="caption" color="secondaryText">
              {caption}
            </Text>
          ) : null}
        </View>
        <Text
          variant="callout"
          weight={isStale ? "semibold" : "regular"}
          color={isStale ? "warning" : "secondaryText"}
          isTabular
        >
          {detailText}
        </Text>
      </View>
      <Icon
        name={isVisible ? "visible" : "hidden"}
        color={isVisible ? "accent" : "secondaryText"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  swatch: { width: SWATCH_WIDTH, alignItems: "center" },
  hidden: { opacity: 0.4 },
  texts: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  name: { flexGrow: 1, flexShrink: 1 },
});
