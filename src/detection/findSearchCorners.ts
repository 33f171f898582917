/**
 * Chooses the area in which to detect data for a calibration. The user's references are usually
 * ticks somewhere inside the plot area, so they give its position but not its extent.
 */
import { detectPlotFrame } from "@/detection/axes/detectPlotFrame";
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
/** The fallback extends beyond a reference by this fraction of the references' extent. */
const FALLBACK_MARGIN = 0.3;
/** The fallback extends beyond an axis line by only this fraction, to leave out its labels. */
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

/** Widens `extent` within `limits`, but hardly on a side where `axisLine` bounds it. */
function widenExtent(
  [start, end]: Interval,
  axisLine: Interval | null,
  limits: Interval,
): Interval {
  const length = end - start;
  const getMargin = (side: number) => {
    const isAxisSide = axisLine?.every(
      (position) => Math.abs(position - side) <= MAX_OVERHANG * length,
    );
    return (isAxisSide ? AXIS_MARGIN : FALLBACK_MARGIN) * length;
  };
  return [Math.max(limits[0], start - getMargin(start)), Math.min(limits[1], end + getMargin(end))];
}

function createFallbackCorners({ width, height }: RgbImage, calibration: AxesCalibration): Corners {
  const toPlot = createStraightening(calibration);
  const imageCorners = [0, width].flatMap((px) => [0, height].map((py) => ({ px, py })));
  const references = getReferences(calibration);
  const getSpan = (coordinate: keyof Pixel, crossingAxis: readonly Pixel[] | null) =>
    widenExtent(
      getExtent(references, toPlot, coordinate),
      crossingAxis && getExtent(crossingAxis, toPlot, coordinate),
      getExtent(imageCorners, toPlot, coordinate),
    );
  // One value axis does not tell how far the categories reach.
  const [xSpan, ySpan] =
    calibration.kind === "cartesian"
      ? [getSpan("px", calibration.yAxis.references), getSpan("py", calibration.xAxis.references)]
      : [getExtent(imageCorners, toPlot, "px"), getSpan("py", null)];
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
 * references, else a generous area around them. `calibration` is in the coordinates of `image`.
 */
export function* findSearchCorners(image: RgbImage, calibration: AxesCalibration): Task<Corners> {
  if (calibration.corners) return calibration.corners;
  const frame = yield* detectPlotFrame(image);
  return frame && isFrameOf(frame, getReferences(calibration))
    ? frame
    : createFallbackCorners(image, calibration);
}
