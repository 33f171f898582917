import { test } from "@playwright/test";

import { openApp, tap } from "../e2e/support/app";
import { addFits, removeLastPoint } from "../support/fits";
import { buildProject, buildSampleProject } from "../support/projects";
import { buildCsvProject } from "../table/tableProjects";
import { captureState } from "./captureState";

const url = "/project/project-1/export";

test("data", async ({ page }) => {
  const rows = [1, 2, 3, 4].flatMap((x) => [`${x},${x / 7},Wild type`, `${x},${x / 9},Mutant`]);
  const text = ["Time (h),Optical density,series", ...rows].join("\n");
  await openApp(page, { url, projects: [buildCsvProject(text, { name: "Yeast growth, fig. 2" })] });
  await page.getByText("Export CSV").waitFor();
  await captureState(page, "export-data");
  await tap(page, "Tab", "tab");
  await captureState(page, "export-tabs");
});

test("stale curve", async ({ page }) => {
  const pairs = [1, 2, 3, 4, 5].map((x) => [x, 2 * x]);
  const projects = [removeLastPoint(addFits(buildProject(pairs), ["linear"]))];
  await openApp(page, { url: `${url}?seriesId=series-1&modelId=linear`, projects });
  await page.getByText("Export CSV").waitFor();
  await captureState(page, "export-curve-stale");
  await page.getByLabel("Samples").fill("50");
  await captureState(page, "export-curve-invalid");
});

test("empty", async ({ page }) => {
  await openApp(page, { url, projects: [buildSampleProject(0)] });
  await page.getByText("Export CSV").waitFor();
  await captureState(page, "export-empty");
});
