import fc from "fast-check";

import { chooseScale } from "@/detection/axes/scale/chooseScale";
import { fitScale } from "@/detection/axes/scale/fitScale";
import { findRejectionReason, type LabelEvidence } from "@/detection/axes/scale/verifyScale";
import { runTaskSync } from "@/tasks/task";

/** Returns evenly spaced, clearly read labels for the words of `texts`. */
function createLabels(texts: string, evidence: Partial<LabelEvidence> = {}) {
  return texts.split(" ").map((text, index, all) => ({
    text,
    fraction: index / (all.length - 1),
    tolerance: 0.003,
    confidence: 0.99,
    isAtTick: true,
    isClipped: false,
    hasStrokeBefore: false,
    hasRoomForPoint: false,
    ...evidence,
  }));
}

function chooseForTexts(texts: string) {
  return runTaskSync(chooseScale(createLabels(texts), true));
}

function findRejectionReasonInTexts(texts: string, evidence?: Partial<LabelEvidence>) {
  const chosen = chooseForTexts(texts);
  if (!chosen) throw new Error(`No scale fits ${texts}`);
  return findRejectionReason(createLabels(texts, evidence), chosen);
}

describe("fitScale", () => {
  it("recovers any foreshortening from five ticks", () => {
    const property = fc.property(fc.double({ min: -0.25, max: 0.25, noNaN: true }), (expected) => {
      const samples = [0, 0.25, 0.5, 0.75, 1].map((value) => ({
        value,
        fraction: (value * (1 + expected)) / (1 + expected * value),
        tolerance: 0.003,
      }));

      const fit = runTaskSync(fitScale(samples, "linear", false));

      expect(fit?.foreshortening).toBeCloseTo(expected, 2);
    });

    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe("chooseScale", () => {
  it("chooses a log scale for evenly spaced decades", () => {
    expect(chooseForTexts("0.1 1 10 100")?.fit.scale).toBe("log");
  });

  it("chooses a linear scale for a narrow range that fits both", () => {
    expect(chooseForTexts("2001 2002 2003 2004")?.fit.scale).toBe("linear");
  });

  it.each([
    ["0 500 1.000 1.500", 1500],
    ["1,000 2,000 3,000", 3000],
    ["0,500 1,000 1,500", 1.5],
    ["1.125 1.150 1.175", 1.175],
  ])("takes the last of %s as %d", (texts, expected) => {
    expect(chooseForTexts(texts)?.values.at(-1)).toBe(expected);
  });

  it.each(["1.000 2.000 3.000", "1,125 1,150 1,175"])(
    "returns null for the ambiguous %s",
    (texts) => {
      expect(chooseForTexts(texts)).toBeNull();
    },
  );
});

describe("findRejectionReason", () => {
  it.each(["0 10 20", "0 10 70 30 40", "10¹ 10²"])("accepts %s", (texts) => {
    expect(findRejectionReasonInTexts(texts)).toBeNull();
  });

  it.each([
    ["0 10", "tooFewLabels"],
    ["0 250 500 750 1?", "lettersInLabels"],
    ["0 50 60 70 80", "brokenAxis"],
    ["40 30 -20 10 0", "lostMinusSign"],
    ["10 15 2.0 25 30", "lostDecimalPoint"],
    ["100 101 102 103", "lostSuperscript"],
  ])("rejects %s as %s", (texts, expected) => {
    expect(findRejectionReasonInTexts(texts)).toBe(expected);
  });

  it("rejects labels that agree but are hard to read", () => {
    expect(findRejectionReasonInTexts("0 10 20", { confidence: 0.5 })).toBe("unclearText");
  });

  it("rejects positive labels that all follow a faint stroke", () => {
    expect(findRejectionReasonInTexts("30 20 10", { hasStrokeBefore: true })).toBe("lostMinusSign");
  });

  it("rejects a reversed axis without signs unless it is read surely", () => {
    expect(findRejectionReasonInTexts("10² 10¹ 10⁰", { confidence: 0.85 })).toBe("lostMinusSign");
  });

  it("rejects integers that all have room for a decimal point", () => {
    expect(findRejectionReasonInTexts("10 15 20", { hasRoomForPoint: true })).toBe(
      "lostDecimalPoint",
    );
  });
});
