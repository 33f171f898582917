import { ScrollView, StyleSheet } from "react-native";

import { useActiveSeries, useProject } from "@/projects/hooks/useSession";
import type { Series } from "@/projects/types";
import { Chip } from "@/ui/Chip";
import { MarkerIcon } from "@/workspace/components/MarkerIcon";

/** A chip for each series, with the active one selected. A project of one series has none. */
export function SeriesTabs({ onSelect }: { onSelect: (series: Series) => void }) {
  const allSeries = useProject().content.series;
  const activeSeries = useActiveSeries();
  if (allSeries.length === 1) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Series"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {allSeries.map((series) => (
        <Chip
          key={series.id}
          role="radio"
          title={series.name}
          leading={<MarkerIcon series={series} />}
          isSelected={series === activeSeries}
          onPress={() => onSelect(series)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginBottom: -4 },
  content: { gap: 8 },
  chip: { maxWidth: 200 },
});
