/**
 * Removes rulings: grid lines, frame lines and axes through zero. A ruling is a thin neutral ridge
 * that is straight, nearly parallel to an axis and present along the whole plot. The plot is cut
 * into segments along the line's direction, each row is averaged per segment, and a search over
 * small tilts absorbs error in the corners. The line's own cross-section is then subtracted, except
 * where ink continues on both sides of it, so that curves and markers that cross it stay whole.
 */
import { getQuantile } from "@/detection/image/statistics";
import { getSaturation, measureTint } from "@/detection/series/ink/inkColor";
import type { InkMap } from "@/detection/series/ink/inkMap";
import { processItems } from "@/detection/series/processItems";
import type { Task } from "@/tasks/task";

const SEGMENT_COUNT = 16;
/** The largest drift of a ruling across the plot, in pixels. */
const MAX_DRIFT = 8;
/** The half-width of the band that holds a ruling, in pixels. */
const BAND_RADIUS = 5;
/** The least mean ridge strength of a segment in which a ruling is present. */
const MIN_RIDGE_STRENGTH = 4;
/** A legend may hide part of a faint ruling. A strong line with such a gap may be a flat curve. */
const MAX_MISSING_SEGMENTS = { faint: 6, strong: 1 };
const MAX_FAINT_STRENGTH = 100;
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

/** Addresses the ink map along and across the lines of one orientation. */
interface Orientation {
  readonly alongStride: number;
  readonly acrossStride: number;
  readonly alongCount: number;
  readonly acrossCount: number;
  /** The extent of the plot area along the lines. */
  readonly start: number;
  readonly end: number;
}

interface Ruling {
  readonly position: number;
  readonly drift: number;
  /** The ridge strength of each segment, in ascending order. */
  readonly ridges: Float64Array;
}

/** Returns how far each row of each segment exceeds the rows at the edges of its band. */
function* measureRidges(ink: InkMap, pixels: number[], orientation: Orientation) {
  const { alongStride, acrossStride, alongCount, acrossCount, start, end } = orientation;
  const segmentLength = (end - start) / SEGMENT_COUNT;
  const means = new Float32Array(acrossCount * SEGMENT_COUNT);
  yield* processItems(pixels, 8192, (index) => {
    const along = ((index / alongStride) | 0) % alongCount;
    if (along < start || along >= end) return;
    const across = ((index / acrossStride) | 0) % acrossCount;
    const segment = ((along - start) / segmentLength) | 0;
    means[across * SEGMENT_COUNT + segment] += ink.data[index] / segmentLength;
  });
  const band = BAND_RADIUS * SEGMENT_COUNT;
  return means.map((mean, index) =>
    mean > 0 ? mean - Math.min(means[index - band] ?? 0, means[index + band] ?? 0) : 0,
  );
}

function fitRuling(ridges: Float32Array, position: number): Ruling | null {
  let best: Ruling | null = null;
  let bestSum = 0;
  const values = new Float64Array(SEGMENT_COUNT);
  for (let drift = -MAX_DRIFT; drift <= MAX_DRIFT; drift++) {
    let missingCount = 0;
    let sum = 0;
    for (let segment = 0; segment < SEGMENT_COUNT; segment++) {
      const row = position + Math.round(drift * ((segment + 0.5) / SEGMENT_COUNT - 0.5));
      values[segment] = ridges[row * SEGMENT_COUNT + segment] ?? 0;
      if (values[segment] >= MIN_RIDGE_STRENGTH) sum += Math.sqrt(values[segment]);
      else if (++missingCount > MAX_MISSING_SEGMENTS.faint) break;
    }
    const score = sum * (1 - Math.abs(drift) / 1000);
    if (missingCount > MAX_MISSING_SEGMENTS.faint || score <= bestSum) continue;
    bestSum = score;
    best = { position, drift, ridges: values.slice().sort() };
  }
  return best;
}

function getRulingStrength({ ridges }: Ruling): number {
  return ridges[MAX_MISSING_SEGMENTS.faint];
}

/** Returns the index of the pixel on the centre line of `ruling` at each position along it. */
function listCentrePixels({ position, drift }: Ruling, orientation: Orientation): number[] {
  const { alongStride, acrossStride, alongCount, start, end } = orientation;
  return Array.from({ length: alongCount }, (_, along) => {
    const across = position + Math.round(drift * ((along - start) / (end - start) - 0.5));
    return along * alongStride + across * acrossStride;
  });
}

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

/** Tells whether the line has one strength throughout, which a row of markers or text has not. */
function isRuling(ink: InkMap, ruling: Ruling, centres: number[], peak: number): boolean {
  const missingCount = MAX_MISSING_SEGMENTS[peak > MAX_FAINT_STRENGTH ? "strong" : "faint"];
  if (ruling.ridges[missingCount] < Math.max(MIN_RIDGE_STRENGTH, peak / 8)) return false;
  const ownPixels = centres.filter((index) => ink.data[index] <= peak);
  return (
    peak <= MAX_FAINT_STRENGTH / 2 || getSaturation(measureTint(ink, ownPixels)) < MAX_SATURATION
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
  while (first > 1 && profile[first - 1] > peak / 8) first--;
  while (last < 2 * BAND_RADIUS - 1 && profile[last + 1] > peak / 8) last++;
  // A tilted line moves by up to a pixel against the rounded centre line.
  const limits = profile.map(
    (level, step) =>
      Math.max(level, profile[step - 1] ?? 0, profile[step + 1] ?? 0) * PROFILE_TOLERANCE +
      NOISE_ALLOWANCE,
  );
  const levels = [...profile];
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
      const isOwn = strength <= limits[step] && (levels[step] > 0 || strength <= peak / 2);
      const remainder = peak <= MAX_FAINT_STRENGTH ? strength - levels[step] : 0;
      if (isOwn)
        data[index] = remainder > NOISE_ALLOWANCE && remainder > crossing ? remainder : crossing;
    }
  }
}

function* findRulings(ink: InkMap, pixels: number[], orientation: Orientation): Task<Ruling[]> {
  const ridges = yield* measureRidges(ink, pixels, orientation);
  const candidates: Ruling[] = [];
  for (let position = 0; position < orientation.acrossCount; position++) {
    const middle = position * SEGMENT_COUNT + SEGMENT_COUNT / 2;
    if (ridges.subarray(middle - 3, middle + 3).every((ridge) => ridge < MIN_RIDGE_STRENGTH))
      continue;
    const ruling = fitRuling(ridges, position);
    if (ruling) candidates.push(ruling);
    yield;
  }
  const rulings: Ruling[] = [];
  candidates.sort((first, second) => getRulingStrength(second) - getRulingStrength(first));
  for (const candidate of candidates) {
    const isSeparate = (ruling: Ruling) =>
      Math.abs(ruling.position - candidate.position) >= BAND_RADIUS - 1;
    if (rulings.every(isSeparate)) rulings.push(candidate);
  }
  return rulings;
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
      if (!isRuling(ink, ruling, centres, profile[BAND_RADIUS])) continue;
      eraseRuling(ink, centres, profile, orientation.acrossStride);
      yield;
    }
  }
}
