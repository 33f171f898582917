import fc from "fast-check";

import {
  convertDataToPixel,
  convertPixelToData,
  createPlotTransform,
} from "@/geometry/plotTransform";
import type { AxesCalibration, AxisCalibration } from "@/geometry/types";
import { validateCalibration } from "@/geometry/validation";

import {
  createAxis,
  createCartesian,
  createPixel,
  PERSPECTIVE_CALIBRATION,
} from "./support/calibrations";

function readValues(calibration: AxesCalibration, px: number, py: number) {
  return convertPixelToData(createPlotTransform(calibration), { px, py });
}

function createCategory(valueAxis: AxisCalibration): AxesCalibration {
  return { kind: "category", valueAxis, corners: null };
}

describe("convertPixelToData", () => {
  it("reads a rotated chart", () => {
    const xAxis = createAxis([100, 400, 0], [500, 360, 10]);
    const yAxis = createAxis([50, 350, 0], [20, 50, 100]);

    const { x, y } = readValues(createCartesian({ xAxis, yAxis }), 280, 180);

    expect(x).toBeCloseTo(5, 6);
    expect(y).toBeCloseTo(48.5149, 4);
  });

  it("does not shear an upright chart by the tap error of a short axis", () => {
    const xAxis = createAxis([100, 500, 0], [200, 502, 1]);
    const yAxis = createAxis([100, 500, 0], [100, 100, 800]);

    expect(readValues(createCartesian({ xAxis, yAxis }), 900, 300)).toEqual({ x: 8, y: 400 });
  });

  it("does not rotate when the axes tilt opposite ways", () => {
    const xAxis = createAxis([100, 500, 0], [500, 502, 10]);
    const yAxis = createAxis([100, 500, 0], [98, 100, 100]);

    expect(readValues(createCartesian({ xAxis, yAxis }), 300, 300)).toEqual({ x: 5, y: 50 });
  });

  it("corrects perspective from four corners", () => {
    const { x, y } = readValues(PERSPECTIVE_CALIBRATION, 400, 260);

    expect(x).toBeCloseTo(5, 9);
    expect(y).toBeCloseTo(5, 9);
  });

  it("returns the geometric mean at the midpoint of a log axis with tiny values", () => {
    const yAxis = createAxis([100, 500, 1e-25], [100, 100, 1e-22], "log");

    expect(readValues(createCartesian({ yAxis }), 300, 300).y / 1e-24).toBeCloseTo(3.1623, 4);
  });

  it.each([
    createAxis([100, 500, 4000], [700, 500, 400]),
    createAxis([700, 500, 400], [100, 500, 4000]),
  ])("reads a reversed axis in tap order %#", (xAxis) => {
    expect(readValues(createCartesian({ xAxis }), 250, 300).x).toBeCloseTo(3100, 9);
  });

  it("sets rounding residue to 0", () => {
    const xAxis = createAxis([100, 500, -0.1], [400, 500, 0.2]);

    expect(readValues(createCartesian({ xAxis }), 200, 300).x).toBe(0);
  });

  it("keeps a small value on an axis of small values", () => {
    const xAxis = createAxis([100, 500, 0], [500, 500, 1e-24]);

    expect(readValues(createCartesian({ xAxis }), 300, 300).x).toBe(5e-25);
  });

  it("stays finite far outside a steep log axis", () => {
    const xAxis = createAxis([100, 500, 1], [110, 500, 1e100], "log");

    expect(readValues(createCartesian({ xAxis }), 4000, 300).x).toBe(Number.MAX_VALUE);
  });

  it("reads a horizontal value axis as y", () => {
    const calibration = createCategory(createAxis([100, 500, 0], [500, 500, 80]));

    expect(readValues(calibration, 400, 120).y).toBeCloseTo(60, 9);
  });

  it("ignores tap error on a lone value axis", () => {
    const calibration = createCategory(createAxis([100, 500, 0], [102, 300, 10]));

    expect(readValues(calibration, 900, 400).y).toBeCloseTo(5, 9);
  });

  it("follows the tilt of a lone value axis on a rotated scan", () => {
    const calibration = createCategory(createAxis([100, 500, 0], [70, 200, 10]));

    expect(readValues(calibration, 485, 310).y).toBeCloseTo(5, 9);
  });

  it("recovers the values of a chart at any rotation", () => {
    const angles = fc.double({ min: -Math.PI, max: Math.PI, noNaN: true });
    const values = fc.double({ min: 0, max: 10, noNaN: true });
    fc.assert(
      fc.property(angles, values, values, (angle, x, y) => {
        const locateOffset = (right: number, up: number) =>
          [
            600 + 40 * right * Math.cos(angle) + 30 * up * Math.sin(angle),
            600 + 40 * right * Math.sin(angle) - 30 * up * Math.cos(angle),
          ] as const;
        const calibration = createCartesian({
          xAxis: createAxis([...locateOffset(1, 0), 1], [...locateOffset(9, 0), 9]),
          yAxis: createAxis([...locateOffset(0, 2), 2], [...locateOffset(0, 10), 10]),
        });

        const actual = readValues(calibration, ...locateOffset(x, y));

        expect(validateCalibration(calibration)).toEqual([]);
        expect(Math.hypot(actual.x - x, actual.y - y)).toBeLessThan(1e-9);
      }),
      { seed: 1 },
    );
  });
});

describe("convertDataToPixel", () => {
  it("inverts convertPixelToData under perspective and on a log axis", () => {
    const yAxis = createAxis([100, 500, 0.01], [200, 100, 1000], "log");
    const transform = createPlotTransform({ ...PERSPECTIVE_CALIBRATION, yAxis });
    const coordinates = fc.double({ min: 0, max: 800, noNaN: true });
    fc.assert(
      fc.property(coordinates, coordinates, (px, py) => {
        const values = convertPixelToData(transform, createPixel(px, py));

        expect(convertDataToPixel(transform, values)).toEqual({
          px: expect.closeTo(px, 6),
          py: expect.closeTo(py, 6),
        });
      }),
      { seed: 2 },
    );
  });

  it.each([0, -1])("returns null for %d on a log axis", (y) => {
    const yAxis = createAxis([100, 500, 1], [100, 100, 100], "log");
    const transform = createPlotTransform(createCartesian({ yAxis }));

    expect(convertDataToPixel(transform, { x: 1, y })).toBeNull();
  });
});
