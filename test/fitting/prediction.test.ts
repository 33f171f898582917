import { prepareFitData } from "@/fitting/fitData";
import { predictY, solveForX } from "@/fitting/prediction";

import { createData, createGrid, runFit } from "./fitHelpers";

const line = runFit(
  "linear",
  prepareFitData([-1, 0, 1, 2, -2], [-1.1, 0.2, 0.9, 2, -2], "absolute"),
);
const logarithm = runFit("logarithmic", createData([1, 2, 3, 4], Math.log));

function expectSolutions(actual: { value: number }[], expected: number[]): void {
  expect(actual.map(({ value }) => value)).toEqual(
    expected.map((value) => expect.closeTo(value, 8)),
  );
}

describe("predictY", () => {
  it("returns y with its standard error", () => {
    expect(predictY(line, 0)).toEqual({
      value: 0,
      standardError: expect.closeTo(0.06325, 5),
      isExtrapolated: false,
    });
  });

  it("marks an x outside the data", () => {
    expect(predictY(line, 2.1)?.isExtrapolated).toBe(true);
  });

  it("returns null where the curve is undefined", () => {
    expect(predictY(logarithm, -1)).toBeNull();
  });
});

describe("solveForX", () => {
  it("returns every solution within the data", () => {
    const fit = runFit("sine", createData(createGrid(0, 10, 40), Math.sin));

    expectSolutions(
      solveForX(fit, 0.5),
      [1, 5, 13, 17].map((multiple) => (multiple * Math.PI) / 6),
    );
  });

  it("returns a solution at the edge of the data once", () => {
    expect(solveForX(line, 2)).toEqual([{ value: 2, isExtrapolated: false }]);
  });

  it("marks a solution outside the data", () => {
    expect(solveForX(line, 30)).toEqual([{ value: expect.closeTo(30, 9), isExtrapolated: true }]);
  });

  it("extrapolates towards the edge of the domain", () => {
    expectSolutions(solveForX(logarithm, -8), [Math.exp(-8)]);
  });

  it("resolves a peak in the first of six decades", () => {
    const getY = (x: number) => Math.exp(-(Math.log(x / 0.01) ** 2) / 2);
    const fit = runFit("lognormal", createData(createGrid(0.001, 1000, 40, "log"), getY));

    expectSolutions(solveForX(fit, Math.exp(-0.5)), [0.01 / Math.E, 0.01 * Math.E]);
  });

  it("finds the vertex at which the curve only touches y", () => {
    const fit = runFit(
      "quadratic",
      createData(createGrid(0, 7, 8), (x) => 3 + (x - 2) ** 2),
    );

    expect(solveForX(fit, 3)).toEqual([{ value: expect.closeTo(2, 6), isExtrapolated: false }]);
  });

  it("finds both solutions just below a peak", () => {
    const fit = runFit(
      "quadratic",
      createData(createGrid(0, 7, 8), (x) => 3 - (x - 2) ** 2),
    );

    expectSolutions(solveForX(fit, 3 - 1e-8), [1.9999, 2.0001]);
  });

  it("does not take a pole for a solution", () => {
    const fit = runFit(
      "reciprocal-linear",
      createData(createGrid(0, 10, 21), (x) => 2 / (x - 4.2)),
    );

    expectSolutions(solveForX(fit, 1), [6.2]);
  });

  it.each([1, 2])("returns nothing for y = %d, at or above a plateau of 1", (y) => {
    const fit = runFit(
      "exponential-rise",
      createData(createGrid(0, 5, 20), (x) => 1 - Math.exp(-x)),
    );

    expect(solveForX(fit, y)).toEqual([]);
  });
});
