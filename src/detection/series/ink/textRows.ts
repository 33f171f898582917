/**
 * Finds rows of text, such as legend labels and annotations, without reading them. A glyph is a
 * small component that is not a straight stroke. Glyphs that are side by side, close and of like
 * height form a row. A run of markers can look the same, so the caller passes only the components
 * that no marker explains, or treats the result as a hint.
 */
import type { Component } from "@/detection/image/components";
import { getPlotSize, type InkMap } from "@/detection/series/ink/inkMap";
import { processItems } from "@/detection/series/processItems";
import type { PixelRectangle } from "@/detection/types";
import type { Task } from "@/tasks/task";

const MIN_GLYPH_HEIGHT = 5;
const MAX_GLYPH_HEIGHT_RATIO = 0.06;
/** Blur joins the glyphs of a word into one component of up to this many heights in width. */
const MAX_WORD_ASPECT = 10;
/** The widest space within a row, in glyph heights. */
const MAX_GAP_RATIO = 0.9;
const MIN_VERTICAL_OVERLAP = 0.7;
const MAX_HEIGHT_RATIO = 2.5;
const MIN_INK_SHARE = 0.12;
/** A word crosses its rows of pixels at least this often on average; a stroke does so once. */
const MIN_RUNS_PER_ROW = 2.3;

export interface TextRow extends PixelRectangle {
  readonly components: Component[];
}

const getHeight = ({ top, bottom }: PixelRectangle) => bottom - top;

function isGlyphSized(component: Component, maxHeight: number): boolean {
  const height = getHeight(component);
  const width = component.right - component.left;
  return height >= MIN_GLYPH_HEIGHT && height <= maxHeight && width <= height * MAX_WORD_ASPECT;
}

function continuesRow(row: TextRow, glyph: Component): boolean {
  const shorter = Math.min(getHeight(row), getHeight(glyph));
  const taller = Math.max(getHeight(row), getHeight(glyph));
  const overlap = Math.min(row.bottom, glyph.bottom) - Math.max(row.top, glyph.top);
  return (
    glyph.left - row.right <= taller * MAX_GAP_RATIO &&
    overlap >= shorter * MIN_VERTICAL_OVERLAP &&
    taller <= shorter * MAX_HEIGHT_RATIO
  );
}

function isText(row: TextRow): boolean {
  const runCount = row.components.reduce((sum, { runs }) => sum + runs.length / 3, 0);
  const area = row.components.reduce((sum, component) => sum + component.area, 0);
  const width = row.right - row.left;
  return (
    runCount / getHeight(row) >= MIN_RUNS_PER_ROW &&
    width >= getHeight(row) &&
    area >= width * getHeight(row) * MIN_INK_SHARE
  );
}

export function* findTextRows(ink: InkMap, components: readonly Component[]): Task<TextRow[]> {
  const maxHeight = getPlotSize(ink).diagonal * MAX_GLYPH_HEIGHT_RATIO;
  const glyphs = components
    .filter((component) => isGlyphSized(component, maxHeight))
    .sort((first, second) => first.left - second.left);
  const rows: TextRow[] = [];
  yield* processItems(glyphs, 16, (glyph) => {
    const index = rows.findIndex(
      (row) => glyph.left - row.right < maxHeight && continuesRow(row, glyph),
    );
    const row = index < 0 ? { ...glyph, components: [] } : rows[index];
    rows[index < 0 ? rows.length : index] = {
      left: row.left,
      top: Math.min(row.top, glyph.top),
      right: Math.max(row.right, glyph.right),
      bottom: Math.max(row.bottom, glyph.bottom),
      components: [...row.components, glyph],
    };
  });
  return rows.filter(isText);
}
