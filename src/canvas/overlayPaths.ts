/**
 * Path data in screen coordinates, rebuilt on the UI thread whenever the viewport changes.
 * Positions are px, py pairs in a typed array, which crosses to that thread as one copy.
 */
import type { Size } from "@/canvas/types";
import type { Viewport } from "@/canvas/viewport";
import type { Pixel } from "@/geometry/types";

/** A mark this far outside the canvas, in points, may still reach into it. */
const CULLING_MARGIN = 24;
/** Beyond this many marks, only one is drawn in each square of `THINNING_CELL_SIZE` points. */
const MAX_UNTHINNED_MARK_COUNT = 300;
const THINNING_CELL_SIZE = 8;
/** Native renderers drop a path with positions much further out than this, in points. */
const MAX_LINE_POSITION = 1e6;
/** Valid path data that draws nothing. */
const EMPTY_PATH = "M0 0";
const GAP: Pixel = { px: NaN, py: NaN };

export function packPixels(pixels: readonly Pixel[]): Float32Array {
  const positions = new Float32Array(pixels.length * 2);
  for (let index = 0; index < pixels.length; index++) {
    positions[2 * index] = pixels[index].px;
    positions[2 * index + 1] = pixels[index].py;
  }
  return positions;
}

export function packLines(lines: readonly (readonly Pixel[])[]): Float32Array {
  return packPixels(lines.flatMap((line) => [...line, GAP]));
}

/** Returns the index of the pair nearest to `target`, or null if none is within `maxDistance`. */
export function findNearestPosition(positions: Float32Array, target: Pixel, maxDistance: number) {
  "worklet";
  let nearestIndex: number | null = null;
  let nearestDistance = maxDistance;
  for (let offset = 0; offset < positions.length; offset += 2) {
    const distance = Math.hypot(positions[offset] - target.px, positions[offset + 1] - target.py);
    if (distance <= nearestDistance) {
      nearestIndex = offset / 2;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

function createCommand(command: string, x: number, y: number): string {
  "worklet";
  return `${command}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Repeats `outline`, which is relative to a mark's centre, at each position inside the canvas. */
export function projectMarks(
  positions: Float32Array,
  outline: string,
  { scale, x: originX, y: originY }: Viewport,
  { width, height }: Size,
  minSpacing = 0,
): string {
  "worklet";
  const paddedWidth = width + 2 * CULLING_MARGIN;
  const paddedHeight = height + 2 * CULLING_MARGIN;
  // The cells are anchored to the image, so the same marks are drawn throughout a pan.
  const cellsPerPixel = scale / THINNING_CELL_SIZE;
  const cellsPerRow = Math.ceil(paddedWidth / THINNING_CELL_SIZE) + 2;
  const usedCells = positions.length / 2 > MAX_UNTHINNED_MARK_COUNT ? new Set<number>() : null;
  const parts = [EMPTY_PATH];
  let lastX = Infinity;
  let lastY = Infinity;
  for (let offset = 0; offset < positions.length; offset += 2) {
    const px = positions[offset];
    const py = positions[offset + 1];
    const x = originX + px * scale;
    const y = originY + py * scale;
    // The last mark shows where a curve ends.
    const isSkippable = minSpacing > 0 && offset < positions.length - 2;
    if (isSkippable && Math.hypot(x - lastX, y - lastY) < minSpacing) continue;
    lastX = x;
    lastY = y;
    const paddedX = x + CULLING_MARGIN;
    const paddedY = y + CULLING_MARGIN;
    if (!(paddedX >= 0 && paddedX <= paddedWidth && paddedY >= 0 && paddedY <= paddedHeight)) {
      continue;
    }
    if (usedCells) {
      const cell = Math.floor(py * cellsPerPixel) * cellsPerRow + Math.floor(px * cellsPerPixel);
      if (usedCells.has(cell)) continue;
      usedCells.add(cell);
    }
    parts.push(createCommand("M", x, y), outline);
  }
  return parts.join("");
}

export function projectLines(positions: Float32Array, viewport: Viewport): string {
  "worklet";
  const parts = [EMPTY_PATH];
  let command = "M";
  for (let offset = 0; offset < positions.length; offset += 2) {
    const x = viewport.x + positions[offset] * viewport.scale;
    const y = viewport.y + positions[offset + 1] * viewport.scale;
    const isDrawable = Math.abs(x) < MAX_LINE_POSITION && Math.abs(y) < MAX_LINE_POSITION;
    if (isDrawable) parts.push(createCommand(command, x, y));
    command = isDrawable ? "L" : "M";
  }
  return parts.join("");
}
