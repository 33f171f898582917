import { act, screen } from "@testing-library/react-native";

import { tapPixel } from "../support/canvasGestures";
import { advanceTime, killApp, press, renderApp, typeText } from "../support/renderApp";
import { enterReferences, renderNewProject } from "./calibrationScreen";

describe("points of a calibrated project", () => {
  async function addPoint() {
    const app = await renderNewProject();
    await enterReferences();
    await press("Done");
    await tapPixel({ px: 200, py: 300 });
    return app;
  }

  it("plays a haptic for a placed point", async () => {
    const { device } = await addPoint();
    device.hapticCount = 0;

    await tapPixel({ px: 400, py: 200 });

    expect(device.hapticCount).toBeGreaterThan(0);
  });

  it("restores them after a force-close (acceptance check 10)", async () => {
    const { device } = await addPoint();
    await advanceTime(1000);
    await killApp(device);

    await renderApp({ url: "/project/project-1?view=table", device });

    expect(await screen.findByText("5.000000")).toBeOnTheScreen();
  });

  it("saves them at once when the app goes to the background", async () => {
    const app = await addPoint();

    await act(async () => app.device.setForeground(false));

    expect((await app.readSavedProject()).content.series[0].points).toHaveLength(1);
  });

  it("shows a failed save until a retry succeeds", async () => {
    const { device } = await addPoint();
    device.connection.isDiskFull = true;
    await advanceTime(1000);
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();

    device.connection.isDiskFull = false;
    await press("Retry");

    expect(screen.queryByText(/^Couldn’t save/)).toBeNull();
  });

  it("updates them on recalibration, which Undo reverses", async () => {
    const app = await addPoint();
    const getX = () => app.getProject().content.series[0].points[0].x;

    await press("Recalibrate");
    await press(/^Correct the calibration/);
    await typeText("X2", "20");
    await press("Done");
    expect(getX()).toBeCloseTo(10);
    await press("Undo");

    expect(getX()).toBeCloseTo(5);
  });

  it("starts a new project on the same image for another panel", async () => {
    const { stores } = await addPoint();

    await press("Recalibrate");
    await press(/^Another panel or axis/);

    expect(stores.projects.state.summaries.map(({ imageId }) => imageId)).toEqual([
      "blank",
      "blank",
    ]);
  });

  it("asks before it discards a changed recalibration", async () => {
    await addPoint();
    await press("Recalibrate");
    await press(/^Correct the calibration/);
    await typeText("X2", "20");

    await press("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});
