/** Finds an axis near a tap: an edge that runs straight, and nearly level or upright. */
import { type Direction, movePixel } from "@/detection/image/profile";
import { getEdgeContrast } from "@/detection/image/profileEdges";
import {
  findLocalEdges,
  followEdge,
  getCrossDirection,
  type LocalEdge,
} from "@/detection/snap/localEdges";
import type { RgbImage } from "@/detection/types";
import type { Pixel } from "@/geometry/types";

/** An axis is looked for at these distances along itself; ticks and glyphs are shorter. */
const PROBE_DISTANCES = [11, 23, 37];
const MAX_BEND = 0.8;
/** Lines are sought at the tap and this far beside it, in case the tap is level with a tick. */
const SIDE_STEP = 7;
const MAX_LINE_CANDIDATE_COUNT = 2;

export interface AxisLine {
  /** The point of the line that is nearest to the tap. */
  readonly origin: Pixel;
  readonly along: Direction;
  readonly across: Direction;
  readonly edge: LocalEdge;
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

/** Returns the strongest line met within `radius` of `tap` along `direction`, or null. */
export function findAxisLine(image: RgbImage, tap: Pixel, direction: Direction, radius: number) {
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
