/** What a typed share or value does to the rest of a pie. */
import { FULL_TURN, getPiePixel, normalizeAngle } from "@/geometry/pieProjection";
import { sumSliceValues } from "@/projects/datasets";
import { updatePoints } from "@/projects/edits/pointEdits";
import { getPieProjection } from "@/projects/edits/sliceEdits";
import type { ProjectContent } from "@/projects/types";

const RADIANS_PER_DEGREE = FULL_TURN / 360;

/** In a pie without an image, the values are given, and the shares and the total follow them. */
function deriveShares(content: ProjectContent, seriesId: string): ProjectContent {
  const slices = content.series.find(({ id }) => id === seriesId)?.points ?? [];
  const pieTotal = sumSliceValues(slices);
  return updatePoints({ ...content, pieTotal }, seriesId, () =>
    slices.map((slice) => ({ ...slice, y: pieTotal > 0 ? (slice.value ?? 0) / pieTotal : 0 })),
  );
}

/**
 * Moves every boundary but the first to match the shares, which stay as they were typed. While they
 * do not add up to 1, the boundaries keep their proportions and the table shows a warning.
 */
function moveBoundaries(content: ProjectContent, seriesId: string): ProjectContent {
  const projection = getPieProjection(content);
  return updatePoints(content, seriesId, (slices) => {
    const shareSum = slices.reduce((sum, slice) => sum + slice.y, 0);
    let endAngle = slices[0].x * RADIANS_PER_DEGREE;
    return slices.map((slice) => {
      const angle = normalizeAngle(endAngle);
      endAngle += (slice.y / shareSum) * FULL_TURN;
      return { ...slice, x: angle / RADIANS_PER_DEGREE, pixel: getPiePixel(projection, angle) };
    });
  });
}

export function rebalanceSlices(content: ProjectContent, seriesId: string): ProjectContent {
  return content.calibration ? moveBoundaries(content, seriesId) : deriveShares(content, seriesId);
}
