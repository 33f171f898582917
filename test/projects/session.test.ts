import { AUTOSAVE_DELAY_MS, SAVE_RETRY_DELAY_MS, saveSession } from "@/projects/autosave";
import { createPoint, updateSeries } from "@/projects/content";
import { createProject, deleteProject, duplicateProject } from "@/projects/projectActions";
import { createProjectStore, loadProjectList } from "@/projects/projectStore";
import { openSession, releaseSession } from "@/projects/session";
import { editContent, undoEdit } from "@/projects/sessionActions";
import { getImagePath } from "@/projects/storage/imageFiles";

import { createFakeDevice } from "../fakes/fakeDevice";
import { buildSampleProject, SAMPLE_IMAGE } from "../support/projects";

const IMAGE_PATH = getImagePath(SAMPLE_IMAGE);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openEmptyProject(overrides = {}) {
  const device = createFakeDevice();
  const store = createProjectStore(device.services);
  await loadProjectList(store);
  await device.files.writeFile(IMAGE_PATH, new Uint8Array(1));
  const projectId = await createProject(store, buildSampleProject(0, overrides));
  const session = await openSession(store, projectId);
  const getSavedCount = () => store.state.summaries[0].pointCount;
  return { device, store, projectId, session, getSavedCount };
}

function addPoint(session) {
  editContent(session, (content) =>
    updateSeries(content, "series-1", ({ points }) => ({
      points: [...points, createPoint({ id: points.length + 1, x: 1, y: 2 })],
    })),
  );
}

describe("autosave", () => {
  it("saves one second after the last change", async () => {
    const { session, getSavedCount } = await openEmptyProject();
    addPoint(session);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
    addPoint(session);

    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
    expect(getSavedCount()).toBe(0);
    await jest.advanceTimersByTimeAsync(1);
    expect(getSavedCount()).toBe(2);
  });

  it("saves at once when the project is left", async () => {
    const { session, getSavedCount } = await openEmptyProject();
    addPoint(session);

    await releaseSession(session);

    expect(getSavedCount()).toBe(1);
  });

  it("reports a failed write", async () => {
    const { device, store, session } = await openEmptyProject();
    device.connection.isDiskFull = true;
    addPoint(session);

    await saveSession(session);

    expect([session.state.saveStatus, store.state.hasFailedSave]).toEqual(["failed", true]);
  });

  it("retries a failed write after the project was left", async () => {
    const { device, session, getSavedCount } = await openEmptyProject();
    device.connection.isDiskFull = true;
    addPoint(session);
    await releaseSession(session);

    device.connection.isDiskFull = false;
    await jest.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);

    expect(getSavedCount()).toBe(1);
  });

  it("does not write a deleted project again", async () => {
    const { store, projectId, session } = await openEmptyProject();
    addPoint(session);

    await deleteProject(store, projectId);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

    expect(store.state.summaries).toEqual([]);
  });
});

it("keeps the undo history after the project is closed", async () => {
  const { store, projectId, session } = await openEmptyProject();
  addPoint(session);
  await releaseSession(session);

  const reopenedSession = await openSession(store, projectId);
  undoEdit(reopenedSession);

  expect(reopenedSession.state.project.content.series[0].points).toEqual([]);
});

it("keeps the name of a duplicate within 80 characters", async () => {
  const { store, projectId } = await openEmptyProject({ name: "n".repeat(80) });

  const copy = await openSession(store, await duplicateProject(store, projectId));

  expect(copy.state.project.name).toBe(`${"n".repeat(75)} copy`);
});

describe("image files", () => {
  it("keeps the image of a duplicate when the original is deleted", async () => {
    const { device, store, projectId } = await openEmptyProject();
    await duplicateProject(store, projectId);

    await deleteProject(store, projectId);

    expect(device.files.hasFile(IMAGE_PATH)).toBe(true);
  });

  it("deletes the image with its last project", async () => {
    const { device, store, projectId } = await openEmptyProject();

    await deleteProject(store, projectId);

    expect(device.files.hasFile(IMAGE_PATH)).toBe(false);
  });

  it("deletes at launch only the images that no project uses", async () => {
    const { device } = await openEmptyProject();
    await device.files.writeFile("images/orphan.png", new Uint8Array(1));

    await loadProjectList(createProjectStore(device.services));

    expect(device.files.listFileNames("images")).toEqual(["sample-image.png"]);
  });
});
