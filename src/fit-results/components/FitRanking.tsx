import { useDeferredValue, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FitBar } from "@/fit-results/components/FitBar";
import { FitChart } from "@/fit-results/components/FitChart";
import { FitOptionsRow } from "@/fit-results/components/FitOptionsRow";
import { FitOptionsSheet } from "@/fit-results/components/FitOptionsSheet";
import { LeaderNotice } from "@/fit-results/components/LeaderNotice";
import { OverviewLayout } from "@/fit-results/components/OverviewLayout";
import { RankingList } from "@/fit-results/components/RankingList";
import type { FitMark } from "@/fit-results/components/RankingRow";
import { RunNotice } from "@/fit-results/components/RunNotice";
import { useFitRun } from "@/fit-results/hooks/useFitRun";
import { useSimplestTracedFit } from "@/fit-results/hooks/useSimplestTracedFit";
import { openCatalog } from "@/fit-results/navigation";
import { getModel, MODELS } from "@/fitting/catalog";
import type { RankingMetric } from "@/fitting/types";
import type { FitListEntry } from "@/projects/fits/fitList";
import { useFitList } from "@/projects/fits/useFitList";
import { useProject } from "@/projects/hooks/useSession";
import type { Series } from "@/projects/types";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { useAnnouncement } from "@/ui/useAnnouncement";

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
  const { id: projectId } = useProject();
  const [selectedMetric, setMetric] = useState<RankingMetric>("aicc");
  // The control responds at once, and the rows and the chart follow.
  const metric = useDeferredValue(selectedMetric);
  const [isEditingOptions, setIsEditingOptions] = useState(false);
  const entries = useFitList(series, metric);
  const isRunning = useFitRun().run?.seriesId === series.id;

  const bestEntry = isRunning ? undefined : entries.find(({ rank }) => rank === 1);
  useAnnouncement(bestEntry && `Best fit: ${getModel(bestEntry.fit.modelId).name}`);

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

  const renderOverview = (chartHeight: number) => (
    <View style={styles.overview}>
      <Card>
        <FitChart series={series} entry={entries[0]} height={chartHeight} />
      </Card>
      <FitOptionsRow series={series} onEdit={() => setIsEditingOptions(true)} />
      <RunNotice series={series} />
      {!isRunning && (
        <LeaderNotice
          projectId={projectId}
          isTraced={isTraced}
          tiedCount={tiedEntries.length}
          simplestFit={simplestFit}
        />
      )}
    </View>
  );

  const renderRanking = (overview: ReactElement | null) => (
    <>
      <RankingList
        overview={overview}
        entries={entries}
        getMark={getMark}
        metric={metric}
        selectedMetric={selectedMetric}
        onMetricChange={setMetric}
        emptyState={isBlocked ? null : <NoFits isRunning={isRunning} />}
      />
      <FitBar series={series} isDisabled={isBlocked}>
        <Button
          title="Models"
          icon="formula"
          variant="floating"
          onPress={() => openCatalog(projectId)}
        />
      </FitBar>
    </>
  );

  return (
    <>
      <OverviewLayout renderOverview={renderOverview} renderRanking={renderRanking} />
      {isEditingOptions && (
        <FitOptionsSheet series={series} onClose={() => setIsEditingOptions(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 10, paddingTop: 4, paddingBottom: 6 },
  noFits: { paddingHorizontal: 16, paddingTop: 32, gap: 8 },
});
