import { test } from "@playwright/test";

import { openApp, tap } from "../e2e/support/app";
import { buildSampleProject } from "../support/projects";
import { buildCsvProject } from "../table/tableProjects";
import { captureState } from "./captureState";

const url = "/project/project-1?view=table";
const LONG_NAME = "Optical density of wild-type and mutant yeast in glucose at 30 °C, figure 2(b)…";

test("points", async ({ page }) => {
  await openApp(page, { url, projects: [buildSampleProject()] });
  await tap(page, /^Row 5,/);
  await page.getByLabel("Label", { exact: true }).fill("lag end");
  await captureState(page, "table-edit");
  await tap(page, "Close");
  await captureState(page, "table-discard");
  await tap(page, "Cancel");
  await tap(page, "Save");
  await captureState(page, "table-points");
});

test("selection", async ({ page }) => {
  await openApp(page, { url, projects: [buildSampleProject()] });
  await tap(page, "Select rows");
  await tap(page, /^Row 2,/, "checkbox");
  await tap(page, /^Row 3,/, "checkbox");
  await captureState(page, "table-selection");
  await tap(page, "Exclude from fits");
  await captureState(page, "table-excluded");
});

test("empty", async ({ page }) => {
  await openApp(page, { url, projects: [buildSampleProject(0)] });
  await page.getByText("No rows yet").waitFor();
  await captureState(page, "table-empty");
  await tap(page, "Add row");
  await tap(page, "Add");
  await captureState(page, "table-add-invalid");
});

test("overlapping bars", async ({ page }) => {
  const text = "binLow,binHigh,height\n0,10,3\n10,22,8\n20,30,14\n30,40,6";
  await openApp(page, { url, projects: [buildCsvProject(text, { name: "Grain sizes" })] });
  await page.getByLabel(/^Row 1,/).waitFor();
  await captureState(page, "table-bins");
});

test("slices", async ({ page }) => {
  const text = "Source,TWh\nNatural gas,450\nWind,250\nNuclear,200\nSolar,100";
  await openApp(page, { url, projects: [buildCsvProject(text, { name: "Energy mix" })] });
  await page.getByLabel(/^Row 1,/).waitFor();
  await captureState(page, "table-slices");
});

test("long values", async ({ page }) => {
  const text = `x,y,label,value\n1e-25,-123456.789,${LONG_NAME.replaceAll(",", "")},1\n2,3,,`;
  const projects = [buildCsvProject(text, { name: LONG_NAME })];
  await openApp(page, { url, projects, preferences: { decimals: 12 } });
  await page.getByLabel(/^Row 1,/).waitFor();
  await captureState(page, "table-long-values");
});
