/** A small chart to draw series on, and shorthands for detecting them. */
import type { Color } from "@/detection/image/color";
import { detectSeries, type SeriesOptions } from "@/detection/series/detectSeries";
import type { DetectedSeries, RgbImage } from "@/detection/types";
import type { Corners, Pixel } from "@/geometry/types";
import { runTaskSync } from "@/tasks/task";

import {
  BLACK,
  createImage,
  drawPolyline,
  fillCircle,
  fillPolygon,
  fillRectangle,
  WHITE,
} from "../support/drawing";
import { matchPixel } from "../support/matchers";
import { drawText } from "../support/text";

const AREA = { left: 20, top: 20, right: 560, bottom: 240 };
export const CHART_SIZE = { width: 580, height: 260 };
export const PLOT_CORNERS: Corners = [
  { px: AREA.left, py: AREA.bottom },
  { px: AREA.right, py: AREA.bottom },
  { px: AREA.right, py: AREA.top },
  { px: AREA.left, py: AREA.top },
];

function drawRow(image: RgbImage, py: number, color: Color): void {
  fillRectangle(image, { ...AREA, top: py - 0.7, bottom: py + 0.7 }, color);
}

function drawColumn(image: RgbImage, px: number, color: Color): void {
  fillRectangle(image, { ...AREA, left: px - 0.7, right: px + 0.7 }, color);
}

/** Returns an empty chart with a frame. */
export function createChart(background = WHITE, frameColor = BLACK): RgbImage {
  const image = createImage(CHART_SIZE.width, CHART_SIZE.height, background);
  for (const py of [AREA.top, AREA.bottom]) drawRow(image, py, frameColor);
  for (const px of [AREA.left, AREA.right]) drawColumn(image, px, frameColor);
  return image;
}

export function drawGrid(image: RgbImage, color: Color): void {
  for (const py of [75, 130, 185]) drawRow(image, py, color);
  for (const px of [128, 236, 344, 452]) drawColumn(image, px, color);
}

export function drawLabel(image: RgbImage, text: string, start: Pixel): void {
  drawText(image, text, start, { digitHeight: 11, color: BLACK, alignment: [0, 0.5] });
}

/** Returns eight irregular positions about the row `py`, from left to right. */
export function createPositions(py: number): Pixel[] {
  return Array.from({ length: 8 }, (_, index) => ({
    px: 60.3 + index * 61.17,
    py: py + 24 * Math.sin(index * 1.7 + py),
  }));
}

export type MarkerName = "circle" | "open circle" | "square" | "triangle" | "plus" | "cross";

/** Draws a marker that is 12 px wide at each of `centres`. */
export function drawMarkers(
  image: RgbImage,
  name: MarkerName,
  centres: readonly Pixel[],
  color: Color,
): void {
  for (const centre of centres) {
    const getVertex = (unitX: number, unitY: number) => ({
      px: centre.px + unitX * 6,
      py: centre.py + unitY * 6,
    });
    const drawBar = (unitX: number, unitY: number) =>
      drawPolyline(image, [getVertex(unitX, unitY), getVertex(-unitX, -unitY)], 2, color);
    const drawers: Record<MarkerName, () => void> = {
      circle: () => fillCircle(image, centre, 6, color),
      "open circle": () => fillCircle(image, centre, 6, color, 4.2),
      square: () =>
        fillPolygon(
          image,
          [getVertex(-1, -1), getVertex(1, -1), getVertex(1, 1), getVertex(-1, 1)],
          color,
        ),
      triangle: () =>
        fillPolygon(image, [getVertex(0, -1), getVertex(1, 1), getVertex(-1, 1)], color),
      plus: () => [0, 1].forEach((unit) => drawBar(unit, 1 - unit)),
      cross: () => [-1, 1].forEach((unit) => drawBar(1, unit)),
    };
    drawers[name]();
  }
}

export type CurveFunction = (px: number) => number;

/** Returns the graph of `getRow` from column 40 to column 540. */
export function sampleCurve(getRow: CurveFunction, step = 4): Pixel[] {
  return Array.from({ length: 500 / step + 1 }, (_, index) => ({
    px: 40 + index * step,
    py: getRow(40 + index * step),
  }));
}

/** Draws `getRow` with dashes that are 12 px long and 8 px apart along the x axis. */
export function drawDashedCurve(image: RgbImage, getRow: CurveFunction, color: Color): void {
  const points = sampleCurve(getRow);
  for (let start = 0; start < points.length; start += 5)
    drawPolyline(image, points.slice(start, start + 4), 2, color);
}

export function detect(
  image: RgbImage,
  options?: SeriesOptions,
  corners = PLOT_CORNERS,
): DetectedSeries[] {
  return runTaskSync(detectSeries(image, corners, options));
}

/** Matches a series that has exactly the markers at `centres`, given from left to right. */
export function matchMarkers(centres: readonly Pixel[], tolerance = 0.3) {
  return expect.objectContaining({
    style: "markers",
    points: centres.map((centre) => matchPixel(centre, tolerance)),
  });
}

/** Matches a curve that follows `getRow` from column 50 or before to column 530 or beyond. */
export function matchCurve(getRow: CurveFunction, tolerance = 1) {
  const isOnCurve = ({ px, py }: Pixel) =>
    Math.abs(py - getRow(px)) / Math.hypot(1, getRow(px + 0.5) - getRow(px - 0.5)) <= tolerance;
  return {
    asymmetricMatch: ({ style, points }: DetectedSeries) =>
      style === "curve" &&
      points[0].px <= 50 &&
      points[points.length - 1].px >= 530 &&
      points.every(isOnCurve),
    toAsymmetricMatcher: () => `a curve within ${tolerance} px of ${getRow}`,
    $$typeof: Symbol.for("jest.asymmetricMatcher"),
  };
}

/** Asserts that `actual` has one series for each of `matchers`, in any order. */
export function expectSeries(actual: DetectedSeries[], matchers: unknown[]): void {
  expect(actual).toHaveLength(matchers.length);
  expect(actual).toEqual(expect.arrayContaining(matchers));
}
