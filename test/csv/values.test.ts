import { buildDataset } from "@/csv/read/buildDataset";
import type { CsvMapping } from "@/csv/types";
import { runTaskSync } from "@/tasks/task";

import { importText } from "./importText";

function importPoints(text: string, changes: Partial<CsvMapping>) {
  const { table, mapping } = importText(text);
  return runTaskSync(buildDataset(table, { ...mapping, ...changes })).dataset?.series[0].points;
}

describe("invalid cells", () => {
  it.each(["n/a", "", "NaN", "#DIV/0!", "Infinity", "<0.1", "5 mm", "(2.5)"])(
    "skips and counts the row of %p",
    (cell) => {
      expect(importText(`x,y\n1,2\n2,${cell}\n3,4`)).toMatchObject({
        yValues: [2, 4],
        skippedRowCount: 1,
        noticeTexts: ["1 row will be skipped: Y isn’t a number."],
      });
    },
  );

  it("keeps a column numeric when most cells are one marker", () => {
    expect(importText("x,y,z\n1,ND,1\n2,ND,2\n3,ND,3\n4,5,4\n5,6,5").yValues).toEqual([5, 6]);
  });

  it("marks the cell for the preview", () => {
    expect(importText("x,y\n1,2\n2,n/a\n3,4").invalidRowIndexes.get(1)).toEqual([1]);
  });

  it("locates a skipped row beyond the preview", () => {
    expect(importText(`x,y\n${"1,2\n".repeat(30)}1,?`).noticeTexts[0]).toContain(
      "data row 31: “1,?”",
    );
  });

  it("skips a row that an unquoted thousands comma splits", () => {
    expect(importText("x,y\n1,950\n2,1,250\n3,990")).toMatchObject({
      yValues: [950, 990],
      skippedRowCount: 1,
    });
  });

  it("imports nothing when decimal commas split every row", () => {
    expect(importText("x,y\n1,5,2,5\n2,5,3,5").dataset).toBeNull();
  });
});

describe("summary rows", () => {
  const text = "fuel,share\nCoal,1\nGas,3\nTotal,4";

  it("skips a total", () => {
    expect(importText(text)).toMatchObject({ yValues: [0.25, 0.75], skippedRowCount: 1 });
  });

  it("keeps a total when the user asks", () => {
    expect(importPoints(text, { skipsSummaryRows: false })).toHaveLength(3);
  });
});

describe("decimal separator", () => {
  it.each([
    ["points between thousands", "x;y\n1;1.234,5\n2;2,5", [1234.5, 2.5]],
    ["commas between thousands", 'x,y\n1,"1,234.5"\n2,2.5', [1234.5, 2.5]],
    ["no-break spaces between thousands", "x;y\n1;1\u00A0234,5\n2;2,5", [1234.5, 2.5]],
    ["an ambiguous cell beside a clear one", "x;y\n1;1.234\n2;2,5", [1234, 2.5]],
    ["a notation unlike its neighbour's", "x;y\n0.5;1,500\n1.5;2,5", [1.5, 2.5]],
    ["percent and currency signs", 'x,y\n1,45%\n2,"-$1,200.50"', [45, -1200.5]],
    ["typeset minus signs", "x,y\n1,−5\n2,1e−3", [-5, 0.001]],
  ])("reads a column with %s", (_description, text, yValues) => {
    expect(importText(text)).toMatchObject({ yValues, noticeTexts: [] });
  });

  it("finds the deciding cell far below the preview", () => {
    expect(importText(`x;y\n${"1;1.500\n".repeat(2000)}2;2,5`).yValues[0]).toBe(1500);
  });

  it.each([
    ["x;y\n1;1,500\n2;2,250", "1,500 is read as 1.5"],
    ['x,y\n1,"1,500"\n2,"2,250"', "1,500 is read as 1500"],
    ["x;y\n0,5;1.500\n1,5;2.250", "1.500 is read as 1500"],
    ["x;y\n1;4.000\n2;6,125", "4.000 is read as 4000"],
    ["x\ty\n1\t1,500\n2\t950", "1,500 is read as 1500"],
    ["x\ty\n1\t1,500\n2\t2,250", "1,500 is read as 1.5"],
  ])("says how it read the ambiguous column of %p", (text, reading) => {
    expect(importText(text).noticeTexts).toEqual([expect.stringContaining(`${reading}.`)]);
  });

  it("follows the user's choice", () => {
    expect(importPoints("x;y\n1;1,500", { decimalSeparator: "." })?.[0].y).toBe(1500);
  });
});

describe("dates and times", () => {
  it.each([
    [["2024-02-28", "2024-03-01"], 2, "days"],
    [["12:00:01", "12:00:31"], 30, "seconds"],
    [["12:00:01.1", "12:00:01.3"], 0.2, "seconds"],
    [["23:59:50", "00:00:10"], 20, "seconds"],
    [["11:30 AM", "1:15 PM"], 105, "minutes"],
    [["00:59.5", "01:01.0"], 1.5, "seconds"],
    [["2024-03-31T01:00:00+01:00", "2024-03-31T04:00:00+02:00"], 2, "hours"],
    [["2024-03-02", "2024-03-01"], -1, "days"],
    [["2024-01", "2024-02"], 31, "days"],
    [["01/02/2024", "13/02/2024"], 12, "days"],
    [["2/1/24 9:00", "2/13/24 9:00"], 12, "days"],
    [["01.02.2024", "01.03.2024"], 29, "days"],
    [["31 Jan 2024", "2-Feb-24"], 2, "days"],
    [["January 31, 2024", "Feb 2, 2024"], 2, "days"],
  ])("reads %p as %p %s since the first row", ([first, second], elapsed, unit) => {
    expect(importText(`t,v\n"${first}",5\n"${second}",6`)).toMatchObject({
      xValues: [0, elapsed],
      dataset: { xTitle: `t (${unit} since ${first})` },
    });
  });

  it("joins a date column and a clock column", () => {
    const text = "date,time,v\n2024-03-01,23:00:00,5\n2024-03-02,01:00:00,6";

    expect(importText(text).xValues).toEqual([0, 2]);
  });

  it("skips a date that does not exist", () => {
    expect(importText("t,v\n2023-02-28,1\n2023-02-29,2\n2023-03-01,3").xValues).toEqual([0, 1]);
  });

  it("says how it read dates that fit either order", () => {
    expect(importText("t,v\n01/02/2024,5\n01/03/2024,6").noticeTexts[0]).toContain("month first");
  });

  it("follows the user's date order", () => {
    expect(importPoints("t,v\n01/02/2024,5\n01/03/2024,6", { dateOrder: "dayFirst" })?.[1].x).toBe(
      29,
    );
  });
});
