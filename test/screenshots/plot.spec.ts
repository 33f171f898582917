import { test, type Page } from "@playwright/test";

import { createPoint, createSeries } from "@/projects/content";
import type { DataKind, DataPoint, Project } from "@/projects/types";

import { openApp, tap } from "../e2e/support/app";
import { addFits, changeFirstSeries, removeLastPoint, samplePairs } from "../support/fits";
import { buildProject, buildSampleProject } from "../support/projects";
import { captureState } from "./captureState";

async function openPlot(page: Page, project: Project): Promise<void> {
  await openApp(page, { url: "/project/project-1?view=plot", projects: [project] });
  await page.getByText(/^(Tap |Nothing to plot)/).waitFor();
}

function buildPoints(dataKind: DataKind, fields: Partial<DataPoint>[], name: string): Project {
  const points = fields.map((field, index) => createPoint({ id: index, x: 0, y: 0, ...field }));
  return changeFirstSeries(buildProject([], { name }, { dataKind }), () => ({ points }));
}

function buildFittedProject(): Project {
  const shownModelIds = ["logistic", "gompertz"];
  return addFits(buildSampleProject(), [...shownModelIds, "richards", "linear"], { shownModelIds });
}

test("curves", async ({ page }) => {
  await openPlot(page, buildFittedProject());
  await page.getByRole("img", { name: /^Scatter/ }).tap({ position: { x: 178, y: 232 } });
  await captureState(page, "plot-curves");
  await tap(page, "Over image", "switch");
  await captureState(page, "plot-over-image");
  await tap(page, "Show another fit");
  await captureState(page, "plot-fit-picker");
});

test("stale curves", async ({ page }) => {
  await openPlot(page, removeLastPoint(buildFittedProject()));
  await captureState(page, "plot-stale");
});

test("three series on log axes", async ({ page }) => {
  const series = [];
  for (const exponent of [0.5, 1, 1.5]) {
    const points = [0, 1, 2, 5, 10, 20, 50, 100, 200, 500].map((x, id) =>
      createPoint({ id, x, y: 1e-25 * x ** exponent, isExcluded: x === 20 }),
    );
    series.push({ ...createSeries(`series-${exponent}`, series), points });
  }
  const xAxis = { title: "Energy (keV)", scale: "log" } as const;
  const yAxis = { title: "Cross section (cm²)", scale: "log" } as const;
  await openPlot(page, buildProject([], { name: "Scattering" }, { series, xAxis, yAxis }));
  await captureState(page, "plot-log");
  await tap(page, "Log Y", "switch");
  await captureState(page, "plot-tiny-values");
});

test("large data with an outlier", async ({ page }) => {
  const pairs = samplePairs(50_000, [0, 100], (x) => Math.sin(x / 8), 0.4);
  await openPlot(page, buildProject([...pairs, [40, 3]]));
  await captureState(page, "plot-large");
});

test("histogram", async ({ page }) => {
  const bars = [1, 4, 9, 17, 24, 21, 13, 6, 2].map((y, index) => ({
    x: 10 * index + 5,
    y,
    bin: { low: 10 * index, high: 10 * index + 10, highPixel: null },
  }));
  const modelIds = ["gaussian"];
  const project = buildPoints("bins", bars, "Grain sizes");
  await openPlot(page, addFits(project, modelIds, { shownModelIds: modelIds }));
  await captureState(page, "plot-histogram");
});

test("category bars", async ({ page }) => {
  const values = { Control: 3.2, "Low dose": 5.1, "High dose, twice a day": 8.4, Washout: -2 };
  const bars = Object.entries(values).map(([label, y]) => ({ label, y }));
  await openPlot(page, buildPoints("categories", bars, "Response"));
  await captureState(page, "plot-categories");
});

test("pie", async ({ page }) => {
  const values = { Gas: 410, Wind: 250, Nuclear: 200, Solar: 120, Other: 20 };
  const slices = Object.entries(values).map(([label, value]) => ({
    label,
    value,
    y: value / 1000,
  }));
  await openPlot(page, buildPoints("slices", slices, "Energy mix"));
  await tap(page, /Wind/);
  await captureState(page, "plot-pie");
});

test("one negative point", async ({ page }) => {
  await openPlot(page, buildProject([[5, -2]]));
  await captureState(page, "plot-one-point");
  await tap(page, "Log Y", "switch");
  await captureState(page, "plot-nothing-on-log");
});

test("empty", async ({ page }) => {
  await openPlot(page, buildSampleProject(0));
  await captureState(page, "plot-empty");
});
