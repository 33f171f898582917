import { type Page, test } from "@playwright/test";

import {
  drawBarChart,
  drawEmptyChart,
  drawPieChart,
  type DrawnChart,
  drawScatterChart,
  locateValues,
  MARKER_VALUES,
} from "../digitize/support/charts";
import { openApp, tap } from "../e2e/support/app";
import { tapPixel } from "../e2e/support/canvas";
import { openChart } from "../e2e/support/drawnChart";
import { buildSampleProject, SAMPLE_IMAGE } from "../support/projects";
import { captureState } from "./captureState";

const url = "/project/project-1/detect";

async function detectChart(page: Page, chart: DrawnChart) {
  await openChart(page, chart);
  await tap(page, "Detect");
  await page.getByRole("button", { name: "Adjust" }).waitFor();
}

test("searching", async ({ page }) => {
  // Tasks advance in idle callbacks, so without them the search stays in progress.
  await page.addInitScript("globalThis.requestIdleCallback = () => 0");
  await openApp(page, { url, projects: [buildSampleProject(0)] });
  await captureState(page, "detect-searching");
});

test("review and adjust", async ({ page }) => {
  await detectChart(page, drawScatterChart({ hasCurve: true }));
  await tapPixel(page, locateValues(MARKER_VALUES[2].x, MARKER_VALUES[2].y));
  await captureState(page, "detect-review");
  await tap(page, "Adjust");
  await tap(page, /Ignore an area/, "switch");
  await page.getByRole("button", { name: "Done" }).waitFor();
  await captureState(page, "detect-adjust");
});

test("partly digitized", async ({ page }) => {
  await openApp(page, { url, projects: [buildSampleProject(12)] });
  await page.getByRole("button", { name: "Adjust" }).waitFor();
  await captureState(page, "detect-existing-points");
});

test("bars", async ({ page }) => {
  await detectChart(page, drawBarChart("bins"));
  await captureState(page, "detect-bars");
});

test("slices", async ({ page }) => {
  await detectChart(page, drawPieChart());
  await captureState(page, "detect-slices");
});

test("nothing found", async ({ page }) => {
  await detectChart(page, drawEmptyChart());
  await captureState(page, "detect-nothing-found");
});

test("missing image", async ({ page }) => {
  const project = buildSampleProject(0, { image: { ...SAMPLE_IMAGE, id: "missing" } });
  await openApp(page, { url, projects: [project] });
  await page.getByRole("button", { name: "Try again" }).waitFor();
  await captureState(page, "detect-failed");
});
