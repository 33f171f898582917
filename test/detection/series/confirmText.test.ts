import { extractInk } from "@/detection/series/ink/extractInk";
import { createPlotView } from "@/detection/series/ink/plotView";
import { confirmText } from "@/detection/series/markers/confirmText";
import { detectMarkers } from "@/detection/series/markers/detectMarkers";
import { runTaskSync } from "@/tasks/task";

import { BLACK, fillCircle } from "../support/drawing";
import { createChart, createPositions, drawLabel, PLOT_CORNERS } from "./chart";

/** Returns the ink of a chart with one word and a series of tiny dots, and one of the dots. */
function createPlotWithDots() {
  const image = createChart();
  drawLabel(image, "Measured", { px: 400, py: 40 });
  for (const centre of createPositions(150)) fillCircle(image, centre, 2, BLACK);
  const view = runTaskSync(createPlotView(image, PLOT_CORNERS));
  const options = { sensitivity: 0.5, seeds: [], ignoredArea: null };
  const plot = view && runTaskSync(extractInk(view, options));
  if (!plot) throw new Error("extractInk returned null");
  return { plot, dot: runTaskSync(detectMarkers(plot, [], 0.5)).seriesList[0].markers[0] };
}

it("keeps a row of text whose strokes all match an unresolved dot", () => {
  const { plot, dot } = createPlotWithDots();
  const [{ left, top, right, bottom }] = plot.possibleTextRows;
  const template = { ...dot.template, isResolved: false };
  const matches = [];
  for (let px = left; px < right; px += 3) {
    for (let py = top; py < bottom; py += 3) matches.push({ ...dot, template, px, py });
  }

  expect(runTaskSync(confirmText(plot, matches))).toHaveLength(1);
});
