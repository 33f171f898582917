import type { Size } from "@/canvas/types";
import { findSearchCorners } from "@/detection/findSearchCorners";
import { scalePixel } from "@/detection/image/workingSize";
import type { RgbImage } from "@/detection/types";
import type {
  AxesCalibration,
  AxisCalibration,
  Calibration,
  Corners,
  Pixel,
} from "@/geometry/types";
import type { DataKind } from "@/projects/types";
import type { Task } from "@/tasks/task";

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
