/** Every later version of the app must open these files. Never regenerate them. */
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { computeResiduals } from "@/fitting/curve";
import { isFitStale, loadFitData } from "@/projects/fits/fitDataCache";
import { loadRecords } from "@/projects/sync/syncJournal";
import type { Project } from "@/projects/types";
import { readProjectFile } from "@/sync/format/readProjectFile";
import { runTaskSync } from "@/tasks/task";

import { createFakeDevice } from "../fakes/fakeDevice";
import { openSqliteConnection, type NodeSqlConnection } from "../fakes/sqliteConnection";
import { launchSyncApp, type SyncApp } from "../sync/support/syncApp";

const FIXTURE_DIRECTORY = path.resolve("test/fixtures/version-1");
/** Each project's id is its data kind. */
const PROJECT_IDS = ["points", "bins", "categories", "slices"];

function readFixtureBytes(projectId: string): Buffer {
  return readFileSync(path.join(FIXTURE_DIRECTORY, `${projectId}.json`));
}

function readFixtureProject(projectId: string): Project {
  return runTaskSync(readProjectFile(readFixtureBytes(projectId))).project;
}

describe("a version 1 project file", () => {
  it.each(PROJECT_IDS)("of %s is read with every stored field", (projectId) => {
    const [, { project: outline }, ...records] = JSON.parse(readFixtureBytes(projectId).toString());
    const series = outline.content.series.map((emptySeries) => ({
      ...emptySeries,
      points: records.flatMap(({ seriesId, points }) =>
        seriesId === emptySeries.id ? points : [],
      ),
    }));

    expect(readFixtureProject(projectId)).toMatchObject({
      ...outline,
      content: { ...outline.content, dataKind: projectId, series },
      fits: records.flatMap(({ fit }) => fit ?? []),
    });
  });

  const savedFits = PROJECT_IDS.map(readFixtureProject).flatMap(({ content, fits }) =>
    fits.map((fit) => ({ ...fit.result, content, fit })),
  );

  it.each(savedFits)("has a $modelId fit that is still current", ({ content, fit }) => {
    expect(isFitStale(new WeakMap(), content, fit)).toBe(false);
  });

  it.each(savedFits.filter(({ status }) => status === "converged"))(
    "has a $modelId fit whose curve still gives its RMSE",
    ({ content, fit, rmse }) => {
      const series = content.series.find(({ id }) => id === fit.seriesId);
      const data = runTaskSync(loadFitData(new WeakMap(), content, series));
      const residuals = computeResiduals(fit.result, data);

      expect(Math.hypot(...residuals) / Math.sqrt(residuals.length) / rmse).toBeCloseTo(1, 8);
    },
  );
});

describe("the version 1 database", () => {
  let temporaryDirectory: string;
  let connection: NodeSqlConnection;
  let app: SyncApp;

  beforeAll(async () => {
    temporaryDirectory = mkdtempSync(path.join(tmpdir(), "unplot-fixture-"));
    const databasePath = path.join(temporaryDirectory, "unplot.db");
    copyFileSync(path.join(FIXTURE_DIRECTORY, "unplot.db"), databasePath);
    connection = openSqliteConnection(databasePath);
    app = await launchSyncApp(createFakeDevice(connection).services);
  });

  afterAll(() => {
    connection.close();
    rmSync(temporaryDirectory, { recursive: true });
  });

  it("lists a project of each data kind", () => {
    expect(app.projects.state.summaries).toMatchObject([
      { dataKind: "points", name: "Yeast growth, fig. 2", pointCount: 25 },
      { dataKind: "bins", name: "Grain sizes", pointCount: 7 },
      { dataKind: "categories", name: "Uptake by dose", pointCount: 3 },
      { dataKind: "slices", name: "Energy mix", pointCount: 3 },
    ]);
  });

  it.each(PROJECT_IDS)("holds the same %s project as its file", async (projectId) => {
    expect(await app.readSavedProject(projectId)).toEqual(readFixtureProject(projectId));
  });

  it("keeps the sync state", async () => {
    await loadRecords(app.journal);

    expect(app.getSyncStates()).toEqual(["synced", "synced", "synced", "synced"]);
  });
});
