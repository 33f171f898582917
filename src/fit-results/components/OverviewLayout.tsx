import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { useHeaderHeight } from "@/ui/ScreenHeader";
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from "@/ui/theme";
import { useBottomInset } from "@/ui/useBottomInset";
import { useContentPadding } from "@/ui/useContentPadding";

const MIN_SPLIT_WIDTH = 700;
const MIN_CHART_HEIGHT = 170;
/** Of the window's height, above the ranking and beside it. */
const STACKED_CHART_FRACTION = 0.25;
const SPLIT_CHART_FRACTION = 0.52;

interface OverviewLayoutProps {
  renderOverview: (chartHeight: number) => ReactElement;
  /** `overview` is null when it has a column of its own. */
  renderRanking: (overview: ReactElement | null) => ReactNode;
}

/** Puts the chart and its options above the ranking, or beside it in a wide landscape window. */
export function OverviewLayout({ renderOverview, renderRanking }: OverviewLayoutProps) {
  const { width, height } = useWindowDimensions();
  const isSplit = width >= MIN_SPLIT_WIDTH && width > height;
  const padding = useContentPadding(isSplit ? 2 * MAX_CONTENT_WIDTH : MAX_CONTENT_WIDTH);
  const paddingTop = useHeaderHeight();
  const paddingBottom = useBottomInset();
  const chartFraction = isSplit ? SPLIT_CHART_FRACTION : STACKED_CHART_FRACTION;
  const overview = renderOverview(Math.max(height * chartFraction, MIN_CHART_HEIGHT));
  return (
    <View style={[styles.columns, padding, { paddingTop }]}>
      {isSplit && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.column}
          contentContainerStyle={{ paddingBottom }}
        >
          {overview}
        </ScrollView>
      )}
      <View style={styles.column}>{renderRanking(isSplit ? null : overview)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row", gap: SCREEN_MARGIN },
  column: { flex: 1 },
});
