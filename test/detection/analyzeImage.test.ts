import { analyzeImage } from "@/detection/analyzeImage";
import { runTaskSync } from "@/tasks/task";

import { addNoise } from "./support/degradation";
import { BLUE, createImage, fillCircle, fillRectangle } from "./support/drawing";
import { drawLabelledChart, PLOT } from "./support/labelledChart";
import { createPie, drawLandscape } from "./support/scenes";

const HEIGHTS = [60, 180, 250, 140, 90];

describe("analyzeImage", () => {
  it("recognizes a scatter plot", () => {
    const image = drawLabelledChart();
    HEIGHTS.forEach((height, index) =>
      fillCircle(image, { px: 200 + 70 * index, py: PLOT.bottom - height }, 5, BLUE),
    );

    expect(runTaskSync(analyzeImage(image))?.chartType).toBe("scatter");
  });

  it("recognizes a histogram", () => {
    const image = drawLabelledChart();
    HEIGHTS.forEach((height, index) => {
      const left = 170 + 70 * index;
      fillRectangle(
        image,
        { left, top: PLOT.bottom - height, right: left + 70, bottom: PLOT.bottom - 1 },
        BLUE,
      );
    });

    expect(runTaskSync(analyzeImage(image))?.chartType).toBe("histogram");
  });

  it("recognizes a pie", () => {
    expect(runTaskSync(analyzeImage(createPie([0.5, 0.3, 0.2])))?.chartType).toBe("pie");
  });

  it.each([
    ["a blank image", () => createImage(400, 300)],
    ["noise", () => addNoise(createImage(400, 300, [128, 128, 128]), 128)],
    ["a landscape", () => drawLandscape(400, 300)],
  ])("finds no chart in %s", (_, createInput) => {
    expect(runTaskSync(analyzeImage(createInput()))).toBeNull();
  });
});
