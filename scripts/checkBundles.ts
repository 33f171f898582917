/** Exports the iOS and Android bundles, and checks their content and size. */
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { PROJECT_ROOT, runExpo } from "./support/runExpo";

const PLATFORMS = ["ios", "android"];
const MAX_BUNDLE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test)\//;
/** The Hermes compiler that npm installs has no build for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === "linux" && process.arch === "arm64");

function findBundleProblems(platform: string): string[] {
  const directory = path.join(PROJECT_ROOT, "dist", "_expo", "static", "js", platform);
  const [mapName] = readdirSync(directory).filter((fileName) => fileName.endsWith(".map"));
  const mapPath = path.join(directory, mapName);
  const sources: string[] = JSON.parse(readFileSync(mapPath, "utf8")).sources;
  const byteCount = statSync(mapPath.replace(/\.map$/, "")).size;
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    problems.push(`The ${platform} source map lacks src/App.tsx, so its paths cannot be checked`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    problems.push(
      `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
  }
  return problems;
}

const exitCode = runExpo([
  "export",
  "--source-maps",
  ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
]);
if (exitCode !== 0) process.exit(exitCode);

const problems = PLATFORMS.flatMap(findBundleProblems);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
