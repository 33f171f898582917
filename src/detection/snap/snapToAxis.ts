/**
 * Snaps to a tick, or else to an axis line. Ticks are strokes that cross a parallel to the axis
 * and reach the axis without a break. Parallels are tried from the outside in, so a major tick is
 * found before the minor ones around it. Grid lines and the other axis cross every parallel.
 */
import { getColorDistance } from "@/detection/image/color";
import { DOWN, movePixel, RIGHT, sampleProfile } from "@/detection/image/profile";
import { findEdges, getEdgeContrast } from "@/detection/image/profileEdges";
import { sampleColor } from "@/detection/image/sampling";
import { findMinimum } from "@/detection/image/statistics";
import { type AxisLine, findAxisLine } from "@/detection/snap/axisLine";
import { EDGE_MARGIN, MAX_SEARCH_RADIUS, MIN_SNAP_CONTRAST } from "@/detection/snap/localEdges";
import type { RgbImage } from "@/detection/types";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";

/** The distances of the parallels from the flank of the axis, in pixels. */
const TICK_LENGTHS = [11, 7, 4.5, 3, 2];
/** A stroke that reaches this far from the axis is a grid line or the other axis. */
const LONG_STROKE_LENGTH = 20;
/** Along an unbroken tick, the ink keeps this share of its contrast with the side of its tip. */
const MIN_CONTINUITY = 0.5;
/** Strokes less than this many pixels apart along the axis are the same one. */
const SAME_STROKE_DISTANCE = 2.5;
/** Without a tick, a fainter line is more likely a grid line than an axis. */
const MIN_AXIS_CONTRAST = 50;

/** Returns the offsets along `line` of the strokes that reach `length` towards its `side`. */
function findStrokeOffsets(
  image: RgbImage,
  line: AxisLine,
  side: 1 | -1,
  length: number,
  radius: number,
): number[] {
  const flank = line.edge.strokeWidth / 2;
  const reach = Math.ceil(radius) + EDGE_MARGIN;
  const start = movePixel(
    movePixel(line.origin, line.across, side * (flank + length)),
    line.along,
    -reach,
  );
  const profile = sampleProfile(image, start, line.along, 2 * reach + 1);
  return findEdges(profile, MIN_SNAP_CONTRAST)
    .filter(({ position, strokeContrast, strokeWidth }) => {
      if (strokeContrast === 0 || Math.abs(position - reach) > radius) return false;
      const background = profile[Math.min(2 * reach, Math.round(position + strokeWidth / 2 + 2))];
      const tip = movePixel(start, line.along, position);
      for (let distance = 1; distance < length; distance++) {
        const { px, py } = movePixel(tip, line.across, -side * distance);
        if (
          getColorDistance(sampleColor(image, px, py), background) <
          MIN_CONTINUITY * strokeContrast
        )
          return false;
      }
      return true;
    })
    .map(({ position }) => position - reach);
}

/** Returns where the longest ticks near the tap, and any grid lines, meet `line`. */
function findTicks(image: RgbImage, line: AxisLine, radius: number): Pixel[] {
  const findOffsets = (length: number) =>
    ([1, -1] as const).flatMap((side) => findStrokeOffsets(image, line, side, length, radius));
  const isAmong = (offset: number, others: readonly number[]) =>
    others.some((other) => Math.abs(other - offset) < SAME_STROKE_DISTANCE);
  const longOffsets = findOffsets(LONG_STROKE_LENGTH);
  let tickOffsets: number[] = [];
  for (const length of TICK_LENGTHS) {
    tickOffsets = findOffsets(length);
    if (tickOffsets.some((offset) => !isAmong(offset, longOffsets))) break;
  }
  // The last parallel is nearer to the axis, so perspective displaces its strokes less.
  const offsets = [
    ...tickOffsets,
    ...longOffsets.filter((offset) => !isAmong(offset, tickOffsets)),
  ];
  return offsets.map((offset) => movePixel(line.origin, line.along, offset));
}

export function snapToAxis(image: RgbImage, pixel: Pixel, searchRadius: number): Pixel | null {
  const radius = Math.min(MAX_SEARCH_RADIUS, searchRadius);
  const lines = [DOWN, RIGHT].flatMap(
    (direction) => findAxisLine(image, pixel, direction, radius) ?? [],
  );
  const findNearest = (candidates: Pixel[]) =>
    findMinimum(
      candidates.filter((candidate) => getDistance(candidate, pixel) <= radius),
      (candidate) => getDistance(candidate, pixel),
    );
  const axes = lines.filter(({ edge }) => getEdgeContrast(edge) >= MIN_AXIS_CONTRAST);
  return (
    findNearest(lines.flatMap((line) => findTicks(image, line, radius))) ??
    findNearest(axes.map(({ origin }) => origin))
  );
}
