/**
 * Finds the centre line of a stroke in an ink patch. Of the chords through a point of the stroke,
 * the shortest crosses it, and the longest must be much longer, which rules out blobs and areas.
 * A stroke that branches or turns sharply nearby is a crossing, a glyph or part of a marker.
 */
import { type Component, findComponents } from "@/detection/image/components";
import { createGrayImage, type GrayImage } from "@/detection/image/grayImage";
import { spaceEvenly } from "@/detection/image/profile";
import { sampleGray } from "@/detection/image/sampling";
import { findMinimum, getQuantile } from "@/detection/image/statistics";
import { type Chord, measureChord } from "@/detection/snap/chords";
import { FULL_COVERAGE, HALF_COVERAGE } from "@/detection/snap/inkPatch";
import { paintComponent } from "@/detection/snap/patchShapes";
import type { Pixel } from "@/geometry/types";
import { runTaskSync } from "@/tasks/task";

const DIRECTION_COUNT = 16;
const MAX_HALF_CHORD_LENGTH = 20;
const MAX_STROKE_WIDTH = 12;
const MIN_LENGTH_TO_WIDTH_RATIO = 2.2;
/** Branches are sought on circles whose radius is the stroke's width plus each of these. */
const BRANCH_TEST_MARGINS = [3, 7, 11];
/** An exit that is wider than this many stroke widths is the inside of a filled shape. */
const MAX_EXIT_WIDTH_RATIO = 1.6;
/** In radians. */
const MAX_TURN = 0.9;
const CENTRING_ROUND_COUNT = 2;
/** The search starts clear of the flank, where chords are too short to have a direction. */
const MIN_START_COVERAGE = 1.3 * HALF_COVERAGE;

function measureChords(coverage: GrayImage, point: Pixel): Chord[] {
  if (sampleGray(coverage, point.px, point.py) < HALF_COVERAGE) return [];
  return Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const angle = (index * Math.PI) / DIRECTION_COUNT;
    const direction = { px: Math.cos(angle), py: Math.sin(angle) };
    return measureChord(coverage, point, direction, MAX_HALF_CHORD_LENGTH);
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

/** Returns the component of `coverage` that contains `point`, as a mask. */
function isolateStroke(coverage: GrayImage, { px, py }: Pixel): GrayImage {
  const containsPoint = ({ runs }: Component) =>
    runs.some(
      (row, offset) =>
        offset % 3 === 0 &&
        row === Math.floor(py) &&
        runs[offset + 1] <= px &&
        px < runs[offset + 2],
    );
  const stroke = runTaskSync(findComponents(coverage, HALF_COVERAGE)).find(containsPoint);
  const mask = createGrayImage(coverage.width, coverage.height);
  if (stroke) paintComponent(mask, stroke, FULL_COVERAGE);
  return mask;
}

/** Returns whether the stroke leaves a circle about `point` at most twice, on opposite sides. */
function isUnbranched(mask: GrayImage, { px, py }: Pixel, width: number, radius: number): boolean {
  const angles = spaceEvenly(0, 2 * Math.PI, Math.ceil(2 * Math.PI * radius));
  const isInked = angles.map(
    (angle) =>
      sampleGray(mask, px + radius * Math.cos(angle), py + radius * Math.sin(angle)) >=
      HALF_COVERAGE / 2,
  );
  const exits = angles.filter(
    (_, index) => isInked[index] && !isInked[(index + 1) % angles.length],
  );
  const maxInkedLength = MAX_EXIT_WIDTH_RATIO * (width + 1) * exits.length;
  if (isInked.filter(Boolean).length > maxInkedLength) return false;
  return (
    exits.length < 2 || (exits.length === 2 && Math.abs(exits[1] - exits[0] - Math.PI) <= MAX_TURN)
  );
}

/** Returns the point of a stroke's centre line near `tap`, both in the coordinates of `coverage`. */
export function findCentreLinePoint(coverage: GrayImage, tap: Pixel): Pixel | null {
  let point = findNearestCoveredPixel(coverage, tap);
  for (let round = 0; round < CENTRING_ROUND_COUNT && point; round++) {
    point = findMinimum(measureChords(coverage, point), ({ length }) => length)?.midpoint ?? null;
  }
  if (!point) return null;
  const centre = point;
  const lengths = measureChords(coverage, centre).map(({ length }) => length);
  const width = getQuantile(lengths, 0);
  if (!(width <= MAX_STROKE_WIDTH && getQuantile(lengths, 1) >= MIN_LENGTH_TO_WIDTH_RATIO * width))
    return null;
  const mask = isolateStroke(coverage, centre);
  return BRANCH_TEST_MARGINS.every((margin) => isUnbranched(mask, centre, width, width + margin))
    ? centre
    : null;
}
