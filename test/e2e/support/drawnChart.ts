import { expect, type Page } from "@playwright/test";

import type { Preferences } from "@/preferences/preferencesStore";

import type { DrawnChart } from "../../digitize/support/charts";
import { openApp } from "./app";

export async function waitForSnap(page: Page): Promise<void> {
  await expect(page.getByRole("switch", { name: "Snap" })).toHaveAttribute("aria-busy", "false");
}

/** Opens the Image view of a drawn chart's project, without the first-use hint and ready to snap. */
export async function openChart(
  page: Page,
  { project, imageBytes }: DrawnChart,
  preferences: Partial<Preferences> = {},
): Promise<void> {
  await openApp(page, {
    url: `/project/${project.id}`,
    projects: [project],
    images: { [project.image.id]: imageBytes },
    preferences: { hasDismissedHoldHint: true, ...preferences },
  });
  await waitForSnap(page);
}
