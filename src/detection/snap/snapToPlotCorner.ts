/** Snaps to where a level and an upright line meet and both end, as those of a plot's frame do. */
import { DOWN, movePixel, RIGHT } from "@/detection/image/profile";
import { type AxisLine, findAxisLine, isUnbrokenTo } from "@/detection/snap/axisLine";
import type { RgbImage } from "@/detection/types";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";

/** In pixels. */
const MAX_CORNER_DISTANCE = 24;
/** A line that runs this far past the corner is longer than a tick. */
const OVERRUN_LENGTH = 24;

function intersectLines(first: AxisLine, second: AxisLine): Pixel {
  const { across } = second;
  const gap =
    (second.origin.px - first.origin.px) * across.px +
    (second.origin.py - first.origin.py) * across.py;
  const approach = first.along.px * across.px + first.along.py * across.py;
  return movePixel(first.origin, first.along, gap / approach);
}

function endsAt(image: RgbImage, line: AxisLine, corner: Pixel): boolean {
  const [forward, backward] = [OVERRUN_LENGTH, -OVERRUN_LENGTH].map((distance) =>
    isUnbrokenTo(image, line, movePixel(corner, line.along, distance)),
  );
  return forward !== backward && isUnbrokenTo(image, line, corner);
}

export function snapToPlotCorner(
  image: RgbImage,
  pixel: Pixel,
  searchRadius: number,
): Pixel | null {
  const radius = Math.min(MAX_CORNER_DISTANCE, searchRadius);
  const level = findAxisLine(image, pixel, DOWN, radius);
  const upright = level && findAxisLine(image, pixel, RIGHT, radius);
  if (!level || !upright) return null;
  const corner = intersectLines(level, upright);
  const isCorner =
    getDistance(corner, pixel) <= radius &&
    endsAt(image, level, corner) &&
    endsAt(image, upright, corner);
  return isCorner ? corner : null;
}
