/**
 * Links edge points into straight edges. Short chains of points in consecutive strips are the
 * seeds. From the longest down, each seed grows along its least-squares line, and bridges a gap
 * (a dash, a marker, a bar) where the edge resumes with the same strength.
 */
import { type EdgePoints, STRIP_WIDTH } from "@/detection/axes/frame/edgePoints";
import {
  addFitSample,
  createFitSums,
  evaluateLinear,
  fitLinearFunction,
  type FitSums,
  type LinearFunction,
  solveFit,
} from "@/detection/axes/linearFit";
import { getMedian } from "@/detection/image/statistics";
import type { Task } from "@/tasks/task";

/** About 27 degrees. */
const MAX_SLOPE = 0.5;
/** How far a point may lie from the line, in pixels. */
const POSITION_TOLERANCE = 1;
const TAIL_TOLERANCE = 2.5;
const MIN_SEED_POINT_COUNT = 4;
const MAX_SEED_COUNT = 600;
/** A gap of more strips is bridged only by `RESUME_POINT_COUNT` points of similar strength. */
const SHORT_GAP_STRIP_COUNT = 2;
const RESUME_POINT_COUNT = 3;
const MAX_RESUME_STRENGTH_RATIO = 1.6;
const MAX_STRAY_POINT_COUNT = 3;
/** Across a short gap, a much weaker point is noise. */
const MIN_STRENGTH_RATIO = 0.25;
/** Fractions of the image's extent. */
const MAX_GAP = 0.2;
const MIN_SUPPORT = 0.06;

export interface StraightEdge extends LinearFunction {
  readonly start: number;
  readonly end: number;
  readonly support: number;
  /** The median signed strength of its points. */
  readonly strength: number;
}

/** Cells of `EdgePoints`, with their fit. */
interface Chain {
  readonly cells: number[];
  readonly sums: FitSums;
}

function getStrip(edges: EdgePoints, cell: number): number {
  return Math.floor(cell / edges.stripLength);
}

function getStripCentre(strip: number): number {
  return (strip + 0.5) * STRIP_WIDTH;
}

function addCell(chain: Chain, edges: EdgePoints, cell: number): void {
  chain.cells.push(cell);
  addFitSample(chain.sums, getStripCentre(getStrip(edges, cell)), edges.positions[cell]);
}

/** Returns the cell of `strip` nearest to `line` whose strength has `sign`, or -1. */
function findCell(
  { stripCount, stripLength, strengths, positions }: EdgePoints,
  strip: number,
  line: LinearFunction,
  sign: number,
  tolerance: number,
): number {
  if (strip < 0 || strip >= stripCount) return -1;
  const position = evaluateLinear(line, getStripCentre(strip));
  const stripStart = strip * stripLength;
  const last = stripStart + Math.min(stripLength - 1, position + tolerance);
  let nearestCell = -1;
  let nearestDistance = tolerance;
  for (let cell = stripStart + Math.max(0, (position - tolerance) | 0); cell <= last; cell++) {
    if (strengths[cell] * sign <= 0) continue;
    const distance = Math.abs(positions[cell] - position);
    if (distance > nearestDistance) continue;
    nearestCell = cell;
    nearestDistance = distance;
  }
  return nearestCell;
}

function traceSeed(edges: EdgePoints, firstCell: number, isVisited: Uint8Array): Chain {
  const chain: Chain = { cells: [], sums: createFitSums() };
  const sign = edges.strengths[firstCell];
  let cell = firstCell;
  while (cell >= 0 && !isVisited[cell]) {
    addCell(chain, edges, cell);
    const tolerance = chain.cells.length === 1 ? MAX_SLOPE * STRIP_WIDTH : POSITION_TOLERANCE;
    cell = findCell(edges, getStrip(edges, cell) + 1, solveFit(chain.sums), sign, tolerance);
  }
  return chain;
}

function* findSeeds(edges: EdgePoints): Task<Chain[]> {
  const { strengths, stripLength } = edges;
  const isVisited = new Uint8Array(strengths.length);
  const seeds: Chain[] = [];
  for (let start = 0; start < strengths.length; start += stripLength) {
    for (let cell = start, end = start + stripLength; cell < end; cell++) {
      if (strengths[cell] === 0 || isVisited[cell]) continue;
      const seed = traceSeed(edges, cell, isVisited);
      if (seed.cells.length < MIN_SEED_POINT_COUNT) continue;
      for (const seedCell of seed.cells) isVisited[seedCell] = 1;
      seeds.push(seed);
    }
    yield;
  }
  seeds.sort((first, second) => second.cells.length - first.cells.length);
  return seeds.slice(0, MAX_SEED_COUNT);
}

function getMedianStrength(edges: EdgePoints, chain: Chain): number {
  return getMedian(chain.cells.map((cell) => edges.strengths[cell]));
}

