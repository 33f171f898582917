/** Chooses between a linear and a logarithmic scale, and between the meanings of a separator. */
import { parseLabel, type SeparatorRole } from "@/detection/axes/labels/parseLabel";
import { fitScale, isBetterFit, type ScaleFit } from "@/detection/axes/scale/fitScale";
import type { Task } from "@/tasks/task";

/** Over a smaller ratio of values, both scales may fit, and a log axis is by far the rarer. */
const MIN_DISTINCT_LOG_RATIO = 3;

export interface LabelSample {
  readonly text: string;
  /** As in `TickSample`. */
  readonly fraction: number;
  readonly tolerance: number;
}

export interface ChosenScale {
  readonly fit: ScaleFit;
  /** The value of each label, outliers included. */
  readonly values: readonly (number | null)[];
}

export function isNarrowRange({ fit, values }: ChosenScale): boolean {
  const first = values[fit.inlierIndices[0]] ?? NaN;
  const last = values[fit.inlierIndices[fit.inlierIndices.length - 1]] ?? NaN;
  return Math.max(first / last, last / first) < MIN_DISTINCT_LOG_RATIO;
}

function getInlierCount(choice: ChosenScale | null): number {
  return choice?.fit.inlierIndices.length ?? 0;
}

function* fitBothScales(
  labels: readonly LabelSample[],
  role: SeparatorRole,
  isPerspectiveKnown: boolean,
): Task<ChosenScale | null> {
  const values = labels.map(({ text }) => parseLabel(text, role));
  const samples = labels.map((label, index) => ({ ...label, value: values[index] }));
  const linearFit = yield* fitScale(samples, "linear", isPerspectiveKnown);
  const logFit = yield* fitScale(samples, "log", isPerspectiveKnown);
  const linear = linearFit && { fit: linearFit, values };
  const log = logFit && { fit: logFit, values };
  if (!linear || !log) return linear;
  if (getInlierCount(log) === getInlierCount(linear)) {
    // Two values fit either scale, so only their notation can tell.
    if (getInlierCount(log) === 2)
      return labels.every(({ text }) => isPowerOfTen(text)) ? log : linear;
    if (isNarrowRange(log)) return linear;
  }
  return isBetterFit(log.fit, linear.fit) ? log : linear;
}

export function isPowerOfTen(text: string): boolean {
  return /^10[^\d.,%e×]+$/.test(text) && parseLabel(text) !== null;
}

/**
 * Labels such as "1,000" and "2,000" fit a scale whether the separator groups digits or starts the
 * decimals. Decimals are not all padded with a needless zero, and come with "0.000", not "0".
 */
function resolveSeparatorRole(texts: readonly string[]): SeparatorRole | null {
  const separated = texts.filter((text) => /[.,]\d{3}%?$/.test(text));
  const isPadded = separated.every((text) => /0%?$/.test(text));
  const hasCommas = separated.filter((text) => text.includes(",")).length > separated.length / 2;
  if (isPadded) return hasCommas || separated.length < texts.length ? "grouping" : null;
  return hasCommas || separated.length < texts.length ? null : "decimal";
}

/** Returns null if no two labels are numbers, or if their separator is ambiguous. */
export function* chooseScale(
  labels: readonly LabelSample[],
  isPerspectiveKnown: boolean,
): Task<ChosenScale | null> {
  const decimal = yield* fitBothScales(labels, "decimal", isPerspectiveKnown);
  if (labels.every(({ text }) => parseLabel(text) === parseLabel(text, "grouping"))) return decimal;
  const grouping = yield* fitBothScales(labels, "grouping", isPerspectiveKnown);
  const surplus = getInlierCount(grouping) - getInlierCount(decimal);
  if (surplus !== 0 || !decimal) return surplus > 0 ? grouping : decimal;
  const texts = decimal.fit.inlierIndices.map((index) => labels[index].text);
  if (texts.every((text) => parseLabel(text) === parseLabel(text, "grouping"))) return decimal;
  const role = resolveSeparatorRole(texts);
  return role && (role === "grouping" ? grouping : decimal);
}
