import { detectPieOutline } from "@/detection/pie/detectPieOutline";
import { detectSlices } from "@/detection/pie/detectSlices";
import type { RgbImage } from "@/detection/types";
import { applyHomography } from "@/geometry/homography";
import type { Corners, Ellipse } from "@/geometry/types";
import { runTaskSync } from "@/tasks/task";

import { addNoise, addPerspective, addUnevenLight } from "../support/degradation";
import { BLACK, BLUE, createImage, drawPolyline } from "../support/drawing";
import { matchPixel } from "../support/matchers";
import {
  createPie,
  createPlot,
  drawBars,
  drawLandscape,
  getPiePoint,
  PIE_CENTRE,
  PIE_RADIUS,
} from "../support/scenes";

const SHARES = [0.36, 0.21, 0.04, 0.27, 0.12];
const CIRCLE: Ellipse = {
  centre: PIE_CENTRE,
  radiusX: PIE_RADIUS,
  radiusY: PIE_RADIUS,
  rotation: 0,
};
const TILTED_PAGE: Corners = [
  { px: -10, py: 280 },
  { px: 350, py: 295 },
  { px: 295, py: 35 },
  { px: 50, py: 20 },
];

function findShares(image: RgbImage, centre = PIE_CENTRE, outline = CIRCLE): number[] {
  return runTaskSync(detectSlices(image, centre, outline)).map(({ share }) => share);
}

/** Matches shares to within half a percentage point. */
function matchShares(shares: readonly number[]) {
  return shares.map((share) => expect.closeTo(share, 2));
}

describe("detectPieOutline", () => {
  it("measures the circle of a pie", () => {
    const radius = expect.closeTo(PIE_RADIUS, 0);

    expect(runTaskSync(detectPieOutline(createPie(SHARES)))).toMatchObject({
      outline: { centre: matchPixel(PIE_CENTRE), radiusX: radius, radiusY: radius },
      isConfident: true,
    });
  });

  it.each([
    ["pie", 0],
    ["donut", 0.6],
  ])("finds where the slices of a %s meet under perspective", (_, holeFraction) => {
    const { photo, toPhoto } = addPerspective(createPie(SHARES, { holeFraction }), TILTED_PAGE);

    expect(runTaskSync(detectPieOutline(photo))?.centre).toEqual(
      matchPixel(applyHomography(toPhoto, PIE_CENTRE), 1),
    );
  });

  it("finds nothing in a histogram", () => {
    const image = createPlot();
    drawBars(image, [30, 90, 160, 120, 40]);

    expect(runTaskSync(detectPieOutline(image))).toBeNull();
  });

  it.each([
    ["a blank image", () => createImage(300, 200)],
    ["an image of one pixel", () => createImage(1, 1)],
    ["noise", () => addNoise(createImage(300, 200, [128, 128, 128]), 128)],
    ["a landscape with a round sun", () => drawLandscape(360, 250)],
  ])("finds nothing in %s", (_, createInput) => {
    expect(runTaskSync(detectPieOutline(createInput()))).toBeNull();
  });
});

describe("detectSlices", () => {
  it.each([
    ["a pie", {}],
    ["a donut", { holeFraction: 0.7 }],
    ["slices of one colour between separators", { colors: [BLUE], separatorWidth: 2 }],
    ["slices between wide gaps", { separatorWidth: 7 }],
  ])("measures %s clockwise from the top", (_, style) => {
    expect(findShares(createPie(SHARES, style))).toEqual(matchShares(SHARES));
  });

  it("measures two halves, whose boundaries do not fix the centre", () => {
    expect(findShares(createPie([0.5, 0.5]))).toEqual(matchShares([0.5, 0.5]));
  });

  it("reports the colour and the start of a slice", () => {
    const [, slice] = runTaskSync(detectSlices(createPie(SHARES), PIE_CENTRE, CIRCLE));

    expect(slice).toMatchObject({ color: "#C82832", startRim: matchPixel(getPiePoint(0.36), 1) });
  });

  it("ignores a stroke that spans part of the radius, as a label does", () => {
    const image = createPie(SHARES);
    drawPolyline(image, [getPiePoint(0.2, 0.45), getPiePoint(0.2, 0.85)], 3, BLACK);

    expect(findShares(image)).toEqual(matchShares(SHARES));
  });

  it("tolerates a calibration that is a few pixels off", () => {
    const centre = { px: PIE_CENTRE.px + 4, py: PIE_CENTRE.py - 3 };

    expect(findShares(createPie(SHARES), centre, { ...CIRCLE, centre })).toEqual(
      matchShares(SHARES),
    );
  });

  it("corrects the shares of a noisy, unevenly lit photo for perspective", () => {
    const photo = addNoise(
      addUnevenLight(addPerspective(createPie(SHARES), TILTED_PAGE).photo, 0.55),
      8,
    );
    const pie = runTaskSync(detectPieOutline(photo));

    expect(findShares(photo, pie?.centre, pie?.outline)).toEqual(matchShares(SHARES));
  });

  it.each([
    ["a blank image", () => createImage(340, 300)],
    ["noise", () => addNoise(createImage(340, 300, [128, 128, 128]), 128)],
    ["a landscape", () => drawLandscape(340, 300)],
  ])("finds nothing in %s", (_, createInput) => {
    expect(findShares(createInput())).toEqual([]);
  });
});
