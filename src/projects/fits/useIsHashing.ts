import { useEffect, useState } from "react";

import { hasDataHash, loadDataHash, type FitDataCache } from "@/projects/fits/fitDataCache";
import { useProject, useSession } from "@/projects/hooks/useSession";
import type { ProjectContent, Series } from "@/projects/types";
import { runTask, TaskCancelledError } from "@/tasks/runTask";
import type { Task } from "@/tasks/task";

/** Fewer points are hashed during a render, within a frame or two. */
const MIN_BACKGROUND_POINT_COUNT = 10_000;

function* loadDataHashes(
  cache: FitDataCache,
  content: ProjectContent,
  seriesList: readonly Series[],
): Task<void, never> {
  for (const series of seriesList) yield* loadDataHash(cache, content, series);
}

/**
 * Hashes large series that have fits in the background, and returns true until that is done.
 * Asking whether a fit is stale in the meantime would block input.
 */
export function useIsHashing(): boolean {
  const { fitDataCache } = useSession();
  const { content, fits } = useProject();
  const [hashedContent, setHashedContent] = useState<ProjectContent>();
  const pendingSeries = content.series.filter(
    (series) =>
      !hasDataHash(fitDataCache, series) && fits.some(({ seriesId }) => seriesId === series.id),
  );
  const pointCount = pendingSeries.reduce((count, { points }) => count + points.length, 0);
  const isHashing = pointCount >= MIN_BACKGROUND_POINT_COUNT && hashedContent !== content;

  useEffect(() => {
    if (!isHashing) return;
    const controller = new AbortController();
    const task = loadDataHashes(fitDataCache, content, pendingSeries);
    runTask(task, { signal: controller.signal }).then(
      () => setHashedContent(content),
      (error) => {
        if (!(error instanceof TaskCancelledError)) throw error;
      },
    );
    return () => controller.abort();
  }, [content, fitDataCache, isHashing, pendingSeries]);

  return isHashing;
}
