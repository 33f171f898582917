import { guessDenominator } from "@/fitting/models/guesses";
import {
  coefficient,
  linear,
  negatedPole,
  scale,
  shape,
  signedScale,
  steepness,
} from "@/fitting/models/parameters";
import type { ModelDefinition } from "@/fitting/models/types";

export const BIOCHEMISTRY_MODELS: ModelDefinition[] = [
  {
    id: "michaelis-menten",
    name: "Michaelis-Menten",
    aliases: [
      "Langmuir isotherm",
      "Monod",
      "one-site binding",
      "rectangular hyperbola",
      "Beverton-Holt",
      "Holling type II",
      "pseudo-second-order uptake",
      "Amdahl's law",
    ],
    formula: "a*x/(w + x)",
    parameters: {
      a: linear("Maximum rate, Vmax", 1),
      w: negatedPole("Half-saturation constant, Km", 1.6),
    },
    derived: { "Initial slope, Vmax/Km": "a/w" },
  },
  {
    id: "binding-nonspecific",
    name: "One-site binding with a linear term",
    aliases: ["total binding", "dual-mode sorption"],
    formula: "a*x/(w + x) + b*x",
    parameters: {
      a: linear("Maximum specific binding", 1),
      b: linear("Nonspecific slope", 0.06),
      w: negatedPole("Dissociation constant", 0.8),
    },
  },
  {
    id: "binding-quadratic",
    name: "Tight binding",
    aliases: ["ligand depletion", "Morrison equation", "non-rectangular hyperbola"],
    formula: "a*(x + v + w - sqrt((x + v + w)^2 - 4*x*v))/(2*v)",
    stableFormula: "2*a*x/(x + v + w + sqrt((x - v)^2 + w*(w + 2*(x + v))))",
    domain: "nonNegative",
    parameters: {
      a: linear("Maximum signal", 1),
      v: scale("Total binding sites", 3.5),
      w: scale("Dissociation constant", 0.3),
    },
  },
  {
    id: "substrate-inhibition",
    name: "Substrate inhibition",
    aliases: [
      "Haldane",
      "Andrews",
      "Eilers-Peeters",
      "universal scalability law",
      "BET and GAB isotherms (negative v)",
    ],
    formula: "a*x/(w + x + x^2/v)",
    domain: "nonNegative",
    parameters: {
      a: linear("Maximum rate, Vmax", 1),
      w: scale("Half-saturation constant, Km", 1.5),
      v: signedScale("Inhibition constant, Ki", 3),
    },
    derived: { "Optimal concentration": "sqrt(w*v)" },
  },
  {
    id: "enzyme-rational",
    name: "Rational 2/2 through the origin",
    aliases: ["Kowalik-Osborne", "two-site binding and dual-site Langmuir (real poles)"],
    formula: "(a*x^2 + b*x)/(x^2 + c*x + d)",
    parameters: {
      a: linear("Numerator coefficient of x²", 0.5),
      b: linear("Numerator coefficient of x", 3),
      c: coefficient("Denominator coefficient of x", 0.8),
      d: coefficient("Denominator constant", 2.5),
    },
    guess: guessDenominator([1, 2], 2, ([d, c, leading]) => ({ c: c / leading, d: d / leading })),
  },
  {
    id: "toth",
    name: "Tóth isotherm",
    aliases: ["generalized saturation curve"],
    formula: "a*x/(w^p + x^p)^(1/p)",
    stableFormula: "a/(1 + (w/x)^p)^(1/p)",
    domain: "positive",
    parameters: {
      a: linear("Capacity", 1),
      w: scale("Scale", 1.5),
      p: shape("Heterogeneity exponent", 0.7),
    },
  },
  {
    id: "brain-cousens",
    name: "Brain-Cousens hormesis",
    aliases: ["dose-response with low-dose stimulation"],
    formula: "c + (a + b*x)/(1 + (x/w)^p)",
    domain: "nonNegative",
    parameters: {
      c: linear("Response at infinite dose", 0.1),
      a: linear("Zero-dose response minus c", 1),
      b: linear("Stimulation slope", 0.6),
      w: scale("Dose scale", 3),
      p: steepness("Slope factor", 4),
    },
  },
  {
    id: "fluorescence-correlation",
    name: "Fluorescence correlation, 3D diffusion",
    aliases: ["FCS autocorrelation"],
    formula: "a/((1 + x/t)*sqrt(1 + x/(s^2*t)))",
    domain: "nonNegative",
    parameters: {
      a: linear("Amplitude, 1/N", 1),
      t: scale("Diffusion time", 1.2),
      s: shape("Structure parameter", 2),
    },
  },
];
