/**
 * Chooses the matches that together explain the ink. Matches are taken from the best score down, and
 * one is kept only if enough of its body is ink of its own tint that no earlier one covers. Matches
 * that later ones make redundant are dropped, and those that overlap are aligned again on the part
 * of their edge that is visible.
 */
import { getTintDistance, measureTint } from "@/detection/series/ink/inkColor";
import type { InkMap } from "@/detection/series/ink/inkMap";
import {
  alignTemplate,
  getCentreIndex,
  type MarkerMatch,
} from "@/detection/series/markers/scoreMatch";
import { processItems } from "@/detection/series/processItems";
import { getDistance } from "@/geometry/pixels";
import type { Task } from "@/tasks/task";

/** The share of its ink that a match may lack, at sensitivity 0 and 1. */
const MAX_MISSING = { insensitive: 0.03, sensitive: 0.13 };
const MAX_EXCESS = { resolved: 0.62, unresolved: 0.3 };
/** The share of a marker's body that no other marker may cover. */
const MIN_EXCLUSIVE_SHARE = { usual: 0.15, doubtful: 0.42 };
/** A worse match of strokes is doubtful, because a passing line could supply a part of it. */
const MIN_TRUSTED_SCORE = 0.55;
const MAX_TINT_DISTANCE = 0.45;
/** Markers that are closer than this share of their size are one marker. */
const MIN_SEPARATION_RATIO = 0.28;

/** Adds `change` to the count of markers that cover each pixel of `match`, with its blurred rim. */
export function addCoverage(coverage: Uint8Array, ink: InkMap, match: MarkerMatch, change: number) {
  const centre = getCentreIndex(ink, match);
  const { footprint } = match.template;
  for (let step = 0; step < footprint.length; step++) coverage[centre + footprint[step]] += change;
}

/** Tells whether enough of `match` is ink of its tint that at most `maxCount` markers cover. */
function hasExclusiveInk(coverage: Uint8Array, ink: InkMap, match: MarkerMatch, maxCount: number) {
  const centre = getCentreIndex(ink, match);
  const { body, tint, isFilled } = match.template;
  const exclusive: number[] = [];
  for (let step = 0; step < body.length; step++) {
    const index = centre + body[step].offset;
    if (coverage[index] <= maxCount && ink.data[index] > body[step].value / 2)
      exclusive.push(index);
  }
  return (
    exclusive.length >=
      body.length *
        MIN_EXCLUSIVE_SHARE[isFilled || match.score >= MIN_TRUSTED_SCORE ? "usual" : "doubtful"] &&
    getTintDistance(tint, measureTint(ink, exclusive)) <= MAX_TINT_DISTANCE
  );
}

export function isPlausible(
  { missing, excess, score, template }: MarkerMatch,
  sensitivity: number,
): boolean {
  const { insensitive, sensitive } = MAX_MISSING;
  return (
    score > 0 &&
    missing <= insensitive + (sensitive - insensitive) * sensitivity &&
    excess <= MAX_EXCESS[template.isResolved ? "resolved" : "unresolved"]
  );
}

function realignMarker(coverage: Uint8Array, ink: InkMap, match: MarkerMatch): MarkerMatch {
  const centre = getCentreIndex(ink, match);
  const { edge } = match.template;
  addCoverage(coverage, ink, match, -1);
  const visible = edge.filter(({ offset }) => coverage[centre + offset] === 0);
  addCoverage(coverage, ink, match, 1);
  if (visible.length === edge.length || visible.length < edge.length / 4) return match;
  return { ...match, ...alignTemplate(ink, match.template, match, visible) };
}

export function* selectMarkers(ink: InkMap, matches: readonly MarkerMatch[]): Task<MarkerMatch[]> {
  const coverage = new Uint8Array(ink.data.length);
  const accepted: MarkerMatch[] = [];
  const ranked = [...matches].sort((first, second) => second.score - first.score);
  yield* processItems(ranked, 8, (match) => {
    if (!hasExclusiveInk(coverage, ink, match, 0)) return;
    const minSeparation = match.template.size * MIN_SEPARATION_RATIO;
    const isDuplicate = (other: MarkerMatch) =>
      Math.abs(other.px - match.px) < minSeparation && getDistance(other, match) < minSeparation;
    if (accepted.some(isDuplicate)) return;
    addCoverage(coverage, ink, match, 1);
    accepted.push(match);
  });

  const necessary: MarkerMatch[] = [];
  yield* processItems(accepted.reverse(), 8, (match) => {
    if (hasExclusiveInk(coverage, ink, match, 1)) necessary.push(match);
    else addCoverage(coverage, ink, match, -1);
  });
  const markers: MarkerMatch[] = [];
  yield* processItems(necessary, 4, (match) => markers.push(realignMarker(coverage, ink, match)));
  return markers;
}
