import type { Size } from "@/canvas/types";
import type { PixelRectangle } from "@/detection/types";
import { createPieProjection, FULL_TURN, getPiePixel } from "@/geometry/pieProjection";
import type { Calibration, Pixel } from "@/geometry/types";

/** Leaves room for tick labels and slice names, as a fraction of the chart's size. */
const MARGIN_FRACTION = 0.15;
const RIM_SAMPLE_COUNT = 16;

function listOutlinePixels(calibration: Calibration): readonly Pixel[] | null {
  if (calibration.kind !== "pie") return calibration.corners;
  const projection = createPieProjection(calibration);
  return Array.from({ length: RIM_SAMPLE_COUNT }, (_, index) =>
    getPiePixel(projection, (index / RIM_SAMPLE_COUNT) * FULL_TURN),
  );
}

function getPaddedRange(positions: number[], limit: number): [number, number] {
  positions.sort((first, second) => first - second);
  const [min, max] = [positions[0], positions[positions.length - 1]];
  const margin = MARGIN_FRACTION * (max - min);
  return [Math.max(0, min - margin), Math.min(limit, max + margin)];
}

/**
 * Returns the part of the image that the chart takes up, which in a photo is often under half.
 * Returns undefined if `calibration` has neither corners nor a pie's rim to tell.
 */
export function getChartArea(
  calibration: Calibration | null,
  imageSize: Size,
): PixelRectangle | undefined {
  const pixels = calibration && listOutlinePixels(calibration);
  if (!pixels) return undefined;
  const [left, right] = getPaddedRange(
    pixels.map(({ px }) => px),
    imageSize.width,
  );
  const [top, bottom] = getPaddedRange(
    pixels.map(({ py }) => py),
    imageSize.height,
  );
  return left < right && top < bottom ? { left, top, right, bottom } : undefined;
}
