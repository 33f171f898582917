import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { LargeDataBoundary } from "@/charts/components/LargeDataBoundary";
import { AxesPlot, type AxesPlotProps } from "@/plot/components/AxesPlot";
import { AxisTitlesSheet } from "@/plot/components/AxisTitlesSheet";
import { PiePlot } from "@/plot/components/PiePlot";
import { countPoints } from "@/projects/content";
import { describePointCount, getChartName } from "@/projects/descriptions";
import { isFittableKind } from "@/projects/fits/fitSelection";
import { useProject } from "@/projects/hooks/useSession";
import type { ProjectContent } from "@/projects/types";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { useHeaderHeight } from "@/ui/ScreenHeader";
import { useBottomInset } from "@/ui/useBottomInset";
import { useContentPadding } from "@/ui/useContentPadding";
import { ProjectTitle } from "@/workspace/components/ProjectTitle";
import { showView } from "@/workspace/projectViews";

const MAX_PLOT_WIDTH = 900;

function describePlot(content: ProjectContent): string {
  const { dataKind, xAxis, yAxis } = content;
  if (xAxis.title && yAxis.title) {
    return `${yAxis.title} ${isFittableKind(dataKind) ? "against" : "by"} ${xAxis.title}`;
  }
  return `${getChartName(dataKind)} · ${describePointCount(countPoints(content), dataKind)}`;
}

/** The Plot view of a project. */
export function PlotView({ renderStaleNotice }: AxesPlotProps) {
  const { image, content } = useProject();
  const [isEditingTitles, setIsEditingTitles] = useState(false);
  const isPie = content.dataKind === "slices";
  const headerHeight = useHeaderHeight();
  const padding = { ...useContentPadding(MAX_PLOT_WIDTH), paddingBottom: useBottomInset() };
  return (
    <View style={[styles.container, { paddingTop: headerHeight }]}>
      {countPoints(content) === 0 ? (
        <EmptyState
          icon={isPie ? "pieChart" : "scatterChart"}
          title="Nothing to plot yet"
          message={
            image
              ? "Mark the data on the image first. It then appears here as a chart."
              : "Add rows to the table, and they appear here."
          }
        >
          <Button title="Add data" onPress={() => showView(image ? "image" : "table")} />
        </EmptyState>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, padding]}
        >
          <ProjectTitle
            subtitle={describePlot(content)}
            trailing={
              !isPie && (
                <IconButton
                  icon="edit"
                  label="Edit axis titles"
                  color="accent"
                  onPress={() => setIsEditingTitles(true)}
                />
              )
            }
          />
          <LargeDataBoundary>
            {isPie ? <PiePlot /> : <AxesPlot renderStaleNotice={renderStaleNotice} />}
          </LargeDataBoundary>
        </ScrollView>
      )}
      {isEditingTitles && <AxisTitlesSheet onClose={() => setIsEditingTitles(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, content: { flexGrow: 1, gap: 10 } });
