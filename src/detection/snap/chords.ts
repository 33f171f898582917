/** Measures the ink of a patch along straight lines. */
import type { GrayImage } from "@/detection/image/grayImage";
import { type Direction, movePixel } from "@/detection/image/profile";
import { sampleGray } from "@/detection/image/sampling";
import { HALF_COVERAGE } from "@/detection/snap/inkPatch";
import type { Pixel } from "@/geometry/types";

export interface Chord {
  readonly midpoint: Pixel;
  readonly length: number;
}

/** Returns how far the ink extends from `start`, or the integer `maxReach` if it goes further. */
export function measureReach(
  coverage: GrayImage,
  { px, py }: Pixel,
  direction: Direction,
  maxReach: number,
): number {
  let previous = sampleGray(coverage, px, py);
  if (previous < HALF_COVERAGE) return 0;
  for (let distance = 1; distance <= maxReach; distance++) {
    const value = sampleGray(coverage, px + distance * direction.px, py + distance * direction.py);
    if (value < HALF_COVERAGE) return distance - (HALF_COVERAGE - value) / (previous - value);
    previous = value;
  }
  return maxReach;
}

/** Returns the stretch of ink through `point`. Its length is 0 if `point` is not on ink. */
export function measureChord(
  coverage: GrayImage,
  point: Pixel,
  direction: Direction,
  maxReach: number,
): Chord {
  const forward = measureReach(coverage, point, direction, maxReach);
  const backward = measureReach(
    coverage,
    point,
    { px: -direction.px, py: -direction.py },
    maxReach,
  );
  return {
    midpoint: movePixel(point, direction, (forward - backward) / 2),
    length: forward + backward,
  };
}
