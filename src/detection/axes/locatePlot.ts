/**
 * Chooses the plot area among the candidates that the image's lines span: the one with rows of
 * labels beside its left and bottom sides. That rules out the page, the legend and the bars.
 */
import { findLines } from "@/detection/axes/frame/findLines";
import { findFrameCandidates, type FrameCandidate } from "@/detection/axes/frame/frameCandidates";
import type { LinesByOrientation } from "@/detection/axes/frame/line";
import { findLabels, type LabelRow } from "@/detection/axes/labels/findLabels";
import {
  type AxisName,
  createPlotView,
  getSideAxis,
  type PlotView,
} from "@/detection/axes/plotView";
import type { GrayImage } from "@/detection/image/grayImage";
import { computeLuminance } from "@/detection/image/luminance";
import { measureCorners } from "@/detection/image/rectify";
import type { RgbImage } from "@/detection/types";
import type { Corners } from "@/geometry/types";
import type { Task } from "@/tasks/task";

const MAX_CANDIDATE_COUNT = 6;
/** With this many labels on both axes, no further candidate is examined. */
const CONVINCING_LABEL_COUNT = 3;
const MAX_FRAGMENT_AREA = 0.4;
/** In pixels. */
const MIN_PLOT_SIZE = 60;
/** A corner may lie this far outside the image, relative to its size. */
const MAX_CORNER_OVERHANG = 0.05;

export interface LocatedPlot extends FrameCandidate {
  readonly view: PlotView;
  readonly lines: LinesByOrientation;
  /** The upright labels beside the bottom and left sides. */
  readonly labelRows: Readonly<Record<AxisName, LabelRow | null>>;
}

function isPlausible(corners: Corners, image: GrayImage): boolean {
  const { width, height } = measureCorners(corners);
  const [bottomLeft, bottomRight, topRight, topLeft] = corners;
  const isOrdered =
    Math.min(bottomRight.px - bottomLeft.px, topRight.px - topLeft.px) > width / 2 &&
    Math.min(bottomLeft.py - topLeft.py, bottomRight.py - topRight.py) > height / 2;
  const isInside = (fraction: number) => Math.abs(fraction - 0.5) < 0.5 + MAX_CORNER_OVERHANG;
  return (
    isOrdered &&
    Math.min(width, height) >= MIN_PLOT_SIZE &&
    corners.every(({ px, py }) => isInside(px / image.width) && isInside(py / image.height))
  );
}

function countLabels(row: LabelRow | null): number {
  return Math.min(CONVINCING_LABEL_COUNT, row?.labels.length ?? 0);
}

/** A plot whose other axis crosses it has labels on one side only, and a part of it may have two. */
function isFragmentOf(view: PlotView, plot: LocatedPlot): boolean {
  const isLabelled = Object.values(plot.labelRows).some(
    (row) => countLabels(row) === CONVINCING_LABEL_COUNT,
  );
  return (
    isLabelled && view.width * view.height < MAX_FRAGMENT_AREA * plot.view.width * plot.view.height
  );
}

export function* locatePlot(image: RgbImage): Task<LocatedPlot | null> {
  const luminance = yield* computeLuminance(image);
  yield 0.15;
  const horizontal = yield* findLines(luminance, "horizontal");
  yield 0.4;
  const lines = { horizontal, vertical: yield* findLines(luminance, "vertical") };
  yield 0.65;
  let best: { plot: LocatedPlot; labelCount: number } | null = null;
  for (const candidate of yield* findFrameCandidates(lines, image, MAX_CANDIDATE_COUNT)) {
    if (!isPlausible(candidate.corners, luminance)) continue;
    const view = createPlotView(luminance, candidate.corners);
    if (best && isFragmentOf(view, best.plot)) continue;
    const x = yield* findLabels(view, getSideAxis(view, "x"));
    if (best && countLabels(x) + CONVINCING_LABEL_COUNT <= best.labelCount) continue;
    const y = yield* findLabels(view, getSideAxis(view, "y"));
    const labelCount = countLabels(x) + countLabels(y);
    if (!best || labelCount > best.labelCount) {
      best = { plot: { ...candidate, view, lines, labelRows: { x, y } }, labelCount };
    }
    if (labelCount === 2 * CONVINCING_LABEL_COUNT) break;
  }
  return best?.plot ?? null;
}
