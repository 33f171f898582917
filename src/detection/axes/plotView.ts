/**
 * The image seen through the plot's perspective. Plot coordinates are rectified pixels: the plot
 * area runs from (0, 0) at its top left to (`width`, `height`), and the labels lie around it.
 */
import type { GrayImage } from "@/detection/image/grayImage";
import { measureCorners } from "@/detection/image/rectify";
import { sampleGray } from "@/detection/image/sampling";
import { createRectangleHomography, type Homography } from "@/geometry/homography";
import type { Corners, Pixel } from "@/geometry/types";

const PIXEL_CENTRE_TOLERANCE = 0.05;

export type AxisName = "x" | "y";

export interface PlotView {
  readonly luminance: GrayImage;
  readonly width: number;
  readonly height: number;
  readonly toImage: Homography;
}

/** The line beside which an axis has its labels. */
export interface AxisLine {
  readonly name: AxisName;
  /** Its plot coordinate across the axis: `height` for the bottom side, 0 for the left side. */
  readonly offset: number;
}

export function createPlotView(luminance: GrayImage, corners: Corners): PlotView {
  const { width, height } = measureCorners(corners);
  return { luminance, width, height, toImage: createRectangleHomography(corners, width, height) };
}

/** Returns the bottom side for "x" and the left side for "y". */
export function getSideAxis(view: PlotView, name: AxisName): AxisLine {
  return { name, offset: name === "x" ? view.height : 0 };
}

export function getAxisLength({ width, height }: PlotView, name: AxisName): number {
  return name === "x" ? width : height;
}

/** Converts a plot coordinate along an axis to a fraction from the bottom-left corner. */
export function convertToFraction(view: PlotView, name: AxisName, position: number): number {
  return name === "x" ? position / view.width : 1 - position / view.height;
}

export function convertToPosition(view: PlotView, name: AxisName, fraction: number): number {
  return name === "x" ? fraction * view.width : (1 - fraction) * view.height;
}

/** Returns the plot coordinates at `position` along `axis`, `distance` towards its labels. */
export function getAxisPoint({ name, offset }: AxisLine, position: number, distance = 0): Pixel {
  return name === "x"
    ? { px: position, py: offset + distance }
    : { px: offset - distance, py: position };
}

export function getAxisDirection({ name }: AxisLine): Pixel {
  return name === "x" ? { px: 1, py: 0 } : { px: 0, py: 1 };
}

/** Copies the samples if they fall on the pixel centres of one row, as in an upright image. */
function copyPixelRow(
  image: GrayImage,
  first: Pixel,
  afterLast: Pixel,
  levels: Uint8Array | Float32Array,
): boolean {
  const [column, row] = [Math.floor(first.px), Math.floor(first.py)];
  const isAtCentre = ({ px, py }: Pixel, expectedColumn: number) =>
    Math.hypot(px - expectedColumn - 0.5, py - row - 0.5) < PIXEL_CENTRE_TOLERANCE;
  const endColumn = column + levels.length;
  if (
    row < 0 ||
    row >= image.height ||
    !isAtCentre(first, column) ||
    !isAtCentre(afterLast, endColumn)
  )
    return false;
  const pixels = image.data.subarray(row * image.width, (row + 1) * image.width);
  if (column >= image.width || endColumn <= 0) return false;
  const inside = pixels.subarray(Math.max(0, column), endColumn);
  const insideStart = Math.max(0, -column);
  levels.fill(inside[0], 0, insideStart).fill(inside[inside.length - 1], insideStart);
  levels.set(inside, insideStart);
  return true;
}

/** Fills `levels` with samples one plot pixel apart, from `start` in the unit `direction`. */
export function samplePlotLine(
  { luminance, toImage }: PlotView,
  start: Pixel,
  direction: Pixel,
  levels: Uint8Array | Float32Array,
): void {
  const [scaleX, shearX, shiftX, shearY, scaleY, shiftY, tiltX, tiltY, shiftWeight] = toImage;
  const stepX = scaleX * direction.px + shearX * direction.py;
  const stepY = shearY * direction.px + scaleY * direction.py;
  const stepWeight = tiltX * direction.px + tiltY * direction.py;
  let x = scaleX * start.px + shearX * start.py + shiftX;
  let y = shearY * start.px + scaleY * start.py + shiftY;
  let weight = tiltX * start.px + tiltY * start.py + shiftWeight;
  const count = levels.length;
  const endWeight = weight + count * stepWeight;
  const first = { px: x / weight, py: y / weight };
  const afterLast = { px: (x + count * stepX) / endWeight, py: (y + count * stepY) / endWeight };
  if (copyPixelRow(luminance, first, afterLast, levels)) return;
  for (let index = 0; index < count; index++) {
    levels[index] = sampleGray(luminance, x / weight, y / weight);
    x += stepX;
    y += stepY;
    weight += stepWeight;
  }
}
