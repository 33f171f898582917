/** `relative` divides each residual by |y|, in the fit and in every metric. */
export type Weighting = "absolute" | "relative";

/** Finite points, sorted by x and then by y. Built by `prepareFitData`. */
export interface FitData {
  x: Float64Array;
  y: Float64Array;
  weighting: Weighting;
  dataHash: string;
}

/** What evaluates a fitted curve and its confidence band without the data. */
export interface StoredCurve {
  /** The model's formula is evaluated at x - `origin`. */
  origin: number;
  /** The parameter values for x - `origin`, in the model's order. */
  parameters: number[];
  /** Spline knots, as values of x - `origin`. */
  knots: number[];
  /**
   * The columns of the upper triangular L, where the covariance of `parameters` is L Lᵀ. Column j
   * has j + 1 entries. Null when the covariance cannot be estimated.
   */
  covarianceFactor: number[][] | null;
  xMin: number;
  xMax: number;
}

/** Plain JSON: a value that is undefined or not finite is null. */
export interface FitResult {
  modelId: string;
  status: "converged" | "failed";
  /** The reason for a failure, in the user's words. */
  message: string | null;
  /** The values of the formula's parameters, in the model's order. Empty after a failure. */
  parameters: number[];
  standardErrors: (number | null)[];
  /**
   * 0, unless the parameters would overflow (a fast exponential over calendar years). The x of the
   * formula then stands for x - `formulaOrigin`.
   */
  formulaOrigin: number;
  rSquared: number | null;
  /** In the units of y, or a fraction of y when `weighting` is relative. */
  rmse: number | null;
  aicc: number | null;
  pointCount: number;
  parameterCount: number;
  iterationCount: number;
  /** False until the fit has been iterated on all points to the final tolerance. */
  isRefined: boolean;
  weighting: Weighting;
  dataHash: string;
  /** Null after a failure. */
  curve: StoredCurve | null;
}

/** What `fitModels` yields each time a fit finishes. */
export interface FitProgress {
  /** In the `refining` stage, `result` replaces the earlier result of the same model. */
  stage: "screening" | "refining";
  result: FitResult;
  /** The number of requested models that have a result. */
  completedCount: number;
  totalCount: number;
}

export type RankingMetric = "aicc" | "rSquared" | "rmse";

export interface RankedFit<Fit extends FitResult = FitResult> {
  fit: Fit;
  /** From 1. Null for a failed fit. */
  rank: number | null;
  /** AICc minus the lowest AICc. */
  deltaAicc: number | null;
  /** True for each of two or more top fits that the data cannot tell apart. */
  isTiedLeader: boolean;
  /** True for the tied fit with the fewest parameters. */
  isSimplestLeader: boolean;
}

export interface Estimate {
  value: number;
  standardError: number | null;
}

export interface DerivedQuantity extends Estimate {
  label: string;
}

/** `y` is NaN where the curve is undefined. */
export interface CurveSamples {
  x: Float64Array;
  y: Float64Array;
}

export interface SampleRange {
  xMin: number;
  xMax: number;
  sampleCount: number;
  spacing: "linear" | "log";
}

export interface TypesetMath {
  viewBox: string;
  /** SVG path data of all glyphs, since each element of an SVG is a native view. */
  glyphPath: string;
  /** Fraction bars and overlines. In one path with a glyph, an overlap could become a hole. */
  rulePath: string;
  /** Width divided by height. */
  aspectRatio: number;
  /** Multiply by a font size to get the height at which the glyphs have that size. */
  heightEm: number;
}
