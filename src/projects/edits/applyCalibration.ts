import { getMidpoint } from "@/geometry/pixels";
import type { AxisCalibration, AxisScale, Calibration, Pixel } from "@/geometry/types";
import { recalibrateBars } from "@/projects/edits/barEdits";
import { createPixelReader, getPlotTransform } from "@/projects/edits/pointEdits";
import { getPieProjection, measureSlices } from "@/projects/edits/sliceEdits";
import type { AxisSettings, DataKind, DataPoint, ProjectContent } from "@/projects/types";

function listPixelFields(pixels: readonly Pixel[] | null): number[] {
  return (pixels ?? []).flatMap(({ px, py }) => [px, py]);
}

function listAxisFields({ scale, references }: AxisCalibration) {
  return [scale, ...references.flatMap(({ px, py, value }) => [px, py, value])];
}

/** Returns a text that is equal for equal calibrations, whatever the order of their keys. */
function getCalibrationKey(calibration: Calibration): string {
  if (calibration.kind === "pie") {
    const { centre, rim, outline } = calibration;
    const pixels = outline ? [centre, rim, outline.centre] : [centre, rim];
    return [listPixelFields(pixels), outline?.radiusX, outline?.radiusY, outline?.rotation].join();
  }
  const axes =
    calibration.kind === "cartesian"
      ? [calibration.xAxis, calibration.yAxis]
      : [calibration.valueAxis];
  return [calibration.kind, axes.map(listAxisFields), listPixelFields(calibration.corners)].join();
}

function getDataKind(currentKind: DataKind, { kind }: Calibration): DataKind {
  if (kind === "pie") return "slices";
  if (kind === "category") return "categories";
  return currentKind === "bins" || currentKind === "categories" ? "bins" : "points";
}

function getAxisScales(calibration: Calibration): [AxisScale, AxisScale] {
  if (calibration.kind === "cartesian") return [calibration.xAxis.scale, calibration.yAxis.scale];
  return ["linear", calibration.kind === "category" ? calibration.valueAxis.scale : "linear"];
}

function setScale(axis: AxisSettings, scale: AxisScale): AxisSettings {
  return axis.scale === scale ? axis : { ...axis, scale };
}

function recalibratePoints(content: ProjectContent, points: readonly DataPoint[]): DataPoint[] {
  if (content.dataKind === "slices") return measureSlices(getPieProjection(content), points);
  if (content.dataKind === "bins") {
    // A category bar has no edges, so it cannot become a histogram bar.
    const bars = points.filter((point) => point.bin);
    return recalibrateBars(getPlotTransform(content), bars);
  }
  const readPixel = createPixelReader(content);
  return points.map((point) => {
    if (!point.pixel) return point;
    const highPixel = point.bin?.highPixel;
    const pixel = highPixel ? getMidpoint(point.pixel, highPixel) : point.pixel;
    return { ...point, ...readPixel(pixel), pixel, bin: null };
  });
}

/**
 * Sets a valid `calibration` and reads every point again from its pixels. An unchanged calibration
 * returns `content` itself, which keeps the values that were typed in the table exact.
 */
export function applyCalibration(
  content: ProjectContent,
  calibration: Calibration,
): ProjectContent {
  const previousKey = content.calibration && getCalibrationKey(content.calibration);
  if (previousKey === getCalibrationKey(calibration)) return content;
  const [xScale, yScale] = getAxisScales(calibration);
  const calibrated: ProjectContent = {
    ...content,
    calibration,
    dataKind: getDataKind(content.dataKind, calibration),
    xAxis: setScale(content.xAxis, xScale),
    yAxis: setScale(content.yAxis, yScale),
  };
  return {
    ...calibrated,
    series: content.series.map((series) => ({
      ...series,
      points: recalibratePoints(calibrated, series.points),
    })),
  };
}
