import { getValuePosition } from "@/charts/axis";
import { createBarPaths } from "@/charts/barPaths";
import { createBandPath, createCurvePath, createResidualPath } from "@/charts/curvePaths";
import { findSelection, getMarkPosition } from "@/charts/hitTest";
import { createLinePath, roundPosition } from "@/charts/paths";
import {
  createPieSlices,
  createSlicePath,
  findSliceIndex,
  MAX_SLICE_COUNT,
} from "@/charts/pieSlices";
import { MAX_DRAWN_POINT_COUNT, reducePoints } from "@/charts/reducePoints";
import type { BarLayer, ChartCurve, PointLayer } from "@/charts/types";

import { addFits, samplePairs } from "../support/fits";
import { buildProject } from "../support/projects";
import { buildChart, buildSeries, convertPairs } from "./layouts";

function buildBins(heights: number[]) {
  const bars = heights.map((y, low) => ({
    x: low + 0.5,
    y,
    bin: { low, high: low + 1, highPixel: null },
  }));
  const { data, layout } = buildChart(bars, { dataKind: "bins" });
  return { layer: data.layers[0] as BarLayer, layout };
}

function fitLine(pairs: number[][]) {
  return addFits(buildProject(pairs), ["linear"]).fits[0].result;
}

describe("reducePoints", () => {
  const cloud = samplePairs(40_000, [0, 1], () => 0, 1);
  const { data, layout } = buildChart(convertPairs([...cloud, [0.5, 3]]));
  const { fitted } = reducePoints(data.layers[0] as PointLayer, layout);

  it("limits the number of drawn points", () => {
    expect(fitted.length / 2).toBeLessThanOrEqual(MAX_DRAWN_POINT_COUNT);
  });

  it("keeps an outlier", () => {
    expect(fitted).toContain(getValuePosition(layout.yAxis, 3));
  });

  it("separates excluded points from fitted ones", () => {
    const chart = buildChart([{ x: 1 }, { x: 2, isExcluded: true }, { x: 3 }]);

    const { omitted } = reducePoints(chart.data.layers[0] as PointLayer, chart.layout);

    expect(omitted).toEqual(Object.values(getMarkPosition(chart.data.layers[0], 1, chart.layout)));
  });
});

describe("createBarPaths", () => {
  it("draws a negative bar from zero downwards", () => {
    const { layer, layout } = buildBins([3, -2]);
    const [zero, end] = [0, -2].map((y) => roundPosition(getValuePosition(layout.yAxis, y)));

    expect(createBarPaths(layer, layout).fitted).toContain(` ${zero}V${end}H`);
  });

  it("keeps the tallest of many bars that share a column", () => {
    const { layer, layout } = buildBins(
      Array.from({ length: 5000 }, (_, index) => (index === 1234 ? 9 : 1)),
    );

    const { fitted } = createBarPaths(layer, layout);

    expect(fitted).toContain(` ${roundPosition(getValuePosition(layout.yAxis, 9))}V`);
    expect(fitted.split("M").length).toBeLessThan(layout.size.width);
  });
});

