/**
 * Bilinear sampling at continuous coordinates, where the centre of the top-left pixel is
 * (0.5, 0.5). A position outside the image takes the value of the nearest border pixel.
 */
import type { Color } from "@/detection/image/color";
import type { GrayImage } from "@/detection/image/grayImage";
import type { RgbImage } from "@/detection/types";

export function sampleGray({ width, height, data }: GrayImage, px: number, py: number): number {
  const x = px < 0.5 ? 0 : px > width - 0.5 ? width - 1 : px - 0.5;
  const y = py < 0.5 ? 0 : py > height - 0.5 ? height - 1 : py - 0.5;
  const column = x | 0;
  const row = y | 0;
  const weightX = x - column;
  const weightY = y - row;
  const upper = row * width + column;
  const lower = weightY > 0 ? upper + width : upper;
  const right = weightX > 0 ? 1 : 0;
  const upperValue = data[upper] + (data[upper + right] - data[upper]) * weightX;
  const lowerValue = data[lower] + (data[lower + right] - data[lower]) * weightX;
  return upperValue + (lowerValue - upperValue) * weightY;
}

export function sampleColor({ width, height, data }: RgbImage, px: number, py: number): Color {
  const x = px < 0.5 ? 0 : px > width - 0.5 ? width - 1 : px - 0.5;
  const y = py < 0.5 ? 0 : py > height - 0.5 ? height - 1 : py - 0.5;
  const column = x | 0;
  const row = y | 0;
  const weightX = x - column;
  const weightY = y - row;
  const topLeft = (row * width + column) * 3;
  const topRight = weightX > 0 ? topLeft + 3 : topLeft;
  const down = weightY > 0 ? width * 3 : 0;
  const color: [number, number, number] = [0, 0, 0];
  for (let channel = 0; channel < 3; channel++) {
    const left = topLeft + channel;
    const right = topRight + channel;
    const upperValue = data[left] + (data[right] - data[left]) * weightX;
    const lowerValue = data[left + down] + (data[right + down] - data[left + down]) * weightX;
    color[channel] = upperValue + (lowerValue - upperValue) * weightY;
  }
  return color;
}

/** Returns the colour of the pixel that contains the position, without interpolation. */
export function getPixelColor({ width, height, data }: RgbImage, px: number, py: number): Color {
  const column = px < 0 ? 0 : px >= width ? width - 1 : px | 0;
  const row = py < 0 ? 0 : py >= height ? height - 1 : py | 0;
  const offset = (row * width + column) * 3;
  return [data[offset], data[offset + 1], data[offset + 2]];
}
