/**
 * Runs the app's detection on image files and writes one JSON result for each.
 * Usage: npm run detect -- REQUESTS_JSON (docs/detection.md describes the format)
 */
import { readFileSync, writeFileSync } from "node:fs";

import { z } from "zod";

import { runTaskSync } from "@/tasks/task";

import { readImageFile } from "./detection/imageFiles";
import { requestSchema, runRequest } from "./detection/runRequest";
import { encodeImage } from "./detection/stripEncoding";

const requestsSchema = z.array(
  requestSchema.extend({ imagePath: z.string(), outputPath: z.string() }),
);

function runRequests(requestsPath: string): void {
  for (const request of requestsSchema.parse(JSON.parse(readFileSync(requestsPath, "utf8")))) {
    const encoded = encodeImage(readImageFile(request.imagePath));
    const startTime = performance.now();
    const detection = runTaskSync(runRequest(encoded, request));
    const durationMs = performance.now() - startTime;
    writeFileSync(
      request.outputPath,
      JSON.stringify({ isCalibrationConfident: false, ...detection, durationMs }),
    );
  }
}

const [requestsPath] = process.argv.slice(2);
if (requestsPath) {
  runRequests(requestsPath);
} else {
  console.error("Usage: npm run detect -- REQUESTS_JSON");
  process.exitCode = 2;
}
