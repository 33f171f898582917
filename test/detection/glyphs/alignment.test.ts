import { computeTextProbability, decodeText } from "@/detection/glyphs/alignment";
import { ALPHABET } from "@/detection/glyphs/alphabet";
import { computeSoftmax } from "@/detection/glyphs/network";

import { computeScoreGradients } from "../../../scripts/glyphs/backpropagation";

/** Returns one frame for each of `frames`, whose symbols are equally probable. */
function createProbabilities(frames: readonly string[]): Float32Array {
  return Float32Array.from(
    frames.flatMap((symbols) =>
      [...ALPHABET].map((symbol) => (symbols.includes(symbol) ? 1 / symbols.length : 0)),
    ),
  );
}

it("merges repeated frames unless a blank separates them", () => {
  expect(decodeText(createProbabilities([..."_11_100_"]))).toBe("110");
});

it("sums the probability of a text over its alignments", () => {
  // Of "__", "_7", "7_" and "77", three spell "7".
  expect(computeTextProbability(createProbabilities(["_7", "_7"]), "7")).toBeCloseTo(0.75);
});

it("gives the gradient of the training loss that a finite difference gives", () => {
  const scores = Float32Array.from({ length: 5 * ALPHABET.length }, (_, index) => Math.sin(index));
  const scoreIndex = 2 * ALPHABET.length + ALPHABET.indexOf("1");
  const computeLoss = (change: number) => {
    const changed = scores.map((score, index) => score + (index === scoreIndex ? change : 0));
    return -Math.log(computeTextProbability(computeSoftmax(changed, ALPHABET.length), "110"));
  };

  const gradient = computeScoreGradients(scores, "110")?.[scoreIndex];

  expect(gradient).toBeCloseTo((computeLoss(0.01) - computeLoss(-0.01)) / 0.02, 3);
});
