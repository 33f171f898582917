/**
 * Finds the lines that leave a marker: error bars, a connecting line or a fit. Each is a direction in
 * which ink continues from the marker to well beyond it. A model must not grow to explain their ink.
 */
import { sampleGray } from "@/detection/image/sampling";
import type { InkMap } from "@/detection/series/ink/inkMap";
import type { MarkerSite } from "@/detection/series/markers/markerSites";
import { movePixel } from "@/detection/series/vectors";

const DIRECTION_COUNT = 72;
const ANGLE_STEP = (2 * Math.PI) / DIRECTION_COUNT;
const MIN_STRENGTH_RATIO = 0.2;
/** How far a line reaches, in radii of the site. The apex of a triangle is 2.24 inradii away. */
const SEARCH_RADIUS = { blob: 2.4, other: 1.5 };
/** Added to the reach and to a line's half-width, for blur. */
const BLUR_MARGIN = 2;

function isInkedDirection(
  ink: InkMap,
  site: MarkerSite,
  heading: number,
  maxDistance: number,
): boolean {
  for (let distance = maxDistance; distance > site.radius; distance -= 2) {
    const { px, py } = movePixel(site, heading, distance);
    if (sampleGray(ink, px, py) < site.peakStrength * MIN_STRENGTH_RATIO) return false;
  }
  return true;
}

/** Returns a function that tells whether a position is on a line that is attached to `site`. */
export function findAttachedLines(
  ink: InkMap,
  site: MarkerSite,
): (px: number, py: number) => boolean {
  const maxDistance =
    site.radius * (site.kind === "blob" ? SEARCH_RADIUS.blob : SEARCH_RADIUS.other) + BLUR_MARGIN;
  const isInked = Array.from({ length: DIRECTION_COUNT }, (_, step) =>
    isInkedDirection(ink, site, step * ANGLE_STEP, maxDistance),
  );
  const lines = isInked.flatMap((isStart, step) => {
    if (!isStart || isInked[(step + DIRECTION_COUNT - 1) % DIRECTION_COUNT]) return [];
    let stepCount = 1;
    while (isInked[(step + stepCount) % DIRECTION_COUNT]) stepCount++;
    const heading = (step + (stepCount - 1) / 2) * ANGLE_STEP;
    const halfWidth = (stepCount * ANGLE_STEP * maxDistance + BLUR_MARGIN) / 2;
    return [{ alongX: Math.cos(heading), alongY: Math.sin(heading), halfWidth }];
  });
  return (px, py) =>
    lines.some(({ alongX, alongY, halfWidth }) => {
      const [offsetX, offsetY] = [px - site.px, py - site.py];
      return (
        offsetX * alongX + offsetY * alongY > 0 &&
        Math.abs(offsetX * alongY - offsetY * alongX) <= halfWidth
      );
    });
}
