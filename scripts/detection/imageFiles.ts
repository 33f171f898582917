import { readFileSync, writeFileSync } from "node:fs";

import { encode as encodePng } from "fast-png";
import { decode as decodeJpeg } from "jpeg-js";

import { decodePngImage } from "@/detection/image/decodeStrip";
import type { GrayImage } from "@/detection/image/grayImage";
import type { RgbImage } from "@/detection/types";
import { runTaskSync } from "@/tasks/task";

/** Reads a PNG or JPEG file at its own size. */
export function readImageFile(imagePath: string): RgbImage {
  const bytes = readFileSync(imagePath);
  if (/\.png$/i.test(imagePath)) return runTaskSync(decodePngImage(bytes));
  const { width, height, data } = decodeJpeg(bytes, { useTArray: true, formatAsRGBA: false });
  return { width, height, data };
}

export function writePngFile(outputPath: string, image: RgbImage | GrayImage): void {
  const channels = image.data.length / (image.width * image.height);
  writeFileSync(outputPath, encodePng({ ...image, channels }));
}
