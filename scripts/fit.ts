/**
 * Fits each request with the effort that "Fit all" gives a model outside the top ten.
 * Usage: npm run -s fit -- REQUESTS_JSON, where the file holds an array of {modelId, x, y}.
 */
import { readFileSync } from "node:fs";

import { z } from "zod";

import { evaluateCurve } from "@/fitting/curve";
import { prepareFitData } from "@/fitting/fitData";
import { screenSingleModel } from "@/fitting/fitModels";
import { runTaskSync } from "@/tasks/task";

const requestsSchema = z.array(
  z.object({ modelId: z.string(), x: z.array(z.number()), y: z.array(z.number()) }),
);

const [requestsPath] = process.argv.slice(2);
if (!requestsPath) {
  console.error("Usage: npm run -s fit -- REQUESTS_JSON");
  process.exit(2);
}

const requests = requestsSchema.parse(JSON.parse(readFileSync(requestsPath, "utf8")));
const responses = requests.map(({ modelId, x, y }) => {
  const fit = runTaskSync(screenSingleModel(modelId, prepareFitData(x, y, "absolute")));
  return {
    status: fit.status,
    message: fit.message,
    params: fit.parameters,
    stdErrors: fit.standardErrors,
    formulaOrigin: fit.formulaOrigin,
    predicted: fit.curve ? Array.from(evaluateCurve(fit, x)) : [],
  };
});
console.log(JSON.stringify(responses));
