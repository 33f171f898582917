import { expect, type Page, test } from "@playwright/test";

import {
  BAR_HEIGHTS,
  drawBarChart,
  type DrawnChart,
  drawPieChart,
  drawScatterChart,
  locateOnPie,
  locateValues,
  MARKER_VALUES,
  PIE_BOUNDARIES,
} from "../digitize/support/charts";
import { openApp, pickFile, readSharedFile, tap } from "./support/app";
import {
  holdPixel,
  locatePixel,
  pinchAtPixel,
  pressFingers,
  swipeFromPixel,
  tapPixel,
} from "./support/canvas";
import { openChart, waitForSnap } from "./support/drawnChart";

const marker = MARKER_VALUES[3];
const markerPixel = locateValues(marker.x, marker.y);

async function exportRows(page: Page): Promise<string[][]> {
  await tap(page, "Share");
  const lines = (await readSharedFile(page, "Export")).trim().split(/\r?\n/);
  return lines.slice(1).map((line) => line.split(","));
}

async function importChart(page: Page, { imageBytes }: DrawnChart, chartType: RegExp) {
  await openApp(page, { preferences: { hasDismissedHoldHint: true } });
  const file = { name: "chart.png", mimeType: "image/png", buffer: Buffer.from(imageBytes) };
  await pickFile(page, /^Gallery/, file);
  await tap(page, "Next");
  await tap(page, chartType);
}

async function readValue(page: Page, axis: "X" | "Y"): Promise<number> {
  const label = await page.getByLabel(new RegExp(`^${axis} -?\\d`)).getAttribute("aria-label");
  return Number(label.slice(2));
}

/** Counts React commits, through the hook that React offers to its developer tools. */
async function countCommits(page: Page): Promise<() => Promise<number>> {
  await page.addInitScript(`
    globalThis.commitCount = 0;
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      renderers: new Map(),
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => globalThis.commitCount++,
      onCommitFiberUnmount() {},
    };`);
  return () => page.evaluate("globalThis.commitCount");
}

test("a hold shows the loupe and the snapped values, and lifting adds the point", async ({
  page,
}) => {
  await openChart(page, drawScatterChart());

  const finger = await holdPixel(page, locateValues(marker.x + 0.2, marker.y + 2));
  await expect(page.getByTestId("canvas-loupe")).toHaveCSS("opacity", "1");
  await expect.poll(() => readValue(page, "X")).toBeCloseTo(marker.x, 1);
  await finger.lift();

  await expect(page.getByRole("button", { name: /1 point$/ })).toBeVisible();
  await expect(page.getByTestId("canvas-loupe")).toHaveCSS("opacity", "0");
});

test("a slow slide overrides the snap", async ({ page }) => {
  await openChart(page, drawScatterChart());
  const start = await locatePixel(page, markerPixel);
  const finger = await pressFingers(page, [start]);
  await expect.poll(() => readValue(page, "X")).toBeCloseTo(marker.x, 1);

  for (let distance = 0.5; distance <= 10; distance += 0.5) {
    await finger.slideTo([{ x: start.x + distance, y: start.y }], 1);
    await page.waitForTimeout(30);
  }
  await finger.lift();

  await expect(page.getByRole("button", { name: /1 point$/ })).toBeVisible();
  expect(await readValue(page, "X")).toBeGreaterThan(marker.x + 0.2);
});

test("a drag in Move mode moves the point instead of the image", async ({ page }) => {
  await openChart(page, drawScatterChart(), { isSnapEnabled: false });
  await tapPixel(page, markerPixel);
  await tap(page, "Move", "tab");
  const origin = await locatePixel(page, markerPixel);

  await swipeFromPixel(page, markerPixel, { x: 60, y: 0 });

  await expect.poll(() => readValue(page, "X")).toBeGreaterThan(marker.x + 1.5);
  expect(await locatePixel(page, markerPixel)).toEqual(origin);
});

