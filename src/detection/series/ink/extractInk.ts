/** From the plot view to the ink that may be data: without rulings, surround or ignored area. */
import { createInkMask, type InkMask } from "@/detection/series/ink/inkMask";
import {
  computeInkMap,
  getPixelCentre,
  type InkMap,
  listPixels,
} from "@/detection/series/ink/inkMap";
import type { PlotView } from "@/detection/series/ink/plotView";
import { removeRulings } from "@/detection/series/ink/rulings";
import { findTextRows, type TextRow } from "@/detection/series/ink/textRows";
import { isMulticolored, measureTexture } from "@/detection/series/ink/texture";
import { removeTicks } from "@/detection/series/ink/ticks";
import { processItems } from "@/detection/series/processItems";
import type { DetectionOptions, PixelRectangle } from "@/detection/types";
import { applyHomography } from "@/geometry/homography";
import type { Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/** The least strength of data ink, out of 255, at sensitivity 0 and 1. */
const MIN_STRENGTH = { insensitive: 80, sensitive: 20 };
/** Ink that counts as such whatever the sensitivity. */
const CLEAR_STRENGTH = 40;
/** A plot with a larger share of ink or of texture is noise or a picture. */
const MAX_INK_SHARE = 0.3;
const MAX_TEXTURE = 0.45;
/** A photographed grid has some texture too, but little of its ink remains without the rulings. */
const ROUGH = { texture: 0.2, maxFaintShare: 0.4, maxMaskShare: 0.1 };
/** A page or a table has at least these shares of ink and of rows of text. */
const PAGE = { minInkShare: 0.07, minTextShare: 0.2 };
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
function* eraseSurround(ink: InkMap): Task<void> {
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
    const inkCount = indices.filter((index) => data[index] >= MIN_STRENGTH.sensitive).length;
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

/** Tells whether there is too much ink, or too much text, for a chart. */
function* isPictureOrPage(ink: InkMap, pixels: number[]): Task<boolean> {
  const { data } = ink;
  let inkCount = 0;
  yield* processItems(pixels, 32_768, (index) => {
    if (data[index] >= CLEAR_STRENGTH) inkCount++;
  });
  if (inkCount > data.length * MAX_INK_SHARE) return true;
  if (inkCount < data.length * PAGE.minInkShare) return false;
  const { components } = yield* createInkMask(ink, pixels, CLEAR_STRENGTH);
  const rows = yield* findTextRows(ink, components);
  const textArea = rows.reduce(
    (sum, row) => sum + (row.right - row.left) * (row.bottom - row.top),
    0,
  );
  return textArea > data.length * PAGE.minTextShare;
}

/** `seeds` are in the coordinates of `view`. Returns null if the plot is not a drawing. */
export function* extractInk(
  view: PlotView,
  { sensitivity, seeds, ignoredArea }: Required<DetectionOptions>,
): Task<PlotInk | null> {
  const texture = yield* measureTexture(view.image);
  if (texture > MAX_TEXTURE || isMulticolored(view.image)) return null;
  const ink = yield* computeInkMap(view);
  const { data } = ink;
  yield* eraseSurround(ink);
  const pixels = yield* listPixels(ink, 1);
  const minStrength = getMinStrength(ink, sensitivity, seeds);
  const isRough = texture > ROUGH.texture;
  if (isRough && pixels.length > data.length * ROUGH.maxFaintShare) return null;
  if (yield* isPictureOrPage(ink, pixels)) return null;

  yield* removeRulings(ink, pixels);
  if (ignoredArea) {
    yield* processItems(pixels, 4096, (index) => {
      const pixel = getPixelCentre(ink, index);
      if (containsPixel(ignoredArea, applyHomography(view.toSource, pixel))) data[index] = 0;
    });
  }
  const mask = yield* createInkMask(ink, pixels, minStrength);
  if (isRough && mask.pixels.length > data.length * ROUGH.maxMaskShare) return null;
  const possibleTextRows = yield* findTextRows(ink, mask.components);
  return { ink, mask: removeTicks(ink, mask), possibleTextRows };
}
