import type { ImageDraft, ImageSelection } from "@/import/importStore";
import { deleteImageFiles, getImagePath, saveThumbnail } from "@/projects/storage/imageFiles";
import type { ProjectImage } from "@/projects/types";
import type { RenderOptions } from "@/services/imageProcessor";
import type { Services } from "@/services/services";

const MAX_IMAGE_SIDE = 4096;

export type ImageAdjustments = Pick<RenderOptions, "rotation" | "crop">;

/** Names that a camera or a picker generates, which tell the user nothing. */
const GENERATED_NAME_PATTERN =
  /^(img|image|pxl|dsc|photo|screenshot)?[\d\W_]*$|^[\da-f-]{16,}$|^screenshot[\W_]/i;

/** A photo stays JPEG. Any other source may be transparent, which JPEG turns black on Android. */
export function chooseImageFormat({ mimeType, uri }: ImageSelection): ProjectImage["format"] {
  return /(jpe?g|hei[cf])$/i.test(mimeType ?? uri) ? "jpeg" : "png";
}

export function suggestProjectName(fileName: string | null, time: number): string {
  const baseName = (fileName ?? "").replace(/\.[^.]*$/, "").trim();
  if (!GENERATED_NAME_PATTERN.test(baseName)) return baseName;
  return `Chart, ${new Date(time).toLocaleDateString(undefined, { day: "numeric", month: "short" })}`;
}

/** Stores an upright copy of at most `MAX_IMAGE_SIDE` pixels, without metadata, and its thumbnail. */
export async function storeSelectedImage(
  services: Services,
  selection: ImageSelection,
  adjustments: ImageAdjustments = {},
): Promise<ImageDraft> {
  const format = chooseImageFormat(selection);
  const { uri, width, height } = await services.images.renderImage(selection.uri, {
    ...adjustments,
    maxSide: MAX_IMAGE_SIDE,
    format,
  });
  const image: ProjectImage = { id: services.generateId(), format, width, height };
  try {
    await services.files.moveTemporaryFile(uri, getImagePath(image));
    await saveThumbnail(services, image);
  } catch (error) {
    deleteImageFiles(services.files, image);
    throw error;
  }
  const name = suggestProjectName(selection.fileName, services.getTime());
  return { name, source: selection.source, image };
}
