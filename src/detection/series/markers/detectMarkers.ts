/**
 * Marker series: templates are learned and matched, the matches that explain the ink are selected,
 * and letters and legend symbols are removed. A template with too few clear markers is dropped, and
 * its ink is offered to the others.
 */
import type { Component } from "@/detection/image/components";
import { containsPixel, type PlotInk } from "@/detection/series/ink/extractInk";
import { listComponentPixels } from "@/detection/series/ink/inkMask";
import { findTextRows, type TextRow } from "@/detection/series/ink/textRows";
import { groupBySeries } from "@/detection/series/markers/groupSeries";
import { findMarkerMatches } from "@/detection/series/markers/learnTemplates";
import { findLegendSymbols } from "@/detection/series/markers/legendSymbols";
import type { MarkerTemplate } from "@/detection/series/markers/markerTemplate";
import { matchOverlappedMarkers } from "@/detection/series/markers/overlappedMarkers";
import type { MarkerMatch } from "@/detection/series/markers/scoreMatch";
import { addCoverage, selectMarkers } from "@/detection/series/markers/selectMarkers";
import { processItems } from "@/detection/series/processItems";
import { getDistance } from "@/detection/series/vectors";
import type { Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/** A series needs this many markers with at least `CLEAR_SCORE`, unless the user pointed at it. */
const MIN_CLEAR_COUNT = 3;
const MIN_CLEAR_SHARE = 0.45;
const CLEAR_SCORE = 0.6;
/** A component with a larger share of its pixels under markers is not a glyph. */
const MAX_GLYPH_COVERAGE = 0.7;
/** A row with a larger share under markers is a run of markers with error bars. */
const MAX_TEXT_COVERAGE = 0.3;
/** How far outside the plot area a marker's centre may be, in pixels. */
const AREA_TOLERANCE = 4;

export interface MarkerSeries {
  readonly template: MarkerTemplate;
  readonly markers: MarkerMatch[];
  readonly isSeeded: boolean;
}

/** Returns the rows of text, judged on the components that `markers` do not cover. */
function* findText({ ink, mask }: PlotInk, markers: readonly MarkerMatch[]): Task<TextRow[]> {
  const coverage = new Uint8Array(ink.data.length);
  yield* processItems(markers, 32, (marker) => addCoverage(coverage, ink, marker, 1));
  const coveredAreas = new Map<Component, number>();
  yield* processItems(mask.components, 8, (component) => {
    const covered = listComponentPixels(component, ink.width).filter(
      (index) => coverage[index] > 0,
    );
    if (covered.length <= component.area * MAX_GLYPH_COVERAGE)
      coveredAreas.set(component, covered.length);
  });
  const rows = yield* findTextRows(ink, [...coveredAreas.keys()]);
  return rows.filter(({ components }) => {
    const area = components.reduce((sum, component) => sum + component.area, 0);
    const coveredArea = components.reduce(
      (sum, component) => sum + (coveredAreas.get(component) ?? 0),
      0,
    );
    return coveredArea <= area * MAX_TEXT_COVERAGE;
  });
}

function isLetter(marker: MarkerMatch, rows: readonly TextRow[]): boolean {
  return rows.some((row) => {
    const reach = marker.template.size * 0.8;
    return containsPixel({ ...row, left: row.left - reach, right: row.right + reach }, marker);
  });
}

export function* detectMarkers(
  plot: PlotInk,
  seeds: readonly Pixel[],
  sensitivity: number,
): Task<{ seriesList: MarkerSeries[]; textRows: TextRow[] }> {
  const { ink } = plot;
  const isSeeded = (marker: MarkerMatch) =>
    seeds.some((seed) => getDistance(seed, marker) <= marker.template.size * 0.6 + 2);
  const isSeries = (markers: MarkerMatch[]) =>
    markers.some(isSeeded) ||
    markers.filter(({ score }) => score >= CLEAR_SCORE).length >=
      Math.max(MIN_CLEAR_COUNT, markers.length * MIN_CLEAR_SHARE);

  const matches = (yield* findMarkerMatches(plot, seeds, sensitivity)).filter((match) =>
    containsPixel(ink.area, match, AREA_TOLERANCE),
  );
  const provisional = yield* selectMarkers(ink, matches);
  const textRows = yield* findText(plot, provisional);
  const isData = (marker: MarkerMatch) => isSeeded(marker) || !isLetter(marker, textRows);
  const supported = (yield* groupBySeries(ink, provisional.filter(isData))).filter(isSeries);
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
    .map((group) => group.filter((marker) => !symbols.has(marker)))
    .filter((group) => group.length >= MIN_CLEAR_COUNT || group.some(isSeeded))
    .map((group) => ({
      template: group[0].template,
      markers: group,
      isSeeded: group.some(isSeeded),
    }));
  return { seriesList, textRows };
}
