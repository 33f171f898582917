/** Edges of the plot in the coordinates of a silhouette: columns, and heights from the baseline. */
import { getRow, type Silhouette } from "@/detection/bars/silhouette";
import { RIGHT, sampleMedianProfile } from "@/detection/image/profile";
import { findEdges, type ProfileEdge } from "@/detection/image/profileEdges";

/** Where profiles cross a range. The spacing is uneven, so that hatching cannot line up with it. */
const PROFILE_FRACTIONS = [0.07, 0.18, 0.36, 0.49, 0.67, 0.76, 0.93];
/** How far an edge may be from the silhouette, and how far its blur may reach, in pixels. */
export const EDGE_REACH = 7;

export type Range = readonly [start: number, end: number];

export function getRangeAround(position: number): Range {
  return [position - EDGE_REACH, position + EDGE_REACH];
}

function spreadProfiles([start, end]: Range): number[] {
  return PROFILE_FRACTIONS.map((fraction) => start + fraction * (end - start));
}

/** Returns the vertical edges that cross most of `heights`. Their positions are columns. */
export function findVerticalEdges(
  silhouette: Silhouette,
  columns: Range,
  heights: Range,
): ProfileEdge[] {
  const px = Math.floor(columns[0]) + 0.5;
  const starts = spreadProfiles(heights).map((height) => ({
    px,
    py: getRow(silhouette, height),
  }));
  const profile = sampleMedianProfile(
    silhouette.plot,
    starts,
    RIGHT,
    Math.ceil(columns[1] - px) + 1,
  );
  return findEdges(profile, silhouette.minContrast).map((edge) => ({
    ...edge,
    position: px + edge.position,
  }));
}

/** Returns the horizontal edges that cross most of `columns`. Their positions are heights. */
export function findHorizontalEdges(
  silhouette: Silhouette,
  columns: Range,
  heights: Range,
): ProfileEdge[] {
  const startHeight = Math.floor(heights[0]) + 0.5;
  const py = getRow(silhouette, startHeight);
  const starts = spreadProfiles(columns).map((px) => ({ px, py }));
  const direction = { px: 0, py: silhouette.rowStep };
  const profile = sampleMedianProfile(
    silhouette.plot,
    starts,
    direction,
    Math.ceil(heights[1] - startHeight) + 1,
  );
  return findEdges(profile, silhouette.minContrast).map((edge) => ({
    ...edge,
    position: startHeight + edge.position,
  }));
}
