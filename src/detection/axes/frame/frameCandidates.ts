/**
 * Candidates for the plot area, as corners. A side that is not drawn runs through the end of an axis
 * towards the vanishing point. The page and the legend are candidates too: labels decide.
 */
import { createParallelLine, estimateConvergence } from "@/detection/axes/frame/convergence";
import { intersectLines, type Line, type LinesByOrientation } from "@/detection/axes/frame/line";
import { findLineStack } from "@/detection/axes/frame/lineStack";
import {
  isUpright,
  MAX_UPRIGHT_SLOPE,
  type Proposal,
  rankProposals,
  type Span,
} from "@/detection/axes/frame/proposals";
import { evaluateLinear, type LinearFunction } from "@/detection/axes/linearFit";
import type { AxisName } from "@/detection/axes/plotView";
import { measureCorners } from "@/detection/image/rectify";
import type { ImageSize } from "@/detection/image/workingSize";
import type { Corners } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/** Parallel lines outrank a candidate with less than this fraction of their area. */
const STACK_AREA_RATIO = 0.92;

/**
 * What is known of the perspective along an axis: `measured` from drawn sides, from a grid or in an
 * upright image, `estimated` from other lines or from a right angle between the axes, or `unknown`.
 */
export type PerspectiveEvidence = "measured" | "estimated" | "unknown";

export interface FrameCandidate {
  readonly corners: Corners;
  readonly perspective: Readonly<Record<AxisName, PerspectiveEvidence>>;
}

/** Returns the sides at the two ends of `span`. They are parallel to `partner` on the page. */
function completeSides(span: Span, partner: Line, parallelLines: readonly Line[]) {
  const { line, startSide, endSide } = span;
  const isPerpendicular = Math.abs(line.slope + partner.slope) < MAX_UPRIGHT_SLOPE;
  const isFixed = isUpright(line, partner) || (startSide !== undefined && endSide !== undefined);
  const estimate = isFixed ? null : estimateConvergence(partner, parallelLines);
  const createSide = (end: number): LinearFunction =>
    createParallelLine(partner, estimate?.convergence ?? 0, evaluateLinear(line, end), end);
  let evidence: PerspectiveEvidence = "unknown";
  if (isFixed || estimate?.isFromGrid) evidence = "measured";
  else if (estimate || isPerpendicular) evidence = "estimated";
  return {
    sides: [startSide ?? createSide(line.start), endSide ?? createSide(line.end)],
    evidence,
  };
}

function createCandidate({ horizontal, vertical }: Proposal, lines: LinesByOrientation) {
  const uprightSides = completeSides(horizontal, vertical.line, lines.vertical);
  const levelSides = completeSides(vertical, horizontal.line, lines.horizontal);
  const [left, right] = uprightSides.sides;
  const [top, bottom] = levelSides.sides;
  const corners: Corners = [
    intersectLines(bottom, left),
    intersectLines(bottom, right),
    intersectLines(top, right),
    intersectLines(top, left),
  ];
  return { corners, perspective: { x: levelSides.evidence, y: uprightSides.evidence } };
}

function getArea(corners: Corners): number {
  const { width, height } = measureCorners(corners);
  return width * height;
}

/** Returns the `maxCount` candidates with the most votes, and those of parallel lines alone. */
export function* findFrameCandidates(
  lines: LinesByOrientation,
  size: ImageSize,
  maxCount: number,
): Task<FrameCandidate[]> {
  const candidates: FrameCandidate[] = [];
  for (const proposal of (yield* rankProposals(lines, size)).slice(0, maxCount)) {
    candidates.push(createCandidate(proposal, lines));
    yield;
  }
  for (const orientation of ["horizontal", "vertical"] as const) {
    const corners = findLineStack(lines[orientation], orientation);
    yield;
    if (!corners) continue;
    const rank = candidates.findIndex(
      (other) => getArea(other.corners) < STACK_AREA_RATIO * getArea(corners),
    );
    const stack: FrameCandidate = { corners, perspective: { x: "measured", y: "measured" } };
    candidates.splice(rank < 0 ? candidates.length : rank, 0, stack);
  }
  return candidates;
}
