import { deleteProject } from "@/projects/projectActions";
import { getImagePath, getThumbnailPath } from "@/projects/storage/imageFiles";
import { CloudError } from "@/services/cloud/cloudError";
import type { FileUpload } from "@/services/cloud/types";

import { startDriveServer } from "../fakes/driveServer/driveServer";
import { createMemoryDrive, listStoredFiles } from "../fakes/memoryCloud";
import { listProjectFiles, replaceFileContent } from "../fakes/otherDevice";
import { buildProject } from "../support/projects";
import {
  createSyncDevice,
  createSyncedPair,
  getPointIdsByName,
  IMAGE,
  syncInTurn,
} from "./support/syncDevices";

const rejectAsUnreachable = () => Promise.reject(new CloudError("unreachable", "Timed out"));

it("brings a project, its image and a thumbnail to another device", async () => {
  const { first, second } = await createSyncedPair();

  expect(await second.readAllProjects()).toEqual(await first.readAllProjects());
  expect([getImagePath(IMAGE), getThumbnailPath(IMAGE)].every(second.device.files.hasFile)).toBe(
    true,
  );
});

it("uploads an image once for every edit and project that uses it", async () => {
  const { drive, first, projectId } = await createSyncedPair();
  const getImageFiles = () => listStoredFiles(drive).filter(({ label }) => label.kind === "image");
  const imageFiles = getImageFiles();
  await first.addProject({ image: IMAGE });
  await first.addSavedPoint(projectId, 2);
  await first.sync();

  expect(getImageFiles()).toEqual(imageFiles);
});

it("stays pending after an edit during the upload", async () => {
  const { first, projectId } = await createSyncedPair();
  await first.addSavedPoint(projectId, 2);
  await first.sync({
    upload: (upload) =>
      first.addSavedPoint(projectId, 3).then(() => first.openStore().upload(upload)),
  });

  expect(first.getSyncStates()).toEqual(["pending"]);
});

it("restores an image that the device has lost", async () => {
  const { first } = await createSyncedPair();
  first.device.files.deleteFile(getImagePath(IMAGE));
  await first.sync();

  expect(first.device.files.hasFile(getImagePath(IMAGE))).toBe(true);
});

it("restores an image whose only copy is in the trash", async () => {
  const { drive, first } = await createSyncedPair();
  await first.openStore().trash(listStoredFiles(drive)[0].id);
  first.device.files.deleteFile(getImagePath(IMAGE));
  await first.sync();

  expect(first.device.files.hasFile(getImagePath(IMAGE))).toBe(true);
  expect(listStoredFiles(drive).map(({ name }) => name)).toContain("image-1.png");
});

it("delivers a project without its lost image, and leaves it pending", async () => {
  const drive = createMemoryDrive();
  const [first, second] = [await createSyncDevice(drive), await createSyncDevice(drive)];
  await first.addProject({ image: IMAGE });
  first.device.files.deleteFile(getImagePath(IMAGE));
  await first.sync();

  expect((await second.sync()).problems).toMatchObject([{ kind: "imageMissing", name: "Run" }]);
  expect(second.getSyncStates()).toEqual(["pending"]);
});

it("uploads nothing that other devices would reject", async () => {
  const drive = createMemoryDrive();
  const device = await createSyncDevice(drive);
  await device.addProject({ content: buildProject([[Infinity, 1]]).content });

  expect((await device.sync()).problems).toMatchObject([{ kind: "failed" }]);
  expect(listStoredFiles(drive)).toEqual([]);
});

it("downloads other devices' edits although the Drive is full", async () => {
  const { first, second, projectId } = await createSyncedPair();
  await second.addProject({ name: "New" });
  await first.addSavedPoint(projectId, 2);
  await first.sync();
  const upload = () => Promise.reject(new CloudError("storageFull", "Status 403"));

  await expect(second.sync({ upload })).rejects.toMatchObject({ kind: "storageFull" });
  expect(await getPointIdsByName(second)).toEqual({ Run: [1, 2], New: [1] });
});

describe("a file that is missing", () => {
  it("from the listing changes nothing", async () => {
    const { drive, first } = await createSyncedPair();
    const files = listStoredFiles(drive);
    await first.sync({ list: async () => [] });

    expect([first.getSyncStates(), listStoredFiles(drive)]).toEqual([["synced"], files]);
  });

  it("from the Drive is uploaded again", async () => {
    const { drive, first } = await createSyncedPair();
    drive.files.clear();
    await first.sync();

    expect(listStoredFiles(drive).map(({ name }) => name)).toEqual(["image-1.png", "Run.json"]);
  });

  it("because its create timed out after it succeeded is not created twice", async () => {
    const drive = createMemoryDrive();
    const device = await createSyncDevice(drive);
    await device.addProject();
    const upload = (file: FileUpload) => device.openStore().upload(file).then(rejectAsUnreachable);
    await expect(device.sync({ upload })).rejects.toThrow(CloudError);
    await device.sync({ list: async () => [] });

    expect([drive.files.size, device.getSyncStates()]).toEqual([1, ["synced"]]);
  });
});

