import type { PixelCache } from "@/canvas/pixelCache";
import { createRequiredContext } from "@/services/createRequiredContext";

export const [PixelCacheContext, usePixelCache] =
  createRequiredContext<PixelCache>("PixelCacheContext");
