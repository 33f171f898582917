import { isUneditedConflictCopy } from "@/projects/sync/conflictCopy";
import { ProjectChangedError, recordLocalChanges } from "@/projects/sync/syncJournal";
import type { SyncRecord } from "@/projects/sync/syncRepository";
import { CloudError } from "@/services/cloud/cloudError";
import { syncProject } from "@/sync/engine/syncProject";
import { getFiles, putFile, type SyncDependencies, type SyncRun } from "@/sync/engine/syncRun";
import { ProjectFileError } from "@/sync/format/projectFile";

export type ProblemKind = ProjectFileError["kind"] | "imageMissing" | "failed";

/** Something that keeps one project from syncing, but not the others. */
export interface ProjectProblem {
  readonly projectId: string;
  readonly kind: ProblemKind;
  /** The name of the remote file or, without one, of the project. */
  readonly name: string;
}

export interface SyncResult {
  readonly problems: readonly ProjectProblem[];
  readonly hasUploaded: boolean;
}

/**
 * Downloads come first, so that a full Drive does not hold them up. Conflict copies come before
 * the other uploads, one of which may replace the version that a copy preserves.
 */
function getOrderIndex(record: SyncRecord | undefined): number {
  if (!record || record.isUploaded) return 0;
  return isUneditedConflictCopy(record) ? 1 : 2;
}

/** Rethrows an error that would affect every project. */
async function findProblemKind(run: SyncRun, projectId: string): Promise<ProblemKind | null> {
  try {
    return (await syncProject(run, projectId)) ? null : "imageMissing";
  } catch (error) {
    if (error instanceof CloudError && error.kind !== "fileUnavailable") throw error;
    // The project stays pending, and saving its change schedules the next sync.
    if (error instanceof ProjectChangedError) return null;
    return error instanceof ProjectFileError ? error.kind : "failed";
  }
}

function getProblemName(run: SyncRun, projectId: string, kind: ProblemKind): string {
  const fileName = getFiles(run, "project", projectId).at(-1)?.name;
  const { summaries } = run.journal.projects.state;
  const projectName = summaries.find(({ id }) => id === projectId)?.name;
  return (kind === "corrupt" ? fileName : projectName) ?? fileName ?? "Deleted project";
}

/** Only one call may be in progress for a journal. It can be interrupted at any step. */
export async function syncAllProjects(dependencies: SyncDependencies): Promise<SyncResult> {
  const { journal, remote } = dependencies;
  const files = { project: new Map(), image: new Map() };
  const run: SyncRun = { ...dependencies, files, hasUploaded: false };
  for (const file of await remote.list()) putFile(run, file);
  await recordLocalChanges(journal);

  const { records } = journal.state;
  const projectIds = [...new Set([...run.files.project.keys(), ...records.keys()])].sort(
    (first, second) => getOrderIndex(records.get(first)) - getOrderIndex(records.get(second)),
  );
  const problems: ProjectProblem[] = [];
  for (const projectId of projectIds) {
    const kind = await findProblemKind(run, projectId);
    if (kind) problems.push({ projectId, kind, name: getProblemName(run, projectId, kind) });
  }
  return { problems, hasUploaded: run.hasUploaded };
}
