/** Gradients of the connectionist temporal classification loss, and the Adam update. */
import { computeForwardTable, getAlignmentStates } from "@/detection/glyphs/alignment";
import { ALPHABET } from "@/detection/glyphs/alphabet";
import { applyLayer, computeSoftmax, type Layer } from "@/detection/glyphs/network";
import { runTaskSync } from "@/tasks/task";

const CLASS_COUNT = ALPHABET.length;
const MEAN_DECAY = 0.9;
const VARIANCE_DECAY = 0.995;
const WEIGHT_DECAY = 0.03;
/** Smaller gradients are skipped. Most frames are soon classified well, so this saves most work. */
const MIN_GRADIENT = 1e-3;

/** An array of parameters with the optimizer's state for it. */
export interface Parameters {
  readonly values: Float32Array;
  readonly gradients: Float32Array;
  readonly means: Float64Array;
  readonly variances: Float64Array;
}

export interface TrainedLayer {
  readonly layer: Layer;
  readonly weights: Parameters;
  readonly biases: Parameters;
}

export function createParameters(values: Float32Array): Parameters {
  return {
    values,
    gradients: new Float32Array(values.length),
    means: new Float64Array(values.length),
    variances: new Float64Array(values.length),
  };
}

function reverseFrames(probabilities: Float32Array): Float32Array {
  const reversed = new Float32Array(probabilities.length);
  for (let start = 0; start < probabilities.length; start += CLASS_COUNT) {
    const frame = probabilities.subarray(start, start + CLASS_COUNT);
    reversed.set(frame, probabilities.length - start - CLASS_COUNT);
  }
  return reversed;
}

/** Returns the gradient of -ln P(`text`) by the scores, or null if no alignment spells `text`. */
export function computeScoreGradients(scores: Float32Array, text: string): Float32Array | null {
  const probabilities = computeSoftmax(scores, CLASS_COUNT);
  const states = getAlignmentStates(text);
  const forward = computeForwardTable(probabilities, states);
  const backward = computeForwardTable(reverseFrames(probabilities), [...states].reverse());
  backward.reverse();
  const textProbability = backward[0] + backward[1];
  if (!(textProbability > 0)) return null;
  const gradients = probabilities.slice();
  for (let cell = 0; cell < forward.length; cell++) {
    if (forward[cell] === 0) continue;
    const index = Math.floor(cell / states.length) * CLASS_COUNT + states[cell % states.length];
    gradients[index] -= (forward[cell] * backward[cell]) / (probabilities[index] * textProbability);
  }
  return gradients;
}

/** Adds to the gradients of one layer, and returns the gradients by its input. */
function propagateLayer(trained: TrainedLayer, input: Float32Array, outputGradients: Float32Array) {
  const { inputSize, outputSize, kernelSize, stride, weights } = trained.layer;
  const weightGradients = trained.weights.gradients;
  const inputGradients = new Float32Array(input.length);
  const activeOffsets = new Int32Array(kernelSize * inputSize);
  for (let frame = 0; frame * outputSize < outputGradients.length; frame++) {
    const windowStart = frame * stride * inputSize;
    let activeCount = 0;
    for (let offset = 0; offset < activeOffsets.length; offset++) {
      if (input[windowStart + offset] > 0) activeOffsets[activeCount++] = offset;
    }
    for (let output = 0; output < outputSize; output++) {
      const gradient = outputGradients[frame * outputSize + output];
      if (Math.abs(gradient) < MIN_GRADIENT) continue;
      trained.biases.gradients[output] += gradient;
      for (let active = 0; active < activeCount; active++) {
        const offset = activeOffsets[active];
        const weightIndex = offset * outputSize + output;
        weightGradients[weightIndex] += gradient * input[windowStart + offset];
        inputGradients[windowStart + offset] += gradient * weights[weightIndex];
      }
    }
  }
  return inputGradients;
}

export function accumulateGradients(
  network: readonly TrainedLayer[],
  input: Float32Array,
  text: string,
): void {
  const activations = [input];
  for (const { layer } of network) {
    activations.push(runTaskSync(applyLayer(layer, activations[activations.length - 1])));
  }
  let gradients = computeScoreGradients(activations[network.length], text);
  for (let index = network.length - 1; gradients && index >= 0; index--) {
    gradients = propagateLayer(network[index], activations[index], gradients);
  }
}

/** Applies and clears the accumulated gradients. `stepNumber` starts at 1. */
export function updateParameters(parameters: Parameters, learningRate: number, stepNumber: number) {
  const { values, gradients, means, variances } = parameters;
  const varianceScale = 1 / (1 - VARIANCE_DECAY ** stepNumber);
  for (let index = 0; index < values.length; index++) {
    const gradient = gradients[index];
    means[index] += (1 - MEAN_DECAY) * (gradient - means[index]);
    variances[index] += (1 - VARIANCE_DECAY) * (gradient * gradient - variances[index]);
    const step = means[index] / (Math.sqrt(variances[index] * varianceScale) + 1e-6);
    values[index] -= learningRate * (step + WEIGHT_DECAY * values[index]);
  }
  gradients.fill(0);
}
