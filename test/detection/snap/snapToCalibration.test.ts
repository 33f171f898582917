import { snapToAxis } from "@/detection/snap/snapToAxis";
import { snapToPlotCorner } from "@/detection/snap/snapToPlotCorner";
import type { RgbImage } from "@/detection/types";
import type { Pixel } from "@/geometry/types";

import {
  BLACK,
  BLUE,
  createImage,
  drawPolyline,
  fillRectangle,
  LIGHT_GRAY,
} from "../support/drawing";
import { matchPixel } from "../support/matchers";
import { createPlot, PLOT } from "../support/scenes";
import { shiftPixel } from "./shiftPixel";

const RADIUS = 14;

describe("snapToPlotCorner", () => {
  const corner = { px: 100.3, py: 90.6 };
  const tap = shiftPixel(corner, 3, 2);

  it("lands where two tilted sides meet", () => {
    const image = createImage(200, 200);
    drawPolyline(
      image,
      [shiftPixel(corner, -80, 6), corner, shiftPixel(corner, -5, -80)],
      2,
      BLACK,
    );

    expect(snapToPlotCorner(image, tap, RADIUS)).toEqual(matchPixel(corner));
  });

  it("ignores a grid line that ends on an axis", () => {
    const image = createImage(200, 200);
    drawPolyline(image, [shiftPixel(corner, 0, -80), shiftPixel(corner, 0, 80)], 2, BLACK);
    drawPolyline(image, [corner, shiftPixel(corner, 80, 0)], 2, LIGHT_GRAY);

    expect(snapToPlotCorner(image, tap, RADIUS)).toBeNull();
  });
});

describe("snapToAxis", () => {
  const tick = { px: 150.4, py: PLOT.bottom };
  const drawTick = (image: RgbImage, pixel: Pixel, length: number) =>
    drawPolyline(image, [pixel, shiftPixel(pixel, 0, length)], 1.5, BLACK);

  it.each([
    ["an outward", 7],
    ["an inward", -7],
  ])("lands where %s tick meets the axis", (_, length) => {
    const image = createPlot();
    drawTick(image, tick, length);

    expect(snapToAxis(image, shiftPixel(tick, 6, 5), RADIUS)).toEqual(matchPixel(tick));
  });

  it("follows a tick that perspective slants to its foot", () => {
    const image = createPlot();
    drawPolyline(image, [tick, shiftPixel(tick, 2.5, 14)], 1.5, BLACK);

    expect(snapToAxis(image, shiftPixel(tick, 6, 5), RADIUS)).toEqual(matchPixel(tick, 0.4));
  });

  it("passes a nearer minor tick for a major one", () => {
    const image = createPlot();
    drawTick(image, tick, 8);
    drawTick(image, shiftPixel(tick, 10, 0), 3);

    expect(snapToAxis(image, shiftPixel(tick, 8, 3), RADIUS)).toEqual(matchPixel(tick));
  });

  it("takes the gap between two bars for no tick", () => {
    const image = createPlot();
    for (const [left, right] of [
      [100, 148],
      [152, 200],
    ])
      fillRectangle(image, { left, right, top: 100, bottom: PLOT.bottom - 1 }, BLUE);

    expect(snapToAxis(image, shiftPixel(tick, 8, 2), RADIUS)).toEqual(
      matchPixel(shiftPixel(tick, 8, 0), 1),
    );
  });

  it("passes the foot of a bar for a tick", () => {
    const image = createPlot();
    drawTick(image, tick, 7);
    fillRectangle(image, { left: 162, right: 220, top: 100, bottom: PLOT.bottom - 1 }, BLUE);

    expect(snapToAxis(image, shiftPixel(tick, 8, -6), RADIUS)).toEqual(matchPixel(tick));
  });

  it("takes the crossing of two grid lines for no tick", () => {
    const image = createImage(100, 100);
    drawPolyline(
      image,
      [
        { px: 0, py: 50 },
        { px: 100, py: 50 },
      ],
      1,
      LIGHT_GRAY,
    );
    drawPolyline(
      image,
      [
        { px: 50, py: 0 },
        { px: 50, py: 100 },
      ],
      1,
      LIGHT_GRAY,
    );

    expect(snapToAxis(image, { px: 55, py: 54 }, RADIUS)).toBeNull();
  });

  it("lands on the axis line where it has no tick", () => {
    expect(snapToAxis(createPlot(), { px: PLOT.left + 7, py: 100 }, RADIUS)).toEqual(
      matchPixel({ px: PLOT.left, py: 100 }),
    );
  });

  it("ignores a stroke as short as a glyph's", () => {
    const image = createImage(100, 100);
    drawPolyline(
      image,
      [
        { px: 44, py: 50 },
        { px: 56, py: 50 },
      ],
      2,
      BLACK,
    );

    expect(snapToAxis(image, { px: 50, py: 54 }, RADIUS)).toBeNull();
  });
});
