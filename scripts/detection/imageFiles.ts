import { readFileSync } from "node:fs";

import { decode as decodeJpeg } from "jpeg-js";

import { decodePngImage } from "@/detection/image/decodeStrip";
import type { RgbImage } from "@/detection/types";
import { runTaskSync } from "@/tasks/task";

/** Reads a PNG or JPEG file at its own size. */
export function readImageFile(imagePath: string): RgbImage {
  const bytes = readFileSync(imagePath);
  if (/\.png$/i.test(imagePath)) return runTaskSync(decodePngImage(bytes));
  const { width, height, data } = decodeJpeg(bytes, { useTArray: true, formatAsRGBA: false });
  return { width, height, data };
}
