import { computeTableLayout } from "@/table/tableLayout";

import { buildCsvProject } from "./tableProjects";

const PHONE_TABLE_WIDTH = 358;

function computeLayout(text: string, fontScale = 1) {
  const { content } = buildCsvProject(text);
  return computeTableLayout(content, content.series[0].points, {
    availableWidth: PHONE_TABLE_WIDTH,
    decimals: 6,
    fontScale,
  });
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
