import { randomUUID } from "node:crypto";

import { decode, encode } from "fast-png";

import type { ImageProcessor } from "@/services/imageProcessor";

import type { MemoryFileStorage } from "./memoryFileStorage";

export function createBlankPng(width: number, height: number): Uint8Array {
  return encode({ width, height, channels: 1, data: new Uint8Array(width * height).fill(255) });
}

/** Reads PNG files only, and copies them without rotating, cropping or resizing. */
export function createFakeImageProcessor(files: MemoryFileStorage): ImageProcessor {
  return {
    async renderImage(uri) {
      const bytes = await files.readTemporaryFile(uri);
      const { width, height } = decode(bytes);
      const outputUri = `file:///cache/${randomUUID()}.png`;
      files.bytesByUri.set(outputUri, bytes);
      return { uri: outputUri, width, height };
    },
    async openStripReader(uri) {
      const { width, channels, data } = decode(await files.readTemporaryFile(uri));
      const rowLength = width * channels;
      return {
        readStrip: async (top, rowCount) =>
          encode({
            width,
            height: rowCount,
            channels,
            data: data.slice(top * rowLength, (top + rowCount) * rowLength),
          }),
        release() {},
      };
    },
  };
}
