/**
 * Uses the common width of bars to finish the job where edges say too little or too much. A plateau
 * that is several widths wide is split, since neighbours of equal height show no edge. Fragments
 * that add up to a width are joined, since a curve across a bar breaks its plateau. Charts whose
 * bars have no common width are left as they are.
 */
import { hasSeparator } from "@/detection/bars/barEdges";
import { LEVEL_TOLERANCE } from "@/detection/bars/plateaus";
import {
  type Bar,
  createBar,
  getHeights,
  getMaxAxisThickness,
  type Silhouette,
} from "@/detection/bars/silhouette";
import { EDGE_REACH } from "@/detection/bars/silhouetteEdges";
import { findMinimum, getMedian } from "@/detection/image/statistics";

/** The allowed deviation from a whole number of bins, as a fraction of one bin. */
const BIN_TOLERANCE = 0.2;
/** The share of all bar widths that must be whole bins for the bin width to apply. */
const MIN_REGULAR_SHARE = 0.6;
/** A leftover narrower than this fraction of a bin is not a bar. */
const MIN_LEFTOVER_WIDTH = 0.4;

function getWidth({ left, right }: Bar): number {
  return right - left;
}

/** Returns the number of bins in `width`, or 0 if that is not a whole number. */
function countBins(width: number, binWidth: number): number {
  const binCount = Math.round(width / binWidth);
  return Math.abs(width / binWidth - binCount) <= BIN_TOLERANCE ? binCount : 0;
}

/** Returns the width of which most bars are a small multiple, or null if there is none. */
export function estimateBinWidth(bars: readonly Bar[]): number | null {
  const widths = bars.map(getWidth);
  const sumWidths = (getValue: (width: number) => number) =>
    widths.reduce((sum, width) => sum + getValue(width), 0);
  const candidate = findMinimum(
    widths,
    (binWidth) =>
      -sumWidths((width) => {
        const binCount = countBins(width, binWidth);
        return binCount > 0 ? Math.sqrt(binWidth / binCount) : 0;
      }),
  );
  if (candidate === null) return null;
  const binWidth = getMedian(widths.filter((width) => countBins(width, candidate) === 1));
  const regularWidth = sumWidths((width) => (countBins(width, binWidth) > 0 ? width : 0));
  return regularWidth >= MIN_REGULAR_SHARE * sumWidths((width) => width) ? binWidth : null;
}

function areTouching(silhouette: Silhouette, first: Bar, second: Bar): boolean {
  const minHeight = silhouette.floorHeight + LEVEL_TOLERANCE;
  const gapColumns = getHeights(silhouette, first.right, second.left).filter(
    (height) => height <= minHeight,
  );
  return gapColumns.length < EDGE_REACH / 2;
}

/** Returns whether touching bars are drawn with a line between them. */
function hasOutlines(silhouette: Silhouette, bars: readonly Bar[]): boolean {
  const separations = bars.slice(1).flatMap((bar, index) => {
    const height = Math.min(bar.height, bars[index].height);
    const isShared = bar.left - bars[index].right < EDGE_REACH && height > 2 * EDGE_REACH;
    return isShared ? [hasSeparator(silhouette, bar.left, height)] : [];
  });
  return separations.length > 0 && separations.every(Boolean);
}

/** Returns the index of the first bar with which the bars from `firstIndex` on fill whole bins. */
function findGroupEnd(
  silhouette: Silhouette,
  bars: readonly Bar[],
  firstIndex: number,
  binWidth: number,
): number | null {
  for (let index = firstIndex; index < bars.length; index++) {
    if (index > firstIndex) {
      const isWholeBin = countBins(getWidth(bars[index]), binWidth) > 0;
      if (isWholeBin || !areTouching(silhouette, bars[index - 1], bars[index])) return null;
    }
    if (countBins(bars[index].right - bars[firstIndex].left, binWidth) > 0) return index;
  }
  return null;
}

export function applyBinWidth(
  silhouette: Silhouette,
  bars: readonly Bar[],
  binWidth: number,
): Bar[] {
  const isOutlined = hasOutlines(silhouette, bars);
  const minLeftoverHeight = getMaxAxisThickness(silhouette.plot);
  const result: Bar[] = [];
  for (let index = 0; index < bars.length; index++) {
    const bar = bars[index];
    const lastIndex = findGroupEnd(silhouette, bars, index, binWidth);
    if (lastIndex === null) {
      if (getWidth(bar) >= MIN_LEFTOVER_WIDTH * binWidth && bar.height > minLeftoverHeight)
        result.push(bar);
      continue;
    }
    const width = bars[lastIndex].right - bar.left;
    const binCount = countBins(width, binWidth);
    const sides = Array.from(
      { length: binCount + 1 },
      (_, bin) => bar.left + (bin * width) / binCount,
    ).filter(
      (side, bin) =>
        bin === 0 ||
        bin === binCount ||
        !isOutlined ||
        bar.height < 2 * EDGE_REACH ||
        hasSeparator(silhouette, side, bar.height),
    );
    result.push(...sides.slice(1).map((side, bin) => createBar(silhouette, sides[bin], side)));
    index = lastIndex;
  }
  return result;
}
