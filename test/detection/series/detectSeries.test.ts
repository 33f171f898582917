import type { Corners } from "@/geometry/types";

import { addNoise } from "../support/degradation";
import { BLUE, createImage, drawPolyline, LIGHT_GRAY, RED } from "../support/drawing";
import { drawLandscape } from "../support/scenes";
import {
  CHART_SIZE,
  createChart,
  createPositions,
  detect,
  drawGrid,
  drawLabel,
  drawMarkers,
  expectSeries,
  matchCurve,
  matchMarkers,
  sampleCurve,
} from "./chart";

const CENTRES = createPositions(100);
const getFitRow = (px: number) => 115 - px / 20;

function createFittedChart() {
  const image = createChart();
  drawPolyline(image, sampleCurve(getFitRow, 500), 2, BLUE);
  drawMarkers(image, "circle", CENTRES, BLUE);
  return image;
}

describe("style", () => {
  it("returns both markers and a curve that is far from them", () => {
    const image = createChart();
    const getRow = (px: number) => 200 + 20 * Math.sin(px / 60);
    drawMarkers(image, "circle", CENTRES, BLUE);
    drawPolyline(image, sampleCurve(getRow), 2, RED);

    expectSeries(detect(image), [matchMarkers(CENTRES), matchCurve(getRow)]);
  });

  it("returns the fit line in place of the markers for the style curve", () => {
    expectSeries(detect(createFittedChart(), { style: "curve" }), [matchCurve(getFitRow, 1.5)]);
  });

  it("returns no curve for the style markers", () => {
    const image = createChart();
    drawPolyline(image, sampleCurve(getFitRow, 500), 2, BLUE);

    expect(detect(image, { style: "markers" })).toEqual([]);
  });
});

describe("seeds", () => {
  const single = { px: 300.4, py: 200.7 };

  it("does not propose a single marker without a seed", () => {
    const image = createChart();
    drawMarkers(image, "square", [single], RED);

    expect(detect(image)).toEqual([]);
  });

  it("adds the series of a seeded marker to the automatic result", () => {
    const image = createChart();
    drawMarkers(image, "circle", CENTRES, BLUE);
    drawMarkers(image, "square", [single], RED);

    expectSeries(detect(image, { seeds: [{ px: 303, py: 198 }] }), [
      matchMarkers(CENTRES),
      matchMarkers([single]),
    ]);
  });

  it("adds a seeded fit line", () => {
    const detected = detect(createFittedChart(), { seeds: [{ px: 520, py: getFitRow(520) + 2 }] });

    expectSeries(detected, [matchMarkers(CENTRES), matchCurve(getFitRow, 1.5)]);
  });

  it.each([
    ["on the background", { px: 300, py: 210 }],
    ["outside the image", { px: -500, py: 9000 }],
  ])("ignores a seed %s", (_, seed) => {
    expectSeries(detect(createFittedChart(), { seeds: [seed] }), [matchMarkers(CENTRES)]);
  });
});

describe("faint markers", () => {
  const image = createChart();
  drawMarkers(image, "circle", CENTRES, [225, 225, 225]);

  it("leaves them out by default", () => {
    expect(detect(image)).toEqual([]);
  });

  it("finds them at sensitivity 1", () => {
    expectSeries(detect(image, { sensitivity: 1 }), [matchMarkers(CENTRES)]);
  });

  it("finds them from a seed", () => {
    expectSeries(detect(image, { seeds: [CENTRES[2]] }), [matchMarkers(CENTRES)]);
  });
});

describe("ignoredArea", () => {
  it("leaves out the markers inside it", () => {
    const image = createChart();
    drawMarkers(image, "circle", CENTRES, BLUE);

    const detected = detect(image, { ignoredArea: { left: 0, top: 0, right: 210, bottom: 260 } });

    expectSeries(detected, [matchMarkers(CENTRES.slice(3))]);
  });

  it("leaves out a marker whose centre is just inside it", () => {
    const image = createChart();
    drawMarkers(image, "circle", CENTRES, BLUE);

    const detected = detect(image, {
      ignoredArea: { left: 0, top: 0, right: CENTRES[2].px + 1, bottom: 260 },
    });

    expectSeries(detected, [matchMarkers(CENTRES.slice(3))]);
  });
});

describe("images without data", () => {
  it("returns nothing for a blank image", () => {
    expect(detect(createImage(CHART_SIZE.width, CHART_SIZE.height))).toEqual([]);
  });

  it("returns nothing for an empty grid", () => {
    const image = createChart();
    drawGrid(image, LIGHT_GRAY);

    expect(detect(image)).toEqual([]);
  });

  it("returns nothing for noise", () => {
    expect(
      detect(addNoise(createImage(CHART_SIZE.width, CHART_SIZE.height, [128, 128, 128]), 127)),
    ).toEqual([]);
  });

  it("returns nothing for a picture", () => {
    expect(detect(drawLandscape(CHART_SIZE.width, CHART_SIZE.height))).toEqual([]);
  });

  it("returns nothing for a page of text", () => {
    const image = createChart();
    for (let row = 0; row < 10; row++) {
      drawLabel(
        image,
        "The model is a good account of all of the observed room data. "
          .repeat(2)
          .slice(row, row + 66),
        { px: 30, py: 35 + row * 21 },
      );
    }

    expect(detect(image)).toEqual([]);
  });

  it.each<[string, number]>([
    ["coincide", 100],
    ["are not numbers", NaN],
  ])("returns nothing if the corners %s", (_, value) => {
    const corner = { px: value, py: value };
    const corners: Corners = [corner, corner, corner, corner];

    expect(detect(createChart(), {}, corners)).toEqual([]);
  });
});
