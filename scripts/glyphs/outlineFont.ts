/** Reads glyph outlines as polygons, in units of the digit height, with y down from the baseline. */
import { readFileSync } from "node:fs";

import { parse, type PathCommand } from "opentype.js";

import type { Pixel } from "@/geometry/types";

const SEGMENTS_PER_CURVE = 4;

export type Contour = readonly Pixel[];

export interface Outline {
  readonly contours: readonly Contour[];
  readonly advance: number;
}

/** Returns the outline of `character`, or null if the font lacks it. */
export type OutlineFont = (character: string) => Outline | null;

function evaluateBezier(points: readonly Pixel[], fraction: number): Pixel {
  if (points.length === 1) return points[0];
  const reduced = points.slice(1).map(({ px, py }, index) => ({
    px: points[index].px + (px - points[index].px) * fraction,
    py: points[index].py + (py - points[index].py) * fraction,
  }));
  return evaluateBezier(reduced, fraction);
}

function flattenPath(commands: readonly PathCommand[]): Contour[] {
  const contours: Pixel[][] = [];
  for (const command of commands) {
    if (command.type === "Z") continue;
    if (command.type === "M") contours.push([]);
    const contour = contours[contours.length - 1];
    const end = { px: command.x, py: command.y };
    if (command.type === "Q" || command.type === "C") {
      const controls = [contour[contour.length - 1], { px: command.x1, py: command.y1 }];
      if (command.type === "C") controls.push({ px: command.x2, py: command.y2 });
      for (let step = 1; step < SEGMENTS_PER_CURVE; step++) {
        contour.push(evaluateBezier([...controls, end], step / SEGMENTS_PER_CURVE));
      }
    }
    contour.push(end);
  }
  return contours;
}

export function readOutlineFont(fontPath: string): OutlineFont {
  const font = parse(new Uint8Array(readFileSync(fontPath)).buffer);
  const zeroBounds = font.charToGlyph("0").getBoundingBox();
  const digitHeight = zeroBounds.y2 - zeroBounds.y1;
  const outlines = new Map<string, Outline>();
  return (character) => {
    if (font.charToGlyphIndex(character) <= 0) return null;
    const glyph = font.charToGlyph(character);
    const outline = outlines.get(character) ?? {
      contours: flattenPath(glyph.getPath(0, 0, font.unitsPerEm / digitHeight).commands),
      advance: (glyph.advanceWidth ?? 0) / digitHeight,
    };
    outlines.set(character, outline);
    return outline;
  };
}
