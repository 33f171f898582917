import { screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";

import { addPoints } from "@/projects/edits/pointEdits";

import { createFakeDevice } from "../fakes/fakeDevice";
import { createAxis, createPixel } from "../geometry/support/calibrations";
import {
  dragPixel,
  fireCanvasGesture,
  getCanvasViewport,
  tapPixel,
} from "../support/canvasGestures";
import { advanceTime, press, renderApp, typeText } from "../support/renderApp";
import {
  AXES_CALIBRATION,
  drawBarChart,
  drawEmptyChart,
  type DrawnChart,
  drawPieChart,
  drawScatterChart,
  locateOnPie,
  locateValues,
  MARKER_VALUES,
} from "./support/charts";

const emptyChart = drawEmptyChart();
const scatterChart = drawScatterChart();
const histogram = drawBarChart("bins");
const pieChart = drawPieChart();

async function openChart({ project, imageBytes }: DrawnChart, { isSnapEnabled = false } = {}) {
  const app = await renderApp({ url: "/project/project-1", projects: [project], imageBytes });
  await screen.findByRole("switch", { name: "Snap", busy: false }, { timeout: 10_000 });
  if (!isSnapEnabled) await press("Snap", "switch");
  return { ...app, getPoints: () => app.getProject().content.series[0].points };
}

function openWithThreePoints() {
  const { project } = emptyChart;
  const pixels = [locateValues(2, 20), locateValues(5, 50), locateValues(8, 80)];
  const content = addPoints(project.content, "series-1", pixels);
  return openChart({ ...emptyChart, project: { ...project, content } });
}

async function tapValues(...pairs: [x: number, y: number][]) {
  for (const [x, y] of pairs) await tapPixel(locateValues(x, y));
}

describe("points", () => {
  it("reads 5.000000 halfway between references 0 and 10 (acceptance check 3)", async () => {
    const xAxis = createAxis([50, 320, 0], [250, 320, 10]);
    await openChart(drawEmptyChart({ ...AXES_CALIBRATION, xAxis }));

    await tapPixel(createPixel(150, 200));

    expect(screen.getByLabelText("X 5.000000")).toBeOnTheScreen();
  });

  it("reads 10 halfway along a log axis from 1 to 100 (acceptance check 4)", async () => {
    const yAxis = createAxis([50, 320, 1], [50, 20, 100], "log");
    await openChart(drawEmptyChart({ ...AXES_CALIBRATION, yAxis }));

    await tapPixel(createPixel(150, 170));

    expect(screen.getByLabelText("Y 10.000000")).toBeOnTheScreen();
  });

  it("undoes and redoes a deletion (acceptance check 6)", async () => {
    await openWithThreePoints();
    await press("Delete", "tab");
    await tapValues([5, 50]);

    await press("Undo");
    expect(screen.getByRole("button", { name: /3 points/ })).toBeOnTheScreen();

    await press("Redo");
    expect(screen.getByRole("button", { name: /2 points/ })).toBeOnTheScreen();
  });

  it("adds one point where a hold-and-slide ends", async () => {
    const { getPoints } = await openChart(emptyChart);

    await dragPixel(locateValues(2, 20), locateValues(3, 40), { gesture: "hold" });

    expect(getPoints()).toMatchObject([{ x: expect.closeTo(3), y: expect.closeTo(40) }]);
  });

  it("adds one point for a double tap", async () => {
    const { getPoints } = await openChart(emptyChart);

    await tapValues([2, 20], [2, 20]);

    expect(getPoints()).toHaveLength(1);
  });

  it("snaps a tap to the centre of a marker", async () => {
    const { getPoints } = await openChart(scatterChart, { isSnapEnabled: true });
    const { x, y } = MARKER_VALUES[3];

    await tapValues([x + 0.15, y + 1.5]);

    expect(getPoints()).toMatchObject([{ x: expect.closeTo(x, 2), y: expect.closeTo(y, 1) }]);
  });

  it("moves a point by the finger's travel, without a jump", async () => {
    const { getPoints } = await openWithThreePoints();
    await press("Move", "tab");

    await dragPixel(locateValues(5.1, 51), locateValues(6.1, 41));

    expect(getPoints()[1]).toMatchObject({ x: expect.closeTo(6), y: expect.closeTo(40) });
  });

  it("rolls back a drag that the system cancels", async () => {
    const { getPoints } = await openWithThreePoints();
    await press("Move", "tab");

    await dragPixel(locateValues(5, 50), locateValues(6, 40), { isCancelled: true });

    expect(getPoints()[1]).toMatchObject({ x: 5, y: 50 });
  });

  it("nudges the selected point by one pixel", async () => {
    const { getPoints } = await openWithThreePoints();
    await press("Move", "tab");
    await tapValues([5, 50]);

    await press("Move one pixel right");

    expect(getPoints()[1].pixel).toEqual(createPixel(251, 170));
  });

  it("zooms on a pinch", async () => {
    await openChart(emptyChart);
    const { scale } = await getCanvasViewport();

    await fireCanvasGesture("pinch", [
      { state: State.BEGAN, scale: 1 },
      { state: State.ACTIVE, scale: 1 },
      { state: State.ACTIVE, scale: 2, focalX: 200, focalY: 400 },
      { state: State.END, scale: 2 },
    ]);

    expect((await getCanvasViewport()).scale).toBeCloseTo(2 * scale);
  });

  it("explains a missing image", async () => {
    const device = createFakeDevice();
    device.files.hasFile = () => false;

    await renderApp({ url: "/project/project-1", projects: [emptyChart.project], device });

    expect(await screen.findByText(/image can’t be opened/)).toBeOnTheScreen();
  });

  it("remembers that the hint was dismissed", async () => {
    const { device } = await openChart(emptyChart);

    await press("Got it");

    expect(screen.queryByText(/Touch and hold/)).toBeNull();
    expect(device.storedItems.get("preferences")).toContain('"hasDismissedHoldHint":true');
  });
});

describe("bars", () => {
  it("makes touching bars from corners tapped in either order", async () => {
    const { getPoints } = await openChart(histogram);

    await tapValues([3, 30], [1, 30], [2.95, 80], [5, 80]);

    expect(getPoints()).toMatchObject([
      { y: expect.closeTo(30), bin: { low: expect.closeTo(1), high: expect.closeTo(3) } },
      { y: expect.closeTo(80), bin: { low: getPoints()[0].bin?.high, high: expect.closeTo(5) } },
    ]);
  });

  it("keeps the bar's height when one corner is off it", async () => {
    const { getPoints } = await openChart(histogram, { isSnapEnabled: true });

    await tapValues([3, 80], [4.5, 83]);

    expect(getPoints()).toMatchObject([{ y: expect.closeTo(80, 0) }]);
  });

  it("warns about a real overlap", async () => {
    await openChart(histogram);

    await tapValues([1, 30], [3, 30], [2, 80], [5, 80]);

    expect(screen.getByText(/2 bars overlap/)).toBeOnTheScreen();
  });

  it("refuses diagonal corners instead of averaging their heights", async () => {
    const { getPoints } = await openChart(histogram);

    await tapValues([1, 30], [3, 0]);

    expect(screen.getByText(/corners aren’t level/)).toBeOnTheScreen();
    expect(getPoints()).toEqual([]);
  });

  it("deletes a bar by a tap inside it", async () => {
    const { getPoints } = await openChart(histogram);
    await tapValues([3, 80], [5, 80]);
    await press("Delete", "tab");

    await tapValues([4, 30]);

    expect(getPoints()).toEqual([]);
  });

  it("takes one tap and a label for a category bar", async () => {
    const { getPoints } = await openChart(drawBarChart("categories"));
    await tapValues([4, 80]);

    await press("Add label");
    await typeText("Label", "Quartz");
    await press("Done");

    expect(getPoints()).toMatchObject([{ label: "Quartz", y: expect.closeTo(80) }]);
  });
});

describe("slices", () => {
  async function tapBoundaries(...angles: number[]) {
    for (const degrees of angles) await tapPixel(locateOnPie(degrees / 360, 120));
  }

  it("shows the shares of boundaries tapped in any order", async () => {
    await openChart(pieChart);

    await tapBoundaries(350, 180, 20);

    for (const share of ["8.3%", "44.4%", "47.2%"]) {
      expect(screen.getByText(share)).toBeOnTheScreen();
    }
  });

  it("stores names and a total as one undo step", async () => {
    const { getProject, getPoints } = await openChart(pieChart);
    await tapBoundaries(90, 180);
    await press(/Names and total/);
    await typeText("Total", "240");
    await typeText(/Name of slice 1/, "Wind");

    await press("Done");
    expect([getProject().content.pieTotal, getPoints()[0].label]).toEqual([240, "Wind"]);

    await press("Undo");
    expect([getProject().content.pieTotal, getPoints()[0].label]).toEqual([null, ""]);
  });

  it("joins two slices by a tap along their boundary", async () => {
    const { getPoints } = await openChart(pieChart);
    await tapBoundaries(90, 180);
    await press("Delete", "tab");

    await tapPixel(locateOnPie(0.5, 70));

    expect(getPoints()).toMatchObject([{ y: 1 }]);
  });
});

describe("Detect", () => {
  async function detectChart(chart: DrawnChart) {
    const app = await openChart(chart);
    await press("Detect");
    await screen.findByRole("button", { name: "Adjust" }, { timeout: 60_000 });
    return app;
  }

  it("adds the proposals that were not left out, as one undo step", async () => {
    const { getPoints } = await detectChart(scatterChart);
    await tapValues([MARKER_VALUES[0].x, MARKER_VALUES[0].y]);

    await press("Add 7 points");
    expect(getPoints()).toHaveLength(7);

    await press("Undo");
    expect(getPoints()).toHaveLength(0);
  });

  it("says so when it finds nothing", async () => {
    await detectChart(emptyChart);

    expect(screen.getByRole("heading", { name: "Nothing found" })).toBeOnTheScreen();
  });

  it("adds nothing after Cancel", async () => {
    const { getPoints, router } = await openChart(scatterChart);
    await press("Detect");

    await press("Cancel");
    await advanceTime(1000);

    expect([router.getPathname(), getPoints()]).toEqual(["/project/project-1", []]);
  });
});
