/** Computes the metrics and the covariance of a solution on all points. */
import { estimateParameters, propagateError, toFiniteOrNull } from "@/fitting/estimates";
import type { Model } from "@/fitting/models/types";
import { DERIVATIVE_STAGE, TERM_STAGE } from "@/fitting/solver/compileModel";
import type { FitContext } from "@/fitting/solver/fitContext";
import { copyWeighted, OrthogonalBasis, subtractMultiple } from "@/fitting/solver/leastSquares";
import { replaceNonFinite, type SeparableProblem } from "@/fitting/solver/separableProblem";
import type { FitData, FitResult, StoredCurve } from "@/fitting/types";
import { computeDotProduct } from "@/numbers/dotProduct";
import type { Task } from "@/tasks/task";

/** Removing rounding residue from the parameters may raise SSR by at most this fraction. */
const RESIDUE_SSR_TOLERANCE = 1e-10;
/** The residue of a parameter is its standard error for this fraction of the SSR floor's residuals. */
const RESIDUE_FRACTION = 1 / 16;

/** A parameter beyond this, or below its reciprocal, overflows or loses digits in other programs. */
const MAX_PARAMETER_MAGNITUDE = 1e280;

function isWithinSafeRange(value: number): boolean {
  const magnitude = Math.abs(value);
  return (
    value === 0 || (magnitude < MAX_PARAMETER_MAGNITUDE && magnitude > 1 / MAX_PARAMETER_MAGNITUDE)
  );
}

export function createFailedResult(model: Model, data: FitData, message: string): FitResult {
  return {
    modelId: model.id,
    status: "failed",
    message,
    parameters: [],
    standardErrors: [],
    formulaOrigin: 0,
    rSquared: null,
    rmse: null,
    aicc: null,
    pointCount: data.x.length,
    parameterCount: model.parameters.length,
    iterationCount: 0,
    isRefined: true,
    weighting: data.weighting,
    dataHash: data.dataHash,
    curve: null,
  };
}

/** Returns the SSR of the curve as it is stored, and the model's derivative by each parameter. */
function evaluateSolution({ compiled, evaluator, points }: SeparableProblem, parameters: number[]) {
  const terms = evaluator.runStage(TERM_STAGE, parameters);
  const derivatives = evaluator.runStage(DERIVATIVE_STAGE, parameters);
  const residuals = points.y.slice();
  subtractMultiple(residuals, derivatives[derivatives.length - 1], 1);
  copyWeighted(residuals, residuals, points.weights);
  const columns: Float64Array[] = [];
  compiled.linearIndices.forEach(
    (parameterIndex, index) => (columns[parameterIndex] = terms[index]),
  );
  compiled.nonlinearIndices.forEach((parameterIndex, index) => {
    columns[parameterIndex] = derivatives[index];
  });
  return { ssr: computeDotProduct(residuals, residuals), columns };
}

/** Returns the covariance factor for residuals of unit variance, or null if it is singular. */
function* computeUnitFactor(
  problem: SeparableProblem,
  columns: Float64Array[],
): Task<number[][] | null, never> {
  if (problem.compiled.nonlinearIndices.length === 0) return problem.basis.computeInverseFactor();
  const basis = new OrthogonalBasis(problem.points.weights);
  for (const [index, column] of columns.entries()) {
    yield;
    if (basis.setColumn(index, column)) continue;
    const finiteColumn = column.slice();
    replaceNonFinite(finiteColumn);
    if (!basis.setColumn(index, finiteColumn)) return null;
  }
  return basis.computeInverseFactor();
}

/** Sets to 0 each unbounded parameter that the rounding of y alone could have moved from 0. */
function removeResidue(
  model: Model,
  parameters: number[],
  unitFactor: number[][] | null,
  ssrFloor: number,
) {
  return parameters.map((value, parameterIndex) => {
    if (model.parameters[parameterIndex].search?.getBound) return value;
    const gradient = parameters.map((_, index) => Number(index === parameterIndex));
    const unitError = propagateError(unitFactor, gradient) ?? 0;
    return Math.abs(value) <= RESIDUE_FRACTION * Math.sqrt(ssrFloor) * unitError ? 0 : value;
  });
}

function computeMetrics(context: FitContext, ssr: number, parameterCount: number) {
  const { data, ssrFloor, totalSumOfSquares } = context;
  const pointCount = data.x.length;
  const reportedSsr = ssr <= ssrFloor ? 0 : ssr;
  const correction =
    (2 * parameterCount * (parameterCount + 1)) / (pointCount - parameterCount - 1);
  const misfit = pointCount * Math.log(Math.max(ssr, ssrFloor) / pointCount);
  return {
    rSquared:
      totalSumOfSquares > ssrFloor ? toFiniteOrNull(1 - reportedSsr / totalSumOfSquares) : null,
    rmse: Math.sqrt(reportedSsr / pointCount),
    aicc: toFiniteOrNull(misfit + 2 * parameterCount + correction),
  };
}

/**
 * Solves the linear parameters for the nonlinear values of `trial` on `problem`, which holds all
 * points. Returns null if the curve is not finite at every one, or a parameter is near overflow.
 */
export function* buildResult(
  problem: SeparableProblem,
  trial: number[],
  context: FitContext,
  details: Pick<FitResult, "iterationCount" | "isRefined"> & { origin: number },
): Task<FitResult | null, never> {
  const { data, ssrFloor } = context;
  const { model, knots } = problem.compiled;
  yield* problem.prepareFixedTerms();
  const solution = problem.solveLinear(trial);
  if (solution.ssr === Infinity) return null;
  yield;
  const { ssr, columns } = evaluateSolution(problem, solution.parameters);
  if (!Number.isFinite(ssr)) return null;
  const unitFactor = yield* computeUnitFactor(problem, columns);
  yield;

  const cleaned = removeResidue(model, solution.parameters, unitFactor, ssrFloor);
  const isCleanedEquivalent =
    cleaned.includes(0) &&
    evaluateSolution(problem, cleaned).ssr <= Math.max(ssrFloor, ssr * (1 + RESIDUE_SSR_TOLERANCE));
  const deviation = Math.sqrt(ssr / (data.x.length - model.parameters.length));
  const factor = unitFactor?.map((column) => column.map((entry) => entry * deviation + 0));
  const curve: StoredCurve = {
    origin: details.origin,
    parameters: isCleanedEquivalent ? cleaned : solution.parameters,
    knots,
    covarianceFactor: ssr > ssrFloor && factor?.flat().every(Number.isFinite) ? factor : null,
    xMin: data.x[0],
    xMax: data.x[data.x.length - 1],
  };
  if (!curve.parameters.every(isWithinSafeRange)) return null;
  const { estimates, formulaOrigin } = estimateParameters(model, curve);
  return {
    ...createFailedResult(model, data, ""),
    status: "converged",
    message: null,
    parameters: estimates.map(({ value }) => value),
    standardErrors: estimates.map(({ standardError }) => standardError),
    formulaOrigin,
    ...computeMetrics(context, ssr, model.parameters.length),
    iterationCount: details.iterationCount,
    isRefined: details.isRefined,
    curve,
  };
}
