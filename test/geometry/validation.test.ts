import type { Calibration } from "@/geometry/types";
import { validateCalibration } from "@/geometry/validation";

import {
  createAxis,
  createCartesian,
  createPixel,
  PERSPECTIVE_CALIBRATION,
  TRAPEZOID_CORNERS,
} from "./support/calibrations";

function listProblems(calibration: Calibration) {
  return validateCalibration(calibration).map(({ kind, axis }) => [kind, axis]);
}

describe("validateCalibration", () => {
  it("accepts 2 px of tap error on a short axis", () => {
    const xAxis = createAxis([100, 500, 0], [200, 502, 1]);

    expect(listProblems(createCartesian({ xAxis }))).toEqual([]);
  });

  it("rejects references closer than 10 px", () => {
    const xAxis = createAxis([100, 500, 0], [109, 500, 1]);

    expect(listProblems(createCartesian({ xAxis }))).toEqual([["referencesTooClose", "x"]]);
  });

  it("rejects equal values", () => {
    const yAxis = createAxis([100, 500, 3], [100, 100, 3]);

    expect(listProblems(createCartesian({ yAxis }))).toEqual([["equalValues", "y"]]);
  });

  it.each([0, -1])("rejects %d on a log axis", (value) => {
    const yAxis = createAxis([100, 500, value], [100, 100, 100], "log");

    expect(listProblems(createCartesian({ yAxis }))).toEqual([["nonpositiveLogValue", "y"]]);
  });

  it("rejects values whose difference overflows", () => {
    const yAxis = createAxis([100, 500, -1e308], [100, 100, 1e308]);

    expect(listProblems(createCartesian({ yAxis }))).toEqual([["valuesTooLarge", "y"]]);
  });

  it("rejects parallel axes, with the reason", () => {
    const xAxis = createAxis([0, 0, 0], [100, 0, 1]);
    const yAxis = createAxis([20, 0, 0], [80, 0, 1]);

    expect(validateCalibration(createCartesian({ xAxis, yAxis }))).toEqual([
      { kind: "parallelAxes", axis: null, message: expect.stringContaining("run the same way") },
    ]);
  });

  it("asks for corners when the axes are skewed beyond tap error", () => {
    const calibration = { ...PERSPECTIVE_CALIBRATION, corners: null };

    expect(listProblems(calibration)).toEqual([["needsCorners", null]]);
  });

  it("accepts skewed axes once the corners are marked", () => {
    expect(listProblems(PERSPECTIVE_CALIBRATION)).toEqual([]);
  });

  it("rejects corners that the references do not follow", () => {
    const calibration = createCartesian({ corners: TRAPEZOID_CORNERS });

    expect(listProblems(calibration)).toEqual([["referencesOffCorners", "y"]]);
  });

  it("rejects corners that cross", () => {
    const [first, second, third, fourth] = TRAPEZOID_CORNERS;
    const calibration = createCartesian({ corners: [first, second, fourth, third] });

    expect(listProblems(calibration)).toEqual([["invalidCorners", null]]);
  });

  it("rejects corners that coincide", () => {
    const [first, second, third] = TRAPEZOID_CORNERS;
    const calibration = createCartesian({ corners: [first, second, third, third] });

    expect(listProblems(calibration)).toEqual([["invalidCorners", null]]);
  });

  it("reports the value axis of a category chart as y", () => {
    const valueAxis = createAxis([100, 500, 1], [100, 100, 1]);

    expect(listProblems({ kind: "category", valueAxis, corners: null })).toEqual([
      ["equalValues", "y"],
    ]);
  });

  it("rejects a pie whose rim is within 10 px of its centre", () => {
    const pie = { centre: createPixel(50, 50), rim: createPixel(55, 50), outline: null };

    expect(listProblems({ kind: "pie", ...pie })).toEqual([["pieTooSmall", null]]);
  });

  it("rejects a pie whose centre is outside its outline", () => {
    const outline = { centre: createPixel(300, 300), radiusX: 100, radiusY: 50, rotation: 0 };
    const pie = { centre: createPixel(300, 360), rim: createPixel(400, 300), outline };

    expect(listProblems({ kind: "pie", ...pie })).toEqual([["centreOutsideOutline", null]]);
  });
});
