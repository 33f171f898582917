import { StyleSheet, View } from "react-native";

import { formatMetric, METRIC_LABELS } from "@/charts/displayFormat";
import type { FitResult, RankingMetric } from "@/fitting/types";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";

const TILE_METRICS: readonly RankingMetric[] = ["rSquared", "rmse", "aicc"];

export function StatTiles({ fit }: { fit: FitResult }) {
  return (
    <View style={styles.row}>
      {TILE_METRICS.map((metric) => {
        const value = formatMetric(fit, metric);
        return (
          <Card
            key={metric}
            accessible
            aria-label={`${METRIC_LABELS[metric]}: ${value || "not defined"}`}
            style={styles.tile}
          >
            <Text variant="caption" weight="semibold" color="secondaryText">
              {METRIC_LABELS[metric]}
            </Text>
            <Text variant="title" isTabular>
              {value || "–"}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: { flexGrow: 1, minWidth: 88, borderRadius: 16, paddingHorizontal: 12, paddingVertical: 9 },
});
