import { readTable } from "@/csv/read/readTable";
import { runTaskSync } from "@/tasks/task";

import { importText } from "./importText";

describe("delimiter", () => {
  it("splits at semicolons between decimal commas", () => {
    const { pairs, table } = importText("1,5;2,5\n2,5;3,5\n3,5;4,5");

    expect(pairs.flat()).toEqual([1.5, 2.5, 2.5, 3.5, 3.5, 4.5]);
    expect(table.hasHeader).toBe(false);
  });

  it.each([
    ["semicolons and a final line end", "x;y\n1;2\n3;4\n"],
    ["commas without a header", "1,2\n3,4"],
    ["tabs", "x\ty\n1\t2\n3\t4"],
    ["runs of spaces under a NumPy header", "# x y\n  1.0   2.0\n  3.0   4.0"],
    ["semicolons below names with commas", "Time, s;Speed, m/s\n1;2\n3;4"],
    ["commas beside quoted semicolons", 'x,y,label\n1,2,"a;12345;b"\n3,4,"c;67890;d"'],
  ])("detects %s", (_description, text) => {
    expect(importText(text).pairs.flat()).toEqual([1, 2, 3, 4]);
  });

  it.each([
    ["a header", "mass\n1,5\n2,25", [1.5, 2.25]],
    ["a whole number", "1,5\n2\n3,5", [1.5, 2, 3.5]],
    ["a leading zero", "1,05\n2,5", [1.05, 2.5]],
    ["spaces between thousands", "count\n1 200\n2 300", [1200, 2300]],
  ])("recognizes a single column of numbers by %s", (_description, text, expectedValues) => {
    expect(importText(text).yValues).toEqual(expectedValues);
  });

  it("uses the chosen delimiter", () => {
    const table = runTaskSync(readTable("1,5\n2,5", { delimiter: ";" }));

    expect(table.rows).toEqual([["1,5"], ["2,5"]]);
  });
});

describe("header", () => {
  it.each([
    ["title rows", "Run 7\nOperator A\nt;v\n0;1\n1;3", 2],
    ["a setting and a unit row", "Format,1\nt,v\ns,m/s\n0,1\n1,3", 2],
    ["a padded title", "Run 7,\n,\nt,v\n0,1\n1,3", 1],
    ["metadata in words", "Operator,Ada\nt,v\n0,1\n1,3", 1],
    ["more settings than data", "Rate,10\nGain,2\nOffset,0\nt,v\n0,1\n1,3", 3],
    ["comments", "# Logger 2, serial 7\nt,v\n0,1\n1,3", 1],
  ])("is found below %s", (_description, text, skippedRowCount) => {
    expect(importText(text)).toMatchObject({
      names: ["t", "v"],
      mapping: { roles: ["X", "Y"] },
      xValues: [0, 1],
      yValues: [1, 3],
      skippedRowCount,
    });
  });

  it("tells the user about the rows above the data", () => {
    expect(importText("Format,1\nt,v\ns,m/s\n0,1\n1,3").noticeTexts).toEqual([
      "2 rows above the data will be skipped.",
    ]);
  });

  it("is found below settings that resemble the labelled values", () => {
    expect(
      importText("Year,2024\nfuel,share\nCoal,1\nGas,3").points.map(({ label }) => label),
    ).toEqual(["Coal", "Gas"]);
  });

  it.each([
    ["names mixed with numbers", "time,10,20\n0,1,5\n1,3,6", ["time", "10", "20"]],
    ["years", "Country,2020,2021\nChad,0,1\nPeru,1,3", ["Country", "2020", "2021"]],
    ["pandas column numbers", ",0,1\n0,0,1\n1,1,3", ["", "0", "1"]],
    ["R names without one for the row names", 'x\ty\n"1"\t0\t1\n"2"\t1\t3', ["", "x", "y"]],
  ])("can be %s", (_description, text, names) => {
    expect(importText(text)).toMatchObject({ names, xValues: [0, 1], yValues: [1, 3] });
  });

  it("keeps a first data row with an invalid cell in the data", () => {
    expect(importText("t,v\nabout 0,1\n1,3\n2,4")).toMatchObject({
      names: ["t", "v"],
      noticeTexts: ["1 row will be skipped: X isn’t a number."],
    });
  });

  it.each(["n/a", "#DIV/0!", "<0.5"])("is not a first labelled row whose value is %p", (cell) => {
    expect(importText(`fuel,share\nCoal,${cell}\nGas,3`).names).toEqual(["fuel", "share"]);
  });

  it("is not a first row of numbers that has one invalid cell", () => {
    expect(importText("1,2,failed\n2,3,0.1\n3,4,0.2").xValues).toEqual([1, 2, 3]);
  });

  it("is not a setting above an instrument's marker line", () => {
    const text = "TITLE,Blank\nXUNITS,nm\nNPOINTS,2\nXYDATA\n400,0.1\n401,0.2";

    expect(importText(text)).toMatchObject({
      names: ["", ""],
      xValues: [400, 401],
      skippedRowCount: 4,
    });
  });

  it("keeps a unit with its name between spaces", () => {
    expect(importText("% Wavelength (nm) Abs\n400 0.1").names).toEqual(["Wavelength (nm)", "Abs"]);
  });

  it("takes the first row when the user turns it on", () => {
    const table = runTaskSync(readTable("1,2\n3,4", { hasHeader: true }));

    expect(table).toMatchObject({ columns: [{ name: "1" }, { name: "2" }], rows: [["3", "4"]] });
  });

  it("becomes a data row when the user turns it off", () => {
    const table = runTaskSync(readTable("x,y\n3,4", { hasHeader: false }));

    expect(table.rows[0]).toEqual(["x", "y"]);
  });
});

