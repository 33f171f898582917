import { roundPosition } from "@/charts/paths";
import type { Position } from "@/charts/types";
import { FULL_TURN, normalizeAngle } from "@/geometry/pieProjection";
import type { DataPoint } from "@/projects/types";

/** With more slices than this, the smallest are drawn as one. */
export const MAX_SLICE_COUNT = 24;

export interface PieSlice {
  readonly label: string;
  /** From 0 to 1. */
  readonly share: number;
  /** Null when the project has neither values nor a total. */
  readonly value: number | null;
  /** Clockwise from the top, in radians. */
  readonly startAngle: number;
  readonly endAngle: number;
}

/** Returns the indices of the `count` largest shares. Of equal shares, the earlier one wins. */
function findLargestIndices(points: readonly DataPoint[], count: number): Set<number> {
  const largestIndices: number[] = [];
  points.forEach(({ y }, index) => {
    let rank = largestIndices.length;
    while (rank > 0 && points[largestIndices[rank - 1]].y < y) rank--;
    if (rank === count) return;
    largestIndices.splice(rank, 0, index);
    if (largestIndices.length > count) largestIndices.pop();
  });
  return new Set(largestIndices);
}

export function createPieSlices(points: readonly DataPoint[], total: number | null): PieSlice[] {
  const isMerged = points.length > MAX_SLICE_COUNT;
  const keptIndices = findLargestIndices(points, isMerged ? MAX_SLICE_COUNT - 1 : points.length);
  const getValue = (share: number) => (total === null ? null : share * total);

  const parts: Pick<PieSlice, "label" | "share" | "value">[] = [];
  let mergedShare = 0;
  points.forEach(({ label, y: share, value }, index) => {
    if (!keptIndices.has(index)) mergedShare += share;
    else
      parts.push({ label: label || `Slice ${index + 1}`, share, value: value ?? getValue(share) });
  });
  if (isMerged) {
    const label = `${(points.length - parts.length).toLocaleString("en-US")} smaller slices`;
    parts.push({ label, share: mergedShare, value: getValue(mergedShare) });
  }

  // Shares that add up to less than 1 leave a gap; shares that add up to more are scaled to fit.
  const shareSum = parts.reduce((sum, { share }) => sum + Math.max(share, 0), 0);
  const anglePerShare = FULL_TURN / Math.max(shareSum, 1);
  let endAngle = 0;
  return parts.map((part) => {
    const startAngle = endAngle;
    endAngle += Math.max(part.share, 0) * anglePerShare;
    return { ...part, startAngle, endAngle };
  });
}

export function getPiePosition(centre: Position, radius: number, angle: number): Position {
  return { x: centre.x + radius * Math.sin(angle), y: centre.y - radius * Math.cos(angle) };
}

export function createSlicePath(
  { startAngle, endAngle }: PieSlice,
  centre: Position,
  radius: number,
) {
  const formatPosition = ({ x, y }: Position) => `${roundPosition(x)} ${roundPosition(y)}`;
  // One arc cannot draw a full circle, so every slice is drawn with two.
  const [start, middle, end] = [startAngle, (startAngle + endAngle) / 2, endAngle].map((angle) =>
    formatPosition(getPiePosition(centre, radius, angle)),
  );
  const arc = `A${roundPosition(radius)} ${roundPosition(radius)} 0 0 1 `;
  const isFullDisc = endAngle - startAngle > FULL_TURN - 1e-6;
  return `M${isFullDisc ? start : `${formatPosition(centre)}L${start}`}${arc}${middle}${arc}${end}z`;
}

/** Returns the index of the slice under `tap`, or null. */
export function findSliceIndex(
  slices: readonly PieSlice[],
  centre: Position,
  radius: number,
  tap: Position,
): number | null {
  if (Math.hypot(tap.x - centre.x, tap.y - centre.y) > radius) return null;
  const angle = normalizeAngle(Math.atan2(tap.x - centre.x, centre.y - tap.y));
  const index = slices.findIndex((slice) => angle >= slice.startAngle && angle < slice.endAngle);
  return index === -1 ? null : index;
}

/** Cycles through `colorCount` colours, without giving the last slice that of the first. */
export function getSliceColorIndex(index: number, sliceCount: number, colorCount: number): number {
  const touchesSameColor = index > 0 && index === sliceCount - 1 && index % colorCount === 0;
  return touchesSameColor ? 1 : index % colorCount;
}
