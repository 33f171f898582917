/**
 * Finds "+" and "×" markers that touch other ink. A junction has ink in four directions and gaps
 * between them. It is a marker if its shortest arms end at the same length, which the arms of
 * crossing lines do not. The centre lines of the arms that nothing else touches give its centre.
 */
import { findComponents } from "@/detection/image/components";
import { createGrayImage, type GrayImage } from "@/detection/image/grayImage";
import { type Direction, movePixel } from "@/detection/image/profile";
import { measureChord, measureReach } from "@/detection/snap/chords";
import { HALF_COVERAGE, PATCH_SIZE } from "@/detection/snap/inkPatch";
import { type Circle, measureShape } from "@/detection/snap/patchShapes";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";
import { runTaskSync } from "@/tasks/task";

/** Junctions are tested on rings of pixels: this far along a row or column, and along a diagonal. */
const PROBE_RINGS = [
  { straight: 3, diagonal: 2 },
  { straight: 4, diagonal: 3 },
  { straight: 7, diagonal: 5 },
];
const PROBE_MARGIN = 7;
/** A line through the marker fills the other two gaps. */
const MIN_GAP_COUNT = 2;
const MAX_JUNCTION_COUNT = 4;
const ARM_LENGTH = { min: 3, max: 20 };
/** Arms are equal within this many pixels plus this share of their length. */
const ARM_TOLERANCE = { pixels: 0.7, lengthShare: 0.12 };
/** The width of an arm is measured at this share of its length. */
const CHORD_POSITION = 0.7;
const MAX_WIDTH_TO_LENGTH_RATIO = 0.75;
/** An arm that is this many pixels wider than the narrowest one touches other ink. */
const MAX_EXTRA_WIDTH = 1;

const PLUS_DIRECTION: Direction = { px: 1, py: 0 };
const CROSS_DIRECTION: Direction = { px: Math.SQRT1_2, py: Math.SQRT1_2 };

interface PatchLayers {
  readonly coverage: GrayImage;
  /** `coverage` with its holes filled. */
  readonly filled: GrayImage;
}

interface Junction extends Pixel {
  /** The direction of one arm. */
  readonly direction: Direction;
}

function rotateQuarterTurn({ px, py }: Direction): Direction {
  return { px: -py, py: px };
}

/**
 * Marks the pixels of `inkIndices` that have ink at ± each arm offset, and gaps at the others. The
 * inside of an open marker is no gap, which rules out the point where two outlines cross.
 */
function markJunctions(
  { coverage: { data }, filled: { data: filledData } }: PatchLayers,
  inkIndices: readonly number[],
  [firstArm, secondArm]: readonly number[],
  [firstGap, secondGap]: readonly number[],
  mask: GrayImage,
): void {
  for (let position = 0; position < inkIndices.length; position++) {
    const index = inkIndices[position];
    if (data[index + firstArm] < HALF_COVERAGE || data[index + secondArm] < HALF_COVERAGE) continue;
    if (data[index - firstArm] < HALF_COVERAGE || data[index - secondArm] < HALF_COVERAGE) continue;
    let gapCount = 0;
    if (filledData[index + firstGap] < HALF_COVERAGE) gapCount++;
    if (filledData[index - firstGap] < HALF_COVERAGE) gapCount++;
    if (filledData[index + secondGap] < HALF_COVERAGE) gapCount++;
    if (filledData[index - secondGap] < HALF_COVERAGE) gapCount++;
    if (gapCount >= MIN_GAP_COUNT) mask.data[index] = 1;
  }
}

function findJunctions(layers: PatchLayers): Junction[] {
  const { data } = layers.coverage;
  const inkIndices: number[] = [];
  for (let row = PROBE_MARGIN; row < PATCH_SIZE - PROBE_MARGIN; row++) {
    const end = (row + 1) * PATCH_SIZE - PROBE_MARGIN;
    for (let index = row * PATCH_SIZE + PROBE_MARGIN; index < end; index++) {
      if (data[index] >= HALF_COVERAGE) inkIndices.push(index);
    }
  }
  return [PLUS_DIRECTION, CROSS_DIRECTION].flatMap((direction) => {
    const mask = createGrayImage(PATCH_SIZE, PATCH_SIZE);
    for (const { straight, diagonal } of PROBE_RINGS) {
      const straightOffsets = [straight, straight * PATCH_SIZE];
      const diagonalOffsets = [diagonal * (PATCH_SIZE + 1), diagonal * (PATCH_SIZE - 1)];
      if (direction === PLUS_DIRECTION)
        markJunctions(layers, inkIndices, straightOffsets, diagonalOffsets, mask);
      else markJunctions(layers, inkIndices, diagonalOffsets, straightOffsets, mask);
    }
    return runTaskSync(findComponents(mask)).map((component) => ({
      ...measureShape(component).centroid,
      direction,
    }));
  });
}

function listArmDirections({ direction }: Junction): Direction[] {
  const across = rotateQuarterTurn(direction);
  const opposite = rotateQuarterTurn(across);
  return [direction, across, opposite, rotateQuarterTurn(opposite)];
}

function measureArms(coverage: GrayImage, junction: Junction): number[] {
  return listArmDirections(junction)
    .map((direction) => measureReach(coverage, junction, direction, ARM_LENGTH.max))
    .sort((first, second) => first - second);
}

/** Moves `junction` onto the centre lines of its narrow arms. Each of its two strokes needs one. */
function centreJunction(coverage: GrayImage, junction: Junction): Junction | null {
  const [armLength] = measureArms(coverage, junction);
  const arms = listArmDirections(junction).map((direction) => {
    const point = movePixel(junction, direction, CHORD_POSITION * armLength);
    const chord = measureChord(coverage, point, rotateQuarterTurn(direction), ARM_LENGTH.max);
    const shift = { px: chord.midpoint.px - point.px, py: chord.midpoint.py - point.py };
    return { width: chord.length, shift };
  });
  const minWidth = arms.reduce((minimum, { width }) => Math.min(minimum, width), Infinity);
  if (minWidth > MAX_WIDTH_TO_LENGTH_RATIO * armLength) return null;
  let centre: Pixel = junction;
  for (const stroke of [0, 1]) {
    const narrowArms = [arms[stroke], arms[stroke + 2]].filter(
      ({ width }) => width <= minWidth + MAX_EXTRA_WIDTH,
    );
    if (narrowArms.length === 0) return null;
    for (const { shift } of narrowArms) centre = movePixel(centre, shift, 1 / narrowArms.length);
  }
  return { ...centre, direction: junction.direction };
}

function fitCross(coverage: GrayImage, junction: Junction): Circle | null {
  const centre = centreJunction(coverage, junction);
  if (!centre) return null;
  const [shortest, secondShortest] = measureArms(coverage, centre);
  const isMarker =
    shortest >= ARM_LENGTH.min &&
    secondShortest < ARM_LENGTH.max &&
    secondShortest - shortest <= ARM_TOLERANCE.pixels + ARM_TOLERANCE.lengthShare * shortest;
  return isMarker ? { px: centre.px, py: centre.py, radius: shortest } : null;
}

/** Returns the centre and the arm length of each cross among the junctions nearest to `tap`. */
export function findCrossMarkers(layers: PatchLayers, tap: Pixel): Circle[] {
  return findJunctions(layers)
    .sort((first, second) => getDistance(first, tap) - getDistance(second, tap))
    .slice(0, MAX_JUNCTION_COUNT)
    .flatMap((junction) => fitCross(layers.coverage, junction) ?? []);
}
