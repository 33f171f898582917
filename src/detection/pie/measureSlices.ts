/** Turns the boundaries of a pie whose geometry is known into slices. */
import { type Color, formatColor, getColorDistance, getMedianColor } from "@/detection/image/color";
import { spaceEvenly } from "@/detection/image/profile";
import { sampleColor } from "@/detection/image/sampling";
import { getMeanRadius } from "@/detection/pie/ellipseFit";
import type { PieGeometry } from "@/detection/pie/pieGeometry";
import { findSliceBoundaries, samplePolarImage } from "@/detection/pie/sliceBoundaries";
import type { DetectedSlice, RgbImage } from "@/detection/types";
import {
  createOutlineProjection,
  FULL_TURN,
  getPiePixel,
  type PieProjection,
} from "@/geometry/pieProjection";
import type { Task } from "@/tasks/task";

/** Nearer the centre than this fraction of the radius, slices are too narrow to measure. */
const MIN_INNER_FRACTION = 0.35;
/** The fraction of the radius that is left out along the rim and the hole. */
const RING_MARGIN = 0.025;
/** Rays are about a pixel apart in the middle of the band, within these bounds on their number. */
const RAY_COUNT = { min: 360, max: 1200 };
/** A sector up to this share, in the colour of the page, is a gap between slices. */
const MAX_GAP_SHARE = 0.02;
const MAX_GAP_CONTRAST = 16;
const PAGE_RADIUS_FRACTION = 1.06;
/** A boundary this close before the top of the pie, in turns, still starts the first slice. */
const TOP_TOLERANCE = 0.02;

/** `start` and `end` are in turns. */
interface Sector {
  readonly start: number;
  readonly end: number;
  readonly color: Color;
}

function createSectors(boundaries: readonly number[], profile: readonly Color[]): Sector[] {
  return boundaries.map((start, index) => {
    const end = boundaries[index + 1] ?? boundaries[0] + 1;
    const colors = spaceEvenly(start, end, 9).map(
      (turn) => profile[Math.round(turn * profile.length) % profile.length],
    );
    return { start, end, color: getMedianColor(colors) };
  });
}

function isGap(image: RgbImage, projection: PieProjection, { start, end, color }: Sector): boolean {
  const { px, py } = getPiePixel(projection, ((start + end) / 2) * FULL_TURN, PAGE_RADIUS_FRACTION);
  return (
    end - start <= MAX_GAP_SHARE &&
    getColorDistance(color, sampleColor(image, px, py)) <= MAX_GAP_CONTRAST
  );
}

/** Returns the slices clockwise from the top, or none if there are fewer than two. */
export function* measureSlices(
  image: RgbImage,
  { centre, outline, holeFraction }: PieGeometry,
  thresholdFactor: number,
): Task<DetectedSlice[]> {
  const projection = createOutlineProjection(centre, outline);
  const band = {
    innerFraction: Math.max(MIN_INNER_FRACTION, holeFraction + RING_MARGIN),
    outerFraction: 1 - RING_MARGIN,
  };
  const circumference =
    Math.PI * (band.innerFraction + band.outerFraction) * getMeanRadius(outline);
  const rayCount = Math.round(Math.max(RAY_COUNT.min, Math.min(RAY_COUNT.max, circumference)));
  const polar = yield* samplePolarImage(image, projection, band, rayCount);
  const sectors = createSectors(findSliceBoundaries(polar, thresholdFactor), polar.profile);
  const gaps = sectors.map((sector) => isGap(image, projection, sector));
  const boundaries = sectors
    .flatMap(({ start, end }, index) => {
      if (gaps[index]) return [(start + end) / 2];
      return gaps[(index + sectors.length - 1) % sectors.length] ? [] : [start];
    })
    .map((turn) => ((turn + TOP_TOLERANCE) % 1) + 1 - TOP_TOLERANCE)
    .sort((first, second) => first - second);
  if (boundaries.length < 2) return [];
  return createSectors(boundaries, polar.profile).map(({ start, end, color }) => ({
    startRim: getPiePixel(projection, start * FULL_TURN),
    share: end - start,
    color: formatColor(color),
  }));
}
