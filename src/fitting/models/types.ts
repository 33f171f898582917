export type ParameterValues = Record<string, number>;

/** Points sorted by x. Each residual is multiplied by its weight; null stands for all ones. */
export interface WeightedPoints {
  x: Float64Array;
  y: Float64Array;
  weights: Float64Array | null;
}

/** The scales of the data from which initial guesses are drawn. */
export interface DataSummary {
  /** The distinct x values, ascending. */
  distinctX: Float64Array;
  xMin: number;
  xMax: number;
  span: number;
  /** The smallest nonzero |x| and the largest |x|. */
  minMagnitude: number;
  maxMagnitude: number;
  xAtMinY: number;
  xAtMaxY: number;
  /** Angular frequencies of the periodogram's peaks, strongest first. For periodic models only. */
  frequencies: number[];
}

/** How the solver finds a parameter that does not enter the formula linearly. */
export interface SearchStrategy {
  /**
   * Maps `fraction`, from 0 to 1, onto the plausible values. `trial` holds the guesses for the
   * parameters that are not `isDependent`.
   */
  guess?: (fraction: number, summary: DataSummary, trial: ParameterValues) => number;
  isDependent?: boolean;
  /**
   * The constraint: a bound that the parameter never crosses from its initial `value`. The solver
   * iterates on the logarithm of the distance to it.
   */
  getBound?: (summary: DataSummary, value: number) => number | undefined;
  /** The parameter is a value of x, so it moves with the origin. */
  isLocation?: boolean;
  isFrequency?: boolean;
}

export interface ParameterDefinition {
  meaning: string;
  /** The value in the model's example curve, which the shape preview and the tests draw. */
  example: number;
  /** Absent for a linear parameter, which is solved directly. */
  search?: SearchStrategy;
}

export type Domain = "nonzero" | "positive" | "nonNegative" | "unitInterval";

export interface ModelDefinition {
  id: string;
  name: string;
  aliases: string[];
  /** The one source of the displayed, copied, evaluated and differentiated function. */
  formula: string;
  /** An equal formula that does not overflow or cancel, evaluated in place of `formula`. */
  stableFormula?: string;
  /** The permitted x values. All, if absent. */
  domain?: Domain;
  parameters: Record<string, ParameterDefinition>;
  /** Needed only where it exceeds the number of parameters plus 2. */
  minPoints?: number;
  /** The x range of the example curve, if not the default. */
  exampleRange?: [number, number];
  /** Initial values of some or all nonlinear parameters, tried beside their search strategies. */
  guess?: (points: WeightedPoints, summary: DataSummary) => ParameterValues[];
  /**
   * Present if the model is fitted to x - x0 when x is far from 0. For each parameter that this
   * changes, other than a location, the formula in x0 and the centred values that converts it back.
   */
  uncentering?: Record<string, string>;
  /**
   * The nonlinear symbols of each interchangeable term of a sum. The search places the terms one by
   * one, and the result orders them by their first symbol.
   */
  terms?: string[][];
  /** Multiplies the number of trials and starts, for a model with many local minima of similar SSR. */
  searchEffort?: number;
  /** Picks the conventional one among equivalent solutions. Returns the changed nonlinear values. */
  normalize?: (values: ParameterValues, summary: DataSummary) => ParameterValues;
  /** Formulas in the parameters, by label. */
  derived?: Record<string, string>;
}

export interface Parameter extends ParameterDefinition {
  symbol: string;
}

export interface Model extends Omit<ModelDefinition, "parameters"> {
  parameters: Parameter[];
  minPoints: number;
}

export interface ModelFamily {
  id: string;
  name: string;
  models: Model[];
}
