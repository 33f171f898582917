import { snapToBarCorner } from "@/detection/snap/snapToBarCorner";
import { snapToBarEnd } from "@/detection/snap/snapToBarEnd";
import { snapToDataPoint } from "@/detection/snap/snapToDataPoint";
import { snapToSliceBoundary } from "@/detection/snap/snapToSliceBoundary";
import type { RgbImage } from "@/detection/types";

import {
  BLACK,
  BLUE,
  createImage,
  drawPolyline,
  fillCircle,
  fillPolygon,
  fillRectangle,
  LIGHT_GRAY,
  RED,
  WHITE,
} from "../support/drawing";
import { matchPixel } from "../support/matchers";
import { createPie, createPlot, drawBars, getPiePoint, PIE_CENTRE, PLOT } from "../support/scenes";
import { shiftPixel } from "./shiftPixel";

const RADIUS = 14;

describe("snapToDataPoint", () => {
  const centre = { px: 50.3, py: 49.6 };
  const tap = shiftPixel(centre, 6, -5);
  const triangle = [shiftPixel(centre, -7, 7), shiftPixel(centre, 7, 7), shiftPixel(centre, 0, -7)];
  const drawLine = (image: RgbImage, offsetX: number, offsetY: number, color = BLUE) =>
    drawPolyline(
      image,
      [shiftPixel(centre, -offsetX, -offsetY), shiftPixel(centre, offsetX, offsetY)],
      2,
      color,
    );

  it.each<[string, (image: RgbImage) => void]>([
    ["a disc", (image) => fillCircle(image, centre, 5, RED)],
    ["a ring", (image) => fillCircle(image, centre, 7, RED, 5.5)],
    ["a cross", (image) => [5, -5].forEach((offsetY) => drawLine(image, 5, offsetY))],
  ])("lands on the centre of %s", (_, drawMarker) => {
    const image = createImage(100, 100);
    drawMarker(image);

    expect(snapToDataPoint(image, tap, RADIUS)).toEqual(matchPixel(centre, 0.25));
  });

  it("lands on the centre of a triangle's bounding box", () => {
    const image = createImage(100, 100);
    fillPolygon(image, triangle, RED);

    expect(snapToDataPoint(image, tap, RADIUS)).toEqual(matchPixel(centre, 0.7));
  });

  it("prefers a marker to the curve through it", () => {
    const image = createImage(100, 100);
    drawLine(image, 45, -30);
    fillCircle(image, centre, 6, BLUE);

    expect(snapToDataPoint(image, tap, RADIUS)).toEqual(matchPixel(centre));
  });

  it("lands on the centre line of a curve", () => {
    const image = createImage(100, 100);
    drawLine(image, 45, 0);

    expect(snapToDataPoint(image, tap, RADIUS)?.py).toBeCloseTo(centre.py, 0);
  });

  it("lands on a cross whose bounding box a line passes closely", () => {
    const image = createImage(100, 100);
    drawLine(image, 10, 0);
    drawLine(image, 0, 10);
    drawPolyline(image, [shiftPixel(centre, -30, 5), shiftPixel(centre, 5, -30)], 2, BLUE);

    expect(snapToDataPoint(image, tap, RADIUS)).toEqual(matchPixel(centre, 0.25));
  });

  it.each<[string, (image: RgbImage) => void]>([
    ["a triangle", (image) => fillPolygon(image, triangle, BLUE)],
    ["a ring", (image) => fillCircle(image, centre, 8, BLUE, 6.5)],
    ["a cross", (image) => [6, -6].forEach((offsetY) => drawLine(image, 6, offsetY))],
  ])("lands on %s that a line crosses", (_, drawMarker) => {
    const image = createImage(100, 100);
    drawMarker(image);
    drawLine(image, 45, 3);

    expect(snapToDataPoint(image, tap, RADIUS)).toEqual(matchPixel(centre, 0.8));
  });

  it("prefers a marker to the cap of its error bar", () => {
    const image = createImage(100, 100);
    fillCircle(image, centre, 8, BLUE);
    drawLine(image, 0, 16);
    drawPolyline(image, [shiftPixel(centre, -6, -16), shiftPixel(centre, 6, -16)], 3, BLUE);

    expect(snapToDataPoint(image, shiftPixel(centre, 2, -12), RADIUS)).toEqual(matchPixel(centre));
  });

  it("lands on the nearer of two overlapping markers", () => {
    const image = createImage(100, 100);
    for (const offsetX of [-4, 4]) fillCircle(image, shiftPixel(centre, offsetX, 0), 7, RED);

    expect(snapToDataPoint(image, tap, RADIUS)).toEqual(matchPixel(shiftPixel(centre, 4, 0)));
  });

  it("does not leave a buried marker for its neighbour", () => {
    const image = createImage(100, 100);
    for (const offsetX of [-11, 0, 11]) fillCircle(image, shiftPixel(centre, offsetX, 0), 10, RED);

    expect(snapToDataPoint(image, shiftPixel(centre, 1, 1), RADIUS)).toBeNull();
  });

  it("takes the crossing of two lines for no marker", () => {
    const image = createImage(100, 100);
    drawLine(image, 45, 0);
    drawLine(image, 0, 45);

    expect(snapToDataPoint(image, shiftPixel(centre, 2, 2), RADIUS)).toBeNull();
  });

  it("ignores a grid line", () => {
    const image = createImage(100, 100);
    drawLine(image, 45, 0, LIGHT_GRAY);

    expect(snapToDataPoint(image, tap, RADIUS)).toBeNull();
  });

  it("ignores a marker beyond the search radius", () => {
    const image = createImage(100, 100);
    fillCircle(image, centre, 4, RED);

    expect(snapToDataPoint(image, shiftPixel(centre, 22, 0), RADIUS)).toBeNull();
  });
});

