/** Reads one line of text with the trained network. */
import { computeTextProbability, decodeText } from "@/detection/glyphs/alignment";
import { ALPHABET } from "@/detection/glyphs/alphabet";
import {
  applyNetwork,
  computeSoftmax,
  dequantizeLayer,
  type Layer,
} from "@/detection/glyphs/network";
import { normalizeText } from "@/detection/glyphs/normalizeText";
import quantizedLayers from "@/detection/glyphs/weights.generated.json";
import type { GrayImage } from "@/detection/image/grayImage";
import type { Task } from "@/tasks/task";

export type GlyphReader = readonly Layer[];

export interface TextReading {
  /** In the symbols of `ALPHABET`. */
  readonly text: string;
  /** The probability of the whole text, from 0 to 1. */
  readonly confidence: number;
}

export function createGlyphReader(): GlyphReader {
  return quantizedLayers.map(dequantizeLayer);
}

/** Counts a comma as a point, since the rest of the axis decides what a separator means. */
function poolSeparators(probabilities: Float32Array): Float32Array {
  const pooled = probabilities.slice();
  const [pointClass, commaClass] = [ALPHABET.indexOf("."), ALPHABET.indexOf(",")];
  for (let start = 0; start < pooled.length; start += ALPHABET.length) {
    pooled[start + pointClass] += pooled[start + commaClass];
  }
  return pooled;
}

/** `ink` is 0 on the background. `stretch` multiplies the text's width, for a second opinion. */
export function* readText(reader: GlyphReader, ink: GrayImage, stretch = 1): Task<TextReading> {
  const scores = yield* applyNetwork(reader, normalizeText(ink, stretch));
  const probabilities = computeSoftmax(scores, ALPHABET.length);
  const text = decodeText(probabilities);
  const confidence = computeTextProbability(poolSeparators(probabilities), text.replace(/,/g, "."));
  return { text, confidence };
}
