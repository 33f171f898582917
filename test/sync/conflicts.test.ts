import { deleteProject, renameProject } from "@/projects/projectActions";
import { openSession } from "@/projects/session";
import { getImagePath } from "@/projects/storage/imageFiles";

import { listStoredFiles } from "../fakes/memoryCloud";
import { addPoint, getPointIds } from "./support/syncApp";
import { createSyncedPair, getPointIdsByName, IMAGE, syncInTurn } from "./support/syncDevices";

async function createConflict(name = "Run") {
  const pair = await createSyncedPair({ name });
  await pair.first.addSavedPoint(pair.projectId, 2);
  await pair.second.addSavedPoint(pair.projectId, 3);
  return pair;
}

describe("edits on two devices", () => {
  it.each(["first", "second"])(
    "keeps the older as a copy when the %s syncs first",
    async (name) => {
      const { first, second } = await createConflict();
      const [leader, follower] = name === "first" ? [first, second] : [second, first];
      await syncInTurn(leader, follower, leader);

      const expected = { Run: [1, 3], "Run (conflict)": [1, 2] };
      expect([await getPointIdsByName(first), await getPointIdsByName(second)]).toEqual([
        expected,
        expected,
      ]);
    },
  );

  it("gives the copy the project's image", async () => {
    const { first, second } = await createConflict();
    await syncInTurn(first, second);

    expect((await second.readAllProjects()).map(({ image }) => image)).toEqual([IMAGE, IMAGE]);
  });

  it("shortens the copy's name to 80 characters", async () => {
    const { first, second } = await createConflict("x".repeat(80));
    await syncInTurn(first, second);

    expect(second.getNames()).toContain(`${"x".repeat(69)} (conflict)`);
  });

  it("marks the copy as a conflict until it is renamed", async () => {
    const { first, second } = await createConflict();
    await syncInTurn(first, second);
    expect(second.getSyncStates()).toEqual(["synced", "conflict"]);

    await renameProject(second.projects, second.projects.state.summaries[1].id, "Kept");
    await second.sync();

    expect(second.getSyncStates()).toEqual(["synced", "synced"]);
  });

  it("accepts a later edit from a device whose clock is behind", async () => {
    const { first, second, projectId } = await createSyncedPair();
    await second.addSavedPoint(projectId, 2);
    await syncInTurn(second, first);
    await first.addSavedPoint(projectId, 3);
    await syncInTurn(first, second);

    expect(await getPointIdsByName(second)).toEqual({ Run: [1, 2, 3] });
  });

  it("makes no second copy when the winner is edited before it learns of the conflict", async () => {
    const { first, second, projectId } = await createConflict();
    await syncInTurn(second, first);
    await second.addSavedPoint(projectId, 4);
    await syncInTurn(second, first);

    expect(await getPointIdsByName(first)).toEqual({ Run: [1, 3, 4], "Run (conflict)": [1, 2] });
  });

  it("recovers an upload that another device overwrote", async () => {
    const { first, second } = await createConflict();
    await second.sync({
      upload: (upload) => first.sync().then(() => second.openStore().upload(upload)),
    });
    await syncInTurn(first, second);

    expect(await getPointIdsByName(second)).toEqual({ Run: [1, 3], "Run (conflict)": [1, 2] });
  });
});

describe("a deletion", () => {
  it("removes the project and its image from the other device", async () => {
    const { first, second, projectId } = await createSyncedPair();
    await deleteProject(first.projects, projectId);
    await syncInTurn(first, second);

    expect([second.getNames(), second.device.files.listFileNames("images")]).toEqual([[], []]);
  });

  it("leaves neither the name nor the image in the Drive", async () => {
    const { drive, first, projectId } = await createSyncedPair();
    await deleteProject(first.projects, projectId);
    await first.sync();

    expect(listStoredFiles(drive).map(({ name }) => name)).toEqual(["Deleted project.json"]);
  });

  it("keeps an image that a project on another device shares", async () => {
    const { drive, first, second, projectId } = await createSyncedPair();
    await second.addProject({ image: IMAGE });
    await second.sync();
    await deleteProject(first.projects, projectId);
    await first.sync();

    expect(listStoredFiles(drive).map(({ name }) => name)).toContain("image-1.png");
  });

  it("is overruled by an edit made meanwhile, even an older one", async () => {
    const { first, second, projectId } = await createSyncedPair();
    await first.addSavedPoint(projectId, 2);
    await deleteProject(second.projects, projectId);
    await syncInTurn(second, first, second);

    expect(await getPointIdsByName(second)).toEqual({ Run: [1, 2] });
    expect(second.device.files.hasFile(getImagePath(IMAGE))).toBe(true);
  });
});

describe("a download", () => {
  async function createRemoteEdit() {
    const pair = await createSyncedPair();
    await pair.first.addSavedPoint(pair.projectId, 2);
    await pair.first.sync();
    return pair;
  }

  it("replaces the open project", async () => {
    const { second, projectId } = await createRemoteEdit();
    const session = await openSession(second.projects, projectId);
    await second.sync();

    expect(getPointIds(session.state.project)).toEqual([1, 2]);
  });

  it("keeps both when the open project is edited during it", async () => {
    const { second, projectId } = await createRemoteEdit();
    const session = await openSession(second.projects, projectId);
    await second.sync({
      download: (fileId) =>
        second
          .openStore()
          .download(fileId)
          .finally(() => addPoint(session, 3)),
    });
    await second.sync();

    expect(await getPointIdsByName(second)).toEqual({ Run: [1, 3], "Run (conflict)": [1, 2] });
  });

  it("restores the open project when the commit fails", async () => {
    const { second, projectId } = await createRemoteEdit();
    const session = await openSession(second.projects, projectId);
    const { connection } = second.device;
    const { execute } = connection;
    connection.execute = (sql) =>
      sql === "COMMIT" && getPointIds(session.state.project).includes(2)
        ? Promise.reject(new Error("database or disk is full"))
        : execute(sql);
    await second.sync();

    expect(getPointIds(session.state.project)).toEqual([1]);
  });

  it("discards the undo history of a closed project", async () => {
    const { first, second, projectId } = await createRemoteEdit();
    await second.sync();
    await second.addSavedPoint(projectId, 3);
    await syncInTurn(second, first);

    expect((await openSession(first.projects, projectId)).state.canUndo).toBe(false);
  });
});
