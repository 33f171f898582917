import fc from "fast-check";

import { resampleCurve } from "@/detection/series/resampleCurve";

it("spaces points equally along the curve, around a corner", () => {
  const corner = [
    { px: 0, py: 0 },
    { px: 2, py: 0 },
    { px: 2, py: 6 },
  ];

  expect(resampleCurve(corner, 5)).toEqual([
    { px: 0, py: 0 },
    { px: 2, py: 0 },
    { px: 2, py: 2 },
    { px: 2, py: 4 },
    { px: 2, py: 6 },
  ]);
});

it("returns pointCount finite points from end to end of any curve", () => {
  const point = fc.record({
    px: fc.integer({ min: 0, max: 9 }),
    py: fc.integer({ min: 0, max: 9 }),
  });
  const property = fc.property(
    fc.array(point),
    fc.integer({ min: 2, max: 200 }),
    (inner, pointCount) => {
      const [start, end] = [
        { px: 0, py: 0 },
        { px: 10, py: 5 },
      ];

      const samples = resampleCurve([start, ...inner, end], pointCount);

      expect(samples.filter(({ px, py }) => Number.isFinite(px + py))).toHaveLength(pointCount);
      expect([samples[0], samples[pointCount - 1]]).toEqual([start, end]);
    },
  );

  fc.assert(property, { seed: 1 });
});

it("returns no points for an empty curve", () => {
  expect(resampleCurve([], 10)).toEqual([]);
});

it.each([1, 2.5, NaN])("rejects the pointCount %d", (pointCount) => {
  expect(() => resampleCurve([], pointCount)).toThrow(RangeError);
});
