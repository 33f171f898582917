import { useSnapshot } from "valtio";

import { cancelFitRun, startFitRun, type FitRunStore } from "@/fit-results/fitRunStore";
import { refitStaleFits } from "@/fit-results/staleFits";
import { useProject, useSession } from "@/projects/hooks/useSession";
import type { Series } from "@/projects/types";
import { createRequiredContext } from "@/services/createRequiredContext";

export const [FitRunStoreContext, useFitRunStore] =
  createRequiredContext<FitRunStore>("FitRunStoreContext");

/** Returns the open project's run, if it has one, and the actions that start and cancel it. */
export function useFitRun() {
  const store = useFitRunStore();
  const session = useSession();
  const { id } = useProject();
  const { runs, failures } = useSnapshot(store.state, { sync: true });
  return {
    run: runs[id],
    hasFailed: failures[id] === true,
    startRun: (series: Series, modelIds: readonly string[]) =>
      startFitRun(store, session, series, modelIds),
    refitStale: (firstSeries: Series) => refitStaleFits(store, session, firstSeries.id),
    cancelRun: () => cancelFitRun(store, session),
  };
}
