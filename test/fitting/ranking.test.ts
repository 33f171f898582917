import { rankFits } from "@/fitting/ranking";
import type { FitResult } from "@/fitting/types";

import { createData, runFit } from "./fitHelpers";

const baseFit = runFit("linear", createData([1, 2, 3, 4], Math.sqrt));

function createFit(modelId: string, aicc: number, parameterCount: number, rmse: number): FitResult {
  return { ...baseFit, modelId, aicc, parameterCount, rmse, rSquared: 1 - rmse ** 2 };
}

const failed = runFit("quintic", createData([1, 2, 3, 4], Math.sqrt));
const fits = [
  failed,
  createFit("linear", -90, 2, 0.4),
  createFit("quadratic", -98.5, 3, 0.3),
  createFit("cubic", -100, 4, 0.2),
  createFit("quartic", -92, 5, 0.1),
];

it.each([
  ["aicc", ["cubic", "quadratic", "quartic", "linear", "quintic"]],
  ["rmse", ["quartic", "cubic", "quadratic", "linear", "quintic"]],
  ["rSquared", ["quartic", "cubic", "quadratic", "linear", "quintic"]],
] as const)("orders by %s, with failed fits last", (metric, expectedIds) => {
  expect(rankFits(fits, metric).map(({ fit }) => fit.modelId)).toEqual(expectedIds);
});

it("measures ΔAICc from the best fit", () => {
  expect(rankFits(fits, "aicc").map(({ deltaAicc }) => deltaAicc)).toEqual([0, 1.5, 8, 10, null]);
});

it("gives a failed fit no rank", () => {
  expect(rankFits(fits, "aicc").map(({ rank }) => rank)).toEqual([1, 2, 3, 4, null]);
});

it("marks the top fits that are tied in AICc, under any metric", () => {
  const tied = rankFits(fits, "rmse").filter(({ isTiedLeader }) => isTiedLeader);

  expect(tied.map(({ fit }) => fit.modelId)).toEqual(["cubic", "quadratic"]);
});

it("marks the tied fit with the fewest parameters", () => {
  const simplest = rankFits(fits, "aicc").filter(({ isSimplestLeader }) => isSimplestLeader);

  expect(simplest.map(({ fit }) => fit.modelId)).toEqual(["quadratic"]);
});

it("marks no tie when one fit leads clearly", () => {
  expect(rankFits(fits.slice(0, 3), "aicc")[0]).toMatchObject({
    isTiedLeader: false,
    isSimplestLeader: false,
  });
});

it("breaks a tie in RMSE by the number of parameters", () => {
  const exactFits = [createFit("cubic", -1, 4, 0), createFit("power", -1, 2, 0)];

  expect(rankFits(exactFits, "rmse")[0].fit.modelId).toBe("power");
});
