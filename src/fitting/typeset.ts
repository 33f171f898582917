import generated from "@/fitting/formulas.generated.json";
import type { TypesetMath } from "@/fitting/types";

const UNITS_PER_EM = 1000;

/** The output of `npm run typeset`. Glyphs and rules have their y axis pointing up. */
export interface MathLayout {
  viewBox: number[];
  /** Each is [index into the shared outlines, x, y, scale]. */
  glyphs: number[][];
  /** Fraction bars and overlines. Each is [x, y, width, height]. */
  rules: number[][];
}

function renderLayout(layouts: Partial<Record<string, MathLayout>>, key: string): TypesetMath {
  const layout = layouts[key];
  if (!layout) throw new RangeError(`No typeset layout for "${key}". Run npm run typeset.`);
  const shapes = [
    ...layout.glyphs.map(
      ([outlineIndex, x, y, scale]) =>
        `<path transform="matrix(${scale} 0 0 ${-scale} ${x} ${-y})" d="${generated.outlines[outlineIndex]}"/>`,
    ),
    ...layout.rules.map(
      ([x, y, width, height]) =>
        `<rect x="${x}" y="${-y - height}" width="${width}" height="${height}"/>`,
    ),
  ];
  const [, , width, height] = layout.viewBox;
  return {
    xml: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${layout.viewBox.join(" ")}"><g fill="currentColor">${shapes.join("")}</g></svg>`,
    aspectRatio: width / height,
    heightEm: height / UNITS_PER_EM,
  };
}

export function getTypesetFormula(modelId: string): TypesetMath {
  return renderLayout(generated.formulas, modelId);
}

export function getTypesetSymbol(symbol: string): TypesetMath {
  return renderLayout(generated.symbols, symbol);
}
