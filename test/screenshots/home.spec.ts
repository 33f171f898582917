import { expect, test } from "@playwright/test";

import { createPoint, createSeries } from "@/projects/content";

import { openApp, pickFile, setForcedState, tap } from "../e2e/support/app";
import { buildProject, buildSampleProject, SAMPLE_IMAGE_PATH } from "../support/projects";
import { captureState } from "./captureState";

const DAY_MS = 86_400_000;
const LONG_NAME = "Optical density of wild-type and mutant yeast in glucose at 30 °C, figure 2(b)…";

function buildValueProject(id, name, dataKind, values, ageMs) {
  const points = values.map((y, index) => createPoint({ id: index + 1, x: index, y }));
  const series = [{ ...createSeries("series-1"), points }];
  return buildProject([], { id, name, updatedAt: Date.now() - ageMs }, { dataKind, series });
}

function buildProjects() {
  const swings = Array.from({ length: 36 }, (_, index) => Math.cos(index / 2) / (1 + index / 9));
  return [
    buildSampleProject(),
    buildValueProject("bars", "Grain sizes", "categories", [1, 3, 7, 12, 9, 5, 2], DAY_MS),
    buildValueProject("swings", "Pendulum run 3", "points", swings, 4 * DAY_MS),
    buildValueProject("pie", "Energy mix", "slices", [0.35, 0.25, 0.2, 0.12, 0.08], 6 * DAY_MS),
    buildSampleProject(3, { id: "long", name: LONG_NAME, updatedAt: Date.now() - 400 * DAY_MS }),
  ];
}

test("empty and denied", async ({ page }) => {
  await openApp(page, { forcedStates: ["cameraDenied"] });
  await expect(page.getByText("No projects yet")).toBeVisible();
  await captureState(page, "home-empty");
  await tap(page, /^Camera/);
  await captureState(page, "home-camera-denied");
});

test("loading", async ({ page }) => {
  await openApp(page, { forcedStates: ["databaseStalled"] });
  await captureState(page, "home-loading");
});

test("unreadable storage", async ({ page }) => {
  await openApp(page, { forcedStates: ["databaseBroken"] });
  await captureState(page, "home-error");
});

test("list and search", async ({ page }) => {
  await openApp(page, { projects: buildProjects() });
  await captureState(page, "home-filled");
  await page.getByRole("searchbox").fill("zebra");
  await captureState(page, "home-no-matches");
  await tap(page, "New project");
  await captureState(page, "import-options");
});

test("project menu", async ({ page }) => {
  await openApp(page, { projects: buildProjects() });
  await tap(page, `Actions for ${LONG_NAME}`);
  await captureState(page, "home-menu");
  await tap(page, "Rename");
  await captureState(page, "home-rename");
  await tap(page, "Close");
  await tap(page, `Actions for ${LONG_NAME}`);
  await tap(page, "Delete");
  await captureState(page, "home-delete");
});

test("failed save", async ({ page }) => {
  await openApp(page, { projects: buildProjects() });
  await setForcedState(page, "diskFull", true);
  await tap(page, "Actions for Grain sizes");
  await tap(page, "Rename");
  await tap(page, "Save");
  await captureState(page, "home-save-failed");
});

test("deleted project", async ({ page }) => {
  await openApp(page, { url: "/project/deleted" });
  await captureState(page, "project-not-found");
});

test("review and chart type", async ({ page }) => {
  await openApp(page);
  await pickFile(page, /^Gallery/, SAMPLE_IMAGE_PATH);
  await page.getByRole("img", { name: "Your picture" }).waitFor();
  await captureState(page, "import-review");
  await tap(page, "Crop");
  await captureState(page, "import-crop");
  await tap(page, "Next");
  await page.getByText("Chart type").waitFor();
  await captureState(page, "import-chart-type");
});

test("unreadable picture", async ({ page }) => {
  await openApp(page);
  const buffer = Buffer.from("not a picture");
  await pickFile(page, /^Gallery/, { name: "chart.png", mimeType: "image/png", buffer });
  await captureState(page, "import-unreadable");
});
