/**
 * Removes rulings: grid lines, frame lines and axes through zero. The line's own cross-section is
 * measured and erased, except where ink is stronger, has a colour or continues on both sides of it,
 * so that curves and markers that cross it stay whole.
 */
import { getQuantile } from "@/detection/image/statistics";
import { getSaturation, measureTint } from "@/detection/series/ink/inkColor";
import type { InkMap } from "@/detection/series/ink/inkMap";
import {
  BAND_RADIUS,
  findRulings,
  getRulingStrength,
  listCentrePixels,
  type Orientation,
  type Ruling,
  SEGMENT_COUNT,
} from "@/detection/series/ink/rulingSearch";
import type { Task } from "@/tasks/task";

const MAX_FAINT_STRENGTH = 100;
/** The longest gap in a stronger ruling, as a share of its length. */
const MAX_STRONG_GAP = 0.03;
/** A line is present, or a row is part of it, above this share of its peak strength. */
const MIN_PRESENT_RATIO = 1 / 8;
/** A ruling up to this strength may have any colour, as on graph paper. */
const MAX_TINTED_STRENGTH = 50;
const MAX_SATURATION = 0.3;
/** A pixel of a ruling with more chroma is coloured data that covers it. */
const MAX_NEUTRAL_CHROMA = 70;
/** High enough to measure the dots of a dotted line, and low enough to ignore crossing data. */
const PROFILE_QUANTILE = 0.8;
/** A segment is data if it exceeds this quantile of all segments by more than the ratio. */
const FAINT_SEGMENT_QUANTILE = 0.35;
const MAX_LEVEL_RATIO = 1.6;
/** Ink up to this multiple of the cross-section, plus the noise allowance, is the ruling's own. */
const PROFILE_TOLERANCE = 1.3;
const NOISE_ALLOWANCE = 14;

/** Returns the strength of the line at each offset from -BAND_RADIUS to BAND_RADIUS. */
function measureProfile({ data }: InkMap, centres: number[], acrossStride: number): number[] {
  const isBlank = (index: number) => !(data[index] > NOISE_ALLOWANCE * 2);
  const band = BAND_RADIUS * acrossStride;
  const segmentLength = Math.ceil(centres.length / SEGMENT_COUNT);
  const segments = Array.from({ length: SEGMENT_COUNT }, (_, segment) => {
    const pixels = centres
      .slice(segment * segmentLength, (segment + 1) * segmentLength)
      .filter((index, along) => along % 2 === 0 && isBlank(index - band) && isBlank(index + band));
    return {
      pixels,
      level: getQuantile(
        pixels.map((index) => data[index] ?? 0),
        PROFILE_QUANTILE,
      ),
    };
  }).filter(({ level }) => level > 0);
  // A curve may run along the line, so only the fainter segments are measured.
  const maxLevel =
    getQuantile(
      segments.map(({ level }) => level),
      FAINT_SEGMENT_QUANTILE,
    ) *
      MAX_LEVEL_RATIO +
    NOISE_ALLOWANCE;
  const isolated = segments
    .filter(({ level }) => level <= maxLevel)
    .flatMap(({ pixels }) => pixels);
  return Array.from({ length: 2 * BAND_RADIUS + 1 }, (_, step) => {
    const offset = (step - BAND_RADIUS) * acrossStride;
    const strengths = isolated.map((index) => data[index + offset] ?? 0);
    return getQuantile(strengths, PROFILE_QUANTILE) || 0;
  });
}

/** Returns the longest stretch of the plot area without the line, as a share of the area. */
function measureLongestGap(
  { unerased }: InkMap,
  centres: number[],
  { start, end }: Orientation,
  peak: number,
): number {
  let [gap, longestGap] = [0, 0];
  for (const index of centres.slice(Math.max(0, start), end)) {
    gap = unerased[index] >= peak * MIN_PRESENT_RATIO ? 0 : gap + 1;
    if (gap > longestGap) longestGap = gap;
  }
  return longestGap / (end - start);
}

/** A strong line is a flat curve if it has a colour, stops short of the frame or is interrupted. */
function isRuling(
  ink: InkMap,
  ruling: Ruling,
  centres: number[],
  orientation: Orientation,
  peak: number,
): boolean {
  if (getRulingStrength(ruling) < peak * MIN_PRESENT_RATIO) return false;
  if (peak <= MAX_TINTED_STRENGTH) return true;
  const ownPixels = centres.filter((index) => ink.data[index] <= peak);
  if (getSaturation(measureTint(ink, ownPixels)) > MAX_SATURATION) return false;
  return (
    peak <= MAX_FAINT_STRENGTH ||
    measureLongestGap(ink, centres, orientation, peak) <= MAX_STRONG_GAP
  );
}

function eraseRuling(
  { data, redGreen, yellowBlue }: InkMap,
  centres: number[],
  profile: number[],
  stride: number,
) {
  const peak = profile[BAND_RADIUS];
  let first = BAND_RADIUS;
  let last = BAND_RADIUS;
  while (first > 1 && profile[first - 1] > peak * MIN_PRESENT_RATIO) first--;
  while (last < 2 * BAND_RADIUS - 1 && profile[last + 1] > peak * MIN_PRESENT_RATIO) last++;
  // A tilted line moves by up to a pixel against the rounded centre line.
  const limits = profile.map(
    (level, step) =>
      Math.max(level, profile[step - 1] ?? 0, profile[step + 1] ?? 0) * PROFILE_TOLERANCE +
      NOISE_ALLOWANCE,
  );

  for (const centre of centres) {
    const origin = centre - BAND_RADIUS * stride;
    const before = data[origin + (first - 2) * stride] ?? 0;
    const after = data[origin + (last + 2) * stride] ?? 0;
    const crossing = before < after ? before : after;
    for (let step = first - 1; step <= last + 1; step++) {
      const index = origin + step * stride;
      const strength = data[index];
      if (!(strength > crossing)) continue;
      const chroma = Math.abs(redGreen[index]) + Math.abs(yellowBlue[index]);
      if (chroma > MAX_NEUTRAL_CHROMA) continue;
      const isOwn = strength <= limits[step] && (profile[step] > 0 || strength <= peak / 2);
      const remainder = peak <= MAX_FAINT_STRENGTH ? strength - profile[step] : 0;
      if (isOwn)
        data[index] = remainder > NOISE_ALLOWANCE && remainder > crossing ? remainder : crossing;
    }
  }
}

/** Erases the rulings from `ink`. `pixels` lists the pixels that have ink. */
export function* removeRulings(ink: InkMap, pixels: number[]): Task<void> {
  const { width, height, area } = ink;
  const orientations: Orientation[] = [
    {
      alongStride: 1,
      acrossStride: width,
      alongCount: width,
      acrossCount: height,
      start: area.left,
      end: area.right,
    },
    {
      alongStride: width,
      acrossStride: 1,
      alongCount: height,
      acrossCount: width,
      start: area.top,
      end: area.bottom,
    },
  ];
  for (const orientation of orientations) {
    for (const ruling of yield* findRulings(ink, pixels, orientation)) {
      const centres = listCentrePixels(ruling, orientation);
      const profile = measureProfile(ink, centres, orientation.acrossStride);
      yield;
      if (!isRuling(ink, ruling, centres, orientation, profile[BAND_RADIUS])) continue;
      eraseRuling(ink, centres, profile, orientation.acrossStride);
      yield;
    }
  }
}
