/**
 * Finds every position that a template may occupy. A coarse search tests sparse probes at whole
 * pixels and stops at the first ones without ink. Each local maximum is then aligned and scored.
 */
import type { PlotInk } from "@/detection/series/ink/extractInk";
import { getPixelCentre, type InkMap } from "@/detection/series/ink/inkMap";
import type { MarkerTemplate } from "@/detection/series/markers/markerTemplate";
import { alignTemplate, type MarkerMatch, scoreMatch } from "@/detection/series/markers/scoreMatch";
import { processItems } from "@/detection/series/processItems";
import type { Task } from "@/tasks/task";

/** A core probe fails below this share of its value. */
const MIN_PROBE_RATIO = 0.35;
const MAX_FAILED_PROBES = 2;
/** The share of the core probes that must be on ink that was not erased. A grid line can
 * stand in for a whole bar of a plus, so shapes of bars need more. */
const MIN_VISIBLE_SHARE = { outline: 0.2, bars: 0.7 };
const VISIBLE_WEIGHT = 0.3;
const MIN_COARSE_SCORE = 0.2;
const MAX_CANDIDATE_COUNT = 3000;

function computeCoarseScore(
  { data, unerased }: InkMap,
  centre: number,
  template: MarkerTemplate,
): number {
  const { coreProbes, haloProbes, peak } = template;
  let failedCount = 0;
  let visibleCount = 0;
  let coreSum = 0;
  for (let step = 0; step < coreProbes.length; step++) {
    const probe = coreProbes[step];
    const index = centre + probe.offset;
    const ratio = unerased[index] / probe.value;
    if (!(ratio >= MIN_PROBE_RATIO) && ++failedCount > MAX_FAILED_PROBES) return 0;
    coreSum += ratio < 1 ? ratio : 1;
    if (data[index] > 0) visibleCount++;
  }
  const visibleShare = visibleCount / coreProbes.length;
  if (visibleShare < MIN_VISIBLE_SHARE[template.model.shape.bars ? "bars" : "outline"]) return 0;
  let haloSum = 0;
  for (let step = 0; step < haloProbes.length; step++) {
    const probe = haloProbes[step];
    const ratio = (data[centre + probe.offset] - probe.value) / peak;
    if (ratio > 0) haloSum += ratio < 1 ? ratio : 1;
  }
  const shortfall = 1 - coreSum / coreProbes.length;
  return 1 - 2 * shortfall - haloSum / haloProbes.length - VISIBLE_WEIGHT * (1 - visibleShare);
}

function* findCandidates({ ink, mask }: PlotInk, template: MarkerTemplate): Task<number[]> {
  const { width } = ink;
  const scores = new Map<number, number>();
  yield* processItems(mask.pixels, 512, (index) => {
    const centre = index - template.anchorOffset;
    const score = computeCoarseScore(ink, centre, template);
    if (score >= MIN_COARSE_SCORE) scores.set(centre, score);
  });
  const offsets = [1, width - 1, width, width + 1];
  const maxima: number[] = [];
  yield* processItems([...scores], 1024, ([index, score]) => {
    const isMaximum = offsets.every(
      (offset) =>
        score >= (scores.get(index + offset) ?? 0) && score > (scores.get(index - offset) ?? 0),
    );
    if (isMaximum && maxima.length < MAX_CANDIDATE_COUNT) maxima.push(index);
  });
  return maxima;
}

/** Returns the possible positions of `template`. They may overlap, and may belong to another one. */
export function* matchTemplate(plot: PlotInk, template: MarkerTemplate): Task<MarkerMatch[]> {
  const { ink } = plot;
  const matches: MarkerMatch[] = [];
  yield* processItems(yield* findCandidates(plot, template), 2, (index) => {
    const start = getPixelCentre(ink, index);
    matches.push(scoreMatch(ink, template, alignTemplate(ink, template, start)));
  });
  return matches;
}
