/** Draws a random text as a scanner or a camera shows it: distorted, blurred and noisy. */
import { OTHER_SYMBOL } from "@/detection/glyphs/alphabet";
import { createGrayImage, type GrayImage } from "@/detection/image/grayImage";

import type { Contour, OutlineFont } from "./outlineFont";
import type { Random } from "./random";
import {
  type Coverage,
  layOutText,
  measureContours,
  rasterizeContours,
  transformContours,
} from "./renderText";
import { createSampleText, transcribeText } from "./sampleText";

const MIN_DIGIT_HEIGHT = 7;
const MAX_DIGIT_HEIGHT = 22;
/** The largest standard deviation of the blur, in digit heights. */
const MAX_BLUR = 0.115;
/** The largest amplitude of the noise, as a fraction of the peak. */
const MAX_NOISE = 0.14;
const MARGIN = 4;
/** The share of samples that show a digit on its side, which must not be read as a number. */
const ROTATED_SHARE = 0.015;

export interface Sample {
  readonly ink: GrayImage;
  readonly text: string;
}

function layOutRandomly(font: OutlineFont, text: string, random: Random): Contour[] {
  return layOutText(font, text, {
    letterSpacing: random.getUniform(-0.06, 0.08),
    operatorSpacing: random.getBoolean(0.25) ? random.getUniform(0, 0.3) : 0,
    superscriptScale: random.getUniform(0.6, 0.85),
    superscriptRise: random.getUniform(0.4, 0.75),
    minusSign: random.pickItem("−−-"),
  });
}

function drawDistorted(contours: readonly Contour[], digitHeight: number, random: Random) {
  const stretch = random.getUniform(0.78, 1.25);
  const shear = random.getUniform(-0.1, 0.1);
  const slope = random.getUniform(-0.02, 0.02);
  const distorted = transformContours(contours, ({ px, py }) => ({
    px: (px * stretch + py * shear) * digitHeight,
    py: (py + px * slope) * digitHeight,
  }));
  const { left, top, right, bottom } = measureContours(distorted);
  const offsetX = MARGIN - left + random.getUniform(0, 1);
  const offsetY = MARGIN - top + random.getUniform(0, 1);
  return rasterizeContours(
    transformContours(distorted, ({ px, py }) => ({ px: px + offsetX, py: py + offsetY })),
    Math.ceil(right - left) + 2 * MARGIN + 1,
    Math.ceil(bottom - top) + 2 * MARGIN + 1,
  );
}

/** Applies a Gaussian blur along one direction, in which neighbours are `step` indices apart. */
function blurValues(data: Float32Array, step: number, sigma: number): Float32Array {
  const blurred = new Float32Array(data.length);
  const radius = Math.min(MARGIN, Math.ceil(2 * sigma));
  for (let distance = -radius; distance <= radius; distance++) {
    const weight = Math.exp(-0.5 * (distance / sigma) ** 2);
    const shift = distance * step;
    const end = Math.min(data.length, data.length - shift);
    for (let index = Math.max(0, -shift); index < end; index++) {
      blurred[index] += weight * data[index + shift];
    }
  }
  return blurred;
}

function degradeCoverage({ width, height, data }: Coverage, digitHeight: number, random: Random) {
  // Hinting and printing make strokes heavier or lighter than their outlines.
  const gain = random.getBoolean(0.3) ? random.getUniform(1, 2.2) : 1;
  const loss = random.getBoolean(0.2) ? random.getUniform(0, 0.25) : 0;
  const printed = data.map((value) => Math.max(0, Math.min(1, (value - loss) * gain)));
  const sigma = random.getUniform(0.1, MAX_BLUR * digitHeight);
  const blurred = blurValues(blurValues(printed, 1, sigma), width, sigma);
  const peak = blurred.reduce((maximum, value) => Math.max(maximum, value), Number.EPSILON);
  const noise = MAX_NOISE * random.getUniform(0, 1) ** 2;
  const ink = createGrayImage(width, height);
  for (let index = 0; index < blurred.length; index++) {
    const value = blurred[index] / peak + random.getUniform(-noise, noise);
    ink.data[index] = Math.max(0, (value * 255) / (1 + MAX_NOISE));
  }
  return ink;
}

export function createSample(fonts: readonly OutlineFont[], random: Random): Sample {
  const isRotated = random.getBoolean(ROTATED_SHARE);
  const text = isRotated ? String(random.getInteger(2, 10) % 10) : createSampleText(random);
  const upright = layOutRandomly(random.pickItem(fonts), text, random);
  if (upright.length === 0) return createSample(fonts, random);
  const direction = random.pickItem([-1, 1]);
  const contours = isRotated
    ? transformContours(upright, ({ px, py }) => ({ px: direction * py, py: -direction * px }))
    : upright;
  const digitHeight = random.getUniform(MIN_DIGIT_HEIGHT, MAX_DIGIT_HEIGHT);
  return {
    ink: degradeCoverage(drawDistorted(contours, digitHeight, random), digitHeight, random),
    text: isRotated ? OTHER_SYMBOL : transcribeText(text),
  };
}
