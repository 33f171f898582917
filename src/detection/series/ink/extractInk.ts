/** From the plot view to the ink that may be data: without rulings, surround or ignored area. */
import { createInkMask, type InkMask } from "@/detection/series/ink/inkMask";
import { computeInkMap, type InkMap, listPixels } from "@/detection/series/ink/inkMap";
import type { PlotView } from "@/detection/series/ink/plotView";
import { removeRulings } from "@/detection/series/ink/rulings";
import { findTextRows, type TextRow } from "@/detection/series/ink/textRows";
import { isTextured } from "@/detection/series/ink/texture";
import { removeTicks } from "@/detection/series/ink/ticks";
import { processItems } from "@/detection/series/processItems";
import type { DetectionOptions, PixelRectangle } from "@/detection/types";
import { applyHomography } from "@/geometry/homography";
import type { Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/** The least strength of data ink, out of 255, at sensitivity 0 and 1. */
const MIN_STRENGTH = { insensitive: 80, sensitive: 20 };
/** A plot with a larger share of ink is noise or a picture. */
const MAX_INK_SHARE = 0.3;
/** A plot with a larger share of text is a page or a table. */
const MAX_TEXT_SHARE = 0.18;
/** A seed lowers the least strength to this share of the strongest ink beside it. */
const SEED_STRENGTH_RATIO = 0.6;
const SEED_RADIUS = 6;
/** How far the edge of a panel may reach into the plot area, in pixels. */
const SURROUND_INSET = 4;

export interface PlotInk {
  readonly ink: InkMap;
  readonly mask: InkMask;
  /** What looks like text before markers are known. */
  readonly possibleTextRows: TextRow[];
}

export function containsPixel(rectangle: PixelRectangle, { px, py }: Pixel, margin = 0): boolean {
  return (
    px >= rectangle.left - margin &&
    px <= rectangle.right + margin &&
    py >= rectangle.top - margin &&
    py <= rectangle.bottom + margin
  );
}

function listRectanglePixels({ width, height }: InkMap, rectangle: PixelRectangle): number[] {
  const indices: number[] = [];
  for (
    let row = Math.max(0, Math.floor(rectangle.top));
    row < Math.min(height, rectangle.bottom);
    row++
  ) {
    for (
      let column = Math.max(0, Math.floor(rectangle.left));
      column < Math.min(width, rectangle.right);
      column++
    ) {
      indices.push(row * width + column);
    }
  }
  return indices;
}

/** Erases each margin that is mostly ink, as the page about a panel of another colour is. */
function* eraseSurround(ink: InkMap, minStrength: number): Task<void> {
  const { area, data } = ink;
  const whole = { left: 0, top: 0, right: ink.width, bottom: ink.height };
  const margins = [
    { ...whole, right: area.left + SURROUND_INSET },
    { ...whole, left: area.right - SURROUND_INSET },
    { ...whole, bottom: area.top + SURROUND_INSET },
    { ...whole, top: area.bottom - SURROUND_INSET },
  ];
  for (const margin of margins) {
    const indices = listRectanglePixels(ink, margin);
    yield;
    const inkCount = indices.filter((index) => data[index] >= minStrength / 2).length;
    if (inkCount > indices.length / 2) for (const index of indices) data[index] = 0;
    yield;
  }
}

function getMinStrength(ink: InkMap, sensitivity: number, seeds: readonly Pixel[]): number {
  const { insensitive, sensitive } = MIN_STRENGTH;
  let minStrength = insensitive * (sensitive / insensitive) ** sensitivity;
  for (const { px, py } of seeds) {
    const peak = listRectanglePixels(ink, {
      left: px - SEED_RADIUS,
      top: py - SEED_RADIUS,
      right: px + SEED_RADIUS,
      bottom: py + SEED_RADIUS,
    }).reduce((maximum, index) => Math.max(maximum, ink.data[index]), 0);
    if (peak >= sensitive) minStrength = Math.min(minStrength, peak * SEED_STRENGTH_RATIO);
  }
  return minStrength;
}

/** `seeds` are in the coordinates of `view`. Returns null if the plot is not a drawing. */
export function* extractInk(
  view: PlotView,
  { sensitivity, seeds, ignoredArea }: Required<DetectionOptions>,
): Task<PlotInk | null> {
  if (yield* isTextured(view.image)) return null;
  const ink = yield* computeInkMap(view);
  const { width, data } = ink;
  yield* eraseSurround(ink, MIN_STRENGTH.insensitive / 2);
  const pixels = yield* listPixels(ink, 1);
  let strongCount = 0;
  yield* processItems(pixels, 32_768, (index) => {
    if (data[index] >= MIN_STRENGTH.sensitive * 2) strongCount++;
  });
  if (strongCount > data.length * MAX_INK_SHARE) return null;

  yield* removeRulings(ink, pixels);
  if (ignoredArea) {
    yield* processItems(pixels, 4096, (index) => {
      const pixel = { px: (index % width) + 0.5, py: Math.floor(index / width) + 0.5 };
      if (containsPixel(ignoredArea, applyHomography(view.toSource, pixel))) data[index] = 0;
    });
  }
  const mask = yield* createInkMask(ink, pixels, getMinStrength(ink, sensitivity, seeds));
  const possibleTextRows = yield* findTextRows(ink, mask.components);
  const textArea = possibleTextRows.reduce(
    (sum, row) => sum + (row.right - row.left) * (row.bottom - row.top),
    0,
  );
  if (textArea > data.length * MAX_TEXT_SHARE) return null;
  return { ink, mask: removeTicks(ink, mask), possibleTextRows };
}
