import type { Corners, Pixel } from "@/geometry/types";

export function getDistance(first: Pixel, second: Pixel): number {
  return Math.hypot(second.px - first.px, second.py - first.py);
}

export function getMidpoint(first: Pixel, second: Pixel): Pixel {
  return { px: (first.px + second.px) / 2, py: (first.py + second.py) / 2 };
}

/** Returns the index of the pixel nearest to `target`, or -1 if none is within `maxDistance`. */
export function findNearestIndex(
  pixels: readonly Pixel[],
  target: Pixel,
  maxDistance: number,
): number {
  let nearestIndex = -1;
  let nearestSquaredDistance = maxDistance * maxDistance;
  for (let index = 0; index < pixels.length; index++) {
    const deltaX = pixels[index].px - target.px;
    const deltaY = pixels[index].py - target.py;
    const squaredDistance = deltaX * deltaX + deltaY * deltaY;
    if (squaredDistance <= nearestSquaredDistance) {
      nearestIndex = index;
      nearestSquaredDistance = squaredDistance;
    }
  }
  return nearestIndex;
}

/** Returns the largest offset, in pixels, of a side of `corners` from the image's axes. */
export function measureMisalignment([bottomLeft, bottomRight, topRight, topLeft]: Corners): number {
  return Math.max(
    Math.abs(bottomLeft.px - topLeft.px),
    Math.abs(bottomRight.px - topRight.px),
    Math.abs(bottomLeft.py - bottomRight.py),
    Math.abs(topLeft.py - topRight.py),
  );
}
