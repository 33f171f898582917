import { z } from "zod";

import type { FitResult } from "@/fitting/types";

const countSchema = z.number().int().nonnegative();

const storedCurveSchema = z.object({
  origin: z.number(),
  parameters: z.array(z.number()),
  knots: z.array(z.number()),
  covarianceFactor: z.array(z.array(z.number())).nullable(),
  xMin: z.number(),
  xMax: z.number(),
});

export const fitResultSchema = z.object({
  modelId: z.string(),
  status: z.enum(["converged", "failed"]),
  message: z.string().nullable(),
  parameters: z.array(z.number()),
  standardErrors: z.array(z.number().nullable()),
  formulaOrigin: z.number(),
  rSquared: z.number().nullable(),
  rmse: z.number().nullable(),
  aicc: z.number().nullable(),
  pointCount: countSchema,
  parameterCount: countSchema,
  iterationCount: countSchema,
  isRefined: z.boolean(),
  weighting: z.enum(["absolute", "relative"]),
  dataHash: z.string(),
  curve: storedCurveSchema.nullable(),
}) satisfies z.ZodType<FitResult>;
