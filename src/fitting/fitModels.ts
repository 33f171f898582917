import { getModel } from "@/fitting/catalog";
import type { Model } from "@/fitting/models/types";
import { rankFits } from "@/fitting/ranking";
import { createFailedResult } from "@/fitting/solver/buildResult";
import { createFitContext, type FitContext } from "@/fitting/solver/fitContext";
import { refineModel, screenModel } from "@/fitting/solver/solveModel";
import type { FitData, FitProgress, FitResult } from "@/fitting/types";
import type { Task } from "@/tasks/task";

const TIMEOUT_SECONDS = 10;
const REFINED_LEADER_COUNT = 10;

/** Fails the fit once `task` has computed for `TIMEOUT_SECONDS`. Pauses do not count. */
function* limitComputeTime(
  task: Task<FitResult, never>,
  model: Model,
  data: FitData,
): Task<FitResult, never> {
  let elapsedMs = 0;
  while (elapsedMs < TIMEOUT_SECONDS * 1000) {
    const startTime = performance.now();
    const step = task.next();
    if (step.done) return step.value;
    elapsedMs += performance.now() - startTime;
    yield;
  }
  return createFailedResult(model, data, `Took longer than ${TIMEOUT_SECONDS} seconds`);
}

function screenWithinTimeout(model: Model, context: FitContext): Task<FitResult, never> {
  return limitComputeTime(screenModel(model, context), model, context.data);
}

/** Refines `fit`, which belongs to the data of `context`. Keeps it as it is if that fails. */
function* refineWithinTimeout(fit: FitResult, context: FitContext): Task<FitResult, never> {
  if (!fit.curve) return fit;
  const model = getModel(fit.modelId);
  const start = {
    parameters: fit.curve.parameters,
    iterationCount: fit.isRefined ? 0 : fit.iterationCount,
  };
  const refined = yield* limitComputeTime(refineModel(model, context, start), model, context.data);
  return refined.curve ? refined : fit;
}

function* fitInContext(model: Model, context: FitContext): Task<FitResult, never> {
  const screened = yield* screenWithinTimeout(model, context);
  return screened.isRefined ? screened : yield* refineWithinTimeout(screened, context);
}

/** Fits one model with no start values, and refines it on all points. */
export function* fitModel(modelId: string, data: FitData): Task<FitResult, never> {
  const model = getModel(modelId);
  return yield* fitInContext(model, yield* createFitContext(data, [model]));
}

/** Fits one model with the effort that `fitModels` gives a model outside the top ten. */
export function* screenSingleModel(modelId: string, data: FitData): Task<FitResult, never> {
  const model = getModel(modelId);
  return yield* screenWithinTimeout(model, yield* createFitContext(data, [model]));
}

/**
 * Iterates on all points from the parameters of `saved`. If the data has changed since, those may
 * lead to a poor local minimum, so a new search runs too and the better fit is returned.
 */
export function* refitModel(saved: FitResult, data: FitData): Task<FitResult, never> {
  const model = getModel(saved.modelId);
  const context = yield* createFitContext(data, [model]);
  if (!saved.curve) return yield* fitInContext(model, context);
  if (saved.dataHash === data.dataHash) return yield* refineWithinTimeout(saved, context);
  const start = { parameters: saved.curve.parameters, iterationCount: 0 };
  const resumed = yield* limitComputeTime(refineModel(model, context, start), model, data);
  const searched = yield* fitInContext(model, context);
  return rankFits([searched, resumed], "aicc")[0].fit;
}

/**
 * Screens each model, then refines the top ten by AICc. Yields each new result as it finishes.
 * A model that has a fit to the same data in `finished` is not screened again, which resumes a run.
 */
export function* fitModels(
  modelIds: readonly string[],
  data: FitData,
  finished: readonly FitResult[] = [],
): Task<FitResult[], FitProgress> {
  const results = new Map(
    finished
      .filter((fit) => fit.dataHash === data.dataHash && modelIds.includes(fit.modelId))
      .map((fit) => [fit.modelId, fit]),
  );
  const models = modelIds.map(getModel);
  const context = yield* createFitContext(data, models);
  const recordResult = (stage: FitProgress["stage"], result: FitResult): FitProgress => {
    results.set(result.modelId, result);
    return { stage, result, completedCount: results.size, totalCount: models.length };
  };

  for (const model of models) {
    if (!results.has(model.id))
      yield recordResult("screening", yield* screenWithinTimeout(model, context));
  }
  // Refining only lowers AICc, so it cannot change which fits are the top ten.
  for (const { fit } of rankFits([...results.values()], "aicc").slice(0, REFINED_LEADER_COUNT)) {
    if (!fit.isRefined) yield recordResult("refining", yield* refineWithinTimeout(fit, context));
  }
  return modelIds.flatMap((modelId) => results.get(modelId) ?? []);
}
