import { updateSeries } from "@/projects/content";
import { applyCalibration } from "@/projects/edits/applyCalibration";
import { addPoints, deletePoint, movePoint, setPointLabel } from "@/projects/edits/pointEdits";
import { createHistory, recordEdit, undoContent } from "@/projects/history";

import { createAxis, createCartesian, createPixel } from "../../geometry/support/calibrations";
import { createCalibratedContent, getPoints, SERIES_ID } from "./calibratedContent";

const content = addPoints(createCalibratedContent("points"), SERIES_ID, [createPixel(300, 300)]);
const doubledCalibration = createCartesian({ xAxis: createAxis([100, 500, 0], [500, 500, 20]) });

describe("point edits", () => {
  it("adds a point with the values at its pixel", () => {
    expect(getPoints(content)).toMatchObject([{ x: 5, y: 50, pixel: { px: 300, py: 300 } }]);
  });

  it("keeps the label of a moved point", () => {
    const labelled = setPointLabel(content, SERIES_ID, 1, "peak");

    const moved = movePoint(labelled, SERIES_ID, 1, createPixel(500, 100));

    expect(getPoints(moved)).toMatchObject([{ x: 10, y: 100, label: "peak" }]);
  });

  it("changes nothing when the point is already deleted", () => {
    expect(deletePoint(content, SERIES_ID, 99)).toBe(content);
  });

  it("stops marking a series as traced when its last point is deleted", () => {
    const traced = updateSeries(content, SERIES_ID, () => ({ tracedLineWidth: 2 }));

    expect(deletePoint(traced, SERIES_ID, 1).series[0].tracedLineWidth).toBeNull();
  });

  it("gives a category bar only a value", () => {
    const valueAxis = createAxis([100, 500, 0], [100, 100, 100]);
    const empty = createCalibratedContent("bins", { kind: "category", valueAxis, corners: null });

    const bars = getPoints(addPoints(empty, SERIES_ID, [createPixel(250, 200)]));

    expect(bars).toMatchObject([{ x: 0, y: 75 }]);
  });
});

describe("applyCalibration", () => {
  it("reads points again from their pixels", () => {
    expect(getPoints(applyCalibration(content, doubledCalibration))).toMatchObject([{ x: 10 }]);
  });

  it("is undone together with the points", () => {
    const history = createHistory();
    const recalibrated = applyCalibration(content, doubledCalibration);
    recordEdit(history, content, recalibrated);

    expect(undoContent(history, recalibrated)).toEqual(content);
  });

  it("keeps a typed value when the same calibration is confirmed again", () => {
    const edited = updateSeries(content, SERIES_ID, ({ points }) => ({
      points: [{ ...points[0], x: 57 }],
    }));

    expect(getPoints(applyCalibration(edited, createCartesian()))[0].x).toBe(57);
  });

  it("keeps the axis scales in step", () => {
    const yAxis = createAxis([100, 500, 1], [100, 100, 100], "log");

    expect(applyCalibration(content, createCartesian({ yAxis })).yAxis.scale).toBe("log");
  });
});
