import {
  getReference,
  getReferenceLabel,
  listAxisNames,
  listReferenceIds,
  type AxesDraft,
  type NumberParser,
  type ReferenceId,
} from "@/calibration/axesDraft";
import { hasOutline, type PieDraft } from "@/calibration/pieDraft";

/** Returns the first reference that lacks its position or a valid value. */
export function findIncompleteReference(draft: AxesDraft, parseNumber: NumberParser) {
  return listReferenceIds(draft).find((id) => {
    const { pixel, text } = getReference(draft, id);
    return !pixel || parseNumber(text) === null;
  });
}

/** Returns the reference that a tap on the image places: `preferredId` if it is unplaced. */
export function findUnplacedReference(draft: AxesDraft, preferredId: ReferenceId | null) {
  const candidates = [...(preferredId ? [preferredId] : []), ...listReferenceIds(draft)];
  return candidates.find((id) => !getReference(draft, id).pixel);
}

/** Returns the next step for the user, given the reference that they are asked for. */
export function describeAxesStep(draft: AxesDraft, id: ReferenceId | undefined): string {
  if (!id) return "Does the grid line up with the chart’s ticks?";
  const label = getReferenceLabel(draft, id);
  if (getReference(draft, id).pixel) return `Type the value of the tick at ${label}.`;
  const axisText = draft.hasCategories ? "value" : id.axisName.toUpperCase();
  return id.index === 0
    ? `${label}: tap a numbered tick on the ${axisText} axis.`
    : `${label}: tap a second tick, far along that axis.`;
}

export function hasDetectedValues(draft: AxesDraft): boolean {
  return listAxisNames(draft).some((axisName) => draft[axisName].isDetected);
}

export function describePieStep(draft: PieDraft): string {
  if (hasOutline(draft)) {
    if (draft.isDetected) return "Found in the image. Does the outline lie on the rim?";
    return draft.centre
      ? "Drag each handle onto the rim, until the outline lies on it all the way round."
      : "Drag each handle onto the rim, then tap the point where the slices meet.";
  }
  if (!draft.centre) return "Tap the centre of the pie, where the slices meet.";
  if (draft.rimPixels.length === 0) return "Tap a point on the outer rim.";
  return "Does the circle lie on the rim all the way round? If not, adjust the outline.";
}
