import { isFitStale } from "@/projects/fits/fitDataCache";
import { useProject, useSession } from "@/projects/hooks/useSession";
import type { SavedFit } from "@/projects/types";

/** Returns a predicate that tells whether a fit of the open project is stale. */
export function useFitStaleness(): (fit: SavedFit) => boolean {
  const { fitDataCache } = useSession();
  const { content } = useProject();
  return (fit) => isFitStale(fitDataCache, content, fit);
}
