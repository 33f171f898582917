import { type BarDetectionOptions, detectBars } from "@/detection/bars/detectBars";
import { hasBars } from "@/detection/bars/hasBars";
import type { DetectedBar, RgbImage } from "@/detection/types";
import { applyHomography } from "@/geometry/homography";
import type { Corners, Pixel } from "@/geometry/types";
import { runTaskSync } from "@/tasks/task";

import { addNoise, addPerspective, addUnevenLight } from "../support/degradation";
import {
  BLACK,
  BLUE,
  createImage,
  drawPolyline,
  fillCircle,
  fillRectangle,
  LIGHT_GRAY,
  RED,
  WHITE,
} from "../support/drawing";
import { matchPixel } from "../support/matchers";
import { createPlot, drawBars, drawLandscape, PLOT, PLOT_CORNERS } from "../support/scenes";

const HEIGHTS = [30.5, 92, 160.25, 121, 0, 48];

function findBars(image: RgbImage, options?: BarDetectionOptions, corners: Corners = PLOT_CORNERS) {
  return runTaskSync(detectBars(image, corners, options));
}

function matchBars(bars: readonly DetectedBar[], tolerance = 0.6) {
  return bars.map(({ firstCorner, secondCorner }) => ({
    firstCorner: matchPixel(firstCorner, tolerance),
    secondCorner: matchPixel(secondCorner, tolerance),
  }));
}

describe("detectBars", () => {
  it.each([
    ["touching bars without outlines", {}],
    ["outlined bars, on the outline's centre line", { outline: BLACK }],
    ["spaced bars", { gap: 10 }],
    ["pale bars", { fill: LIGHT_GRAY }],
    ["unfilled bars", { fill: WHITE, outline: BLACK }],
  ])("measures %s", (_, style) => {
    const image = createPlot();
    const bars = drawBars(image, HEIGHTS, style);

    expect(findBars(image)).toEqual(matchBars(bars));
  });

  it("measures light bars on a dark background", () => {
    const image = createPlot(BLACK, WHITE);
    const bars = drawBars(image, HEIGHTS, { fill: LIGHT_GRAY });

    expect(findBars(image)).toEqual(matchBars(bars));
  });

  it("splits equal neighbours that have no edge between them", () => {
    const image = createPlot();
    const bars = drawBars(image, [40, 100, 100, 150, 70]);

    expect(findBars(image)).toEqual(matchBars(bars));
  });

  it("keeps an outlined bin of twice the usual width whole", () => {
    const image = createPlot();
    const bars = drawBars(image, [60, 150, 100], { outline: BLACK });
    const wideBar = { firstCorner: { px: 180, py: 180 }, secondCorner: { px: 260, py: 180 } };
    fillRectangle(image, { left: 180, top: 180, right: 260, bottom: PLOT.bottom }, BLUE);
    drawPolyline(
      image,
      [
        { px: 180, py: PLOT.bottom },
        wideBar.firstCorner,
        wideBar.secondCorner,
        { px: 260, py: PLOT.bottom },
      ],
      2,
      BLACK,
    );

    expect(findBars(image)).toEqual(matchBars([...bars, wideBar]));
  });

  it("measures negative bars at their lower end", () => {
    const image = createPlot();
    const bars = drawBars(image, [70, -40, 30, -75], { baseline: 120, gap: 10 });

    expect(findBars(image)).toEqual(matchBars(bars));
  });

  it("measures bars that hang from the top edge", () => {
    const image = createPlot();
    const bars = drawBars(image, [-70, -140, -30, -90, -50], { baseline: PLOT.top });

    expect(findBars(image)).toEqual(matchBars(bars));
  });

  it("measures horizontal bars from the top down", () => {
    const image = createPlot();
    const bars = [250, 120, 300].map((right, index) => {
      const top = 40 + 60 * index;
      fillRectangle(image, { left: PLOT.left, top, right, bottom: top + 40 }, BLUE);
      return { firstCorner: { px: right, py: top }, secondCorner: { px: right, py: top + 40 } };
    });

    expect(findBars(image, { orientation: "horizontal" })).toEqual(matchBars(bars));
  });

  it("ignores a legend swatch", () => {
    const image = createPlot();
    const bars = drawBars(image, HEIGHTS);
    fillRectangle(image, { left: 262, top: 35, right: 298, bottom: 50 }, BLUE);

    expect(findBars(image)).toEqual(matchBars(bars));
  });

  it("ignores error bars", () => {
    const image = createPlot();
    const bars = drawBars(image, HEIGHTS, { gap: 10 });
    for (const {
      firstCorner: { px, py },
    } of bars) {
      drawPolyline(
        image,
        [
          { px: px + 15, py: py - 14 },
          { px: px + 15, py: py + 14 },
        ],
        2,
        BLACK,
      );
    }

    expect(findBars(image)).toEqual(matchBars(bars));
  });

  it("measures bars in a noisy, unevenly lit photo in perspective", () => {
    const drawing = createPlot();
    const bars = drawBars(drawing, HEIGHTS);
    const { photo, toPhoto } = addPerspective(drawing, [
      { px: 5, py: 235 },
      { px: 350, py: 248 },
      { px: 330, py: 15 },
      { px: 25, py: 2 },
    ]);
    const projectPixel = (pixel: Pixel) => applyHomography(toPhoto, pixel);
    const [bottomLeft, bottomRight, topRight, topLeft] = PLOT_CORNERS.map(projectPixel);

    const detected = findBars(addNoise(addUnevenLight(photo, 0.55), 8), {}, [
      bottomLeft,
      bottomRight,
      topRight,
      topLeft,
    ]);

    const expected = bars.map((bar) => ({
      firstCorner: projectPixel(bar.firstCorner),
      secondCorner: projectPixel(bar.secondCorner),
    }));
    expect(detected).toEqual(matchBars(expected, 1));
  });

  it("leaves out bars that end in the ignored area", () => {
    const image = createPlot();
    const bars = drawBars(image, HEIGHTS);

    const detected = findBars(image, { ignoredArea: { left: 0, top: 0, right: 140, bottom: 250 } });

    expect(detected).toEqual(matchBars(bars.slice(2)));
  });

  it("finds fainter bars at a higher sensitivity", () => {
    const image = createPlot();
    const bars = drawBars(image, HEIGHTS, { fill: [245, 245, 245] });

    expect(findBars(image)).toEqual([]);
    expect(findBars(image, { sensitivity: 1 })).toHaveLength(bars.length);
  });

  it.each([
    ["an empty plot", () => createPlot()],
    ["noise", () => addNoise(createImage(360, 250, [128, 128, 128]), 128)],
    ["a landscape", () => drawLandscape(360, 250)],
  ])("finds nothing in %s", (_, createInput) => {
    expect(findBars(createInput())).toEqual([]);
  });
});

describe("hasBars", () => {
  it("is true for a histogram", () => {
    const image = createPlot();
    drawBars(image, HEIGHTS);

    expect(runTaskSync(hasBars(image, PLOT_CORNERS))).toBe(true);
  });

  it("is false for a row of markers", () => {
    const image = createPlot();
    for (let px = 50; px < 320; px += 20) fillCircle(image, { px, py: 150 }, 6, RED);

    expect(runTaskSync(hasBars(image, PLOT_CORNERS))).toBe(false);
  });
});
