import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { createFakeDevice } from "../fakes/fakeDevice";
import { dragPixel, tapPixel } from "../support/canvasGestures";
import { buildSampleProject } from "../support/projects";
import { advanceTime, killApp, press, renderApp, typeText } from "../support/renderApp";
import {
  CALIBRATION_URL,
  enterReferences,
  REFERENCES,
  renderNewProject,
} from "./calibrationScreen";
import { DETECTED_AXES } from "./detectedAxes";

async function chooseLogY() {
  fireEvent.press(screen.getAllByRole("tab", { name: "Log" }).at(-1));
  await advanceTime(1000);
}

const getDoneButton = () => screen.getByRole("button", { name: "Done" });

describe("axes", () => {
  it("reads 5.000000 midway between 0 and 10 (acceptance check 3)", async () => {
    await renderNewProject();
    await enterReferences();
    await press("Done");

    await tapPixel({ px: 200, py: 300 });

    expect(await screen.findByText("5.000000")).toBeOnTheScreen();
  });

  it("reads 10 midway between 1 and 100 on a log axis (acceptance check 4)", async () => {
    await renderNewProject();
    await enterReferences();
    await chooseLogY();
    await press("Done");

    await tapPixel({ px: 180, py: 250 });

    expect(await screen.findByText("10.000000")).toBeOnTheScreen();
  });

  it("disables Done and explains a 0 on a log axis (acceptance check 5)", async () => {
    await renderNewProject();
    await enterReferences();
    await typeText("Y1", "0");

    await chooseLogY();

    expect(screen.getByText(/log axis can’t include 0/)).toBeOnTheScreen();
    expect(getDoneButton()).toBeDisabled();
  });

  it("shows an error beside text that is not a number", async () => {
    await renderNewProject();
    await enterReferences();

    await typeText("X2", "5k");
    await advanceTime(1000);

    expect(screen.getByText(/^Enter a number/)).toBeOnTheScreen();
    expect(getDoneButton()).toBeDisabled();
  });

  it.each([
    [".", "Read as 1500"],
    [",", "Read as 1.5"],
  ])(
    "shows how 1,500 is read where the decimal separator is %s",
    async (separator, expectedHint) => {
      const device = createFakeDevice();
      device.decimalSeparator = separator;
      await renderNewProject({ device });

      await typeText("X1", "1,500");

      expect(screen.getByText(expectedHint)).toBeOnTheScreen();
    },
  );

  it("opens a keyboard that has a minus sign and letters", async () => {
    await renderNewProject();

    expect((await screen.findByLabelText("X1")).props.keyboardType).toBe(
      Platform.select({ ios: "numbers-and-punctuation", android: "default" }),
    );
  });

  it("shows only the axis that is being typed while the keyboard is open", async () => {
    await renderNewProject();
    fireEvent(await screen.findByLabelText("Y1"), "focus");
    const eventName = Platform.select({ ios: "keyboardWillShow", android: "keyboardDidShow" });

    act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300 } }));

    expect(screen.getByLabelText("Y1")).toBeVisible();
    expect(screen.queryByLabelText("X1")).toBeNull();
    act(() => DeviceEventEmitter.emit("keyboardDidHide", {}));
  });

  it("starts a camera photo with the corner step", async () => {
    await renderNewProject({ source: "camera" });

    expect(await screen.findByRole("button", { name: "Use corners" })).toBeOnTheScreen();
  });

  it("returns to the references on Back from the corner step that they opened", async () => {
    await renderNewProject();
    await press("Correct perspective");

    await press("Back");

    expect(screen.getByLabelText("X1")).toBeOnTheScreen();
  });

  it("calibrates only the value axis of categories", async () => {
    const app = await renderNewProject({ dataKind: "bins" });
    await press("Categories", "tab");
    await enterReferences({ V1: REFERENCES.Y1, V2: REFERENCES.Y2 });

    await press("Done");

    expect(app.getProject().content.dataKind).toBe("categories");
  });

  it("restores an unfinished calibration after a force-close", async () => {
    const { device } = await renderNewProject();
    await enterReferences();
    await killApp(device);

    await renderApp({ url: CALIBRATION_URL, device });

    expect(await screen.findByDisplayValue("100")).toBeOnTheScreen();
    expect(getDoneButton()).toBeEnabled();
  });
});

describe("automatic filling", () => {
  /** Opens Calibration, and returns the function that ends the analysis of its image. */
  async function renderWithPendingAnalysis() {
    const project = buildSampleProject(0, { name: "Figure" }, { calibration: null });
    const { stores } = await renderApp({ projects: [project] });
    let resolveAnalysis;
    const promise = new Promise((resolve) => (resolveAnalysis = resolve));
    stores.analysisCache.latest = { imageId: project.image.id, promise };
    await press(/^Figure/);
    await screen.findByLabelText("X1");
    return async () => {
      resolveAnalysis({ axes: DETECTED_AXES });
      await advanceTime(0);
    };
  }

  it("leaves a field empty that the user is about to type in", async () => {
    const finishAnalysis = await renderWithPendingAnalysis();
    fireEvent(screen.getByLabelText("X1"), "focus");

    await finishAnalysis();

    expect(screen.getByLabelText("X1")).toHaveDisplayValue("");
  });

  it("fills in the values while the user has not started", async () => {
    const finishAnalysis = await renderWithPendingAnalysis();

    await finishAnalysis();

    expect(getDoneButton()).toBeEnabled();
  });
});

describe("pie", () => {
  it("stores the outline that the user drags onto the rim", async () => {
    const app = await renderNewProject({ dataKind: "slices" });
    await screen.findByTestId("canvas");
    await tapPixel({ px: 400, py: 300 });
    await tapPixel({ px: 600, py: 300 });
    await press("Adjust outline");

    await dragPixel({ px: 600, py: 300 }, { px: 660, py: 300 });
    await press("Done");

    const { radiusX, radiusY } = app.getProject().content.calibration.outline;
    expect(Math.abs(radiusX - radiusY)).toBeGreaterThan(20);
  });
});
