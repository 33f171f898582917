/**
 * Finds filled markers deep in a cluster, where neighbours cover most of the halo that a match is
 * scored on. The known markers are erased, and the templates are matched with the ink that remains.
 */
import type { PlotInk } from "@/detection/series/ink/extractInk";
import { matchTemplate } from "@/detection/series/markers/matchTemplate";
import { getCentreIndex, type MarkerMatch } from "@/detection/series/markers/scoreMatch";
import { processItems } from "@/detection/series/processItems";
import type { Task } from "@/tasks/task";

/** Less of such a marker is visible, so it must fit more closely than others. */
const MAX_MISSING = 0.015;
const MAX_EXCESS = 0.25;
/** Ranks these matches after all that were found in the whole ink. */
const SCORE_PENALTY = 2;

export function* matchOverlappedMarkers(
  plot: PlotInk,
  markers: readonly MarkerMatch[],
): Task<MarkerMatch[]> {
  const { ink } = plot;
  const filled = markers.filter(({ template }) => template.isFilled && template.isResolved);
  if (!filled.some(({ excess }) => excess > MAX_EXCESS)) return [];

  const data = ink.data.slice();
  yield* processItems(markers, 16, (marker) => {
    const centre = getCentreIndex(ink, marker);
    for (const offset of marker.template.footprint) data[centre + offset] = 0;
  });
  const matches: MarkerMatch[] = [];
  for (const template of new Set(filled.map((marker) => marker.template))) {
    for (const match of yield* matchTemplate({ ...plot, ink: { ...ink, data } }, template)) {
      if (match.missing > MAX_MISSING || match.excess > MAX_EXCESS) continue;
      matches.push({ ...match, score: match.score - SCORE_PENALTY });
    }
  }
  return matches;
}
