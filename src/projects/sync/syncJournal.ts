/** The local side of sync: which version each saved project is, and what the remote holds. */
import { proxy, ref } from "valtio/vanilla";

import { saveAllSessions } from "@/projects/autosave";
import type { ProjectStore } from "@/projects/projectStore";
import { readProject } from "@/projects/storage/projectRepository";
import {
  readImageFileId,
  readProjectRevision,
  readSyncRecords,
  writeAccountId,
  writeImageFileId,
  writeSyncRecord,
  type SyncRecord,
} from "@/projects/sync/syncRepository";
import { createVersion } from "@/projects/sync/versions";
import type { Project, ProjectSummary } from "@/projects/types";
import type { SqlConnection } from "@/services/sqlite";

export type SyncRecords = ReadonlyMap<string, SyncRecord>;

/** A download that has replaced a project which the user has open. */
export interface SessionReplacement {
  /** True if the replaced version was kept as a conflict copy. */
  readonly isConflict: boolean;
}

export interface SyncJournal {
  readonly projects: ProjectStore;
  readonly state: {
    /** Mirrors the committed records, by project id. */
    records: SyncRecords;
    lastReplacement: SessionReplacement | null;
  };
  readonly writerId: string;
  editCount: number;
}

/** The project was edited or deleted after its version was recorded. Nothing was changed. */
export class ProjectChangedError extends Error {
  constructor(projectId: string) {
    super(`Project ${projectId} changed during the sync`);
    this.name = "ProjectChangedError";
  }
}

export function createSyncJournal(projects: ProjectStore): SyncJournal {
  return {
    projects,
    state: proxy({ records: ref(new Map()), lastReplacement: null }),
    writerId: projects.services.generateId(),
    editCount: 0,
  };
}

export function publishRecords({ state }: SyncJournal, changedRecords: readonly SyncRecord[]) {
  const records = new Map(state.records);
  for (const record of changedRecords) records.set(record.projectId, record);
  state.records = ref(records);
}

export async function loadRecords(journal: SyncJournal): Promise<void> {
  await journal.projects.database.runTransaction(readSyncRecords, (records) =>
    publishRecords(journal, records),
  );
}

export function saveRecord(journal: SyncJournal, record: SyncRecord): Promise<void> {
  return journal.projects.database.runTransaction(
    (connection) => writeSyncRecord(connection, record),
    () => publishRecords(journal, [record]),
  );
}

export async function selectAccount(journal: SyncJournal, accountId: string): Promise<void> {
  await journal.projects.database.runTransaction((connection) =>
    writeAccountId(connection, accountId),
  );
  await loadRecords(journal);
}

interface LocalChange {
  readonly projectId: string;
  /** Undefined for a deletion. */
  readonly summary: ProjectSummary | undefined;
}

/** Returns the saved edits and deletions that have no version yet. */
export function findLocalChanges({ projects, state }: SyncJournal): LocalChange[] {
  const summaries = new Map(projects.state.summaries.map((summary) => [summary.id, summary]));
  return [...new Set([...summaries.keys(), ...state.records.keys()])]
    .map((projectId) => ({ projectId, summary: summaries.get(projectId) }))
    .filter(
      ({ projectId, summary }) =>
        (summary?.revision ?? null) !== (state.records.get(projectId)?.revision ?? null),
    );
}

function createChangeRecord(journal: SyncJournal, { projectId, summary }: LocalChange): SyncRecord {
  const record = journal.state.records.get(projectId);
  const edit = { writerId: journal.writerId, counter: ++journal.editCount };
  return {
    projectId,
    revision: summary?.revision ?? null,
    version: createVersion(record?.version, edit, summary?.updatedAt ?? null),
    remoteFileId: record?.remoteFileId ?? null,
    remoteRevision: record?.remoteRevision ?? null,
    isUploaded: false,
    isImageSynced: record?.isImageSynced ?? false,
  };
}

/** Saves the open projects, then gives every edited or deleted project a new version. */
export async function recordLocalChanges(journal: SyncJournal): Promise<void> {
  const { projects } = journal;
  // An incomplete project list would be read as deletions.
  if (projects.state.status !== "ready") {
    throw new Error(`The project list's status is ${projects.state.status}, expected ready`);
  }
  await saveAllSessions(projects);
  await projects.database.runTransaction(
    async (connection) => {
      const records = findLocalChanges(journal).map((change) =>
        createChangeRecord(journal, change),
      );
      for (const record of records) await writeSyncRecord(connection, record);
      return records;
    },
    (records) => publishRecords(journal, records),
  );
}

export async function checkRevision(
  connection: SqlConnection,
  projectId: string,
  expectedRevision: number | null,
): Promise<void> {
  if ((await readProjectRevision(connection, projectId)) !== expectedRevision) {
    throw new ProjectChangedError(projectId);
  }
}

/** Returns the content of `record.version`, which is null for a deletion. */
export function readRecordedProject(
  { projects }: SyncJournal,
  { projectId, revision }: SyncRecord,
): Promise<Project | null> {
  return projects.database.runTransaction(async (connection) => {
    await checkRevision(connection, projectId, revision);
    return projects.sessions.get(projectId)?.savedProject ?? readProject(connection, projectId);
  });
}

export function loadImageFileId({ projects }: SyncJournal, imageId: string) {
  return projects.database.runTransaction((connection) => readImageFileId(connection, imageId));
}

export function saveImageFileId({ projects }: SyncJournal, imageId: string, fileId: string) {
  return projects.database.runTransaction((connection) =>
    writeImageFileId(connection, imageId, fileId),
  );
}
