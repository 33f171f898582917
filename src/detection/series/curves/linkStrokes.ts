/**
 * Links strokes into curves. Two ends are joined when each is the other's cheapest continuation.
 * The rules go from the safest to the most permissive, so that by the time that a long gap or a
 * corner is considered, the strokes on both sides are long and their direction and style are known.
 */
import { getStrokeEnd, type StrokeEnd } from "@/detection/series/curves/bridges";
import {
  evaluateLink,
  getGapUnit,
  type Link,
  type LinkRule,
} from "@/detection/series/curves/linkCost";
import type { Stroke } from "@/detection/series/curves/strokes";
import type { InkMask } from "@/detection/series/ink/inkMask";
import { processItems } from "@/detection/series/processItems";
import type { Task } from "@/tasks/task";

const RULES: readonly LinkRule[] = [
  // Dashes and clean crossings.
  { maxGap: 5, maxBlankGap: 4, turnUnit: 0.2, minPointCount: 1, isCorner: false },
  { maxGap: 3.5, maxBlankGap: 3, turnUnit: 0.35, minPointCount: 1, isCorner: false },
  { maxGap: 12, maxBlankGap: 6, turnUnit: 0.3, minPointCount: 1, isCorner: false },
  // Shallow crossings and bends.
  { maxGap: 30, maxBlankGap: 7, turnUnit: 0.45, minPointCount: 8, isCorner: false },
  { maxGap: 6, maxBlankGap: 4, turnUnit: 2.4, minPointCount: 4, isCorner: true },
  { maxGap: 4, maxBlankGap: 3, turnUnit: 0.9, minPointCount: 1, isCorner: false },
  { maxGap: 14, maxBlankGap: 6, turnUnit: 0.8, minPointCount: 4, isCorner: false },
  { maxGap: 16, maxBlankGap: 7, turnUnit: 2.4, minPointCount: 15, isCorner: true },
  // Stretches that another curve or a label hides.
  { maxGap: 120, maxBlankGap: 20, turnUnit: 0.6, minPointCount: 40, isCorner: false },
  { maxGap: 24, maxBlankGap: 12, turnUnit: 2.4, minPointCount: 80, isCorner: true },
];
const MAX_PASSES_PER_RULE = 30;
/** Bounds the search in a layer of noise or texture. The longest strokes are kept. */
const MAX_STROKE_COUNT = 1200;

function joinStrokes({ start, end, bridge, blankCount }: Link): Stroke {
  const [first, second] = [start.stroke, end.stroke];
  const measuredCount = first.measuredCount + second.measuredCount;
  const getMean = (key: "strokeWidth" | "strength") =>
    (first[key] * first.measuredCount + second[key] * second.measuredCount) / measuredCount;
  return {
    points: (start.isStart ? [...first.points].reverse() : first.points).concat(
      bridge,
      end.isStart ? second.points : [...second.points].reverse(),
    ),
    strokeWidth: getMean("strokeWidth"),
    strength: getMean("strength"),
    measuredCount,
    blankCount: first.blankCount + second.blankCount + blankCount,
  };
}

/** Returns the links that are the cheapest for both of their ends, cheapest first. */
function* findMutualLinks(mask: InkMask, strokes: Stroke[], rule: LinkRule): Task<Link[]> {
  const eligible = strokes.filter(({ points }) => points.length >= rule.minPointCount);
  // The two ends of a dot are interchangeable, so it offers only one.
  const ends = eligible
    .flatMap((stroke) => {
      const start = getStrokeEnd(stroke, true);
      return start.heading === null ? [start] : [start, getStrokeEnd(stroke, false)];
    })
    .sort((first, second) => first.px - second.px);
  const bestLinks = new Map<StrokeEnd, Link>();
  yield* processItems(ends, 4, (start, index) => {
    const maxDistance = rule.maxGap * getGapUnit(start.stroke) * 1.5;
    for (
      let other = index + 1;
      other < ends.length && ends[other].px - start.px <= maxDistance;
      other++
    ) {
      const end = ends[other];
      if (end.stroke === start.stroke || Math.abs(end.py - start.py) > maxDistance) continue;
      const link = evaluateLink(mask, start, end, rule);
      if (!link) continue;
      if (link.cost < (bestLinks.get(start)?.cost ?? Infinity)) bestLinks.set(start, link);
      if (link.cost < (bestLinks.get(end)?.cost ?? Infinity)) bestLinks.set(end, link);
    }
  });
  return [...bestLinks]
    .filter(([end, link]) => end === link.start && bestLinks.get(link.end) === link)
    .map(([, link]) => link)
    .sort((first, second) => first.cost - second.cost);
}

export function* linkStrokes(mask: InkMask, initialStrokes: readonly Stroke[]): Task<Stroke[]> {
  let strokes = [...initialStrokes]
    .sort((first, second) => second.points.length - first.points.length)
    .slice(0, MAX_STROKE_COUNT);
  for (const rule of RULES) {
    for (let pass = 0; pass < MAX_PASSES_PER_RULE; pass++) {
      const links = yield* findMutualLinks(mask, strokes, rule);
      if (links.length === 0) break;
      const unjoined = new Set(strokes);
      const joined: Stroke[] = [];
      for (const link of links) {
        if (!unjoined.has(link.start.stroke) || !unjoined.has(link.end.stroke)) continue;
        unjoined.delete(link.start.stroke);
        unjoined.delete(link.end.stroke);
        joined.push(joinStrokes(link));
      }
      strokes = [...unjoined, ...joined];
    }
  }
  return strokes;
}
