/**
 * Snaps to a tick, or else to an axis line. An axis is an edge that runs straight and nearly level
 * or upright for some distance. Ticks are the strokes seen on a parallel just beside it, and so are
 * grid lines and the other axis. Minor ticks yield to a longer tick within the search radius.
 */
import { type Direction, DOWN, movePixel, RIGHT, sampleProfile } from "@/detection/image/profile";
import { findEdges, getEdgeContrast } from "@/detection/image/profileEdges";
import { findMinimum } from "@/detection/image/statistics";
import {
  EDGE_MARGIN,
  findLocalEdges,
  followEdge,
  getCrossDirection,
  type LocalEdge,
  MAX_SEARCH_RADIUS,
  MIN_SNAP_CONTRAST,
} from "@/detection/snap/localEdges";
import type { RgbImage } from "@/detection/types";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";

/** An axis is looked for at these distances along itself; ticks and glyphs are shorter. */
const PROBE_DISTANCES = [11, 23, 37];
const MAX_BEND = 0.8;
/** Lines are sought at the tap and this far beside it, in case the tap is level with a tick. */
const SIDE_STEP = 7;
const MAX_LINE_CANDIDATE_COUNT = 2;
/** The distance between the flank of an axis and the parallel on which ticks are sought. */
const TICK_CLEARANCE = 2;
/** A stroke that is longer than this many pixels is a grid line or an axis. */
const MAX_TICK_LENGTH = 18;
const MIN_MAJOR_LENGTH_RATIO = 0.75;
const MAX_TICK_CANDIDATE_COUNT = 6;
/** Without a tick, a fainter line is more likely a grid line than an axis. */
const MIN_AXIS_CONTRAST = 50;

interface AxisLine {
  /** The point of the line that is nearest to the tap. */
  readonly origin: Pixel;
  readonly along: Direction;
  readonly across: Direction;
  readonly edge: LocalEdge;
}

interface Tick {
  readonly pixel: Pixel;
  readonly length: number;
}

/** Returns the line through `edge` if it continues straight to at least one side. */
function traceLine(
  image: RgbImage,
  tap: Pixel,
  edge: LocalEdge,
  direction: Direction,
): AxisLine | null {
  for (const sign of [1, -1]) {
    const offsets: number[] = [];
    for (const distance of PROBE_DISTANCES) {
      const probe = followEdge(image, edge, direction, sign * distance);
      if (!probe) break;
      offsets.push(probe.position);
    }
    if (offsets.length < PROBE_DISTANCES.length) continue;
    const slope = offsets[offsets.length - 1] / PROBE_DISTANCES[offsets.length - 1];
    if (
      offsets.some((offset, index) => Math.abs(offset - slope * PROBE_DISTANCES[index]) > MAX_BEND)
    )
      continue;
    const vector = movePixel(getCrossDirection(direction), direction, sign * slope);
    const length = Math.hypot(vector.px, vector.py);
    const along = { px: vector.px / length, py: vector.py / length };
    const tapOffset = (tap.px - edge.pixel.px) * along.px + (tap.py - edge.pixel.py) * along.py;
    return {
      origin: movePixel(edge.pixel, along, tapOffset),
      along,
      across: { px: -along.py, py: along.px },
      edge,
    };
  }
  return null;
}

function findLine(image: RgbImage, tap: Pixel, direction: Direction, radius: number) {
  for (const sideStep of [0, SIDE_STEP, -SIDE_STEP]) {
    const start = movePixel(tap, getCrossDirection(direction), sideStep);
    const edges = findLocalEdges(image, start, direction, radius)
      .sort((first, second) => getEdgeContrast(second) - getEdgeContrast(first))
      .slice(0, MAX_LINE_CANDIDATE_COUNT);
    for (const edge of edges) {
      const line = traceLine(image, tap, edge, direction);
      if (line) return line;
    }
  }
  return null;
}

/** Returns the offsets from `centre` of the strokes that cross the parallel to `line` there. */
function findStrokeOffsets(image: RgbImage, line: AxisLine, centre: Pixel, radius: number) {
  const reach = Math.ceil(radius) + EDGE_MARGIN;
  const profile = sampleProfile(
    image,
    movePixel(centre, line.along, -reach),
    line.along,
    2 * reach + 1,
  );
  return findEdges(profile, MIN_SNAP_CONTRAST)
    .filter(
      ({ strokeContrast, position }) => strokeContrast > 0 && Math.abs(position - reach) <= radius,
    )
    .map(({ position }) => position - reach);
}

function findTicks(image: RgbImage, line: AxisLine, radius: number): Tick[] {
  const clearance = line.edge.strokeWidth / 2 + TICK_CLEARANCE;
  return [1, -1].flatMap((sign) => {
    const getParallel = (pixel: Pixel, length: number) =>
      movePixel(pixel, line.across, sign * (clearance + length));
    return findStrokeOffsets(image, line, getParallel(line.origin, 0), radius)
      .sort((first, second) => Math.abs(first) - Math.abs(second))
      .slice(0, MAX_TICK_CANDIDATE_COUNT)
      .map((offset) => {
        const pixel = movePixel(line.origin, line.along, offset);
        const isInked = (length: number) =>
          findStrokeOffsets(image, line, getParallel(pixel, length), 1 + length / 4).length > 0;
        let length = 1;
        while (length <= MAX_TICK_LENGTH && isInked(length)) length += Math.ceil(length / 4);
        return { pixel, length };
      });
  });
}

function selectMajorTicks(ticks: readonly Tick[]): Tick[] {
  const longest = ticks.reduce(
    (length, tick) => (tick.length > MAX_TICK_LENGTH ? length : Math.max(length, tick.length)),
    0,
  );
  return ticks.filter(({ length }) => length >= MIN_MAJOR_LENGTH_RATIO * longest);
}

export function snapToAxis(image: RgbImage, pixel: Pixel, searchRadius: number): Pixel | null {
  const radius = Math.min(MAX_SEARCH_RADIUS, searchRadius);
  const lines = [DOWN, RIGHT].flatMap(
    (direction) => findLine(image, pixel, direction, radius) ?? [],
  );
  const findNearest = (candidates: Pixel[]) =>
    findMinimum(
      candidates.filter((candidate) => getDistance(candidate, pixel) <= radius),
      (candidate) => getDistance(candidate, pixel),
    );
  const ticks = lines.flatMap((line) => selectMajorTicks(findTicks(image, line, radius)));
  const axes = lines.filter(({ edge }) => getEdgeContrast(edge) >= MIN_AXIS_CONTRAST);
  return (
    findNearest(ticks.map((tick) => tick.pixel)) ?? findNearest(axes.map(({ origin }) => origin))
  );
}
