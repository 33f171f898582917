import { findSearchCorners } from "@/detection/findSearchCorners";
import type { CartesianCalibration } from "@/geometry/types";
import { runTaskSync } from "@/tasks/task";

import { createImage } from "./support/drawing";
import { drawLabelledChart, PLOT_CORNERS } from "./support/labelledChart";
import { matchPixel } from "./support/matchers";
import { createPlot, PLOT } from "./support/scenes";

const CALIBRATION: CartesianCalibration = {
  kind: "cartesian",
  xAxis: {
    scale: "linear",
    references: [
      { px: 50, py: 220, value: 0 },
      { px: 250, py: 220, value: 1 },
    ],
  },
  yAxis: {
    scale: "linear",
    references: [
      { px: 50, py: 220, value: 0 },
      { px: 50, py: 120, value: 1 },
    ],
  },
  corners: null,
};

describe("findSearchCorners", () => {
  it("returns the corners of the calibration if it has them", () => {
    const calibration = { ...CALIBRATION, corners: PLOT_CORNERS };

    expect(runTaskSync(findSearchCorners(createImage(360, 250), calibration))).toBe(PLOT_CORNERS);
  });

  it("returns the frame that holds the references", () => {
    const [origin] = PLOT_CORNERS;
    const calibration: CartesianCalibration = {
      ...CALIBRATION,
      xAxis: {
        scale: "linear",
        references: [
          { ...origin, value: 0 },
          { ...origin, px: 350, value: 4 },
        ],
      },
      yAxis: {
        scale: "linear",
        references: [
          { ...origin, value: 10 },
          { ...origin, py: 220, value: 30 },
        ],
      },
    };

    expect(runTaskSync(findSearchCorners(drawLabelledChart(), calibration))).toEqual(
      PLOT_CORNERS.map((corner) => matchPixel(corner, 1)),
    );
  });

  it("passes over a frame that does not hold the references", () => {
    const [bottomLeft] = runTaskSync(findSearchCorners(drawLabelledChart(), CALIBRATION));

    expect(bottomLeft).toEqual(matchPixel({ px: 49, py: 220.5 }));
  });

  it("reaches from the axes to the edges of the image if there is no frame", () => {
    const expected = [
      { px: 49, py: 220.5 },
      { px: 360, py: 220.5 },
      { px: 360, py: 0 },
      { px: 49, py: 0 },
    ];

    expect(runTaskSync(findSearchCorners(createImage(360, 250), CALIBRATION))).toEqual(
      expected.map((corner) => matchPixel(corner)),
    );
  });

  it("returns a frame that has no tick labels", () => {
    const [, , topRight] = runTaskSync(findSearchCorners(createPlot(), CALIBRATION));

    expect(topRight).toEqual(matchPixel({ px: PLOT.right, py: PLOT.top }, 1));
  });
});
