/** Decides, for each proposal, whether adding would create it, and in which series. */
import { resampleCurve } from "@/detection/series/resampleCurve";
import { findBestMatch, measureOverlap } from "@/digitize/detection/overlap";
import type { Proposal, ProposalGroup } from "@/digitize/detection/types";
import { findNearestIndex, getDistance, getMidpoint } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";
import { createSeries } from "@/projects/content";
import type { ProjectContent, Series } from "@/projects/types";

const MIN_MATCH_DISTANCE_PX = 3;
/** A hand-placed point this close to a proposal, as a fraction of its size, is the same one. */
const MATCH_SIZE_FRACTION = 0.75;
const MIN_SERIES_OVERLAP = 0.5;

export interface ReviewedProposal extends Proposal {
  readonly status: "included" | "omitted" | "existing";
}

export interface GroupReview {
  readonly group: ProposalGroup;
  /** The series that receives the group. It is not in the project yet if the group is a new one. */
  readonly series: Series;
  readonly proposals: readonly ReviewedProposal[];
  /** Half the distance between the points of a curve, or else the reach of one proposal. */
  readonly proposalRadius: number;
}

export interface ReviewOptions {
  readonly activeSeries: Series;
  readonly curvePointCount: number;
}

function getMatchDistance({ size }: ProposalGroup): number {
  return Math.max(MIN_MATCH_DISTANCE_PX, MATCH_SIZE_FRACTION * size);
}

function listAnchors({ points }: Series): Pixel[] {
  return points.flatMap(({ pixel, bin }) =>
    pixel && bin?.highPixel ? getMidpoint(pixel, bin.highPixel) : (pixel ?? []),
  );
}

/** Returns, for each group, the series whose points lie on it, or else an empty or a new one. */
function assignSeries(
  content: ProjectContent,
  groups: readonly ProposalGroup[],
  activeSeries: Series,
): Series[] {
  if (content.dataKind !== "points") return groups.map(() => activeSeries);
  const usedSeries = new Set<Series>();
  const listUnused = (seriesList: readonly Series[]) =>
    seriesList.filter((series) => !usedSeries.has(series));
  const matches = groups.map((group) => {
    const getOverlap = (series: Series) =>
      measureOverlap(listAnchors(series), group.proposals, getMatchDistance(group));
    const match = findBestMatch(listUnused(content.series), getOverlap, MIN_SERIES_OVERLAP);
    if (match) usedSeries.add(match);
    return match;
  });
  return matches.map((match, index) => {
    const series =
      match ??
      listUnused([activeSeries, ...content.series]).find(({ points }) => points.length === 0) ??
      createSeries(`proposed-${index}`, [...content.series, ...usedSeries]);
    usedSeries.add(series);
    return series;
  });
}

function sampleGroup(group: ProposalGroup, series: Series, curvePointCount: number) {
  if (group.style !== "curve") {
    return { group, series, proposals: group.proposals, proposalRadius: getMatchDistance(group) };
  }
  const proposals = resampleCurve(group.proposals, curvePointCount);
  const spacing = proposals.reduce(
    (longest, pixel, index) => Math.max(longest, getDistance(pixel, proposals[index - 1] ?? pixel)),
    0,
  );
  return { group, series, proposals, proposalRadius: spacing / 2 };
}

type SampledGroup = ReturnType<typeof sampleGroup>;

/**
 * Each point of the project stands for the one proposal nearest to it, so a marker that touches an
 * existing point is still added. A curve only counts its own series, since curves cross.
 */
function findExistingProposals(content: ProjectContent, sampledGroups: readonly SampledGroup[]) {
  const existingProposals = new Set<Proposal>();
  for (const series of content.series) {
    const candidates = sampledGroups.filter(
      (sampled) => sampled.group.style !== "curve" || sampled.series === series,
    );
    for (const anchor of listAnchors(series)) {
      const nearest = candidates.flatMap(({ group, proposals, proposalRadius }) => {
        const maxDistance = Math.max(proposalRadius, getMatchDistance(group));
        return proposals[findNearestIndex(proposals, anchor, maxDistance)] ?? [];
      });
      const proposal = nearest[findNearestIndex(nearest, anchor, Infinity)];
      if (proposal) existingProposals.add(proposal);
    }
  }
  return existingProposals;
}

function isOmitted({ omissions }: ProposalGroup, proposal: Pixel): boolean {
  return omissions.some((omission) => getDistance(omission, proposal) <= omission.radius);
}

export function reviewGroups(
  content: ProjectContent,
  groups: readonly ProposalGroup[],
  { activeSeries, curvePointCount }: ReviewOptions,
): GroupReview[] {
  const sampledGroups = assignSeries(content, groups, activeSeries).map((series, index) =>
    sampleGroup(groups[index], series, curvePointCount),
  );
  const existingProposals = findExistingProposals(content, sampledGroups);
  return sampledGroups.map((sampled) => {
    const { group, series } = sampled;
    // Sampling a traced curve again, at another spacing, would interleave the two.
    const isTraced = group.style === "curve" && series.tracedLineWidth !== null;
    function getStatus(proposal: Proposal): ReviewedProposal["status"] {
      if (isTraced || existingProposals.has(proposal)) return "existing";
      return group.isIncluded && !isOmitted(group, proposal) ? "included" : "omitted";
    }
    const proposals = sampled.proposals.map((proposal) => ({
      ...proposal,
      status: getStatus(proposal),
    }));
    return { ...sampled, proposals };
  });
}

export function listProposals(reviews: readonly GroupReview[], status: ReviewedProposal["status"]) {
  return reviews.flatMap(({ proposals }) =>
    proposals.filter((proposal) => proposal.status === status),
  );
}
