import { screen, within } from "@testing-library/react-native";

import { PredictionSheet } from "@/fit-results/components/PredictionSheet";
import type { Project } from "@/projects/types";

import {
  addFits,
  addScaledSeries,
  ALL_MODEL_IDS,
  changeFirstSeries,
  removeLastPoint,
  samplePairs,
} from "../support/fits";
import { buildProject, buildSampleProject } from "../support/projects";
import { advanceTime, killApp, press, renderApp, typeText } from "../support/renderApp";

const FIT_VIEW_URL = "/project/project-1?view=fit";
const FIT_DURATION_MS = 2000;
const LINE_PROJECT = buildProject([
  [1, 2],
  [2, 4],
  [3, 6],
  [4, 8],
]);
const GROWTH_PROJECT = addFits(buildSampleProject(), ["linear", "logistic", "richards", "beta"]);

function renderRoute(project: Project, path = "?view=fit") {
  return renderApp({ url: `/project/project-1${path}`, projects: [project] });
}

function listRankingLabels(): string[] {
  return screen.getAllByLabelText(/^Rank \d/).map((row) => row.props.accessibilityLabel);
}

/** Makes each step of a task last a whole slice, so that a run advances only with the fake timers. */
function slowDownTasks(): void {
  let time = 0;
  jest.spyOn(performance, "now").mockImplementation(() => (time += 8));
  globalThis.requestIdleCallback = (callback) => Number(setTimeout(callback, 5));
}

const { requestIdleCallback } = globalThis;
afterEach(() => {
  jest.restoreAllMocks();
  globalThis.requestIdleCallback = requestIdleCallback;
});

describe("Fit Catalog", () => {
  it("fits a straight line exactly (acceptance check 8)", async () => {
    await renderRoute(LINE_PROJECT, "/models");

    await press("Fit Straight line");
    await advanceTime(FIT_DURATION_MS);

    for (const label of ["Slope b: 2", "Intercept a: 0", "R²: 1", "RMSE: 0"]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it("finds a model by an alias", async () => {
    await renderRoute(LINE_PROJECT, "/models");

    await typeText("Search by name or field", "4PL");

    expect(screen.getAllByRole("button", { name: /^Fit (?!all)/ })[0]).toHaveTextContent(
      /logistic/i,
    );
  });

  it("fits every model of a family", async () => {
    const { getProject } = await renderRoute(LINE_PROJECT, "/models");
    await typeText("Search by name or field", "chirp");

    await press("Fit all in family Periodic");
    await advanceTime(FIT_DURATION_MS);

    expect(getProject().fits.map(({ result }) => result.modelId)).toEqual(
      expect.arrayContaining(["sine", "chirp"]),
    );
  });

  it.each([
    ["a pie", buildProject([[0, 1]], {}, { dataKind: "slices" }), /Pie charts can’t be fitted/],
    ["two points", buildSampleProject(2), /at least 3 points, and this series has 2/],
  ])("is disabled for %s, with the reason", async (_, project, reason) => {
    await renderRoute(project, "/models");

    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Fit all" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Fit Constant" })).toBeDisabled();
  });
});