describe("ways of saving the same table", () => {
  const cleanText = "name;t;v\nA;0.5;1\nB;1;3\n";

  it.each([
    ["a BOM", `\uFEFF${cleanText}`],
    ["CR line ends", cleanText.replace(/\n/g, "\r")],
    ["CRLF line ends", cleanText.replace(/\n/g, "\r\n")],
    ["mixed line ends", cleanText.replace("\n", "\r\n")],
    ["blank rows", `\n${cleanText.replace(/\n/g, "\n \n;;\n")}`],
    ["spaces around cells", cleanText.replace(/;/g, " ; ")],
    ["a trailing delimiter", cleanText.replace(/\n/g, ";\n")],
    ["a sep= line", `sep=;\n${cleanText}`],
    ["quotes", cleanText.replace(/[^;\n]+/g, '"$&"')],
    ["quotes after spaces", cleanText.replace(/[^;\n]+/g, ' "$&"')],
  ])("gives the same result with %s", (_description, text) => {
    const { names, mapping, dataset, notices } = importText(cleanText);

    expect(importText(text)).toMatchObject({ names, mapping, dataset, notices });
  });

  it("keeps quoted line breaks and multibyte text whole across chunks", () => {
    const label = "é€\n𝑥\n,y";
    const rows = Array.from({ length: 8000 }, (_, index) => `${index},1,"${label}"`);

    const { points } = importText(["x,y,label", ...rows].join("\n").replace(/\n/g, "\r\n"));

    expect(points.filter((point) => point.label === label)).toHaveLength(8000);
  });

  it("reads a file over 1 MB in which most line ends are inside quotes", () => {
    const label = `${"a\n".repeat(60)}b`;

    const { points } = importText(`x,y,label\n${`1,2,"${label}"\n`.repeat(10_000)}`);

    expect(points.filter((point) => point.label === label)).toHaveLength(10_000);
  });

  it("keeps an unnamed last column that has only missing-value markers", () => {
    expect(importText("x,y,\n1,2,n/a\n3,4,n/a").xValues).toEqual([1, 3]);
  });
});
