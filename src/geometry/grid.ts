import { type AxisMapping, getAxisPosition, getAxisValue } from "@/geometry/axisMapping";
import { applyHomography } from "@/geometry/homography";
import { createPlotTransform } from "@/geometry/plotTransform";
import { getTicks } from "@/geometry/ticks";
import type { AxesCalibration, Pixel } from "@/geometry/types";
import type { AxisName } from "@/geometry/validation";

/** Keeps the tick at an edge of the grid when tap error puts it just outside. */
const EDGE_MARGIN_PX = 3;

/** The line on which `axis` has `value`. */
export interface GridLine {
  readonly axis: AxisName;
  readonly value: number;
  readonly start: Pixel;
  readonly end: Pixel;
}

interface Range {
  readonly min: number;
  readonly max: number;
}

function getRange(positions: readonly number[]): Range {
  const sortedPositions = [...positions].sort((first, second) => first - second);
  return { min: sortedPositions[0], max: sortedPositions[sortedPositions.length - 1] };
}

function listTicks(axis: AxisMapping, { min, max }: Range) {
  const start = getAxisValue(axis, min - EDGE_MARGIN_PX);
  const end = getAxisValue(axis, max + EDGE_MARGIN_PX);
  return getTicks(axis.scale, start, end).map((value) => ({
    value,
    position: getAxisPosition(axis, value),
  }));
}

/**
 * Returns lines at round values, across the area that the references and the corners of a valid
 * `calibration` span. The lines of a lone value axis without corners cross the whole image.
 */
export function getGridLines(
  calibration: AxesCalibration,
  imageSize: { readonly width: number; readonly height: number },
): GridLine[] {
  const { toPlot, toImage, xAxis, yAxis } = createPlotTransform(calibration);
  const isCartesian = calibration.kind === "cartesian";
  const references = isCartesian
    ? [...calibration.xAxis.references, ...calibration.yAxis.references]
    : calibration.valueAxis.references;
  const straightenPixel = (pixel: Pixel) => applyHomography(toPlot, pixel);
  const positions = [...references, ...(calibration.corners ?? [])].map(straightenPixel);
  const imageDiagonal = [
    { px: 0, py: 0 },
    { px: imageSize.width, py: imageSize.height },
  ];
  const xPositions =
    isCartesian || calibration.corners ? positions : imageDiagonal.map(straightenPixel);
  const xRange = getRange(xPositions.map(({ px }) => px));
  const yRange = getRange(positions.map(({ py }) => py));

  const xLines = (isCartesian ? listTicks(xAxis, xRange) : []).map<GridLine>((tick) => ({
    axis: "x",
    value: tick.value,
    start: applyHomography(toImage, { px: tick.position, py: yRange.min }),
    end: applyHomography(toImage, { px: tick.position, py: yRange.max }),
  }));
  const yLines = listTicks(yAxis, yRange).map<GridLine>((tick) => ({
    axis: "y",
    value: tick.value,
    start: applyHomography(toImage, { px: xRange.min, py: tick.position }),
    end: applyHomography(toImage, { px: xRange.max, py: tick.position }),
  }));
  return [...xLines, ...yLines];
}
