import type { Cloud, SyncStore } from "@/services/cloud/types";

import { startDriveServer } from "../../fakes/driveServer/driveServer";
import { createMemoryCloud } from "../../fakes/memoryCloud";
import { buildUpload, createBytes, createFile, isContentEqual } from "./uploads";

const IMPLEMENTATIONS = {
  memory: async () => ({ cloud: createMemoryCloud(), close: async () => undefined }),
  async drive() {
    const server = await startDriveServer();
    return { cloud: server.createClient().cloud, close: server.close };
  },
};

describe.each(Object.entries(IMPLEMENTATIONS))("the %s store", (_name, startImplementation) => {
  let cloud: Cloud;
  let close: () => Promise<unknown>;
  let abortController: AbortController;
  let store: SyncStore;

  beforeEach(async () => {
    ({ cloud, close } = await startImplementation());
    await cloud.signIn();
    abortController = new AbortController();
    store = cloud.openStore(abortController.signal);
  });
  afterEach(() => close());

  it("lists nothing in a new account", async () => {
    expect(await store.list()).toEqual([]);
  });

  it("lists an uploaded file with its name, size and label", async () => {
    const name = `Ωμέγα "it's" \\ ../x.json`;
    const { id, revision } = await createFile(store, { name });

    const { label } = buildUpload(id);
    expect(await store.list()).toEqual([{ id, name, revision, byteCount: 3, label }]);
  });

  it.each([600, 6_000_000])("returns a file of %i bytes unchanged", async (byteCount) => {
    const bytes = createBytes(byteCount);
    const { id } = await createFile(store, { bytes });

    expect(await isContentEqual(store, id, bytes)).toBe(true);
  });

  it.each([600, 2_500_000])("replaces a file's content with %i bytes", async (byteCount) => {
    const { id } = await createFile(store);
    const bytes = createBytes(byteCount);
    await store.upload(buildUpload(id, { isNew: false, bytes }));

    expect(await isContentEqual(store, id, bytes)).toBe(true);
  });

  it("gives identical content a new revision", async () => {
    const { id, revision } = await createFile(store);

    expect((await store.upload(buildUpload(id, { isNew: false }))).revision).not.toBe(revision);
  });

  it("clears the image id of a label", async () => {
    const { id, label } = await createFile(store);
    await store.upload(buildUpload(id, { isNew: false, label: { ...label, imageId: null } }));

    expect((await store.find(id)).label.imageId).toBeNull();
  });

  it("finds no file under an id that is only reserved", async () => {
    expect(await store.find(await store.reserveId())).toBeNull();
  });

  it("neither lists nor finds a trashed file", async () => {
    const { id } = await createFile(store);
    await store.trash(id);

    expect([await store.list(), await store.find(id)]).toEqual([[], null]);
  });

  it("lists a trashed file in the trash, where it can be downloaded", async () => {
    await createFile(store);
    const file = await createFile(store);
    await store.trash(file.id);

    expect(await store.listTrash()).toEqual([file]);
    expect(await store.download(file.id)).toHaveLength(3);
  });

  it("rejects a second create under one id", async () => {
    const { id } = await createFile(store);

    await expect(store.upload(buildUpload(id))).rejects.toMatchObject({ kind: "fileUnavailable" });
  });

  it("rejects the download of an absent file", async () => {
    await expect(store.download("absent")).rejects.toMatchObject({ kind: "fileUnavailable" });
  });

  it("writes nothing after its signal aborts", async () => {
    const fileId = await store.reserveId();
    abortController.abort();

    await expect(store.upload(buildUpload(fileId))).rejects.toMatchObject({ kind: "unreachable" });
    expect(await cloud.openStore(new AbortController().signal).list()).toEqual([]);
  });

  it("has no account after signing out", async () => {
    await cloud.signOut();

    expect(await cloud.getAccount()).toBeNull();
  });
});
