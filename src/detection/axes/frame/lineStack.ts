/**
 * A plot area drawn as grid lines of one orientation only, as spreadsheets do. The lines start on
 * one straight boundary and end on another, and the outermost two give the corners.
 */
import {
  createPixel,
  getLineLength,
  type Line,
  type Orientation,
} from "@/detection/axes/frame/line";
import { evaluateLinear } from "@/detection/axes/linearFit";
import type { Corners } from "@/geometry/types";

const MAX_EXAMINED_LINE_COUNT = 20;
const MIN_LINE_COUNT = 3;
const MAX_PARALLEL_SLOPE_CHANGE = 0.003;
/** How far an end may lie from the boundary, relative to the line's length. */
const END_TOLERANCE = 0.004;
/** The shorter of the outermost lines, relative to the longer. Perspective changes it no more. */
const MIN_LENGTH_RATIO = 0.7;

function isEndAligned(line: Line, first: Line, last: Line, end: "start" | "end"): boolean {
  const getAcross = (member: Line) => evaluateLinear(member, member[end]);
  const fraction = (getAcross(line) - getAcross(first)) / (getAcross(last) - getAcross(first));
  const expected = first[end] + fraction * (last[end] - first[end]);
  const isBetween = fraction >= 0 && fraction <= 1;
  return isBetween && Math.abs(line[end] - expected) < END_TOLERANCE * getLineLength(first);
}

/** Without perspective, a boundary that is not at right angles to the lines is a coincidence. */
function isSheared(first: Line, last: Line): boolean {
  if (Math.abs(first.slope - last.slope) > MAX_PARALLEL_SLOPE_CHANGE) return false;
  return (["start", "end"] as const).some((end) => {
    const distance = evaluateLinear(last, last[end]) - evaluateLinear(first, first[end]);
    const shift = last[end] - first[end] + first.slope * distance;
    return Math.abs(shift) > END_TOLERANCE * getLineLength(first);
  });
}

export function findLineStack(lines: readonly Line[], orientation: Orientation): Corners | null {
  const strokes = lines.filter(({ isStroke }) => isStroke).slice(0, MAX_EXAMINED_LINE_COUNT);
  let best: { first: Line; last: Line; support: number } | null = null;
  for (const first of strokes) {
    for (const last of strokes) {
      const ratio = getLineLength(first) / getLineLength(last);
      const isOrdered = evaluateLinear(first, first.start) < evaluateLinear(last, last.start);
      if (!isOrdered || Math.min(ratio, 1 / ratio) < MIN_LENGTH_RATIO) continue;
      if (isSheared(first, last)) continue;
      // Bars may hide one end of an inner line, so each boundary counts its own lines.
      const atStart = strokes.filter((line) => isEndAligned(line, first, last, "start"));
      const atEnd = strokes.filter((line) => isEndAligned(line, first, last, "end"));
      const members = [...atStart, ...atEnd];
      const support = members.reduce((sum, line) => sum + line.support, 0);
      if (
        Math.min(atStart.length, atEnd.length) >= MIN_LINE_COUNT &&
        support > (best?.support ?? 0)
      ) {
        best = { first, last, support };
      }
    }
  }
  if (!best) return null;
  const [firstStart, firstEnd, lastStart, lastEnd] = [best.first, best.last].flatMap((line) =>
    [line.start, line.end].map((end) => createPixel(orientation, end, evaluateLinear(line, end))),
  );
  return orientation === "horizontal"
    ? [lastStart, lastEnd, firstEnd, firstStart]
    : [firstEnd, lastEnd, lastStart, firstStart];
}
