/**
 * A small convolutional network that slides along a line of text and gives, for each frame of two
 * columns, the probability of every symbol. It needs no segmentation, so glyphs may touch. Zero
 * inputs are skipped, which is most of them after a rectifier.
 */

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

/**
 * Fills `offsets` with the indices of the positive values of `inputs`, and returns their count.
 * Using only these applies the rectifier of the previous layer.
 */
function findActiveInputs(inputs: Float32Array, offsets: Int32Array): number {
  let count = 0;
  for (let offset = 0, end = offsets.length; offset < end; offset++) {
    if (inputs[offset] > 0) offsets[count++] = offset;
  }
  return count;
}

function applyToWindow(
  layer: Layer,
  inputs: Float32Array,
  offsets: Int32Array,
  sums: Float32Array,
) {
  const { outputSize, weights } = layer;
  const activeCount = findActiveInputs(inputs, offsets);
  let active = 0;
  // Four inputs a pass take half the time of four passes.
  for (; active + 4 <= activeCount; active += 4) {
    const value0 = inputs[offsets[active]];
    const value1 = inputs[offsets[active + 1]];
    const value2 = inputs[offsets[active + 2]];
    const value3 = inputs[offsets[active + 3]];
    const row0 = offsets[active] * outputSize;
    const row1 = offsets[active + 1] * outputSize;
    const row2 = offsets[active + 2] * outputSize;
    const row3 = offsets[active + 3] * outputSize;
    for (let output = 0; output < outputSize; output++) {
      sums[output] +=
        value0 * weights[row0 + output] +
        value1 * weights[row1 + output] +
        (value2 * weights[row2 + output] + value3 * weights[row3 + output]);
    }
  }
  for (; active < activeCount; active++) {
    const value = inputs[offsets[active]];
    const row = offsets[active] * outputSize;
    for (let output = 0; output < outputSize; output++)
      sums[output] += value * weights[row + output];
  }
}

export function applyLayer(layer: Layer, input: Float32Array): Float32Array {
  const { inputSize, outputSize, kernelSize, stride, biases } = layer;
  const frameCount = Math.floor((input.length / inputSize - kernelSize) / stride) + 1;
  const output = new Float32Array(frameCount * outputSize);
  const offsets = new Int32Array(kernelSize * inputSize);
  for (let frame = 0; frame < frameCount; frame++) {
    const sums = output.subarray(frame * outputSize);
    sums.set(biases);
    applyToWindow(layer, input.subarray(frame * stride * inputSize), offsets, sums);
  }
  return output;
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
