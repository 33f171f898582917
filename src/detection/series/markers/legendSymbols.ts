/**
 * Tells legend symbols from data. A legend symbol has a row of text beside it, on its own centre
 * line. A series has one legend entry, so if several of its markers have text beside them, they are
 * labelled data points, and only one that lines up with another series' entry is a symbol.
 */
import type { TextRow } from "@/detection/series/ink/textRows";
import type { MarkerMatch } from "@/detection/series/markers/scoreMatch";

/** The widest gap between a symbol's centre and its label, in heights of the label. */
const MAX_LABEL_GAP = 3.5;
/** The largest vertical offset between a symbol and the middle of its label, likewise. */
const MAX_LABEL_OFFSET = 0.45;
/** With more labelled markers than this, the labels belong to the data. */
const MAX_AMBIGUOUS_COUNT = 2;
/** Entries are in one column within this many pixels, and at most so many label heights apart. */
const COLUMN_TOLERANCE = 3;
const MAX_ENTRY_SPACING = 3;

interface LabelledMarker {
  readonly marker: MarkerMatch;
  readonly row: TextRow;
  /** Lower for a closer and better centred label. */
  readonly cost: number;
}

function findLabel(marker: MarkerMatch, rows: readonly TextRow[]): LabelledMarker[] {
  const labels = rows.flatMap((row) => {
    const height = Math.max(row.bottom - row.top, marker.template.size * 0.7);
    const gap = Math.max(row.left - marker.px, marker.px - row.right) / height;
    const offset = Math.abs(marker.py - (row.top + row.bottom) / 2) / height;
    if (gap <= 0 || gap > MAX_LABEL_GAP || offset > MAX_LABEL_OFFSET) return [];
    const sideCost = marker.px > row.right ? 1 : 0;
    return [{ marker, row, cost: gap / MAX_LABEL_GAP + offset / MAX_LABEL_OFFSET + sideCost }];
  });
  return labels.sort((first, second) => first.cost - second.cost).slice(0, 1);
}

function isNextEntry(marker: MarkerMatch, { marker: symbol, row }: LabelledMarker): boolean {
  return (
    Math.abs(symbol.px - marker.px) <= COLUMN_TOLERANCE &&
    Math.abs(symbol.py - marker.py) <= (row.bottom - row.top) * MAX_ENTRY_SPACING
  );
}

/** Returns the markers of `seriesList` that are legend symbols. */
export function findLegendSymbols(
  seriesList: readonly MarkerMatch[][],
  rows: readonly TextRow[],
): Set<MarkerMatch> {
  const labelledBySeries = seriesList.map((markers) =>
    markers
      .flatMap((marker) => findLabel(marker, rows))
      .sort((first, second) => first.cost - second.cost),
  );
  const symbols = labelledBySeries.flatMap((labelled) => {
    const others = labelledBySeries.filter((other) => other !== labelled).flat();
    const aligned = labelled.find(({ marker, row }) =>
      others.some((other) => other.row !== row && isNextEntry(marker, other)),
    );
    const entry = aligned ?? (labelled.length <= MAX_AMBIGUOUS_COUNT ? labelled[0] : undefined);
    if (!entry) return [];
    // Some programs draw two or three symbols in one entry.
    return labelled.filter(
      ({ marker, row }) => row === entry.row && Math.abs(marker.py - entry.marker.py) < 1,
    );
  });
  // An entry whose label was not found is still in line with the others.
  const unlabelled = seriesList
    .filter((markers) => !symbols.some(({ marker }) => markers.includes(marker)))
    .flatMap(
      (markers) =>
        markers.find((marker) => symbols.some((symbol) => isNextEntry(marker, symbol))) ?? [],
    );
  return new Set([...symbols.map(({ marker }) => marker), ...unlabelled]);
}
