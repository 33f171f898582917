/**
 * Detects the marker series and curves of a plot. The stages are: rectify the plot area, extract its
 * ink, find markers, trace curves in the remaining ink, and decide which of the two are data.
 */
import { formatColor, getMedianColor } from "@/detection/image/color";
import { getPixelColor, sampleGray } from "@/detection/image/sampling";
import { chooseStyles, mayBeDots } from "@/detection/series/chooseStyle";
import { type Curve, traceCurves } from "@/detection/series/curves/traceCurves";
import { extractInk, type PlotInk } from "@/detection/series/ink/extractInk";
import { smoothHairlines } from "@/detection/series/ink/hairlines";
import { getPlotSize, type InkMap } from "@/detection/series/ink/inkMap";
import { listComponentPixels } from "@/detection/series/ink/inkMask";
import { createPlotView, type PlotView } from "@/detection/series/ink/plotView";
import type { TextRow } from "@/detection/series/ink/textRows";
import { detectMarkers, type MarkerSeries } from "@/detection/series/markers/detectMarkers";
import { getCentreIndex } from "@/detection/series/markers/scoreMatch";
import { addCoverage } from "@/detection/series/markers/selectMarkers";
import { processItems } from "@/detection/series/processItems";
import { getNearestDistance } from "@/detection/series/vectors";
import type { DetectedSeries, DetectionOptions, RgbImage, SeriesStyle } from "@/detection/types";
import { applyHomography } from "@/geometry/homography";
import type { Corners, Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

const DEFAULT_SENSITIVITY = 0.5;
const COLOR_SAMPLE_COUNT = 200;

export interface SeriesOptions extends DetectionOptions {
  /** Overrides the choice between markers and a curve. */
  readonly style?: SeriesStyle;
}

/** Returns the median colour of the stronger half of the ink at `positions`. */
function measureColor(view: PlotView, ink: InkMap, positions: readonly Pixel[]): string {
  const stride = Math.ceil(positions.length / COLOR_SAMPLE_COUNT);
  const samples = positions
    .filter((_, index) => index % stride === 0)
    .map(({ px, py }) => ({
      strength: sampleGray(ink, px, py),
      color: getPixelColor(view.image, px, py),
    }))
    .sort((first, second) => second.strength - first.strength);
  return formatColor(
    getMedianColor(samples.slice(0, Math.ceil(samples.length / 2)).map(({ color }) => color)),
  );
}

function describeMarkers(
  view: PlotView,
  ink: InkMap,
  { template, markers }: MarkerSeries,
): DetectedSeries {
  const inked = markers
    .flatMap((marker) =>
      marker.template.coreProbes
        .slice(0, 5)
        .map(({ offset }) => getCentreIndex(ink, marker) + offset),
    )
    .map((index) => ({ px: (index % ink.width) + 0.5, py: Math.floor(index / ink.width) + 0.5 }));
  return {
    style: "markers",
    color: measureColor(view, ink, inked),
    points: [...markers]
      .sort((first, second) => first.px - second.px)
      .map((marker) => applyHomography(view.toSource, marker)),
    size: template.size / view.scale,
  };
}

function describeCurve(
  view: PlotView,
  ink: InkMap,
  { points, strokeWidth }: Curve,
): DetectedSeries {
  return {
    style: "curve",
    color: measureColor(view, ink, points),
    points: points.map((point) => applyHomography(view.toSource, point)),
    size: strokeWidth / view.scale,
  };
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
  const curveSeeds = seeds.filter((seed) =>
    seriesList.every(
      ({ markers, template }) => getNearestDistance(markers, seed) > template.size * 0.6 + 2,
    ),
  );
  const curves = yield* traceCurves(plot, excluded, curveSeeds, sensitivity);
  if (style === "curve") return curves.map((curve) => describeCurve(view, ink, curve));

  const chosen = yield* chooseStyles(seriesList, curves, diagonal);
  return [
    ...chosen.markerSeries.map((series) => describeMarkers(view, ink, series)),
    ...chosen.curves.map((curve) => describeCurve(view, ink, curve)),
  ];
}
