/** Picks the conventional one among solutions that describe the same curve. */
import type { DataSummary, Model, ModelDefinition, ParameterValues } from "@/fitting/models/types";

type Normalize = NonNullable<ModelDefinition["normalize"]>;

function sortTerms(terms: string[][], values: ParameterValues): ParameterValues {
  const sortedTerms = [...terms].sort((first, second) => values[first[0]] - values[second[0]]);
  return Object.fromEntries(
    terms.flatMap((term, termIndex) =>
      term.map((symbol, index) => [symbol, values[sortedTerms[termIndex][index]]]),
    ),
  );
}

/** Returns the nonlinear values that differ in the conventional form of the same curve. */
export function normalizeValues(
  model: Model,
  values: ParameterValues,
  summary: DataSummary,
): ParameterValues {
  return { ...sortTerms(model.terms ?? [], values), ...model.normalize?.(values, summary) };
}

/** Moves the m of f(k (x - m)) into the first period of the data. f repeats after `angle`. */
export function wrapPhase(angle: number): Normalize {
  return ({ k, m }, { xMin }) => {
    const period = angle / k;
    return { m: m - period * Math.floor((m - xMin) / period) };
  };
}

/** As `wrapPhase`, for a wave that half a period inverts. Makes its amplitude a positive. */
export const wrapOddPhase: Normalize = ({ a, k, m }, summary) =>
  wrapPhase(2 * Math.PI)({ k, m: a < 0 ? m + Math.PI / k : m }, summary);
