/**
 * The mark that each label belongs to: a tick outside the axis, a tick inside it, or a grid line.
 * Each kind is searched in a profile along the axis, averaged over the depth of such a mark, which
 * favours major ticks over minor ones. A mark is a ridge near the label's centre, and its position
 * is the ridge's centroid. The kind found for most labels is used.
 */
import type { LabelRow } from "@/detection/axes/labels/findLabels";
import { getAxisPoint, type PlotView, samplePlotLine } from "@/detection/axes/plotView";
import { findRidge, type Ridge } from "@/detection/axes/scale/ridge";
import { getMedian } from "@/detection/image/statistics";
import type { Task } from "@/tasks/task";

/** In text heights: how far a mark may be from its label's centre, and from the usual offset. */
const SEARCH_RADIUS = 0.5;
const OFFSET_TOLERANCE = 0.35;
/** Half the width of a ridge: in pixels, and in text heights. */
const MIN_RIDGE_RADIUS = 3;
const RIDGE_RADIUS = 0.18;
/** Depths of a tick, in pixels from the centre of the axis line and in text heights. */
const TICK_START_DEPTH = 2;
const TICK_END_DEPTH = 0.55;
/** A grid line is sampled in this many sections of the plot, each this many pixels deep. */
const GRID_SECTION_COUNT = 7;
const GRID_SECTION_DEPTH = 14;
/** In gray levels, and relative to the median mark. */
const MIN_TICK_CONTRAST = 8;
const MIN_GRID_CONTRAST = 2.5;
const MIN_RELATIVE_CONTRAST = 0.35;
/** Sections agree on a grid line within this many pixels. */
const GRID_TOLERANCE = 1;
const MIN_GRID_SECTION_COUNT = 2;
/** A kind of mark counts only if this share of the labels has it. */
const MIN_MARKED_SHARE = 0.6;

/** Searches between two distances from the axis line, which are positive towards the labels. */
function findMark(view: PlotView, row: LabelRow, centre: number, from: number, to: number) {
  const ridgeRadius = Math.round(Math.max(MIN_RIDGE_RADIUS, RIDGE_RADIUS * row.textHeight));
  const searchRadius = Math.ceil(SEARCH_RADIUS * row.textHeight);
  const radius = searchRadius + ridgeRadius;
  const levels = new Float32Array(2 * radius + 1);
  const profile = new Float32Array(levels.length);
  const direction = row.axis.name === "x" ? { px: 1, py: 0 } : { px: 0, py: 1 };
  const depthCount = Math.max(1, Math.round(to - from));
  for (let depth = 0.5; depth < depthCount; depth++) {
    samplePlotLine(view, getAxisPoint(row.axis, centre - radius, from + depth), direction, levels);
    for (let index = 0; index < levels.length; index++) {
      profile[index] += levels[index] / depthCount;
    }
  }
  const ridge = findRidge(profile, ridgeRadius);
  return ridge && { position: centre + ridge.position, contrast: ridge.contrast };
}

function findGridLine(view: PlotView, row: LabelRow, centre: number): Ridge | null {
  const { name, offset } = row.axis;
  const plotDepth = name === "x" ? view.height : view.width;
  const farSide = name === "x" ? -offset : offset - plotDepth;
  const marks = Array.from({ length: GRID_SECTION_COUNT }, (_, section) => {
    const from = farSide + ((section + 0.5) / GRID_SECTION_COUNT) * plotDepth;
    return findMark(view, row, centre, from, from + GRID_SECTION_DEPTH);
  }).filter((mark): mark is Ridge => mark !== null && Math.abs(mark.contrast) >= MIN_GRID_CONTRAST);
  const agreeing = marks
    .map(({ position }) =>
      marks.filter((mark) => Math.abs(mark.position - position) < GRID_TOLERANCE),
    )
    .reduce((best, group) => (group.length > best.length ? group : best), []);
  if (agreeing.length < MIN_GRID_SECTION_COUNT) return null;
  return {
    position: agreeing.reduce((sum, { position }) => sum + position, 0) / agreeing.length,
    contrast: getMedian(agreeing.map(({ contrast }) => contrast)),
  };
}

/** Returns the positions of the marks that resemble the others in contrast and in offset. */
function selectConsistentMarks(
  row: LabelRow,
  marks: readonly (Ridge | null)[],
  minContrast: number,
) {
  const getOffset = (mark: Ridge, index: number) => mark.position - row.labels[index].position;
  const usualContrast = getMedian(marks.flatMap((mark) => (mark ? [mark.contrast] : [])));
  const usualOffset = getMedian(
    marks.flatMap((mark, index) => (mark ? [getOffset(mark, index)] : [])),
  );
  return marks.map((mark, index) =>
    mark &&
    Math.abs(mark.contrast) >= minContrast &&
    mark.contrast / usualContrast >= MIN_RELATIVE_CONTRAST &&
    Math.abs(getOffset(mark, index) - usualOffset) <= OFFSET_TOLERANCE * row.textHeight
      ? mark.position
      : null,
  );
}

function countMarks(positions: readonly (number | null)[]): number {
  return positions.filter((position) => position !== null).length;
}

/** Returns the position of each label's mark along the axis, or null where it has none. */
export function* findTickMarks(view: PlotView, row: LabelRow): Task<(number | null)[]> {
  const endDepth = Math.max(TICK_START_DEPTH + 2, TICK_END_DEPTH * row.textHeight);
  const labelDistance = getMedian(row.labels.map(({ nearDistance }) => nearDistance));
  const outerDepth = Math.min(endDepth, labelDistance - TICK_START_DEPTH);
  const searches = [
    (centre: number) => findMark(view, row, centre, TICK_START_DEPTH, outerDepth),
    (centre: number) => findMark(view, row, centre, -endDepth, -TICK_START_DEPTH),
    (centre: number) => findGridLine(view, row, centre),
  ];
  const minContrasts = [MIN_TICK_CONTRAST, MIN_TICK_CONTRAST, MIN_GRID_CONTRAST];
  let best: (number | null)[] = row.labels.map(() => null);
  for (const [kind, search] of searches.entries()) {
    const marks: (Ridge | null)[] = [];
    for (const { position } of row.labels) {
      marks.push(search(position));
      yield;
    }
    const positions = selectConsistentMarks(row, marks, minContrasts[kind]);
    const count = countMarks(positions);
    if (count >= MIN_MARKED_SHARE * marks.length && count > countMarks(best)) best = positions;
    if (countMarks(best) === marks.length) break;
  }
  return best;
}
