/**
 * Snaps to a boundary between slices by turning the tap about the pie's centre. Colours are the
 * median along a stretch of each ray, so only an edge that points at the centre remains: neither
 * the rim nor a label does.
 */
import { getMedianColor } from "@/detection/image/color";
import { spaceEvenly } from "@/detection/image/profile";
import { findEdges, getEdgeContrast } from "@/detection/image/profileEdges";
import { sampleColor } from "@/detection/image/sampling";
import { findMinimum } from "@/detection/image/statistics";
import { EDGE_MARGIN, MAX_SEARCH_RADIUS, MIN_SNAP_CONTRAST } from "@/detection/snap/localEdges";
import type { RgbImage } from "@/detection/types";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";

/** The stretch of each ray, as fractions of the tap's distance. It lies inside a tap on the rim. */
const RAY_STRETCH = { start: 0.72, end: 1.04 };
const RAY_SAMPLE_COUNT = 7;
/** Most radii must show the edge on their own, within this many pixels. */
const MAX_DISAGREEMENT = 2.5;
/** Closer to the centre than this many pixels, a tap has no usable direction. */
const MIN_TAP_DISTANCE = 12;

export function snapToSliceBoundary(
  image: RgbImage,
  pixel: Pixel,
  searchRadius: number,
  pieCentre: Pixel,
): Pixel | null {
  const tapDistance = getDistance(pieCentre, pixel);
  if (tapDistance < MIN_TAP_DISTANCE) return null;
  const tapAngle = Math.atan2(pixel.py - pieCentre.py, pixel.px - pieCentre.px);
  const radius = Math.min(MAX_SEARCH_RADIUS, searchRadius, tapDistance);
  const reach = Math.ceil(radius) + EDGE_MARGIN;
  const getRayPixel = (position: number, fraction: number): Pixel => {
    const angle = tapAngle + (position - reach) / tapDistance;
    return {
      px: pieCentre.px + fraction * tapDistance * Math.cos(angle),
      py: pieCentre.py + fraction * tapDistance * Math.sin(angle),
    };
  };
  const fractions = spaceEvenly(RAY_STRETCH.start, RAY_STRETCH.end, RAY_SAMPLE_COUNT);
  const rays = Array.from({ length: 2 * reach + 1 }, (_, position) =>
    fractions.map((fraction) => {
      const { px, py } = getRayPixel(position, fraction);
      return sampleColor(image, px, py);
    }),
  );
  const edgesByRadius = fractions.map((_, index) =>
    findEdges(
      rays.map((ray) => ray[index]),
      MIN_SNAP_CONTRAST,
    ),
  );
  const boundaries = findEdges(rays.map(getMedianColor), MIN_SNAP_CONTRAST).filter((edge) => {
    const agreeingRadii = edgesByRadius.filter((edges) =>
      edges.some(
        (other) =>
          Math.abs(other.position - edge.position) <= MAX_DISAGREEMENT &&
          getEdgeContrast(other) >= getEdgeContrast(edge) / 2,
      ),
    );
    return Math.abs(edge.position - reach) <= radius && agreeingRadii.length > RAY_SAMPLE_COUNT / 2;
  });
  const nearest = findMinimum(boundaries, ({ position }) => Math.abs(position - reach));
  return nearest && getRayPixel(nearest.position, 1);
}
