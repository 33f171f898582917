/**
 * Fits ellipses to points. The conic a·x² + b·xy + (1 − a)·y² + d·x + e·y + f = 0 is linear in its
 * five coefficients and does not depend on the rotation, so least squares solves it directly.
 */
import { getQuantile } from "@/detection/image/statistics";
import { solveLinearSystem } from "@/detection/image/linearSystem";
import type { Ellipse, Pixel } from "@/geometry/types";

export const MIN_ELLIPSE_POINT_COUNT = 5;
const TRIMMING_ROUND_COUNT = 3;
/** Each round keeps the points within this multiple of the median distance. */
const TRIMMING_RATIO = 3;

function convertConic([a, b, d, e, f]: readonly number[], origin: Pixel): Ellipse | null {
  const c = 1 - a;
  const determinant = 4 * a * c - b * b;
  const centreX = (b * e - 2 * c * d) / determinant;
  const centreY = (b * d - 2 * a * e) / determinant;
  const level = -(f + (d * centreX + e * centreY) / 2);
  if (!(determinant > 0 && level > 0)) return null;
  const eigenvalueGap = Math.hypot(a - c, b);
  return {
    centre: { px: origin.px + centreX, py: origin.py + centreY },
    radiusX: Math.sqrt((2 * level) / (1 + eigenvalueGap)),
    radiusY: Math.sqrt((2 * level) / (1 - eigenvalueGap)),
    rotation: Math.atan2(b, a - c) / 2,
  };
}

/** Returns the least-squares ellipse, or null if the best conic is not an ellipse. */
export function fitEllipse(points: readonly Pixel[]): Ellipse | null {
  if (points.length < MIN_ELLIPSE_POINT_COUNT) return null;
  const origin = points[0];
  const normalEquations = Array.from({ length: 5 }, () => [0, 0, 0, 0, 0, 0]);
  for (const { px, py } of points) {
    const x = px - origin.px;
    const y = py - origin.py;
    const terms = [x * x - y * y, x * y, x, y, 1, -y * y];
    for (let row = 0; row < 5; row++) {
      for (let column = 0; column < 6; column++)
        normalEquations[row][column] += terms[row] * terms[column];
    }
  }
  return convertConic(solveLinearSystem(normalEquations), origin);
}

/** Returns the distance of each point from `ellipse`, measured along the ray from its centre. */
export function measureEllipseDistances(ellipse: Ellipse, points: readonly Pixel[]): number[] {
  const { centre, radiusX, radiusY, rotation } = ellipse;
  const cosine = Math.cos(rotation);
  const sine = Math.sin(rotation);
  return points.map(({ px, py }) => {
    const x = (px - centre.px) * cosine + (py - centre.py) * sine;
    const y = (py - centre.py) * cosine - (px - centre.px) * sine;
    const radiusFraction = Math.sqrt((x / radiusX) ** 2 + (y / radiusY) ** 2);
    return Math.abs(1 - 1 / radiusFraction) * Math.sqrt(x * x + y * y);
  });
}

/** Fits repeatedly, each time without the points that are far from the previous fit. */
export function fitEllipseRobustly(points: readonly Pixel[]): Ellipse | null {
  let ellipse = fitEllipse(points);
  for (let round = 0; round < TRIMMING_ROUND_COUNT && ellipse; round++) {
    const distances = measureEllipseDistances(ellipse, points);
    const maxDistance = TRIMMING_RATIO * getQuantile(distances, 0.5);
    ellipse = fitEllipse(points.filter((_, index) => distances[index] <= maxDistance));
  }
  return ellipse;
}

export function getMeanRadius({ radiusX, radiusY }: Ellipse): number {
  return (radiusX + radiusY) / 2;
}
