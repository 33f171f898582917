import { cancelFitRun, createFitRunStore, startFitRun } from "@/fit-results/fitRunStore";
import { startSingleFit } from "@/fit-results/singleFit";
import { refitStaleFits } from "@/fit-results/staleFits";
import { isFitStale } from "@/projects/fits/fitDataCache";
import { setFitShown, storeFitResults } from "@/projects/fits/savedFits";
import { createProject, deleteProject } from "@/projects/projectActions";
import { createProjectStore } from "@/projects/projectStore";
import { openSession, releaseSession } from "@/projects/session";
import { editContent } from "@/projects/sessionActions";
import { readProject } from "@/projects/storage/projectRepository";

import { createFakeDevice } from "../fakes/fakeDevice";
import { addScaledSeries, ALL_MODEL_IDS, removeLastPoint, samplePairs } from "../support/fits";
import { buildProject } from "../support/projects";
import { slowDownTasks } from "../support/slowDownTasks";

const MODEL_IDS = ["linear", "quadratic", "exponential"];
const BATCH_DURATION_MS = 450;

async function setUpProject() {
  const projects = createProjectStore(createFakeDevice().services);
  const pairs = samplePairs(12, [1, 12], (x) => Math.exp(x / 5), 0.05);
  const projectId = await createProject(projects, buildProject(pairs));
  const session = await openSession(projects, projectId);
  const store = createFitRunStore();
  const getSeries = () => session.state.project.content.series[0];
  return {
    projects,
    projectId,
    session,
    store,
    startRun: (modelIds: string[]) => startFitRun(store, session, getSeries(), modelIds),
    startFit: (modelId: string) => startSingleFit(store, session, getSeries(), modelId),
    changeData: () => editContent(session, () => removeLastPoint(session.state.project).content),
    readSavedProject: () =>
      projects.database.runTransaction((connection) => readProject(connection, projectId)),
  };
}

async function finishWork<Result>(work: Promise<Result>): Promise<Result> {
  await jest.runAllTimersAsync();
  return work;
}

let restoreTaskSpeed: () => void;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["performance"] });
  restoreTaskSpeed = slowDownTasks();
});

afterEach(() => {
  restoreTaskSpeed();
  jest.useRealTimers();
});

describe("startFitRun", () => {
  it("saves one fit per model and leaves nothing to resume", async () => {
    const { startRun, readSavedProject } = await setUpProject();

    await finishWork(startRun(MODEL_IDS));

    const { fits, pendingFitRun } = await readSavedProject();
    expect(fits.map(({ result }) => result.modelId).sort()).toEqual([...MODEL_IDS].sort());
    expect(pendingFitRun).toBeNull();
  });

  it("saves finished fits and the pending run while it is running", async () => {
    const { store, session, startRun, readSavedProject } = await setUpProject();
    const run = startRun(ALL_MODEL_IDS);

    await jest.advanceTimersByTimeAsync(BATCH_DURATION_MS);

    const { fits, pendingFitRun } = await readSavedProject();
    expect(fits.length).toBeGreaterThan(0);
    expect(pendingFitRun.modelIds).toEqual(ALL_MODEL_IDS);
    cancelFitRun(store, session);
    await finishWork(run);
  });

  it("keeps the finished fits after Cancel, with nothing to resume", async () => {
    const { store, session, startRun, readSavedProject } = await setUpProject();
    const run = startRun(ALL_MODEL_IDS);
    await jest.advanceTimersByTimeAsync(BATCH_DURATION_MS / 2);

    cancelFitRun(store, session);
    await finishWork(run);

    const { fits, pendingFitRun } = await readSavedProject();
    expect(fits.length).toBeGreaterThan(0);
    expect(fits.length).toBeLessThan(ALL_MODEL_IDS.length);
    expect(pendingFitRun).toBeNull();
  });

  it("does not fit a model again that has a current fit", async () => {
    const { session, startRun } = await setUpProject();
    await finishWork(startRun(["linear"]));
    const [firstFit] = session.state.project.fits;

    await finishWork(startRun(MODEL_IDS));

    expect(session.state.project.fits).toContain(firstFit);
  });

  it("finishes after the project's screens have closed", async () => {
    const { session, startRun, readSavedProject } = await setUpProject();
    const run = startRun(MODEL_IDS);

    await releaseSession(session);
    await finishWork(run);

    expect((await readSavedProject()).fits).toHaveLength(MODEL_IDS.length);
  });

  it("stops when the data changes, with no fit marked as current", async () => {
    const { session, startRun, changeData, readSavedProject } = await setUpProject();
    const run = startRun(ALL_MODEL_IDS);
    await jest.advanceTimersByTimeAsync(BATCH_DURATION_MS);
    const fitCount = session.state.project.fits.length;

    changeData();
    await finishWork(run);

    const { content, fits, pendingFitRun } = await readSavedProject();
    expect(fits.map((fit) => isFitStale(new WeakMap(), content, fit))).toEqual(
      new Array(fitCount).fill(true),
    );
    expect(pendingFitRun).not.toBeNull();
  });

  it("keeps a curve on the graph when its stale fit is replaced", async () => {
    const { session, startRun, changeData } = await setUpProject();
    await finishWork(startRun(["linear"]));
    setFitShown(session, session.state.project.fits[0], true);
    changeData();

    await finishWork(startRun(["linear"]));

    expect(session.state.project.fits).toMatchObject([
      { isShownOnGraph: true, result: { pointCount: 11 } },
    ]);
  });

  it("ignores a second request during a run", async () => {
    const { session, startRun } = await setUpProject();

    await finishWork(Promise.all([startRun(["linear"]), startRun(MODEL_IDS)]));

    expect(session.state.project.fits).toHaveLength(1);
  });

  it("does not bring back a project that is deleted during the run", async () => {
    const { projects, projectId, startRun, readSavedProject } = await setUpProject();
    const run = startRun(ALL_MODEL_IDS);
    await jest.advanceTimersByTimeAsync(BATCH_DURATION_MS);

    await deleteProject(projects, projectId);
    await finishWork(run);

    expect(await readSavedProject()).toBeNull();
  });
});

