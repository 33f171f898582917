import { isUneditedConflictCopy } from "@/projects/sync/conflictCopy";
import type { SyncRecords } from "@/projects/sync/syncJournal";
import type { SyncRecord } from "@/projects/sync/syncRepository";
import type { ProjectSummary } from "@/projects/types";

/**
 * "local" applies while sync is off, and "failed" to a project that the last sync could not handle.
 * "conflict" marks the copy that keeps the losing version, until the user edits or renames it.
 */
export type ProjectSyncState = "local" | "pending" | "synced" | "conflict" | "failed";

function isSynced(summary: ProjectSummary, record: SyncRecord | undefined): boolean {
  return record?.revision === summary.revision && record.isUploaded && record.isImageSynced;
}

export function getProjectSyncState(
  summary: ProjectSummary,
  records: SyncRecords,
): "pending" | "synced" | "conflict" {
  const record = records.get(summary.id);
  if (record?.revision === summary.revision && isUneditedConflictCopy(record)) return "conflict";
  return isSynced(summary, record) ? "synced" : "pending";
}

/** Counts the projects and the deletions that have yet to arrive. */
export function countPendingChanges(
  summaries: readonly ProjectSummary[],
  records: SyncRecords,
): number {
  const projectIds = new Set(summaries.map(({ id }) => id));
  const deletions = [...records.values()].filter(
    (record) =>
      !projectIds.has(record.projectId) && (record.revision !== null || !record.isUploaded),
  );
  const edits = summaries.filter((summary) => !isSynced(summary, records.get(summary.id)));
  return edits.length + deletions.length;
}
