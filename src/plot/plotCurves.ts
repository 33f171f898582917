import { getCurveColorIndex } from "@/charts/curveStyle";
import type { ChartCurve } from "@/charts/types";
import { findModel } from "@/fitting/catalog";
import { getFitKey } from "@/projects/fits/savedFits";
import type { SavedFit, Series } from "@/projects/types";

/** A row of the legend. Its curve is drawn while `savedFit.isShownOnGraph`. */
export interface PlotCurve extends ChartCurve {
  readonly savedFit: SavedFit;
  readonly series: Series;
}

/**
 * Returns the converged fits that are shown on the graph or named in `listedKeys`, the latter in
 * their order, so that a curve keeps its style while others are toggled. Among several series, a
 * curve has the colour of its own.
 */
export function listPlotCurves(
  allSeries: readonly Series[],
  fits: readonly SavedFit[],
  listedKeys: readonly string[],
  isFitStale: (fit: SavedFit) => boolean,
): PlotCurve[] {
  const fitsByKey = new Map(fits.map((fit) => [getFitKey(fit), fit]));
  const shownKeys = fits.filter((fit) => fit.isShownOnGraph).map(getFitKey);
  const listedFits = [...new Set([...listedKeys, ...shownKeys])].flatMap((key) => {
    const savedFit = fitsByKey.get(key);
    const model = savedFit?.result.curve && findModel(savedFit.result.modelId);
    return savedFit && model ? { key, savedFit, name: model.name } : [];
  });
  return allSeries.flatMap((series) => {
    const seriesFits = listedFits.filter(({ savedFit }) => savedFit.seriesId === series.id);
    // Overlapping bands cannot be told apart, so only a series' first visible curve has one.
    const bandFit = seriesFits.find(({ savedFit }) => savedFit.isShownOnGraph)?.savedFit;
    return seriesFits.map(({ key, savedFit, name }, index) => {
      const isStale = isFitStale(savedFit);
      return {
        key,
        name,
        savedFit,
        series,
        fit: savedFit.result,
        colorIndex:
          allSeries.length > 1 ? series.colorIndex : getCurveColorIndex(series.colorIndex, index),
        dashIndex: index,
        isStale,
        hasBand: savedFit === bandFit && !isStale && series.tracedLineWidth === null,
      };
    });
  });
}
