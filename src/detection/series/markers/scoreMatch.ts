/**
 * Compares a template with the ink at one position. Ink of other objects may lie on or beside a
 * marker, so ink that the image lacks weighs far more than ink that the template lacks. Where ink was
 * erased, as under a grid line, it counts for the template but never against it.
 */
import { getTintDistance, measureTint } from "@/detection/series/ink/inkColor";
import type { InkMap } from "@/detection/series/ink/inkMap";
import type { MarkerTemplate, TemplatePixel } from "@/detection/series/markers/markerTemplate";
import type { Pixel } from "@/geometry/types";

/** Ink may fall this far below the template, as it does with blur and sub-pixel phase. */
const STRENGTH_TOLERANCE = 0.8;
const MISSING_WEIGHT = 4;
const OVERSHOOT_WEIGHT = 0.7;
const TINT_WEIGHT = 0.5;
const ALIGNMENT_STEP_COUNT = 5;
const ALIGNMENT_TOLERANCE = 0.03;
/** During alignment, excess ink above this share of the peak counts as another object. */
const OUTLIER_RATIO = 0.25;

/** A match with at least this score is a marker beyond doubt. */
export const CLEAR_SCORE = 0.6;

export interface MarkerMatch extends Pixel {
  readonly template: MarkerTemplate;
  /** The share of the template's ink that the image lacks. */
  readonly missing: number;
  /** The share of the halo that has ink. */
  readonly excess: number;
  /** The mean difference between the image and the template's body, relative to its peak. */
  readonly mismatch: number;
  readonly tintDistance: number;
  /** 1 for a perfect match. */
  readonly score: number;
}

export function getCentreIndex({ width }: InkMap, { px, py }: Pixel): number {
  return Math.floor(py) * width + Math.floor(px);
}

/** Returns the ink under `pixels` of a template at `centre`, by bilinear interpolation. */
function sampleInk({ width, data, unerased }: InkMap, centre: Pixel, pixels: TemplatePixel[]) {
  const column = Math.floor(centre.px - 0.5);
  const row = Math.floor(centre.py - 0.5);
  const right = centre.px - 0.5 - column;
  const lower = centre.py - 0.5 - row;
  const interpolate = (values: Uint8Array, index: number) => {
    const below = index + width;
    const upperValue = values[index] + (values[index + 1] - values[index]) * right;
    const lowerValue = values[below] + (values[below + 1] - values[below]) * right;
    return upperValue + (lowerValue - upperValue) * lower || 0;
  };
  const origin = row * width + column;
  const samples = new Float32Array(pixels.length);
  for (let step = 0; step < pixels.length; step++) {
    const { offset, value } = pixels[step];
    const index = origin + offset;
    const diagonal = index + width + 1;
    const sample = interpolate(data, index);
    const isErased = unerased[index] > data[index] || unerased[diagonal] > data[diagonal];
    samples[step] =
      isErased && sample < value ? Math.min(value, interpolate(unerased, index)) : sample;
  }
  return samples;
}

/** Returns the position near `start` at which the pixels `edge` fit best, by Lucas-Kanade steps. */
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

function measureExcess(ink: InkMap, { halo, peak }: MarkerTemplate, centre: Pixel): number {
  const samples = sampleInk(ink, centre, halo);
  let sum = 0;
  for (let step = 0; step < halo.length; step++) {
    const ratio = (samples[step] - halo[step].value) / peak;
    if (ratio > 0) sum += ratio < 1 ? ratio : 1;
  }
  return sum / halo.length;
}

export function scoreMatch(ink: InkMap, template: MarkerTemplate, centre: Pixel): MarkerMatch {
  const { body, peak } = template;
  const samples = sampleInk(ink, centre, body);
  const centreIndex = getCentreIndex(ink, centre);
  const bodyIndices: number[] = [];
  let [missingSum, mismatchSum, valueSum] = [0, 0, 0];
  for (let step = 0; step < body.length; step++) {
    const { value, offset } = body[step];
    const sample = samples[step];
    if (sample < value * STRENGTH_TOLERANCE) missingSum += value * STRENGTH_TOLERANCE - sample;
    mismatchSum += sample < value ? value - sample : (sample - value) * OVERSHOOT_WEIGHT;
    valueSum += value;
    bodyIndices.push(centreIndex + offset);
  }
  const missing = missingSum / valueSum;
  const excess = measureExcess(ink, template, centre);
  const mismatch = mismatchSum / body.length / peak;
  const tintDistance = getTintDistance(template.tint, measureTint(ink, bodyIndices));
  const score = 1 - MISSING_WEIGHT * missing - excess - mismatch - TINT_WEIGHT * tintDistance;
  return { px: centre.px, py: centre.py, template, missing, excess, mismatch, tintDistance, score };
}
