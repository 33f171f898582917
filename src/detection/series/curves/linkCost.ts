/**
 * How well two stroke ends continue each other. The cost adds the turn between their tangents, their
 * offset from one circular arc, the length of the gap, and differences in width, strength and dashes.
 */
import {
  countBlankPoints,
  createCornerBridge,
  createSmoothBridge,
  type StrokeEnd,
} from "@/detection/series/curves/bridges";
import type { Stroke } from "@/detection/series/curves/strokes";
import type { InkMask } from "@/detection/series/ink/inkMask";
import { getHeading, getTurn } from "@/detection/series/vectors";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";

const MAX_COST = 4;
/** Gaps are measured in stroke widths, but a hairline's dashes are spaced as this width's are. */
const MIN_GAP_UNIT = 2.5;
/** A stroke needs this many points before its width and strength are trusted fully. */
const RELIABLE_POINT_COUNT = 40;
/** The differences that each cost 1. */
const UNIT = {
  widthRatio: 0.45,
  strengthRatio: 0.35,
  dashLevel: 0.3,
  inkedGap: 50,
  blankGap: 6,
  cornerGap: 10,
};
/** The sideways offset that costs 1: a share of the stroke width, plus a share of the turn unit. */
const OFFSET_UNIT = { width: 0.4, turn: 0.2 };
const DOT_COST = 0.4;
/** The cost of a blank gap at the end of a solid stroke. */
const BROKEN_SOLID_COST = 1.5;
/** Bounds a term, so that it cannot forbid a link on its own. */
const MAX_TERM_COST = 2;
/** The length, in stroke widths, that shows whether a stroke is dashed. */
const MIN_PATTERN_LENGTH = 14;

export interface LinkRule {
  /** The longest gap, and its longest blank part, in stroke widths. */
  readonly maxGap: number;
  readonly maxBlankGap: number;
  /** The turn in radians that costs 1. */
  readonly turnUnit: number;
  /** The fewest points that both strokes must have. */
  readonly minPointCount: number;
  readonly isCorner: boolean;
}

export interface Link {
  readonly start: StrokeEnd;
  readonly end: StrokeEnd;
  readonly bridge: Pixel[];
  readonly blankCount: number;
  readonly cost: number;
}

export function getGapUnit({ strokeWidth }: Stroke): number {
  return Math.max(MIN_GAP_UNIT, strokeWidth);
}

/** Returns 0 for a solid stroke and about 0.5 for a dashed one, or null if it is too short to tell. */
function getDashLevel(stroke: Stroke): number | null {
  const pointCount = stroke.points.length;
  return pointCount < getGapUnit(stroke) * MIN_PATTERN_LENGTH
    ? null
    : Math.sqrt(stroke.blankCount / pointCount);
}

function computeStyleCost(first: Stroke, second: Stroke): number {
  const pointCount = Math.min(first.points.length, second.points.length);
  const reliability = Math.min(1, pointCount / RELIABLE_POINT_COUNT);
  const inkCost =
    (Math.log(first.strokeWidth / second.strokeWidth) / UNIT.widthRatio) ** 2 +
    (Math.log(first.strength / second.strength) / UNIT.strengthRatio) ** 2;
  const [firstLevel, secondLevel] = [getDashLevel(first), getDashLevel(second)];
  const dashDifference = firstLevel === null || secondLevel === null ? 0 : firstLevel - secondLevel;
  return (
    inkCost * (0.25 + 0.75 * reliability) +
    Math.min(MAX_TERM_COST, (dashDifference / UNIT.dashLevel) ** 2)
  );
}

function computeSmoothCost(start: StrokeEnd, end: StrokeEnd, turnUnit: number, unit: number) {
  const gap = getDistance(start, end);
  const chord = getHeading(start, end);
  const arrival = end.heading === null ? null : end.heading + Math.PI;
  const departure = start.heading ?? arrival ?? chord;
  const turn = getTurn(departure, arrival ?? departure);
  const deviation = getTurn(departure + turn / 2, chord);
  if (gap * Math.cos(deviation) < -1) return Infinity;
  const offset =
    (gap * Math.sin(deviation)) / (OFFSET_UNIT.width * unit + OFFSET_UNIT.turn * turnUnit * gap);
  const dotCount = Number(start.heading === null) + Number(end.heading === null);
  return (turn / turnUnit) ** 2 + offset ** 2 + dotCount * DOT_COST;
}

/** A corner may turn by any angle, but a curve does not turn back along the x axis. */
function computeCornerCost(start: StrokeEnd, end: StrokeEnd, turnUnit: number, unit: number) {
  if (start.heading === null || end.heading === null) return Infinity;
  const [startX, endX] = [Math.cos(start.heading), Math.cos(end.heading)];
  if (startX * endX > 0.02) return Infinity;
  if ((end.px - start.px) * Math.sign(startX - endX) < -unit) return Infinity;
  const turn = getTurn(start.heading, end.heading + Math.PI);
  return (turn / turnUnit) ** 2 + getDistance(start, end) / (unit * UNIT.cornerGap);
}

/** Returns null if `rule` does not allow a link between the two ends. */
export function evaluateLink(
  mask: InkMask,
  start: StrokeEnd,
  end: StrokeEnd,
  rule: LinkRule,
): Link | null {
  const longer = start.stroke.points.length >= end.stroke.points.length ? start : end;
  const unit = getGapUnit(longer.stroke);
  const gap = getDistance(start, end) / unit;
  if (gap > rule.maxGap) return null;
  const shapeCost = (rule.isCorner ? computeCornerCost : computeSmoothCost)(
    start,
    end,
    rule.turnUnit,
    unit,
  );
  if (shapeCost > MAX_COST) return null;
  const baseCost =
    shapeCost +
    computeStyleCost(start.stroke, end.stroke) +
    Math.min(MAX_TERM_COST, gap / UNIT.inkedGap);
  if (baseCost > MAX_COST) return null;

  const bridge = rule.isCorner
    ? createCornerBridge(mask, start, end)
    : createSmoothBridge(start, end);
  const blankGap = countBlankPoints(mask, bridge, gap > UNIT.blankGap ? 2 : 0) / unit;
  const breaksSolid = blankGap > 0.5 && getDashLevel(longer.stroke) === 0;
  const cost =
    baseCost +
    Math.min(MAX_TERM_COST, blankGap / UNIT.blankGap + (breaksSolid ? BROKEN_SOLID_COST : 0));
  if (blankGap > rule.maxBlankGap || cost > MAX_COST) return null;
  return { start, end, bridge, blankCount: countBlankPoints(mask, bridge, 0), cost };
}
