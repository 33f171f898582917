/**
 * The perspective of a pie. An affine map takes its elliptical outline to the unit circle, and the
 * point where the slices meet to some point inside it. The perspective transforms that keep the
 * unit circle in place and move that point to the origin differ only by a rotation, so angles
 * measured after any of them are the angles of the pie as it was drawn.
 */
import {
  applyHomography,
  composeHomographies,
  type Homography,
  invertHomography,
} from "@/geometry/homography";
import type { Ellipse, PieCalibration, Pixel } from "@/geometry/types";

export const FULL_TURN = 2 * Math.PI;
/** A centre further out than this fraction of the radius is pulled in, to stay invertible. */
const MAX_CENTRE_OFFSET = 0.95;

/** Transforms between the image and the unit disc, in which angle 0 is the point (1, 0). */
export interface PieProjection {
  readonly toImage: Homography;
  readonly toDisc: Homography;
}

/** Returns `calibration.outline`, or else the circle about its centre through its rim. */
export function getPieOutline({ centre, rim, outline }: PieCalibration): Ellipse {
  const radius = Math.hypot(rim.px - centre.px, rim.py - centre.py);
  return outline ?? { centre, radiusX: radius, radiusY: radius, rotation: 0 };
}

function createRotation(angle: number): Homography {
  return [Math.cos(angle), -Math.sin(angle), 0, Math.sin(angle), Math.cos(angle), 0, 0, 0, 1];
}

/** Returns the affine map from the unit circle to `ellipse`. */
export function createEllipseHomography({
  centre,
  radiusX,
  radiusY,
  rotation,
}: Ellipse): Homography {
  const cosine = Math.cos(rotation);
  const sine = Math.sin(rotation);
  return [
    ...[radiusX * cosine, -radiusY * sine, centre.px],
    ...[radiusX * sine, radiusY * cosine, centre.py],
    ...[0, 0, 1],
  ];
}

/** Returns a perspective transform that keeps the unit circle and moves the origin to `target`. */
function createCentreShift(target: Pixel): Homography {
  const offset = Math.min(MAX_CENTRE_OFFSET, Math.hypot(target.px, target.py));
  const shiftAlongX = [1, 0, offset, 0, Math.sqrt(1 - offset ** 2), 0, offset, 0, 1];
  return composeHomographies(shiftAlongX, createRotation(Math.atan2(target.py, target.px)));
}

/**
 * Returns the projection of the pie whose slices meet at `centre`. Angle 0 points from `centre`
 * towards `start`, by default straight up.
 */
export function createOutlineProjection(
  centre: Pixel,
  outline: Ellipse,
  start: Pixel = { px: centre.px, py: centre.py - 1 },
): PieProjection {
  const fromCircle = createEllipseHomography(outline);
  const centreInCircle = applyHomography(invertHomography(fromCircle), centre);
  const unrotated = composeHomographies(createCentreShift(centreInCircle), fromCircle);
  const startInDisc = applyHomography(invertHomography(unrotated), start);
  const rotation = createRotation(Math.atan2(startInDisc.py, startInDisc.px));
  const toImage = composeHomographies(rotation, unrotated);
  return { toImage, toDisc: invertHomography(toImage) };
}

/** Returns the projection of `calibration`, with angle 0 at its `rim`. */
export function createPieProjection(calibration: PieCalibration): PieProjection {
  return createOutlineProjection(calibration.centre, getPieOutline(calibration), calibration.rim);
}

/** Returns the equivalent of `angle` from 0 up to, but not including, `FULL_TURN`. */
export function normalizeAngle(angle: number): number {
  return ((angle % FULL_TURN) + FULL_TURN) % FULL_TURN;
}

/** Returns the true clockwise angle of `pixel` in radians, from 0 up to `FULL_TURN`. */
export function getPieAngle({ toImage, toDisc }: PieProjection, pixel: Pixel): number {
  // The direction from the centre also holds for a pixel beyond the horizon of the page.
  const centre = applyHomography(toImage, { px: 0, py: 0 });
  const deltaX = pixel.px - centre.px;
  const deltaY = pixel.py - centre.py;
  return normalizeAngle(
    Math.atan2(toDisc[3] * deltaX + toDisc[4] * deltaY, toDisc[0] * deltaX + toDisc[1] * deltaY),
  );
}

/** Returns the pixel at the true clockwise `angle`, on the rim or at a fraction of the radius. */
export function getPiePixel({ toImage }: PieProjection, angle: number, radiusFraction = 1): Pixel {
  return applyHomography(toImage, {
    px: radiusFraction * Math.cos(angle),
    py: radiusFraction * Math.sin(angle),
  });
}
