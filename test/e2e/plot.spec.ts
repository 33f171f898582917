import { expect, test, type Page } from "@playwright/test";

import { samplePairs } from "../support/fits";
import { buildProject } from "../support/projects";
import { openApp, tap } from "./support/app";
import { pressFingers } from "./support/canvas";

async function openZoomedPlot(page: Page) {
  const project = buildProject(samplePairs(101, [0, 100], (x) => x));
  await openApp(page, { url: "/project/project-1?view=plot", projects: [project] });
  const chart = page.getByRole("img", { name: /^Scatter of/ });
  await chart.getByText("100").first().waitFor();
  const box = await chart.boundingBox();
  const centre = { x: box.x + box.width / 2 + 10, y: box.y + box.height / 2 - 8 };
  const getFingers = (offset: number) =>
    [-offset, offset].map((delta) => ({ x: centre.x + delta, y: centre.y }));
  const fingers = await pressFingers(page, getFingers(20));
  await fingers.slideTo(getFingers(140));
  await fingers.lift();
  await expect(chart.getByText("100")).toHaveCount(0);
  return { chart, centre };
}

async function readX(page: Page, { x, y }: { x: number; y: number }): Promise<number> {
  await page.touchscreen.tap(x, y);
  return Number((await page.getByLabel(/^X \d/).getAttribute("aria-label")).split(" ")[1]);
}

test("zooms about the fingers, and reads the point between them", async ({ page }) => {
  const { centre } = await openZoomedPlot(page);

  expect(Math.abs((await readX(page, centre)) - 50)).toBeLessThan(4);
});

test("pans a zoomed chart with one finger", async ({ page }) => {
  const { centre } = await openZoomedPlot(page);

  const finger = await pressFingers(page, [centre]);
  await finger.slideTo([{ x: centre.x - 100, y: centre.y + 120 }]);
  await finger.lift();

  expect(await readX(page, centre)).toBeGreaterThan(54);
});

test("shows the whole chart again after Reset zoom", async ({ page }) => {
  const { chart } = await openZoomedPlot(page);

  await tap(page, "Reset zoom");

  await expect(chart.getByText("100")).toHaveCount(2);
});
