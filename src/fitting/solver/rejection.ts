import type { Domain, Model } from "@/fitting/models/types";
import type { FitContext } from "@/fitting/solver/fitContext";
import { countBelow } from "@/fitting/statistics";

interface DomainRule {
  isSatisfied: (sortedX: Float64Array) => boolean;
  reason: string;
}

const DOMAIN_RULES: Record<Domain, DomainRule> = {
  nonzero: { isSatisfied: (x) => x[countBelow(x, 0)] !== 0, reason: "x must not be 0" },
  positive: { isSatisfied: (x) => x[0] > 0, reason: "x must be positive" },
  nonNegative: { isSatisfied: (x) => x[0] >= 0, reason: "x must not be negative" },
  unitInterval: {
    isSatisfied: (x) => x[0] > 0 && x[x.length - 1] < 1,
    reason: "x must be between 0 and 1",
  },
};

/** Returns why `model` cannot be fitted to the data, in the user's words, or null if it can. */
export function findRejectionReason(model: Model, { data, plain }: FitContext): string | null {
  if (data.x.length < model.minPoints) return `Needs at least ${model.minPoints} points`;
  const domainRule = model.domain && DOMAIN_RULES[model.domain];
  if (domainRule && !domainRule.isSatisfied(data.x)) return domainRule.reason;
  if (plain.summary.distinctX.length < model.parameters.length) {
    return `Needs at least ${model.parameters.length} different x values`;
  }
  if (data.weighting === "relative" && data.y.includes(0)) {
    return "y must not be 0 when residuals are relative";
  }
  return null;
}
