/**
 * Finds the marker that a tap means in an ink patch. Small holes are filled, so open markers become
 * solid. A component of compact shape is a marker as it is. Any other, such as a marker on a line
 * or one that touches its neighbour, is searched for the outlines and crosses of the usual shapes.
 */
import { type Component, findComponents } from "@/detection/image/components";
import type { GrayImage } from "@/detection/image/grayImage";
import { findMinimum } from "@/detection/image/statistics";
import { findCrossMarkers } from "@/detection/snap/crossMarkers";
import { HALF_COVERAGE, PATCH_SIZE } from "@/detection/snap/inkPatch";
import { fitMarkerOutline } from "@/detection/snap/markerOutline";
import {
  type Circle,
  fillHoles,
  findIncircles,
  measureShape,
  touchesBorder,
} from "@/detection/snap/patchShapes";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";
import { runTaskSync } from "@/tasks/task";

const MIN_MARKER_SIZE = 3;
const MAX_ASPECT_RATIO = 1.35;
/** The variance along a shape over that across it. A triangle has 1.33 before any perspective. */
const MAX_ELONGATION = { round: 1.4, pointed: 1.7 };
/** A shape that fills less of its bounding box than this is pointed. */
const MAX_POINTED_FILL = 0.62;
/** Thinner ink is a stroke. In pixels. */
const MIN_INRADIUS = 2.5;
const MAX_SEED_COUNT = 5;
/** A seed within this share of its radius from an earlier one would give the same fit. */
const MIN_SEED_SPACING = 0.6;
/** A candidate is part of a marker that is this many times as large, within this many of its radii. */
const MIN_WHOLE_RADIUS_RATIO = { outline: 1.6, cross: 0.7 };
const MAX_PART_DISTANCE = 1.3;
/** An outline that is this many times smaller than another is a junction, such as an error bar's. */
const MAX_SIZE_RATIO = 2.2;
/** A pixel of radius counts as much as this many pixels of distance from the tap. */
const SEED_RADIUS_WEIGHT = 3;
/** Unexplained ink whose inradius is this share of a marker's could be another marker. */
const MIN_RIVAL_RADIUS_RATIO = 0.7;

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
function measureBox({ data }: GrayImage, component: Component): Circle {
  const { runs } = component;
  const getOverhang = (inner: number, step: number) =>
    (data[inner] - HALF_COVERAGE) / (data[inner] - data[inner + step]);
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (let offset = 0; offset < runs.length; offset += 3) {
    const [row, start, end] = runs.slice(offset, offset + 3);
    const rowStart = row * PATCH_SIZE;
    left = Math.min(left, start + 0.5 - getOverhang(rowStart + start, -1));
    right = Math.max(right, end - 0.5 + getOverhang(rowStart + end - 1, 1));
    for (let index = rowStart + start; index < rowStart + end; index++) {
      if (row === component.top) top = Math.min(top, row + 0.5 - getOverhang(index, -PATCH_SIZE));
      if (row === component.bottom - 1)
        bottom = Math.max(bottom, row + 0.5 + getOverhang(index, PATCH_SIZE));
    }
  }
  return { px: (left + right) / 2, py: (top + bottom) / 2, radius: (right - left) / 2 };
}

/** Returns the incircles of `components` that are the likeliest to be the marker at `tap`. */
function chooseSeeds(components: readonly Component[], tap: Pixel): Circle[] {
  const getCost = (circle: Circle) => getDistance(circle, tap) - SEED_RADIUS_WEIGHT * circle.radius;
  const candidates = findIncircles(components, MIN_INRADIUS)
    .map((circle) => ({ circle, cost: getCost(circle) }))
    .sort((first, second) => first.cost - second.cost);
  const seeds: Circle[] = [];
  for (const { circle } of candidates) {
    if (seeds.length === MAX_SEED_COUNT) break;
    if (seeds.every((seed) => getDistance(seed, circle) > MIN_SEED_SPACING * seed.radius))
      seeds.push(circle);
  }
  return seeds;
}

/** Removes the `candidates` that are only part of one of `others`, such as the end of an arm. */
function removeParts(candidates: Circle[], others: readonly Circle[], minRadiusRatio: number) {
  return candidates.filter((candidate) =>
    others.every(
      (other) =>
        other.radius < minRadiusRatio * candidate.radius ||
        getDistance(other, candidate) > MAX_PART_DISTANCE * other.radius,
    ),
  );
}

/**
 * Returns the centre of the marker nearest to `tap`, in the coordinates of `coverage`. The result
 * is null if ink that could be a marker, but fits no shape, is nearer.
 */
export function findMarkerCentre(coverage: GrayImage, tap: Pixel): Pixel | null {
  const filled = fillHoles(coverage);
  const components = runTaskSync(findComponents(filled, HALF_COVERAGE)).filter(
    ({ left, top, right, bottom }) => Math.min(right - left, bottom - top) >= MIN_MARKER_SIZE,
  );
  const compounds = components.filter((component) => !isCompact(component));
  const seeds = chooseSeeds(compounds, tap);
  const outlines = seeds
    .flatMap((seed) => fitMarkerOutline(filled, seed) ?? [])
    .filter(({ radius }, _, all) => all.every((other) => other.radius < MAX_SIZE_RATIO * radius));
  const crosses = compounds.length > 0 ? findCrossMarkers({ coverage, filled }, tap) : [];
  const markers = [
    ...components.filter(isCompact).map((component) => measureBox(filled, component)),
    ...removeParts(outlines, [...outlines, ...crosses], MIN_WHOLE_RADIUS_RATIO.outline),
    ...removeParts(crosses, outlines, MIN_WHOLE_RADIUS_RATIO.cross),
  ];
  const nearest = findMinimum(markers, (marker) => getDistance(marker, tap));
  if (!nearest) return null;
  const hasNearerRival = seeds.some(
    (seed) =>
      seed.radius >= MIN_RIVAL_RADIUS_RATIO * nearest.radius &&
      getDistance(seed, tap) < getDistance(nearest, tap) &&
      markers.every((marker) => getDistance(marker, seed) > marker.radius),
  );
  return hasNearerRival ? null : nearest;
}
