/**
 * Chooses the area in which to detect data for a calibration. The user's references are usually
 * ticks somewhere inside the plot area, so they give its position but not its extent.
 */
import { locatePlot } from "@/detection/axes/locatePlot";
import type { RgbImage } from "@/detection/types";
import {
  applyHomography,
  createRectangleHomography,
  type Homography,
  invertHomography,
} from "@/geometry/homography";
import { createStraightening } from "@/geometry/straightening";
import type { AxesCalibration, Corners, Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/** A reference may be this far outside its frame, as a fraction of the frame's size. */
const MAX_OVERHANG = 0.04;
/** References that span less of a frame than this belong to one panel or an inset within it. */
const MIN_FRAME_SHARE = 0.15;
/** The fallback ends this fraction of the references' extent past an axis, before its labels. */
const AXIS_MARGIN = 0.005;

type Interval = readonly [start: number, end: number];

function getReferences(calibration: AxesCalibration): Pixel[] {
  return calibration.kind === "cartesian"
    ? [...calibration.xAxis.references, ...calibration.yAxis.references]
    : [...calibration.valueAxis.references];
}

function getExtent(
  points: readonly Pixel[],
  matrix: Homography,
  coordinate: keyof Pixel,
): Interval {
  const positions = points.map((point) => applyHomography(matrix, point)[coordinate]);
  positions.sort((first, second) => first - second);
  return [positions[0], positions[positions.length - 1]];
}

function isFrameOf(frame: Corners, references: readonly Pixel[]): boolean {
  const toUnitSquare = invertHomography(createRectangleHomography(frame));
  const extents = [
    getExtent(references, toUnitSquare, "px"),
    getExtent(references, toUnitSquare, "py"),
  ];
  return (
    extents.every(([start, end]) => start >= -MAX_OVERHANG && end <= 1 + MAX_OVERHANG) &&
    extents.some(([start, end]) => end - start >= MIN_FRAME_SHARE)
  );
}

/** Returns `limits`, cut short on a side where `axisLine` bounds the references' `extent`. */
function limitToAxis(limits: Interval, [start, end]: Interval, axisLine: Interval): Interval {
  const length = end - start;
  const isAxisSide = (side: number) =>
    axisLine.every((position) => Math.abs(position - side) <= MAX_OVERHANG * length);
  return [
    isAxisSide(start) ? start - AXIS_MARGIN * length : limits[0],
    isAxisSide(end) ? end + AXIS_MARGIN * length : limits[1],
  ];
}

function createFallbackCorners({ width, height }: RgbImage, calibration: AxesCalibration): Corners {
  const toPlot = createStraightening(calibration);
  const imageCorners = [0, width].flatMap((px) => [0, height].map((py) => ({ px, py })));
  const references = getReferences(calibration);
  const getSpan = (coordinate: keyof Pixel, crossingAxis: "xAxis" | "yAxis") => {
    const limits = getExtent(imageCorners, toPlot, coordinate);
    // One value axis does not tell on which side of it the categories are.
    if (calibration.kind === "category") return limits;
    const axisLine = getExtent(calibration[crossingAxis].references, toPlot, coordinate);
    return limitToAxis(limits, getExtent(references, toPlot, coordinate), axisLine);
  };
  const [xSpan, ySpan] = [getSpan("px", "yAxis"), getSpan("py", "xAxis")];
  const toImage = invertHomography(toPlot);
  const corners = xSpan.flatMap((px) => ySpan.map((py) => applyHomography(toImage, { px, py })));
  // Straightening may turn the plot by a quarter, and the result is ordered as on the screen.
  corners.sort((first, second) => second.py - first.py);
  const [bottom, top] = [corners.slice(0, 2), corners.slice(2)].map((pair) =>
    pair.sort((first, second) => first.px - second.px),
  );
  return [bottom[0], bottom[1], top[1], top[0]];
}

/**
 * Returns the corners of `calibration` if it has them, else the plot frame that holds its
 * references, else all of the image on the data's side of the axes, since data that is left out
 * goes unnoticed. `calibration` is in the coordinates of `image`.
 */
export function* findSearchCorners(image: RgbImage, calibration: AxesCalibration): Task<Corners> {
  if (calibration.corners) return calibration.corners;
  const frame = (yield* locatePlot(image))?.corners;
  return frame && isFrameOf(frame, getReferences(calibration))
    ? frame
    : createFallbackCorners(image, calibration);
}
