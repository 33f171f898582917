import { MODELS } from "@/fitting/catalog";
import { fitModels } from "@/fitting/fitModels";
import { createSeries, updateSeries } from "@/projects/content";
import { loadFitData } from "@/projects/fits/fitDataCache";
import type { Project, Series } from "@/projects/types";
import { runTaskSync } from "@/tasks/task";

export const ALL_MODEL_IDS = MODELS.map(({ id }) => id);

/** Returns `project` with real fits of `modelIds` to one of its series. */
export function addFits(
  project: Project,
  modelIds: readonly string[],
  { shownModelIds = [] as readonly string[], seriesIndex = 0 } = {},
): Project {
  const series = project.content.series[seriesIndex];
  const data = runTaskSync(loadFitData(new WeakMap(), project.content, series));
  const fits = runTaskSync(fitModels(modelIds, data)).map((result) => ({
    seriesId: series.id,
    dataHash: data.dataHash,
    fittedAt: project.updatedAt,
    isShownOnGraph: shownModelIds.includes(result.modelId),
    result,
  }));
  return { ...project, fits: [...project.fits, ...fits] };
}

export function changeFirstSeries(
  project: Project,
  getChanges: (series: Series) => Partial<Series>,
): Project {
  const { content } = project;
  return { ...project, content: updateSeries(content, content.series[0].id, getChanges) };
}

/** Returns `project` without the last point of its first series, which makes its fits stale. */
export function removeLastPoint(project: Project): Project {
  return changeFirstSeries(project, ({ points }) => ({ points: points.slice(0, -1) }));
}

/** Returns `project` with a copy of its first series, "series-2", whose y are multiplied by `factor`. */
export function addScaledSeries(project: Project, factor: number): Project {
  const { content } = project;
  const points = content.series[0].points.map((point) => ({ ...point, y: factor * point.y }));
  const series = [...content.series, { ...createSeries("series-2", content.series), points }];
  return { ...project, content: { ...content, series } };
}

/** Returns `count` pairs of `getY` over `start`..`end`, with repeatable noise of `noiseLevel`. */
export function samplePairs(
  count: number,
  [start, end]: readonly [number, number],
  getY: (x: number) => number,
  noiseLevel = 0,
): [number, number][] {
  return Array.from({ length: count }, (_, index) => {
    const x = start + ((end - start) * index) / (count - 1);
    const noise = (Math.sin(12.9898 * (index + 1)) * 43758.5453) % 1;
    return [x, getY(x) + noiseLevel * noise];
  });
}
