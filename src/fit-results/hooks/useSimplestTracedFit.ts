import { useEffect, useState } from "react";

import { getTracedTolerance } from "@/fit-results/tracedTolerance";
import { findModel } from "@/fitting/catalog";
import { findSimplestWithinTolerance } from "@/fitting/deviation";
import type { FitResult } from "@/fitting/types";
import { getFitData } from "@/projects/fits/fitDataCache";
import { useProject, useSession } from "@/projects/hooks/useSession";
import type { Project, Series } from "@/projects/types";
import { runTask, TaskCancelledError } from "@/tasks/runTask";

/**
 * Returns the simplest current fit that stays within the width of a traced line, or null if none
 * does. Returns undefined until that is known, while `isPaused`, and for a series that is not traced.
 */
export function useSimplestTracedFit(
  series: Series,
  isPaused: boolean,
): FitResult | null | undefined {
  const { fitDataCache } = useSession();
  const project = useProject();
  const [search, setSearch] = useState<{
    project: Project;
    series: Series;
    fit: FitResult | null;
  }>();

  useEffect(() => {
    if (isPaused || series.tracedLineWidth === null) return;
    const data = getFitData(fitDataCache, project.content, series);
    const tolerance = getTracedTolerance(project.content, series, data.weighting);
    const fits = project.fits
      .filter(({ seriesId, dataHash }) => seriesId === series.id && dataHash === data.dataHash)
      .map(({ result }) => result)
      .filter(({ curve, modelId }) => curve && findModel(modelId));
    if (tolerance === null || fits.length === 0) return;
    const controller = new AbortController();
    runTask(findSimplestWithinTolerance(fits, data, tolerance), { signal: controller.signal }).then(
      (fit) => setSearch({ project, series, fit }),
      (error) => {
        if (!(error instanceof TaskCancelledError)) throw error;
      },
    );
    return () => controller.abort();
  }, [fitDataCache, isPaused, project, series]);

  return search?.project === project && search.series === series ? search.fit : undefined;
}
