/**
 * Settles whether ink is text or markers. A letter may match a template, as "o" does, and a run of
 * markers with error bars may look like a word. Ink is text where the templates that also occur away
 * from text explain little of it.
 */
import type { Component } from "@/detection/image/components";
import { containsPixel, type PlotInk } from "@/detection/series/ink/extractInk";
import { listComponentPixels } from "@/detection/series/ink/inkMask";
import { findTextRows, type TextRow } from "@/detection/series/ink/textRows";
import type { MarkerTemplate } from "@/detection/series/markers/markerTemplate";
import type { MarkerMatch } from "@/detection/series/markers/scoreMatch";
import { addCoverage } from "@/detection/series/markers/selectMarkers";
import { processItems } from "@/detection/series/processItems";
import type { Task } from "@/tasks/task";

/** A worse match may be any part of a letter, so it is no evidence against text. */
const MIN_EVIDENCE_SCORE = 0.5;
/** A template is not a letter if it has this many markers away from text, or so many in all. */
const MIN_MARKER_COUNT = { outsideText: 2, total: 12 };
/** An unresolved dot matches every stroke of small text, so this share must lie away from it. */
const MIN_UNRESOLVED_OUTSIDE_SHARE = 0.5;
/** The largest share of a glyph, and of a row of text, that markers may cover. */
const MAX_GLYPH_COVERAGE = 0.7;
const MAX_ROW_COVERAGE = 0.3;
/** A marker within this many of its sizes from the end of a row is its first or last letter. */
const MAX_LETTER_DISTANCE = 0.8;

/** No letter is a filled shape, apart from a dot. */
function isSolidShape({ isFilled, isResolved, model }: MarkerTemplate): boolean {
  return isFilled && isResolved && model.strokeWidth === 0;
}

export function isLetter(marker: MarkerMatch, rows: readonly TextRow[]): boolean {
  const maxDistance = isSolidShape(marker.template)
    ? 0
    : marker.template.size * MAX_LETTER_DISTANCE;
  return rows.some(({ left, top, right, bottom }) =>
    containsPixel({ left: left - maxDistance, top, right: right + maxDistance, bottom }, marker),
  );
}

function* selectEvidence(
  markers: readonly MarkerMatch[],
  possibleRows: readonly TextRow[],
): Task<MarkerMatch[]> {
  const clear = markers.filter(({ score }) => score >= MIN_EVIDENCE_SCORE);
  let evidence: MarkerMatch[] = [];
  for (const template of new Set(clear.map((marker) => marker.template))) {
    const members = clear.filter((marker) => marker.template === template);
    const outsideCount = members.filter((marker) => !isLetter(marker, possibleRows)).length;
    const isFrequent =
      members.length >= MIN_MARKER_COUNT.total || outsideCount >= MIN_MARKER_COUNT.outsideText;
    const mayBeStrokes =
      !template.isResolved && outsideCount < members.length * MIN_UNRESOLVED_OUTSIDE_SHARE;
    if (isSolidShape(template) || (isFrequent && !mayBeStrokes))
      evidence = evidence.concat(members);
    yield;
  }
  return evidence;
}

/** Returns the rows of text that `markers` do not explain. */
export function* confirmText(
  { ink, mask, possibleTextRows }: PlotInk,
  markers: readonly MarkerMatch[],
): Task<TextRow[]> {
  const coverage = new Uint8Array(ink.data.length);
  const evidence = yield* selectEvidence(markers, possibleTextRows);
  yield* processItems(evidence, 32, (marker) => addCoverage(coverage, ink, marker, 1));
  const coveredAreas = new Map<Component, number>();
  yield* processItems(mask.components, 4, (component) => {
    const { length } = listComponentPixels(component, ink.width).filter(
      (index) => coverage[index] > 0,
    );
    if (length <= component.area * MAX_GLYPH_COVERAGE) coveredAreas.set(component, length);
  });
  const rows = yield* findTextRows(ink, [...coveredAreas.keys()]);
  return rows.filter(({ components }) => {
    const area = components.reduce((sum, glyph) => sum + glyph.area, 0);
    const coveredArea = components.reduce((sum, glyph) => sum + (coveredAreas.get(glyph) ?? 0), 0);
    return coveredArea <= area * MAX_ROW_COVERAGE;
  });
}
