/**
 * Moves skeleton pixels onto the centre line of their stroke: the midpoint between the two positions
 * along the normal where the ink falls to half of its peak or another colour begins.
 */
import { sampleGray } from "@/detection/image/sampling";
import type { ColorLayer } from "@/detection/series/curves/colorLayers";
import { getPixelCentre, type InkMap } from "@/detection/series/ink/inkMap";
import { processItems } from "@/detection/series/processItems";
import type { Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

const MAX_HALF_WIDTH = 12;
/** The tangent is the chord between the pixels this many steps before and after. */
const TANGENT_RADIUS = 4;

export interface StrokePoint extends Pixel {
  readonly strokeWidth: number;
  readonly strength: number;
}

/** Returns the distance from `start`, along the unit vector, to the edge of the stroke. */
function findEdge(
  ink: InkMap,
  layer: ColorLayer,
  start: Pixel,
  stepX: number,
  stepY: number,
  peak: number,
) {
  let previous = sampleGray(ink, start.px, start.py);
  for (let distance = 1; distance <= MAX_HALF_WIDTH; distance++) {
    const px = start.px + stepX * distance;
    const py = start.py + stepY * distance;
    const strength = sampleGray(ink, px, py);
    if (strength < peak / 2) {
      return previous > peak / 2
        ? distance - (peak / 2 - strength) / (previous - strength)
        : distance - 1;
    }
    const label = layer.labels[(py | 0) * ink.width + (px | 0)];
    if (label !== 0 && label !== layer.label) return distance - 0.5;
    previous = strength;
  }
  return MAX_HALF_WIDTH;
}

export function* measureCentreLine(
  ink: InkMap,
  layer: ColorLayer,
  pixels: number[],
): Task<StrokePoint[]> {
  const path = pixels.map((index) => getPixelCentre(ink, index));
  const points: StrokePoint[] = [];
  yield* processItems(path, 512, (pixel, position) => {
    const before = path[Math.max(0, position - TANGENT_RADIUS)];
    const after = path[Math.min(path.length - 1, position + TANGENT_RADIUS)];
    const length = Math.hypot(after.px - before.px, after.py - before.py);
    const normalX = length > 0 ? (before.py - after.py) / length : 0;
    const normalY = length > 0 ? (after.px - before.px) / length : 1;
    const strength = Math.max(
      ink.data[pixels[position]],
      sampleGray(ink, pixel.px + normalX, pixel.py + normalY),
      sampleGray(ink, pixel.px - normalX, pixel.py - normalY),
    );
    const forward = findEdge(ink, layer, pixel, normalX, normalY, strength);
    const backward = findEdge(ink, layer, pixel, -normalX, -normalY, strength);
    const shift = (forward - backward) / 2;
    points.push({
      px: pixel.px + normalX * shift,
      py: pixel.py + normalY * shift,
      strokeWidth: forward + backward,
      strength,
    });
  });
  return points;
}
