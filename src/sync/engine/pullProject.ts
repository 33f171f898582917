import { applyRemoteVersion } from "@/projects/sync/applyRemoteVersion";
import { mergeVersions } from "@/projects/sync/versions";
import type { RemoteFile } from "@/services/cloud/types";
import { syncImage } from "@/sync/engine/syncImage";
import { checkDownloadSize, MAX_DOWNLOAD_SIZE, type SyncRun } from "@/sync/engine/syncRun";
import { ProjectFileError, type ProjectFile } from "@/sync/format/projectFile";
import { readProjectFile } from "@/sync/format/readProjectFile";

async function downloadProjectFile(run: SyncRun, file: RemoteFile): Promise<ProjectFile> {
  if (file.byteCount > MAX_DOWNLOAD_SIZE) {
    throw new ProjectFileError("corrupt", `The file's size is ${file.byteCount} bytes`);
  }
  const bytes = await run.remote.download(file.id);
  const projectFile = await run.runTask(readProjectFile(bytes)).catch((error: unknown) => {
    // The user is told to delete a corrupt file, so an incomplete download must not count as one.
    checkDownloadSize(file, bytes);
    throw error;
  });
  if (projectFile.projectId !== file.label.key) {
    throw new ProjectFileError("corrupt", "The file's projectId differs from its label");
  }
  return projectFile;
}

/** Merges `file` into the local project. Returns the id of the conflict copy, if it made one. */
export async function pullProject(run: SyncRun, file: RemoteFile): Promise<string | null> {
  const record = run.journal.state.records.get(file.label.key);
  if (record?.remoteFileId === file.id && record.remoteRevision === file.revision) return null;

  const projectFile = await downloadProjectFile(run, file);
  const merge = mergeVersions(record?.version, projectFile.version);
  const image = projectFile.project?.image;
  // The image comes first, so that the project does not appear without it.
  if (image && (merge.winner === "remote" || merge.isConflict)) await syncImage(run, image);
  const remoteVersion = { ...projectFile, fileId: file.id, fileRevision: file.revision };
  return applyRemoteVersion(run.journal, remoteVersion, merge);
}
