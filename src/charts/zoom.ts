/** Zoom arithmetic. These functions run on the UI thread, during a gesture. */
import type { ChartZoom } from "@/charts/types";

export const MAX_ZOOM_SCALE = 1000;

/** Moves the content by fractions of the plot area, and keeps the view inside the whole chart. */
export function panZoom(
  { scale, left, top }: ChartZoom,
  deltaX: number,
  deltaY: number,
): ChartZoom {
  "worklet";
  const maxOffset = 1 - 1 / scale;
  return {
    scale,
    left: Math.max(0, Math.min(maxOffset, left - deltaX / scale)),
    top: Math.max(0, Math.min(maxOffset, top - deltaY / scale)),
  };
}

/** Magnifies by `factor` about a focus that is given in fractions of the plot area. */
export function scaleZoom(
  zoom: ChartZoom,
  factor: number,
  focusX: number,
  focusY: number,
): ChartZoom {
  "worklet";
  const scale = Math.max(1, Math.min(MAX_ZOOM_SCALE, zoom.scale * factor));
  const shrinkage = 1 / zoom.scale - 1 / scale;
  const left = zoom.left + focusX * shrinkage;
  const top = zoom.top + focusY * shrinkage;
  return panZoom({ scale, left, top }, 0, 0);
}
