/**
 * Finds the ring in which slices are measured. The hole of a donut is the outermost radius, inside
 * the rim, at which most rays from the centre change colour.
 */
import { getColorDistance } from "@/detection/image/color";
import { spaceEvenly } from "@/detection/image/profile";
import { sampleColor } from "@/detection/image/sampling";
import { getMedian } from "@/detection/image/statistics";
import type { RgbImage } from "@/detection/types";
import { FULL_TURN, getPiePixel, type PieProjection } from "@/geometry/pieProjection";
import type { Task } from "@/tasks/task";

const RAY_COUNT = 36;
const MIN_HOLE_CONTRAST = 20;
/** The remaining constants are fractions of the radius. */
const OUTER_LIMIT = 0.96;
const MAX_HOLE_RADIUS = 0.88;
/** Nearer the centre, slices are too narrow to measure. */
const INNER_LIMIT = 0.35;
const RADIUS_STEP = 0.02;

export interface SliceBand {
  readonly innerFraction: number;
  readonly outerFraction: number;
}

export function* findSliceBand(image: RgbImage, projection: PieProjection): Task<SliceBand> {
  const angles = spaceEvenly(0, FULL_TURN, RAY_COUNT);
  const getColor = (angle: number, fraction: number) => {
    const { px, py } = getPiePixel(projection, angle, fraction);
    return sampleColor(image, px, py);
  };
  for (let fraction = MAX_HOLE_RADIUS; fraction > INNER_LIMIT; fraction -= RADIUS_STEP / 2) {
    const contrasts = angles.map((angle) =>
      getColorDistance(
        getColor(angle, fraction + RADIUS_STEP),
        getColor(angle, fraction - RADIUS_STEP),
      ),
    );
    if (getMedian(contrasts) >= MIN_HOLE_CONTRAST) {
      return { innerFraction: fraction + RADIUS_STEP, outerFraction: OUTER_LIMIT };
    }
    yield;
  }
  return { innerFraction: INNER_LIMIT, outerFraction: OUTER_LIMIT };
}
