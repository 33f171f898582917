import { locatePlot } from "@/detection/axes/locatePlot";
import type { RgbImage } from "@/detection/types";
import { applyHomography } from "@/geometry/homography";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";
import { runTaskSync } from "@/tasks/task";

import { addNoise, addPerspective } from "../support/degradation";
import { BLACK, BLUE, createImage, fillCircle, fillRectangle } from "../support/drawing";
import { drawLabelledChart, drawStroke, PLOT, PLOT_CORNERS } from "../support/labelledChart";

function measureCornerError(image: RgbImage, expected: readonly Pixel[] = PLOT_CORNERS): number {
  const corners = runTaskSync(locatePlot(image))?.corners;
  if (!corners) return Infinity;
  return Math.max(...corners.map((corner, index) => getDistance(corner, expected[index])));
}

describe("locatePlot", () => {
  it.each(["box", "twoAxes", "panel", "grid", "horizontalGrid"] as const)(
    "finds the corners of the %s style",
    (frame) => {
      expect(measureCornerError(drawLabelledChart({ frame }))).toBeLessThan(2.5);
    },
  );

  it("follows the perspective of a photo", () => {
    const { photo, toPhoto } = addPerspective(drawLabelledChart(), [
      { px: 10, py: 440 },
      { px: 650, py: 475 },
      { px: 610, py: 10 },
      { px: 50, py: 50 },
    ]);
    const expected = PLOT_CORNERS.map((corner) => applyHomography(toPhoto, corner));

    expect(measureCornerError(addNoise(photo, 6), expected)).toBeLessThan(1);
  });

  it("prefers the labelled box to a larger border around the figure", () => {
    const image = drawLabelledChart();
    for (const column of [20, 640]) drawStroke(image, [column, 15, column, 465], BLACK);
    for (const row of [15, 465]) drawStroke(image, [20, row, 640, row], BLACK);

    expect(measureCornerError(image)).toBeLessThan(1);
  });

  it("takes the top from the axis and not from the bars", () => {
    const image = drawLabelledChart({ frame: "twoAxes" });
    for (let left = 150; left < 540; left += 40) {
      fillRectangle(image, { left, top: 120, right: left + 30, bottom: PLOT.bottom - 1 }, BLUE);
    }

    expect(measureCornerError(image)).toBeLessThan(2.5);
  });

  it("finds a box without labels", () => {
    const image = drawLabelledChart({ xLabels: ["", ""], yLabels: ["", ""] });

    expect(measureCornerError(image)).toBeLessThan(1);
  });

  it("returns null for a disc", () => {
    const image = createImage(300, 300);
    fillCircle(image, { px: 150, py: 150 }, 110, BLUE);

    expect(runTaskSync(locatePlot(image))).toBeNull();
  });
});
