/** What a finger adds in Add mode. */
import type { CanvasCursor } from "@/canvas/types";
import { applyHomography } from "@/geometry/homography";
import { findNearestIndex } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";
import { addBar } from "@/projects/edits/barEdits";
import { addPoints, getPlotTransform } from "@/projects/edits/pointEdits";
import { addSliceBoundary } from "@/projects/edits/sliceEdits";
import type { ProjectContent, Series } from "@/projects/types";

/** Distances on the screen, in points. */
export const EDGE_SNAP_DISTANCE = 8;
const MAX_CORNER_HEIGHT_DIFFERENCE = 16;
/** A second point this close to another, in image pixels, is a repeated tap. */
const REPEAT_DISTANCE_PX = 0.5;

/** The new content, or the reason for the user why nothing was added. */
export type Placement = { readonly content: ProjectContent } | { readonly refusal: string };

type Target = Pick<CanvasCursor, "pixel" | "pixelsPerPoint">;

function placeBar(content: ProjectContent, series: Series, target: Target, firstCorner: Pixel) {
  const { pixel, pixelsPerPoint } = target;
  const { toPlot } = getPlotTransform(content);
  const heightDifference = Math.abs(
    applyHomography(toPlot, pixel).py - applyHomography(toPlot, firstCorner).py,
  );
  if (heightDifference > MAX_CORNER_HEIGHT_DIFFERENCE * pixelsPerPoint) {
    return { refusal: "Those corners aren’t level. Tap the other corner at the same height." };
  }
  const snapDistance = EDGE_SNAP_DISTANCE * pixelsPerPoint;
  const newContent = addBar(content, series.id, [firstCorner, pixel], snapDistance);
  return newContent === content
    ? { refusal: "That’s the same corner. Tap the bar’s other corner." }
    : { content: newContent };
}

/** `firstCorner` is the corner tapped before `target` in a histogram, and null for other kinds. */
export function placeItem(
  content: ProjectContent,
  series: Series,
  target: Target,
  firstCorner: Pixel | null,
): Placement {
  if (firstCorner) return placeBar(content, series, target, firstCorner);
  if (content.dataKind === "slices") {
    const newContent = addSliceBoundary(content, series.id, target.pixel);
    return newContent === content
      ? { refusal: "That boundary is already marked." }
      : { content: newContent };
  }
  const pixels = series.points.map(({ pixel }) => pixel).filter((pixel) => pixel !== null);
  return findNearestIndex(pixels, target.pixel, REPEAT_DISTANCE_PX) >= 0
    ? { refusal: "That one is already marked." }
    : { content: addPoints(content, series.id, [target.pixel]) };
}
