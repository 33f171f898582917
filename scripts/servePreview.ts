/** Exports the dev entry point for the browser and serves it on loopback. Usage: servePreview PORT */
import { readFileSync, statSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";

import { PROJECT_ROOT, runExpo } from "./support/runExpo";

const DEV_DIRECTORY = path.join(PROJECT_ROOT, "dev");
const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, "dist");

const CONTENT_TYPES: Record<string, string> = {
  ".html": "text/html; charset=utf-8",
  ".js": "text/javascript; charset=utf-8",
  ".css": "text/css",
  ".png": "image/png",
  ".wasm": "application/wasm",
};

/** Any path that is not a file is a route of the single-page app. */
function resolveFilePath(requestUrl: string): string {
  const urlPath = decodeURIComponent(new URL(requestUrl, "http://127.0.0.1").pathname);
  const filePath = path.join(OUTPUT_DIRECTORY, path.posix.normalize(urlPath));
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(OUTPUT_DIRECTORY, "index.html");
}

const exitCode = runExpo(["export", "--platform", "web"], DEV_DIRECTORY);
if (exitCode !== 0) process.exit(exitCode);

createServer((request, response) => {
  const filePath = resolveFilePath(request.url ?? "/");
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream";
  response.writeHead(200, { "Content-Type": contentType }).end(readFileSync(filePath));
}).listen(Number(process.argv[2]), "127.0.0.1");
