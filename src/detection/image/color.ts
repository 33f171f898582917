import { getMedian } from "@/detection/image/statistics";

/** Red, green and blue, each from 0 to 255. */
export type Color = readonly [number, number, number];

/** Returns the largest difference between `first` and `second` in any channel. */
export function getColorDistance(first: Color, second: Color): number {
  return Math.max(
    Math.abs(first[0] - second[0]),
    Math.abs(first[1] - second[1]),
    Math.abs(first[2] - second[2]),
  );
}

/** Returns the median of each channel. `colors` must not be empty. */
export function getMedianColor(colors: readonly Color[]): Color {
  const getChannelMedian = (channel: number) => getMedian(colors.map((color) => color[channel]));
  return [getChannelMedian(0), getChannelMedian(1), getChannelMedian(2)];
}

/** Returns `color` as `#RRGGBB`. */
export function formatColor(color: Color): string {
  const digits = color.map((value) =>
    Math.max(0, Math.min(255, Math.round(value)))
      .toString(16)
      .padStart(2, "0"),
  );
  return `#${digits.join("").toUpperCase()}`;
}
