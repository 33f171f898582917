import type { Dataset, DatasetPoint } from "@/csv/types";
import { getStoredCurve, sampleCurve } from "@/fitting/curve";
import type { FitResult } from "@/fitting/types";
import type { ProjectContent } from "@/projects/types";

const MIN_SAMPLE_COUNT = 100;
const MAX_SAMPLE_COUNT = 5000;

export function isValidSampleCount(count: number | null): count is number {
  return (
    count !== null &&
    Number.isInteger(count) &&
    count >= MIN_SAMPLE_COUNT &&
    count <= MAX_SAMPLE_COUNT
  );
}

/** Returns the fitted X range, with log spacing on a log axis. */
export function getSampleRange(content: ProjectContent, fit: FitResult) {
  const { xMin, xMax } = getStoredCurve(fit);
  const spacing = content.xAxis.scale === "log" && xMin > 0 ? "log" : "linear";
  return { xMin, xMax, spacing } as const;
}

/** Samples the curve of a converged fit, leaving out the samples where it is undefined. */
export function createCurveDataset(
  content: ProjectContent,
  fit: FitResult,
  sampleCount: number,
): Dataset {
  if (!isValidSampleCount(sampleCount)) {
    throw new RangeError(
      `sampleCount must be between ${MIN_SAMPLE_COUNT} and ${MAX_SAMPLE_COUNT}, received ${sampleCount}`,
    );
  }
  const samples = sampleCurve(fit, { ...getSampleRange(content, fit), sampleCount });
  const points: DatasetPoint[] = [];
  samples.y.forEach((y, index) => {
    if (Number.isFinite(y))
      points.push({ x: samples.x[index], y, label: "", value: null, bin: null });
  });
  return {
    kind: "points",
    xTitle: content.xAxis.title,
    yTitle: content.yAxis.title,
    series: [{ name: "", points }],
  };
}
