/** Draws text in Inter, a font that the glyph reader was not trained on. */
import type { Color } from "@/detection/image/color";
import type { RgbImage } from "@/detection/types";
import type { Pixel } from "@/geometry/types";

import { readOutlineFont } from "../../../scripts/glyphs/outlineFont";
import {
  layOutText,
  measureContours,
  PLAIN_TEXT_STYLE,
  rasterizeContours,
  transformContours,
} from "../../../scripts/glyphs/renderText";

const FONT = readOutlineFont(
  require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
);

export interface TextOptions {
  readonly digitHeight: number;
  readonly color: Color;
  /** The point of the text's bounding box that is at the anchor, from (0, 0) to (1, 1). */
  readonly alignment: readonly [number, number];
  /** Turns the text to read upwards. */
  readonly isRotated?: boolean;
}

export function drawText(image: RgbImage, text: string, anchor: Pixel, options: TextOptions): void {
  const { digitHeight, color, alignment, isRotated } = options;
  const contours = transformContours(layOutText(FONT, text, PLAIN_TEXT_STYLE), ({ px, py }) =>
    isRotated
      ? { px: py * digitHeight, py: -px * digitHeight }
      : { px: px * digitHeight, py: py * digitHeight },
  );
  if (contours.length === 0) return;
  const { left, top, right, bottom } = measureContours(contours);
  const textLeft = anchor.px - alignment[0] * (right - left);
  const textTop = anchor.py - alignment[1] * (bottom - top);
  const [firstColumn, firstRow] = [Math.floor(textLeft) - 1, Math.floor(textTop) - 1];
  const coverage = rasterizeContours(
    transformContours(contours, ({ px, py }) => ({
      px: px - left + textLeft - firstColumn,
      py: py - top + textTop - firstRow,
    })),
    Math.ceil(right - left) + 4,
    Math.ceil(bottom - top) + 4,
  );
  coverage.data.forEach((opacity, index) => {
    const column = firstColumn + (index % coverage.width);
    const row = firstRow + Math.floor(index / coverage.width);
    color.forEach((level, channel) => {
      const offset = (row * image.width + column) * 3 + channel;
      image.data[offset] += (level - image.data[offset]) * opacity + 0.5;
    });
  });
}
