import { computeLargestDeviation, findSimplestWithinTolerance } from "@/fitting/deviation";
import { runTaskSync } from "@/tasks/task";

import { createData, createGrid, runFit } from "./fitHelpers";

const data = createData(createGrid(0, 1, 50), Math.exp);
const fits = ["quartic", "linear", "cubic", "quadratic", "power"].map((modelId) =>
  runFit(modelId, data),
);

it("returns the largest deviation and its x", () => {
  const stepData = createData([1, 2, 3, 4], (x) => (x === 3 ? -4 : 0));

  expect(computeLargestDeviation(runFit("constant", stepData), stepData)).toEqual({
    x: 3,
    deviation: 3,
  });
});

it.each([
  [0.2, "linear"],
  [0.1, "quadratic"],
  [0.002, "cubic"],
  [1e-9, undefined],
])("finds the simplest fit within %d of every point", (tolerance, expectedId) => {
  expect(runTaskSync(findSimplestWithinTolerance(fits, data, tolerance))?.modelId).toBe(expectedId);
});
