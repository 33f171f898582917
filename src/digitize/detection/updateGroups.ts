/** Carries the user's choices over from one run of detection to the next. */
import type { SeriesStyle } from "@/detection/types";
import type { DetectionInput } from "@/digitize/detection/detectionInput";
import { findGroups } from "@/digitize/detection/findGroups";
import { findBestMatch, measureOverlap } from "@/digitize/detection/overlap";
import type { DetectionSettings, ProposalGroup } from "@/digitize/detection/types";
import type { Task } from "@/tasks/task";

const MIN_SAME_SERIES_OVERLAP = 0.5;
/** A fitted line passes only some of its markers closely. */
const MIN_RESTYLED_OVERLAP = 0.2;
/** In marker diameters or stroke widths. */
const RESTYLED_DISTANCE = 2;

function measureGroupOverlap(first: ProposalGroup, second: ProposalGroup): number {
  const isSameStyle = first.style === second.style;
  const maxDistance = Math.max(first.size, second.size) * (isSameStyle ? 1 : RESTYLED_DISTANCE);
  const firstShare = measureOverlap(first.proposals, second.proposals, maxDistance);
  const secondShare = measureOverlap(second.proposals, first.proposals, maxDistance);
  return isSameStyle ? (firstShare + secondShare) / 2 : Math.max(firstShare, secondShare);
}

function findSameSeries(group: ProposalGroup, candidates: readonly ProposalGroup[]) {
  const getScore = (candidate: ProposalGroup) =>
    measureGroupOverlap(group, candidate) /
    (candidate.style === group.style ? MIN_SAME_SERIES_OVERLAP : MIN_RESTYLED_OVERLAP);
  const sameStyleCandidates = candidates.filter(({ style }) => style === group.style);
  return findBestMatch(sameStyleCandidates, getScore, 1) ?? findBestMatch(candidates, getScore, 1);
}

/**
 * Reads the series at `groupIndex` in `style` instead. Returns `groups` itself if the image has
 * nothing of that style there, other than what another group proposes already.
 */
export function* restyleGroup(
  input: DetectionInput,
  settings: DetectionSettings,
  groups: readonly ProposalGroup[],
  groupIndex: number,
  style: SeriesStyle,
): Task<readonly ProposalGroup[]> {
  const group = groups[groupIndex];
  const proposedGroups = groups.filter((other) => other.style === style);
  const candidates = (yield* findGroups(input, settings, style)).filter(
    (candidate) => !findSameSeries(candidate, proposedGroups),
  );
  const match = findSameSeries(group, candidates);
  if (!match) return groups;
  return groups.with(groupIndex, { ...match, isIncluded: group.isIncluded, chosenStyle: style });
}

/** Detects with `settings`, keeping the choices that the user made in `previousGroups`. */
export function* refreshGroups(
  input: DetectionInput,
  settings: DetectionSettings,
  previousGroups: readonly ProposalGroup[],
): Task<readonly ProposalGroup[]> {
  let unmatchedGroups = previousGroups;
  let groups: readonly ProposalGroup[] = (yield* findGroups(input, settings)).map((group) => {
    const candidates = unmatchedGroups.filter(
      ({ style, chosenStyle }) => style === group.style || chosenStyle !== null,
    );
    const previous = findSameSeries(group, candidates);
    if (!previous) return group;
    unmatchedGroups = unmatchedGroups.filter((other) => other !== previous);
    const { isIncluded, chosenStyle, omissions } = previous;
    return { ...group, isIncluded, chosenStyle, omissions };
  });
  for (let index = 0; index < groups.length; index++) {
    const { style, chosenStyle, omissions } = groups[index];
    if (!chosenStyle || chosenStyle === style) continue;
    groups = yield* restyleGroup(input, settings, groups, index, chosenStyle);
    groups = groups.with(index, { ...groups[index], omissions });
  }
  return groups;
}
