import path from "node:path";

import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./scripts/support/findChromium";

const EXPORT_PORT = 8765;
/** Set to test against a running `npm run dev` instead of a fresh export. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: process.env.SCREENSHOT_DIRECTORY ? "test/screenshots" : "test/e2e",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  outputDir: path.join(__dirname, "test-results"),
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${EXPORT_PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: process.env.SCREENSHOT_DIRECTORY ? 2 : 1,
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
    actionTimeout: 60_000,
    screenshot: "only-on-failure",
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npx tsx scripts/servePreview.ts ${EXPORT_PORT}`,
        cwd: __dirname,
        port: EXPORT_PORT,
        timeout: 900_000,
      },
});
