/** Builders of `normalize` functions, which pick one among equivalent solutions. */
import type { ModelDefinition } from "@/fitting/models/types";

type Normalize = NonNullable<ModelDefinition["normalize"]>;

/** Orders interchangeable terms, each a list of nonlinear symbols, by their first symbol. */
export function sortTerms(...terms: string[][]): Normalize {
  return (values) => {
    const sortedTerms = [...terms].sort((first, second) => values[first[0]] - values[second[0]]);
    return Object.fromEntries(
      terms.flatMap((term, termIndex) =>
        term.map((symbol, index) => [symbol, values[sortedTerms[termIndex][index]]]),
      ),
    );
  };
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
