/**
 * Finds the edges in a colour profile with sub-pixel precision. An edge is a stretch of changing
 * colour between two flat ones. If it contains a colour that is no blend of its two sides, it is a
 * stroke, located midway between its flanks. Otherwise it is a step, located at half its height.
 */
import { type Color, getColorDistance } from "@/detection/image/color";

/** The longest flat stretch, in samples, that counts as the core of one stroke. */
const MAX_STROKE_CORE_LENGTH = 3;
/** Overshoot below this fraction of a step is ringing or a grid line, not the step's outline. */
const MIN_OUTLINE_TO_STEP_RATIO = 0.2;
/** A change this much weaker than another within this many samples is its ringing, or a shadow. */
const MASKING = { ratio: 0.15, reach: 10 };
const MAX_COLOR_DISTANCE = 255;

export interface ProfileEdge {
  /** A fractional sample index. */
  readonly position: number;
  /** The colour distance between the two sides. */
  readonly stepContrast: number;
  /** How far the stroke's colour is from any blend of the sides; 0 for a plain step. */
  readonly strokeContrast: number;
  /** The stroke's width at half its contrast, in samples; 0 for a plain step. */
  readonly strokeWidth: number;
}

function getOvershoot(color: Color, before: Color, after: Color): number {
  let overshoot = 0;
  for (let channel = 0; channel < 3; channel++) {
    const low = Math.min(before[channel], after[channel]);
    const high = Math.max(before[channel], after[channel]);
    overshoot = Math.max(overshoot, low - color[channel], color[channel] - high);
  }
  return overshoot;
}

/** Returns where the colour first gets halfway from that at `fromIndex` to that at `toIndex`. */
function findHalfCrossing(profile: readonly Color[], fromIndex: number, toIndex: number): number {
  const origin = profile[fromIndex];
  const change = profile[toIndex].map((value, channel) => value - origin[channel]);
  const projectColor = (color: Color) =>
    (color[0] - origin[0]) * change[0] +
    (color[1] - origin[1]) * change[1] +
    (color[2] - origin[2]) * change[2];
  const half = projectColor(profile[toIndex]) / 2;
  const step = Math.sign(toIndex - fromIndex);
  for (let index = fromIndex; index !== toIndex; index += step) {
    const current = projectColor(profile[index]);
    const next = projectColor(profile[index + step]);
    if (next > half) return index + (step * (half - current)) / (next - current);
  }
  return toIndex;
}

/** Measures the edge between the flat samples `start` and `end`. */
function measureEdge(profile: readonly Color[], start: number, end: number): ProfileEdge {
  const stepContrast = getColorDistance(profile[start], profile[end]);
  let strokeContrast = 0;
  let peakIndex = start;
  for (let index = start + 1; index < end; index++) {
    const overshoot = getOvershoot(profile[index], profile[start], profile[end]);
    if (overshoot > strokeContrast) [strokeContrast, peakIndex] = [overshoot, index];
  }
  if (strokeContrast <= MIN_OUTLINE_TO_STEP_RATIO * stepContrast) {
    const position = findHalfCrossing(profile, start, end);
    return { position, stepContrast, strokeContrast: 0, strokeWidth: 0 };
  }
  const firstFlank = findHalfCrossing(profile, start, peakIndex);
  const secondFlank = findHalfCrossing(profile, end, peakIndex);
  const position = (firstFlank + secondFlank) / 2;
  return { position, stepContrast, strokeContrast, strokeWidth: secondFlank - firstFlank };
}

export function getEdgeContrast({ stepContrast, strokeContrast }: ProfileEdge): number {
  return Math.max(stepContrast, strokeContrast);
}

function isMasked(changes: readonly number[], index: number): boolean {
  const end = Math.min(changes.length, index + MASKING.reach + 1);
  const maxChange = changes[index] / MASKING.ratio;
  if (maxChange >= MAX_COLOR_DISTANCE) return false;
  for (let other = Math.max(0, index - MASKING.reach); other < end; other++) {
    if (changes[other] > maxChange) return true;
  }
  return false;
}

/** Returns the edges of `profile` whose contrast is at least `minContrast`, in order. */
export function findEdges(profile: readonly Color[], minContrast: number): ProfileEdge[] {
  const changes = [0];
  for (let index = 1; index < profile.length - 1; index++) {
    changes.push(getColorDistance(profile[index - 1], profile[index + 1]));
  }
  const ranges: { start: number; end: number }[] = [];
  for (let index = 1; index < changes.length; index++) {
    if (changes[index] < minContrast / 2 || isMasked(changes, index)) continue;
    const previous = ranges[ranges.length - 1];
    if (previous && index - previous.end <= MAX_STROKE_CORE_LENGTH) previous.end = index + 1;
    else ranges.push({ start: index - 1, end: index + 1 });
  }
  return ranges
    .map(({ start, end }) => measureEdge(profile, start, end))
    .filter((edge) => getEdgeContrast(edge) >= minContrast);
}
