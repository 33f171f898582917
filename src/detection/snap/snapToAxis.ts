/**
 * Snaps to a tick, or else to an axis line. Ticks are strokes that cross a parallel to the axis
 * and reach the axis without a break. Parallels are tried from the outside in, so a major tick is
 * found before the minor ones around it. Grid lines and the other axis cross every parallel, and
 * count only where they end on the axis.
 */
import { type Color, getColorDistance } from "@/detection/image/color";
import { type Direction, DOWN, movePixel, RIGHT, sampleProfile } from "@/detection/image/profile";
import { findEdges, getEdgeContrast } from "@/detection/image/profileEdges";
import { sampleColor } from "@/detection/image/sampling";
import { findMinimum } from "@/detection/image/statistics";
import {
  type AxisLine,
  findAxisLine,
  isUnbrokenTo,
  MIN_LINE_CONTRAST,
} from "@/detection/snap/axisLine";
import { EDGE_MARGIN } from "@/detection/snap/localEdges";
import type { RgbImage } from "@/detection/types";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";

/** In pixels. What lies further from the tap is more often another stroke than the tick meant. */
const MAX_TICK_DISTANCE = 36;
/** The distances of the parallels from the flank of the axis, in pixels. */
const MIN_TICK_LENGTH = 2.5;
const TICK_LENGTHS = [11, 7, 4.5, MIN_TICK_LENGTH];
/** A stroke that reaches this far from the axis is a grid line or the other axis. */
const LONG_STROKE_LENGTH = 20;
/** Along an unbroken tick, the ink keeps this share of the contrast at its tip. */
const MIN_CONTINUITY = 0.35;
/** Strokes less than this many pixels apart along the axis are the same one. */
const SAME_STROKE_DISTANCE = 2.5;
/** A tick that lies on a grid line has this many times its contrast. */
const MIN_TICK_TO_GRID_RATIO = 1.5;
/** A stroke on a fill that differs more from the far side of the axis is a gap or an edge of bars. */
const MAX_PANEL_CONTRAST = 45;
/** The far side is sampled this many pixels along the axis from the stroke, clear of a tick. */
const OUTSIDE_OFFSETS = [-5, 5];
/** The slope of a stroke against the normal of its axis, measured over at least this many pixels. */
const MAX_SLANT = 0.3;
const MIN_SLANT_SPAN = 4;
const SIDES = [1, -1] as const;
type Side = (typeof SIDES)[number];
/** Without a tick, a fainter line is more likely a grid line than an axis. */
const MIN_AXIS_CONTRAST = 50;

interface Stroke {
  /** The distance along the axis from its `origin`. */
  readonly offset: number;
  readonly side: Side;
  /** The distance from the axis's centre line at which `offset` was measured. */
  readonly distance: number;
  readonly contrast: number;
  /** The colour beside the stroke. */
  readonly background: Color;
}

/** Returns the lower of the contrasts between `point` and the two positions `clearance` beside it. */
function measureRidge(image: RgbImage, point: Pixel, direction: Direction, clearance: number) {
  const [before, on, after] = [-clearance, 0, clearance].map((offset) =>
    sampleColor(image, point.px + offset * direction.px, point.py + offset * direction.py),
  );
  return Math.min(getColorDistance(on, before), getColorDistance(on, after));
}

/** Returns the strokes that start on `line` and reach `length` towards its `side`. */
function findStrokes(
  image: RgbImage,
  line: AxisLine,
  side: Side,
  length: number,
  radius: number,
): Stroke[] {
  const flank = line.edge.strokeWidth / 2;
  const reach = Math.ceil(radius) + EDGE_MARGIN;
  const start = movePixel(
    movePixel(line.origin, line.across, side * (flank + length)),
    line.along,
    -reach,
  );
  const profile = sampleProfile(image, start, line.along, 2 * reach + 1);
  return findEdges(profile, MIN_LINE_CONTRAST).flatMap((edge) => {
    const { position, strokeContrast: contrast, strokeWidth } = edge;
    if (contrast === 0 || Math.abs(position - reach) > radius) return [];
    const clearance = strokeWidth / 2 + 2;
    const background = profile[Math.min(2 * reach, Math.round(position + clearance))];
    const tip = movePixel(start, line.along, position);
    for (let distance = 1; distance < length - 1; distance += 2) {
      const point = movePixel(tip, line.across, -side * distance);
      if (measureRidge(image, point, line.along, clearance) < MIN_CONTINUITY * contrast) return [];
    }
    return { offset: position - reach, side, distance: flank + length, contrast, background };
  });
}

