/**
 * Searches an image for the rim of a pie. The edges of a pie form one connected component, whose
 * outermost pixels lie on the rim, except where labels touch it. Ellipses through samples of five
 * of them compete for the most inliers, and the winner must follow an edge for most of its length.
 */
import { type Component, findComponents } from "@/detection/image/components";
import { spaceEvenly } from "@/detection/image/profile";
import { findMinimum, getMedian } from "@/detection/image/statistics";
import {
  fitEllipse,
  getMeanRadius,
  measureEllipseDistances,
  MIN_ELLIPSE_POINT_COUNT,
} from "@/detection/pie/ellipseFit";
import { computeGradient, type Gradient } from "@/detection/pie/gradient";
import type { RgbImage } from "@/detection/types";
import { applyHomography } from "@/geometry/homography";
import { createEllipseHomography, FULL_TURN } from "@/geometry/pieProjection";
import type { Ellipse, Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

const SEARCH_PIXEL_COUNT = 130_000;
/** The low threshold finds pale slices; the high one detaches a pie from a textured background. */
const EDGE_THRESHOLDS = [10, 40];
const EDGE_TO_NOISE_RATIO = 3;
/** The smallest diameter, as a fraction of the image's shorter side. */
const MIN_DIAMETER_FRACTION = 0.12;
/** The ratio of the radii of a circle seen at 65°. */
const MIN_RADIUS_RATIO = 0.42;
const MAX_COMPONENT_COUNT = 6;
const MAX_OUTER_POINT_COUNT = 120;
const TRIAL_COUNT = 60;
/** In pixels of the reduced image. */
const INLIER_DISTANCE = 1.2;
const COVERAGE_SAMPLE_COUNT = 90;
/** The cosine of the largest angle between an edge and the ellipse that it supports. */
const MIN_EDGE_ALIGNMENT = 0.97;
const MIN_COVERAGE = 0.7;
/** Their multiples, modulo 1, fill five dimensions evenly: repeatable samples without a seed. */
const SAMPLING_STEPS = [2, 3, 5, 7, 11].map(Math.sqrt);

/** Returns the outermost pixels of each row and column of `component`, in order around it. */
function getOuterPoints({ left, top, right, bottom, runs }: Component): Pixel[] {
  const rowStarts = new Array<number>(bottom - top).fill(Infinity);
  const rowEnds = new Array<number>(bottom - top).fill(0);
  const columnStarts = new Array<number>(right - left).fill(Infinity);
  const columnEnds = new Array<number>(right - left).fill(0);
  for (let offset = 0; offset < runs.length; offset += 3) {
    const row = runs[offset];
    rowStarts[row - top] = Math.min(rowStarts[row - top], runs[offset + 1]);
    rowEnds[row - top] = runs[offset + 2];
    for (let index = runs[offset + 1] - left; index < runs[offset + 2] - left; index++) {
      if (row < columnStarts[index]) columnStarts[index] = row;
      columnEnds[index] = row + 1;
    }
  }
  // A gradient reaches about one pixel beyond its edge.
  const points = [
    ...columnStarts.map((row, index) => ({ px: left + index + 0.5, py: row + 1 })),
    ...rowEnds.map((column, index) => ({ px: column - 1, py: top + index + 0.5 })),
    ...columnEnds.map((row, index) => ({ px: left + index + 0.5, py: row - 1 })).reverse(),
    ...rowStarts.map((column, index) => ({ px: column + 1, py: top + index + 0.5 })).reverse(),
  ];
  const stride = Math.ceil(points.length / MAX_OUTER_POINT_COUNT);
  return points.filter((_, index) => index % stride === 0);
}

function* findConsensusEllipse(points: readonly Pixel[]): Task<Ellipse | null> {
  let bestInliers: Pixel[] = [];
  for (let trial = 1; trial <= TRIAL_COUNT; trial++) {
    const ellipse = fitEllipse(
      SAMPLING_STEPS.map((step) => points[Math.floor(((trial * step) % 1) * points.length)]),
    );
    if (!ellipse) continue;
    const distances = measureEllipseDistances(ellipse, points);
    const inliers = points.filter((_, index) => distances[index] <= INLIER_DISTANCE);
    if (inliers.length > bestInliers.length) bestInliers = inliers;
    yield;
  }
  return bestInliers.length > MIN_ELLIPSE_POINT_COUNT ? fitEllipse(bestInliers) : null;
}

/** Returns the share of `ellipse` along which an edge runs in the same direction. */
function measureCoverage(
  { magnitude, changesX, changesY }: Gradient,
  ellipse: Ellipse,
  threshold: number,
): number {
  const toImage = createEllipseHomography(ellipse);
  const supportedAngles = spaceEvenly(0, FULL_TURN, COVERAGE_SAMPLE_COUNT).filter((angle) => {
    const point = applyHomography(toImage, { px: Math.cos(angle), py: Math.sin(angle) });
    const tangentX = toImage[1] * Math.cos(angle) - toImage[0] * Math.sin(angle);
    const tangentY = toImage[4] * Math.cos(angle) - toImage[3] * Math.sin(angle);
    const length = Math.hypot(tangentX, tangentY);
    return [0, -1, 1].some((offset) => {
      const column = Math.floor(point.px + (offset * tangentY) / length);
      const index = Math.floor(point.py - (offset * tangentX) / length) * magnitude.width + column;
      if (column < 0 || column >= magnitude.width || !(magnitude.data[index] >= threshold))
        return false;
      const normalChange =
        Math.abs(changesX[index] * tangentY - changesY[index] * tangentX) / length;
      return normalChange >= MIN_EDGE_ALIGNMENT * Math.hypot(changesX[index], changesY[index]);
    });
  });
  return supportedAngles.length / COVERAGE_SAMPLE_COUNT;
}

function* findEllipses(gradient: Gradient, threshold: number): Task<Ellipse[]> {
  const { magnitude } = gradient;
  const minDiameter = MIN_DIAMETER_FRACTION * Math.min(magnitude.width, magnitude.height);
  const getSize = ({ left, top, right, bottom }: Component) => Math.min(right - left, bottom - top);
  const components = (yield* findComponents(magnitude, threshold))
    .filter((component) => getSize(component) >= minDiameter)
    .sort((first, second) => getSize(second) - getSize(first))
    .slice(0, MAX_COMPONENT_COUNT);
  const ellipses: Ellipse[] = [];
  for (const component of components) {
    const ellipse = yield* findConsensusEllipse(getOuterPoints(component));
    // fitEllipse makes radiusX the smaller radius.
    const isPlausible =
      ellipse && ellipse.radiusX >= Math.max(minDiameter / 2, MIN_RADIUS_RATIO * ellipse.radiusY);
    if (isPlausible && measureCoverage(gradient, ellipse, threshold) >= MIN_COVERAGE)
      ellipses.push(ellipse);
  }
  return ellipses;
}

/** Returns the largest ellipse in `image`, to within a few pixels, or null if there is none. */
export function* searchOutline(image: RgbImage): Task<Ellipse | null> {
  const gradient = yield* computeGradient(image, SEARCH_PIXEL_COUNT);
  const { magnitude, scale } = gradient;
  const noise = getMedian(
    spaceEvenly(0, magnitude.data.length, 997).map((index) => magnitude.data[Math.floor(index)]),
  );
  for (const threshold of EDGE_THRESHOLDS) {
    const ellipses = yield* findEllipses(
      gradient,
      Math.max(threshold, EDGE_TO_NOISE_RATIO * noise),
    );
    const largest = findMinimum(ellipses, (ellipse) => -getMeanRadius(ellipse));
    if (!largest) continue;
    return {
      centre: { px: largest.centre.px * scale, py: largest.centre.py * scale },
      radiusX: largest.radiusX * scale,
      radiusY: largest.radiusY * scale,
      rotation: largest.rotation,
    };
  }
  return null;
}
