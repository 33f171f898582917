/** Usage: npm run screenshots -- OUTPUT_DIRECTORY [PLAYWRIGHT_ARGUMENT...] */
import { spawnSync } from "node:child_process";
import path from "node:path";

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error("Usage: npm run screenshots -- OUTPUT_DIRECTORY [FEATURE]");
  process.exit(1);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve("@playwright/test/cli"), "test", ...playwrightArguments],
  {
    stdio: "inherit",
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
  },
);
process.exitCode = status ?? 1;
