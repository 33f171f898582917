/**
 * Finds filled and open markers that touch lines, error bars or each other. Small holes of the mask
 * are filled, so that an open marker becomes a solid one. A marker is then a peak of the distance
 * transform that falls away in every direction, whereas along a line it stays level.
 */
import type { InkMask } from "@/detection/series/ink/inkMask";
import { processItems } from "@/detection/series/processItems";
import type { Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

const MIN_RADIUS = 2.5;
/** One radius from the peak, the distance must be below this share of the peak. */
const MAX_RIDGE_RATIO = 0.7;
const DIRECTION_COUNT = 24;
/** Chamfer weights of an axial and a diagonal step. */
const AXIAL_STEP = 3;
const DIAGONAL_STEP = 4;
const OUTSIDE = 2;
const HOLE = 3;

export interface Disc extends Pixel {
  readonly radius: number;
}

/** Labels the blank region about `start` as a hole or as outside, and returns a hole's pixels. */
function fillRegion(labels: Uint8Array, width: number, start: number, maxSize: number): number[] {
  const region = [start];
  const stack = [start];
  const offsets = [-1, width, -width, 1];
  labels[start] = HOLE;
  let isEnclosed = true;
  while (isEnclosed && stack.length > 0) {
    const index = stack.pop() ?? start;
    isEnclosed =
      Math.abs((index % width) - (start % width)) < maxSize &&
      Math.abs(index - start) < maxSize * width;
    for (let step = 0; step < offsets.length; step++) {
      const neighbour = index + offsets[step];
      const label = labels[neighbour];
      if (label === OUTSIDE || label === undefined) isEnclosed = false;
      if (label !== 0) continue;
      labels[neighbour] = HOLE;
      region.push(neighbour);
      stack.push(neighbour);
    }
  }
  if (isEnclosed) return region;
  for (const index of region) labels[index] = OUTSIDE;
  return [];
}

/** Returns the indices of the mask's pixels and of its holes, in scan order. */
function* fillHoles({ data, width, pixels }: InkMask, maxSize: number): Task<Int32Array> {
  const labels = data.slice();
  const solid = pixels.slice();
  yield* processItems(pixels, 256, (index) => {
    // The first pixel of a hole has ink to its left and above it.
    if (labels[index + 1] !== 0 || data[index + 1 - width] === 0) return;
    for (const holeIndex of fillRegion(labels, width, index + 1, maxSize)) solid.push(holeIndex);
  });
  return Int32Array.from(solid).sort();
}

function* computeDistances({ data, width }: InkMask, solid: Int32Array): Task<Uint16Array> {
  const distances = new Uint16Array(data.length);
  const getStepDistance = (index: number, sign: number) =>
    Math.min(
      distances[index + sign] + AXIAL_STEP,
      distances[index + sign * width] + AXIAL_STEP,
      distances[index + sign * width - 1] + DIAGONAL_STEP,
      distances[index + sign * width + 1] + DIAGONAL_STEP,
    );
  yield* processItems(solid, 8192, (index) => {
    distances[index] = getStepDistance(index, -1);
  });
  yield* processItems(solid.slice().reverse(), 8192, (index) => {
    distances[index] = Math.min(distances[index], getStepDistance(index, 1));
  });
  return distances;
}

function isIsolatedPeak(distances: Uint16Array, width: number, index: number): boolean {
  const peak = distances[index];
  if (distances[index - 1] >= peak || distances[index - width] >= peak) return false;
  if (distances[index - width - 1] >= peak || distances[index - width + 1] >= peak) return false;
  if (distances[index + 1] > peak || distances[index + width] > peak) return false;
  if (distances[index + width - 1] > peak || distances[index + width + 1] > peak) return false;
  const maxDistance = peak / AXIAL_STEP + 1;
  for (let step = 0; step < DIRECTION_COUNT; step++) {
    const angle = (step / DIRECTION_COUNT) * 2 * Math.PI;
    const offset =
      Math.round(Math.sin(angle) * maxDistance) * width + Math.round(Math.cos(angle) * maxDistance);
    if (distances[index + offset] > peak * MAX_RIDGE_RATIO) return false;
  }
  return true;
}

/** Returns the inscribed circles of the blobs that are at most `maxSize` pixels wide. */
export function* findBlobs(mask: InkMask, maxSize: number): Task<Disc[]> {
  const { width } = mask;
  const solid = yield* fillHoles(mask, maxSize);
  const distances = yield* computeDistances(mask, solid);
  const blobs: Disc[] = [];
  yield* processItems(solid, 4096, (index) => {
    const radius = distances[index] / AXIAL_STEP;
    if (radius < MIN_RADIUS || radius > maxSize / 2) return;
    if (!isIsolatedPeak(distances, width, index)) return;
    const getShift = (stride: number) =>
      (distances[index + stride] - distances[index - stride]) / (2 * AXIAL_STEP);
    blobs.push({
      px: (index % width) + 0.5 + getShift(1),
      py: Math.floor(index / width) + 0.5 + getShift(width),
      radius: radius - 0.25,
    });
  });
  return blobs;
}
