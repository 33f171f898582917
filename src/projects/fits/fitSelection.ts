/** Which points of a series a fit uses, and how it weighs them. */
import type { Weighting } from "@/fitting/types";
import type { DataKind, DataPoint, FitOptions, ProjectContent, Series } from "@/projects/types";

export function isFittableKind(dataKind: DataKind): boolean {
  return dataKind === "points" || dataKind === "bins";
}

export function isPointFitted(point: DataPoint, { minX, maxX }: FitOptions): boolean {
  if (point.isExcluded) return false;
  return (minX === null || point.x >= minX) && (maxX === null || point.x <= maxX);
}

/** Returns `series` without the points outside its X range. Excluded points inside it stay. */
export function cropToFitRange(series: Series): Series {
  const { minX, maxX } = series.fitOptions;
  if (minX === null && maxX === null) return series;
  const points = series.points.filter(({ x }) => x >= (minX ?? x) && x <= (maxX ?? x));
  return { ...series, points };
}

export function getWeighting(content: ProjectContent, series: Series): Weighting {
  return series.fitOptions.residuals ?? (content.yAxis.scale === "log" ? "relative" : "absolute");
}

/** Returns the fitted points in series order. The `x` of a histogram bar is its bin centre. */
export function selectFitPoints({ points, fitOptions }: Series) {
  const x = new Float64Array(points.length);
  const y = new Float64Array(points.length);
  let count = 0;
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    if (!isPointFitted(point, fitOptions)) continue;
    x[count] = point.x;
    y[count] = point.y;
    count++;
  }
  return { x: x.subarray(0, count), y: y.subarray(0, count) };
}
