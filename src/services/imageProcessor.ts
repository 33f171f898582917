import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from "expo-image-manipulator";
import { Platform } from "react-native";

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
  /** Clockwise, in degrees. It is applied after `crop`. */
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

/** Android's resize reads 2 × 2 source pixels for each result, so a larger step drops thin lines. */
function resizeContext(context: ImageManipulatorContext, from: ImageSize, to: ImageSize): void {
  let { width, height } = from;
  while (Platform.OS === "android" && width > 2 * to.width && height > 2 * to.height) {
    width = Math.ceil(width / 2);
    height = Math.ceil(height / 2);
    context.resize({ width, height });
  }
  if (width !== to.width || height !== to.height) {
    context.resize({ width: to.width, height: to.height });
  }
}

function limitSize({ width, height }: ImageSize, maxSide: number): ImageSize {
  const scale = Math.min(maxSide / Math.max(width, height), 1);
  return {
    width: Math.max(Math.round(width * scale), 1),
    height: Math.max(Math.round(height * scale), 1),
  };
}

/** Decodes the image at `uri`, and releases its bitmap once `operation` has settled. */
async function runWithImage<Result>(
  uri: string,
  operation: (context: ImageManipulatorContext, size: ImageSize) => Promise<Result>,
): Promise<Result> {
  const image = await renderContext(ImageManipulator.manipulate(uri));
  try {
    return await operation(ImageManipulator.manipulate(image), image);
  } finally {
    image.release();
  }
}

function renderImage(uri: string, options: RenderOptions): Promise<RenderedImage> {
  return runWithImage(uri, async (context, sourceSize) => {
    const cropRectangle = options.crop && getCropRectangle(sourceSize, options.crop);
    if (cropRectangle) context.crop(cropRectangle);
    const size = cropRectangle ?? sourceSize;
    resizeContext(context, size, limitSize(size, options.maxSide));
    // Rotation copies the bitmap, which for a 48 MP photo is 192 MB until it is resized.
    if (options.rotation) context.rotate(options.rotation);
    const saved = await saveContext(context, options.format);
    return { uri: saved.uri, width: saved.width, height: saved.height };
  });
}

export function createImageProcessor(files: FileStorage): ImageProcessor {
  return {
    renderImage,
    async openStripReader(uri, { width, height }) {
      const image = await runWithImage(uri, (context, sourceSize) => {
        resizeContext(context, sourceSize, { width, height });
        return renderContext(context);
      });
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
