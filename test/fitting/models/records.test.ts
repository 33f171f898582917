import { MODELS } from "@/fitting/catalog";
import { evaluateCurve } from "@/fitting/curve";
import { computeDerivedQuantities } from "@/fitting/derivedQuantities";
import { estimateParameters } from "@/fitting/estimates";
import { getShapePreview } from "@/fitting/shapePreview";
import { computeKnots, nameParameters } from "@/fitting/solver/compileModel";

import {
  createExampleData,
  createExampleFit,
  evaluateDisplayedFormula,
  getRelativeError,
  runFit,
} from "../fitHelpers";

describe.each(MODELS.map((model) => [model.id, model] as const))("%s", (_id, model) => {
  const examples = model.parameters.map(({ example }) => example);

  it("evaluates the formula that it displays", () => {
    const { x, y } = createExampleData(model, 12);

    const expected = evaluateDisplayedFormula(model, nameParameters(model, examples), x);

    expect(getRelativeError(y, expected)).toBeLessThan(1e-9);
  });

  it("recovers the parameters of its own curve", () => {
    const fit = runFit(model.id, createExampleData(model));

    expect(fit.parameters).toEqual(examples.map((example) => expect.closeTo(example, 5)));
  });

  it("has a shape preview within 0 to 1", () => {
    expect(getShapePreview(model.id).filter((y) => y >= 0 && y <= 1)).toHaveLength(40);
  });
});

it.each(MODELS.filter(({ uncentering }) => uncentering).map((model) => [model.id, model] as const))(
  "converts a centred %s to the same curve in x",
  (_id, model) => {
    const origin = 0.7;
    const centredX = createExampleData(model, 12).x;
    const x = centredX.map((value) => value + origin);
    const example = createExampleFit(model, computeKnots(model, centredX));
    const curve = { ...example.curve!, origin };

    const values = estimateParameters(model, curve).estimates.map(({ value }) => value);

    const displayed = evaluateDisplayedFormula(model, nameParameters(model, values), x);
    expect(getRelativeError(displayed, evaluateCurve({ ...example, curve }, x))).toBeLessThan(1e-9);
  },
);

it.each(MODELS.filter(({ derived }) => derived).map((model) => [model.id, model] as const))(
  "derives a quantity from the example of %s",
  (_id, model) => {
    expect(computeDerivedQuantities(createExampleFit(model))).not.toHaveLength(0);
  },
);
