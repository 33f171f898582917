/** The state of the Calibration screen for a pie, before it is complete or valid. */
import { z } from "zod";

import { pixelSchema } from "@/calibration/pixelSchema";
import { fitEllipse, MIN_ELLIPSE_POINT_COUNT } from "@/detection/pie/ellipseFit";
import type { DetectedPieOutline } from "@/detection/types";
import {
  createOutlineProjection,
  FULL_TURN,
  getPieOutline,
  getPiePixel,
} from "@/geometry/pieProjection";
import type { Ellipse, PieCalibration, Pixel } from "@/geometry/types";
import { validateCalibration } from "@/geometry/validation";
import type { Project, ProjectImage } from "@/projects/types";

const DEFAULT_RADIUS_FRACTION = 0.3;
const NOT_AN_ELLIPSE_MESSAGE = "These handles don’t form an oval. Spread them around the rim.";

export const pieDraftSchema = z.object({
  centre: pixelSchema.nullable(),
  /** Empty, one pixel for a circle about `centre`, or five that define an elliptical outline. */
  rimPixels: z.array(pixelSchema),
  isDetected: z.boolean(),
});

export type PieDraft = z.infer<typeof pieDraftSchema>;

export function hasOutline({ rimPixels }: PieDraft): boolean {
  return rimPixels.length === MIN_ELLIPSE_POINT_COUNT;
}

/** Returns `pixelCount` evenly spaced pixels of `outline`, from the direction of `start`. */
export function sampleOutline(outline: Ellipse, pixelCount: number, start?: Pixel): Pixel[] {
  const projection = createOutlineProjection(outline.centre, outline, start);
  return Array.from({ length: pixelCount }, (_, index) =>
    getPiePixel(projection, (index * FULL_TURN) / pixelCount),
  );
}

/** Returns the draft's circle or ellipse, or null while it has none. */
export function getDraftOutline(draft: PieDraft): Ellipse | null {
  const { centre, rimPixels } = draft;
  if (hasOutline(draft)) return fitEllipse(rimPixels);
  if (!centre || rimPixels.length === 0) return null;
  return getPieOutline({ kind: "pie", centre, rim: rimPixels[0], outline: null });
}

/** Replaces the rim point with five handles on the circle, or on a default one if there is none. */
export function startOutline(draft: PieDraft, { width, height }: ProjectImage): PieDraft {
  const radius = DEFAULT_RADIUS_FRACTION * Math.min(width, height);
  const centre = draft.centre ?? { px: width / 2, py: height / 2 };
  const outline = getDraftOutline(draft) ?? {
    centre,
    radiusX: radius,
    radiusY: radius,
    rotation: 0,
  };
  return {
    ...draft,
    rimPixels: sampleOutline(outline, MIN_ELLIPSE_POINT_COUNT, draft.rimPixels[0]),
  };
}

/** Returns the project's calibration as a draft. A new camera photo starts with its outline. */
export function createPieDraft({ content, source }: Project, image: ProjectImage): PieDraft {
  if (content.calibration?.kind !== "pie") {
    const emptyDraft = { centre: null, rimPixels: [], isDetected: false };
    return source === "camera" ? startOutline(emptyDraft, image) : emptyDraft;
  }
  const { centre, rim, outline } = content.calibration;
  const rimPixels = outline ? sampleOutline(outline, MIN_ELLIPSE_POINT_COUNT, rim) : [rim];
  return { centre, rimPixels, isDetected: false };
}

/** A doubtful detection places the outline only, and leaves the centre to the user. */
export function convertDetectedPie({ centre, outline, isConfident }: DetectedPieOutline): PieDraft {
  const rimPixels = sampleOutline(outline, MIN_ELLIPSE_POINT_COUNT);
  return { centre: isConfident ? centre : null, rimPixels, isDetected: isConfident };
}

export interface PieResolution {
  /** Null unless the draft is complete and valid. */
  readonly calibration: PieCalibration | null;
  readonly errorMessage: string | null;
}

export function resolvePieDraft(draft: PieDraft): PieResolution {
  const { centre, rimPixels } = draft;
  const outline = hasOutline(draft) ? fitEllipse(rimPixels) : null;
  if (hasOutline(draft) && !outline)
    return { calibration: null, errorMessage: NOT_AN_ELLIPSE_MESSAGE };
  if (!centre || rimPixels.length === 0) return { calibration: null, errorMessage: null };
  const calibration: PieCalibration = { kind: "pie", centre, rim: rimPixels[0], outline };
  const [problem] = validateCalibration(calibration);
  return problem
    ? { calibration: null, errorMessage: problem.message }
    : { calibration, errorMessage: null };
}
