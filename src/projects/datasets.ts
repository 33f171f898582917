/** Converts between a project's content and the dataset that CSV files hold. */
import type { Dataset } from "@/csv/types";
import { createSeries } from "@/projects/content";
import { limitProjectName } from "@/projects/descriptions";
import type { DataPoint, ProjectContent, Series } from "@/projects/types";
import type { Task } from "@/tasks/task";

const POINTS_PER_STEP = 4096;

/** A slice's value is the one that it was given, its part of the total, or else its share. */
export function getSliceValue(slice: DataPoint, pieTotal: number | null): number {
  return slice.value ?? slice.y * (pieTotal ?? 1);
}

/** Series without points are left out. */
export function createDataset(content: ProjectContent, series: readonly Series[]): Dataset {
  const addValue = (slice: DataPoint) => ({
    ...slice,
    value: getSliceValue(slice, content.pieTotal),
  });
  return {
    kind: content.dataKind,
    xTitle: content.xAxis.title,
    yTitle: content.yAxis.title,
    series: series
      .filter(({ points }) => points.length > 0)
      .map(({ name, points }) => ({
        name,
        points: content.dataKind === "slices" ? points.map(addValue) : points,
      })),
  };
}

export function sumSliceValues(slices: readonly DataPoint[]): number {
  return slices.reduce((sum, slice) => sum + (slice.value ?? 0), 0);
}

export function* createContent(dataset: Dataset, generateId: () => string): Task<ProjectContent> {
  const allSeries: Series[] = [];
  for (const { name, points: datasetPoints } of dataset.series) {
    const points: DataPoint[] = [];
    for (let index = 0; index < datasetPoints.length; index++) {
      const { x, y, label, value, bin } = datasetPoints[index];
      points.push({
        id: index + 1,
        x,
        y,
        label,
        value,
        pixel: null,
        bin: bin && { low: bin.low, high: bin.high, highPixel: null },
        isExcluded: false,
      });
      if (points.length % POINTS_PER_STEP === 0) yield;
    }
    const series = createSeries(generateId(), allSeries);
    allSeries.push({ ...series, name: limitProjectName(name) || series.name, points });
  }
  return {
    dataKind: dataset.kind,
    calibration: null,
    xAxis: { title: dataset.xTitle, scale: "linear" },
    yAxis: { title: dataset.yTitle, scale: "linear" },
    pieTotal: dataset.kind === "slices" ? sumSliceValues(allSeries[0].points) : null,
    series: allSeries,
  };
}
