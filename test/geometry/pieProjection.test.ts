import fc from "fast-check";

import { fitEllipse } from "@/detection/pie/ellipseFit";
import { applyHomography, createRectangleHomography } from "@/geometry/homography";
import { createPieProjection, getPieAngle, getPiePixel } from "@/geometry/pieProjection";
import type { PieCalibration } from "@/geometry/types";

const CIRCLE: PieCalibration = {
  kind: "pie",
  centre: { px: 100, py: 100 },
  rim: { px: 100, py: 20 },
  outline: null,
};

const TO_PHOTO = createRectangleHomography(
  [
    { px: 20, py: 300 },
    { px: 420, py: 360 },
    { px: 330, py: 60 },
    { px: 90, py: 30 },
  ],
  2,
  2,
);

function getPhotoPixel(angle: number, radius = 1) {
  return applyHomography(TO_PHOTO, {
    px: 1 + radius * Math.cos(angle),
    py: 1 + radius * Math.sin(angle),
  });
}

const PHOTOGRAPHED: PieCalibration = {
  kind: "pie",
  centre: getPhotoPixel(0, 0),
  rim: getPhotoPixel(0),
  outline: fitEllipse([0, 1, 2, 3, 4, 5].map((angle) => getPhotoPixel(angle))),
};

const angles = fc.double({ min: 0.01, max: 6.27, noNaN: true });

describe("getPieAngle", () => {
  it("measures clockwise from the rim point", () => {
    expect(getPieAngle(createPieProjection(CIRCLE), { px: 130, py: 100 })).toBeCloseTo(Math.PI / 2);
  });

  it("recovers the drawn angle under perspective, at any radius", () => {
    const projection = createPieProjection(PHOTOGRAPHED);
    const property = fc.property(
      angles,
      fc.double({ min: 0.1, max: 1.3, noNaN: true }),
      (angle, radius) => {
        expect(getPieAngle(projection, getPhotoPixel(angle, radius))).toBeCloseTo(angle, 6);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

describe("getPiePixel", () => {
  it("returns the photographed rim point of a drawn angle", () => {
    const projection = createPieProjection(PHOTOGRAPHED);
    const property = fc.property(angles, (angle) => {
      const { px, py } = getPhotoPixel(angle);
      expect(getPiePixel(projection, angle)).toEqual({
        px: expect.closeTo(px, 4),
        py: expect.closeTo(py, 4),
      });
    });

    fc.assert(property, { seed: 1 });
  });
});
