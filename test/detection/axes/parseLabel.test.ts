import fc from "fast-check";

import { parseLabel, parseModifier } from "@/detection/axes/labels/parseLabel";

describe("parseLabel", () => {
  it.each([
    ["-0.25", -0.25],
    ["0,5", 0.5],
    [".5", 0.5],
    ["-0", 0],
    ["1,250,000", 1_250_000],
    ["1,250.5", 1250.5],
    ["40%", 40],
    ["1e-08", 1e-8],
    ["2.5e+06", 2.5e6],
    ["10⁻³", 0.001],
    ["3×10²", 300],
    ["2⁵", 32],
  ])("parses %s", (text, expected) => {
    expect(parseLabel(text)).toBe(expected);
  });

  it.each(["", "-", "05", "5?", "1.", "1.2.3", "2020-01", "1e", "1e999", "10⁻", "5³"])(
    "returns null for '%s'",
    (text) => {
      expect(parseLabel(text)).toBeNull();
    },
  );

  it("takes one separator before three digits in the given role", () => {
    expect([parseLabel("1,500", "decimal"), parseLabel("1,500", "grouping")]).toEqual([1.5, 1500]);
  });

  it("inverts the exponential notation of any number", () => {
    const numbers = fc
      .double({ noNaN: true, noDefaultInfinity: true })
      .filter((value) => value !== 0);

    fc.assert(
      fc.property(numbers, (value) => parseLabel(value.toExponential()) === value),
      { seed: 1 },
    );
  });

  it("inverts the digit grouping of any integer", () => {
    fc.assert(
      fc.property(
        fc.integer(),
        (value) => parseLabel(value.toLocaleString("en-US"), "grouping") === value,
      ),
      { seed: 1 },
    );
  });
});

describe("parseModifier", () => {
  it("rejects a power of ten after a dash, which may be a multiplication dot or a tick", () => {
    expect(parseModifier("-10⁴")).toBeNull();
  });

  it.each([
    ["1e6", { factor: 1e6, offset: 0 }],
    ["×10⁻³", { factor: 0.001, offset: 0 }],
    ["+2.5e3", { factor: 1, offset: 2500 }],
    ["1e-5+2", { factor: 1e-5, offset: 2 }],
  ])("parses %s", (text, expected) => {
    expect(parseModifier(text)).toEqual(expected);
  });

  it.each(["", "167", "2e6", "×10", "+"])("returns null for '%s'", (text) => {
    expect(parseModifier(text)).toBeNull();
  });
});
