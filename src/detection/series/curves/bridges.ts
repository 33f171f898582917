/**
 * The path between the ends of two strokes. Across a dash gap or a crossing it is a cubic that keeps
 * both tangents. At a corner it runs out to the tip of the ink, which keeps the height of a peak.
 */
import type { Stroke } from "@/detection/series/curves/strokes";
import type { InkMask } from "@/detection/series/ink/inkMask";
import { getHeading, getTurn, interpolatePixel, movePixel } from "@/detection/series/vectors";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";

/** The tangent is the chord over this many stroke widths, and at least `MIN_TANGENT_LENGTH` px. */
const TANGENT_LENGTH = 4;
const MIN_TANGENT_LENGTH = 10;
/** A shorter stroke, in pixels, is a dot and has no direction. */
const MIN_DIRECTED_LENGTH = 3.5;
/** How far the tip of a corner may be from the two ends, in stroke widths. */
const MAX_TIP_LENGTH = 20;

export interface StrokeEnd extends Pixel {
  readonly stroke: Stroke;
  readonly isStart: boolean;
  /** Points out of the stroke. Null for a dot. */
  readonly heading: number | null;
}

export function getStrokeEnd(stroke: Stroke, isStart: boolean): StrokeEnd {
  const { points, strokeWidth } = stroke;
  const getPoint = (depth: number) => points[isStart ? depth : points.length - 1 - depth];
  const tip = getPoint(0);
  const depth = Math.round(Math.max(MIN_TANGENT_LENGTH, strokeWidth * TANGENT_LENGTH));
  const base = getPoint(Math.min(points.length - 1, depth));
  const isDirected = getDistance(base, tip) >= Math.max(MIN_DIRECTED_LENGTH, strokeWidth);
  return {
    px: tip.px,
    py: tip.py,
    stroke,
    isStart,
    heading: isDirected ? getHeading(base, tip) : null,
  };
}

function isInked({ data, width }: InkMask, { px, py }: Pixel): boolean {
  return data[Math.floor(py) * width + Math.floor(px)] === 1;
}

/** Counts the `points` with no ink within `tolerance` pixels along either axis. */
export function countBlankPoints(
  { data, width }: InkMask,
  points: readonly Pixel[],
  tolerance: number,
): number {
  const offsets = [0, tolerance, -tolerance, tolerance * width, -tolerance * width];
  return points.filter(({ px, py }) => {
    const index = Math.floor(py) * width + Math.floor(px);
    return !offsets.some((offset) => data[index + offset] === 1);
  }).length;
}

/** Returns the positions strictly between 0 and 1 that divide `length` into steps of about 1. */
function listFractions(length: number): number[] {
  const stepCount = Math.max(1, Math.round(length));
  return Array.from({ length: stepCount - 1 }, (_, step) => (step + 1) / stepCount);
}

export function createStraightBridge(start: Pixel, end: Pixel): Pixel[] {
  return listFractions(getDistance(start, end)).map((fraction) =>
    interpolatePixel(start, end, fraction),
  );
}

export function createSmoothBridge(start: StrokeEnd, end: StrokeEnd): Pixel[] {
  const length = getDistance(start, end);
  const startControl = movePixel(start, start.heading ?? getHeading(start, end), length / 3);
  const endControl = movePixel(end, end.heading ?? getHeading(end, start), length / 3);
  return listFractions(length).map((fraction) => {
    const middle = interpolatePixel(startControl, endControl, fraction);
    return interpolatePixel(
      interpolatePixel(interpolatePixel(start, startControl, fraction), middle, fraction),
      interpolatePixel(middle, interpolatePixel(endControl, end, fraction), fraction),
      fraction,
    );
  });
}

/** Returns where the two tangents meet, or null unless that is ahead of both ends and near. */
function intersectTangents(
  start: StrokeEnd,
  startHeading: number,
  end: StrokeEnd,
  endHeading: number,
) {
  const chord = getHeading(start, end);
  const scale = getDistance(start, end) / Math.sin(endHeading - startHeading);
  const startDistance = scale * Math.sin(endHeading - chord);
  const endDistance = scale * Math.sin(startHeading - chord);
  const maxDistance = start.stroke.strokeWidth * MAX_TIP_LENGTH;
  const isAhead = (distance: number) => distance > 0 && distance <= maxDistance;
  return isAhead(startDistance) && isAhead(endDistance)
    ? movePixel(start, startHeading, startDistance)
    : null;
}

export function createCornerBridge(mask: InkMask, start: StrokeEnd, end: StrokeEnd): Pixel[] {
  if (start.heading === null || end.heading === null) return createStraightBridge(start, end);
  const middle = interpolatePixel(start, end, 0.5);
  const { strokeWidth } = start.stroke;
  let tip = intersectTangents(start, start.heading, end, end.heading) ?? middle;
  if (isInked(mask, middle)) {
    const bisector = start.heading + getTurn(start.heading, end.heading) / 2;
    const isWide = Math.abs(getTurn(start.heading, end.heading)) > Math.PI / 2;
    const maxLength = isWide
      ? getDistance(middle, tip) + strokeWidth / 2
      : strokeWidth * MAX_TIP_LENGTH;
    const heading = tip === middle || !isWide ? bisector : getHeading(middle, tip);
    let length = 0;
    while (length < maxLength && isInked(mask, movePixel(middle, heading, length + 0.5)))
      length += 0.5;
    tip = movePixel(middle, heading, Math.max(0, length - strokeWidth / 2));
  }
  return [...createStraightBridge(start, tip), tip, ...createStraightBridge(tip, end)];
}
