/** Edges near a position, along a row or a column. Snapping to bars and axes builds on these. */
import {
  type Direction,
  getPixelCentre,
  movePixel,
  sampleMedianProfile,
} from "@/detection/image/profile";
import { findEdges, type ProfileEdge } from "@/detection/image/profileEdges";
import { findMinimum } from "@/detection/image/statistics";
import type { RgbImage } from "@/detection/types";
import type { Pixel } from "@/geometry/types";

/** A larger radius is reduced to this, which bounds the time of a snap. */
export const MAX_SEARCH_RADIUS = 64;
export const MIN_SNAP_CONTRAST = 20;
/** Extra profile length at either end, for the blur and the stroke of an edge. */
export const EDGE_MARGIN = 6;
const PROFILE_OFFSETS = [-1, 0, 1];

export interface LocalEdge extends ProfileEdge {
  readonly pixel: Pixel;
  /** The signed distance from the searched position. */
  readonly position: number;
}

/** Returns `RIGHT` for `DOWN`, and `DOWN` for `RIGHT`. */
export function getCrossDirection({ px, py }: Direction): Direction {
  return { px: py, py: px };
}

export function isStep({ stepContrast }: ProfileEdge): boolean {
  return stepContrast >= MIN_SNAP_CONTRAST;
}

/** Returns the edges met within `radius` of `pixel` along `direction`, nearest first. */
export function findLocalEdges(
  image: RgbImage,
  pixel: Pixel,
  direction: Direction,
  radius: number,
  minContrast = MIN_SNAP_CONTRAST,
): LocalEdge[] {
  const limit = Math.min(MAX_SEARCH_RADIUS, radius);
  const reach = Math.ceil(limit) + EDGE_MARGIN;
  const start = movePixel(getPixelCentre(pixel), direction, -reach);
  const startOffset = (start.px - pixel.px) * direction.px + (start.py - pixel.py) * direction.py;
  const starts = PROFILE_OFFSETS.map((offset) =>
    movePixel(start, getCrossDirection(direction), offset),
  );
  return findEdges(sampleMedianProfile(image, starts, direction, 2 * reach + 1), minContrast)
    .map((edge) => {
      const position = startOffset + edge.position;
      return { ...edge, position, pixel: movePixel(pixel, direction, position) };
    })
    .filter(({ position }) => Math.abs(position) <= limit)
    .sort((first, second) => Math.abs(first.position) - Math.abs(second.position));
}

/** The slope of a line that still counts as horizontal or vertical: about 11°. */
const MAX_SLOPE = 0.2;

/** Returns `edge`, which was met along `direction`, as it is `distance` further along its line. */
export function followEdge(
  image: RgbImage,
  edge: LocalEdge,
  direction: Direction,
  distance: number,
  minContrast = MIN_SNAP_CONTRAST,
): LocalEdge | null {
  const expected = movePixel(edge.pixel, getCrossDirection(direction), distance);
  const candidates = findLocalEdges(
    image,
    expected,
    direction,
    1 + MAX_SLOPE * Math.abs(distance),
    minContrast,
  );
  const isSimilar = (candidate: LocalEdge) => isStep(candidate) === isStep(edge);
  return findMinimum(candidates, (candidate) => (isSimilar(candidate) ? 0 : 1));
}
