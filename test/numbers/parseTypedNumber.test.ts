import fc from "fast-check";

import { parseTypedNumber } from "@/numbers/parseTypedNumber";

describe.each([".", ","] as const)("with the device separator %p", (separator) => {
  it.each([
    ["0.2", 0.2],
    [".2", 0.2],
    ["0,2", 0.2],
    ["0,200", 0.2],
    ["2e-1", 0.2],
    [" +7 ", 7],
    ["−5", -5],
    ["－２．５", -2.5],
    ["10^-3", 0.001],
    ["10^(-3)", 0.001],
    ["10⁻³", 0.001],
    ["1×10^-3", 0.001],
    ["-2,5 x 10²", -250],
    ["1,000,000", 1_000_000],
    ["1.000.000", 1_000_000],
    ["1 000 000", 1_000_000],
    ["12,34,567", 1_234_567],
    ["1,234.5", 1234.5],
    ["1.234,5", 1234.5],
    ["1'234.5", 1234.5],
  ])("reads %p as %p", (text, expectedValue) => {
    expect(parseTypedNumber(text, separator)).toEqual({ value: expectedValue, isAmbiguous: false });
  });

  it.each([
    ...["", " ", "-", ".", "5k", "1952/02/29", "1e", "0x10", "Infinity", "NaN"],
    ...["1,2,3", "1 2", "1.5.2", "2^3", "5²", "1e999", "1e-999"],
  ])("rejects %p", (text) => {
    expect(parseTypedNumber(text, separator)).toBeNull();
  });

  it("returns null or a finite value for any text", () => {
    const text = fc.string({ unit: fc.constantFrom(..."0119.,eE+-−^×⁻³() 'k"), maxLength: 12 });
    fc.assert(
      fc.property(text, (typedText) => {
        const typedNumber = parseTypedNumber(typedText, separator);
        expect(typedNumber === null || Number.isFinite(typedNumber.value)).toBe(true);
      }),
      { seed: 3, numRuns: 5000 },
    );
  });
});

it.each([
  ["1,500", ".", 1500],
  ["1,500", ",", 1.5],
  ["1.500", ",", 1500],
] as const)("reads %p with the separator %p as an ambiguous %p", (text, separator, value) => {
  expect(parseTypedNumber(text, separator)).toEqual({ value, isAmbiguous: true });
});

it("reads three decimals after a point as unambiguous where the point is the separator", () => {
  expect(parseTypedNumber("1.500", ".")).toEqual({ value: 1.5, isAmbiguous: false });
});
