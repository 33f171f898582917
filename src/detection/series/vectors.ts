import { findNearestIndex, getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";

/** Returns the angle in radians of the vector from `start` to `end`, clockwise on the screen. */
export function getHeading(start: Pixel, end: Pixel): number {
  return Math.atan2(end.py - start.py, end.px - start.px);
}

export function movePixel({ px, py }: Pixel, heading: number, distance: number): Pixel {
  return { px: px + Math.cos(heading) * distance, py: py + Math.sin(heading) * distance };
}

export function interpolatePixel(start: Pixel, end: Pixel, fraction: number): Pixel {
  return {
    px: start.px + (end.px - start.px) * fraction,
    py: start.py + (end.py - start.py) * fraction,
  };
}

/** Returns the distance from `pixel` to the nearest of `points`, or Infinity if there is none. */
export function getNearestDistance(points: readonly Pixel[], pixel: Pixel): number {
  const index = findNearestIndex(points, pixel, Infinity);
  return index < 0 ? Infinity : getDistance(points[index], pixel);
}

export function measurePathLength(points: readonly Pixel[]): number {
  let length = 0;
  for (let index = 1; index < points.length; index++) {
    length += getDistance(points[index - 1], points[index]);
  }
  return length;
}

/** Returns the signed angle from `firstHeading` to `secondHeading`, from -π to π. */
export function getTurn(firstHeading: number, secondHeading: number): number {
  const turn = secondHeading - firstHeading;
  return turn - 2 * Math.PI * Math.round(turn / (2 * Math.PI));
}

/** Returns at most `maxCount` of `items`, at equal intervals. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % stride === 0);
}
