/**
 * Perspective where a side of the plot is not drawn. Lines that are parallel on the page meet in a
 * vanishing point, so their slopes change in proportion to their distance from the axis. Grid
 * lines, bars, text and the edges of the page vote on that rate, here called the convergence.
 */
import { getLineLength, type Line } from "@/detection/axes/frame/line";
import { evaluateLinear, type LinearFunction } from "@/detection/axes/linearFit";

/** The largest change of slope over a distance of one axis length. */
const MAX_CONVERGENCE = 0.5;
/** A voter's ends may deviate by this many pixels, and its slope by this much in addition. */
const END_TOLERANCE = 1;
const SLOPE_TOLERANCE = 0.002;
/** Nearer lines, in axis lengths, say too little. */
const MIN_VOTER_DISTANCE = 0.05;
const MIN_VOTER_COUNT = 2;
/** In axis lengths. */
const MIN_TOTAL_WEIGHT = 1.2;
const MIN_GRID_LINE_SUPPORT = 0.8;
const MIN_GRID_LINE_COUNT = 3;

function getMiddle({ start, end }: Line): number {
  return (start + end) / 2;
}

function getDistanceFromAxis(axis: Line, line: LinearFunction): number {
  return evaluateLinear(line, getMiddle(axis)) - evaluateLinear(axis, getMiddle(axis));
}

export interface ConvergenceEstimate {
  /** The change of slope per pixel of distance from the axis. */
  readonly convergence: number;
  /** True if grid lines agree on it, which is as good as a drawn side. */
  readonly isFromGrid: boolean;
}

/** Returns null without enough evidence. */
export function estimateConvergence(
  axis: Line,
  lines: readonly Line[],
): ConvergenceEstimate | null {
  const axisLength = getLineLength(axis);
  const voters = lines
    .filter((line) => line.start < axis.end && line.end > axis.start)
    .map((line) => ({
      distance: getDistanceFromAxis(axis, line),
      isGridLine: line.isStroke && line.support > MIN_GRID_LINE_SUPPORT * axisLength,
      slopeChange: line.slope - axis.slope,
      tolerance: SLOPE_TOLERANCE + END_TOLERANCE / getLineLength(line),
      weight: Math.min(line.support, axisLength) ** 2 / axisLength,
    }))
    .filter(({ distance }) => Math.abs(distance) > MIN_VOTER_DISTANCE * axisLength);
  let best: ConvergenceEstimate | null = null;
  let bestWeight = MIN_TOTAL_WEIGHT * axisLength;
  for (const proposer of voters) {
    const proposal = proposer.slopeChange / proposer.distance;
    if (Math.abs(proposal) * axisLength > MAX_CONVERGENCE) continue;
    const inliers = voters.filter(
      ({ distance, slopeChange, tolerance }) =>
        Math.abs(slopeChange - proposal * distance) < tolerance,
    );
    const sumOver = (getTerm: (voter: typeof proposer) => number) =>
      inliers.reduce((sum, voter) => sum + voter.weight * getTerm(voter), 0);
    const weight = sumOver(() => 1);
    if (inliers.length < MIN_VOTER_COUNT || weight <= bestWeight) continue;
    const convergence =
      sumOver(({ distance, slopeChange }) => distance * slopeChange) /
      sumOver(({ distance }) => distance * distance);
    const gridLineCount = inliers.filter(({ isGridLine }) => isGridLine).length;
    best = { convergence, isFromGrid: gridLineCount >= MIN_GRID_LINE_COUNT };
    bestWeight = weight;
  }
  return best;
}

/** Returns the line through (`along`, `across`) that is parallel to `axis` on the page. */
export function createParallelLine(
  axis: Line,
  convergence: number,
  along: number,
  across: number,
): LinearFunction {
  const distance =
    (across - evaluateLinear(axis, along)) / (1 + convergence * (along - getMiddle(axis)));
  const slope = axis.slope + convergence * distance;
  return { intercept: across - slope * along, slope };
}
