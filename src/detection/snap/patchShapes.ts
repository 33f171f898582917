/** Shape measures and morphology for the components of an ink patch. */
import { type Component, findComponents } from "@/detection/image/components";
import { createGrayImage, type GrayImage } from "@/detection/image/grayImage";
import { FULL_COVERAGE, HALF_COVERAGE, PATCH_SIZE } from "@/detection/snap/inkPatch";
import type { Pixel } from "@/geometry/types";
import { runTaskSync } from "@/tasks/task";

/** Chamfer distances: the cost of a step along a row or column, and of a diagonal step. */
const STRAIGHT_COST = 3;
const DIAGONAL_COST = 4;
const MAX_DEPTH = 255;
const DIAGONAL_STEPS = [-PATCH_SIZE - 1, -PATCH_SIZE + 1, PATCH_SIZE - 1, PATCH_SIZE + 1];

export interface Circle extends Pixel {
  readonly radius: number;
}

export function touchesBorder({ left, top, right, bottom }: Component): boolean {
  return left === 0 || top === 0 || right === PATCH_SIZE || bottom === PATCH_SIZE;
}

export function paintComponent(image: GrayImage, { runs }: Component, value: number): void {
  for (let offset = 0; offset < runs.length; offset += 3) {
    const rowStart = runs[offset] * PATCH_SIZE;
    image.data.fill(value, rowStart + runs[offset + 1], rowStart + runs[offset + 2]);
  }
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

/** Returns `coverage` with the background that ink encloses painted as ink. */
export function fillHoles(coverage: GrayImage): GrayImage {
  const inverse = createGrayImage(PATCH_SIZE, PATCH_SIZE);
  const source = coverage.data;
  const target = inverse.data;
  for (let index = 0, pixelCount = source.length; index < pixelCount; index++) {
    target[index] = FULL_COVERAGE - source[index];
  }
  const findHoles = (maxCoverage: number) =>
    runTaskSync(findComponents(inverse, FULL_COVERAGE - maxCoverage + 1)).filter(
      (component) => !touchesBorder(component),
    );
  const filled = { ...coverage, data: source.slice() };
  for (const hole of findHoles(HALF_COVERAGE)) paintComponent(filled, hole, FULL_COVERAGE);
  // A lower threshold closes the diagonal gaps of a thin outline.
  for (const hole of findHoles(HALF_COVERAGE / 2))
    paintComponent(filled, dilateRuns(hole), FULL_COVERAGE);
  return filled;
}

/** Returns the centroid of `component`, and how much longer than wide it is, as a variance ratio. */
export function measureShape({ runs, area }: Component) {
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

/**
 * Returns the chamfer distance of each pixel from the background, and the indices that have one.
 * Ink on the border is taken to continue, so a marker that the patch clips keeps its centre.
 */
function measureDepths(components: readonly Component[]) {
  const image = createGrayImage(PATCH_SIZE, PATCH_SIZE);
  const depths = image.data;
  const indices: number[] = [];
  for (const component of components) {
    paintComponent(image, component, MAX_DEPTH);
    const { runs } = component;
    for (let offset = 0; offset < runs.length; offset += 3) {
      if (runs[offset] === 0 || runs[offset] === PATCH_SIZE - 1) continue;
      const end = Math.min(PATCH_SIZE - 1, runs[offset + 2]);
      for (let column = Math.max(1, runs[offset + 1]); column < end; column++)
        indices.push(runs[offset] * PATCH_SIZE + column);
    }
  }
  const getDepthFrom = (index: number, step: number) => {
    const row = index + step * PATCH_SIZE;
    const straight = depths[index + step] < depths[row] ? depths[index + step] : depths[row];
    const diagonal = depths[row - 1] < depths[row + 1] ? depths[row - 1] : depths[row + 1];
    return Math.min(straight + STRAIGHT_COST, diagonal + DIAGONAL_COST, depths[index]);
  };
  for (let position = 0; position < indices.length; position++)
    depths[indices[position]] = getDepthFrom(indices[position], -1);
  for (let position = indices.length - 1; position >= 0; position--)
    depths[indices[position]] = getDepthFrom(indices[position], 1);
  return { depths, indices };
}

/** Returns the circles within `components` that cannot grow by moving to a neighbouring pixel. */
export function findIncircles(components: readonly Component[], minRadius: number): Circle[] {
  const { depths, indices } = measureDepths(components);
  const circles: Circle[] = [];
  for (let position = 0; position < indices.length; position++) {
    const index = indices[position];
    const depth = depths[index];
    const radius = depth / STRAIGHT_COST;
    if (radius < minRadius || depths[index - 1] > depth || depths[index + 1] > depth) continue;
    if (depths[index - PATCH_SIZE] > depth || depths[index + PATCH_SIZE] > depth) continue;
    if (DIAGONAL_STEPS.some((step) => depths[index + step] > depth)) continue;
    circles.push({
      px: (index % PATCH_SIZE) + 0.5,
      py: Math.floor(index / PATCH_SIZE) + 0.5,
      radius,
    });
  }
  return circles;
}
