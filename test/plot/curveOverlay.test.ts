import { projectCurve } from "@/plot/curveOverlay";

import {
  createAxis,
  createCartesian,
  PERSPECTIVE_CALIBRATION,
} from "../geometry/support/calibrations";
import { addFits, samplePairs } from "../support/fits";
import { buildProject } from "../support/projects";

const diagonal = addFits(buildProject(samplePairs(5, [0, 10], (x) => x)), ["linear"]).fits[0]
  .result;

describe("projectCurve", () => {
  it("follows the perspective of the calibration", () => {
    const pixels = projectCurve(diagonal, PERSPECTIVE_CALIBRATION);

    const middle = pixels[Math.floor(pixels.length / 2)];
    expect(Math.hypot(middle.px - 400, middle.py - 260)).toBeLessThan(1);
  });

  it("leaves a gap where a log axis cannot show the curve", () => {
    const calibration = createCartesian({
      yAxis: createAxis([100, 500, 1], [100, 100, 100], "log"),
    });

    expect(projectCurve(diagonal, calibration)[0].py).toBeNaN();
  });
});
