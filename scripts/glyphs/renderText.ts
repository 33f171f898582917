/** Lays out a line of text and rasterizes its outlines with anti-aliasing. */
import { SUPERSCRIPT_DIGITS } from "@/detection/glyphs/alphabet";
import type { PixelRectangle } from "@/detection/types";
import type { Pixel } from "@/geometry/types";

import type { Contour, OutlineFont } from "./outlineFont";

const SCANLINES_PER_ROW = 4;
const SUPERSCRIPTS = `${SUPERSCRIPT_DIGITS}⁻`;
const SUPERSCRIPT_BASES = "0123456789-";

/** Lengths are in digit heights. */
export interface TextStyle {
  readonly letterSpacing: number;
  /** Extra space on each side of a sign, as mathematical typesetting adds. */
  readonly operatorSpacing: number;
  readonly superscriptScale: number;
  readonly superscriptRise: number;
  /** The character that is drawn for `-`. */
  readonly minusSign: string;
}

export const PLAIN_TEXT_STYLE: TextStyle = {
  letterSpacing: 0,
  operatorSpacing: 0,
  superscriptScale: 0.7,
  superscriptRise: 0.55,
  minusSign: "−",
};

/** The ink coverage of each pixel, from 0 to 1. */
export interface Coverage {
  readonly width: number;
  readonly height: number;
  readonly data: Float32Array;
}

export function transformContours(
  contours: readonly Contour[],
  transformPoint: (point: Pixel) => Pixel,
): Contour[] {
  return contours.map((contour) => contour.map(transformPoint));
}

/** Returns the contours of `text` in digit heights, starting at the origin on the baseline. */
export function layOutText(font: OutlineFont, text: string, style: TextStyle): Contour[] {
  const contours: Contour[] = [];
  let cursor = 0;
  for (const symbol of text) {
    const isSuperscript = SUPERSCRIPTS.includes(symbol);
    const base = isSuperscript ? SUPERSCRIPT_BASES[SUPERSCRIPTS.indexOf(symbol)] : symbol;
    const outline = (base === "-" ? font(style.minusSign) : null) ?? font(base);
    if (!outline) return [];
    const scale = isSuperscript ? style.superscriptScale : 1;
    const rise = isSuperscript ? style.superscriptRise : 0;
    const padding = "-+×".includes(base) ? style.operatorSpacing * scale : 0;
    const left = cursor + padding;
    contours.push(
      ...transformContours(outline.contours, ({ px, py }) => ({
        px: left + px * scale,
        py: py * scale - rise,
      })),
    );
    cursor = left + (outline.advance + style.letterSpacing) * scale + padding;
  }
  return contours;
}

export function measureContours(contours: readonly Contour[]): PixelRectangle {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const contour of contours) {
    for (const { px, py } of contour) {
      bounds.left = Math.min(bounds.left, px);
      bounds.top = Math.min(bounds.top, py);
      bounds.right = Math.max(bounds.right, px);
      bounds.bottom = Math.max(bounds.bottom, py);
    }
  }
  return bounds;
}

/** Adds the change of winding number that the edge causes where it crosses each scanline. */
function accumulateEdge({ width, data }: Coverage, start: Pixel, end: Pixel): void {
  const winding = Math.sign(end.py - start.py) / SCANLINES_PER_ROW;
  const firstLine = Math.ceil(Math.min(start.py, end.py) * SCANLINES_PER_ROW - 0.5);
  const endLine = Math.ceil(Math.max(start.py, end.py) * SCANLINES_PER_ROW - 0.5);
  for (let line = firstLine; line < endLine; line++) {
    const py = (line + 0.5) / SCANLINES_PER_ROW;
    const px = start.px + ((py - start.py) / (end.py - start.py)) * (end.px - start.px);
    const index = Math.floor(py) * width + Math.floor(px);
    data[index] += winding * (1 - (px % 1));
    data[index + 1] += winding * (px % 1);
  }
}

/** `contours` are in pixels, and lie at least one pixel inside `width` × `height`. */
export function rasterizeContours(
  contours: readonly Contour[],
  width: number,
  height: number,
): Coverage {
  const coverage = { width, height, data: new Float32Array(width * height) };
  for (const contour of contours) {
    contour.forEach((point, index) =>
      accumulateEdge(coverage, point, contour[(index + 1) % contour.length]),
    );
  }
  let winding = 0;
  for (let index = 0; index < coverage.data.length; index++) {
    winding += coverage.data[index];
    coverage.data[index] = Math.min(1, Math.abs(winding));
  }
  return coverage;
}