describe("curves", () => {
  const pairs = samplePairs(10, [-4, 5], (x) => x, 0.2);
  const fit = fitLine(pairs);

  it("leaves a gap where a value is undefined", () => {
    expect(createLinePath([0, 0, 1, 1, 2, NaN, 3, 3, 4, 4])).toBe("M0 0L1 1M3 3L4 4");
  });

  it("draws only the positive part of a curve and its band on log axes", () => {
    const { layout } = buildChart(convertPairs(pairs), { xScale: "log", yScale: "log" });

    expect(createCurvePath(fit, layout)).toMatch(/^M[-\d. LM]+$/);
    expect(createBandPath(fit, layout)).toMatch(/^M[-\d. L]+z$/);
  });

  it("draws a narrow peak of a long spectrum at its full height", () => {
    const spectrum = samplePairs(1000, [0, 999], (x) => Math.exp(-((x - 501) ** 2) / 2));
    const peakFit = addFits(buildProject(spectrum), ["gaussian"]).fits[0].result;
    const { layout } = buildChart(convertPairs(spectrum));

    const path = createCurvePath(peakFit, layout);

    const top = Math.min(...path.match(/ [\d.]+/g).map(Number));
    expect(top - layout.plotArea.y).toBeLessThan(0.02 * layout.plotArea.height);
  });

  it("draws nothing outside the fitted X range", () => {
    const { layout } = buildChart(
      convertPairs([
        [100, 0],
        [110, 1],
      ]),
    );

    expect(createCurvePath(fit, layout)).toBe("");
  });

  it("scales the largest residual to the half height", () => {
    const { layout } = buildChart(
      convertPairs([
        [0, 0],
        [1, 1],
      ]),
    );
    const residuals = { x: new Float64Array([0, 1]), y: new Float64Array([2e-25, -1e-25]) };

    expect(createResidualPath(residuals, layout, 50, 20)).toMatch(/^M\d+ 30V50.1M\d+ 50V60.1$/);
  });
});

describe("findSelection", () => {
  const pairs = [
    [0, 0],
    [1, 1.1],
    [9, 8.9],
    [10, 10],
  ];
  const { data, layout } = buildChart(convertPairs(pairs));
  const curve = { key: "line", fit: fitLine(pairs) } as ChartCurve;
  const getPosition = (x: number, y: number) => ({
    x: getValuePosition(layout.xAxis, x),
    y: getValuePosition(layout.yAxis, y),
  });

  it("prefers a point to the curve through it", () => {
    expect(findSelection(data.layers, [curve], layout, getPosition(8.8, 8.8))).toMatchObject({
      pointIndex: 2,
    });
  });

  it("reads the curve between points", () => {
    const selection = findSelection(data.layers, [curve], layout, getPosition(5, 5.2));

    expect(selection).toMatchObject({ kind: "curve", y: expect.closeTo(5) });
  });

  it("selects nothing far from the data", () => {
    expect(findSelection(data.layers, [curve], layout, getPosition(1, 9))).toBeNull();
  });

  it("selects a bar anywhere in its column", () => {
    const bins = buildBins([3, -2, 5]);
    const tap = { x: getValuePosition(bins.layout.xAxis, 1.9), y: 30 };

    expect(findSelection([bins.layer], [], bins.layout, tap)).toMatchObject({ pointIndex: 1 });
  });
});

describe("pie slices", () => {
  const centre = { x: 100, y: 100 };
  const buildSlices = (shares: number[], total: number | null = null) =>
    createPieSlices(buildSeries(shares.map((y) => ({ y }))).points, total);

  it("draws one slice of 100% as a full disc", () => {
    expect(createSlicePath(buildSlices([1])[0], centre, 50)).toBe(
      "M100 50A50 50 0 0 1 100 150A50 50 0 0 1 100 50z",
    );
  });

  it("gives each slice its part of the total", () => {
    expect(buildSlices([0.25, 0.75], 200).map(({ value }) => value)).toEqual([50, 150]);
  });

  it("finds the slice under a tap, clockwise from the top", () => {
    expect(findSliceIndex(buildSlices([0.25, 0.25, 0.5]), centre, 50, { x: 120, y: 120 })).toBe(1);
  });

  it("merges the smallest of many slices", () => {
    const slices = buildSlices(Array.from({ length: 100 }, (_, index) => (index + 1) / 5050));

    expect(slices).toHaveLength(MAX_SLICE_COUNT);
    expect(slices.at(-1)).toMatchObject({
      label: "77 smaller slices",
      endAngle: expect.closeTo(2 * Math.PI),
    });
  });

  it("keeps the first of many equal slices", () => {
    expect(buildSlices(new Array(30).fill(1 / 30))).toHaveLength(MAX_SLICE_COUNT);
  });
});
