/**
 * Finds the centre line of a stroke in an ink patch. Of the chords through a point of the stroke,
 * the shortest crosses it, and the longest must be much longer, which rules out blobs and areas.
 */
import type { GrayImage } from "@/detection/image/grayImage";
import { type Direction, movePixel } from "@/detection/image/profile";
import { sampleGray } from "@/detection/image/sampling";
import { findMinimum } from "@/detection/image/statistics";
import { HALF_COVERAGE } from "@/detection/snap/inkPatch";
import type { Pixel } from "@/geometry/types";

const DIRECTION_COUNT = 16;
const MAX_HALF_CHORD_LENGTH = 20;
const MAX_STROKE_WIDTH = 12;
const MIN_LENGTH_TO_WIDTH_RATIO = 2.2;
const CENTRING_ROUND_COUNT = 2;
/** The search starts clear of the flank, where chords are too short to have a direction. */
const MIN_START_COVERAGE = 1.3 * HALF_COVERAGE;

interface Chord {
  readonly direction: Direction;
  readonly midpoint: Pixel;
  readonly length: number;
}

function measureReach(
  coverage: GrayImage,
  start: Pixel,
  direction: Direction,
  sign: number,
): number {
  let previous = sampleGray(coverage, start.px, start.py);
  for (let distance = 1; distance <= MAX_HALF_CHORD_LENGTH; distance++) {
    const value = sampleGray(
      coverage,
      start.px + sign * distance * direction.px,
      start.py + sign * distance * direction.py,
    );
    if (value < HALF_COVERAGE) return distance - (HALF_COVERAGE - value) / (previous - value);
    previous = value;
  }
  return MAX_HALF_CHORD_LENGTH;
}

function measureChords(coverage: GrayImage, point: Pixel): Chord[] {
  if (sampleGray(coverage, point.px, point.py) < HALF_COVERAGE) return [];
  return Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const angle = (index * Math.PI) / DIRECTION_COUNT;
    const direction = { px: Math.cos(angle), py: Math.sin(angle) };
    const forward = measureReach(coverage, point, direction, 1);
    const backward = measureReach(coverage, point, direction, -1);
    return {
      direction,
      midpoint: movePixel(point, direction, (forward - backward) / 2),
      length: forward + backward,
    };
  });
}

/** Returns the centre of the well-covered pixel of `coverage` that is nearest to `target`. */
function findNearestCoveredPixel({ width, data }: GrayImage, target: Pixel): Pixel | null {
  let nearest: Pixel | null = null;
  let lowestSquaredDistance = Infinity;
  for (let index = 0, pixelCount = data.length; index < pixelCount; index++) {
    if (data[index] < MIN_START_COVERAGE) continue;
    const pixel = { px: (index % width) + 0.5, py: Math.floor(index / width) + 0.5 };
    const squaredDistance = (pixel.px - target.px) ** 2 + (pixel.py - target.py) ** 2;
    if (squaredDistance < lowestSquaredDistance)
      [nearest, lowestSquaredDistance] = [pixel, squaredDistance];
  }
  return nearest;
}

/** Returns the point of a stroke's centre line near `tap`, both in the coordinates of `coverage`. */
export function findCentreLinePoint(coverage: GrayImage, tap: Pixel): Pixel | null {
  let point = findNearestCoveredPixel(coverage, tap);
  for (let round = 0; round < CENTRING_ROUND_COUNT && point; round++) {
    point = findMinimum(measureChords(coverage, point), ({ length }) => length)?.midpoint ?? null;
  }
  const lengths = point ? measureChords(coverage, point).map(({ length }) => length) : [];
  lengths.sort((first, second) => first - second);
  const isStroke =
    lengths[0] <= MAX_STROKE_WIDTH &&
    lengths[lengths.length - 1] >= MIN_LENGTH_TO_WIDTH_RATIO * lengths[0];
  return isStroke ? point : null;
}
