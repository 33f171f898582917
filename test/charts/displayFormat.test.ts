import {
  describeMetrics,
  formatEstimate,
  formatMetric,
  formatStandardError,
} from "@/charts/displayFormat";
import type { FitResult } from "@/fitting/types";

function buildFit(fields: Partial<FitResult>): FitResult {
  return { rSquared: null, rmse: null, aicc: null, weighting: "absolute", ...fields } as FitResult;
}

describe("formatMetric", () => {
  it.each([
    [0.99781, "0.9978"],
    [0.999996, "0.999996"],
    [1 - 1e-12, ">0.9999999"],
    [1, "1"],
    [-1.78e-15, "0.0000"],
    [-12.345, "−12.3"],
  ])("shows an R² of %p as %s", (rSquared, expectedText) => {
    expect(formatMetric(buildFit({ rSquared }), "rSquared")).toBe(expectedText);
  });

  it("shows a relative RMSE as a percentage", () => {
    expect(formatMetric(buildFit({ rmse: 0.0203, weighting: "relative" }), "rmse")).toBe("2.03%");
  });

  it("leaves out an undefined metric", () => {
    expect(describeMetrics(buildFit({ rmse: 0 }), ["rSquared", "rmse"])).toBe("RMSE\u00A00");
  });
});

describe("estimates", () => {
  it("shows the digits that the standard error resolves", () => {
    expect(formatEstimate({ value: 2007.123456, standardError: 0.0002 })).toBe("2007.12346");
  });

  it.each([null, 0, NaN, Infinity])("leaves a standard error of %p blank", (standardError) => {
    expect(formatStandardError(standardError)).toBe("");
  });
});
