import { expect, test } from "@playwright/test";

import { buildSampleProject } from "../support/projects";
import { openApp, tap } from "./support/app";

async function doubleTap(page, name) {
  const button = page.getByRole("button", { name });
  await button.tap({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  const tapButton = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  // Both taps are sent at once, so a slow machine cannot separate them.
  await Promise.all([tapButton(), tapButton()]);
}

test("keeps a menu open that a double tap opened", async ({ page }) => {
  await openApp(page, { projects: [buildSampleProject()] });

  await doubleTap(page, /^Actions for/);

  await tap(page, "Rename");
  await expect(page.getByRole("textbox", { name: "Name" })).toBeVisible();
});

test("does not confirm a calibration with a double tap on Use corners", async ({ page }) => {
  const projects = [buildSampleProject(0, {}, { calibration: null })];
  await openApp(page, { url: "/project/project-1/calibrate", projects });
  await expect(page.getByText("Read from image")).toHaveCount(2);
  await tap(page, "Correct perspective");

  await doubleTap(page, "Use corners");

  await tap(page, "Titles");
  await expect(page.getByRole("textbox", { name: "X title" })).toBeVisible();
});
