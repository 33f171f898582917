/**
 * Edge points of one orientation. The image is cut into narrow strips across the lines sought, and
 * each strip is summed into one profile, which suppresses noise and text and leaves an eighth of
 * the data. An edge point is an extremum of the profile's derivative, at sub-pixel position.
 */
import type { Orientation } from "@/detection/axes/frame/line";
import type { GrayImage } from "@/detection/image/grayImage";
import { getMedian } from "@/detection/image/statistics";
import type { Task } from "@/tasks/task";

export const STRIP_WIDTH = 8;
/** The derivative is a difference of two pairs of profile values. */
export const STRENGTH_PER_LEVEL = 2 * STRIP_WIDTH;
/** The weakest edge, in gray levels and in multiples of the median derivative. */
const MIN_EDGE_LEVEL = 2.5;
const MIN_SIGNAL_TO_NOISE = 3.5;
const NOISE_SAMPLE_COUNT = 4000;

/** One cell for each strip and whole across coordinate, strip by strip. */
export interface EdgePoints {
  readonly stripCount: number;
  readonly stripLength: number;
  /** Positive where the image brightens as the across coordinate grows; 0 without an edge. */
  readonly strengths: Int16Array;
  readonly positions: Float32Array;
}

function sumStrip(image: GrayImage, orientation: Orientation, strip: number, profile: Int16Array) {
  const { data, width } = image;
  const step = orientation === "horizontal" ? 1 : width;
  const acrossStep = orientation === "horizontal" ? width : 1;
  const length = profile.length;
  for (let across = 0, first = strip * STRIP_WIDTH * step; across < length; across++) {
    let index = first;
    profile[across] =
      data[index] +
      data[(index += step)] +
      data[(index += step)] +
      data[(index += step)] +
      data[(index += step)] +
      data[(index += step)] +
      data[(index += step)] +
      data[index + step];
    first += acrossStep;
  }
}

function differentiateProfile(profile: Int16Array, derivative: Int16Array): void {
  for (let index = 2, end = profile.length - 2; index < end; index++) {
    derivative[index] =
      profile[index + 1] + profile[index + 2] - profile[index - 1] - profile[index - 2];
  }
}

function estimateThreshold(derivatives: Int16Array): number {
  const step = Math.max(1, derivatives.length / NOISE_SAMPLE_COUNT);
  const magnitudes: number[] = [];
  for (let index = 0; index < derivatives.length; index += step) {
    magnitudes.push(Math.abs(derivatives[Math.floor(index)]));
  }
  return Math.max(MIN_EDGE_LEVEL * STRENGTH_PER_LEVEL, MIN_SIGNAL_TO_NOISE * getMedian(magnitudes));
}

function markExtrema(derivatives: Int16Array, threshold: number, edges: EdgePoints, strip: number) {
  const start = strip * edges.stripLength;
  for (let index = start + 1, end = start + edges.stripLength - 1; index < end; index++) {
    const value = derivatives[index];
    if (value < threshold && value > -threshold) continue;
    const previous = derivatives[index - 1];
    const next = derivatives[index + 1];
    const isExtremum =
      value > 0 ? value > previous && value >= next : value < previous && value <= next;
    if (!isExtremum) continue;
    edges.strengths[index] = value;
    edges.positions[index] =
      index - start + 0.5 + (previous - next) / (2 * (previous - 2 * value + next));
  }
}

export function* findEdgePoints(image: GrayImage, orientation: Orientation): Task<EdgePoints> {
  const isHorizontal = orientation === "horizontal";
  const stripCount = Math.floor((isHorizontal ? image.width : image.height) / STRIP_WIDTH);
  const stripLength = isHorizontal ? image.height : image.width;
  const profile = new Int16Array(stripLength);
  const derivatives = new Int16Array(stripCount * stripLength);
  for (let strip = 0; strip < stripCount; strip++) {
    sumStrip(image, orientation, strip, profile);
    differentiateProfile(profile, derivatives.subarray(strip * stripLength));
    yield;
  }
  const threshold = estimateThreshold(derivatives);
  const strengths = new Int16Array(derivatives.length);
  const positions = new Float32Array(derivatives.length);
  const edges = { stripCount, stripLength, strengths, positions };
  for (let strip = 0; strip < stripCount; strip++) {
    markExtrema(derivatives, threshold, edges, strip);
    yield;
  }
  return edges;
}
