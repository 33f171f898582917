/** Converts the series of a project to the layers and axes of a scatter plot or a bar chart. */
import { convertToCoordinate, createAxis, measureExtent } from "@/charts/axis";
import type { BarLayer, ChartAxis, ChartData, PointLayer } from "@/charts/types";
import type { AxisScale } from "@/geometry/types";
import type { AxisSettings, DataKind, DataPoint, Series } from "@/projects/types";

/** The part of a category's width that its bars fill. */
const CATEGORY_FILL = 0.72;
/** Category labels stand side by side under vertical bars while they total this many characters. */
const MAX_LABEL_ROW_LENGTH = 36;
/** A bar without a label shows its number. */
const MIN_LABEL_LENGTH = 2;
/** On a log axis, which has no zero, the shortest bar is at least this many decades long. */
const MIN_LOG_BAR_LENGTH = 0.2;

function readCoordinates(
  points: readonly DataPoint[],
  scale: AxisScale,
  getValue: (point: DataPoint) => number,
): Float64Array {
  const coordinates = new Float64Array(points.length);
  for (let index = 0; index < points.length; index++) {
    coordinates[index] = convertToCoordinate(getValue(points[index]), scale);
  }
  return coordinates;
}

/** Sets both coordinates of a mark to NaN where either is, so that it does not extend an axis. */
function hideIncompleteMarks(first: Float64Array, second: Float64Array): number {
  let hiddenCount = 0;
  for (let index = 0; index < first.length; index++) {
    // NaN fails every comparison.
    if (first[index] + second[index] < Infinity) continue;
    first[index] = second[index] = NaN;
    hiddenCount++;
  }
  return hiddenCount;
}

function countMarks(series: readonly Series[], hiddenCounts: number[]) {
  const hiddenCount = hiddenCounts.reduce((sum, count) => sum + count, 0);
  const pointCount = series.reduce((sum, { points }) => sum + points.length, 0);
  return { hiddenCount, drawableCount: pointCount - hiddenCount };
}

function createValueAxis({ title, scale }: AxisSettings, layers: readonly BarLayer[]): ChartAxis {
  const { min, max } = measureExtent(layers.map((layer) => layer.value));
  const extent =
    scale === "log"
      ? { min: Math.floor(min - MIN_LOG_BAR_LENGTH), max }
      : { min: Math.min(min, 0), max: Math.max(max, 0) };
  return createAxis(title, scale, extent);
}

function createScatterData(allSeries: readonly Series[], x: AxisSettings, y: AxisSettings) {
  const layers = allSeries.map((series): PointLayer => ({
    kind: "points",
    series,
    x: readCoordinates(series.points, x.scale, (point) => point.x),
    y: readCoordinates(series.points, y.scale, (point) => point.y),
  }));
  const hiddenCounts = layers.map((layer) => hideIncompleteMarks(layer.x, layer.y));
  return {
    xAxis: createAxis(x.title, x.scale, measureExtent(layers.map((layer) => layer.x))),
    yAxis: createAxis(y.title, y.scale, measureExtent(layers.map((layer) => layer.y))),
    layers,
    ...countMarks(allSeries, hiddenCounts),
  };
}

function createHistogramData(allSeries: readonly Series[], x: AxisSettings, y: AxisSettings) {
  const layers = allSeries.map((series): BarLayer => ({
    kind: "bars",
    series,
    isHorizontal: false,
    low: readCoordinates(series.points, x.scale, (point) => point.bin?.low ?? point.x),
    high: readCoordinates(series.points, x.scale, (point) => point.bin?.high ?? point.x),
    value: readCoordinates(series.points, y.scale, (point) => point.y),
  }));
  const hiddenCounts = layers.map((layer) => hideIncompleteMarks(layer.low, layer.value));
  const edges = layers.flatMap((layer) => [layer.low, layer.high]);
  return {
    xAxis: createAxis(x.title, x.scale, measureExtent(edges)),
    yAxis: createValueAxis(y, layers),
    layers,
    ...countMarks(allSeries, hiddenCounts),
  };
}

/** Bars of different series share a category when they have the same label and occurrence. */
function assignCategories(allSeries: readonly Series[]) {
  if (allSeries.length === 1) {
    const { points } = allSeries[0];
    return {
      labels: points.map(({ label }) => label),
      categoryIndices: [points.map((_, index) => index)],
    };
  }
  const labels: string[] = [];
  const indicesByLabel = new Map<string, number[]>();
  const categoryIndices = allSeries.map(({ points }) => {
    const occurrenceCounts = new Map<string, number>();
    return points.map(({ label }) => {
      const occurrence = occurrenceCounts.get(label) ?? 0;
      occurrenceCounts.set(label, occurrence + 1);
      const indices = indicesByLabel.get(label) ?? [];
      if (occurrence === indices.length) {
        indices.push(labels.length);
        indicesByLabel.set(label, indices);
        labels.push(label);
      }
      return indices[occurrence];
    });
  });
  return { labels, categoryIndices };
}

function createCategoryData(allSeries: readonly Series[], x: AxisSettings, y: AxisSettings) {
  const { labels, categoryIndices } = assignCategories(allSeries);
  const isHorizontal = labels.some(
    (label) =>
      (Math.max(label.length, MIN_LABEL_LENGTH) + 1) * labels.length > MAX_LABEL_ROW_LENGTH,
  );
  const barWidth = CATEGORY_FILL / allSeries.length;
  const layers = allSeries.map((series, seriesIndex): BarLayer => {
    const offset = seriesIndex * barWidth - CATEGORY_FILL / 2;
    const low = new Float64Array(categoryIndices[seriesIndex]).map((index) => index + offset);
    const high = low.map((coordinate) => coordinate + barWidth);
    const value = readCoordinates(series.points, y.scale, (point) => point.y);
    return { kind: "bars", series, isHorizontal, low, high, value };
  });
  const hiddenCounts = layers.map((layer) => hideIncompleteMarks(layer.low, layer.value));
  const [first, last] = [-0.5, Math.max(labels.length, 1) - 0.5];
  const categoryAxis = { title: x.title, scale: "linear", categories: labels } as const;
  const valueAxis = createValueAxis(y, layers);
  return {
    xAxis: isHorizontal ? valueAxis : { ...categoryAxis, start: first, end: last },
    yAxis: isHorizontal ? { ...categoryAxis, start: last, end: first } : valueAxis,
    layers,
    ...countMarks(allSeries, hiddenCounts),
  };
}

/** For `categories`, `xAxis` titles the labels and `yAxis` the values, in either orientation. */
export function createChartData(
  dataKind: DataKind,
  series: readonly Series[],
  xAxis: AxisSettings,
  yAxis: AxisSettings,
): ChartData {
  if (dataKind === "categories") return createCategoryData(series, xAxis, yAxis);
  if (dataKind === "bins") return createHistogramData(series, xAxis, yAxis);
  return createScatterData(series, xAxis, yAxis);
}
