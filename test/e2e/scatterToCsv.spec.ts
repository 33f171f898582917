import { expect, test } from "@playwright/test";

import { getSamplePixel, SAMPLE_POINTS, SAMPLE_RANGE } from "../../scripts/images/sampleChart";
import { buildSampleProject } from "../support/projects";
import { openApp, readSharedFile, tap } from "./support/app";
import { dragPixel, tapPixel } from "./support/canvas";

function parseRows(csvText) {
  const [header, ...lines] = csvText.trim().split(/\r?\n/);
  return { header, rows: lines.map((line) => line.split(",").map(Number)) };
}

/** Returns the error of every coordinate, as a fraction of its axis range. */
function measureErrors(rows) {
  return rows.flatMap(([x, y], index) => [
    Math.abs(x - SAMPLE_POINTS[index].x) / SAMPLE_RANGE.x,
    Math.abs(y - SAMPLE_POINTS[index].y) / SAMPLE_RANGE.y,
  ]);
}

test("the sample chart goes from Chart Type to the share sheet in five taps", async ({ page }) => {
  await openApp(page);
  await tap(page, "Try a sample chart");
  await expect(page.getByRole("button", { name: /^Scatter.*Suggested/ })).toBeVisible();

  await tap(page, /^Scatter/);
  await tap(page, "Done");
  await tap(page, "Add 20 points");
  await tap(page, "Share");
  const { rows } = parseRows(await readSharedFile(page, /^Export/));

  const errors = measureErrors(rows);
  expect(rows).toHaveLength(20);
  expect(errors.reduce((sum, error) => sum + error) / errors.length).toBeLessThan(0.0005);
});

test("points placed by hand survive a restart and export within 0.5%", async ({ page }) => {
  // A second project on the image keeps automatic calibration off.
  const projects = [
    buildSampleProject(0, {}, { calibration: null }),
    buildSampleProject(0, { id: "first-panel" }),
  ];
  await openApp(page, { url: "/project/project-1/calibrate", projects });
  const references = { X1: [5, 0], X2: [25, 0], Y1: [0, 0.5], Y2: [0, 2] };
  for (const [label, [x, y]] of Object.entries(references)) {
    await tapPixel(page, getSamplePixel(x, y));
    await expect(page.getByRole("textbox", { name: label })).toBeFocused();
    await page.keyboard.type(String(x || y));
  }
  await tap(page, "Done");
  await page.getByRole("button", { name: "Recalibrate" }).waitFor();
  for (const { x, y } of SAMPLE_POINTS.slice(0, 5)) await tapPixel(page, getSamplePixel(x, y));
  await tap(page, "Table", "tab");
  await expect(page.getByText("5 points · Saved")).toBeVisible();

  await page.reload();
  await tap(page, "Share");
  const { header, rows } = parseRows(await readSharedFile(page, /^Export/));

  expect(header).toMatch(/Time \(h\),Optical density/);
  expect(rows).toHaveLength(5);
  expect(Math.max(...measureErrors(rows))).toBeLessThan(0.005);
});

test("a perspective handle snaps to the corner of the plot", async ({ page }) => {
  await openApp(page);
  await tap(page, "Try a sample chart");
  await tap(page, /^Scatter/);
  await page.getByText("Read from image").first().waitFor();
  await tap(page, "Correct perspective");
  const corner = getSamplePixel(SAMPLE_RANGE.x, SAMPLE_RANGE.y);
  const blankPixel = getSamplePixel(20, 1);

  await dragPixel(page, corner, blankPixel);
  await dragPixel(page, blankPixel, { px: corner.px - 12, py: corner.py + 10 });

  const readMovedCorner = () =>
    page.evaluate("JSON.parse(localStorage.calibrationDraft).draft.corners[2]");
  await expect
    .poll(readMovedCorner)
    .toEqual({ px: expect.closeTo(corner.px, 0), py: expect.closeTo(corner.py, 0) });
});
