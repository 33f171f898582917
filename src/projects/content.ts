import type {
  ChartType,
  DataKind,
  DataPoint,
  MarkerShape,
  ProjectContent,
  Series,
} from "@/projects/types";

export const MARKER_SHAPES: readonly MarkerShape[] = [
  "circle",
  "triangle",
  "square",
  "diamond",
  "cross",
];

const CHART_TYPES: Record<DataKind, ChartType> = {
  points: "scatter",
  bins: "histogram",
  categories: "histogram",
  slices: "pie",
};

export function getChartType(dataKind: DataKind): ChartType {
  return CHART_TYPES[dataKind];
}

export function createPoint(fields: Pick<DataPoint, "id" | "x" | "y"> & Partial<DataPoint>) {
  const point: DataPoint = {
    id: fields.id,
    x: fields.x,
    y: fields.y,
    label: fields.label ?? "",
    value: fields.value ?? null,
    pixel: fields.pixel ?? null,
    bin: fields.bin ?? null,
    isExcluded: fields.isExcluded ?? false,
  };
  return point;
}

export function getNextPointId(points: readonly DataPoint[]): number {
  let maxId = 0;
  for (const { id } of points) if (id > maxId) maxId = id;
  return maxId + 1;
}

/** Returns an empty series with the first colour, shape and name that `existingSeries` leaves free. */
export function createSeries(id: string, existingSeries: readonly Series[] = []): Series {
  const isIndexUsed = (index: number) =>
    existingSeries.some(
      (series) => series.colorIndex === index || series.name === `Series ${index + 1}`,
    );
  let index = 0;
  while (isIndexUsed(index)) index++;
  return {
    id,
    name: `Series ${index + 1}`,
    colorIndex: index,
    markerShape: MARKER_SHAPES[index % MARKER_SHAPES.length],
    tracedLineWidth: null,
    fitOptions: { minX: null, maxX: null, residuals: null },
    points: [],
  };
}

export function createEmptyContent(dataKind: DataKind, seriesId: string): ProjectContent {
  return {
    dataKind,
    calibration: null,
    xAxis: { title: "", scale: "linear" },
    yAxis: { title: "", scale: "linear" },
    pieTotal: null,
    series: [createSeries(seriesId)],
  };
}

export function countPoints(content: ProjectContent): number {
  return content.series.reduce((count, series) => count + series.points.length, 0);
}

export function updateSeries(
  content: ProjectContent,
  seriesId: string,
  getChanges: (series: Series) => Partial<Series>,
): ProjectContent {
  return {
    ...content,
    series: content.series.map((series) =>
      series.id === seriesId ? { ...series, ...getChanges(series) } : series,
    ),
  };
}
