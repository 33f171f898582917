import fc from "fast-check";

import type { Dataset, DatasetKind, DatasetPoint } from "@/csv/types";
import { createCsvFileName } from "@/csv/write/fileName";
import { writeCsv, type CsvFormat } from "@/csv/write/writeCsv";
import { formatNumber } from "@/numbers/formatNumber";
import { runTaskSync } from "@/tasks/task";

import { importText } from "./importText";

const DEFAULT_FORMAT: CsvFormat = { delimiter: ",", decimalSeparator: ".", decimals: 6 };

function createPoint(x: number, y: number, label = ""): DatasetPoint {
  return { x, y, label, value: null, bin: null };
}

function createDataset(points: DatasetPoint[], changes: Partial<Dataset> = {}): Dataset {
  return { kind: "points", xTitle: "", yTitle: "", series: [{ name: "A", points }], ...changes };
}

function writeLines(dataset: Dataset, format = DEFAULT_FORMAT): string[] {
  return runTaskSync(writeCsv(dataset, format)).trimEnd().split("\n");
}

describe("writeCsv", () => {
  it("writes a negative number without an apostrophe", () => {
    expect(writeLines(createDataset([createPoint(306.5, -10.07)]))).toEqual([
      "x,y",
      "306.500000,-10.070000",
    ]);
  });

  it("writes a tiny number in scientific notation", () => {
    expect(writeLines(createDataset([createPoint(0, 1.35e-8)]))[1]).toBe("0.000000,1.350000e-8");
  });

  it("writes decimal commas between semicolons", () => {
    const format: CsvFormat = { delimiter: ";", decimalSeparator: ",", decimals: 6 };

    expect(writeLines(createDataset([createPoint(1.5, 2.25)]), format)[1]).toBe(
      "1,500000;2,250000",
    );
  });

  it("rejects a delimiter that equals the decimal separator", () => {
    expect(() =>
      writeLines(createDataset([]), { ...DEFAULT_FORMAT, decimalSeparator: "," }),
    ).toThrow(RangeError);
  });

  it("keeps points with equal x", () => {
    expect(
      writeLines(createDataset([createPoint(1, 2), createPoint(1, 3), createPoint(2, 4)])),
    ).toHaveLength(4);
  });

  it("names the series in every row", () => {
    const point = createPoint(1, 2);
    const series = [
      { name: "A", points: [point, point, point] },
      { name: "B", points: [point, point] },
    ];

    const lines = writeLines(createDataset([], { series }));

    expect(lines.map((line) => line.split(",")[2])).toEqual(["series", "A", "A", "A", "B", "B"]);
  });

  it.each(["=", "+", "-", "−", "@", "\t", "\r"])(
    "escapes a label and a series name that start with %p",
    (prefix) => {
      const series = { name: `${prefix}name`, points: [createPoint(1, 2, `${prefix}label`)] };

      const line = writeLines(createDataset([], { series: [series, series] }))[1];

      expect(line.replace(/"/g, "")).toBe(`1.000000,2.000000,'${prefix}label,'${prefix}name`);
    },
  );

  it("escapes a column name that is a formula", () => {
    expect(writeLines(createDataset([], { xTitle: "=A1", yTitle: "-log p" }))).toEqual([
      "'=A1,'-log p",
    ]);
  });

  it("stops at maxRowCount", () => {
    const dataset = createDataset([createPoint(1, 2), createPoint(3, 4)]);

    expect(runTaskSync(writeCsv(dataset, DEFAULT_FORMAT, 1))).toBe("x,y\n1.000000,2.000000\n");
  });
});

describe("export, then import", () => {
  const text = fc.oneof(
    fc.constantFrom(
      "",
      "Total",
      "2020",
      "1,5",
      "n/a",
      "x",
      "y",
      "Value",
      "Label",
      "series",
      "12:00",
    ),
    fc
      .string({ unit: fc.constantFrom(..."ab1 ,;\t\n\"'=-#()é𝑥"), maxLength: 8 })
      .map((value) => value.trim()),
  );
  const number = fc.oneof(
    fc
      .double({ min: -1e30, max: 1e30, noNaN: true })
      .filter((value) => value === 0 || Math.abs(value) > 1e-300),
    fc.integer({ min: -999_999, max: 999_999 }).map((count) => count / 1000),
  );
  const edge = fc.integer({ min: -9999, max: 9999 });
  const blank = {
    x: fc.constant(0),
    value: fc.constant(null),
    bin: fc.constant(null),
    label: text,
  };
  const pointsByKind: Record<DatasetKind, fc.Arbitrary<DatasetPoint>> = {
    points: fc.record({ ...blank, x: number, y: number, value: fc.option(number, { freq: 2 }) }),
    bins: fc.record({ ...blank, y: number, bin: edge.map((low) => ({ low, high: low + 1.5 })) }),
    categories: fc.record({ ...blank, y: number }),
    slices: fc.record({
      ...blank,
      y: fc.constant(0.25),
      value: fc.integer({ min: 1, max: 1e6 }).map((count) => count / 8),
    }),
  };
  const format = fc
    .record({
      delimiter: fc.constantFrom(",", ";", "\t"),
      decimalSeparator: fc.constantFrom(".", ","),
      decimals: fc.integer({ min: 1, max: 12 }),
    })
    .filter(({ delimiter, decimalSeparator }) => delimiter !== decimalSeparator);

  /** The fields that the dataset's kind exports, to the exported decimals. */
  function summarizeDataset({ kind, series }: Dataset, decimals: number) {
    const roundValue = (value?: number | null) =>
      typeof value === "number" ? Number(formatNumber(value, decimals)) + 0 : null;
    return series.map(({ name, points }) => ({
      kind,
      name: series.length > 1 ? name : "",
      points: points.map(({ x, y, label, value, bin }) => ({
        label,
        numbers: [
          kind === "points" ? x : null,
          kind === "slices" ? null : y,
          value,
          bin?.low,
          bin?.high,
        ].map(roundValue),
      })),
    }));
  }

  it.each(["points", "bins", "categories", "slices"] as const)("returns the same %s", (kind) => {
    const series = fc.uniqueArray(
      fc.record({
        name: text.filter(Boolean),
        points: fc.array(pointsByKind[kind], { minLength: 1, maxLength: 5 }),
      }),
      { minLength: 1, maxLength: kind === "slices" ? 1 : 3, selector: ({ name }) => name },
    );
    const dataset = fc.record({ kind: fc.constant(kind), xTitle: text, yTitle: text, series });

    fc.assert(
      fc.property(dataset, format, (exported, csvFormat) => {
        const imported = importText(runTaskSync(writeCsv(exported, csvFormat))).dataset;
        expect(imported && summarizeDataset(imported, csvFormat.decimals)).toEqual(
          summarizeDataset(exported, csvFormat.decimals),
        );
      }),
      { seed: 5, numRuns: 500 },
    );
  });

  it.each(["points", "bins", "categories", "slices"] as const)(
    "returns the axis titles of %s",
    (kind) => {
      const titles = { xTitle: "Size (µm)", yTitle: "Count" };
      const point = { ...createPoint(1, 1, "A"), value: 1, bin: { low: 0, high: 2 } };

      const csvText = runTaskSync(
        writeCsv(createDataset([point], { kind, ...titles }), DEFAULT_FORMAT),
      );

      expect(importText(csvText).dataset).toMatchObject(titles);
    },
  );
});

describe("createCsvFileName", () => {
  it.each([
    ["Yeast growth, fig. 2", "Wild type", "Yeast growth, fig. 2 - Wild type.csv"],
    ["../a/b:c*?", "", "a b c.csv"],
    ["50% #1\n", "", "50 1.csv"],
    ["...", "", "Data.csv"],
    ["CON", "", "_CON.csv"],
  ])("turns %p and %p into %p", (projectName, detail, expectedName) => {
    expect(createCsvFileName(projectName, detail)).toBe(expectedName);
  });

  it("stays within 255 bytes", () => {
    expect(
      Buffer.byteLength(createCsvFileName("𝑥".repeat(80), "𝑦".repeat(80))),
    ).toBeLessThanOrEqual(255);
  });
});
