import { useEffect } from "react";

import { usePixelCache } from "@/canvas/hooks/usePixelCache";
import { getCachedPixels, loadPixels } from "@/canvas/pixelCache";
import type { CanvasSnap } from "@/canvas/types";
import { scalePixel } from "@/detection/image/workingSize";
import type { RgbImage } from "@/detection/types";
import type { Pixel } from "@/geometry/types";
import { usePreferences } from "@/preferences/usePreferences";
import type { ProjectImage } from "@/projects/types";

/** Finds a feature in the coordinates of `pixels`, as the functions of `detection/snap` do. */
export type FeatureFinder = (pixels: RgbImage, pixel: Pixel, searchRadius: number) => Pixel | null;

/**
 * Starts decoding `image` and returns the `snap` of an `ImageCanvas`. It finds nothing until the
 * pixels are ready, if they cannot be read, or while the user has snapping turned off.
 */
export function useImageSnap(image: ProjectImage, findFeature: FeatureFinder): CanvasSnap {
  const cache = usePixelCache();
  const { isSnapEnabled } = usePreferences();
  useEffect(() => {
    if (isSnapEnabled) void loadPixels(cache, image);
  }, [cache, image, isSnapEnabled]);

  return (pixel, searchRadius) => {
    const pixels = isSnapEnabled ? getCachedPixels(cache, image) : null;
    if (!pixels) return null;
    const workingRadius = (searchRadius * pixels.width) / image.width;
    const feature = findFeature(pixels, scalePixel(pixel, image, pixels), workingRadius);
    return feature && scalePixel(feature, pixels, image);
  };
}
