/**
 * A nearly horizontal or nearly vertical line. "Along" is the image coordinate that runs with the
 * line (x for a horizontal one) and "across" is the other, so one code path serves both.
 */
import { evaluateLinear, type LinearFunction } from "@/detection/axes/linearFit";
import type { Pixel } from "@/geometry/types";

export type Orientation = "horizontal" | "vertical";

/** The function gives the across coordinate for an along coordinate. */
export interface Line extends LinearFunction {
  /** Along coordinates of the ends. */
  readonly start: number;
  readonly end: number;
  /** The length over which the line is visible, in pixels. */
  readonly support: number;
  /** The contrast of its edge, for comparison with other lines. */
  readonly strength: number;
  /** True for a drawn stroke, false for the boundary between two areas. */
  readonly isStroke: boolean;
}

export type LinesByOrientation = Readonly<Record<Orientation, readonly Line[]>>;

export function getLineLength({ start, end }: Line): number {
  return end - start;
}

/** Returns the along coordinate at which `line` meets `crossingLine` of the other orientation. */
export function findCrossing(line: LinearFunction, crossingLine: LinearFunction): number {
  return evaluateLinear(crossingLine, line.intercept) / (1 - line.slope * crossingLine.slope);
}

export function intersectLines(horizontal: LinearFunction, vertical: LinearFunction): Pixel {
  const px = findCrossing(horizontal, vertical);
  return { px, py: evaluateLinear(horizontal, px) };
}

/** Returns how far `along` lies beyond the ends of `line`, or 0 if it is between them. */
export function getOvershoot({ start, end }: Line, along: number): number {
  return Math.max(0, start - along, along - end);
}

export function createPixel(orientation: Orientation, along: number, across: number): Pixel {
  return orientation === "horizontal" ? { px: along, py: across } : { px: across, py: along };
}
