/** The stages of bar detection, on an upright plot whose bars are vertical. */
import { measureHeight, refineSides, splitAtSeparators } from "@/detection/bars/barEdges";
import { applyBinWidth, estimateBinWidth } from "@/detection/bars/binWidth";
import { findColumnSpans } from "@/detection/bars/columnSpans";
import { fillHollowBars } from "@/detection/bars/hollowBars";
import { findPlateaus, isSloped } from "@/detection/bars/plateaus";
import {
  type Bar,
  createSilhouettes,
  getMaxAxisThickness,
  getRow,
  type Silhouette,
} from "@/detection/bars/silhouette";
import { estimateNoise } from "@/detection/image/noise";
import type { RgbImage } from "@/detection/types";
import { scaleProgress, type Task } from "@/tasks/task";

/** The colour distance that separates a bar from the background in a clean image. */
const MIN_CONTRAST = 12;
const CONTRAST_TO_NOISE_RATIO = 2.5;
/** Beyond this noise level, no stretch of the plot is flat, so it is not a chart. */
const MAX_NOISE = 32;
/** The share of a silhouette's area that must be level for it to consist of bars. */
const MIN_PLATEAU_SHARE = 0.6;
/** Plateaus that cover less of the plot than this are tick labels or markers on the axis. */
const MIN_PLOT_SHARE = 0.003;
/** Bars that together cover less of the plot than this are a legend or a row of markers. */
const MIN_CHART_SHARE = 0.025;
const SPAN_PROGRESS = 0.8;

export interface PlotBar {
  readonly left: number;
  readonly right: number;
  readonly endRow: number;
  readonly baselineRow: number;
}

function isMadeOfPlateaus(silhouette: Silhouette, plateaus: readonly Bar[]) {
  const { heights, floorHeight, plot } = silhouette;
  const area = heights.reduce((sum, height) => sum + Math.max(0, height - floorHeight), 0);
  const plateauArea = plateaus
    .filter((plateau) => !isSloped(silhouette, plateau))
    .reduce((sum, { left, right, height }) => sum + (right - left) * (height - floorHeight), 0);
  const hasTallPlateau = plateaus.some(({ height }) => height > 2 * getMaxAxisThickness(plot));
  const minArea = Math.max(MIN_PLATEAU_SHARE * area, MIN_PLOT_SHARE * plot.width * plot.height);
  return hasTallPlateau && plateauArea >= minArea;
}

function* findSilhouetteBars(silhouette: Silhouette): Task<PlotBar[]> {
  const plateaus = yield* findPlateaus(silhouette);
  if (!isMadeOfPlateaus(silhouette, plateaus)) return [];
  const pieces: Bar[] = [];
  for (const plateau of plateaus) {
    pieces.push(...splitAtSeparators(silhouette, refineSides(silhouette, plateau)));
    yield;
  }
  const binWidth = estimateBinWidth(pieces);
  const bars: PlotBar[] = [];
  for (const candidate of binWidth === null
    ? pieces
    : applyBinWidth(silhouette, pieces, binWidth)) {
    const height = measureHeight(silhouette, candidate);
    const { left, right } = candidate;
    if (height !== null)
      bars.push({
        left,
        right,
        endRow: getRow(silhouette, height),
        baselineRow: silhouette.baselineRow,
      });
    yield;
  }
  return bars;
}

/** Returns the bars of `plot` from left to right. `thresholdFactor` scales the contrast needed. */
export function* findBars(plot: RgbImage, thresholdFactor: number): Task<PlotBar[]> {
  const noise = estimateNoise(plot);
  if (noise > MAX_NOISE) return [];
  const minContrast = thresholdFactor * Math.max(MIN_CONTRAST, CONTRAST_TO_NOISE_RATIO * noise);
  const columns = yield* scaleProgress(findColumnSpans(plot, minContrast), 0, SPAN_PROGRESS);
  const bars: PlotBar[] = [];
  for (const silhouette of yield* createSilhouettes(plot, columns, minContrast)) {
    bars.push(...(yield* findSilhouetteBars(yield* fillHollowBars(silhouette))));
  }
  const area = bars.reduce(
    (sum, bar) => sum + (bar.right - bar.left) * Math.abs(bar.endRow - bar.baselineRow),
    0,
  );
  if (area < MIN_CHART_SHARE * plot.width * plot.height) return [];
  return bars.sort((first, second) => first.left - second.left);
}
