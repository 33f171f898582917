/**
 * The colour of ink as a tint: its opponent components divided by its strength. Antialiasing and
 * blur mix ink with background, which changes the strength but not the tint.
 */
import type { InkMap } from "@/detection/series/ink/inkMap";

/** JPEG desaturates thin strokes but keeps their hue, so saturation counts for this much only. */
const SATURATION_WEIGHT = 0.4;
/** A tint with a lower saturation is black, grey or white. */
const MAX_NEUTRAL_SATURATION = 0.13;

export interface Tint {
  readonly redGreen: number;
  readonly yellowBlue: number;
}

/** Returns the tint of the total ink of the pixels at `indices`. */
export function measureTint(ink: InkMap, indices: readonly number[]): Tint {
  const { data, redGreen, yellowBlue } = ink;
  let strengthSum = 1;
  let redGreenSum = 0;
  let yellowBlueSum = 0;
  for (let position = 0; position < indices.length; position++) {
    const index = indices[position];
    if (!(data[index] > 0)) continue;
    strengthSum += data[index];
    redGreenSum += redGreen[index];
    yellowBlueSum += yellowBlue[index];
  }
  return { redGreen: redGreenSum / strengthSum, yellowBlue: yellowBlueSum / strengthSum };
}

export function getSaturation({ redGreen, yellowBlue }: Tint): number {
  return Math.sqrt(redGreen * redGreen + yellowBlue * yellowBlue);
}

export function isNeutral(tint: Tint): boolean {
  return getSaturation(tint) < MAX_NEUTRAL_SATURATION;
}

/** Returns a distance that is about 0.1 within one ink, and 0.4 or more between distinct hues. */
export function getTintDistance(first: Tint, second: Tint): number {
  const firstSaturation = getSaturation(first);
  const secondSaturation = getSaturation(second);
  const radialSquared = (firstSaturation - secondSaturation) ** 2;
  const totalSquared =
    (first.redGreen - second.redGreen) ** 2 + (first.yellowBlue - second.yellowBlue) ** 2;
  const distance = Math.sqrt(
    Math.max(0, totalSquared - (1 - SATURATION_WEIGHT ** 2) * radialSquared),
  );
  return distance / (MAX_NEUTRAL_SATURATION * 2 + (firstSaturation + secondSaturation) / 2);
}
