/** Holds the decoded pixels of the most recently used image, at the working size of detection. */
import { proxy, ref } from "valtio/vanilla";

import { createRgbImage, decodeStrip } from "@/detection/image/decodeStrip";
import { getWorkingSize, planStrips } from "@/detection/image/workingSize";
import type { RgbImage } from "@/detection/types";
import { getImagePath } from "@/projects/storage/imageFiles";
import type { ProjectImage } from "@/projects/types";
import type { Services } from "@/services/services";
import { runTask } from "@/tasks/runTask";

export interface PixelCache {
  readonly services: Pick<Services, "files" | "images">;
  /** `progress` is the decoded fraction of the image; `pixels` is null until it reaches 1. */
  readonly state: {
    imageId: string | null;
    pixels: RgbImage | null;
    progress: number;
    isLoading: boolean;
  };
  load: { readonly promise: Promise<RgbImage>; readonly controller: AbortController } | null;
}

export function createPixelCache(services: PixelCache["services"]): PixelCache {
  const state = proxy({ imageId: null, pixels: null, progress: 0, isLoading: false });
  return { services, state, load: null };
}

async function decodeImage(cache: PixelCache, image: ProjectImage, signal: AbortSignal) {
  const { files, images } = cache.services;
  const size = getWorkingSize(image);
  const reader = await images.openStripReader(files.getUri(getImagePath(image)), size);
  try {
    const pixels = createRgbImage(size);
    for (const strip of planStrips(size)) {
      const pngBytes = await reader.readStrip(strip.originY, strip.height);
      await runTask(decodeStrip(pngBytes, strip, pixels), { signal });
      cache.state.progress = (strip.originY + strip.height) / size.height;
    }
    return pixels;
  } finally {
    reader.release();
  }
}

/**
 * Returns the pixels of a stored `image`, decoding it only if the cache holds another. A request
 * for another image rejects the pending one with `TaskCancelledError`. A failure is not cached.
 */
export function loadPixels(cache: PixelCache, image: ProjectImage): Promise<RgbImage> {
  const { state } = cache;
  if (cache.load && state.imageId === image.id) return cache.load.promise;
  cache.load?.controller.abort();
  Object.assign(state, { imageId: image.id, pixels: null, progress: 0, isLoading: true });
  const controller = new AbortController();
  const promise = decodeImage(cache, image, controller.signal);
  cache.load = { promise, controller };
  promise.then(
    (pixels) => {
      if (controller.signal.aborted) return;
      Object.assign(state, { pixels: ref(pixels), isLoading: false });
    },
    () => {
      if (controller.signal.aborted) return;
      cache.load = null;
      state.isLoading = false;
    },
  );
  return promise;
}

export function getCachedPixels({ state }: PixelCache, image: ProjectImage): RgbImage | null {
  return state.imageId === image.id ? state.pixels : null;
}
