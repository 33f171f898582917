import { useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { METRIC_LABELS } from "@/charts/displayFormat";
import { CardSegment } from "@/fit-results/components/CardSegment";
import { METRICS, RankingRow, type FitMark } from "@/fit-results/components/RankingRow";
import type { RankingMetric } from "@/fitting/types";
import type { FitListEntry } from "@/projects/fits/fitList";
import { useProject } from "@/projects/hooks/useSession";
import { Button } from "@/ui/Button";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Text } from "@/ui/Text";

export const TOP_FIT_COUNT = 10;
const METRIC_OPTIONS = METRICS.map((value) => ({ value, label: METRIC_LABELS[value] }));

function describeAllFits(entries: readonly FitListEntry[]): string {
  const failedCount = entries.filter(({ fit }) => fit.status === "failed").length;
  return `Show all ${entries.length}${failedCount > 0 ? ` (${failedCount} failed)` : ""}`;
}

interface RankingListProps {
  /** Scrolls with the list, above it. */
  overview: ReactElement | null;
  entries: readonly FitListEntry[];
  getMark: (entry: FitListEntry) => FitMark | null;
  /** The metric that `entries` are ranked by, which can lag behind `selectedMetric`. */
  metric: RankingMetric;
  selectedMetric: RankingMetric;
  onMetricChange: (metric: RankingMetric) => void;
  emptyState: ReactElement | null;
}

export function RankingList(props: RankingListProps) {
  const { overview, entries, getMark, metric, selectedMetric, onMetricChange, emptyState } = props;
  const { id: projectId, content } = useProject();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = isExpanded ? entries : entries.slice(0, TOP_FIT_COUNT);
  const header = (
    <>
      {overview}
      {entries.length > 0 && (
        <View style={styles.titleRow}>
          <Text role="heading" variant="headline" style={styles.title}>
            {isExpanded ? "All fits" : "Top fits"}
          </Text>
          <SegmentedControl
            label="Rank by"
            options={METRIC_OPTIONS}
            value={selectedMetric}
            onChange={onMetricChange}
            style={styles.metrics}
          />
        </View>
      )}
    </>
  );
  const footer = (
    <Button
      title={isExpanded ? `Show top ${TOP_FIT_COUNT}` : describeAllFits(entries)}
      variant="plain"
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <FlatList
      data={visibleEntries}
      keyExtractor={({ fit }) => fit.modelId}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === visibleEntries.length - 1}>
          <RankingRow
            projectId={projectId}
            fit={item.fit}
            rank={item.rank}
            deltaAicc={item.deltaAicc}
            mark={getMark(item)}
            metric={metric}
            xScale={content.xAxis.scale}
            yScale={content.yAxis.scale}
          />
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={entries.length > TOP_FIT_COUNT ? footer : null}
      windowSize={7}
      showsVerticalScrollIndicator={isExpanded}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
    paddingTop: 4,
    paddingBottom: 10,
  },
  title: { flexGrow: 1, paddingLeft: 4 },
  metrics: { width: 204 },
});
