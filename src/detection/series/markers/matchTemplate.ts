/**
 * Finds every position that a template may occupy. A coarse search tests sparse probes at whole
 * pixels and stops at the first ones without ink. Each local maximum is aligned to a fraction of a
 * pixel by Lucas-Kanade steps, in which ink of other objects has little weight. A match is then
 * scored by the ink that it lacks and by the ink in its halo.
 */
import type { PlotInk } from "@/detection/series/ink/extractInk";
import { getTintDistance, measureTint } from "@/detection/series/ink/inkColor";
import type { InkMap } from "@/detection/series/ink/inkMap";
import type { MarkerTemplate, TemplatePixel } from "@/detection/series/markers/markerTemplate";
import { processItems } from "@/detection/series/processItems";
import type { Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/** A core probe fails below this share of its value. */
const MIN_PROBE_RATIO = 0.4;
const MAX_FAILED_PROBES = 2;
const MIN_COARSE_SCORE = 0.25;
const MAX_CANDIDATE_COUNT = 3000;
const ALIGNMENT_STEP_COUNT = 5;
const ALIGNMENT_TOLERANCE = 0.03;
const OUTLIER_RATIO = 0.25;
/** Ink may fall this far below the template, as it does with blur and sub-pixel phase. */
const STRENGTH_TOLERANCE = 0.8;
const MISSING_WEIGHT = 4;

export interface MarkerMatch extends Pixel {
  readonly template: MarkerTemplate;
  /** The share of the template's ink that the image lacks. */
  readonly missing: number;
  /** The share of the halo that has ink. */
  readonly excess: number;
  /** The mean difference between the image and the template's body, relative to its peak. */
  readonly mismatch: number;
  readonly tintDistance: number;
  readonly score: number;
}

export function getCentreIndex({ width }: InkMap, { px, py }: Pixel): number {
  return Math.floor(py) * width + Math.floor(px);
}

/** Returns the ink under `pixels` of a template at `centre`, by bilinear interpolation. */
function sampleInk({ width, data }: InkMap, centre: Pixel, pixels: TemplatePixel[]): Float32Array {
  const column = Math.floor(centre.px - 0.5);
  const row = Math.floor(centre.py - 0.5);
  const right = centre.px - 0.5 - column;
  const lower = centre.py - 0.5 - row;
  const origin = row * width + column;
  const samples = new Float32Array(pixels.length);
  for (let step = 0; step < pixels.length; step++) {
    const index = origin + pixels[step].offset;
    const upperValue = data[index] + (data[index + 1] - data[index]) * right;
    const lowerValue =
      data[index + width] + (data[index + width + 1] - data[index + width]) * right;
    samples[step] = upperValue + (lowerValue - upperValue) * lower || 0;
  }
  return samples;
}

function computeCoarseScore(data: Uint8Array, centre: number, template: MarkerTemplate): number {
  const { coreProbes, haloProbes, peak } = template;
  let failedCount = 0;
  let coreSum = 0;
  for (let step = 0; step < coreProbes.length; step++) {
    const { offset, value } = coreProbes[step];
    const ratio = data[centre + offset] / value;
    if (!(ratio >= MIN_PROBE_RATIO) && ++failedCount > MAX_FAILED_PROBES) return 0;
    coreSum += ratio < 1 ? ratio : 1;
  }
  let haloSum = 0;
  for (let step = 0; step < haloProbes.length; step++) {
    const { offset, value } = haloProbes[step];
    const ratio = (data[centre + offset] - value) / peak;
    if (ratio > 0) haloSum += ratio < 1 ? ratio : 1;
  }
  return 1 - 2 * (1 - coreSum / coreProbes.length) - haloSum / haloProbes.length;
}

function* findCandidates({ ink, mask }: PlotInk, template: MarkerTemplate): Task<number[]> {
  const { width, data } = ink;
  const scores = new Map<number, number>();
  const anchorOffset = template.coreProbes[0].offset;
  yield* processItems(mask.pixels, 1024, (index) => {
    const score = computeCoarseScore(data, index - anchorOffset, template);
    if (score >= MIN_COARSE_SCORE) scores.set(index - anchorOffset, score);
  });
  const offsets = [1, width - 1, width, width + 1];
  const maxima: number[] = [];
  yield* processItems([...scores], 1024, ([index, score]) => {
    const isMaximum = offsets.every(
      (offset) =>
        score >= (scores.get(index + offset) ?? 0) && score > (scores.get(index - offset) ?? 0),
    );
    if (isMaximum && maxima.length < MAX_CANDIDATE_COUNT) maxima.push(index);
  });
  return maxima;
}

/** Returns the position near `start` at which the pixels `edge` of `template` best fit the ink. */
export function alignTemplate(
  ink: InkMap,
  template: MarkerTemplate,
  start: Pixel,
  edge = template.edge,
): Pixel {
  const scale = template.peak * OUTLIER_RATIO;
  let { px, py } = start;
  for (let iteration = 0; iteration < ALIGNMENT_STEP_COUNT; iteration++) {
    const samples = sampleInk(ink, { px, py }, edge);
    let [sumXX, sumXY, sumYY, sumX, sumY] = [scale * scale, 0, scale * scale, 0, 0];
    for (let step = 0; step < edge.length; step++) {
      const { value, gradientX, gradientY } = edge[step];
      const residual = samples[step] - value;
      const excess = residual > 0 ? residual / scale : 0;
      const weight = 1 / (1 + excess * excess * excess * excess);
      sumXX += weight * gradientX * gradientX;
      sumXY += weight * gradientX * gradientY;
      sumYY += weight * gradientY * gradientY;
      sumX += weight * gradientX * residual;
      sumY += weight * gradientY * residual;
    }
    const determinant = sumXX * sumYY - sumXY * sumXY;
    const shiftX = (sumXY * sumY - sumYY * sumX) / determinant;
    const shiftY = (sumXY * sumX - sumXX * sumY) / determinant;
    const length = Math.hypot(shiftX, shiftY);
    px += shiftX / Math.max(1, length);
    py += shiftY / Math.max(1, length);
    if (length < ALIGNMENT_TOLERANCE) break;
  }
  return { px, py };
}

export function scoreMatch(ink: InkMap, template: MarkerTemplate, centre: Pixel): MarkerMatch {
  const { body, halo, peak } = template;
  const bodySamples = sampleInk(ink, centre, body);
  const centreIndex = getCentreIndex(ink, centre);
  const bodyIndices: number[] = [];
  let [missingSum, mismatchSum, valueSum, excessSum] = [0, 0, 0, 0];
  for (let step = 0; step < body.length; step++) {
    const { value, offset } = body[step];
    const shortfall = value * STRENGTH_TOLERANCE - bodySamples[step];
    if (shortfall > 0) missingSum += shortfall;
    mismatchSum += Math.abs(value - bodySamples[step]);
    valueSum += value;
    bodyIndices.push(centreIndex + offset);
  }
  const haloSamples = sampleInk(ink, centre, halo);
  for (let step = 0; step < halo.length; step++) {
    const ratio = (haloSamples[step] - halo[step].value) / peak;
    if (ratio > 0) excessSum += ratio < 1 ? ratio : 1;
  }
  const missing = missingSum / valueSum;
  const excess = excessSum / halo.length;
  const mismatch = mismatchSum / body.length / peak;
  const tintDistance = getTintDistance(template.tint, measureTint(ink, bodyIndices));
  const score = 1 - MISSING_WEIGHT * missing - excess - mismatch - tintDistance / 2;
  return { px: centre.px, py: centre.py, template, missing, excess, mismatch, tintDistance, score };
}

/** Returns the possible positions of `template`. They may overlap, and may belong to another one. */
export function* matchTemplate(plot: PlotInk, template: MarkerTemplate): Task<MarkerMatch[]> {
  const { ink } = plot;
  const matches: MarkerMatch[] = [];
  yield* processItems(yield* findCandidates(plot, template), 2, (index) => {
    const start = { px: (index % ink.width) + 0.5, py: Math.floor(index / ink.width) + 0.5 };
    matches.push(scoreMatch(ink, template, alignTemplate(ink, template, start)));
  });
  return matches;
}
