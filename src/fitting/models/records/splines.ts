import { getPowerMeaning, linear } from "@/fitting/models/parameters";
import type { ModelDefinition } from "@/fitting/models/types";
import { uncenterPolynomial } from "@/fitting/models/uncentering";

/** Declares c0 onwards, one per example: a polynomial of `degree`, then the terms of the knots. */
function defineSpline(
  degree: number,
  examples: number[],
): Pick<ModelDefinition, "parameters" | "uncentering"> {
  const parameters = Object.fromEntries(
    examples.map((example, index) => {
      const meaning =
        index <= degree ? getPowerMeaning(index) : `Coefficient of knot term ${index - degree}`;
      return [`c${index}`, linear(meaning, example)];
    }),
  );
  return {
    parameters,
    uncentering: uncenterPolynomial(...Object.keys(parameters).slice(0, degree + 1)),
  };
}

export const SPLINE_MODELS: ModelDefinition[] = [
  {
    id: "spline-linear-3",
    name: "Linear spline, 3 knots",
    aliases: ["polyline regression"],
    formula:
      "c0 + c1*x + c2*max(x - knot(1/4), 0) + c3*max(x - knot(2/4), 0) + c4*max(x - knot(3/4), 0)",
    ...defineSpline(1, [1, 1, -1.6, 1.8, -1.5]),
  },
  {
    id: "spline-linear-5",
    name: "Linear spline, 5 knots",
    aliases: ["fine polyline regression"],
    formula:
      "c0 + c1*x + c2*max(x - knot(1/6), 0) + c3*max(x - knot(2/6), 0) + c4*max(x - knot(3/6), 0) + c5*max(x - knot(4/6), 0) + c6*max(x - knot(5/6), 0)",
    ...defineSpline(1, [1, 1, -1.6, 1.8, -1.5, 1.3, -1.8]),
  },
  {
    id: "spline-cubic-1",
    name: "Cubic spline, 1 knot",
    aliases: ["B-spline regression, 5 coefficients"],
    formula: "c0 + c1*x + c2*x^2 + c3*x^3 + c4*max(x - knot(1/2), 0)^3",
    ...defineSpline(3, [1, 3, -1.1, 0.11, -0.26]),
  },
  {
    id: "spline-cubic-3",
    name: "Cubic spline, 3 knots",
    aliases: ["B-spline regression, 7 coefficients"],
    formula:
      "c0 + c1*x + c2*x^2 + c3*x^3 + c4*max(x - knot(1/4), 0)^3 + c5*max(x - knot(2/4), 0)^3 + c6*max(x - knot(3/4), 0)^3",
    ...defineSpline(3, [1, 4, -2.4, 0.38, -0.55, 0.4, -0.6]),
  },
  {
    id: "spline-cubic-5",
    name: "Cubic spline, 5 knots",
    aliases: ["B-spline regression, 9 coefficients"],
    formula:
      "c0 + c1*x + c2*x^2 + c3*x^3 + c4*max(x - knot(1/6), 0)^3 + c5*max(x - knot(2/6), 0)^3 + c6*max(x - knot(3/6), 0)^3 + c7*max(x - knot(4/6), 0)^3 + c8*max(x - knot(5/6), 0)^3",
    ...defineSpline(3, [1, 5, -4.4, 1, -1.4, 0.75, -0.7, 0.8, -1]),
  },
  {
    id: "spline-natural-3",
    name: "Natural cubic spline, 3 knots",
    aliases: ["restricted cubic spline, 3 coefficients"],
    formula: "c0 + c1*x + c2*rcs(x, knot(0), knot(1/2), knot(1))",
    ...defineSpline(1, [1, 1, -0.016]),
  },
  {
    id: "spline-natural-4",
    name: "Natural cubic spline, 4 knots",
    aliases: ["restricted cubic spline, 4 coefficients"],
    formula:
      "c0 + c1*x + c2*rcs(x, knot(0), knot(2/3), knot(1)) + c3*rcs(x, knot(1/3), knot(2/3), knot(1))",
    ...defineSpline(1, [1, 1, -0.04, 0.115]),
  },
  {
    id: "spline-natural-5",
    name: "Natural cubic spline, 5 knots",
    aliases: ["restricted cubic spline, 5 coefficients"],
    formula:
      "c0 + c1*x + c2*rcs(x, knot(0), knot(3/4), knot(1)) + c3*rcs(x, knot(1/4), knot(3/4), knot(1)) + c4*rcs(x, knot(2/4), knot(3/4), knot(1))",
    ...defineSpline(1, [1, 1, -0.07, 0.23, -0.33]),
  },
  {
    id: "spline-natural-7",
    name: "Natural cubic spline, 7 knots",
    aliases: ["restricted cubic spline, 7 coefficients"],
    formula:
      "c0 + c1*x + c2*rcs(x, knot(0), knot(5/6), knot(1)) + c3*rcs(x, knot(1/6), knot(5/6), knot(1)) + c4*rcs(x, knot(2/6), knot(5/6), knot(1)) + c5*rcs(x, knot(3/6), knot(5/6), knot(1)) + c6*rcs(x, knot(4/6), knot(5/6), knot(1))",
    ...defineSpline(1, [1, 1, -0.15, 0.52, -0.78, 0.84, -0.84]),
  },
];
