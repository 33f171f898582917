import { getTracedTolerance } from "@/fit-results/tracedTolerance";
import { createEmptyContent, createPoint, createSeries } from "@/projects/content";

import { createAxis, createCartesian } from "../geometry/support/calibrations";

const points = [createPoint({ id: 1, x: 5, y: 50, pixel: { px: 300, py: 300 } })];
const series = { ...createSeries("series-1"), tracedLineWidth: 4, points };

function buildContent(calibration = createCartesian()) {
  return { ...createEmptyContent("points", series.id), calibration };
}

describe("getTracedTolerance", () => {
  it("converts the line width to units of y", () => {
    expect(getTracedTolerance(buildContent(), series, "absolute")).toBeCloseTo(1);
  });

  it("converts the line width to a fraction of y for relative residuals", () => {
    const calibration = createCartesian({
      yAxis: createAxis([100, 500, 1], [100, 100, 100], "log"),
    });

    expect(getTracedTolerance(buildContent(calibration), series, "relative")).toBeCloseTo(0.046, 3);
  });

  it("returns null for a series that was not traced", () => {
    expect(
      getTracedTolerance(buildContent(), { ...series, tracedLineWidth: null }, "absolute"),
    ).toBeNull();
  });
});
