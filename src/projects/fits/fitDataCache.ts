import { formatDataHash, hashPoints, sortCoordinates } from "@/fitting/fitData";
import type { FitData } from "@/fitting/types";
import { getWeighting, selectFitPoints } from "@/projects/fits/fitSelection";
import type { DataPoint, ProjectContent, SavedFit, Series } from "@/projects/types";
import { runTaskSync, type Task } from "@/tasks/task";

type Coordinates = Pick<FitData, "x" | "y">;

interface CacheEntry extends Coordinates {
  readonly minX: number | null;
  readonly maxX: number | null;
  pointsHash?: string;
  sorted?: Coordinates;
}

/** By a series' points, which are immutable. An entry is valid for one X range. */
export type FitDataCache = WeakMap<readonly DataPoint[], CacheEntry>;

function findEntry(cache: FitDataCache, { points, fitOptions }: Series): CacheEntry | undefined {
  const entry = cache.get(points);
  return entry?.minX === fitOptions.minX && entry.maxX === fitOptions.maxX ? entry : undefined;
}

function getEntry(cache: FitDataCache, series: Series): CacheEntry {
  const { minX, maxX } = series.fitOptions;
  const entry = findEntry(cache, series) ?? { minX, maxX, ...selectFitPoints(series) };
  cache.set(series.points, entry);
  return entry;
}

/** Returns the fitted points in series order, without the cost of sorting or hashing them. */
export function getFitPoints(cache: FitDataCache, content: ProjectContent, series: Series) {
  const { x, y } = getEntry(cache, series);
  return { x, y, weighting: getWeighting(content, series) };
}

export function hasDataHash(cache: FitDataCache, series: Series): boolean {
  return findEntry(cache, series)?.pointsHash !== undefined;
}

export function* loadDataHash(
  cache: FitDataCache,
  content: ProjectContent,
  series: Series,
): Task<string, never> {
  const entry = getEntry(cache, series);
  entry.pointsHash ??= yield* hashPoints(entry.x, entry.y);
  return formatDataHash(entry.pointsHash, getWeighting(content, series));
}

/** Blocks while it hashes a series that `loadDataHash` has not cached. */
export function getDataHash(cache: FitDataCache, content: ProjectContent, series: Series): string {
  return runTaskSync(loadDataHash(cache, content, series));
}

export function* loadFitData(
  cache: FitDataCache,
  content: ProjectContent,
  series: Series,
): Task<FitData, never> {
  const dataHash = yield* loadDataHash(cache, content, series);
  const entry = getEntry(cache, series);
  entry.sorted ??= yield* sortCoordinates(entry.x, entry.y);
  return { ...entry.sorted, weighting: getWeighting(content, series), dataHash };
}

/** A fit is stale when its series was deleted, or its points or fit options have changed. */
export function isFitStale(
  cache: FitDataCache,
  content: ProjectContent,
  fit: Pick<SavedFit, "seriesId" | "dataHash">,
): boolean {
  const series = content.series.find(({ id }) => id === fit.seriesId);
  return !series || getDataHash(cache, content, series) !== fit.dataHash;
}
