import type { GroupReview, ReviewedProposal } from "@/digitize/detection/review";
import type { ProposalGroup } from "@/digitize/detection/types";
import { applyHomography } from "@/geometry/homography";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";
import { getPlotTransform } from "@/projects/edits/pointEdits";
import { getPieProjection, projectToRim } from "@/projects/edits/sliceEdits";
import type { ProjectContent } from "@/projects/types";

/** Finds a marker again when a later run moves it slightly, but never its neighbour. In pixels. */
const OMISSION_RADIUS = 1.5;

export interface ProposalHit {
  readonly groupIndex: number;
  readonly proposal: ReviewedProposal;
}

/** A bar is hit anywhere between its edges, and a slice boundary anywhere along its radius. */
function createDistanceMeasure(content: ProjectContent, pixel: Pixel) {
  if (content.dataKind === "slices") {
    const rimPixel = projectToRim(getPieProjection(content), pixel);
    return (proposal: ReviewedProposal) => getDistance(proposal, rimPixel);
  }
  const { toPlot } = getPlotTransform(content);
  const position = applyHomography(toPlot, pixel).px;
  return (proposal: ReviewedProposal) => {
    if (!proposal.corners) return getDistance(proposal, pixel);
    const [first, second] = proposal.corners.map((corner) => applyHomography(toPlot, corner).px);
    return Math.max(0, Math.min(first, second) - position, position - Math.max(first, second));
  };
}

export function findProposalAt(
  content: ProjectContent,
  reviews: readonly GroupReview[],
  pixel: Pixel,
  maxDistance: number,
): ProposalHit | null {
  const measureDistance = createDistanceMeasure(content, pixel);
  let hit: ProposalHit | null = null;
  let nearestDistance = maxDistance;
  for (const [groupIndex, { proposals }] of reviews.entries()) {
    for (const proposal of proposals) {
      const distance = measureDistance(proposal);
      if (distance > nearestDistance) continue;
      hit = { groupIndex, proposal };
      nearestDistance = distance;
    }
  }
  return hit;
}

/** Leaves `proposal` out, or takes it back. In a group that is left out, it takes the group back. */
export function toggleProposal(
  { group, proposalRadius }: GroupReview,
  { px, py, status }: ReviewedProposal,
): ProposalGroup {
  if (status === "included") {
    const radius = group.style === "curve" ? proposalRadius : OMISSION_RADIUS;
    return { ...group, omissions: [...group.omissions, { px, py, radius }] };
  }
  const omissions = group.omissions.filter(
    (omission) => getDistance(omission, { px, py }) > omission.radius,
  );
  return { ...group, omissions, isIncluded: true };
}
