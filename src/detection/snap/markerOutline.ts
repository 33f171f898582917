/**
 * Fits the outline of a filled marker that touches other ink. Rays from a point deep inside the ink
 * give edge points, and each usual marker shape is fitted to those that agree with it in position
 * and direction. Strokes and neighbouring markers only ever lengthen a ray, so an edge point inside
 * the fitted shape counts against it.
 */
import type { GrayImage } from "@/detection/image/grayImage";
import { solveLinearSystem } from "@/detection/image/linearSystem";
import { type Direction, movePixel, spaceEvenly } from "@/detection/image/profile";
import { sampleGray } from "@/detection/image/sampling";
import { findMinimum } from "@/detection/image/statistics";
import { measureReach } from "@/detection/snap/chords";
import type { Circle } from "@/detection/snap/patchShapes";
import type { Pixel } from "@/geometry/types";

interface MarkerShape {
  /** The outward normals of a polygon's sides, which all touch its incircle; empty for a disc. */
  readonly normals: readonly Direction[];
  /** How far below the incentre the centre of the bounding box is, in inradii. */
  readonly anchorOffset: number;
}

interface EdgePoint extends Pixel {
  readonly normal: Direction;
}

const getDirection = (angle: number): Direction => ({ px: Math.cos(angle), py: Math.sin(angle) });
const getNormals = (...degrees: number[]) =>
  degrees.map((angle) => getDirection((angle * Math.PI) / 180));

/** The triangles are between an equilateral one and one that is as high as it is wide. */
const SHAPES: readonly MarkerShape[] = [
  { normals: [], anchorOffset: 0 },
  { normals: getNormals(0, 90, 180, 270), anchorOffset: 0 },
  { normals: getNormals(45, 135, 225, 315), anchorOffset: 0 },
  { normals: getNormals(90, 208, 332), anchorOffset: -0.56 },
  { normals: getNormals(270, 28, 152), anchorOffset: 0.56 },
];
const RAY_DIRECTIONS = spaceEvenly(0, 2 * Math.PI, 32).map(getDirection);
/** In inradii: just beyond the corner of a triangle. */
const MAX_RAY_LENGTH = 2.2;
/** The distance of an inlier from the outline: pixels, plus a share of the inradius for perspective. */
const TOLERANCE = { pixels: 0.45, radiusShare: 0.07 };
/** The tolerance of each round of the fit, as a multiple of `TOLERANCE`. */
const TOLERANCE_FACTORS = [2, 1.3, 1];
const MIN_NORMAL_COSINE = 0.92;
/** Shares of the rays. */
const MIN_INLIER_SHARE = 0.45;
const MAX_INSIDE_SHARE = 0.07;
/** Of the normal equations, per ray. Below this, the inliers leave the centre free to slide. */
const MIN_DETERMINANT = 0.012;

function findEdgePoints(filled: GrayImage, seed: Circle): EdgePoint[] {
  const points: EdgePoint[] = [];
  const startDistance = Math.max(0, seed.radius - 2);
  const maxReach = Math.ceil(MAX_RAY_LENGTH * seed.radius - startDistance);
  for (const direction of RAY_DIRECTIONS) {
    const start = movePixel(seed, direction, startDistance);
    const reach = measureReach(filled, start, direction, maxReach);
    if (reach === maxReach) continue;
    const { px, py } = movePixel(start, direction, reach);
    const slopeX = sampleGray(filled, px - 1, py) - sampleGray(filled, px + 1, py);
    const slopeY = sampleGray(filled, px, py - 1) - sampleGray(filled, px, py + 1);
    const slope = Math.hypot(slopeX, slopeY) || 1;
    points.push({ px, py, normal: { px: slopeX / slope, py: slopeY / slope } });
  }
  return points;
}

/** Returns the outward normal of `shape` on the side that faces the offset from its incentre. */
function getNormal({ normals }: MarkerShape, offsetX: number, offsetY: number): Direction {
  if (normals.length === 0) {
    const distance = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
    return { px: offsetX / distance, py: offsetY / distance };
  }
  let facing = normals[0];
  for (let index = 1; index < normals.length; index++) {
    const normal = normals[index];
    if ((normal.px - facing.px) * offsetX + (normal.py - facing.py) * offsetY > 0) facing = normal;
  }
  return facing;
}

/** Makes one Gauss-Newton step from `incircle`. Returns null if the inliers do not fix the shape. */
function refineFit(shape: MarkerShape, points: EdgePoint[], incircle: Circle, factor: number) {
  const tolerance = factor * (TOLERANCE.pixels + TOLERANCE.radiusShare * incircle.radius);
  let [sumXX, sumXY, sumYY, sumX, sumY, inlierCount] = [0, 0, 0, 0, 0, 0];
  let [residualX, residualY, residualSum, insideCount, score] = [0, 0, 0, 0, 0];
  for (const point of points) {
    const offsetX = point.px - incircle.px;
    const offsetY = point.py - incircle.py;
    const { px: normalX, py: normalY } = getNormal(shape, offsetX, offsetY);
    const residual = normalX * offsetX + normalY * offsetY - incircle.radius;
    if (residual < -2 * tolerance) insideCount++;
    if (residual < -tolerance || residual > tolerance) continue;
    if (normalX * point.normal.px + normalY * point.normal.py < MIN_NORMAL_COSINE) continue;
    sumXX += normalX * normalX;
    sumXY += normalX * normalY;
    sumYY += normalY * normalY;
    sumX += normalX;
    sumY += normalY;
    residualX += normalX * residual;
    residualY += normalY * residual;
    residualSum += residual;
    score += 1 - (residual / tolerance) ** 2;
    inlierCount++;
  }
  const determinant =
    inlierCount * (sumXX * sumYY - sumXY * sumXY) -
    (sumX * sumX * sumYY - 2 * sumX * sumY * sumXY + sumY * sumY * sumXX);
  const rayCount = RAY_DIRECTIONS.length;
  if (determinant < MIN_DETERMINANT * rayCount ** 3) return null;
  const [stepX, stepY, growth] = solveLinearSystem([
    [sumXX, sumXY, sumX, residualX],
    [sumXY, sumYY, sumY, residualY],
    [sumX, sumY, inlierCount, residualSum],
  ]);
  return {
    px: incircle.px + stepX,
    py: incircle.py + stepY,
    radius: incircle.radius + growth,
    score,
    isAccepted:
      inlierCount >= MIN_INLIER_SHARE * rayCount && insideCount <= MAX_INSIDE_SHARE * rayCount,
  };
}

function fitShape(shape: MarkerShape, points: EdgePoint[], seed: Circle) {
  let fit = refineFit(shape, points, seed, TOLERANCE_FACTORS[0]);
  for (const factor of TOLERANCE_FACTORS.slice(1))
    fit = fit && refineFit(shape, points, fit, factor);
  return fit?.isAccepted ? { ...fit, py: fit.py + shape.anchorOffset * fit.radius } : null;
}

/** Returns the bounding box centre and the inradius of the marker whose incircle is about `seed`. */
export function fitMarkerOutline(filled: GrayImage, seed: Circle): Circle | null {
  const points = findEdgePoints(filled, seed);
  const fits = SHAPES.flatMap((shape) => fitShape(shape, points, seed) ?? []);
  return findMinimum(fits, ({ score }) => -score);
}
