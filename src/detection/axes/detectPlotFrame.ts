import { locatePlot } from "@/detection/axes/locatePlot";
import type { RgbImage } from "@/detection/types";
import type { Corners } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/**
 * Returns the corners of the plot area, or null if no area of the image has tick labels beside it.
 * It does not read the labels, so it is quicker than `detectAxes`.
 */
export function* detectPlotFrame(image: RgbImage): Task<Corners | null> {
  const plot = yield* locatePlot(image);
  return plot && (plot.labelRows.x || plot.labelRows.y) ? plot.corners : null;
}
