import { belowData, linear, scale, width } from "@/fitting/models/parameters";
import type { ModelDefinition } from "@/fitting/models/types";

export const QUANTUM_STATISTICS_MODELS: ModelDefinition[] = [
  {
    id: "bose-einstein",
    name: "Bose-Einstein occupation",
    aliases: ["boson distribution"],
    formula: "a/(exp((x - m)/w) - 1)",
    stableFormula: "a/expm1((x - m)/w)",
    parameters: {
      a: linear("Amplitude", 1),
      m: belowData("Chemical potential", -0.8),
      w: width("Thermal energy", 3),
    },
  },
  {
    id: "planck-wavelength",
    name: "Planck's law by wavelength",
    aliases: ["black-body spectrum"],
    formula: "a*(w/x)^5/(exp(w/x) - 1)",
    stableFormula: "a*(w/x)^5/expm1(w/x)",
    domain: "positive",
    parameters: { a: linear("Amplitude", 1), w: scale("Scale, hc/kT", 11) },
    derived: { "Peak wavelength": "w/4.965114231744276" },
  },
  {
    id: "planck-frequency",
    name: "Planck's law by frequency",
    aliases: ["black-body spectrum by photon energy"],
    formula: "a*(x/w)^3/(exp(x/w) - 1)",
    stableFormula: "a*(x/w)^3/expm1(x/w)",
    domain: "positive",
    parameters: { a: linear("Amplitude", 1), w: scale("Scale, kT/h", 1) },
    derived: { "Peak frequency": "2.821439372122079*w" },
  },
];
