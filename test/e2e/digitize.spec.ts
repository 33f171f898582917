import { expect, type Page, test } from "@playwright/test";

import {
  BAR_HEIGHTS,
  drawBarChart,
  drawPieChart,
  drawScatterChart,
  locateOnPie,
  locateValues,
  MARKER_VALUES,
  PIE_BOUNDARIES,
} from "../digitize/support/charts";
import { readSharedFile, tap } from "./support/app";
import {
  holdPixel,
  locatePixel,
  pinchAtPixel,
  pressFingers,
  swipeFromPixel,
  tapPixel,
} from "./support/canvas";
import { openChart } from "./support/drawnChart";

const marker = MARKER_VALUES[3];
const markerPixel = locateValues(marker.x, marker.y);

async function exportRows(page: Page): Promise<string[][]> {
  await tap(page, "Share");
  const lines = (await readSharedFile(page, "Export")).trim().split(/\r?\n/);
  return lines.slice(1).map((line) => line.split(","));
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

test("a histogram is tapped and exported", async ({ page }) => {
  await openChart(page, drawBarChart("bins"));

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

test("a pie is tapped, given a total and exported", async ({ page }) => {
  await openChart(page, drawPieChart());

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
