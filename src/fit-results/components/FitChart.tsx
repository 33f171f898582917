import { createChartData } from "@/charts/chartData";
import { StaticChart } from "@/charts/components/StaticChart";
import { getCurveColorIndex } from "@/charts/curveStyle";
import type { ChartCurve } from "@/charts/types";
import { getModel } from "@/fitting/catalog";
import type { CurveSamples } from "@/fitting/types";
import { describePointCount } from "@/projects/descriptions";
import type { FitListEntry } from "@/projects/fits/fitList";
import { useProject } from "@/projects/hooks/useSession";
import type { Series } from "@/projects/types";

interface FitChartProps {
  series: Series;
  entry: FitListEntry | undefined;
  height: number;
  hasBand?: boolean;
  residuals?: CurveSamples | null;
}

function useSeriesChartData(series: Series) {
  const { dataKind, xAxis, yAxis } = useProject().content;
  const data = createChartData(
    dataKind,
    [series],
    { ...xAxis, title: "" },
    { ...yAxis, title: "" },
  );
  return { data, description: describePointCount(series.points.length, dataKind) };
}

/** A series with the curve of one of its fits, on the project's axis scales. */
export function FitChart({ series, entry, height, hasBand = false, residuals }: FitChartProps) {
  const { data, description } = useSeriesChartData(series);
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
    <StaticChart label={label} data={data} curves={curves} height={height} residuals={residuals} />
  );
}
