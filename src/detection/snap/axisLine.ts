/** Finds an axis near a tap: an edge that runs straight, and nearly level or upright. */
import { getColorDistance } from "@/detection/image/color";
import { type Direction, movePixel, spaceEvenly } from "@/detection/image/profile";
import { getEdgeContrast } from "@/detection/image/profileEdges";
import { sampleColor } from "@/detection/image/sampling";
import {
  findLocalEdges,
  followEdge,
  getCrossDirection,
  type LocalEdge,
} from "@/detection/snap/localEdges";
import type { RgbImage } from "@/detection/types";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";

/** Low enough for the grey axis, or the edge of a shaded panel, in a photo. */
export const MIN_LINE_CONTRAST = 12;
/** An axis is looked for at these distances along itself; ticks and glyphs are shorter. */
const PROBE_DISTANCES = [11, 23, 37];
const MAX_BEND = 0.8;
/** Lines are sought this far beside the tap, which may be level with a tick or past a line's end. */
const SIDE_STEPS = [-8, -3, 3, 8];
const MAX_LINE_CANDIDATE_COUNT = 7;
/** In pixels. Among lines this near to the tap, the stronger one is preferred to the nearer one. */
const TAP_ERROR = 10;
/** A line is sampled at this interval in pixels, and keeps this share of its contrast throughout. */
const CONTINUITY_STEP = 2;
const MIN_CONTRAST_SHARE = 0.33;
const MAX_GAP_COUNT = 1;
/** Samples on a crossing stroke have the line's colour but no contrast. */
const MAX_CROSSING_COUNT = 2;
const FLANK_CLEARANCE = 2;

export interface AxisLine {
  /** The point of the line that is nearest to the tap. */
  readonly origin: Pixel;
  readonly along: Direction;
  readonly across: Direction;
  readonly edge: LocalEdge;
}

/** Returns whether `line` runs without a break from where it was found to `end`. */
export function isUnbrokenTo(image: RgbImage, { edge, across }: AxisLine, end: Pixel): boolean {
  const flank = edge.strokeWidth / 2 + FLANK_CLEARANCE;
  const minContrast = MIN_CONTRAST_SHARE * getEdgeContrast(edge);
  const lineColor = sampleColor(image, edge.pixel.px, edge.pixel.py);
  const span = { px: end.px - edge.pixel.px, py: end.py - edge.pixel.py };
  const sampleCount = Math.ceil(getDistance(edge.pixel, end) / CONTINUITY_STEP);
  let [gapCount, crossingCount] = [0, 0];
  for (const fraction of spaceEvenly(0, 1, sampleCount)) {
    const point = movePixel(edge.pixel, span, fraction);
    const color = sampleColor(image, point.px, point.py);
    const isVisible = [-flank, flank].some((offset) => {
      const { px, py } = movePixel(point, across, offset);
      return getColorDistance(color, sampleColor(image, px, py)) >= minContrast;
    });
    if (isVisible) continue;
    if (getColorDistance(color, lineColor) < minContrast) crossingCount++;
    else gapCount++;
  }
  return gapCount <= MAX_GAP_COUNT && crossingCount <= MAX_CROSSING_COUNT;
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
      const probe = followEdge(image, edge, direction, sign * distance, MIN_LINE_CONTRAST);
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
    const across = { px: -along.py, py: along.px };
    const line = { origin: movePixel(edge.pixel, along, tapOffset), along, across, edge };
    const end = movePixel(edge.pixel, along, sign * PROBE_DISTANCES[offsets.length - 1]);
    if (isUnbrokenTo(image, line, end)) return line;
  }
  return null;
}

/** Returns the likeliest axis met within `radius` of `tap` along `direction`, or null. */
export function findAxisLine(image: RgbImage, tap: Pixel, direction: Direction, radius: number) {
  const candidates = SIDE_STEPS.flatMap((sideStep) =>
    findLocalEdges(
      image,
      movePixel(tap, getCrossDirection(direction), sideStep),
      direction,
      radius,
      MIN_LINE_CONTRAST,
    ),
  );
  const getCost = (edge: LocalEdge) =>
    (Math.abs(edge.position) + TAP_ERROR) / getEdgeContrast(edge);
  candidates.sort((first, second) => getCost(first) - getCost(second));
  for (const edge of candidates.slice(0, MAX_LINE_CANDIDATE_COUNT)) {
    const line = traceLine(image, tap, edge, direction);
    if (line) return line;
  }
  return null;
}
