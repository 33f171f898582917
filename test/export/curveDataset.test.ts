import { createCurveDataset } from "@/export/curveDataset";

import { addFits } from "../support/fits";
import { buildProject } from "../support/projects";

const pairs = [1, 10, 100, 1000, 10_000].map((x) => [x, 2 * x]);
const { content, fits } = addFits(buildProject(pairs), ["linear"]);
const { result } = fits[0];

it("samples evenly from the first x to the last", () => {
  const { points } = createCurveDataset(content, result, 100).series[0];

  expect([points[0], points[1], points[99]]).toMatchObject(
    [1, 102, 10_000].map((x) => ({ x: expect.closeTo(x), y: expect.closeTo(2 * x) })),
  );
});

it("spaces the samples by a constant ratio on a log X axis", () => {
  const logContent = { ...content, xAxis: { title: "", scale: "log" as const } };

  expect(createCurveDataset(logContent, result, 101).series[0].points[50].x).toBeCloseTo(100);
});

it.each([99, 5001, 100.5])("rejects a sampleCount of %p", (sampleCount) => {
  expect(() => createCurveDataset(content, result, sampleCount)).toThrow(RangeError);
});
