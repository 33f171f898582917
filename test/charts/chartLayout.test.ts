import fc from "fast-check";

import { createChartData } from "@/charts/chartData";
import { createChartLayout } from "@/charts/chartLayout";
import { getMarkPosition } from "@/charts/hitTest";
import { MAX_ZOOM_SCALE, panZoom, scaleZoom } from "@/charts/zoom";

import { buildChart, buildSeries, CHART_OPTIONS, convertPairs, listLabels } from "./layouts";

const LINEAR_AXIS = { title: "", scale: "linear" } as const;

function buildYChart(values: number[], yScale: "linear" | "log" = "linear") {
  return buildChart(
    values.map((y, x) => ({ x, y })),
    { yScale },
  );
}

describe("ticks", () => {
  it("are round numbers", () => {
    const { layout } = buildYChart([0.03, 0.97]);

    expect(listLabels(layout.yAxis)).toEqual(["0", "0.2", "0.4", "0.6", "0.8", "1"]);
  });

  it("use powers of ten for a range of 1e-25", () => {
    const { layout } = buildYChart([0, 3e-25]);

    expect(listLabels(layout.yAxis)).toEqual(expect.arrayContaining(["0", "2×10⁻²⁵"]));
  });

  it("are decades on a log axis", () => {
    const { layout } = buildYChart([1e-25, 1e-22], "log");

    expect(listLabels(layout.yAxis)).toEqual(["10⁻²⁵", "10⁻²⁴", "10⁻²³", "10⁻²²"]);
  });

  it("keep every digit that tells timestamps apart", () => {
    const { layout } = buildYChart([1_700_000_000, 1_700_000_100]);

    expect(listLabels(layout.yAxis)).toContain("1700000020");
  });

  it("surround equal values", () => {
    const { layout } = buildYChart([5, 5, 5]);

    expect(listLabels(layout.yAxis)).toEqual(expect.arrayContaining(["4.8", "5", "5.2"]));
  });
});

describe("createChartLayout", () => {
  it("centres a single point", () => {
    const { data, layout } = buildChart([{ x: 0, y: -20 }]);
    const { x, y, width, height } = layout.plotArea;

    expect(getMarkPosition(data.layers[0], 0, layout)).toEqual({
      x: expect.closeTo(x + width / 2),
      y: expect.closeTo(y + height / 2),
    });
  });

  it("puts every point inside the plot area, between distinct tick labels", () => {
    const value = fc.oneof(fc.double({ min: -1e300, max: 1e300, noNaN: true }), fc.integer());
    const pairs = fc.array(fc.tuple(value, value), { minLength: 1, maxLength: 5 });
    const scale = fc.constantFrom("linear" as const, "log" as const);
    const property = fc.property(pairs, scale, (values, yScale) => {
      const positivePairs = values.map(([x, y]) => [x, yScale === "log" ? Math.abs(y) || 1 : y]);
      const { data, layout } = buildChart(convertPairs(positivePairs), { yScale });
      const { plotArea } = layout;
      values.forEach((_, index) => {
        const { x, y } = getMarkPosition(data.layers[0], index, layout);
        expect(Math.abs(x - plotArea.x - plotArea.width / 2)).toBeLessThan(
          plotArea.width / 2 + 0.5,
        );
        expect(Math.abs(y - plotArea.y - plotArea.height / 2)).toBeLessThan(
          plotArea.height / 2 + 0.5,
        );
      });
      for (const labels of [listLabels(layout.xAxis), listLabels(layout.yAxis)]) {
        expect(labels.length).toBeGreaterThan(0);
        expect(new Set(labels).size).toBe(labels.length);
        expect(labels.join()).not.toMatch(/NaN|Infinity|undefined/);
      }
    });

    fc.assert(property, { seed: 3, numRuns: 400 });
  });

  it("shows the top-left quarter at a zoom of 2 about that corner", () => {
    const { data } = buildChart(
      convertPairs([
        [0, 0],
        [10, 100],
      ]),
    );

    const { xAxis, yAxis } = createChartLayout(data, {
      ...CHART_OPTIONS,
      zoom: { scale: 2, left: 0, top: 0 },
    });

    expect([xAxis.start, xAxis.end, yAxis.start, yAxis.end]).toEqual([0, 5, 50, 100]);
  });
});

describe("createChartData", () => {
  it("counts the nonpositive values that a log axis hides", () => {
    expect(buildYChart([-1, 0, 1, 10], "log").data).toMatchObject({
      hiddenCount: 2,
      drawableCount: 2,
    });
  });

  it("includes zero in the value axis of bars", () => {
    const { data } = buildChart([{ y: 8 }, { y: 10 }], { dataKind: "categories" });

    expect(data.yAxis.start).toBe(0);
  });

  it("turns category bars sideways when their labels are long", () => {
    const bars = ["High dose, twice a day", "Control"].map((label) => ({ label, y: 1 }));

    expect(buildChart(bars, { dataKind: "categories" }).data.yAxis.categories).toHaveLength(2);
  });

  it("groups the bars of several series by label", () => {
    const series = [
      ["A", "B"],
      ["B", "C"],
    ].map((labels, index) =>
      buildSeries(
        labels.map((label) => ({ label, y: 1 })),
        `series-${index}`,
      ),
    );

    const { xAxis } = createChartData("categories", series, LINEAR_AXIS, LINEAR_AXIS);

    expect(xAxis.categories).toEqual(["A", "B", "C"]);
  });

  it("keeps bars of one series with the same label apart", () => {
    const { data } = buildChart([{ label: "A" }, { label: "A" }], { dataKind: "categories" });

    expect(data.xAxis.categories).toEqual(["A", "A"]);
  });
});

describe("zoom", () => {
  const noZoom = { scale: 1, left: 0, top: 0 };

  it("keeps the focus of a pinch in position", () => {
    const { scale, left, top } = scaleZoom(noZoom, 4, 0.25, 0.75);

    expect([left + 0.25 / scale, top + 0.75 / scale]).toEqual([0.25, 0.75]);
  });

  it("stays between the whole chart and the largest scale", () => {
    expect([0.1, 1e9].map((factor) => scaleZoom(noZoom, factor, 0, 0).scale)).toEqual([
      1,
      MAX_ZOOM_SCALE,
    ]);
  });

  it("does not pan beyond the chart", () => {
    expect(panZoom({ scale: 2, left: 0.2, top: 0.2 }, 5, -5)).toEqual({
      scale: 2,
      left: 0,
      top: 0.5,
    });
  });
});
