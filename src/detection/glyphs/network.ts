/**
 * A small convolutional network that slides along a line of text and gives, for each frame of two
 * columns, the probability of every symbol. It needs no segmentation, so glyphs may touch. Zero
 * inputs are skipped, which is most of them after a rectifier.
 */
import type { Task } from "@/tasks/task";

const FRAMES_PER_CHUNK = 8;

/** A one-dimensional convolution over frames of `inputSize` values. */
export interface LayerShape {
  readonly inputSize: number;
  readonly outputSize: number;
  readonly kernelSize: number;
  readonly stride: number;
}

export interface Layer extends LayerShape {
  /** `outputSize` weights for each of the `kernelSize * inputSize` inputs of a window. */
  readonly weights: Float32Array;
  readonly biases: Float32Array;
}

/** A layer as stored: each weight is an integer multiple of `weightStep`. */
export interface QuantizedLayer extends LayerShape {
  readonly weightStep: number;
  readonly weights: readonly number[];
  readonly biases: readonly number[];
}

export function dequantizeLayer(layer: QuantizedLayer): Layer {
  const weights = new Float32Array(layer.weights);
  for (let index = 0; index < weights.length; index++) weights[index] *= layer.weightStep;
  return { ...layer, weights, biases: new Float32Array(layer.biases) };
}

function applyToWindow(layer: Layer, inputs: Float32Array, sums: Float32Array): void {
  const { inputSize, outputSize, kernelSize, weights, biases } = layer;
  sums.set(biases);
  for (let offset = 0, windowSize = kernelSize * inputSize; offset < windowSize; offset++) {
    const value = inputs[offset];
    // Skipping negative inputs applies the rectifier of the previous layer.
    if (value <= 0) continue;
    const row = offset * outputSize;
    for (let output = 0; output < outputSize; output++)
      sums[output] += value * weights[row + output];
  }
}

export function* applyLayer(layer: Layer, input: Float32Array): Task<Float32Array> {
  const { inputSize, outputSize, kernelSize, stride } = layer;
  const frameCount = Math.floor((input.length / inputSize - kernelSize) / stride) + 1;
  const output = new Float32Array(frameCount * outputSize);
  for (let frame = 0; frame < frameCount; frame++) {
    applyToWindow(
      layer,
      input.subarray(frame * stride * inputSize),
      output.subarray(frame * outputSize),
    );
    if (frame % FRAMES_PER_CHUNK === 0) yield;
  }
  return output;
}

/** Returns the scores of the last layer. */
export function* applyNetwork(layers: readonly Layer[], input: Float32Array): Task<Float32Array> {
  let values = input;
  for (const layer of layers) values = yield* applyLayer(layer, values);
  return values;
}

/** Converts each frame of `classCount` scores to probabilities. */
export function computeSoftmax(scores: Float32Array, classCount: number): Float32Array {
  const probabilities = new Float32Array(scores.length);
  for (let start = 0; start < scores.length; start += classCount) {
    const end = start + classCount;
    let maximum = -Infinity;
    for (let index = start; index < end; index++) maximum = Math.max(maximum, scores[index]);
    let sum = 0;
    for (let index = start; index < end; index++) {
      probabilities[index] = Math.exp(scores[index] - maximum);
      sum += probabilities[index];
    }
    for (let index = start; index < end; index++) probabilities[index] /= sum;
  }
  return probabilities;
}
