import { advanceSlide, type SlideState, startSlide } from "@/canvas/snapOverride";

const FRAME_MS = 16;
const start = startSlide({ x: 0, y: 0 }, 0);

function slideRight(from: SlideState, distance: number, stepDistance: number, isSnapped = true) {
  let slide = from;
  for (let travelled = 0; travelled < distance; travelled += stepDistance) {
    const position = { x: slide.position.x + stepDistance, y: 0 };
    slide = advanceSlide(slide, position, slide.timeMs + FRAME_MS, isSnapped);
  }
  return slide;
}

describe("advanceSlide", () => {
  it("overrides the snap after a slow slide", () => {
    expect(slideRight(start, 8, 0.5).isSnapOverridden).toBe(true);
  });

  it("continues a slow slide when two events arrive almost at once", () => {
    const slide = slideRight(start, 4, 0.5);
    const delayed = advanceSlide(slide, { x: 4.5, y: 0 }, slide.timeMs + 1, true);

    expect(slideRight(delayed, 2, 0.5).isSnapOverridden).toBe(true);
  });

  it("keeps the snap through the tremor of a resting finger", () => {
    expect(slideRight(start, 2, 0.5).isSnapOverridden).toBe(false);
  });

  it("keeps the snap during a quick slide", () => {
    expect(slideRight(start, 12, 4).isSnapOverridden).toBe(false);
  });

  it("keeps the snap for a feature that is approached slowly", () => {
    expect(slideRight(start, 40, 0.5, false).isSnapOverridden).toBe(false);
  });

  it("snaps again after a quick slide away", () => {
    const overridden = slideRight(start, 8, 0.5);

    expect(slideRight(overridden, 40, 4, false).isSnapOverridden).toBe(false);
  });
});
