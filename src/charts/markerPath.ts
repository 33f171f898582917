import { createMarkersPath } from "@/charts/paths";
import type { MarkerShape } from "@/projects/types";

/** Returns SVG path data for one marker about (x, y). */
export function createMarkerPath(shape: MarkerShape, x: number, y: number, radius: number): string {
  return createMarkersPath([x, y], shape, radius);
}
