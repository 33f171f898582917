/** Moves an approximate ellipse onto the rim: fits it to the strongest edge on each of many rays. */
import { movePixel, sampleProfile, spaceEvenly } from "@/detection/image/profile";
import { findEdges, getEdgeContrast } from "@/detection/image/profileEdges";
import { findMinimum } from "@/detection/image/statistics";
import {
  fitEllipseRobustly,
  getMeanRadius,
  measureEllipseDistances,
} from "@/detection/pie/ellipseFit";
import type { RgbImage } from "@/detection/types";
import { createOutlineProjection, FULL_TURN, getPiePixel } from "@/geometry/pieProjection";
import { getDistance } from "@/geometry/pixels";
import type { Ellipse, Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

const RAY_COUNT = 120;
const MIN_RIM_CONTRAST = 16;
/** How far the rim is sought on either side: pixels, plus a fraction of the radius. */
const SEARCH_REACH = { pixels: 6, fraction: 0.04 };
const INLIER_DISTANCE = { pixels: 1, fraction: 0.006 };
const MIN_COVERAGE = 0.5;

export interface RefinedOutline {
  readonly outline: Ellipse;
  /** The share of the rays whose edge lies on `outline`. */
  readonly coverage: number;
}

/** Returns null unless an elliptical edge runs close to `approximation` for half its length. */
export function* refineOutline(
  image: RgbImage,
  approximation: Ellipse,
): Task<RefinedOutline | null> {
  const { centre } = approximation;
  const radius = getMeanRadius(approximation);
  const reach = Math.round(SEARCH_REACH.pixels + SEARCH_REACH.fraction * radius);
  const projection = createOutlineProjection(centre, approximation);
  const rimPoints: Pixel[] = [];
  for (const angle of spaceEvenly(0, FULL_TURN, RAY_COUNT)) {
    const point = getPiePixel(projection, angle);
    const distance = getDistance(centre, point);
    const direction = {
      px: (point.px - centre.px) / distance,
      py: (point.py - centre.py) / distance,
    };
    const start = movePixel(point, direction, -reach);
    const edges = findEdges(
      sampleProfile(image, start, direction, 2 * reach + 1),
      MIN_RIM_CONTRAST,
    );
    const rim = findMinimum(edges, (edge) => -getEdgeContrast(edge) - edge.stepContrast);
    if (rim) rimPoints.push(movePixel(start, direction, rim.position));
    yield;
  }
  const outline = fitEllipseRobustly(rimPoints);
  if (!outline) return null;
  const maxDistance = INLIER_DISTANCE.pixels + INLIER_DISTANCE.fraction * radius;
  const inliers = measureEllipseDistances(outline, rimPoints).filter(
    (distance) => distance <= maxDistance,
  );
  const coverage = inliers.length / RAY_COUNT;
  return coverage >= MIN_COVERAGE ? { outline, coverage } : null;
}
