/** Initial values for a sum of peaks, from the most prominent peaks of the data. */
import type { ModelDefinition } from "@/fitting/models/types";

/** A Gaussian's FWHM over its standard deviation, which is near enough for a Lorentzian too. */
const FWHM_PER_WIDTH = 2.355;
/** The offset and the width of each half of a blended peak, relative to its width. */
const SPLIT_FACTOR = 0.7;

export const TWO_PEAKS = [
  ["m", "w"],
  ["n", "v"],
];
export const THREE_PEAKS = [...TWO_PEAKS, ["r", "s"]];

interface Peak {
  centre: number;
  width: number;
  strength: number;
}

/** Walks from `start` while y stays from `floor` to y[`start`]. Returns the end and the lowest y. */
function findDescentEnd(y: Float64Array, start: number, direction: 1 | -1, floor: number) {
  let index = start;
  let lowest = y[start];
  while (y[index] >= floor && y[index + direction] <= y[start]) {
    index += direction;
    lowest = Math.min(lowest, y[index]);
  }
  return { index, lowest };
}

/** Returns the local maxima by prominence, weighted towards wide ones since noise is narrow. */
function findPeaks(x: Float64Array, y: Float64Array): Peak[] {
  const peaks: Peak[] = [];
  for (let index = 1; index < y.length - 1; index++) {
    if (!(y[index] > y[index - 1] && y[index] >= y[index + 1])) continue;
    const base = Math.max(
      findDescentEnd(y, index, -1, -Infinity).lowest,
      findDescentEnd(y, index, 1, -Infinity).lowest,
    );
    const halfLevel = (base + y[index]) / 2;
    const left = findDescentEnd(y, index, -1, halfLevel).index;
    const right = findDescentEnd(y, index, 1, halfLevel).index;
    const fwhm =
      (x[right] + x[Math.max(right - 1, index)] - x[left] - x[Math.min(left + 1, index)]) / 2;
    const centre = (x[left] + 2 * x[index] + x[right]) / 4;
    peaks.push({
      centre,
      width: fwhm / FWHM_PER_WIDTH,
      strength: (y[index] - base) * Math.sqrt(fwhm),
    });
  }
  return peaks.sort((first, second) => second.strength - first.strength);
}

function splitPeak(peak: Peak): Peak[] {
  const width = SPLIT_FACTOR * peak.width;
  return [-width, width].map((offset) => ({ ...peak, centre: peak.centre + offset, width }));
}

/** `terms` are pairs of a centre's and a width's symbol. Also tries dips, and blended peaks. */
export function guessPeaks(terms: string[][]): NonNullable<ModelDefinition["guess"]> {
  return ({ x, y }) =>
    [y, y.map((value) => -value)].flatMap((heights) => {
      const peaks = findPeaks(x, heights);
      const leading = peaks.slice(0, terms.length - 1);
      const blends = leading.map((blended) =>
        leading.flatMap((peak) => (peak === blended ? splitPeak(peak) : [peak])),
      );
      return [peaks, ...blends]
        .filter((selection) => selection.length >= terms.length)
        .map((selection) =>
          Object.fromEntries(
            terms.flatMap(([centre, width], index) => [
              [centre, selection[index].centre],
              [width, selection[index].width],
            ]),
          ),
        );
    });
}
