import { test } from "@playwright/test";

import { getSamplePixel, SAMPLE_POINTS } from "../../scripts/images/sampleChart";
import {
  drawBarChart,
  drawPieChart,
  locateOnPie,
  locateValues,
  PIE_BOUNDARIES,
} from "../digitize/support/charts";
import { openApp, tap } from "../e2e/support/app";
import { holdPixel, tapPixel } from "../e2e/support/canvas";
import { openChart } from "../e2e/support/drawnChart";
import { buildSampleProject, SAMPLE_IMAGE } from "../support/projects";
import { captureState } from "./captureState";

const url = "/project/project-1";
const samplePixels = SAMPLE_POINTS.map(({ x, y }) => getSamplePixel(x, y));

test("first use and loupe", async ({ page }) => {
  await openApp(page, { url, projects: [buildSampleProject(12)] });
  await captureState(page, "digitize-first-use");
  await tap(page, "Got it");
  await tap(page, "Zoom in");
  await holdPixel(page, samplePixels[12]);
  await captureState(page, "digitize-loupe");
});

test("selected point with 12 decimals", async ({ page }) => {
  const preferences = { decimals: 12, hasDismissedHoldHint: true };
  await openApp(page, { url, projects: [buildSampleProject()], preferences });
  await tap(page, "Move", "tab");
  await tapPixel(page, samplePixels[10]);
  await captureState(page, "digitize-nudge");
});

test("histogram", async ({ page }) => {
  await openChart(page, drawBarChart("bins"));
  for (const [x, y] of [
    [1, 30],
    [3, 30],
    [3, 80],
    [5, 80],
    [5, 55],
  ]) {
    await tapPixel(page, locateValues(x, y));
  }
  await captureState(page, "digitize-bar-first-corner");
  await tapPixel(page, locateValues(4, 55));
  await captureState(page, "digitize-bar-overlap");
});

test("category bars", async ({ page }) => {
  await openChart(page, drawBarChart("categories"));
  await tapPixel(page, locateValues(2, 30));
  await tapPixel(page, locateValues(4, 80));
  await tap(page, "Add label");
  await page.getByLabel("Label", { exact: true }).fill("Quartz");
  await tap(page, "Done");
  await captureState(page, "digitize-categories");
});

test("pie", async ({ page }) => {
  await openChart(page, drawPieChart());
  for (const boundary of PIE_BOUNDARIES) await tapPixel(page, locateOnPie(boundary, 130));
  await tap(page, /Names and total/);
  await page.getByLabel("Total", { exact: true }).fill("240");
  await page.getByLabel(/Name of slice 1/).fill("Wind");
  await captureState(page, "digitize-slice-names");
  await tap(page, "Done");
  await captureState(page, "digitize-pie");
});

test("missing image", async ({ page }) => {
  const project = buildSampleProject(12, { image: { ...SAMPLE_IMAGE, id: "missing" } });
  await openApp(page, { url, projects: [project], preferences: { hasDismissedHoldHint: true } });
  await captureState(page, "digitize-missing-image");
});
