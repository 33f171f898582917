import type { DetectionOptions, PixelRectangle } from "@/detection/types";
import type { Pixel } from "@/geometry/types";

/** Returns the factor for contrast thresholds: 2 at sensitivity 0, 1 at 0.5 and 0.5 at 1. */
export function getThresholdFactor({ sensitivity = 0.5 }: DetectionOptions): number {
  return 2 ** (1 - 2 * sensitivity);
}

export function isInRectangle(
  { px, py }: Pixel,
  rectangle: PixelRectangle | null | undefined,
): boolean {
  if (!rectangle) return false;
  return (
    px >= rectangle.left && px <= rectangle.right && py >= rectangle.top && py <= rectangle.bottom
  );
}
