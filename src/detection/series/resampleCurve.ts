import { interpolatePixel, measurePathLength } from "@/detection/series/vectors";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";

/**
 * Returns `pointCount` points at equal distances along the polyline `points`, including both of its
 * ends. Spacing by length rather than by x keeps narrow peaks and steps.
 */
export function resampleCurve(points: readonly Pixel[], pointCount: number): Pixel[] {
  if (!Number.isInteger(pointCount) || pointCount < 2) {
    throw new RangeError(`pointCount must be an integer of at least 2, received ${pointCount}`);
  }
  const totalLength = measurePathLength(points);
  if (totalLength === 0) return points.slice(0, 1);

  const samples = [points[0]];
  const spacing = totalLength / (pointCount - 1);
  let segmentStart = 0;
  for (let index = 1; index < points.length; index++) {
    const length = getDistance(points[index - 1], points[index]);
    while (samples.length < pointCount - 1 && samples.length * spacing <= segmentStart + length) {
      const fraction = (samples.length * spacing - segmentStart) / length;
      samples.push(interpolatePixel(points[index - 1], points[index], fraction));
    }
    segmentStart += length;
  }
  return [...samples, points[points.length - 1]];
}
