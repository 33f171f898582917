import fc from "fast-check";

import { formatEditableNumber, formatNumber, formatSignificant } from "@/numbers/formatNumber";
import { parseTypedNumber } from "@/numbers/parseTypedNumber";

const finiteDouble = fc.double({ noNaN: true, noDefaultInfinity: true });

describe("formatNumber", () => {
  it.each([
    [5, 6, "5.000000"],
    [-10.07, 6, "-10.070000"],
    [-0, 2, "0.00"],
    [0.001, 6, "0.001000"],
    [1.35e-8, 6, "1.350000e-8"],
    [0.004, 2, "4.00e-3"],
    [-0.04, 1, "-4.0e-2"],
    [-123_456.789, 12, "-123456.789000000000"],
    [1_700_000_000_000.1, 6, "1700000000000.100000"],
    [1e15, 1, "1.0e+15"],
  ])("formats %p with %p decimals as %p", (value, decimals, expectedText) => {
    expect(formatNumber(value, decimals)).toBe(expectedText);
  });

  it("never formats a nonzero value as zero", () => {
    fc.assert(
      fc.property(finiteDouble, fc.integer({ min: 1, max: 12 }), (value, decimals) => {
        expect(Number(formatNumber(value, decimals)) === 0).toBe(value === 0);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe("formatSignificant", () => {
  it.each([
    [0, 6, "0"],
    [0.1 + 0.2, 6, "0.3"],
    [1234.5678, 3, "1230"],
    [999_999.9, 4, "1e6"],
    [-1.35e-8, 6, "-1.35e-8"],
  ])("formats %p with %p digits as %p", (value, digitCount, expectedText) => {
    expect(formatSignificant(value, digitCount)).toBe(expectedText);
  });
});

describe("formatEditableNumber", () => {
  it.each([".", ","] as const)("round-trips any double with the separator %p", (separator) => {
    const thousandths = fc.integer({ min: -99_999, max: 99_999 }).map((count) => count / 1000);
    fc.assert(
      fc.property(fc.oneof(finiteDouble, thousandths), (value) => {
        const text = formatEditableNumber(value, separator);
        expect(parseTypedNumber(text, separator)?.value).toBe(value + 0);
      }),
      { seed: 2, numRuns: 2000 },
    );
  });
});
