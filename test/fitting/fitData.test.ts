import fc from "fast-check";

import { computeDataHash, prepareFitData } from "@/fitting/fitData";

const pointsArbitrary = fc.array(
  fc.tuple(fc.integer({ min: -3, max: 3 }), fc.double({ noNaN: true, noDefaultInfinity: true })),
);

function preparePoints(points: number[][]) {
  return prepareFitData(
    points.map(([x]) => x),
    points.map(([, y]) => y),
    "absolute",
  );
}

it("prepares the same data from any row order", () => {
  fc.assert(
    fc.property(pointsArbitrary, (points) => {
      expect(preparePoints([...points].reverse())).toEqual(preparePoints(points));
    }),
    { seed: 1 },
  );
});

it("hashes -0 as 0", () => {
  expect(computeDataHash([-0], [-0], "absolute")).toBe(computeDataHash([0], [0], "absolute"));
});

it.each([
  ["the weighting", [1, 2], [3, 4], "relative"],
  ["the last bit of a value", [1 + Number.EPSILON, 2], [3, 4], "absolute"],
  ["the pairing of x and y", [1, 2], [4, 3], "absolute"],
  ["the roles of x and y", [3, 4], [1, 2], "absolute"],
  ["the signs", [-1, 2], [-3, 4], "absolute"],
  ["a repeated point", [1, 2, 2], [3, 4, 4], "absolute"],
] as const)("changes the hash with %s", (_description, x, y, weighting) => {
  expect(computeDataHash(x, y, weighting)).not.toBe(computeDataHash([1, 2], [3, 4], "absolute"));
});

it("rejects a point that is not finite", () => {
  expect(() => prepareFitData([1, 2], [3, NaN], "absolute")).toThrow("Point 1");
});

it("rejects arrays of different lengths", () => {
  expect(() => prepareFitData([1, 2], [3], "absolute")).toThrow(RangeError);
});
