/**
 * Removes inward tick marks. Once the frame line is erased, a tick is a short, thin component that
 * starts at the edge of the plot area and is perpendicular to it.
 */
import type { Component } from "@/detection/image/components";
import { getPlotSize, type InkMap } from "@/detection/series/ink/inkMap";
import { type InkMask, listComponentPixels } from "@/detection/series/ink/inkMask";

/** How far from the edge of the plot area a tick may start, in pixels. */
const EDGE_TOLERANCE = 6;
/** Limits on a tick, as shares of the plot's diagonal. */
const MAX_THICKNESS_RATIO = 0.005;
const MAX_LENGTH_RATIO = 0.03;

function isTick(ink: InkMap, { left, top, right, bottom }: Component): boolean {
  const { diagonal } = getPlotSize(ink);
  const maxThickness = Math.max(4, diagonal * MAX_THICKNESS_RATIO);
  const maxLength = diagonal * MAX_LENGTH_RATIO;
  const { area } = ink;
  const isAtSide = left <= area.left + EDGE_TOLERANCE || right >= area.right - EDGE_TOLERANCE;
  const isAtEnd = top <= area.top + EDGE_TOLERANCE || bottom >= area.bottom - EDGE_TOLERANCE;
  return (
    (isAtSide && bottom - top <= maxThickness && right - left <= maxLength) ||
    (isAtEnd && right - left <= maxThickness && bottom - top <= maxLength)
  );
}

/** Clears the ticks in the data of `mask`, and returns it with its lists updated. */
export function removeTicks(ink: InkMap, mask: InkMask): InkMask {
  const ticks = new Set(mask.components.filter((component) => isTick(ink, component)));
  for (const tick of ticks) {
    for (const index of listComponentPixels(tick, mask.width)) mask.data[index] = 0;
  }
  return {
    ...mask,
    pixels: mask.pixels.filter((index) => mask.data[index] === 1),
    components: mask.components.filter((component) => !ticks.has(component)),
  };
}
