/** Starting values for the fit of a marker model, from the radius and the amount of ink of a site. */
import {
  MARKER_SHAPES,
  type MarkerModel,
  type MarkerShape,
} from "@/detection/series/markers/markerModel";
import type { MarkerSite } from "@/detection/series/markers/markerSites";

const INITIAL_BLUR = 1.6;
/** A typical length of an outline, in radii, and the widest stroke likewise. */
const OUTLINE_LENGTH = 5.3;
const MAX_STROKE_RATIO = 0.6;

/** Returns the variants of `shape` that may explain `site`, at the size that the site implies. */
function createVariants(shape: MarkerShape, site: MarkerSite): MarkerModel[] {
  const { kind, radius, peakStrength, meanStrength } = site;
  if (shape.bars ? kind === "blob" : kind === "junction") return [];
  const incircle = kind === "blob" ? shape.incircle : { px: 0, py: 0, radius: 1 };
  const inkedLength = shape.bars ? shape.bars.length * 2 * radius : radius * OUTLINE_LENGTH;
  const inkedArea = (meanStrength / peakStrength) * Math.PI * (radius + 1) ** 2;
  // A line over a translucent marker raises its peak, but hardly its mean.
  const filledStrength =
    (meanStrength * ((radius + 1) / radius) ** 2) / (kind === "blob" ? 1 : shape.incircle.radius);
  const stroke = Math.max(1, Math.min(radius * MAX_STROKE_RATIO, inkedArea / inkedLength));
  return (shape.bars ? [stroke] : [0, stroke]).map((strokeWidth) => {
    const halfSize = (radius - (shape.bars ? 0 : strokeWidth / 2)) / incircle.radius;
    return {
      shape,
      px: site.px - incircle.px * halfSize,
      py: site.py - incircle.py * halfSize,
      halfWidth: halfSize,
      halfHeight: halfSize,
      strokeWidth,
      blur: INITIAL_BLUR,
      strength: strokeWidth > 0 ? peakStrength : Math.min(peakStrength, filledStrength),
      fillStrength: 0,
    };
  });
}

export function createInitialModels(site: MarkerSite): MarkerModel[] {
  return MARKER_SHAPES.flatMap((shape) => createVariants(shape, site));
}
