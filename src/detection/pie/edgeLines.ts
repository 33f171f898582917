/** Weighted lines along the edges inside a pie: their intersection, and merging them per boundary. */
import { solveLinearSystem } from "@/detection/image/linearSystem";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";

/** The pull towards the first guess. It decides only along a direction that no boundary fixes. */
const PRIOR_WEIGHT_FRACTION = 0.002;
/** Nearer the centre than this fraction of the radius, the edges of boundaries run together. */
const MIN_RADIUS_FRACTION = 0.2;
/** Edge pixels whose directions from the centre are further apart than this are different edges. */
const MAX_ANGULAR_GAP = 0.02;
/** The standard deviations of a boundary's pixels along and across it, as fractions of the radius. */
const BOUNDARY_SPREAD = { minAlong: 0.15, maxAcross: 0.04 };

/** The line through `pixel` that is perpendicular to the unit normal. */
export interface EdgeLine {
  readonly pixel: Pixel;
  readonly normalX: number;
  readonly normalY: number;
  readonly weight: number;
}

function getMissDistance({ pixel, normalX, normalY }: EdgeLine, { px, py }: Pixel): number {
  return normalX * (px - pixel.px) + normalY * (py - pixel.py);
}

/** Returns the point nearest to the `lines` that pass within `cutoff` of `estimate`. */
export function intersectLines(
  lines: readonly EdgeLine[],
  estimate: Pixel,
  cutoff: number,
  prior: Pixel,
): Pixel {
  let [sumXX, sumXY, sumYY, sumX, sumY] = [0, 0, 0, 0, 0];
  for (const line of lines) {
    const miss = getMissDistance(line, estimate) / cutoff;
    if (miss >= 1 || miss <= -1) continue;
    const { pixel, normalX, normalY, weight } = line;
    const offset = normalX * pixel.px + normalY * pixel.py;
    const tukeyWeight = weight * (1 - miss * miss) ** 2;
    sumXX += tukeyWeight * normalX * normalX;
    sumXY += tukeyWeight * normalX * normalY;
    sumYY += tukeyWeight * normalY * normalY;
    sumX += tukeyWeight * normalX * offset;
    sumY += tukeyWeight * normalY * offset;
  }
  const priorWeight = PRIOR_WEIGHT_FRACTION * (sumXX + sumYY) + 1;
  const [px, py] = solveLinearSystem([
    [sumXX + priorWeight, sumXY, sumX + priorWeight * prior.px],
    [sumXY, sumYY + priorWeight, sumY + priorWeight * prior.py],
  ]);
  return { px, py };
}

/** Returns the principal axis of the pixels of `lines`, or null unless they are long and thin. */
function fitBoundary(lines: readonly EdgeLine[], radius: number): EdgeLine | null {
  const weight = lines.reduce((sum, line) => sum + line.weight, 0);
  const getMean = (getValue: (pixel: Pixel) => number) =>
    lines.reduce((sum, line) => sum + line.weight * getValue(line.pixel), 0) / weight;
  const pixel = { px: getMean(({ px }) => px), py: getMean(({ py }) => py) };
  const varianceX = getMean(({ px }) => (px - pixel.px) ** 2);
  const varianceY = getMean(({ py }) => (py - pixel.py) ** 2);
  const covariance = getMean(({ px, py }) => (px - pixel.px) * (py - pixel.py));
  const gap = Math.hypot(varianceX - varianceY, 2 * covariance);
  const isBoundary =
    (varianceX + varianceY + gap) / 2 >= (BOUNDARY_SPREAD.minAlong * radius) ** 2 &&
    (varianceX + varianceY - gap) / 2 <= (BOUNDARY_SPREAD.maxAcross * radius) ** 2;
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  return isBoundary ? { pixel, normalX: -Math.sin(angle), normalY: Math.cos(angle), weight } : null;
}

/** Groups the `lines` that pass within `cutoff` of `centre` by direction, and fits each group. */
export function fitBoundaries(
  lines: readonly EdgeLine[],
  centre: Pixel,
  cutoff: number,
  radius: number,
): EdgeLine[] {
  const radialLines = lines
    .filter(
      (line) =>
        Math.abs(getMissDistance(line, centre)) < cutoff &&
        getDistance(line.pixel, centre) > MIN_RADIUS_FRACTION * radius,
    )
    .map((line) => ({
      line,
      angle: Math.atan2(line.pixel.py - centre.py, line.pixel.px - centre.px),
    }))
    .sort((first, second) => first.angle - second.angle);
  const groups: EdgeLine[][] = [];
  radialLines.forEach(({ line, angle }, index) => {
    if (index === 0 || angle - radialLines[index - 1].angle > MAX_ANGULAR_GAP) groups.push([]);
    groups[groups.length - 1].push(line);
  });
  // A boundary that points left is split where the angle wraps around.
  const spannedAngle =
    radialLines.length > 0 ? radialLines[radialLines.length - 1].angle - radialLines[0].angle : 0;
  if (groups.length > 1 && 2 * Math.PI - spannedAngle <= MAX_ANGULAR_GAP) {
    groups[0] = groups[0].concat(...groups.splice(-1));
  }
  return groups.flatMap((group) => fitBoundary(group, radius) ?? []);
}