function extendChain(edges: EdgePoints, chain: Chain, endStrip: number, direction: number): void {
  const strength = getMedianStrength(edges, chain);
  const maxGap = Math.min(MAX_GAP * edges.stripCount, 3 * chain.cells.length);
  let line = solveFit(chain.sums);
  const isResumed = (firstStrip: number) => {
    for (let index = 0; index < RESUME_POINT_COUNT; index++) {
      const strip = firstStrip + index * direction;
      const cell = findCell(edges, strip, line, strength, POSITION_TOLERANCE);
      const ratio = cell < 0 ? 0 : edges.strengths[cell] / strength;
      if (Math.max(ratio, 1 / ratio) > MAX_RESUME_STRENGTH_RATIO) return false;
    }
    return true;
  };
  for (let strip = endStrip + direction, gap = 0; gap <= maxGap; strip += direction, gap++) {
    const cell = findCell(edges, strip, line, strength, POSITION_TOLERANCE);
    if (cell < 0 || edges.strengths[cell] / strength < MIN_STRENGTH_RATIO) continue;
    const isSimilar = edges.strengths[cell] / strength < MAX_RESUME_STRENGTH_RATIO;
    const isAdjacent = gap === 0 || (gap <= SHORT_GAP_STRIP_COUNT && isSimilar);
    if (!isAdjacent && !isResumed(strip)) continue;
    addCell(chain, edges, cell);
    line = solveFit(chain.sums);
    gap = -1;
  }
}

/** Counts the first few `strips` if a gap follows them: they belong to a stroke of a label. */
function countStrayPoints(strips: readonly number[]): number {
  let strayCount = 0;
  for (let count = 1; count <= MAX_STRAY_POINT_COUNT && 2 * count < strips.length; count++) {
    if (Math.abs(strips[count] - strips[count - 1]) > 1) strayCount = count;
  }
  return strayCount;
}

/** Drops the few points at each end that are much stronger: a sign in line with a grid line. */
function trimStrongEnds(edges: EdgePoints, cells: number[], strength: number): number[] {
  const countStrongPoints = (ordered: readonly number[]) => {
    const count = ordered.findIndex(
      (cell) => edges.strengths[cell] / strength < MAX_RESUME_STRENGTH_RATIO,
    );
    return count <= MAX_STRAY_POINT_COUNT ? count : 0;
  };
  return cells.slice(
    countStrongPoints(cells),
    cells.length - countStrongPoints([...cells].reverse()),
  );
}

/**
 * Returns how far the edge goes on beyond `endStrip`, fainter and slightly displaced: a pale axis
 * does that where the bars that stand on it end.
 */
function measureTail(
  edges: EdgePoints,
  line: LinearFunction,
  strength: number,
  endStrip: number,
  direction: number,
): number {
  let count = 0;
  for (; count < edges.stripCount; count++) {
    const cell = findCell(
      edges,
      endStrip + (count + 1) * direction,
      line,
      strength,
      TAIL_TOLERANCE,
    );
    if (cell < 0 || edges.strengths[cell] / strength > 1) break;
  }
  return count > MAX_STRAY_POINT_COUNT ? count * STRIP_WIDTH : 0;
}

/** Refits `chain` to its better points, since data that touches a line displaces the others. */
function createStraightEdge(edges: EdgePoints, chain: Chain): StraightEdge {
  const line = solveFit(chain.sums);
  const strength = getMedianStrength(edges, chain);
  const cells = trimStrongEnds(
    edges,
    [...chain.cells].sort((first, second) => first - second),
    strength,
  );
  const strips = cells.map((cell) => getStrip(edges, cell));
  const samples = cells
    .slice(countStrayPoints(strips), cells.length - countStrayPoints([...strips].reverse()))
    .map((cell) => [getStripCentre(getStrip(edges, cell)), edges.positions[cell]] as const);
  const residuals = samples.map(([along, across]) =>
    Math.abs(across - evaluateLinear(line, along)),
  );
  const maxResidual = 2 * getMedian(residuals);
  const getEnd = (centre: number, direction: number) => {
    const tail = measureTail(edges, line, strength, Math.floor(centre / STRIP_WIDTH), direction);
    return centre + direction * (STRIP_WIDTH / 2 + tail);
  };
  return {
    ...fitLinearFunction(samples.filter((_, index) => residuals[index] <= maxResidual)),
    start: getEnd(samples[0][0], -1),
    end: getEnd(samples[samples.length - 1][0], 1),
    support: samples.length * STRIP_WIDTH,
    strength,
  };
}

/** Returns the straight edges, best supported first. Clears their points from `edges`. */
export function* findStraightEdges(edges: EdgePoints): Task<StraightEdge[]> {
  const straightEdges: StraightEdge[] = [];
  for (const chain of yield* findSeeds(edges)) {
    if (chain.cells.some((cell) => edges.strengths[cell] === 0)) continue;
    const firstStrip = getStrip(edges, chain.cells[0]);
    extendChain(edges, chain, firstStrip + chain.cells.length - 1, 1);
    extendChain(edges, chain, firstStrip, -1);
    if (chain.cells.length >= MIN_SUPPORT * edges.stripCount) {
      straightEdges.push(createStraightEdge(edges, chain));
      for (const cell of chain.cells) edges.strengths[cell] = 0;
    }
    yield;
  }
  return straightEdges.sort((first, second) => second.support - first.support);
}
