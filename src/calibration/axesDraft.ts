/** The state of the Calibration form for a chart with axes, before it is complete or valid. */
import { z } from "zod";

import { pixelSchema } from "@/calibration/pixelSchema";
import type { AxesCalibration, AxisCalibration, Corners, Pixel } from "@/geometry/types";
import {
  validateAxis,
  validateCalibration,
  type AxisName,
  type CalibrationProblem,
} from "@/geometry/validation";

const referenceSchema = z.object({ pixel: pixelSchema.nullable(), text: z.string() });
const axisDraftSchema = z.object({
  scale: z.enum(["linear", "log"]),
  references: z.tuple([referenceSchema, referenceSchema]),
  title: z.string(),
  /** True while the values are those that were read from the image. */
  isDetected: z.boolean(),
});

export const axesDraftSchema = z.object({
  x: axisDraftSchema,
  y: axisDraftSchema,
  /** With categories, only `y` is used: it is the value axis, whichever way it runs. */
  hasCategories: z.boolean(),
  corners: z.tuple([pixelSchema, pixelSchema, pixelSchema, pixelSchema]).readonly().nullable(),
  isEditingCorners: z.boolean(),
});

export type AxisDraft = z.infer<typeof axisDraftSchema>;
export type AxesDraft = z.infer<typeof axesDraftSchema>;
type ReferenceDraft = z.infer<typeof referenceSchema>;

export interface ReferenceId {
  readonly axisName: AxisName;
  readonly index: 0 | 1;
}

export type NumberParser = (text: string) => number | null;
export type NumberFormatter = (value: number) => string;

const EMPTY_REFERENCE: ReferenceDraft = { pixel: null, text: "" };

export const EMPTY_AXIS: AxisDraft = {
  scale: "linear",
  references: [EMPTY_REFERENCE, EMPTY_REFERENCE],
  title: "",
  isDetected: false,
};

export function convertAxisToDraft(axis: AxisCalibration, formatValue: NumberFormatter): AxisDraft {
  const [first, second] = axis.references.map(({ px, py, value }) => ({
    pixel: { px, py },
    text: formatValue(value),
  }));
  return { ...EMPTY_AXIS, scale: axis.scale, references: [first, second] };
}

export function listAxisNames({ hasCategories }: AxesDraft): AxisName[] {
  return hasCategories ? ["y"] : ["x", "y"];
}

/** Returns the references in the order in which the user is asked for them. */
export function listReferenceIds(draft: AxesDraft): ReferenceId[] {
  return listAxisNames(draft).flatMap((axisName): ReferenceId[] => [
    { axisName, index: 0 },
    { axisName, index: 1 },
  ]);
}

export function isSameReference(first: ReferenceId | null | undefined, second: ReferenceId) {
  return first?.axisName === second.axisName && first.index === second.index;
}

export function getReference(draft: AxesDraft, { axisName, index }: ReferenceId): ReferenceDraft {
  return draft[axisName].references[index];
}

/** Returns "X1" to "Y2", or "V1" and "V2" for the value axis of categories. */
export function getReferenceLabel(draft: AxesDraft, { axisName, index }: ReferenceId): string {
  return `${draft.hasCategories ? "V" : axisName.toUpperCase()}${index + 1}`;
}

export function updateAxis(draft: AxesDraft, axisName: AxisName, changes: Partial<AxisDraft>) {
  const updatedDraft: AxesDraft = { ...draft, [axisName]: { ...draft[axisName], ...changes } };
  return updatedDraft;
}

export function updateReference(
  draft: AxesDraft,
  { axisName, index }: ReferenceId,
  changes: Partial<ReferenceDraft>,
): AxesDraft {
  const axis = draft[axisName];
  const references: AxisDraft["references"] = [...axis.references];
  references[index] = { ...references[index], ...changes };
  const isDetected = axis.isDetected && changes.text === undefined;
  return updateAxis(draft, axisName, { references, isDetected });
}

function hasValues({ references }: AxisDraft): boolean {
  return references.some(({ text }) => text !== "");
}

function isHorizontal({ references: [{ pixel: start }, { pixel: end }] }: AxisDraft): boolean {
  return !!start && !!end && Math.abs(end.px - start.px) > Math.abs(end.py - start.py);
}

/**
 * When only the X axis has values, the bars are horizontal and it becomes the value axis.
 * Switching back makes it the X axis again.
 */
export function setHasCategories(draft: AxesDraft, hasCategories: boolean): AxesDraft {
  if (hasCategories === draft.hasCategories) return draft;
  const { x, y } = draft;
  const isSwapped = hasCategories
    ? hasValues(x) && !hasValues(y)
    : !hasValues(x) && isHorizontal(y);
  return isSwapped ? { ...draft, hasCategories, x: y, y: x } : { ...draft, hasCategories };
}

/** Returns a rectangle for the user to drag onto the corners of the chart. */
export function createDefaultCorners(size: { width: number; height: number }): Corners {
  const getPixel = (x: number, y: number): Pixel => ({ px: x * size.width, py: y * size.height });
  return [getPixel(0.2, 0.8), getPixel(0.8, 0.8), getPixel(0.8, 0.2), getPixel(0.2, 0.2)];
}

function resolveAxis(axis: AxisDraft, parseNumber: NumberParser): AxisCalibration | null {
  const [first, second] = axis.references.map(({ pixel, text }) => {
    const value = parseNumber(text);
    return pixel && value !== null ? { px: pixel.px, py: pixel.py, value } : null;
  });
  return first && second ? { scale: axis.scale, references: [first, second] } : null;
}

export interface AxesResolution {
  /** Null unless the draft is complete and valid. */
  readonly calibration: AxesCalibration | null;
  readonly problems: readonly CalibrationProblem[];
}

export function resolveAxesDraft(draft: AxesDraft, parseNumber: NumberParser): AxesResolution {
  const { corners, hasCategories } = draft;
  const xAxis = hasCategories ? null : resolveAxis(draft.x, parseNumber);
  const yAxis = resolveAxis(draft.y, parseNumber);
  if (!yAxis || (!xAxis && !hasCategories)) {
    const problems = [
      ...(xAxis ? validateAxis(xAxis, "x") : []),
      ...(yAxis ? validateAxis(yAxis, "y") : []),
    ];
    return { calibration: null, problems };
  }
  const calibration: AxesCalibration = xAxis
    ? { kind: "cartesian", xAxis, yAxis, corners }
    : { kind: "category", valueAxis: yAxis, corners };
  const problems = validateCalibration(calibration);
  return { calibration: problems.length === 0 ? calibration : null, problems };
}
