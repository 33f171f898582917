import { test, type Page } from "@playwright/test";

import { openApp, pickFile, tap } from "../e2e/support/app";
import { captureState } from "./captureState";

async function openFile(page: Page, content: string | Buffer, name = "Pendulum run 3.csv") {
  await openApp(page);
  await pickFile(page, /^CSV/, { name, mimeType: "text/csv", buffer: Buffer.from(content) });
}

test("mapping", async ({ page }) => {
  await openFile(
    page,
    "name;t;v\nA1;0,0;1,02\nA2;0,5;1,64\nA3;1,0;n/a\nA4;1,5;4,51\nA5;2,0;7,33\nA6;2,5;12,20",
  );
  await page.getByText("Import 5 rows").waitFor();
  await captureState(page, "csv-mapping");
  await tap(page, "Role of v: Y");
  await captureState(page, "csv-role");
  await tap(page, "Ignore", "radio");
  await captureState(page, "csv-no-y");
  await tap(page, "Delimiter, Semicolon");
  await tap(page, "Tab", "radio");
  await captureState(page, "csv-wrong-delimiter");
});

test("wide logger file", async ({ page }) => {
  const rows = Array.from(
    { length: 40 },
    (_, index) =>
      `01/0${1 + (index % 9)}/2024,${20 + index / 8},1013.25,1e-25,Greenhouse north wall`,
  );
  await openFile(
    page,
    ["Logger 7", "Date,Temperature (°C),Pressure,Dose,Site", ...rows].join("\n"),
  );
  await page.getByText("Import 40 rows").waitFor();
  await captureState(page, "csv-wide");
});

test("reading", async ({ page }) => {
  await openApp(page);
  // Without idle time, the task advances once a minute.
  await page.evaluate(
    "globalThis.requestIdleCallback = (callback) => setTimeout(callback, 60_000)",
  );
  await pickFile(page, /^CSV/, {
    name: "Spectrum.csv",
    mimeType: "text/csv",
    buffer: Buffer.from("1,2"),
  });
  await captureState(page, "csv-reading");
});

test("refusal", async ({ page }) => {
  await openFile(page, "PK\x03\x04", "Results.xlsx");
  await page.getByText("Choose another file").waitFor();
  await captureState(page, "csv-refused");
});
