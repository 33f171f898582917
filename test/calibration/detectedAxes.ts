import { SAMPLE_CALIBRATION } from "../support/projects";

export function detectAxis({ scale, references }, isRead = true) {
  return { tickPositions: references, reading: isRead ? { scale, ticks: references } : null };
}

/** A confident detection of the sample chart. */
export const DETECTED_AXES = {
  plotCorners: [
    { px: 160, py: 820 },
    { px: 1140, py: 820 },
    { px: 1140, py: 100 },
    { px: 160, py: 100 },
  ],
  xAxis: detectAxis(SAMPLE_CALIBRATION.xAxis),
  yAxis: detectAxis(SAMPLE_CALIBRATION.yAxis),
  isConfident: true,
};
