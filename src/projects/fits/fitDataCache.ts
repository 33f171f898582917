import { computeDataHash, prepareFitData } from "@/fitting/fitData";
import type { FitData, Weighting } from "@/fitting/types";
import { getWeighting, selectFitPoints } from "@/projects/fits/fitSelection";
import type { ProjectContent, SavedFit, Series } from "@/projects/types";

interface CacheEntry {
  readonly weighting: Weighting;
  readonly x: Float64Array;
  readonly y: Float64Array;
  dataHash?: string;
  sortedData?: FitData;
}

/** A series is immutable, so an entry is valid for as long as its key and weighting are. */
export type FitDataCache = WeakMap<Series, CacheEntry>;

function getEntry(cache: FitDataCache, content: ProjectContent, series: Series): CacheEntry {
  const weighting = getWeighting(content, series);
  const cachedEntry = cache.get(series);
  if (cachedEntry?.weighting === weighting) return cachedEntry;
  const entry = { weighting, ...selectFitPoints(series) };
  cache.set(series, entry);
  return entry;
}

/** Returns the fitted points in series order, without the cost of sorting or hashing them. */
export function getFitPoints(cache: FitDataCache, content: ProjectContent, series: Series) {
  const { x, y, weighting } = getEntry(cache, content, series);
  return { x, y, weighting };
}

export function getDataHash(cache: FitDataCache, content: ProjectContent, series: Series): string {
  const entry = getEntry(cache, content, series);
  entry.dataHash ??= computeDataHash(entry.x, entry.y, entry.weighting);
  return entry.dataHash;
}

export function getFitData(cache: FitDataCache, content: ProjectContent, series: Series): FitData {
  const entry = getEntry(cache, content, series);
  entry.sortedData ??= prepareFitData(entry.x, entry.y, entry.weighting);
  entry.dataHash = entry.sortedData.dataHash;
  return entry.sortedData;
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
