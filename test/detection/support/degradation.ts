/** Seeded simulations of what a scanner or a camera does to a drawn image. */
import { warpImage } from "@/detection/image/rectify";
import type { RgbImage } from "@/detection/types";
import { createRectangleHomography, invertHomography } from "@/geometry/homography";
import type { Corners } from "@/geometry/types";
import { runTaskSync } from "@/tasks/task";

/** Returns a generator of uniform numbers in [0, 1): the Park-Miller sequence from `seed`. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 7919 + 104_729) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

function mapChannels(image: RgbImage, getValue: (value: number, pixelIndex: number) => number) {
  const data = new Uint8ClampedArray(image.data.length);
  for (let offset = 0; offset < data.length; offset++) {
    data[offset] = getValue(image.data[offset], (offset / 3) | 0);
  }
  return { ...image, data: new Uint8Array(data.buffer) };
}

/** Returns `image` with uniform noise of ± `amplitude` in each channel. */
export function addNoise(image: RgbImage, amplitude: number, seed = 1): RgbImage {
  const getRandom = createRandom(seed);
  return mapChannels(image, (value) => value + (2 * getRandom() - 1) * amplitude);
}

/** Returns `image` under light that falls from 1 at its left edge to `rightGain` at its right. */
export function addUnevenLight(image: RgbImage, rightGain: number): RgbImage {
  const slope = (rightGain - 1) / image.width;
  return mapChannels(image, (value, index) => value * (1 + slope * (index % image.width)));
}

/** Moves the corners of `image` to `corners`. `toPhoto` maps drawn positions to the result. */
export function addPerspective(image: RgbImage, corners: Corners) {
  const toPhoto = createRectangleHomography(corners, image.width, image.height);
  const photo = runTaskSync(warpImage(image, invertHomography(toPhoto), image.width, image.height));
  return { photo, toPhoto };
}
