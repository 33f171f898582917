import type { ProjectImage } from "@/projects/types";
import type { Services } from "@/services/services";

const IMAGE_DIRECTORY = "images";
const THUMBNAIL_SIDE = 256;

type ImageKey = Pick<ProjectImage, "id" | "format">;

export function getImagePath({ id, format }: ImageKey): string {
  return `${IMAGE_DIRECTORY}/${id}.${format}`;
}

export function getThumbnailPath({ id, format }: ImageKey): string {
  return `${IMAGE_DIRECTORY}/${id}.thumbnail.${format}`;
}

/** Renders and stores the thumbnail of an image that is already at `getImagePath(image)`. */
export async function saveThumbnail(
  { files, images }: Pick<Services, "files" | "images">,
  image: ImageKey,
): Promise<void> {
  const thumbnail = await images.renderImage(files.getUri(getImagePath(image)), {
    maxSide: THUMBNAIL_SIDE,
    format: image.format,
  });
  await files.moveTemporaryFile(thumbnail.uri, getThumbnailPath(image));
}

export function deleteImageFiles(files: Services["files"], image: ImageKey): void {
  files.deleteFile(getImagePath(image));
  files.deleteFile(getThumbnailPath(image));
}

/** Deletes the files that an interrupted import or deletion left without a project. */
export function deleteOrphanedImages(
  files: Services["files"],
  usedImageIds: ReadonlySet<string | null>,
): void {
  for (const fileName of files.listFileNames(IMAGE_DIRECTORY)) {
    const [imageId] = fileName.split(".");
    if (!usedImageIds.has(imageId)) files.deleteFile(`${IMAGE_DIRECTORY}/${fileName}`);
  }
}
