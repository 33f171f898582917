import type { Size } from "@/canvas/types";
import { findSearchCorners } from "@/detection/findSearchCorners";
import { scalePixel } from "@/detection/image/workingSize";
import type { RgbImage } from "@/detection/types";
import {
  applyHomography,
  createRectangleHomography,
  invertHomography,
} from "@/geometry/homography";
import type {
  AxesCalibration,
  AxisCalibration,
  Calibration,
  Corners,
  Pixel,
} from "@/geometry/types";
import type { DataKind } from "@/projects/types";
import type { Task } from "@/tasks/task";

/** How far the search reaches beyond a seed outside the plot area, as a fraction of that area. */
const SEED_MARGIN = 0.25;

/** What every run of detection on one project shares. */
export interface DetectionInput {
  readonly pixels: RgbImage;
  readonly imageSize: Size;
  readonly calibration: Calibration;
  readonly dataKind: DataKind;
  /** The plot area in the coordinates of `pixels`; for a pie, the whole image. */
  readonly searchCorners: Corners;
}

function scaleCalibration(calibration: AxesCalibration, from: Size, to: Size): AxesCalibration {
  const scale = <Point extends Pixel>(point: Point) => scalePixel(point, from, to);
  const scaleAxis = ({ references, ...axis }: AxisCalibration): AxisCalibration => ({
    ...axis,
    references: [scale(references[0]), scale(references[1])],
  });
  const scaleCorners = ([first, second, third, fourth]: Corners): Corners => [
    scale(first),
    scale(second),
    scale(third),
    scale(fourth),
  ];
  const corners = calibration.corners && scaleCorners(calibration.corners);
  return calibration.kind === "category"
    ? { ...calibration, corners, valueAxis: scaleAxis(calibration.valueAxis) }
    : {
        ...calibration,
        corners,
        xAxis: scaleAxis(calibration.xAxis),
        yAxis: scaleAxis(calibration.yAxis),
      };
}

function getImageCorners({ width, height }: Size): Corners {
  return [
    { px: 0, py: height },
    { px: width, py: height },
    { px: width, py: 0 },
    { px: 0, py: 0 },
  ];
}

export function* createDetectionInput(
  source: Omit<DetectionInput, "searchCorners">,
): Task<DetectionInput> {
  const { pixels, imageSize, calibration } = source;
  const searchCorners =
    calibration.kind === "pie"
      ? getImageCorners(pixels)
      : yield* findSearchCorners(pixels, scaleCalibration(calibration, imageSize, pixels));
  return { ...source, searchCorners };
}

/**
 * Returns the area to search, in the coordinates of `input.pixels`. A seed outside the plot area
 * shows that the area was too small, so it grows on that side. `seeds` are in image pixels.
 */
export function getSearchCorners(input: DetectionInput, seeds: readonly Pixel[]): Corners {
  const fromUnitSquare = createRectangleHomography(input.searchCorners);
  const toUnitSquare = invertHomography(fromUnitSquare);
  let [left, top, right, bottom] = [0, 0, 1, 1];
  for (const seed of seeds) {
    const { px, py } = applyHomography(
      toUnitSquare,
      scalePixel(seed, input.imageSize, input.pixels),
    );
    if (px < left) left = px - SEED_MARGIN;
    if (px > right) right = px + SEED_MARGIN;
    if (py < top) top = py - SEED_MARGIN;
    if (py > bottom) bottom = py + SEED_MARGIN;
  }
  const locateFraction = (px: number, py: number) => applyHomography(fromUnitSquare, { px, py });
  return [
    locateFraction(left, bottom),
    locateFraction(right, bottom),
    locateFraction(right, top),
    locateFraction(left, top),
  ];
}

/** Returns the closed outline of the searched area in image pixels; none for a pie. */
export function getSearchOutline(input: DetectionInput, seeds: readonly Pixel[]): Pixel[] {
  if (input.calibration.kind === "pie") return [];
  const corners = getSearchCorners(input, seeds);
  return [...corners, corners[0]].map((corner) =>
    scalePixel(corner, input.pixels, input.imageSize),
  );
}
