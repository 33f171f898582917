import { StyleSheet, useWindowDimensions, View } from "react-native";

import { convertToCoordinate, measureExtent } from "@/charts/axis";
import { describeMetrics, formatMetric, METRIC_LABELS } from "@/charts/displayFormat";
import { ShapePreview } from "@/fit-results/components/ShapePreview";
import { openModelDetail } from "@/fit-results/navigation";
import { getModel } from "@/fitting/catalog";
import { sampleCurve } from "@/fitting/curve";
import { getShapePreview } from "@/fitting/shapePreview";
import type { FitResult, RankingMetric } from "@/fitting/types";
import type { AxisScale } from "@/geometry/types";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

export const METRICS: readonly RankingMetric[] = ["aicc", "rSquared", "rmse"];

const PREVIEW_SAMPLE_COUNT = 40;
const MIN_ROUNDED_DELTA = 100;
/** The narrowest screen, at the normal text size, whose rows have room for the preview. */
const MIN_PREVIEW_SCREEN_WIDTH = 360;

export type FitMark = "Simplest" | "Tied" | "Stale";

const MARK_COLORS = { Simplest: "success", Tied: "accent", Stale: "warning" } as const;

function sampleHeights(fit: FitResult, xScale: AxisScale, yScale: AxisScale): number[] {
  if (!fit.curve) return getShapePreview(fit.modelId);
  const { xMin, xMax } = fit.curve;
  const spacing = xMin > 0 ? xScale : "linear";
  const { y } = sampleCurve(fit, { xMin, xMax, sampleCount: PREVIEW_SAMPLE_COUNT, spacing });
  const coordinates = y.map((value) => convertToCoordinate(value, yScale));
  const { min, max } = measureExtent([coordinates]);
  return Array.from(coordinates, (value) => (max > min ? (value - min) / (max - min) : 0.5));
}

interface RankingRowProps {
  projectId: string;
  fit: FitResult;
  rank: number | null;
  deltaAicc: number | null;
  mark: FitMark | null;
  metric: RankingMetric;
  xScale: AxisScale;
  yScale: AxisScale;
}

export function RankingRow(props: RankingRowProps) {
  const { projectId, fit, rank, deltaAicc, mark, metric, xScale, yScale } = props;
  const { width, fontScale } = useWindowDimensions();
  const { name } = getModel(fit.modelId);
  const isMuted = rank === null;
  const value = formatMetric(fit, metric);
  const delta = deltaAicc ? `Δ${deltaAicc.toFixed(deltaAicc < MIN_ROUNDED_DELTA ? 1 : 0)}` : "";
  const subtitle =
    fit.message ??
    describeMetrics(
      fit,
      METRICS.filter((other) => other !== metric),
    );
  const label = [
    rank !== null && `Rank ${rank}`,
    name,
    fit.status === "failed" && "Failed",
    value && `${METRIC_LABELS[metric]} ${value}`,
    deltaAicc && `${deltaAicc.toFixed(1)} above the best AICc`,
    mark,
    subtitle,
  ];
  const previewColor = rank === 1 ? "accent" : "secondaryText";
  const heights = sampleHeights(fit, xScale, yScale);
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(", ")}
      onPress={() => openModelDetail(projectId, fit.modelId)}
      style={styles.row}
    >
      <Text
        variant="callout"
        weight="semibold"
        color="secondaryText"
        isTabular
        isCentered
        style={styles.rank}
      >
        {rank ?? "–"}
      </Text>
      {width / fontScale >= MIN_PREVIEW_SCREEN_WIDTH && (
        <ShapePreview heights={heights} color={isMuted ? "disabledText" : previewColor} />
      )}
      <View style={styles.texts}>
        <Text
          variant="headline"
          color={isMuted ? "secondaryText" : "text"}
          maxFontSizeMultiplier={1.4}
        >
          {name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {subtitle}
        </Text>
      </View>
      <View style={styles.values}>
        {value !== "" && (
          <Text
            variant="headline"
            color={isMuted ? "secondaryText" : "text"}
            isTabular
            maxFontSizeMultiplier={1.4}
          >
            {value}
          </Text>
        )}
        <View style={styles.remarks}>
          {mark && (
            <Text
              variant="caption"
              weight="semibold"
              color={MARK_COLORS[mark]}
              maxFontSizeMultiplier={1.4}
            >
              {mark}
            </Text>
          )}
          {delta !== "" && (
            <Text variant="caption" color="secondaryText" isTabular maxFontSizeMultiplier={1.4}>
              {delta}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    paddingVertical: 8,
    paddingLeft: 10,
    paddingRight: 16,
    flexDirection: "row",
    alignItems: "center",
    gap: 9,
  },
  rank: { minWidth: 20 },
  texts: { flex: 1, gap: 1 },
  values: { alignItems: "flex-end", gap: 1 },
  remarks: { flexDirection: "row", gap: 4 },
});
