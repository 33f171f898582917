import type { ChartCurve } from "@/charts/types";
import { getSeriesColor, type Theme } from "@/ui/theme";

const DASH_PATTERNS = [undefined, "7 5", "0.1 5", "10 5 0.1 5", "14 7"];
/** Indices of the theme's series colours, the most distinct first. */
const CURVE_COLOR_INDICES = [1, 3, 2, 4, 5, 0, 6, 7];
const STALE_OPACITY = 0.45;

/** Returns the colour of the curve at `curveIndex`, which differs from that of its points. */
export function getCurveColorIndex(seriesColorIndex: number, curveIndex: number): number {
  const colorIndices = CURVE_COLOR_INDICES.filter(
    (colorIndex) => colorIndex !== seriesColorIndex % CURVE_COLOR_INDICES.length,
  );
  return colorIndices[curveIndex % colorIndices.length];
}

/** Returns the SVG props of a curve's path. */
export function getCurveStroke(theme: Theme, { colorIndex, dashIndex, isStale }: ChartCurve) {
  return {
    fill: "none",
    stroke: getSeriesColor(theme, colorIndex),
    strokeWidth: 2.2,
    strokeDasharray: DASH_PATTERNS[dashIndex % DASH_PATTERNS.length],
    strokeOpacity: isStale ? STALE_OPACITY : 1,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  } as const;
}
