import { useEffect, useState } from "react";

import { getTracedTolerance } from "@/fit-results/tracedTolerance";
import { findSimplestWithinTolerance } from "@/fitting/deviation";
import type { FitResult } from "@/fitting/types";
import { getFitData } from "@/projects/fits/fitDataCache";
import type { FitListEntry } from "@/projects/fits/fitList";
import { useProject, useSession } from "@/projects/hooks/useSession";
import type { Series } from "@/projects/types";
import { runTask, TaskCancelledError } from "@/tasks/runTask";

/**
 * Returns the simplest current fit that stays within the width of a traced line, or null if none
 * does. Returns undefined until that is known, while `isPaused`, and for a series that is not traced.
 */
export function useSimplestTracedFit(
  series: Series,
  entries: readonly FitListEntry[],
  isPaused: boolean,
): FitResult | null | undefined {
  const { fitDataCache } = useSession();
  const { content } = useProject();
  const [search, setSearch] = useState<{ entries: typeof entries; fit: FitResult | null }>();

  useEffect(() => {
    const fits = entries.filter(({ rank }) => rank !== null).map(({ fit }) => fit);
    if (isPaused || series.tracedLineWidth === null || fits.length === 0) return;
    const data = getFitData(fitDataCache, content, series);
    const tolerance = getTracedTolerance(content, series, data.weighting);
    if (tolerance === null) return;
    const controller = new AbortController();
    runTask(findSimplestWithinTolerance(fits, data, tolerance), { signal: controller.signal }).then(
      (fit) => setSearch({ entries, fit }),
      (error) => {
        if (!(error instanceof TaskCancelledError)) throw error;
      },
    );
    return () => controller.abort();
  }, [content, entries, fitDataCache, isPaused, series]);

  return search?.entries === entries ? search.fit : undefined;
}
