/**
 * Learns one template for each kind of marker. Sites are visited from the most repeated to the
 * least, and then those that the user pointed at. A site that no template explains yet gets a model of
 * its own, which is kept if it fits the site closely and is matched across the plot at once.
 */
import { containsPixel, type PlotInk } from "@/detection/series/ink/extractInk";
import { fitMarkerModel } from "@/detection/series/markers/fitMarkerModel";
import {
  findMarkerSites,
  groupSites,
  type MarkerSite,
} from "@/detection/series/markers/markerSites";
import { createTemplate } from "@/detection/series/markers/markerTemplate";
import { matchTemplate } from "@/detection/series/markers/matchTemplate";
import { CLEAR_SCORE, type MarkerMatch, scoreMatch } from "@/detection/series/markers/scoreMatch";
import { isPlausible } from "@/detection/series/markers/selectMarkers";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/** Letters repeat too, but a run of markers with error bars can be taken for text. */
const MIN_REPEAT_COUNT = { outsideText: 2, inText: 7 };
const MAX_CLEAR_CLUTTER = 0.06;
/** Bounds on the work, beyond which only seeds are visited. */
const MAX_FIT_COUNT = 14;
const MAX_COMPARED_PIXEL_COUNT = 1_000_000;
/** A site whose model has fewer matches counts as a failure of its group. */
const MIN_MATCH_COUNT = 3;
const MAX_FAILURES_PER_GROUP = 2;
/** Limits on how a model may differ from the site that it was fitted to. */
const EXAMPLE_LIMITS = { missing: 0.04, excess: 0.3, filledMismatch: 0.08, strokedMismatch: 0.14 };
const MAX_ISOLATED_EXCESS = 0.07;
/** The user vouches for a seeded site, so its limits are this many times as wide. */
const SEED_TOLERANCE = 1.6;
/** A match explains a site if it is this good, or if its only fault is neighbouring ink. */
const EXPLAINING_LIMITS = { tintDistance: 0.25, mismatch: 0.05, excess: 0.12 };
/** Distances from a match, in its sizes. A site that only overlaps a match is a part of it. */
const SITE_DISTANCE = { centred: 0.25, overlapping: 0.6 };
/** A seed selects the sites within this many pixels of their outline. */
const MAX_SEED_DISTANCE = 4;

function explainsSite(match: MarkerMatch, site: MarkerSite): boolean {
  const { size } = match.template;
  if (
    Math.abs(match.px - site.px) > size ||
    getDistance(match, site) > size * SITE_DISTANCE.overlapping
  )
    return false;
  const isOverlap = getDistance(match, site) > size * SITE_DISTANCE.centred;
  return (
    isOverlap ||
    (match.tintDistance <= EXPLAINING_LIMITS.tintDistance &&
      match.mismatch <=
        match.template.exampleMismatch + EXPLAINING_LIMITS.mismatch + site.clutter / 2 &&
      match.excess <= EXPLAINING_LIMITS.excess + site.clutter * 2)
  );
}

function isClearMatchAt(match: MarkerMatch, site: MarkerSite): boolean {
  return match.score >= CLEAR_SCORE && getDistance(match, site) <= match.template.size / 2;
}

/** Returns the matches of the template that `site` is an example of, or none if it is no marker. */
function* matchExample(plot: PlotInk, site: MarkerSite, tolerance: number): Task<MarkerMatch[]> {
  const model = yield* fitMarkerModel(plot.ink, site);
  const template = createTemplate(model, site.tint, plot.ink.width);
  yield;
  if (template.coreProbes.length === 0) return [];
  const { missing, excess, mismatch } = scoreMatch(plot.ink, template, model);

  const isMarker =
    missing / tolerance <= EXAMPLE_LIMITS.missing &&
    excess / tolerance <= (template.isResolved ? EXAMPLE_LIMITS.excess : MAX_ISOLATED_EXCESS) &&
    mismatch / tolerance <=
      EXAMPLE_LIMITS[
        model.strokeWidth > 0 || model.shape.isStar ? "strokedMismatch" : "filledMismatch"
      ];
  return isMarker ? yield* matchTemplate(plot, { ...template, exampleMismatch: mismatch }) : [];
}

/** Returns the plausible matches of all templates. Several may claim the same marker. */
export function* findMarkerMatches(
  plot: PlotInk,

  seeds: readonly Pixel[],
  sensitivity: number,
): Task<MarkerMatch[]> {
  const sites = yield* findMarkerSites(plot);

  const seedGroups = seeds.map((seed) =>
    sites
      .filter((site) => getDistance(site, seed) <= site.radius + MAX_SEED_DISTANCE)
      .sort((first, second) => second.radius - first.radius),
  );
  const isOutsideText = (site: MarkerSite) =>
    !plot.possibleTextRows.some((row) => containsPixel(row, site));
  const groups = yield* groupSites(sites);
  const isRepeated = (group: MarkerSite[]) =>
    group.length >= MIN_REPEAT_COUNT.inText ||
    group.filter(isOutsideText).length >= MIN_REPEAT_COUNT.outsideText;
  // A legend symbol may be the only clear example of its series.
  const isClear = ([site]: MarkerSite[]) =>
    site.clutter <= MAX_CLEAR_CLUTTER && isOutsideText(site);
  // An error bar through the outline of a marker forms junctions, so those are visited last.
  const isJunctionGroup = ([site]: MarkerSite[]) => Number(site.kind === "junction");
  const repeatedGroups = groups
    .filter((group) => isRepeated(group) || isClear(group))
    .sort((first, second) => isJunctionGroup(first) - isJunctionGroup(second));

  let matches: MarkerMatch[] = [];
  let fitCount = 0;
  let comparedPixelCount = 0;
  for (const group of [...repeatedGroups, ...seedGroups.filter(({ length }) => length > 0)]) {
    const isSeeded = seedGroups.includes(group);
    let failureCount = 0;
    // Only the largest site at a seed may correct a match, since the others are parts of it.
    const isMatched = isSeeded && matches.some((match) => isClearMatchAt(match, group[0]));
    for (const site of isMatched ? group.slice(0, 1) : group) {
      const isOverBudget =
        fitCount >= MAX_FIT_COUNT || comparedPixelCount >= MAX_COMPARED_PIXEL_COUNT;
      if (failureCount >= MAX_FAILURES_PER_GROUP || (isOverBudget && !isSeeded)) break;
      yield;
      if (matches.some((match) => explainsSite(match, site))) continue;
      fitCount++;
      const candidates = yield* matchExample(
        plot,
        site,
        isSeeded && !isMatched ? SEED_TOLERANCE : 1,
      );
      for (const { template } of candidates) comparedPixelCount += template.body.length;
      if (candidates.length > 0) comparedPixelCount += plot.mask.pixels.length;
      const found = candidates.filter((match) => isPlausible(match, sensitivity));
      if (found.length < MIN_MATCH_COUNT) failureCount++;
      matches = matches.concat(found);
    }
  }
  return matches;
}
