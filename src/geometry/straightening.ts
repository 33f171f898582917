/**
 * Straightening maps the image to plot coordinates, in which `px` runs along the X axis and `py`
 * along the Y axis, both at about the scale of the image. With corners, it is their perspective
 * transform. Without, it is the rotation on which both axes agree, so that tap error on a short
 * axis does not shear the whole chart.
 */
import {
  applyHomography,
  composeHomographies,
  createRectangleHomography,
  type Homography,
  invertHomography,
} from "@/geometry/homography";
import { getDistance } from "@/geometry/pixels";
import type { AxisCalibration, AxesCalibration, Corners, Pixel } from "@/geometry/types";

export const QUARTER_TURN = Math.PI / 2;
const MIN_TAP_ERROR_PX = 4;
const TAP_ERROR_FRACTION = 0.005;

type PixelPair = readonly [Pixel, Pixel];

/** Returns the sideways offset, in pixels, that imprecise taps give a chart of `chartSize` pixels. */
export function getTapError(chartSize: number): number {
  return Math.max(MIN_TAP_ERROR_PX, TAP_ERROR_FRACTION * chartSize);
}

export function getAxisLength({ references }: AxisCalibration): number {
  return getDistance(references[0], references[1]);
}

function getAngle([start, end]: PixelPair): number {
  return Math.atan2(end.py - start.py, end.px - start.px);
}

/** Returns the angle from a line at `lineAngle` to the line through `pair`, from -90° to 90°. */
export function getTilt(pair: PixelPair, lineAngle: number): number {
  const angle = getAngle(pair) - lineAngle;
  return angle - Math.PI * Math.round(angle / Math.PI);
}

/** Returns 0 if the line through `pair` is nearer to horizontal, and `QUARTER_TURN` otherwise. */
function getUprightAngle([start, end]: PixelPair): number {
  return Math.abs(end.px - start.px) >= Math.abs(end.py - start.py) ? 0 : QUARTER_TURN;
}

/** Returns the rotation after which a line at `angle` is horizontal. */
function createLevelling(angle: number): Homography {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return [cosine, sine, 0, -sine, cosine, 0, 0, 0, 1];
}

function getAgreedAngle(xAxis: AxisCalibration, yAxis: AxisCalibration): number {
  const uprightAngle = getUprightAngle(xAxis.references);
  const xTilt = getTilt(xAxis.references, uprightAngle);
  const yTilt = getTilt(yAxis.references, uprightAngle + QUARTER_TURN);
  if (xTilt * yTilt <= 0) return uprightAngle;
  return uprightAngle + (Math.abs(xTilt) < Math.abs(yTilt) ? xTilt : yTilt);
}

/** A single axis has no second opinion, so its tilt counts once tap error cannot explain it. */
function getSingleAxisAngle(axis: AxisCalibration): number {
  const uprightAngle = getUprightAngle(axis.references);
  const tilt = getTilt(axis.references, uprightAngle);
  const length = getAxisLength(axis);
  const isTapError = Math.abs(Math.sin(tilt)) * length <= getTapError(length);
  return isTapError ? uprightAngle : uprightAngle + tilt;
}

function createRectification(corners: Corners): Homography {
  const [bottomLeft, bottomRight, topRight, topLeft] = corners;
  const width = (getDistance(bottomLeft, bottomRight) + getDistance(topLeft, topRight)) / 2;
  const height = (getDistance(bottomLeft, topLeft) + getDistance(bottomRight, topRight)) / 2;
  return invertHomography(createRectangleHomography(corners, width, height));
}

export function transformReferences(matrix: Homography, axis: AxisCalibration): PixelPair {
  return [applyHomography(matrix, axis.references[0]), applyHomography(matrix, axis.references[1])];
}

/** Returns the transform from the image to plot coordinates. A value axis counts as the Y axis. */
export function createStraightening(calibration: AxesCalibration): Homography {
  if (!calibration.corners) {
    return createLevelling(
      calibration.kind === "cartesian"
        ? getAgreedAngle(calibration.xAxis, calibration.yAxis)
        : getSingleAxisAngle(calibration.valueAxis) - QUARTER_TURN,
    );
  }
  const rectification = createRectification(calibration.corners);
  const xAxisAngle =
    calibration.kind === "cartesian"
      ? getUprightAngle(transformReferences(rectification, calibration.xAxis))
      : getUprightAngle(transformReferences(rectification, calibration.valueAxis)) - QUARTER_TURN;
  return composeHomographies(rectification, createLevelling(xAxisAngle));
}
