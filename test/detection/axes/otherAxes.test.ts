import { detectAxes } from "@/detection/axes/detectAxes";
import type { RgbImage } from "@/detection/types";
import { runTaskSync } from "@/tasks/task";

import { BLACK } from "../support/drawing";
import { DIGIT_HEIGHT, drawLabelledChart, drawStroke, PLOT } from "../support/labelledChart";
import { drawText } from "../support/text";

const TEXT_STYLE = { digitHeight: DIGIT_HEIGHT, color: BLACK };

function detectInImage(image: RgbImage) {
  return runTaskSync(detectAxes(image));
}

/** Draws `labels` from the bottom to the top of the plot, starting at the column `px`. */
function drawLabelColumn(image: RgbImage, labels: readonly string[], px: number): void {
  labels.forEach((label, index) => {
    const py = PLOT.bottom + ((PLOT.top - PLOT.bottom) * index) / (labels.length - 1);
    drawText(image, label, { px, py }, { ...TEXT_STYLE, alignment: [0, 0.5] });
  });
}

function drawTopLabels(image: RgbImage, labels: readonly string[], firstColumn = 220): void {
  labels.forEach((label, index) => {
    const anchor = { px: firstColumn + index * 130, py: PLOT.top - 8 };
    drawText(image, label, anchor, { ...TEXT_STYLE, alignment: [0.5, 1] });
  });
}

describe("detectAxes with more than one scale", () => {
  it.each([[["1", "2", "3"]], [["10", "100"]]])(
    "is not confident when the right side has the labels %j",
    (labels) => {
      const image = drawLabelledChart();
      drawLabelColumn(image, labels, PLOT.right + 10);

      expect(detectInImage(image)?.isConfident).toBe(false);
    },
  );

  it("is not confident when the top side has labels", () => {
    const image = drawLabelledChart();
    drawTopLabels(image, ["100", "200", "300"]);

    expect(detectInImage(image)?.isConfident).toBe(false);
  });

  it("does not take the words of a title for a top axis", () => {
    const image = drawLabelledChart();
    drawTopLabels(image, ["Growth", "during", "2024"], 260);

    expect(detectInImage(image)?.isConfident).toBe(true);
  });

  it("does not apply the lowest label of a right axis to X", () => {
    const image = drawLabelledChart();
    drawLabelColumn(image, ["10²", "10³", "10⁴"], PLOT.right + 10);

    expect(detectInImage(image)?.xAxis.reading).toBeNull();
  });

  it("applies the X multiplier below a right axis", () => {
    const image = drawLabelledChart({ xModifier: "1e6" });
    drawLabelColumn(image, ["1", "2", "3"], PLOT.right + 10);

    expect(detectInImage(image)?.xAxis.reading?.ticks[1].value).toBe(2e6);
  });

  it("gives no Y reading when the X labels start again in a second panel", () => {
    const image = drawLabelledChart({ xLabels: ["1", "2", "3", "4", "1", "2", "3", "4"] });

    expect(detectInImage(image)?.yAxis.reading).toBeNull();
  });

  it("gives no Y reading when a line inside the plot area has another Y scale", () => {
    const image = drawLabelledChart();
    drawStroke(image, [350.5, PLOT.top, 350.5, PLOT.bottom], BLACK);
    ["3", "2", "1"].forEach((label, index) => {
      const py = 120.5 + index * 100;
      drawStroke(image, [344.5, py, 350.5, py], BLACK);
      drawText(image, label, { px: 338, py }, { ...TEXT_STYLE, alignment: [1, 0.5] });
    });

    expect(detectInImage(image)?.yAxis.reading).toBeNull();
  });

  it("is not confident when a detached axis stands to the right of the plot area", () => {
    const image = drawLabelledChart();
    drawStroke(image, [PLOT.right + 45, PLOT.top + 30, PLOT.right + 45, PLOT.bottom - 30], BLACK);
    drawLabelColumn(image, ["", "1", "2", "3", ""], PLOT.right + 55);

    expect(detectInImage(image)?.isConfident).toBe(false);
  });

  it("is not confident when a long end of an axis has no labels", () => {
    const image = drawLabelledChart({ xLabels: ["0", "1", "2", "3", "4", "", "", ""] });

    expect(detectInImage(image)?.isConfident).toBe(false);
  });

  it("gives no reading for a symmetric log axis", () => {
    const image = drawLabelledChart({ yLabels: ["-10²", "-10¹", "10¹", "10²", "10³", "10⁴"] });

    expect(detectInImage(image)?.yAxis.reading).toBeNull();
  });
});