function isAtSameOffset(first: Stroke, second: Stroke): boolean {
  return Math.abs(first.offset - second.offset) < SAME_STROKE_DISTANCE;
}

/** Perspective slants a stroke, so it is followed through its base, among `bases`, to the axis. */
function getFootOffset(stroke: Stroke, bases: readonly Stroke[]): number {
  const getShift = (base: Stroke) => Math.abs(base.offset - stroke.offset);
  const base = findMinimum(
    bases.filter(({ side }) => side === stroke.side),
    getShift,
  );
  if (!base || getShift(base) > MAX_SLANT * stroke.distance) return stroke.offset;
  const span = stroke.distance - base.distance;
  if (span < MIN_SLANT_SPAN) return base.offset;
  return base.offset + ((base.offset - stroke.offset) * base.distance) / span;
}

/** Returns whether a long stroke is a grid line that ends on `line`, as one does at an axis. */
function isGridLineEnd(image: RgbImage, line: AxisLine, stroke: Stroke, all: readonly Stroke[]) {
  if (all.some((other) => other.side !== stroke.side && isAtSameOffset(other, stroke)))
    return false;
  const outsideColors = OUTSIDE_OFFSETS.map((offset) => {
    const foot = movePixel(line.origin, line.along, stroke.offset + offset);
    const { px, py } = movePixel(foot, line.across, -stroke.side * (line.edge.strokeWidth / 2 + 3));
    return sampleColor(image, px, py);
  });
  return outsideColors.some(
    (color) => getColorDistance(color, stroke.background) < MAX_PANEL_CONTRAST,
  );
}

/** Returns where the longest ticks near the tap, and any grid lines, meet `line`. */
function findTicks(image: RgbImage, line: AxisLine, radius: number): Pixel[] {
  const shortestStrokes = SIDES.flatMap((side) =>
    findStrokes(image, line, side, MIN_TICK_LENGTH, radius),
  );
  const inkedSides = SIDES.filter((side) => shortestStrokes.some((stroke) => stroke.side === side));
  const findOnBothSides = (length: number) =>
    length === MIN_TICK_LENGTH
      ? shortestStrokes
      : inkedSides.flatMap((side) => findStrokes(image, line, side, length, radius));
  const longStrokes = findOnBothSides(LONG_STROKE_LENGTH);
  const isTick = (stroke: Stroke) =>
    longStrokes.every(
      (long) =>
        long.side !== stroke.side ||
        !isAtSameOffset(long, stroke) ||
        stroke.contrast > MIN_TICK_TO_GRID_RATIO * long.contrast,
    );
  let ticks: Stroke[] = [];
  for (const length of TICK_LENGTHS) {
    ticks = findOnBothSides(length).filter(isTick);
    if (ticks.length > 0) break;
  }
  const gridLines = longStrokes.filter(
    (stroke) =>
      !ticks.some((tick) => isAtSameOffset(tick, stroke)) &&
      isGridLineEnd(image, line, stroke, longStrokes),
  );
  return [...ticks, ...gridLines]
    .map((stroke) => movePixel(line.origin, line.along, getFootOffset(stroke, shortestStrokes)))
    .filter((foot) => isUnbrokenTo(image, line, foot));
}

/** Returns the level and the upright line at `tap`, without the side of a bar that stands on one. */
function findLines(image: RgbImage, tap: Pixel, radius: number): AxisLine[] {
  const lines = [DOWN, RIGHT].flatMap(
    (direction) => findAxisLine(image, tap, direction, radius) ?? [],
  );
  const isBarEdge = ({ edge }: AxisLine) =>
    edge.strokeContrast === 0 && edge.stepContrast > MAX_PANEL_CONTRAST;
  return lines.every(isBarEdge) ? lines : lines.filter((line) => !isBarEdge(line));
}

export function snapToAxis(image: RgbImage, pixel: Pixel, searchRadius: number): Pixel | null {
  const radius = Math.min(MAX_TICK_DISTANCE, searchRadius);
  const lines = findLines(image, pixel, radius);
  const findNearest = (candidates: Pixel[]) =>
    findMinimum(
      candidates.filter((candidate) => getDistance(candidate, pixel) <= radius),
      (candidate) => getDistance(candidate, pixel),
    );
  const axes = lines.filter(
    (line) =>
      getEdgeContrast(line.edge) >= MIN_AXIS_CONTRAST && isUnbrokenTo(image, line, line.origin),
  );
  return (
    findNearest(lines.flatMap((line) => findTicks(image, line, radius))) ??
    findNearest(axes.map(({ origin }) => origin))
  );
}
