/**
 * The pixels that belong to a stroke or a marker: those with at least half the strength of the
 * strongest ink nearby. The outline is then at the half-maximum of faint and strong ink alike.
 */
import { type Component, findComponents } from "@/detection/image/components";
import { createGrayImage, type GrayImage } from "@/detection/image/grayImage";
import type { InkMap } from "@/detection/series/ink/inkMap";
import { processItems } from "@/detection/series/processItems";
import type { Task } from "@/tasks/task";

const HALF_MAXIMUM = 0.45;
const CHROMA_WEIGHT = 0.25;
/** No pixel this close to the border is set, so that neighbours need no bounds check. */
const BORDER_WIDTH = 2;

export interface InkMask extends GrayImage {
  /** The indices of the set pixels, in scan order. */
  readonly pixels: number[];
  readonly components: Component[];
}

/** Returns the index offsets of the eight neighbours of a pixel, clockwise from the right. */
export function getNeighbourOffsets(width: number): number[] {
  return [1, width + 1, width, width - 1, -1, -width - 1, -width, -width + 1];
}

export function listComponentPixels({ runs }: Component, width: number): number[] {
  const indices: number[] = [];
  for (let run = 0; run < runs.length; run += 3) {
    for (let column = runs[run + 1]; column < runs[run + 2]; column++) {
      indices.push(runs[run] * width + column);
    }
  }
  return indices;
}

/** A stroke is kept where its peak reaches `minStrength`. `inkPixels` lists the pixels with ink. */
export function* createInkMask(
  ink: InkMap,
  inkPixels: number[],
  minStrength: number,
): Task<InkMask> {
  const { width, height, data } = ink;
  const mask = createGrayImage(width, height);
  const neighbours = getNeighbourOffsets(width);
  const offsets = [...neighbours, 2, -2, 2 * width, -2 * width];
  const pixels: number[] = [];
  yield* processItems(inkPixels, 4096, (index) => {
    const strength = data[index];
    if (strength < minStrength * HALF_MAXIMUM) return;
    const column = index % width;
    const row = (index - column) / width;
    if (column < BORDER_WIDTH || column >= width - BORDER_WIDTH) return;
    if (row < BORDER_WIDTH || row >= height - BORDER_WIDTH) return;
    let peak = strength;
    for (let step = 0; step < offsets.length; step++) {
      const neighbour = data[index + offsets[step]];
      if (neighbour > peak) peak = neighbour;
    }
    // A pale colour, such as yellow on white, stands out by its chroma rather than its strength.
    const chroma = Math.abs(ink.redGreen[index]) + Math.abs(ink.yellowBlue[index]);
    if (peak + chroma * CHROMA_WEIGHT < minStrength || strength < peak * HALF_MAXIMUM) return;
    mask.data[index] = 1;
    pixels.push(index);
  });
  return { ...mask, pixels, components: yield* findComponents(mask) };
}
