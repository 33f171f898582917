/**
 * Tells a picture from a drawing before any costly work. Between its thin marks, a drawing has a
 * smooth background, whatever the light. The level at a position is the median of a small grid of
 * pixels, which ignores lines and noise; a picture's levels have curvature almost everywhere.
 */
import { type Color, getColorDistance, getMedianColor } from "@/detection/image/color";
import { getPixelColor } from "@/detection/image/sampling";
import { getMedian } from "@/detection/image/statistics";
import type { RgbImage } from "@/detection/types";
import type { Task } from "@/tasks/task";

/** Curvature is measured at this many positions along each side. */
const PROBE_COUNT = 14;
/** The pixels of a grid, and the three grids of a probe, are these shares of the image apart. */
const GRID_STEP_RATIO = 0.004;
const PROBE_STEP_RATIO = 0.025;
const GRID_OFFSETS = [-2, -1, 0, 1, 2];
/** The least distance, in levels of 255, of a textured position from the mean of its neighbours. */
const MIN_CURVATURE = 5;
/** At the edge of a filled band, two of the three levels differ by less than this. */
const MIN_CHANGE = 2;

/** A colour is vivid if its channels, scaled so that the largest is 1, span more than this. */
const MIN_VIVID_SATURATION = 0.25;
/** A darker colour has no reliable hue. */
const MIN_VIVID_LEVEL = 70;
const MAX_VIVID_SHARE = 0.6;
/** Scaled colours that are closer than this have one hue, whatever the light. */
const MAX_HUE_DISTANCE = 0.15;
const MIN_BACKGROUND_SHARE = 0.6;

function measureLevel(image: RgbImage, px: number, py: number, step: number): number {
  const levels = GRID_OFFSETS.flatMap((row) =>
    GRID_OFFSETS.map((column) => getPixelColor(image, px + column * step, py + row * step)[1]),
  );
  return getMedian(levels);
}

/** Returns the share of `image` that is textured, from 0 to 1. */
export function* measureTexture(image: RgbImage): Task<number> {
  const side = Math.max(image.width, image.height);
  const gridStep = Math.max(1, side * GRID_STEP_RATIO);
  let texturedCount = 0;
  for (let row = 1; row <= PROBE_COUNT; row++) {
    for (let column = 1; column <= PROBE_COUNT; column++) {
      const px = (image.width * column) / (PROBE_COUNT + 1);
      const py = (image.height * row) / (PROBE_COUNT + 1);
      const [before, middle, after] = [-1, 0, 1].map((direction) => {
        const offset = direction * side * PROBE_STEP_RATIO;
        return measureLevel(image, px + offset, py + offset / 2, gridStep);
      });
      const leastChange = Math.min(
        Math.abs(middle - before),
        Math.abs(middle - after),
        Math.abs(after - before),
      );
      const curvature = Math.abs(middle - (before + after) / 2);
      if (leastChange >= MIN_CHANGE && curvature >= MIN_CURVATURE) texturedCount++;
    }
    yield;
  }
  return texturedCount / PROBE_COUNT ** 2;
}

/** Tells whether most of `image` has vivid colours, of which none is common enough for a background. */
export function isMulticolored(image: RgbImage): boolean {
  const colors = Array.from({ length: PROBE_COUNT ** 2 }, (_, index): Color => {
    const px = (image.width * ((index % PROBE_COUNT) + 0.5)) / PROBE_COUNT;
    const py = (image.height * (Math.floor(index / PROBE_COUNT) + 0.5)) / PROBE_COUNT;
    const [red, green, blue] = getPixelColor(image, px, py);
    const level = Math.max(red, green, blue);
    return level < MIN_VIVID_LEVEL ? [1, 1, 1] : [red / level, green / level, blue / level];
  });
  const median = getMedianColor(colors);
  const vivid = colors.filter((color) => getColorDistance(color, [1, 1, 1]) > MIN_VIVID_SATURATION);
  const background = colors.filter((color) => getColorDistance(color, median) <= MAX_HUE_DISTANCE);
  return (
    vivid.length > colors.length * MAX_VIVID_SHARE &&
    background.length < colors.length * MIN_BACKGROUND_SHARE
  );
}
