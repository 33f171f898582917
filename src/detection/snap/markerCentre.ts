/**
 * Finds marker centres in an ink patch. Small holes are filled, so open markers become solid. A
 * component of compact shape is a marker as it is. From any other, such as a marker on a curve or
 * with error bars, erosion strips the strokes. What remains is a marker's core if it is compact and
 * the ink around it is symmetric, which that of overlapping markers is not.
 */
import { type Component, findComponents } from "@/detection/image/components";
import type { GrayImage } from "@/detection/image/grayImage";
import { spaceEvenly } from "@/detection/image/profile";
import { sampleGray } from "@/detection/image/sampling";
import { HALF_COVERAGE, PATCH_SIZE } from "@/detection/snap/inkPatch";
import {
  fillHoles,
  measureDepths,
  measureShape,
  STRAIGHT_COST,
  touchesBorder,
} from "@/detection/snap/patchShapes";
import type { Pixel } from "@/geometry/types";
import { runTaskSync } from "@/tasks/task";

const MIN_MARKER_SIZE = 3;
const MAX_ASPECT_RATIO = 1.35;
/**
 * The variance along a shape over that across it. A triangle has 1.33 before any perspective, and
 * a stroke through a marker stretches its core.
 */
const MAX_ELONGATION = { round: 1.4, pointed: 1.7, core: 2.4 };
/** A shape that fills less of its bounding box than this is pointed. */
const MAX_POINTED_FILL = 0.62;
/** Erosion keeps the pixels at least this fraction as deep inside the ink as the deepest one. */
const CORE_DEPTH_RATIO = 0.6;
const MIN_CORE_DEPTH = 2.6 * STRAIGHT_COST;
/** A component that covers more of the patch than this is a filled area, not markers on strokes. */
const MAX_AREA_SHARE = 0.4;
/** Symmetry is tested on a circle of this many times the core's depth, just outside a disc. */
const SYMMETRY_RADIUS_RATIO = 1.35;
const SYMMETRY_PAIR_COUNT = 16;
const MAX_ASYMMETRIC_SHARE = 0.3;

function isCompact(component: Component): boolean {
  const width = component.right - component.left;
  const height = component.bottom - component.top;
  const isPointed = component.area < MAX_POINTED_FILL * width * height;
  return (
    !touchesBorder(component) &&
    Math.max(width, height) <= MAX_ASPECT_RATIO * Math.min(width, height) + 1 &&
    measureShape(component).elongation <=
      (isPointed ? MAX_ELONGATION.pointed : MAX_ELONGATION.round)
  );
}

/** Returns the centre of the bounding box, whose sides are interpolated to half coverage. */
function getBoxCentre({ data }: GrayImage, { left, top, right, bottom }: Component): Pixel {
  const getPeak = (start: number, step: number, count: number) => {
    let peak = 0;
    for (let index = 0; index < count; index++) peak = Math.max(peak, data[start + index * step]);
    return peak;
  };
  const getColumnPeak = (column: number) =>
    getPeak(top * PATCH_SIZE + column, PATCH_SIZE, bottom - top);
  const getRowPeak = (row: number) => getPeak(row * PATCH_SIZE + left, 1, right - left);
  const getOverhang = (inner: number, outer: number) =>
    (inner - HALF_COVERAGE) / Math.max(1, inner - outer);
  const getCentre = (getLinePeak: (line: number) => number, start: number, end: number) =>
    (start -
      getOverhang(getLinePeak(start), getLinePeak(start - 1)) +
      end +
      getOverhang(getLinePeak(end - 1), getLinePeak(end))) /
    2;
  return { px: getCentre(getColumnPeak, left, right), py: getCentre(getRowPeak, top, bottom) };
}

function isSymmetric(coverage: GrayImage, { px, py }: Pixel, radius: number): boolean {
  if (Math.min(px, py, PATCH_SIZE - px, PATCH_SIZE - py) < radius) return false;
  const asymmetricAngles = spaceEvenly(0, Math.PI, SYMMETRY_PAIR_COUNT).filter((angle) => {
    const offsetX = radius * Math.cos(angle);
    const offsetY = radius * Math.sin(angle);
    const difference =
      sampleGray(coverage, px + offsetX, py + offsetY) -
      sampleGray(coverage, px - offsetX, py - offsetY);
    return Math.abs(difference) > HALF_COVERAGE;
  });
  return asymmetricAngles.length <= MAX_ASYMMETRIC_SHARE * SYMMETRY_PAIR_COUNT;
}

function findCoreCentres(coverage: GrayImage, component: Component): Pixel[] {
  if (component.area > MAX_AREA_SHARE * PATCH_SIZE ** 2) return [];
  const { depths, maxDepth } = measureDepths(component);
  if (maxDepth < MIN_CORE_DEPTH) return [];
  return runTaskSync(findComponents(depths, Math.ceil(CORE_DEPTH_RATIO * maxDepth) + 1))
    .map(measureShape)
    .filter(({ elongation }) => elongation <= MAX_ELONGATION.core)
    .map(({ centroid }) => centroid)
    .filter((centre) =>
      isSymmetric(coverage, centre, (SYMMETRY_RADIUS_RATIO * maxDepth) / STRAIGHT_COST),
    );
}

/** Returns the centres of the markers that lie wholly within `coverage`, in its coordinates. */
export function findMarkerCentres(coverage: GrayImage): Pixel[] {
  const filled = fillHoles(coverage);
  return runTaskSync(findComponents(filled, HALF_COVERAGE))
    .filter(
      ({ left, top, right, bottom }) => Math.min(right - left, bottom - top) >= MIN_MARKER_SIZE,
    )
    .flatMap((component) =>
      isCompact(component) ? [getBoxCentre(filled, component)] : findCoreCentres(filled, component),
    );
}
