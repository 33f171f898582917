import { screen } from "@testing-library/react-native";

import { createBlankPng } from "../fakes/fakeImageProcessor";
import { tapPixel } from "../support/canvasGestures";
import { buildSampleProject } from "../support/projects";
import { renderApp, typeText } from "../support/renderApp";

export const CALIBRATION_URL = "/project/project-1/calibrate";
const image = { id: "blank", format: "png", width: 800, height: 600 };
const imageBytes = createBlankPng(800, 600);

export const REFERENCES = {
  X1: [{ px: 100, py: 500 }, "0"],
  X2: [{ px: 300, py: 500 }, "10"],
  Y1: [{ px: 60, py: 400 }, "1"],
  Y2: [{ px: 60, py: 100 }, "100"],
};

export function renderNewProject({ dataKind = "points", source = "gallery", device } = {}) {
  const project = buildSampleProject(0, { image, source }, { calibration: null, dataKind });
  return renderApp({ url: CALIBRATION_URL, projects: [project], imageBytes, device });
}

export async function enterReferences(references = REFERENCES) {
  await screen.findByTestId("canvas");
  for (const [label, [pixel, text]] of Object.entries(references)) {
    await tapPixel(pixel);
    await typeText(label, text);
  }
}
