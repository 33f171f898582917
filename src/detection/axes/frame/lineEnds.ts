/** The ends of a line to the pixel, which the strips of the edge search leave uncertain. */
import { STRENGTH_PER_LEVEL, STRIP_WIDTH } from "@/detection/axes/frame/edgePoints";
import { createPixel, type Line, type Orientation } from "@/detection/axes/frame/line";
import type { StraightEdge } from "@/detection/axes/frame/straightEdges";
import { evaluateLinear, type LinearFunction } from "@/detection/axes/linearFit";
import type { GrayImage } from "@/detection/image/grayImage";
import { sampleGray } from "@/detection/image/sampling";
import { getMedian } from "@/detection/image/statistics";

/** In pixels: from an edge to its two sides, and from a stroke's centre to the background. */
const EDGE_SIDE_OFFSET = 1.5;
const BACKGROUND_OFFSET = 6;
/** The longest glyph that may seem to continue a stroke, in pixels. */
const MAX_GLYPH_LENGTH = 4 * STRIP_WIDTH;
/** In gray levels. In a fainter stroke, noise would look like gaps. */
const MIN_STROKE_CONTRAST = 40;
/** A gap has less than this fraction of the stroke's contrast. */
const MAX_GAP_CONTRAST = 0.3;

type Direction = 1 | -1;

function createSampler(image: GrayImage, orientation: Orientation, line: LinearFunction) {
  return (along: number, offset: number) => {
    const { px, py } = createPixel(orientation, along, evaluateLinear(line, along) + offset);
    return sampleGray(image, px, py);
  };
}

/** Returns where the contrast of `edge` falls to half, at its start (-1) or its end (1). */
export function locateEdgeEnd(
  image: GrayImage,
  orientation: Orientation,
  edge: StraightEdge,
  direction: Direction,
): number {
  const getLevel = createSampler(image, orientation, edge);
  const first = (direction > 0 ? edge.end : edge.start) - direction * 2 * STRIP_WIDTH;
  let end = first;
  let sum = 0;
  let bestSum = 0;
  for (let step = 0.5; step < 3 * STRIP_WIDTH; step++) {
    const along = first + direction * step;
    const contrast = getLevel(along, EDGE_SIDE_OFFSET) - getLevel(along, -EDGE_SIDE_OFFSET);
    sum += Math.max(0, Math.min(1, (contrast * STRENGTH_PER_LEVEL) / edge.strength)) - 0.5;
    if (sum <= bestSum) continue;
    bestSum = sum;
    end = along + direction * 0.5;
  }
  return end;
}

/**
 * Shortens a solid stroke that has a gap near an end. What lies beyond the gap is a glyph in line
 * with it, such as the 1 of a multiplier above the Y axis.
 */
export function trimGlyphsFromStroke(image: GrayImage, orientation: Orientation, line: Line): Line {
  const getLevel = createSampler(image, orientation, line);
  const trimEnd = (end: number, direction: Direction) => {
    const getAlong = (distance: number) => end - direction * (distance + 0.5);
    const distances = Array.from({ length: 2 * MAX_GLYPH_LENGTH }, (_, distance) => distance);
    const levels = distances.map((distance) => getLevel(getAlong(distance), 0));
    const background = getMedian(
      distances.map((distance) =>
        getLevel(getAlong(distance), distance % 2 ? BACKGROUND_OFFSET : -BACKGROUND_OFFSET),
      ),
    );
    const contrast = getMedian(levels) - background;
    const gapDistances = distances.filter(
      (distance) => (levels[distance] - background) / contrast < MAX_GAP_CONTRAST,
    );
    const trimmedLength = (gapDistances[gapDistances.length - 1] ?? -1) + 1;
    const isSolid = Math.abs(contrast) >= MIN_STROKE_CONTRAST && trimmedLength <= MAX_GLYPH_LENGTH;
    return isSolid ? end - direction * trimmedLength : end;
  };
  if (!line.isStroke || line.end - line.start < 4 * MAX_GLYPH_LENGTH) return line;
  return { ...line, start: trimEnd(line.start, -1), end: trimEnd(line.end, 1) };
}
