/**
 * Fits a marker model to the ink about a site. Every shape is tried at the site's size; the best few
 * are refined by damped Gauss-Newton steps, and the best of those is refined further. Ink that the
 * model lacks has a bounded cost, because it may be a line or a neighbour. Ink that the image lacks
 * has a quadratic cost.
 */
import { Matrix, solve } from "ml-matrix";

import type { InkMap } from "@/detection/series/ink/inkMap";
import { findAttachedLines } from "@/detection/series/markers/attachedLines";
import { createInitialModels } from "@/detection/series/markers/initialModels";
import { createRenderer, type MarkerModel } from "@/detection/series/markers/markerModel";
import type { MarkerSite } from "@/detection/series/markers/markerSites";
import { computeDotProduct } from "@/numbers/dotProduct";
import type { Task } from "@/tasks/task";

/** Half the side of the window, in radii of the site. */
const WINDOW_RADIUS = { blob: 1.7, other: 1.2 };
/** A larger window is sampled sparsely. */
const MAX_SAMPLE_COUNT = 520;
/** Excess ink above this share of the peak strength counts as another object. */
const OUTLIER_RATIO = 0.3;
/** How many models remain in each round, and how many steps each takes. */
const ROUNDS = [
  { modelCount: 4, stepCount: 2 },
  { modelCount: 2, stepCount: 2 },
  { modelCount: 1, stepCount: 3 },
];
/** The weight of excess ink on a line that leaves the marker. */
const LINE_WEIGHT = 0.05;
/** Bars would grow along any line that continues them, so their shapes are held closer to square. */
const MAX_ASPECT = { outline: 1.35, bars: 1.12 };
/** Bounds on a model: in pixels, or relative to its half-width or to the site's peak strength. */
const LIMITS = {
  minWidth: 0.7,
  maxBlur: 4,
  maxStrokeRatio: 0.9,
  minStrengthRatio: 0.5,
  maxStrengthRatio: 1.6,
  maxFillRatio: 0.8,
};
const DAMPING = 0.02;
const DERIVATIVE_STEP = 0.1;
/** The shares of a Gauss-Newton step that are tried in turn. */
const STEP_LENGTHS = [1, 0.4];

type Parameter = Exclude<keyof MarkerModel, "shape">;

interface Window {
  readonly px: number[];
  readonly py: number[];
  readonly strengths: number[];
  /** The weight of ink that the model lacks. */
  readonly excessWeights: number[];
  readonly peakStrength: number;
}

interface Fit {
  readonly model: MarkerModel;
  readonly values: Float64Array;
  readonly cost: number;
}

function sampleWindow(ink: InkMap, site: MarkerSite): Window {
  const { width, data } = ink;
  const isOnLine = findAttachedLines(ink, site);
  const maxDistance = Math.ceil(
    site.radius * WINDOW_RADIUS[site.kind === "blob" ? "blob" : "other"] + 2,
  );
  const stride = Math.ceil((2 * maxDistance + 1) ** 2 / MAX_SAMPLE_COUNT);
  const window: Window = {
    px: [],
    py: [],
    strengths: [],
    excessWeights: [],
    peakStrength: site.peakStrength,
  };
  for (let row = Math.floor(site.py) - maxDistance; row <= site.py + maxDistance; row++) {
    // Each row starts at another phase, so that no vertical or diagonal stroke is skipped.
    const phase = Math.floor(((row * row) % 7) + row * 0.618) % stride;
    for (
      let column = Math.floor(site.px) - maxDistance + phase;
      column <= site.px + maxDistance;
      column += stride
    ) {
      window.px.push(column + 0.5);
      window.py.push(row + 0.5);
      window.excessWeights.push(isOnLine(column + 0.5, row + 0.5) ? LINE_WEIGHT : 1);
      window.strengths.push(data[row * width + column] ?? 0);
    }
  }
  return window;
}

function renderWindow(model: MarkerModel, { px, py }: Window): Float64Array {
  const render = createRenderer(model);
  const { px: centreX, py: centreY } = model;
  const values = new Float64Array(px.length);
  for (let index = 0; index < px.length; index++) {
    values[index] = render(px[index] - centreX, py[index] - centreY);
  }
  return values;
}

function getWeight(
  residual: number,
  { excessWeights, peakStrength }: Window,
  index: number,
): number {
  if (residual <= 0) return 1;
  return excessWeights[index] / (1 + (residual / (peakStrength * OUTLIER_RATIO)) ** 2);
}

