import type { SyncJournal } from "@/projects/sync/syncJournal";
import { CloudError } from "@/services/cloud/cloudError";
import type { FileLabel, RemoteFile, SyncStore } from "@/services/cloud/types";
import type { Task } from "@/tasks/task";

/** Far above the largest image, or a project at the import limits. A larger file is not read. */
export const MAX_DOWNLOAD_SIZE = 128 * 1024 * 1024;

export interface SyncDependencies {
  readonly journal: SyncJournal;
  readonly remote: SyncStore;
  runTask<Result>(task: Task<Result>): Promise<Result>;
}

/** One pass over every project. */
export interface SyncRun extends SyncDependencies {
  /** The listing by kind and key, corrected as the run learns more. A key can have two files. */
  readonly files: Record<FileLabel["kind"], Map<string, RemoteFile[]>>;
  hasUploaded: boolean;
}

/** Returns the files in descending order of id. The last is the one that every device keeps. */
export function getFiles(run: SyncRun, kind: FileLabel["kind"], key: string): RemoteFile[] {
  return run.files[kind].get(key) ?? [];
}

export function removeFile(run: SyncRun, { id, label: { kind, key } }: RemoteFile): void {
  run.files[kind].set(
    key,
    getFiles(run, kind, key).filter((file) => file.id !== id),
  );
}

export function putFile(run: SyncRun, file: RemoteFile): void {
  const { kind, key } = file.label;
  removeFile(run, file);
  const files = [...getFiles(run, kind, key), file];
  run.files[kind].set(
    key,
    files.sort((first, second) => (first.id < second.id ? 1 : -1)),
  );
}

/** Looks up a file that this device knows of but the listing lacks, as a listing can lag. */
export async function addUnlistedFile(run: SyncRun, fileId: string): Promise<void> {
  const file = await run.remote.find(fileId);
  if (file) putFile(run, file);
}

/**
 * On Android, expo/fetch can end a body early without an error. The listed size is that of the
 * listed revision, so a project file that has changed since can also fail this check.
 */
export function checkDownloadSize(file: RemoteFile, bytes: Uint8Array): void {
  if (bytes.length === file.byteCount) return;
  throw new CloudError(
    "fileUnavailable",
    `The download has ${bytes.length} bytes, expected ${file.byteCount}`,
  );
}

export async function trashFile(run: SyncRun, file: RemoteFile): Promise<void> {
  await run.remote.trash(file.id);
  removeFile(run, file);
}
