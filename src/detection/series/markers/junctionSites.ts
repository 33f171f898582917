/**
 * Finds plus and cross markers that touch lines, error bars or each other. At their centre, four
 * arms of ink leave at right angles, and at least one opposite pair ends at equal distances. Where
 * two curves cross, no arm ends; at the cap of an error bar, one arm is missing.
 */
import type { InkMask } from "@/detection/series/ink/inkMask";
import type { Disc } from "@/detection/series/markers/blobSites";
import { processItems } from "@/detection/series/processItems";
import { getDistance } from "@/geometry/pixels";
import type { Task } from "@/tasks/task";

const MIN_ARM_LENGTH = 3;
/** A line through the marker may cover the other two. */
const MIN_BLANK_CORNERS = 2;

function measureArm(data: Uint8Array, index: number, stride: number, maxLength: number): number {
  let length = 0;
  while (length <= maxLength && data[index + (length + 1) * stride] === 1) length++;
  return length;
}

/** Returns the arm length along the two `strides` at `index`, or 0 if it is not a junction. */
function measureJunction(data: Uint8Array, index: number, strides: number[], maxLength: number) {
  const [first, second] = strides;
  const maxDistance = MIN_ARM_LENGTH;
  if (!data[index + maxDistance * first] || !data[index - maxDistance * first]) return 0;
  if (!data[index + maxDistance * second] || !data[index - maxDistance * second]) return 0;
  const arms = [first, -first, second, -second].map((stride) =>
    measureArm(data, index, stride, maxLength),
  );
  const pairStart = arms[0] + arms[1] <= arms[2] + arms[3] ? 0 : 2;
  const length = (arms[pairStart] + arms[pairStart + 1]) / 2;
  if (length > maxLength || Math.abs(arms[pairStart] - arms[pairStart + 1]) > 1) return 0;
  if (arms.some((arm) => arm < length * 0.7)) return 0;
  return length;
}

/** Counts the blank pixels among those between the arms, `reach` steps along both `strides`. */
function countBlankCorners(
  data: Uint8Array,
  index: number,
  strides: number[],
  maxDistance: number,
) {
  const [first, second] = strides;
  return [first + second, first - second, second - first, -first - second].filter(
    (stride) => !data[index + stride * maxDistance],
  ).length;
}

/** Returns a disc for each junction, whose radius is half the width of the marker. */
export function* findJunctions({ data, width, pixels }: InkMask, maxSize: number): Task<Disc[]> {
  const orientations = [
    { strides: [1, width], cornerRatio: 0.7 },
    { strides: [width + 1, width - 1], cornerRatio: 0.45 },
  ];
  const junctions: Disc[] = [];
  yield* processItems(pixels, 512, (index) => {
    for (let step = 0; step < orientations.length; step++) {
      const { strides, cornerRatio } = orientations[step];
      const length = measureJunction(data, index, strides, maxSize / 2);
      if (length < MIN_ARM_LENGTH) continue;
      if (
        countBlankCorners(data, index, strides, Math.round(length * cornerRatio)) <
        MIN_BLANK_CORNERS
      )
        continue;
      const junction = {
        px: (index % width) + 0.5,
        py: Math.floor(index / width) + 0.5,
        radius: length + 0.5,
      };
      if (junctions.slice(-16).every((other) => getDistance(other, junction) > length))
        junctions.push(junction);
    }
  });
  return junctions;
}
