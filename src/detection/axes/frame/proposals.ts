/**
 * Proposals for the plot area. Two lines that meet span a quadrilateral from end to end, whether
 * they are axes, sides of a box or a panel, or grid lines. Where a third line closes an end, it is
 * that side. Pairs that span the same quadrilateral combine their weights as a root sum of squares,
 * so that many bars do not outvote one box.
 */
import {
  findCrossing,
  getLineLength,
  getOvershoot,
  intersectLines,
  type Line,
  type LinesByOrientation,
} from "@/detection/axes/frame/line";
import type { ImageSize } from "@/detection/image/workingSize";
import type { Task } from "@/tasks/task";

/** Lines meet if they come this close, relative to the image's longer side. Ticks overhang less. */
const JOINT_TOLERANCE = 0.014;
const MIN_JOINT_TOLERANCE = 12;
/** Two strokes form a corner if they cross within this fraction of their lengths from their ends. */
const MAX_CORNER_GAP = 0.15;
/** The same for axes that are drawn only from their first tick to their last. */
const MAX_DETACHED_GAP = 0.4;
/** Factors of a weight: for a corner of axes, for each drawn side, and for a side that data sets. */
const CORNER_WEIGHT = 2;
const CLOSED_SIDE_WEIGHT = 1.5;
const DATA_WEIGHT = 0.02;
/** A drawn stroke is likelier to belong to the plot than the boundary of an area. */
const STROKE_WEIGHT = 2.5;
/** A side is at least this fraction of the image's extent. */
const MIN_SIDE_LENGTH = 0.15;
/** A line closes an end only if it is at least this fraction of the opposite side. */
const MIN_CLOSING_LENGTH = 0.5;
/** The visible fraction of an unbroken line. */
const MIN_UNBROKEN_SUPPORT = 0.8;
/** A smaller slope is a rendering with no rotation and no perspective. */
export const MAX_UPRIGHT_SLOPE = 0.0015;
const MAX_UPRIGHT_SIDE_SLOPE = 0.01;

/** One of the two lines that span a candidate, with the lines that close its ends. */
export interface Span {
  readonly line: Line;
  readonly startSide: Line | undefined;
  readonly endSide: Line | undefined;
}

export interface Proposal {
  readonly horizontal: Span;
  readonly vertical: Span;
  /** The along coordinates of the four sides, which identify equal proposals. */
  readonly bounds: readonly number[];
  readonly weight: number;
}

function isUnbroken(line: Line): boolean {
  return line.support > MIN_UNBROKEN_SUPPORT * getLineLength(line);
}

/** Returns the lines that meet `line` near each of its ends, outermost first. */
function findClosingLines(line: Line, crossingLines: readonly Line[], tolerance: number) {
  const crossings = crossingLines
    .filter((other) => getOvershoot(other, findCrossing(other, line)) < tolerance)
    .map((other) => ({ other, along: findCrossing(line, other) }))
    .sort((first, second) => first.along - second.along);
  const selectNear = (end: number) => {
    const near = crossings
      .filter(({ along }) => Math.abs(along - end) < tolerance)
      .map(({ other }) => other);
    // The tops of a row of labels form a broken line just outside the side.
    return near.filter((other) => isUnbroken(other) || !near.some(isUnbroken));
  };
  return { line, atStart: selectNear(line.start), atEnd: selectNear(line.end).reverse() };
}

type ClosingLines = ReturnType<typeof findClosingLines>;

export function isUpright(line: Line, partner: Line): boolean {
  return Math.max(Math.abs(line.slope), Math.abs(partner.slope)) < MAX_UPRIGHT_SLOPE;
}

/** `cornerEnd` is the end at which `partner` forms the corner of the axes, if it does. */
function createSpan(closing: ClosingLines, partner: Line, cornerEnd: "start" | "end" | null): Span {
  const isSide = (side: Line) =>
    side.support > MIN_CLOSING_LENGTH * partner.support &&
    (!isUpright(closing.line, partner) || Math.abs(side.slope) < MAX_UPRIGHT_SIDE_SLOPE);
  return {
    line: closing.line,
    startSide: closing.atStart.find(isSide) ?? (cornerEnd === "start" ? partner : undefined),
    endSide: closing.atEnd.find(isSide) ?? (cornerEnd === "end" ? partner : undefined),
  };
}

