/** Builders of `uncentering` formulas, which convert a fit to x - x0 into one to x. */

/** Returns the formula for the coefficient of x^`power` in the sum of terms[i] (x - x0)^i. */
function expandCoefficient(terms: string[], power: number): string {
  let formula = terms[terms.length - 1];
  // Horner's rule, where (degree + 1)/(degree + 1 - power) is the ratio of successive binomials.
  for (let degree = terms.length - 2; degree >= power; degree--) {
    formula = `${terms[degree]} - x0*(${formula})*${degree + 1}/${degree + 1 - power}`;
  }
  return `(${formula})`;
}

/** `symbols` are the coefficients, by ascending power. */
export function uncenterPolynomial(...symbols: string[]): Record<string, string> {
  return Object.fromEntries(
    symbols.map((symbol, power) => [symbol, expandCoefficient(symbols, power)]),
  );
}

/** The constant term of the denominator is 1, so `denominator` starts at the first power. */
export function uncenterRational(numerator: string[], denominator: string[]) {
  const { 1: constantTerm, ...denominatorTerms } = uncenterPolynomial("1", ...denominator);
  const terms = Object.entries({ ...uncenterPolynomial(...numerator), ...denominatorTerms });
  return Object.fromEntries(terms.map(([symbol, term]) => [symbol, `${term}/${constantTerm}`]));
}

/** For `sine` sin(θ) + `cosine` cos(θ), where centring subtracts `angle` from θ. */
export function uncenterSinusoid(sine: string, cosine: string, angle: string, factor = "1") {
  return {
    [sine]: `${factor}*(${sine}*cos(${angle}) + ${cosine}*sin(${angle}))`,
    [cosine]: `${factor}*(${cosine}*cos(${angle}) - ${sine}*sin(${angle}))`,
  };
}
