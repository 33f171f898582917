/**
 * The mark that each label belongs to: a tick outside the axis, a tick inside it, or a grid line.
 * Each kind is searched in a profile along the axis, averaged over the depth of such a mark, which
 * favours major ticks over minor ones. A mark is a ridge near the label's centre, and its position
 * is the ridge's centroid. The kind found for most labels is used.
 */
import type { LabelRow } from "@/detection/axes/labels/findLabels";
import {
  getAxisDirection,
  getAxisLength,
  getAxisPoint,
  type PlotView,
  samplePlotLine,
} from "@/detection/axes/plotView";
import { findRidge, type Ridge } from "@/detection/axes/scale/ridge";
import { getMedian } from "@/detection/image/statistics";
import type { Task } from "@/tasks/task";

/** In text heights: how far a mark may be from its label's centre, and from the usual offset. */
const SEARCH_RADIUS = 0.5;
const OFFSET_TOLERANCE = 0.35;
/** Inside the plot, the edge of a bar passes for a mark, so its offset must match better. */
const INNER_OFFSET_TOLERANCE = 0.17;
/** A side of the plot passes for a tick that is close to it, so its offset must match better. */
const SIDE_OFFSET_TOLERANCE = 0.1;
/** In pixels. */
const SIDE_TOLERANCE = 2;
/** A mark with an equal ridge this near, in text heights, is one of many bars or minor lines. */
const RIVAL_RADIUS = 0.85;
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

/** Returns whether a ridge on ground of `level` is a strip of background between two bars. */
function isGapInInk(
  view: PlotView,
  row: LabelRow,
  centre: number,
  contrast: number,
  level: number,
) {
  const { sign, threshold } = row.labels[0].word.band;
  if (contrast * sign > 0) return false;
  const background = new Float32Array(2 * row.textHeight);
  const start = getAxisPoint(
    row.axis,
    centre - row.textHeight,
    row.labels[0].farDistance + TICK_START_DEPTH,
  );
  samplePlotLine(view, start, getAxisDirection(row.axis), background);
  return (level - getMedian(background)) * sign > threshold;
}

/** Searches between two distances from the axis line, which are positive towards the labels. */
function findMark(view: PlotView, row: LabelRow, centre: number, from: number, to: number) {
  const ridgeRadius = Math.round(Math.max(MIN_RIDGE_RADIUS, RIDGE_RADIUS * row.textHeight));
  const searchRadius = Math.ceil(SEARCH_RADIUS * row.textHeight);
  const radius = Math.ceil(RIVAL_RADIUS * row.textHeight) + ridgeRadius;
  const levels = new Float32Array(2 * radius + 1);
  const profile = new Float32Array(levels.length);
  const direction = getAxisDirection(row.axis);
  const depthCount = Math.max(1, Math.round(to - from));
  for (let depth = 0.5; depth < depthCount; depth++) {
    samplePlotLine(view, getAxisPoint(row.axis, centre - radius, from + depth), direction, levels);
    for (let index = 0; index < levels.length; index++) {
      profile[index] += levels[index] / depthCount;
    }
  }
  const ridge = findRidge(profile, ridgeRadius, searchRadius);
  return ridge && !isGapInInk(view, row, centre, ridge.contrast, getMedian(profile))
    ? { position: centre + ridge.position, contrast: ridge.contrast }
    : null;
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

type MarkKind = "outerTick" | "innerTick" | "gridLine";

/** Returns the positions of the marks that resemble the others in contrast and in offset. */
function selectConsistentMarks(
  view: PlotView,
  row: LabelRow,
  kind: MarkKind,
  marks: readonly (Ridge | null)[],
) {
  const { axis, labels, textHeight } = row;
  const isSide = ({ position }: Ridge) =>
    kind !== "outerTick" &&
    Math.min(Math.abs(position), Math.abs(position - getAxisLength(view, axis.name))) <
      SIDE_TOLERANCE;
  const offsets = marks.map((mark, index) => (mark?.position ?? NaN) - labels[index].position);
  const ordinaryIndices = marks.flatMap((mark, index) => (mark && !isSide(mark) ? [index] : []));
  const usualContrast = getMedian(ordinaryIndices.map((index) => marks[index]?.contrast ?? NaN));
  const usualOffset = getMedian(ordinaryIndices.map((index) => offsets[index]));
  const offsetTolerance = kind === "outerTick" ? OFFSET_TOLERANCE : INNER_OFFSET_TOLERANCE;
  return marks.map((mark, index) => {
    if (!mark) return null;
    const tolerance = (isSide(mark) ? SIDE_OFFSET_TOLERANCE : offsetTolerance) * textHeight;
    const isConsistent =
      Math.abs(mark.contrast) >= (kind === "gridLine" ? MIN_GRID_CONTRAST : MIN_TICK_CONTRAST) &&
      mark.contrast / usualContrast >= MIN_RELATIVE_CONTRAST &&
      Math.abs(offsets[index] - usualOffset) <= tolerance;
    return isConsistent ? mark.position : null;
  });
}

function countMarks(positions: readonly (number | null)[]): number {
  return positions.filter((position) => position !== null).length;
}

/** Returns the position of each label's mark along the axis, or null where it has none. */
export function* findTickMarks(view: PlotView, row: LabelRow): Task<(number | null)[]> {
  const endDepth = Math.max(TICK_START_DEPTH + 2, TICK_END_DEPTH * row.textHeight);
  const labelDistance = getMedian(row.labels.map(({ nearDistance }) => nearDistance));
  const outerDepth = Math.min(endDepth, labelDistance - TICK_START_DEPTH);
  const searches: [MarkKind, (centre: number) => Ridge | null][] = [
    ["outerTick", (centre) => findMark(view, row, centre, TICK_START_DEPTH, outerDepth)],
    ["innerTick", (centre) => findMark(view, row, centre, -endDepth, -TICK_START_DEPTH)],
    ["gridLine", (centre) => findGridLine(view, row, centre)],
  ];
  let best: (number | null)[] = row.labels.map(() => null);
  for (const [kind, search] of searches) {
    const marks: (Ridge | null)[] = [];
    for (const { position } of row.labels) {
      marks.push(search(position));
      yield;
    }
    const positions = selectConsistentMarks(view, row, kind, marks);
    const count = countMarks(positions);
    if (count >= MIN_MARKED_SHARE * marks.length && count > countMarks(best)) best = positions;
    if (countMarks(best) === marks.length) break;
  }
  return best;
}
