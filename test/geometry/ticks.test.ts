import fc from "fast-check";

import { getGridLines } from "@/geometry/grid";
import { getTicks } from "@/geometry/ticks";

import { createAxis, PERSPECTIVE_CALIBRATION } from "./support/calibrations";

const IMAGE_SIZE = { width: 800, height: 600 };

describe("getTicks", () => {
  it("returns round linear values in ascending order for a reversed range", () => {
    expect(getTicks("linear", 1, 0)).toEqual([0, 0.2, 0.4, 0.6, 0.8, 1]);
  });

  it("returns exact decimals in a 1e-25 range", () => {
    expect(getTicks("linear", 0, 3e-25, 3)).toEqual([0, 1e-25, 2e-25, 3e-25]);
  });

  it("returns powers of ten on a log axis", () => {
    expect(getTicks("log", 1e-25, 1e-22)).toEqual([1e-25, 1e-24, 1e-23, 1e-22]);
  });

  it("skips decades on a long log axis", () => {
    expect(getTicks("log", 1, 1e20)).toEqual([1, 1e3, 1e6, 1e9, 1e12, 1e15, 1e18]);
  });

  it("subdivides a log axis of one decade", () => {
    expect(getTicks("log", 1, 10)).toEqual([1, 2, 5, 10]);
  });

  it("returns evenly spaced values on a log axis within a decade", () => {
    expect(getTicks("log", 30, 40, 5)).toEqual([30, 32, 34, 36, 38, 40]);
  });

  it("returns none for a log range that includes 0", () => {
    expect(getTicks("log", 0, 10)).toEqual([]);
  });

  it("returns a handful of ascending ticks for any positive range", () => {
    const exponents = fc.double({ min: -100, max: 100, noNaN: true });
    const spans = fc.double({ min: 0.001, max: 50, noNaN: true });
    const scales = fc.constantFrom("linear" as const, "log" as const);
    fc.assert(
      fc.property(scales, exponents, spans, (scale, exponent, span) => {
        const ticks = getTicks(scale, 10 ** exponent, 10 ** (exponent + span));

        expect(ticks.length).toBeGreaterThanOrEqual(2);
        expect(ticks.length).toBeLessThanOrEqual(12);
        expect(ticks).toEqual([...new Set(ticks)].sort((first, second) => first - second));
      }),
      { seed: 3 },
    );
  });
});

describe("getGridLines", () => {
  it("follows the perspective of the corners", () => {
    const lines = getGridLines(PERSPECTIVE_CALIBRATION, IMAGE_SIZE);

    const lastXLine = lines.find(({ axis, value }) => axis === "x" && value === 10);

    expect([lastXLine?.start, lastXLine?.end]).toEqual([
      { px: expect.closeTo(600), py: expect.closeTo(100) },
      { px: expect.closeTo(700), py: expect.closeTo(500) },
    ]);
  });

  it("draws the lines of a lone value axis across the image", () => {
    const valueAxis = createAxis([100, 500, 0], [100, 100, 100]);

    const [line] = getGridLines({ kind: "category", valueAxis, corners: null }, IMAGE_SIZE);

    expect(line).toMatchObject({ axis: "y", value: 0, start: { px: 0 }, end: { px: 800 } });
  });
});