describe("Fit Results", () => {
  it("ranks the top ten of Fit all by AICc (acceptance check 9)", async () => {
    await renderRoute(buildSampleProject());

    await press("Fit all");
    await advanceTime(FIT_DURATION_MS);

    const aiccs = listRankingLabels().map((label) => -Number(label.match(/AICc −([\d.]+)/)[1]));
    expect(aiccs).toHaveLength(10);
    expect(aiccs).toEqual([...aiccs].sort((first, second) => first - second));
  });

  it("gives the reason for a failed fit (acceptance check 9)", async () => {
    await renderRoute(addFits(LINE_PROJECT, ["linear", "cubic"]));

    expect(await screen.findByLabelText(/^Cubic, Failed, .*6 points/)).toBeOnTheScreen();
  });

  it("keeps the finished fits of a cancelled run (acceptance check 9)", async () => {
    const { getProject } = await renderRoute(buildSampleProject());
    slowDownTasks();
    await press("Fit all");
    await advanceTime(500);

    await press("Cancel");
    await advanceTime(FIT_DURATION_MS);

    expect(listRankingLabels().length).toBeGreaterThan(0);
    expect(getProject().fits.length).toBeLessThan(ALL_MODEL_IDS.length);
  });

  it("restores the fits after a force-close (acceptance check 10)", async () => {
    const { device } = await renderRoute(LINE_PROJECT);
    await press("Fit all");
    await advanceTime(FIT_DURATION_MS);
    const expectedLabels = listRankingLabels();

    await killApp(device);
    await renderApp({ url: FIT_VIEW_URL, device });

    await screen.findByText("Top fits");
    expect(listRankingLabels()).toEqual(expectedLabels);
  });

  it("resumes a run that a force-close cut short", async () => {
    const { device } = await renderRoute(LINE_PROJECT);
    slowDownTasks();
    await press("Fit all");
    await advanceTime(450);
    await killApp(device);
    globalThis.requestIdleCallback = requestIdleCallback;
    const { getProject } = await renderApp({ url: FIT_VIEW_URL, device });

    await press("Resume");
    await advanceTime(FIT_DURATION_MS);

    expect(getProject().fits).toHaveLength(ALL_MODEL_IDS.length);
  });

  it("ranks by another metric", async () => {
    await renderRoute(GROWTH_PROJECT);

    await press("RMSE", "tab");

    expect(listRankingLabels()[0]).toMatch(/^Rank 1, Richards, RMSE/);
  });

  it("points out the simplest of the tied leaders", async () => {
    await renderRoute(GROWTH_PROJECT);

    expect(
      await screen.findByText(/2 models are statistically tied. Logistic is the simplest/),
    ).toBeOnTheScreen();
  });

  it("refits stale fits with one tap", async () => {
    const { getProject } = await renderRoute(removeLastPoint(GROWTH_PROJECT));
    expect(await screen.findAllByText("Stale")).toHaveLength(4);

    await press("Refit");
    await advanceTime(FIT_DURATION_MS);

    expect(getProject().fits.map(({ result }) => result.pointCount)).toEqual([19, 19, 19, 19]);
  });

  it("marks the fit of a large series as stale once it is hashed in the background", async () => {
    const project = addFits(buildProject(samplePairs(10_001, [0, 1], Math.sqrt)), ["linear"]);

    await renderRoute(removeLastPoint(project));
    await advanceTime(FIT_DURATION_MS);

    expect(await screen.findByText(/^1 fit is stale/)).toBeOnTheScreen();
  });

  it("applies an X range and relative residuals to the next fit", async () => {
    const { getProject } = await renderRoute(addFits(buildSampleProject(), ["linear"]));
    await press("All X");
    await typeText("From X", "5");
    await press("Relative", "tab");
    await press("Apply");

    await press("Refit");
    await advanceTime(FIT_DURATION_MS);

    expect(getProject().fits[0].result).toMatchObject({ pointCount: 16, weighting: "relative" });
  });

  it("refuses an X range that ends before it starts", async () => {
    await renderRoute(LINE_PROJECT);
    await press("All X");

    await typeText("From X", "5");
    await typeText("To X", "2");

    expect(screen.getByRole("button", { name: "Apply" })).toBeDisabled();
  });

  it("explains why relative residuals cannot use y = 0", async () => {
    const pairs = samplePairs(5, [0, 4], (x) => x);
    await renderRoute(buildProject(pairs, {}, { yAxis: { title: "", scale: "log" } }));

    expect(await screen.findByText(/Relative residuals can’t use y = 0/)).toBeOnTheScreen();
  });

  it("shows no NaN when all y are equal", async () => {
    await renderRoute(
      addFits(buildProject(samplePairs(8, [1, 8], () => 3)), ALL_MODEL_IDS.slice(0, 40)),
    );

    await press(/^Rank 1, Constant/);

    expect(await screen.findByLabelText("R²: not defined")).toBeOnTheScreen();
    expect(screen.queryByText(/NaN|Infinity|null/, { includeHiddenElements: true })).toBeNull();
  });
});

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
