import {
  convertAxisToDraft,
  EMPTY_AXIS,
  type AxesDraft,
  type AxisDraft,
  type NumberFormatter,
} from "@/calibration/axesDraft";
import type { DetectedAxes, DetectedAxis } from "@/detection/types";
import type { Corners } from "@/geometry/types";
import type { Project } from "@/projects/types";

/** A frame whose sides stray less than this from the image's axes needs no straightening. */
const UPRIGHT_TOLERANCE_PX = 2;

/** Returns the project's calibration as a draft. A new camera photo starts with its corners. */
export function createAxesDraft({ content, source }: Project, formatValue: NumberFormatter) {
  const calibration = content.calibration?.kind === "pie" ? null : content.calibration;
  const xAxis = calibration?.kind === "cartesian" ? calibration.xAxis : null;
  const yAxis = calibration?.kind === "cartesian" ? calibration.yAxis : calibration?.valueAxis;
  const draft: AxesDraft = {
    x: {
      ...(xAxis ? convertAxisToDraft(xAxis, formatValue) : EMPTY_AXIS),
      title: content.xAxis.title,
    },
    y: {
      ...(yAxis ? convertAxisToDraft(yAxis, formatValue) : EMPTY_AXIS),
      title: content.yAxis.title,
    },
    hasCategories: content.dataKind === "categories",
    corners: calibration?.corners ?? null,
    isEditingCorners: !calibration && source === "camera",
  };
  return draft;
}

function isUntouched({ scale, references }: AxisDraft): boolean {
  return scale === "linear" && references.every(({ pixel, text }) => !pixel && text === "");
}

function isUpright([bottomLeft, bottomRight, topRight, topLeft]: Corners): boolean {
  return [
    bottomLeft.py - bottomRight.py,
    topLeft.py - topRight.py,
    bottomLeft.px - topLeft.px,
    bottomRight.px - topRight.px,
  ].every((offset) => Math.abs(offset) < UPRIGHT_TOLERANCE_PX);
}

/** Uses the outermost ticks. Without a reading, they are placed and their values stay empty. */
function fillAxis(
  axis: AxisDraft,
  detected: DetectedAxis,
  formatValue: NumberFormatter,
): AxisDraft {
  const { reading, tickPositions } = detected;
  if (reading) {
    const references = [reading.ticks[0], reading.ticks[reading.ticks.length - 1]] as const;
    const filledAxis = convertAxisToDraft({ scale: reading.scale, references }, formatValue);
    return { ...filledAxis, title: axis.title, isDetected: true };
  }
  if (tickPositions.length < 2) return axis;
  return {
    ...axis,
    references: [
      { pixel: tickPositions[0], text: "" },
      { pixel: tickPositions[tickPositions.length - 1], text: "" },
    ],
  };
}

/**
 * Fills in a draft in which the user has placed and typed nothing. A doubtful detection opens the
 * corner step when its corners matter, or when nothing else is left to check.
 */
export function mergeDetectedAxes(
  draft: AxesDraft,
  detected: DetectedAxes,
  formatValue: NumberFormatter,
): AxesDraft {
  const { plotCorners, xAxis, yAxis, isConfident } = detected;
  const isDraftUntouched = isUntouched(draft.x) && isUntouched(draft.y) && !draft.corners;
  // The user may be calibrating another panel or a second axis, which must not get this one's values.
  if (!isDraftUntouched || draft.hasCategories) return draft;
  const filledDraft = {
    ...draft,
    x: fillAxis(draft.x, xAxis, formatValue),
    y: fillAxis(draft.y, yAxis, formatValue),
  };
  if (isConfident) return { ...filledDraft, corners: plotCorners, isEditingCorners: false };
  const hasBothReadings = xAxis.reading !== null && yAxis.reading !== null;
  const needsCheck = draft.isEditingCorners || hasBothReadings || !isUpright(plotCorners);
  return needsCheck
    ? { ...filledDraft, corners: plotCorners, isEditingCorners: true }
    : filledDraft;
}
