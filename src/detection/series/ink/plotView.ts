/**
 * The plot area as an upright image. In it, grid lines are rows and columns, and every marker of a
 * series has one size and orientation. A margin keeps markers that lie on the frame whole.
 */
import { cropImage, measureCorners, warpImage } from "@/detection/image/rectify";
import type { PixelRectangle, RgbImage } from "@/detection/types";
import {
  applyHomography,
  composeHomographies,
  createRectangleHomography,
  type Homography,
  invertHomography,
} from "@/geometry/homography";
import { measureMisalignment } from "@/geometry/pixels";
import type { Corners } from "@/geometry/types";
import type { Task } from "@/tasks/task";

const MIN_PLOT_SIDE = 24;
const MARGIN_RATIO = 0.02;
/** A plot whose longer side is below this is enlarged, so that markers span enough pixels. */
const SMALL_PLOT_SIDE = 520;
const SMALL_PLOT_SCALE = 2;
/** Corners within this many pixels of an upright rectangle are cropped, which does not blur. */
const UPRIGHT_TOLERANCE = 1.5;

export interface PlotView {
  readonly image: RgbImage;
  /** The plot area within `image`. */
  readonly area: PixelRectangle;
  /** Pixels of `image` per pixel of the source image. */
  readonly scale: number;
  readonly toSource: Homography;
  readonly fromSource: Homography;
}

function isUpright(corners: Corners): boolean {
  const [bottomLeft, , topRight, topLeft] = corners;
  return (
    measureMisalignment(corners) <= UPRIGHT_TOLERANCE &&
    topLeft.px < topRight.px &&
    topLeft.py < bottomLeft.py
  );
}

function cropPlot(source: RgbImage, [, bottomRight, , topLeft]: Corners, margin: number): PlotView {
  const { image, toSource } = cropImage(
    source,
    { px: topLeft.px - margin, py: topLeft.py - margin },
    { px: bottomRight.px + margin, py: bottomRight.py + margin },
  );
  const fromSource = invertHomography(toSource);
  const { px: left, py: top } = applyHomography(fromSource, topLeft);
  const { px: right, py: bottom } = applyHomography(fromSource, bottomRight);
  return { image, area: { left, top, right, bottom }, scale: 1, toSource, fromSource };
}

function containsMargin({ width, height }: RgbImage, corners: Corners, margin: number): boolean {
  return corners.every(
    ({ px, py }) => px >= margin && py >= margin && px <= width - margin && py <= height - margin,
  );
}

/** Returns null if `corners` enclose too small an area to hold data. */
export function* createPlotView(source: RgbImage, corners: Corners): Task<PlotView | null> {
  const size = measureCorners(corners);
  if (!(size.width >= MIN_PLOT_SIDE && size.height >= MIN_PLOT_SIDE)) return null;
  const longerSide = Math.max(size.width, size.height);
  const maxScale = Math.min(1, Math.max(source.width, source.height) / longerSide);
  const scale = longerSide < SMALL_PLOT_SIDE ? SMALL_PLOT_SCALE : maxScale;
  const margin = Math.ceil(Math.max(SMALL_PLOT_SIDE, longerSide * scale) * MARGIN_RATIO);
  if (scale === 1 && isUpright(corners) && containsMargin(source, corners, margin)) {
    return cropPlot(source, corners, margin);
  }

  const width = Math.ceil(size.width * scale);
  const height = Math.ceil(size.height * scale);
  const toSource = composeHomographies(
    [1, 0, -margin, 0, 1, -margin, 0, 0, 1],
    createRectangleHomography(corners, width, height),
  );
  if (!toSource.every(Number.isFinite)) return null;
  return {
    image: yield* warpImage(source, toSource, width + 2 * margin, height + 2 * margin),
    area: { left: margin, top: margin, right: margin + width, bottom: margin + height },
    scale,
    toSource,
    fromSource: invertHomography(toSource),
  };
}
