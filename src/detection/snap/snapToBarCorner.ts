/**
 * Snaps to where the end edge of a bar meets a side. End edges are sought in a few columns around
 * the tap. The rows just above and below each then show the sides that meet it.
 */
import { getColorDistance } from "@/detection/image/color";
import { DOWN, movePixel, RIGHT } from "@/detection/image/profile";
import { getEdgeContrast } from "@/detection/image/profileEdges";
import { getPixelColor } from "@/detection/image/sampling";
import { findMinimum } from "@/detection/image/statistics";
import {
  findLocalEdges,
  followEdge,
  isStep,
  type LocalEdge,
  MAX_SEARCH_RADIUS,
  MIN_SNAP_CONTRAST,
} from "@/detection/snap/localEdges";
import type { RgbImage } from "@/detection/types";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";

/** The columns in which end edges are sought, as fractions of the search radius from the tap. */
const COLUMN_FRACTIONS = [0, -0.5, 0.5, -1, 1];
/** Each edge is measured this far from the corner, clear of the other edge's blur. */
const CORNER_CLEARANCE = 5;
/** The lowest contrast of a line that counts as the outline of an unfilled bar. */
const MIN_OUTLINE_CONTRAST = 100;
/** A narrower gap is a light outline, whose centre line is the side of both bars. */
const MIN_GAP_WIDTH = 3;
const MAX_END_COUNT = 3;

function findEndEdges(image: RgbImage, pixel: Pixel, radius: number): LocalEdge[] {
  const ends: LocalEdge[] = [];
  for (const fraction of COLUMN_FRACTIONS) {
    const column = movePixel(pixel, RIGHT, fraction * (radius + CORNER_CLEARANCE));
    for (const edge of findLocalEdges(image, column, DOWN, radius)) {
      const isKnown = ends.some(({ position }) => Math.abs(position - edge.position) < 2);
      if (!isKnown && (isStep(edge) || edge.strokeContrast >= MIN_OUTLINE_CONTRAST))
        ends.push(edge);
    }
  }
  return ends
    .sort((first, second) => Math.abs(first.position) - Math.abs(second.position))
    .slice(0, MAX_END_COUNT);
}

function endsAtSide(image: RgbImage, end: LocalEdge, side: LocalEdge): boolean {
  const distance = side.pixel.px - end.pixel.px;
  return followEdge(image, end, DOWN, distance + Math.sign(distance) * CORNER_CLEARANCE) === null;
}

/** Returns the sides that meet `end`, leaving out grid lines, which cross it or end on a fill. */
function findSides(image: RgbImage, pixel: Pixel, radius: number, end: LocalEdge): LocalEdge[] {
  const [above, below] = [-1, 1].map((sign) =>
    findLocalEdges(
      image,
      movePixel(pixel, DOWN, end.position + sign * CORNER_CLEARANCE),
      RIGHT,
      radius,
    ),
  );
  const isSide = (edge: LocalEdge, opposite: readonly LocalEdge[]) => {
    const isCrossing = opposite.some(
      ({ position }) => Math.abs(position - edge.position) < CORNER_CLEARANCE / 2,
    );
    if (isStep(edge)) return isStep(end) || !isCrossing;
    if (edge.strokeContrast < Math.min(MIN_OUTLINE_CONTRAST, getEdgeContrast(end) / 2))
      return false;
    return !isCrossing || endsAtSide(image, end, edge);
  };
  return [
    ...above.filter((edge) => isSide(edge, below)),
    ...below.filter((edge) => isSide(edge, above)),
  ];
}

/** Returns whether `side` is a narrow gap between two bars: it has the colour beyond `end`. */
function isGap(image: RgbImage, end: LocalEdge, side: LocalEdge): boolean {
  const beyondEnd = getPixelColor(image, end.pixel.px, 2 * end.pixel.py - side.pixel.py);
  const contrast = getColorDistance(getPixelColor(image, side.pixel.px, side.pixel.py), beyondEnd);
  return side.strokeWidth >= MIN_GAP_WIDTH && contrast < MIN_SNAP_CONTRAST;
}

/** Measures `end` again next to `side`, since the plot may be tilted or the end may stop short. */
function findCorner(image: RgbImage, end: LocalEdge, side: LocalEdge): Pixel | null {
  const distance = side.pixel.px - end.pixel.px;
  const nearby = followEdge(image, end, DOWN, distance - Math.sign(distance) * CORNER_CLEARANCE);
  if (!nearby) return null;
  const gapOffset = isGap(image, nearby, side) ? (Math.sign(distance) * side.strokeWidth) / 2 : 0;
  return { px: side.pixel.px - gapOffset, py: nearby.pixel.py };
}

export function snapToBarCorner(image: RgbImage, pixel: Pixel, searchRadius: number): Pixel | null {
  const radius = Math.min(MAX_SEARCH_RADIUS, searchRadius);
  const corners = findEndEdges(image, pixel, radius).flatMap((end) => {
    const side = findMinimum(findSides(image, pixel, radius, end), ({ position }) =>
      Math.abs(position),
    );
    return (side && findCorner(image, end, side)) ?? [];
  });
  const nearest = findMinimum(corners, (corner) => getDistance(corner, pixel));
  return nearest && getDistance(nearest, pixel) <= radius ? nearest : null;
}
