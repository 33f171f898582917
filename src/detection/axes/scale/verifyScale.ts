/**
 * Decides whether the scale that won the vote may be reported. A vote outvotes a misread label,
 * but it cannot tell when all labels share an error or when the minority is right, so each such
 * case has a rule of its own.
 */
import { parseLabel } from "@/detection/axes/labels/parseLabel";
import {
  type ChosenScale,
  isNarrowRange,
  isPowerOfTen,
  type LabelSample,
} from "@/detection/axes/scale/chooseScale";
import { predictFraction } from "@/detection/axes/scale/fitScale";
import { OTHER_SYMBOL } from "@/detection/glyphs/alphabet";
import { getMedian } from "@/detection/image/statistics";

const MIN_INLIER_COUNT = 3;
/** Over a narrow range, a log scale differs little from a linear one with a misplaced tick. */
const MIN_NARROW_LOG_COUNT = 5;
const MIN_INLIER_SHARE = 0.6;
const MIN_MEDIAN_CONFIDENCE = 0.8;
/** A label that is read this surely is not dismissed as a misreading. */
const HIGH_CONFIDENCE = 0.9;
/** Within this multiple of its tolerance, an outlier is read correctly but is out of position. */
export const MAX_MISPLACED_RESIDUAL = 4;

export interface LabelEvidence extends LabelSample {
  readonly confidence: number;
  /** False if no tick or grid line belongs to the label, on an axis whose other labels have one. */
  readonly isAtTick: boolean;
  readonly isClipped: boolean;
  readonly hasStrokeBefore: boolean;
  readonly hasRoomForPoint: boolean;
}

export type RejectionReason =
  | "tooFewLabels"
  | "unclearText"
  | "lettersInLabels"
  | "brokenAxis"
  | "clippedLabels"
  | "lostMinusSign"
  | "lostDecimalPoint"
  | "lostSuperscript";

function isMajority<Item>(items: readonly Item[], isMember: (item: Item) => boolean): boolean {
  return items.filter(isMember).length > items.length / 2;
}

function hasEnoughLabels(inliers: readonly LabelEvidence[], outliers: readonly LabelEvidence[]) {
  const labelCount = inliers.length + outliers.filter(({ isAtTick }) => isAtTick).length;
  if (inliers.length >= MIN_INLIER_COUNT) return inliers.length >= MIN_INLIER_SHARE * labelCount;
  // Two consecutive powers of ten confirm each other.
  const [first, second] = inliers.map(({ text }) => Math.log10(parseLabel(text) ?? NaN));
  return (
    labelCount === inliers.length &&
    inliers.every(({ text, confidence }) => isPowerOfTen(text) && confidence >= HIGH_CONFIDENCE) &&
    Math.round(Math.abs(first - second)) === 1
  );
}

/** Returns whether labels that are read surely contradict the scale, as beyond a break. */
function isBroken(labels: readonly LabelEvidence[], { fit, values }: ChosenScale): boolean {
  const first = fit.inlierIndices[0];
  const last = fit.inlierIndices[fit.inlierIndices.length - 1];
  const contradictingIndices = labels.flatMap((label, index) => {
    const value = values[index];
    if (value === null || label.isClipped || label.confidence < HIGH_CONFIDENCE) return [];
    const residual = Math.abs(predictFraction(fit, value) - label.fraction);
    return residual < MAX_MISPLACED_RESIDUAL * label.tolerance ? [] : [index];
  });
  const toleratedCount = fit.inlierIndices.length > MIN_INLIER_COUNT ? 1 : 0;
  if (contradictingIndices.length > toleratedCount) return true;
  // A single label beyond the inliers that continues their order may follow a break.
  const direction = Math.sign((values[last] ?? NaN) - (values[first] ?? NaN));
  return contradictingIndices.some((index) => {
    const neighbour = index < first ? first : last;
    const change = (values[index] ?? NaN) - (values[neighbour] ?? NaN);
    return (
      (index < first || index > last) &&
      Math.sign(change) === direction * Math.sign(index - neighbour)
    );
  });
}

/** Returns the first reason not to report `chosen`, or null if there is none. */
export function findRejectionReason(
  labels: readonly LabelEvidence[],
  chosen: ChosenScale,
): RejectionReason | null {
  const { inlierIndices, scale } = chosen.fit;
  const inliers = inlierIndices.map((index) => labels[index]);
  const outliers = labels.filter((_, index) => !inlierIndices.includes(index));
  const hasOnlyOutliersWith = (pattern: RegExp) =>
    outliers.some(({ text }) => pattern.test(text) && parseLabel(text) !== null) &&
    !inliers.some(({ text }) => pattern.test(text));
  if (!hasEnoughLabels(inliers, outliers)) return "tooFewLabels";
  if (scale === "log" && isNarrowRange(chosen) && inliers.length < MIN_NARROW_LOG_COUNT)
    return "tooFewLabels";
  const medianConfidence = getMedian(inliers.map(({ confidence }) => confidence));
  if (medianConfidence < MIN_MEDIAN_CONFIDENCE) return "unclearText";
  const hasLetters = ({ text, confidence, isAtTick }: LabelEvidence) =>
    isAtTick && confidence >= HIGH_CONFIDENCE && /\d/.test(text) && text.endsWith(OTHER_SYMBOL);
  if (outliers.some(hasLetters)) return "lettersInLabels";
  // A symmetric log axis goes on below zero, where no log scale applies.
  const negativeCount = outliers.filter(({ text }) => /^.?-/.test(text)).length;
  if (isBroken(labels, chosen) || (scale === "log" && negativeCount > 1)) return "brokenAxis";
  if (isMajority(inliers, (label) => label.isClipped)) return "clippedLabels";
  // Negative values or exponents that all lose their sign look like a reversed axis.
  const isReversed = chosen.fit.mapping.slope < 0 && !inliers.some(({ text }) => /^-|⁻/.test(text));
  const hasSignedOutlier = outliers.some(({ text }) => /[-⁻]/.test(text));
  if (isReversed && (medianConfidence < HIGH_CONFIDENCE || hasSignedOutlier))
    return "lostMinusSign";
  const unsigned = inliers.filter(({ text }) => !text.startsWith("-") && parseLabel(text) !== 0);
  if (hasOnlyOutliersWith(/^-|⁻/) || isMajority(unsigned, (label) => label.hasStrokeBefore)) {
    return "lostMinusSign";
  }
  // A gap before the last three digits is a thousands separator.
  const integers = inliers.filter(({ text }) => /^-?\d{2,3}$/.test(text));
  const isSpaced = integers.length > 1 && integers.every((label) => label.hasRoomForPoint);
  if (hasOnlyOutliersWith(/\d[.,]\d/) || isSpaced) return "lostDecimalPoint";
  if (scale === "linear" && inliers.every(({ text }) => /^10\d$/.test(text)))
    return "lostSuperscript";
  return null;
}
