/**
 * Finds thin ridges that are straight, nearly parallel to an axis and present along most of the plot.
 * The plot is cut into segments along the line's direction, each row is averaged per segment, and a
 * search over small tilts absorbs error in the corners.
 */
import type { InkMap } from "@/detection/series/ink/inkMap";
import { processItems } from "@/detection/series/processItems";
import type { Task } from "@/tasks/task";

export const SEGMENT_COUNT = 16;
/** The largest drift of a ruling across the plot, in pixels. */
const MAX_DRIFT = 8;
/** Breaks ties in favour of the least drift. */
const DRIFT_PENALTY = 0.1;
/** The half-width of the band that holds a ruling, in pixels. */
export const BAND_RADIUS = 5;
/** The least mean ridge strength of a segment in which a ruling is present. */
const MIN_RIDGE_STRENGTH = 4;
/** A legend may hide this many segments of a faint ruling. */
const MAX_MISSING_SEGMENTS = 6;

/** Addresses the ink map along and across the lines of one orientation. */
export interface Orientation {
  readonly alongStride: number;
  readonly acrossStride: number;
  readonly alongCount: number;
  readonly acrossCount: number;
  /** The extent of the plot area along the lines. */
  readonly start: number;
  readonly end: number;
}

export interface Ruling {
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
      else if (++missingCount > MAX_MISSING_SEGMENTS) break;
    }
    const score = sum - Math.abs(drift) * DRIFT_PENALTY;
    if (missingCount > MAX_MISSING_SEGMENTS || score <= bestSum) continue;
    bestSum = score;
    best = { position, drift, ridges: values.slice().sort() };
  }
  return best;
}

export function getRulingStrength({ ridges }: Ruling): number {
  return ridges[MAX_MISSING_SEGMENTS];
}

/** Returns the index of the pixel on the centre line of `ruling` at each position along it. */
export function listCentrePixels({ position, drift }: Ruling, orientation: Orientation): number[] {
  const { alongStride, acrossStride, alongCount, start, end } = orientation;
  return Array.from({ length: alongCount }, (_, along) => {
    const across = position + Math.round(drift * ((along - start) / (end - start) - 0.5));
    return along * alongStride + across * acrossStride;
  });
}

export function* findRulings(
  ink: InkMap,
  pixels: number[],
  orientation: Orientation,
): Task<Ruling[]> {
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
