/** Shape measures and morphology for the components of an ink patch. */
import { type Component, findComponents } from "@/detection/image/components";
import { createGrayImage, type GrayImage } from "@/detection/image/grayImage";
import { HALF_COVERAGE, PATCH_SIZE } from "@/detection/snap/inkPatch";
import { runTaskSync } from "@/tasks/task";

/** Chamfer distances: the cost of a step along a row or column, and of a diagonal step. */
export const STRAIGHT_COST = 3;
const DIAGONAL_COST = 4;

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

/** Returns the chamfer distance of each pixel of `component` from the background, and the largest. */
export function measureDepths({ runs }: Component) {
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
