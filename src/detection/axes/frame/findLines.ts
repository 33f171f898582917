/**
 * The long lines of an image. Two close, parallel edges of opposite sign are the sides of a stroke,
 * whose centre line is returned; an edge on its own bounds a panel, a bar or the page.
 */
import { findEdgePoints } from "@/detection/axes/frame/edgePoints";
import type { Line, Orientation } from "@/detection/axes/frame/line";
import { locateEdgeEnd, trimGlyphsFromStroke } from "@/detection/axes/frame/lineEnds";
import { findStraightEdges, type StraightEdge } from "@/detection/axes/frame/straightEdges";
import { evaluateLinear } from "@/detection/axes/linearFit";
import type { GrayImage } from "@/detection/image/grayImage";
import type { Task } from "@/tasks/task";

/** The largest distance between the sides of a stroke: in pixels, and relative to the image. */
const MIN_STROKE_WIDTH_LIMIT = 5.5;
const STROKE_WIDTH_LIMIT = 0.0045;
/** The second side of a stroke has at least this fraction of the first's support and strength. */
const MIN_SIDE_RATIO = 0.25;
const MAX_LINE_COUNT = 64;

function isAlongside(edge: StraightEdge, other: StraightEdge, maxDistance: number): boolean {
  if (other.start > edge.end || other.end < edge.start) return false;
  const getGap = (along: number) => evaluateLinear(other, along) - evaluateLinear(edge, along);
  return Math.abs(getGap(other.start)) < maxDistance && Math.abs(getGap(other.end)) < maxDistance;
}

/** `group` holds edges that run alongside its first, which is the best supported. */
function mergeEdges(image: GrayImage, orientation: Orientation, group: StraightEdge[]): Line {
  const [edge] = group;
  const otherSides = group.filter(({ strength }) => -strength / edge.strength > MIN_SIDE_RATIO);
  const otherSupport = otherSides.reduce((sum, { support }) => sum + support, 0);
  const isStroke = otherSupport > MIN_SIDE_RATIO * edge.support;
  const otherSide = isStroke ? otherSides[0] : edge;
  const middle = (otherSide.start + otherSide.end) / 2;
  const width = evaluateLinear(otherSide, middle) - evaluateLinear(edge, middle);
  const first = group.reduce((best, other) => (other.start < best.start ? other : best));
  const last = group.reduce((best, other) => (other.end > best.end ? other : best));
  return {
    intercept: edge.intercept + width / 2,
    slope: edge.slope,
    start: locateEdgeEnd(image, orientation, first, -1),
    end: locateEdgeEnd(image, orientation, last, 1),
    support: edge.support,
    strength: Math.abs(edge.strength),
    isStroke,
  };
}

/** Returns the lines within about 27 degrees of `orientation`, best supported first. */
export function* findLines(image: GrayImage, orientation: Orientation): Task<Line[]> {
  const edges = yield* findStraightEdges(yield* findEdgePoints(image, orientation));
  const maxDistance = Math.max(
    MIN_STROKE_WIDTH_LIMIT,
    STROKE_WIDTH_LIMIT * Math.max(image.width, image.height),
  );
  const groups: StraightEdge[][] = [];
  for (const edge of edges) {
    const group = groups.find(([first]) => isAlongside(first, edge, maxDistance));
    if (group) group.push(edge);
    else if (groups.length < MAX_LINE_COUNT) groups.push([edge]);
    yield;
  }
  const lines: Line[] = [];
  for (const group of groups) {
    lines.push(trimGlyphsFromStroke(image, orientation, mergeEdges(image, orientation, group)));
    yield;
  }
  return lines;
}
