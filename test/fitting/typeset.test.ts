import { MODELS } from "@/fitting/catalog";
import generated from "@/fitting/formulas.generated.json";
import { getTypesetFormula, getTypesetSymbol } from "@/fitting/typeset";

import { convertOutline } from "../../scripts/typesetting/convertOutline";
import { formatTex, hashTexSources } from "../../scripts/typesetting/formatTex";

it("has generated layouts that are current (npm run typeset)", () => {
  expect(generated.sourceHash).toBe(hashTexSources());
});

it("keeps the generated layouts under 500 KB", () => {
  expect(JSON.stringify(generated).length).toBeLessThan(500_000);
});

it("draws the glyphs of every formula as one path, with no missing outline", () => {
  const paths = MODELS.map(({ id }) => getTypesetFormula(id).glyphPath);

  expect(paths.filter((path) => !/^M[-\d Mmlc]+$/.test(path))).toEqual([]);
});

it("converts an outline to scaled relative commands with y pointing down", () => {
  expect(convertOutline("M10 20L30 20C30 40 20 60 10-20Z", 0.5)).toBe(
    "m5 -10l10 0c0 -10 -5 -20 -10 20",
  );
});

it("gives every parameter symbol the same height", () => {
  const heights = MODELS.flatMap(({ parameters }) =>
    parameters.map(({ symbol }) => getTypesetSymbol(symbol).heightEm),
  );

  expect([...new Set(heights)]).toEqual([1]);
});

it.each([
  ["a - (b + c)", "a - (b + c)"],
  ["-(a + b)/c", "-\\frac{a + b}{c}"],
  ["(a*b)^2", "{(a\\,b)}^{2}"],
  ["x^(a/(b*c))", "{x}^{a/(b\\,c)}"],
  ["c10*2", "c_{10}\\cdot 2"],
  ["cosh(x)^2", "\\operatorname{cosh}^{2}(x)"],
  ["((x - m)/w)^2/2", "\\frac{{(x - m)}^{2}}{2\\,{w}^{2}}"],
])("writes %s in TeX", (formula, expected) => {
  expect(formatTex(formula).replace(/\\mathopen\{\}\\left|\\right|\\mathclose\{\}/g, "")).toBe(
    expected,
  );
});
