import type { PieCalibration, Pixel } from "@/geometry/types";
import { getShareWarning } from "@/projects/dataWarnings";
import { applyCalibration } from "@/projects/edits/applyCalibration";
import { setPointLabel } from "@/projects/edits/pointEdits";
import {
  addSliceBoundary,
  deleteSliceBoundary,
  moveSliceBoundary,
} from "@/projects/edits/sliceEdits";
import type { ProjectContent } from "@/projects/types";

import { createPixel } from "../../geometry/support/calibrations";
import { createCalibratedContent, getPoints, SERIES_ID } from "./calibratedContent";

const centre = createPixel(300, 300);
const calibration: PieCalibration = { kind: "pie", centre, rim: getRimPixel(0), outline: null };

function getRimPixel(degrees: number, heightRatio = 1, rotation = 0): Pixel {
  const right = 200 * Math.cos((degrees * Math.PI) / 180);
  const down = 200 * heightRatio * Math.sin((degrees * Math.PI) / 180);
  return createPixel(
    centre.px + right * Math.cos(rotation) - down * Math.sin(rotation),
    centre.py + right * Math.sin(rotation) + down * Math.cos(rotation),
  );
}

function createPie(boundaries: Pixel[]): ProjectContent {
  return boundaries.reduce(
    (content, pixel) => addSliceBoundary(content, SERIES_ID, pixel),
    createCalibratedContent("slices", calibration),
  );
}

function listPercentages(content: ProjectContent): string[] {
  return getPoints(content).map(({ y }) => (y * 100).toFixed(2));
}

const quarters = createPie([10, 100, 190].map((degrees) => getRimPixel(degrees)));

describe("slice edits", () => {
  it.each([
    [350, 20, 180],
    [180, 350, 20],
    [20, 350, 180],
  ])("measures boundaries tapped at %d°, %d° and %d°", (...angles) => {
    const pie = createPie(angles.map((degrees) => getRimPixel(degrees)));

    expect(listPercentages(pie)).toEqual(["44.44", "47.22", "8.33"]);
  });

  it("makes a full disc from one boundary", () => {
    expect(getPoints(createPie([getRimPixel(77)]))[0].y).toBe(1);
  });

  it("ignores a second tap on a boundary", () => {
    expect(addSliceBoundary(quarters, SERIES_ID, getRimPixel(100))).toBe(quarters);
  });

  it("keeps the name of a slice whose boundary moves", () => {
    const named = setPointLabel(quarters, SERIES_ID, 2, "Rent");

    const moved = moveSliceBoundary(named, SERIES_ID, 2, getRimPixel(154));

    expect(getPoints(moved)[1]).toMatchObject({ label: "Rent", y: expect.closeTo(0.1) });
  });

  it("joins two slices when their boundary is deleted", () => {
    expect(listPercentages(deleteSliceBoundary(quarters, SERIES_ID, 2))).toEqual([
      "50.00",
      "50.00",
    ]);
  });

  it("corrects a squashed and rotated pie once its outline is adjusted", () => {
    const rotation = (18 * Math.PI) / 180;
    const pie = createPie(
      [5, 167, 257, 329].map((degrees) => getRimPixel(degrees, 0.55, rotation)),
    );
    const outline = { centre, radiusX: 200, radiusY: 110, rotation };

    const corrected = applyCalibration(pie, { ...calibration, outline });

    expect(listPercentages(corrected).sort()).toEqual(["10.00", "20.00", "25.00", "45.00"]);
  });
});

describe("getShareWarning", () => {
  it("accepts shares within 0.5% of the whole", () => {
    const [first, ...others] = getPoints(quarters);

    expect(getShareWarning([{ ...first, y: 0.254 }, ...others])).toBeNull();
  });

  it("gives the sum of shares that miss the whole", () => {
    expect(getShareWarning(getPoints(quarters).slice(1))).toContain("75.0%");
  });
});
