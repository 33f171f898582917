import { buildDataset } from "@/csv/read/buildDataset";
import { setColumnRole, setDatasetKind } from "@/csv/read/editMapping";
import { runTaskSync } from "@/tasks/task";

import { importText } from "./importText";

describe("automatic roles", () => {
  it.each([
    ["name,t,v\nA,0,1\nB,1,3", "points", ["Label", "X", "Y"]],
    ["t,a,b,note,unit\n0,1,2,ok,m", "points", ["X", "Y", "Ignore", "Label", "Ignore"]],
    ["Time,Value\n0,1\n1,3", "points", ["X", "Y"]],
    ["id,y,x\n7,1,2\n8,3,4", "points", ["Ignore", "Y", "X"]],
    [",t,v\n0,0.5,1\n1,1.5,3", "points", ["Ignore", "X", "Y"]],
    ["series,t,v\nA,0,1\nB,1,3", "points", ["Series", "X", "Y"]],
    ["t,v,saved\n0,1,2024-03-01", "points", ["X", "Y", "Ignore"]],
    ["label,value\nCoal,1\nGas,3", "slices", ["Label", "Value"]],
    ["region,change\nNorth,3\nSouth,-2", "categories", ["Label", "Value"]],
  ])("maps %p", (text, kind, roles) => {
    expect(importText(text).mapping).toMatchObject({ kind, roles });
  });

  it("uses the row number as X for a single column of numbers", () => {
    expect(importText("mass\n5\n7")).toMatchObject({
      xValues: [1, 2],
      yValues: [5, 7],
      noticeTexts: [expect.stringContaining("row number")],
    });
  });

  it("makes the column names the axis titles", () => {
    expect(importText("Time (h),Value\n0,1").dataset).toMatchObject({
      xTitle: "Time (h)",
      yTitle: "Value",
    });
  });
});

describe("changed roles", () => {
  const { table, mapping } = importText("t,a,b\n0,1,5\n1,n/a,6");

  it("moves a role that only one column can have", () => {
    expect(setColumnRole(mapping, 2, "X").roles).toEqual(["Ignore", "Y", "X"]);
  });

  it("gives each Y column a series with its valid cells", () => {
    const { dataset } = runTaskSync(buildDataset(table, setColumnRole(mapping, 2, "Y")));

    expect(dataset?.series).toMatchObject([
      { name: "a", points: [{ y: 1 }] },
      { name: "b", points: [{ y: 5 }, { y: 6 }] },
    ]);
  });

  it("asks for a Y column when there is none", () => {
    const { problem } = runTaskSync(buildDataset(table, setColumnRole(mapping, 1, "Ignore")));

    expect(problem).toBe("Choose Y for a column of numbers.");
  });

  it("becomes a bar chart with a label and a value", () => {
    expect(setColumnRole(setColumnRole(mapping, 0, "Label"), 1, "Value").kind).toBe("categories");
  });

  it("assigns bin roles for a histogram", () => {
    expect(setDatasetKind(mapping, table, "bins").roles).toEqual(["Bin low", "Bin high", "Y"]);
  });
});

describe("data that a chart type rules out", () => {
  it("refuses a pie with a negative value", () => {
    const { table, mapping } = importText("region,change\nNorth,3\nSouth,-2");

    const { problem } = runTaskSync(buildDataset(table, setDatasetKind(mapping, table, "slices")));

    expect(problem).toContain("negative");
  });

  it("skips a bin whose edges are out of order", () => {
    expect(importText("binLow,binHigh,height\n0,1,5\n2,1,6")).toMatchObject({
      yValues: [5],
      skippedRowCount: 1,
    });
  });

  it("refuses more than 50 series", () => {
    const rows = Array.from({ length: 51 }, (_, index) => `1,2,s${index}`);

    expect(importText(["x,y,series", ...rows].join("\n")).problem).toContain("50 series");
  });
});
