/**
 * The first look at an image, for the Chart Type and Calibration screens. A pie is sought first,
 * since that is quickest. Otherwise the axes are read, and a reduced copy of their plot area tells
 * bars from markers and curves.
 */
import { detectAxes } from "@/detection/axes/detectAxes";
import { hasBars } from "@/detection/bars/hasBars";
import { detectPieOutline } from "@/detection/pie/detectPieOutline";
import type { DetectedAxes, DetectedPieOutline, RgbImage } from "@/detection/types";
import { scaleProgress, type Task } from "@/tasks/task";

export type ImageAnalysis =
  | { readonly chartType: "scatter" | "histogram"; readonly axes: DetectedAxes }
  | { readonly chartType: "pie"; readonly pie: DetectedPieOutline };

/** Returns the likely chart type with its calibration, or null if `image` shows no chart. */
export function* analyzeImage(image: RgbImage): Task<ImageAnalysis | null> {
  const pie = yield* scaleProgress(detectPieOutline(image), 0, 0.15);
  if (pie?.isConfident) return { chartType: "pie", pie };
  const axes = yield* scaleProgress(detectAxes(image), 0.15, 0.9);
  if (!axes) return pie && { chartType: "pie", pie };
  const isHistogram = yield* scaleProgress(hasBars(image, axes.plotCorners), 0.9, 1);
  return { chartType: isHistogram ? "histogram" : "scatter", axes };
}
