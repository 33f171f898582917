import { resolveAxesDraft, setHasCategories, updateReference } from "@/calibration/axesDraft";
import { createAxesDraft, mergeDetectedAxes } from "@/calibration/initialAxesDraft";
import { convertDetectedPie, resolvePieDraft, sampleOutline } from "@/calibration/pieDraft";

import { buildSampleProject, SAMPLE_CALIBRATION } from "../support/projects";
import { detectAxis, DETECTED_AXES } from "./detectedAxes";

const parseNumber = (text) => (text === "" ? null : Number(text));
const createEmptyDraft = (source = "gallery") =>
  createAxesDraft(buildSampleProject(0, { source }, { calibration: null }), String);

const halfReadAxes = {
  ...DETECTED_AXES,
  yAxis: detectAxis(SAMPLE_CALIBRATION.yAxis, false),
  isConfident: false,
};

it("resolves the draft of a calibrated project to the same calibration", () => {
  const draft = createAxesDraft(buildSampleProject(), String);

  expect(resolveAxesDraft(draft, parseNumber).calibration).toEqual(SAMPLE_CALIBRATION);
});

describe("mergeDetectedAxes", () => {
  it("completes the draft and skips the corner step when confident", () => {
    const draft = mergeDetectedAxes(createEmptyDraft("camera"), DETECTED_AXES, String);

    expect(resolveAxesDraft(draft, parseNumber).calibration).not.toBeNull();
    expect(draft.isEditingCorners).toBe(false);
  });

  it("places the ticks of an unread axis and leaves its values empty", () => {
    const { y } = mergeDetectedAxes(createEmptyDraft(), halfReadAxes, String);

    expect(y.references).toEqual([
      { pixel: expect.anything(), text: "" },
      { pixel: expect.anything(), text: "" },
    ]);
  });

  it("has the user check doubtful corners when both axes were read", () => {
    const doubtfulAxes = { ...DETECTED_AXES, isConfident: false };

    expect(mergeDetectedAxes(createEmptyDraft(), doubtfulAxes, String).isEditingCorners).toBe(true);
  });

  it.each([{ text: "3" }, { pixel: { px: 1, py: 2 } }])(
    "keeps a draft with the entry %j",
    (changes) => {
      const draft = updateReference(createEmptyDraft(), { axisName: "x", index: 0 }, changes);

      expect(mergeDetectedAxes(draft, DETECTED_AXES, String)).toBe(draft);
    },
  );
});

it("makes a read X axis the value axis of horizontal category bars", () => {
  const draft = mergeDetectedAxes(createEmptyDraft(), halfReadAxes, String);

  const { calibration } = resolveAxesDraft(setHasCategories(draft, true), parseNumber);

  expect(calibration.valueAxis).toEqual(SAMPLE_CALIBRATION.xAxis);
});

it("makes that value axis the X axis again for numeric bins", () => {
  const draft = mergeDetectedAxes(createEmptyDraft(), halfReadAxes, String);

  expect(setHasCategories(setHasCategories(draft, true), false)).toEqual(draft);
});

describe("pie", () => {
  const centre = { px: 300, py: 200 };
  const outline = { centre, radiusX: 200, radiusY: 110, rotation: 0.3 };

  it("recovers an outline from its five handles", () => {
    const { calibration } = resolvePieDraft({ centre, rimPixels: sampleOutline(outline, 5) });

    expect(calibration.outline.radiusX * calibration.outline.radiusY).toBeCloseTo(200 * 110, 3);
  });

  it("leaves the centre of a doubtful detection to the user", () => {
    const draft = convertDetectedPie({ centre, outline, isConfident: false });

    expect(resolvePieDraft(draft).calibration).toBeNull();
  });

  it("explains handles that form no ellipse", () => {
    const rimPixels = sampleOutline(outline, 5).with(0, centre);

    expect(resolvePieDraft({ centre, rimPixels }).errorMessage).toMatch(/oval/);
  });
});
