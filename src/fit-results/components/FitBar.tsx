import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TOP_FIT_COUNT } from "@/fit-results/components/RankingList";
import { describeRun, type FitRun } from "@/fit-results/fitRunStore";
import { useFitRun } from "@/fit-results/hooks/useFitRun";
import { getModel, MODELS } from "@/fitting/catalog";
import { isProvisional } from "@/projects/fits/fitList";
import { useFitList } from "@/projects/fits/useFitList";
import { useProject } from "@/projects/hooks/useSession";
import { getActiveSeries } from "@/projects/sessionActions";
import type { Series } from "@/projects/types";
import { Button } from "@/ui/Button";
import { FloatingSurface } from "@/ui/FloatingSurface";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { TOOLBAR_FONT_SCALE } from "@/ui/theme";
import { useShowToast } from "@/ui/Toast";
import { useBottomInset } from "@/ui/useBottomInset";

/** Cancel appears where "Fit all" was, so it ignores the second tap of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 350;

function RunProgress({ run, onCancel }: { run: FitRun; onCancel: () => void }) {
  const { content } = useProject();
  const series = getActiveSeries(content, run.seriesId);
  const bestEntry = useFitList(series).find(({ rank }) => rank === 1);
  const [canCancel, setCanCancel] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanCancel(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  const { completedCount, totalCount } = run;
  const details = [
    bestEntry ? `Leading: ${getModel(bestEntry.fit.modelId).name}` : "No result yet",
    ...(content.series.length > 1 ? [series.name] : []),
  ];
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: TOOLBAR_FONT_SCALE };
  return (
    <FloatingSurface style={styles.progress}>
      <View style={styles.progressTexts}>
        <Text variant="headline" isTabular {...textProps}>
          {describeRun(run)}
        </Text>
        <ProgressBar label="Fitting" fraction={completedCount / Math.max(totalCount, 1)} />
        <Text variant="callout" color="secondaryText" {...textProps}>
          {details.join(" · ")}
        </Text>
      </View>
      <Button
        title="Cancel"
        variant="secondary"
        isCompact
        disabled={!canCancel}
        onPress={onCancel}
      />
    </FloatingSurface>
  );
}

interface FitBarProps {
  series: Series;
  isDisabled: boolean;
  /** A button beside "Fit all". */
  children?: ReactNode;
}

/** The foot of a screen: "Fit all", or the progress of the project's run. */
export function FitBar({ series, isDisabled, children }: FitBarProps) {
  const { run, startRun, cancelRun } = useFitRun();
  const currentEntries = useFitList(series).filter(({ isStale }) => !isStale);
  const showToast = useShowToast();
  const paddingBottom = useBottomInset();

  function fitAll() {
    const modelIds = MODELS.map(({ id }) => id);
    // A run that was cancelled in its last stage has every fit, but has not refined the top fits.
    const isComplete =
      currentEntries.length === modelIds.length &&
      !currentEntries.slice(0, TOP_FIT_COUNT).some(isProvisional);
    if (isComplete) showToast(`All ${modelIds.length} models are up to date.`);
    else void startRun(series, modelIds);
  }

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {run ? (
        <RunProgress run={run} onCancel={cancelRun} />
      ) : (
        <>
          {children}
          <Button title="Fit all" disabled={isDisabled} onPress={fitAll} style={styles.fitAll} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: 10,
    paddingTop: 8,
  },
  fitAll: { flex: 1 },
  progress: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    borderRadius: 26,
    paddingVertical: 12,
    paddingLeft: 20,
    paddingRight: 12,
  },
  progressTexts: { flex: 1, gap: 5 },
});
