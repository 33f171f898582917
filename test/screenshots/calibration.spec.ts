import { expect, test } from "@playwright/test";

import { getSamplePixel } from "../../scripts/images/sampleChart";
import { openApp, tap } from "../e2e/support/app";
import { dragPixel, holdPixel, tapPixel } from "../e2e/support/canvas";
import { buildSampleProject } from "../support/projects";
import { captureState } from "./captureState";

const url = "/project/project-1/calibrate";

/** A second project on the image keeps automatic calibration off. */
function buildManualProjects(overrides = {}, dataKind = "points") {
  return [
    buildSampleProject(0, overrides, { calibration: null, dataKind }),
    buildSampleProject(0, { id: "first-panel" }),
  ];
}

test("manual", async ({ page }) => {
  await openApp(page, { url, projects: buildManualProjects() });
  await captureState(page, "calibration-empty");
  const references = [
    ["X1", 5, 0, "5"],
    ["X2", 25, 0, "25"],
    ["Y1", 0, 0, "0"],
    ["Y2", 0, 2, "2"],
  ];
  for (const [label, x, y, text] of references) {
    await tapPixel(page, getSamplePixel(x, y));
    await page.getByRole("textbox", { name: label }).fill(text);
  }
  const finger = await holdPixel(page, getSamplePixel(0, 2));
  await captureState(page, "calibration-loupe");
  await finger.lift();
  await page.getByRole("tab", { name: "Log" }).last().tap();
  await expect(page.getByText(/log axis can’t/)).toBeVisible();
  await captureState(page, "calibration-invalid");
  await tap(page, "Titles");
  await captureState(page, "calibration-titles");
});

test("automatic", async ({ page }) => {
  await openApp(page, { url, projects: [buildSampleProject(0, {}, { calibration: null })] });
  await expect(page.getByText("Read from image")).toHaveCount(2);
  await captureState(page, "calibration-detected");
});

test("corners", async ({ page }) => {
  await openApp(page, { url, projects: buildManualProjects({ source: "camera" }) });
  await dragPixel(page, { px: 240, py: 768 }, getSamplePixel(0, 0));
  await captureState(page, "calibration-corners");
});

test("categories", async ({ page }) => {
  await openApp(page, { url, projects: buildManualProjects({}, "bins") });
  await captureState(page, "calibration-histogram");
  await tap(page, "Categories", "tab");
  await captureState(page, "calibration-categories");
});

test("pie", async ({ page }) => {
  await openApp(page, { url, projects: buildManualProjects({}, "slices") });
  await tapPixel(page, { px: 600, py: 480 });
  await tapPixel(page, { px: 900, py: 480 });
  await captureState(page, "calibration-pie");
  await tap(page, "Adjust outline");
  await captureState(page, "calibration-pie-outline");
});

test("recalibration", async ({ page }) => {
  await openApp(page, { url, projects: [buildSampleProject()] });
  await captureState(page, "calibration-choice");
  await tap(page, /^Correct the calibration/);
  await page.getByRole("textbox", { name: "X2" }).fill("50");
  await tap(page, "Back");
  await captureState(page, "calibration-discard");
});

test("series", async ({ page }) => {
  await openApp(page, { url: "/project/project-1", projects: [buildSampleProject()] });
  await tap(page, /^Series: /);
  await tap(page, "Add series");
  await tap(page, /^Series: /);
  await captureState(page, "series-list");
  await tap(page, "Edit Wild type");
  await captureState(page, "series-edit");
});
