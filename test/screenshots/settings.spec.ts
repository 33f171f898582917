import { expect, test, type Page } from "@playwright/test";

import { openApp, runDevAction, setForcedState, tap } from "../e2e/support/app";
import { buildProject, buildSampleProject } from "../support/projects";
import { captureState } from "./captureState";

const PROJECTS = [
  buildSampleProject(),
  buildProject(
    [1, 2, 3, 4, 5, 6].map((x) => [x, x * x]),
    { id: "project-2" },
  ),
];

async function openSyncedSettings(page: Page): Promise<void> {
  await openApp(page, { url: "/settings", projects: PROJECTS });
  await tap(page, "Sign in with Google");
  await expect(page.getByText("Up to date", { exact: true })).toBeVisible();
}

test("signed out", async ({ page }) => {
  await openApp(page, { url: "/settings" });
  await captureState(page, "settings-signed-out");
});

test("synced", async ({ page }) => {
  await openSyncedSettings(page);
  await captureState(page, "settings-synced");
});

for (const state of ["offline", "driveUnauthorized", "driveForbidden"] as const) {
  test(state, async ({ page }) => {
    await openSyncedSettings(page);
    await setForcedState(page, state, true);
    await tap(page, "Sync now");
    await expect(page.getByText("Not up to date")).toBeVisible();
    await captureState(page, `settings-${state}`);
  });
}

test("damaged file", async ({ page }) => {
  await openSyncedSettings(page);
  await runDevAction(page, "Damage a file in Drive");
  await tap(page, "Sync now");
  await expect(page.getByText(/is damaged/)).toBeVisible();
  await captureState(page, "settings-damaged-file");
  await tap(page, "Close");
  await captureState(page, "home-not-synced");
});

test("conflict", async ({ page }) => {
  await openSyncedSettings(page);
  await tap(page, "Close");
  await setForcedState(page, "offline", true);
  await tap(page, "Actions for Pendulum run 3");
  await tap(page, "Rename");
  await page.getByLabel("Name", { exact: true }).fill("Pendulum run 4");
  await tap(page, "Save");
  await expect(page.getByLabel("Waiting to sync")).toBeVisible();
  await captureState(page, "home-pending");
  await runDevAction(page, "Edit projects on another device");
  await setForcedState(page, "offline", false);
  await expect(page.getByLabel("Conflict copy")).toBeVisible();
  await expect(page.getByLabel("Waiting to sync")).toBeHidden();
  await captureState(page, "home-conflict");
});

test("crash log", async ({ page }) => {
  await openApp(page, { url: "/settings", preferences: { decimals: 12 } });
  await runDevAction(page, "Log an uncaught error");
  await page.getByRole("button", { name: "Licences" }).scrollIntoViewIfNeeded();
  await captureState(page, "settings-crash-log");
});

test("privacy", async ({ page }) => {
  await openApp(page, { url: "/about/privacy" });
  await captureState(page, "about-privacy");
});

test("licences", async ({ page }) => {
  await openApp(page, { url: "/about/licences" });
  await tap(page, /^@expo\/devtools/);
  await captureState(page, "about-licences");
});

test("render error", async ({ page }) => {
  const projectWithoutAxis = buildProject([[1, 2]], {}, { xAxis: null });
  await openApp(page, { url: "/project/project-1?view=plot", projects: [projectWithoutAxis] });
  await expect(page.getByText(/Your work is saved/)).toBeVisible();
  await captureState(page, "recovery");
  await tap(page, "Back to projects");
  await expect(page.getByRole("heading", { name: "Projects" })).toBeVisible();
});
