import fc from "fast-check";

import { importCsv } from "@/csv/read/importCsv";
import { CsvRefusalError, MAX_BYTE_COUNT, MAX_ROW_COUNT } from "@/csv/read/refusal";

import { importText } from "./importText";

const sampleText = "température,y\n1,2\n3,4\n";

it.each([
  ["Windows-1252", Buffer.from(sampleText, "latin1"), "notUtf8"],
  ["UTF-16 with a BOM", Buffer.from(`\uFEFF${sampleText}`, "utf16le"), "notUtf8"],
  ["UTF-16 without a BOM", Buffer.from("x,y\n1,2\n", "utf16le"), "notUtf8"],
  ["an xlsx workbook", Buffer.from("PK\x03\x04\x14\x00"), "workbook"],
  ["an xls workbook", Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0xa1]), "workbook"],
  ["an empty file", Buffer.from(""), "empty"],
  ["only blank lines", Buffer.from("\uFEFF \r\n,,\r\n"), "empty"],
  ["only a header", Buffer.from("x,y\n"), "noNumbers"],
  ["over 20 MB", Buffer.alloc(MAX_BYTE_COUNT + 1, "1"), "tooLarge"],
  ["over 100,000 rows", Buffer.from("1,2\n".repeat(MAX_ROW_COUNT + 1)), "tooManyRows"],
  ["20 MB of line ends", Buffer.alloc(MAX_BYTE_COUNT, "\n"), "tooManyRows"],
  ["over 1,000 columns", Buffer.from(`${"1.5,".repeat(1001)}\n`.repeat(2)), "tooManyColumns"],
  ["one endless line", Buffer.alloc(3_000_000, "1,"), "tooManyColumns"],
])("refuses %s", (_description, bytes, code) => {
  expect(() => importCsv(bytes)).toThrow(expect.objectContaining({ code }));
});

it("accepts 100,000 rows below a header", () => {
  expect(importText(`x,y\n${"1,2\n".repeat(MAX_ROW_COUNT)}`).importedRowCount).toBe(MAX_ROW_COUNT);
});

it("accepts the blank rows of a whole spreadsheet below the data", () => {
  expect(importText(`x,y\n1,2\n${",\n".repeat(1_048_574)}`).pairs).toEqual([[1, 2]]);
});

it("names the line of a quote that is never closed", () => {
  expect(() => importText('x,y,label\n1,2,a\n3,4,"b\n5,6,c\n')).toThrow(
    expect.objectContaining({ title: "A quotation mark has no partner on line 3" }),
  );
});

describe("fuzzing", () => {
  /** Returns null after a refusal, and rethrows any other error. */
  function importOrRefuse(bytes: Uint8Array) {
    try {
      return importCsv(bytes);
    } catch (error) {
      if (error instanceof CsvRefusalError) return null;
      throw error;
    }
  }

  const token = fc.constantFrom(
    ...[",", ",", ";", "\t", " ", "\n", "\n", "\r", '"', "'", "-", ".", "#", "%", "\0", "é"],
    ...["0", "1", "25", "1,500", "1e308", "-1e308", "n/a", "x", "y", "Total", "sep=;"],
    ...["2024-03-01", "1/2/24", "12:00", "label", "series", "binLow", "binHigh", "sharePercent"],
  );
  const fileBytes = fc.oneof(
    { arbitrary: fc.uint8Array({ maxLength: 40 }), weight: 1 },
    {
      arbitrary: fc
        .array(token, { maxLength: 40, size: "max" })
        .map((tokens) => Buffer.from(tokens.join(""))),
      weight: 9,
    },
  );

  it("gives a refusal, a problem or finite points for any bytes", () => {
    fc.assert(
      fc.property(fileBytes, (bytes) => {
        const result = importOrRefuse(bytes)?.result;
        if (!result) return;
        const points = result.dataset?.series.flatMap((series) => series.points) ?? [];
        expect(points.length === 0).toBe(result.problem !== null);
        expect(points.every(({ x, y }) => Number.isFinite(x) && Number.isFinite(y))).toBe(true);
      }),
      { seed: 4, numRuns: 4000 },
    );
  });
});
