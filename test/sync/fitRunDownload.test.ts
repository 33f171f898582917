import { createFitRunStore, startFitRun } from "@/fit-results/fitRunStore";
import { saveSession } from "@/projects/autosave";
import { isFitStale } from "@/projects/fits/fitDataCache";
import { renameProject } from "@/projects/projectActions";
import { openSession } from "@/projects/session";

import { samplePairs } from "../support/fits";
import { buildProject } from "../support/projects";
import { createSyncedPair, syncInTurn, type SyncDevice } from "./support/syncDevices";

const MODEL_IDS = ["linear", "quadratic"];
const POINT_COUNT = 12;

/** The second device's clock is ahead, so its edit replaces the project that the first is fitting. */
async function downloadDuringFitRun(edit: (device: SyncDevice, id: string) => Promise<void>) {
  const { content } = buildProject(samplePairs(POINT_COUNT, [1, 12], Math.sqrt, 0.05));
  const { first, second, projectId } = await createSyncedPair({ content });
  await edit(second, projectId);
  const session = await openSession(first.projects, projectId);
  const fitRun = startFitRun(createFitRunStore(), session, content.series[0], MODEL_IDS);
  await syncInTurn(second, first);
  await jest.runAllTimersAsync();
  const isFinished = await fitRun;
  await saveSession(session);
  return { isFinished, session, project: await first.readSavedProject(projectId) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("finishes a fit run in a downloaded project that has the same data", async () => {
  const { project, session } = await downloadDuringFitRun((device, projectId) =>
    renameProject(device.projects, projectId, "Renamed"),
  );

  const currentFits = project.fits.filter(
    (fit) => !isFitStale(session.fitDataCache, project.content, fit),
  );
  expect([project.name, currentFits.length]).toEqual(["Renamed", MODEL_IDS.length]);
});

it("stops a fit run, and stores none of its fits, when a download changes the data", async () => {
  const { project, isFinished } = await downloadDuringFitRun((device, projectId) =>
    device.addSavedPoint(projectId, POINT_COUNT + 1),
  );

  expect([isFinished, project.fits]).toEqual([false, []]);
});
