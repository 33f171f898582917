import { linear, midpoint, peak, shape, width } from "@/fitting/models/parameters";
import { guessPeaks, TWO_PEAKS } from "@/fitting/models/peakGuess";
import type { ModelDefinition } from "@/fitting/models/types";

const LORENTZIAN_QUANTITIES = { FWHM: "2*w", Area: "pi*a*w" };

export const PEAK_MODELS: ModelDefinition[] = [
  {
    id: "lorentzian",
    name: "Lorentzian",
    aliases: ["Cauchy density", "Breit-Wigner", "witch of Agnesi", "reciprocal quadratic"],
    formula: "a/(1 + ((x - m)/w)^2)",
    parameters: { a: linear("Height", 1), m: peak("Centre", 5), w: width("Half width", 0.8) },
    derived: LORENTZIAN_QUANTITIES,
  },
  {
    id: "lorentzian-offset",
    name: "Lorentzian with offset",
    aliases: ["resonance peak", "resonance dip"],
    formula: "c + a/(1 + ((x - m)/w)^2)",
    parameters: {
      c: linear("Baseline", 1.5),
      a: linear("Height", -1),
      m: peak("Centre", 5),
      w: width("Half width", 0.8),
    },
    derived: LORENTZIAN_QUANTITIES,
  },
  {
    id: "lorentzian-double",
    name: "Two Lorentzians",
    aliases: ["Lorentzian doublet"],
    formula: "a/(1 + ((x - m)/w)^2) + b/(1 + ((x - n)/v)^2)",
    parameters: {
      a: linear("First height", 1),
      b: linear("Second height", 0.6),
      m: peak("First centre", 3),
      w: width("First half width", 0.6),
      n: peak("Second centre", 7),
      v: width("Second half width", 0.8),
    },
    terms: TWO_PEAKS,
    guess: guessPeaks(TWO_PEAKS),
    derived: { "First FWHM": "2*w", "Second FWHM": "2*v" },
  },
  {
    id: "lorentzian-derivative",
    name: "Lorentzian derivative",
    aliases: ["EPR line", "ESR line", "ferromagnetic resonance line"],
    formula: "a*((x - m)/w)/(1 + ((x - m)/w)^2)^2",
    parameters: {
      a: linear("Amplitude", -1),
      m: midpoint("Centre", 5),
      w: width("Half width", 1.2),
    },
    derived: { "Peak-to-peak width": "2*w/sqrt(3)" },
  },
  {
    id: "pseudo-voigt",
    name: "Pseudo-Voigt",
    aliases: ["Gaussian-Lorentzian sum", "Voigt approximation", "diffraction peak"],
    formula: "a*exp(-ln(2)*((x - m)/w)^2) + b/(1 + ((x - m)/w)^2)",
    parameters: {
      a: linear("Gaussian height", 0.5),
      b: linear("Lorentzian height", 0.5),
      m: peak("Centre", 5),
      w: width("Half width", 1),
    },
    derived: {
      FWHM: "2*w",
      Height: "a + b",
      "Lorentzian fraction": "b/(a + b)",
      Area: "w*(a*sqrt(pi/ln(2)) + b*pi)",
    },
  },
  {
    id: "pearson-7",
    name: "Pearson VII",
    aliases: ["Moffat", "Student's t density", "q-Gaussian"],
    formula: "a*(1 + ((x - m)/w)^2)^(-p)",
    parameters: {
      a: linear("Height", 1),
      m: peak("Centre", 5),
      w: width("Width", 1.3),
      p: shape("Shape exponent", 1.8),
    },
    derived: { FWHM: "2*w*sqrt(2^(1/p) - 1)" },
  },
  {
    id: "logistic-peak",
    name: "Logistic peak",
    aliases: ["Hubbert curve", "sech squared", "soliton", "logistic distribution density"],
    formula: "a/cosh((x - m)/w)^2",
    parameters: { a: linear("Height", 1), m: peak("Centre", 5), w: width("Width", 1.4) },
    derived: { FWHM: "2*acosh(sqrt(2))*w", Area: "2*a*w" },
  },
  {
    id: "hyperbolic-secant",
    name: "Hyperbolic secant",
    aliases: ["sech pulse"],
    formula: "a/cosh((x - m)/w)",
    parameters: { a: linear("Height", 1), m: peak("Centre", 5), w: width("Width", 0.8) },
    derived: { FWHM: "2*acosh(2)*w", Area: "pi*a*w" },
  },
];
