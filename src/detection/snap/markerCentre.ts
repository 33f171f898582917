/**
 * Finds marker centres in an ink patch. Small holes are filled, so open markers become solid. A
 * component of compact shape is a marker as it is. From any other, such as a marker on a curve or
 * with error bars, erosion strips the strokes, and a compact remainder is a marker's core.
 */
import { type Component, findComponents } from "@/detection/image/components";
import { createGrayImage, type GrayImage } from "@/detection/image/grayImage";
import { HALF_COVERAGE, PATCH_SIZE } from "@/detection/snap/inkPatch";
import type { Pixel } from "@/geometry/types";
import { runTaskSync } from "@/tasks/task";

const MIN_MARKER_SIZE = 3;
const MAX_ASPECT_RATIO = 1.35;
/** The variance along a shape over that across it. A short slanted dash exceeds this. */
const MAX_ELONGATION = 1.7;
/** Erosion keeps the pixels at least this fraction as deep inside the ink as the deepest one. */
const CORE_DEPTH_RATIO = 0.6;
/** Chamfer distances: the cost of a step along a row or column, and of a diagonal step. */
const STRAIGHT_COST = 3;
const DIAGONAL_COST = 4;
const MIN_CORE_DEPTH = 2.6 * STRAIGHT_COST;

function touchesBorder({ left, top, right, bottom }: Component): boolean {
  return left === 0 || top === 0 || right === PATCH_SIZE || bottom === PATCH_SIZE;
}

function paintComponent(image: GrayImage, { runs }: Component, value: number): void {
  for (let offset = 0; offset < runs.length; offset += 3) {
    const rowStart = runs[offset] * PATCH_SIZE;
    image.data.fill(value, rowStart + runs[offset + 1], rowStart + runs[offset + 2]);
  }
}

function fillHoles(coverage: GrayImage): GrayImage {
  const inverse = createGrayImage(PATCH_SIZE, PATCH_SIZE);
  const source = coverage.data;
  // A lower threshold closes the diagonal gaps of a thin outline.
  for (let index = 0; index < PATCH_SIZE * PATCH_SIZE; index++) {
    if (source[index] < HALF_COVERAGE / 2) inverse.data[index] = 1;
  }
  const filled = { ...coverage, data: source.slice() };
  for (const hole of runTaskSync(findComponents(inverse))) {
    if (!touchesBorder(hole)) paintComponent(filled, dilateRuns(hole), 2 * HALF_COVERAGE);
  }
  return filled;
}

/** Returns `component` grown by a pixel, over the blurred inner flank of the outline around it. */
function dilateRuns(component: Component): Component {
  const runs: number[] = [];
  for (let offset = 0; offset < component.runs.length; offset += 3) {
    const [row, start, end] = component.runs.slice(offset, offset + 3);
    runs.push(row - 1, start, end, row, start - 1, end + 1, row + 1, start, end);
  }
  return { ...component, runs };
}

/** Returns the centroid of `component`, and how much longer than wide it is, as a variance ratio. */
function measureShape({ runs, area }: Component) {
  let [sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0];
  for (let offset = 0; offset < runs.length; offset += 3) {
    const y = runs[offset] + 0.5;
    const x = (runs[offset + 1] + runs[offset + 2]) / 2;
    const length = runs[offset + 2] - runs[offset + 1];
    sumX += length * x;
    sumY += length * y;
    sumXX += length * (x * x + (length * length) / 12);
    sumXY += length * x * y;
    sumYY += length * (y * y + 1 / 12);
  }
  const centroid = { px: sumX / area, py: sumY / area };
  const varianceX = sumXX / area - centroid.px ** 2;
  const varianceY = sumYY / area - centroid.py ** 2;
  const gap = Math.hypot(varianceX - varianceY, 2 * (sumXY / area - centroid.px * centroid.py));
  return { centroid, elongation: (varianceX + varianceY + gap) / (varianceX + varianceY - gap) };
}

