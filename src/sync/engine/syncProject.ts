import { saveRecord } from "@/projects/sync/syncJournal";
import { CloudError } from "@/services/cloud/cloudError";
import { pullProject } from "@/sync/engine/pullProject";
import { pushProject } from "@/sync/engine/pushProject";
import { syncImage } from "@/sync/engine/syncImage";
import { addUnlistedFile, getFiles, trashFile, type SyncRun } from "@/sync/engine/syncRun";

const MAX_ATTEMPT_COUNT = 3;

async function exchangeVersions(run: SyncRun, projectId: string): Promise<void> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    for (const file of getFiles(run, "project", projectId)) {
      const conflictCopyId = await pullProject(run, file);
      // The copy is uploaded before the winner replaces the losing version.
      if (conflictCopyId) await syncProject(run, conflictCopyId);
    }
    const record = run.journal.state.records.get(projectId);
    if (!record || (await pushProject(run, record))) return;
  }
  throw new CloudError("fileUnavailable", `The file changed during ${MAX_ATTEMPT_COUNT} attempts`);
}

/** Repeats the check at every sync, so an image that either side has lost is restored. */
async function syncProjectImage(run: SyncRun, projectId: string): Promise<boolean> {
  const { journal } = run;
  const { imageId: id, imageFormat: format } =
    journal.projects.state.summaries.find((summary) => summary.id === projectId) ?? {};
  const isImageSynced = !id || !format || (await syncImage(run, { id, format }));
  const record = journal.state.records.get(projectId);
  if (record && record.isImageSynced !== isImageSynced) {
    await saveRecord(journal, { ...record, isImageSynced });
  }
  return isImageSynced;
}

/** Makes the local and the remote project equal. Returns false if its image is missing. */
export async function syncProject(run: SyncRun, projectId: string): Promise<boolean> {
  const knownFileId = run.journal.state.records.get(projectId)?.remoteFileId;
  if (knownFileId && !getFiles(run, "project", projectId).some(({ id }) => id === knownFileId)) {
    await addUnlistedFile(run, knownFileId);
  }
  await exchangeVersions(run, projectId);
  // The file that is kept now holds everything that its duplicates did.
  for (const duplicate of getFiles(run, "project", projectId).slice(0, -1)) {
    await trashFile(run, duplicate);
  }
  return syncProjectImage(run, projectId);
}
