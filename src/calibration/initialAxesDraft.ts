import {
  convertAxisToDraft,
  EMPTY_AXIS,
  type AxesDraft,
  type AxisDraft,
  type NumberFormatter,
} from "@/calibration/axesDraft";
import type { DetectedAxes, DetectedAxis } from "@/detection/types";
import { getDistance, measureMisalignment } from "@/geometry/pixels";
import type { Corners, Pixel } from "@/geometry/types";
import type { Project } from "@/projects/types";

/** A frame whose sides stray less than this from the image's axes needs no straightening. */
const UPRIGHT_TOLERANCE_PX = 2;
/** With fewer ticks left, the references would be too close for an accurate scale. */
const MIN_TICK_COUNT_TO_SKIP = 3;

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

function isUpright(corners: Corners): boolean {
  return measureMisalignment(corners) < UPRIGHT_TOLERANCE_PX;
}

/** Returns the outermost ticks, skipping one at the origin, where two references would overlap. */
function chooseTicks<Tick extends Pixel>(
  ticks: readonly Tick[],
  origin: Pixel,
): readonly [Tick, Tick] {
  const tickSpacing = getDistance(ticks[0], ticks[1]);
  const distinctTicks = ticks.filter((tick) => getDistance(tick, origin) > tickSpacing / 2);
  const chosenTicks = distinctTicks.length >= MIN_TICK_COUNT_TO_SKIP ? distinctTicks : ticks;
  return [chosenTicks[0], chosenTicks[chosenTicks.length - 1]];
}

/** Without a reading, the references are placed and their values stay empty. */
function fillAxis(
  axis: AxisDraft,
  detected: DetectedAxis,
  origin: Pixel,
  formatValue: NumberFormatter,
): AxisDraft {
  const { reading, tickPositions } = detected;
  if (reading) {
    const references = chooseTicks(reading.ticks, origin);
    const filledAxis = convertAxisToDraft({ scale: reading.scale, references }, formatValue);
    return { ...filledAxis, title: axis.title, isDetected: true };
  }
  if (tickPositions.length < 2) return axis;
  const [first, second] = chooseTicks(tickPositions, origin).map((pixel) => ({ pixel, text: "" }));
  return { ...axis, references: [first, second] };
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
    x: fillAxis(draft.x, xAxis, plotCorners[0], formatValue),
    y: fillAxis(draft.y, yAxis, plotCorners[0], formatValue),
  };
  if (isConfident) return { ...filledDraft, corners: plotCorners, isEditingCorners: false };
  const hasBothReadings = xAxis.reading !== null && yAxis.reading !== null;
  const needsCheck = draft.isEditingCorners || hasBothReadings || !isUpright(plotCorners);
  return needsCheck
    ? { ...filledDraft, corners: plotCorners, isEditingCorners: true }
    : filledDraft;
}