function isCompact(component: Component): boolean {
  const width = component.right - component.left;
  const height = component.bottom - component.top;
  return (
    !touchesBorder(component) &&
    Math.max(width, height) <= MAX_ASPECT_RATIO * Math.min(width, height) + 1 &&
    measureShape(component).elongation <= MAX_ELONGATION
  );
}

/** Returns the centre of the bounding box, whose sides are interpolated to half coverage. */
function getBoxCentre({ data }: GrayImage, { left, top, right, bottom }: Component): Pixel {
  const getPeak = (start: number, step: number, count: number) => {
    let peak = 0;
    for (let index = 0; index < count; index++) peak = Math.max(peak, data[start + index * step]);
    return peak;
  };
  const getColumnPeak = (column: number) =>
    getPeak(top * PATCH_SIZE + column, PATCH_SIZE, bottom - top);
  const getRowPeak = (row: number) => getPeak(row * PATCH_SIZE + left, 1, right - left);
  const getOverhang = (inner: number, outer: number) =>
    (inner - HALF_COVERAGE) / Math.max(1, inner - outer);
  const getCentre = (getLinePeak: (line: number) => number, start: number, end: number) =>
    (start -
      getOverhang(getLinePeak(start), getLinePeak(start - 1)) +
      end +
      getOverhang(getLinePeak(end - 1), getLinePeak(end))) /
    2;
  return { px: getCentre(getColumnPeak, left, right), py: getCentre(getRowPeak, top, bottom) };
}

/** Returns the chamfer distance of each pixel of `component` from the background, and the largest. */
function measureDepths({ runs }: Component) {
  const depths = createGrayImage(PATCH_SIZE, PATCH_SIZE);
  const { data } = depths;
  const indices: number[] = [];
  for (let offset = 0; offset < runs.length; offset += 3) {
    if (runs[offset] === 0 || runs[offset] === PATCH_SIZE - 1) continue;
    const end = Math.min(PATCH_SIZE - 1, runs[offset + 2]);
    for (let column = Math.max(1, runs[offset + 1]); column < end; column++)
      indices.push(runs[offset] * PATCH_SIZE + column);
  }
  const getDepthFrom = (index: number, step: number) =>
    Math.min(
      data[index + step] + STRAIGHT_COST,
      data[index + step * PATCH_SIZE] + STRAIGHT_COST,
      data[index + step * PATCH_SIZE - 1] + DIAGONAL_COST,
      data[index + step * PATCH_SIZE + 1] + DIAGONAL_COST,
    );
  for (const index of indices) data[index] = getDepthFrom(index, -1);
  let maxDepth = 0;
  for (const index of indices.reverse()) {
    data[index] = Math.min(data[index], getDepthFrom(index, 1));
    if (data[index] > maxDepth) maxDepth = data[index];
  }
  return { depths, maxDepth };
}

/** A component that covers more of the patch than this is a filled area, not markers on strokes. */
const MAX_AREA_SHARE = 0.4;

function findCoreCentres(component: Component): Pixel[] {
  if (component.area > MAX_AREA_SHARE * PATCH_SIZE ** 2) return [];
  const { depths, maxDepth } = measureDepths(component);
  if (maxDepth < MIN_CORE_DEPTH) return [];
  const clearance = maxDepth / STRAIGHT_COST + 1;
  return runTaskSync(findComponents(depths, Math.ceil(CORE_DEPTH_RATIO * maxDepth) + 1))
    .filter(isCompact)
    .map((core) => measureShape(core).centroid)
    .filter(({ px, py }) => Math.min(px, py, PATCH_SIZE - px, PATCH_SIZE - py) > clearance);
}

/** Returns the centres of the markers that lie wholly within `coverage`, in its coordinates. */
export function findMarkerCentres(coverage: GrayImage): Pixel[] {
  const filled = fillHoles(coverage);
  return runTaskSync(findComponents(filled, HALF_COVERAGE))
    .filter(
      ({ left, top, right, bottom }) => Math.min(right - left, bottom - top) >= MIN_MARKER_SIZE,
    )
    .flatMap((component) =>
      isCompact(component) ? [getBoxCentre(filled, component)] : findCoreCentres(component),
    );
}
