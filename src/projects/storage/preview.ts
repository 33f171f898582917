import type { ProjectContent } from "@/projects/types";

const MAX_PREVIEW_POINT_COUNT = 48;

function scaleToUnitRange(values: readonly number[], includesZero: boolean): number[] {
  const min = values.reduce((low, value) => Math.min(low, value), includesZero ? 0 : Infinity);
  const max = values.reduce((high, value) => Math.max(high, value), includesZero ? 0 : -Infinity);
  // Halving first keeps the range finite for values near the largest double.
  const halfRange = max / 2 - min / 2;
  return values.map((value) =>
    halfRange > 0 ? Math.round(((value / 2 - min / 2) / halfRange) * 1000) / 1000 : 0.5,
  );
}

/** Returns evenly spaced points of the first series as x, y pairs, each scaled to 0..1. */
export function createPreview({ dataKind, series }: ProjectContent): number[] {
  const { points } = series[0];
  const sampleCount = Math.min(points.length, MAX_PREVIEW_POINT_COUNT);
  const samples = Array.from(
    { length: sampleCount },
    (_, index) => points[Math.floor((index * points.length) / sampleCount)],
  );
  const xValues = scaleToUnitRange(
    samples.map((point) => point.x),
    false,
  );
  const yValues = scaleToUnitRange(
    samples.map((point) => point.y),
    dataKind !== "points",
  );
  return xValues.flatMap((x, index) => [x, yValues[index]]);
}
