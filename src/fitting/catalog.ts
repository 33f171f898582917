import { BIOCHEMISTRY_MODELS } from "@/fitting/models/records/biochemistry";
import { DECAY_MODELS } from "@/fitting/models/records/decay";
import { DENSITY_MODELS } from "@/fitting/models/records/densities";
import { EXPONENTIAL_MODELS } from "@/fitting/models/records/exponentials";
import { GAUSSIAN_MODELS } from "@/fitting/models/records/gaussians";
import { GROWTH_MODELS } from "@/fitting/models/records/growth";
import { LOGARITHMIC_MODELS } from "@/fitting/models/records/logarithms";
import { MATERIALS_MODELS } from "@/fitting/models/records/materials";
import { OPTICS_MODELS } from "@/fitting/models/records/optics";
import { PEAK_MODELS } from "@/fitting/models/records/peaks";
import { PIECEWISE_MODELS } from "@/fitting/models/records/piecewise";
import { POLYNOMIAL_MODELS } from "@/fitting/models/records/polynomials";
import { POWER_MODELS } from "@/fitting/models/records/powers";
import { QUANTUM_STATISTICS_MODELS } from "@/fitting/models/records/quantumStatistics";
import { RATIONAL_MODELS } from "@/fitting/models/records/rationals";
import { SIGMOID_MODELS } from "@/fitting/models/records/sigmoids";
import { SINUSOID_MODELS } from "@/fitting/models/records/sinusoids";
import { SPLINE_MODELS } from "@/fitting/models/records/splines";
import { THERMODYNAMICS_MODELS } from "@/fitting/models/records/thermodynamics";
import { WAVE_MODELS } from "@/fitting/models/records/waves";
import type { Model, ModelDefinition, ModelFamily } from "@/fitting/models/types";
import { createWordMatcher } from "@/text/createWordMatcher";

/** AICc is defined from this many points more than parameters. */
const MIN_SURPLUS_POINT_COUNT = 2;

function createModel(definition: ModelDefinition): Model {
  const parameters = Object.entries(definition.parameters).map(([symbol, parameter]) => ({
    symbol,
    ...parameter,
  }));
  const minPoints = Math.max(
    definition.minPoints ?? 0,
    parameters.length + MIN_SURPLUS_POINT_COUNT,
  );
  return { ...definition, parameters, minPoints };
}

function createFamily(id: string, name: string, definitions: ModelDefinition[][]): ModelFamily {
  return { id, name, models: definitions.flat().map(createModel) };
}

export const MODEL_FAMILIES: readonly ModelFamily[] = [
  createFamily("polynomial", "Linear and polynomial", [POLYNOMIAL_MODELS, RATIONAL_MODELS]),
  createFamily("exponential", "Exponential, logarithmic and power laws", [
    EXPONENTIAL_MODELS,
    LOGARITHMIC_MODELS,
    POWER_MODELS,
  ]),
  createFamily("sigmoid", "Gaussian, logistic and sigmoid", [
    GAUSSIAN_MODELS,
    PEAK_MODELS,
    SIGMOID_MODELS,
  ]),
  createFamily("growth", "Growth and decay", [DECAY_MODELS, GROWTH_MODELS]),
  createFamily("periodic", "Periodic", [SINUSOID_MODELS, WAVE_MODELS]),
  createFamily("piecewise", "Piecewise and spline", [PIECEWISE_MODELS, SPLINE_MODELS]),
  createFamily("distribution", "Statistical and scientific distributions", [
    DENSITY_MODELS,
    QUANTUM_STATISTICS_MODELS,
  ]),
  createFamily("specialized", "Specialized engineering and scientific models", [
    BIOCHEMISTRY_MODELS,
    THERMODYNAMICS_MODELS,
    MATERIALS_MODELS,
    OPTICS_MODELS,
  ]),
];

export const MODELS: readonly Model[] = MODEL_FAMILIES.flatMap((family) => family.models);

const MODEL_BY_ID: ReadonlyMap<string, Model> = new Map(MODELS.map((model) => [model.id, model]));

export function findModel(modelId: string): Model | undefined {
  return MODEL_BY_ID.get(modelId);
}

export function getModel(modelId: string): Model {
  const model = findModel(modelId);
  if (!model) throw new RangeError(`Unknown modelId "${modelId}"`);
  return model;
}

/** Returns the families with only the models whose name or aliases hold every word of `query`. */
export function searchModels(query: string): ModelFamily[] {
  const hasWords = createWordMatcher(query);
  const isMatch = ({ name, aliases }: Model) => hasWords([name, ...aliases].join(" "));
  return MODEL_FAMILIES.map((family) => ({
    ...family,
    models: family.models.filter(isMatch),
  })).filter((family) => family.models.length > 0);
}
