/**
 * Strokes are the pieces of centre line that certainly belong to one curve: a dash, or a stretch
 * between crossings and corners. The skeleton is unreliable near a junction, in a spur and where two
 * curves run together, so those parts are left out, to be bridged when strokes are linked.
 */
import { getMedian } from "@/detection/image/statistics";
import { measureCentreLine, type StrokePoint } from "@/detection/series/curves/centreLine";
import type { ColorLayer } from "@/detection/series/curves/colorLayers";
import { type SkeletonPath, traceSkeleton } from "@/detection/series/curves/skeleton";
import type { InkMap } from "@/detection/series/ink/inkMap";
import { getHeading, getTurn } from "@/detection/series/vectors";
import type { Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/** Lengths, in stroke widths. A vertical spur is the tip of a narrow peak, whose sides merge. */
const MAX_SPUR_LENGTH = 2;
const MAX_PEAK_TIP_LENGTH = 16;
const MAX_MERGED_LENGTH = 12;
const JUNCTION_TRIM = 0.7;
const CORNER_RADIUS = 1.5;
const MIN_CORNER_RADIUS = 4;
const MAX_PEAK_TIP_SLOPE = 0.2;
/** A path that is this many times as wide as its layer is two strokes that run together. */
const MERGED_WIDTH_RATIO = 1.18;
/** A point is part of a crossing if it is this many times as wide as its stroke. */
const MAX_WIDTH_RATIO = 1.4;
/** A turn of this many radians within `CORNER_RADIUS` on both sides is a corner. */
const MIN_CORNER_TURN = 0.7;

export interface Stroke {
  readonly points: Pixel[];
  readonly strokeWidth: number;
  readonly strength: number;
  /** How many of `points` were measured on ink, as opposed to bridged. */
  readonly measuredCount: number;
  /** How many of `points` bridge a blank gap, such as that between dashes. */
  readonly blankCount: number;
}

const getMedianWidth = (points: StrokePoint[]) =>
  getMedian(points.map((point) => point.strokeWidth));

function isReliable(path: SkeletonPath, points: StrokePoint[], layerWidth: number): boolean {
  if (!path.startsAtJunction && !path.endsAtJunction) return true;
  const length = points.length / layerWidth;
  if (length <= MAX_SPUR_LENGTH) return false;
  if (path.startsAtJunction && path.endsAtJunction) {
    return length > MAX_MERGED_LENGTH || getMedianWidth(points) < layerWidth * MERGED_WIDTH_RATIO;
  }
  const [first, last] = [points[0], points[points.length - 1]];
  const isVertical =
    Math.abs(last.px - first.px) <= Math.abs(last.py - first.py) * MAX_PEAK_TIP_SLOPE;
  return !(
    isVertical &&
    length <= MAX_PEAK_TIP_LENGTH &&
    getMedianWidth(points) > layerWidth * MERGED_WIDTH_RATIO
  );
}

function trimPath(path: SkeletonPath, points: StrokePoint[], layerWidth: number): StrokePoint[] {
  const trimCount = Math.round(layerWidth * JUNCTION_TRIM);
  const trimmed = points.slice(
    path.startsAtJunction ? trimCount : 0,
    points.length - (path.endsAtJunction ? trimCount : 0),
  );
  const maxWidth = getMedianWidth(trimmed) * MAX_WIDTH_RATIO + 0.5;
  return trimmed.filter((point) => point.strokeWidth <= maxWidth);
}

function splitAtCorners(points: StrokePoint[], layerWidth: number): StrokePoint[][] {
  const maxDistance = Math.max(MIN_CORNER_RADIUS, Math.round(layerWidth * CORNER_RADIUS));
  const turns = points.map((point, index) =>
    index < maxDistance || index + maxDistance >= points.length
      ? 0
      : Math.abs(
          getTurn(
            getHeading(points[index - maxDistance], point),
            getHeading(point, points[index + maxDistance]),
          ),
        ),
  );
  const pieces: StrokePoint[][] = [];
  let start = 0;
  turns.forEach((turn, index) => {
    if (turn < MIN_CORNER_TURN || index < start + maxDistance) return;
    if (turns.slice(index, index + maxDistance).some((next) => next > turn)) return;
    pieces.push(points.slice(start, index));
    start = index + 1;
  });
  return [...pieces, points.slice(start)];
}

export function* findStrokes(ink: InkMap, layer: ColorLayer): Task<Stroke[]> {
  const paths = yield* traceSkeleton(layer, ink.width);
  const centreLines: StrokePoint[][] = [];
  for (const path of paths) centreLines.push(yield* measureCentreLine(ink, layer, path.pixels));
  const layerWidth = Math.max(1.5, getMedianWidth(centreLines.flat()));

  const strokes: Stroke[] = [];
  for (const [index, path] of paths.entries()) {
    yield;
    if (!isReliable(path, centreLines[index], layerWidth)) continue;
    for (const points of splitAtCorners(
      trimPath(path, centreLines[index], layerWidth),
      layerWidth,
    )) {
      if (points.length === 0) continue;
      strokes.push({
        points,
        strokeWidth: Math.max(1, getMedianWidth(points)),
        strength: getMedian(points.map((point) => point.strength)),
        measuredCount: points.length,
        blankCount: 0,
      });
    }
  }
  return strokes;
}
