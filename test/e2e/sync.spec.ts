import { expect, test, type Page } from "@playwright/test";

import { buildSampleProject } from "../support/projects";
import { openApp, runDevAction, setForcedState, tap } from "./support/app";

async function openSyncedApp(page: Page): Promise<void> {
  await openApp(page, { projects: [buildSampleProject()] });
  await tap(page, "Settings");
  await page.getByText("Sync with Google Drive").tap();
  await tap(page, "Close");
  await expect(page.getByLabel("Synced", { exact: true })).toBeVisible();
}

async function renameProject(page: Page, name: string): Promise<void> {
  await tap(page, /^Actions for/);
  await tap(page, "Rename");
  await page.getByLabel("Name", { exact: true }).fill(name);
  await tap(page, "Save");
}

test("an offline edit changes from pending to synced on reconnecting", async ({ page }) => {
  await openSyncedApp(page);
  await setForcedState(page, "offline", true);
  await renameProject(page, "Edited offline");
  await expect(page.getByLabel("Waiting to sync")).toBeVisible();

  await setForcedState(page, "offline", false);

  await expect(page.getByLabel("Synced", { exact: true })).toBeVisible();
});

test("edits on two devices leave a conflict copy after a restart", async ({ page }) => {
  await openSyncedApp(page);
  await setForcedState(page, "offline", true);
  await renameProject(page, "Mine");
  await expect(page.getByLabel("Waiting to sync")).toBeVisible();
  await runDevAction(page, "Edit projects on another device");

  await page.reload();

  await expect(page.getByText("Mine (conflict)")).toBeVisible();
  await expect(page.getByText("Yeast growth, fig. 2 v2")).toBeVisible();
});
