import { getChartArea } from "@/canvas/chartArea";
import { projectLines, projectMarks, packLines, packPixels } from "@/canvas/overlayPaths";
import {
  convertToPixel,
  convertToScreen,
  fitViewport,
  panViewport,
  revealInViewport,
  zoomViewport,
} from "@/canvas/viewport";

import { createPixel, PERSPECTIVE_CALIBRATION } from "../geometry/support/calibrations";

const frame = { left: 0, top: 100, width: 400, height: 600, imageWidth: 800, imageHeight: 400 };
const fitted = fitViewport(frame);

describe("viewport", () => {
  it("centres the whole image in the uncovered area", () => {
    expect(fitted).toEqual({ scale: 0.5, x: 0, y: 300 });
  });

  it("fills the uncovered area with the chart between its corners", () => {
    const area = getChartArea(PERSPECTIVE_CALIBRATION, { width: 4000, height: 3000 });

    const { scale } = fitViewport({ ...frame, imageWidth: 4000, imageHeight: 3000 }, area);

    expect(scale).toBeCloseTo(400 / 780);
  });

  it("keeps the pixel under the fingers while zooming", () => {
    const focus = { x: 120, y: 350 };

    const zoomed = zoomViewport(fitted, frame, 4, focus);

    expect(convertToPixel(zoomed, focus)).toEqual(convertToPixel(fitted, focus));
  });

  it("stops zooming at 16 points a pixel", () => {
    expect(zoomViewport(fitted, frame, 1000, { x: 200, y: 400 }).scale).toBe(16);
  });

  it("lets a corner of the image reach the centre, and no further", () => {
    expect(panViewport(fitted, frame, 5000, 5000)).toMatchObject({ x: 200, y: 400 });
  });

  it("reveals a pixel that the controls cover", () => {
    const zoomed = zoomViewport(fitted, frame, 8, { x: 200, y: 400 });
    const pixel = createPixel(400, 390);

    const revealed = revealInViewport(zoomed, frame, pixel);

    expect(convertToScreen(revealed, pixel).y).toBeLessThan(frame.top + frame.height);
  });
});

describe("overlay paths", () => {
  const viewport = { scale: 2, x: 10, y: 20 };
  const size = { width: 400, height: 800 };

  it("draws only the marks inside the canvas", () => {
    const positions = packPixels([createPixel(5, 5), createPixel(5000, 5)]);

    expect(projectMarks(positions, "z", viewport, size)).toBe("M0 0M20 30z");
  });

  it("thins a dense cluster but keeps an outlier", () => {
    const cluster = Array.from({ length: 1000 }, (_, index) => createPixel(1 + index / 1000, 1));
    const positions = packPixels([...cluster, createPixel(100, 100)]);

    expect(projectMarks(positions, "z", viewport, size)).toBe("M0 0M12 22zM210 220z");
  });

  it("skips marks closer than the minimum spacing", () => {
    const positions = packPixels([0, 3, 6].map((px) => createPixel(px, 0)));

    expect(projectMarks(positions, "z", viewport, size, 10)).toBe("M0 0M10 20zM22 20z");
  });

  it("draws the last mark whatever the minimum spacing", () => {
    const positions = packPixels([0, 3].map((px) => createPixel(px, 0)));

    expect(projectMarks(positions, "z", viewport, size, 10)).toBe("M0 0M10 20zM16 20z");
  });

  it("leaves a gap between lines", () => {
    const line = [createPixel(0, 0), createPixel(5, 0)];

    expect(projectLines(packLines([line, line]), viewport)).toBe("M0 0M10 20L20 20M10 20L20 20");
  });
});
