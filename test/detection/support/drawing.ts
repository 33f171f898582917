/** Anti-aliased drawing on an `RgbImage`, in the continuous coordinates that detection uses. */
import type { Color } from "@/detection/image/color";
import type { PixelRectangle, RgbImage } from "@/detection/types";
import type { Pixel } from "@/geometry/types";

export const WHITE: Color = [255, 255, 255];
export const BLACK: Color = [0, 0, 0];
export const RED: Color = [200, 40, 50];
export const GREEN: Color = [50, 150, 70];
export const BLUE: Color = [40, 100, 190];
export const LIGHT_GRAY: Color = [215, 215, 215];

const SUBSAMPLE_OFFSETS = [0.125, 0.375, 0.625, 0.875];

export function createImage(width: number, height: number, color: Color = WHITE): RgbImage {
  const data = new Uint8Array(width * height * 3);
  for (let offset = 0; offset < data.length; offset++) data[offset] = color[offset % 3];
  return { width, height, data };
}

/** Paints the part of `bounds` for which `isInside` holds, with 4 × 4 samples a pixel. */
export function fillShape(
  image: RgbImage,
  bounds: PixelRectangle,
  isInside: (px: number, py: number) => boolean,
  color: Color,
): void {
  const startColumn = Math.max(0, Math.floor(bounds.left));
  const endColumn = Math.min(image.width, Math.ceil(bounds.right));
  const endRow = Math.min(image.height, Math.ceil(bounds.bottom));
  for (let row = Math.max(0, Math.floor(bounds.top)); row < endRow; row++) {
    for (let column = startColumn; column < endColumn; column++) {
      let coverage = 0;
      for (let sample = 0; sample < 16; sample++) {
        const px = column + SUBSAMPLE_OFFSETS[sample & 3];
        if (isInside(px, row + SUBSAMPLE_OFFSETS[sample >> 2])) coverage += 1 / 16;
      }
      for (let channel = 0; channel < 3 && coverage > 0; channel++) {
        const offset = (row * image.width + column) * 3 + channel;
        image.data[offset] += (color[channel] - image.data[offset]) * coverage + 0.5;
      }
    }
  }
}

function getBounds(points: readonly Pixel[], margin: number): PixelRectangle {
  return {
    left: Math.min(...points.map(({ px }) => px)) - margin,
    top: Math.min(...points.map(({ py }) => py)) - margin,
    right: Math.max(...points.map(({ px }) => px)) + margin,
    bottom: Math.max(...points.map(({ py }) => py)) + margin,
  };
}

export function fillRectangle(image: RgbImage, rectangle: PixelRectangle, color: Color): void {
  const { left, top, right, bottom } = rectangle;
  const isInside = (px: number, py: number) => px >= left && px < right && py >= top && py < bottom;
  fillShape(image, rectangle, isInside, color);
}

/** Paints a disc, or a ring if `innerRadius` is positive. */
export function fillCircle(
  image: RgbImage,
  centre: Pixel,
  radius: number,
  color: Color,
  innerRadius = 0,
): void {
  const isInside = (px: number, py: number) => {
    const squaredDistance = (px - centre.px) ** 2 + (py - centre.py) ** 2;
    return squaredDistance <= radius ** 2 && squaredDistance >= innerRadius ** 2;
  };
  fillShape(image, getBounds([centre], radius), isInside, color);
}

export function fillPolygon(image: RgbImage, vertices: readonly Pixel[], color: Color): void {
  const isInside = (px: number, py: number) => {
    let crossingCount = 0;
    for (let index = 0; index < vertices.length; index++) {
      const start = vertices[index];
      const end = vertices[(index + 1) % vertices.length];
      if (start.py > py === end.py > py) continue;
      const fraction = (py - start.py) / (end.py - start.py);
      if (px < start.px + fraction * (end.px - start.px)) crossingCount++;
    }
    return crossingCount % 2 === 1;
  };
  fillShape(image, getBounds(vertices, 0), isInside, color);
}

/** Strokes the segments between consecutive `points`, with round joins and caps. */
export function drawPolyline(
  image: RgbImage,
  points: readonly Pixel[],
  strokeWidth: number,
  color: Color,
): void {
  points.slice(1).forEach((end, index) => {
    const start = points[index];
    const deltaX = end.px - start.px;
    const deltaY = end.py - start.py;
    const squaredLength = deltaX ** 2 + deltaY ** 2 || 1;
    const isInside = (px: number, py: number) => {
      const projection = ((px - start.px) * deltaX + (py - start.py) * deltaY) / squaredLength;
      const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
      const offsetX = px - start.px - fraction * deltaX;
      const offsetY = py - start.py - fraction * deltaY;
      return offsetX ** 2 + offsetY ** 2 <= (strokeWidth / 2) ** 2;
    };
    fillShape(image, getBounds([start, end], strokeWidth / 2), isInside, color);
  });
}
