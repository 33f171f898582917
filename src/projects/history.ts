import type { DataPoint, ProjectContent, Series } from "@/projects/types";

export const MAX_HISTORY_DEPTH = 200;

/** Replaces `removedCount` points from `startIndex` with `insertedPoints`. */
interface PointSplice {
  readonly startIndex: number;
  readonly removedCount: number;
  readonly insertedPoints: readonly DataPoint[];
}

/**
 * Turns one content into another. It holds only the points that differ, so 200 edits of a
 * 100,000-point series do not keep 200 copies of its array.
 */
interface ContentPatch extends Omit<ProjectContent, "series"> {
  readonly series: readonly (Omit<Series, "points"> & { readonly splice: PointSplice })[];
}

export interface History {
  readonly undoStack: ContentPatch[];
  readonly redoStack: ContentPatch[];
}

export function createHistory(): History {
  return { undoStack: [], redoStack: [] };
}

export function recordEdit(history: History, before: ProjectContent, after: ProjectContent): void {
  history.undoStack.push(createPatch(after, before));
  if (history.undoStack.length > MAX_HISTORY_DEPTH) history.undoStack.shift();
  history.redoStack.length = 0;
}

/** Returns the content before the last edit, or `content` itself if there is none. */
export function undoContent(history: History, content: ProjectContent): ProjectContent {
  return transferPatch(history.undoStack, history.redoStack, content);
}

/** Returns the content after the last undone edit, or `content` itself if there is none. */
export function redoContent(history: History, content: ProjectContent): ProjectContent {
  return transferPatch(history.redoStack, history.undoStack, content);
}

function transferPatch(source: ContentPatch[], target: ContentPatch[], content: ProjectContent) {
  const patch = source.pop();
  if (!patch) return content;
  const patchedContent = applyPatch(content, patch);
  target.push(createPatch(patchedContent, content));
  return patchedContent;
}

function getSeriesPoints(content: ProjectContent, seriesId: string): readonly DataPoint[] {
  return content.series.find((series) => series.id === seriesId)?.points ?? [];
}

function createPatch(from: ProjectContent, to: ProjectContent): ContentPatch {
  return {
    ...to,
    series: to.series.map(({ points, ...series }) => ({
      ...series,
      splice: createSplice(getSeriesPoints(from, series.id), points),
    })),
  };
}

function applyPatch(from: ProjectContent, patch: ContentPatch): ProjectContent {
  return {
    ...patch,
    series: patch.series.map(({ splice, ...series }) => ({
      ...series,
      points: applySplice(getSeriesPoints(from, series.id), splice),
    })),
  };
}

export function createSplice(from: readonly DataPoint[], to: readonly DataPoint[]): PointSplice {
  const sharedLength = Math.min(from.length, to.length);
  let startIndex = from === to ? sharedLength : 0;
  while (startIndex < sharedLength && from[startIndex] === to[startIndex]) startIndex++;
  let fromEnd = from.length;
  let toEnd = to.length;
  while (fromEnd > startIndex && toEnd > startIndex && from[fromEnd - 1] === to[toEnd - 1]) {
    fromEnd--;
    toEnd--;
  }
  return {
    startIndex,
    removedCount: fromEnd - startIndex,
    insertedPoints: to.slice(startIndex, toEnd),
  };
}

function applySplice(points: readonly DataPoint[], splice: PointSplice): readonly DataPoint[] {
  const { startIndex, removedCount, insertedPoints } = splice;
  if (removedCount === 0 && insertedPoints.length === 0) return points;
  return points
    .slice(0, startIndex)
    .concat(insertedPoints, points.slice(startIndex + removedCount));
}
