/**
 * Connectionist temporal classification (Graves et al., 2006). A text is spelled by any sequence
 * of frames that gives it once repeats are merged and blanks removed, and its probability is the
 * sum over those sequences.
 */
import { ALPHABET, BLANK_CLASS } from "@/detection/glyphs/alphabet";

const CLASS_COUNT = ALPHABET.length;

/** Returns the classes of `text`, with a blank before, between and after them. */
export function getAlignmentStates(text: string): number[] {
  return [BLANK_CLASS, ...[...text].flatMap((symbol) => [ALPHABET.indexOf(symbol), BLANK_CLASS])];
}

/** Returns, for each frame and state, the probability of all the prefixes that end there. */
export function computeForwardTable(
  probabilities: Float32Array,
  states: readonly number[],
): Float64Array {
  const frameCount = probabilities.length / CLASS_COUNT;
  const table = new Float64Array(frameCount * states.length);
  for (let frame = 0; frame < frameCount; frame++) {
    for (let state = 0; state < states.length; state++) {
      const previous = (frame - 1) * states.length + state;
      let sum = state < 2 ? 1 : 0;
      if (frame > 0) {
        sum = table[previous];
        if (state > 0) sum += table[previous - 1];
        if (state > 1 && states[state] !== states[state - 2]) sum += table[previous - 2];
      }
      table[previous + states.length] = sum * probabilities[frame * CLASS_COUNT + states[state]];
    }
  }
  return table;
}

export function computeTextProbability(probabilities: Float32Array, text: string): number {
  const table = computeForwardTable(probabilities, getAlignmentStates(text));
  return table[table.length - 1] + (text === "" ? 0 : table[table.length - 2]);
}

/** Returns the text that the most probable class of each frame spells. */
export function decodeText(probabilities: Float32Array): string {
  let text = "";
  let previousClass = BLANK_CLASS;
  for (let start = 0; start < probabilities.length; start += CLASS_COUNT) {
    let bestClass = 0;
    for (let index = 1; index < CLASS_COUNT; index++) {
      if (probabilities[start + index] > probabilities[start + bestClass]) bestClass = index;
    }
    if (bestClass !== BLANK_CLASS && bestClass !== previousClass) text += ALPHABET[bestClass];
    previousClass = bestClass;
  }
  return text;
}
