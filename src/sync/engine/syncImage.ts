import { deleteImageFiles, getImagePath, saveThumbnail } from "@/projects/storage/imageFiles";
import { loadImageFileId, saveImageFileId } from "@/projects/sync/syncJournal";
import type { ProjectImage } from "@/projects/types";
import type { RemoteFile } from "@/services/cloud/types";
import {
  addUnlistedFile,
  checkDownloadSize,
  getFiles,
  MAX_DOWNLOAD_SIZE,
  putFile,
  trashFile,
  type SyncRun,
} from "@/sync/engine/syncRun";

type ImageKey = Pick<ProjectImage, "id" | "format">;

async function findImageFile(run: SyncRun, imageId: string): Promise<RemoteFile | undefined> {
  if (getFiles(run, "image", imageId).length === 0) {
    const fileId = await loadImageFileId(run.journal, imageId);
    if (fileId) await addUnlistedFile(run, fileId);
  }
  return getFiles(run, "image", imageId).at(-1);
}

/** An edit can outlive a deletion that trashed the image and removed it from every device. */
async function findTrashedImageFile(run: SyncRun, imageId: string) {
  const files = await run.remote.listTrash();
  return files.find(({ label }) => label.kind === "image" && label.key === imageId);
}

async function uploadImage(run: SyncRun, image: ImageKey): Promise<void> {
  const bytes = await run.journal.projects.services.files.readFile(getImagePath(image));
  const fileId = await run.remote.reserveId();
  await saveImageFileId(run.journal, image.id, fileId);
  const file = await run.remote.upload({
    id: fileId,
    isNew: true,
    name: `${image.id}.${image.format}`,
    mimeType: `image/${image.format}`,
    label: { kind: "image", key: image.id, imageId: null },
    bytes,
  });
  putFile(run, file);
}

/** Returns false if the file is not a readable image. */
async function downloadImage(run: SyncRun, image: ImageKey, file: RemoteFile): Promise<boolean> {
  if (file.byteCount > MAX_DOWNLOAD_SIZE) return false;
  const { services } = run.journal.projects;
  const bytes = await run.remote.download(file.id);
  // A decoder accepts the first part of an image.
  checkDownloadSize(file, bytes);
  await services.files.writeFile(getImagePath(image), bytes);
  try {
    await saveThumbnail(services, image);
    return true;
  } catch {
    deleteImageFiles(services.files, image);
    return false;
  }
}

/** Copies the image to the side that lacks it. Returns true if both sides then have it. */
export async function syncImage(run: SyncRun, image: ImageKey): Promise<boolean> {
  const remoteFile = await findImageFile(run, image.id);
  if (!run.journal.projects.services.files.hasFile(getImagePath(image))) {
    const sourceFile = remoteFile ?? (await findTrashedImageFile(run, image.id));
    if (!sourceFile || !(await downloadImage(run, image, sourceFile))) return false;
  }
  if (!remoteFile) await uploadImage(run, image);
  return true;
}

/**
 * Trashes the image of `deletedFile` unless another project uses it. A device whose project still
 * needs the image finds it missing and uploads it again.
 */
export async function trashUnusedImage(run: SyncRun, deletedFile: RemoteFile): Promise<void> {
  const { key: projectId, imageId } = deletedFile.label;
  if (imageId === null) return;
  const isUsedLocally = run.journal.projects.state.summaries.some(
    (summary) => summary.imageId === imageId,
  );
  const isUsedRemotely = [...run.files.project.values()]
    .flat()
    .some(({ label }) => label.imageId === imageId && label.key !== projectId);
  if (isUsedLocally || isUsedRemotely) return;
  for (const file of getFiles(run, "image", imageId)) await trashFile(run, file);
}
