import { createPixelCache, getCachedPixels, loadPixels } from "@/canvas/pixelCache";
import { getImagePath } from "@/projects/storage/imageFiles";
import type { ProjectImage } from "@/projects/types";
import { TaskCancelledError } from "@/tasks/runTask";

import { createBlankPng, createFakeImageProcessor } from "../fakes/fakeImageProcessor";
import { createMemoryFileStorage } from "../fakes/memoryFileStorage";

const image: ProjectImage = { id: "first", format: "png", width: 300, height: 250 };
const otherImage: ProjectImage = { ...image, id: "second" };

async function createCache(storedImages = [image, otherImage]) {
  const files = createMemoryFileStorage();
  const storeImage = (stored: ProjectImage) =>
    files.writeFile(getImagePath(stored), createBlankPng(stored.width, stored.height));
  for (const stored of storedImages) await storeImage(stored);
  return {
    cache: createPixelCache({ files, images: createFakeImageProcessor(files) }),
    storeImage,
  };
}

describe("loadPixels", () => {
  it("fills every row from the strips", async () => {
    const { cache } = await createCache();

    const { data } = await loadPixels(cache, image);

    expect(data.indexOf(0)).toBe(-1);
  });

  it("decodes an image once", async () => {
    const { cache } = await createCache();

    const pixels = await loadPixels(cache, image);

    expect(await loadPixels(cache, { ...image })).toBe(pixels);
  });

  it("holds one image at a time", async () => {
    const { cache } = await createCache();
    await loadPixels(cache, image);

    await loadPixels(cache, otherImage);

    expect(getCachedPixels(cache, image)).toBeNull();
  });

  it("cancels the decoding of an image that is no longer needed", async () => {
    const { cache } = await createCache();
    const firstLoad = loadPixels(cache, image);

    await loadPixels(cache, otherImage);

    await expect(firstLoad).rejects.toThrow(TaskCancelledError);
  });

  it("tries again after a failure", async () => {
    const { cache, storeImage } = await createCache([]);
    await expect(loadPixels(cache, image)).rejects.toThrow();
    await storeImage(image);

    await expect(loadPixels(cache, image)).resolves.toMatchObject({ width: 300, height: 250 });
  });
});