describe("refitStaleFits", () => {
  async function setUpStaleSeries(modelIds: string[]) {
    const { store, session } = await setUpProject();
    editContent(session, () => addScaledSeries(session.state.project, 2).content);
    for (const series of session.state.project.content.series) {
      await finishWork(startFitRun(store, session, series, modelIds));
    }
    editContent(session, (content) => ({ ...content, yAxis: { title: "", scale: "log" } }));
    const listStaleSeriesIds = () => {
      const { content, fits } = session.state.project;
      const staleFits = fits.filter((fit) => isFitStale(session.fitDataCache, content, fit));
      return [...new Set(staleFits.map(({ seriesId }) => seriesId))];
    };
    return { store, session, listStaleSeriesIds };
  }

  it("refits every series", async () => {
    const { store, session, listStaleSeriesIds } = await setUpStaleSeries(MODEL_IDS);

    await finishWork(refitStaleFits(store, session, "series-2"));

    expect(listStaleSeriesIds()).toEqual([]);
  });

  it("does not go on to the next series after Cancel", async () => {
    const { store, session, listStaleSeriesIds } = await setUpStaleSeries(MODEL_IDS);
    const refit = refitStaleFits(store, session, "series-2");

    cancelFitRun(store, session);
    await finishWork(refit);

    expect(listStaleSeriesIds()).toContain("series-1");
  });

  it("starts with the curves on the graph", async () => {
    const { store, session } = await setUpStaleSeries(MODEL_IDS);
    setFitShown(session, session.state.project.fits[2], true);

    const refit = refitStaleFits(store, session, "series-1");

    expect(session.state.project.pendingFitRun.modelIds[0]).toBe("exponential");
    await finishWork(refit);
  });
});

describe("storeFitResults", () => {
  it("keeps a refined fit when a run screens the same model later", async () => {
    const { session, startFit } = await setUpProject();
    await finishWork(startFit("exponential"));
    const [fit] = session.state.project.fits;

    storeFitResults(session, fit.seriesId, [{ ...fit.result, isRefined: false }]);

    expect(session.state.project.fits).toEqual([fit]);
  });
});

describe("startSingleFit", () => {
  it("saves a refined fit", async () => {
    const { startFit, readSavedProject } = await setUpProject();

    await finishWork(startFit("exponential"));

    expect((await readSavedProject()).fits).toMatchObject([{ result: { isRefined: true } }]);
  });

  it("drops the result when the data changed during the fit", async () => {
    const { session, startFit, changeData } = await setUpProject();
    const fit = startFit("exponential");

    changeData();
    await finishWork(fit);

    expect(session.state.project.fits).toEqual([]);
  });
});
