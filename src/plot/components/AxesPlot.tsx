import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ChartCard } from "@/plot/components/ChartCard";
import { ImageCard } from "@/plot/components/ImageCard";
import { Legend } from "@/plot/components/Legend";
import { OverImageChip } from "@/plot/components/OverImageChip";
import { useAxisSettings } from "@/plot/hooks/useAxisSettings";
import { usePlotCurves } from "@/plot/hooks/usePlotCurves";
import { isPointFitted } from "@/projects/fits/fitSelection";
import { useProject } from "@/projects/hooks/useSession";
import type { Series } from "@/projects/types";
import { Chip } from "@/ui/Chip";
import { Text } from "@/ui/Text";

function hasOmittedPoints({ points, fitOptions }: Series): boolean {
  return points.some((point) => !isPointFitted(point, fitOptions));
}

export interface AxesPlotProps {
  /** Offers to refit a series that has a stale curve on the graph. */
  renderStaleNotice: (series: Series) => ReactNode;
}

/** The plot of a scatter chart, a histogram or category bars, with its options and legend. */
export function AxesPlot({ renderStaleNotice }: AxesPlotProps) {
  const { image, content } = useProject();
  const { xAxis, yAxis, toggleScale } = useAxisSettings();
  const { curves, toggleFit } = usePlotCurves();
  const [isOverImage, setIsOverImage] = useState(false);
  const [hiddenSeriesIds, setHiddenSeriesIds] = useState<readonly string[]>([]);
  const visibleSeries = content.series.filter(({ id }) => !hiddenSeriesIds.includes(id));
  const visibleCurves = curves.filter(
    ({ savedFit }) => savedFit.isShownOnGraph && !hiddenSeriesIds.includes(savedFit.seriesId),
  );
  const staleCurve = visibleCurves.find(({ isStale }) => isStale);
  const relativeCount = visibleCurves.filter(({ fit }) => fit.weighting === "relative").length;
  const isCategoryChart = content.dataKind === "categories";

  function toggleSeries(seriesId: string) {
    const otherIds = hiddenSeriesIds.filter((id) => id !== seriesId);
    setHiddenSeriesIds(hiddenSeriesIds.includes(seriesId) ? otherIds : [...otherIds, seriesId]);
  }

  return (
    <>
      {image && isOverImage ? (
        <ImageCard image={image} series={visibleSeries} curves={visibleCurves} />
      ) : (
        <ChartCard
          // A zoom means another range on another scale, so it starts again.
          key={`${xAxis.scale} ${yAxis.scale}`}
          series={visibleSeries}
          curves={visibleCurves}
          xAxis={xAxis}
          yAxis={yAxis}
        />
      )}
      <View style={styles.options}>
        {!isCategoryChart && (
          <Chip
            title="Log X"
            isSelected={(isOverImage ? content.xAxis : xAxis).scale === "log"}
            disabled={isOverImage}
            onPress={() => toggleScale("xAxis")}
          />
        )}
        <Chip
          title={isCategoryChart ? "Log scale" : "Log Y"}
          isSelected={(isOverImage ? content.yAxis : yAxis).scale === "log"}
          disabled={isOverImage}
          onPress={() => toggleScale("yAxis")}
        />
        {image && (
          <OverImageChip isSelected={isOverImage} onPress={() => setIsOverImage(!isOverImage)} />
        )}
      </View>
      {staleCurve && renderStaleNotice(staleCurve.series)}
      <Legend
        hiddenSeriesIds={hiddenSeriesIds}
        onToggleSeries={toggleSeries}
        curves={curves}
        hasBands={!isOverImage}
        onToggleFit={toggleFit}
      />
      {relativeCount > 0 && (
        <Text variant="caption" color="secondaryText" style={styles.footnote}>
          {`${relativeCount < visibleCurves.length ? "Some" : "The"} fits and their R² use residuals relative to y.`}
        </Text>
      )}
      {!isOverImage && visibleSeries.some(hasOmittedPoints) && (
        <Text variant="caption" color="secondaryText" style={styles.footnote}>
          Grey marks are left out of fits: they are excluded, or outside the fit’s X range.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginVertical: -3 },
  footnote: { paddingHorizontal: 16 },
});
