/** Colour profiles: the colours along a line, at one sample a pixel. */
import { type Color, getMedianColor } from "@/detection/image/color";
import { getPixelColor, sampleColor } from "@/detection/image/sampling";
import type { RgbImage } from "@/detection/types";
import type { Pixel } from "@/geometry/types";

/** A unit vector. */
export type Direction = Pixel;

export const RIGHT: Direction = { px: 1, py: 0 };
export const DOWN: Direction = { px: 0, py: 1 };

export function movePixel(pixel: Pixel, direction: Direction, distance: number): Pixel {
  return { px: pixel.px + direction.px * distance, py: pixel.py + direction.py * distance };
}

/** Returns the centre of the pixel that contains `pixel`. */
export function getPixelCentre({ px, py }: Pixel): Pixel {
  return { px: Math.floor(px) + 0.5, py: Math.floor(py) + 0.5 };
}

/** Returns `count` evenly spaced values: the centres of equal parts of `start`..`end`. */
export function spaceEvenly(start: number, end: number, count: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => start + ((index + 0.5) * (end - start)) / count,
  );
}

/** Returns `length` interpolated colours. Sample `index` is `index` pixels from `start`. */
export function sampleProfile(
  image: RgbImage,
  start: Pixel,
  direction: Direction,
  length: number,
): Color[] {
  const profile: Color[] = [];
  for (let index = 0; index < length; index++) {
    profile.push(
      sampleColor(image, start.px + direction.px * index, start.py + direction.py * index),
    );
  }
  return profile;
}

/**
 * Returns the median of parallel profiles along a row or a column, one from each of `starts`.
 * The median suppresses noise, and whatever crosses fewer than half of the profiles.
 */
export function sampleMedianProfile(
  image: RgbImage,
  starts: readonly Pixel[],
  direction: Direction,
  length: number,
): Color[] {
  const profile: Color[] = [];
  const colors: Color[] = [];
  for (let index = 0; index < length; index++) {
    for (let line = 0; line < starts.length; line++) {
      const { px, py } = starts[line];
      colors[line] = getPixelColor(image, px + direction.px * index, py + direction.py * index);
    }
    profile.push(getMedianColor(colors));
  }
  return profile;
}
