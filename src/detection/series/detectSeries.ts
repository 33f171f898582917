/**
 * Detects the marker series and curves of a plot. The stages are: rectify the plot area, extract its
 * ink, find markers, trace curves in the remaining ink, and decide which of the two are data.
 */
import { chooseStyles, mayBeDots } from "@/detection/series/chooseStyle";
import { traceCurves } from "@/detection/series/curves/traceCurves";
import { describeCurve, describeMarkers } from "@/detection/series/describeSeries";
import { extractInk, type PlotInk } from "@/detection/series/ink/extractInk";
import { smoothHairlines } from "@/detection/series/ink/hairlines";
import { getPlotSize } from "@/detection/series/ink/inkMap";
import { listComponentPixels } from "@/detection/series/ink/inkMask";
import { createPlotView } from "@/detection/series/ink/plotView";
import type { TextRow } from "@/detection/series/ink/textRows";
import {
  detectMarkers,
  isSeedOnMarker,
  type MarkerSeries,
} from "@/detection/series/markers/detectMarkers";
import { addCoverage } from "@/detection/series/markers/selectMarkers";
import { processItems } from "@/detection/series/processItems";
import type { DetectedSeries, DetectionOptions, RgbImage, SeriesStyle } from "@/detection/types";
import { applyHomography } from "@/geometry/homography";
import type { Corners } from "@/geometry/types";
import type { Task } from "@/tasks/task";

const DEFAULT_SENSITIVITY = 0.5;

export interface SeriesOptions extends DetectionOptions {
  /** Overrides the choice between markers and a curve. */
  readonly style?: SeriesStyle;
}

/** Returns a map that is nonzero under the text and the markers, which are not to be traced. */
function* mapExcludedInk(
  { ink }: PlotInk,
  textRows: TextRow[],
  seriesList: MarkerSeries[],
): Task<Uint8Array> {
  const excluded = new Uint8Array(ink.data.length);
  yield* processItems(
    textRows.flatMap((row) => row.components),
    16,
    (glyph) => {
      for (const index of listComponentPixels(glyph, ink.width)) excluded[index] = 1;
    },
  );
  const markers = seriesList.flatMap((series) => series.markers);
  yield* processItems(markers, 32, (marker) => addCoverage(excluded, ink, marker, 1));
  return excluded;
}

/**
 * Returns the series within `plotCorners`, markers first. Each of `options.seeds` marks a series
 * that must be among them, even one that is too small or faint to be proposed.
 */
export function* detectSeries(
  image: RgbImage,
  plotCorners: Corners,
  options: SeriesOptions = {},
): Task<DetectedSeries[]> {
  const { sensitivity = DEFAULT_SENSITIVITY, ignoredArea = null, style } = options;
  const view = yield* createPlotView(image, plotCorners);
  if (!view) return [];
  yield 0.2;
  const seeds = (options.seeds ?? []).map((seed) => applyHomography(view.fromSource, seed));
  const plot = yield* extractInk(view, { sensitivity, seeds, ignoredArea });
  if (!plot) return [];
  yield 0.45;

  const { ink } = plot;
  const { seriesList, textRows } = yield* detectMarkers(
    yield* smoothHairlines(plot),
    seeds,
    sensitivity,
  );
  if (style === "markers") return seriesList.map((series) => describeMarkers(view, ink, series));
  yield 0.8;

  const { diagonal } = getPlotSize(ink);
  const largeSeries = seriesList.filter((series) => !mayBeDots(series, diagonal));
  const excluded = yield* mapExcludedInk(plot, textRows, largeSeries);
  const markers = seriesList.flatMap((series) => series.markers);
  const curveSeeds = seeds.filter(
    (seed) => !markers.some((marker) => isSeedOnMarker(seed, marker)),
  );
  const curves = yield* traceCurves(plot, excluded, curveSeeds, sensitivity);
  if (style === "curve") return curves.map((curve) => describeCurve(view, ink, curve));

  const chosen = yield* chooseStyles(seriesList, curves, diagonal);
  return [
    ...chosen.markerSeries.map((series) => describeMarkers(view, ink, series)),
    ...chosen.curves.map((curve) => describeCurve(view, ink, curve)),
  ];
}
