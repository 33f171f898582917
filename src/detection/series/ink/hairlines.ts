/**
 * Smooths ink that is drawn with strokes one pixel wide. The look of such a marker depends on its
 * sub-pixel position and on whether it was antialiased, so no one template matches every instance
 * until a binomial filter has spread its strokes.
 */
import type { PlotInk } from "@/detection/series/ink/extractInk";
import { listPixels } from "@/detection/series/ink/inkMap";
import { getNeighbourOffsets } from "@/detection/series/ink/inkMask";
import { processItems } from "@/detection/series/processItems";
import { sampleEvenly } from "@/detection/series/vectors";
import type { Task } from "@/tasks/task";

const SAMPLE_COUNT = 1000;
const MIN_HAIRLINE_SHARE = 0.15;
/** The neighbours on both sides of a hairline have together less than this share of its ink. */
const MAX_NEIGHBOUR_RATIO = 0.6;
/** The weights of a pixel and of its neighbours, clockwise from the right. */
const KERNEL = [4, 2, 1, 2, 1, 2, 1, 2, 1].map((weight) => weight / 16);

function hasHairlines({ ink: { data, width }, mask }: PlotInk): boolean {
  const samples = sampleEvenly(mask.pixels, SAMPLE_COUNT);
  const hairlines = samples.filter((index) =>
    [1, width].some(
      (stride) => data[index - stride] + data[index + stride] < data[index] * MAX_NEIGHBOUR_RATIO,
    ),
  );
  return hairlines.length > samples.length * MIN_HAIRLINE_SHARE;
}

/** Returns `plot` itself if few of its strokes are hairlines. */
export function* smoothHairlines(plot: PlotInk): Task<PlotInk> {
  if (!hasHairlines(plot)) return plot;
  const { ink } = plot;
  const { length } = ink.data;
  const offsets = [0, ...getNeighbourOffsets(ink.width)];
  const smoothed = {
    ...ink,
    data: new Uint8Array(length),
    unerased: new Uint8Array(length),
    redGreen: new Int16Array(length),
    yellowBlue: new Int16Array(length),
  };
  yield* processItems(yield* listPixels({ ...ink, data: ink.unerased }, 1), 1024, (index) => {
    const chromaWeight = ink.data[index] / ink.unerased[index];
    for (let step = 0; step < offsets.length; step++) {
      const target = index + offsets[step];
      smoothed.unerased[target] += ink.unerased[index] * KERNEL[step];
      smoothed.data[target] += ink.data[index] * KERNEL[step];
      smoothed.redGreen[target] += ink.redGreen[index] * KERNEL[step] * chromaWeight;
      smoothed.yellowBlue[target] += ink.yellowBlue[index] * KERNEL[step] * chromaWeight;
    }
  });
  return { ...plot, ink: smoothed };
}
