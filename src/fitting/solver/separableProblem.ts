import { Evaluator } from "@/fitting/formula/evaluator";
import type { WeightedPoints } from "@/fitting/models/types";
import { type CompiledModel, DERIVATIVE_STAGE, TERM_STAGE } from "@/fitting/solver/compileModel";
import { copyWeighted, OrthogonalBasis } from "@/fitting/solver/leastSquares";
import type { Task } from "@/tasks/task";

/** Keeps the iteration from cancelling nearly equal terms against each other to fit rounding error. */
const VARYING_TERM_RANK_TOLERANCE = 1e-9;

export interface Solution {
  parameters: number[];
  /** Infinity where the model is undefined at a point. */
  ssr: number;
}

/** Where a derivative is 0 times infinity, as in a saturated tail or at x = 0, its limit is 0. */
export function replaceNonFinite(values: Float64Array): void {
  for (let index = values.length - 1; index >= 0; index--) {
    if (values[index] * 0 !== 0) values[index] = 0;
  }
}

/**
 * Variable projection: the linear parameters are solved directly for any values of the nonlinear
 * ones, which leaves a smaller and better conditioned problem to iterate on.
 */
export class SeparableProblem {
  /** The weighted residuals of the latest `solveLinear`. */
  readonly residuals: Float64Array;
  readonly evaluator: Evaluator;
  /** The terms of the latest `solveLinear`. */
  readonly basis: OrthogonalBasis;
  private readonly weightedY: Float64Array;
  private readonly jacobian: Float64Array[] = [];
  private firstStaleTerm = 0;

  constructor(
    readonly compiled: CompiledModel,
    readonly points: WeightedPoints,
  ) {
    const isLinear = compiled.nonlinearIndices.length === 0;
    this.evaluator = new Evaluator(compiled.program, points.x);
    this.basis = new OrthogonalBasis(
      points.weights,
      isLinear ? undefined : VARYING_TERM_RANK_TOLERANCE,
    );
    this.residuals = new Float64Array(points.x.length);
    this.weightedY = new Float64Array(points.x.length);
    copyWeighted(this.weightedY, points.y, points.weights);
  }

  /** Factors the terms that never change, pausing after each. Otherwise `solveLinear` does it. */
  *prepareFixedTerms(): Task<void, never> {
    const terms = this.evaluator.outputs[TERM_STAGE];
    while (this.firstStaleTerm < this.compiled.fixedTermCount) {
      yield;
      if (!this.basis.setColumn(this.firstStaleTerm, terms[this.firstStaleTerm])) return;
      this.firstStaleTerm++;
    }
  }

  /** Returns the best solution that has the nonlinear values of `trial`. */
  solveLinear(trial: readonly number[]): Solution {
    const { linearIndices, hasOffset, fixedTermCount } = this.compiled;
    const { basis, residuals } = this;
    const parameters = trial.slice();
    const terms = this.evaluator.runStage(TERM_STAGE, parameters);
    for (let index = this.firstStaleTerm; index < linearIndices.length; index++) {
      if (!basis.setColumn(index, terms[index])) return { parameters, ssr: Infinity };
    }
    this.firstStaleTerm = fixedTermCount;

    if (hasOffset) {
      copyWeighted(residuals, terms[linearIndices.length], this.points.weights);
      for (let index = 0; index < residuals.length; index++) {
        residuals[index] = this.weightedY[index] - residuals[index];
      }
    } else {
      residuals.set(this.weightedY);
    }
    const { components, remainder: ssr } = basis.removeComponents(residuals);
    const coefficients = basis.computeCoefficients(components);
    let isFinite = true;
    for (let index = 0; index < coefficients.length; index++) {
      parameters[linearIndices[index]] = coefficients[index];
      isFinite &&= Number.isFinite(coefficients[index]);
    }

    return { parameters, ssr: isFinite && ssr >= 0 ? ssr : Infinity };
  }

  /**
   * Returns the weighted derivative of the fitted values by each nonlinear parameter, less the part
   * that the linear ones absorb (Kaufman's Jacobian). `solution` is the latest of `solveLinear`.
   */
  computeJacobian(solution: Solution): Float64Array[] {
    const derivatives = this.evaluator.runStage(DERIVATIVE_STAGE, solution.parameters);
    for (let index = 0; index < this.compiled.nonlinearIndices.length; index++) {
      const column = (this.jacobian[index] ??= new Float64Array(this.residuals.length));
      copyWeighted(column, derivatives[index], this.points.weights);
      replaceNonFinite(column);
      this.basis.removeComponents(column);
    }
    return this.jacobian;
  }
}
