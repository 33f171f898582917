/** Whole images for tests of bars, pies and snapping. */
import type { Color } from "@/detection/image/color";
import type { RgbImage } from "@/detection/types";
import type { Corners, Pixel } from "@/geometry/types";

import { addNoise, createRandom } from "./degradation";
import {
  BLACK,
  BLUE,
  createImage,
  drawPolyline,
  fillCircle,
  fillPolygon,
  fillRectangle,
  GREEN,
  RED,
  WHITE,
} from "./drawing";

export const PLOT = { left: 30, top: 20, right: 330, bottom: 220 };
export const PLOT_CORNERS: Corners = [
  { px: PLOT.left, py: PLOT.bottom },
  { px: PLOT.right, py: PLOT.bottom },
  { px: PLOT.right, py: PLOT.top },
  { px: PLOT.left, py: PLOT.top },
];
export const BIN_WIDTH = 40;
export const FIRST_BIN_LEFT = 60;

export interface BarStyle {
  readonly fill?: Color;
  readonly outline?: Color;
  /** The distance between neighbouring bars, in pixels. */
  readonly gap?: number;
  readonly baseline?: number;
}

export function createPlot(background: Color = WHITE, ink: Color = BLACK): RgbImage {
  const image = createImage(360, 250, background);
  drawPolyline(image, [...PLOT_CORNERS, PLOT_CORNERS[0]], 1.5, ink);
  return image;
}

/** Draws a bar for each nonzero height, and returns the corners of their ends. */
export function drawBars(image: RgbImage, heights: readonly number[], style: BarStyle = {}) {
  const { fill = BLUE, outline, gap = 0, baseline = PLOT.bottom } = style;
  const bars = heights.flatMap((height, index) => {
    const left = FIRST_BIN_LEFT + index * BIN_WIDTH + gap / 2;
    const py = baseline - height;
    return height === 0
      ? []
      : { firstCorner: { px: left, py }, secondCorner: { px: left + BIN_WIDTH - gap, py } };
  });
  for (const { firstCorner, secondCorner } of bars) {
    const [top, bottom] = [Math.min(firstCorner.py, baseline), Math.max(firstCorner.py, baseline)];
    fillRectangle(image, { left: firstCorner.px, right: secondCorner.px, top, bottom }, fill);
  }
  for (const { firstCorner, secondCorner } of bars) {
    const [firstBase, secondBase] = [firstCorner, secondCorner].map(({ px }) => ({
      px,
      py: baseline,
    }));
    if (outline)
      drawPolyline(
        image,
        [firstBase, firstCorner, secondCorner, secondBase, firstBase],
        2,
        outline,
      );
  }
  return bars;
}

export const PIE_CENTRE: Pixel = { px: 170.3, py: 150.6 };
export const PIE_RADIUS = 110;
const SLICE_COLORS: Color[] = [BLUE, RED, GREEN, [240, 190, 40], [150, 110, 190]];

export interface PieStyle {
  readonly colors?: readonly Color[];
  readonly separatorWidth?: number;
  readonly holeFraction?: number;
}

/** Returns the point of the drawn pie at `turn`, clockwise from the top. */
export function getPiePoint(turn: number, radiusFraction = 1): Pixel {
  return {
    px: PIE_CENTRE.px + radiusFraction * PIE_RADIUS * Math.sin(2 * Math.PI * turn),
    py: PIE_CENTRE.py - radiusFraction * PIE_RADIUS * Math.cos(2 * Math.PI * turn),
  };
}

/** Returns a pie whose slices run clockwise from the top. */
export function createPie(shares: readonly number[], style: PieStyle = {}): RgbImage {
  const { colors = SLICE_COLORS, separatorWidth = 0, holeFraction = 0 } = style;
  const image = createImage(340, 300);
  const starts = shares.map((_, index) =>
    shares.slice(0, index).reduce((sum, share) => sum + share, 0),
  );
  // Each slice is a wedge that reaches beyond the rim, which a white ring then trims.
  fillCircle(image, PIE_CENTRE, PIE_RADIUS + 2, colors[0]);
  for (let index = 1; index < shares.length; index++) {
    const arc = [0, 1, 2, 3, 4].map((step) =>
      getPiePoint(starts[index] + (shares[index] * step) / 4, 1.15),
    );
    fillPolygon(image, [PIE_CENTRE, ...arc], colors[index % colors.length]);
  }
  fillCircle(image, PIE_CENTRE, 1.2 * PIE_RADIUS, WHITE, PIE_RADIUS);
  for (const start of separatorWidth > 0 ? starts : []) {
    drawPolyline(image, [PIE_CENTRE, getPiePoint(start)], separatorWidth, WHITE);
  }
  fillCircle(image, PIE_CENTRE, holeFraction * PIE_RADIUS, WHITE);
  return image;
}

/** Returns a photo that is not a chart: a sky with a sun, hills and foliage. */
export function drawLandscape(width: number, height: number): RgbImage {
  const image = createImage(width, height, [150, 190, 235]);
  const getRandom = createRandom(7);
  fillCircle(image, { px: 0.75 * width, py: 0.2 * height }, 0.12 * height, [255, 240, 180]);
  for (const level of [0.45, 0.6, 0.75]) {
    const ridge = Array.from({ length: 13 }, (_, index) => ({
      px: (index * width) / 12,
      py: height * (level + 0.15 * getRandom()),
    }));
    fillPolygon(
      image,
      [...ridge, { px: width, py: height }, { px: 0, py: height }],
      [140 - 120 * level, 190 - 120 * level, 90],
    );
  }
  for (let index = 0; index < 400; index++) {
    const centre = { px: width * getRandom(), py: height * (0.65 + 0.35 * getRandom()) };
    fillCircle(image, centre, height * (0.004 + 0.03 * getRandom() ** 2), [
      20 + 90 * getRandom(),
      60 + 120 * getRandom(),
      40,
    ]);
  }
  return addNoise(image, 6);
}
