import { createChartData } from "@/charts/chartData";
import { createChartLayout } from "@/charts/chartLayout";
import type { AxisLayout } from "@/charts/types";
import type { AxisScale } from "@/geometry/types";
import { createPoint, createSeries } from "@/projects/content";
import type { DataKind, DataPoint } from "@/projects/types";

export const CHART_OPTIONS = { size: { width: 358, height: 400 }, fontSize: 13 };

export function buildSeries(fields: readonly Partial<DataPoint>[], id = "series-1") {
  const points = fields.map((field, index) => createPoint({ id: index, x: 0, y: 0, ...field }));
  return { ...createSeries(id), points };
}

export function buildChart(
  fields: readonly Partial<DataPoint>[],
  {
    dataKind = "points" as DataKind,
    xScale = "linear" as AxisScale,
    yScale = "linear" as AxisScale,
  } = {},
) {
  const [xAxis, yAxis] = [xScale, yScale].map((scale) => ({ title: "", scale }));
  const data = createChartData(dataKind, [buildSeries(fields)], xAxis, yAxis);
  return { data, layout: createChartLayout(data, CHART_OPTIONS) };
}

export function convertPairs(pairs: readonly (readonly number[])[]): Partial<DataPoint>[] {
  return pairs.map(([x, y]) => ({ x, y }));
}

export function listLabels({ ticks }: AxisLayout): string[] {
  return ticks.map(({ label }) => label).filter(Boolean);
}
