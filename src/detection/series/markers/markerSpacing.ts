/** The spacing of a series' markers, which shows whether they may really be pieces of a line. */
import { getQuantile } from "@/detection/image/statistics";
import type { MarkerMatch } from "@/detection/series/markers/scoreMatch";
import { getNearestDistance, sampleEvenly } from "@/detection/series/vectors";

const MIN_PIECE_COUNT = 25;
const MAX_SAMPLE_COUNT = 24;
/** Distances between centres, in marker sizes. */
export const MAX_DOT_SPACING = 3.6;
const MAX_TOUCHING_SPACING = 1.3;
/** The largest ratio of the upper to the lower quartile of the spacing of dots. */
const MAX_DOT_SPACING_SPREAD = 1.3;

/** Returns the distances from a sample of `markers` to their nearest neighbours, in marker sizes. */
function measureSpacings(markers: readonly MarkerMatch[]): number[] {
  return sampleEvenly(markers, MAX_SAMPLE_COUNT).map((marker) => {
    const others = markers.filter((other) => other !== marker);
    return getNearestDistance(others, marker) / marker.template.size;
  });
}

/** Tells whether `markers` are many and mostly touch, as matches along a stroke do. */
export function areContiguous(markers: readonly MarkerMatch[]): boolean {
  return (
    markers.length >= MIN_PIECE_COUNT &&
    getQuantile(measureSpacings(markers), 0.5) <= MAX_TOUCHING_SPACING
  );
}

/** Tells whether `markers` are many, close and evenly spaced, as the dots of a line are. */
export function areEvenlyDotted(markers: readonly MarkerMatch[]): boolean {
  if (markers.length < MIN_PIECE_COUNT) return false;
  const spacings = measureSpacings(markers);
  const [narrow, wide] = [getQuantile(spacings, 0.25), getQuantile(spacings, 0.75)];
  return wide <= MAX_DOT_SPACING && wide <= narrow * MAX_DOT_SPACING_SPREAD;
}
