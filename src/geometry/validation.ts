import { applyHomography, invertHomography } from "@/geometry/homography";
import { createEllipseHomography } from "@/geometry/pieProjection";
import { getDistance } from "@/geometry/pixels";
import {
  createStraightening,
  getAxisLength,
  getTapError,
  getTilt,
  QUARTER_TURN,
  transformReferences,
} from "@/geometry/straightening";
import type {
  AxesCalibration,
  AxisCalibration,
  Calibration,
  Corners,
  PieCalibration,
} from "@/geometry/types";

const MIN_REFERENCE_DISTANCE_PX = 10;
/** Axes further than this from perpendicular are a misplaced reference, not perspective. */
const MAX_PERSPECTIVE_SKEW = Math.PI / 3;
/** Corners and references both carry tap error, and straightening can magnify it. */
const CORNER_TAP_ERROR_FACTOR = 3;
/** The furthest that the slices can meet from the middle of the outline, in radii. */
const MAX_PIE_CENTRE_OFFSET = 0.8;

const MESSAGES = {
  referencesTooClose: "These two points are too close together. Move them further apart.",
  equalValues: "The two values are the same. Enter a different value for each point.",
  nonpositiveLogValue: "A log axis can’t include 0 or less. Enter a positive number.",
  valuesTooLarge: "These values are too large. Enter them in a bigger unit.",
  parallelAxes: "The X and Y points run the same way. Put each pair along its own axis.",
  needsCorners:
    "The axes aren’t at right angles. Check the four points, or mark the chart’s corners to correct the perspective.",
  invalidCorners: "The corners cross or fold inwards. Drag each one to its corner of the chart.",
  referencesOffCorners:
    "These points don’t run along a side of the four corners. Check the points and the corners.",
  pieTooSmall: "The rim is too close to the centre. Put it on the outer edge of the pie.",
  centreOutsideOutline: "The centre must be well inside the outline, where the slices meet.",
};

export const NONPOSITIVE_LOG_MESSAGE = MESSAGES.nonpositiveLogValue;

export type CalibrationProblemKind = keyof typeof MESSAGES;

/** The value axis of a category calibration is "y". */
export type AxisName = "x" | "y";

export interface CalibrationProblem {
  readonly kind: CalibrationProblemKind;
  /** Null when the problem belongs to no single axis. */
  readonly axis: AxisName | null;
  /** The reason and the next step, for the user. */
  readonly message: string;
}

function createProblem(kind: CalibrationProblemKind, axis: AxisName | null = null) {
  const problem: CalibrationProblem = { kind, axis, message: MESSAGES[kind] };
  return problem;
}

/** Checks one axis alone, so a form can report it before the other axis is complete. */
export function validateAxis(axis: AxisCalibration, axisName: AxisName): CalibrationProblem[] {
  const [start, end] = axis.references;
  const kinds: CalibrationProblemKind[] = [];
  if (getAxisLength(axis) < MIN_REFERENCE_DISTANCE_PX) kinds.push("referencesTooClose");
  if (axis.scale === "log" && (start.value <= 0 || end.value <= 0)) {
    kinds.push("nonpositiveLogValue");
  } else if (start.value === end.value) {
    kinds.push("equalValues");
  } else if (!Number.isFinite(end.value - start.value)) {
    kinds.push("valuesTooLarge");
  }
  return kinds.map((kind) => createProblem(kind, axisName));
}

/** Corners are valid when they form a convex quadrilateral, in either winding order. */
export function validateCorners(corners: Corners): CalibrationProblem[] {
  const offsets = corners.map((corner, index) => {
    const next = corners[(index + 1) % 4];
    const afterNext = corners[(index + 2) % 4];
    const crossProduct =
      (next.px - corner.px) * (afterNext.py - corner.py) -
      (next.py - corner.py) * (afterNext.px - corner.px);
    return crossProduct / getDistance(corner, next);
  });
  const isConvex =
    offsets.every((offset) => offset >= MIN_REFERENCE_DISTANCE_PX) ||
    offsets.every((offset) => offset <= -MIN_REFERENCE_DISTANCE_PX);
  return isConvex ? [] : [createProblem("invalidCorners")];
}

function listAxes(calibration: AxesCalibration): [AxisCalibration, AxisName][] {
  if (calibration.kind === "category") return [[calibration.valueAxis, "y"]];
  return [
    [calibration.xAxis, "x"],
    [calibration.yAxis, "y"],
  ];
}

function validateDirections(calibration: AxesCalibration): CalibrationProblem[] {
  const toPlot = createStraightening(calibration);
  const axes = listAxes(calibration).map(([axis, axisName]) => {
    const references = transformReferences(toPlot, axis);
    const tilt = getTilt(references, axisName === "x" ? 0 : QUARTER_TURN);
    return { axisName, tilt, length: getDistance(...references) };
  });
  const [first, second = first] = axes;
  const tapError = getTapError(Math.max(first.length, second.length));
  const skew = Math.abs(Math.asin(Math.sin(first.tilt - second.tilt)));
  if (skew > MAX_PERSPECTIVE_SKEW) return [createProblem("parallelAxes")];
  if (calibration.corners) {
    return axes
      .filter(({ tilt, length }) => {
        return Math.abs(Math.sin(tilt)) * length > CORNER_TAP_ERROR_FACTOR * tapError;
      })
      .map(({ axisName }) => createProblem("referencesOffCorners", axisName));
  }
  const explainedSkew = Math.atan(tapError / first.length) + Math.atan(tapError / second.length);
  return skew > explainedSkew ? [createProblem("needsCorners")] : [];
}

function validatePie({ centre, rim, outline }: PieCalibration): CalibrationProblem[] {
  const radius = Math.min(
    getDistance(centre, rim),
    outline?.radiusX ?? Infinity,
    outline?.radiusY ?? Infinity,
  );
  if (radius < MIN_REFERENCE_DISTANCE_PX) return [createProblem("pieTooSmall")];
  if (!outline) return [];
  const offset = applyHomography(invertHomography(createEllipseHomography(outline)), centre);
  const isInside = Math.hypot(offset.px, offset.py) <= MAX_PIE_CENTRE_OFFSET;
  return isInside ? [] : [createProblem("centreOutsideOutline")];
}

/** Returns every problem that prevents the use of `calibration`; none if it is valid. */
export function validateCalibration(calibration: Calibration): CalibrationProblem[] {
  if (calibration.kind === "pie") return validatePie(calibration);
  const problems = [
    ...(calibration.corners ? validateCorners(calibration.corners) : []),
    ...listAxes(calibration).flatMap(([axis, axisName]) => validateAxis(axis, axisName)),
  ];
  const hasDirections = problems.every(
    ({ kind }) => kind !== "invalidCorners" && kind !== "referencesTooClose",
  );
  return hasDirections ? [...problems, ...validateDirections(calibration)] : problems;
}
