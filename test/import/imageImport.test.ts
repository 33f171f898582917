import { FULL_CROP, moveCropCorner, rotateCrop, unrotateCrop } from "@/import/cropFractions";
import { chooseImageFormat, suggestProjectName } from "@/import/imageImport";

it.each([
  ["image/jpeg", "jpeg"],
  ["image/heic", "jpeg"],
  ["image/png", "png"],
  ["image/webp", "png"],
  ["image/gif", "png"],
])("stores %s as %s", (mimeType, expectedFormat) => {
  expect(chooseImageFormat({ mimeType, uri: "file:///cache/picked" })).toBe(expectedFormat);
});

it("names a project after a file that the user named", () => {
  expect(suggestProjectName("Figure 2b.png", 0)).toBe("Figure 2b");
});

it.each([null, "IMG_0042.HEIC", "1000012345.jpg", "Screenshot_20270110_Chrome.png"])(
  "names a project after the date when the file is named %s",
  (fileName) => {
    expect(suggestProjectName(fileName, 0)).toMatch(/^Chart, /);
  },
);

it("keeps a dragged crop corner inside the image and off the opposite edge", () => {
  const crop = moveCropCorner(FULL_CROP, { horizontalEdge: "left", verticalEdge: "top" }, -1, 5);

  expect(crop).toEqual({ left: 0, top: 0.92, right: 1, bottom: 1 });
});

it("turns a crop of the top-left quarter into the top-right quarter", () => {
  const crop = rotateCrop({ left: 0, top: 0, right: 0.5, bottom: 0.5 });

  expect(crop).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 });
});

it("finds the top-right quarter of an image turned by 90° at the top left of its source", () => {
  const crop = unrotateCrop({ left: 0.5, top: 0, right: 1, bottom: 0.5 }, 90);

  expect(crop).toEqual({ left: 0, top: 0, right: 0.5, bottom: 0.5 });
});
