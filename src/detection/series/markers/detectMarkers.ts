/**
 * Marker series: templates are learned and matched, the matches that explain the ink are selected,
 * and letters and legend symbols are removed. A template with too few clear markers is dropped, and
 * its ink is offered to the others.
 */
import { containsPixel, type PlotInk } from "@/detection/series/ink/extractInk";
import type { TextRow } from "@/detection/series/ink/textRows";
import { confirmText, isLetter } from "@/detection/series/markers/confirmText";
import { groupBySeries } from "@/detection/series/markers/groupSeries";
import { findMarkerMatches } from "@/detection/series/markers/learnTemplates";
import { findLegendSymbols } from "@/detection/series/markers/legendSymbols";
import { areContiguous } from "@/detection/series/markers/markerSpacing";
import type { MarkerTemplate } from "@/detection/series/markers/markerTemplate";
import { matchOverlappedMarkers } from "@/detection/series/markers/overlappedMarkers";
import { CLEAR_SCORE, type MarkerMatch } from "@/detection/series/markers/scoreMatch";
import { selectMarkers } from "@/detection/series/markers/selectMarkers";
import type { PixelRectangle } from "@/detection/types";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/** Without a seed, a series needs this many markers, and this share of them, to be clear. */
const MIN_CLEAR_COUNT = 3;
const MIN_CLEAR_SHARE = 0.45;
/** The largest share of a series of plus signs or crosses that may lie on the frame. */
const MAX_TICK_SHARE = 0.6;
const MIN_SEEDED_SCORE = 0.45;
/** How far outside the plot area a marker's centre may be, in pixels. */
const AREA_TOLERANCE = 4;
/** How far outside a marker's outline a seed may be, in pixels. */
const MAX_SEED_DISTANCE = 4;

export interface MarkerSeries {
  readonly template: MarkerTemplate;
  readonly markers: MarkerMatch[];
}

export function isSeedOnMarker(seed: Pixel, marker: MarkerMatch): boolean {
  return getDistance(seed, marker) <= marker.template.size / 2 + MAX_SEED_DISTANCE;
}

function isClearSeries(markers: readonly MarkerMatch[]): boolean {
  const clearCount = markers.filter(({ score }) => score >= CLEAR_SCORE).length;
  return clearCount >= Math.max(MIN_CLEAR_COUNT, markers.length * MIN_CLEAR_SHARE);
}

/** An inward tick that a curve touches, or its junction with the frame, looks like a plus sign. */
function isTickSeries(area: PixelRectangle, markers: readonly MarkerMatch[]): boolean {
  const tickCount = markers.filter(
    (marker) =>
      marker.template.model.shape.bars && !containsPixel(area, marker, -marker.template.size),
  ).length;
  return tickCount > markers.length * MAX_TICK_SHARE;
}

/** A seed supports an unclear group only if it is not on a marker of a clear one. */
function selectSupported(
  groups: readonly MarkerMatch[][],
  seeds: readonly Pixel[],
): MarkerMatch[][] {
  const clearMarkers = groups.filter(isClearSeries).flat();
  const unmatchedSeeds = seeds.filter(
    (seed) => !clearMarkers.some((marker) => isSeedOnMarker(seed, marker)),
  );
  const isSupportedBySeed = (marker: MarkerMatch) =>
    marker.score >= MIN_SEEDED_SCORE && unmatchedSeeds.some((seed) => isSeedOnMarker(seed, marker));
  return groups.filter(
    (group) => isClearSeries(group) || (group.some(isSupportedBySeed) && !areContiguous(group)),
  );
}

export function* detectMarkers(
  plot: PlotInk,
  seeds: readonly Pixel[],
  sensitivity: number,
): Task<{ seriesList: MarkerSeries[]; textRows: TextRow[] }> {
  const { ink } = plot;
  const isSeeded = (marker: MarkerMatch) => seeds.some((seed) => isSeedOnMarker(seed, marker));
  const matches = (yield* findMarkerMatches(plot, seeds, sensitivity)).filter((match) =>
    containsPixel(ink.area, match, AREA_TOLERANCE),
  );
  const provisional = yield* selectMarkers(ink, matches);
  const textRows = yield* confirmText(plot, provisional);
  const isData = (marker: MarkerMatch) => isSeeded(marker) || !isLetter(marker, textRows);
  const supported = selectSupported(yield* groupBySeries(ink, provisional.filter(isData)), seeds);
  const templates = new Set(supported.flat().map(({ template }) => template));

  const visible = yield* selectMarkers(
    ink,
    matches.filter((match) => templates.has(match.template) && isData(match)),
  );
  const overlapped = (yield* matchOverlappedMarkers(plot, visible)).filter(isData);
  const markers =
    overlapped.length > 0 ? yield* selectMarkers(ink, [...visible, ...overlapped]) : visible;
  const groups = yield* groupBySeries(ink, markers);
  const symbols = findLegendSymbols(groups, textRows);
  const seriesList = groups
    .map((group) => group.filter((marker) => isSeeded(marker) || !symbols.has(marker)))
    .filter(
      (group) =>
        (group.length >= MIN_CLEAR_COUNT && !isTickSeries(ink.area, group)) || group.some(isSeeded),
    )
    .map((group) => ({ template: group[0].template, markers: group }));
  // A dropped template may have matched letters, which would be traced as a curve if not text.
  const keptMarkers = seriesList.flatMap((series) => series.markers);
  return { seriesList, textRows: yield* confirmText(plot, keptMarkers) };
}
