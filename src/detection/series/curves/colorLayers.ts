/**
 * Splits ink into layers by tint, so that curves of different colours never meet. Tints are averaged
 * over a pixel's neighbours, which restores the chroma that JPEG spreads, and counted in bins. The
 * fullest bins that are far apart become the layers, and every bin joins the nearest.
 */
import { getTintDistance, measureTint, type Tint } from "@/detection/series/ink/inkColor";
import type { InkMap } from "@/detection/series/ink/inkMap";
import { getNeighbourOffsets } from "@/detection/series/ink/inkMask";
import { processItems } from "@/detection/series/processItems";
import type { Task } from "@/tasks/task";

const BIN_SIZE = 0.08;
const MIN_LAYER_DISTANCE = 0.42;
/** A layer needs this share of all pixels within `MODE_RADIUS` of its tint. */
const MIN_LAYER_SHARE = 0.015;
const MODE_RADIUS = 0.2;
const MAX_LAYER_COUNT = 12;

export interface ColorLayer {
  readonly tint: Tint;
  /** The value of the layer's pixels in `labels`. */
  readonly label: number;
  /** The layer of every pixel of the plot, or 0. Shared by all layers. */
  readonly labels: Uint8Array;
  readonly pixels: number[];
}

function* binByTint(ink: InkMap, pixels: readonly number[]) {
  const offsets = [0, ...getNeighbourOffsets(ink.width)];
  const neighbourhood = [...offsets];
  const bins = new Map<number, { tint: Tint; pixels: number[] }>();
  yield* processItems(pixels, 1024, (index) => {
    for (let step = 0; step < offsets.length; step++) neighbourhood[step] = index + offsets[step];
    const tint = measureTint(ink, neighbourhood);
    const column = Math.round(tint.redGreen / BIN_SIZE);
    const row = Math.round(tint.yellowBlue / BIN_SIZE);
    const bin = bins.get(row * 1000 + column);
    if (bin) bin.pixels.push(index);
    else {
      const binTint = { redGreen: column * BIN_SIZE, yellowBlue: row * BIN_SIZE };
      bins.set(row * 1000 + column, { tint: binTint, pixels: [index] });
    }
  });
  return [...bins.values()].sort((first, second) => second.pixels.length - first.pixels.length);
}

export function* splitColorLayers(ink: InkMap, pixels: readonly number[]): Task<ColorLayer[]> {
  const bins = yield* binByTint(ink, pixels);
  const labels = new Uint8Array(ink.data.length);
  const layers: ColorLayer[] = [];
  yield* processItems(bins, 8, ({ tint }) => {
    if (layers.length >= MAX_LAYER_COUNT) return;
    if (layers.some((layer) => getTintDistance(layer.tint, tint) < MIN_LAYER_DISTANCE)) return;
    const pixelCount = bins
      .filter((bin) => getTintDistance(bin.tint, tint) <= MODE_RADIUS)
      .reduce((sum, bin) => sum + bin.pixels.length, 0);
    if (pixelCount < pixels.length * MIN_LAYER_SHARE) return;
    layers.push({ tint, label: layers.length + 1, labels, pixels: [] });
  });
  if (layers.length === 0) return [];

  yield* processItems(bins, 8, (bin) => {
    const nearest = layers.reduce((best, layer) =>
      getTintDistance(layer.tint, bin.tint) < getTintDistance(best.tint, bin.tint) ? layer : best,
    );
    for (const index of bin.pixels) {
      labels[index] = nearest.label;
      nearest.pixels.push(index);
    }
  });
  return layers;
}
