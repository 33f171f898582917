/**
 * Reduces a layer to paths that are one pixel wide, by Guo-Hall thinning, and cuts them at their
 * junctions. A neighbourhood is a byte with one bit for each neighbour, clockwise from the right.
 */
import type { ColorLayer } from "@/detection/series/curves/colorLayers";
import { getNeighbourOffsets } from "@/detection/series/ink/inkMask";
import { processItems } from "@/detection/series/processItems";
import type { Task } from "@/tasks/task";

/** Each pass removes a pixel from one side, so this thins strokes up to as many pixels wide. */
const MAX_PASS_COUNT = 20;
const ON_PATH = 1;
const JUNCTION = 2;

export interface SkeletonPath {
  readonly pixels: number[];
  readonly startsAtJunction: boolean;
  readonly endsAtJunction: boolean;
}

const getBits = (code: number) => Array.from({ length: 8 }, (_, bit) => (code >> bit) & 1);

function isRemovable(code: number, isOddPass: boolean): boolean {
  const [east, southEast, south, southWest, west, northWest, north, northEast] = getBits(code);
  const connectionCount =
    ((1 - north) & (northEast | east)) +
    ((1 - east) & (southEast | south)) +
    ((1 - south) & (southWest | west)) +
    ((1 - west) & (northWest | north));
  const neighbourCount = Math.min(
    (northWest | north) + (northEast | east) + (southEast | south) + (southWest | west),
    (north | northEast) + (east | southEast) + (south | southWest) + (west | northWest),
  );
  const isProtected = isOddPass
    ? (north | northEast | (1 - southEast)) & east
    : (south | southWest | (1 - northWest)) & west;
  return connectionCount === 1 && neighbourCount >= 2 && neighbourCount <= 3 && !isProtected;
}

function isJunction(code: number): boolean {
  const bits = getBits(code);
  const branchCount = bits.filter((bit, index) => bit && !bits[(index + 1) % 8]).length;
  return branchCount >= 3 || bits.filter(Boolean).length >= 4;
}

const CODES = Array.from({ length: 256 }, (_, code) => code);
const REMOVABLE_BY_PASS = [false, true].map((isOdd) =>
  CODES.map((code) => isRemovable(code, isOdd)),
);
const IS_JUNCTION = CODES.map(isJunction);

function getNeighbourhood(grid: Uint8Array, width: number, index: number): number {
  return (
    grid[index + 1] |
    (grid[index + width + 1] << 1) |
    (grid[index + width] << 2) |
    (grid[index + width - 1] << 3) |
    (grid[index - 1] << 4) |
    (grid[index - width - 1] << 5) |
    (grid[index - width] << 6) |
    (grid[index - width + 1] << 7)
  );
}

/** Thins the `pixels` that are set in `grid`, and returns those that remain. */
function* thinPixels(grid: Uint8Array, width: number, pixels: number[]): Task<number[]> {
  let remaining = pixels;
  for (let pass = 0, idleCount = 0; pass < MAX_PASS_COUNT && idleCount < 2; pass++) {
    const isRemovableCode = REMOVABLE_BY_PASS[pass % 2];
    const kept: number[] = [];
    const removed: number[] = [];
    yield* processItems(remaining, 8192, (index) =>
      (isRemovableCode[getNeighbourhood(grid, width, index)] ? removed : kept).push(index),
    );
    for (const index of removed) grid[index] = 0;
    idleCount = removed.length === 0 ? idleCount + 1 : 0;
    remaining = kept;
  }
  return remaining;
}

/** Follows and clears the path pixels from `start`, which is not part of the result. */
function followPath(grid: Uint8Array, offsets: number[], start: number): number[] {
  const path: number[] = [];
  for (let index = start, step = 0; step < offsets.length; step++) {
    if (grid[index + offsets[step]] !== ON_PATH) continue;
    index += offsets[step];
    grid[index] = 0;
    path.push(index);
    step = -1;
  }
  return path;
}

export function* traceSkeleton(
  { pixels, labels }: ColorLayer,
  width: number,
): Task<SkeletonPath[]> {
  const grid = new Uint8Array(labels.length);
  for (const index of pixels) grid[index] = ON_PATH;
  const skeleton = yield* thinPixels(grid, width, pixels);
  const neighbours = getNeighbourOffsets(width);
  const junctions: number[] = [];
  yield* processItems(skeleton, 8192, (index) => {
    if (IS_JUNCTION[getNeighbourhood(grid, width, index)]) junctions.push(index);
  });
  // The pixels about a junction touch each other, so they are cut out with it.
  yield* processItems(junctions, 2048, (index) => {
    for (const offset of [0, ...neighbours])
      if (grid[index + offset]) grid[index + offset] = JUNCTION;
  });

  // Axial neighbours come first, so that a path takes every pixel of a staircase.
  const offsets = [0, 2, 4, 6, 1, 3, 5, 7].map((direction) => neighbours[direction]);
  const touchesJunction = (index: number) =>
    offsets.some((offset) => grid[index + offset] === JUNCTION);
  const paths: SkeletonPath[] = [];
  yield* processItems(skeleton, 1024, (index) => {
    if (grid[index] !== ON_PATH) return;
    grid[index] = 0;
    const path = [
      ...followPath(grid, offsets, index).reverse(),
      index,
      ...followPath(grid, offsets, index),
    ];
    paths.push({
      pixels: path,
      startsAtJunction: touchesJunction(path[0]),
      endsAtJunction: touchesJunction(path[path.length - 1]),
    });
  });
  return paths;
}
