import {
  computeResiduals,
  createSampleGrid,
  evaluateCurve,
  sampleConfidenceBand,
  sampleCurve,
} from "@/fitting/curve";
import { prepareFitData } from "@/fitting/fitData";

import { createData, createGrid, runFit } from "./fitHelpers";

const lineData = prepareFitData([99, 100, 101, 102, 98], [-1.1, 0.2, 0.9, 2, -2], "absolute");

it("samples a curve from one end of the range to the other", () => {
  const fit = runFit(
    "linear",
    createData([1, 2, 3, 4], (x) => 2 * x),
  );

  const { x, y } = sampleCurve(fit, { xMin: 1, xMax: 4, sampleCount: 3, spacing: "linear" });

  expect([[...x], [...y]]).toEqual([
    [1, 2.5, 4],
    [2, 5, 8],
  ]);
});

it("spaces samples evenly on a log axis", () => {
  expect([...createSampleGrid({ xMin: 1, xMax: 1000, sampleCount: 4, spacing: "log" })]).toEqual([
    1, 10, 100, 1000,
  ]);
});

it("rejects log spacing from 0", () => {
  expect(() => createSampleGrid({ xMin: 0, xMax: 1, sampleCount: 4, spacing: "log" })).toThrow(
    "positive xMin",
  );
});

it("returns NaN where the curve is undefined", () => {
  const fit = runFit("logarithmic", createData([1, 2, 3, 4], Math.log));

  expect([...evaluateCurve(fit, [-1, 0])]).toEqual([NaN, NaN]);
});

it("evaluates a spline from its stored knots", () => {
  const fit = runFit(
    "spline-linear-3",
    createData(createGrid(2000, 2008, 9), (x) => Math.abs(x - 2004)),
  );

  expect(evaluateCurve(fit, [2005.5])[0]).toBeCloseTo(1.5, 10);
});

it("gives a line the textbook 95% confidence band", () => {
  const range = { xMin: 100, xMax: 102, sampleCount: 2, spacing: "linear" } as const;

  const band = sampleConfidenceBand(runFit("linear", lineData), range);

  const getHalfWidth = (offset: number) => 3.18245 * Math.sqrt(0.02 * (1 / 5 + offset ** 2 / 10));
  expect([band?.lower[0], band?.upper[1]]).toEqual([
    expect.closeTo(-getHalfWidth(0), 9),
    expect.closeTo(2 + getHalfWidth(2), 9),
  ]);
});

it("has no band for an exact fit", () => {
  const fit = runFit(
    "linear",
    createData([1, 2, 3, 4], (x) => x),
  );

  expect(
    sampleConfidenceBand(fit, { xMin: 1, xMax: 4, sampleCount: 2, spacing: "linear" }),
  ).toBeNull();
});

it("returns residuals in the order of x", () => {
  expect([...computeResiduals(runFit("linear", lineData), lineData)]).toEqual(
    [0, -0.1, 0.2, -0.1, 0].map((value) => expect.closeTo(value, 10)),
  );
});

it("divides relative residuals by y", () => {
  const data = prepareFitData([1, 2, 3], [1, 2, 2], "relative");

  expect(computeResiduals(runFit("constant", data), data)[1]).toBeCloseTo(1 / 3, 12);
});
