import { formatEstimate } from "@/charts/displayFormat";
import { findParameterDigitCount } from "@/fit-results/parameterDigits";

import { addFits, samplePairs } from "../support/fits";
import { buildProject } from "../support/projects";

const getTrend = (year: number) => 50 + (year - 2003.3) ** 3 / 70;

function fitYears(modelId: string) {
  const project = buildProject(samplePairs(31, [1990, 2020], getTrend, 0.1));
  return addFits(project, [modelId]).fits[0].result;
}

describe("findParameterDigitCount", () => {
  it("returns the usual six digits where the terms do not cancel", () => {
    expect(findParameterDigitCount(fitYears("linear"))).toBe(6);
  });

  it("shows a cubic over calendar years with coefficients that reproduce the data", () => {
    const fit = fitYears("cubic");
    const digitCount = findParameterDigitCount(fit);

    const [a, b, c, d] = fit.parameters.map((value) =>
      Number(formatEstimate({ value, standardError: null }, digitCount).replace("−", "-")),
    );

    expect(a + b * 2010 + c * 2010 ** 2 + d * 2010 ** 3).toBeCloseTo(getTrend(2010), 1);
  });

  it("returns null where 15 digits are too few", () => {
    expect(findParameterDigitCount(fitYears("polynomial-8"))).toBeNull();
  });
});
