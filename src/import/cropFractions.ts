import type { CropFractions } from "@/services/imageProcessor";

export const FULL_CROP: CropFractions = { left: 0, top: 0, right: 1, bottom: 1 };

const MIN_CROP_FRACTION = 0.08;

export interface CropCorner {
  readonly horizontalEdge: "left" | "right";
  readonly verticalEdge: "top" | "bottom";
}

function clampEdge(value: number, oppositeValue: number, isStartEdge: boolean): number {
  "worklet";
  return isStartEdge
    ? Math.max(0, Math.min(value, oppositeValue - MIN_CROP_FRACTION))
    : Math.min(1, Math.max(value, oppositeValue + MIN_CROP_FRACTION));
}

/** Moves one corner by the given fractions, keeping it inside the image and off the other edges. */
export function moveCropCorner(
  crop: CropFractions,
  { horizontalEdge, verticalEdge }: CropCorner,
  deltaX: number,
  deltaY: number,
): CropFractions {
  "worklet";
  const isLeft = horizontalEdge === "left";
  const isTop = verticalEdge === "top";
  return {
    ...crop,
    [horizontalEdge]: clampEdge(
      crop[horizontalEdge] + deltaX,
      isLeft ? crop.right : crop.left,
      isLeft,
    ),
    [verticalEdge]: clampEdge(crop[verticalEdge] + deltaY, isTop ? crop.bottom : crop.top, isTop),
  };
}

/** Returns the same area of the image after a quarter turn clockwise. */
export function rotateCrop({ left, top, right, bottom }: CropFractions): CropFractions {
  return { left: 1 - bottom, top: left, right: 1 - top, bottom: right };
}

/** Returns the area that `crop` covered before the image turned clockwise by `rotation` degrees. */
export function unrotateCrop(crop: CropFractions, rotation: number): CropFractions {
  return rotation % 360 === 0 ? crop : unrotateCrop(rotateCrop(crop), rotation + 90);
}
