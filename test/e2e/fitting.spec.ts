import { expect, test, type Page } from "@playwright/test";

import { samplePairs } from "../support/fits";
import { buildProject, buildSampleProject } from "../support/projects";
import { openApp, pickFile, readSharedFile, tap } from "./support/app";

const RUN_TIMEOUT_MS = 120_000;

async function importCsv(page: Page, pairs: number[][]): Promise<void> {
  const text = ["t,v", ...pairs.map((pair) => pair.join(","))].join("\n");
  await openApp(page);
  await pickFile(page, /^CSV/, {
    name: "run.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(text),
  });
  await tap(page, /^Import \d+ rows/);
  await tap(page, "Fit", "tab");
}

async function fitAll(page: Page): Promise<void> {
  await tap(page, "Fit all");
  await expect(page.getByRole("button", { name: /^Show all 216/ })).toBeAttached({
    timeout: RUN_TIMEOUT_MS,
  });
  await expect(page.getByRole("progressbar")).toBeHidden({ timeout: RUN_TIMEOUT_MS });
}

test("fits a straight line exactly (acceptance check 8)", async ({ page }) => {
  await importCsv(
    page,
    samplePairs(4, [1, 4], (x) => 2 * x),
  );

  await tap(page, "Models");
  await tap(page, "Fit Straight line");

  for (const label of ["Slope b: 2", "Intercept a: 0", "R²: 1", "RMSE: 0"]) {
    await expect(page.getByLabel(label, { exact: true })).toBeVisible();
  }
});

test("goes from a CSV file to a ranking and an exported curve", async ({ page }) => {
  const getY = (x: number) => 4 / (1 + Math.exp(-(x - 5) / 1.2));
  await importCsv(page, samplePairs(20, [0, 10], getY));

  await fitAll(page);
  await tap(page, /^Rank 1, Logistic,/);
  await tap(page, "Export curve CSV");
  const rows = (await readSharedFile(page, "Export")).trim().split(/\r?\n/).slice(1);

  expect(rows).toHaveLength(200);
  for (const [x, y] of rows.map((row) => row.split(",").map(Number)))
    expect(y).toBeCloseTo(getY(x), 4);
});

test("restores the ranking after a restart (acceptance check 10)", async ({ page }) => {
  await openApp(page, { url: "/project/project-1?view=fit", projects: [buildSampleProject()] });
  await fitAll(page);
  const rows = page.getByRole("button", { name: /^Rank \d+,/ });
  const expectedTexts = await rows.allTextContents();
  await tap(page, "Table", "tab");
  await expect(page.getByText("20 points · Saved")).toBeVisible();

  await page.reload();
  await tap(page, "Fit", "tab");

  await expect(rows).toHaveText(expectedTexts);
});

test("keeps a run going across screens until it is cancelled", async ({ page }) => {
  const project = buildProject(samplePairs(20_000, [1, 20], Math.sqrt, 0.2));
  await openApp(page, { url: "/project/project-1?view=fit", projects: [project] });
  await tap(page, "Models");
  await tap(page, "Fit all");
  await page
    .getByText(/^Leading/)
    .last()
    .waitFor();

  await tap(page, "Back");
  await tap(page, "Cancel");

  await expect(page.getByRole("button", { name: "Fit all", exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Rank 1,/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Show all 216/ })).toBeHidden();
});
