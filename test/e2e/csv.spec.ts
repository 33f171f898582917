import { expect, test, type Page } from "@playwright/test";

import { openApp, pickFile, readSharedFile, tap } from "./support/app";

async function openFile(page: Page, text: string) {
  await openApp(page);
  await pickFile(page, /^CSV/, {
    name: "Run 3.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(text),
  });
}

test("imports a semicolon file, edits a row and exports it", async ({ page }) => {
  await openFile(page, "name;t;v\nA;0,5;1,02\nB;1,0;n/a\nC;1,5;4,51\n");
  await tap(page, "Import 2 rows");

  await tap(page, /^Row 2,/);
  await page.getByLabel("Y", { exact: true }).fill("−4.5");
  await tap(page, "Save");
  await tap(page, "Share");
  await page.getByText("Export CSV").waitFor();

  expect(await readSharedFile(page, "Export")).toBe(
    "t,v,label\n0.500000,1.020000,A\n1.500000,-4.500000,C\n",
  );
});

test("shows a row that is added below 50,000 others", async ({ page }) => {
  await openFile(page, Array.from({ length: 50_000 }, (_, index) => `${index};0,5`).join("\n"));
  await tap(page, "Import 50,000 rows");

  await tap(page, "Add row");
  await page.getByLabel("X", { exact: true }).fill("7");
  await page.getByLabel("Y", { exact: true }).fill("8");
  await tap(page, "Add");

  await expect(page.getByLabel("Row 50001, X 7.000000, Y 8.000000")).toBeInViewport();
  expect(await page.getByLabel(/^Row \d+,/).count()).toBeLessThan(200);
});
