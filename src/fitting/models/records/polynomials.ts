import { getPowerMeaning, linear } from "@/fitting/models/parameters";
import type { ModelDefinition } from "@/fitting/models/types";
import { uncenterPolynomial } from "@/fitting/models/uncentering";

/** Declares c0 to c`degree`. The example is the Chebyshev polynomial, which has every turning point. */
function definePolynomial(
  degree: number,
): Pick<ModelDefinition, "parameters" | "uncentering" | "exampleRange"> {
  let previous = [1];
  let examples = [0, 1];
  while (examples.length <= degree) {
    const next = [0, ...examples].map((value, power) => 2 * value - (previous[power] ?? 0));
    previous = examples;
    examples = next;
  }
  const parameters = Object.fromEntries(
    examples.map((example, power) => [`c${power}`, linear(getPowerMeaning(power), example)]),
  );
  return {
    parameters,
    uncentering: uncenterPolynomial(...Object.keys(parameters)),
    exampleRange: [-1, 1],
  };
}

export const POLYNOMIAL_MODELS: ModelDefinition[] = [
  {
    id: "constant",
    name: "Constant",
    aliases: ["mean", "horizontal line"],
    formula: "a",
    parameters: { a: linear("Mean", 1) },
  },
  {
    id: "proportional",
    name: "Line through the origin",
    aliases: [
      "direct proportion",
      "Hooke's law",
      "Ohm's law",
      "Beer-Lambert calibration",
      "Henry's law",
    ],
    formula: "b*x",
    parameters: { b: linear("Slope", 1) },
  },
  {
    id: "linear",
    name: "Straight line",
    aliases: [
      "linear regression",
      "first-degree polynomial",
      "zero-order kinetics",
      "Bingham plastic",
    ],
    formula: "a + b*x",
    parameters: { a: linear("Intercept", 2), b: linear("Slope", 1) },
    uncentering: uncenterPolynomial("a", "b"),
    derived: { "x-intercept": "-a/b" },
  },
  {
    id: "quadratic",
    name: "Quadratic",
    aliases: ["parabola", "second-degree polynomial", "projectile motion", "Callendar equation"],
    formula: "a + b*x + c*x^2",
    parameters: {
      a: linear("Intercept", 8),
      b: linear("Linear coefficient", -3),
      c: linear("Quadratic coefficient", 0.35),
    },
    uncentering: uncenterPolynomial("a", "b", "c"),
    derived: { "Vertex x": "-b/(2*c)", "Vertex y": "a - b^2/(4*c)" },
  },
  {
    id: "cubic",
    name: "Cubic",
    aliases: ["third-degree polynomial"],
    formula: "a + b*x + c*x^2 + d*x^3",
    parameters: {
      a: linear("Intercept", 1),
      b: linear("Linear coefficient", 6),
      c: linear("Quadratic coefficient", -1.5),
      d: linear("Cubic coefficient", 0.1),
    },
    uncentering: uncenterPolynomial("a", "b", "c", "d"),
  },
  {
    id: "quartic",
    name: "Quartic",
    aliases: ["fourth-degree polynomial"],
    formula: "c0 + c1*x + c2*x^2 + c3*x^3 + c4*x^4",
    ...definePolynomial(4),
  },
  {
    id: "quintic",
    name: "Quintic",
    aliases: ["fifth-degree polynomial"],
    formula: "c0 + c1*x + c2*x^2 + c3*x^3 + c4*x^4 + c5*x^5",
    ...definePolynomial(5),
  },
  {
    id: "polynomial-6",
    name: "Polynomial, degree 6",
    aliases: ["sextic"],
    formula: "c0 + c1*x + c2*x^2 + c3*x^3 + c4*x^4 + c5*x^5 + c6*x^6",
    ...definePolynomial(6),
  },
  {
    id: "polynomial-7",
    name: "Polynomial, degree 7",
    aliases: ["septic"],
    formula: "c0 + c1*x + c2*x^2 + c3*x^3 + c4*x^4 + c5*x^5 + c6*x^6 + c7*x^7",
    ...definePolynomial(7),
  },
  {
    id: "polynomial-8",
    name: "Polynomial, degree 8",
    aliases: ["octic"],
    formula: "c0 + c1*x + c2*x^2 + c3*x^3 + c4*x^4 + c5*x^5 + c6*x^6 + c7*x^7 + c8*x^8",
    ...definePolynomial(8),
  },
  {
    id: "polynomial-9",
    name: "Polynomial, degree 9",
    aliases: ["nonic"],
    formula: "c0 + c1*x + c2*x^2 + c3*x^3 + c4*x^4 + c5*x^5 + c6*x^6 + c7*x^7 + c8*x^8 + c9*x^9",
    ...definePolynomial(9),
  },
  {
    id: "polynomial-10",
    name: "Polynomial, degree 10",
    aliases: ["decic"],
    formula:
      "c0 + c1*x + c2*x^2 + c3*x^3 + c4*x^4 + c5*x^5 + c6*x^6 + c7*x^7 + c8*x^8 + c9*x^9 + c10*x^10",
    ...definePolynomial(10),
  },
  {
    id: "square-law",
    name: "Square law",
    aliases: ["pure quadratic", "free fall from rest", "quadratic drag"],
    formula: "a*x^2",
    parameters: { a: linear("Coefficient", 1) },
  },
  {
    id: "quadratic-origin",
    name: "Quadratic through the origin",
    aliases: ["Forchheimer", "linear plus quadratic drag", "stopping distance"],
    formula: "a*x + b*x^2",
    parameters: { a: linear("Linear coefficient", 2), b: linear("Quadratic coefficient", 0.5) },
  },
  {
    id: "cubic-origin",
    name: "Cubic through the origin",
    aliases: ["three-term virial series"],
    formula: "a*x + b*x^2 + c*x^3",
    parameters: {
      a: linear("Linear coefficient", 6),
      b: linear("Quadratic coefficient", -1.3),
      c: linear("Cubic coefficient", 0.09),
    },
  },
  {
    id: "even-quadratic",
    name: "Centered parabola",
    aliases: ["Poiseuille velocity profile", "Fermi-liquid resistivity"],
    formula: "a + b*x^2",
    parameters: { a: linear("Value at x = 0", 30), b: linear("Quadratic coefficient", -1) },
    exampleRange: [-5, 5],
  },
  {
    id: "even-quartic",
    name: "Even quartic",
    aliases: ["biquadratic", "double well", "Landau free energy"],
    formula: "a + b*x^2 + c*x^4",
    parameters: {
      a: linear("Value at x = 0", 5),
      b: linear("Quadratic coefficient", -1),
      c: linear("Quartic coefficient", 0.05),
    },
    exampleRange: [-5, 5],
  },
  {
    id: "odd-cubic",
    name: "Odd cubic",
    aliases: ["Duffing spring", "low-temperature heat capacity of a metal"],
    formula: "a*x + b*x^3",
    parameters: { a: linear("Linear coefficient", 1), b: linear("Cubic coefficient", 0.2) },
    exampleRange: [-5, 5],
  },
];
