import { findCentreLinePoint } from "@/detection/snap/centreLine";
import { cutInkPatch, estimateLocalBackground, findNearestInk } from "@/detection/snap/inkPatch";
import { MAX_SEARCH_RADIUS } from "@/detection/snap/localEdges";
import { findMarkerCentre } from "@/detection/snap/markerCentre";
import type { RgbImage } from "@/detection/types";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";

/** A tap on the edge of a marker snaps to it even under a smaller search radius than this. */
const MIN_MARKER_REACH = 10;

/** Returns the centre of the marker nearest to `pixel`, or else the centre line of a curve. */
export function snapToDataPoint(image: RgbImage, pixel: Pixel, searchRadius: number): Pixel | null {
  const radius = Math.min(MAX_SEARCH_RADIUS, searchRadius);
  const markerReach = Math.max(MIN_MARKER_REACH, radius);
  const background = estimateLocalBackground(image, pixel, radius);
  const ink = findNearestInk(image, pixel, markerReach, background);
  if (!ink) return null;
  const { coverage, origin } = cutInkPatch(image, ink, background);
  const tap = { px: pixel.px - origin.px, py: pixel.py - origin.py };
  const marker = findMarkerCentre(coverage, tap);
  const isMarkerInReach = marker !== null && getDistance(marker, tap) <= markerReach;
  const target = isMarkerInReach ? marker : findCentreLinePoint(coverage, tap);
  if (!target || (!isMarkerInReach && getDistance(target, tap) > radius)) return null;
  return { px: origin.px + target.px, py: origin.py + target.py };
}
