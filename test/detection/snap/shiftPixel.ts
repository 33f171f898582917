import type { Pixel } from "@/geometry/types";

export function shiftPixel({ px, py }: Pixel, offsetX: number, offsetY: number): Pixel {
  return { px: px + offsetX, py: py + offsetY };
}
