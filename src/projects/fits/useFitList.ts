import type { RankingMetric } from "@/fitting/types";
import { getDataHash } from "@/projects/fits/fitDataCache";
import { listFits, type FitListEntry } from "@/projects/fits/fitList";
import { useProject, useSession } from "@/projects/hooks/useSession";
import type { Series } from "@/projects/types";

export function useFitList(series: Series, metric: RankingMetric = "aicc"): FitListEntry[] {
  const { fitDataCache } = useSession();
  const { content, fits } = useProject();
  const seriesFits = fits.filter((fit) => fit.seriesId === series.id);
  if (seriesFits.length === 0) return [];
  return listFits(seriesFits, getDataHash(fitDataCache, content, series), metric);
}
