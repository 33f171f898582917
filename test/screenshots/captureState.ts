import path from "node:path";

import type { Page } from "@playwright/test";

const PHONE = { width: 390, height: 844 };

const VARIANTS = {
  light: { viewport: PHONE, colorScheme: "light" },
  dark: { viewport: PHONE, colorScheme: "dark" },
  small: { viewport: { width: 320, height: 568 }, colorScheme: "light" },
  landscape: { viewport: { width: 844, height: 390 }, colorScheme: "dark" },
  tablet: { viewport: { width: 1180, height: 820 }, colorScheme: "light" },
  "large-text": { viewport: PHONE, colorScheme: "light", fontScale: 2 },
};

const SETTLE_DURATION_MS = 400;

/** A browser has no system text size, so this scales each text up to its `maxFontSizeMultiplier`. */
function applyFontScale(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>('div[dir="auto"], h1, input')) {
    if (element.closest('[aria-hidden="true"]')?.firstElementChild?.contains(element)) continue;
    let fiber = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))?.[1];
    for (
      let depth = 0;
      depth < 4 && fiber && !fiber.memoizedProps?.maxFontSizeMultiplier;
      depth++
    ) {
      fiber = fiber.return;
    }
    const scale = Math.min(fontScale, fiber?.memoizedProps?.maxFontSizeMultiplier ?? fontScale);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.originalStyle = element.style.cssText;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== "normal") element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

function removeFontScale(): void {
  for (const element of document.querySelectorAll<HTMLElement>("[data-original-style]")) {
    element.style.cssText = element.dataset.originalStyle;
    delete element.dataset.originalStyle;
  }
}

/**
 * Chromium drops the change event of a MediaQueryList whose `matches` is read between a change and
 * the next frame, which any render does. Reading it from a new list keeps the event.
 */
function preserveMediaQueryEvents(): void {
  const { prototype } = MediaQueryList;
  const { get, configurable } = Object.getOwnPropertyDescriptor(prototype, "matches");
  if (!configurable) return;
  Object.defineProperty(prototype, "matches", {
    configurable: false,
    get() {
      return get.call(matchMedia(this.media));
    },
  });
}

/**
 * Saves the page as `SCREENSHOT_DIRECTORY/<variant>/<name>.png` for every variant, or for those
 * that `SCREENSHOT_VARIANTS` lists, separated by commas.
 */
export async function captureState(page: Page, name: string): Promise<void> {
  await page.evaluate(preserveMediaQueryEvents);
  for (const variantName of process.env.SCREENSHOT_VARIANTS?.split(",") ?? Object.keys(VARIANTS)) {
    const { viewport, colorScheme, fontScale } = VARIANTS[variantName];
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.evaluate("document.fonts.ready");
    await page.waitForTimeout(SETTLE_DURATION_MS);
    if (fontScale) {
      await page.evaluate(applyFontScale, fontScale);
      await page.waitForTimeout(SETTLE_DURATION_MS);
    }
    const outputPath = path.join(process.env.SCREENSHOT_DIRECTORY, variantName, `${name}.png`);
    await page.screenshot({ path: outputPath });
    if (fontScale) await page.evaluate(removeFontScale);
  }
  await page.setViewportSize(PHONE);
  await page.emulateMedia({ colorScheme: "light" });
  await page.waitForTimeout(SETTLE_DURATION_MS);
}