function getWeight(line: Line): number {
  return line.support * (line.isStroke ? STROKE_WEIGHT : 1);
}

function createProposal(row: ClosingLines, column: ClosingLines, tolerance: number) {
  const { px, py } = intersectLines(row.line, column.line);
  const isJoined = Math.max(getOvershoot(row.line, px), getOvershoot(column.line, py)) < tolerance;
  // Axes may stop short of their corner, or seem to run on into the stroke of a label.
  const isDetached = px < row.line.start && py > column.line.end;
  const maxGap = isDetached ? MAX_DETACHED_GAP : MAX_CORNER_GAP;
  const isCorner =
    (row.line.isStroke || column.line.isStroke) &&
    Math.abs(px - row.line.start) < maxGap * getLineLength(row.line) &&
    Math.abs(py - column.line.end) < maxGap * getLineLength(column.line) &&
    (px < row.line.start + tolerance || py > column.line.end - tolerance);
  if (!isJoined && !isCorner) return null;
  const horizontal = createSpan(row, column.line, isCorner ? "start" : null);
  const vertical = createSpan(column, row.line, isCorner ? "end" : null);
  const bounds = [horizontal, vertical].flatMap(({ line, startSide, endSide }) => [
    startSide?.intercept ?? line.start,
    endSide?.intercept ?? line.end,
  ]);
  const weight = getWeight(row.line) * getWeight(column.line) * (isCorner ? CORNER_WEIGHT : 1);
  const closedSideCount = [horizontal, vertical]
    .flatMap(({ startSide, endSide }) => [startSide, endSide])
    .filter(Boolean).length;
  return { horizontal, vertical, bounds, weight: weight * CLOSED_SIDE_WEIGHT ** closedSideCount };
}

/**
 * Returns whether an inner line, such as the edge of a bar, sets the top or the right side of
 * `proposal` although the axis beside it is drawn and is the better measure.
 */
function isSpannedByData({ horizontal, vertical }: Proposal, tolerance: number): boolean {
  const [left, bottom] = [horizontal.startSide, vertical.endSide];
  const top = vertical.startSide;
  const right = horizontal.endSide;
  return Boolean(
    (left &&
      left !== vertical.line &&
      (!top || findCrossing(left, top) > left.start + tolerance)) ||
    (bottom &&
      bottom !== horizontal.line &&
      (!right || findCrossing(bottom, right) < bottom.end - tolerance)),
  );
}

/** Returns the proposals, best first. */
export function* rankProposals(
  lines: LinesByOrientation,
  { width, height }: ImageSize,
): Task<Proposal[]> {
  const tolerance = Math.max(MIN_JOINT_TOLERANCE, JOINT_TOLERANCE * Math.max(width, height));
  const rows = lines.horizontal
    .filter((line) => getLineLength(line) > MIN_SIDE_LENGTH * width)
    .map((line) => findClosingLines(line, lines.vertical, tolerance));
  yield;
  const columns = lines.vertical
    .filter((line) => getLineLength(line) > MIN_SIDE_LENGTH * height)
    .map((line) => findClosingLines(line, lines.horizontal, tolerance));
  const tallies = new Map<string, { proposal: Proposal; votes: number }>();
  for (const row of rows) {
    for (const column of columns) {
      const proposal = createProposal(row, column, tolerance);
      if (!proposal) continue;
      const votes = proposal.weight * (isSpannedByData(proposal, 2 * tolerance) ? DATA_WEIGHT : 1);
      const key = proposal.bounds.map((bound) => Math.round(bound / tolerance)).join();
      const tally = tallies.get(key) ?? { proposal, votes: 0 };
      tallies.set(key, { proposal: tally.proposal, votes: Math.hypot(tally.votes, votes) });
    }
    yield;
  }
  return [...tallies.values()]
    .sort((first, second) => second.votes - first.votes)
    .map(({ proposal }) => proposal);
}
