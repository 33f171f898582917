/** The position and zoom of the image on the screen. Every function also runs on the UI thread. */
import type { Size } from "@/canvas/types";
import type { PixelRectangle } from "@/detection/types";
import type { Pixel } from "@/geometry/types";

/** Points per image pixel at which single pixels are easy to tell apart. */
const MAX_SCALE = 16;
const MIN_FITTED_SCALE_FRACTION = 0.6;
/** Keeps a revealed pixel, with its handle and label, clear of the controls. In points. */
const REVEAL_MARGIN = 44;

/** The image's top-left corner is at (`x`, `y`), and one pixel is `scale` points wide. */
export type Viewport = { scale: number; x: number; y: number };

export interface ScreenPoint {
  readonly x: number;
  readonly y: number;
}

/** The size of the image, and the area of the canvas that no control covers. */
export interface CanvasFrame extends Size {
  readonly left: number;
  readonly top: number;
  readonly imageWidth: number;
  readonly imageHeight: number;
}

export function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function convertToScreen({ scale, x, y }: Viewport, { px, py }: Pixel): ScreenPoint {
  "worklet";
  return { x: x + px * scale, y: y + py * scale };
}

export function convertToPixel({ scale, x, y }: Viewport, point: ScreenPoint): Pixel {
  "worklet";
  return { px: (point.x - x) / scale, py: (point.y - y) / scale };
}

export function getFrameCentre(frame: CanvasFrame): ScreenPoint {
  "worklet";
  return { x: frame.left + frame.width / 2, y: frame.top + frame.height / 2 };
}

/** Returns the viewport that fills the frame with `area`, by default the whole image. */
export function fitViewport(frame: CanvasFrame, area?: PixelRectangle): Viewport {
  "worklet";
  const { left, top, right, bottom } = area ?? {
    left: 0,
    top: 0,
    right: frame.imageWidth,
    bottom: frame.imageHeight,
  };
  const scale = Math.min(frame.width / (right - left), frame.height / (bottom - top));
  const centre = getFrameCentre(frame);
  return {
    scale,
    x: centre.x - ((left + right) * scale) / 2,
    y: centre.y - ((top + bottom) * scale) / 2,
  };
}

/** Any pixel can reach the centre of the frame, and the image never leaves that centre. */
export function panViewport(
  { scale, x, y }: Viewport,
  frame: CanvasFrame,
  deltaX: number,
  deltaY: number,
): Viewport {
  "worklet";
  const centre = getFrameCentre(frame);
  return {
    scale,
    x: clamp(x + deltaX, centre.x - frame.imageWidth * scale, centre.x),
    y: clamp(y + deltaY, centre.y - frame.imageHeight * scale, centre.y),
  };
}

/** Keeps the pixel under `focus` where it is. */
export function zoomViewport(
  viewport: Viewport,
  frame: CanvasFrame,
  factor: number,
  focus: ScreenPoint,
): Viewport {
  "worklet";
  const fittedScale = fitViewport(frame).scale;
  const scale = clamp(
    viewport.scale * factor,
    Math.min(viewport.scale, fittedScale * MIN_FITTED_SCALE_FRACTION),
    Math.max(MAX_SCALE, fittedScale),
  );
  const { px, py } = convertToPixel(viewport, focus);
  return panViewport({ scale, x: focus.x - px * scale, y: focus.y - py * scale }, frame, 0, 0);
}

/** Returns `viewport` itself if `pixel` is inside the frame already. */
export function revealInViewport(viewport: Viewport, frame: CanvasFrame, pixel: Pixel): Viewport {
  "worklet";
  const { x, y } = convertToScreen(viewport, pixel);
  const right = frame.left + frame.width;
  const bottom = frame.top + frame.height;
  if (x >= frame.left && x <= right && y >= frame.top && y <= bottom) return viewport;
  const margin = Math.min(REVEAL_MARGIN, frame.width / 2, frame.height / 2);
  return panViewport(
    viewport,
    frame,
    clamp(x, frame.left + margin, right - margin) - x,
    clamp(y, frame.top + margin, bottom - margin) - y,
  );
}
