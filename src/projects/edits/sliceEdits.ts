/** Edits of a pie. Each slice runs clockwise from its own boundary to that of the next slice. */
import {
  createPieProjection,
  FULL_TURN,
  getPieAngle,
  getPiePixel,
  normalizeAngle,
  type PieProjection,
} from "@/geometry/pieProjection";
import type { Pixel } from "@/geometry/types";
import { createPoint, getNextPointId } from "@/projects/content";
import { replacePoint, updatePoints } from "@/projects/edits/pointEdits";
import type { DataPoint, ProjectContent } from "@/projects/types";

/** Boundaries closer than this, in radians, are the same boundary: a share of 0.1%. */
const MIN_SLICE_ANGLE = FULL_TURN / 1000;
const DEGREES_PER_TURN = 360;

export function getPieProjection({ calibration }: ProjectContent): PieProjection {
  if (calibration?.kind !== "pie") {
    throw new TypeError(`content.calibration must be a pie, received ${calibration?.kind}`);
  }
  return createPieProjection(calibration);
}

/** Sorts slices clockwise and reads each start angle and share from the boundary pixels. */
export function measureSlices(projection: PieProjection, slices: readonly DataPoint[]) {
  const boundaries = slices
    .flatMap((slice) => (slice.pixel ? { slice, angle: getPieAngle(projection, slice.pixel) } : []))
    .sort((first, second) => first.angle - second.angle);
  const measuredSlices = boundaries.map<DataPoint>(({ slice, angle }, index) => {
    const endAngle = boundaries[index + 1]?.angle ?? boundaries[0].angle + FULL_TURN;
    const share = boundaries.length === 1 ? 1 : (endAngle - angle) / FULL_TURN;
    return { ...slice, x: (angle / FULL_TURN) * DEGREES_PER_TURN, y: share };
  });
  return [...measuredSlices, ...slices.filter((slice) => !slice.pixel)];
}

/** Returns whether one of `slices` starts in the direction of `pixel`. */
function hasBoundaryNear(
  projection: PieProjection,
  slices: readonly DataPoint[],
  pixel: Pixel,
): boolean {
  const angle = getPieAngle(projection, pixel);
  return slices.some((slice) => {
    if (!slice.pixel) return false;
    const difference = normalizeAngle(getPieAngle(projection, slice.pixel) - angle);
    return Math.min(difference, FULL_TURN - difference) < MIN_SLICE_ANGLE;
  });
}

export function projectToRim(projection: PieProjection, pixel: Pixel): Pixel {
  return getPiePixel(projection, getPieAngle(projection, pixel));
}

/** Adds a boundary in the direction of `pixel`, unless there is one already. */
export function addSliceBoundary(content: ProjectContent, seriesId: string, pixel: Pixel) {
  const projection = getPieProjection(content);
  return updatePoints(content, seriesId, (slices) => {
    if (hasBoundaryNear(projection, slices, pixel)) return slices;
    const rimPixel = projectToRim(projection, pixel);
    const slice = createPoint({ id: getNextPointId(slices), x: 0, y: 0, pixel: rimPixel });
    return measureSlices(projection, [...slices, slice]);
  });
}

/** Turns the first boundary of a slice towards `pixel`, unless another boundary is there. */
export function moveSliceBoundary(
  content: ProjectContent,
  seriesId: string,
  pointId: number,
  pixel: Pixel,
) {
  const projection = getPieProjection(content);
  return updatePoints(content, seriesId, (slices) => {
    const otherSlices = slices.filter(({ id }) => id !== pointId);
    if (hasBoundaryNear(projection, otherSlices, pixel)) return slices;
    const rimPixel = projectToRim(projection, pixel);
    return measureSlices(
      projection,
      replacePoint(slices, pointId, (slice) => ({ ...slice, pixel: rimPixel })),
    );
  });
}

/** Deletes the first boundary of a slice, which joins the slice to the one before it. */
export function deleteSliceBoundary(content: ProjectContent, seriesId: string, pointId: number) {
  const projection = getPieProjection(content);
  return updatePoints(content, seriesId, (slices) => {
    const otherSlices = slices.filter(({ id }) => id !== pointId);
    return otherSlices.length === slices.length ? slices : measureSlices(projection, otherSlices);
  });
}

export function setPieTotal(content: ProjectContent, pieTotal: number | null): ProjectContent {
  return pieTotal === content.pieTotal ? content : { ...content, pieTotal };
}
