/**
 * Groups markers into series. Shadows, compression and overlap make markers of one series differ, so
 * it may have been learned more than once. A template joins a more common one if that one explains
 * its markers almost as well, which judges shape, size, tint and strength at once.
 */
import { getMedian } from "@/detection/image/statistics";
import type { InkMap } from "@/detection/series/ink/inkMap";
import type { MarkerTemplate } from "@/detection/series/markers/markerTemplate";
import { type MarkerMatch, scoreMatch } from "@/detection/series/markers/scoreMatch";
import { sampleEvenly } from "@/detection/series/vectors";
import type { Task } from "@/tasks/task";

const MAX_SCORE_LOSS = 0.12;
const MAX_SAMPLE_COUNT = 9;

function getScoreLoss(
  ink: InkMap,
  markers: readonly MarkerMatch[],
  template: MarkerTemplate,
): number {
  const losses = sampleEvenly(markers, MAX_SAMPLE_COUNT).map(
    (marker) =>
      scoreMatch(ink, marker.template, marker).score - scoreMatch(ink, template, marker).score,
  );
  return getMedian(losses);
}

/** The first marker of each group has the group's most common template. */
export function* groupBySeries(
  ink: InkMap,
  markers: readonly MarkerMatch[],
): Task<MarkerMatch[][]> {
  const byTemplate = [...new Set(markers.map(({ template }) => template))]
    .map((template) => markers.filter((marker) => marker.template === template))
    .sort((first, second) => second.length - first.length);
  const groups: MarkerMatch[][] = [];
  for (const members of byTemplate) {
    let bestIndex = groups.length;
    let leastLoss = MAX_SCORE_LOSS;
    for (const [index, [{ template }]] of groups.entries()) {
      const loss = getScoreLoss(ink, members, template);
      if (loss < leastLoss) [bestIndex, leastLoss] = [index, loss];
      yield;
    }
    groups[bestIndex] = [...(groups[bestIndex] ?? []), ...members];
  }
  return groups;
}
