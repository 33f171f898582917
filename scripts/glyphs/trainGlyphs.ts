/**
 * Trains the glyph reader and writes its weights. The run is seeded: the same fonts give the same
 * file. Usage: npm run train-glyphs -- FONT_DIRECTORY
 */
import { readdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { decodeText } from "@/detection/glyphs/alignment";
import { ALPHABET } from "@/detection/glyphs/alphabet";
import {
  applyNetwork,
  dequantizeLayer,
  type Layer,
  type LayerShape,
  type QuantizedLayer,
} from "@/detection/glyphs/network";
import { INPUT_ROW_COUNT, normalizeText } from "@/detection/glyphs/normalizeText";
import { runTaskSync } from "@/tasks/task";

import {
  accumulateGradients,
  createParameters,
  type TrainedLayer,
  updateParameters,
} from "./backpropagation";
import { HELD_OUT_FONT_FILES, TRAINING_FONT_FILES } from "./fontFiles";
import { type OutlineFont, readOutlineFont } from "./outlineFont";
import { createRandom, type Random } from "./random";
import { createSample } from "./sampleImage";

const OUTPUT_PATH = "src/detection/glyphs/weights.generated.json";
const TRAINING_SEED = 1;
const EVALUATION_SEED = 2;
const STEP_COUNT = 12_000;
const WARM_UP_STEP_COUNT = 200;
const BATCH_SIZE = 16;
const PEAK_LEARNING_RATE = 0.003;
const EVALUATION_SAMPLE_COUNT = 4000;
const MAX_QUANTIZED_WEIGHT = 127;

const LAYER_SHAPES: readonly LayerShape[] = [
  { inputSize: INPUT_ROW_COUNT, outputSize: 64, kernelSize: 6, stride: 2 },
  { inputSize: 64, outputSize: 96, kernelSize: 4, stride: 1 },
  { inputSize: 96, outputSize: 96, kernelSize: 4, stride: 1 },
  { inputSize: 96, outputSize: ALPHABET.length, kernelSize: 1, stride: 1 },
];

function readFonts(fontDirectory: string, fileNames: readonly string[]): OutlineFont[] {
  const paths = readdirSync(fontDirectory, { recursive: true, encoding: "utf8" }).sort();
  return fileNames.map((fileName) => {
    const fontPath = paths.find((candidate) => path.basename(candidate) === fileName);
    if (!fontPath) throw new Error(`FONT_DIRECTORY ${fontDirectory} contains no ${fileName}`);
    return readOutlineFont(path.join(fontDirectory, fontPath));
  });
}

function initializeLayer(shape: LayerShape, random: Random): TrainedLayer {
  const windowSize = shape.kernelSize * shape.inputSize;
  const limit = Math.sqrt(6 / windowSize);
  const weights = Float32Array.from({ length: windowSize * shape.outputSize }, () =>
    random.getUniform(-limit, limit),
  );
  const biases = new Float32Array(shape.outputSize);
  return {
    layer: { ...shape, weights, biases },
    weights: createParameters(weights),
    biases: createParameters(biases),
  };
}

function trainNetwork(fonts: readonly OutlineFont[]): Layer[] {
  const random = createRandom(TRAINING_SEED);
  const network = LAYER_SHAPES.map((shape) => initializeLayer(shape, random));
  for (let step = 1; step <= STEP_COUNT; step++) {
    for (let index = 0; index < BATCH_SIZE; index++) {
      const { ink, text } = createSample(fonts, random);
      accumulateGradients(network, normalizeText(ink), text);
    }
    const rate = PEAK_LEARNING_RATE * Math.min(step / WARM_UP_STEP_COUNT, 1 - step / STEP_COUNT);
    for (const { weights, biases } of network) {
      updateParameters(weights, rate, step);
      updateParameters(biases, rate, step);
    }
    if (step % 1000 === 0) console.log(`Step ${step} of ${STEP_COUNT}`);
  }
  return network.map(({ layer }) => layer);
}

function quantizeLayer({ weights, biases, ...shape }: Layer): QuantizedLayer {
  const largestWeight = weights.reduce((maximum, weight) => Math.max(maximum, Math.abs(weight)), 0);
  const weightStep = largestWeight / MAX_QUANTIZED_WEIGHT;
  return {
    ...shape,
    weightStep,
    weights: Array.from(weights, (weight) => Math.round(weight / weightStep)),
    biases: Array.from(biases, (bias) => Number(bias.toFixed(4))),
  };
}

/** Returns the share of degraded samples whose whole text is read correctly. */
function measureAccuracy(layers: readonly Layer[], fonts: readonly OutlineFont[]): string {
  const random = createRandom(EVALUATION_SEED);
  let correctCount = 0;
  for (let index = 0; index < EVALUATION_SAMPLE_COUNT; index++) {
    const { ink, text } = createSample(fonts, random);
    const scores = runTaskSync(applyNetwork(layers, normalizeText(ink)));
    if (decodeText(scores) === text) correctCount++;
  }
  return `${((100 * correctCount) / EVALUATION_SAMPLE_COUNT).toFixed(1)}%`;
}

const [fontDirectory] = process.argv.slice(2);
if (!fontDirectory) throw new Error("Usage: npm run train-glyphs -- FONT_DIRECTORY");
const trainingFonts = readFonts(fontDirectory, TRAINING_FONT_FILES);
const heldOutFonts = readFonts(fontDirectory, HELD_OUT_FONT_FILES);
const quantizedLayers = trainNetwork(trainingFonts).map(quantizeLayer);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(quantizedLayers)}\n`);
const storedLayers = quantizedLayers.map(dequantizeLayer);
console.log(`Training fonts: ${measureAccuracy(storedLayers, trainingFonts)} of texts correct`);
console.log(`Held-out fonts: ${measureAccuracy(storedLayers, heldOutFonts)} of texts correct`);
