import { StyleSheet, View } from "react-native";

import type { SeriesStyle } from "@/detection/types";
import { type GroupReview, listProposals } from "@/digitize/detection/review";
import { describePointCount } from "@/projects/descriptions";
import { Chip } from "@/ui/Chip";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { MarkerIcon } from "@/workspace/components/MarkerIcon";

function describeGroup(review: GroupReview): string {
  if (!review.group.isIncluded) return "Left out";
  const isComplete = listProposals([review], "existing").length === review.proposals.length;
  if (isComplete) return "Already added";
  return describePointCount(listProposals([review], "included").length, "points");
}

interface GroupRowProps {
  review: GroupReview;
  isDisabled: boolean;
  onToggle: () => void;
  onStyleChange: (style: SeriesStyle) => void;
}

/** One proposed series of a scatter or line chart. */
export function GroupRow({ review, isDisabled, onToggle, onStyleChange }: GroupRowProps) {
  const { group, series } = review;
  const isCurve = group.style === "curve";
  const description = describeGroup(review);
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={group.isIncluded}
        aria-label={`${series.name}, ${description}`}
        disabled={isDisabled}
        onPress={onToggle}
        style={styles.toggle}
      >
        <Icon
          name={group.isIncluded ? "checkCircle" : "circle"}
          color={group.isIncluded ? "accent" : "secondaryText"}
        />
        <MarkerIcon series={series} />
        <View style={styles.texts}>
          <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {series.name}
          </Text>
          <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
            {description}
          </Text>
        </View>
      </Touchable>
      <Chip
        title={isCurve ? "Curve" : "Markers"}
        aria-label={`Read ${series.name} as ${isCurve ? "markers" : "a curve"} instead`}
        leading={<Icon name="chevronUpDown" size={16} color="secondaryText" />}
        disabled={isDisabled}
        onPress={() => onStyleChange(isCurve ? "markers" : "curve")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: 12, gap: 8 },
  toggle: {
    flex: 1,
    minHeight: 56,
    paddingLeft: 14,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  texts: { flex: 1, paddingVertical: 6 },
});
