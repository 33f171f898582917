import {
  getReference,
  getReferenceLabel,
  listReferenceIds,
  type AxesDraft,
  type ReferenceId,
} from "@/calibration/axesDraft";
import type { CanvasHandle, CanvasLayer, Size } from "@/canvas/types";
import { getGridLines } from "@/geometry/grid";
import type { AxesCalibration } from "@/geometry/types";
import { imageTheme } from "@/ui/theme";

export const AXIS_COLOR_TOKENS = { x: "xAxis", y: "yAxis" } as const;

export interface ReferenceHandle extends CanvasHandle {
  readonly id: ReferenceId;
}

export function createReferenceHandles(draft: AxesDraft): ReferenceHandle[] {
  return listReferenceIds(draft).flatMap((id) => {
    const { pixel } = getReference(draft, id);
    const color = imageTheme[AXIS_COLOR_TOKENS[id.axisName]];
    return pixel ? [{ ...pixel, id, color, label: getReferenceLabel(draft, id) }] : [];
  });
}

/** Draws the calibrated grid, so that a wrong value shows as lines that miss the chart's ticks. */
export function createGridLayers(calibration: AxesCalibration, imageSize: Size): CanvasLayer[] {
  const gridLines = getGridLines(calibration, imageSize);
  return (["x", "y"] as const).map((axisName) => ({
    kind: "lines",
    lines: gridLines.filter(({ axis }) => axis === axisName).map(({ start, end }) => [start, end]),
    color: imageTheme[AXIS_COLOR_TOKENS[axisName]],
    width: 1,
    opacity: 0.55,
  }));
}
