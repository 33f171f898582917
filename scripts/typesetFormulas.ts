/**
 * Typesets every model's formula and parameter symbol with MathJax, and writes their layouts and
 * one shared table of glyph outlines. Usage: npm run typeset
 */
import { writeFileSync } from "node:fs";
import path from "node:path";

import "@mathjax/src/js/input/tex/ams/AmsConfiguration.js";
import "@mathjax/src/js/input/tex/base/BaseConfiguration.js";
import type { LiteElement } from "@mathjax/src/js/adaptors/lite/Element.js";
import { liteAdaptor } from "@mathjax/src/js/adaptors/liteAdaptor.js";
import { RegisterHTMLHandler } from "@mathjax/src/js/handlers/html.js";
import { TeX } from "@mathjax/src/js/input/tex.js";
import { mathjax } from "@mathjax/src/js/mathjax.js";
import { SVG } from "@mathjax/src/js/output/svg.js";

import type { MathLayout } from "@/fitting/typeset";

import { convertOutline } from "./typesetting/convertOutline";
import { hashTexSources, listTexSources } from "./typesetting/formatTex";

const OUTPUT_PATH = path.join(__dirname, "../src/fitting/formulas.generated.json");
/** The top and bottom that every symbol is given, so that all share one baseline and size. */
const SYMBOL_EXTENT = { top: -750, height: 1000 };

interface Placement {
  x: number;
  y: number;
  scale: number;
}

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);
const mathDocument = mathjax.document("", {
  InputJax: new TeX({
    packages: ["base", "ams"],
    formatError: (_input: unknown, error: Error) => {
      throw error;
    },
  }),
  OutputJax: new SVG({ fontCache: "none" }),
});
const outlines: string[] = [];

function applyTransform(parent: Placement, transform: string): Placement {
  const placement = { ...parent };
  for (const [, name, argumentText] of transform.matchAll(/(\w+)\(([^)]*)\)/g)) {
    const [first, second = 0] = argumentText.split(/[ ,]+/).map(Number);
    if (name === "translate") {
      placement.x += placement.scale * first;
      placement.y += placement.scale * second;
    } else {
      placement.scale *= first;
    }
  }
  return placement;
}

/** Adds the glyphs and rules below `element` to `layout`. MathJax has its y axis pointing up. */
function flattenElement(element: LiteElement, parent: Placement, layout: MathLayout): void {
  const { attributes, kind } = element;
  const placement = applyTransform(parent, attributes.transform ?? "");
  const { x, y, scale } = placement;
  if (kind === "g") {
    for (const child of element.children) flattenElement(child as LiteElement, placement, layout);
  } else if (kind === "path") {
    if (!attributes.d) return;
    const outline = convertOutline(attributes.d, scale);
    if (!outlines.includes(outline)) outlines.push(outline);
    layout.glyphs.push([outlines.indexOf(outline), Math.round(x), Math.round(-y)]);
  } else if (kind === "rect") {
    const [left, bottom, width, height] = ["x", "y", "width", "height"].map(
      (name) => scale * Number(attributes[name] ?? 0),
    );
    layout.rules.push([x + left, -(y + bottom + height), width, height].map(Math.round));
  } else {
    throw new Error(`Unsupported SVG element <${kind}>`);
  }
}

function layOutTex(tex: string): MathLayout {
  const svg = adaptor.firstChild(mathDocument.convert(tex, { display: true })) as LiteElement;
  const viewBox = adaptor.getAttribute(svg, "viewBox").split(" ").map(Number).map(Math.round);
  const layout: MathLayout = { viewBox, glyphs: [], rules: [] };
  flattenElement(adaptor.firstChild(svg) as LiteElement, { x: 0, y: 0, scale: 1 }, layout);
  return layout;
}

function layOutSymbol(tex: string): MathLayout {
  const layout = layOutTex(tex);
  const [left, , width] = layout.viewBox;
  return { ...layout, viewBox: [left, SYMBOL_EXTENT.top, width, SYMBOL_EXTENT.height] };
}

/** Writes one entry a line, so that a change to one model is a change to one line. */
function formatEntries(sources: Record<string, string>, layOut: (tex: string) => MathLayout) {
  const lines = Object.entries(sources).map(
    ([key, tex]) => `"${key}":${JSON.stringify(layOut(tex))}`,
  );
  return `{\n${lines.join(",\n")}\n}`;
}

const { formulas, symbols } = listTexSources();
const fields = [
  `"sourceHash":"${hashTexSources()}"`,
  `"formulas":${formatEntries(formulas, layOutTex)}`,
  `"symbols":${formatEntries(symbols, layOutSymbol)}`,
  `"outlines":${JSON.stringify(outlines, null, 1)}`,
];
writeFileSync(OUTPUT_PATH, `{\n${fields.join(",\n")}\n}\n`);
