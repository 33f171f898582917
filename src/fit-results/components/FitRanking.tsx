import { useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { METRIC_LABELS } from "@/charts/displayFormat";
import { CardSegment } from "@/fit-results/components/CardSegment";
import { FitBar } from "@/fit-results/components/FitBar";
import { FitChart } from "@/fit-results/components/FitChart";
import { FitOptionsRow } from "@/fit-results/components/FitOptionsRow";
import { LeaderNotice } from "@/fit-results/components/LeaderNotice";
import { METRICS, RankingRow, type FitMark } from "@/fit-results/components/RankingRow";
import { RunNotice } from "@/fit-results/components/RunNotice";
import { useFitRun } from "@/fit-results/hooks/useFitRun";
import { useSimplestTracedFit } from "@/fit-results/hooks/useSimplestTracedFit";
import { openCatalog } from "@/fit-results/navigation";
import { MODELS } from "@/fitting/catalog";
import type { RankingMetric } from "@/fitting/types";
import type { FitListEntry } from "@/projects/fits/fitList";
import { useFitList } from "@/projects/fits/useFitList";
import { useProject } from "@/projects/hooks/useSession";
import type { Series } from "@/projects/types";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { useHeaderHeight } from "@/ui/ScreenHeader";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Text } from "@/ui/Text";

import { useContentPadding } from "@/ui/useContentPadding";

const TOP_FIT_COUNT = 10;
const MIN_CHART_HEIGHT = 170;
const CHART_HEIGHT_FRACTION = 0.25;
const METRIC_OPTIONS = METRICS.map((value) => ({ value, label: METRIC_LABELS[value] }));

function describeAllFits(entries: readonly FitListEntry[]): string {
  const failedCount = entries.filter(({ fit }) => fit.status === "failed").length;
  return `Show all ${entries.length}${failedCount > 0 ? ` (${failedCount} failed)` : ""}`;
}

function NoFits({ isRunning }: { isRunning: boolean }) {
  return (
    <View style={styles.noFits}>
      <Text role="heading" variant="title" isCentered>
        {isRunning ? "Trying the first models" : "Find the curve that fits"}
      </Text>
      <Text color="secondaryText" isCentered>
        {isRunning
          ? "Fits appear here as they finish."
          : `Fit all tries ${MODELS.length} models and ranks them, with no start values to guess. To pick one yourself, open Models.`}
      </Text>
    </View>
  );
}

export function FitRanking({ series, isBlocked }: { series: Series; isBlocked: boolean }) {
  const { id: projectId, content } = useProject();
  const [metric, setMetric] = useState<RankingMetric>("aicc");
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = useFitList(series, metric);
  const isRunning = useFitRun().run?.seriesId === series.id;
  const chartHeight = Math.max(
    useWindowDimensions().height * CHART_HEIGHT_FRACTION,
    MIN_CHART_HEIGHT,
  );
  const padding = useContentPadding();
  const paddingTop = useHeaderHeight();

  // The point count of a traced curve is arbitrary, so statistical ties mean nothing for it.
  const isTraced = series.tracedLineWidth !== null;
  const simplestTracedFit = useSimplestTracedFit(series, isRunning);
  const tiedEntries = isTraced ? [] : entries.filter(({ isTiedLeader }) => isTiedLeader);
  const simplestFit = isTraced
    ? simplestTracedFit
    : tiedEntries.find(({ isSimplestLeader }) => isSimplestLeader)?.fit;

  function getMark(entry: FitListEntry): FitMark | null {
    if (entry.isStale) return "Stale";
    if (entry.fit === simplestFit) return "Simplest";
    return tiedEntries.includes(entry) ? "Tied" : null;
  }

  const visibleEntries = isExpanded ? entries : entries.slice(0, TOP_FIT_COUNT);
  const header = (
    <View style={styles.header}>
      <Card>
        <FitChart series={series} entry={entries[0]} height={chartHeight} />
      </Card>
      <FitOptionsRow series={series} />
      <RunNotice series={series} />
      {!isRunning && (
        <LeaderNotice
          projectId={projectId}
          isTraced={isTraced}
          tiedCount={tiedEntries.length}
          simplestFit={simplestFit}
        />
      )}
      {entries.length > 0 && (
        <View style={styles.titleRow}>
          <Text role="heading" variant="headline" style={styles.title}>
            {isExpanded ? "All fits" : "Top fits"}
          </Text>
          <SegmentedControl
            label="Rank by"
            options={METRIC_OPTIONS}
            value={metric}
            onChange={setMetric}
            style={styles.metrics}
          />
        </View>
      )}
    </View>
  );

  return (
    <View style={[styles.container, { paddingTop }]}>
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
        ListEmptyComponent={isBlocked ? null : <NoFits isRunning={isRunning} />}
        ListFooterComponent={
          entries.length > TOP_FIT_COUNT ? (
            <Button
              title={isExpanded ? `Show top ${TOP_FIT_COUNT}` : describeAllFits(entries)}
              variant="plain"
              onPress={() => setIsExpanded(!isExpanded)}
            />
          ) : null
        }
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      />
      <FitBar series={series} isDisabled={isBlocked}>
        <Button
          title="Models"
          icon="formula"
          variant="floating"
          onPress={() => openCatalog(projectId)}
        />
      </FitBar>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingVertical: 4 },
  header: { gap: 10, marginBottom: 10 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  title: { flexGrow: 1, paddingLeft: 4 },
  metrics: { width: 204 },
  noFits: { paddingHorizontal: 16, paddingTop: 32, gap: 8 },
});
