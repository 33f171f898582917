import { evaluateCurve } from "@/fitting/curve";
import { computeDerivedQuantities } from "@/fitting/derivedQuantities";
import { prepareFitData } from "@/fitting/fitData";
import { fitResultSchema } from "@/fitting/fitResultSchema";
import { rankFits } from "@/fitting/ranking";

import { createRandom } from "../../benchmarks/fittingCases";
import {
  createData,
  createGrid,
  createNoise,
  getParameters,
  runFit,
  runFitAll,
} from "./fitHelpers";

it("fits (1,2) to (4,8) with slope 2, intercept 0, R² 1 and RMSE 0", () => {
  const fit = runFit(
    "linear",
    createData([1, 2, 3, 4], (x) => 2 * x),
  );

  expect(fit).toMatchObject({ parameters: [0, 2], rSquared: 1, rmse: 0 });
});

describe.each(["even", "uneven"])("2 sin 2x at %s spacing", (spacing) => {
  const random = createRandom(3);
  const x = Array.from(
    { length: 100 },
    (_, index) => 2 * Math.PI * (spacing === "even" ? index / 100 : random()),
  );

  it.each([0, 1, 2.5, -2])("has amplitude 2 and angular frequency 2 at phase %d", (phase) => {
    const fit = runFit(
      "sine",
      createData(x, (value) => 2 * Math.sin(2 * value + phase)),
    );

    expect(getParameters(fit).k).toBeCloseTo(2, 9);
    expect(computeDerivedQuantities(fit)[0]).toMatchObject({
      label: "Amplitude",
      value: expect.closeTo(2, 9),
    });
  });
});

it("recovers 3e-9 exp(-0.5x)", () => {
  const { a, k } = getParameters(
    runFit(
      "exponential",
      createData(createGrid(0, 10, 20), (x) => 3e-9 * Math.exp(-0.5 * x)),
    ),
  );

  expect([a / 1e-9, k]).toEqual([expect.closeTo(3, 9), expect.closeTo(-0.5, 9)]);
});

it("recovers a Gaussian at 5e-7 with a width of 2e-8", () => {
  const data = createData(createGrid(4e-7, 6e-7, 41), (x) =>
    Math.exp(-(((x - 5e-7) / 2e-8) ** 2) / 2),
  );

  const { m, w } = getParameters(runFit("gaussian", data));

  expect([m / 1e-7, w / 1e-8]).toEqual([expect.closeTo(5, 9), expect.closeTo(2, 9)]);
});

describe("a falling logistic", () => {
  const getY = (x: number) => 1 / (1 + Math.exp(2 * (x - 5)));
  const shuffled = runFit("logistic", createData([7, 0, 10, 3, 5, 1, 9, 4, 8, 2, 6], getY));

  it("has midpoint 5", () => {
    expect(getParameters(shuffled).m).toBeCloseTo(5, 9);
  });

  it("has the same result in any row order", () => {
    expect(shuffled).toEqual(runFit("logistic", createData(createGrid(0, 10, 11), getY)));
  });
});

it("gives a line slope 1 ± 0.04472 and intercept 0 ± 0.06325", () => {
  const fit = runFit(
    "linear",
    prepareFitData([-1, 0, 1, 2, -2], [-1.1, 0.2, 0.9, 2, -2], "absolute"),
  );

  expect(fit.parameters).toEqual([0, expect.closeTo(1, 12)]);
  expect(fit.standardErrors).toEqual([expect.closeTo(0.06325, 5), expect.closeTo(0.04472, 5)]);
});

it("fits (x - 2000)³ over calendar years with R² 1", () => {
  const fit = runFit(
    "cubic",
    createData(createGrid(1990, 2010, 21), (x) => (x - 2000) ** 3),
  );

  expect(fit.rSquared).toBe(1);
});

it("measures x from an origin when the amplitude at x = 0 would underflow", () => {
  const fit = runFit(
    "exponential",
    createData(createGrid(2000, 2020, 21), (x) => 5 * 2 ** (x - 2010)),
  );

  expect(fit).toMatchObject({
    formulaOrigin: 2010,
    parameters: [expect.closeTo(5, 8), expect.closeTo(Math.LN2, 10)],
  });
});

it("ranks first a curve within 5% of a noisy 1/x over six decades", () => {
  const noise = createNoise(0.02);
  const data = createData(createGrid(0.001, 1000, 30, "log"), (x) => (1 + noise()) / x, "relative");
  const x = createGrid(0.001, 1000, 300, "log");

  const [{ fit }] = rankFits(runFitAll(data), "aicc");

  const errors = evaluateCurve(fit, x).map((y, index) => Math.abs(y * x[index] - 1));
  expect(Math.max(...errors)).toBeLessThan(0.05);
});

it.each(["hill", "logistic-4pl", "logistic-5pl", "brain-cousens"])(
  "fits %s with a zero-dose control",
  (modelId) => {
    const noise = createNoise(0.5);
    const doses = [0, ...createGrid(1e-9, 1e-4, 11, "log")];

    const fit = runFit(
      modelId,
      createData(doses, (x) => 100 / (1 + (x / 3e-7) ** 1.2) + noise()),
    );

    expect(evaluateCurve(fit, [0])[0]).toBeCloseTo(100, -0.5);
    expect(fit.standardErrors).not.toContain(null);
  },
);

describe("points exactly on a line", () => {
  const fits = runFitAll(createData(createGrid(0.1, 2, 20), (x) => 3 + 0.7 * x));

  it("ranks the line first", () => {
    expect(rankFits(fits, "aicc")[0].fit.modelId).toBe("linear");
  });

  it("keeps every value through JSON and the schema", () => {
    expect(fits.map((fit) => fitResultSchema.parse(JSON.parse(JSON.stringify(fit))))).toEqual(fits);
  });
});

describe.each([
  ["all y equal", createData(createGrid(1, 12, 12), () => 0.3)],
  ["all y zero", createData(createGrid(1, 12, 12), () => 0)],
  ["all x equal", prepareFitData(Array(12).fill(2), createGrid(1, 12, 12), "absolute")],
  ["all x zero", prepareFitData(Array(12).fill(0), createGrid(1, 12, 12), "absolute")],
  [
    "repeated x",
    prepareFitData([1, 1, 1, 2, 2, 2, 3, 3, 3, 4, 4, 4], createGrid(1, 12, 12), "absolute"),
  ],
  ["extreme magnitudes", createData(createGrid(1e-150, 1e150, 12, "log"), (x) => x)],
])("%s", (_description, data) => {
  const fits = runFitAll(data);

  it("gives each model a result or a reason", () => {
    expect(fits.filter(({ aicc, message }) => aicc === null && message === null)).toEqual([]);
  });

  it("stores only finite numbers", () => {
    expect(fits.filter((fit) => !fitResultSchema.safeParse(fit).success)).toEqual([]);
  });

  it("reports no standard error of 0", () => {
    expect(fits.filter(({ standardErrors }) => standardErrors.includes(0))).toEqual([]);
  });
});

it("leaves R² blank when all y are equal", () => {
  expect(
    runFit(
      "constant",
      createData([1, 2, 3], () => 0.1),
    ).rSquared,
  ).toBeNull();
});
