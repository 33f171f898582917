import { StyleSheet, View } from "react-native";

import { LargeDataBoundary } from "@/charts/components/LargeDataBoundary";
import { FitRanking } from "@/fit-results/components/FitRanking";
import { useFitBlocker } from "@/fit-results/hooks/useFitBlocker";
import { isFittableKind } from "@/projects/fits/fitSelection";
import { useFitList } from "@/projects/fits/useFitList";
import { useActiveSeries, useProject } from "@/projects/hooks/useSession";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { useHeaderHeight } from "@/ui/ScreenHeader";
import { SeriesPicker } from "@/workspace/components/SeriesPicker";
import { showView } from "@/workspace/projectViews";

function SeriesFits() {
  const { image, content } = useProject();
  const series = useActiveSeries();
  const blocker = useFitBlocker(series);
  const hasFits = useFitList(series).length > 0;
  const paddingTop = useHeaderHeight();
  const isFittable = isFittableKind(content.dataKind);
  if (!blocker || blocker.involvesOptions || (isFittable && hasFits)) {
    return <FitRanking key={series.id} series={series} isBlocked={blocker !== null} />;
  }
  return (
    <View style={[styles.container, { paddingTop }]}>
      <EmptyState icon="formula" title={blocker.title} message={blocker.message}>
        {isFittable && content.series.length > 1 && (
          <View style={styles.seriesPicker}>
            <SeriesPicker />
          </View>
        )}
        {isFittable ? (
          <Button title="Add data" onPress={() => showView(image ? "image" : "table")} />
        ) : (
          <Button title="Show the plot" variant="secondary" onPress={() => showView("plot")} />
        )}
      </EmptyState>
    </View>
  );
}

/** The Fit view of a project: the ranking of the active series, or why it cannot be fitted. */
export function FitView() {
  return (
    <LargeDataBoundary>
      <SeriesFits />
    </LargeDataBoundary>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, seriesPicker: { alignSelf: "center" } });
