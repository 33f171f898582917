import { readRecordedProject, saveRecord } from "@/projects/sync/syncJournal";
import type { SyncRecord } from "@/projects/sync/syncRepository";
import { isDeletion } from "@/projects/sync/versions";
import type { FileUpload, RemoteFile } from "@/services/cloud/types";
import { syncImage, trashUnusedImage } from "@/sync/engine/syncImage";
import { getFiles, putFile, removeFile, type SyncRun } from "@/sync/engine/syncRun";
import type { ProjectFile } from "@/sync/format/projectFile";
import { readProjectFile } from "@/sync/format/readProjectFile";
import { writeProjectFile } from "@/sync/format/writeProjectFile";

type UploadContent = Omit<FileUpload, "id" | "isNew">;

/** Reads the result back, so that a file which other devices would reject is never uploaded. */
async function encodeReadableFile(run: SyncRun, file: ProjectFile): Promise<Uint8Array> {
  const bytes = await run.runTask(writeProjectFile(file));
  await run.runTask(readProjectFile(bytes)).catch((cause: unknown) => {
    throw new Error(`Project ${file.projectId} does not match the file format`, { cause });
  });
  return bytes;
}

/** Also uploads the image, so that no device finds the project before its image. */
async function prepareUpload(run: SyncRun, record: SyncRecord): Promise<UploadContent> {
  const { projectId, version } = record;
  const project = await readRecordedProject(run.journal, record);
  if (project?.image && !(await syncImage(run, project.image))) {
    // Throws if the image is gone because the project was deleted meanwhile.
    await readRecordedProject(run.journal, record);
  }
  return {
    name: `${project?.name ?? "Deleted project"}.json`,
    mimeType: "application/json",
    label: { kind: "project", key: projectId, imageId: project?.image?.id ?? null },
    bytes: await encodeReadableFile(run, { projectId, version, project }),
  };
}

async function uploadFile(run: SyncRun, record: SyncRecord, upload: FileUpload): Promise<void> {
  const file = await run.remote.upload(upload);
  putFile(run, file);
  run.hasUploaded = true;
  await saveRecord(run.journal, {
    ...record,
    remoteFileId: file.id,
    remoteRevision: file.revision,
    isUploaded: true,
  });
}

async function createFile(run: SyncRun, record: SyncRecord): Promise<void> {
  const unlinkedRecord = { ...record, remoteFileId: null, remoteRevision: null, isUploaded: false };
  if (isDeletion(record.version)) {
    // There is no remote project to delete.
    if (record.isUploaded && record.remoteFileId === null) return;
    return saveRecord(run.journal, { ...unlinkedRecord, isUploaded: true });
  }
  const content = await prepareUpload(run, record);
  const fileId = await run.remote.reserveId();
  await saveRecord(run.journal, { ...unlinkedRecord, remoteFileId: fileId });
  await uploadFile(run, record, { ...content, id: fileId, isNew: true });
}

/**
 * An upload can still replace one that arrives just after the check. The device that lost its
 * upload keeps its version, sees at its next sync that the file lacks it, and merges the two.
 */
async function updateFile(run: SyncRun, record: SyncRecord, file: RemoteFile): Promise<boolean> {
  const content = await prepareUpload(run, record);
  const currentFile = await run.remote.find(file.id);
  if (currentFile?.revision !== file.revision) {
    removeFile(run, file);
    if (currentFile) putFile(run, currentFile);
    return false;
  }
  if (isDeletion(record.version)) await trashUnusedImage(run, file);
  await uploadFile(run, record, { ...content, id: file.id, isNew: false });
  return true;
}

/** Uploads the local version if needed. Returns false if the file changed and must be pulled. */
export async function pushProject(run: SyncRun, record: SyncRecord): Promise<boolean> {
  const file = getFiles(run, "project", record.projectId).at(-1);
  if (file) return record.isUploaded || updateFile(run, record, file);
  await createFile(run, record);
  return true;
}
