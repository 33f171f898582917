import type { CategoryCalibration, PieCalibration } from "@/geometry/types";
import { getShareWarning } from "@/projects/dataWarnings";
import { applyCalibration } from "@/projects/edits/applyCalibration";
import { addPoints } from "@/projects/edits/pointEdits";
import {
  addRow,
  deleteRows,
  reorderRows,
  setRowsExcluded,
  updateRow,
} from "@/projects/edits/rowEdits";
import { addSliceBoundary } from "@/projects/edits/sliceEdits";
import type { ProjectContent } from "@/projects/types";

import { createAxis, createCartesian, createPixel } from "../../geometry/support/calibrations";
import { buildCsvProject } from "../../table/tableProjects";
import { createCalibratedContent, getPoints, SERIES_ID } from "./calibratedContent";

const CSV_SERIES_ID = "series-1";

function expectPixel(px: number, py: number) {
  return { px: expect.closeTo(px), py: expect.closeTo(py) };
}

function getShares(content: ProjectContent): number[] {
  return getPoints(content).map(({ y }) => Number(y.toFixed(9)));
}

describe("digitized points", () => {
  const content = addPoints(createCalibratedContent("points"), SERIES_ID, [
    createPixel(300, 272.8),
  ]);

  it("moves the pixel of an edited point", () => {
    const [point] = getPoints(updateRow(content, SERIES_ID, 1, { y: 57 }));

    expect(point).toMatchObject({ x: 5, y: 57, pixel: expectPixel(300, 272) });
  });

  it("keeps an edit when the same calibration is confirmed again", () => {
    const edited = updateRow(content, SERIES_ID, 1, { y: 57 });

    expect(getPoints(applyCalibration(edited, createCartesian()))[0].y).toBe(57);
  });

  it("carries an edit into a new calibration", () => {
    const edited = updateRow(content, SERIES_ID, 1, { x: 6 });
    const xAxis = createAxis([100, 500, 0], [500, 500, 20]);

    expect(getPoints(applyCalibration(edited, createCartesian({ xAxis })))[0].x).toBeCloseTo(12);
  });

  it("leaves the pixel alone when only the label changes", () => {
    expect(getPoints(updateRow(content, SERIES_ID, 1, { label: "a" }))[0].pixel).toBe(
      getPoints(content)[0].pixel,
    );
  });

  it("gives an added point a pixel", () => {
    expect(getPoints(addRow(content, SERIES_ID, { x: 0, y: 0 }))[1]).toMatchObject({
      id: 2,
      pixel: expectPixel(100, 500),
    });
  });

  it("returns the same content for no changes", () => {
    expect(updateRow(content, SERIES_ID, 1, {})).toBe(content);
  });
});

describe("bars", () => {
  it("moves the corner and the centre with an edge", () => {
    const content = addRow(createCalibratedContent("bins"), SERIES_ID, { low: 1, high: 2, y: 50 });

    const [bar] = getPoints(updateRow(content, SERIES_ID, 1, { high: 3 }));

    expect(bar).toMatchObject({ x: 2, bin: { low: 1, high: 3, highPixel: expectPixel(220, 300) } });
  });

  it("moves the centre of an imported bar", () => {
    const { content } = buildCsvProject("binLow,binHigh,height\n0,2,5");

    expect(getPoints(updateRow(content, CSV_SERIES_ID, 1, { low: -4 }))[0].x).toBe(-1);
  });

  it("moves a category bar along its axis only", () => {
    const calibration: CategoryCalibration = {
      kind: "category",
      valueAxis: createAxis([100, 500, 0], [100, 100, 100]),
      corners: null,
    };
    const content = addPoints(createCalibratedContent("categories", calibration), SERIES_ID, [
      createPixel(250, 400),
    ]);

    expect(getPoints(updateRow(content, SERIES_ID, 1, { y: 50 }))[0].pixel).toEqual(
      expectPixel(250, 300),
    );
  });
});

describe("digitized slices", () => {
  const calibration: PieCalibration = {
    kind: "pie",
    centre: createPixel(0, 0),
    rim: createPixel(100, 0),
    outline: null,
  };
  const halves = [createPixel(100, 0), createPixel(-100, 0)].reduce(
    (content, pixel) => addSliceBoundary(content, SERIES_ID, pixel),
    createCalibratedContent("slices", calibration),
  );
  const unbalanced = updateRow(halves, SERIES_ID, 1, { y: 0.25 });

  it("leaves the other shares as they are", () => {
    expect(getShares(unbalanced)).toEqual([0.25, 0.5]);
  });

  it("warns while the shares do not add up", () => {
    expect(getShareWarning(getPoints(unbalanced))).toContain("75.0%");
  });

  it("moves the boundary to match the typed shares", () => {
    expect(getPoints(updateRow(unbalanced, SERIES_ID, 2, { y: 0.75 }))[1].pixel).toEqual(
      expectPixel(0, 100),
    );
  });

  it("joins a deleted slice to the one before it", () => {
    expect(getShares(deleteRows(halves, SERIES_ID, new Set([2])))).toEqual([1]);
  });
});

describe("imported slices", () => {
  const { content } = buildCsvProject("fuel,share\nCoal,1\nGas,3");

  it("derives the shares from an edited value", () => {
    expect(getShares(updateRow(content, CSV_SERIES_ID, 1, { value: 7 }))).toEqual([0.7, 0.3]);
  });

  it("updates the total after a deletion", () => {
    expect(deleteRows(content, CSV_SERIES_ID, new Set([1])).pieTotal).toBe(3);
  });
});

describe("several rows", () => {
  const { content } = buildCsvProject("x,y\n2,1\n10,2\n-1,3\n2,4");

  it("deletes only the given rows", () => {
    expect(
      getPoints(deleteRows(content, CSV_SERIES_ID, new Set([1, 3]))).map(({ y }) => y),
    ).toEqual([2, 4]);
  });

  it("excludes only the given rows", () => {
    const points = getPoints(setRowsExcluded(content, CSV_SERIES_ID, new Set([2]), true));

    expect(points.map(({ isExcluded }) => isExcluded)).toEqual([false, true, false, false]);
  });

  it("keeps an edit that was made while the rows were being sorted", () => {
    const points = getPoints(content);
    const edited = updateRow(content, CSV_SERIES_ID, 1, { y: 9 });

    expect(reorderRows(edited, CSV_SERIES_ID, points, [...points].reverse())).toBe(edited);
  });
});
