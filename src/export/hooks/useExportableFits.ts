import { getModel } from "@/fitting/catalog";
import { getDataHash } from "@/projects/fits/fitDataCache";
import { listFits } from "@/projects/fits/fitList";
import { getFitKey } from "@/projects/fits/savedFits";
import { useProject, useSession } from "@/projects/hooks/useSession";
import type { SavedFit } from "@/projects/types";

export interface ExportableFit {
  readonly key: string;
  /** The model's name, after the series' name if the project has several series. */
  readonly name: string;
  readonly savedFit: SavedFit;
  readonly isStale: boolean;
}

/** Returns the converged fits of every series, the best first and the stale ones last. */
export function useExportableFits(): ExportableFit[] {
  const { fitDataCache } = useSession();
  const { content, fits } = useProject();
  return content.series.flatMap((series) => {
    const seriesFits = fits.filter((fit) => fit.seriesId === series.id && fit.result.curve);
    if (seriesFits.length === 0) return [];
    const prefix = content.series.length > 1 ? `${series.name}, ` : "";
    const entries = listFits(seriesFits, getDataHash(fitDataCache, content, series), "aicc");
    return entries.map(({ fit, savedFit, isStale }) => ({
      key: getFitKey(savedFit),
      name: prefix + getModel(fit.modelId).name,
      savedFit,
      isStale,
    }));
  });
}
