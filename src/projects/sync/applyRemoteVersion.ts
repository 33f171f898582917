import { ref } from "valtio/vanilla";

import { hasUnsavedChanges } from "@/projects/autosave";
import { discardDeletedProject } from "@/projects/projectActions";
import { publishSummary, type ProjectStore } from "@/projects/projectStore";
import { replaceSessionProject } from "@/projects/sessionActions";
import { deleteProjectRows, readProject, writeProject } from "@/projects/storage/projectRepository";
import {
  getConflictCopyId,
  writeConflictCopy,
  type WrittenProject,
} from "@/projects/sync/conflictCopy";
import {
  checkRevision,
  ProjectChangedError,
  publishRecords,
  type SyncJournal,
} from "@/projects/sync/syncJournal";
import { writeSyncRecord, type SyncRecord } from "@/projects/sync/syncRepository";
import { areVersionsEqual, type ProjectVersion, type VersionMerge } from "@/projects/sync/versions";
import type { Project, ProjectSummary } from "@/projects/types";
import type { SqlConnection } from "@/services/sqlite";

export interface RemoteVersion {
  readonly projectId: string;
  readonly fileId: string;
  readonly fileRevision: string;
  readonly version: ProjectVersion;
  /** Null for a deletion. */
  readonly project: Project | null;
}

interface WrittenMerge {
  readonly record: SyncRecord;
  /** Null unless the remote project replaced the local one. */
  readonly summary: ProjectSummary | null;
  readonly copy: WrittenProject | null;
}

async function writeLoser(
  connection: SqlConnection,
  { state: { records } }: SyncJournal,
  remote: RemoteVersion,
  { winner }: VersionMerge,
): Promise<WrittenProject | null> {
  const version = winner === "local" ? remote.version : records.get(remote.projectId)?.version;
  // The copy exists already, or the user has deleted it.
  if (!version || records.has(getConflictCopyId(version))) return null;
  const project =
    winner === "local" ? remote.project : await readProject(connection, remote.projectId);
  return project && writeConflictCopy(connection, project, version);
}

async function writeMerge(
  connection: SqlConnection,
  journal: SyncJournal,
  remote: RemoteVersion,
  merge: VersionMerge,
): Promise<WrittenMerge> {
  const { projectId, project } = remote;
  const localRecord = journal.state.records.get(projectId);
  const localRevision = localRecord?.revision ?? null;
  await checkRevision(connection, projectId, localRevision);
  const copy = merge.isConflict ? await writeLoser(connection, journal, remote, merge) : null;

  const isReplaced = merge.winner === "remote";
  if (isReplaced && !project) await deleteProjectRows(connection, projectId);
  const summary = isReplaced && project ? await writeProject(connection, project, null) : null;
  const record: SyncRecord = {
    projectId,
    revision: isReplaced ? (summary?.revision ?? null) : localRevision,
    version: merge.version,
    remoteFileId: remote.fileId,
    remoteRevision: remote.fileRevision,
    isUploaded: areVersionsEqual(merge.version, remote.version),
    isImageSynced: localRecord?.isImageSynced ?? false,
  };
  await writeSyncRecord(connection, record);
  return { record, summary, copy };
}

/**
 * Runs as the last step before the commit, with no await after it. An edit made before this point
 * cancels the transaction; one made after it is an edit of the remote version.
 * Returns the function that restores the session if the commit fails.
 */
function replaceOpenProject(store: ProjectStore, { projectId, project }: RemoteVersion) {
  const session = store.sessions.get(projectId);
  if (session && hasUnsavedChanges(session)) throw new ProjectChangedError(projectId);
  if (!session || !project) return null;
  const { savedProject } = session;
  replaceSessionProject(session, project);
  return () => replaceSessionProject(session, savedProject);
}

/** An edit made during the commit survives the deletion: its save writes the project anew. */
function publishDeletion(store: ProjectStore, projectId: string): void {
  const session = store.sessions.get(projectId);
  if (!session || !hasUnsavedChanges(session)) return discardDeletedProject(store, projectId);
  const { savedProject } = session;
  session.savedProject = {
    ...savedProject,
    content: { ...savedProject.content, series: [] },
    fits: [],
  };
}

/**
 * Stores the result of `merge` in one transaction, and returns the id of the conflict copy if it
 * made one. Rejects with `ProjectChangedError` if the local project has changed since its record.
 */
export async function applyRemoteVersion(
  journal: SyncJournal,
  remote: RemoteVersion,
  merge: VersionMerge,
): Promise<string | null> {
  const store = journal.projects;
  const isReplaced = merge.winner === "remote";
  const rollback: { restoreSession: (() => void) | null } = { restoreSession: null };

  function publishMerge({ record, summary, copy }: WrittenMerge): void {
    publishRecords(journal, copy ? [record, copy.record] : [record]);
    if (copy) publishSummary(store, copy.summary);
    if (summary) publishSummary(store, summary);
    if (isReplaced && !summary) publishDeletion(store, remote.projectId);
    const isOpen = store.sessions.has(remote.projectId);
    if (summary && isOpen) journal.state.lastReplacement = ref({ isConflict: merge.isConflict });
    // The undo steps of a closed project apply to the content that was replaced.
    if (isReplaced && !isOpen) store.histories.delete(remote.projectId);
  }

  try {
    const { copy } = await store.database.runTransaction(async (connection) => {
      const writtenMerge = await writeMerge(connection, journal, remote, merge);
      if (isReplaced) rollback.restoreSession = replaceOpenProject(store, remote);
      return writtenMerge;
    }, publishMerge);
    return copy?.record.projectId ?? null;
  } catch (error) {
    rollback.restoreSession?.();
    throw error;
  }
}
