import { belowData, linear, logPole, negatedPole } from "@/fitting/models/parameters";
import type { ModelDefinition } from "@/fitting/models/types";

export const LOGARITHMIC_MODELS: ModelDefinition[] = [
  {
    id: "logarithmic",
    name: "Logarithmic",
    aliases: [
      "semi-log line",
      "Weber-Fechner",
      "Tafel",
      "Nernst",
      "Temkin isotherm",
      "logarithmic wind profile",
    ],
    formula: "a + b*ln(x)",
    domain: "positive",
    parameters: { a: linear("Value at x = 1", 2), b: linear("Slope against ln x", 1) },
    derived: { "Change per decade": "b*ln(10)" },
  },
  {
    id: "logarithmic-shifted",
    name: "Shifted logarithm",
    aliases: ["three-parameter logarithm"],
    formula: "a + b*ln(x - m)",
    parameters: {
      a: linear("Offset", 1),
      b: linear("Slope against ln(x − m)", 2),
      m: belowData("Shift", -0.5),
    },
  },
  {
    id: "logarithmic-origin",
    name: "Logarithm through the origin",
    aliases: ["Elovich kinetics", "logarithmic creep", "Szyszkowski"],
    formula: "a*ln(1 + x/w)",
    parameters: { a: linear("Amplitude", 2), w: negatedPole("Scale", 1) },
  },
  {
    id: "logarithmic-quadratic",
    name: "Quadratic in ln x",
    aliases: ["second-order logarithm"],
    formula: "a + b*ln(x) + c*ln(x)^2",
    domain: "positive",
    parameters: {
      a: linear("Value at x = 1", 2),
      b: linear("Coefficient of ln x", 1.5),
      c: linear("Coefficient of ln² x", -0.6),
    },
  },
  {
    id: "logarithmic-cubic",
    name: "Cubic in ln x",
    aliases: ["third-order logarithm"],
    formula: "a + b*ln(x) + c*ln(x)^2 + d*ln(x)^3",
    domain: "positive",
    parameters: {
      a: linear("Value at x = 1", 2),
      b: linear("Coefficient of ln x", 1),
      c: linear("Coefficient of ln² x", -1.2),
      d: linear("Coefficient of ln³ x", 0.4),
    },
    exampleRange: [0.5, 10],
  },
  {
    id: "logarithmic-linear",
    name: "Logarithm plus line",
    aliases: ["fuel-cell polarization curve", "Tafel with ohmic loss"],
    formula: "a + b*x + c*ln(x)",
    domain: "positive",
    parameters: {
      a: linear("Offset", 5),
      b: linear("Slope", -0.5),
      c: linear("Coefficient of ln x", 2),
    },
  },
  {
    id: "linearithmic",
    name: "Linearithmic",
    aliases: ["n log n"],
    formula: "a*x + b*x*ln(x)",
    domain: "positive",
    parameters: { a: linear("Linear coefficient", 0.2), b: linear("Coefficient of x ln x", 1) },
  },
  {
    id: "reciprocal-logarithm",
    name: "Reciprocal of a logarithm",
    aliases: ["inverse logarithmic law"],
    formula: "a/ln(x/w)",
    domain: "positive",
    parameters: { a: linear("Amplitude", 2), w: logPole("Pole", 0.1) },
  },
];
