import { limitProjectName } from "@/projects/descriptions";
import { writeProject } from "@/projects/storage/projectRepository";
import { writeSyncRecord, type SyncRecord } from "@/projects/sync/syncRepository";
import { createVersion, formatEditId, type ProjectVersion } from "@/projects/sync/versions";
import type { Project, ProjectSummary } from "@/projects/types";
import type { SqlConnection } from "@/services/sqlite";

export interface WrittenProject {
  readonly summary: ProjectSummary;
  readonly record: SyncRecord;
}

/** A copy's id is that of the losing edit, so devices that resolve one conflict make one copy. */
export function getConflictCopyId(losingVersion: ProjectVersion): string {
  return formatEditId(losingVersion.edit);
}

export function isUneditedConflictCopy({ projectId, version }: SyncRecord): boolean {
  return projectId === getConflictCopyId(version);
}

export async function writeConflictCopy(
  connection: SqlConnection,
  losingProject: Project,
  losingVersion: ProjectVersion,
): Promise<WrittenProject> {
  const projectId = getConflictCopyId(losingVersion);
  const name = limitProjectName(losingProject.name, " (conflict)");
  const summary = await writeProject(connection, { ...losingProject, id: projectId, name }, null);
  const record: SyncRecord = {
    projectId,
    revision: summary.revision,
    version: createVersion(undefined, losingVersion.edit, losingVersion.updatedAt),
    remoteFileId: null,
    remoteRevision: null,
    isUploaded: false,
    isImageSynced: false,
  };
  await writeSyncRecord(connection, record);
  return { summary, record };
}
