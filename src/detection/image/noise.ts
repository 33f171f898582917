import { getColorDistance } from "@/detection/image/color";
import { spaceEvenly } from "@/detection/image/profile";
import { getPixelColor } from "@/detection/image/sampling";
import { getMedian } from "@/detection/image/statistics";
import type { RgbImage } from "@/detection/types";

const SAMPLES_PER_SIDE = 20;
/** Far enough apart that blur and JPEG do not correlate the noise of two pixels. */
const PAIR_DISTANCE = 3;

/** Returns the median colour distance between nearby pixels, which is 0 for a clean drawing. */
export function estimateNoise(image: RgbImage): number {
  const columns = spaceEvenly(0, image.width, SAMPLES_PER_SIDE);
  return getMedian(
    spaceEvenly(0, image.height, SAMPLES_PER_SIDE).flatMap((py) =>
      columns.map((px) =>
        getColorDistance(
          getPixelColor(image, px, py),
          getPixelColor(image, px + PAIR_DISTANCE, py + PAIR_DISTANCE),
        ),
      ),
    ),
  );
}