test("pan and pinch move the image without a React render or an edit", async ({ page }) => {
  const getCommitCount = await countCommits(page);
  await openChart(page, drawScatterChart());
  const origin = await locatePixel(page, locateValues(0, 0));
  await page.waitForTimeout(1000);
  const initialCommitCount = await getCommitCount();

  await pinchAtPixel(page, markerPixel, 3);
  const zoomed = await locatePixel(page, locateValues(0, 0));
  await swipeFromPixel(page, markerPixel, { x: 80, y: 0 });

  expect(zoomed.x).toBeLessThan(origin.x - 50);
  expect((await locatePixel(page, locateValues(0, 0))).x).toBeGreaterThan(zoomed.x + 50);
  expect(initialCommitCount).toBeGreaterThan(0);
  expect(await getCommitCount()).toBe(initialCommitCount);
  await expect(page.getByRole("button", { name: "Undo" })).toBeDisabled();
});

test("two fingers that rest before they spread zoom, and add nothing", async ({ page }) => {
  await openChart(page, drawScatterChart());
  const origin = await locatePixel(page, locateValues(0, 0));
  const { x, y } = await locatePixel(page, markerPixel);
  const getFingers = (offset: number) => [-offset, offset].map((delta) => ({ x: x + delta, y }));

  const fingers = await pressFingers(page, getFingers(30));
  await page.waitForTimeout(600);
  await fingers.slideTo(getFingers(100));
  await fingers.lift();

  expect((await locatePixel(page, locateValues(0, 0))).x).toBeLessThan(origin.x - 50);
  await expect(page.getByRole("button", { name: "Undo" })).toBeDisabled();
});

test("a histogram is imported, calibrated, tapped and exported", async ({ page }) => {
  await importChart(page, drawBarChart("bins"), /^Histogram/);
  const references = { X1: [0, 0], X2: [10, 0], Y1: [10, 50], Y2: [10, 100] };
  for (const [label, [x, y]] of Object.entries(references)) {
    await tapPixel(page, locateValues(x, y));
    await expect(page.getByRole("textbox", { name: label })).toBeFocused();
    await page.keyboard.type(String(label.startsWith("X") ? x : y));
  }
  await tap(page, "Done");
  await waitForSnap(page);

  for (const [index, height] of BAR_HEIGHTS.entries()) {
    await tapPixel(page, locateValues(1.1 + 2 * index, height + 1));
    await tapPixel(page, locateValues(2.9 + 2 * index, height - 1));
  }

  expect((await exportRows(page)).map((row) => row.map(Number))).toEqual(
    BAR_HEIGHTS.map((height, index) => [
      expect.closeTo(1 + 2 * index, 1),
      expect.closeTo(3 + 2 * index, 1),
      expect.closeTo(height, 0),
    ]),
  );
});

test("a pie is imported, calibrated, tapped, given a total and exported", async ({ page }) => {
  await importChart(page, drawPieChart(), /^Pie/);
  await tap(page, "Start over");
  await tapPixel(page, locateOnPie(0, 0));
  await page.getByText("Tap a point on the outer rim.").waitFor();
  await tapPixel(page, locateOnPie(0));
  await tap(page, "Done");
  await waitForSnap(page);

  for (const boundary of PIE_BOUNDARIES) await tapPixel(page, locateOnPie(boundary + 0.005, 120));
  await tap(page, /Names and total/);
  await page.getByLabel("Total", { exact: true }).fill("200");
  await tap(page, "Done");

  expect((await exportRows(page)).map(([, value]) => Number(value))).toEqual(
    [90, 50, 40, 20].map((value) => expect.closeTo(value, 0)),
  );
});

test("detected data is reviewed, added, undone, redone and exported", async ({ page }) => {
  await openChart(page, drawScatterChart({ hasCurve: true }));
  await tap(page, "Detect");
  await expect(page.getByRole("heading", { name: "Found 58 points" })).toBeVisible();

  await tap(page, /^Series 2/, "checkbox");
  await tapPixel(page, markerPixel);
  await tap(page, "Add 7 points");
  await tap(page, "Undo");
  await expect(page.getByRole("button", { name: /0 points$/ })).toBeVisible();
  await tap(page, "Redo");

  expect((await exportRows(page)).map((row) => row.map(Number))).toEqual(
    MARKER_VALUES.filter((values) => values !== marker).map(({ x, y }) => [
      expect.closeTo(x, 1),
      expect.closeTo(y, 0),
    ]),
  );
});