function evaluateModel(model: MarkerModel, window: Window): Fit {
  const values = renderWindow(model, window);
  const scaleSquared = (window.peakStrength * OUTLIER_RATIO) ** 2;
  let cost = 0;
  for (let index = 0; index < values.length; index++) {
    const residual = window.strengths[index] - values[index];
    const squared = residual * residual;
    cost +=
      residual <= 0
        ? squared
        : window.excessWeights[index] * scaleSquared * Math.log(1 + squared / scaleSquared);
  }
  return { model, values, cost };
}

function listParameters({ shape, strokeWidth }: MarkerModel): Parameter[] {
  const common: Parameter[] = ["px", "py", "halfWidth", "halfHeight", "blur", "strength"];
  if (shape.bars) return [...common, "strokeWidth"];
  return strokeWidth > 0 ? [...common, "strokeWidth", "fillStrength"] : common;
}

function constrainModel(model: MarkerModel, peakStrength: number): MarkerModel {
  const clamp = (value: number, min: number, max: number) => Math.max(min, Math.min(max, value));
  const maxAspect = MAX_ASPECT[model.shape.bars ? "bars" : "outline"];
  const halfWidth = Math.max(1, Math.min(model.halfWidth, model.halfHeight * maxAspect));
  const strength = clamp(
    model.strength,
    peakStrength * LIMITS.minStrengthRatio,
    peakStrength * LIMITS.maxStrengthRatio,
  );
  return {
    ...model,
    halfWidth,
    halfHeight: Math.max(1, Math.min(model.halfHeight, halfWidth * maxAspect)),
    strokeWidth:
      model.strokeWidth > 0
        ? clamp(model.strokeWidth, LIMITS.minWidth, Math.max(1, halfWidth * LIMITS.maxStrokeRatio))
        : 0,
    blur: clamp(model.blur, LIMITS.minWidth, LIMITS.maxBlur),
    strength,
    fillStrength: clamp(model.fillStrength, 0, strength * LIMITS.maxFillRatio),
  };
}

function* improveFit(fit: Fit, window: Window): Task<Fit> {
  const { model, values } = fit;
  const parameters = listParameters(model);
  const residuals = values.map((value, index) => window.strengths[index] - value);
  const rootWeights = residuals.map((residual, index) =>
    Math.sqrt(getWeight(residual, window, index)),
  );
  const columns: Float64Array[] = [];
  for (const parameter of parameters) {
    const column = renderWindow(
      { ...model, [parameter]: model[parameter] + DERIVATIVE_STEP },
      window,
    );
    for (let index = 0; index < column.length; index++) {
      column[index] = ((column[index] - values[index]) / DERIVATIVE_STEP) * rootWeights[index];
    }
    columns.push(column);
    yield;
  }
  const weighted = residuals.map((residual, index) => residual * rootWeights[index]);
  const normalMatrix = new Matrix(columns.length, columns.length);
  columns.forEach((column, row) => {
    for (let other = 0; other < row; other++) {
      const product = computeDotProduct(column, columns[other]);
      normalMatrix.set(row, other, product).set(other, row, product);
    }
    normalMatrix.set(row, row, computeDotProduct(column, column) * (1 + DAMPING) + DAMPING);
  });
  const gradient = Matrix.columnVector(
    columns.map((column) => computeDotProduct(column, weighted)),
  );
  const step = solve(normalMatrix, gradient).to1DArray();
  for (const length of STEP_LENGTHS) {
    const changes = parameters.map((name, index) => [name, model[name] + step[index] * length]);
    const moved = constrainModel({ ...model, ...Object.fromEntries(changes) }, window.peakStrength);
    const candidate = evaluateModel(moved, window);
    if (candidate.cost < fit.cost) return candidate;
  }
  return fit;
}

export function* fitMarkerModel(ink: InkMap, site: MarkerSite): Task<MarkerModel> {
  const window = sampleWindow(ink, site);
  let fits: Fit[] = [];
  for (const model of createInitialModels(site)) {
    fits.push(evaluateModel(model, window));
    yield;
  }
  for (const { modelCount, stepCount } of ROUNDS) {
    fits = fits.sort((first, second) => first.cost - second.cost).slice(0, modelCount);
    for (let index = 0; index < fits.length; index++) {
      for (let step = 0; step < stepCount; step++)
        fits[index] = yield* improveFit(fits[index], window);
    }
  }
  return fits[0].model;
}
