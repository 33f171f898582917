import { useMemo } from "react";

import { createChartData } from "@/charts/chartData";
import type { ChartData } from "@/charts/types";
import type { AxisSettings, DataKind, Series } from "@/projects/types";

/** Reads every point again only when the data or an axis changes, not on a tap or a zoom. */
export function useChartData(
  dataKind: DataKind,
  series: readonly Series[],
  { title: xTitle, scale: xScale }: AxisSettings,
  { title: yTitle, scale: yScale }: AxisSettings,
): ChartData {
  return useMemo(
    () =>
      createChartData(
        dataKind,
        series,
        { title: xTitle, scale: xScale },
        { title: yTitle, scale: yScale },
      ),
    [dataKind, series, xTitle, xScale, yTitle, yScale],
  );
}
