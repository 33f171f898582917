import { findModel } from "@/fitting/catalog";
import { rankFits } from "@/fitting/ranking";
import type { RankedFit, RankingMetric } from "@/fitting/types";
import type { SavedFit } from "@/projects/types";

export interface FitListEntry extends RankedFit {
  readonly savedFit: SavedFit;
  readonly isStale: boolean;
}

/** True for a current fit that was only screened. A run refines only its top fits on all points. */
export function isProvisional(entry: FitListEntry | undefined): boolean {
  return entry?.fit.status === "converged" && !entry.isStale && !entry.fit.isRefined;
}

const UNRANKED = { rank: null, deltaAicc: null, isTiedLeader: false, isSimplestLeader: false };

/**
 * Lists the fits of one series: the current ones by `metric`, then the stale ones, then those that
 * failed. Metrics of different data cannot be compared, so only current fits have a rank.
 */
export function listFits(
  seriesFits: readonly SavedFit[],
  dataHash: string,
  metric: RankingMetric,
): FitListEntry[] {
  // A project synced from a newer version of the app can hold models that this one lacks.
  const knownFits = seriesFits.filter((fit) => findModel(fit.result.modelId));
  const dataHashes = new Set([dataHash, ...knownFits.map((fit) => fit.dataHash)]);
  const entries = [...dataHashes].flatMap((groupHash) => {
    const group = knownFits.filter((fit) => fit.dataHash === groupHash);
    const isStale = groupHash !== dataHash;
    const results = group.map((savedFit) => ({ ...savedFit.result, savedFit }));
    return rankFits(results, metric).map(({ fit: { savedFit }, ...ranking }) => ({
      ...(isStale ? UNRANKED : ranking),
      fit: savedFit.result,
      savedFit,
      isStale,
    }));
  });
  return [
    ...entries.filter(({ fit }) => fit.status === "converged"),
    ...entries.filter(({ fit }) => fit.status === "failed"),
  ];
}
