import { StyleSheet } from "react-native";

import { StaticChart } from "@/charts/components/StaticChart";
import { getCurveColorIndex } from "@/charts/curveStyle";
import { describeHiddenMarks } from "@/charts/displayFormat";
import { useChartData } from "@/charts/hooks/useChartData";
import type { ChartCurve } from "@/charts/types";
import { getModel } from "@/fitting/catalog";
import type { CurveSamples } from "@/fitting/types";
import { describePointCount } from "@/projects/descriptions";
import type { FitListEntry } from "@/projects/fits/fitList";
import { useProject } from "@/projects/hooks/useSession";
import type { Series } from "@/projects/types";
import { Text } from "@/ui/Text";

interface FitChartProps {
  series: Series;
  entry: FitListEntry | undefined;
  height: number;
  hasBand?: boolean;
  residuals?: CurveSamples | null;
}

/** A series with the curve of one of its fits, on the project's axis scales. */
export function FitChart({ series, entry, height, hasBand = false, residuals }: FitChartProps) {
  const { dataKind, xAxis, yAxis } = useProject().content;
  const data = useChartData(dataKind, [series], { ...xAxis, title: "" }, { ...yAxis, title: "" });
  const description = describePointCount(series.points.length, dataKind);
  const curves: ChartCurve[] = entry?.fit.curve
    ? [
        {
          key: "fit",
          name: getModel(entry.fit.modelId).name,
          fit: entry.fit,
          colorIndex: getCurveColorIndex(series.colorIndex, 0),
          dashIndex: 0,
          isStale: entry.isStale,
          hasBand,
        },
      ]
    : [];
  const label = `Plot of ${description}${curves.map(({ name }) => ` with the ${name} curve`).join("")}`;
  return (
    <>
      <StaticChart
        label={label}
        data={data}
        curves={curves}
        height={height}
        residuals={residuals}
      />
      {data.hiddenCount > 0 && (
        <Text variant="caption" color="secondaryText" style={styles.caption}>
          {describeHiddenMarks(data.hiddenCount, dataKind)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: 16, paddingBottom: 10 } });
