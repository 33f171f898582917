import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { Project } from "@/projects/types";

import { tapPixel } from "../support/canvasGestures";
import { addFits, removeLastPoint } from "../support/fits";
import { buildProject, buildSampleProject } from "../support/projects";
import { advanceTime, press, renderApp, typeText } from "../support/renderApp";

const CHART_SIZE = { width: 358, height: 400 };

const FITTED_PROJECT = addFits(buildSampleProject(), ["logistic", "linear"], {
  shownModelIds: ["logistic"],
});

function getChart() {
  return screen.getByRole("img", { name: /^(Scatter|Pie) of/ });
}

async function renderPlot(project: Project) {
  const app = await renderApp({ url: "/project/project-1?view=plot", projects: [project] });
  await screen.findByText(/^Tap /);
  fireEvent(getChart(), "layout", { nativeEvent: { layout: CHART_SIZE } });
  await advanceTime(50);
  return app;
}

/** Starts a gesture with `startEvent`, and moves and ends it with `endEvent`. */
async function fireGesture(testId: string, endEvent: object, startEvent = endEvent): Promise<void> {
  const events = [
    { state: State.BEGAN, ...startEvent },
    { state: State.ACTIVE, ...startEvent },
    { state: State.ACTIVE, ...endEvent },
    { state: State.END, ...endEvent },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(50);
}

describe("Plot", () => {
  it("says what to do when there is no data", async () => {
    await renderApp({ url: "/project/project-1?view=plot", projects: [buildSampleProject(0)] });

    expect(await screen.findByText("Nothing to plot yet")).toBeOnTheScreen();
  });

  it("reads the values of a tapped point", async () => {
    await renderPlot(buildProject([[5, 1.35e-8]]));

    await fireGesture("chart-tap", { x: 215, y: 192 });

    expect(screen.getByLabelText("X 5.000000 Y 1.350000e-8")).toBeOnTheScreen();
  });

  it("offers to reset the zoom after a pinch", async () => {
    await renderPlot(buildSampleProject());

    await fireGesture("chart-pinch", { scale: 3 }, { scale: 1 });

    expect(screen.getByRole("button", { name: "Reset zoom" })).toBeOnTheScreen();
  });

  it("counts the points that a log axis cannot show", async () => {
    await renderPlot(
      buildProject([
        [1, -1],
        [2, 0],
        [3, 10],
      ]),
    );

    await press("Log Y", "switch");

    expect(screen.getByText(/^2 points not shown/)).toBeOnTheScreen();
  });

  it("saves the axis scale of a CSV project", async () => {
    const { getProject } = await renderPlot(buildProject([[1, 1]]));

    await press("Log X", "switch");

    expect(getProject().content.xAxis.scale).toBe("log");
  });

  it("leaves the scale of a calibrated axis as it is", async () => {
    const { getProject } = await renderPlot(buildSampleProject());

    await press("Log X", "switch");

    expect(getProject().content.xAxis.scale).toBe("linear");
  });

  it("saves edited axis titles", async () => {
    await renderPlot(buildSampleProject());
    await press("Edit axis titles");

    await typeText("Y axis", "OD600");
    await press("Save");

    expect(screen.getByText("OD600 against Time (h)")).toBeOnTheScreen();
  });

  it("reads a tapped slice of a pie", async () => {
    await renderPlot(
      buildProject(
        [
          [0, 0.25],
          [90, 0.75],
        ],
        {},
        { dataKind: "slices", pieTotal: 80 },
      ),
    );

    await fireGesture("pie-tap", { x: 100, y: 200 });

    expect(screen.getByLabelText("Slice 2 · 75.0% Value 60.000000")).toBeOnTheScreen();
  });

  it("reads a point over the image", async () => {
    const project = buildSampleProject();
    await renderPlot(project);
    await press("Over image", "switch");

    await tapPixel(project.content.series[0].points[7].pixel);

    expect(screen.getByLabelText(/^X 9.400000 Y 0.74/)).toBeOnTheScreen();
  });
});

describe("fitted curves", () => {
  it("adds a curve from the list of fits", async () => {
    await renderPlot(FITTED_PROJECT);
    await press("Show another fit");

    await press(/^Straight line/, "checkbox");
    await press("Close");

    expect(getChart()).toHaveAccessibleName(/Logistic curve, Straight line curve$/);
  });

  it("keeps a hidden curve in the legend", async () => {
    await renderPlot(FITTED_PROJECT);

    await press(/^Logistic/, "switch");

    expect(getChart()).toHaveAccessibleName("Scatter of 20 points");
    expect(screen.getByRole("switch", { name: /^Logistic/ })).not.toBeChecked();
  });

  it("marks a stale curve", async () => {
    await renderPlot(removeLastPoint(FITTED_PROJECT));

    expect(screen.getByRole("switch", { name: "Logistic, Stale" })).toBeOnTheScreen();
  });

  it("refits a stale curve with one tap", async () => {
    await renderPlot(removeLastPoint(FITTED_PROJECT));

    await press("Refit");
    await advanceTime(2000);

    expect(screen.getByRole("switch", { name: /^Logistic.*R²/ })).toBeOnTheScreen();
  });
});