describe("a download that ends early", () => {
  async function syncWithTruncatedDownload(kind: "image" | "project") {
    const { drive } = await createSyncedPair();
    const device = await createSyncDevice(drive);
    async function download(fileId: string) {
      const { label, bytes } = drive.files.get(fileId);
      return label.kind === kind ? bytes.slice(0, -4) : bytes;
    }
    return { device, ...(await device.sync({ download })) };
  }

  it("is not stored as the image", async () => {
    const { device } = await syncWithTruncatedDownload("image");

    expect(device.device.files.hasFile(getImagePath(IMAGE))).toBe(false);
  });

  it("is a failure to retry, and not a corrupt file", async () => {
    const { problems } = await syncWithTruncatedDownload("project");

    expect(problems).toMatchObject([{ kind: "failed" }]);
  });
});

describe.each([
  ["corrupt", '[{"format":"unplot-project","formatVersion":1},\n{"proj'],
  ["newerFormat", '[{"format":"unplot-project","formatVersion":2},\n{"new":true}]\n'],
])("a remote file that is %s", (kind, text) => {
  const bytes = new TextEncoder().encode(text);

  async function syncWithUnreadableFile() {
    const { drive, first, projectId } = await createSyncedPair();
    replaceFileContent(drive, listProjectFiles(drive)[0], bytes);
    await first.addSavedPoint(projectId, 2);
    await first.addProject({ name: "Other" });
    return { drive, first, projectId, ...(await first.sync()) };
  }

  it("is reported", async () => {
    const { problems, projectId } = await syncWithUnreadableFile();

    expect(problems).toMatchObject([{ projectId, kind }]);
  });

  it("changes neither side", async () => {
    const { drive, first } = await syncWithUnreadableFile();

    expect((await getPointIdsByName(first)).Run).toEqual([1, 2]);
    expect(listProjectFiles(drive)[0].bytes).toBe(bytes);
  });

  it("does not stop other projects", async () => {
    const { drive } = await syncWithUnreadableFile();

    expect(listProjectFiles(drive).map(({ name }) => name)).toContain("Other.json");
  });
});

it("rejects a file that holds another project than its label says", async () => {
  const { drive, second } = await createSyncedPair();
  const [file] = listProjectFiles(drive);
  drive.files.set("copy", { ...file, id: "copy", label: { ...file.label, key: "../other" } });

  expect((await second.sync()).problems).toMatchObject([{ kind: "corrupt" }]);
});

describe("a change of account", () => {
  it("uploads the projects to the new account and leaves the old one alone", async () => {
    const { drive, first } = await createSyncedPair();
    const oldFiles = listStoredFiles(drive);
    first.device.cloud.drive = createMemoryDrive("other@example.com");
    await first.sync();

    expect(listStoredFiles(first.device.cloud.drive)).toHaveLength(2);
    expect(listStoredFiles(drive)).toEqual(oldFiles);
  });

  it("sends no deletion to an account that never had the project", async () => {
    const { first, projectId } = await createSyncedPair();
    await deleteProject(first.projects, projectId);
    first.device.cloud.drive = createMemoryDrive("other@example.com");
    await first.sync();

    expect(listStoredFiles(first.device.cloud.drive)).toEqual([]);
  });

  it("causes no conflict on the way back", async () => {
    const { drive, first, second, projectId } = await createSyncedPair();
    first.device.cloud.drive = createMemoryDrive("other@example.com");
    await first.addSavedPoint(projectId, 2);
    await first.sync();
    first.device.cloud.drive = drive;
    await syncInTurn(first, second);

    expect(await getPointIdsByName(second)).toEqual({ Run: [1, 2] });
  });
});

describe("through the Drive client", () => {
  let server: Awaited<ReturnType<typeof startDriveServer>>;

  beforeEach(async () => {
    server = await startDriveServer();
  });
  afterEach(() => server.close());

  async function createDriveDevice() {
    const { cloud } = server.createClient();
    await cloud.signIn();
    const device = await createSyncDevice(createMemoryDrive());
    return { ...device, sync: () => device.sync(cloud.openStore(new AbortController().signal)) };
  }

  it("resolves a conflict between two devices", async () => {
    const [first, second] = [await createDriveDevice(), await createDriveDevice()];
    const projectId = await first.addProject({ image: IMAGE });
    await syncInTurn(first, second);
    await first.addSavedPoint(projectId, 2);
    second.clock.time++;
    await second.addSavedPoint(projectId, 3);
    await syncInTurn(first, second, first);

    expect(await getPointIdsByName(first)).toEqual({ Run: [1, 3], "Run (conflict)": [1, 2] });
  });

  it("checks 500 unchanged projects with images in one request", async () => {
    const device = await createDriveDevice();
    for (let index = 0; index < 500; index++) {
      await device.addProject({ image: { ...IMAGE, id: `image-${index}` } });
    }
    await device.sync();
    server.requests.length = 0;
    await device.sync();

    expect(server.requests).toHaveLength(1);
    expect(device.getSyncStates()).toEqual(Array(500).fill("synced"));
  });
});
