import { StyleSheet, View } from "react-native";

import { formatValue, MAX_VALUE_DIGITS } from "@/charts/displayFormat";
import { getWeighting } from "@/projects/fits/fitSelection";
import { useProject } from "@/projects/hooks/useSession";
import type { FitOptions, Series } from "@/projects/types";
import { Chip } from "@/ui/Chip";
import { SeriesPicker } from "@/workspace/components/SeriesPicker";

function describeRange({ minX, maxX }: FitOptions): string {
  const [minText, maxText] = [minX, maxX].map((limit) => formatValue(limit, MAX_VALUE_DIGITS));
  if (minX === null) return maxX === null ? "All X" : `X up to ${maxText}`;
  return maxX === null ? `X from ${minText}` : `X ${minText} to ${maxText}`;
}

/** Says what the fits of `series` use: the series, the X range and the residuals. */
export function FitOptionsRow({ series, onEdit }: { series: Series; onEdit: () => void }) {
  const { content } = useProject();
  const isRelative = getWeighting(content, series) === "relative";
  const titles = [
    describeRange(series.fitOptions),
    `${isRelative ? "Relative" : "Absolute"} residuals`,
  ];
  return (
    <View style={styles.row}>
      {content.series.length > 1 && <SeriesPicker />}
      {titles.map((title, index) => (
        <Chip key={index} title={title} hasMenu onPress={onEdit} style={styles.chip} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginVertical: -4 },
  chip: { maxWidth: "100%" },
});
