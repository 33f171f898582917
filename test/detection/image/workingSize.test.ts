import fc from "fast-check";

import { getWorkingSize, planStrips, scalePixel } from "@/detection/image/workingSize";

const sizes = fc.record({
  width: fc.integer({ min: 1, max: 20_000 }),
  height: fc.integer({ min: 1, max: 20_000 }),
});

describe("getWorkingSize", () => {
  it("keeps the size of a small image", () => {
    expect(getWorkingSize({ width: 800, height: 600 })).toEqual({ width: 800, height: 600 });
  });

  it("keeps the aspect ratio of a photo", () => {
    const { width, height } = getWorkingSize({ width: 4096, height: 3072 });

    expect(width / height).toBeCloseTo(4 / 3, 2);
  });

  it("gives between one pixel and two megapixels", () => {
    const property = fc.property(sizes, (size) => {
      const { width, height } = getWorkingSize(size);
      expect(width * height).toBeGreaterThanOrEqual(1);
      expect(width * height).toBeLessThanOrEqual(2_000_000);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe("planStrips", () => {
  it("covers every row once", () => {
    const property = fc.property(sizes.map(getWorkingSize), (size) => {
      const strips = planStrips(size);
      const ends = strips.map(({ originY, height }) => originY + height);
      expect([...strips.map(({ originY }) => originY), size.height]).toEqual([0, ...ends]);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe("scalePixel", () => {
  it("maps the far corner of one size to that of the other", () => {
    const scaled = scalePixel(
      { px: 4000, py: 3000 },
      { width: 4000, height: 3000 },
      { width: 1632, height: 1224 },
    );

    expect(scaled).toEqual({ px: 1632, py: 1224 });
  });
});
