import { type GroupReview, listProposals } from "@/digitize/detection/review";
import { updateSeries } from "@/projects/content";
import { addBar } from "@/projects/edits/barEdits";
import { addPoints } from "@/projects/edits/pointEdits";
import { addSliceBoundary } from "@/projects/edits/sliceEdits";
import type { ProjectContent, Series } from "@/projects/types";

/** Closes the hairline between touching bars, and reaches a bar that was placed by hand. */
const EDGE_SNAP_FRACTION = 0.05;
const MIN_EDGE_SNAP_DISTANCE_PX = 2;
const DEFAULT_SERIES_NAME = /^Series \d+$/;

function addGroup(content: ProjectContent, seriesId: string, review: GroupReview): ProjectContent {
  const { style, size } = review.group;
  const proposals = listProposals([review], "included");
  const pixels = proposals.map(({ px, py }) => ({ px, py }));
  if (content.dataKind === "slices") {
    return pixels.reduce((current, pixel) => addSliceBoundary(current, seriesId, pixel), content);
  }
  if (content.dataKind === "bins") {
    const snapDistance = Math.max(MIN_EDGE_SNAP_DISTANCE_PX, EDGE_SNAP_FRACTION * size);
    return proposals
      .flatMap(({ corners }) => (corners ? [corners] : []))
      .reduce((current, corners) => addBar(current, seriesId, corners, snapDistance), content);
  }
  const newContent = addPoints(content, seriesId, pixels);
  if (style !== "curve") return newContent;
  return updateSeries(newContent, seriesId, () => ({ tracedLineWidth: size }));
}

/**
 * Adds every included proposal, as one edit. `generateId` names each new series. An empty, unnamed
 * series whose whole group was left out is removed, so that the project does not open on it.
 */
export function addProposals(
  content: ProjectContent,
  reviews: readonly GroupReview[],
  generateId: (proposedSeries: Series) => string,
): ProjectContent {
  let newContent = content;
  for (const review of reviews) {
    if (listProposals([review], "included").length === 0) continue;
    const isNew = !content.series.some(({ id }) => id === review.series.id);
    const id = isNew ? generateId(review.series) : review.series.id;
    if (isNew)
      newContent = { ...newContent, series: [...newContent.series, { ...review.series, id }] };
    newContent = addGroup(newContent, id, review);
  }
  if (newContent === content) return content;
  const isUnused = ({ id, name, points }: Series) =>
    points.length === 0 &&
    DEFAULT_SERIES_NAME.test(name) &&
    reviews.some((review) => review.series.id === id);
  return { ...newContent, series: newContent.series.filter((series) => !isUnused(series)) };
}
