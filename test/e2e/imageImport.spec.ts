import { expect, test } from "@playwright/test";
import { encode as encodePng } from "fast-png";
import { decode as decodeJpeg, encode as encodeJpeg } from "jpeg-js";

import { openApp, pickFile, tap } from "./support/app";

const GPS_MARKER_TEXT = "GPS-POSITION";

/** Returns a JPEG whose left half is black, with EXIF orientation 6 and a GPS directory. */
function createRotatedPhoto(width, height) {
  const data = Buffer.alloc(width * height * 4, 255);
  for (let row = 0; row < height; row++) data.fill(0, row * width * 4, (row + 0.5) * width * 4);
  const jpeg = encodeJpeg({ width, height, data }, 50).data;
  const tiffHeader = "4d4d002a00000008";
  const mainDirectory = "0002 011200030000000100060000 882500040000000100000026 00000000";
  const gpsDirectory = "0001 001c00070000000c00000038 00000000";
  const exif = Buffer.concat([
    Buffer.from("Exif\0\0"),
    Buffer.from((tiffHeader + mainDirectory + gpsDirectory).replaceAll(" ", ""), "hex"),
    Buffer.from(GPS_MARKER_TEXT),
  ]);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, exif, jpeg.subarray(2)]);
}

async function importPicture(page, file, adjustPicture = async () => {}) {
  await openApp(page);
  await pickFile(page, /^Gallery/, file);
  await page.getByRole("img", { name: "Your picture" }).waitFor();
  await adjustPicture();
  await tap(page, "Next");
  await tap(page, /^Scatter/);
  return page.getByTestId("canvas-image").locator("img");
}

async function readImageBytes(image) {
  const fetchBytes = async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())];
  return Buffer.from(await image.evaluate(fetchBytes));
}

function createTransparentPng() {
  const buffer = Buffer.from(encodePng({ width: 400, height: 200, data: new Uint8Array(320_000) }));
  return { name: "chart.png", mimeType: "image/png", buffer };
}

test("stores a large rotated photo upright, at 4096 px and without its GPS tag", async ({
  page,
}) => {
  const buffer = createRotatedPhoto(6000, 4000);
  const image = await importPicture(page, { name: "photo.jpg", mimeType: "image/jpeg", buffer });

  const storedBytes = await readImageBytes(image);

  const { width, height, data } = decodeJpeg(storedBytes);
  expect({ width, height }).toEqual({ width: 2731, height: 4096 });
  // After a quarter turn clockwise, the black left half is on top.
  expect(data[(width - 1) * 4]).toBeLessThan(30);
  expect(storedBytes.includes(GPS_MARKER_TEXT)).toBe(false);
});

test("shows a transparent picture on white in dark mode", async ({ page }) => {
  await page.emulateMedia({ colorScheme: "dark" });
  const image = await importPicture(page, createTransparentPng());

  const { data, width, height } = decodeJpeg(await image.screenshot({ type: "jpeg" }));

  expect(data[(Math.floor(height / 2) * width + Math.floor(width / 2)) * 4]).toBeGreaterThan(250);
});

test("applies the rotation and the crop of the review step", async ({ page }) => {
  const image = await importPicture(page, createTransparentPng(), async () => {
    await tap(page, "Rotate");
    await tap(page, "Crop");
    const handle = page.getByRole("slider", { name: "Crop corner, top left" });
    const start = await handle.boundingBox();
    const end = await page.getByRole("slider", { name: "Crop corner, bottom left" }).boundingBox();
    await handle.hover();
    await page.mouse.down();
    await page.mouse.move(start.x + 22, (start.y + end.y) / 2 + 22, { steps: 40 });
    await page.mouse.up();
  });

  await expect(image).toHaveJSProperty("naturalWidth", 200);
  expect(Math.abs((await image.evaluate((element) => element.naturalHeight)) - 200)).toBeLessThan(
    15,
  );
});
