import { screen, within } from "@testing-library/react-native";

import { PredictionSheet } from "@/fit-results/components/PredictionSheet";

import { addFits, addScaledSeries, changeFirstSeries, removeLastPoint } from "../support/fits";
import { buildProject, buildSampleProject } from "../support/projects";
import { advanceTime, press, typeText } from "../support/renderApp";
import { FIT_DURATION_MS, GROWTH_PROJECT, LINE_PROJECT, renderRoute } from "./fitProjects";

describe("Model Detail", () => {
  const pairs = [
    [-1, -1.1],
    [0, 0.2],
    [1, 0.9],
    [2, 2],
    [-2, -2],
  ];
  const noisyLineProject = addFits(buildProject(pairs), ["linear"]);

  it("shows standard errors", async () => {
    await renderRoute(noisyLineProject, "/fit/linear");

    expect(await screen.findByLabelText("Slope b: 1 ± 0.04472")).toBeOnTheScreen();
    expect(screen.getByLabelText("Intercept a: 0 ± 0.06325")).toBeOnTheScreen();
  });

  it("refines a screened fit when it opens", async () => {
    const fits = GROWTH_PROJECT.fits.map((fit) => ({
      ...fit,
      result: { ...fit.result, isRefined: false },
    }));
    const { getProject } = await renderRoute({ ...GROWTH_PROJECT, fits }, "/fit/logistic");

    await advanceTime(FIT_DURATION_MS);

    const refinedFits = getProject().fits.filter(({ result }) => result.isRefined);
    expect(refinedFits).toMatchObject([{ result: { modelId: "logistic" } }]);
  });

  it("marks a y that is read outside the data", async () => {
    await renderRoute(noisyLineProject, "/fit/linear");
    await press(/^Read from the curve/);

    await typeText("At x", "10");

    expect(screen.getByText(/^y = 10.000000 ± /)).toBeOnTheScreen();
    expect(screen.getByText(/^Outside the data/)).toBeOnTheScreen();
  });

  it("reads x at a typed y", async () => {
    await renderRoute(noisyLineProject, "/fit/linear");
    await press(/^Read from the curve/);
    await press("Find x", "tab");

    await typeText("At y", "1.5");

    expect(screen.getByText("x = 1.500000")).toBeOnTheScreen();
  });

  it("copies the formula for a spreadsheet", async () => {
    const { device } = await renderRoute(
      addFits(LINE_PROJECT, ["proportional"]),
      "/fit/proportional",
    );

    await press("Copy formula for a spreadsheet");

    expect(device.clipboardText).toMatch(/^=2 ?\* ?A2$/);
  });

  it("shows the curve on the graph", async () => {
    await renderRoute(GROWTH_PROJECT);
    await press(/^Rank 1/);

    await press("Show on graph");

    expect(await screen.findByRole("switch", { name: /^Logistic/ })).toBeChecked();
  });

  it("fits the model to another series with one tap", async () => {
    await renderRoute(addScaledSeries(addFits(LINE_PROJECT, ["linear"]), 3), "/fit/linear");

    await press("Series 2", "radio");
    await advanceTime(FIT_DURATION_MS);

    expect(screen.getByLabelText("Slope b: 6")).toBeOnTheScreen();
  });

  it("shows the model's curve for every fitted series", async () => {
    const project = addScaledSeries(addFits(LINE_PROJECT, ["linear"]), 3);
    await renderRoute(addFits(project, ["linear"], { seriesIndex: 1 }));
    await press(/^Rank 1/);

    await press("Show the curves of 2 series on the graph");

    expect(await screen.findAllByRole("switch", { name: /^Straight line/ })).toHaveLength(2);
  });

  it("plots only the X range of the fit", async () => {
    const fitOptions = { minX: 5, maxX: null, residuals: null };
    const project = changeFirstSeries(buildSampleProject(), () => ({ fitOptions }));

    await renderRoute(addFits(project, ["linear"]), "/fit/linear");

    expect(await screen.findByLabelText(/^Plot of 16 points/)).toBeOnTheScreen();
  });

  it("says that a value is read from a stale fit", async () => {
    await renderRoute(removeLastPoint(noisyLineProject), "/fit/linear");

    await press(/^Read from the curve/);

    const sheet = within(screen.UNSAFE_getByType(PredictionSheet));
    expect(sheet.getByText(/^This fit is stale/)).toBeOnTheScreen();
  });

  it("has no string outside a Text for a failed fit, which a phone cannot draw", async () => {
    await renderRoute(addFits(LINE_PROJECT, ["cubic"]), "/fit/cubic");

    await screen.findByText(/^Couldn’t fit this model/);

    const views = screen.root.findAll(({ type }) => type === "View");
    expect(views.flatMap(({ children }) => children)).not.toContainEqual(expect.any(String));
  });

  it("says so when a link names an unknown model", async () => {
    await renderRoute(LINE_PROJECT, "/fit/unknown");

    expect(await screen.findByText("Model not found")).toBeOnTheScreen();
  });
});

describe("a traced series", () => {
  const traceProject = (tracedLineWidth: number) =>
    changeFirstSeries(GROWTH_PROJECT, () => ({ tracedLineWidth }));

  it("has the largest deviation in place of standard errors", async () => {
    await renderRoute(traceProject(3), "/fit/logistic");

    expect(await screen.findByText(/^Largest deviation: 0.0331/)).toBeOnTheScreen();
    expect(screen.queryByText(/±|confidence/)).toBeNull();
  });

  it("points out the simplest model within the line's width", async () => {
    await renderRoute(traceProject(30));

    expect(
      await screen.findByText(/Logistic is the simplest model that stays within/),
    ).toBeOnTheScreen();
  });

  it("says so when no model stays within the line's width", async () => {
    await renderRoute(traceProject(1));

    expect(await screen.findByText(/No model fitted so far stays within/)).toBeOnTheScreen();
  });
});
