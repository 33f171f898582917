import { useEffect, useState } from "react";

import { getTracedTolerance } from "@/fit-results/tracedTolerance";
import { findModel } from "@/fitting/catalog";
import { findSimplestWithinTolerance } from "@/fitting/deviation";
import type { FitResult } from "@/fitting/types";
import { loadFitData, type FitDataCache } from "@/projects/fits/fitDataCache";
import { useProject, useSession } from "@/projects/hooks/useSession";
import type { Project, Series } from "@/projects/types";
import { runTask, TaskCancelledError } from "@/tasks/runTask";
import type { Task } from "@/tasks/task";

type SimplestFit = FitResult | null | undefined;

function* findSimplestFit(
  cache: FitDataCache,
  { content, fits }: Project,
  series: Series,
): Task<SimplestFit> {
  const data = yield* loadFitData(cache, content, series);
  const tolerance = getTracedTolerance(content, series, data.weighting);
  const results = fits
    .filter(({ seriesId, dataHash }) => seriesId === series.id && dataHash === data.dataHash)
    .map(({ result }) => result)
    .filter(({ curve, modelId }) => curve && findModel(modelId));
  if (tolerance === null || results.length === 0) return undefined;
  return yield* findSimplestWithinTolerance(results, data, tolerance);
}

/**
 * Returns the simplest current fit that stays within the width of a traced line, or null if none
 * does. Returns undefined until that is known, while `isPaused`, and for a series that is not traced.
 */
export function useSimplestTracedFit(series: Series, isPaused: boolean): SimplestFit {
  const { fitDataCache } = useSession();
  const project = useProject();
  const [search, setSearch] = useState<{ project: Project; series: Series; fit: SimplestFit }>();

  useEffect(() => {
    if (isPaused || series.tracedLineWidth === null) return;
    const controller = new AbortController();
    runTask(findSimplestFit(fitDataCache, project, series), { signal: controller.signal }).then(
      (fit) => setSearch({ project, series, fit }),
      (error) => {
        if (!(error instanceof TaskCancelledError)) throw error;
      },
    );
    return () => controller.abort();
  }, [fitDataCache, isPaused, project, series]);

  return search?.project === project && search.series === series ? search.fit : undefined;
}
