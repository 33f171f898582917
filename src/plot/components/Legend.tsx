import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { CurveSwatch, SWATCH_WIDTH } from "@/charts/components/CurveSwatch";
import { describeMetrics } from "@/charts/displayFormat";
import { FitPickerSheet } from "@/plot/components/FitPickerSheet";
import { LegendRow } from "@/plot/components/LegendRow";
import type { PlotCurve } from "@/plot/plotCurves";
import { describePointCount } from "@/projects/descriptions";
import { isFittableKind } from "@/projects/fits/fitSelection";
import { useProject } from "@/projects/hooks/useSession";
import type { SavedFit } from "@/projects/types";
import { ListCard } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { MarkerIcon } from "@/workspace/components/MarkerIcon";
import { showView } from "@/workspace/projectViews";

interface LegendProps {
  hiddenSeriesIds: readonly string[];
  onToggleSeries: (seriesId: string) => void;
  curves: readonly PlotCurve[];
  /** False where the chart draws no confidence bands. */
  hasBands: boolean;
  onToggleFit: (fit: SavedFit) => void;
}

export function Legend({
  hiddenSeriesIds,
  onToggleSeries,
  curves,
  hasBands,
  onToggleFit,
}: LegendProps) {
  const { content, fits } = useProject();
  const { dataKind } = content;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasFits = fits.some(
    ({ seriesId, result }) => result.curve && content.series.some(({ id }) => id === seriesId),
  );
  const showFitTitle = curves.length > 0 ? "Show another fit" : "Show a fit";

  const rows = content.series.flatMap((series) => [
    <LegendRow
      key={series.id}
      swatch={
        <MarkerIcon
          series={dataKind === "points" ? series : { ...series, markerShape: "square" }}
        />
      }
      name={series.name}
      detail={describePointCount(series.points.length, dataKind)}
      isVisible={!hiddenSeriesIds.includes(series.id)}
      onToggle={() => onToggleSeries(series.id)}
    />,
    ...curves
      .filter((curve) => curve.series === series && !hiddenSeriesIds.includes(series.id))
      .map((curve) => (
        <LegendRow
          key={curve.key}
          swatch={<CurveSwatch curve={curve} />}
          name={curve.name}
          caption={
            hasBands && curve.hasBand && curve.fit.standardErrors.some(Boolean)
              ? "With 95% confidence band"
              : ""
          }
          detail={describeMetrics(curve.fit, ["rSquared"])}
          isStale={curve.isStale}
          isVisible={curve.savedFit.isShownOnGraph}
          onToggle={() => onToggleFit(curve.savedFit)}
        />
      )),
  ]);

  return (
    <>
      <ListCard>
        {rows}
        {isFittableKind(dataKind) && (
          <Touchable
            onPress={() => (hasFits ? setIsPickerOpen(true) : showView("fit"))}
            style={styles.addRow}
          >
            <View style={styles.addIcon}>
              <Icon name={hasFits ? "add" : "formula"} color="accent" />
            </View>
            <Text variant="headline" color="accent" style={styles.addTitle}>
              {hasFits ? showFitTitle : "Fit a curve"}
            </Text>
          </Touchable>
        )}
      </ListCard>
      {isPickerOpen && (
        <FitPickerSheet onToggleFit={onToggleFit} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addRow: {
    minHeight: 52,
    paddingHorizontal: 16,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  addIcon: { width: SWATCH_WIDTH, alignItems: "center" },
  addTitle: { flex: 1, paddingVertical: 8 },
});
