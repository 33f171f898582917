import { getMedian } from "@/detection/image/statistics";

/** Red, green and blue, each from 0 to 255. */
export type Color = readonly [number, number, number];

/** Returns the largest difference between `first` and `second` in any channel. */
export function getColorDistance(first: Color, second: Color): number {
  // Without a JIT, comparisons are several times as fast as calls of `Math.abs` and `Math.max`.
  const red = first[0] > second[0] ? first[0] - second[0] : second[0] - first[0];
  const green = first[1] > second[1] ? first[1] - second[1] : second[1] - first[1];
  const blue = first[2] > second[2] ? first[2] - second[2] : second[2] - first[2];
  const larger = red > green ? red : green;
  return larger > blue ? larger : blue;
}

function getMedianOfThree(first: number, second: number, third: number): number {
  const low = first < second ? first : second;
  const high = first < second ? second : first;
  return third < low ? low : third > high ? high : third;
}

/** Returns the median of each channel. `colors` must not be empty. */
export function getMedianColor(colors: readonly Color[]): Color {
  if (colors.length === 3) {
    const first = colors[0];
    const second = colors[1];
    const third = colors[2];
    return [
      getMedianOfThree(first[0], second[0], third[0]),
      getMedianOfThree(first[1], second[1], third[1]),
      getMedianOfThree(first[2], second[2], third[2]),
    ];
  }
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
