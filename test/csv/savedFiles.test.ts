/** Files as instruments, spreadsheets, R, pandas and Origin save them. */
import { importText } from "./importText";

function createRows(rowCount: number, formatRow: (index: number) => string): string {
  return Array.from({ length: rowCount }, (_, index) => formatRow(index)).join("\n");
}

describe("a comma in every row and no other evidence", () => {
  it("is a decimal comma when it is always followed by 5", () => {
    expect(importText("1,5\n2,5\n3,5").yValues).toEqual([1.5, 2.5, 3.5]);
  });

  it("is a delimiter below a title when the first numbers count up", () => {
    expect(importText("Run 7\n1,2\n2,4\n3,6\n4,8").yValues).toEqual([2, 4, 6, 8]);
  });

  it.each([
    ["12,53\n11,87", "12,53 is read as two numbers"],
    ["mass\n12,53\n11,87", "12,53 is read as one number"],
  ])("says how %p was read", (text, reading) => {
    expect(importText(text).noticeTexts).toContainEqual(expect.stringContaining(reading));
  });

  it("needs no notice below two names", () => {
    expect(importText("x,y\n12,53\n11,87").notices).toEqual([]);
  });
});

describe("pandas and R", () => {
  it.each([
    ["a sorted index", ",t,v\n2,0.5,1\n0,1.5,2\n1,2.5,3"],
    ["a filtered index", '"","t","v"\n"2",0.5,1\n"3",1.5,2\n"7",2.5,3'],
    ["an index that was saved twice", "Unnamed: 0,t,v\n0,0.5,1\n1,1.5,2\n2,2.5,3"],
    ["row numbers without a name", '"t","v"\n"1",0.5,1\n"2",1.5,2\n"3",2.5,3'],
    ["row names between spaces", '"t" "v"\n"Run a" 0.5 1\n"Run b" 1.5 2\n"Run c" 2.5 3'],
  ])("does not take %s for X", (_description, text) => {
    expect(importText(text)).toMatchObject({ xValues: [0.5, 1.5, 2.5], yValues: [1, 2, 3] });
  });

  it("keeps an unnamed column of wavelengths as X", () => {
    expect(importText(",a,b\n400,1,5\n401,2,6").xValues).toEqual([400, 401]);
  });

  it("takes the column numbers above floating-point numbers for a header", () => {
    const text = `0,1\n${createRows(5, (index) => `${index}.0,0.25`)}`;

    expect(importText(text).yValues).toEqual([0.25, 0.25, 0.25, 0.25, 0.25]);
  });

  it("keeps the point (0, 1) of a decay curve", () => {
    const text = createRows(8, (index) => `${index / 10},${Math.exp(-index / 10)}`);

    expect(importText(text).pairs[0]).toEqual([0, 1]);
  });
});

describe("instruments", () => {
  it.each([
    ["Origin's units and comments", "t\tv\ns\tmV\n\tSample A\n0\t1\n1\t3"],
    ["a setting that names a unit", "Operator,Ada\nUnits,mV\nt,v\n0,1\n1,3"],
    ["units in words", "t,v\nKelvin,S/cm\n0,1\n1,3"],
    ["the size of the table", "1024,2\nt,v\n0,1\n1,3"],
    ["the start time", "2024-03-01,12:00:00\nt,v\n0,1\n1,3"],
  ])("finds the header beside %s", (_description, text) => {
    expect(importText(text)).toMatchObject({ names: ["t", "v"], xValues: [0, 1], yValues: [1, 3] });
  });

  it("ignores the settings that an oscilloscope lists beside the data", () => {
    const settings = "Record Length,2500,,-2,0.5\nSample Interval,1e-6,,-1,0.5";
    const { mapping } = importText(`${settings}\n${createRows(30, (index) => `,,,${index},0.5`)}`);

    expect(mapping.roles.slice(3)).toEqual(["X", "Y"]);
  });

  it("gives a second table a series of its own", () => {
    const { dataset } = importText("t,v\n0,1\n1,3\n\nT,p\nK,Pa\n300,1000\n310,1200");

    expect(dataset?.series).toMatchObject([
      { points: [{ y: 1 }, { y: 3 }] },
      { name: "p", points: [{ y: 1000 }, { y: 1200 }] },
    ]);
  });

  it("continues the series below a repeated header", () => {
    expect(importText("t,v\n0,1\nt,v\n1,3").dataset?.series).toHaveLength(1);
  });

  it("skips a row between spaces whose values may have shifted", () => {
    expect(importText("t a b\n1 2 3\n2   4\n3 5 6")).toMatchObject({
      yValues: [2, 5],
      skippedRowCount: 1,
    });
  });

  it.each(["2.5D-06", "2.5*^-6"])("reads the exponent of %s", (cell) => {
    expect(importText(`x,y\n1,${cell}`).yValues).toEqual([2.5e-6]);
  });
});

describe("spreadsheets", () => {
  it.each([
    ["x;y\n1;1.200\n2;980", [1200, 980]],
    ["x\ty\n1\t1.200\n2\t980", [1200, 980]],
    ["x\ty\n1\t1,200\n2\t980", [1200, 980]],
    ["x\ty\n1\t0\n2\t1,125\n3\t2", [0, 1.125, 2]],
    ["x;y\n1;99,875\n2;100", [99.875, 100]],
    ["x,y\n1,1.200\n2,980", [1.2, 980]],
  ])("reads the ambiguous cell of %p by the integers beside it", (text, expectedValues) => {
    expect(importText(text).yValues).toEqual(expectedValues);
  });

  it("reads an amount in parentheses as negative", () => {
    expect(importText('Quarter,Profit\nQ1,"$1,200.00 "\nQ2,($300.00)').yValues).toEqual([
      1200, -300,
    ]);
  });

  it("takes a year above much smaller values for their name", () => {
    expect(importText("Fuel,2020\nCoal,45\nGas,55").names).toEqual(["Fuel", "2020"]);
  });

  it("says that a year above similar values is read as data", () => {
    expect(importText("Rent,2020\nFood,450").noticeTexts).toEqual([
      expect.stringContaining("“Rent, 2020” is read as data"),
    ]);
  });
});

describe("times", () => {
  it.each([
    ["Excel's minutes and seconds across the hour", ["59:58.0", "59:59.0", "00:01.0"], [0, 1, 3]],
    ["durations that count down", ["49:00:00", "24:00:00", "0:00:00"], [0, -25, -49]],
    ["a clock that runs backwards across midnight", ["01:00", "00:00", "23:00"], [0, -1, -2]],
    ["milliseconds after a colon", ["12:00:01:250", "12:00:01:500"], [0, 0.25]],
    ["a.m. and p.m.", ["11:59 a.m.", "12:01 p.m."], [0, 2]],
    ["dates without separators", ["20240131", "20240201"], [0, 1]],
    ["two-digit years first", ["24-03-01", "24-03-02", "24-03-04"], [0, 1, 3]],
    ["yearly dates", ["01/01/21", "01/01/22", "01/01/23"], [0, 365, 730]],
    ["monthly dates with the day first", ["01/11/2023", "01/12/2023", "01/01/2024"], [0, 30, 61]],
  ])("reads %s", (_description, cells, expectedValues) => {
    const text = ["t,v", ...cells.map((cell) => `${cell},1`)].join("\n");

    expect(importText(text).xValues).toEqual(expectedValues);
  });
});
