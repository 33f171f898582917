import { detectAxes } from "@/detection/axes/detectAxes";
import { cropImage } from "@/detection/image/rectify";
import type { DetectedAxis, RgbImage } from "@/detection/types";
import { applyHomography } from "@/geometry/homography";
import { getDistance } from "@/geometry/pixels";
import { runTaskSync } from "@/tasks/task";

import { readImageFile } from "../../../scripts/detection/imageFiles";
import { addNoise, addPerspective, addUnevenLight } from "../support/degradation";
import { BLACK, createImage } from "../support/drawing";
import {
  type ChartOptions,
  DIGIT_HEIGHT,
  drawLabelledChart,
  PLOT,
  PLOT_CORNERS,
} from "../support/labelledChart";
import { drawText } from "../support/text";

function detectInImage(image: RgbImage) {
  const axes = runTaskSync(detectAxes(image));
  if (!axes) throw new Error("detectAxes returned null");
  return axes;
}

function detectInChart(options: ChartOptions) {
  return detectInImage(drawLabelledChart(options));
}

function getValues({ reading }: DetectedAxis) {
  return reading?.ticks.map(({ value }) => value);
}

describe("detectAxes", () => {
  it.each(["box", "twoAxes", "panel", "grid", "horizontalGrid"] as const)(
    "is confident about the %s style",
    (frame) => {
      const { xAxis, yAxis, isConfident } = detectInChart({ frame });

      expect([getValues(xAxis), getValues(yAxis), isConfident]).toEqual([
        [0, 2, 4, 6, 8],
        [10, 20, 30, 40, 50],
        true,
      ]);
    },
  );

  it("is confident about the bundled sample", () => {
    expect(detectInImage(readImageFile("assets/images/sample-chart.png")).isConfident).toBe(true);
  });

  it("locates ticks to a fifth of a pixel", () => {
    const { xAxis } = detectInChart({ xLabels: ["0", "1", "2", "3", "4", "5", "6"] });

    const errors = (xAxis.reading?.ticks ?? []).map(({ px, value }) =>
      Math.abs(px - PLOT.left - ((PLOT.right - PLOT.left) * value) / 6),
    );
    expect(errors.filter((error) => error < 0.2)).toHaveLength(7);
  });

  it.each([
    ["negative decimals", ["-1.0", "-0.5", "0.0", "0.5"], [-1, -0.5, 0, 0.5]],
    ["decimal commas", ["0,25", "0,50", "0,75", "1,00"], [0.25, 0.5, 0.75, 1]],
    ["thousands separators", ["0", "2,000", "4,000", "6,000"], [0, 2000, 4000, 6000]],
    ["percentages", ["0%", "25%", "50%", "75%"], [0, 25, 50, 75]],
    ["exponents", ["0", "2e-8", "4e-8", "6e-8"], [0, 2e-8, 4e-8, 6e-8]],
    ["a reversed axis", ["30", "20", "10", "0"], [30, 20, 10, 0]],
  ])("reads %s", (_, yLabels, expected) => {
    expect(getValues(detectInChart({ yLabels }).yAxis)).toEqual(expected);
  });

  it("reads powers of ten as a log axis", () => {
    const { xAxis } = detectInChart({ xLabels: ["10⁻¹", "10⁰", "10¹", "10²"] });

    expect([xAxis.reading?.scale, getValues(xAxis)]).toEqual(["log", [0.1, 1, 10, 100]]);
  });

  it("reads Y labels that are turned by 90 degrees", () => {
    expect(getValues(detectInChart({ isYRotated: true }).yAxis)).toEqual([10, 20, 30, 40, 50]);
  });

  it("reads light text on a dark ground", () => {
    expect(getValues(detectInChart({ isDark: true }).xAxis)).toEqual([0, 2, 4, 6, 8]);
  });

  it("reads an X axis that crosses the plot", () => {
    const { xAxis } = detectInChart({
      frame: "twoAxes",
      xLabels: ["", "2", "4", "6", "8"],
      xAxisRow: 220.5,
    });

    expect(getValues(xAxis)).toEqual([2, 4, 6, 8]);
  });

  it("applies a multiplier at the end of the X axis", () => {
    expect(getValues(detectInChart({ xModifier: "1e6" }).xAxis)).toEqual([0, 2e6, 4e6, 6e6, 8e6]);
  });

  it("applies a power of ten above the Y axis", () => {
    const { yAxis } = detectInChart({ yModifier: "×10⁻³" });

    expect(getValues(yAxis)).toEqual([0.01, 0.02, 0.03, 0.04, 0.05]);
  });

  it("applies a multiplier whose first stroke continues an open Y axis", () => {
    const image = drawLabelledChart({ frame: "twoAxes", yLabels: ["1", "2", "3"] });
    const anchor = { px: PLOT.left - 4, py: PLOT.top - 5 };
    drawText(image, "1e6", anchor, { digitHeight: 15, color: BLACK, alignment: [0, 1] });

    expect(getValues(detectInImage(image).yAxis)).toEqual([1e6, 2e6, 3e6]);
  });

  it("applies an offset", () => {
    const { xAxis } = detectInChart({ xModifier: "+2e3" });

    expect(getValues(xAxis)).toEqual([2000, 2002, 2004, 2006, 2008]);
  });

  it("gives no reading when the text at the end of the axis is not understood", () => {
    expect(detectInChart({ yModifier: "4×7" }).yAxis.reading).toBeNull();
  });

  it("applies a dark multiplier on a dark ground", () => {
    const image = drawLabelledChart({ isDark: true, yLabels: ["1", "2", "3"] });
    const anchor = { px: PLOT.left, py: PLOT.top - 7 };
    drawText(image, "1e6", anchor, { digitHeight: DIGIT_HEIGHT, color: BLACK, alignment: [0, 1] });

    expect(getValues(detectInImage(image).yAxis)).toEqual([1e6, 2e6, 3e6]);
  });

  it("gives no reading when a title is printed over the multiplier", () => {
    const image = drawLabelledChart({ yLabels: ["1", "2", "3"], yModifier: "1e6" });
    const anchor = { px: PLOT.left, py: PLOT.top - 8 };
    drawText(image, "Measured", anchor, { digitHeight: 15, color: BLACK, alignment: [0, 1] });

    expect(detectInImage(image).yAxis.reading).toBeNull();
  });

  it("gives no reading when the image is cropped through the first digit of each label", () => {
    const image = drawLabelledChart({ yLabels: ["2100", "2200", "2300", "2400"] });
    const cropped = cropImage(image, { px: 83, py: 0 }, { px: image.width, py: image.height });

    expect(detectInImage(cropped.image).yAxis.reading).toBeNull();
  });

  it("gives no Y reading when no X labels confirm the extent of the plot area", () => {
    expect(detectInChart({ xLabels: ["", ""] }).yAxis.reading).toBeNull();
  });

  it("outvotes one wrong label", () => {
    const { xAxis } = detectInChart({ xLabels: ["0", "10", "70", "30", "40", "50"] });

    expect(getValues(xAxis)).toEqual([0, 10, 30, 40, 50]);
  });

  it.each([
    ["suffixes", ["1k", "2k", "3k", "4k"]],
    ["categories", ["Jan", "Feb", "Mar", "Apr"]],
    ["times", ["10:00", "11:00", "12:00", "13:00"]],
    ["a break", ["0", "10", "20", "30", "80", "90"]],
  ])("keeps the ticks but gives no reading for %s", (_, xLabels) => {
    const { xAxis, isConfident } = detectInChart({ xLabels });

    expect([xAxis.tickPositions.length, xAxis.reading, isConfident]).toEqual([
      xLabels.length,
      null,
      false,
    ]);
  });

  it("recovers the perspective of two axis lines from the spacing of their ticks", () => {
    const { photo, toPhoto } = addPerspective(drawLabelledChart({ frame: "twoAxes" }), [
      { px: 5, py: 450 },
      { px: 655, py: 478 },
      { px: 620, py: 5 },
      { px: 40, py: 45 },
    ]);

    const { plotCorners } = detectInImage(addNoise(addUnevenLight(photo, 0.6), 5));

    expect(getDistance(plotCorners[2], applyHomography(toPhoto, PLOT_CORNERS[2]))).toBeLessThan(3);
  });

  it.each([
    ["a blank image", createImage(400, 300)],
    ["noise", addNoise(createImage(400, 300, [128, 128, 128]), 120)],
    ["a single pixel", createImage(1, 1)],
  ])("returns null for %s", (_, image) => {
    expect(runTaskSync(detectAxes(image))).toBeNull();
  });
});
