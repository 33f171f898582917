/**
 * Finds the hole of a donut: the outermost radius, inside the rim, at which most rays from the
 * centre change colour. Under perspective the hole is off-centre in the rim, which gives the true
 * centre more precisely than a donut's short boundaries do.
 */
import { getColorDistance } from "@/detection/image/color";
import { spaceEvenly } from "@/detection/image/profile";
import { sampleColor } from "@/detection/image/sampling";
import { getMedian } from "@/detection/image/statistics";
import { fitEllipse, getMeanRadius } from "@/detection/pie/ellipseFit";
import { refineOutline } from "@/detection/pie/refineOutline";
import type { RgbImage } from "@/detection/types";
import { applyHomography, invertHomography } from "@/geometry/homography";
import {
  createEllipseHomography,
  createOutlineProjection,
  FULL_TURN,
  getPiePixel,
} from "@/geometry/pieProjection";
import type { Ellipse, Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

const RAY_COUNT = 36;
const MIN_HOLE_CONTRAST = 20;
/** The radii at which a hole is sought, as fractions of the rim's. */
const HOLE_RADIUS = { min: 0.2, max: 0.88, step: 0.02 };
/** Colours are compared this many steps inside and outside, since the hole may be off-centre. */
const COMPARISON_STEP_COUNT = 2;

/** Returns the ellipse of the hole within `outline`, or null for a full pie. */
export function* findDonutHole(
  image: RgbImage,
  outline: Ellipse,
  centre: Pixel,
): Task<Ellipse | null> {
  const projection = createOutlineProjection(centre, outline);
  const angles = spaceEvenly(0, FULL_TURN, RAY_COUNT);
  const getColor = (angle: number, fraction: number) => {
    const { px, py } = getPiePixel(projection, angle, fraction);
    return sampleColor(image, px, py);
  };
  const margin = COMPARISON_STEP_COUNT * HOLE_RADIUS.step;
  for (let fraction = HOLE_RADIUS.max; fraction >= HOLE_RADIUS.min; fraction -= HOLE_RADIUS.step) {
    yield;
    const contrasts = angles.map((angle) =>
      getColorDistance(getColor(angle, fraction + margin), getColor(angle, fraction - margin)),
    );
    if (getMedian(contrasts) < MIN_HOLE_CONTRAST) continue;
    const approximation = fitEllipse(
      angles.map((angle) => getPiePixel(projection, angle, fraction - margin / 2)),
    );
    const hole = approximation && (yield* refineOutline(image, approximation));
    if (hole) return hole.outline;
  }
  return null;
}

/**
 * Returns the projected centre of two concentric circles. With the rim scaled to the unit circle,
 * a centre at c puts the middle of a hole of radius r at c·(1 − r²), to first order in c.
 */
export function getDonutCentre(outline: Ellipse, hole: Ellipse): Pixel {
  const toImage = createEllipseHomography(outline);
  const { px, py } = applyHomography(invertHomography(toImage), hole.centre);
  const shrinkage = 1 - (getMeanRadius(hole) / getMeanRadius(outline)) ** 2;
  return applyHomography(toImage, { px: px / shrinkage, py: py / shrinkage });
}
