/** Small drawn charts, each with a calibrated and empty project. */
import { encode } from "fast-png";

import type { Color } from "@/detection/image/color";
import type { RgbImage } from "@/detection/types";
import type { Calibration, Pixel } from "@/geometry/types";
import { createEmptyContent } from "@/projects/content";
import { applyCalibration } from "@/projects/edits/applyCalibration";
import type { DataKind } from "@/projects/types";

import {
  createImage,
  drawPolyline,
  fillCircle,
  fillPolygon,
  fillRectangle,
} from "../../detection/support/drawing";
import { createAxis, createCartesian, createPixel } from "../../geometry/support/calibrations";
import { buildProject } from "../../support/projects";

const SIZE = { width: 480, height: 360 };
const BLACK: Color = [20, 20, 20];
const COLORS: Color[] = [
  [31, 119, 180],
  [255, 127, 14],
  [44, 160, 44],
  [148, 103, 189],
];

/** The plot area spans x from 0 to 10 and y from 0 to 100. */
export function locateValues(x: number, y: number): Pixel {
  return createPixel(50 + 40 * x, 320 - 3 * y);
}

export const AXES_CALIBRATION = createCartesian({
  xAxis: createAxis([50, 320, 0], [250, 320, 5]),
  yAxis: createAxis([50, 320, 0], [50, 20, 100]),
});

const PIE_CENTRE = createPixel(240, 180);

/** `turnFraction` runs clockwise from the top. */
export function locateOnPie(turnFraction: number, radius = 150): Pixel {
  const angle = 2 * Math.PI * turnFraction;
  return createPixel(
    PIE_CENTRE.px + radius * Math.sin(angle),
    PIE_CENTRE.py - radius * Math.cos(angle),
  );
}

function buildChart(pixels: RgbImage, dataKind: DataKind, calibration: Calibration) {
  const image = { id: "drawn-chart", format: "png", ...SIZE } as const;
  const content = applyCalibration(createEmptyContent(dataKind, "series-1"), calibration);
  const imageBytes = encode({ ...SIZE, channels: 3, data: pixels.data });
  return { pixels, imageBytes, project: buildProject([], { source: "gallery", image, content }) };
}

export type DrawnChart = ReturnType<typeof buildChart>;

function drawAxes(): RgbImage {
  const image = createImage(SIZE.width, SIZE.height);
  const corners = [locateValues(0, 100), locateValues(0, 0), locateValues(10, 0)];
  drawPolyline(image, [...corners, locateValues(10, 100), corners[0]], 1.5, BLACK);
  return image;
}

export function drawEmptyChart(calibration: Calibration = AXES_CALIBRATION): DrawnChart {
  return buildChart(drawAxes(), "points", calibration);
}

export const MARKER_VALUES = [12, 21, 26, 38, 41, 55, 58, 71].map((y, index) => ({
  x: index + 1,
  y,
}));

/** Eight markers, and a curve above them. With `hasJoiningLine`, a line joins the markers instead. */
export function drawScatterChart({ hasCurve = false, hasJoiningLine = false } = {}): DrawnChart {
  const image = drawAxes();
  const markers = MARKER_VALUES.map(({ x, y }) => locateValues(x, y));
  if (hasJoiningLine) drawPolyline(image, markers, 1.5, COLORS[0]);
  for (const marker of markers) fillCircle(image, marker, 5, COLORS[0]);
  const curve = Array.from({ length: 91 }, (_, index) =>
    locateValues(0.5 + index / 10, 88 + 6 * Math.sin(index / 10)),
  );
  if (hasCurve) drawPolyline(image, curve, 2.5, COLORS[1]);
  return buildChart(image, "points", AXES_CALIBRATION);
}

/** Bar `index` spans x from 1 + 2 × `index` to 3 + 2 × `index`. */
export const BAR_HEIGHTS = [30, 80, 55, 20];

export function drawBarChart(dataKind: "bins" | "categories"): DrawnChart {
  const image = drawAxes();
  const gap = dataKind === "bins" ? 0 : 0.3;
  BAR_HEIGHTS.forEach((height, index) => {
    const { px: left, py: top } = locateValues(1 + 2 * index + gap, height);
    const { px: right, py: bottom } = locateValues(3 + 2 * index - gap, 0);
    fillRectangle(image, { left, top, right, bottom }, COLORS[0]);
  });
  const valueAxis = AXES_CALIBRATION.yAxis;
  return buildChart(
    image,
    dataKind,
    dataKind === "bins" ? AXES_CALIBRATION : { kind: "category", valueAxis, corners: null },
  );
}

/** Slices of 45%, 25%, 20% and 10%. */
export const PIE_BOUNDARIES = [0.05, 0.5, 0.75, 0.95];

export function drawPieChart(): DrawnChart {
  const image = createImage(SIZE.width, SIZE.height);
  PIE_BOUNDARIES.forEach((start, index) => {
    const share = (PIE_BOUNDARIES[index + 1] ?? 1 + PIE_BOUNDARIES[0]) - start;
    const arc = Array.from({ length: 25 }, (_, step) => locateOnPie(start + (share * step) / 24));
    fillPolygon(image, [PIE_CENTRE, ...arc], COLORS[index]);
  });
  const rim = locateOnPie(0);
  return buildChart(image, "slices", { kind: "pie", centre: PIE_CENTRE, rim, outline: null });
}
