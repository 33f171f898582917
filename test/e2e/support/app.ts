import { readFileSync } from "node:fs";

import { expect, type Page } from "@playwright/test";

import type { Preferences } from "@/preferences/preferencesStore";
import type { Project } from "@/projects/types";

import type { PreviewSetup } from "../../../dev/browser/previewSetup";
import type { ForcedState } from "../../../dev/devControls";
import { readSampleImage, SAMPLE_IMAGE } from "../../support/projects";

export type Role = Parameters<Page["getByRole"]>[0];

interface OpenAppOptions {
  url?: string;
  projects?: readonly Project[];
  /** Image files by `project.image.id`. The sample chart's is included. */
  images?: Record<string, Uint8Array>;
  preferences?: Partial<Preferences>;
  forcedStates?: readonly ForcedState[];
}

/** Opens the preview with the given projects already stored. `page.reload()` restarts the app. */
export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<void> {
  const images = { [SAMPLE_IMAGE.id]: readSampleImage(), ...options.images };
  const setup: PreviewSetup = {
    projects: options.projects ?? [],
    forcedStates: options.forcedStates ?? [],
    preferences: options.preferences ?? {},
    imageBase64ById: Object.fromEntries(
      Object.entries(images).map(([id, bytes]) => [id, Buffer.from(bytes).toString("base64")]),
    ),
  };
  await page.addInitScript(`globalThis.unplotPreviewSetup = ${JSON.stringify(setup)}`);
  // Against a dev server, this keeps Fast Refresh from reloading the page during a test.
  await page.routeWebSocket(/.*/, () => undefined);
  page.on("pageerror", (error) => expect.soft(error, "uncaught error in the page").toBeUndefined());
  await page.goto(options.url ?? "/");
  await page.getByRole("button").first().waitFor();
}

export async function setForcedState(page: Page, state: ForcedState, isForced: boolean) {
  await page.evaluate(`globalThis.unplotDevControls.forcedStates.${state} = ${isForced}`);
}

/** Runs one of the dev panel's events by its label. */
export async function runDevAction(page: Page, label: string): Promise<void> {
  await page.evaluate(`globalThis.unplotDevControls.actions[${JSON.stringify(label)}]()`);
}

/** Taps the control with this accessible name. A string must match whole. */
export async function tap(page: Page, name: string | RegExp, role: Role = "button"): Promise<void> {
  await page.getByRole(role, { name, exact: true }).last().tap();
}

/** Taps a control that opens a picker, and picks `file`: a path, or a name with its content. */
export async function pickFile(
  page: Page,
  controlName: string | RegExp,
  file: string | { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await tap(page, controlName);
  await (await fileChooser).setFiles(file);
}

/** Taps a control that opens the share sheet, and returns the text of the shared file. */
export async function readSharedFile(page: Page, controlName: string | RegExp): Promise<string> {
  const download = page.waitForEvent("download");
  await tap(page, controlName);
  return readFileSync(await (await download).path(), "utf8");
}
