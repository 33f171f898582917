import { getQuantile, getStudentQuantile } from "@/fitting/statistics";

it.each([
  [1, 12.706205],
  [4, 2.776445],
  [8, 2.306004],
  [9, 2.262157],
  [30, 2.042272],
  [10000, 1.960201],
])("returns Student's 97.5% quantile for %d degrees of freedom", (degreesOfFreedom, expected) => {
  expect(getStudentQuantile(degreesOfFreedom)).toBeCloseTo(expected, 4);
});

it("interpolates a quantile between values", () => {
  expect(getQuantile([0, 10, 30], 0.75)).toBe(20);
});
