/** What a finger adds in Add mode. */
import type { CanvasCursor, CanvasSnap } from "@/canvas/types";
import { applyHomography } from "@/geometry/homography";
import { findNearestIndex, getMidpoint } from "@/geometry/pixels";
import {
  convertDataToPixel,
  convertPixelToData,
  type PlotTransform,
} from "@/geometry/plotTransform";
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
const LEVEL_TOLERANCE_PX = 2;

/** The new content, or the reason for the user why nothing was added. */
export type Placement = { readonly content: ProjectContent } | { readonly refusal: string };

interface Target extends Pick<CanvasCursor, "pixel" | "pixelsPerPoint"> {
  /** Returns the end of the bar nearest to a pixel, where snapping is on. */
  readonly snapToBarEnd?: CanvasSnap;
}

/**
 * Where two bars of similar height touch, a tap can snap to the neighbour's corner. The middle of
 * the bar's end has no such rival, so it settles the height when the corners disagree.
 */
function levelCorners(
  transform: PlotTransform,
  corners: readonly [Pixel, Pixel],
  heightDifference: number,
  { snapToBarEnd }: Target,
): readonly [Pixel, Pixel] {
  if (heightDifference <= LEVEL_TOLERANCE_PX) return corners;
  const searchRadius = heightDifference / 2 + LEVEL_TOLERANCE_PX;
  const barEnd = snapToBarEnd?.(getMidpoint(...corners), searchRadius, null);
  if (!barEnd) return corners;
  const { y } = convertPixelToData(transform, barEnd);
  const levelCorner = (corner: Pixel) =>
    convertDataToPixel(transform, { ...convertPixelToData(transform, corner), y }) ?? corner;
  return [levelCorner(corners[0]), levelCorner(corners[1])];
}

function placeBar(content: ProjectContent, series: Series, target: Target, firstCorner: Pixel) {
  const { pixel, pixelsPerPoint } = target;
  const transform = getPlotTransform(content);
  const { toPlot } = transform;
  const heightDifference = Math.abs(
    applyHomography(toPlot, pixel).py - applyHomography(toPlot, firstCorner).py,
  );
  if (heightDifference > MAX_CORNER_HEIGHT_DIFFERENCE * pixelsPerPoint) {
    return { refusal: "Those corners aren’t level. Tap the other corner at the same height." };
  }
  const snapDistance = EDGE_SNAP_DISTANCE * pixelsPerPoint;
  const corners = levelCorners(transform, [firstCorner, pixel], heightDifference, target);
  const newContent = addBar(content, series.id, corners, snapDistance);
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
