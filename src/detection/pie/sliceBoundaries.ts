/**
 * Finds the boundaries between slices in a polar view of the pie. The median colour of each ray
 * gives a profile around the pie that is free of labels and nearly free of noise. An edge of that
 * profile is a boundary if it shows at most radii, which the strokes of a label do not.
 */
import { type Color, getColorDistance, getMedianColor } from "@/detection/image/color";
import { spaceEvenly } from "@/detection/image/profile";
import { findEdges, type ProfileEdge } from "@/detection/image/profileEdges";
import { sampleColor } from "@/detection/image/sampling";
import { getMedian } from "@/detection/image/statistics";
import type { RgbImage } from "@/detection/types";
import { FULL_TURN, getPiePixel, type PieProjection } from "@/geometry/pieProjection";
import type { Task } from "@/tasks/task";

const RADIUS_COUNT = 25;
const MIN_BOUNDARY_CONTRAST = 4;
const CONTRAST_TO_NOISE_RATIO = 6;
/** The number of rays to either side within which an edge's blur ends. */
const EDGE_REACH = 4;
/**
 * The share of the radii at which a boundary must have at least half of its median contrast. A
 * line between two slices of one colour needs more, since it looks like the stroke of a glyph.
 */
const MIN_SUPPORT = { step: 0.75, line: 0.9 };
/** A line that is wider than this many rays is a shadow. */
const MAX_LINE_WIDTH = 14;
/** The share of the change over twice the reach that a step has within it. A shadow has half. */
const MIN_SHARPNESS = 0.7;

/** The ring in which slices are measured, as fractions of the radius. */
export interface SliceBand {
  readonly innerFraction: number;
  readonly outerFraction: number;
}

export interface PolarImage {
  /** Ray `index` is at the angle `index / rays.length` of a turn; it holds a colour per radius. */
  readonly rays: readonly (readonly Color[])[];
  /** The median colour of each ray. */
  readonly profile: readonly Color[];
}

export function* samplePolarImage(
  image: RgbImage,
  projection: PieProjection,
  { innerFraction, outerFraction }: SliceBand,
  rayCount: number,
): Task<PolarImage> {
  const fractions = spaceEvenly(0, 1, RADIUS_COUNT);
  const rays: Color[][] = [];
  const profile: Color[] = [];
  for (let index = 0; index < rayCount; index++) {
    const inner = getPiePixel(projection, (index / rayCount) * FULL_TURN, innerFraction);
    const outer = getPiePixel(projection, (index / rayCount) * FULL_TURN, outerFraction);
    const ray = fractions.map((fraction) =>
      sampleColor(
        image,
        inner.px + fraction * (outer.px - inner.px),
        inner.py + fraction * (outer.py - inner.py),
      ),
    );
    rays.push(ray);
    profile.push(getMedianColor(ray));
    yield index / rayCount;
  }
  return { rays, profile };
}

function getCyclic<Item>(items: readonly Item[], position: number): Item {
  return items[(Math.round(position) + items.length) % items.length];
}

/** Returns the share of the radii that show the change that the profile shows between two rays. */
function measureSupport({ rays, profile }: PolarImage, start: number, end: number): number {
  const change = getCyclic(profile, end).map(
    (value, channel) => value - getCyclic(profile, start)[channel],
  );
  const projectColor = (color: Color) =>
    color[0] * change[0] + color[1] * change[1] + color[2] * change[2];
  const minChange =
    (projectColor(getCyclic(profile, end)) - projectColor(getCyclic(profile, start))) / 2;
  const supporters = getCyclic(rays, end).filter(
    (color, index) =>
      projectColor(color) - projectColor(getCyclic(rays, start)[index]) >= minChange,
  );
  return supporters.length / RADIUS_COUNT;
}

function isBoundary(polar: PolarImage, edge: ProfileEdge, minContrast: number): boolean {
  const { position, strokeWidth, strokeContrast } = edge;
  if (strokeWidth > MAX_LINE_WIDTH) return false;
  const before = position - strokeWidth / 2 - EDGE_REACH;
  const after = position + strokeWidth / 2 + EDGE_REACH;
  const getChange = (margin: number) =>
    getColorDistance(
      getCyclic(polar.profile, before - margin),
      getCyclic(polar.profile, after + margin),
    );
  const isStep =
    getChange(0) >= Math.max(minContrast, MIN_SHARPNESS * getChange(EDGE_REACH)) &&
    measureSupport(polar, before, after) >= MIN_SUPPORT.step;
  const isLine =
    strokeContrast >= minContrast &&
    Math.max(measureSupport(polar, before, position), measureSupport(polar, after, position)) >=
      MIN_SUPPORT.line;
  return isStep || isLine;
}

/** Returns the boundaries as ascending fractions of a turn, which may exceed 1. */
export function findSliceBoundaries(polar: PolarImage, thresholdFactor: number): number[] {
  const { profile } = polar;
  const changes = profile.map((color, index) =>
    getColorDistance(color, getCyclic(profile, index + EDGE_REACH)),
  );
  const minContrast =
    thresholdFactor * Math.max(MIN_BOUNDARY_CONTRAST, CONTRAST_TO_NOISE_RATIO * getMedian(changes));
  // Cutting the cycle where it is flattest keeps every edge whole.
  const roughness = changes.map((change, index) => change + getCyclic(changes, index - EDGE_REACH));
  const cut = roughness.indexOf(roughness.reduce((lowest, value) => Math.min(lowest, value)));
  const edges = findEdges([...profile.slice(cut), ...profile.slice(0, cut)], minContrast).map(
    (edge) => ({
      ...edge,
      position: edge.position + cut,
    }),
  );
  return edges
    .filter((edge) => isBoundary(polar, edge, minContrast))
    .map(({ position }) => position / profile.length);
}
