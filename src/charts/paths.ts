/** SVG path data. Each SVG element is a native view, so all marks of a series share one path. */
import type { MarkerShape } from "@/projects/types";

/** Native renderers drop a path whose positions are far outside the view. */
const MAX_POSITION = 1e5;

/** Rounds to a tenth of a point, which keeps path data short. */
export function roundPosition(position: number): number {
  return Math.round(Math.max(-MAX_POSITION, Math.min(MAX_POSITION, position)) * 10) / 10;
}

/** Returns the outline of a marker, relative to its centre. The shapes look equally heavy. */
export function getMarkerOutline(shape: MarkerShape, radius: number): string {
  const formatOffsets = (...factors: number[]) =>
    factors.map((factor) => roundPosition(factor * radius)).join(" ");
  switch (shape) {
    case "circle":
      return `m${formatOffsets(-1, 0)}a${formatOffsets(1, 1)} 0 1 0 ${formatOffsets(2, 0)}a${formatOffsets(1, 1)} 0 1 0 ${formatOffsets(-2, 0)}z`;
    case "triangle":
      return `m${formatOffsets(0, -1.4)}l${formatOffsets(1.25, 2.2, -2.5, 0)}z`;
    case "square":
      return `m${formatOffsets(-0.9, -0.9)}l${formatOffsets(1.8, 0, 0, 1.8, -1.8, 0)}z`;
    case "diamond":
      return `m${formatOffsets(0, -1.3)}l${formatOffsets(1.3, 1.3, -1.3, 1.3, -1.3, -1.3)}z`;
    case "cross":
      return `m${formatOffsets(-0.45, -1.3)}l${formatOffsets(0.9, 0, 0, 0.85, 0.85, 0, 0, 0.9, -0.85, 0, 0, 0.85, -0.9, 0, 0, -0.85, -0.85, 0, 0, -0.9, 0.85, 0)}z`;
  }
}

function repeatOutline(positions: readonly number[], outline: string): string {
  const parts: string[] = [];
  for (let index = 0; index < positions.length; index += 2) {
    parts.push(
      `M${roundPosition(positions[index])} ${roundPosition(positions[index + 1])}${outline}`,
    );
  }
  return parts.join("");
}

/** `positions` holds x, y pairs. */
export function createMarkersPath(
  positions: readonly number[],
  shape: MarkerShape,
  radius: number,
) {
  return repeatOutline(positions, getMarkerOutline(shape, radius));
}

/** Returns very short segments, which a round stroke turns into dots. */
export function createDotPath(positions: readonly number[]): string {
  return repeatOutline(positions, "h.1");
}

/** Joins the x, y pairs of `positions`, with a gap at each pair that is not finite. */
export function createLinePath(positions: readonly number[]): string {
  const parts: string[] = [];
  let command = "M";
  for (let index = 0; index < positions.length; index += 2) {
    const [x, y] = [positions[index], positions[index + 1]];
    const isDefined = Number.isFinite(x) && Number.isFinite(y);
    if (isDefined) parts.push(`${command}${roundPosition(x)} ${roundPosition(y)}`);
    command = isDefined ? "L" : "M";
  }
  return parts.join("");
}
