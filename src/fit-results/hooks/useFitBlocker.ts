import { getFitBlocker, type FitBlocker } from "@/fit-results/fitBlocker";
import { useProject, useSession } from "@/projects/hooks/useSession";
import type { Series } from "@/projects/types";

export function useFitBlocker(series: Series): FitBlocker | null {
  const { fitDataCache } = useSession();
  const { content } = useProject();
  return getFitBlocker(fitDataCache, content, series);
}
