import { createRandom } from "../support/degradation";
import { BLACK, BLUE, drawPolyline, fillCircle, GREEN, LIGHT_GRAY, RED } from "../support/drawing";
import { drawText } from "../support/text";
import { matchPixel } from "../support/matchers";
import {
  createChart,
  detect,
  drawDashedCurve,
  drawGrid,
  drawLabel,
  expectSeries,
  matchCurve,
  sampleCurve,
} from "./chart";

const getWaveRow = (px: number) => 140 + 60 * Math.sin(px / 55);
const getRampRow = (px: number) => 200 - px / 4;

describe("one curve", () => {
  it.each([1.2, 2.5, 6])("follows the centre of a stroke that is %d px wide", (strokeWidth) => {
    const image = createChart();
    drawPolyline(image, sampleCurve(getWaveRow), strokeWidth, BLUE);

    expectSeries(detect(image), [matchCurve(getWaveRow, 0.6)]);
  });

  it("reports the stroke width", () => {
    const image = createChart();
    drawPolyline(image, sampleCurve(getWaveRow, 10), 4, BLUE);

    expect(detect(image)).toMatchObject([{ size: expect.closeTo(4, 0) }]);
  });

  it("joins dashes", () => {
    const image = createChart();
    drawDashedCurve(image, getWaveRow, BLACK);

    expectSeries(detect(image), [matchCurve(getWaveRow)]);
  });

  it("takes a dotted line for a curve and not for markers", () => {
    const image = createChart();
    for (const centre of sampleCurve(getRampRow, 10)) fillCircle(image, centre, 2, RED);

    expectSeries(detect(image), [matchCurve(getRampRow)]);
  });

  it("reaches the tip of a peak whose sides merge", () => {
    const image = createChart();
    const getPeakRow = (px: number) => 210 - 160 / (1 + (px - 300) ** 2);
    drawPolyline(image, sampleCurve(getPeakRow, 1), 2, BLACK);

    const [{ points }] = detect(image);

    expect(points).toContainEqual(matchPixel({ px: 300, py: 50 }, 1.5));
  });

  it("follows a noisy signal from end to end", () => {
    const image = createChart();
    const getRandom = createRandom(1);
    drawPolyline(
      image,
      sampleCurve((px) => getRampRow(px) + 24 * (getRandom() - 0.5), 2),
      1.5,
      GREEN,
    );

    expectSeries(detect(image), [matchCurve(getRampRow, 13)]);
  });
});

describe("crossings", () => {
  it.each([
    ["two colours", RED],
    ["one colour", BLUE],
  ])("keeps apart curves of %s", (_, color) => {
    const image = createChart();
    drawPolyline(image, sampleCurve(getWaveRow), 2, BLUE);
    drawPolyline(image, sampleCurve(getRampRow), 2, color);

    expectSeries(detect(image), [matchCurve(getWaveRow, 1.5), matchCurve(getRampRow, 1.5)]);
  });

  it("keeps a dashed curve apart from a solid one of the same colour", () => {
    const image = createChart();
    drawPolyline(image, sampleCurve(getWaveRow), 2, BLACK);
    drawDashedCurve(image, getRampRow, BLACK);

    expectSeries(detect(image), [matchCurve(getWaveRow, 1.5), matchCurve(getRampRow, 1.5)]);
  });

  it.each([
    ["light", LIGHT_GRAY],
    ["black", BLACK],
  ])("follows a black curve across a %s grid", (_, color) => {
    const image = createChart();
    drawGrid(image, color);
    drawPolyline(image, sampleCurve(getWaveRow), 2.5, BLACK);

    expectSeries(detect(image), [matchCurve(getWaveRow, 1.5)]);
  });

  it("keeps the part of a curve that runs along a grid line", () => {
    const image = createChart();
    const getDecayRow = (px: number) => 185 - 130 * Math.exp((40 - px) / 45);
    drawGrid(image, LIGHT_GRAY);
    drawPolyline(image, sampleCurve(getDecayRow), 2, BLACK);

    expectSeries(detect(image), [matchCurve(getDecayRow)]);
  });
});

it("does not trace text in which one letter is frequent", () => {
  const image = createChart();
  ["Measured response", "Predicted response", "Second sample series"].forEach((text, index) => {
    const anchor = { px: 540, py: 40 + index * 18 };
    drawText(image, text, anchor, { digitHeight: 11, color: BLACK, alignment: [1, 0.5] });
  });

  expect(detect(image)).toEqual([]);
});

it("ignores a legend with its box and line sample", () => {
  const image = createChart();
  drawPolyline(image, sampleCurve(getRampRow), 2, BLACK);
  const box = [
    [40, 30],
    [200, 30],
    [200, 62],
    [40, 62],
    [40, 30],
  ].map(([px, py]) => ({ px, py }));
  drawPolyline(image, box, 1.5, BLACK);
  drawPolyline(
    image,
    [
      { px: 50, py: 46 },
      { px: 85, py: 46 },
    ],
    2,
    BLACK,
  );
  drawLabel(image, "Sample 12", { px: 97, py: 46 });

  expectSeries(detect(image), [matchCurve(getRampRow)]);
});