describe("snapToBarCorner", () => {
  it.each([
    ["a plain bar", {}],
    ["an outlined bar", { outline: BLACK }],
    ["an unfilled bar", { fill: WHITE, outline: BLACK }],
    ["a bar beside a narrow gap", { gap: 5 }],
  ])("lands on the corner of %s next to a taller one", (_, style) => {
    const image = createPlot();
    const [{ secondCorner }] = drawBars(image, [60.5, 120], style);

    expect(snapToBarCorner(image, shiftPixel(secondCorner, -5, 6), RADIUS)).toEqual(
      matchPixel(secondCorner),
    );
  });

  it("ignores the middle of a side", () => {
    const image = createPlot();
    const [{ firstCorner }] = drawBars(image, [120]);

    expect(snapToBarCorner(image, shiftPixel(firstCorner, 2, 50), RADIUS)).toBeNull();
  });
});

describe("snapToBarEnd", () => {
  it("passes a nearer grid line for the end of a bar", () => {
    const image = createPlot();
    const [{ firstCorner }] = drawBars(image, [80.5]);
    drawPolyline(
      image,
      [shiftPixel(firstCorner, -20, -13), shiftPixel(firstCorner, 80, -13)],
      1,
      BLACK,
    );

    expect(snapToBarEnd(image, shiftPixel(firstCorner, 20, -10), RADIUS)).toEqual(
      matchPixel(shiftPixel(firstCorner, 20, 0)),
    );
  });

  it("lands on the end of a horizontal bar", () => {
    const image = createPlot();
    fillRectangle(image, { left: PLOT.left, top: 80, right: 200.5, bottom: 120 }, BLUE);

    expect(snapToBarEnd(image, { px: 208, py: 100 }, RADIUS, "horizontal")).toEqual(
      matchPixel({ px: 200.5, py: 100 }),
    );
  });
});

describe("snapToSliceBoundary", () => {
  const image = createPie([0.3, 0.45, 0.25]);

  it("turns a tap on the rim onto the boundary", () => {
    expect(snapToSliceBoundary(image, getPiePoint(0.312), RADIUS, PIE_CENTRE)).toEqual(
      matchPixel(getPiePoint(0.3)),
    );
  });

  it("ignores the rim between boundaries", () => {
    expect(snapToSliceBoundary(image, getPiePoint(0.5), RADIUS, PIE_CENTRE)).toBeNull();
  });
});
