/** Draws an empty chart with labelled axes, in the styles that automatic calibration handles. */
import type { Color } from "@/detection/image/color";
import type { RgbImage } from "@/detection/types";
import type { Corners } from "@/geometry/types";

import { BLACK, createImage, fillRectangle, LIGHT_GRAY, WHITE } from "./drawing";
import { drawText } from "./text";

export const PLOT = { left: 130.5, top: 60.5, right: 570.5, bottom: 380.5 };
export const PLOT_CORNERS: Corners = [
  { px: PLOT.left, py: PLOT.bottom },
  { px: PLOT.right, py: PLOT.bottom },
  { px: PLOT.right, py: PLOT.top },
  { px: PLOT.left, py: PLOT.top },
];
export const DIGIT_HEIGHT = 12;

const TICK_LENGTH = 6;
const LABEL_DISTANCE = 12;
const PANEL_GRAY: Color = [232, 232, 232];

export type FrameStyle = "box" | "twoAxes" | "panel" | "grid" | "horizontalGrid";

export interface ChartOptions {
  readonly frame?: FrameStyle;
  /** Evenly spaced from one end of the axis to the other. */
  readonly xLabels?: readonly string[];
  readonly yLabels?: readonly string[];
  readonly xModifier?: string;
  readonly yModifier?: string;
  readonly isYRotated?: boolean;
  readonly isDark?: boolean;
  /** The row of the X axis, if it is not at the bottom. */
  readonly xAxisRow?: number;
}

export function drawStroke(image: RgbImage, [left, top, right, bottom]: number[], color: Color) {
  const rectangle = {
    left: left - 0.75,
    top: top - 0.75,
    right: right + 0.75,
    bottom: bottom + 0.75,
  };
  fillRectangle(image, rectangle, color);
}

function spreadPositions(count: number, start: number, end: number): number[] {
  return Array.from({ length: count }, (_, index) => start + ((end - start) * index) / (count - 1));
}

export function drawLabelledChart({
  frame = "box",
  xLabels = ["0", "2", "4", "6", "8"],
  yLabels = ["10", "20", "30", "40", "50"],
  xModifier = "",
  yModifier = "",
  isYRotated = false,
  isDark = false,
  xAxisRow = PLOT.bottom,
}: ChartOptions = {}): RgbImage {
  const { left, top, right, bottom } = PLOT;
  const image = createImage(660, 480, isDark ? [25, 25, 30] : WHITE);
  const color = isDark ? WHITE : BLACK;
  const columns = spreadPositions(xLabels.length, left, right);
  const rows = spreadPositions(yLabels.length, bottom, top);
  const verticalGrid = columns.map((px) => [px, top, px, bottom]);
  const horizontalGrid = rows.map((py) => [left, py, right, py]);
  const ticks = [
    ...columns.map((px) => [px, xAxisRow, px, xAxisRow + TICK_LENGTH]),
    ...rows.map((py) => [left - TICK_LENGTH, py, left, py]),
  ];
  const axes = [[left, top, left, bottom], [left, xAxisRow, right, xAxisRow], ...ticks];
  const strokes = {
    box: [...axes, [left, top, right, top], [right, top, right, bottom]],
    twoAxes: axes,
    panel: ticks,
    grid: [...verticalGrid, ...horizontalGrid],
    horizontalGrid,
  }[frame];
  if (frame === "panel") fillRectangle(image, PLOT, PANEL_GRAY);
  for (const stroke of strokes) drawStroke(image, stroke, /grid/i.test(frame) ? LIGHT_GRAY : color);

  const style = { digitHeight: DIGIT_HEIGHT, color };
  xLabels.forEach((label, index) => {
    const anchor = { px: columns[index], py: xAxisRow + LABEL_DISTANCE };
    drawText(image, label, anchor, { ...style, alignment: [0.5, 0] });
  });
  yLabels.forEach((label, index) => {
    const anchor = { px: left - LABEL_DISTANCE, py: rows[index] };
    drawText(image, label, anchor, { ...style, alignment: [1, 0.5], isRotated: isYRotated });
  });
  drawText(image, xModifier, { px: right, py: bottom + 34 }, { ...style, alignment: [1, 0] });
  drawText(image, yModifier, { px: left, py: top - 7 }, { ...style, alignment: [0, 1] });
  return image;
}
