import { test, type Page } from "@playwright/test";

import type { Project } from "@/projects/types";

import { openApp, tap } from "../e2e/support/app";
import {
  addFits,
  addScaledSeries,
  ALL_MODEL_IDS,
  changeFirstSeries,
  removeLastPoint,
  samplePairs,
} from "../support/fits";
import { buildProject, buildSampleProject } from "../support/projects";
import { captureState } from "./captureState";

const FEW_MODEL_IDS = ["linear", "logistic", "gompertz", "richards", "spline-natural-3", "beta"];

async function openRoute(page: Page, project: Project, path = "?view=fit"): Promise<void> {
  await openApp(page, { url: `/project/project-1${path}`, projects: [project] });
  await page.getByText("Opening…").waitFor({ state: "hidden" });
}

test("ranking and detail", async ({ page }) => {
  await openRoute(page, addFits(buildSampleProject(), ALL_MODEL_IDS));
  await captureState(page, "fit-ranking");
  await tap(page, /^Rank 1,/);
  await captureState(page, "fit-detail");
  await page.getByRole("button", { name: "Copy formula for Python" }).scrollIntoViewIfNeeded();
  await captureState(page, "fit-detail-end");
  await tap(page, /^Read from the curve/);
  await page.getByLabel("At x").fill("30");
  await captureState(page, "fit-prediction");
});

test("no fits, options and catalog", async ({ page }) => {
  await openRoute(page, buildSampleProject());
  await captureState(page, "fit-empty");
  await tap(page, "All X");
  await page.getByLabel("From X").fill("5");
  await captureState(page, "fit-options");
  await tap(page, "Close");
  await tap(page, "Models");
  await captureState(page, "catalog");
  await page.getByRole("searchbox").fill("zzz");
  await captureState(page, "catalog-no-match");
});

test("running", async ({ page }) => {
  const pairs = samplePairs(50_000, [0.1, 20], (x) => 3 * Math.exp(-x / 6) * Math.sin(x), 0.3);
  await openRoute(page, buildProject(pairs), "/models");
  await tap(page, "Fit all");
  await page.getByText(/^Leading/).waitFor();
  await captureState(page, "catalog-running");
});

test("stale and failed", async ({ page }) => {
  await openRoute(page, removeLastPoint(addFits(buildSampleProject(), FEW_MODEL_IDS)));
  await captureState(page, "fit-stale");
  await tap(page, /^Natural/);
  await captureState(page, "fit-detail-stale");
});

test("interrupted", async ({ page }) => {
  const pendingFitRun = { seriesId: "series-1", modelIds: ALL_MODEL_IDS };
  await openRoute(page, addFits(buildSampleProject(20, { pendingFitRun }), ["linear", "beta"]));
  await captureState(page, "fit-interrupted");
  await tap(page, /Failed/);
  await captureState(page, "fit-detail-failed");
});

test("traced", async ({ page }) => {
  const project = changeFirstSeries(buildSampleProject(), () => ({ tracedLineWidth: 30 }));
  await openRoute(page, addFits(project, FEW_MODEL_IDS));
  await captureState(page, "fit-traced");
  await tap(page, "Open");
  await captureState(page, "fit-detail-traced");
});

test("tiny values with relative residuals", async ({ page }) => {
  const pairs = samplePairs(25, [-3, 3], (exponent) => 1e-25 / 10 ** exponent).map(
    ([exponent, y], index) => [10 ** exponent, y * (1 + 0.02 * Math.sin(7 * index))],
  );
  const axis = { title: "", scale: "log" } as const;
  const project = addFits(buildProject(pairs, {}, { xAxis: axis, yAxis: axis }), ["power"]);
  await openRoute(page, project, "/fit/power");
  await captureState(page, "fit-detail-relative");
});

test("two series over calendar years", async ({ page }) => {
  const pairs = samplePairs(31, [1990, 2020], (year) => 50 + (year - 2003) ** 3 / 70, 0.4);
  const project = addFits(addScaledSeries(buildProject(pairs), 2), ["cubic"]);
  await openRoute(page, project, "/fit/cubic");
  await tap(page, "Series 2", "radio");
  await page.getByRole("button", { name: /^Show the curves/ }).waitFor();
  await captureState(page, "fit-detail-series");
});

test("too few points", async ({ page }) => {
  await openRoute(page, buildSampleProject(2));
  await captureState(page, "fit-too-few-points");
});

test("pie", async ({ page }) => {
  await openRoute(page, buildProject([[0, 1]], {}, { dataKind: "slices" }), "/models");
  await captureState(page, "catalog-disabled");
});
