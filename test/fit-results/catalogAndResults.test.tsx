import { screen } from "@testing-library/react-native";
import { FlatList } from "react-native";

import { RankingList } from "@/fit-results/components/RankingList";

import { addFits, ALL_MODEL_IDS, removeLastPoint, samplePairs } from "../support/fits";
import { buildProject, buildSampleProject } from "../support/projects";
import { advanceTime, killApp, press, renderApp, typeText } from "../support/renderApp";
import { slowDownTasks } from "../support/slowDownTasks";
import { FIT_DURATION_MS, GROWTH_PROJECT, LINE_PROJECT, renderRoute } from "./fitProjects";

const FIT_VIEW_URL = "/project/project-1?view=fit";

function listRankingLabels(): string[] {
  return screen.getAllByLabelText(/^Rank \d/).map((row) => row.props.accessibilityLabel);
}

let restoreTaskSpeed: (() => void) | undefined;
afterEach(() => {
  restoreTaskSpeed?.();
  restoreTaskSpeed = undefined;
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
    restoreTaskSpeed = slowDownTasks();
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

  it("resumes a run that a force-close interrupted", async () => {
    const { device } = await renderRoute(LINE_PROJECT);
    restoreTaskSpeed = slowDownTasks();
    await press("Fit all");
    await advanceTime(450);
    await killApp(device);
    restoreTaskSpeed();
    const { getProject } = await renderApp({ url: FIT_VIEW_URL, device });

    await press("Resume");
    await advanceTime(FIT_DURATION_MS);

    expect(getProject().fits).toHaveLength(ALL_MODEL_IDS.length);
  });

  it("lists the fits below the top ten after Show all", async () => {
    await renderRoute(addFits(buildSampleProject(), ALL_MODEL_IDS.slice(0, 12)));

    await press(/^Show all 12/);

    // Without a layout, a FlatList renders only its first ten rows.
    const list = screen.UNSAFE_getByType(RankingList).findByType(FlatList);
    expect(list.props.data).toHaveLength(12);
  });

  it.each(["RMSE", "R²"])("ranks by %s", async (metricLabel) => {
    await renderRoute(GROWTH_PROJECT);

    await press(metricLabel, "tab");

    expect(listRankingLabels()[0]).toContain(`Rank 1, Richards, ${metricLabel}`);
  });

  it("points out the simplest of the tied fits", async () => {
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
