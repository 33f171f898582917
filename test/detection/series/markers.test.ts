import { applyHomography } from "@/geometry/homography";
import type { Corners } from "@/geometry/types";

import { addNoise, addPerspective, addUnevenLight } from "../support/degradation";
import {
  BLACK,
  BLUE,
  drawPolyline,
  fillRectangle,
  LIGHT_GRAY,
  RED,
  WHITE,
} from "../support/drawing";
import {
  createChart,
  createPositions,
  detect,
  drawGrid,
  drawLabel,
  drawMarkers,
  expectSeries,
  type MarkerName,
  matchMarkers,
  PLOT_CORNERS,
} from "./chart";

const UPPER = createPositions(100);
const LOWER = createPositions(180);

describe("marker shapes", () => {
  it.each<MarkerName>(["circle", "open circle", "square", "plus", "cross"])(
    "locates each %s within 0.2 px",
    (name) => {
      const image = createChart();
      drawMarkers(image, name, UPPER, BLUE);

      expectSeries(detect(image), [matchMarkers(UPPER, 0.2)]);
    },
  );

  it("anchors a triangle at the centre of its bounding box", () => {
    const image = createChart();
    drawMarkers(image, "triangle", UPPER, BLUE);

    expectSeries(detect(image), [matchMarkers(UPPER)]);
  });

  it("finds a plus that is drawn with one-pixel strokes", () => {
    const image = createChart();
    const centres = UPPER.map(({ px, py }) => ({
      px: Math.floor(px) + 0.5,
      py: Math.floor(py) + 0.5,
    }));
    for (const { px, py } of centres) {
      fillRectangle(
        image,
        { left: px - 3.5, top: py - 0.5, right: px + 3.5, bottom: py + 0.5 },
        RED,
      );
      fillRectangle(
        image,
        { left: px - 0.5, top: py - 3.5, right: px + 0.5, bottom: py + 3.5 },
        RED,
      );
    }

    expectSeries(detect(image), [matchMarkers(centres)]);
  });

  it("reports the colour and the diameter", () => {
    const image = createChart();
    drawMarkers(image, "circle", UPPER, BLUE);

    expect(detect(image)).toMatchObject([{ color: "#2864BE", size: expect.closeTo(12, 0) }]);
  });
});

describe("several series", () => {
  it("separates series by colour", () => {
    const image = createChart();
    drawMarkers(image, "circle", UPPER, BLUE);
    drawMarkers(image, "circle", LOWER, RED);

    expectSeries(detect(image), [matchMarkers(UPPER), matchMarkers(LOWER)]);
  });

  it("separates series by shape", () => {
    const image = createChart();
    drawMarkers(image, "circle", UPPER, BLACK);
    drawMarkers(image, "square", LOWER, BLACK);

    expectSeries(detect(image), [matchMarkers(UPPER), matchMarkers(LOWER)]);
  });

  it.each<MarkerName>(["circle", "open circle"])(
    "separates a %s from those that overlap it",
    (name) => {
      const image = createChart();
      const cluster = [
        { px: 505, py: 200 },
        { px: 512, py: 204 },
        { px: 519, py: 199 },
      ];
      drawMarkers(image, name, [...UPPER, ...cluster], BLUE);

      expectSeries(detect(image), [matchMarkers([...UPPER, ...cluster], 0.5)]);
    },
  );
});

describe("ink that is not data", () => {
  it.each([
    ["light", LIGHT_GRAY],
    ["black", BLACK],
  ])("ignores a %s grid", (_, color) => {
    const image = createChart();
    drawGrid(image, color);
    drawMarkers(image, "circle", UPPER, BLACK);

    expectSeries(detect(image), [matchMarkers(UPPER, 0.5)]);
  });

  it.each<MarkerName>(["circle", "open circle", "plus"])(
    "ignores the error bars of a %s",
    (name) => {
      const image = createChart();
      for (const { px, py } of UPPER) {
        drawPolyline(
          image,
          [
            { px, py: py - 20 },
            { px, py: py + 20 },
          ],
          1.5,
          BLUE,
        );
        for (const capRow of [py - 20, py + 20]) {
          drawPolyline(
            image,
            [
              { px: px - 4, py: capRow },
              { px: px + 4, py: capRow },
            ],
            1.5,
            BLUE,
          );
        }
      }
      drawMarkers(image, name, UPPER, BLUE);

      expectSeries(detect(image), [matchMarkers(UPPER)]);
    },
  );

  it("ignores a fit line", () => {
    const image = createChart();
    drawPolyline(
      image,
      [
        { px: 40, py: 115 },
        { px: 540, py: 85 },
      ],
      2,
      BLUE,
    );
    drawMarkers(image, "circle", UPPER, BLUE);

    expectSeries(detect(image), [matchMarkers(UPPER)]);
  });

  it("ignores the line that connects the markers", () => {
    const image = createChart();
    drawPolyline(image, UPPER, 2, BLACK);
    drawMarkers(image, "square", UPPER, BLACK);

    expectSeries(detect(image), [matchMarkers(UPPER)]);
  });

  it("ignores a legend symbol and the letters that resemble it", () => {
    const image = createChart();
    drawMarkers(image, "open circle", [...LOWER, { px: 400, py: 45 }], BLACK);
    drawLabel(image, "Control 100", { px: 420, py: 45 });

    expectSeries(detect(image), [matchMarkers(LOWER)]);
  });

  it("ignores inward ticks that cross a line beside the frame", () => {
    const image = createChart();
    const junctions = [60, 100, 140, 180].map((py) => ({ px: 555, py }));
    drawMarkers(image, "plus", junctions, BLACK);

    expect(detect(image)).toEqual([]);
  });

  it("keeps markers that each have a label", () => {
    const image = createChart();
    drawMarkers(image, "circle", UPPER, BLACK);
    for (const { px, py } of UPPER) drawLabel(image, "Mo", { px: px + 12, py });

    expectSeries(detect(image), [matchMarkers(UPPER)]);
  });
});

describe("image conditions", () => {
  it("finds light markers on a dark background", () => {
    const image = createChart([20, 20, 30], WHITE);
    drawMarkers(image, "circle", UPPER, [250, 220, 120]);

    expectSeries(detect(image), [matchMarkers(UPPER)]);
  });

  it("finds markers in a noisy, unevenly lit perspective photo", () => {
    const image = createChart();
    drawMarkers(image, "square", UPPER, RED);
    const { photo, toPhoto } = addPerspective(image, [
      { px: 0, py: 240 },
      { px: 575, py: 258 },
      { px: 555, py: 25 },
      { px: 20, py: 0 },
    ]);
    const [first, second, third, fourth] = PLOT_CORNERS.map((corner) =>
      applyHomography(toPhoto, corner),
    );

    const detected = detect(addNoise(addUnevenLight(photo, 0.6), 8), {}, [
      first,
      second,
      third,
      fourth,
    ]);

    expectSeries(detected, [matchMarkers(UPPER.map((centre) => applyHomography(toPhoto, centre)))]);
  });

  it("tolerates corners that are 3 px off", () => {
    const image = createChart();
    drawGrid(image, BLACK);
    drawMarkers(image, "circle", UPPER, BLUE);
    const corners: Corners = [
      { px: 17, py: 243 },
      { px: 562, py: 238 },
      { px: 557, py: 17 },
      { px: 22, py: 22 },
    ];

    expectSeries(detect(image, {}, corners), [matchMarkers(UPPER, 0.5)]);
  });
});
