import { findOverlappingBarIds } from "@/projects/dataWarnings";
import { applyCalibration } from "@/projects/edits/applyCalibration";
import { addBar, moveBarCorner } from "@/projects/edits/barEdits";
import type { ProjectContent } from "@/projects/types";

import { createAxis, createCartesian, createPixel } from "../../geometry/support/calibrations";
import { createCalibratedContent, getPoints, SERIES_ID } from "./calibratedContent";

const SNAP_DISTANCE = 5;
const emptyContent = createCalibratedContent("bins");

function addBars(content: ProjectContent, bars: [firstPx: number, secondPx: number, py: number][]) {
  return bars.reduce(
    (current, [firstPx, secondPx, py]) =>
      addBar(
        current,
        SERIES_ID,
        [createPixel(firstPx, py), createPixel(secondPx, py)],
        SNAP_DISTANCE,
      ),
    content,
  );
}

const touchingBars = addBars(emptyContent, [
  [100, 200, 300],
  [197, 300, 200],
]);

describe("addBar", () => {
  it("reads positive and negative bars whose corners are tapped right to left", () => {
    const content = addBars(emptyContent, [
      [140, 100, 488],
      [180, 140, 508],
      [220, 180, 480],
    ]);

    expect(getPoints(content)).toMatchObject([
      { y: expect.closeTo(3), bin: { low: 0, high: 1 } },
      { y: expect.closeTo(-2), bin: { low: 1, high: 2 } },
      { y: expect.closeTo(5), bin: { low: 2, high: 3 } },
    ]);
  });

  it("snaps an edge to the edge of its neighbour", () => {
    const [first, second] = getPoints(touchingBars);

    expect(second.bin?.low).toBe(first.bin?.high);
  });

  it("changes nothing for a bar without width", () => {
    expect(addBars(emptyContent, [[200, 200, 300]])).toBe(emptyContent);
  });

  it("puts the centre of a bar on a log axis at the geometric mean", () => {
    const xAxis = createAxis([100, 500, 1], [500, 500, 100], "log");
    const content = createCalibratedContent("bins", createCartesian({ xAxis }));

    expect(getPoints(addBars(content, [[100, 500, 300]]))[0].x).toBeCloseTo(10);
  });
});

describe("moveBarCorner", () => {
  it("keeps low below high when a corner passes the other one", () => {
    const corner = { pointId: 2, edge: "low" } as const;

    const moved = moveBarCorner(touchingBars, SERIES_ID, corner, createPixel(400, 100), 0);

    expect(getPoints(moved)[1]).toMatchObject({ y: 100, bin: { low: 5, high: 7.5 } });
  });
});

describe("findOverlappingBarIds", () => {
  it("finds none among touching bars", () => {
    expect(findOverlappingBarIds(getPoints(touchingBars)).size).toBe(0);
  });

  it("finds both bars of a real overlap", () => {
    const content = addBars(touchingBars, [[260, 400, 250]]);

    expect([...findOverlappingBarIds(getPoints(content))]).toEqual([2, 3]);
  });
});

describe("recalibration of bars", () => {
  it("keeps shared edges shared when the rotation changes", () => {
    const xAxis = createAxis([100, 500, 0], [500, 490, 10]);
    const yAxis = createAxis([100, 500, 0], [90, 100, 100]);

    const content = applyCalibration(touchingBars, createCartesian({ xAxis, yAxis }));

    expect(getPoints(content)[1].bin?.low).toBe(getPoints(content)[0].bin?.high);
  });

  it("keeps low below high when the axis is reversed", () => {
    const xAxis = createAxis([100, 500, 10], [500, 500, 0]);

    const content = applyCalibration(touchingBars, createCartesian({ xAxis }));

    expect(getPoints(content)[0].bin).toMatchObject({ low: 7.5, high: 10 });
  });

  it("turns histogram bars into category bars of the same height", () => {
    const valueAxis = createCartesian().yAxis;

    const content = applyCalibration(touchingBars, { kind: "category", valueAxis, corners: null });

    expect(getPoints(content)).toMatchObject([
      { y: 50, bin: null },
      { y: 75, bin: null },
    ]);
  });
});
