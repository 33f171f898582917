import type { Calibration } from "@/geometry/types";
import { createEmptyContent } from "@/projects/content";
import { applyCalibration } from "@/projects/edits/applyCalibration";
import type { DataKind, ProjectContent } from "@/projects/types";

import { createCartesian } from "../../geometry/support/calibrations";

export const SERIES_ID = "series";

export function createCalibratedContent(
  dataKind: DataKind,
  calibration: Calibration = createCartesian(),
): ProjectContent {
  return applyCalibration(createEmptyContent(dataKind, SERIES_ID), calibration);
}

export function getPoints(content: ProjectContent) {
  return content.series[0].points;
}
