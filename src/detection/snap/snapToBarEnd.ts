import type { BarOrientation } from "@/detection/bars/detectBars";
import { DOWN, RIGHT } from "@/detection/image/profile";
import { findLocalEdges, followEdge, isStep } from "@/detection/snap/localEdges";
import type { RgbImage } from "@/detection/types";
import type { Pixel } from "@/geometry/types";

/** An end edge continues at least this far to one side, which the stroke of a glyph does not. */
const MIN_EDGE_LENGTH = 6;

/**
 * Moves `pixel` along the value axis onto the nearest edge between two fills. A line with the same
 * colour on both sides, such as a grid line or the cap of an error bar, is not a bar's end.
 */
export function snapToBarEnd(
  image: RgbImage,
  pixel: Pixel,
  searchRadius: number,
  orientation: BarOrientation = "vertical",
): Pixel | null {
  const direction = orientation === "vertical" ? DOWN : RIGHT;
  const end = findLocalEdges(image, pixel, direction, searchRadius)
    .filter(isStep)
    .find((edge) =>
      [-MIN_EDGE_LENGTH, MIN_EDGE_LENGTH].some((distance) => {
        const continuation = followEdge(image, edge, direction, distance);
        return continuation !== null && isStep(continuation);
      }),
    );
  return end?.pixel ?? null;
}
