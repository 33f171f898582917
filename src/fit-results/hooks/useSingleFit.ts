import { useSnapshot } from "valtio";

import { useFitRunStore } from "@/fit-results/hooks/useFitRun";
import { cancelSingleFit, getSingleFitKey, startSingleFit } from "@/fit-results/singleFit";
import { useProject, useSession } from "@/projects/hooks/useSession";
import type { Series } from "@/projects/types";
import { useShowToast } from "@/ui/Toast";

/** Returns the actions that fit one model to a series. An unexpected error is shown as a toast. */
export function useSingleFit() {
  const store = useFitRunStore();
  const session = useSession();
  const showToast = useShowToast();
  const { id: projectId } = useProject();
  const { singleFits } = useSnapshot(store.state, { sync: true });
  const getKey = (series: Series, modelId: string) =>
    getSingleFitKey(projectId, series.id, modelId);
  return {
    isFitting: (series: Series, modelId: string) => singleFits[getKey(series, modelId)] === true,
    cancelFit: (series: Series, modelId: string) => cancelSingleFit(store, getKey(series, modelId)),
    async startFit(series: Series, modelId: string) {
      const outcome = await startSingleFit(store, session, series, modelId);
      if (outcome === "failed") showToast("The fit stopped unexpectedly. Try again.");
      return outcome;
    },
  };
}
