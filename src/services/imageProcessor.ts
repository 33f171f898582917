import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from "expo-image-manipulator";

import type { FileStorage } from "@/services/fileStorage";

export interface ImageSize {
  readonly width: number;
  readonly height: number;
}

/** The edges of a rectangle as fractions of an image's width and height. */
export interface CropFractions {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export interface RenderOptions {
  /** Clockwise, in degrees. It is applied before `crop`. */
  readonly rotation?: number;
  readonly crop?: CropFractions;
  /** A larger image is scaled down to this longest side; a smaller one is never enlarged. */
  readonly maxSide: number;
  readonly format: "png" | "jpeg";
}

export interface RenderedImage extends ImageSize {
  /** A temporary file, which the caller moves or deletes. */
  readonly uri: string;
}

export interface ImageStripReader {
  /** Returns the PNG bytes of `rowCount` full-width rows, starting at row `top`. */
  readStrip(top: number, rowCount: number): Promise<Uint8Array>;
  release(): void;
}

export interface ImageProcessor {
  /** Encodes the image anew, which applies its EXIF orientation and drops all its metadata. */
  renderImage(uri: string, options: RenderOptions): Promise<RenderedImage>;
  /** Decodes the image once, at `size`, for reading in strips. */
  openStripReader(uri: string, size: ImageSize): Promise<ImageStripReader>;
}

const JPEG_QUALITY = 0.95;

async function renderContext(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function saveContext(context: ImageManipulatorContext, format: RenderOptions["format"]) {
  const image = await renderContext(context);
  try {
    return await image.saveAsync(
      format === "png"
        ? { format: SaveFormat.PNG }
        : { format: SaveFormat.JPEG, compress: JPEG_QUALITY },
    );
  } finally {
    image.release();
  }
}

function getCropRectangle({ width, height }: ImageSize, crop: CropFractions) {
  const originX = Math.min(Math.round(crop.left * width), width - 1);
  const originY = Math.min(Math.round(crop.top * height), height - 1);
  return {
    originX,
    originY,
    width: Math.max(Math.round(crop.right * width) - originX, 1),
    height: Math.max(Math.round(crop.bottom * height) - originY, 1),
  };
}

async function renderImage(uri: string, options: RenderOptions): Promise<RenderedImage> {
  const sourceContext = ImageManipulator.manipulate(uri);
  if (options.rotation) sourceContext.rotate(options.rotation);
  const uprightImage = await renderContext(sourceContext);
  try {
    const context = ImageManipulator.manipulate(uprightImage);
    const cropRectangle = options.crop && getCropRectangle(uprightImage, options.crop);
    if (cropRectangle) context.crop(cropRectangle);
    const { width, height } = cropRectangle ?? uprightImage;
    const scale = options.maxSide / Math.max(width, height);
    if (scale < 1) {
      context.resize({
        width: Math.max(Math.round(width * scale), 1),
        height: Math.max(Math.round(height * scale), 1),
      });
    }
    const saved = await saveContext(context, options.format);
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    uprightImage.release();
  }
}

export function createImageProcessor(files: FileStorage): ImageProcessor {
  return {
    renderImage,
    async openStripReader(uri, { width, height }) {
      const image = await renderContext(ImageManipulator.manipulate(uri).resize({ width, height }));
      return {
        async readStrip(top, rowCount) {
          const rectangle = { originX: 0, originY: top, width, height: rowCount };
          const strip = await saveContext(
            ImageManipulator.manipulate(image).crop(rectangle),
            "png",
          );
          try {
            return await files.readTemporaryFile(strip.uri);
          } finally {
            files.deleteTemporaryFile(strip.uri);
          }
        },
        release: () => image.release(),
      };
    },
  };
}
