import { isDeepStrictEqual } from "node:util";

import { createFitRunStore, startFitRun } from "@/fit-results/fitRunStore";
import { startSingleFit } from "@/fit-results/singleFit";
import { createCsvProject } from "@/import/csv/createCsvProject";
import { createCsvImportStore, readFile } from "@/import/csv/csvImportStore";
import { storeSelectedImage } from "@/import/imageImport";
import { createEmptyContent, updateSeries } from "@/projects/content";
import { createProject, deleteProject, duplicateProject } from "@/projects/projectActions";
import { openSession } from "@/projects/session";
import { editContent } from "@/projects/sessionActions";
import type { Project } from "@/projects/types";

import { createBlankPng } from "../fakes/fakeImageProcessor";
import { addFits } from "../support/fits";
import { buildProject, buildSampleProject } from "../support/projects";
import { slowDownTasks } from "../support/slowDownTasks";
import { killAtEachStep, type Action, type StoredState } from "./killAtEachStep";

/** Above the 4,096 points of one database row, so that a save writes several rows. */
const LARGE_POINT_COUNT = 4100;
const SAVED_PROJECT = addFits(buildSampleProject(6, { createdAt: 1, updatedAt: 1 }), ["linear"]);

const getPoints = (project: Project) => project.content.series[0].points;

/** Returns `values` without each value that equals the previous one. */
function removeRepeats<Value>(values: readonly Value[]): Value[] {
  return values.filter((value, index) => !index || !isDeepStrictEqual(value, values[index - 1]));
}

function countContents({ projects, imageFileCount }: StoredState) {
  return { pointCounts: projects.map((project) => getPoints(project).length), imageFileCount };
}

const importPicture: Action = async (store, services) => {
  await services.files.writeFile("picked.png", createBlankPng(40, 30));
  const uri = services.files.getUri("picked.png");
  const selection = { source: "gallery", uri, fileName: null, mimeType: "image/png" } as const;
  const draft = await storeSelectedImage(services, selection);
  await createProject(store, { ...draft, content: createEmptyContent("points", "series-1") });
};

const importCsvFile: Action = async (store) => {
  const bytes = new TextEncoder().encode(`x,y\n${"1,2\n".repeat(LARGE_POINT_COUNT)}`);
  const csvImport = createCsvImportStore({
    fileName: "run.csv",
    byteCount: bytes.length,
    readBytes: async () => bytes,
    discard() {},
  });
  await readFile(csvImport);
  await createCsvProject(store, csvImport);
};

beforeEach(() => jest.useFakeTimers({ doNotFake: ["performance"] }));
afterEach(() => jest.useRealTimers());

describe("a kill at any step", () => {
  it("of the first launch leaves a database that opens", async () => {
    const states = await killAtEachStep([], async () => undefined);

    expect(removeRepeats(states)).toEqual([{ projects: [], imageFileCount: 0 }]);
  });

  it("of a picture import leaves the project with its image and thumbnail, or none of them", async () => {
    const states = await killAtEachStep([SAVED_PROJECT], importPicture);

    expect(removeRepeats(states.map(countContents))).toEqual([
      { pointCounts: [6], imageFileCount: 2 },
      { pointCounts: [0, 6], imageFileCount: 4 },
    ]);
  });

  it("of a CSV import leaves the project with every row, or no project", async () => {
    const states = await killAtEachStep([], importCsvFile);

    expect(removeRepeats(states.map(countContents))).toEqual([
      { pointCounts: [], imageFileCount: 0 },
      { pointCounts: [LARGE_POINT_COUNT], imageFileCount: 0 },
    ]);
  });

  it("of a save leaves the points from before or after the edit", async () => {
    const project = buildProject(Array.from({ length: LARGE_POINT_COUNT }, (_, x) => [x, x]));
    const editedPoints = getPoints(project).slice(1);

    const states = await killAtEachStep([project], async (store) => {
      editContent(await openSession(store, project.id), (content) =>
        updateSeries(content, "series-1", () => ({ points: editedPoints })),
      );
    });

    const joinIds = (points) => points.map(({ id }) => id).join();
    expect(removeRepeats(states.map(({ projects }) => joinIds(getPoints(projects[0]))))).toEqual([
      joinIds(getPoints(project)),
      joinIds(editedPoints),
    ]);
  });

  it("of a duplication leaves the whole copy or none", async () => {
    const states = await killAtEachStep([SAVED_PROJECT], (store) =>
      duplicateProject(store, SAVED_PROJECT.id),
    );

    const getData = ({ content, fits }: Project) => ({ content, fits });
    expect(removeRepeats(states.map(({ projects }) => projects.map(getData)))).toEqual([
      [getData(SAVED_PROJECT)],
      [getData(SAVED_PROJECT), getData(SAVED_PROJECT)],
    ]);
  });

  it("of a deletion leaves the project with its image, or neither", async () => {
    const states = await killAtEachStep([SAVED_PROJECT], (store) =>
      deleteProject(store, SAVED_PROJECT.id),
    );

    expect(removeRepeats(states)).toEqual([
      { projects: [SAVED_PROJECT], imageFileCount: 2 },
      { projects: [], imageFileCount: 0 },
    ]);
  });

  it("of a refit leaves the earlier fit or the new one", async () => {
    const states = await killAtEachStep([SAVED_PROJECT], async (store) => {
      const session = await openSession(store, SAVED_PROJECT.id);
      await startSingleFit(createFitRunStore(), session, SAVED_PROJECT.content.series[0], "linear");
    });

    const fitTimes = states.map(({ projects }) => projects[0].fits.map((fit) => fit.fittedAt));
    expect(removeRepeats(fitTimes)).toEqual([[1], [expect.any(Number)]]);
  });
});

describe("a kill at any step of a fit run", () => {
  const modelIds = ["linear", "logistic", "gompertz"];
  let projects: Project[];

  beforeAll(async () => {
    jest.useFakeTimers({ doNotFake: ["performance"] });
    const restoreTaskSpeed = slowDownTasks();
    const states = await killAtEachStep([SAVED_PROJECT], async (store) => {
      const session = await openSession(store, SAVED_PROJECT.id);
      await startFitRun(createFitRunStore(), session, SAVED_PROJECT.content.series[0], modelIds);
    });
    restoreTaskSpeed();
    projects = states.map((state) => state.projects[0]);
  });

  it("keeps the points", () => {
    expect(removeRepeats(projects.map(({ content }) => content))).toEqual([SAVED_PROJECT.content]);
  });

  it("keeps every saved batch of fits, and can be resumed until the last one", () => {
    const progress = projects.map(({ fits, pendingFitRun }) => [fits.length, !!pendingFitRun]);

    expect(removeRepeats(progress)).toEqual([
      [1, false],
      [1, true],
      [2, true],
      [3, true],
      [3, false],
    ]);
  });
});
