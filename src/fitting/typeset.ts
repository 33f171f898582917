import generated from "@/fitting/formulas.generated.json";
import type { TypesetMath } from "@/fitting/types";

const UNITS_PER_EM = 1000;

/** The output of `npm run typeset`. The shared outlines are relative path data. */
export interface MathLayout {
  viewBox: number[];
  /** Each is [index into the shared outlines, x, y]. */
  glyphs: number[][];
  /** Fraction bars and overlines. Each is [x, y, width, height]. */
  rules: number[][];
}

function renderLayout(layouts: Partial<Record<string, MathLayout>>, key: string): TypesetMath {
  const layout = layouts[key];
  if (!layout) throw new RangeError(`No typeset layout for "${key}". Run npm run typeset.`);
  const [, , width, height] = layout.viewBox;
  return {
    viewBox: layout.viewBox.join(" "),
    glyphPath: layout.glyphs
      .map(([outlineIndex, x, y]) => `M${x} ${y}${generated.outlines[outlineIndex]}`)
      .join(""),
    rulePath: layout.rules
      .map(([x, y, ruleWidth, ruleHeight]) => `M${x} ${y}h${ruleWidth}v${ruleHeight}H${x}z`)
      .join(""),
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
