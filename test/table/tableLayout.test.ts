import { measureCells } from "@/table/cellLengths";
import { computeTableLayout } from "@/table/tableLayout";

import { buildCsvProject } from "./tableProjects";

const PHONE_TABLE_WIDTH = 358;

function computeLayout(text: string, fontScale = 1) {
  const { content } = buildCsvProject(text);
  return computeTableLayout(
    measureCells(content, content.series[0].points, 6),
    PHONE_TABLE_WIDTH,
    fontScale,
  );
}

it.each([
  ["x,y\n1,2", ["X", "Y"]],
  ["x,y,label,value\n1,2,a,3", ["X", "Y", "Value", "Label"]],
  ["binLow,binHigh,height\n0,1,2", ["Bin low", "Bin high", "Height"]],
  ["barLabel,value\n,2", ["Label", "Value"]],
  ["fuel,share\nCoal,2", ["Label", "Value", "Share %"]],
])("shows the columns of %p", (text, titles) => {
  expect(computeLayout(text).columns.map(({ title }) => title)).toEqual(titles);
});

it("fits a histogram on a phone", () => {
  expect(computeLayout("binLow,binHigh,height\n10,20,30").width).toBeLessThanOrEqual(
    PHONE_TABLE_WIDTH,
  );
});

it("widens a column for a tiny number between ordinary ones", () => {
  const [xColumn, yColumn] = computeLayout("x,y\n0,0\n1e-25,0.5\n1,1").columns;

  expect(xColumn.width).toBeGreaterThan(yColumn.width);
});

it("makes the rows taller for large text", () => {
  expect(computeLayout("x,y\n1,2", 2).rowHeight).toBeGreaterThan(
    computeLayout("x,y\n1,2").rowHeight,
  );
});

it("widens a column of a large table for an edited value", () => {
  const { content } = buildCsvProject("1,2\n".repeat(6000));
  const { points } = content.series[0];
  const editedPoints = points.with(3000, { ...points[3000], y: -1000 });

  const { byField } = measureCells(content, editedPoints, 6, measureCells(content, points, 6));

  expect(byField).toMatchObject({ x: "1.000000".length, y: "-1000.000000".length });
});
